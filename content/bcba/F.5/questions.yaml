- id: bcba-f5-q01
  level: apply
  stem: "Which activity is a descriptive assessment?"
  options:
    - {text: "Asking the lunch staff what tends to precede and follow the yelling", whyWrong: "An interview gathers reports, which makes it indirect."}
    - {text: "Having staff respond to yelling on some days and not others", whyWrong: "Arranging consequences is an experimental manipulation."}
    - {text: "Having staff score likely reasons for yelling on a scale", whyWrong: "A rating scale relies on memory and opinion, with no observation."}
    - {text: "Coding the events around yelling at a usual lunch", correct: true}
  rationale: "Descriptive methods observe behavior directly under natural conditions, with nothing manipulated."

- id: bcba-f5-q02
  level: apply
  vignette: "Staff at a day program kept this record of Leocadia’s shouting. The analyst can visit for one hour next week to take ABC data."
  figure:
    type: scatter
    alt: "Five days by six hours. The 1:00 row shows three or more episodes on four days and one or two on Wednesday. Single cells with one or two episodes appear on Tuesday at 9:00, Thursday at 11:00 and Monday at 2:00. All others show none."
    xLabel: "Day"
    yLabel: "Hour beginning"
    columns: ["M", "T", "W", "Th", "F"]
    rows: ["9:00", "10:00", "11:00", "12:00", "1:00", "2:00"]
    cells: [[0, 1, 0, 0, 0], [0, 0, 0, 0, 0], [0, 0, 0, 1, 0], [0, 0, 0, 0, 0], [2, 2, 1, 2, 2], [1, 0, 0, 0, 0]]
    legend: ["None", "1–2", "3 or more"]
  stem: "When should she come?"
  options:
    - {text: "Tuesday at 9:00", whyWrong: "That hour had shouting on just one day of five."}
    - {text: "Thursday at 11:00", whyWrong: "One slashed cell in an otherwise empty row is not a pattern."}
    - {text: "Monday at 2:00", whyWrong: "Shouting ran into this hour once and was absent on the other days."}
    - {text: "Thursday at 1:00", correct: true}
  rationale: "A scatterplot’s main use is to locate the periods in which behavior is reliably likely, so that closer observation pays off."

- id: bcba-f5-q03
  level: analyze
  vignette: "A student has math at 10:00 every day, in a crowded room with a different teacher. On seeing this record, the principal says that it proves he hits to escape math."
  figure:
    type: scatter
    alt: "Five days by five hours. The 10:00 row shows three or more hits on every day. One other cell, Wednesday at 12:00, shows one or two. All others show none."
    xLabel: "Day"
    yLabel: "Hour beginning"
    columns: ["M", "T", "W", "Th", "F"]
    rows: ["9:00", "10:00", "11:00", "12:00", "1:00"]
    cells: [[0, 0, 0, 0, 0], [2, 2, 2, 2, 2], [0, 0, 0, 0, 0], [0, 0, 1, 0, 0], [0, 0, 0, 0, 0]]
    legend: ["None", "1–2", "3 or more"]
  stem: "What does the record establish?"
  options:
    - {text: "Hitting is reinforced by getting out of the math work", whyWrong: "The grid holds no information on what follows hitting."}
    - {text: "Hitting is evoked by the crowding in that particular room", whyWrong: "Crowding is one of several features of the period that cannot be separated here."}
    - {text: "Hitting is associated with something about that hour", correct: true}
    - {text: "Hitting is maintained by that teacher’s attention", whyWrong: "The teacher’s responses were not recorded."}
  rationale: "A scatterplot shows a correlation with time. Subject, room and teacher all change together, and no consequence is measured."

- id: bcba-f5-q04
  level: analyze
  vignette: "Ferelith’s activities at her group home are scheduled in a different order each day. Staff recorded her self-scratching for a week, with good agreement."
  figure:
    type: scatter
    alt: "Five days by six hours. Each day has one cell with three or more episodes, at a different hour each day, and one cell with one or two. No row or column stands out."
    xLabel: "Day"
    yLabel: "Hour beginning"
    columns: ["M", "T", "W", "Th", "F"]
    rows: ["9:00", "10:00", "11:00", "12:00", "1:00", "2:00"]
    cells: [[2, 0, 0, 1, 0], [0, 0, 1, 0, 2], [0, 2, 0, 0, 0], [1, 0, 0, 2, 0], [0, 0, 0, 0, 1], [0, 1, 2, 0, 0]]
    legend: ["None", "1–2", "3 or more"]
  stem: "What is the best next step?"
  options:
    - {text: "Treat the scratching as automatically reinforced", whyWrong: "Lack of a clock pattern does not rule out social triggers that move around the day."}
    - {text: "Regroup the episodes by activity", correct: true}
    - {text: "Retrain the staff on how to fill in the grid", whyWrong: "Agreement was good, so the scatter is unlikely to be recording error."}
    - {text: "Divide the same grid into 15-minute periods for another week", whyWrong: "Finer clock times will not line up events whose order changes daily."}
  rationale: "When routines do not follow the clock, a time grid can hide a strong relation with particular activities."

- id: bcba-f5-q05
  level: apply
  figure:
    type: scatter
    alt: "Ten weekdays by four hours. On both Tuesdays and both Thursdays, nearly every hour shows three or more episodes. On the other days nearly every hour shows none."
    xLabel: "Day"
    yLabel: "Hour beginning"
    columns: ["M1", "T1", "W1", "Th1", "F1", "M2", "T2", "W2", "Th2", "F2"]
    rows: ["9:00", "10:00", "11:00", "12:00"]
    cells: [[0, 2, 0, 2, 0, 0, 2, 0, 2, 0], [0, 2, 0, 2, 0, 1, 2, 0, 2, 0], [0, 2, 0, 1, 0, 0, 2, 0, 2, 0], [0, 2, 1, 2, 0, 0, 1, 0, 2, 0]]
    legend: ["None", "1–2", "3 or more"]
  stem: "The grid shows two weeks of a client’s crying. Which question does it most clearly prompt?"
  options:
    - {text: "What is different about Tuesdays and Thursdays?", correct: true}
    - {text: "What is scheduled first thing each morning?", whyWrong: "The 9:00 row is empty on six of the ten days."}
    - {text: "Does hunger build up in the hours before lunch?", whyWrong: "Crying does not increase from the top row to the bottom."}
    - {text: "Is it hard for her to return after the weekend?", whyWrong: "Mondays are almost free of crying."}
  rationale: "The pattern runs down columns and not across rows, which points to a day-long variable such as staffing, transportation or sleep."

- id: bcba-f5-q06
  level: apply
  figure:
    type: table
    alt: "Of 20 intervals with whining, attention followed in 15 and did not in 5. Of 80 intervals without whining, attention followed in 10 and did not in 70."
    title: "What followed each of 100 intervals"
    columns: ["Interval had", "Attention", "No attention"]
    rows:
      - ["Whining", "15", "5"]
      - ["No whining", "10", "70"]
  stem: "What is the conditional probability of attention given whining?"
  options:
    - {text: ".15", whyWrong: "This divides by all 100 intervals and not by those with whining."}
    - {text: ".60", whyWrong: "This is the share of attention that was preceded by whining, 15 of 25."}
    - {text: ".75", correct: true}
    - {text: ".25", whyWrong: "This is the overall probability of attention, whatever the child did."}
  rationale: "Attention followed in 15 of the 20 intervals that contained whining."

- id: bcba-f5-q07
  level: analyze
  vignette: "An analyst coded six hours of Ozias’s classroom day. She calculated how likely each event was just after he banged the desk, and how likely it was at other times."
  figure:
    type: table
    alt: "Probability after banging and at other times. Attention: .80 and .80. Task removed: .45 and .05. Item given: .10 and .15. Peer laughs: .20 and .20."
    title: "Probability of each event"
    columns: ["Event", "After banging", "Otherwise"]
    rows:
      - ["Adult attention", ".80", ".80"]
      - ["Task removed", ".45", ".05"]
      - ["Item given", ".10", ".15"]
      - ["Peer laughs", ".20", ".20"]
  stem: "Which hypothesis do these data favor?"
  options:
    - {text: "Attention from adults", whyWrong: "It follows banging most often, but it is just as likely when he does not bang."}
    - {text: "Escape from schoolwork", correct: true}
    - {text: "Access to preferred items", whyWrong: "Items are slightly less likely after banging than otherwise."}
    - {text: "Reactions from peers", whyWrong: "Laughter occurs at the same low level either way."}
  rationale: "Task removal is the only event whose probability rises when the behavior occurs."

- id: bcba-f5-q08
  level: analyze
  vignette: "In a care home, staff rush over and speak to Mr. Vasquez after 95% of his episodes of head banging, as their safety policy requires. A trainee concludes that attention maintains the behavior."
  stem: "What is the best reason for caution?"
  options:
    - {text: "Staff would respond this way whatever the function", correct: true}
    - {text: "The percentage is too low to indicate a contingency", whyWrong: "Even far thinner schedules can maintain behavior."}
    - {text: "Attention given for safety reasons cannot reinforce", whyWrong: "The staff’s purpose has no bearing on whether their attention is a reinforcer."}
    - {text: "Self-injury is nearly always automatically reinforced", whyWrong: "Self-injury is often socially maintained, so form does not settle function."}
  rationale: "Attention commonly follows severe behavior, so descriptive data are prone to false positives for an attention function."

- id: bcba-f5-q09
  level: apply
  figure:
    type: table
    alt: "Four entries. Dad on phone, throws cup, Dad hangs up and scolds. Mom feeding baby, throws toy, Mom comes over to talk. Parents talking together, throws shoe, both tell her to stop. Dad cooking, throws spoon, Dad explains the rule."
    title: "ABC record"
    columns: ["Before", "Behavior", "After"]
    rows:
      - ["Dad on phone", "Throws cup", "Dad hangs up, scolds"]
      - ["Mom feeding baby", "Throws toy", "Mom comes to talk"]
      - ["Parents chatting", "Throws shoe", "Both say to stop"]
      - ["Dad cooking", "Throws spoon", "Dad explains rule"]
  stem: "Which possible function best fits this record of a child’s throwing?"
  options:
    - {text: "Escape from demands", whyWrong: "No demand was in place before any of the throws."}
    - {text: "Getting a preferred item", whyWrong: "No item was withheld beforehand or handed over afterward."}
    - {text: "Producing a loud noise", whyWrong: "That would not explain why each throw comes while the adults are occupied."}
    - {text: "Access to attention", correct: true}
  rationale: "Each episode begins with a parent’s attention elsewhere and ends with that attention on the child."

- id: bcba-f5-q10
  level: apply
  stem: "A supervisor is reviewing a technician’s ABC notes. Which entry belongs in the antecedent column as written?"
  options:
    - {text: "A peer sat down in the chair that he had been using", correct: true}
    - {text: "He was feeling anxious about the upcoming fire drill", whyWrong: "This infers a private state and reports no observed event."}
    - {text: "He wanted to get out of cleaning the table", whyWrong: "This is a guess at function."}
    - {text: "The aide then walked him out to the hallway to calm down", whyWrong: "This happened after the behavior, so it is a consequence."}
  rationale: "An antecedent entry describes an observable event that came just before the behavior."

- id: bcba-f5-q11
  level: analyze
  vignette: "A teacher writes an ABC entry each time Rosamund swears. In 18 of 20 entries, an instruction came just before. The teacher gives instructions about once a minute all day."
  stem: "What is needed to judge whether instructions are related to swearing?"
  options:
    - {text: "Twenty more entries that are written in just the same way", whyWrong: "More entries triggered by swearing would still omit the rest of the day."}
    - {text: "A record of instructions at times when she does not swear", correct: true}
    - {text: "A second observer’s entries for the same swearing episodes", whyWrong: "Agreement would confirm the entries but supply no comparison."}
    - {text: "A rating of how intense each episode was", whyWrong: "Intensity does not show whether instructions raise the chance of swearing."}
  rationale: "An event that is nearly always present will precede almost anything. Continuous recording supplies the background probability that narrative records lack."

- id: bcba-f5-q12
  level: analyze
  vignette: "Parents report that Evaristo bites when told to brush his teeth or get dressed. In four home visits, the analyst sees no biting. She notes that the parents dress him themselves and no longer mention brushing."
  stem: "What best explains the observations?"
  options:
    - {text: "The parents’ report exaggerated how serious the problem is", whyWrong: "The report concerns situations that never arose, so it has not been contradicted."}
    - {text: "The biting has undergone extinction", whyWrong: "Extinction would require biting to occur and no longer end the demand."}
    - {text: "The parents no longer make the demands that evoke biting", correct: true}
    - {text: "The child behaved well because a visitor was present", whyWrong: "Reactivity is possible, but the missing demands account for the result more directly."}
  rationale: "Caregivers often learn to avoid triggers, so natural observation can miss a relation that is still intact."

- id: bcba-f5-q13
  level: apply
  vignette: "An analyst asks a teacher to run ten minutes of hard work, ten of divided attention and ten with a favorite toy put away, all in the usual classroom. She tells the teacher to react to any problem behavior as she normally would."
  stem: "Which method is this?"
  options:
    - {text: "Trial-based functional analysis", whyWrong: "That would program a specific consequence for the behavior and include control segments."}
    - {text: "ABC narrative recording", whyWrong: "That takes events as they come, with no situations set up."}
    - {text: "Indirect assessment", whyWrong: "Behavior is being observed and not recalled."}
    - {text: "Structured descriptive assessment", correct: true}
  rationale: "Antecedents are arranged so that they are sure to occur, while consequences are left to vary naturally."

- id: bcba-f5-q14
  level: analyze
  stem: "In one observation, a worker is corrected 40 times and walks off 10 times. Eight of the walk-offs come right after a correction. What is the probability of walking off, given a correction?"
  options:
    - {text: ".80", whyWrong: "This is the probability that a correction came first, given a walk-off."}
    - {text: ".25", whyWrong: "This counts all ten walk-offs, including two that followed no correction."}
    - {text: ".16", whyWrong: "This divides by corrections and walk-offs added together."}
    - {text: ".20", correct: true}
  rationale: "The condition sets the denominator: 8 of the 40 corrections were followed by walking off."

- id: bcba-f5-q15
  level: analyze
  vignette: "Across many store trips, Ludmila gets candy after about one tantrum in six. She never gets candy there at any other time. Her uncle says that candy can’t be the reason, since tantrums usually fail."
  stem: "How should the analyst interpret the data?"
  options:
    - {text: "Candy follows too few tantrums to maintain them", whyWrong: "Intermittent reinforcement can maintain behavior very well."}
    - {text: "Tantrums are on extinction and should fade in time", whyWrong: "Extinction would mean that they never produced candy."}
    - {text: "Tantrums raise her odds of candy, so it remains a candidate", correct: true}
    - {text: "Candy has been demonstrated to be the reinforcer", whyWrong: "Observation suggests the relation but has not tested it."}
  rationale: "A probability of about .17 against a background of zero is a positive contingency."

- id: bcba-f5-q16
  level: apply
  vignette: "Continuous ABC data show that Quillon hums at about the same rate during work, play, meals and time by himself. Other people rarely respond, and nothing in his surroundings changes afterward."
  stem: "Which hypothesis is most reasonable?"
  options:
    - {text: "The humming produces its own reinforcement", correct: true}
    - {text: "The humming is on a thin schedule of attention", whyWrong: "Attention-maintained behavior should vary with whether people are present and occupied."}
    - {text: "The humming postpones demands", whyWrong: "It is no more frequent during work than at other times."}
    - {text: "The humming has several different social functions", whyWrong: "That would show as different consequences in different settings, and none were seen."}
  rationale: "Behavior that occurs across contexts, including alone, with no consistent social consequence suggests automatic reinforcement."

- id: bcba-f5-q17
  level: analyze
  vignette: "Staff marked each hour according to whether Isaura mouthed her hands. She does so between about 5 and 100 times an hour."
  figure:
    type: scatter
    alt: "Five days by four hours. Every cell shows three or more episodes."
    xLabel: "Day"
    yLabel: "Hour beginning"
    columns: ["M", "T", "W", "Th", "F"]
    rows: ["9:00", "10:00", "11:00", "12:00"]
    cells: [[2, 2, 2, 2, 2], [2, 2, 2, 2, 2], [2, 2, 2, 2, 2], [2, 2, 2, 2, 2]]
    legend: ["None", "1–2", "3 or more"]
  stem: "Which change would make this record more informative?"
  options:
    - {text: "Continue the same grid for two more weeks", whyWrong: "More days would fill with the same top code."}
    - {text: "Raise the cutoffs that separate the codes", correct: true}
    - {text: "Merge the hours into half-day blocks", whyWrong: "Longer periods would hide even more variation."}
    - {text: "Reduce the codes to present or absent", whyWrong: "Every cell would then read “present.”"}
  rationale: "All hours exceed the top cutoff, so a twentyfold difference in rate is invisible. Codes must fit the behavior’s range."

- id: bcba-f5-q18
  level: apply
  vignette: "Observations show that Hollis’s screaming is usually followed by his sister’s arguing with him, and seldom by any adult response. The analyst is now planning a functional analysis."
  stem: "How are the observations best used?"
  options:
    - {text: "To justify leaving the control condition out", whyWrong: "A test still needs a comparison, whatever was observed."}
    - {text: "To rule out attention as a function of the screaming", whyWrong: "Adults seldom respond, but his sister’s arguing is attention too."}
    - {text: "To serve as the test condition’s first data points", whyWrong: "Uncontrolled observations cannot be plotted as experimental sessions."}
    - {text: "To add a test in which a child supplies the attention", correct: true}
  rationale: "Descriptive data identify the natural form and source of consequences, so that test conditions can resemble them."

- id: bcba-f5-q19
  level: analyze
  figure:
    type: bar
    alt: "Probability that a staff member talks with the resident: .10 in the 30 seconds after cursing and .55 in periods with no cursing."
    xLabel: "Period"
    yLabel: "Probability of staff talk"
    yMax: 1
    bars:
      - {label: "After cursing", value: 0.1}
      - {label: "No cursing", value: 0.55}
  stem: "What relation between a resident’s cursing and staff conversation do these observations show?"
  options:
    - {text: "Negative contingency", correct: true}
    - {text: "Positive contingency", whyWrong: "That would need conversation to be more likely after cursing than otherwise."}
    - {text: "Negative reinforcement", whyWrong: "Avoiding talk might reinforce cursing, but observation alone has not shown that it does."}
    - {text: "Functional relation", whyWrong: "That term requires experimental manipulation."}
  rationale: "Conversation is less likely after the behavior than in its absence. This describes a correlation, whose effect on cursing remains to be tested."
