- id: rbt-e2-q01
  level: apply
  stem: "An RBT has four matters to raise with her supervisor. Which should come first?"
  options:
    - {text: "A client has made no progress for six weeks", whyWrong: "A stalled program needs review, but a day’s delay does no harm."}
    - {text: "A client’s parent is threatening to end services", whyWrong: "That should be relayed the same day, but nobody is in danger."}
    - {text: "A client’s swearing has tripled since Monday", whyWrong: "The rise is sharp, but swearing injures no one."}
    - {text: "A client has begun putting coins in his mouth", correct: true}
  rationale: "Mouthing coins is a choking risk. New behavior that could cause injury outranks complaints and problems of progress."
- id: rbt-e2-q02
  level: apply
  vignette: "Caspian’s program says, “After three sessions in a row at 90% or higher, begin the next word on the list.” His last three scores are 90%, 100% and 90%. The RBT is trained on the program, and five words remain on the list."
  stem: "What should the RBT do today?"
  options:
    - {text: "Start teaching the next word", correct: true}
    - {text: "Ask the supervisor whether to advance", whyWrong: "The supervisor has already given that direction in writing."}
    - {text: "Run one more session to be sure", whyWrong: "That replaces the written criterion with a stricter one."}
    - {text: "Probe all five remaining words", whyWrong: "The program calls for one new word and mentions no probe."}
  rationale: "When the plan clearly covers the situation, the RBT follows it. No further direction is needed."
- id: rbt-e2-q03
  level: analyze
  figure: {type: table, title: "Tantrums counted in the same sessions", alt: "Two technicians watched the same four sessions. Technician 1 counted 3, 2, 4 and 3. Technician 2 counted 11, 9, 13 and 12.", columns: ["Session", "Technician 1", "Technician 2"], rows: [["1", "3", "11"], ["2", "2", "9"], ["3", "4", "13"], ["4", "3", "12"]]}
  stem: "Two technicians watched the same sessions side by side. What should they ask their supervisor to do?"
  options:
    - {text: "Graph the average of the two counts", whyWrong: "An average hides the disagreement and may match neither observer."}
    - {text: "Reassess the function of the tantrums", whyWrong: "The puzzle is in how the behavior is counted, not in why it occurs."}
    - {text: "Assign the client to Technician 1", whyWrong: "Both saw the same behavior, so lower counts do not mean better sessions."}
    - {text: "Go over what counts as one tantrum", correct: true}
  rationale: "A large, steady gap between observers of the same events suggests that they are applying the definition differently."
- id: rbt-e2-q04
  level: apply
  vignette: "A client’s aggression has become much more intense this morning, though nobody is hurt and he is now calm. The RBT needs guidance before an afternoon outing. Her supervisor’s voicemail says that he is away until next week."
  stem: "Whom should she contact?"
  options:
    - {text: "Her own supervisor, by a message marked urgent", whyWrong: "He is away, and the answer is needed within hours."}
    - {text: "The lead RBT who knows the client best", whyWrong: "Experience does not authorize a technician to give clinical direction."}
    - {text: "A covering BCBA who has never met the client", correct: true}
    - {text: "The parent who consented to the behavior plan", whyWrong: "The family should hear about the morning, but clinical direction comes from a supervisor."}
  rationale: "When a question cannot wait and the supervisor is unavailable, the chain of command leads to the designated backup."
- id: rbt-e2-q05
  level: apply
  stem: "Which message is most likely to get an RBT useful direction?"
  options:
    - {text: "“He has become prompt dependent in handwashing. Could you revise the program?”", whyWrong: "This gives a conclusion with none of the observations behind it."}
    - {text: "“He has missed step 4 of handwashing for six days. Should the prompt change?”", correct: true}
    - {text: "“His motivation to wash has been low for six days. What would you advise?”", whyWrong: "This offers a guess about him in place of what he did."}
    - {text: "“He kept missing step 4, so I moved to a physical prompt on Monday. Is that okay?”", whyWrong: "Direction is sought before a change, not after it."}
  rationale: "A good request names the program, gives the observation with numbers and asks a clear question."
- id: rbt-e2-q06
  level: analyze
  vignette: "Rereading a program, an RBT sees that it calls for a 5-second wait before prompting. For two weeks he has been prompting after 1 second. He switches to 5 seconds at once."
  stem: "He reports the error. What else should he tell the supervisor?"
  options:
    - {text: "Which dates were run with the shorter delay", correct: true}
    - {text: "What the scores would have been at 5 seconds", whyWrong: "Those trials were never run, so any such figures would be guesses."}
    - {text: "That he has taken the two weeks off the graph", whyWrong: "The data stay in the record, and what to do about them is the supervisor’s call."}
    - {text: "That the client has become prompt dependent", whyWrong: "The client had almost no chance to respond independently, so nothing shows that."}
  rationale: "The supervisor needs to know exactly which data were affected in order to interpret them."
- id: rbt-e2-q07
  level: apply
  stem: "An agency has separate clinical and office staff. Which scheduling matter should an RBT take to the client’s BCBA first?"
  options:
    - {text: "The client’s Friday session overlaps with another of hers", whyWrong: "A double booking is for the scheduler to fix."}
    - {text: "The client keeps falling asleep in his new afternoon time slot", correct: true}
    - {text: "The client’s canceled session is missing from her pay", whyWrong: "Pay questions go to the office or human resources."}
    - {text: "The client’s sessions are listed under an old address", whyWrong: "Correcting contact details takes no clinical judgment."}
  rationale: "Anything that affects how the client responds is a clinical matter. Bookings, pay and contact details start with office staff."
- id: rbt-e2-q08
  level: apply
  vignette: "Over three weeks, an RBT has sent his supervisor two messages and spoken to her once about a dressing program that makes a client cry daily. She has said each time that she will look at it, but has not. He has kept a record of each attempt."
  stem: "What is his best next step?"
  options:
    - {text: "Send his supervisor a fourth reminder", whyWrong: "Three tries have failed while the client is distressed each day."}
    - {text: "Urge the family to make a complaint", whyWrong: "This draws the family into a problem that the agency has not had a full chance to fix."}
    - {text: "Rewrite the program’s hardest steps", whyWrong: "A slow supervisor does not transfer program design to the technician."}
    - {text: "Take the matter to the clinical director", correct: true}
  rationale: "When documented attempts at one level bring no action, the RBT moves up one level."
- id: rbt-e2-q09
  level: apply
  vignette: "Page 1 of Ngozi’s new plan says to give a break when she drops her pencil. Page 3 says to keep the task in place when she drops it. Her first session under the plan is tomorrow."
  stem: "How should the RBT settle which to follow?"
  options:
    - {text: "Follow the page that matches the function", whyWrong: "Choosing a procedure from a view about function is a clinical decision."}
    - {text: "Use the less restrictive page and report it", whyWrong: "She would be picking a procedure herself when there is still time to ask."}
    - {text: "Get a ruling from the plan’s author today", correct: true}
    - {text: "Ask the lead RBT which page the team uses", whyWrong: "Another technician has the same contradictory document and no authority to settle it."}
  rationale: "A plan that contradicts itself cannot be run as written, so direction from the supervisor who wrote it is needed before the session."
- id: rbt-e2-q10
  level: analyze
  figure: {type: line, alt: "Percent correct over 12 sessions: 30, 35, 30, 25, 35, 30, 30, 35, 25, 30, 35, 30.", xLabel: "Sessions", yLabel: "Percent correct", yMax: 100, panels: [{phases: [{label: "Teaching", values: [30, 35, 30, 25, 35, 30, 30, 35, 25, 30, 35, 30]}]}]}
  stem: "An RBT is asking for direction on this program. Which description of the problem is accurate?"
  options:
    - {text: "Scores have stayed low with no improvement", correct: true}
    - {text: "Scores have been falling steadily", whyWrong: "The first and last sessions are both at 30%."}
    - {text: "Scores swing too widely to interpret", whyWrong: "Each point lies in a narrow band from 25% to 35%."}
    - {text: "Scores are rising, but too slowly", whyWrong: "The later sessions are no higher than the early ones."}
  rationale: "Twelve sessions near 30% show a stalled program, which the supervisor needs described as it is."
- id: rbt-e2-q11
  level: apply
  stem: "An RBT was trained on backward chaining a year ago, has not used it since and is unsure of the steps. It appears in a program that starts next week. Which request to her supervisor fits best?"
  options:
    - {text: "“Could you send me a video to review first?”", whyWrong: "A video refreshes her memory, but nobody checks her performance."}
    - {text: "“Could I shadow the other RBT on the case?”", whyWrong: "Watching a coworker cannot confirm that she does it correctly."}
    - {text: "“Could you watch me run through it beforehand?”", correct: true}
    - {text: "“Could you quiz me on the written steps?”", whyWrong: "Reciting steps is a different skill from carrying them out."}
  rationale: "A training need is raised ahead of time, with a request for practice and feedback."
- id: rbt-e2-q12
  level: apply
  vignette: "While graphing, an RBT finds that a coworker entered 190 minutes of crying for a session that lasted 120 minutes. The coworker is on vacation. Most sessions show about 19 minutes."
  stem: "What should the RBT do with the entry?"
  options:
    - {text: "Change it to 19 and tell the supervisor", whyWrong: "Nineteen is a plausible guess, but the RBT did not see the session and cannot know."}
    - {text: "Leave it as it is and flag it for review", correct: true}
    - {text: "Cap it at 120, the length of the session", whyWrong: "That invents a session of nonstop crying."}
    - {text: "Delete it and graph the other sessions", whyWrong: "Deleting destroys the record that is needed to trace the error."}
  rationale: "An impossible value is reported so that it can be checked at the source. Nobody should overwrite another person’s data with a guess."
- id: rbt-e2-q13
  level: recall
  stem: "An RBT has a concern about how a client’s program is written. In a typical chain of command, where does it go first, and where next if it is not resolved?"
  options:
    - {text: "The most senior RBT, then the client’s BCBA", whyWrong: "Another technician is not a source of clinical direction."}
    - {text: "The client’s BCBA, then the certification board", whyWrong: "The board handles ethics violations, and this skips the agency’s own next level."}
    - {text: "The clinical director, then human resources", whyWrong: "This bypasses the supervisor and ends with staff who have no clinical role."}
    - {text: "The client’s BCBA, then the clinical director", correct: true}
  rationale: "A clinical concern starts with the client’s supervisor and moves up one clinical level at a time."
- id: rbt-e2-q14
  level: analyze
  vignette: "Over the past month, Perpetua’s scores on a money skill have ranged from 70% to 90%, with a slow upward trend. Today she scores 75%. She seems well, and the session was run as usual."
  stem: "What does today’s score call for?"
  options:
    - {text: "Recording it in the usual way", correct: true}
    - {text: "A same-day call to the supervisor", whyWrong: "A score inside her normal range is not an irregularity."}
    - {text: "A second run to get a truer score", whyWrong: "Repeating sessions that look low biases the record."}
    - {text: "Going back to a stronger prompt level", whyWrong: "Nothing in the data or the plan calls for more help."}
  rationale: "Ordinary day-to-day variation needs no special direction."
- id: rbt-e2-q15
  level: apply
  vignette: "A senior BCBA who has no role on Joaquim’s case passes by his session. She tells the RBT to stop using the token board, since Joaquim “clearly doesn’t need it.” The board is part of his plan."
  stem: "What should the RBT do with the board?"
  options:
    - {text: "Put it away, and document who gave the direction", whyWrong: "Her credential does not make her responsible for Joaquim’s plan."}
    - {text: "Set it aside until the two analysts have conferred", whyWrong: "Pausing the board is itself a change to the plan."}
    - {text: "Use it on half of the trials, and compare the data", whyWrong: "That is an assessment that his supervisor has not designed."}
    - {text: "Keep using it as usual, and pass her comment along later", correct: true}
  rationale: "Clinical direction comes from the supervisor responsible for the client. The visitor’s comment can be passed on as a suggestion."
- id: rbt-e2-q16
  level: apply
  stem: "Which concern may an RBT have to take outside the agency without first going up its chain of command?"
  options:
    - {text: "A coworker has posted a client’s photo online", whyWrong: "That goes at once to a supervisor or privacy officer, who handles the breach."}
    - {text: "A young client seems to be left alone overnight", correct: true}
    - {text: "A coworker has accepted a $200 gift from a family", whyWrong: "A suspected ethics violation is first raised with the supervisor."}
    - {text: "A supervisor has ignored three messages about a program", whyWrong: "The next step is inside the agency, with the clinical director."}
  rationale: "Suspected abuse or neglect is reported as the law directs. Like a 911 call, it never waits on the chain of command."
- id: rbt-e2-q17
  level: apply
  vignette: "Midway through a session, an RBT finds that the instructions for a new sorting program stop in the middle of a sentence. She messages her supervisor, who is in a meeting for two hours. The client has six other programs."
  stem: "What should she do in the meantime?"
  options:
    - {text: "Run sorting as far as the steps go", whyWrong: "Half of a procedure may teach errors, and its data would not reflect the program."}
    - {text: "Run sorting with standard prompts and note it", whyWrong: "A note does not authorize steps that she chose herself."}
    - {text: "Skip sorting and carry on", correct: true}
    - {text: "Phone the clinical director for the steps", whyWrong: "An incomplete sorting program poses no risk that justifies going above her supervisor."}
  rationale: "A non-urgent question puts only the affected program on hold."
- id: rbt-e2-q18
  level: analyze
  vignette: "Halvard’s plan defines aggression as hitting or kicking. This week he has started lightly tugging at staff members’ lanyards. The RBT has asked the supervisor how to handle it."
  stem: "How should the tugging be recorded until she answers?"
  options:
    - {text: "As aggression, since it involves contact", whyWrong: "Tugging is outside the definition and would inflate the count."}
    - {text: "In a note, apart from the aggression count", correct: true}
    - {text: "As aggression, when it looks deliberate", whyWrong: "Judging intent makes the count subjective as well as off-definition."}
    - {text: "Nowhere, since it is not a target behavior", whyWrong: "The supervisor needs a description of a new behavior to give direction on it."}
  rationale: "Existing definitions stay as written, and the new behavior is described separately."
- id: rbt-e2-q19
  level: apply
  stem: "By phone, a supervisor quickly describes a three-part change to a prompting procedure. What should the RBT do before hanging up?"
  options:
    - {text: "Ask her for the rationale behind it", whyWrong: "Knowing why will not show whether he heard the steps correctly."}
    - {text: "Promise to send her the first day’s data", whyWrong: "By then a misheard step would have been run all day."}
    - {text: "Say the steps back to her", correct: true}
    - {text: "Log the call as a supervision contact", whyWrong: "A phone call is not a face-to-face contact, and logging it checks nothing that he heard."}
  rationale: "Repeating direction back catches misunderstandings while the supervisor is still there to correct them."
- id: rbt-e2-q20
  level: analyze
  stem: "A program is run in one block of ten trials a day, each scored correct or incorrect. Which finding is a data irregularity?"
  options:
    - {text: "A new target was scored at 0% three days running", whyWrong: "New targets are expected to start low."}
    - {text: "A mastered target dipped from 100% to 80%", whyWrong: "Two errors in a day is normal variation."}
    - {text: "A target has no score for a day the clinic was closed", whyWrong: "With no session, there should be no data."}
    - {text: "A familiar target was scored at 85% on Tuesday", correct: true}
  rationale: "Ten trials can only give a multiple of 10%, so 85% is an impossible value and should be raised."
- id: rbt-e2-q21
  level: apply
  vignette: "For five sessions, Marit has said “no” and left the table when the handwriting materials come out. Each time, her RBT has honored this as the plan directs. She joins all other activities readily. Supervision is two weeks away."
  stem: "What should the RBT do?"
  options:
    - {text: "Ask the supervisor to review that program this week", correct: true}
    - {text: "Bring it up at the next scheduled supervision", whyWrong: "Two more weeks would pass with no teaching and no look at why she objects."}
    - {text: "Keep her at the table for one trial", whyWrong: "That overrides a refusal that the plan says to honor."}
    - {text: "Take handwriting off her list of goals", whyWrong: "Dropping a goal is not a technician’s decision."}
  rationale: "Repeated refusal of one program is a pattern that needs timely direction, even when each instance was handled correctly."
- id: rbt-e2-q22
  level: apply
  stem: "Which question can reasonably wait for an RBT’s regular supervision meeting next week?"
  options:
    - {text: "“Which prompt do I use in tomorrow’s new program?”", whyWrong: "She cannot run tomorrow’s program correctly without the answer."}
    - {text: "“What do I do when he unbuckles in the moving van?”", whyWrong: "This is a safety gap that could matter on the next ride."}
    - {text: "“Should I time these with the app that keeps freezing?”", whyWrong: "Each day of waiting would add more unreliable data."}
    - {text: "“How did you choose between DRA and DRO for him?”", correct: true}
  rationale: "A question asked for one’s own learning affects neither safety nor current implementation."
- id: rbt-e2-q23
  level: apply
  vignette: "A client’s plan sets out four reinforcers, a 3-second prompt delay, a five-token board and ten trials per target. Today he is slow to respond and shows little interest in the bubbles that he has been earning."
  stem: "Which adjustment can the RBT make without seeking direction?"
  options:
    - {text: "Stretching the prompt delay to 5 seconds", whyWrong: "The plan fixes the delay, so a longer one is a change of procedure."}
    - {text: "Switching to another of the four reinforcers", correct: true}
    - {text: "Letting him trade in after three tokens", whyWrong: "That alters the schedule of reinforcement that the supervisor set."}
    - {text: "Offering a new snack that he has asked for", whyWrong: "A reinforcer from outside the plan needs approval first."}
  rationale: "Choosing among options that the plan already gives needs no permission. Changing what it specifies does."
