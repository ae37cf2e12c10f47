- id: bcba-d7-q01
  level: apply
  figure:
    type: line
    alt: "One panel. After a baseline of 4, 5, 4, four phases each have a horizontal line, at 8, 12, 14 and 18. The values are 8, 8, 9; then 12, 12, 13, 12, 12; then 14, 14, 15; then 18, 18, 19, 18."
    xLabel: "Days"
    yLabel: "Stretches completed"
    panels:
      - phases:
          - {label: "Baseline", values: [4, 5, 4]}
          - {label: "Points", values: [8, 8, 9], criterion: 8}
          - {label: "", values: [12, 12, 13, 12, 12], criterion: 12}
          - {label: "", values: [14, 14, 15], criterion: 14}
          - {label: "", values: [18, 18, 19, 18], criterion: 18}
  stem: "A physical therapy patient earns points for stretching. Which design does the graph show?"
  options:
    - {text: "Changing criterion design", correct: true}
    - {text: "Multiple baseline design", whyWrong: "That needs separate tiers with staggered starts, and there is one data series here."}
    - {text: "Multielement design", whyWrong: "That would show two or more paths alternating within a phase."}
    - {text: "Multiple treatment reversal design", whyWrong: "The phases are steps of one treatment, and none is withdrawn or repeated."}
  rationale: "One behavior follows a series of stepwise requirements after a baseline."

- id: bcba-d7-q02
  level: apply
  figure:
    type: line
    alt: "One panel with two paths over ten sessions. Standing desk sessions are 1, 4, 5, 7 and 10, with values 70, 75, 80, 78, 82. Seated sessions are 2, 3, 6, 8 and 9, with values 45, 40, 48, 42, 44."
    xLabel: "Sessions"
    yLabel: "Percent of time on task"
    yMax: 100
    panels:
      - phases:
          - {label: "", series: {"Standing": [70, null, null, 75, 80, null, 78, null, null, 82], "Seated": [null, 45, 40, null, null, 48, null, 42, 44, null]}}
  stem: "One student’s work was measured at two kinds of desk. Which design was used?"
  options:
    - {text: "Reversal design", whyWrong: "That would hold each condition for a phase of several sessions before switching."}
    - {text: "Multiple probe design", whyWrong: "The gaps in each path are sessions of the other condition and not skipped baseline measurements."}
    - {text: "Multielement design", correct: true}
    - {text: "A-B design", whyWrong: "There is no single point at which one condition ends and the other takes over."}
  rationale: "Conditions switch rapidly in an irregular order, and each has its own data path."

- id: bcba-d7-q03
  level: apply
  figure:
    type: line
    alt: "Three panels over 12 sessions. Teaching starts at session 4 for Coffee, 7 for Toast and 10 for Eggs. Before teaching, Coffee is measured in sessions 1 to 3, Toast in sessions 1, 4 and 6, and Eggs in sessions 1, 4, 7 and 9. Each skill is at 20 percent or less until taught and then rises."
    xLabel: "Sessions"
    yLabel: "Percent of steps correct"
    yMax: 100
    panels:
      - title: "Coffee"
        phases:
          - {label: "Baseline", values: [10, 10, 10]}
          - {label: "Teaching", values: [40, 70, 90, 100, 100, 100, 100, 100, 100]}
      - title: "Toast"
        phases:
          - {label: "Baseline", values: [20, null, null, 20, null, 20]}
          - {label: "Teaching", values: [50, 80, 90, 100, 100, 100]}
      - title: "Eggs"
        phases:
          - {label: "Baseline", values: [0, null, null, 10, null, null, 10, null, 10]}
          - {label: "Teaching", values: [40, 70, 90]}
  stem: "Which name describes this arrangement most precisely?"
  options:
    - {text: "Delayed multiple baseline design", whyWrong: "All three skills were first measured in session 1, so no baseline was added late."}
    - {text: "Changing criterion design", whyWrong: "There are three separate skills and no stepwise requirement."}
    - {text: "Multielement design", whyWrong: "Conditions are not being alternated for comparison."}
    - {text: "Multiple probe design", correct: true}
  rationale: "Teaching is staggered across tiers, and the waiting tiers are measured only intermittently."

- id: bcba-d7-q04
  level: apply
  figure:
    type: line
    alt: "Three phases. With a helmet-reminder sign: 85, 90, 88, 90. With no sign: 50, 45, 40, 42. With the sign again: 86, 90, 92, 90."
    xLabel: "Days"
    yLabel: "Percent wearing helmets"
    yMax: 100
    panels:
      - phases:
          - {label: "Sign", values: [85, 90, 88, 90]}
          - {label: "No sign", values: [50, 45, 40, 42]}
          - {label: "Sign", values: [86, 90, 92, 90]}
  stem: "What can this design not show?"
  options:
    - {text: "Whether helmet use drops when the sign is taken down", whyWrong: "The middle phase shows exactly that."}
    - {text: "How often helmets were worn before any sign was posted", correct: true}
    - {text: "Whether the level seen with the sign can be recovered", whyWrong: "The last phase matches the first."}
    - {text: "How quickly helmet use responds to a change", whyWrong: "The points beside each phase line show an immediate shift."}
  rationale: "A B-A-B design has no pre-intervention baseline, and its middle phase may be affected by earlier exposure to treatment."

- id: bcba-d7-q05
  level: apply
  vignette: "An analyst measures Fenwick’s loud talking in the library, the cafeteria and the van. She introduces self-monitoring in the library in week 2, the cafeteria in week 4 and the van in week 6."
  stem: "Which design is this?"
  options:
    - {text: "Multiple baseline across behaviors", whyWrong: "There is one behavior, and what differs between tiers is the place."}
    - {text: "Multiple baseline across settings", correct: true}
    - {text: "Alternating treatments across settings", whyWrong: "One treatment is added and left in place, with nothing alternated."}
    - {text: "Changing criterion across weeks", whyWrong: "The treatment spreads to new places while its requirement stays the same."}
  rationale: "The same behavior of the same person is treated at staggered times in different places."

- id: bcba-d7-q06
  level: analyze
  vignette: "A preschooler’s sharing rose when teachers gave attention for it. A critic says that she may share more simply because she now gets more attention overall."
  stem: "Which control phase answers the critic most directly?"
  options:
    - {text: "Returning to the low attention of the original baseline", whyWrong: "This removes the contingency and the extra attention together, so they stay confounded."}
    - {text: "Doubling the attention given for each act of sharing", whyWrong: "More contingent attention also raises the overall amount."}
    - {text: "Giving tokens instead of attention for each act of sharing", whyWrong: "This tests a different reinforcer and leaves the question about attention open."}
    - {text: "Giving the same amount of attention on a time schedule", correct: true}
  rationale: "An NCR reversal keeps the amount of the reinforcer constant and removes only its dependence on the behavior."

- id: bcba-d7-q07
  level: analyze
  vignette: "A teacher assigns ten sight words to time delay and ten equally hard words to picture fading. She runs both methods daily in varied order. A third matched set is probed but not taught."
  stem: "Which design is she using?"
  options:
    - {text: "Multiple treatment reversal design", whyWrong: "That would apply the methods to one behavior in long, successive phases."}
    - {text: "Multiple probe design", whyWrong: "One set is probed, but teaching is not introduced to the sets at staggered times."}
    - {text: "Adapted alternating treatments design", correct: true}
    - {text: "Delayed multiple baseline design", whyWrong: "Both taught sets start together, with different methods."}
  rationale: "Rapidly alternating methods, each with its own matched targets, allows a comparison on behavior that will not reverse."

- id: bcba-d7-q08
  level: analyze
  vignette: "A clinic treats one child for bedtime refusal in January, another in April and a third in September. Their baselines were set in advance at 4, 7 and 10 nights."
  stem: "Compared with running the three at the same time, what does this arrangement lose?"
  options:
    - {text: "A same-day check on the untreated tiers", correct: true}
    - {text: "The chance to replicate the effect with other children", whyWrong: "The effect can still be reproduced with the second and third child."}
    - {text: "The evidence that time spent in baseline does not produce the change", whyWrong: "Baselines of different lengths still provide this."}
    - {text: "The ability to keep a helpful treatment in place", whyWrong: "No withdrawal is needed in either version."}
  rationale: "In a nonconcurrent multiple baseline, tiers do not share calendar time, so one cannot serve as a simultaneous control for another."

- id: bcba-d7-q09
  level: analyze
  vignette: "When reprimands and response cost alternate daily, reprimands suppress Dashiell’s swearing well. When reprimands are later used alone, they have little effect."
  stem: "What does this pattern suggest about the first result?"
  options:
    - {text: "Regression to the mean", whyWrong: "Nothing indicates that the comparison began after an extreme score."}
    - {text: "Irreversibility", whyWrong: "Swearing came back, so the change was plainly reversible."}
    - {text: "Instrumentation", whyWrong: "No change in the definition or observers is described."}
    - {text: "Multiple treatment interference", correct: true}
  rationale: "A treatment can act differently when it is alternated with another. A phase with that treatment alone reveals the interference."

- id: bcba-d7-q10
  level: apply
  stem: "Which goal is suited to a changing criterion design?"
  options:
    - {text: "Teaching a first word through successive approximations", whyWrong: "Shaping changes the form of the response, so there is no single measure to step up."}
    - {text: "Raising the number of envelopes that a worker already stuffs", correct: true}
    - {text: "Stopping a child from running into traffic", whyWrong: "A gradual, stepwise reduction would permit dangerous behavior along the way."}
    - {text: "Finding which of two prompts teaches dressing faster", whyWrong: "Comparing treatments calls for an alternating design."}
  rationale: "The design fits gradual changes in the amount of a behavior that is already in the repertoire."

- id: bcba-d7-q11
  level: apply
  figure:
    type: line
    alt: "Six phases of three sessions. Baseline 2, 3, 2. Praise 5, 5, 6. Baseline 2, 2, 3. Points 9, 10, 9. Praise 5, 6, 5. Points 10, 9, 10."
    xLabel: "Sessions"
    yLabel: "Problems finished"
    panels:
      - phases:
          - {label: "BL", values: [2, 3, 2]}
          - {label: "Praise", values: [5, 5, 6]}
          - {label: "BL", values: [2, 2, 3]}
          - {label: "Points", values: [9, 10, 9]}
          - {label: "Praise", values: [5, 6, 5]}
          - {label: "Points", values: [10, 9, 10]}
  stem: "Which notation describes this study?"
  options:
    - {text: "A-B-A-B-A-B", whyWrong: "This would involve one treatment and three baselines."}
    - {text: "A-B-A-C-A-C", whyWrong: "The fifth phase is a return to praise and not to baseline."}
    - {text: "A-B-A-C-B-C", correct: true}
    - {text: "A-B-C-D-E-F", whyWrong: "A repeated condition keeps its letter, and there are only three conditions."}
  rationale: "Each distinct condition gets a letter in order of first appearance: baseline, praise and points."

- id: bcba-d7-q12
  level: analyze
  stem: "An analyst is choosing three behaviors for a multiple baseline with one learner. Which set is best?"
  options:
    - {text: "Ones that change separately but should respond to the same treatment", correct: true}
    - {text: "Ones that belong to one response class and tend to rise and fall together", whyWrong: "Treating the first would move the others and destroy verification."}
    - {text: "Ones that each require a different kind of treatment", whyWrong: "Different treatments in each tier would replicate nothing."}
    - {text: "Ones that are already improving at about the same pace", whyWrong: "Improving baselines would hide any effect."}
  rationale: "Tiers need to be functionally independent, so that they hold steady, and functionally similar, so that the effect replicates."

- id: bcba-d7-q13
  level: apply
  vignette: "An analyst will alternate two reinforcement schedules across Meztli’s daily sessions. The room, therapist and tasks are identical, and he worries that she will not notice which schedule is in effect."
  stem: "What should he add?"
  options:
    - {text: "A different therapist for each condition", whyWrong: "This would help her discriminate but would confound the schedule with the person."}
    - {text: "A longer baseline before the comparison starts", whyWrong: "More baseline gives her no way to tell the later conditions apart."}
    - {text: "A harder set of tasks for the richer of the two schedules", whyWrong: "Task difficulty would then be a rival explanation for any difference."}
    - {text: "A distinct placemat for each schedule", correct: true}
  rationale: "Distinct but otherwise neutral cues help a participant discriminate rapidly alternating conditions."

- id: bcba-d7-q14
  level: apply
  figure:
    type: line
    alt: "Baseline 20, 21, 20. Then three phases of exactly three days each, with limits of 17, 14 and 11. Values are 17, 16, 15; then 14, 13, 12; then 11, 10, 9."
    xLabel: "Days"
    yLabel: "Phone checks per hour"
    panels:
      - phases:
          - {label: "Baseline", values: [20, 21, 20]}
          - {label: "Limit 17", values: [17, 16, 15], criterion: 17}
          - {label: "Limit 14", values: [14, 13, 12], criterion: 14}
          - {label: "Limit 11", values: [11, 10, 9], criterion: 11}
  stem: "Which next phase would do most to strengthen this demonstration?"
  options:
    - {text: "Lowering the limit to 8 for three days", whyWrong: "Another identical step would fit a steady drift just as well."}
    - {text: "Going back to a limit of 14", correct: true}
    - {text: "Lowering the limit by one on each day", whyWrong: "Daily steps would match the existing slope and allow no stable level."}
    - {text: "Doubling the reward and lowering the limit to 8 an hour", whyWrong: "Changing two things at once adds a confound to the same pattern."}
  rationale: "Equal steps of equal length look like a simple trend. Behavior that follows the criterion backward shows that the criterion is in control."
