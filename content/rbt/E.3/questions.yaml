- id: rbt-e3-q01
  level: apply
  vignette: "Eulalia, who does not speak, tugs at her right ear throughout a session and cries twice. Her scores are well below her usual range."
  stem: "Which note is best?"
  options:
    - {text: "“Pulled her right ear 14 times and cried twice.”", correct: true}
    - {text: "“Scored low today because of an ear infection.”", whyWrong: "This makes a diagnosis and a causal claim that the RBT cannot support."}
    - {text: "“Has developed a new sensory behavior with her ear.”", whyWrong: "Assigning a function could lead the team to overlook pain."}
    - {text: "“Was not herself throughout the session.”", whyWrong: "This omits the one sign that a doctor would want to hear about."}
  rationale: "Possible signs of illness are described in observable terms, with the diagnosis left to a medical provider."
- id: rbt-e3-q02
  level: apply
  vignette: "At drop-off, Matthias’s father says that the doctor doubled his ADHD medication as of this morning. Matthias behaves just as usual during the session."
  stem: "When should the supervisor be told?"
  options:
    - {text: "Once his behavior changes", whyWrong: "Effects can be gradual, and the supervisor needs the start date to notice them."}
    - {text: "After a week of data", whyWrong: "That week’s data could be misread in the meantime."}
    - {text: "By the end of the day", correct: true}
    - {text: "Once the doctor confirms it", whyWrong: "A parent’s report is enough to pass on, with the source named."}
  rationale: "A medication change is reported promptly whether or not an effect is visible yet."
- id: rbt-e3-q03
  level: analyze
  figure: {type: line, alt: "Minutes on task are 22, 24, 23, 25 and 24 for five days. After a line labeled Earlier bus, they are 14, 12, 13, 11 and 12.", xLabel: "Days", yLabel: "Minutes on task", yMax: 30, panels: [{phases: [{label: "Usual bus", values: [22, 24, 23, 25, 24]}, {label: "Earlier bus", values: [14, 12, 13, 11, 12]}]}]}
  stem: "Which statement can the RBT accurately report?"
  options:
    - {text: "The earlier bus is making him too tired to stay on task", whyWrong: "Neither tiredness nor a cause was measured."}
    - {text: "Time on task was slipping before the bus changed", whyWrong: "The first five days hold steady between 22 and 25 minutes."}
    - {text: "He is gradually getting used to the earlier bus", whyWrong: "The last five days show no recovery."}
    - {text: "Engagement fell by about half once the schedule shifted", correct: true}
  rationale: "The graph shows a drop from about 24 minutes to about 12 that coincides with a schedule change. It does not show why."
- id: rbt-e3-q04
  level: apply
  vignette: "Since starting a new prescription, Oluwaseun has fallen asleep in three sessions. His mother asks the RBT, “Should I cut the pill in half?” The RBT refers her to the prescriber."
  stem: "What else falls to the RBT?"
  options:
    - {text: "Telling the BCBA when he slept and what she asked", correct: true}
    - {text: "Sending the prescriber his data from those sessions", whyWrong: "Sharing records outside the team needs a release and the supervisor’s direction."}
    - {text: "Listing drowsiness as a side effect in his record", whyWrong: "That the drug caused the sleep is a medical conclusion."}
    - {text: "Shortening his sessions until he has adjusted to the dose", whyWrong: "Service hours are not a technician’s to change."}
  rationale: "Dosing belongs to the prescriber. The RBT’s part is to document and report the drowsiness."
- id: rbt-e3-q05
  level: apply
  vignette: "Birgitta usually works eagerly for crackers. Today she comes straight from a pizza party, pushes the crackers away and completes few trials. She plays happily during breaks."
  stem: "Which variable is most important to note?"
  options:
    - {text: "She has lost skills that she had mastered", whyWrong: "Completing few trials for an unwanted snack does not show skill loss."}
    - {text: "She may be coming down with a virus", whyWrong: "She is playing happily, and the party explains the refused food."}
    - {text: "She had eaten immediately before the session", correct: true}
    - {text: "She no longer likes crackers", whyWrong: "One refusal on a full stomach says little about lasting preference."}
  rationale: "A recent meal temporarily lowers the value of food, which gives context for the day’s data."
- id: rbt-e3-q06
  level: apply
  stem: "A client slept for three hours last night and scores far below normal today. What should happen to today’s data?"
  options:
    - {text: "Report them but omit them as an outlier", whyWrong: "Dropping bad days from the graph hides how sleep relates to his performance."}
    - {text: "Graph them as usual, with a note", correct: true}
    - {text: "Graph them after a phase change line", whyWrong: "That line marks a change in the program’s conditions, not one poor night."}
    - {text: "Replace them with a retest once he is rested", whyWrong: "Another day’s scores are a new data point and do not cancel these."}
  rationale: "The scores are real and stay in the record. The note lets others interpret them."
- id: rbt-e3-q07
  level: analyze
  vignette: "A new token system began on Monday, and Ferdinand’s aggression dropped sharply that week. On Friday, his group home manager mentions that he also started a new medication on Monday."
  stem: "For a supervisor who is judging the token system, what is the medication?"
  options:
    - {text: "Independent variable", whyWrong: "That is the change made on purpose to be evaluated, here the token system."}
    - {text: "Confounding variable", correct: true}
    - {text: "Dependent variable", whyWrong: "That is the behavior being measured, here aggression."}
    - {text: "Data irregularity", whyWrong: "The counts are accurate; it is their explanation that is uncertain."}
  rationale: "An outside change that coincides with an intervention confounds it. This matters for improvements as much as for setbacks."
- id: rbt-e3-q08
  level: apply
  stem: "At a 9:00 drop-off, an RBT learns from a client’s aunt of a missed dose. Which entry documents it best?"
  options:
    - {text: "“Aunt said at drop-off that he missed this morning’s 7:00 pill.”", correct: true}
    - {text: "“Client did not take his 7:00 pill before today’s session.”", whyWrong: "The RBT did not see this, so the entry needs its source."}
    - {text: "“Per aunt, he missed a pill, which led to today’s hitting.”", whyWrong: "This adds a cause that the RBT cannot establish."}
    - {text: "“Aunt reported a lapse in medication adherence at 9:00.”", whyWrong: "A reader cannot tell which dose was missed, or on what day."}
  rationale: "A useful entry gives the change, its time and the source."
- id: rbt-e3-q09
  level: analyze
  vignette: "An RBT sees loop-shaped bruises on a child’s back, and the child says, “Uncle used the cord.” State law requires the RBT personally to report suspected abuse. Her supervisor says, “Let’s watch it for a week.”"
  stem: "What should the RBT do?"
  options:
    - {text: "Get a fuller account from the child, then report it", whyWrong: "Questioning is for trained investigators, and she already has reasonable suspicion."}
    - {text: "Take it to the clinical director, who can report it", whyWrong: "Going up the chain inside the agency does not meet a duty that is her own."}
    - {text: "Report it to child protective services as it stands", correct: true}
    - {text: "Tell the parents what the child said, then report it", whyWrong: "Alerting the family first can put the child at risk and hamper an investigation."}
  rationale: "Reasonable suspicion triggers a mandated report, and no one’s permission is needed."
- id: rbt-e3-q10
  level: recall
  stem: "How much evidence does a mandated reporter need before reporting abuse or neglect?"
  options:
    - {text: "Probable cause", whyWrong: "That is a standard for arrests and searches, and it asks for more than a reporter needs."}
    - {text: "A credible disclosure", whyWrong: "A client’s statement can prompt a report, but many clients cannot make one, and other signs are enough."}
    - {text: "Objective, recorded signs", whyWrong: "What was seen should be recorded, but a report can be due with no visible sign at all."}
    - {text: "A reasonable suspicion", correct: true}
  rationale: "The duty begins at reasonable suspicion. Gathering evidence is the job of the protective agency."
- id: rbt-e3-q11
  level: apply
  vignette: "In tears, Cosima’s mother tells the RBT that her husband moved out on Saturday after an affair, and that they are fighting about money. Cosima asked for her father six times during the session."
  stem: "Besides Cosima’s requests, what belongs in the record?"
  options:
    - {text: "Her mother’s full account of why the marriage ended", whyWrong: "The affair and the finances are private details that her care does not require."}
    - {text: "A comment that Cosima is grieving for her father", whyWrong: "Grief is an inference; her six requests are the observation."}
    - {text: "Nothing more, as family matters are private", whyWrong: "A parent’s leaving is a major change that could affect her progress."}
    - {text: "Her mother’s report that he left home on Saturday", correct: true}
  rationale: "The RBT documents the change that affects the client, with only as much private detail as is needed."
- id: rbt-e3-q12
  level: apply
  stem: "A parent shares four pieces of news. Which is most important to document as a variable that could affect the client?"
  options:
    - {text: "His seizure medicine was refilled at the usual dose", whyWrong: "A routine refill changes neither the drug nor the dose."}
    - {text: "His favorite cousins have come to stay for a month", correct: true}
    - {text: "His neurologist has moved to an office across town", whyWrong: "This touches his health care without changing his days."}
    - {text: "He had a painful ear infection two winters ago", whyWrong: "An illness that is long over is not affecting current sessions."}
  rationale: "Happy events count too. Houseguests can change a client’s sleep, routines and access to attention."
- id: rbt-e3-q13
  level: apply
  vignette: "Tariq’s father mentions giving him a drugstore allergy syrup before today’s session. “It’s not a real medication,” he adds. Tariq yawns often and responds slowly."
  stem: "Which entry is best?"
  options:
    - {text: "“Tariq yawned 11 times as a side effect of his allergy syrup.”", whyWrong: "That is plausible, but it is a medical conclusion."}
    - {text: "“Tariq yawned 11 times. No change in prescribed medication.”", whyWrong: "Over-the-counter products can affect behavior and belong in the record."}
    - {text: "“Father reported giving allergy syrup. Tariq yawned 11 times.”", correct: true}
    - {text: "“Father reported giving allergy syrup. Tariq was mildly sedated.”", whyWrong: "“Sedated” is a clinical judgment in place of what was seen."}
  rationale: "Any medicine is a reportable variable. The RBT records what was said and what was seen, without linking them as cause and effect."
- id: rbt-e3-q14
  level: analyze
  figure: {type: table, title: "Daily log", alt: "Monday: 9 hours of sleep, breakfast eaten, 1 outburst. Tuesday: 5 hours, eaten, 8. Wednesday: 9 hours, skipped, 2. Thursday: 4 hours, eaten, 9. Friday: 8 hours, eaten, 1.", columns: ["Day", "Sleep (h)", "Breakfast", "Outbursts"], rows: [["Mon", "9", "Eaten", "1"], ["Tue", "5", "Eaten", "8"], ["Wed", "9", "Skipped", "2"], ["Thu", "4", "Eaten", "9"], ["Fri", "8", "Eaten", "1"]]}
  stem: "Which pattern should the RBT point out?"
  options:
    - {text: "Outbursts were highest after short nights", correct: true}
    - {text: "Outbursts were highest with no breakfast", whyWrong: "The one day without breakfast had just two."}
    - {text: "Outbursts built up as the week went on", whyWrong: "Friday’s count is as low as Monday’s."}
    - {text: "Outbursts were unrelated to home routines", whyWrong: "The two high days line up exactly with one of the logged routines."}
  rationale: "The counts of 8 and 9 fall on the days after 5 and 4 hours of sleep."
- id: rbt-e3-q15
  level: apply
  vignette: "Mr. Lindqvist tells his RBT that he began a new medication yesterday. During today’s session at his apartment he yawns often, which is unusual for him. He is alert, says that he feels well and scores in his usual range."
  stem: "What should the RBT do?"
  options:
    - {text: "Call his prescriber’s office today to report a side effect", whyWrong: "That names a cause that nobody has established. Her report goes to her supervisor, and Mr. Lindqvist can take any questions to his prescriber."}
    - {text: "Suggest that he take it at bedtime, and update the BCBA", whyWrong: "The timing of a dose is medical advice, which an RBT never gives."}
    - {text: "Pass his news and the yawning on to the BCBA today", correct: true}
    - {text: "Count yawns for three sessions, then show the BCBA the trend", whyWrong: "A medication change is reported the same day, without waiting to see what it affects."}
  rationale: "Nothing here signals an emergency, which would mean calling 911 first. The RBT reports what she was told and what she saw that day, and leaves causes and dosing to others."
- id: rbt-e3-q16
  level: apply
  stem: "A client’s speech device has a dead battery all session. She makes no requests with it, and her screaming triples. Which note gives the supervisor what is needed?"
  options:
    - {text: "“Requesting regressed without device; 18 screams.”", whyWrong: "She had no way to request, so nothing shows that the skill is lost."}
    - {text: "“Device had no power; 0 requests; 18 screams.”", correct: true}
    - {text: "“Equipment issue; 0 requests; screaming increased.”", whyWrong: "A reader cannot tell what failed or how much screaming there was."}
    - {text: "“Frustrated by dead device; 0 requests; 18 screams.”", whyWrong: "This presents a guess about her feelings as the cause."}
  rationale: "Missing or broken equipment is a variable that changes what the data mean."
- id: rbt-e3-q17
  level: apply
  vignette: "Samira, 17, tells her RBT that she will fast from dawn to sunset during Ramadan, which starts in two weeks. Her afternoon sessions include a cooking program and snack reinforcers."
  stem: "What should the RBT tell the supervisor, and when?"
  options:
    - {text: "The dates of the fast, on the day that it begins", whyWrong: "That leaves no time to adjust the food-based programs."}
    - {text: "Any drop in scores, once the data show one", whyWrong: "A known change is reported without waiting for an effect."}
    - {text: "The programs that she has swapped in, next week", whyWrong: "Replacing programs is the supervisor’s decision, made with Samira."}
    - {text: "When Ramadan falls, this week", correct: true}
  rationale: "A known change in routine is reported in advance, so that the supervisor can plan with the client."
- id: rbt-e3-q18
  level: recall
  stem: "A poor night’s sleep makes a client more likely to refuse tasks the whole next day. What is such a variable often called?"
  options:
    - {text: "Setting event", correct: true}
    - {text: "Discriminative stimulus", whyWrong: "That is an immediate cue that a reinforcer is available."}
    - {text: "Precursor behavior", whyWrong: "That is a mild response that comes just before a severe one."}
    - {text: "Consequence", whyWrong: "A consequence follows the behavior, and the poor sleep came first."}
  rationale: "A setting event is an earlier or ongoing condition that changes how a person responds to everyday triggers."
- id: rbt-e3-q19
  level: apply
  vignette: "Anders usually puts up with the noisy gym, although staff will take him out whenever he asks. Today he arrives with a headache, and he asks to leave five times. The RBT reports the headache."
  stem: "How is the headache most likely affecting his requests?"
  options:
    - {text: "As a discriminative stimulus", whyWrong: "That would signal that leaving is available, and it is available every day."}
    - {text: "As a negative reinforcer", whyWrong: "The reinforcer is the end of the noise, which follows a request."}
    - {text: "As a motivating operation", correct: true}
    - {text: "As a response prompt", whyWrong: "A prompt is help that someone adds to bring about a response."}
  rationale: "Pain makes escape from noise more valuable. That is why illness can change a day’s data and needs reporting."
- id: rbt-e3-q20
  level: analyze
  stem: "A client attended 4 of 12 scheduled sessions this month, and his scores have stopped rising. Which report to the supervisor is best?"
  options:
    - {text: "“Missing eight sessions this month has stalled his progress.”", whyWrong: "The count is right, but the RBT cannot know that the absences are the cause."}
    - {text: "“He missed eight sessions this month, and his scores are flat.”", correct: true}
    - {text: "“He missed eight sessions, so he needs easier targets for now.”", whyWrong: "Whether to change his targets is the supervisor’s decision, and his scores go unreported."}
    - {text: "“His attendance has been uneven, and he is finding things hard.”", whyWrong: "This gives no count, and it guesses at his experience in place of describing the data."}
  rationale: "An RBT reports the variable and the observation side by side, as facts. Causes and program changes are left to the supervisor."
- id: rbt-e3-q21
  level: analyze
  vignette: "For three days, Leocadia has been hitting her left jaw, which she has never done before. She has also refused crunchy foods and winced at cold water. Her programs and staff have not changed."
  stem: "What should the RBT’s report emphasize?"
  options:
    - {text: "The three new signs and the date that they began", correct: true}
    - {text: "The dental infection that explains these signs", whyWrong: "A dentist might find one, but the RBT has not and cannot."}
    - {text: "The automatic function of the jaw hitting", whyWrong: "Assigning a function skips over clear hints of a physical problem."}
    - {text: "The need to add response blocking to her plan", whyWrong: "Proposing a treatment is not the RBT’s role and would leave any pain unaddressed."}
  rationale: "Sudden behavior aimed at one body part, along with changes in eating, should be flagged as possibly medical, without a diagnosis."
- id: rbt-e3-q22
  level: apply
  stem: "A client arrives with a scraped knee. He and his mother both say that he fell off his scooter, and there are no other concerns. What should the RBT do?"
  options:
    - {text: "Report the scrape, as a mandated reporter", whyWrong: "A typical injury with a consistent explanation gives no reasonable suspicion."}
    - {text: "Confirm the account with the client alone", whyWrong: "Nothing here needs investigating, and technicians are not investigators."}
    - {text: "Record “injured in a scooter fall” as observed", whyWrong: "The RBT saw the scrape and not the fall, so the cause needs its source."}
    - {text: "Note the scrape and quote their account", correct: true}
  rationale: "Injuries seen on arrival are documented factually, with the explanation attributed to its source."
- id: rbt-e3-q23
  level: apply
  vignette: "Yara’s matching scores jump from about 40% to 90% on Tuesday, with no change in the program. At pickup, her father mentions that she got her first eyeglasses on Monday."
  stem: "What should the RBT do?"
  options:
    - {text: "Report the glasses once three sessions confirm the gain", whyWrong: "A change in the client’s life is reported without waiting for a trend."}
    - {text: "Record that poor vision caused the earlier errors", whyWrong: "The timing suggests it, but the RBT reports only that the two coincided."}
    - {text: "Start a new baseline with the glasses on", whyWrong: "Changing conditions is for the supervisor to decide."}
    - {text: "Report the glasses to the supervisor that day", correct: true}
  rationale: "Variables that go along with a sudden improvement matter as much as those that go with a setback."
