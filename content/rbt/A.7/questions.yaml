- id: rbt-a7-q01
  level: apply
  figure: {type: line, alt: "Steps completed over nine sessions: 2, 3, 5, 4, 6, 8, 9, 11 and 10.", xLabel: "Sessions", yLabel: "Steps completed", panels: [{phases: [{label: "Teaching", values: [2, 3, 5, 4, 6, 8, 9, 11, 10]}]}]}
  stem: "Which description fits these data?"
  options:
    - {text: "Decreasing trend", whyWrong: "The last point dips, but one session does not reverse the direction of nine."}
    - {text: "Increasing trend", correct: true}
    - {text: "Zero trend", whyWrong: "A flat path would end near where it began; this one goes from 2 to 10."}
    - {text: "High variability", whyWrong: "The points stay close to a straight line, with dips of just one step."}
  rationale: "Trend is the overall direction. A line through these points climbs from left to right."

- id: rbt-a7-q02
  level: apply
  figure: {type: line, alt: "Minutes of crying over ten sessions: 3, 16, 6, 18, 2, 15, 4, 17, 12 and 4.", xLabel: "Sessions", yLabel: "Minutes of crying", panels: [{phases: [{label: "Baseline", values: [3, 16, 6, 18, 2, 15, 4, 17, 12, 4]}]}]}
  stem: "How should a technician describe this baseline?"
  options:
    - {text: "Variable, with no trend", correct: true}
    - {text: "Variable, with a falling trend", whyWrong: "The last points drop, but they land within the same band as the earlier swings."}
    - {text: "Stable, with no trend", whyWrong: "Stable points would sit in a narrow band, and these run from 2 to 18."}
    - {text: "Stable, with a falling trend", whyWrong: "That would be a smooth slope down, with each point near the one before."}
  rationale: "The points swing widely, and the highs and lows are about the same at the end as at the start."

- id: rbt-a7-q03
  level: analyze
  figure: {type: line, alt: "Baseline values are 15, 14, 15, 14 and 15. Intervention values are 5, 6, 5, 6 and 5.", xLabel: "Sessions", yLabel: "Interruptions per hour", panels: [{phases: [{label: "Baseline", values: [15, 14, 15, 14, 15]}, {label: "Intervention", values: [5, 6, 5, 6, 5]}]}]}
  stem: "What changed from baseline to intervention?"
  options:
    - {text: "Trend", whyWrong: "The path is flat within each phase, so its direction is the same."}
    - {text: "Variability", whyWrong: "The points stay within one response of each other in both phases."}
    - {text: "Level", correct: true}
    - {text: "Level and trend", whyWrong: "The data stepped down, but neither phase has a slope."}
  rationale: "The data moved from about 15 to about 5 while staying flat and stable. That is a change in height alone."

- id: rbt-a7-q04
  level: analyze
  figure: {type: line, alt: "Baseline values are 50, 85, 15, 20, 80 and 50. Checklist values are 50, 52, 48, 51, 49 and 50.", xLabel: "Shifts", yLabel: "Percent of tasks done", yMax: 100, panels: [{phases: [{label: "Baseline", values: [50, 85, 15, 20, 80, 50]}, {label: "Checklist", values: [50, 52, 48, 51, 49, 50]}]}]}
  stem: "What is the clearest difference after the checklist was introduced?"
  options:
    - {text: "Level decreased", whyWrong: "The highest points are gone, but both phases average 50%."}
    - {text: "Level increased", whyWrong: "The lowest points are gone, but the average has not moved."}
    - {text: "Trend increased", whyWrong: "The checklist phase is flat from its first shift to its last."}
    - {text: "Variability decreased", correct: true}
  rationale: "Both phases center on 50%. The points went from wide swings to a narrow band."

- id: rbt-a7-q05
  level: apply
  vignette: "Evander’s goal is to start his chores sooner after being asked. His mother sees this graph and worries because “the line is going down.”"
  figure: {type: line, alt: "Minutes to start chores over seven days: 14, 12, 11, 8, 7, 4 and 3.", xLabel: "Days", yLabel: "Minutes to start chores", panels: [{phases: [{label: "Intervention", values: [14, 12, 11, 8, 7, 4, 3]}]}]}
  stem: "What do the data show?"
  options:
    - {text: "He is getting started more quickly", correct: true}
    - {text: "He is doing fewer of his chores", whyWrong: "The graph has no count of chores; it shows a delay."}
    - {text: "He is finishing his chores faster", whyWrong: "That would be a graph of duration, from starting to finishing."}
    - {text: "He is putting off chores longer", whyWrong: "Longer delays would make this path rise."}
  rationale: "The y-axis shows latency, so a decreasing trend is movement toward his goal."

- id: rbt-a7-q06
  level: apply
  vignette: "A technician has been running Saoirse’s behavior plan as written. After today’s session she updates this graph. Her next scheduled supervision meeting is in two weeks."
  figure: {type: line, alt: "Scratching per hour over nine sessions: 2, 2, 1, 2, 4, 5, 7, 9 and 11.", xLabel: "Sessions", yLabel: "Scratching others per hour", panels: [{phases: [{label: "Intervention", values: [2, 2, 1, 2, 4, 5, 7, 9, 11]}]}]}
  stem: "What should she do?"
  options:
    - {text: "Suspend the plan until the meeting", whyWrong: "Stopping an intervention is the supervisor’s decision."}
    - {text: "Gather more data to bring to the meeting", whyWrong: "Five straight increases in a harmful behavior should not wait two weeks."}
    - {text: "Add richer reinforcement to the plan", whyWrong: "That changes the plan without the supervisor’s direction."}
    - {text: "Tell her supervisor today, changing nothing yet", correct: true}
  rationale: "Scratching shows a clear trend in the wrong direction. The technician reports it promptly and leaves changes to the supervisor."

- id: rbt-a7-q07
  level: apply
  figure: {type: line, alt: "Percent correct over ten sessions: 10, 25, 40, 50, 55, 50, 55, 50, 55 and 50.", xLabel: "Sessions", yLabel: "Percent correct", yMax: 100, panels: [{phases: [{label: "Teaching", values: [10, 25, 40, 50, 55, 50, 55, 50, 55, 50]}]}]}
  stem: "The goal for this skill is 90%. Which summary is accurate?"
  options:
    - {text: "Scores are rising steadily toward the goal", whyWrong: "That was true for four sessions, but the last six show no gain."}
    - {text: "Scores rose, then flattened short of the goal", correct: true}
    - {text: "Scores rose, then fell back toward the start", whyWrong: "The later points hold near 50%, far above the opening 10%."}
    - {text: "Scores are too variable to summarize", whyWrong: "The later points differ by just 5 percentage points."}
  rationale: "An early increasing trend gave way to a zero trend near 50%. This plateau is worth reporting."

- id: rbt-a7-q08
  level: apply
  vignette: "Kwabena had an ear infection on the day of session 5. His technician is describing the whole graph to the supervisor."
  figure: {type: line, alt: "Percent independent over nine sessions: 85, 90, 85, 90, 30, 90, 85, 90 and 85.", xLabel: "Sessions", yLabel: "Percent independent", yMax: 100, panels: [{phases: [{label: "Teaching", values: [85, 90, 85, 90, 30, 90, 85, 90, 85]}]}]}
  stem: "Which description is best?"
  options:
    - {text: "A falling trend, then a rising trend", whyWrong: "A trend takes several points, and the drop and recovery involve a single session."}
    - {text: "A lasting drop in level at session 5", whyWrong: "The very next point is back at 90%."}
    - {text: "A high, flat path with one outlier", correct: true}
    - {text: "A moderate level with constant bounce", whyWrong: "Eight of the nine points lie between 85% and 90%."}
  rationale: "One unusual point, with a likely explanation, does not alter the overall level or trend."

- id: rbt-a7-q09
  level: apply
  figure: {type: line, alt: "Baseline values are 4, 6, 7, 9 and 11. Intervention values are 11, 9, 8, 6 and 4.", xLabel: "Sessions", yLabel: "Items thrown", panels: [{phases: [{label: "Baseline", values: [4, 6, 7, 9, 11]}, {label: "Intervention", values: [11, 9, 8, 6, 4]}]}]}
  stem: "Both phases average between 7 and 8 throws. What does the graph show that the averages hide?"
  options:
    - {text: "The trend reversed direction", correct: true}
    - {text: "The level dropped immediately", whyWrong: "The first intervention point is as high as the last baseline point."}
    - {text: "The data became more variable", whyWrong: "Both phases follow their slopes closely."}
    - {text: "The trend flattened out to zero", whyWrong: "The intervention path keeps falling through its last session."}
  rationale: "Throwing was rising in baseline and is falling in intervention. Averages ignore the order of the points."

- id: rbt-a7-q10
  level: apply
  figure: {type: line, alt: "Two paths over seven sessions. Break requests are 1, 2, 4, 5, 7, 9 and 10. Yelling is 6, 7, 6, 7, 6, 7 and 6.", xLabel: "Sessions", yLabel: "Responses per hour", panels: [{phases: [{label: "Intervention", series: {"Requests": [1, 2, 4, 5, 7, 9, 10], "Yelling": [6, 7, 6, 7, 6, 7, 6]}}]}]}
  stem: "Which statement matches the graph?"
  options:
    - {text: "Requests are rising while yelling is falling", whyWrong: "Yelling ends below requests, but it is still at 6 or 7 an hour."}
    - {text: "Requests are flat while yelling is rising", whyWrong: "That swaps the two paths in the legend."}
    - {text: "Requests are flat while yelling is falling", whyWrong: "Requests went from 1 to 10, and yelling has not dropped."}
    - {text: "Requests are rising while yelling is flat", correct: true}
  rationale: "Read each path by itself. Being overtaken by another path does not give yelling a downward trend."

- id: rbt-a7-q11
  level: analyze
  vignette: "A supervisor planned to start an intervention for nail biting this week. After seeing this graph, she asks the technician to continue baseline a little longer."
  figure: {type: line, alt: "Nail biting per hour in six baseline sessions: 14, 12, 11, 8, 7 and 5.", xLabel: "Sessions", yLabel: "Nail biting per hour", panels: [{phases: [{label: "Baseline", values: [14, 12, 11, 8, 7, 5]}]}]}
  stem: "Which feature of the data most likely explains her request?"
  options:
    - {text: "The behavior is steadily worsening", whyWrong: "For a behavior to be reduced, a falling path is a change for the better."}
    - {text: "The behavior is already improving", correct: true}
    - {text: "The points bounce too much to read", whyWrong: "Each point lies close to a smooth downward line."}
    - {text: "The points are too few to show a trend", whyWrong: "Six points in one direction are plenty to show one."}
  rationale: "With a therapeutic trend in baseline, any further drop could not be credited to the intervention, which may not even be needed."

- id: rbt-a7-q12
  level: apply
  stem: "Four learners’ last five scores are listed in order. Which set is the most variable?"
  options:
    - {text: "90, 95, 90, 95, 90", whyWrong: "These scores are the highest in level, but they barely differ."}
    - {text: "20, 30, 40, 50, 60", whyWrong: "These change by a steady trend, with no bounce around it."}
    - {text: "20, 75, 30, 90, 35", correct: true}
    - {text: "15, 10, 15, 10, 15", whyWrong: "These go up and down, but within a band of 5 points."}
  rationale: "Variability is the size of the bounce from session to session, here 45 to 60 points each time."

- id: rbt-a7-q13
  level: recall
  stem: "On a line graph, what does level refer to?"
  options:
    - {text: "How flat the path is across sessions", whyWrong: "Flatness is zero trend, which can occur at any level."}
    - {text: "Where the points sit on the vertical axis", correct: true}
    - {text: "How closely the points cluster together", whyWrong: "That describes variability."}
    - {text: "Which step of the program is in effect", whyWrong: "That is shown by the condition label."}
  rationale: "Level is the height of the data, often summarized by the mean or median."

- id: rbt-a7-q14
  level: apply
  figure: {type: line, alt: "Two panels of six sessions. At home the values are 8, 9, 8, 9, 8 and 9. At work they are 1, 2, 3, 4, 5 and 6.", xLabel: "Sessions", yLabel: "Conversations started", yMax: 10, panels: [{title: "Home", phases: [{label: "", values: [8, 9, 8, 9, 8, 9]}]}, {title: "Work", phases: [{label: "", values: [1, 2, 3, 4, 5, 6]}]}]}
  stem: "Compared with the data from home, what do the data from work show?"
  options:
    - {text: "A higher level and a steeper trend", whyWrong: "The work path is climbing, but its best point is still under the worst at home."}
    - {text: "A lower level and a flatter trend", whyWrong: "Home is the flat path; work gains one conversation each session."}
    - {text: "A higher level and a flatter trend", whyWrong: "That describes home as compared with work."}
    - {text: "A lower level and a steeper trend", correct: true}
  rationale: "Level and trend are separate features. The work data sit lower on the axis and rise faster."

- id: rbt-a7-q15
  level: analyze
  vignette: "Henrike has sessions at the clinic on odd-numbered days and at her day program on even-numbered days. Her technician notices that the graph is very bouncy."
  figure: {type: line, alt: "Refusals over ten days: 2, 10, 1, 11, 2, 9, 3, 11, 2 and 10.", xLabel: "Days", yLabel: "Refusals per hour", panels: [{phases: [{label: "Intervention", values: [2, 10, 1, 11, 2, 9, 3, 11, 2, 10]}]}]}
  stem: "Which observation should she pass to her supervisor?"
  options:
    - {text: "Refusals run higher at the clinic", whyWrong: "Clinic days are the odd ones, where the points sit between 1 and 3."}
    - {text: "Refusals are climbing in both places", whyWrong: "The graph ends higher than it starts, but each setting’s own points are flat."}
    - {text: "Refusals run higher at the day program", correct: true}
    - {text: "Refusals are unrelated to the place", whyWrong: "The highs and lows alternate exactly with the two locations."}
  rationale: "Each peak falls on an even-numbered day. Variability often traces to something that differs between sessions."

- id: rbt-a7-q16
  level: apply
  vignette: "A technician reviews four of Lorcan’s graphs. The team wants more sharing and more toothbrushing, and less swearing and less time spent in tantrums."
  stem: "Which graph shows a countertherapeutic trend?"
  options:
    - {text: "Toothbrushing steps done: 9, 8, 6, 5, 3", correct: true}
    - {text: "Swear words per hour: 9, 7, 6, 4, 2", whyWrong: "This falls, which is the desired direction for swearing."}
    - {text: "Toys shared per day: 1, 2, 4, 5, 7", whyWrong: "This rises, which is the desired direction for sharing."}
    - {text: "Tantrum minutes: 6, 5, 6, 5, 6", whyWrong: "This shows no progress, but it is flat instead of worsening."}
  rationale: "A countertherapeutic trend moves away from the goal, as when a skill meant to increase is declining."
