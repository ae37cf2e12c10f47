- id: bcba-c9-q01
  level: apply
  vignette: "Lucero answers promptly whenever a customer speaks to her, and her answers are correct. Customers often cannot hear her across the counter."
  stem: "Which dimension should be measured?"
  options:
    - {text: "Latency", whyWrong: "She already answers promptly."}
    - {text: "Magnitude", correct: true}
    - {text: "Rate", whyWrong: "Answering more often would not make her easier to hear."}
    - {text: "Duration", whyWrong: "Longer answers at the same volume would be just as inaudible."}
  rationale: "The problem is the intensity of the response, so loudness is the critical dimension."

- id: bcba-c9-q02
  level: apply
  vignette: "Emeka takes one shower each morning and starts as soon as he is asked. His housemates complain that the hot water runs out and that they are late for work."
  stem: "Which measure fits the concern?"
  options:
    - {text: "Duration", correct: true}
    - {text: "Count", whyWrong: "It would read one per day before and after any improvement."}
    - {text: "Latency", whyWrong: "He begins right away, so there is no delay to reduce."}
    - {text: "Interresponse time", whyWrong: "The gap between showers is about a day and troubles nobody."}
  rationale: "The behavior occurs at an acceptable frequency and goes on too long."

- id: bcba-c9-q03
  level: analyze
  vignette: "A teacher alone with 28 students needs data on Henrike’s call-outs. They are brief, distinct and occur about 100 times a day, at a similar pace in every lesson. The goal is stated as a rate. The teacher tried an all-day tally and gave up."
  stem: "Which system is best?"
  options:
    - {text: "Check at the instant each 15 minutes ends", whyWrong: "Momentary checks would miss nearly all brief call-outs and yield no rate."}
    - {text: "Mark each half hour that has a call-out", whyWrong: "At this pace every half hour would be marked, even after a large improvement."}
    - {text: "Tally during one 15-minute period each day", correct: true}
    - {text: "Estimate the day’s total at dismissal", whyWrong: "Recall of about 100 events is an indirect and unreliable measure."}
  rationale: "Because the pace is even across the day, a short continuous sample is representative, keeps the right dimension and is feasible."

- id: bcba-c9-q04
  level: apply
  vignette: "About twice a week, at no particular hour, Mr. Castellanos strikes an aide at his care home hard enough to bruise. The aides are busy, and the analyst can be there for two hours a week."
  stem: "Which system will give the most representative baseline?"
  options:
    - {text: "Event recording by the analyst, in short visits at varied times", whyWrong: "Varied visits suit frequent behavior. Two hours a week would miss nearly every one of these episodes."}
    - {text: "Event recording by the aides, throughout each of their shifts", correct: true}
    - {text: "Event recording by the aides, in one 30-minute window a day", whyWrong: "A short window eases the counting of frequent behavior, but here it would almost always be empty."}
    - {text: "Momentary time sampling by the aides, each hour of the day", whyWrong: "A blow lasts a second and would almost never coincide with the instant of a check."}
  rationale: "Rare, serious behavior is recorded every time, all day. Any sample would miss most of it, and two entries a week ask little of busy staff."

- id: bcba-c9-q05
  level: apply
  vignette: "A hotel wants daily data on whether 30 housekeepers restock rooms completely. They work alone on different floors, and each room is assigned to one person. One supervisor has an hour free before guests check in."
  stem: "Which measurement is most practical and valid?"
  options:
    - {text: "Shadow one housekeeper for the hour each day", whyWrong: "Each worker would be seen about once a month, and while aware of being watched."}
    - {text: "Have housekeepers rate their own thoroughness daily", whyWrong: "Self-ratings are indirect when the result itself can be checked."}
    - {text: "Inspect a sample of finished rooms", correct: true}
    - {text: "Sample whether staff are working at set moments", whyWrong: "Looking busy is a different thing from leaving a room fully stocked."}
  rationale: "Restocking leaves a lasting product that can be traced to one person, so no one has to watch the work."

- id: bcba-c9-q06
  level: apply
  vignette: "Tamsin is learning a 14-step routine for making lunch. Staff record each day whether she made lunch independently. After a month the graph is flat at zero, although staff say that she needs far less help."
  stem: "Which measure would be most sensitive to her progress?"
  options:
    - {text: "The help she needs on each step of the routine", correct: true}
    - {text: "The minutes taken to finish the routine", whyWrong: "Time may even lengthen as staff stop guiding her, so it does not track independence."}
    - {text: "The number of lunches finished per week", whyWrong: "Lunch gets finished every day, with or without help."}
    - {text: "The percentage of days with no prompts", whyWrong: "This restates the all-or-none measure and would also be zero."}
  rationale: "The change is in how much help each step takes. Step-by-step scoring shows gains long before the entire chain is independent."

- id: bcba-c9-q07
  level: analyze
  vignette: "Baseline data on Oluwaseun’s leaving his seat were collected during afternoon math. Once treatment began, the observer’s schedule changed and she came during morning art, using the same definition and method. The graph shows a large drop."
  stem: "What should the analyst do before reporting success?"
  options:
    - {text: "Add agreement checks during art", whyWrong: "Accurate art data would still not be comparable with a math baseline."}
    - {text: "Continue in art until the data are stable", whyWrong: "Stability would not reveal whether the activity or the treatment caused the drop."}
    - {text: "Convert both phases to responses per hour", whyWrong: "A common unit does not make up for different activities and times of day."}
    - {text: "Observe during afternoon math again", correct: true}
  rationale: "Observation conditions must be alike across phases. He may always have stayed seated in art."

- id: bcba-c9-q08
  level: apply
  vignette: "Ruaridh flicks his fingers in flurries that are too fast to count, and flurries start and stop too quickly to time. Some last less than a second. A dedicated observer is available, and the team wants even the briefest flurry to register."
  stem: "Which method fits best?"
  options:
    - {text: "Event recording", whyWrong: "The movements cannot be separated well enough to tally."}
    - {text: "Whole-interval recording", whyWrong: "Short flurries would not fill an interval and would vanish from the data."}
    - {text: "Momentary time sampling", whyWrong: "Flurries between the checks would not register, and the observer has no need to look away."}
    - {text: "Partial-interval recording", correct: true}
  rationale: "Short partial intervals suit rapid behavior that lacks countable units when any occurrence should be detected."

- id: bcba-c9-q09
  level: apply
  vignette: "An analyst has two hours this week to estimate how much Xiadani interacts with coworkers. Her tasks, break times and coworkers differ from day to day."
  stem: "How should the two hours be spent?"
  options:
    - {text: "In one unbroken visit in the middle of the workweek", whyWrong: "One day’s tasks and coworkers may be unlike those of the other days."}
    - {text: "In five equal visits at the start of each shift", whyWrong: "This covers the days but samples just one part of the shift."}
    - {text: "In eight short visits at varied times across the week", correct: true}
    - {text: "In two visits at her most sociable times", whyWrong: "Choosing peak times would overstate her usual level."}
  rationale: "When conditions vary, many brief samples spread across them represent typical behavior best."

- id: bcba-c9-q10
  level: apply
  vignette: "A father of three agreed to record the time, length and intensity of every refusal by his son, all day. He admits to filling in the sheets from memory on Sundays. The family’s main concern is whether toothbrushing happens at bedtime."
  stem: "What is the best adjustment?"
  options:
    - {text: "Send him a reminder each Sunday to do the sheets", whyWrong: "The data would still be a week’s recollection."}
    - {text: "Ask for one mark each night at the sink", correct: true}
    - {text: "Retrain him on the full sheet with role-play", whyWrong: "He lacks time and not skill, and most of the sheet is beside the main concern."}
    - {text: "Replace the sheet with a weekly phone interview", whyWrong: "This is easier but remains a report from memory."}
  rationale: "A simple record made on the spot, aimed at the real concern, is better than a detailed one reconstructed later."
