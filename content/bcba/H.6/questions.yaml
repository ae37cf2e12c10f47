- id: bcba-h6-q01
  level: analyze
  vignette: "A classroom team has used a reinforcement plan for Rosamund’s task engagement for ten weeks. The teacher says that the plan has stopped working and asks for a new one."
  figure: {type: line, alt: "Integrity is 90 to 95 percent for four weeks, then falls steadily from 75 in week 5 to 35 in week 10. Engagement is 80 to 85 percent for five weeks, then falls from 70 in week 6 to 30 in week 10.", xLabel: "Weeks", yLabel: "Percent", yMax: 100, panels: [{phases: [{label: "Plan in effect", series: {"Integrity": [95, 95, 90, 95, 75, 60, 50, 45, 40, 35], "Engagement": [80, 85, 82, 85, 83, 70, 58, 50, 35, 30]}}]}]}
  stem: "What should the analyst do first?"
  options:
    - {text: "Assess preferences for new reinforcers", whyWrong: "The reinforcers worked while they were delivered, and delivery is what declined."}
    - {text: "Design and introduce a different plan", whyWrong: "The present one produced high engagement whenever it was followed."}
    - {text: "Lower the criterion for engagement", whyWrong: "She sustained 80% or more for five weeks, so the criterion is within reach."}
    - {text: "Help the team return to the written plan", correct: true}
  rationale: "Integrity fell first and engagement followed. A plan that worked when implemented should be restored before it is replaced."
- id: bcba-h6-q02
  level: analyze
  vignette: "A DRO using tokens has been in place for Hollis’s disruption for eight sessions. Disruption averaged 60% of intervals in baseline. Integrity was scored in unannounced observations, and observer agreement is high."
  figure: {type: line, alt: "Across eight sessions, integrity stays between 95 and 100 percent, and disruption stays between 58 and 64 percent of intervals with no trend.", xLabel: "Sessions", yLabel: "Percent", yMax: 100, panels: [{phases: [{label: "DRO", series: {"Integrity": [96, 100, 98, 95, 100, 97, 100, 98], "Disruption": [62, 58, 61, 64, 59, 62, 60, 61]}}]}]}
  stem: "Which decision do the data support?"
  options:
    - {text: "Retrain the implementers", whyWrong: "They are already carrying out nearly every step correctly."}
    - {text: "Recalibrate the observers", whyWrong: "Agreement is high, so there is no sign of a measurement fault."}
    - {text: "Check integrity more often", whyWrong: "Integrity was scored in every session and is not in doubt."}
    - {text: "Redesign the intervention", correct: true}
  rationale: "With high integrity and no change from baseline, the plan itself is what is failing."
- id: bcba-h6-q03
  level: apply
  stem: "A plan says to give a break for each card exchange and to keep working through screams. Which event is an error of commission?"
  options:
    - {text: "The aide overlooks one of the card exchanges", whyWrong: "Failing to deliver a planned reinforcer is an omission."}
    - {text: "The aide grants a break after a scream", correct: true}
    - {text: "The aide forgets to put the card on the desk", whyWrong: "A required setup step was left out, which is an omission."}
    - {text: "The aide continues the task after a scream", whyWrong: "This is what the plan directs."}
  rationale: "A commission error is doing something that the plan does not call for, here delivering the reinforcer after problem behavior."
- id: bcba-h6-q04
  level: analyze
  vignette: "A reading plan for Odalys calls for 20 sessions a month. Whenever the analyst observes, announced or not, the tutor scores at least 95% on the step checklist. Odalys works eagerly but has made little progress. The log shows that six sessions were held last month."
  stem: "What should the analyst address first?"
  options:
    - {text: "The dosage of the intervention", correct: true}
    - {text: "The tutor’s adherence to the steps", whyWrong: "Scores of 95% or more show that sessions are run as written when they happen."}
    - {text: "Reactivity to observation", whyWrong: "That would show as a gap between announced and unannounced visits, and this tutor has none."}
    - {text: "The choice of teaching procedure", whyWrong: "A procedure delivered in 6 of 20 planned sessions has not had a fair test."}
  rationale: "Integrity covers how much of a treatment is delivered as well as how accurately. Odalys received 30% of the planned sessions, which a step checklist cannot reveal."
- id: bcba-h6-q05
  level: analyze
  vignette: "Four experienced staff members learned a new protocol from the same written description. The analyst scores the percentage of correct implementation for each of its three steps."
  figure: {type: table, title: "Percent correct", alt: "Scores on steps 1, 2 and 3: Ama 100, 30, 95; Bo 95, 25, 100; Cruz 100, 35, 100; Dee 95, 30, 95.", columns: ["Staff", "Step 1", "Step 2", "Step 3"], rows: [["Ama", "100", "30", "95"], ["Bo", "95", "25", "100"], ["Cruz", "100", "35", "100"], ["Dee", "95", "30", "95"]]}
  stem: "What should the analyst examine first?"
  options:
    - {text: "Why Bo has the lowest single score", whyWrong: "Bo’s 25% is barely different from the others’ scores on that step."}
    - {text: "Whether staff need a general incentive", whyWrong: "Near-perfect work on two steps argues against a broad lack of motivation."}
    - {text: "How the second step was described to staff", correct: true}
    - {text: "Whether staff tire as the protocol goes on", whyWrong: "Fatigue would also lower the third step, which is nearly perfect."}
  rationale: "When every implementer fails the same step, the cause probably lies in something they share, such as the instructions."
- id: bcba-h6-q06
  level: apply
  stem: "On a 20-item integrity checklist, a parent does 12 items correctly, does 1 incorrectly and omits 2. The other 5 had no opportunity to occur. What is the integrity score?"
  options:
    - {text: "80%", correct: true}
    - {text: "60%", whyWrong: "Dividing by 20 penalizes the parent for five steps that could not be performed."}
    - {text: "85%", whyWrong: "This gives credit for the five steps that were never observed."}
    - {text: "92%", whyWrong: "Dividing by 13 leaves out the two omissions, which are errors."}
  rationale: "Fifteen steps had an opportunity, and 12 of the 15 were correct."
- id: bcba-h6-q07
  level: analyze
  vignette: "Staff at a residence know that sessions are recorded and may be reviewed. An analyst compares one staff member’s integrity under four conditions. Materials and client behavior were similar during announced visits and recorded sessions."
  figure: {type: bar, alt: "Percent correct: quiz 100, role-play 100, announced visit 95, video with no supervisor present 50.", xLabel: "Condition", yLabel: "Percent correct", yMax: 100, bars: [{label: "Quiz", value: 100}, {label: "Role-play", value: 100}, {label: "Announced", value: 95}, {label: "Video, alone", value: 50}]}
  stem: "Which response fits this pattern?"
  options:
    - {text: "Modeling and rehearsal to a mastery criterion", whyWrong: "Role-play and live scores show that the skill is already mastered."}
    - {text: "A second announced visit in each week", whyWrong: "This adds more of the one condition in which the work is already good."}
    - {text: "A shorter and simpler written protocol", whyWrong: "The present protocol is run at 95% when a supervisor is there."}
    - {text: "Feedback on a random sample of recordings", correct: true}
  rationale: "Accurate work occurs only when a supervisor is present. Consequences need to reach the sessions in which no one is watching."
- id: bcba-h6-q08
  level: apply
  vignette: "Mr. Achterberg can explain each step of his son’s three-step prompting plan and is eager to use it. He mistimes the prompts at home. He makes the same errors in a calm role-play with the analyst."
  stem: "What is the best way to raise his integrity?"
  options:
    - {text: "A job aid that shows the timing", whyWrong: "A job aid helps with steps that are forgotten, and he can already state them all."}
    - {text: "Weekly graphs of his timing errors", whyWrong: "Summary feedback suits someone who can do the steps but does not, and he has yet to do them correctly."}
    - {text: "Behavioral skills training on the plan", correct: true}
    - {text: "Self-monitoring of his timing at home", whyWrong: "Scoring himself would not teach a response that he cannot yet make, and self-reports tend to run high."}
  rationale: "Errors in a calm role-play show a skill deficit. That calls for modeling, rehearsal and feedback to a criterion."
- id: bcba-h6-q09
  level: analyze
  vignette: "One aide runs a resident’s attention schedule from midafternoon to bedtime. At 5 p.m. she also cooks for the house in a separate room. The graph shows her mean integrity over two weeks."
  figure: {type: bar, alt: "Integrity by hour: 3 p.m. 95 percent, 4 p.m. 92, 5 p.m. 35, 6 p.m. 94, 7 p.m. 96.", xLabel: "Hour", yLabel: "Percent of deliveries made", yMax: 100, bars: [{label: "3 p.m.", value: 95}, {label: "4 p.m.", value: 92}, {label: "5 p.m.", value: 35}, {label: "6 p.m.", value: 94}, {label: "7 p.m.", value: 96}]}
  stem: "What should the analyst propose?"
  options:
    - {text: "Giving her booster training", whyWrong: "She runs the schedule accurately for four hours out of five."}
    - {text: "Reassigning one of her tasks", correct: true}
    - {text: "Having her wear a vibrating timer", whyWrong: "A cue helps someone who forgets, and at 5 p.m. she is occupied in another room."}
    - {text: "Giving her hourly graphed feedback", whyWrong: "Feedback cannot put her in two rooms at once."}
  rationale: "Errors confined to the hour with a competing task point to a barrier in the environment."
- id: bcba-h6-q10
  level: analyze
  vignette: "A plan calls for praise, tokens and a daily note home. For three months the teacher has delivered praise and tokens accurately but has never sent the note. The student met every goal soon after the plan began and has stayed there."
  stem: "What is the most reasonable decision?"
  options:
    - {text: "Propose dropping the note from the plan", correct: true}
    - {text: "Coach the teacher until integrity reaches 100%", whyWrong: "This spends effort on a step that the outcome has not needed."}
    - {text: "Start the note now to program for maintenance", whyWrong: "The gains have already lasted three months without it."}
    - {text: "Treat the outcome data as invalid", whyWrong: "The student’s data are valid; they reflect a two-part treatment."}
  rationale: "Lasting success without a component suggests that it is unnecessary. The written plan should be revised, with the team, to match what works."
- id: bcba-h6-q11
  level: analyze
  stem: "A parent using DRA for toy-maintained tantrums makes four kinds of error, each on about 20% of opportunities. Which should be corrected first?"
  options:
    - {text: "Failing to hand over the toy after a request", whyWrong: "Requests would still pay four times in five, which usually maintains them."}
    - {text: "Letting a turn with the toy run a minute long", whyWrong: "A longer turn after a request does not strengthen tantrums."}
    - {text: "Handing over the toy during a tantrum", correct: true}
    - {text: "Leaving out praise when delivering the toy", whyWrong: "The functional reinforcer still follows the request."}
  rationale: "Intermittently reinforcing problem behavior keeps it going. Such commission errors usually harm DRA more than occasional omissions."
- id: bcba-h6-q12
  level: apply
  vignette: "A technician has scored 100% in three integrity observations of Saskia’s plan. Saskia did not bolt during any of them, so the five steps for responding to bolting were marked not applicable. She bolts about twice a month."
  stem: "What should the analyst do about those five steps?"
  options:
    - {text: "Score them from an oral quiz on the protocol", whyWrong: "Describing the steps is a different repertoire from performing them."}
    - {text: "Score them from her written account of the next episode", whyWrong: "Self-reports tend to overestimate integrity."}
    - {text: "Leave them unscored until a visit catches an episode", whyWrong: "At two episodes a month, a safety procedure could go unchecked for a very long time."}
    - {text: "Score them while a colleague acts out bolting", correct: true}
  rationale: "Integrity is unknown for steps that had no opportunity. Simulation lets rare, important steps be assessed safely."
- id: bcba-h6-q13
  level: apply
  stem: "A teacher’s self-completed checklists show 100% integrity, but the student is not improving and the token supply looks untouched. What should the analyst do next?"
  options:
    - {text: "Give the teacher behavioral skills training", whyWrong: "Nothing yet shows which steps are missed, or that skill is what is lacking."}
    - {text: "Score the teacher’s steps during a lesson", correct: true}
    - {text: "Reassess the student’s preferences for backups", whyWrong: "It is not yet known whether the tokens have been delivered at all."}
    - {text: "Check observer agreement on the student’s data", whyWrong: "Agreement about the student’s behavior says nothing about whether the plan is run."}
  rationale: "Self-report tends to overestimate integrity. When other evidence conflicts with it, direct observation settles the question."
- id: bcba-h6-q14
  level: apply
  stem: "Months after accurate training, a technician has gradually come to give two extra hints per trial. Her records of the client’s responses still match a second observer’s. What has occurred?"
  options:
    - {text: "Treatment drift", correct: true}
    - {text: "Observer drift", whyWrong: "Her scoring still agrees with another observer’s; her teaching is what changed."}
    - {text: "Observer reactivity", whyWrong: "Nothing suggests that her recording changes when it is being checked."}
    - {text: "Errors of omission", whyWrong: "She is adding steps and has not left any out."}
  rationale: "A gradual departure from the written procedure is treatment drift. It can occur while measurement stays reliable."
- id: bcba-h6-q15
  level: apply
  vignette: "An analyst has observed a paraprofessional daily and given feedback since session 5. The client is progressing well, and the plan involves no dangerous behavior."
  figure: {type: line, alt: "Integrity is 45 to 55 percent in four sessions before feedback. With daily feedback it rises to 80 and 90, then stays at 95 to 100 for six sessions.", xLabel: "Sessions", yLabel: "Percent of steps correct", yMax: 100, panels: [{phases: [{label: "Baseline", values: [50, 45, 55, 50]}, {label: "Daily feedback", values: [80, 90, 100, 95, 100, 100, 95, 100]}]}]}
  stem: "What is the best next step?"
  options:
    - {text: "Hand the daily checklist over to her to self-score", whyWrong: "Self-reports usually overestimate integrity, so they cannot take the place of observation."}
    - {text: "Start to watch her a little less often", correct: true}
    - {text: "Stay with daily feedback until she holds 100%", whyWrong: "Six sessions at 95% to 100% are high and stable enough for a low-risk plan that is working."}
    - {text: "Schedule a booster session to head off drift", whyWrong: "Retraining is for a missing skill. Drift is caught by continuing to sample her work."}
  rationale: "High, stable integrity with good client progress supports thinning the checks gradually, without ending them."
- id: bcba-h6-q16
  level: analyze
  vignette: "Three technicians teach Barnaby the same kind of targets, rotating across times of day. The analyst summarizes a month of data."
  figure: {type: table, title: "One month of teaching", alt: "Ines ran 400 trials with 96 percent integrity and 12 targets were mastered. Jory ran 390 with 94 percent and 11 were mastered. Kofi ran 410 with 55 percent and 3 were mastered.", columns: ["Staff", "Trials", "Integrity", "Mastered"], rows: [["Ines", "400", "96%", "12"], ["Jory", "390", "94%", "11"], ["Kofi", "410", "55%", "3"]]}
  stem: "Which action do the data best support?"
  options:
    - {text: "Track Kofi’s global integrity for longer", whyWrong: "A month of overall scores has shown the problem, and more will not show which steps fail."}
    - {text: "Give Kofi a bonus for mastered targets", whyWrong: "This assumes a motivation problem before anyone knows what he does wrong or why."}
    - {text: "Change the prompts in Kofi’s sessions", whyWrong: "Barnaby learns well from the two people who follow the present procedure."}
    - {text: "Examine Kofi’s component integrity", correct: true}
  rationale: "Learning tracks integrity, and the problem lies with one implementer. Scoring each of his steps separately shows where support is needed."
