- id: bcba-g1-q01
  level: apply
  vignette: "Across six baseline shifts, Ruslan, a supported employee, labels 12, 18, 14, 20, 11 and 15 boxes. His coworkers average 40. The analyst will offer a preferred activity for meeting a per-shift criterion."
  stem: "Which first criterion is most appropriate?"
  options:
    - {text: "11 boxes", whyWrong: "He met this on his worst shift, so the activity would be earned with no improvement."}
    - {text: "28 boxes", whyWrong: "Halfway to his coworkers is still well past his best shift, so he might never earn the activity."}
    - {text: "17 boxes", correct: true}
    - {text: "40 boxes", whyWrong: "The coworkers’ average could be the final goal, but it is double anything he has done."}
  rationale: "His baseline mean is 15 and his best is 20. A first criterion between the two asks for improvement while making contact with reinforcement likely."
- id: bcba-g1-q02
  level: analyze
  vignette: "Noor earns half a cookie for each correct response. Every session she responds quickly and accurately for about eight trials, then slows and leaves cookies on the table. Shuffling the order of the tasks does not change the pattern."
  stem: "Which adjustment fits these observations?"
  options:
    - {text: "Use smaller portions of several different items", correct: true}
    - {text: "Give a whole cookie for the later trials", whyWrong: "A larger amount helps when effort is too high, but she is already leaving earned cookies uneaten."}
    - {text: "Move the hardest tasks to the beginning", whyWrong: "Task order was shuffled without effect, so difficulty late in the session is not the cause."}
    - {text: "Shorten the delay before each delivery", whyWrong: "A delay problem would weaken the first eight trials too, and those are strong."}
  rationale: "Strong early responding followed by unconsumed reinforcers points to satiation. Smaller and more varied reinforcers keep their value longer."
- id: bcba-g1-q03
  level: apply
  stem: "A teacher wants more accurate classwork. Which plan is designed to work through negative reinforcement?"
  options:
    - {text: "Students who score under 90% lose five minutes of recess", whyWrong: "Taking away recess after errors is meant to weaken careless work, which is negative punishment."}
    - {text: "Students who score 90% skip that night’s homework", correct: true}
    - {text: "Students who score 90% pick a class game", whyWrong: "A game is added after accurate work, so this is a positive reinforcement plan."}
    - {text: "Students get a break every ten minutes at any score", whyWrong: "These breaks follow the clock, so accuracy does nothing to produce them."}
  rationale: "Accurate work cancels an upcoming demand. Strengthening behavior by removing or preventing an event is negative reinforcement."
- id: bcba-g1-q04
  level: analyze
  vignette: "When Kenji, age 3, signs “music,” his aide spends about 30 seconds finding a song on her phone. He usually starts tugging her sleeve just before it plays, and then dances happily. Over two weeks, signing stays flat while tugging triples."
  stem: "Which parameter should the analyst change first?"
  options:
    - {text: "Reinforcer quality", whyWrong: "The music is potent enough to have tripled tugging, so a better item is not what is missing."}
    - {text: "Reinforcer magnitude", whyWrong: "A longer song would still begin right after a tug and would strengthen that response further."}
    - {text: "Response effort", whyWrong: "An easier sign would still be separated from the song by 30 seconds and a tug."}
    - {text: "Reinforcer immediacy", correct: true}
  rationale: "The response closest in time to the music is the one that increased. Having the song ready would put the reinforcer right after the sign."
- id: bcba-g1-q05
  level: apply
  stem: "A toddler is slow to learn to unscrew lids. Which arrangement is a direct reinforcement contingency?"
  options:
    - {text: "A favorite toy is handed over once the jar is open", whyWrong: "The adult supplies the toy after the response, which makes the contingency indirect."}
    - {text: "A token is given for each turn of the lid", whyWrong: "Tokens come from another person and must be exchanged, two steps away from the response."}
    - {text: "A favorite toy is placed inside each container", correct: true}
    - {text: "A song is sung as soon as the lid comes off", whyWrong: "The song is immediate, but a person mediates it; unscrewing does not itself produce it."}
  rationale: "In a direct contingency the response physically produces the reinforcer. Opening the jar is what gives access to the toy."
- id: bcba-g1-q06
  level: analyze
  vignette: "With free access each evening, Mrs. Adeyemi walks for 10 minutes and knits for 30. She asks for help walking more and agrees to let knitting time depend on walking."
  stem: "According to the response deprivation hypothesis, which schedule should increase her walking?"
  options:
    - {text: "10 minutes of walking earns 30 of knitting", whyWrong: "This reproduces her baseline exactly, so her usual walk buys all the knitting she normally does."}
    - {text: "5 minutes of walking earns 20 of knitting", whyWrong: "Her usual 10 minutes would earn 40 of knitting, more than she chooses when it is free."}
    - {text: "2 minutes of walking earns 10 of knitting", whyWrong: "Six minutes of walking would restore her 30 of knitting, so she could walk less than now."}
    - {text: "10 minutes of walking earns 10 of knitting", correct: true}
  rationale: "An activity reinforces when baseline performance would leave it below its free level. At one minute for one, her usual walk buys just 10 of her usual 30 minutes of knitting."
- id: bcba-g1-q07
  level: analyze
  vignette: "Dalia leaves a loud workshop without telling anyone, which gets her to a silent hallway. She is taught to hand over a card, and staff respond at once, every time, by turning off one of the six machines. She can use the card with ease but keeps walking out."
  stem: "What most likely limits the effect of this procedure?"
  options:
    - {text: "Too much sound remains after she asks", correct: true}
    - {text: "The card is reinforced on too lean a schedule", whyWrong: "Staff honor every exchange, which is the richest schedule possible."}
    - {text: "The relief comes too long after the card", whyWrong: "A machine is turned off at once, sooner than she could reach the hallway."}
    - {text: "The noise is too mild to motivate escape", whyWrong: "She keeps leaving for the silent hallway, so the noise is an effective establishing operation."}
  rationale: "Negative reinforcement depends on the size of the change from before to after the response. The card leaves five machines running, while walking out removes all of the noise."
- id: bcba-g1-q08
  level: apply
  vignette: "Tablet time used to support long stretches of Emeka’s reading practice after school. His family recently began letting him use the tablet for the whole hour-long ride to the clinic. He now completes about a third as much reading, although the material is the same."
  stem: "Which change best accounts for the drop?"
  options:
    - {text: "The contingency went from direct to indirect", whyWrong: "Reading never produced the tablet by itself; someone has always handed it over."}
    - {text: "The economy went from closed to open", correct: true}
    - {text: "The schedule went from rich to lean", whyWrong: "The amount of reading needed for a turn has not been raised."}
    - {text: "The reinforcer went from immediate to delayed", whyWrong: "Earned turns come as promptly as before; what is new is the unearned hour."}
  rationale: "The tablet can now be had without reading, and free access lowers the work that a reinforcer supports. Offering another pastime on the ride should restore it."
- id: bcba-g1-q09
  level: apply
  stem: "Which program for a dental patient arranges an avoidance contingency?"
  options:
    - {text: "Raising a hand stops the polisher for ten seconds", whyWrong: "The polisher is already running when the hand goes up, so this is escape."}
    - {text: "Holding still during polishing turns on a favorite video", whyWrong: "A video is added after the response, which is positive reinforcement."}
    - {text: "A timer pauses the polisher every half minute", whyWrong: "No response is required for these pauses, so there is no contingency on behavior."}
    - {text: "Saying “not yet” postpones the start of polishing", correct: true}
  rationale: "In avoidance, the response comes before the aversive event and delays or prevents it."
