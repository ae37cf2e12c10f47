- id: bcba-c11-q01
  level: apply
  figure:
    type: line
    alt: "Baseline values are 4, 5, 4, 5 and 4. Intervention values are 12, 13, 12, 13 and 12."
    xLabel: "Sessions"
    yLabel: "Laps swum"
    panels:
      - phases:
          - {label: "Baseline", values: [4, 5, 4, 5, 4]}
          - {label: "Posting", values: [12, 13, 12, 13, 12]}
  stem: "Which property of the data differs between these phases?"
  options:
    - {text: "Level", correct: true}
    - {text: "Trend", whyWrong: "Both phases are flat, with no upward or downward direction."}
    - {text: "Variability", whyWrong: "The points bounce by one lap in each phase."}
    - {text: "Celeration", whyWrong: "Responding is not speeding up or slowing down within either phase."}
  rationale: "The data shift to a higher position on the y-axis while keeping the same slope and bounce."

- id: bcba-c11-q02
  level: apply
  figure:
    type: line
    alt: "Baseline values are 4, 6, 8, 10 and 12. Treatment values are 12, 10, 8, 6 and 4."
    xLabel: "Sessions"
    yLabel: "Complaints per shift"
    panels:
      - phases:
          - {label: "Baseline", values: [4, 6, 8, 10, 12]}
          - {label: "Treatment", values: [12, 10, 8, 6, 4]}
  stem: "A reviewer notes that both phases average 8 and concludes that nothing changed. What has the reviewer overlooked?"
  options:
    - {text: "An abrupt shift in level", whyWrong: "The last baseline point and the first treatment point are both 12."}
    - {text: "A drop in variability", whyWrong: "The points lie on a straight line in each phase."}
    - {text: "A reversal in trend", correct: true}
    - {text: "An absence of overlap", whyWrong: "The two phases cover exactly the same range."}
  rationale: "Behavior was worsening and then began to improve. Means and overlap both miss a change in direction."

- id: bcba-c11-q03
  level: analyze
  vignette: "An analyst planned to start a reinforcement program for Itzel’s class participation tomorrow. Participation is not a safety matter, and the goal is 12 contributions a day."
  figure:
    type: line
    alt: "Six baseline values: 2, 3, 5, 6, 8 and 9."
    xLabel: "Days"
    yLabel: "Contributions"
    yMax: 14
    panels:
      - phases:
          - {label: "Baseline", values: [2, 3, 5, 6, 8, 9]}
  stem: "What do the data suggest that she do?"
  options:
    - {text: "Begin the program, as six points are enough", whyWrong: "The number of points matters less than their direction, which would mask any effect."}
    - {text: "Begin the program while she has momentum", whyWrong: "Further gains could not be told apart from the climb already under way."}
    - {text: "Switch to a more sensitive measure", whyWrong: "The current count is showing change clearly."}
    - {text: "Keep observing under present conditions", correct: true}
  rationale: "The baseline is improving steadily. Treatment may be unnecessary, and its effect could not be detected against this trend."

- id: bcba-c11-q04
  level: analyze
  figure:
    type: line
    alt: "Baseline values are 9, 6, 10, 8 and 12. Treatment values are 7, 8, 6, 5, 4, 3, 4, 2, 3 and 2."
    xLabel: "Sessions"
    yLabel: "Episodes of swearing"
    panels:
      - phases:
          - {label: "Baseline", values: [9, 6, 10, 8, 12]}
          - {label: "Treatment", values: [7, 8, 6, 5, 4, 3, 4, 2, 3, 2]}
  stem: "The goal is to reduce swearing. What is the percentage of nonoverlapping data?"
  options:
    - {text: "80%", whyWrong: "This counts the treatment point that ties the lowest baseline value, and a tie is overlap."}
    - {text: "70%", correct: true}
    - {text: "30%", whyWrong: "This is the share of treatment points that do overlap."}
    - {text: "100%", whyWrong: "All ten points are below the baseline mean, but the comparison is with the lowest point."}
  rationale: "The best baseline value is 6, and seven of the ten treatment points are below it."

- id: bcba-c11-q05
  level: apply
  figure:
    type: line
    alt: "Baseline values are 20, 85, 35, 90, 15 and 55. Values with a schedule are 50, 52, 48, 51, 49 and 50."
    xLabel: "Days"
    yLabel: "Percent of meal eaten"
    yMax: 100
    panels:
      - phases:
          - {label: "Baseline", values: [20, 85, 35, 90, 15, 55]}
          - {label: "Snack schedule", values: [50, 52, 48, 51, 49, 50]}
  stem: "What is the clearest change after snacks were put on a schedule?"
  options:
    - {text: "Eating became more predictable", correct: true}
    - {text: "The average amount eaten went up", whyWrong: "The mean is 50% in both phases."}
    - {text: "A downward trend was halted", whyWrong: "Baseline swings up and down with no overall direction."}
    - {text: "The average amount eaten went down", whyWrong: "The high days disappeared, but so did the low days, leaving the mean unchanged."}
  rationale: "Variability shrank from a 75-point range to a 4-point range while level stayed the same."

- id: bcba-c11-q06
  level: analyze
  figure:
    type: line
    alt: "Baseline values are 10, 11, 10, 11 and 10. Treatment values are 11, 10, 11, 10, 10, 4, 3, 2 and 2."
    xLabel: "Sessions"
    yLabel: "Cigarettes per day"
    panels:
      - phases:
          - {label: "Baseline", values: [10, 11, 10, 11, 10]}
          - {label: "Treatment", values: [11, 10, 11, 10, 10, 4, 3, 2, 2]}
  stem: "Which feature of this graph most weakens the case that treatment caused the drop?"
  options:
    - {text: "The trend during baseline", whyWrong: "Baseline is flat, so it predicts no improvement."}
    - {text: "The bounce during baseline", whyWrong: "The baseline points differ by just one cigarette."}
    - {text: "The size of the final change", whyWrong: "A fall from about 10 to 2 is large and counts in the treatment’s favor."}
    - {text: "The timing of the change", correct: true}
  rationale: "Five treatment sessions passed with no change. Without immediacy, some other event around session 11 is a plausible cause."

- id: bcba-c11-q07
  level: apply
  vignette: "A clinic put up a poster about hand hygiene. The manager compares the phase means and proposes posters for every site."
  figure:
    type: line
    alt: "Baseline values are 40, 42, 38 and 41. With the poster, values are 85, 76, 64, 52, 44, 40 and 41."
    xLabel: "Weeks"
    yLabel: "Percent of opportunities"
    yMax: 100
    panels:
      - phases:
          - {label: "Baseline", values: [40, 42, 38, 41]}
          - {label: "Poster", values: [85, 76, 64, 52, 44, 40, 41]}
  stem: "How should the analyst describe the change?"
  options:
    - {text: "Delayed but lasting", whyWrong: "The peak comes in the first week, and nothing remains by the sixth."}
    - {text: "Immediate and lasting", whyWrong: "The higher phase mean hides a return to the baseline level."}
    - {text: "Immediate but temporary", correct: true}
    - {text: "Delayed and temporary", whyWrong: "The gain did fade, but it appeared as soon as the poster went up."}
  rationale: "An abrupt rise in level is followed by a downward trend that ends at baseline."

- id: bcba-c11-q08
  level: apply
  vignette: "Staff graph Benedikt’s refusals on 15 school days in a row. His token plan was run as written throughout."
  figure:
    type: line
    alt: "Fifteen school days: 12, 4, 3, 2, 3, 13, 4, 2, 3, 2, 12, 3, 3, 2, 3."
    xLabel: "School days"
    yLabel: "Refusals"
    panels:
      - phases:
          - {label: "Behavior plan", values: [12, 4, 3, 2, 3, 13, 4, 2, 3, 2, 12, 3, 3, 2, 3]}
  stem: "What does the pattern most strongly suggest?"
  options:
    - {text: "A countertherapeutic trend under the plan", whyWrong: "Neither the peaks nor the low days climb across the phase, so the trend is flat."}
    - {text: "An uncontrolled variable outside the plan", correct: true}
    - {text: "Growing satiation with the plan’s reinforcers", whyWrong: "Reinforcers that were losing value would bring a lasting rise, not single days that recover at once."}
    - {text: "Observer drift in the scoring of refusals", whyWrong: "Drift moves scores gradually and would not come and go every fifth day."}
  rationale: "Peaks on days 1, 6 and 11 are cyclical variability. With the plan constant, something else must recur on that cycle, and the analyst should look for it."

- id: bcba-c11-q09
  level: apply
  figure:
    type: line
    alt: "Seven baseline values: 3, 4, 3, 30, 4, 2, 3."
    xLabel: "Days"
    yLabel: "Calls to the front desk"
    panels:
      - phases:
          - {label: "Baseline", values: [3, 4, 3, 30, 4, 2, 3]}
  stem: "Which line would best represent the typical level in this phase?"
  options:
    - {text: "A mean line at 7", whyWrong: "One extreme day pulls the mean above six of the seven points."}
    - {text: "A median line at 3", correct: true}
    - {text: "A midrange line at 16", whyWrong: "Halfway between the extremes is far from every observed value."}
    - {text: "A median line at 30", whyWrong: "Thirty is the middle day in time, and a median is the middle value in size."}
  rationale: "The median resists an outlier, so it stays with the bulk of the data."

- id: bcba-c11-q10
  level: apply
  figure:
    type: line
    alt: "Eight values: 10, 20, 29, 40, 51, 60, 70, 81."
    xLabel: "Sessions"
    yLabel: "Percent of steps correct"
    yMax: 100
    panels:
      - phases:
          - {label: "Teaching", values: [10, 20, 29, 40, 51, 60, 70, 81]}
  stem: "Which description fits this data path?"
  options:
    - {text: "Increasing trend, low variability", correct: true}
    - {text: "Increasing trend, high variability", whyWrong: "The range is wide, but variability is bounce around the trend, and there is almost none."}
    - {text: "Stable level, low variability", whyWrong: "The points do not gather around any one value."}
    - {text: "Stable level, high variability", whyWrong: "That would look like large swings around a flat line."}
  rationale: "The points climb along a nearly straight line."

- id: bcba-c11-q11
  level: analyze
  vignette: "An analyst computes a percentage of nonoverlapping data of 0% for Marguerite’s treatment. Notes show that she slept through most of baseline session 3."
  figure:
    type: line
    alt: "Baseline values are 15, 17, 0, 16, 18 and 16. Treatment values are 3, 2, 2, 1, 2 and 1."
    xLabel: "Sessions"
    yLabel: "Episodes of scratching"
    panels:
      - phases:
          - {label: "Baseline", values: [15, 17, 0, 16, 18, 16]}
          - {label: "Treatment", values: [3, 2, 2, 1, 2, 1]}
  stem: "Which interpretation is soundest?"
  options:
    - {text: "Treatment made no meaningful difference", whyWrong: "Apart from the session that she slept through, the phases are far apart."}
    - {text: "The statistic was miscalculated and is really 100%", whyWrong: "No treatment point is below zero, so 0% is the correct result of the formula."}
    - {text: "Scratching was already declining in baseline", whyWrong: "The last three baseline points are as high as the first two."}
    - {text: "An outlier is masking a large drop", correct: true}
  rationale: "PND depends on the single best baseline value. Visual analysis shows an immediate, sustained drop in level."

- id: bcba-c11-q12
  level: analyze
  vignette: "Four clients received the same intervention to increase walking. Each one’s mean rose by 10 minutes a day from baseline to treatment."
  stem: "Which additional finding gives the most confidence that a client’s walking changed with the intervention?"
  options:
    - {text: "A rising baseline, then no overlap with treatment", whyWrong: "A continuing climb produces nonoverlap with no help from the intervention."}
    - {text: "A variable baseline, then one very high treatment day", whyWrong: "A mean lifted by a single day leaves most of the data overlapping."}
    - {text: "A flat baseline, then a jump on the first treatment day", correct: true}
    - {text: "A two-day baseline, then a slow and steady climb", whyWrong: "Two points cannot show whether the climb was already under way."}
  rationale: "Equal mean differences can rest on very different evidence. A stable baseline with an immediate change is the strongest."

- id: bcba-c11-q13
  level: recall
  stem: "An analyst compares the last three points of baseline with the first three points of treatment. What is she judging?"
  options:
    - {text: "Consistency of data patterns", whyWrong: "That compares whole phases that share the same condition."}
    - {text: "Immediacy of effect", correct: true}
    - {text: "Variability", whyWrong: "That is judged from the bounce of all the points within a phase."}
    - {text: "Social validity", whyWrong: "That concerns whether the change matters to the people affected."}
  rationale: "The points on either side of the phase line show how quickly behavior changed."

- id: bcba-c11-q14
  level: apply
  vignette: "Kalinda’s plan aims to reduce her tantrums. After the latest observation, her mother asks the analyst to go over the graph with her."
  figure:
    type: line
    alt: "Baseline values are 9, 10, 9 and 10. Treatment values are 8, 6, 5, 4, 3, 2, 2, 1 and finally 9."
    xLabel: "Observations"
    yLabel: "Tantrums per day"
    panels:
      - phases:
          - {label: "Baseline", values: [9, 10, 9, 10]}
          - {label: "Treatment", values: [8, 6, 5, 4, 3, 2, 2, 1, 9]}
  stem: "Which description of the treatment phase is accurate?"
  options:
    - {text: "A reversal in trend, with some overlap", whyWrong: "The last point does overlap baseline, but one point cannot establish a new direction."}
    - {text: "Cyclical variability, with no overlap", whyWrong: "A cycle needs peaks that recur, and the final 9 lies within the baseline range."}
    - {text: "A decreasing trend, with no overlap", whyWrong: "The final 9 equals the lowest baseline value, and a tie counts as overlap."}
    - {text: "A decreasing trend, with some overlap", correct: true}
  rationale: "Eight points fall in an orderly way, and a single outlier does not undo that trend. Because it ties the lowest baseline value, it is the phase’s one overlapping point."
