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
  vignette: "A technician is helping on a day-long outing for a group of clients. Four health problems come up during the day."
  stem: "Which one calls for 911 before any other call?"
  options:
    - {text: "A hoarse voice and slightly puffy lips after lunch", correct: true}
    - {text: "A one-minute seizure that is typical for that client", whyWrong: "A brief, familiar seizure is handled under the client’s seizure plan."}
    - {text: "A bite that breaks the skin on a coworker’s arm", whyWrong: "That needs first aid, a medical check and a report, but it is no threat to life."}
    - {text: "A heavy nosebleed that stops after five minutes", whyWrong: "Bleeding that has stopped calls for a word to the caregiver and a note."}
  rationale: "Swelling and a changed voice after eating can mean that the airway is closing. A threat to life puts 911 ahead of every other notification."
- id: rbt-d7-q03
  level: apply
  vignette: "Thaddeus’s crisis plan lists pacing and clenched fists as signs that aggression may follow, and says to begin de-escalation when they appear. He starts pacing with his fists tight."
  stem: "Which response fits?"
  options:
    - {text: "Stay close and keep reassuring him", whyWrong: "Closeness and a stream of talk add pressure, however kind, and put the technician within reach."}
    - {text: "Gently ask him to name his feelings", whyWrong: "A question is one more demand at a moment when demands should drop."}
    - {text: "Have a trusted coworker join in soothing him", whyWrong: "Backup can stand by, but de-escalation uses one speaker."}
    - {text: "Move farther away and say very little", correct: true}
  rationale: "Pacing and clenched fists are his precursors. De-escalation lowers pressure with space, one calm speaker and few words."
- id: rbt-d7-q04
  level: apply
  vignette: "In a social skills group, a 15-year-old begins throwing chairs. Three other clients are nearby. The lead staff member, who is attending to him, tells the technician to start a room clear."
  stem: "What should the technician do?"
  options:
    - {text: "Lead the three peers down the hall", correct: true}
    - {text: "Help walk the teenager out of the room", whyWrong: "A room clear exists so that the person in crisis need not be moved."}
    - {text: "Carry the remaining chairs out of the room", whyWrong: "The peers would stay within range while she worked."}
    - {text: "Get everyone else out, then hold the door shut", whyWrong: "Confining him alone is seclusion, a different and tightly restricted act."}
  rationale: "Clearing the room removes the people at risk with no need for physical contact."
- id: rbt-d7-q05
  level: recall
  stem: "Trained staff are using a permitted emergency hold, and the client shows no medical distress. When should it end?"
  options:
    - {text: "When he has followed two simple instructions", whyWrong: "That makes release depend on compliance, which is never a hold’s purpose."}
    - {text: "When he can tell staff that he feels calm and safe", whyWrong: "He may be safe to release long before he can or will say so."}
    - {text: "When he is no longer about to injure himself or others", correct: true}
    - {text: "When a supervisor has assessed him and approved", whyWrong: "Waiting for approval would prolong a hold that is no longer needed."}
  rationale: "Restraint is a last resort for imminent, serious harm, so it ends as soon as that danger passes."
- id: rbt-d7-q06
  level: apply
  vignette: "Two trained staff members are using an approved emergency hold with Marcellus. He gasps, “I can’t breathe.” He has sometimes made untrue statements to get out of tasks."
  stem: "What should they do?"
  options:
    - {text: "Loosen the hold and check his breathing", whyWrong: "A looser hold may still restrict his chest, and he can be checked once he is free."}
    - {text: "Let go of him completely", correct: true}
    - {text: "Monitor him, as speaking shows an open airway", whyWrong: "Being able to speak does not show that he is getting enough air."}
    - {text: "Move him into another approved position", whyWrong: "Any hold can hinder breathing, so changing it does not remove the danger."}
  rationale: "Any sign of breathing trouble ends a hold at once, whatever the person’s history. He then needs to be checked."
- id: rbt-d7-q07
  level: apply
  stem: "Which sentence belongs in an incident report?"
  options:
    - {text: "“At 2:10 she bit my wrist to escape from the task.”", whyWrong: "Escape is a guess about function, and the injury is left out."}
    - {text: "“At 2:10 she engaged in high-intensity physical aggression.”", whyWrong: "This label does not say what she did or who was hurt."}
    - {text: "“At 2:10, unprovoked, she bit me and caused an injury.”", whyWrong: "“Unprovoked” is a judgment, and the injury is not described."}
    - {text: "“At 2:10 she bit my left wrist, breaking the skin.”", correct: true}
  rationale: "An incident report gives the time, the observable action and the injury."
- id: rbt-d7-q08
  level: apply
  vignette: "An episode in which Calliope hit her head on a shelf has just ended. She is sitting quietly, and the area is safe."
  stem: "In what order should the technician act?"
  options:
    - {text: "Check her, write the report, call the supervisor", whyWrong: "Paperwork would hold up word of a possible head injury."}
    - {text: "Check her, call the supervisor, write the report", correct: true}
    - {text: "Call the supervisor, check her, write the report", whyWrong: "Finding out whether she is hurt cannot wait for a call."}
    - {text: "Check her, debrief with the team, call the supervisor", whyWrong: "A debriefing is a later review, held after people have been notified."}
  rationale: "Health and safety come first, then notification, then documentation."
- id: rbt-d7-q09
  level: apply
  vignette: "Wendell, an adult with epilepsy, falls to the floor during a session, and his arms and legs begin jerking as they do in his usual seizures. His seizure plan calls for standard first aid."
  stem: "What should the technician do first?"
  options:
    - {text: "Push the chairs away and look at the clock", correct: true}
    - {text: "Cushion his head and gently steady his arms", whyWrong: "Cushioning is right, but even gentle holding can injure a person who is seizing."}
    - {text: "Call 911 and stay on the line beside him", whyWrong: "He has a known condition and a plan, so 911 is called when the plan says to, such as when a seizure runs long."}
    - {text: "Clear his mouth with a finger to protect his airway", whyWrong: "Nothing goes into the mouth during a seizure, including a helper’s fingers."}
  rationale: "For a known seizure condition, first aid begins with clearing the area and noting the time. The length helps decide whether the plan calls for 911."
- id: rbt-d7-q10
  level: analyze
  vignette: "Zainab has dropped to the floor to avoid a task, and her plan says that the demand stays in place until she completes it. Just then the fire alarm goes off. The technician abandons the task and takes her outside."
  stem: "How should the technician’s action be judged?"
  options:
    - {text: "Correct, as unplanned events do not reinforce behavior", whyWrong: "Escape that follows a behavior can strengthen it whether or not anyone intended that."}
    - {text: "Correct, as going outside served as a time-out", whyWrong: "Leaving a disliked task is escape, not a loss of reinforcement."}
    - {text: "Correct, though it may have reinforced the dropping", correct: true}
    - {text: "Incorrect, as one quick response should have come first", whyWrong: "Protecting the extinction procedure is not worth any delay in a possible fire."}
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
  vignette: "Ansel sometimes bolts toward the street on library outings, mostly after a poor night’s sleep. Typically, he is told to put a book back, hums loudly, runs and is chased. His crisis plan has staff move between him and the exit at the precursor."
  stem: "Which event is the precursor?"
  options:
    - {text: "The poor night’s sleep", whyWrong: "That is a setting event, which makes bolting likelier all day."}
    - {text: "The loud humming", correct: true}
    - {text: "The instruction about the book", whyWrong: "That is the antecedent, something that another person does."}
    - {text: "The first running step", whyWrong: "By then the dangerous behavior itself has begun."}
  rationale: "A precursor is the client’s own milder behavior that reliably comes just before the dangerous one. It is the cue to act early."
- id: rbt-d7-q14
  level: apply
  vignette: "A client scratches a technician’s neck, and it bleeds a little. Scratching is a target behavior in his plan, and she responds as the plan directs. She washes the cut and feels fine."
  stem: "Besides the session note, where does this typically need to be recorded?"
  options:
    - {text: "On the data sheet and in her supervision log", whyWrong: "That log tracks supervision hours and contacts, not injuries."}
    - {text: "On the data sheet alone, as the plan covers scratching", whyWrong: "An injury needs its own report even when the behavior was expected."}
    - {text: "On the data sheet and in a separate incident report", correct: true}
    - {text: "In an incident report alone, as someone was injured", whyWrong: "Leaving it off the data sheet would undercount the target behavior."}
  rationale: "Injuries to staff are reported too, even minor ones. The report and the behavior data serve different purposes, so neither replaces the other."
- id: rbt-d7-q15
  level: apply
  stem: "Before covering a client with severe aggression, a technician reads his crisis plan and his behavior intervention plan. Which question is the crisis plan there to answer?"
  options:
    - {text: "How can staff tell that an episode is over?", correct: true}
    - {text: "What payoff keeps his aggression going?", whyWrong: "Function comes from the assessment and is stated in the behavior plan."}
    - {text: "What should he be taught to do when upset?", whyWrong: "Replacement skills are treatment, which belongs to the behavior plan."}
    - {text: "Which consequence will make aggression rarer?", whyWrong: "Crisis steps protect people and are not designed to change behavior."}
  rationale: "A crisis plan says when a crisis starts, who does what and when it ends. It has to be known before the session."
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
    - {text: "To produce the official record of the event", whyWrong: "That is the incident report, written by those who saw it."}
    - {text: "To help the client settle and rejoin activities", whyWrong: "That is the recovery period, which comes before any review."}
    - {text: "To decide what to do differently next time", correct: true}
    - {text: "To establish the function of the behavior", whyWrong: "One episode cannot show that, and it takes an assessment."}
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
