- id: bcba-d9-q01
  level: apply
  vignette: "An analyst will teach three adults to use a ride-hailing app. Once learned, the skill is unlikely to be lost. She wants to show that her teaching is responsible."
  stem: "Which design fits best?"
  options:
    - {text: "Reversal design", whyWrong: "A learned skill would not return to baseline when teaching stopped."}
    - {text: "Multiple baseline design", correct: true}
    - {text: "Multielement design", whyWrong: "Learning in teaching sessions would carry into the alternating no-teaching sessions."}
    - {text: "B-A-B design", whyWrong: "This also depends on the skill disappearing during a withdrawal."}
  rationale: "Staggering instruction across the three learners shows control without needing the behavior to reverse."

- id: bcba-d9-q02
  level: apply
  vignette: "A teacher has two weeks to learn which of three seating arrangements produces the least chatting. Chatting varies a good deal from week to week and responds quickly to changes in seating."
  stem: "Which design should the analyst suggest?"
  options:
    - {text: "Multiple treatment reversal design", whyWrong: "Stable phases for three arrangements would take far longer and be confounded with weekly swings."}
    - {text: "Multiple baseline design", whyWrong: "That tests one intervention across tiers and does not rank three."}
    - {text: "Multielement design", correct: true}
    - {text: "Changing criterion design", whyWrong: "Seating arrangements are not steps in a performance requirement."}
  rationale: "Rapid alternation compares several conditions quickly and exposes them all to the same background variation."

- id: bcba-d9-q03
  level: apply
  vignette: "Gwendolyn wants to cut her vaping from 40 times a day to 5 over a few months. Only her daily total can be measured, and she does not want to return to her old level at any point."
  stem: "Which design is most suitable?"
  options:
    - {text: "Multiple baseline design", whyWrong: "One person’s single daily total provides just one tier."}
    - {text: "Reversal design", whyWrong: "This requires the return to baseline that she has declined."}
    - {text: "Multielement design", whyWrong: "Alternating treatment with no-treatment days would undercut a gradual reduction."}
    - {text: "Changing criterion design", correct: true}
  rationale: "One existing behavior that is to change gradually, with no withdrawal, suits stepwise criteria."

- id: bcba-d9-q04
  level: analyze
  vignette: "An analyst planned to start training the second employee at session 7. The graph shows the data through session 6. Training is being delivered as written."
  figure:
    type: line
    alt: "Two tiers over six sessions. First employee: baseline 30, 35, 30, 35, then training 30, 35. Second employee: baseline 40, 35, 40, 40, 35, 40."
    xLabel: "Sessions"
    yLabel: "Percent of safe lifts"
    yMax: 100
    panels:
      - title: "First employee"
        phases:
          - {label: "Baseline", values: [30, 35, 30, 35]}
          - {label: "Train", values: [30, 35]}
      - title: "Second employee"
        phases:
          - {label: "Baseline", values: [40, 35, 40, 40, 35, 40]}
  stem: "What should happen at session 7?"
  options:
    - {text: "Start the second employee, whose baseline is stable", whyWrong: "A stable waiting tier is half the requirement; the treated tier must also have changed."}
    - {text: "Hold both employees in their present conditions", correct: true}
    - {text: "Return the first employee to baseline", whyWrong: "There is no effect yet to reverse."}
    - {text: "Start both employees on a different training", whyWrong: "Two sessions are too few to abandon it, and a shared start would remove the stagger."}
  rationale: "The next tier begins after the previous one shows a clear effect. Otherwise both might change together, leaving no verification."

- id: bcba-d9-q05
  level: analyze
  vignette: "Lorcan’s parents agreed to a short withdrawal of his treatment for pinching. The first baseline lasted seven sessions. The graph is current."
  figure:
    type: line
    alt: "Baseline: 9, 10, 9, 11, 10, 9, 10. Treatment: 5, 3, 2, 1, 1, 1. Baseline again: 8, 10, 10."
    xLabel: "Sessions"
    yLabel: "Pinches per hour"
    panels:
      - phases:
          - {label: "Baseline", values: [9, 10, 9, 11, 10, 9, 10]}
          - {label: "Treatment", values: [5, 3, 2, 1, 1, 1]}
          - {label: "Baseline", values: [8, 10, 10]}
  stem: "What should the analyst do next?"
  options:
    - {text: "Put the same treatment back in place", correct: true}
    - {text: "Run four more sessions to match the first phase", whyWrong: "Phases need not be equal, and more pinching would add no information."}
    - {text: "Introduce a stronger treatment", whyWrong: "The original worked, and a new one would forfeit the replication."}
    - {text: "Wait for pinching to exceed its first level", whyWrong: "Verification needs a return toward baseline and nothing beyond it."}
  rationale: "The baseline level has been recovered. Restoring treatment now serves both the client and the design."

- id: bcba-d9-q06
  level: analyze
  vignette: "A plan to increase Zainab’s independent eating is ready. A colleague advises waiting, because the baseline is not flat. Medical causes have been ruled out."
  figure:
    type: line
    alt: "Six baseline values: 45, 40, 36, 30, 26 and 20."
    xLabel: "Meals"
    yLabel: "Percent of bites independent"
    yMax: 100
    panels:
      - phases:
          - {label: "Baseline", values: [45, 40, 36, 30, 26, 20]}
  stem: "Which decision is best?"
  options:
    - {text: "Wait, since any trend hides a treatment’s effect", whyWrong: "Only a trend in the direction of the goal would be mistaken for an effect."}
    - {text: "Begin now, since a turnaround would be convincing", correct: true}
    - {text: "Wait, since the data are too variable to project", whyWrong: "The points follow a very orderly line."}
    - {text: "Begin now, but graph just the last three baseline meals", whyWrong: "Dropping data misrepresents the baseline and weakens the prediction."}
  rationale: "The trend is countertherapeutic. Improvement would run against the prediction, and delay lets the skill decline further."

- id: bcba-d9-q07
  level: apply
  vignette: "Obadiah has never used a washing machine, a stove or a bus pass, and he gets upset when asked to try tasks that he cannot do. His analyst will teach the three skills in turn and wants experimental evidence."
  stem: "Which design best fits?"
  options:
    - {text: "Multiple probe design", correct: true}
    - {text: "Multielement design", whyWrong: "There is one teaching method and nothing to alternate it with."}
    - {text: "Reversal design", whyWrong: "These skills should persist once taught."}
    - {text: "Concurrent multiple baseline with daily measures", whyWrong: "Daily testing on untaught skills would upset him and only confirm scores near zero."}
  rationale: "Occasional probes establish that untaught skills are not improving, without repeated failure."

- id: bcba-d9-q08
  level: analyze
  vignette: "In a multiple baseline across three classes, Sunniva’s hand raising increased in all three as soon as points began in the first. The behavior is harmless and likely depends on the points. Her teachers are open to any next step."
  stem: "How can the analyst best recover experimental control?"
  options:
    - {text: "Start points in the second class on the planned date", whyWrong: "Behavior there has already changed, so little further effect could appear."}
    - {text: "Extend the two remaining baselines for another month", whyWrong: "Longer baselines at the new level would not show what raised them."}
    - {text: "Withdraw the points, then restore them", correct: true}
    - {text: "Report the spread to other classes as two replications", whyWrong: "Changes that occur without the intervention do not replicate its effect."}
  rationale: "When tiers prove interdependent, adding a reversal provides another route to verification and replication."

- id: bcba-d9-q09
  level: analyze
  vignette: "An A-B evaluation shows that Kenji’s eye gouging, which had damaged his retina, fell to zero with treatment at school. It still occurs at home and at respite care, where baseline data have been kept. A trainee proposes a withdrawal at school to confirm the effect."
  stem: "What is the best alternative?"
  options:
    - {text: "Withdraw the treatment at school for a single day", whyWrong: "Even one day risks permanent injury, and another source of evidence is available."}
    - {text: "Alternate treatment and baseline sessions at school", whyWrong: "This is a repeated withdrawal under another name."}
    - {text: "Treat the other two settings a month apart", whyWrong: "Long waits would leave a sight-threatening behavior untreated."}
    - {text: "Extend treatment to the other settings in quick succession", correct: true}
  rationale: "The existing baselines allow a multiple baseline across settings with short staggers, which adds evidence while extending protection."

- id: bcba-d9-q10
  level: apply
  stem: "In baseline, a worker assembles 18, 22, 20, 19 and 21 kits a day. The long-term goal is 50. Which first criterion suits a changing criterion design?"
  options:
    - {text: "23 kits", correct: true}
    - {text: "18 kits", whyWrong: "He already meets this every day, so no change could be seen."}
    - {text: "35 kits", whyWrong: "A jump halfway to the goal is far beyond anything that he has done and may never be reinforced."}
    - {text: "50 kits", whyWrong: "Starting at the final goal leaves no steps with which to replicate the effect."}
  rationale: "The first step should be attainable and still distinguishable from baseline variation."
