- id: rbt-b3-q01
  level: apply
  vignette: "For a week, a technician sits at the back of Odhran’s classroom during normal lessons. Each time he shouts, she writes down what happened just before and just after. She changes nothing about the routine."
  stem: "Which method is she using?"
  options:
    - {text: "Functional analysis", whyWrong: "She would have to arrange the antecedents and consequences on purpose."}
    - {text: "Indirect assessment", whyWrong: "She would be asking the teacher about shouting instead of seeing it."}
    - {text: "Curriculum-based assessment", whyWrong: "That would test which academic skills he has."}
    - {text: "Descriptive assessment", correct: true}
  rationale: "Observing and recording naturally occurring events around a behavior is descriptive assessment."

- id: rbt-b3-q02
  level: apply
  vignette: "Under an analyst’s direction, a technician runs a series of 10-minute sessions with Paloma. In some, hitting produces a break from work. In others it produces attention, and in others she has toys and company with no tasks."
  stem: "What is the technician helping with?"
  options:
    - {text: "Descriptive assessment", whyWrong: "That would leave the events around hitting to occur naturally."}
    - {text: "Preference assessment", whyWrong: "That measures what Paloma chooses, not what maintains hitting."}
    - {text: "Functional analysis", correct: true}
    - {text: "Task analysis", whyWrong: "That breaks a skill into steps for teaching."}
  rationale: "Antecedents and consequences are deliberately varied across conditions to test what maintains the behavior."

- id: rbt-b3-q03
  level: apply
  stem: "At her supervisor’s request, a technician gives a night aide a rating form about when a resident tends to wander. What kind of method is this?"
  options:
    - {text: "Indirect assessment", correct: true}
    - {text: "Descriptive assessment", whyWrong: "Someone would have to record the wandering as it happened."}
    - {text: "Functional analysis", whyWrong: "Conditions would have to be set up to test the wandering."}
    - {text: "Permanent product", whyWrong: "The form is made by the aide and is not a result of wandering."}
  rationale: "The information comes from a person’s recollection instead of from observing the behavior."

- id: rbt-b3-q04
  level: apply
  vignette: "Fenwick skipped breakfast. At 10:00 his teacher says, “Take out your math book.” He sweeps his pencils off the desk, a classmate laughs, and he is sent to the hallway."
  stem: "What belongs in the antecedent column?"
  options:
    - {text: "The missed breakfast", whyWrong: "That happened hours earlier and is noted separately as a possible setting event."}
    - {text: "The teacher’s instruction", correct: true}
    - {text: "The classmate’s laughter", whyWrong: "That came after the behavior, so it is a consequence."}
    - {text: "His dislike of math", whyWrong: "That is an inference, not an event that anyone observed."}
  rationale: "The antecedent is the observable event that comes immediately before the behavior."

- id: rbt-b3-q05
  level: apply
  vignette: "While her father is on the phone, Zainab bangs a pot on the floor. He hangs up and says, “Stop that, please.” Her behavior plan says that banging should get no reaction. That evening she is given no dessert."
  stem: "What should the technician enter as the consequence?"
  options:
    - {text: "Father gave the banging no reaction", whyWrong: "That is what the plan calls for, but ABC data record what really happened."}
    - {text: "Father withheld her dessert", whyWrong: "That was meant as a penalty but came hours later."}
    - {text: "Father was talking on the phone", whyWrong: "That was the situation before she banged the pot."}
    - {text: "Father ended his call and spoke to her", correct: true}
  rationale: "The consequence is whatever immediately follows the behavior, whether or not it was planned."

- id: rbt-b3-q06
  level: analyze
  figure: {type: table, alt: "Four entries. Given worksheet, rips paper, sits alone in hall. Asked to read, throws book, aide shelves book. Told to clean up, kicks bin, peer cleans up. Given quiz, rips paper, quiz is postponed.", title: "ABC record", columns: ["Antecedent", "Behavior", "Consequence"], rows: [["Given worksheet", "Rips paper", "Sits alone in hall"], ["Asked to read", "Throws book", "Aide shelves book"], ["Told to clean up", "Kicks bin", "Peer cleans up"], ["Given quiz", "Rips paper", "Quiz is postponed"]]}
  stem: "Which pattern could the technician point out to her supervisor?"
  options:
    - {text: "Adults talk to him after the behavior", whyWrong: "None of the entries records a comment, reprimand or comfort."}
    - {text: "Tasks end after the behavior", correct: true}
    - {text: "Items are given after the behavior", whyWrong: "He receives nothing in these entries; materials go away."}
    - {text: "He is idle before the behavior", whyWrong: "Each episode starts with something that he is asked to do."}
  rationale: "Each antecedent is a demand and each consequence removes or delays it, a pattern consistent with escape."

- id: rbt-b3-q07
  level: analyze
  figure: {type: table, alt: "Four entries. At 9:10, bell rings, drops to floor, aide waits. At 10:30, feels jealous, pushes peer, peer leaves. At 12:05, cup is empty, throws cup, cup is refilled. At 1:40, sitting alone, hums loudly, no one responds.", title: "ABC record", columns: ["Time", "Antecedent", "Behavior", "Consequence"], rows: [["9:10", "Bell rings", "Drops to floor", "Aide waits"], ["10:30", "Feels jealous", "Pushes peer", "Peer leaves"], ["12:05", "Cup is empty", "Throws cup", "Cup is refilled"], ["1:40", "Sitting alone", "Hums loudly", "No one responds"]]}
  stem: "Which entry needs to be rewritten?"
  options:
    - {text: "The one at 9:10", whyWrong: "A bell, a drop and a waiting aide can all be seen or heard."}
    - {text: "The one at 12:05", whyWrong: "Refilling the cup may be unwise, but it is recorded objectively."}
    - {text: "The one at 10:30", correct: true}
    - {text: "The one at 1:40", whyWrong: "Being alone and getting no response are useful facts to record."}
  rationale: "“Feels jealous” is a guess about an inner state. The antecedent should be an event, such as the peer being handed a toy."

- id: rbt-b3-q08
  level: apply
  vignette: "At Bronwen’s day program, art is at 9:00, chores are at 10:00, a walk is at 11:00 and lunch is at 12:00. Staff have filled in this grid for her screaming."
  figure: {type: scatter, alt: "Five days by four hours. The 10:00 row shows 3 or more screams on four days and 1 to 2 on the other. The 9:00 and 12:00 rows each show 1 to 2 on one day. The 11:00 row shows none.", xLabel: "Day", yLabel: "Time of day", columns: ["M", "T", "W", "Th", "F"], rows: ["9:00", "10:00", "11:00", "12:00"], cells: [[0, 0, 1, 0, 0], [2, 2, 1, 2, 2], [0, 0, 0, 0, 0], [0, 1, 0, 0, 0]], legend: ["None", "1–2", "3 or more"]}
  stem: "What does the grid establish?"
  options:
    - {text: "Screaming clusters in the chore hour", correct: true}
    - {text: "Screaming is reinforced by escaping chores", whyWrong: "The grid records no consequences, so it cannot show a function."}
    - {text: "Screaming builds up as lunch gets closer", whyWrong: "The hour before lunch is the one with no screaming."}
    - {text: "Screaming worsens across the week", whyWrong: "Monday and Friday look the same."}
  rationale: "A scatterplot shows when behavior occurs. Why it occurs then takes further assessment."

- id: rbt-b3-q09
  level: apply
  figure: {type: line, alt: "Twelve sessions. Attention is 5, 6 and 7 per minute. Demand is 0.5, 1 and 0.5. Alone is 0, 0.5 and 0. Play is 0.5, 0 and 0.5.", xLabel: "Sessions", yLabel: "Swearing per minute", panels: [{phases: [{label: "Analysis", series: {"Attention": [5, null, null, null, 6, null, null, null, 7, null, null, null], "Demand": [null, 0.5, null, null, null, 1, null, null, null, 0.5, null, null], "Alone": [null, null, 0, null, null, null, 0.5, null, null, null, 0, null], "Play": [null, null, null, 0.5, null, null, null, 0, null, null, null, 0.5]}}]}]}
  stem: "A technician graphed these sessions for her supervisor. What followed swearing in the condition where it was highest?"
  options:
    - {text: "A brief comment from the adult", correct: true}
    - {text: "A short break from the task", whyWrong: "That is the consequence in the demand condition, where swearing stayed low."}
    - {text: "A turn with a favorite toy", whyWrong: "That belongs to a tangible condition, which was not run."}
    - {text: "No change in what anyone was doing", whyWrong: "That is true of the alone and play conditions, both near zero."}
  rationale: "The elevated path is the attention condition, in which the target behavior produces a brief reprimand or statement of concern."

- id: rbt-b3-q10
  level: apply
  vignette: "A trained technician is running the demand condition of a functional analysis while her supervisor watches. The target behavior is pinching. Midway through a task, Alaric pinches her arm."
  stem: "In a standard protocol, what does she do?"
  options:
    - {text: "Guide him to complete the task", whyWrong: "That withholds the very consequence that the condition is meant to test."}
    - {text: "Tell him that pinching hurts her", whyWrong: "A reprimand is the consequence in the attention condition."}
    - {text: "Pause the work for a moment", correct: true}
    - {text: "Prompt him to ask her for a break", whyWrong: "Teaching a replacement belongs to treatment, after the analysis."}
  rationale: "The demand condition tests for escape, so each target response produces a brief break."

- id: rbt-b3-q11
  level: apply
  stem: "A supervisor asks a technician to set up the attention condition of a functional analysis. How should the session begin?"
  options:
    - {text: "She chats and plays with the client", whyWrong: "Freely given attention is part of the control condition."}
    - {text: "She gives the client a series of hard tasks", whyWrong: "That sets up the test for escape."}
    - {text: "She takes away the client’s favorite toy", whyWrong: "That sets up the tangible condition."}
    - {text: "She acts busy while staying in the room", correct: true}
  rationale: "Attention is withheld at the start so that it is valuable, and is then given when the target behavior occurs."

- id: rbt-b3-q12
  level: recall
  stem: "Why does a functional analysis include a play condition?"
  options:
    - {text: "To test whether toys maintain the behavior", whyWrong: "That is the job of the tangible condition."}
    - {text: "To serve as a comparison for the tests", correct: true}
    - {text: "To teach the client better ways to play", whyWrong: "No skills are taught during the analysis."}
    - {text: "To reward the client for finishing tasks", whyWrong: "Play sessions are scheduled regardless of how other sessions went."}
  rationale: "With attention and toys freely available and no demands, behavior should be low. Test conditions are judged against that."

- id: rbt-b3-q13
  level: analyze
  figure: {type: bar, alt: "Mean percent of intervals with rocking: alone 80, attention 45, demand 40 and play 40.", xLabel: "Condition", yLabel: "Percent of intervals rocking", yMax: 100, bars: [{label: "Attention", value: 45}, {label: "Demand", value: 40}, {label: "Alone", value: 80}, {label: "Play", value: 40}]}
  stem: "A supervisor shows her team these functional analysis results. Which source of reinforcement do they point to?"
  options:
    - {text: "Sensation produced by the movement", correct: true}
    - {text: "Attention from the people nearby", whyWrong: "Rocking in the attention condition is about the same as in play."}
    - {text: "Escape from difficult tasks", whyWrong: "The demand condition is no higher than the control."}
    - {text: "Access to preferred toys", whyWrong: "No items were delivered for rocking, and it peaked with none around."}
  rationale: "Behavior that is highest when nobody is there to respond suggests automatic reinforcement."

- id: rbt-b3-q14
  level: apply
  vignette: "After three days of taking ABC data, a technician suspects that Corwin bites to get the tablet. She could check by taking the tablet away a few times and returning it when he bites."
  stem: "What should she do?"
  options:
    - {text: "Run the check briefly and share the result with her supervisor", whyWrong: "That is an unplanned functional analysis, with no consent or safety rules."}
    - {text: "Ask his parent for permission and then run the check", whyWrong: "A parent’s agreement does not qualify her to design a test."}
    - {text: "Start teaching him to ask for the tablet instead", whyWrong: "That begins an intervention before the assessment is done or a plan is written."}
    - {text: "Pass along her idea but leave it untested", correct: true}
  rationale: "Deliberately setting off a behavior is a functional analysis, which a behavior analyst must design and oversee."

- id: rbt-b3-q15
  level: analyze
  vignette: "ABC records show that staff speak to Mr. Abernathy after 90% of his episodes of banging on the table. A coworker says that this proves that the banging is maintained by attention."
  stem: "Why is that claim too strong?"
  options:
    - {text: "Attention has to follow each episode to maintain it", whyWrong: "Intermittent reinforcement maintains behavior very well."}
    - {text: "An event can follow behavior without reinforcing it", correct: true}
    - {text: "ABC records are based on what staff recall later on", whyWrong: "They are made by direct observation, as the episodes occur."}
    - {text: "Function is shown by antecedents and not by consequences", whyWrong: "Function refers to the maintaining consequence."}
  rationale: "Descriptive data show what goes together. Staff may respond to nearly any banging, whatever maintains it."

- id: rbt-b3-q16
  level: apply
  vignette: "A functional analysis protocol says to end a session if self-injury breaks the skin. Four minutes into a 10-minute session, the technician sees a small bleeding scratch on Nkechi’s hand."
  stem: "What should the technician do?"
  options:
    - {text: "Move to the play condition and call the analyst over", whyWrong: "That improvises a change of condition when the protocol says to stop."}
    - {text: "Pause the timer, give first aid and then resume", whyWrong: "The rule ends the session, and whether to run another is for the analyst to decide."}
    - {text: "End the session and get her supervisor", correct: true}
    - {text: "Block further scratching for the time that is left", whyWrong: "The stopping rule has been met, and finishing the session does not outrank it."}
  rationale: "Termination criteria protect the client and are followed as soon as they are met."

- id: rbt-b3-q17
  level: analyze
  vignette: "In the attention condition of a functional analysis, the target behavior is head hitting. The technician is looking at a magazine. Ulises whines and taps the table, but he does not hit his head."
  stem: "In a standard protocol, how should she respond?"
  options:
    - {text: "Give a brief statement of concern", whyWrong: "That consequence is reserved for head hitting."}
    - {text: "Redirect him to one of the toys", whyWrong: "Redirection is attention, delivered for a behavior that is not being tested."}
    - {text: "Continue looking at the magazine", correct: true}
    - {text: "Praise him for keeping his hands safe", whyWrong: "Praise supplies the attention that this condition is meant to withhold."}
  rationale: "The programmed consequence follows the target behavior and nothing else, or the results cannot be interpreted."

- id: rbt-b3-q18
  level: apply
  stem: "In one assessment session, a technician lets Maribel use a music player for 2 minutes, takes it back, and returns it for 30 seconds whenever she screams. Which condition is this?"
  options:
    - {text: "Play condition", whyWrong: "She would keep the music player throughout, whatever she did."}
    - {text: "Escape condition", whyWrong: "Screaming would end a task, and none was presented."}
    - {text: "Attention condition", whyWrong: "Screaming would bring a comment instead of an item."}
    - {text: "Tangible condition", correct: true}
  rationale: "A preferred item is withheld and then delivered after the target behavior."

- id: rbt-b3-q19
  level: apply
  vignette: "A technician is collecting ABC data on Dmitri’s new behavior of slapping the side of his head. She notices that he also tugs at one ear, feels warm and has left his lunch uneaten."
  stem: "What should she do?"
  options:
    - {text: "Log the signs as setting events for the weekly team review", whyWrong: "They are worth logging, but possible pain or infection should not wait for a routine meeting."}
    - {text: "Report what she has seen to his family and the analyst now", correct: true}
    - {text: "Tell his caregiver and her supervisor that he has an ear infection", whyWrong: "That is a diagnosis, which she can neither observe nor make."}
    - {text: "Tell her supervisor that the slapping seems to be sensory", whyWrong: "That guesses at a function and leaves the signs of illness unreported."}
  rationale: "New behavior along with signs of illness may have a medical cause, which needs prompt attention."

- id: rbt-b3-q20
  level: recall
  stem: "What is the purpose of a functional behavior assessment?"
  options:
    - {text: "To find what evokes and maintains a behavior", correct: true}
    - {text: "To find which daily living skills are missing", whyWrong: "That is the purpose of an adaptive or functional skills assessment."}
    - {text: "To find which diagnosis explains a behavior", whyWrong: "It looks at the environment and yields no diagnosis."}
    - {text: "To find whether staff are following the plan", whyWrong: "That is a procedural fidelity check."}
  rationale: "Knowing the antecedents and reinforcers for a behavior lets the supervisor match the plan to its function."

- id: rbt-b3-q21
  level: apply
  vignette: "Hesper’s mother mentions that Hesper was awake from 2 a.m. That afternoon, the technician asks Hesper to put on her shoes, a request that she usually follows. Hesper throws them."
  stem: "How is the poor night’s sleep best classified in the record?"
  options:
    - {text: "Immediate antecedent", whyWrong: "That was the request to put on her shoes."}
    - {text: "Setting event", correct: true}
    - {text: "Consequence", whyWrong: "That would be something that followed the throw."}
    - {text: "Function", whyWrong: "That is the reinforcer that throwing produces."}
  rationale: "An earlier circumstance that changes how a person responds to a usual trigger is noted as a setting event."

- id: rbt-b3-q22
  level: apply
  vignette: "A technician has been asked to take ABC data on Quillon’s whining during the family’s usual dinner routine. Nobody is at risk. She sees that his parents hand him a phone whenever he whines."
  stem: "What should she do during the observation?"
  options:
    - {text: "Advise the parents to hold back the phone", whyWrong: "That is an intervention, and it would alter the pattern that she came to record."}
    - {text: "Move the phone away to see what he does", whyWrong: "Arranging events turns an observation into an experiment."}
    - {text: "Note each handover as it happens", correct: true}
    - {text: "Record the whining and omit the parents’ part", whyWrong: "What the parents do is the consequence, which the assessment needs."}
  rationale: "Descriptive assessment captures the routine as it normally happens."

- id: rbt-b3-q23
  level: analyze
  vignette: "A teacher tells Sabeth to put away her crayons, and Sabeth screams. The teacher says, “Then you’ll miss recess,” and Sabeth tips over her chair. The technician gives the scream and the chair tipping separate ABC entries."
  stem: "Where does the teacher’s remark about recess go?"
  options:
    - {text: "Consequence of screaming and antecedent of tipping", correct: true}
    - {text: "Antecedent of screaming and consequence of tipping", whyWrong: "That reverses the order; the remark came after the scream and before the chair."}
    - {text: "Consequence of both the screaming and the tipping", whyWrong: "It was said before the chair was tipped, so it cannot have followed that."}
    - {text: "Antecedent of both the screaming and the chair tipping", whyWrong: "The scream was preceded by the instruction about crayons."}
  rationale: "In a run of events, what follows one behavior can also be what comes just before the next."

- id: rbt-b3-q24
  level: apply
  stem: "A supervisor wants to know the best time of day to come and observe a client’s infrequent aggression. Which record should the technician expect to keep?"
  options:
    - {text: "Cumulative record", whyWrong: "A running total across sessions would not lay out which hours are worst."}
    - {text: "Latency data", whyWrong: "That times the delay after a cue and ignores the time of day."}
    - {text: "Task analysis", whyWrong: "That lists the steps of a skill."}
    - {text: "Scatterplot", correct: true}
  rationale: "A grid of times and days reveals the periods in which the behavior is most likely."

- id: rbt-b3-q25
  level: apply
  vignette: "A technician has five episodes of Ravenna’s aggression to describe. She plans to fill in the ABC sheet at home tonight, when she will have more time to write neatly."
  stem: "What is the main problem for the assessment?"
  options:
    - {text: "The record will show correlation instead of cause", whyWrong: "That is true of ABC data whenever they are written, so the delay is not to blame."}
    - {text: "The record will be distorted by the client’s reactivity", whyWrong: "Reactivity comes from being observed, not from notes written elsewhere."}
    - {text: "The record will rest on recall, like an indirect method", correct: true}
    - {text: "The record will become a permanent product measure", whyWrong: "That would measure something that the aggression left behind, not the observer’s own notes."}
  rationale: "ABC data are valuable because they are direct. Written hours later, they become recollections."
