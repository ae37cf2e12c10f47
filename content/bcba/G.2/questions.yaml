- id: bcba-g2-q01
  level: analyze
  vignette: "In three 40-minute baseline observations, Solveig picks at her skin 8, 12 and 10 times. The responses are brief and spread fairly evenly. Her analyst plans an interval DRO."
  stem: "Which starting interval is best supported by the baseline?"
  options:
    - {text: "15 seconds", whyWrong: "This treats the rate, 0.25 per minute, as a time; it is far denser than her pauses require."}
    - {text: "3.5 minutes", correct: true}
    - {text: "10 minutes", whyWrong: "Ten is the mean count per observation. She seldom goes that many minutes without picking."}
    - {text: "7.5 minutes", whyWrong: "This is nearly twice her usual pause, so she would rarely earn the reinforcer at first."}
  rationale: "Thirty responses in 120 minutes gives a mean interresponse time of about 4 minutes. The first DRO interval is set at or slightly below that."
- id: bcba-g2-q02
  level: apply
  vignette: "Mr. Castellanos, who is recovering from a brain injury, takes a bite about every 3 seconds and has choked twice. His swallowing specialist wants him to finish full meals, with a pause between one bite and the next."
  stem: "Which procedure fits this goal?"
  options:
    - {text: "Spaced-responding DRL", correct: true}
    - {text: "Full-session DRL", whyWrong: "A cap on total bites would pay him for eating less, however fast those bites came."}
    - {text: "Interval DRO", whyWrong: "This pays for taking no bites at all, and eating needs to continue."}
    - {text: "Variable momentary DRO", whyWrong: "This pays for not eating at random instants and sets no minimum gap between bites."}
  rationale: "The behavior must continue, with longer interresponse times. Spaced-responding DRL reinforces a response that follows a minimum pause."
- id: bcba-g2-q03
  level: analyze
  vignette: "Tavita, 19, shoves staff to escape chores. Staff cannot safely keep a chore going after a shove, so shoving will continue to produce a pause of about 30 seconds. He can say “break” but rarely does."
  stem: "Which consequence for saying “break” is most likely to shift his responding?"
  options:
    - {text: "A prompt 30-second break in the same spot", whyWrong: "This just equals what shoving produces, and shoving has the longer history."}
    - {text: "A 5-minute break once the chore is finished", whyWrong: "The break is larger but comes after all the work, while a shove brings relief at once."}
    - {text: "A 3-minute break after every fourth request", whyWrong: "Three of four requests would fail while every shove succeeds."}
    - {text: "A prompt 3-minute break with music", correct: true}
  rationale: "When extinction is not possible, the two responses are concurrent options. The alternative should win on duration and quality while losing nothing on delay or schedule."
- id: bcba-g2-q04
  level: apply
  stem: "A teacher’s watch vibrates at unpredictable times averaging five minutes. She looks up and gives Oren a point if he is not chewing his collar right then. What is the procedure?"
  options:
    - {text: "Variable momentary DRO", correct: true}
    - {text: "Variable whole-interval DRO", whyWrong: "That would require no chewing at any point since the previous vibration."}
    - {text: "Variable-time schedule", whyWrong: "A time-based schedule would deliver the point even if he were chewing."}
    - {text: "Interval DRL", whyWrong: "That would require counting chews in each interval and comparing the count with a limit."}
  rationale: "The point depends on the absence of behavior at one instant, and the checks come at varying times."
- id: bcba-g2-q05
  level: apply
  stem: "A mailroom trainee sorts without errors at 6 letters a minute, and the job requires 15. Which contingency addresses the problem most directly?"
  options:
    - {text: "Reinforce the first letter sorted after each minute has passed", whyWrong: "A fixed-interval schedule pays the same for one letter a minute as for fifteen."}
    - {text: "Reinforce minutes with at least 8 letters, then raise the number", correct: true}
    - {text: "Reinforce letters sorted at least 10 seconds after the last", whyWrong: "A minimum pause is a DRL requirement and would hold the trainee at 6 a minute or fewer."}
    - {text: "Reinforce minutes with no errors, then lengthen the interval", whyWrong: "Errors are already absent, and the trainee could meet this by slowing down."}
  rationale: "The skill is accurate but slow. DRH reinforces rates above a criterion that starts near the current level and rises."
- id: bcba-g2-q06
  level: analyze
  vignette: "Yusra earns a turn with a toy after every two minutes without hitting, and hitting has been near zero for a month. Screaming, once rare, has grown week by week. It clusters in the last seconds of each interval, and staff deliver the toy as the plan directs."
  stem: "What best explains the screaming?"
  options:
    - {text: "Extinction-induced variability", whyWrong: "New forms would have appeared early and faded, with no reason to cluster just before the toy."}
    - {text: "Behavioral contrast", whyWrong: "That would be more hitting in a setting where the DRO is not used."}
    - {text: "Adventitious reinforcement", correct: true}
    - {text: "Ratio strain", whyWrong: "A DRO requires no number of responses, and nothing has been thinned."}
  rationale: "DRO reinforces whatever is happening when the interval ends, provided the target is absent. Delivery should require the absence of other problem behavior too."
- id: bcba-g2-q07
  level: analyze
  vignette: "Bao used to ask his teacher about 20 questions per class. She began awarding free time whenever he asked five or fewer, hoping he would settle at three or four. For two weeks he has asked none, even when he is stuck."
  stem: "What best explains this outcome?"
  options:
    - {text: "Zero responses also meets a full-session limit", correct: true}
    - {text: "The abrupt change in the limit caused ratio strain", whyWrong: "Ratio strain follows a rise in required responses; this plan requires none and he is earning every day."}
    - {text: "Free time has not functioned as a reinforcer for him", whyWrong: "An ineffective consequence would have left his questions near 20."}
    - {text: "The required pause between questions is too long", whyWrong: "The plan caps the class total and sets no interresponse time."}
  rationale: "Full-session DRL pays for any total at or below the limit, so it can eliminate a behavior that was meant to be kept."
- id: bcba-g2-q08
  level: apply
  stem: "A commuter wants to stop biting her nails on the train. Reinforcing which response would make the plan a DRI?"
  options:
    - {text: "Listening to a podcast on headphones", whyWrong: "This is an alternative activity, but she can bite her nails while listening."}
    - {text: "Going three stops with no biting", whyWrong: "Time without the behavior is a DRO requirement and names no response to strengthen."}
    - {text: "Tapping her foot at each urge", whyWrong: "Foot tapping leaves her hands and mouth free, so both can happen together."}
    - {text: "Knitting with her hands in her lap", correct: true}
  rationale: "DRI reinforces a response that physically cannot occur together with the target. Hands that are knitting cannot be at her mouth."
- id: bcba-g2-q09
  level: apply
  stem: "Tearing worksheets used to get Lucian out of math. Now tearing brings a fresh sheet, and finishing a row of problems brings a short rest. Which processes are programmed for finishing and for tearing, in that order?"
  options:
    - {text: "Positive reinforcement; extinction", whyWrong: "Finishing removes work for a while; no item or attention is described as being added."}
    - {text: "Negative reinforcement; extinction", correct: true}
    - {text: "Negative reinforcement; response cost", whyWrong: "Tearing costs him nothing that he had earned; it just no longer ends the task."}
    - {text: "Positive reinforcement; response cost", whyWrong: "A rest from math is a removal, and no reinforcer is taken away after tearing."}
  rationale: "Escape now follows the alternative and is withheld after the problem behavior. This is differential negative reinforcement of alternative behavior with extinction."
