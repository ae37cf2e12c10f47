- id: bcba-c4-q01
  level: analyze
  figure:
    type: table
    alt: "Four episodes of pacing, in minutes from the start of observation: 2 to 5, 9 to 11, 19 to 23 and 29 to 32."
    title: "Pacing episodes"
    columns: ["Episode", "Start (min)", "End (min)"]
    rows:
      - ["1", "2", "5"]
      - ["2", "9", "11"]
      - ["3", "19", "23"]
      - ["4", "29", "32"]
  stem: "Timing from the end of each episode, what is the mean interresponse time?"
  options:
    - {text: "6 minutes", correct: true}
    - {text: "4.5 minutes", whyWrong: "This divides the 18 minutes of gaps by four, but four episodes have three gaps."}
    - {text: "9 minutes", whyWrong: "This times from one start to the next, which includes the pacing itself."}
    - {text: "3 minutes", whyWrong: "This is the mean duration of the four episodes."}
  rationale: "The gaps are 4, 8 and 6 minutes. Their sum of 18 divided by three gaps is 6."

- id: bcba-c4-q02
  level: apply
  vignette: "A fire chief is pleased with how quickly crews dress and drive once they are moving. Her concern is how long they stay at the table after the alarm sounds."
  stem: "Which measure fits her concern?"
  options:
    - {text: "Latency", correct: true}
    - {text: "Interresponse time", whyWrong: "That would be the gap between one call-out and the next, which crews do not control."}
    - {text: "Rate", whyWrong: "How often crews respond depends on the number of alarms."}
    - {text: "Celeration", whyWrong: "That tracks change in rate across weeks and not the delay after a signal."}
  rationale: "The interval of interest begins with a stimulus, the alarm, and ends when the response begins."

- id: bcba-c4-q03
  level: apply
  vignette: "Mrs. Lindqvist has choked twice because she takes a new bite before swallowing the last. She begins meals promptly and sometimes stops halfway for a long chat. The team will prompt her to pause after each mouthful."
  stem: "Which measure will best show whether the plan works?"
  options:
    - {text: "Total duration", whyWrong: "A long chat would lengthen the meal even if the bites still came in a rush."}
    - {text: "Latency", whyWrong: "How soon she starts after being served is not the danger."}
    - {text: "Interresponse time", correct: true}
    - {text: "Percentage of intervals", whyWrong: "Scoring intervals for eating would not show the spacing between single bites."}
  rationale: "The risk lies in how closely one bite follows another, and time between responses measures that directly."

- id: bcba-c4-q04
  level: apply
  vignette: "Kwabena works for about 30 minutes of each study hour, both before and after an intervention. His tutor believes that he now works in a few long stretches, where he used to stop and start constantly."
  stem: "Which measure could confirm the tutor’s impression?"
  options:
    - {text: "Total duration", whyWrong: "The total is 30 minutes in both phases, however it is divided."}
    - {text: "Percentage of session", whyWrong: "This is 50% in both phases and hides the length of each stretch."}
    - {text: "Latency", whyWrong: "Time to the first response says nothing about how long he then keeps going."}
    - {text: "Duration per occurrence", correct: true}
  rationale: "Timing each bout separately distinguishes many short episodes from a few long ones with the same total."

- id: bcba-c4-q05
  level: apply
  stem: "A brief vocal tic drops from 30 to 10 occurrences per hour. What happens to the mean time between tics?"
  options:
    - {text: "It shrinks from about 6 minutes to about 2", whyWrong: "Fewer responses in the same hour must be farther apart."}
    - {text: "It grows from about 2 minutes to about 6", correct: true}
    - {text: "It grows from about 10 minutes to about 30", whyWrong: "These numbers are the two counts reversed and not the hour divided by each."}
    - {text: "It stays near 2 minutes despite the change", whyWrong: "The mean gap cannot stay fixed when a third as many tics are spread over the hour."}
  rationale: "Mean IRT is roughly time divided by count: 60 over 30, then 60 over 10."

- id: bcba-c4-q06
  level: apply
  figure:
    type: table
    alt: "Three trials, in seconds on a running clock. Trial 1: cue 0, start 8, finish 38. Trial 2: cue 60, start 72, finish 92. Trial 3: cue 120, start 124, finish 164."
    title: "Clock time in seconds"
    columns: ["Trial", "Cue", "Starts", "Finishes"]
    rows:
      - ["1", "0", "8", "38"]
      - ["2", "60", "72", "92"]
      - ["3", "120", "124", "164"]
  stem: "What is the mean latency across these trials?"
  options:
    - {text: "30 seconds", whyWrong: "This is the mean time from starting to finishing, which is duration."}
    - {text: "38 seconds", whyWrong: "This runs from cue to finish and so adds duration to latency."}
    - {text: "24 seconds", whyWrong: "This is the sum of the three latencies before dividing."}
    - {text: "8 seconds", correct: true}
  rationale: "The delays from cue to start are 8, 12 and 4 seconds, which average 8."

- id: bcba-c4-q07
  level: analyze
  vignette: "A technician records how long Ximena takes to respond to her name. On trials with no response within the 10-second limit, he enters 0. The graph shows mean latency falling, although she is responding on fewer trials."
  stem: "What best explains the graph?"
  options:
    - {text: "Missed trials are being averaged in as instant responses", correct: true}
    - {text: "She is trading accuracy for speed on the trials", whyWrong: "No real gain in speed is needed to explain a mean pulled down by zeros."}
    - {text: "The time limit has put a ceiling on the scores", whyWrong: "A ceiling would bunch scores at 10 seconds, and these are heading toward zero."}
    - {text: "The technician has drifted into timing response duration", whyWrong: "He is timing the right interval; the fault is in what he enters when nothing happens."}
  rationale: "A latency of zero means an immediate response. Entering it for nonresponses makes worse performance look better."

- id: bcba-c4-q08
  level: apply
  stem: "Ravi plays with peers for 12 minutes of a 20-minute recess on Monday and 18 minutes of a 45-minute recess on Friday. Which summary compares the days fairly?"
  options:
    - {text: "Play rose from 12 to 18 minutes per recess", whyWrong: "Raw totals favor Friday simply because that recess was more than twice as long."}
    - {text: "Play rose from 40% to 60% of the time", whyWrong: "These are each day’s share of the 30 minutes played, which ignores recess length."}
    - {text: "Play fell from 60% to 40% of the time", correct: true}
    - {text: "Play fell from 0.6 to 0.4 bouts a minute", whyWrong: "Bouts were not counted, so no rate can be computed."}
  rationale: "With unequal observations, total duration is converted to a percentage of the time available."

- id: bcba-c4-q09
  level: recall
  stem: "Which two measures both locate a response in time relative to another event?"
  options:
    - {text: "Duration and latency", whyWrong: "Duration reflects how long a response extends and not when it occurs."}
    - {text: "Latency and interresponse time", correct: true}
    - {text: "Duration and interresponse time", whyWrong: "Only the second of these places a response relative to an earlier event."}
    - {text: "Count and magnitude", whyWrong: "These tell how many and how forceful, with no reference to timing."}
  rationale: "Both are measures of temporal locus. One is timed from a stimulus and the other from the previous response."

- id: bcba-c4-q10
  level: analyze
  vignette: "In three 20-minute baseline sessions, Tevita briefly picks at his skin 14, 16 and 10 times. The analyst wants the first DRO interval to be slightly shorter than his mean interresponse time."
  stem: "Which interval fits?"
  options:
    - {text: "25 seconds", whyWrong: "This is just under 30 seconds, the result of dividing one session’s time by all three sessions’ responses."}
    - {text: "35 seconds", whyWrong: "This treats the rate of 0.67 per minute as though it were a gap of 40 seconds."}
    - {text: "110 seconds", whyWrong: "This is just under the mean gap in his best session and well over the mean for all three."}
    - {text: "80 seconds", correct: true}
  rationale: "Sixty minutes divided by 40 responses gives a mean IRT of about 90 seconds, so 80 seconds is slightly below it."
