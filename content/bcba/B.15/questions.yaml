- id: bcba-b15-q01
  level: apply
  vignette: "A safety program used daily feedback to get roofers to clip on their harnesses. The feedback ended in March. In September, the same crew at the same site still clips on at 96% of opportunities."
  stem: "What do the September data show?"
  options:
    - {text: "Stimulus generalization", whyWrong: "That would need new conditions, such as a different site or equipment."}
    - {text: "Maintenance", correct: true}
    - {text: "Response generalization", whyWrong: "That would be new safety behaviors that were never targeted."}
    - {text: "Spontaneous recovery", whyWrong: "The behavior would have had to extinguish first and then return."}
  rationale: "The trained behavior has continued for months after the intervention was withdrawn."
- id: bcba-b15-q02
  level: apply
  vignette: "Isaura learned to prepare her weekly pill organizer, a task that must be done at 90% or better to be useful. Teaching then ended, and she was checked at home, where she had been taught."
  figure: {type: line, alt: "Baseline: 20, 15, 20. Teaching: 50, 75, 95, 100, 100. Spaced follow-up checks: 85, 70 and 55.", xLabel: "Weeks", yLabel: "Percent of steps correct", yMax: 100, panels: [{phases: [{label: "Baseline", values: [20, 15, 20]}, {label: "Teaching", values: [50, 75, 95, 100, 100]}, {label: "Follow-up", values: [null, 85, null, 70, null, 55]}]}]}
  stem: "Which summary fits the data?"
  options:
    - {text: "The skill is maintaining, since it exceeds baseline", whyWrong: "Every check is under the useful level, and the trend is downward."}
    - {text: "The skill was never brought to mastery", whyWrong: "The last three teaching points were 95% or higher."}
    - {text: "The skill has not transferred to a new setting", whyWrong: "The checks were made in the setting where she was taught."}
    - {text: "The skill was acquired but is not lasting", correct: true}
  rationale: "Performance met the standard during teaching and has fallen at each check since, which is a failure of maintenance."
- id: bcba-b15-q03
  level: apply
  stem: "Tokens for four of a teenager’s skills have ended for good. Which skill is most likely to be in use a year later?"
  options:
    - {text: "Heating a snack, which earned a token every time", correct: true}
    - {text: "Sorting pegs, which earned tokens on a lean variable ratio", whyWrong: "A lean history slows extinction but cannot prevent it when sorted pegs produce nothing."}
    - {text: "Naming state capitals, which was practiced far past mastery", whyWrong: "He may stay able to name them, but daily life seldom asks for this or reinforces it."}
    - {text: "Tracing shapes, which was taught by several people", whyWrong: "Varied teachers help a skill to spread and supply no reinforcer once they stop."}
  rationale: "Behavior lasts when a natural reinforcer takes over. Heating a snack produces one each time, whatever the teaching schedule was."
- id: bcba-b15-q04
  level: apply
  vignette: "Six months after training ended, Bartholomew still runs the training center’s dishwasher without error. He has never run the different model at his restaurant job correctly, including on his first day, right after training."
  stem: "How should these results be described?"
  options:
    - {text: "Good stimulus generalization with poor maintenance", whyWrong: "This is reversed: the skill has lasted but has not transferred."}
    - {text: "Loss of the skill through extinction at work", whyWrong: "There was never correct responding at work to be extinguished."}
    - {text: "Loss of the skill through lack of practice", whyWrong: "He still performs perfectly on the machine that he learned on."}
    - {text: "Good maintenance with poor stimulus generalization", correct: true}
  rationale: "The skill has persisted over time under the trained conditions and never appeared with the new equipment."
- id: bcba-b15-q05
  level: apply
  vignette: "Shirin mastered counting change at a clinic eight weeks ago, with models and tokens, and the program was closed. Her analyst wants to measure maintenance and nothing else."
  stem: "Under which conditions should Shirin count change?"
  options:
    - {text: "At the clinic, with neither models nor tokens", correct: true}
    - {text: "At a real store, on one unaided trial", whyWrong: "A failure in a new place could reflect poor generalization as easily as the passage of time."}
    - {text: "In the teaching room, with a token per trial", whyWrong: "Restoring the intervention hides whether the skill survives without it."}
    - {text: "In the teaching room, after one review trial", whyWrong: "A model just beforehand would measure the effect of a refresher."}
  rationale: "A maintenance probe samples the behavior itself under conditions in which the teaching supports are absent."
- id: bcba-b15-q06
  level: analyze
  vignette: "After a stroke, Mr. Okonjo relearned to button his shirt accurately, though it takes him nine minutes. He says that he values dressing himself. Since therapy ended, he starts each morning, but busy aides step in and finish after a minute or two. Lately he starts less often."
  stem: "Which change to the therapy would most likely have protected the skill?"
  options:
    - {text: "Practicing with more styles of shirt", whyWrong: "He is not failing with unfamiliar shirts; he is being overtaken."}
    - {text: "Practicing until he was fast", correct: true}
    - {text: "Requiring more sessions at full accuracy", whyWrong: "Accuracy is already good and does not get him finished before the aides arrive."}
    - {text: "Praising each button that he fastened", whyWrong: "Richer praise in therapy would not help him reach the natural result afterward."}
  rationale: "The skill is too slow to contact its natural reinforcer, a shirt that he buttoned himself. Speed would let that contingency take over."
- id: bcba-b15-q07
  level: analyze
  vignette: "For ten weeks, Cosima has finished all of her homework under a point system that still pays for every assignment. Her teacher reports that homework completion “has maintained well” and proposes closing the case."
  stem: "What is the main problem with that claim?"
  options:
    - {text: "Ten weeks is too short a period to judge", whyWrong: "No length of time shows maintenance while the full intervention continues."}
    - {text: "Completion has not been probed in other classes", whyWrong: "That would test generalization across settings, a separate matter."}
    - {text: "The point system has not yet been reduced or withdrawn", correct: true}
    - {text: "No new study behaviors have emerged", whyWrong: "New forms would be response generalization, which maintenance does not require."}
  rationale: "Maintenance refers to performance after part or all of an intervention has been removed."
- id: bcba-b15-q08
  level: recall
  stem: "How does lasting maintenance usually differ from resistance to extinction?"
  options:
    - {text: "Maintained behavior still contacts some reinforcement", correct: true}
    - {text: "Maintained behavior has become independent of consequences", whyWrong: "Operant behavior that produces nothing eventually declines."}
    - {text: "Maintained behavior occurs in untrained settings", whyWrong: "Spread across settings is generalization."}
    - {text: "Maintained behavior has turned into a reflex", whyWrong: "Practice does not convert an operant into a respondent."}
  rationale: "In maintenance, natural reinforcers typically replace the programmed ones. In extinction there are none."
