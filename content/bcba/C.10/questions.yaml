- id: bcba-c10-q01
  level: apply
  figure:
    type: cumulative
    alt: "The record rises from 0 to 10 over minutes 0 to 5 (P), to 40 by minute 10 (Q), to 80 by minute 25 (R), and stays at 80 until minute 30 (S)."
    xLabel: "Minutes"
    yLabel: "Cumulative responses"
    points: [[0, 0], [5, 10], [10, 40], [25, 80], [30, 80]]
    marks: [{x: 2.5, label: "P"}, {x: 7.5, label: "Q"}, {x: 17.5, label: "R"}, {x: 27.5, label: "S"}]
  stem: "In which segment was the response rate highest?"
  options:
    - {text: "Segment P", whyWrong: "Ten responses in 5 minutes is 2 per minute, the gentlest of the rising slopes."}
    - {text: "Segment R", whyWrong: "It adds the most responses, 40, but takes 15 minutes to do so."}
    - {text: "Segment S", whyWrong: "The line is highest here and flat, so no responses occurred."}
    - {text: "Segment Q", correct: true}
  rationale: "Rate is slope on a cumulative record. Thirty responses in 5 minutes, or 6 per minute, is the steepest stretch."

- id: bcba-c10-q02
  level: apply
  vignette: "A job coach keeps this record of the applications that Delphine submits. A colleague glances at it and says that she has kept up a high output since week 4."
  figure:
    type: cumulative
    alt: "The record rises from 0 to 6 by week 2 and to 16 by week 4, then remains at 16 through week 8."
    xLabel: "Weeks"
    yLabel: "Cumulative applications"
    points: [[0, 0], [2, 6], [4, 16], [8, 16]]
  stem: "What happened after week 4?"
  options:
    - {text: "She stopped applying", correct: true}
    - {text: "She sent 16 each week", whyWrong: "Sixteen a week would carry the total to 80 by week 8."}
    - {text: "She held her earlier pace", whyWrong: "An unchanged pace would continue the upward slope."}
    - {text: "She slowed to 2 a week", whyWrong: "Two a week is the average over all eight weeks, and none came in the last four."}
  rationale: "A horizontal line on a cumulative record means that nothing is being added."

- id: bcba-c10-q03
  level: apply
  figure:
    type: cumulative
    alt: "The record passes through 0 at minute 0, 20 at minute 10, 60 at minute 20 and 60 at minute 30."
    xLabel: "Minutes"
    yLabel: "Cumulative parts packed"
    points: [[0, 0], [10, 20], [20, 60], [30, 60]]
  stem: "What was the local rate between minutes 10 and 20?"
  options:
    - {text: "2 per minute", whyWrong: "This is the overall rate, 60 parts in 30 minutes."}
    - {text: "3 per minute", whyWrong: "This divides the total at minute 20 by all 20 minutes."}
    - {text: "4 per minute", correct: true}
    - {text: "6 per minute", whyWrong: "This uses the height of 60 without subtracting the 20 already packed."}
  rationale: "The record climbs from 20 to 60 in that stretch: 40 responses in 10 minutes."

- id: bcba-c10-q04
  level: analyze
  figure:
    type: cumulative
    alt: "The record reaches 24 at minute 5, 40 at minute 10, 49 at minute 15, 53 at minute 20 and 54 at minute 25."
    xLabel: "Minutes"
    yLabel: "Cumulative button presses"
    points: [[0, 0], [5, 24], [10, 40], [15, 49], [20, 53], [25, 54]]
  stem: "If these data were redrawn as presses per minute on a line graph, what would the path do?"
  options:
    - {text: "Rise and then level off", whyWrong: "That copies the shape of the running total and not its slope."}
    - {text: "Fall steadily toward zero", correct: true}
    - {text: "Stay flat at a moderate level", whyWrong: "A constant rate would have made the cumulative record a straight line."}
    - {text: "Climb slowly and then sharply", whyWrong: "That would come from a record that grows steeper with time."}
  rationale: "Successive 5-minute blocks add 24, 16, 9, 4 and 1 presses. A flattening cumulative curve is a declining rate."

- id: bcba-c10-q05
  level: apply
  stem: "An analyst wants to show a family how often each of six leisure items was chosen in one assessment. Which display fits best?"
  options:
    - {text: "Line graph", whyWrong: "Connecting the items would imply an order and a continuity that they do not have."}
    - {text: "Scatterplot", whyWrong: "That shows how behavior is distributed over times of day."}
    - {text: "Standard Celeration Chart", whyWrong: "That shows change in rate over calendar days, and this is a single assessment."}
    - {text: "Bar graph", correct: true}
  rationale: "Separate categories with no time dimension are compared with bars."

- id: bcba-c10-q06
  level: analyze
  vignette: "A job coach kept this record of the envelopes that Thandiwe sealed in one work period. Her analyst wants to plot the period as a single point on a line graph of overall response rate."
  figure:
    type: cumulative
    alt: "The record rises from 0 to 35 envelopes by minute 5, stays at 35 until minute 20, and rises to 75 by minute 30."
    xLabel: "Minutes"
    yLabel: "Cumulative envelopes"
    points: [[0, 0], [5, 35], [20, 35], [30, 75]]
  stem: "Which value should be plotted?"
  options:
    - {text: "2.5 per minute", correct: true}
    - {text: "3.7 per minute", whyWrong: "This averages the local rates of 7, 0 and 4 as though the three stretches were equally long."}
    - {text: "5.0 per minute", whyWrong: "This divides 75 by the 15 minutes in which the line rises, and leaves out the pause."}
    - {text: "4.0 per minute", whyWrong: "This is the local rate of the last stretch alone, 40 envelopes in 10 minutes."}
  rationale: "Overall rate is the final height of a cumulative record divided by all of the time, flat stretches included: 75 envelopes in 30 minutes."

- id: bcba-c10-q07
  level: apply
  stem: "On a semilogarithmic chart, which change covers the same vertical distance as a rise from 5 to 10 per minute?"
  options:
    - {text: "From 40 to 45", whyWrong: "Adding 5 covers the same distance on an equal-interval axis."}
    - {text: "From 10 to 15", whyWrong: "This multiplies the rate by only 1.5."}
    - {text: "From 10 to 50", whyWrong: "This multiplies by 5, confusing the amount added with the factor."}
    - {text: "From 40 to 80", correct: true}
  rationale: "A ratio axis gives equal distances to equal proportional changes, and both of these are doublings."

- id: bcba-c10-q08
  level: apply
  vignette: "Nikolai was in the hospital for three weeks, and no sessions were held. The same teaching program resumed when he returned. His graph has calendar days on the x-axis."
  stem: "How should the graph treat those weeks?"
  options:
    - {text: "Plot a zero for each missed day", whyWrong: "Zeros would claim that he was observed and did not respond."}
    - {text: "Join the points on either side", whyWrong: "A connecting line suggests a known course of behavior across the absence."}
    - {text: "Leave a gap in the data path", correct: true}
    - {text: "Repeat his last score until he returns", whyWrong: "That invents data for days when nothing was measured."}
  rationale: "Points are not connected across a break in measurement. A note can explain the gap."

- id: bcba-c10-q09
  level: apply
  vignette: "A vendor’s graph shows a dramatic climb in safe lifting after its workshop. The y-axis runs from 71% to 75%, and the data move from 72% to 74%."
  stem: "Which revision would give viewers a fairer picture?"
  options:
    - {text: "Show the two means as bars on this axis", whyWrong: "Bars rising from 71% would exaggerate the difference just as much."}
    - {text: "Extend the vertical scale from 0 to 100", correct: true}
    - {text: "Add a trend line within each phase", whyWrong: "Trend lines drawn on the same narrow scale would look equally dramatic."}
    - {text: "Narrow the horizontal axis", whyWrong: "Squeezing time would make the climb look steeper still."}
  rationale: "A truncated y-axis magnifies a trivial change. The range should reflect what matters in practice."

- id: bcba-c10-q10
  level: apply
  vignette: "Aurelio learns zero, one or two new signs on most days. His family wants to see at a glance how close he is to a vocabulary of 100, and whether the pace is picking up."
  stem: "Which display serves them best?"
  options:
    - {text: "Cumulative record", correct: true}
    - {text: "Bar graph", whyWrong: "Bars of daily gains would have to be added up by the reader."}
    - {text: "Scatterplot", whyWrong: "A time-of-day grid would show when he learns and not how much."}
    - {text: "Standard Celeration Chart", whyWrong: "Count per minute by day does not display a running total."}
  rationale: "The height of a cumulative record gives the total so far, and its slope gives the pace."

- id: bcba-c10-q11
  level: apply
  vignette: "One student’s math facts went from 4 to 8 per minute in a week. Another’s reading went from 60 to 90 words per minute. Their teacher wants a display on which steeper always means faster proportional growth."
  stem: "Which display should she use?"
  options:
    - {text: "Standard Celeration Chart", correct: true}
    - {text: "Equal-interval graph", whyWrong: "It would make the gain of 30 look steeper, although the gain of 4 is the doubling."}
    - {text: "Cumulative record", whyWrong: "Its slope shows rate, so the faster behavior would look steeper whatever its growth."}
    - {text: "Bar graph", whyWrong: "Bar heights compare amounts and have no slope to read."}
  rationale: "A standardized ratio chart gives the same slope to the same factor of change at any starting rate."

- id: bcba-c10-q12
  level: apply
  vignette: "A trainee graphs five baseline sessions and seven sessions of a token system as one unbroken path. The axes are labeled and scaled well, and no sessions were missed."
  stem: "What should be added between sessions 5 and 6?"
  options:
    - {text: "A scale break on the horizontal axis", whyWrong: "That signals omitted time, and the sessions were consecutive."}
    - {text: "A horizontal line at the level of the baseline mean", whyWrong: "A mean line summarizes level and does not show where conditions changed."}
    - {text: "A new marker shape, with the path still joined", whyWrong: "Different markers denote different data series, and joining the path blurs the change."}
    - {text: "A vertical line, with the path broken there", correct: true}
  rationale: "A phase change line marks the start of a new condition, and points are not connected across it."

- id: bcba-c10-q13
  level: analyze
  figure:
    type: bar
    alt: "Mean minutes of exercise per day: Alone 12, With partner 30, In class 22."
    xLabel: "Condition"
    yLabel: "Mean minutes of exercise"
    bars:
      - {label: "Alone", value: 12}
      - {label: "With partner", value: 30}
      - {label: "In class", value: 22}
  stem: "Each bar summarizes ten days for one client. Which statement does the graph support?"
  options:
    - {text: "Each partner day exceeded each day alone", whyWrong: "Means do not reveal the range, so the days could overlap a good deal."}
    - {text: "Total exercise was greatest with a partner", correct: true}
    - {text: "Exercise rose at first and later declined", whyWrong: "The bars are categories, and their order does not represent time."}
    - {text: "Exercise was least variable when alone", whyWrong: "A short bar shows a low mean and says nothing about spread."}
  rationale: "With equal numbers of days, the highest mean is also the highest total. Bars of means give no information on trend, overlap or variability."

- id: bcba-c10-q14
  level: analyze
  vignette: "Once a day, Gaspard has the chance to take his medication without a reminder. Staff add 1 to the record if he does and 0 if he does not."
  figure:
    type: cumulative
    alt: "The record is 0 through day 2, 1 on day 3, still 1 through day 6, then 2, 3, 4, 5, 6 and 7 on days 7 to 12."
    xLabel: "Days"
    yLabel: "Cumulative independent doses"
    points: [[0, 0], [2, 0], [3, 1], [6, 1], [7, 2], [8, 3], [9, 4], [10, 5], [11, 6], [12, 7]]
  stem: "On how many of the 12 days did he miss the chance?"
  options:
    - {text: "Two", whyWrong: "The line is at zero for two days, but the later flat stretch also shows misses."}
    - {text: "Three", whyWrong: "Days 4 to 6 are misses, and so are days 1 and 2."}
    - {text: "Five", correct: true}
    - {text: "Six", whyWrong: "The steady climb starts after day 6, but day 3 was also a success."}
  rationale: "The record ends at 7 after 12 opportunities, which leaves 5. Every day on which it stays flat is a miss."
