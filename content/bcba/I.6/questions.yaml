- id: bcba-i6-q01
  level: apply
  vignette: "A program manager tells a BCBA that the night staff are “unmotivated and sloppy” and asks her to run the PDC-HS on them."
  stem: "What should the BCBA do first?"
  options:
    - {text: "Interview the manager using the checklist’s four domains", whyWrong: "The tool’s questions apply to one defined performance, and none has been named."}
    - {text: "Survey the night staff about preferred rewards", whyWrong: "This assumes a consequence problem before any assessment."}
    - {text: "Review the training records of each night employee", whyWrong: "Records cannot be interpreted until she knows which skill is at issue."}
    - {text: "Identify the specific task that is not being done", correct: true}
  rationale: "Diagnosis begins with a pinpoint. Labels such as sloppy do not identify a behavior to analyze."
- id: bcba-i6-q02
  level: apply
  stem: "A technician rarely runs a client’s error correction procedure. What is the quickest way to tell a skill deficit from a performance deficit?"
  options:
    - {text: "Ask her to talk through the steps", whyWrong: "Describing and doing are separate skills, so a good answer would not settle it."}
    - {text: "Watch a typical session unannounced", whyWrong: "That would confirm that she skips it, but not whether she could do it."}
    - {text: "Have her try it once in a quiet office", correct: true}
    - {text: "Look up her scores from initial training", whyWrong: "A training record does not show what she can do now."}
  rationale: "The question is whether she can do it under ideal conditions. If she can, the cause lies in the workplace and not in her skill."
- id: bcba-i6-q03
  level: analyze
  vignette: "A BCBA completes the PDC-HS for an aide who seldom records data during recess. The graph shows the share of items in each domain that indicated a problem."
  figure: {type: bar, alt: "Percent of items indicating a problem: training 0, clarification 20, resources 17, consequences 80.", xLabel: "Domain", yLabel: "Percent of items flagged", yMax: 100, bars: [{label: "Training", value: 0}, {label: "Clarification", value: 20}, {label: "Resources", value: 17}, {label: "Consequences", value: 80}]}
  stem: "Which intervention is indicated?"
  options:
    - {text: "Frequent checks of her data with feedback", correct: true}
    - {text: "Modeling and rehearsal of data recording", whyWrong: "No training item indicated a problem."}
    - {text: "A reminder card and a timer on her lanyard", whyWrong: "Prompts address clarification, where few items were flagged."}
    - {text: "New clipboards stored by the playground door", whyWrong: "Materials fall under resources, which scored low."}
  rationale: "The consequences, effort and competition domain stands out, and monitoring with feedback matches it."
- id: bcba-i6-q04
  level: apply
  vignette: "Job coaches are expected to run a money skills program daily. They can demonstrate it, know when it is due and get weekly feedback. The site’s one practice cash register is usually in use in another room when they need it."
  stem: "Which PDC-HS domain is implicated?"
  options:
    - {text: "Resources, materials and processes", correct: true}
    - {text: "Task clarification and prompting", whyWrong: "The coaches know what to do and when."}
    - {text: "Performance consequences, effort and competition", whyWrong: "Feedback is in place, and no consequence can make the register available."}
    - {text: "Training", whyWrong: "They can already demonstrate the program."}
  rationale: "The task cannot be done without equipment that is often unavailable."
- id: bcba-i6-q05
  level: analyze
  vignette: "A plan says to keep a task in place when Eamon screams. His aide performs this perfectly in role-play and can explain why it matters. In class, she removes the worksheet when he screams, and he quiets at once. She has been doing so more and more often."
  stem: "What most likely maintains the aide’s behavior?"
  options:
    - {text: "Positive reinforcement", whyWrong: "The immediate change is that screaming ends; nothing is added."}
    - {text: "Negative punishment", whyWrong: "Her removing the worksheet is increasing, so it is not being punished."}
    - {text: "Negative reinforcement", correct: true}
    - {text: "Automatic reinforcement", whyWrong: "The consequence comes through another person’s behavior."}
  rationale: "Removing the task ends an aversive event for the aide. The client’s behavior is shaping hers."
- id: bcba-i6-q06
  level: analyze
  vignette: "Fourteen of a clinic’s 15 technicians, including its most skilled, make the same error on step 6 of a new protocol. They follow other protocols accurately."
  stem: "What should the BCBA do first?"
  options:
    - {text: "Run behavioral skills training with each of them", whyWrong: "Retraining before finding the cause may simply teach a faulty step again."}
    - {text: "Post a weekly graph of the team’s accuracy", whyWrong: "Feedback suits weak consequences, which would not produce one identical error."}
    - {text: "Have the accurate technician coach the others", whyWrong: "This picks a remedy before learning why nearly everyone went wrong in the same way."}
    - {text: "Reread the instructions that the team was given", correct: true}
  rationale: "A uniform error among otherwise accurate staff points to a common antecedent."
- id: bcba-i6-q07
  level: apply
  vignette: "A new aide is asked to show how she would transfer a resident from bed to wheelchair. With the equipment at hand, no time pressure and her supervisor encouraging her, she misses four of nine steps. Her file shows that she completed an online module on transfers."
  stem: "Which intervention is indicated?"
  options:
    - {text: "Task clarification", whyWrong: "Being told what is expected will not build a physical skill."}
    - {text: "Behavioral skills training", correct: true}
    - {text: "Graphic feedback", whyWrong: "A graph of errors would not show her how to do the steps."}
    - {text: "Performance improvement plan", whyWrong: "Formal action is premature when she has never been effectively taught."}
  rationale: "She cannot perform under ideal conditions, which marks a skill deficit whatever her file says."
- id: bcba-i6-q08
  level: apply
  vignette: "A technician omits most of her Friday maintenance probes. The materials are at hand, the session has time to spare, and her supervisor goes over the probe record with her weekly. On Fridays when she happens to see a coworker probing, she runs her own quickly and accurately."
  stem: "Which intervention best matches the cause?"
  options:
    - {text: "A job aid for the session binder", correct: true}
    - {text: "Graphic feedback on completion", whyWrong: "Her probes are already monitored and reviewed weekly, and a graph would not be there when they are due."}
    - {text: "Peer modeling with rehearsal", whyWrong: "Her probes are quick and accurate, so the coworker serves as a reminder and not as a teacher."}
    - {text: "A lower-effort probe procedure", whyWrong: "She has spare time and finishes the present version quickly once something cues it."}
  rationale: "The skill, materials and monitoring are present, and she probes whenever a chance cue occurs. That points to task clarification and prompting, so the match is a prompt placed where she works."
- id: bcba-i6-q09
  level: analyze
  vignette: "A supervisor tried two interventions in turn to increase an employee’s cleaning of therapy rooms."
  figure: {type: line, alt: "Baseline: 35, 40, 32, 38 percent. Retraining: 40, 36, 41, 37 percent. Supplies moved into the room: 82, 90, 94, 92, 95 percent.", xLabel: "Days", yLabel: "Percent of tasks completed", yMax: 100, panels: [{phases: [{label: "Baseline", values: [35, 40, 32, 38]}, {label: "Retraining", values: [40, 36, 41, 37]}, {label: "Supplies moved", values: [82, 90, 94, 92, 95]}]}]}
  stem: "Which account of the original problem fits the data best?"
  options:
    - {text: "A skill deficit", whyWrong: "Retraining changed nothing, and performance rose with no further teaching."}
    - {text: "Excessive response effort", correct: true}
    - {text: "Insufficient performance feedback", whyWrong: "Performance improved with no change in what the supervisor said about it."}
    - {text: "Poor task clarification", whyWrong: "Retraining would have conveyed the expectations, and it had no effect."}
  rationale: "Performance changed only when supplies were relocated, which suggests a barrier of access and effort."
- id: bcba-i6-q10
  level: analyze
  vignette: "At a residence, staff who finish their documentation early are thanked and sent to help with laundry. Over several months, the formerly quick workers have come to finish just as their shifts end."
  stem: "Which diagnosis and remedy fit best?"
  options:
    - {text: "Quick work is on extinction, so praise it more warmly", whyWrong: "Finishing early does have consequences, and more praise would leave the added chore in place."}
    - {text: "Quick work is negatively punished, so make the laundry easier", whyWrong: "Negative punishment takes a reinforcer away. Here a chore is added, and a lighter one would still follow quick work."}
    - {text: "Quick work is positively punished, so preassign the laundry", correct: true}
    - {text: "Quick work is poorly prompted, so post a clear deadline", whyWrong: "The same workers were quick with no reminder, and a deadline would not change what follows finishing."}
  rationale: "A chore was added after early finishing, and early finishing declined, which is positive punishment. Assigning laundry regardless of when notes are done removes the contingency."
- id: bcba-i6-q11
  level: apply
  vignette: "A technician with two years of excellent performance has been late and distracted for the past two weeks. Her clients, schedule, materials and supervision are unchanged."
  stem: "What should her supervisor do first?"
  options:
    - {text: "Clarify the expectations with her in private", whyWrong: "Two good years show that she knows what is expected."}
    - {text: "Reassess her preferences for rewards", whyWrong: "This assumes that her reinforcers have weakened before anyone has looked for the cause."}
    - {text: "Offer weekly sessions to work on her stress", whyWrong: "This guesses at the cause, and a supervisor who becomes a counselor takes on a second role."}
    - {text: "Ask her what is different lately", correct: true}
  rationale: "A sudden drop in a reliable performer, with nothing different at work, calls for a conversation to find the new variable."
- id: bcba-i6-q12
  level: analyze
  vignette: "Progress reports at an agency reach funders about two weeks late. Analysts finish their drafts on time. Each draft then passes through a scheduler, a billing clerk and a director, and nobody can say where it waits."
  stem: "Which tool best fits this problem?"
  options:
    - {text: "Competency checklist", whyWrong: "That scores one person’s skill, and the analysts are doing their part."}
    - {text: "Process map", correct: true}
    - {text: "Preference assessment", whyWrong: "That identifies possible rewards, but no performer has been identified as the problem."}
    - {text: "Performance improvement plan", whyWrong: "That addresses one employee’s persistent shortfall."}
  rationale: "The delay lies in handoffs between roles. Mapping the process shows where the work stalls."
- id: bcba-i6-q13
  level: analyze
  vignette: "Staff at a group home once recorded sleep data every night. They still can, the forms are at hand and a reminder is posted. The completed sheets go into a box that nobody has opened in months, and recording has dwindled."
  stem: "Which intervention best matches the cause?"
  options:
    - {text: "Task clarification on when each entry is due", whyWrong: "They once recorded every night and have a reminder, so they know what is expected."}
    - {text: "Behavioral skills training as a refresher", whyWrong: "They can still do it, so there is no skill to rebuild."}
    - {text: "Lower response effort through a shorter form", whyWrong: "The same form was completed nightly before, so its effort is not what changed."}
    - {text: "Graphic feedback at the weekly meeting", correct: true}
  rationale: "Skill, materials and a prompt are all present, but recording no longer has any visible effect. Feedback supplies the missing consequence."
- id: bcba-i6-q14
  level: analyze
  vignette: "A PDC-HS for a new technician’s poor use of a speech device flags two domains equally. She cannot locate vocabulary on the device when asked to, and nobody observes or comments on her use of it."
  stem: "Which step should come first?"
  options:
    - {text: "Behavioral skills training", correct: true}
    - {text: "Supportive performance feedback", whyWrong: "It matches the second domain, but comments on her sessions cannot maintain a skill that she does not have yet."}
    - {text: "Task clarification", whyWrong: "Spelling out when to use the device would not help her find the words on it."}
    - {text: "Regular supervisor monitoring", whyWrong: "It is missing too, but being watched will not make the task possible."}
  rationale: "The two domains are training and consequences. When several are flagged, begin with the one that makes the task possible."
- id: bcba-i6-q15
  level: analyze
  vignette: "From a manager’s answers to the PDC-HS interview questions, and nothing else, a BCBA concluded that aides skipped a walking program for lack of feedback. Four weeks of feedback, delivered as planned, have changed nothing."
  stem: "What should she do next?"
  options:
    - {text: "Assess the aides’ preferences and add a reward", whyWrong: "This intensifies a treatment based on a hypothesis that the data have not supported."}
    - {text: "Switch from feedback to behavioral skills training", whyWrong: "The failure of feedback does not show that the aides lack the skill."}
    - {text: "Visit the unit at the time when walks are due", correct: true}
    - {text: "Move on to the first step of progressive discipline", whyWrong: "The cause has not been established, so discipline may punish people for a barrier."}
  rationale: "Interview results are hypotheses. When the matched intervention fails, reassess with direct observation."
- id: bcba-i6-q16
  level: apply
  stem: "Teachers who have the materials, the staffing and a daily reminder for a social skills lesson run it well, except when parent messages are waiting. They then answer the messages instead. Which PDC-HS domain is implicated?"
  options:
    - {text: "Performance consequences, effort and competition", correct: true}
    - {text: "Resources, materials and processes", whyWrong: "Supplies and staff are in place, and no earlier step blocks the lesson."}
    - {text: "Task clarification and prompting", whyWrong: "They are reminded of the lesson each day."}
    - {text: "Training", whyWrong: "They teach it well whenever no messages are waiting."}
  rationale: "Another task is winning out over the lesson. A matched remedy would be to set a different time for messages."
- id: bcba-i6-q17
  level: analyze
  vignette: "A technician follows a mealtime plan at 95% in the clinic and in one family’s home. In a second home, with the same plan and materials, she scores 95% when the father is out and 50% when he is in the room. He sighs and objects whenever his son protests."
  stem: "Which intervention is most likely to help?"
  options:
    - {text: "Giving the technician booster training in that home", whyWrong: "She is accurate in that very home when he is out."}
    - {text: "Working through the father’s concerns about the plan", correct: true}
    - {text: "Posting the plan’s steps in the family’s kitchen", whyWrong: "She does not forget the steps at other times."}
    - {text: "Simplifying the plan so that it takes less effort", whyWrong: "The effort is the same whether or not he is present."}
  rationale: "Her performance varies with the father’s presence, which signals disapproval for following the plan. The intervention should address that consequence."
- id: bcba-i6-q18
  level: apply
  vignette: "A technician often leaves sessions early. Over three months, his supervisor confirmed that he knows the rule, found no scheduling or personal barrier, and provided feedback and incentives. The documented pattern has not changed."
  stem: "What is the appropriate next step?"
  options:
    - {text: "Another round of training on the attendance policy", whyWrong: "He already knows the rule."}
    - {text: "A schedule with shorter sessions for his clients", whyWrong: "This cuts clients’ services to fit the problem."}
    - {text: "A transfer to another supervisor’s clinical team", whyWrong: "Moving him passes the problem to other clients."}
    - {text: "A written plan with criteria, dates and consequences", correct: true}
  rationale: "When function-based supports have been tried and documented without effect, a formal performance improvement plan is warranted."
- id: bcba-i6-q19
  level: recall
  stem: "How is the PDC-HS normally completed?"
  options:
    - {text: "By having the employee fill in an anonymous self-rating", whyWrong: "The employee may be asked to describe or show the task, but it is not a self-report survey."}
    - {text: "By alternating test and control conditions during work", whyWrong: "That would be an experimental analysis."}
    - {text: "By interviewing the direct supervisor, with some direct observation", correct: true}
    - {text: "By scoring each step of a client’s treatment protocol during a session", whyWrong: "That describes a procedural integrity check."}
  rationale: "The tool is an informant assessment in which several items are verified by observing the employee and the workplace."
