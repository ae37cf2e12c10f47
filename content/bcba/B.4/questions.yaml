- id: bcba-b4-q01
  level: apply
  vignette: "On car trips, Odalys whines until her grandfather turns on her favorite songs, and then she stops. Over a month, he comes to turn the songs on sooner and more often when she whines."
  stem: "Which contingency is acting on the grandfather’s behavior?"
  options:
    - {text: "Negative reinforcement", correct: true}
    - {text: "Positive reinforcement", whyWrong: "That describes Odalys’s whining, which produces songs; his response ends a noise."}
    - {text: "Positive punishment", whyWrong: "That would make a behavior of his less frequent, but he turns the songs on more."}
    - {text: "Negative punishment", whyWrong: "He loses no reinforcer by playing the songs, and his behavior is increasing."}
  rationale: "His response removes the whining and has become more likely, so it is negatively reinforced."
- id: bcba-b4-q02
  level: apply
  vignette: "During free periods with no work assigned, a teacher sharply scolds Fenwick each time he makes a rude noise. Nobody else reacts. The noises climb from 3 to 11 per period."
  stem: "What does the scolding appear to be?"
  options:
    - {text: "A negative reinforcer", whyWrong: "That strengthens behavior by being removed, and the noises produce the scolding."}
    - {text: "A positive reinforcer", correct: true}
    - {text: "A positive punisher", whyWrong: "The teacher may intend that, but the noises became more frequent."}
    - {text: "A conditioned eliciting stimulus", whyWrong: "That would come before a reflex, whereas the scolding follows an operant."}
  rationale: "A stimulus added after the behavior increased it. Function is judged by effect, and intent does not count."
- id: bcba-b4-q03
  level: apply
  vignette: "A baker’s old mixer jams at unpredictable times, with no sound or sign beforehand. Each time she scrapes the paddle, the next jam is put off for a while. She now scrapes it every few minutes and rarely has a jam."
  stem: "Which contingency maintains the scraping?"
  options:
    - {text: "Discriminated avoidance", whyWrong: "That needs a warning signal, and the mixer gives none."}
    - {text: "Escape contingency", whyWrong: "That would be clearing a jam that had already started."}
    - {text: "Negative punishment", whyWrong: "That weakens behavior by removing a reinforcer, and her scraping has increased."}
    - {text: "Free-operant avoidance", correct: true}
  rationale: "Responses made at any time postpone an unsignaled aversive event."
- id: bcba-b4-q04
  level: apply
  stem: "Which of these is an escape contingency?"
  options:
    - {text: "A hiker puts on repellent, and no mosquitoes come", whyWrong: "The bites had not begun, so this is avoidance."}
    - {text: "A driver slows at a camera sign and gets no ticket", whyWrong: "A warning signal and a prevented event make this discriminated avoidance."}
    - {text: "A camper zips the tent, and the cold draft stops", correct: true}
    - {text: "A child leaves the table and finds a toy", whyWrong: "Leaving a place is not escape in the technical sense when the result is gaining something."}
  rationale: "In escape, the aversive stimulus is present before the response and ends because of it."
- id: bcba-b4-q05
  level: analyze
  vignette: "Given free time, Priyasha spends 30 minutes reading and 10 minutes drawing. Her tutor then arranges that each 15 minutes of reading earns 1 minute of drawing, which is otherwise unavailable."
  stem: "What does the response deprivation hypothesis predict?"
  options:
    - {text: "Reading will rise, as drawing is held below its baseline", correct: true}
    - {text: "Reading will hold steady, as drawing is the less probable activity", whyWrong: "That is the Premack prediction, which ignores how tightly drawing is restricted."}
    - {text: "Reading will fall, as it now leads to a less preferred activity", whyWrong: "Drawing is offered and not forced, so it has no way to punish reading."}
    - {text: "Drawing will rise, as it now follows a preferred activity", whyWrong: "To exceed 10 minutes of drawing she would have to read for more than 150 minutes."}
  rationale: "Her usual 30 minutes of reading earns only 2 of her usual 10 minutes of drawing. A restricted activity can reinforce even a more probable one."
- id: bcba-b4-q06
  level: analyze
  vignette: "Years ago, a manager berated Lucan whenever a report held a typo, and he began checking each report three times. That manager has left, and the new one does not care about typos. Lucan has not been told this, has never sent an unchecked report, and still checks three times."
  stem: "What best explains the persistence?"
  options:
    - {text: "His checking is in a prolonged extinction burst", whyWrong: "A burst is a brief increase, and his checking is steady."}
    - {text: "His checking is now reinforced by the new manager’s approval", whyWrong: "The new manager is indifferent to typos, and no approval is described."}
    - {text: "His checking keeps him from contacting the change", correct: true}
    - {text: "His checking has turned into a conditioned reflex", whyWrong: "Proofreading is operant, and long practice does not make it respondent."}
  rationale: "Successful avoidance is followed by no reprimand whether or not the threat still exists, so the end of the contingency is never experienced."
- id: bcba-b4-q07
  level: apply
  vignette: "A clinic gives a coffee voucher to staff each time they submit notes on time. Staff rate the vouchers highly and use them all. On-time notes averaged 62% before the program and 61% over its three months."
  stem: "Which conclusion is supported?"
  options:
    - {text: "The vouchers have not reinforced timely submission", correct: true}
    - {text: "The vouchers are reinforcers, given the staff’s ratings", whyWrong: "Ratings show preference, while reinforcement is shown by a change in behavior."}
    - {text: "The vouchers have mildly punished timely submission", whyWrong: "A one-point difference is no evidence of a decrease."}
    - {text: "The vouchers are what now maintains timely submission", whyWrong: "The same level occurred before there were any vouchers."}
  rationale: "A consequence is a reinforcer only if it strengthens the behavior that it follows, and submission did not change."
- id: bcba-b4-q08
  level: apply
  vignette: "Whenever Bashir curses during fractions, his aide takes away the worksheet for five minutes, calls this a time-out and says nothing more. Cursing during fractions doubles in two weeks."
  stem: "Which process is at work on the cursing?"
  options:
    - {text: "Negative punishment", whyWrong: "The aide’s label suggests that, but cursing would have had to decrease."}
    - {text: "Positive reinforcement", whyWrong: "The notable change after cursing is that work disappears, with nothing of value added."}
    - {text: "Spontaneous recovery", whyWrong: "That is a return after extinction, and no reinforcer was ever withheld."}
    - {text: "Negative reinforcement", correct: true}
  rationale: "Cursing removes the task and has increased, so the supposed time-out functions as escape."
- id: bcba-b4-q09
  level: recall
  stem: "What must be true for a consequence to count as reinforcement?"
  options:
    - {text: "The person notices the link with the response", whyWrong: "Reinforcement works whether or not the person can describe it."}
    - {text: "Similar responses become more likely afterward", correct: true}
    - {text: "The person finds the consequence pleasant", whyWrong: "Events that seem unpleasant, such as scolding, can reinforce."}
    - {text: "Something is added to the setting after the response", whyWrong: "That is true of the positive kind alone; removal can reinforce too."}
  rationale: "Reinforcement is defined by its effect on the future frequency of behavior."
