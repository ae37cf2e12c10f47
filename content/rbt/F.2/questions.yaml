- id: rbt-f2-q01
  level: apply
  stem: "Which RBT has demonstrated competence in a new prompting procedure?"
  options:
    - {text: "One who got it right with her BCBA pretending to be the client", correct: true}
    - {text: "One who scored 100% on her BCBA’s case-based written exam", whyWrong: "An exam shows what she can say about the procedure, not that she can do it."}
    - {text: "One who shadowed 20 real sessions and reviewed each with her BCBA", whyWrong: "Watching and discussing prepare her, but nobody has seen her perform."}
    - {text: "One whose client mastered five targets when she ran it solo", whyWrong: "A client can progress despite errors, and no supervisor has checked her steps."}
  rationale: "Competence is shown by performing to standard while a supervisor watches. A role-play counts."
- id: rbt-f2-q02
  level: apply
  vignette: "An RBT is covering for a coworker. The client’s binder includes a feeding protocol with steps for gagging, which the RBT has never been taught. She is trained on his other programs. She has left her supervisor a message, and his mother can give him lunch as usual."
  stem: "What should the RBT do today?"
  options:
    - {text: "Follow the feeding steps exactly as written", whyWrong: "Written steps do not prepare her for a procedure with a choking risk."}
    - {text: "Skip feeding and run the rest of his programs", correct: true}
    - {text: "Ask his mother to coach her through feeding", whyWrong: "A parent cannot train her or confirm her competence."}
    - {text: "Hold all programs until the supervisor replies", whyWrong: "She is qualified to run the rest, and he would lose that teaching."}
  rationale: "An RBT provides only the services for which she has shown competence, and she can still provide those."
- id: rbt-f2-q03
  level: apply
  stem: "Which task stays outside an RBT’s role no matter how much experience she has?"
  options:
    - {text: "Running a paired-stimulus preference assessment", whyWrong: "Trained technicians routinely conduct these."}
    - {text: "Recording data during a functional analysis", whyWrong: "Assisting with an assessment is part of the role."}
    - {text: "Carrying out a planned response cost", whyWrong: "She may do this once it is in the plan and she has been checked on it."}
    - {text: "Picking a treatment from assessment results", correct: true}
  rationale: "Interpreting assessments and designing treatment belong to the supervisor’s scope of practice."
- id: rbt-f2-q04
  level: analyze
  vignette: "Torvald has spent three years as an RBT teaching play skills to toddlers. His agency wants him to start on Monday with a 30-year-old who has severe self-injury. A BCBA has written the plan."
  stem: "How does this assignment stand?"
  options:
    - {text: "Within both his scope of practice and his competence", whyWrong: "Three years with toddlers’ play did not train him for an adult’s severe self-injury."}
    - {text: "Outside both his scope of practice and his competence", whyWrong: "Carrying out a BCBA’s plan is a technician’s job at any client age or severity."}
    - {text: "Within his scope of practice, but outside his competence", correct: true}
    - {text: "Outside his scope of practice, but within his competence", whyWrong: "This reverses the terms. The credential covers the work, and it is his own training that falls short."}
  rationale: "Scope of practice belongs to the credential, and any RBT may run a supervisor’s plan. Competence is personal, so he needs training and a check before he starts."
- id: rbt-f2-q05
  level: apply
  vignette: "A principal is impressed with an RBT’s work. He asks her to write a short behavior plan for another student, who is not a client. He offers to sign it himself."
  stem: "Which reply is best?"
  options:
    - {text: "“No, writing a plan is not something that an RBT does.”", correct: true}
    - {text: "“Not until the student’s parents have consented.”", whyWrong: "Consent cannot extend a technician’s scope of practice."}
    - {text: "“Not before I have collected a week of ABC data.”", whyWrong: "That adds an independent assessment of a nonclient to the problem."}
    - {text: "“I can adapt the plan that my BCBA wrote for my client.”", whyWrong: "Adapting a plan is still designing one, and it misuses a client’s document."}
  rationale: "Plan design is outside the role, whoever signs. She declines and lets her supervisor know about the request."
- id: rbt-f2-q06
  level: apply
  stem: "An RBT earns a workshop certificate in video modeling, and her BCBA scores her role-play of it at 100%. She now teaches Dario handwashing with gestural prompts. Which step remains before she may use the videos with him?"
  options:
    - {text: "Having it added to her scope of practice", whyWrong: "Scope of practice changes only with a different credential, and hers already covers running teaching procedures."}
    - {text: "Shadowing a coworker who uses the method", whyWrong: "Watching someone else shows less than the role-play that she has already passed."}
    - {text: "Logging her professional development", whyWrong: "A record of the workshop documents her learning and has no bearing on how Dario is taught."}
    - {text: "Having the teaching protocol rewritten", correct: true}
  rationale: "The role-play showed her competence, but Dario’s program still calls for gestural prompts. A method from a workshop reaches a client only when the supervisor writes it into his plan."
- id: rbt-f2-q07
  level: recall
  stem: "Which term means the procedures and populations that one particular person has been trained to handle well?"
  options:
    - {text: "Scope of practice", whyWrong: "That is the same for everyone who holds a credential."}
    - {text: "Procedural integrity", whyWrong: "That measures how closely a plan was followed."}
    - {text: "Scope of competence", correct: true}
    - {text: "Clinical direction", whyWrong: "That is a supervisor’s guidance on a case."}
  rationale: "Competence is individual and grows through training and supervised practice."
- id: rbt-f2-q08
  level: analyze
  vignette: "Last month, an RBT was observed and approved on Imogen’s picture-matching program. Today the written program moves from animal pictures to vehicle pictures. The teaching steps are the same."
  stem: "What does the RBT need before running it?"
  options:
    - {text: "Another competency check", whyWrong: "She has already demonstrated these very steps."}
    - {text: "Only the new materials", correct: true}
    - {text: "A model from her supervisor", whyWrong: "There is no new technique to be shown."}
    - {text: "Fresh consent from the parents", whyWrong: "Moving to the next set within an agreed program is not a new treatment."}
  rationale: "Demonstrated competence covers a procedure, so new targets within it need no retraining."
- id: rbt-f2-q09
  level: apply
  vignette: "An RBT has a bachelor’s degree in psychology. A client’s mother describes having panic attacks and asks him to teach her some coping techniques after sessions."
  stem: "What should he do?"
  options:
    - {text: "Teach them once his supervisor has trained him", whyWrong: "Training cannot bring psychotherapy into a technician’s scope of practice."}
    - {text: "Suggest that she see a doctor or counselor", correct: true}
    - {text: "Ask the BCBA to add them to parent training", whyWrong: "Parent training serves the child’s program and is not treatment for a parent’s panic."}
    - {text: "Have her take ABC data on the attacks first", whyWrong: "That begins an assessment of someone who is not his client."}
  rationale: "Treating a parent’s mental health is beyond the RBT role. He can respond kindly and point her toward qualified help."
- id: rbt-f2-q10
  level: apply
  figure: {type: table, title: "Skill checks (pass: 90% twice in a row)", alt: "Three checks per skill. Shaping: 90, 80, 95. Chaining: 70, 90, 95. Time-out: 75, 85, 100. Token system: 85, 85, 85.", columns: ["Skill", "Check 1", "Check 2", "Check 3"], rows: [["Shaping", "90%", "80%", "95%"], ["Chaining", "70%", "90%", "95%"], ["Time-out", "75%", "85%", "100%"], ["Token system", "85%", "85%", "85%"]]}
  stem: "A supervisor approves a technician for a procedure after two checks in a row at 90% or higher. Which procedure meets that standard?"
  options:
    - {text: "Shaping", whyWrong: "Its two passing scores are separated by an 80%."}
    - {text: "Time-out", whyWrong: "It has the highest single score, but just one passing check."}
    - {text: "Token system", whyWrong: "Its scores are steady and all below the standard."}
    - {text: "Chaining", correct: true}
  rationale: "Checks 2 and 3 for chaining, at 90% and 95%, are the only consecutive passes."
