- id: rbt-a4-q01
  level: apply
  stem: "A technician is setting up a line graph of how many minutes Philippa exercises each day. What belongs on the horizontal axis?"
  options:
    - {text: "Minutes", whyWrong: "The measure of behavior goes on the vertical axis."}
    - {text: "Types of exercise", whyWrong: "Categories along the bottom would make this a bar graph."}
    - {text: "Condition names", whyWrong: "These are written above the data, between phase change lines."}
    - {text: "Days", correct: true}
  rationale: "The x-axis of a line graph shows the passage of time."

- id: rbt-a4-q02
  level: apply
  figure: {type: line, alt: "Words signed across seven sessions: 2, 4, 3, 6, 8, 5 and 10.", xLabel: "Sessions", yLabel: "Words signed", yMax: 10, panels: [{phases: [{label: "Teaching", values: [2, 4, 3, 6, 8, 5, 10]}]}]}
  stem: "How many words did the learner sign in session 4?"
  options:
    - {text: "6", correct: true}
    - {text: "2", whyWrong: "That comes from finding 4 on the vertical axis and reading down to the session number."}
    - {text: "3", whyWrong: "That is the point for session 3, one place to the left."}
    - {text: "8", whyWrong: "That is the point for session 5, one place to the right."}
  rationale: "Find session 4 on the x-axis, go up to its data point, and read across to the y-axis."

- id: rbt-a4-q03
  level: apply
  figure: {type: line, alt: "Call-outs in ten sessions. Under Baseline the values are 8, 9, 8 and 9. A vertical line follows. Under Tokens the values are 8, 8, 4, 3, 2 and 2.", xLabel: "Sessions", yLabel: "Call-outs", panels: [{phases: [{label: "Baseline", values: [8, 9, 8, 9]}, {label: "Tokens", values: [8, 8, 4, 3, 2, 2]}]}]}
  stem: "In which session were tokens first used?"
  options:
    - {text: "Session 4", whyWrong: "That is the last point to the left of the phase change line, so it is still baseline."}
    - {text: "Session 5", correct: true}
    - {text: "Session 7", whyWrong: "Call-outs dropped then, but tokens had already been in use for two sessions."}
    - {text: "Session 1", whyWrong: "Measurement began then, under the baseline label."}
  rationale: "The first point to the right of a phase change line is the first session of the new condition, whether or not behavior changes at once."

- id: rbt-a4-q04
  level: apply
  vignette: "Ezekiel was home sick on Wednesday, so his session was canceled. His technician is updating a graph that has a place on the x-axis for each weekday’s aggression data."
  stem: "What should the graph show for Wednesday?"
  options:
    - {text: "A gap between Tuesday and Thursday", correct: true}
    - {text: "A point at zero, joined to the path", whyWrong: "Zero would claim that he was observed and showed no aggression."}
    - {text: "A point at the week’s average", whyWrong: "An average of other days is not a measurement of Wednesday."}
    - {text: "A phase change line in place of a point", whyWrong: "One absence does not change the procedures in effect."}
  rationale: "Nothing was measured, so nothing is plotted, and the path is not drawn through the gap."

- id: rbt-a4-q05
  level: apply
  vignette: "A technician watches Noemi for her full two-hour session. For the first time in months, she does not bite her hand at all."
  stem: "How should this session be graphed?"
  options:
    - {text: "Leave a gap in the path", whyWrong: "A gap tells the reader that no data were taken, which hides a real result."}
    - {text: "Add a phase change line", whyWrong: "Her behavior changed, but the procedures did not."}
    - {text: "Write a note in place of a point", whyWrong: "A note can accompany a data point but cannot stand in for one."}
    - {text: "Plot a point at zero", correct: true}
  rationale: "She was observed and the behavior did not occur. Zero is real data."

- id: rbt-a4-q06
  level: apply
  figure: {type: table, alt: "Eight trials of matching. Trials 3 and 6 are minus; the other six are plus.", title: "Matching (+ is correct)", columns: ["Trial", "Result"], rows: [["1", "+"], ["2", "+"], ["3", "–"], ["4", "+"], ["5", "+"], ["6", "–"], ["7", "+"], ["8", "+"]]}
  stem: "The y-axis of this program’s graph reads “Percent correct.” What value should be entered for the session?"
  options:
    - {text: "6", whyWrong: "That is the number correct, which has not been converted to the graph’s unit."}
    - {text: "60", whyWrong: "That assumes ten trials, and just eight were run."}
    - {text: "75", correct: true}
    - {text: "25", whyWrong: "That is the percentage of errors."}
  rationale: "The entry must match the axis: 6 correct out of 8 trials is 75%."

- id: rbt-a4-q07
  level: apply
  vignette: "For eight sessions, Tobiah has been taught shoe tying with spoken prompts. His supervisor switches the program to video prompts, beginning with session 9."
  stem: "Where does the phase change line go?"
  options:
    - {text: "Between sessions 8 and 9", correct: true}
    - {text: "Through the point for session 9", whyWrong: "A line through a point leaves it unclear which condition the point belongs to."}
    - {text: "Between sessions 9 and 10", whyWrong: "That would group the first video session with the spoken-prompt sessions."}
    - {text: "At the first session that improves", whyWrong: "The line marks when the procedure changed, whatever the behavior does."}
  rationale: "The line separates the last session of the old condition from the first session of the new one."

- id: rbt-a4-q08
  level: apply
  stem: "Which event calls for a phase change line on a graph of a client’s elopement?"
  options:
    - {text: "Elopement reaches a new low", whyWrong: "A change in the data is shown by the points themselves."}
    - {text: "A new calendar month begins", whyWrong: "The x-axis already shows time, and conditions are the same."}
    - {text: "The supervisor adds a break card to the plan", correct: true}
    - {text: "A second observer checks one session", whyWrong: "An agreement check leaves the client’s intervention as it was."}
  rationale: "Phase change lines mark changes in the conditions in effect, such as a new part of the intervention."

- id: rbt-a4-q09
  level: analyze
  vignette: "A technician compares her graph with her paper data sheets. For sessions 1 through 6, the sheets show 40, 50, 50, 70, 80 and 90 percent correct."
  figure: {type: line, alt: "Percent correct plotted for six sessions: 40, 50, 50, 70, 20 and 90.", xLabel: "Sessions", yLabel: "Percent correct", yMax: 100, panels: [{phases: [{label: "Teaching", values: [40, 50, 50, 70, 20, 90]}]}]}
  stem: "What should she do?"
  options:
    - {text: "Correct the fifth data sheet and initial the change", whyWrong: "The sheet is the original record, made during the session; the graph is copied from it."}
    - {text: "Remove the fifth point and leave a gap", whyWrong: "Data exist for that session, so its true value should appear."}
    - {text: "Report a loss of skill in the fifth session", whyWrong: "The learner scored 80% that day; the dip is an entry error."}
    - {text: "Replot session 5 at 80 and log the fix", correct: true}
  rationale: "The graph shows 20 where the original record shows 80. An entry error is fixed from the raw data in a way that can be traced."

- id: rbt-a4-q10
  level: apply
  stem: "A technician times each of a client’s tantrums and graphs the sum for each day. Which y-axis label fits?"
  options:
    - {text: "Tantrums per minute", whyWrong: "That is a rate, which comes from counting instead of timing."}
    - {text: "Total minutes of tantrums", correct: true}
    - {text: "Number of tantrums", whyWrong: "That would be a tally, with no information about length."}
    - {text: "Minutes per tantrum", whyWrong: "That is an average, which would require dividing the sum by the number of episodes."}
  rationale: "The y-axis label names the behavior and the unit plotted, here summed duration."

- id: rbt-a4-q11
  level: apply
  figure: {type: line, alt: "Two paths over six sessions. Grabbing is 9, 8, 6, 3, 2 and 1. Asking is 0, 2, 4, 6, 8 and 9.", xLabel: "Sessions", yLabel: "Responses per hour", panels: [{phases: [{label: "Teaching", series: {"Grabbing": [9, 8, 6, 3, 2, 1], "Asking": [0, 2, 4, 6, 8, 9]}}]}]}
  stem: "In which session did asking first occur more often than grabbing?"
  options:
    - {text: "Session 2", whyWrong: "Asking first appeared then, at 2 an hour against 8 for grabbing."}
    - {text: "Session 3", whyWrong: "The paths are close, but grabbing is still higher, 6 to 4."}
    - {text: "Session 4", correct: true}
    - {text: "Session 6", whyWrong: "The gap in favor of asking is widest then, but it opened earlier."}
  rationale: "Use the legend to tell the paths apart. In session 4, asking is at 6 and grabbing at 3."

- id: rbt-a4-q12
  level: apply
  vignette: "A supervisor wants one picture for a family meeting. It should compare Anouk’s average rate of requests at home, at school and at day camp. Day-to-day change is not of interest."
  stem: "Which display fits?"
  options:
    - {text: "Line graph", whyWrong: "That shows change across sessions, which the supervisor does not need here."}
    - {text: "Bar graph", correct: true}
    - {text: "Cumulative record", whyWrong: "That shows a running total over time instead of separate averages."}
    - {text: "Scatterplot", whyWrong: "That shows the times of day at which a behavior clusters."}
  rationale: "Bars compare summary values across separate categories, such as settings."

- id: rbt-a4-q13
  level: analyze
  vignette: "Ravindra’s mastered sight words are shown on a cumulative graph. The last point is at 12. This week he mastered 3 new words, down from 5 the week before."
  stem: "At what value should the new point be plotted?"
  options:
    - {text: "15", correct: true}
    - {text: "3", whyWrong: "That is this week’s count alone, as an ordinary line graph would show it."}
    - {text: "10", whyWrong: "That subtracts the drop of 2, but a running total cannot fall."}
    - {text: "20", whyWrong: "That adds last week’s 5 again, although they are already part of the 12."}
  rationale: "Each point on a cumulative graph is the previous total plus the new count: 12 plus 3."

- id: rbt-a4-q14
  level: recall
  stem: "Which two data points should be left unconnected on a line graph?"
  options:
    - {text: "A very high point and a low one after it", whyWrong: "Consecutive points in one condition are joined however far apart their values are."}
    - {text: "A point at zero and the one after it", whyWrong: "Zero is a measured value and is part of the data path."}
    - {text: "The first and the second of treatment", whyWrong: "These are consecutive points within the same condition."}
    - {text: "The last of baseline and the first of treatment", correct: true}
  rationale: "A data path does not cross a phase change line."

- id: rbt-a4-q15
  level: apply
  vignette: "Session 6 lasted 3 hours, and the technician tallied 12 instances of spitting. She opens this graph to add the session."
  figure: {type: line, alt: "The vertical axis is labeled Spitting per hour. Five sessions show 8, 7, 7, 6 and 5.", xLabel: "Sessions", yLabel: "Spitting per hour", panels: [{phases: [{label: "Intervention", values: [8, 7, 7, 6, 5]}]}]}
  stem: "What value should she plot?"
  options:
    - {text: "12", whyWrong: "That is the raw count, which would look like a sharp rise on a graph of rate."}
    - {text: "2", whyWrong: "That divides by the session number instead of the hours observed."}
    - {text: "36", whyWrong: "That multiplies the count by the hours instead of dividing."}
    - {text: "4", correct: true}
  rationale: "The y-axis is in responses per hour, so 12 responses in 3 hours is plotted as 4."
