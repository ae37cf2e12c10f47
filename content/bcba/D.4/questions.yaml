- id: bcba-d4-q01
  level: apply
  figure:
    type: line
    alt: "Four phases. P, no prompts: 2, 3, 2, 2. Q, prompts: 8, 9, 9, 10. R, no prompts: 3, 2, 3, 2. S, prompts: 9, 9, 10, 10."
    xLabel: "Days"
    yLabel: "Glasses of water"
    panels:
      - phases:
          - {label: "P", values: [2, 3, 2, 2]}
          - {label: "Q", values: [8, 9, 9, 10]}
          - {label: "R", values: [3, 2, 3, 2]}
          - {label: "S", values: [9, 9, 10, 10]}
  stem: "Prompts to drink were given in phases Q and S. Which phase verifies the original baseline prediction?"
  options:
    - {text: "Phase R", correct: true}
    - {text: "Phase P", whyWrong: "This phase is the source of the prediction and cannot confirm itself."}
    - {text: "Phase Q", whyWrong: "This shows a departure from the prediction, which coincidence could still explain."}
    - {text: "Phase S", whyWrong: "This reproduces the treatment effect, which is replication."}
  rationale: "When prompts were withdrawn, drinking returned to its first level, suggesting that it would have stayed there without them."

- id: bcba-d4-q02
  level: analyze
  figure:
    type: line
    alt: "Two tiers. Sweeping: baseline 20, 25, 20, then training from session 4 with 70, 80, 85, 90, 90, 90, 95. Mopping: baseline 15, 20, 15, 20, 15, 20, then training from session 7 with 70, 80, 85, 90."
    xLabel: "Sessions"
    yLabel: "Percent of steps correct"
    yMax: 100
    panels:
      - title: "Sweeping"
        phases:
          - {label: "Baseline", values: [20, 25, 20]}
          - {label: "Training", values: [70, 80, 85, 90, 90, 90, 95]}
      - title: "Mopping"
        phases:
          - {label: "Baseline", values: [15, 20, 15, 20, 15, 20]}
          - {label: "Training", values: [70, 80, 85, 90]}
  stem: "Which data provide verification for the prediction made from the first tier’s baseline?"
  options:
    - {text: "Mopping in sessions 7 to 10", whyWrong: "The second skill’s improvement with training replicates the effect."}
    - {text: "Sweeping in sessions 4 to 6", whyWrong: "These points show the first change, whose cause still needs confirming."}
    - {text: "Sweeping in sessions 7 to 10", whyWrong: "Continued high scores show durability and not what would have happened untreated."}
    - {text: "Mopping in sessions 4 to 6", correct: true}
  rationale: "The untrained skill stayed low while the trained one rose, which suggests that sweeping would also have stayed low without training."

- id: bcba-d4-q03
  level: apply
  vignette: "A grant reviewer objects that a study of four adults who stutter has “no control.” Each adult’s speech was measured daily through alternating phases with and without a breathing technique."
  stem: "What is the best reply?"
  options:
    - {text: "The four adults act as the comparisons for one another", whyWrong: "The comparison is made within each person, and the others add replications."}
    - {text: "Published norms for fluent speech supply the comparison", whyWrong: "Norms help to judge importance but cannot show what these adults would have done untreated."}
    - {text: "Each adult is compared with his or her own untreated phases", correct: true}
    - {text: "Daily measurement makes a comparison unnecessary", whyWrong: "Repeated measures describe behavior, and a contrast between conditions is still required."}
  rationale: "In single-case designs, participants serve as their own controls."

- id: bcba-d4-q04
  level: apply
  vignette: "A tutor gives Philippa one reading test in September, tutors her for ten weeks, and gives one more test in November. He calls this a single-case experiment because it has one participant."
  stem: "Which defining feature is missing?"
  options:
    - {text: "Random assignment to the tutoring condition", whyWrong: "That is a feature of group experiments and is not required here."}
    - {text: "Repeated measurement within each condition", correct: true}
    - {text: "A matched student who gets no tutoring", whyWrong: "Single-case comparisons are made within the same person."}
    - {text: "A statistical test of the gain", whyWrong: "Single-case data are usually judged by visual analysis."}
  rationale: "Two scores reveal no trend or variability, so they support no prediction of what would have happened without tutoring."

- id: bcba-d4-q05
  level: analyze
  vignette: "Ignatius’s skin picking is stable in baseline and falls when he is given a fidget item. It returns to the baseline level when the item is removed. The study ends there."
  stem: "Which element of baseline logic has not been supplied for the treatment’s effect?"
  options:
    - {text: "Verification", whyWrong: "The return to the earlier level on withdrawal supplied this."}
    - {text: "Prediction", whyWrong: "The stable first phase supplied this."}
    - {text: "Affirmation of the consequent", whyWrong: "This occurred when picking fell as the item was introduced."}
    - {text: "Replication", correct: true}
  rationale: "The treatment was introduced just once. Reintroducing it and seeing picking fall again would reproduce the effect."

- id: bcba-d4-q06
  level: apply
  stem: "A treatment is meant to reduce a behavior. Which series of baseline counts gives the firmest basis for detecting its effect?"
  options:
    - {text: "22, 20, 17, 15, 12, 10", whyWrong: "This predicts further decline, which is just what the treatment would produce."}
    - {text: "14, 15, 13, 14, 15, 14", correct: true}
    - {text: "12, 30, 10, 26, 11, 28", whyWrong: "Such wide swings make the next value hard to forecast."}
    - {text: "15, 15", whyWrong: "Two equal points are too few to show trend or variability."}
  rationale: "A steady state gives a narrow prediction, so any departure from it stands out."

- id: bcba-d4-q07
  level: analyze
  stem: "An analyst reasons: “If the timer controls his pace, his pace will change when I add it. I added it, and his pace changed.” Why is more evidence needed?"
  options:
    - {text: "Something else could have produced the same result", correct: true}
    - {text: "The reasoning began with a guess instead of with data", whyWrong: "Starting with a testable expectation is normal and is not the gap."}
    - {text: "The change has been seen in just one individual", whyWrong: "A functional relation can be shown in one person by repeating the effect."}
    - {text: "The size of the change has not been tested statistically", whyWrong: "A significant difference between two phases would leave its cause just as uncertain."}
  rationale: "Affirming the consequent does not exclude other causes. Verification and replication make them implausible."

- id: bcba-d4-q08
  level: apply
  vignette: "A researcher weighs a cafeteria’s total food waste daily through baseline, signs, baseline and signs again. About 300 students eat there. A colleague says that with so many people it must be a group design."
  stem: "How should the study be classified?"
  options:
    - {text: "Between-groups, with each phase as a separate group", whyWrong: "The same diners pass through all phases, and nobody is assigned to groups."}
    - {text: "Single-case, with 300 replications across the students", whyWrong: "No individual’s waste was measured, so no effect was shown for any one student."}
    - {text: "Single-case, with the whole cafeteria treated as one unit", correct: true}
    - {text: "Correlational, with no variable being manipulated", whyWrong: "The signs were deliberately put up and taken down."}
  rationale: "A case can be a group whose combined behavior is measured repeatedly and compared with itself across conditions."
