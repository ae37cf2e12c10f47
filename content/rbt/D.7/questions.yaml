- id: rbt-d7-q01
  level: apply
  stem: "Which situation calls for crisis procedures, as opposed to the everyday behavior plan?"
  options:
    - {text: "A client has screamed for twenty minutes", whyWrong: "Long screaming is draining, but it puts nobody in immediate danger."}
    - {text: "A client is punching a glass window", correct: true}
    - {text: "A client is ripping posters off the wall", whyWrong: "Minor property damage carries no risk of serious injury."}
    - {text: "A client is cursing at a new staff member", whyWrong: "Offensive words are handled with the regular plan."}
  rationale: "Crisis procedures are for imminent risk of serious harm, such as deep cuts from broken glass."
- id: rbt-d7-q02
  level: apply
  vignette: "During a snack at the park, Rohan’s lips swell and he struggles to breathe. He has no known allergy and no medication with him. The technician is the only adult present."
  stem: "Whom should the technician call first?"
  options:
    - {text: "The 911 dispatcher", correct: true}
    - {text: "The supervising BCBA", whyWrong: "A supervisor cannot treat a closing airway and is told once help is coming."}
    - {text: "Rohan’s parents", whyWrong: "They need to know soon, but permission is not needed to summon an ambulance."}
    - {text: "Rohan’s doctor", whyWrong: "An office line is too slow for trouble breathing."}
  rationale: "Difficulty breathing is life-threatening, so 911 comes before every other notification."
- id: rbt-d7-q03
  level: apply
  vignette: "Thaddeus’s crisis plan lists pacing and clenched fists as signs that aggression may follow, and says to begin de-escalation when they appear. He starts pacing with his fists tight."
  stem: "Which response fits?"
  options:
    - {text: "Move close and put a hand on his arm", whyWrong: "Crowding and touch often push an agitated person further."}
    - {text: "Ask him to explain what is upsetting him", whyWrong: "Questions that need long answers are added demands at this point."}
    - {text: "Remind him of what he could lose", whyWrong: "Warnings about penalties tend to escalate the situation."}
    - {text: "Step back and use few, quiet words", correct: true}
  rationale: "De-escalation lowers pressure through space, a calm voice and little talk."
- id: rbt-d7-q04
  level: apply
  vignette: "In a social skills group, a tall 15-year-old begins throwing chairs. Three other clients are nearby. The lead staff member is attending to him and has called for backup. The technician’s assigned role is to keep the others safe."
  stem: "What should the technician do?"
  options:
    - {text: "Take the three peers out of the room", correct: true}
    - {text: "Help walk the teenager out of the room", whyWrong: "Moving a person who is throwing furniture is riskier, and it leaves the peers unattended."}
    - {text: "Keep the three peers busy at their table", whyWrong: "They would still be within range of the chairs."}
    - {text: "Go and look for the supervisor", whyWrong: "Backup has been called, and leaving abandons the assigned role."}
  rationale: "Clearing the room removes the people at risk with no need for physical contact."
- id: rbt-d7-q05
  level: recall
  stem: "Where law and policy allow it, when may trained staff use an emergency physical hold?"
  options:
    - {text: "When a client has refused a safety rule several times", whyWrong: "Refusal is not danger, and holds are not for gaining compliance."}
    - {text: "When a client has hurt someone and has since calmed", whyWrong: "With the danger over, a hold would be a penalty."}
    - {text: "When serious harm is imminent and milder steps won’t do", correct: true}
    - {text: "When a guardian is present and asks staff to use one", whyWrong: "A request cannot stand in for an actual emergency."}
  rationale: "Restraint is a last resort for immediate danger of serious injury."
- id: rbt-d7-q06
  level: apply
  vignette: "Two trained staff members are using an approved emergency hold with Marcellus. He gasps, “I can’t breathe.” He has sometimes made untrue statements to get out of tasks."
  stem: "What should they do?"
  options:
    - {text: "Hold until he has been calm briefly", whyWrong: "A calmness criterion does not apply once there is a sign of medical distress."}
    - {text: "Let go of him immediately", correct: true}
    - {text: "Watch his color for another minute", whyWrong: "A minute of restricted breathing can be fatal, and being able to speak does not show that he is safe."}
    - {text: "Ask a supervisor whether to let go", whyWrong: "Ending a hold for a breathing complaint needs nobody’s approval."}
  rationale: "Any sign of breathing trouble ends a hold at once, whatever the person’s history. He then needs to be checked."
- id: rbt-d7-q07
  level: apply
  stem: "Which sentence belongs in an incident report?"
  options:
    - {text: "“At 2:10 she bit me to get back at me for the task.”", whyWrong: "Revenge is a guess about her motive."}
    - {text: "“At 2:10 she lost control and turned violent.”", whyWrong: "These labels do not say what she did or who was hurt."}
    - {text: "“At 2:10 she bit me, as the aide was careless.”", whyWrong: "This assigns blame where it should describe what the aide did."}
    - {text: "“At 2:10 she bit my left wrist, breaking the skin.”", correct: true}
  rationale: "An incident report gives the time, the observable action and the injury."
- id: rbt-d7-q08
  level: apply
  vignette: "An episode in which Calliope hit her head on a shelf has just ended. She is sitting quietly, and the area is safe."
  stem: "What should the technician do first?"
  options:
    - {text: "Write the incident report", whyWrong: "The report is due soon, but it comes after any care that she needs."}
    - {text: "Check her for injuries", correct: true}
    - {text: "Message the supervisor", whyWrong: "Notification follows finding out whether she is hurt."}
    - {text: "Return to the earlier task", whyWrong: "Work should not resume before a possible head injury is looked at."}
  rationale: "Health and safety come first, then notification, then documentation."
- id: rbt-d7-q09
  level: apply
  vignette: "Wendell, an adult with epilepsy, falls to the floor during a session, and his arms and legs begin jerking. His seizure plan calls for standard first aid."
  stem: "What should the technician do?"
  options:
    - {text: "Move hard objects away and note the time", correct: true}
    - {text: "Hold his arms and legs still until it ends", whyWrong: "Holding a person during a seizure can injure them and does not stop it."}
    - {text: "Place something soft between his teeth", whyWrong: "Anything in the mouth is a choking hazard."}
    - {text: "Sit him up and offer a sip of water", whyWrong: "He cannot swallow safely until he is fully alert."}
  rationale: "Seizure first aid protects the person from injury and tracks the length, which determines when to call for emergency help."
- id: rbt-d7-q10
  level: analyze
  vignette: "Zainab has dropped to the floor to avoid a task, and her plan says that the demand stays in place until she completes it. The building’s fire alarm goes off. No drill was announced."
  stem: "What should the technician do?"
  options:
    - {text: "Get one quick response, then leave", whyWrong: "Protecting the extinction procedure is not worth any delay in a possible fire."}
    - {text: "Find out whether the alarm is real", whyWrong: "Each alarm is treated as real until officials say otherwise."}
    - {text: "Leave the building with her now", correct: true}
    - {text: "Collect her data binder, then leave", whyWrong: "Records can be replaced, and gathering them costs time."}
  rationale: "An emergency protocol overrides the behavior plan, even if the behavior is reinforced by escape on this occasion."
- id: rbt-d7-q11
  level: recall
  stem: "What is the purpose of a crisis plan?"
  options:
    - {text: "To prevent injury during a dangerous episode", correct: true}
    - {text: "To reduce a dangerous behavior over the long term", whyWrong: "Lasting change is the job of the behavior intervention plan."}
    - {text: "To identify why a dangerous behavior occurs", whyWrong: "That is what a functional assessment does."}
    - {text: "To set the penalty for a dangerous episode", whyWrong: "Crisis steps are protective and are never meant as consequences."}
  rationale: "A crisis plan manages immediate safety. It is not treatment."
- id: rbt-d7-q12
  level: analyze
  vignette: "A newly hired technician has not yet taken her agency’s physical management course. Two trained coworkers are safely holding a client under his crisis plan. One calls out, “We could use a hand.”"
  stem: "How can she best help?"
  options:
    - {text: "By taking one arm as a coworker coaches her", whyWrong: "Coaching in the middle of a crisis does not replace training."}
    - {text: "By steadying just the client’s feet", whyWrong: "Restricting any part of the body is taking part in the restraint."}
    - {text: "By talking the client through his choices", whyWrong: "An extra voice reasoning with him adds stimulation at the peak of a crisis."}
    - {text: "By clearing the area and timing the hold", correct: true}
  rationale: "Untrained staff do not join a hold, but they can take on useful hands-off roles."
- id: rbt-d7-q13
  level: apply
  vignette: "On a library outing, 7-year-old Ansel bolts out the front door toward the street. His everyday plan says to give running indoors as little attention as possible."
  stem: "What should the technician do?"
  options:
    - {text: "Watch from the door with a neutral face", whyWrong: "Minimizing attention is for safe situations, and he is heading for traffic."}
    - {text: "Go after him while calling out for help", correct: true}
    - {text: "Phone the supervisor for instructions", whyWrong: "He would reach the street before anyone answered."}
    - {text: "Hold up his favorite toy and wait", whyWrong: "A lure that he may not even see does not protect him from cars."}
  rationale: "Elopement toward traffic is an emergency. Reaching the child matters more than withholding attention."
- id: rbt-d7-q14
  level: apply
  vignette: "A client scratches a technician’s neck, and it bleeds a little. Agency policy requires an incident report for any injury during services. The technician feels fine and has counted the scratch on the data sheet."
  stem: "What else is needed?"
  options:
    - {text: "A report only if the cut gets infected", whyWrong: "The policy is triggered by the injury, not by later complications."}
    - {text: "A line about it in the session note alone", whyWrong: "A session note is a different record and does not satisfy the policy."}
    - {text: "An incident report on the scratch", correct: true}
    - {text: "Nothing, as the client was unhurt", whyWrong: "“Any injury” includes injuries to staff."}
  rationale: "The policy covers minor injuries and staff injuries. Behavior data do not take the report’s place."
- id: rbt-d7-q15
  level: apply
  stem: "A technician is assigned to cover a client who has a history of severe aggression. When should she go over the client’s crisis plan?"
  options:
    - {text: "Before the session begins", correct: true}
    - {text: "At the first warning signs", whyWrong: "By then she needs to be acting, and she would not know which signs to watch for."}
    - {text: "Once rapport is built", whyWrong: "A crisis can happen in the first minutes with an unfamiliar person."}
    - {text: "At her next supervision", whyWrong: "That could fall after the session that she is covering."}
  rationale: "There is no time to read during a crisis, so the plan must be known in advance."
- id: rbt-d7-q16
  level: analyze
  figure: {type: bar, alt: "Bar graph of times the crisis plan was used: week 1, 0; week 2, 1; week 3, 3; week 4, 5; week 5, 8.", xLabel: "Week", yLabel: "Uses of the crisis plan", bars: [{label: "1", value: 0}, {label: "2", value: 1}, {label: "3", value: 3}, {label: "4", value: 5}, {label: "5", value: 8}]}
  stem: "Each use met the plan’s criteria, and nobody was hurt. What do these data most clearly indicate?"
  options:
    - {text: "The crisis steps are working well as a treatment", whyWrong: "They have prevented injury, but a working treatment would make crises rarer."}
    - {text: "The behavior plan needs the supervisor’s review", correct: true}
    - {text: "Staff are starting the crisis steps too early", whyWrong: "Each use met the written criteria."}
    - {text: "Staff should move to more restrictive steps", whyWrong: "The present steps are keeping people safe, so there is no case for harsher ones."}
  rationale: "A steady rise in emergencies means that prevention and teaching are not working as intended."
- id: rbt-d7-q17
  level: recall
  stem: "What is the main aim of the team’s debriefing after a crisis?"
  options:
    - {text: "To agree on one version for the reports", whyWrong: "Each witness reports what they saw, even if the accounts differ."}
    - {text: "To decide which person was at fault", whyWrong: "Blame discourages the honest detail that a debriefing needs."}
    - {text: "To find ways to prevent another one", correct: true}
    - {text: "To have the client make amends", whyWrong: "The client’s view is welcome, but the meeting is not a consequence."}
  rationale: "A debriefing reviews what led up to the event and how the response went, so that the team can do better."
- id: rbt-d7-q18
  level: analyze
  vignette: "Ileana’s crisis plan says that an episode is over after five continuous minutes with no aggression, and that staff then offer an easy, familiar activity. She last hit at 1:20. At 1:23 she is sitting and breathing slowly."
  stem: "What should the technician do at 1:23?"
  options:
    - {text: "Offer an easy, familiar activity", whyWrong: "That step is due at 1:25; just three calm minutes have passed."}
    - {text: "Bring back the interrupted task", whyWrong: "A hard demand during recovery can restart the episode and is not the plan’s next step."}
    - {text: "Step out to update the supervisor", whyWrong: "She still needs to be monitored, since the episode is not over."}
    - {text: "Keep watching quietly from a distance", correct: true}
  rationale: "Looking calm is not the same as meeting the plan’s criterion. Two more minutes are needed."
