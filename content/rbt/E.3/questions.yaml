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
  vignette: "Since starting a new prescription, Oluwaseun has fallen asleep in three sessions. His mother asks the RBT, “Should I cut the pill in half?”"
  stem: "To whom should the RBT direct that question?"
  options:
    - {text: "The prescriber", correct: true}
    - {text: "The supervising BCBA", whyWrong: "The BCBA should hear about the sleepiness but cannot advise on a dose."}
    - {text: "The clinical director", whyWrong: "Higher rank in a behavior agency brings no authority over medication."}
    - {text: "The school psychologist", whyWrong: "School psychologists assess learning and do not manage prescriptions."}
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
    - {text: "Leave them off the graph as unrepresentative", whyWrong: "Dropping bad days hides how sleep relates to his performance."}
    - {text: "Graph them with a note about his sleep", correct: true}
    - {text: "Replace them with his weekly average", whyWrong: "That enters numbers that were never observed."}
    - {text: "Hold them until the supervisor approves", whyWrong: "Accurate data need no approval to be entered."}
  rationale: "The scores are real and stay in the record. The note lets others interpret them."
- id: rbt-e3-q07
  level: analyze
  vignette: "A new token system began on Monday, and Ferdinand’s aggression dropped sharply that week. On Friday, his group home manager mentions that he also started a new medication on Monday."
  stem: "Why does the supervisor need to know?"
  options:
    - {text: "The medication is the real reason for the drop", whyWrong: "Two changes began together, so neither can be singled out."}
    - {text: "Either change could be responsible", correct: true}
    - {text: "The token system can now be withdrawn", whyWrong: "It may be the very thing that is working."}
    - {text: "The week’s data will have to be deleted", whyWrong: "The counts are accurate; it is their explanation that is uncertain."}
  rationale: "An outside change that coincides with an intervention confounds it. This matters for improvements as much as for setbacks."
- id: rbt-e3-q08
  level: apply
  stem: "Which entry documents a missed dose best?"
  options:
    - {text: "“Aunt said at 9:00 that he missed today’s 7:00 pill.”", correct: true}
    - {text: "“Judging by his behavior, he missed his dose today.”", whyWrong: "Behavior cannot tell an RBT whether a pill was taken."}
    - {text: "“Aunt has been careless about giving his pills on time.”", whyWrong: "This judges the caregiver and gives no date."}
    - {text: "“There was a medication issue at home recently.”", whyWrong: "A reader cannot tell what happened, when, or who said so."}
  rationale: "A useful entry gives the change, its time and the source."
- id: rbt-e3-q09
  level: analyze
  vignette: "An RBT sees loop-shaped bruises on a child’s back, and the child says, “Uncle used the cord.” State law requires the RBT personally to report suspected abuse. Her supervisor says, “Let’s watch it for a week.”"
  stem: "What should the RBT do?"
  options:
    - {text: "Document daily, as the supervisor advises", whyWrong: "A supervisor cannot postpone a duty that the law places on the RBT."}
    - {text: "Ask the child for a fuller account", whyWrong: "Questioning is for trained investigators, and she already has reasonable suspicion."}
    - {text: "Call child protective services immediately", correct: true}
    - {text: "Refer the decision to the director", whyWrong: "Going up the chain inside the agency is not a report to the authorities."}
  rationale: "Reasonable suspicion triggers a mandated report, and no one’s permission is needed."
- id: rbt-e3-q10
  level: recall
  stem: "How much evidence does a mandated reporter need before reporting abuse or neglect?"
  options:
    - {text: "A visible injury", whyWrong: "Many kinds of abuse and neglect leave no mark."}
    - {text: "A second witness", whyWrong: "One person’s observation is enough to report."}
    - {text: "A documented pattern", whyWrong: "A single event can require a report, and waiting leaves the person at risk."}
    - {text: "A reasonable suspicion", correct: true}
  rationale: "Reporters pass on suspicions. Investigators establish the facts."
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
    - {text: "His cousin in another state broke an arm", whyWrong: "A distant relative’s injury does not alter his days."}
    - {text: "His afternoon nap was discontinued at day care", correct: true}
    - {text: "His usual medicine was refilled on schedule", whyWrong: "A routine refill changes neither the drug nor the dose."}
    - {text: "His doctor’s office has a new website", whyWrong: "This touches his health care without touching him."}
  rationale: "A change in the client’s own sleep routine can affect learning and behavior."
- id: rbt-e3-q13
  level: apply
  vignette: "Tariq’s father mentions giving him a drugstore allergy syrup before today’s session. “It’s not a real medication,” he adds. Tariq yawns often and responds slowly."
  stem: "What should the RBT document?"
  options:
    - {text: "The yawns and slow responses, but not the syrup", whyWrong: "Over-the-counter products can affect behavior and belong in the record."}
    - {text: "That the syrup had a sedating side effect on Tariq", whyWrong: "That is plausible, but it is a medical conclusion."}
    - {text: "What the father reported and what was observed", correct: true}
    - {text: "That the syrup should be given after sessions in future", whyWrong: "Advice about when to take a medicine is outside the RBT’s role."}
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
  vignette: "Mr. Lindqvist began a new medication yesterday. During today’s session at his apartment he slumps in his chair, breathes very slowly and cannot be woken."
  stem: "What should the RBT do first?"
  options:
    - {text: "Call the supervisor", whyWrong: "That suits mild drowsiness, while an unresponsive person needs emergency care."}
    - {text: "Call the prescriber’s office", whyWrong: "Waiting for an office to respond could cost his life."}
    - {text: "Call for an ambulance", correct: true}
    - {text: "Record the time and signs", whyWrong: "Notes will help the responders, once they are on their way."}
  rationale: "Unresponsiveness with slow breathing is an emergency, not merely a variable to report."
- id: rbt-e3-q16
  level: apply
  stem: "A client’s speech device has a dead battery all session. She makes no requests with it, and her screaming triples. Which note gives the supervisor what is needed?"
  options:
    - {text: "“Requesting has regressed; 0 requests; 18 screams.”", whyWrong: "She had no way to request, so nothing shows that the skill is lost."}
    - {text: "“Device had no power; 0 requests; 18 screams.”", correct: true}
    - {text: "“Ran all programs; 0 requests; 18 screams.”", whyWrong: "The numbers are misleading when the dead battery is left out."}
    - {text: "“Very frustrated; 0 requests; 18 screams.”", whyWrong: "This names a feeling and omits the change in her environment."}
  rationale: "Missing or broken equipment is a variable that changes what the data mean."
- id: rbt-e3-q17
  level: apply
  vignette: "Samira, 17, tells her RBT that she will fast from dawn to sunset during Ramadan, which starts in two weeks. Her afternoon sessions include a cooking program and snack reinforcers."
  stem: "What should the RBT tell the supervisor?"
  options:
    - {text: "Any drop in scores, once it appears", whyWrong: "Waiting gives up the chance to adjust the food-based programs beforehand."}
    - {text: "That sessions should stop for the month", whyWrong: "Samira has not asked for that, and it is not the RBT’s decision."}
    - {text: "That fasting will harm her progress", whyWrong: "This is a prediction with no evidence, and it casts her observance as a problem."}
    - {text: "The dates of the fast, ahead of time", correct: true}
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
  vignette: "A clinic’s policy says that staff call the caregiver for pickup as soon as a client vomits or has a fever. An hour into his session, Anders vomits. He then says that he wants to keep playing."
  stem: "What should the RBT do?"
  options:
    - {text: "Switch to easy tasks and note the illness", whyWrong: "Documenting is needed, but carrying on breaks the sick policy."}
    - {text: "Take ABC data in case it was escape", whyWrong: "Possible illness is dealt with as illness first."}
    - {text: "Phone his family for pickup", correct: true}
    - {text: "Ask the BCBA if he may stay", whyWrong: "The policy has already settled what happens after vomiting."}
  rationale: "The RBT follows the workplace’s illness policy, and then documents the event and the shortened session."
- id: rbt-e3-q20
  level: analyze
  stem: "A client attended 4 of 12 scheduled sessions this month, and his progress has slowed. Which report to the supervisor is best?"
  options:
    - {text: "“Four sessions were missed; scores are flat.”", whyWrong: "Four is the number that he attended."}
    - {text: "“Eight sessions were missed; here are the dates.”", correct: true}
    - {text: "“The family is not making therapy a priority.”", whyWrong: "The RBT does not know why the sessions were missed."}
    - {text: "“His teaching programs are no longer effective.”", whyWrong: "Programs delivered a third of the time have not had a fair test."}
  rationale: "Attendance is a variable that affects progress, and it is reported as plain fact: 12 minus 4 is 8 missed."
- id: rbt-e3-q21
  level: analyze
  vignette: "For three days, Leocadia has been hitting her left jaw, which she has never done before. She has also refused crunchy foods and winced at cold water. Her programs and staff have not changed."
  stem: "What should the RBT’s report emphasize?"
  options:
    - {text: "The signs that she could be in pain", correct: true}
    - {text: "The need for an extinction procedure", whyWrong: "Proposing a treatment skips over clear hints of a physical problem."}
    - {text: "The cavity on the left side of her mouth", whyWrong: "A dentist might find one, but the RBT has not and cannot."}
    - {text: "The growth of her food selectivity", whyWrong: "That treats one sign as a separate habit and leaves out the jaw and the wincing."}
  rationale: "Sudden behavior aimed at one body part, along with changes in eating, should be flagged as possibly medical, without a diagnosis."
- id: rbt-e3-q22
  level: apply
  stem: "A client arrives with a scraped knee. He and his mother both say that he fell off his scooter, and there are no other concerns. What should the RBT do?"
  options:
    - {text: "Report the scrape to child protective services", whyWrong: "A typical injury with a consistent explanation gives no reasonable suspicion."}
    - {text: "Ask the supervisor to interview the mother", whyWrong: "Nothing here needs investigating, and supervisors are not investigators."}
    - {text: "Omit it, since it happened at home", whyWrong: "A sore knee may affect the session, and the record should show that he arrived with it."}
    - {text: "Note the injury and what they said about it", correct: true}
  rationale: "Injuries seen on arrival are documented factually, with the explanation attributed to its source."
- id: rbt-e3-q23
  level: apply
  stem: "A client’s scores on listening tasks drop on one day. Which fact about that session most needs to be recorded with them?"
  options:
    - {text: "The RBT used a new brand of pen to score", whyWrong: "The scoring pen has no bearing on what the client hears or does."}
    - {text: "The session began at its regular time", whyWrong: "Something that stayed the same cannot help explain a change."}
    - {text: "The RBT felt that he was not trying", whyWrong: "This is an impression, not a fact about the setting."}
    - {text: "Construction crews were drilling next door", correct: true}
  rationale: "Unusual conditions in the setting, such as noise during listening tasks, are variables to document."
