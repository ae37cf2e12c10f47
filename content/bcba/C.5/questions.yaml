- id: bcba-c5-q01
  level: apply
  stem: "Which observer is using continuous measurement?"
  options:
    - {text: "One who watches all day and marks each hour that had a request", whyWrong: "The watching is unbroken, but several requests in an hour leave one mark."}
    - {text: "One who tallies each request at snack time", correct: true}
    - {text: "One who looks up each minute and notes any talking", whyWrong: "Talking that falls between the looks is never recorded."}
    - {text: "One who marks each 5-second span filled by talking", whyWrong: "Even very short whole intervals omit talking that fills part of one."}
  rationale: "Measurement is continuous when every instance within the observation is recorded, however short the observation is."

- id: bcba-c5-q02
  level: apply
  vignette: "An aide never takes her eyes off Cormac for 20 minutes. She marks each 30-second interval in which he taps the desk at all. She describes this as continuous measurement."
  stem: "Is her description right?"
  options:
    - {text: "No; several taps can yield a single mark", correct: true}
    - {text: "No; she covers just part of the school day", whyWrong: "A short observation can still be continuous if each response in it is recorded."}
    - {text: "Yes; her watching has no breaks in it", whyWrong: "The category depends on what is recorded and not on where she looks."}
    - {text: "Yes; the intervals follow one another with no gaps", whyWrong: "Back-to-back intervals still reduce any number of taps to one yes."}
  rationale: "Partial-interval recording is discontinuous because further responses in a marked interval do not change the record."

- id: bcba-c5-q03
  level: apply
  vignette: "About twice a week, Ingrid bolts toward the parking lot of her day program. Each attempt lasts a few seconds, and a staff member is always with her."
  stem: "Which recording method is most suitable?"
  options:
    - {text: "Momentary time sampling", whyWrong: "A few seconds of behavior twice a week would almost never coincide with a check."}
    - {text: "Whole-interval recording", whyWrong: "An attempt ends before an interval does, so the record would show nothing."}
    - {text: "Event recording", correct: true}
    - {text: "Partial-interval recording", whyWrong: "Staff would score thousands of empty intervals to get less than a tally gives."}
  rationale: "Rare, dangerous and discrete behavior should be recorded every time, and doing so costs little."

- id: bcba-c5-q04
  level: analyze
  figure:
    type: table
    alt: "Four sessions scored two ways. Responses per minute are 14, 13, 6 and 4. Percent of 1-minute partial intervals is 100, 100, 100 and 95. The first two sessions are baseline and the last two treatment."
    title: "Same videos scored two ways"
    columns: ["Phase", "Per minute", "1-min intervals"]
    rows:
      - ["Baseline", "14", "100%"]
      - ["Baseline", "13", "100%"]
      - ["Treatment", "6", "100%"]
      - ["Treatment", "4", "95%"]
  stem: "Face slapping was scored by rate and by partial interval. What best explains the disagreement?"
  options:
    - {text: "The interval score is at its ceiling", correct: true}
    - {text: "The rate observer missed more responses over time", whyWrong: "No error is needed: four responses a minute would still touch nearly all the intervals."}
    - {text: "Each slap lasted longer during treatment", whyWrong: "Even instantaneous slaps at these rates would mark almost every minute."}
    - {text: "The intervals were too short for the behavior", whyWrong: "Shorter intervals would have shown more of the change, not less."}
  rationale: "When several responses fall in each interval, a large drop in rate leaves the percentage of intervals almost unchanged."

- id: bcba-c5-q05
  level: apply
  stem: "A report states that screaming occurred in 40% of sixty 10-second partial intervals. What can be concluded?"
  options:
    - {text: "There were 24 separate screams", whyWrong: "An interval may hold several screams, and one scream may span several intervals."}
    - {text: "Screaming lasted a total of 4 minutes", whyWrong: "That would be true only if it filled each marked interval from start to end."}
    - {text: "Some screaming was heard in 24 intervals", correct: true}
    - {text: "Screams came about 25 seconds apart", whyWrong: "Interval marks do not preserve the spacing between responses."}
  rationale: "Discontinuous data tell how many intervals met the scoring rule. Count, duration and IRT cannot be recovered from them."

- id: bcba-c5-q06
  level: apply
  vignette: "An activities director leads a craft group for eight residents. She wants an estimate of how much of the hour each resident spends engaged, and no one is free to help."
  stem: "Which approach is most defensible?"
  options:
    - {text: "Run a separate stopwatch for each resident", whyWrong: "Eight continuous timings cannot be kept accurately by someone who is also leading."}
    - {text: "Scan the table when a timer signals", correct: true}
    - {text: "Tally each time a resident starts to work", whyWrong: "Starts would be hard to catch and would not show how long the work lasts."}
    - {text: "Rate each resident when the hour ends", whyWrong: "An impression formed afterward is indirect and open to memory bias."}
  rationale: "A discontinuous method is justified when one busy observer must estimate ongoing behavior for several people."

- id: bcba-c5-q07
  level: analyze
  vignette: "A clinic has a year of time-stamped records showing each onset and offset of a client’s rocking. The client’s school has a year of 15-second partial-interval sheets. The analyst wants to compare the settings on one measure."
  stem: "Which conversion is legitimate?"
  options:
    - {text: "Multiply the school’s marks by 15 seconds", whyWrong: "That assumes rocking filled each marked interval, which would inflate its duration."}
    - {text: "Count each of the school’s marks as an episode", whyWrong: "One episode can produce many marks, and many episodes can produce one."}
    - {text: "Express each data set as a percentage as it stands", whyWrong: "Percent of time and percent of partial intervals are different quantities despite the shared sign."}
    - {text: "Rescore the clinic’s records into intervals", correct: true}
  rationale: "A continuous record holds enough detail to be reduced to any interval system. Interval data cannot be expanded back."

- id: bcba-c5-q08
  level: apply
  vignette: "A school team wants to replace duration recording of Priyamvada’s out-of-seat behavior with checks every 2 minutes. They ask how to know whether the easier method is good enough."
  stem: "What should the analyst recommend?"
  options:
    - {text: "Have two staff do the checks and compute agreement", whyWrong: "Two people can agree perfectly on a sample that misrepresents the true duration."}
    - {text: "Use the checks for a month and see if the data are stable", whyWrong: "Stable data can be stably wrong, as there is nothing to compare them with."}
    - {text: "Score several sessions both ways and compare", correct: true}
    - {text: "Ask the teachers to rate each method’s acceptability", whyWrong: "This shows which is easier to live with and not whether it tracks the behavior."}
  rationale: "A discontinuous method is validated by comparing it with a continuous record of the same behavior."

- id: bcba-c5-q09
  level: recall
  stem: "Which source of error belongs to discontinuous measurement even when the observer performs perfectly?"
  options:
    - {text: "Observer drift", whyWrong: "Drift is a change in how a person applies the definition, and it affects any method."}
    - {text: "Measurement artifact", correct: true}
    - {text: "Observer bias", whyWrong: "Expectations distort human scoring, which is ruled out for a perfect observer."}
    - {text: "Reactivity", whyWrong: "People may react to being watched under continuous recording just as much."}
  rationale: "Sampling rules themselves distort the picture, apart from any mistake by the person using them."
