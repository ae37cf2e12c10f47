- id: bcba-c8-q01
  level: apply
  figure:
    type: table
    alt: "Counts in five intervals. Observer 1: 3, 0, 2, 4, 1. Observer 2: 3, 0, 4, 2, 2."
    title: "Questions asked"
    columns: ["Interval", "Observer 1", "Observer 2"]
    rows:
      - ["1", "3", "3"]
      - ["2", "0", "0"]
      - ["3", "2", "4"]
      - ["4", "4", "2"]
      - ["5", "1", "2"]
  stem: "What is the exact count-per-interval agreement?"
  options:
    - {text: "40%", correct: true}
    - {text: "25%", whyWrong: "This drops the interval in which both recorded zero, but matching zeros are an exact agreement."}
    - {text: "70%", whyWrong: "This gives partial credit within intervals, as mean count-per-interval agreement does."}
    - {text: "91%", whyWrong: "This compares the totals of 10 and 11."}
  rationale: "The counts are identical in two of the five intervals."

- id: bcba-c8-q02
  level: analyze
  figure:
    type: table
    alt: "Counts in four intervals. Observer 1: 4, 1, 3, 4. Observer 2: 4, 4, 4, 2."
    title: "Bites taken"
    columns: ["Interval", "Observer 1", "Observer 2"]
    rows:
      - ["1", "4", "4"]
      - ["2", "1", "4"]
      - ["3", "3", "4"]
      - ["4", "4", "2"]
  stem: "Using the mean count-per-interval method, how closely do these records agree?"
  options:
    - {text: "25%", whyWrong: "This counts only the interval with identical tallies."}
    - {text: "85.7%", whyWrong: "This divides the total of 12 by the total of 14, letting errors cancel."}
    - {text: "62.5%", correct: true}
    - {text: "50%", whyWrong: "This averages the three intervals that differ and omits the one with full agreement."}
  rationale: "The intervals agree at 100%, 25%, 75% and 50%, which average 62.5%."

- id: bcba-c8-q03
  level: analyze
  figure:
    type: table
    alt: "Ten intervals. Observer 1 marked an occurrence in intervals 2, 5 and 9. Observer 2 marked an occurrence in intervals 2 and 7."
    title: "Spitting (+ means it occurred)"
    columns: ["Interval", "Observer 1", "Observer 2"]
    rows:
      - ["1", "–", "–"]
      - ["2", "+", "+"]
      - ["3", "–", "–"]
      - ["4", "–", "–"]
      - ["5", "+", "–"]
      - ["6", "–", "–"]
      - ["7", "–", "+"]
      - ["8", "–", "–"]
      - ["9", "+", "–"]
      - ["10", "–", "–"]
  stem: "What is the scored-interval IOA for this session?"
  options:
    - {text: "70%", whyWrong: "This uses all ten intervals, including the six that both left blank."}
    - {text: "67%", whyWrong: "This is agreement on nonoccurrence, six of nine intervals."}
    - {text: "33%", whyWrong: "This keeps only the first observer’s three marks and omits interval 7."}
    - {text: "25%", correct: true}
  rationale: "At least one observer marked intervals 2, 5, 7 and 9, and they agree on just one of those four."

- id: bcba-c8-q04
  level: analyze
  figure:
    type: table
    alt: "Ten intervals. Observer 1 marked a nonoccurrence in intervals 3, 6 and 8. Observer 2 marked a nonoccurrence in intervals 3, 8 and 10. All other intervals are marked as occurrences."
    title: "Rocking (+ means it occurred)"
    columns: ["Interval", "Observer 1", "Observer 2"]
    rows:
      - ["1", "+", "+"]
      - ["2", "+", "+"]
      - ["3", "–", "–"]
      - ["4", "+", "+"]
      - ["5", "+", "+"]
      - ["6", "–", "+"]
      - ["7", "+", "+"]
      - ["8", "–", "–"]
      - ["9", "+", "+"]
      - ["10", "+", "–"]
  stem: "An analyst computes unscored-interval agreement from this sheet. What does she get?"
  options:
    - {text: "80%", whyWrong: "This is agreement across all ten intervals."}
    - {text: "50%", correct: true}
    - {text: "75%", whyWrong: "This is agreement on occurrence, six of the eight intervals with any plus."}
    - {text: "20%", whyWrong: "This divides the two shared blanks by all ten intervals."}
  rationale: "Someone recorded a nonoccurrence in intervals 3, 6, 8 and 10. Both did so in two of the four."

- id: bcba-c8-q05
  level: apply
  stem: "Vocal stereotypy is marked in about 90% of intervals. Which index gives the most conservative check on the observers?"
  options:
    - {text: "Scored-interval IOA", whyWrong: "With behavior this common, two people would agree on most occurrences by chance."}
    - {text: "Unscored-interval IOA", correct: true}
    - {text: "Interval-by-interval IOA", whyWrong: "The many easy agreements on occurrence would dominate the result."}
    - {text: "Total count IOA", whyWrong: "Comparing totals does not show that the same intervals were marked."}
  rationale: "For very frequent behavior, the hard test is whether observers agree on the few intervals without it."

- id: bcba-c8-q06
  level: apply
  vignette: "An observer scores the same video in March and in April and counts 14 responses each time. A frame-by-frame analysis establishes that there were 20."
  stem: "How is her measurement best described?"
  options:
    - {text: "Accurate but unreliable", whyWrong: "That would mean being near the true 20 while differing between viewings."}
    - {text: "Both reliable and accurate", whyWrong: "Her counts match each other and fall six short of the true value."}
    - {text: "Reliable but inaccurate", correct: true}
    - {text: "Neither reliable nor accurate", whyWrong: "She obtained the same value twice from the same event, which is reliability."}
  rationale: "Repeating a value shows reliability. Accuracy requires matching the true value."

- id: bcba-c8-q07
  level: analyze
  vignette: "Parents are concerned about how long Matthias stays out of bed at night. Staff count the times he gets up. Their counts match a door sensor exactly and have dropped from four a night to one, but that one episode lasts three hours."
  stem: "Which quality do the data lack?"
  options:
    - {text: "Validity", correct: true}
    - {text: "Accuracy", whyWrong: "The counts match an independent standard, the sensor."}
    - {text: "Reliability", whyWrong: "Counts that match the sensor night after night are consistent."}
    - {text: "Interobserver agreement", whyWrong: "A second person would get the same counts and still miss the concern."}
  rationale: "The concern is duration, and count is the wrong dimension. Data can be flawless and still fail to answer the question."

- id: bcba-c8-q08
  level: analyze
  vignette: "Two technicians have scored sessions side by side for six months, and their agreement remains above 95%. A newly trained observer who matches the master videos agrees with each of them only 60% of the time. The pair no longer count light slaps in any phase."
  stem: "What has most likely occurred?"
  options:
    - {text: "Observer reactivity", whyWrong: "That would appear as better scoring on days when they knew of a check."}
    - {text: "Measurement artifact", whyWrong: "The recording method has not distorted anything; the people have changed how they use it."}
    - {text: "Observer bias", whyWrong: "Expectation would push scores in a hoped-for direction in treatment, and they omit light slaps everywhere."}
    - {text: "Observer drift", correct: true}
  rationale: "Observers who work together can shift their use of a definition in the same way, keeping agreement high as accuracy falls."

- id: bcba-c8-q09
  level: apply
  vignette: "Staff who know that a resident has started a new medication score fewer agitated remarks. Outside coders who see the same videos in random order find no change."
  stem: "Which safeguard addresses this problem?"
  options:
    - {text: "Have the staff check agreement with each other", whyWrong: "Staff who share an expectation can agree while erring in the same direction."}
    - {text: "Keep scorers unaware of the phase", correct: true}
    - {text: "Let the resident get used to the camera", whyWrong: "Both groups saw the same footage, so the resident’s reaction cannot explain the gap."}
    - {text: "Lengthen each of the daily observations", whyWrong: "More minutes would be scored with the same expectation."}
  rationale: "Scores shifted only for people who expected improvement. Naive observers protect against that bias."

- id: bcba-c8-q10
  level: apply
  vignette: "A technician’s records agree with her supervisor’s at 94% when the supervisor sits in with a clipboard. When the supervisor scores the clinic’s routine recordings on dates not announced, agreement is 68%. The client behaves much the same on both kinds of day."
  stem: "What does the difference suggest?"
  options:
    - {text: "Observer drift", whyWrong: "Drift builds over time and would not reverse whenever the supervisor walks in."}
    - {text: "Measurement artifact", whyWrong: "The same recording method is used on both kinds of day."}
    - {text: "Observer reactivity", correct: true}
    - {text: "Ceiling effect", whyWrong: "Nothing indicates that scores are bunched at the top of the scale."}
  rationale: "The technician records more carefully when she knows that her data will be compared."

- id: bcba-c8-q11
  level: analyze
  figure:
    type: table
    alt: "Three episodes timed by two observers, in seconds. Observer 1: 10, 40, 50. Observer 2: 20, 40, 40."
    title: "Seconds per episode"
    columns: ["Episode", "Observer 1", "Observer 2"]
    rows:
      - ["1", "10", "20"]
      - ["2", "40", "40"]
      - ["3", "50", "40"]
  stem: "To the nearest point, what is the mean duration-per-occurrence IOA?"
  options:
    - {text: "77%", correct: true}
    - {text: "100%", whyWrong: "Both totals are 100 seconds, but that is total duration agreement, in which errors cancel."}
    - {text: "33%", whyWrong: "This credits only the episode timed identically."}
    - {text: "65%", whyWrong: "This averages the two episodes that differ and leaves out the one that matches."}
  rationale: "The episodes agree at 50%, 100% and 80%, for a mean of about 77%."

- id: bcba-c8-q12
  level: apply
  figure:
    type: table
    alt: "Eight trials. Observer 1 scored correct on trials 1, 2, 4, 6 and 7. Observer 2 scored correct on trials 1, 3, 4, 6 and 8."
    title: "Trials (+ means correct)"
    columns: ["Trial", "Observer 1", "Observer 2"]
    rows:
      - ["1", "+", "+"]
      - ["2", "+", "–"]
      - ["3", "–", "+"]
      - ["4", "+", "+"]
      - ["5", "–", "–"]
      - ["6", "+", "+"]
      - ["7", "+", "–"]
      - ["8", "–", "+"]
  stem: "A trainee reports perfect agreement because each observer scored five correct. What would the trial-by-trial method give?"
  options:
    - {text: "37.5%", whyWrong: "This omits trial 5, although agreeing on an error is also an agreement."}
    - {text: "62.5%", whyWrong: "This is the learner’s percent correct according to either observer."}
    - {text: "100%", whyWrong: "Equal totals conceal that different trials were scored correct."}
    - {text: "50%", correct: true}
  rationale: "The observers match on trials 1, 4, 5 and 6, which is four of eight."

- id: bcba-c8-q13
  level: apply
  stem: "Over a whole shift, one observer tallies 36 hand washes and another tallies 45. What is their total count IOA?"
  options:
    - {text: "20%", whyWrong: "This is the difference of 9 as a share of the larger count, which is disagreement."}
    - {text: "80%", correct: true}
    - {text: "44%", whyWrong: "This divides one count by the sum of both."}
    - {text: "75%", whyWrong: "This takes the difference as a share of the smaller count and subtracts it from 100."}
  rationale: "Divide the smaller count by the larger: 36 over 45."

- id: bcba-c8-q14
  level: apply
  vignette: "A study has 40 sessions across baseline, treatment and follow-up. A second observer independently scored 12 of them, all during baseline, and agreement averaged 93%."
  stem: "What is the main weakness of this evidence?"
  options:
    - {text: "Too small a share of sessions was checked", whyWrong: "Twelve of 40 is 30%, which meets the usual convention."}
    - {text: "The mean falls short of the usual standard", whyWrong: "Ninety-three percent is well above the customary 80%."}
    - {text: "The observers did not confer about their scores", whyWrong: "Independence is required, and conferring would have spoiled the check."}
    - {text: "The checks all came from one phase", correct: true}
  rationale: "Behavior and observers both change over a study, so agreement has to be sampled in every condition."

- id: bcba-c8-q15
  level: apply
  vignette: "A teacher tallies a student’s call-outs during a lesson that is also filmed, with a clear view and sound. The analyst wants to report interobserver agreement for that tally."
  stem: "Which second record should she compare it with?"
  options:
    - {text: "An aide’s tally, made live as the two confer on doubtful cases", whyWrong: "Conferring lets one person’s scoring cue the other’s, so the records would match for the wrong reason."}
    - {text: "The teacher’s own tally, made from the film without her notes", whyWrong: "One person scoring the same event twice shows reliability, and no second observer is involved."}
    - {text: "An aide’s tally, made alone from the film a week afterward", correct: true}
    - {text: "An aide’s tally, made alone in the same lesson the next day", whyWrong: "The two would have watched different call-outs, so a gap could be a real change in behavior."}
  rationale: "Agreement needs two people who record the same events independently. They need not do so at the same moment."

- id: bcba-c8-q16
  level: recall
  stem: "What must be available before the accuracy of an observer’s data can be determined?"
  options:
    - {text: "A separately established true value", correct: true}
    - {text: "A second observer with the same training", whyWrong: "That gives agreement, and both observers could be wrong."}
    - {text: "A repeat scoring of the same session by the same observer", whyWrong: "That gives reliability, and the same error could be repeated."}
    - {text: "A stable series of sessions under one condition", whyWrong: "Stability describes the behavior and cannot confirm any one measurement."}
  rationale: "Accuracy is the match between an observed value and a true value established independently."

- id: bcba-c8-q17
  level: analyze
  vignette: "Two staff members independently time Wanjiru’s exercise with the same model of timer, and their agreement is 99%. The analyst checks a baseline, an early treatment and a late treatment session against a verified video clock. Their records of 11, 22 and 33 minutes should have read 10, 20 and 30."
  stem: "What do these checks call for?"
  options:
    - {text: "Retraining on the definition, to reverse observer drift", whyWrong: "The excess grows only because the sessions do. It is 10% from the start, so nothing has shifted over time."}
    - {text: "Masking the phase from the staff, to remove observer bias", whyWrong: "Hopes for the treatment would not inflate baseline by the very same proportion."}
    - {text: "Adding more agreement checks, to confirm the data’s accuracy", whyWrong: "Two people who share an error will go on agreeing, however often they are compared."}
    - {text: "Scaling down the past records, to offset an instrument error", correct: true}
  rationale: "Every record is 1.1 times its true value, for both observers and in both phases, which points to the timers. Calibration finds such a consistent error and shows how to correct it."
