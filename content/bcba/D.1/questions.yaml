- id: bcba-d1-q01
  level: apply
  vignette: "A researcher studies three adults with brain injuries at a rehabilitation center. In some weeks their phones send reminders, and in other weeks they do not. She records the percentage of appointments that each one attends."
  stem: "What is the independent variable?"
  options:
    - {text: "Use of phone reminders", correct: true}
    - {text: "Attendance at appointments", whyWrong: "Attendance is what she measures to detect an effect."}
    - {text: "Severity of each brain injury", whyWrong: "Severity is a characteristic of the participants that she does not manipulate."}
    - {text: "Number of weeks in the study", whyWrong: "Weeks mark the passage of time, and it is the phone setting that she changes."}
  rationale: "The independent variable is the event that the researcher deliberately presents and withdraws."

- id: bcba-d1-q02
  level: analyze
  vignette: "A consultant gives teachers live coaching through an earpiece, starting at a different time for each teacher. She counts their praise statements per lesson. She hopes that more praise will eventually improve student work."
  stem: "What role does teacher praise play in this study?"
  options:
    - {text: "Independent variable", whyWrong: "Praise would have that role if she set its level and measured student work."}
    - {text: "Dependent variable", correct: true}
    - {text: "Confounding variable", whyWrong: "A confound is an uncontrolled rival cause, and praise is the planned outcome."}
    - {text: "Extraneous variable", whyWrong: "She is trying to change praise and is not holding it constant."}
  rationale: "Coaching is manipulated and praise is measured. An event that is usually a treatment can be the outcome in a staff-training study."

- id: bcba-d1-q03
  level: apply
  figure:
    type: line
    alt: "Minutes to begin chores, by day. With a spoken list: 14, 16, 15. With a written list: 6, 5, 4. Spoken again: 13, 15, 14. Written again: 5, 4, 4."
    xLabel: "Days"
    yLabel: "Minutes to begin chores"
    panels:
      - phases:
          - {label: "Spoken", values: [14, 16, 15]}
          - {label: "Written", values: [6, 5, 4]}
          - {label: "Spoken", values: [13, 15, 14]}
          - {label: "Written", values: [5, 4, 4]}
  stem: "A parent compared two ways of giving a chore list. What is the dependent variable?"
  options:
    - {text: "Format in which the list is given", whyWrong: "The format appears in the condition labels and is what the parent changed."}
    - {text: "Days spent in each condition", whyWrong: "Days are the time base along the horizontal axis."}
    - {text: "Latency to start the work", correct: true}
    - {text: "Duration of the chores", whyWrong: "The graph shows the wait before beginning and not how long chores lasted."}
  rationale: "The dependent variable is the measure of behavior on the y-axis."

- id: bcba-d1-q04
  level: apply
  vignette: "In every session, Leilani earns one token for each correct answer and gets a model prompt after errors. In some sessions she trades tokens right away, and in others she trades them the next morning. Her accuracy is graphed."
  stem: "Which is the independent variable?"
  options:
    - {text: "The delivery of tokens for correct answers", whyWrong: "Tokens are earned in the same way throughout, so their effect is not being tested."}
    - {text: "The model prompt after errors", whyWrong: "The prompt is a constant part of each session."}
    - {text: "The accuracy of her answers", whyWrong: "Accuracy is the outcome being graphed."}
    - {text: "The delay to the exchange", correct: true}
  rationale: "Only the timing of the exchange differs between conditions. Procedures present in all conditions are constants."

- id: bcba-d1-q05
  level: apply
  stem: "A study compares 30-second, 2-minute and 5-minute breaks, and records both problems solved and complaints. How many variables of each kind does it have?"
  options:
    - {text: "One independent and two dependent", correct: true}
    - {text: "Three independent and two dependent", whyWrong: "The three lengths are values of a single variable, break duration."}
    - {text: "Two independent and three dependent", whyWrong: "This treats the measured behaviors as causes and the break lengths as outcomes."}
    - {text: "Three independent and one dependent", whyWrong: "Problems and complaints are separate measures, and the breaks differ on just one dimension."}
  rationale: "One feature is manipulated across three values, and two behaviors are measured."

- id: bcba-d1-q06
  level: apply
  vignette: "A manuscript reports that a peer-tutoring program raised spelling scores. It includes high agreement between two scorers of the spelling tests. A reviewer says that there is no evidence about the independent variable."
  stem: "Which addition would answer the reviewer?"
  options:
    - {text: "A third scorer for a sample of the spelling tests", whyWrong: "That is more evidence about the dependent variable."}
    - {text: "Follow-up spelling scores taken a month later", whyWrong: "Maintenance data extend the outcome measure and do not show what tutors did."}
    - {text: "Checklists showing that the tutors followed the steps", correct: true}
    - {text: "Ratings of how much the students liked tutoring", whyWrong: "Acceptability does not show that the program was delivered as described."}
  rationale: "Procedural integrity data verify the independent variable, as agreement data support the dependent variable."

- id: bcba-d1-q07
  level: apply
  stem: "While testing whether music affects typing speed, an analyst uses the same keyboard and room in every session. In this study, the keyboard is what?"
  options:
    - {text: "A second independent variable", whyWrong: "It would have to be varied on purpose to have that role."}
    - {text: "A likely confounding variable", whyWrong: "It would confound the study if one keyboard were used with music and another without."}
    - {text: "A collateral dependent variable", whyWrong: "That would be an additional behavior that she measures."}
    - {text: "A controlled extraneous variable", correct: true}
  rationale: "The keyboard could affect typing, so it is held constant across conditions."

- id: bcba-d1-q08
  level: apply
  stem: "Which research question names both a manipulable independent variable and a measurable dependent variable?"
  options:
    - {text: "Do older swimmers cover more distance than younger ones?", whyWrong: "Distance is measurable, but age cannot be manipulated."}
    - {text: "Does posting lap times change the distance that swimmers cover?", correct: true}
    - {text: "Does posting lap times give swimmers a stronger will to win?", whyWrong: "Posting can be manipulated, but “will to win” is not a measure of behavior."}
    - {text: "Do swimmers who arrive early also tend to swim more laps?", whyWrong: "This relates two observed behaviors, with nothing changed by the researcher."}
  rationale: "Posting is an environmental event that can be introduced and removed, and distance is an observable outcome."
