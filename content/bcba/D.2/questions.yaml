- id: bcba-d2-q01
  level: apply
  vignette: "A principal reads a tightly controlled study in which a group game reduced disruption in three first-grade classes. She accepts that the game caused the change. She doubts that it would work with her tenth graders."
  stem: "What is she questioning?"
  options:
    - {text: "External validity", correct: true}
    - {text: "Internal validity", whyWrong: "She has already granted that the game was responsible in the study."}
    - {text: "Social validity", whyWrong: "That would be a doubt about whether people find the game acceptable or worthwhile."}
    - {text: "Procedural integrity", whyWrong: "She raises no concern that the game was run incorrectly."}
  rationale: "Asking whether a demonstrated effect extends to a different population is a question of generality."

- id: bcba-d2-q02
  level: analyze
  vignette: "A company introduces a wellness app to 2,000 employees in six countries on January 1. Step counts are higher in January than in December. There is no comparison group, and the app is never withdrawn."
  stem: "Which appraisal is most accurate?"
  options:
    - {text: "Cause is unproven, so there is no effect to generalize yet", correct: true}
    - {text: "The large sample establishes cause but not generality", whyWrong: "Adding people does not remove a rival, such as New Year’s resolutions, that affects them all."}
    - {text: "The six countries serve as six replications of the effect", whyWrong: "All six began on the same date, so one seasonal influence could explain them all."}
    - {text: "The study is sound apart from its short follow-up", whyWrong: "Longer follow-up would not reveal why steps rose in the first place."}
  rationale: "Internal validity comes before external validity. A broad sample cannot rescue an uncontrolled before-and-after comparison."

- id: bcba-d2-q03
  level: apply
  stem: "A toileting protocol has been shown to work when clinicians run it in a clinic. Which next study would add most to its external validity?"
  options:
    - {text: "A repeat in the clinic with longer baselines", whyWrong: "Longer baselines strengthen the causal claim under the same conditions."}
    - {text: "A test with parents running it in their homes", correct: true}
    - {text: "A rescoring of the original videos by naive observers", whyWrong: "This checks the original data for bias and adds no new conditions."}
    - {text: "A further reversal with the original children", whyWrong: "Another reversal confirms the effect for the same children in the same place."}
  rationale: "Generality grows through systematic replication, which changes features such as the implementer and setting."

- id: bcba-d2-q04
  level: apply
  vignette: "An analyst found that Torvald’s pacing dropped after she introduced an activity schedule. She wants to be more certain that the schedule was responsible."
  stem: "Which step serves that purpose?"
  options:
    - {text: "Ask his family whether the change matters to them", whyWrong: "That assesses social validity and cannot identify a cause."}
    - {text: "Keep the schedule in place for six more months", whyWrong: "A lasting change could still have been started by something else."}
    - {text: "Find published studies with similar clients", whyWrong: "Other people’s results make the idea plausible but do not test it for him."}
    - {text: "Remove the schedule, then restore it", correct: true}
  rationale: "Her question is about internal validity, which is strengthened by showing that behavior changes each time the intervention does."

- id: bcba-d2-q05
  level: apply
  stem: "A team repeats a published study of video modeling, but with older adults instead of teenagers and with tablets instead of televisions. What is this?"
  options:
    - {text: "Direct replication", whyWrong: "That would keep the procedure and the kind of participant the same."}
    - {text: "Component analysis", whyWrong: "No part of a package is being added or removed to find what is necessary."}
    - {text: "Systematic replication", correct: true}
    - {text: "Parametric analysis", whyWrong: "They are not comparing different amounts of the intervention."}
  rationale: "Repeating an experiment with planned differences tests how far the finding extends."

- id: bcba-d2-q06
  level: analyze
  vignette: "Several sound experiments show that written scripts increase conversation in children who read. A new, equally sound experiment with high integrity finds no effect in children who do not read."
  stem: "What does the new result contribute?"
  options:
    - {text: "It marks a limit on generality", correct: true}
    - {text: "It exposes a confound in the earlier experiments", whyWrong: "A different result with different learners does not undo the control shown before."}
    - {text: "It shows that the earlier measures were unreliable", whyWrong: "Nothing about the earlier data collection was tested."}
    - {text: "It counts as a failed direct replication", whyWrong: "The participants differed in a key skill, so the replication was systematic."}
  rationale: "A failed systematic replication identifies a boundary condition, here the prerequisite of reading."

- id: bcba-d2-q07
  level: analyze
  vignette: "Nasrin is 9, has autism and screams to escape difficult tasks. Her analyst finds four well-controlled studies of treatments for screaming."
  stem: "Which study’s findings are most likely to extend to Nasrin?"
  options:
    - {text: "Nine-year-olds with autism whose screams drew attention", whyWrong: "Age and diagnosis match, but a treatment for attention would address the wrong contingency."}
    - {text: "Girls with autism whose screams persisted when alone", whyWrong: "That pattern suggests automatic reinforcement, which calls for different procedures."}
    - {text: "Children at her school whose screams produced toys", whyWrong: "A shared setting matters less than a different maintaining reinforcer."}
    - {text: "Teens with Down syndrome whose screams ended demands", correct: true}
  rationale: "Findings generalize along the variables that control the behavior. Function is more relevant than age or diagnosis."

- id: bcba-d2-q08
  level: apply
  stem: "A researcher moves a study from a busy classroom to a quiet room with one trained experimenter. What is the likely trade-off?"
  options:
    - {text: "Wider generality, but weaker evidence about the cause", whyWrong: "This is the trade made when moving from the quiet room into the classroom."}
    - {text: "Fewer rival explanations, but less assurance about everyday use", correct: true}
    - {text: "Greater acceptability, but less accurate recording", whyWrong: "A quiet room usually makes recording easier and does nothing to ensure acceptability."}
    - {text: "Steadier data, but lower integrity of the procedure", whyWrong: "One trained experimenter would be expected to raise integrity."}
  rationale: "Tighter control supports internal validity while making conditions less like those in which the procedure will be used."
