- id: bcba-c6-q01
  level: apply
  figure:
    type: table
    alt: "Five 10-second intervals with the seconds in which humming occurred: 2 to 4; 0 to 10; none; 6 to 10; 0 to 7."
    title: "Humming in 10-second intervals"
    columns: ["Interval", "Humming (start–end second)"]
    rows:
      - ["1", "2–4"]
      - ["2", "0–10"]
      - ["3", "None"]
      - ["4", "6–10"]
      - ["5", "0–7"]
  stem: "What score would partial-interval recording give?"
  options:
    - {text: "80%", correct: true}
    - {text: "20%", whyWrong: "This credits only the interval that was filled, which is the whole-interval rule."}
    - {text: "40%", whyWrong: "This credits the intervals with humming at second 10, which is the momentary rule."}
    - {text: "46%", whyWrong: "This is the true share of time, 23 of 50 seconds, which takes continuous timing."}
  rationale: "Four of the five intervals contain some humming, and any amount earns a mark."

- id: bcba-c6-q02
  level: apply
  figure:
    type: table
    alt: "Six 30-second intervals with the seconds in which reading occurred: 0 to 30; 0 to 25; 20 to 30; 0 to 28; none; 27 to 30."
    title: "Reading in 30-second intervals"
    columns: ["Interval", "Reading (start–end second)"]
    rows:
      - ["1", "0–30"]
      - ["2", "0–25"]
      - ["3", "20–30"]
      - ["4", "0–28"]
      - ["5", "None"]
      - ["6", "27–30"]
  stem: "An observer uses momentary time sampling at second 30. Which intervals are marked?"
  options:
    - {text: "1, 2 and 4", whyWrong: "These hold the most reading, but in two of them it had stopped before the check."}
    - {text: "1 alone", whyWrong: "This is the single interval filled from start to end, as whole-interval recording requires."}
    - {text: "1, 2, 3, 4 and 6", whyWrong: "These contain reading at some point, which is the partial-interval rule."}
    - {text: "1, 3 and 6", correct: true}
  rationale: "Only the instant of the check matters. Three seconds of reading at the end counts, and 28 seconds that stop early do not."

- id: bcba-c6-q03
  level: analyze
  vignette: "Baseline for Zoltan’s on-task behavior was taken with 60-second whole intervals. On the day a token system began, the teacher switched to 10-second whole intervals. Scores rose at once from 20% to 55%."
  stem: "What is the main problem in crediting the tokens?"
  options:
    - {text: "Whole intervals overstate time spent on task", whyWrong: "This method understates duration at any interval length."}
    - {text: "Shorter intervals tend to lower this kind of score", whyWrong: "That is true of partial-interval scores; whole-interval scores go up."}
    - {text: "Shorter intervals are easier to fill completely", correct: true}
    - {text: "Reinforcement seldom acts within a day", whyWrong: "Token systems can work quickly, so speed alone would not be suspicious."}
  rationale: "The same behavior earns a higher whole-interval score when the intervals shrink, so the gain may be a measurement artifact."

- id: bcba-c6-q04
  level: apply
  vignette: "A gym teacher looks up every 3 minutes and counts how many students are moving at that instant. She divides by the number present."
  stem: "Which procedure is she using?"
  options:
    - {text: "Partial-interval recording", whyWrong: "She would have to watch throughout and credit movement at any point."}
    - {text: "Planned activity check", correct: true}
    - {text: "Event recording", whyWrong: "She counts people at an instant and not each response as it occurs."}
    - {text: "Whole-interval recording", whyWrong: "That would credit only movement that lasted the full 3 minutes."}
  rationale: "Counting the members of a group who are engaged at set moments is PLACHECK, the group form of momentary time sampling."

- id: bcba-c6-q05
  level: apply
  vignette: "A lifeguard trainee must scan the pool without breaks. His trainer can watch him closely and wants an interval method that will not credit more scanning than really occurs."
  stem: "Which method fits?"
  options:
    - {text: "Partial-interval recording", whyWrong: "One glance at the water would earn an entire interval and flatter his performance."}
    - {text: "Momentary time sampling", whyWrong: "Its errors go both ways, so a given session could be overstated."}
    - {text: "Planned activity check", whyWrong: "That samples a group’s engagement at instants, and there is one trainee."}
    - {text: "Whole-interval recording", correct: true}
  rationale: "Requiring the behavior throughout the interval can understate its duration but cannot overstate it."

- id: bcba-c6-q06
  level: apply
  vignette: "A teacher checks Anouk at the instant a timer vibrates every 5 minutes. For two weeks the sheet shows 0% for throwing objects. The aide reports picking up thrown items about six times a day."
  stem: "What most likely accounts for the zeros?"
  options:
    - {text: "Throws fall between the checks", correct: true}
    - {text: "The timer has become a cue for Anouk to stop throwing", whyWrong: "A vibrating timer gives her nothing to detect."}
    - {text: "The teacher’s definition has narrowed over time", whyWrong: "Drift would appear as a gradual decline, and the sheet was at zero from the start."}
    - {text: "Several throws are sharing a single mark", whyWrong: "That happens with partial intervals, and it would give low scores rather than none."}
  rationale: "Momentary time sampling misses short, infrequent responses. Event recording would suit this target."

- id: bcba-c6-q07
  level: apply
  stem: "An observer plans 40 intervals. The client is out of sight for 8 of them, and the behavior is marked in 16. What should be reported?"
  options:
    - {text: "50% of intervals", correct: true}
    - {text: "40% of intervals", whyWrong: "Dividing by 40 treats the unseen intervals as though the behavior was known to be absent."}
    - {text: "60% of intervals", whyWrong: "Adding the 8 unseen intervals to the marks treats them as occurrences."}
    - {text: "25% of intervals", whyWrong: "This subtracts the 8 from the marks as well as from the total."}
  rationale: "Only observed intervals belong in the denominator: 16 of 32."

- id: bcba-c6-q08
  level: analyze
  stem: "For which pattern will 30-second partial-interval recording overstate total duration the most?"
  options:
    - {text: "One-second responses packed into the first two minutes", whyWrong: "Clustered responses touch just four intervals, so little empty time is credited."}
    - {text: "A single episode that lasts for half of the session", whyWrong: "Nearly every marked interval is truly filled, with error only at the two ends."}
    - {text: "One-second responses spread evenly through the session", correct: true}
    - {text: "Long episodes that together fill most of the session", whyWrong: "The true value is already near 100%, leaving little room for overstatement."}
  rationale: "The artifact is greatest when many intervals each contain very little behavior, since each second is credited as 30."

- id: bcba-c6-q09
  level: apply
  vignette: "A supervisor samples assembly work whenever a chime sounds over the speakers, exactly every 10 minutes. Samples show 95% engagement, but output is low, and video shows workers turning to their benches just before each chime."
  stem: "Which change would most improve the data?"
  options:
    - {text: "Sound the same cue twice as often", whyWrong: "Workers could predict and hear the checks just as they do now."}
    - {text: "Sample the work silently at varied times", correct: true}
    - {text: "Use a silent cue every 10 minutes", whyWrong: "They already turn before the chime, so the fixed timing would still give the checks away."}
    - {text: "Add a second observer at each cue", whyWrong: "Both would see the same brief show of work and agree on it."}
  rationale: "Behavior has come under the control of the sampling schedule. Checks that cannot be heard or predicted remove that reactivity."

- id: bcba-c6-q10
  level: apply
  vignette: "Observers score five behaviors in back-to-back 10-second partial intervals on paper. They know the definitions well, but they miss responses each time they look down to write."
  stem: "Which redesign addresses the problem?"
  options:
    - {text: "Switch to whole-interval scoring", whyWrong: "That demands equally unbroken watching and changes what is measured."}
    - {text: "Shorten the intervals from 10 seconds to 5", whyWrong: "They would have to look down twice as often."}
    - {text: "Add examples and non-examples to the sheet", whyWrong: "Their errors come from not seeing the responses and not from misjudging them."}
    - {text: "Insert a short recording pause after each interval", correct: true}
  rationale: "An observe-record arrangement sets aside time for writing, so that the scored intervals get full attention."

- id: bcba-c6-q11
  level: apply
  figure:
    type: table
    alt: "Four checks of a group. Engaged out of present: 6 of 10, 9 of 12, 8 of 8 and 7 of 10."
    title: "Garden club"
    columns: ["Check", "Engaged", "Present"]
    rows:
      - ["1", "6", "10"]
      - ["2", "9", "12"]
      - ["3", "8", "8"]
      - ["4", "7", "10"]
  stem: "Twelve people belong to this club. Which statement do the planned activity checks support?"
  options:
    - {text: "The group was most fully engaged at the second check", whyWrong: "Nine is the largest count, but it is 75% of those present, against 100% at the third check."}
    - {text: "Engagement among those present averaged about 75%", correct: true}
    - {text: "Six members were engaged for the entire meeting", whyWrong: "The checks do not identify individuals or show what happened between them."}
    - {text: "Each member was engaged for about 63% of the meeting", whyWrong: "This divides by the full membership and then applies a group figure to every person."}
  rationale: "Thirty engaged out of 40 present across the checks is 75%. PLACHECK describes the group and not its individual members."

- id: bcba-c6-q12
  level: recall
  stem: "With a rapid, brief behavior, what does partial-interval recording tend to do?"
  options:
    - {text: "Understate duration and overstate count", whyWrong: "Understated duration comes from whole intervals, and rapid responses outnumber the marks."}
    - {text: "Overstate both duration and count", whyWrong: "An interval gets one mark however many responses it holds, so count is lost."}
    - {text: "Overstate duration and understate count", correct: true}
    - {text: "Understate both duration and count", whyWrong: "A moment of behavior is credited with the full interval, which inflates time."}
  rationale: "Any occurrence marks the whole interval, and further occurrences add nothing."
