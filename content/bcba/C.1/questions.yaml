- id: bcba-c1-q01
  level: apply
  vignette: "A day program defines property destruction as “deliberately tearing, snapping or throwing program materials out of spite.” Two staff members both see Osric snap a pencil, but one scores it and the other does not."
  stem: "Which revision is most needed?"
  options:
    - {text: "List the materials that belong to the program", whyWrong: "Nothing suggests that the staff disagreed about whose pencil it was; they had to guess why he snapped it."}
    - {text: "State when an episode ends", whyWrong: "An offset rule settles how many bouts occurred, and this dispute is over one brief act."}
    - {text: "Remove the references to intent", correct: true}
    - {text: "Add the usual antecedents", whyWrong: "Antecedents belong in an assessment record and would leave “spite” to be guessed at."}
  rationale: "“Deliberately” and “out of spite” cannot be observed, so the definition is not objective. Observers who see the same act will infer different motives."

- id: bcba-c1-q02
  level: apply
  stem: "Which definition of summoning a nurse is function-based?"
  options:
    - {text: "Any press of the thumb against the bedside button", whyWrong: "This names a body part and a movement, so it would miss an elbow press that works equally well."}
    - {text: "Any lift of the resident’s arm above the shoulder", whyWrong: "An arm lift is identified by its form, whether or not it has an effect."}
    - {text: "Any utterance of the word “nurse” or the word “help”", whyWrong: "Particular words are vocal topographies, counted even when they change nothing."}
    - {text: "Any act by the resident that turns on the call light", correct: true}
  rationale: "A function-based definition admits every response that has a stated effect on the environment, whatever it looks like."

- id: bcba-c1-q03
  level: apply
  vignette: "A coach wants to reinforce good putting strokes by a beginner. On the bumpy practice green, well-made strokes often miss and clumsy ones sometimes drop in."
  stem: "How should the target be defined?"
  options:
    - {text: "By the path of the arms and club", correct: true}
    - {text: "By whether the ball is holed", whyWrong: "On this green, holed putts would credit some clumsy strokes and omit many good ones."}
    - {text: "By how near the hole the ball stops", whyWrong: "Distance is a finer outcome measure, but the bumps distort it just as they distort holing out."}
    - {text: "By how smooth the stroke felt to the golfer", whyWrong: "A feeling is not open to the coach’s observation, so it cannot anchor an objective definition."}
  rationale: "When the natural outcome does not dependably follow the desired response, a topography-based definition is the better choice."

- id: bcba-c1-q04
  level: analyze
  vignette: "Two observers score a video of Thandeka crying. They agree almost to the second on when she was and was not crying. One reports two episodes, and the other reports seven."
  stem: "What does the definition most likely lack?"
  options:
    - {text: "A description of the sounds that count", whyWrong: "Doubt about which sounds qualify would have made their second-by-second records differ."}
    - {text: "A minimum volume for scoring", whyWrong: "Different volume thresholds would produce different amounts of crying, and theirs match."}
    - {text: "A list of similar acts to exclude", whyWrong: "Neither observer scored something that the other left out; they divided the same crying differently."}
    - {text: "A rule for how long a pause ends a bout", correct: true}
  rationale: "Matching time with different episode counts points to a missing offset criterion. One observer treated short pauses as the end of an episode."

- id: bcba-c1-q05
  level: apply
  stem: "A teacher proposes four targets for independent work time. Which passes the dead man’s test?"
  options:
    - {text: "Writes answers without a prompt", correct: true}
    - {text: "Stays in the chair for ten minutes", whyWrong: "Remaining where one has been placed takes no action at all."}
    - {text: "Keeps silent until the timer rings", whyWrong: "Silence is the absence of talking, which a dead man manages perfectly."}
    - {text: "Goes the period without hitting", whyWrong: "This names the nonoccurrence of a response and gives nothing to strengthen."}
  rationale: "A target must be something that only a living person can do. Writing is an action, while the others can be met by doing nothing."

- id: bcba-c1-q06
  level: analyze
  vignette: "Staff define dumping as “sweeping a meal tray off the table with the forearm.” After treatment the graph is at zero, and a second observer agrees. The custodian still finds Leopold’s tray on the floor most days, and video shows him tipping the table or pulling the placemat."
  stem: "What should the analyst do about measurement?"
  options:
    - {text: "Retrain the staff on the current wording", whyWrong: "The staff are applying the wording correctly; forearm sweeps really have stopped."}
    - {text: "Have a third observer score sweeps at meals", whyWrong: "More agreement on a narrow definition would still leave tipping and pulling uncounted."}
    - {text: "Count any act of his that sends the tray to the floor", correct: true}
    - {text: "Score forearm sweeps by partial interval", whyWrong: "Changing the recording method does not change which responses qualify."}
  rationale: "New forms with the same effect are escaping a topography-based definition. Defining by outcome captures the whole response class."

- id: bcba-c1-q07
  level: apply
  vignette: "Elopement is defined as “moving more than 10 feet from the assigned group.” Observers can restate this easily and judge the distance well. They split on trips to the restroom with permission and on chasing a ball during games."
  stem: "Which quality is the definition missing?"
  options:
    - {text: "Objectivity", whyWrong: "Distance from a group is observable, and no inner state has to be inferred."}
    - {text: "Completeness", correct: true}
    - {text: "Clarity", whyWrong: "The observers can paraphrase the wording, so it is readable and unambiguous as far as it goes."}
    - {text: "Social significance", whyWrong: "Leaving a group matters for safety; the trouble lies in borderline cases."}
  rationale: "A complete definition sets boundaries by saying what is excluded as well as what is included."

- id: bcba-c1-q08
  level: apply
  stem: "Which definition of greeting a customer would a new observer score most consistently?"
  options:
    - {text: "Acknowledges the customer promptly after he or she enters", whyWrong: "“Acknowledges” and “promptly” leave both the form and the time limit to the observer."}
    - {text: "Says “hello” or “welcome” within 5 seconds of entry", correct: true}
    - {text: "Makes the customer feel welcome within 5 seconds of entry", whyWrong: "The time limit is exact, but the customer’s feeling cannot be seen."}
    - {text: "Shows a friendly attitude toward 90% of entering customers", whyWrong: "Adding a percentage sets a goal and does nothing to make “attitude” observable."}
  rationale: "Named words and a time limit leave nothing to inference. A number attached to a vague term does not make it operational."

- id: bcba-c1-q09
  level: analyze
  vignette: "An analyst is preparing to assess Yevgenia’s hitting and humming. Hitting is reported during chores, while humming goes on throughout the day, even when she is by herself. The home’s data sheet pools both as “disruption.”"
  stem: "How should the targets be defined for the assessment?"
  options:
    - {text: "As one class, scored when either form occurs", whyWrong: "Pooling lets frequent humming swamp any pattern in hitting."}
    - {text: "As one episode, scored when both forms occur", whyWrong: "Requiring both would discard most instances, since the two happen at different times."}
    - {text: "As two responses, scored separately", correct: true}
    - {text: "As a chain, scored when humming leads to hitting", whyWrong: "Nothing in the reports suggests that one reliably comes before the other."}
  rationale: "The two forms occur under different conditions and may have different functions. Separate definitions let each pattern appear."
