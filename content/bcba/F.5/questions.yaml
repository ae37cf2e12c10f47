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
  vignette: "Staff at a day program kept this record of Leocadia’s shouting. The analyst can observe for a total of one hour next week, and she wants to come away with a hypothesis about its function."
  figure:
    type: scatter
    alt: "Five days by six hours. The 1:00 row shows three or more episodes on four days and one or two on Wednesday. Single cells with one or two episodes appear on Tuesday at 9:00, Thursday at 11:00 and Monday at 2:00. All others show none."
    xLabel: "Day"
    yLabel: "Hour beginning"
    columns: ["M", "T", "W", "Th", "F"]
    rows: ["9:00", "10:00", "11:00", "12:00", "1:00", "2:00"]
    cells: [[0, 1, 0, 0, 0], [0, 0, 0, 0, 0], [0, 0, 0, 1, 0], [0, 0, 0, 0, 0], [2, 2, 1, 2, 2], [1, 0, 0, 0, 0]]
    legend: ["None", "1–2", "3 or more"]
  stem: "How should she spend the hour?"
  options:
    - {text: "Timing each episode of shouting, starting at 1:00", whyWrong: "The hour is right, but durations say nothing about what comes before and after a shout."}
    - {text: "Taking ABC data on the lead-up, starting at 12:00", whyWrong: "That row is empty, so she would leave without seeing a shout or anything that follows one."}
    - {text: "Taking ABC data for ten minutes in each of the hours", whyWrong: "Sampling widely is for behavior whose timing is unknown. Here it would spend 50 minutes on quiet periods."}
    - {text: "Taking ABC data on any one day, starting at 1:00", correct: true}
  rationale: "A scatterplot shows when behavior is likely but records no antecedents or consequences. ABC recording in that period supplies them."

- id: bcba-f5-q03
  level: analyze
  vignette: "A student has math at 10:00 every day, in a large group where the teacher has little time for him. On seeing this record, the principal suggests that he hits to get out of math."
  figure:
    type: scatter
    alt: "Five days by five hours. The 10:00 row shows three or more hits on every day. One other cell, Wednesday at 12:00, shows one or two. All others show none."
    xLabel: "Day"
    yLabel: "Hour beginning"
    columns: ["M", "T", "W", "Th", "F"]
    rows: ["9:00", "10:00", "11:00", "12:00", "1:00"]
    cells: [[0, 0, 0, 0, 0], [2, 2, 2, 2, 2], [0, 0, 0, 0, 0], [0, 0, 1, 0, 0], [0, 0, 0, 0, 0]]
    legend: ["None", "1–2", "3 or more"]
  stem: "How does the record bear on the function of the hitting?"
  options:
    - {text: "It favors escape, pending a functional analysis", whyWrong: "The hour brings less attention as well as math, and the grid does not show that work ever stops after a hit."}
    - {text: "It favors attention, pending a functional analysis", whyWrong: "Attention is scarce in that hour, but demands are present too, and nobody’s response to a hit was recorded."}
    - {text: "It gives escape no more support than attention", correct: true}
    - {text: "It points to control by both escape and attention", whyWrong: "Two candidates that cannot be told apart are not evidence that both are at work."}
  rationale: "A scatterplot shows a correlation with time. Demands and low attention share that hour, and no consequence is measured, so the grid cannot choose between them."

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
  stem: "The grid shows two weeks of a client’s crying. Which further record is most likely to explain the pattern?"
  options:
    - {text: "A log of sleep, transportation and staffing on each weekday", correct: true}
    - {text: "A log of sleep, meals and staffing on Tuesdays and Thursdays", whyWrong: "With no entries for the calm days, nothing would show which conditions are peculiar to the hard ones."}
    - {text: "The same grid in 15-minute rows on Tuesdays and Thursdays", whyWrong: "Crying fills those whole mornings, so finer rows would again show when and not why."}
    - {text: "The same grid on each weekday, with higher cutoffs for its codes", whyWrong: "That helps when every cell has the top code, and these codes already separate the days."}
  rationale: "The pattern runs down columns, which points to a day-long variable. Finding it takes a comparison of the days with crying and the days without."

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
  vignette: "Parents report that Evaristo bites when told to brush his teeth or get dressed. In four morning visits, the analyst takes narrative notes and sees no biting. The parents dress him themselves while he watches a video, and brushing does not come up."
  stem: "Which method is most likely to supply the missing information?"
  options:
    - {text: "ABC continuous recording of the same morning routine", whyWrong: "Coding every event would still yield a record with no demands in it."}
    - {text: "A scatterplot kept by the parents for two more weeks", whyWrong: "A grid shows when biting occurs, and it will stay empty while the parents avoid the triggers."}
    - {text: "A structured descriptive assessment of morning self-care", correct: true}
    - {text: "Unobtrusive video recording to cut down on reactivity", whyWrong: "A visitor’s presence is not needed to explain the calm, as the reported instructions were never given."}
  rationale: "Caregivers often learn to avoid the demands that evoke behavior. A structured descriptive assessment has them present those antecedents and respond as they usually would."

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
  vignette: "Observations show that Hollis’s screaming is usually followed by his teenage sister’s arguing with him, and seldom by any response from his parents. The analyst is now planning a functional analysis, and the whole family is willing to take part."
  stem: "How are the observations best used?"
  options:
    - {text: "Omit the attention test, as that function is already established", whyWrong: "The observations show a correlation, which is the hypothesis that still has to be tested."}
    - {text: "Keep the sister out of the sessions, as she is a confounding variable", whyWrong: "Her reaction is the suspected reinforcer, so an analysis without it could miss the function."}
    - {text: "Have the sister answer screams in all conditions, as she does at home", whyWrong: "If screams paid off in the control too, there would be nothing to compare the test with."}
    - {text: "Have the sister answer screams in one condition, as its sole consequence", correct: true}
  rationale: "Descriptive data identify the natural form and source of a consequence. The analysis then arranges it in a test condition and withholds it after screams in the control."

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
