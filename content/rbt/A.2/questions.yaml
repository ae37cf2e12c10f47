- id: rbt-a2-q01
  level: apply
  vignette: "A technician’s timer vibrates every 20 seconds. She marks a plus if Bashir has mouthed his sleeve at any point since the last vibration, however briefly."
  stem: "Which procedure is she using?"
  options:
    - {text: "Whole-interval recording", whyWrong: "Bashir would have to mouth his sleeve for all 20 seconds to earn a plus."}
    - {text: "Momentary time sampling", whyWrong: "She would score just what he was doing as the timer vibrated."}
    - {text: "Partial-interval recording", correct: true}
    - {text: "Event recording", whyWrong: "She would tally each instance instead of giving one mark per 20 seconds."}
  rationale: "Any occurrence within the interval, of any length, earns the mark."

- id: rbt-a2-q02
  level: apply
  vignette: "At a vocational site, Greta folds towels while her technician watches. An interval gets a plus when Greta keeps folding from its first second to its last."
  stem: "Which procedure is this?"
  options:
    - {text: "Partial-interval recording", whyWrong: "A single moment of folding would be enough for a plus under that rule."}
    - {text: "Permanent product recording", whyWrong: "That would mean counting the folded towels afterward."}
    - {text: "Whole-interval recording", correct: true}
    - {text: "Momentary time sampling", whyWrong: "That would need folding at the last second alone."}
  rationale: "The behavior has to fill the entire interval to be scored."

- id: rbt-a2-q03
  level: apply
  vignette: "A technician leads a craft group for three children. She must also estimate how much of the time one of them stays in his seat, but she can glance at him just now and then."
  stem: "Which procedure is her supervisor most likely to assign?"
  options:
    - {text: "Momentary time sampling", correct: true}
    - {text: "Whole-interval recording", whyWrong: "She would have to watch him without a break to know that he sat through an interval."}
    - {text: "Duration recording", whyWrong: "She would have to catch each moment that he sat down or stood up."}
    - {text: "Latency recording", whyWrong: "That would show how soon he sits when asked, not how much of the time he stays there."}
  rationale: "A check at the end of each interval estimates time in seat and leaves her free to teach in between."

- id: rbt-a2-q04
  level: apply
  figure: {type: table, alt: "Five 10-second intervals with seconds on task of 10, 7, 0, 10 and 2.", title: "10-second intervals", columns: ["Interval", "Seconds on task"], rows: [["1", "10"], ["2", "7"], ["3", "0"], ["4", "10"], ["5", "2"]]}
  stem: "The table shows what a video revealed. What result would whole-interval recording give?"
  options:
    - {text: "80%", whyWrong: "That scores each interval with any on-task time, which is the partial-interval rule."}
    - {text: "58%", whyWrong: "That is the true share of time, 29 of 50 seconds, which takes duration recording."}
    - {text: "60%", whyWrong: "That also credits the 7-second interval, but most of an interval is not enough."}
    - {text: "40%", correct: true}
  rationale: "Just intervals 1 and 4 were filled for all 10 seconds, and 2 of 5 is 40%."

- id: rbt-a2-q05
  level: apply
  figure: {type: table, alt: "Five 1-minute intervals containing 3, 0, 1, 4 and 0 desk slaps.", title: "1-minute intervals", columns: ["Interval", "Desk slaps"], rows: [["1", "3"], ["2", "0"], ["3", "1"], ["4", "4"], ["5", "0"]]}
  stem: "Each slap lasted about a second. How many plus marks would a partial-interval sheet show for this observation?"
  options:
    - {text: "8", whyWrong: "That is the number of slaps, but an interval gets one mark however many it holds."}
    - {text: "3", correct: true}
    - {text: "2", whyWrong: "That leaves out interval 3, where a single slap is enough to score."}
    - {text: "0", whyWrong: "That would be the whole-interval result, since no slap filled a minute."}
  rationale: "Intervals 1, 3 and 4 each contain at least one response, so each gets one plus."

- id: rbt-a2-q06
  level: analyze
  figure: {type: table, alt: "Four 30-second intervals. Pacing occurred in the first 20 seconds of interval 1, the last 5 seconds of interval 2, the first 10 seconds of interval 3, and not at all in interval 4.", title: "30-second intervals", columns: ["Interval", "When pacing occurred"], rows: [["1", "First 20 seconds"], ["2", "Last 5 seconds"], ["3", "First 10 seconds"], ["4", "Not at all"]]}
  stem: "An observer uses momentary time sampling at the end of each interval. What percentage does she report?"
  options:
    - {text: "75%", whyWrong: "That counts each interval with any pacing, as partial-interval recording would."}
    - {text: "0%", whyWrong: "That requires pacing to fill an interval, as whole-interval recording would."}
    - {text: "50%", whyWrong: "That also credits interval 1, but pacing had stopped 10 seconds before the check."}
    - {text: "25%", correct: true}
  rationale: "Pacing was under way at the closing instant of interval 2 alone, so 1 of 4 checks is scored."

- id: rbt-a2-q07
  level: apply
  vignette: "A technician is using momentary time sampling for Yusuf’s independent reading. Yusuf reads for nearly the full 2 minutes, but he is staring out the window when the timer vibrates. A few seconds later he goes back to his book."
  stem: "How should the interval be scored?"
  options:
    - {text: "Plus, as he read for most of the interval", whyWrong: "The share of the interval spent reading plays no part in this method."}
    - {text: "Minus, as he was off task at the signal", correct: true}
    - {text: "Plus, as he resumed right after the signal", whyWrong: "Waiting for the behavior to return stretches the check and inflates the data."}
    - {text: "Minus, as he did not read throughout", whyWrong: "That is the whole-interval rule; here an earlier pause would not have mattered."}
  rationale: "Momentary time sampling records what is happening at the instant of the check and nothing else."

- id: rbt-a2-q08
  level: recall
  stem: "What error is typical of whole-interval recording?"
  options:
    - {text: "It understates how long behavior lasts", correct: true}
    - {text: "It overstates how long behavior lasts", whyWrong: "That is the bias of partial-interval recording, where a moment earns a full interval."}
    - {text: "It overstates how often behavior starts", whyWrong: "Brief responses are never scored under this rule, so starts are not inflated."}
    - {text: "It understates how forceful behavior is", whyWrong: "No interval method measures force in either direction."}
  rationale: "Behavior that fills just part of an interval is scored as absent, so some of it goes unrecorded."

- id: rbt-a2-q09
  level: analyze
  vignette: "Coralie clears her throat for about one second, once in every minute. Her technician takes partial-interval data with 1-minute intervals and gets 100%. Coralie’s mother sees the sheet and asks whether her daughter really does it nonstop."
  stem: "Which reply is accurate?"
  options:
    - {text: "“No, it happened each time the timer went off.”", whyWrong: "That describes 100% under momentary time sampling."}
    - {text: "“Yes, it went on through each minute I watched.”", whyWrong: "That describes 100% under whole-interval recording."}
    - {text: "“No, it happened at least once in each minute.”", correct: true}
    - {text: "“Yes, it happened too often for me to count.”", whyWrong: "One response a minute is easy to count, and the score says nothing about high rates."}
  rationale: "A partial-interval score of 100% means that every interval held some behavior. It can greatly overstate the time the behavior took up."

- id: rbt-a2-q10
  level: apply
  stem: "Every 5 minutes, an aide at a senior day center looks up and counts how many of the eight members are taking part in the exercise class. What is this procedure?"
  options:
    - {text: "Whole-interval recording", whyWrong: "That would require watching for participation throughout each 5 minutes."}
    - {text: "Planned activity check", correct: true}
    - {text: "Event recording", whyWrong: "That tallies responses as they occur, whereas the aide counts people at set moments."}
    - {text: "Rate", whyWrong: "That is responses per unit of time, and no responses are being tallied."}
  rationale: "Counting the members of a group who are engaged at the end of each interval is the group form of momentary time sampling."

- id: rbt-a2-q11
  level: apply
  vignette: "A technician takes partial-interval data in 10-second intervals. Her client begins to whine 8 seconds into the third interval and stops 3 seconds into the fourth."
  stem: "What should she mark?"
  options:
    - {text: "Plus in the third, minus in the fourth", whyWrong: "That scores where the whine began, yet it was also occurring in the fourth interval."}
    - {text: "Minus in the third, plus in the fourth", whyWrong: "That scores where most of the whine fell, yet 2 seconds in the third is enough."}
    - {text: "Minus in the third, minus in the fourth", whyWrong: "That would be right if whining had to fill an interval."}
    - {text: "Plus in the third, plus in the fourth", correct: true}
  rationale: "Whining occurred during some part of both intervals, so both are scored even though it was one episode."

- id: rbt-a2-q12
  level: apply
  stem: "Which behavior would momentary time sampling every 5 minutes be most likely to miss?"
  options:
    - {text: "Lying on the floor for long spells", whyWrong: "A long spell is likely to be under way during at least one check."}
    - {text: "Wearing glasses in class", whyWrong: "This is an ongoing state that can be seen at any check."}
    - {text: "Pinching a peer a few times a day", correct: true}
    - {text: "Rocking through most of the morning", whyWrong: "Behavior that fills most of the time will show up at most checks."}
  rationale: "A brief, infrequent response is unlikely to coincide with the instant of a check."

- id: rbt-a2-q13
  level: apply
  figure: {type: table, alt: "Ten intervals. Intervals 1, 2, 5 and 9 are plus. Intervals 3, 4, 8 and 10 are minus. Intervals 6 and 7 were not observed.", title: "Toy play", columns: ["Interval", "Score"], rows: [["1", "+"], ["2", "+"], ["3", "–"], ["4", "–"], ["5", "+"], ["6", "Not observed"], ["7", "Not observed"], ["8", "–"], ["9", "+"], ["10", "–"]]}
  stem: "The client was out of view for two intervals. In what percentage of observed intervals did toy play occur?"
  options:
    - {text: "50%", correct: true}
    - {text: "40%", whyWrong: "That divides by 10, treating the two unseen intervals as minuses."}
    - {text: "60%", whyWrong: "That treats the two unseen intervals as pluses."}
    - {text: "80%", whyWrong: "That is the share of intervals that were observed, whatever their score."}
  rationale: "Four pluses out of eight observed intervals is 50%."

- id: rbt-a2-q14
  level: analyze
  vignette: "Thaddeus’s plan calls for whole-interval recording of on-task behavior in 10-second intervals. A substitute uses 60-second intervals by mistake. Thaddeus works as he usually does, glancing away briefly every minute or so."
  stem: "How will the substitute’s percentage probably compare with the usual one?"
  options:
    - {text: "It will be much lower", correct: true}
    - {text: "It will be much higher", whyWrong: "Longer intervals inflate partial-interval scores; under this rule they are harder to fill."}
    - {text: "It will be about equal", whyWrong: "His behavior is the same, but one glance now spoils a full minute instead of 10 seconds."}
    - {text: "It will be more exact", whyWrong: "Longer intervals move the estimate further from his true time on task."}
  rationale: "With a lapse about once a minute, most 10-second intervals are filled but few 60-second ones are."

- id: rbt-a2-q15
  level: recall
  stem: "How are partial-interval data usually summarized?"
  options:
    - {text: "Responses divided by the minutes observed", whyWrong: "That is rate, and interval marks do not tell how many responses occurred."}
    - {text: "Seconds of behavior as a percentage of the session", whyWrong: "That needs each episode timed, which interval recording does not do."}
    - {text: "Average number of responses in an interval", whyWrong: "A plus can stand for one response or many, so no such average can be found."}
    - {text: "Scored intervals as a percentage of those observed", correct: true}
  rationale: "Each interval is a yes or a no, so the summary is the share of intervals marked yes."

- id: rbt-a2-q16
  level: apply
  vignette: "A technician uses a kitchen timer that beeps for momentary time sampling of Zuri’s chores. She notices that Zuri dawdles until the beep, then grabs the broom just as the technician looks up."
  stem: "Which change would make the data more accurate while keeping to the assigned method?"
  options:
    - {text: "Scoring what Zuri did before the beep", whyWrong: "That abandons the rule of scoring one set instant."}
    - {text: "Requiring sweeping for the full interval", whyWrong: "That switches to whole-interval recording, which the plan does not call for."}
    - {text: "Using a timer that vibrates silently", correct: true}
    - {text: "Telling Zuri when a check is near", whyWrong: "A warning would make the checks even less typical of her sweeping."}
  rationale: "The beep has become a cue for sweeping. A signal that Zuri cannot detect lets each check sample her usual behavior."
