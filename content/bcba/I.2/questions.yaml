- id: bcba-i2-q01
  level: apply
  vignette: "A graduate student asks a BCBA at his agency to supervise his fieldwork, starting today. The BCBA meets the supervisor requirements, knows this kind of work and has time. The student has a session in an hour and hopes to count it."
  stem: "What must come before any hours are counted?"
  options:
    - {text: "A baseline assessment of his skills", whyWrong: "Assessment is an early supervision activity, but it takes place under the contract."}
    - {text: "A first observation with a client", whyWrong: "Observation is required during fieldwork, not as a condition of starting it."}
    - {text: "A signed supervision contract", correct: true}
    - {text: "A written list of his career goals", whyWrong: "Goals help to plan supervision but do not establish the relationship."}
  rationale: "Fieldwork begins once both parties have agreed in writing to its terms."
- id: bcba-i2-q02
  level: apply
  stem: "Which expectation for a trainee is stated most usefully?"
  options:
    - {text: "“Upload graphs with labeled axes and phase lines to our folder.”", whyWrong: "This gives a product and a standard but no deadline."}
    - {text: "“Upload graphs that pass our checklist by noon each Thursday.”", correct: true}
    - {text: "“Put in a full hour on your graphs by noon each Thursday.”", whyWrong: "Time spent says nothing about how good the graphs must be."}
    - {text: "“Understand each client’s trend before we meet on Thursday.”", whyWrong: "Understanding cannot be observed, so neither person could tell whether it was met."}
  rationale: "A clear expectation says what is to be done, how well and by when."
- id: bcba-i2-q03
  level: analyze
  vignette: "At the end of a month, a supervisor declines to sign for a trainee’s hours because two assignments were late. The trainee protests that she had no idea late work could cost her hours. Their contract lists the meeting schedule, fees, assignments and due dates."
  stem: "Which addition to the contract would most directly have prevented this dispute?"
  options:
    - {text: "The steps for ending supervision", whyWrong: "Neither person is trying to end the relationship."}
    - {text: "The rubric for grading her work", whyWrong: "The quality of the work was never in question."}
    - {text: "The method for logging hours", whyWrong: "They disagree about a consequence, not about how many hours were worked."}
    - {text: "The conditions for verifying hours", correct: true}
  rationale: "She knew the deadlines but not the consequence. A contract should state in measurable terms when the supervisor will and will not sign."
- id: bcba-i2-q04
  level: analyze
  vignette: "A BCBA meets the minimum supervision hours for each of her six trainees, though her written feedback is running three weeks late. Her director asks her to take two more, noting that a colleague supervises ten. No state or funder rule applies."
  stem: "Under the code, what decides whether she may accept?"
  options:
    - {text: "The board’s cap on trainees per supervisor", whyWrong: "The code sets no fixed number for supervisory volume."}
    - {text: "Her ability to keep meeting the required hours", whyWrong: "Minimum hours can be met while supervision fails, as her late feedback suggests."}
    - {text: "Her own judgment of how effectively she can supervise", correct: true}
    - {text: "The director’s written review of her workload", whyWrong: "The duty to assess capacity is hers, and she reports the result to her employer."}
  rationale: "Supervisory volume is whatever allows effective supervision. When she reaches that limit, she documents it and tells her employer."
- id: bcba-i2-q05
  level: apply
  stem: "A BCBA whose whole career has been in early intervention is asked to supervise a trainee whose fieldwork will be a factory safety program. What is the best response?"
  options:
    - {text: "Decline, as fieldwork must serve clients with disabilities", whyWrong: "Fieldwork clients need not have a disability, so a factory’s employees can qualify."}
    - {text: "Accept, as the same principles apply in every setting", whyWrong: "The principles are general, but she could not judge methods and risks that she has never met."}
    - {text: "Accept, as long as the contract discloses her background", whyWrong: "Disclosure does not create supervisory competence."}
    - {text: "Decline, as she lacks experience in that kind of work", correct: true}
  rationale: "Analysts supervise only within their own scope of competence."
- id: bcba-i2-q06
  level: analyze
  vignette: "A BCBA is short of time and would like a trainee to run a preference assessment alone tomorrow. The funder allows trainees to do so. The trainee earned an A in her assessment course and says that she feels ready, but the BCBA has never seen her run one."
  stem: "What does the BCBA need before delegating the task?"
  options:
    - {text: "A demonstration that she can perform it", correct: true}
    - {text: "A written protocol for her to follow", whyWrong: "A protocol supports performance but does not confirm it."}
    - {text: "Her signed acceptance of responsibility", whyWrong: "Accountability stays with the supervisor whatever the trainee signs."}
    - {text: "A plan to review her data afterward", whyWrong: "Data from a wrongly run assessment may look perfectly normal."}
  rationale: "Tasks are delegated only after the supervisor confirms competent performance. Grades and confidence are not that evidence."
- id: bcba-i2-q07
  level: apply
  stem: "An RBT will provide 100 service hours this month. Which plan meets the board’s minimum supervision requirements?"
  options:
    - {text: "A single 6-hour individual observation in the client’s home", whyWrong: "The hours are enough, but two contacts are required."}
    - {text: "A 3-hour individual observation plus a 2-hour live video meeting", correct: true}
    - {text: "A 2-hour individual observation plus a 2-hour meeting in the office", whyWrong: "Four hours is 4% of the service hours."}
    - {text: "A 3-hour individual observation plus two 1-hour phone calls", whyWrong: "Phone calls are not face-to-face, which leaves three hours and one contact."}
  rationale: "Five hours is 5% of 100, and the plan has two real-time, face-to-face contacts, including an individual one with observation."
- id: bcba-i2-q08
  level: apply
  vignette: "On her first visits, a newly assigned supervisor notices that a technician stiffens, stumbles over instructions and avoids her afterward. The technician’s last supervisor came by mainly to write people up. No client is at risk."
  stem: "What should the supervisor emphasize in the next few visits?"
  options:
    - {text: "Watching by camera so that the technician is not disturbed", whyWrong: "Staying out of sight gives the technician no new experience of being supervised."}
    - {text: "Building a friendship with the technician over shared lunches", whyWrong: "Friendship blurs the role and is not needed for rapport."}
    - {text: "Commenting specifically on what the technician does well", correct: true}
    - {text: "Holding off on visits until the technician asks for one", whyWrong: "This reinforces avoidance and leaves the work unsupervised."}
  rationale: "Supervisors have been paired with punishment for this technician. Pairing visits with earned, specific praise changes what observation signals."
- id: bcba-i2-q09
  level: apply
  stem: "A supervisor tells a technician privately, “Tokens came ten seconds late. He needs them within two to connect them with his answer.” She demonstrates two trials and leaves. What did her correction most need?"
  options:
    - {text: "A compliment before and after it", whyWrong: "Praise matters, but wrapping a correction in it does not teach the timing."}
    - {text: "A rationale for making the change", whyWrong: "She gave one: the learner must connect the token with his answer."}
    - {text: "A written summary to be signed", whyWrong: "A record shows that feedback was given and does not build the skill."}
    - {text: "A turn for the technician to try", correct: true}
  rationale: "Good correction describes the behavior, gives the reason, shows the alternative and ends in practice. She stopped before the practice."
- id: bcba-i2-q10
  level: analyze
  vignette: "In a trainee’s second week, her supervisor sees her interrupt a parent several times, although letting parents finish is one of their written expectations. The two are still building rapport. Her first progress review is in three weeks."
  stem: "What should the supervisor do?"
  options:
    - {text: "Praise her strengths for now, then raise it once trust has grown", whyWrong: "Rapport is built alongside honest feedback, and she would go on interrupting parents in the meantime."}
    - {text: "Correct her once the parent has left, then have her redo it", correct: true}
    - {text: "Model good listening at later visits, then invite her to reflect", whyWrong: "Unless she is told what she did, she may not notice what the model is meant to change."}
    - {text: "Track it for a pattern, then share the data at her review", whyWrong: "It has already happened several times, and three more weeks would let it become a habit."}
  rationale: "The expectation was stated, so correction is due now: prompt, private and ending in practice. A new relationship is no reason to hold back feedback that she could be using."
- id: bcba-i2-q11
  level: apply
  vignette: "Whenever a trainee is corrected, he explains at length why he did it his way, and the error often recurs. The supervisor’s feedback has been specific, private and mostly positive. They have never discussed how to respond to correction."
  stem: "What should the supervisor do?"
  options:
    - {text: "Teach the steps of receiving feedback through role-play", correct: true}
    - {text: "Send corrections in writing so that he cannot argue", whyWrong: "This avoids the behavior and leaves him without a skill that he will need."}
    - {text: "Add more praise before and after each correction", whyWrong: "The feedback is already mostly positive."}
    - {text: "Warn him that arguing may end his supervision", whyWrong: "A penalty is premature for an expectation that was never stated or taught."}
  rationale: "Receiving feedback is a set of behaviors that can be defined, modeled and practiced."
- id: bcba-i2-q12
  level: analyze
  vignette: "A supervisor ends each meeting by asking for feedback. Early on, trainees offered suggestions, and each time she courteously explained why her way was better. Now they say that everything is fine."
  stem: "Which change is most likely to restore honest feedback?"
  options:
    - {text: "Asking for feedback at the start of each meeting", whyWrong: "Moving the prompt does not change the consequence that suppressed their answers."}
    - {text: "Assuring them that she welcomes honest criticism", whyWrong: "Her words would conflict with their experience."}
    - {text: "Visibly adopting one of their earlier suggestions", correct: true}
    - {text: "Requiring one suggestion from each trainee weekly", whyWrong: "A quota would produce safe, empty comments."}
  rationale: "Giving feedback has met only rebuttal. It will return when it produces change."
- id: bcba-i2-q13
  level: apply
  vignette: "An independent BCBA agrees to supervise a trainee who works at a private school. The BCBA has no connection with the school. They have signed a contract, and the trainee offers to send videos of her lessons tomorrow."
  stem: "What must be arranged first?"
  options:
    - {text: "Permission from the school and the students’ guardians", correct: true}
    - {text: "An encrypted folder and a schedule for deleting videos", whyWrong: "Security matters once sharing is authorized, and it is not yet."}
    - {text: "A checklist and a criterion for scoring the lessons", whyWrong: "A scoring tool is useless until the BCBA may lawfully see the lessons."}
    - {text: "A confidentiality clause added to their own contract", whyWrong: "The two of them cannot grant each other access to students’ information."}
  rationale: "An outside supervisor needs the site’s agreement and client consent before observing or receiving client information."
- id: bcba-i2-q14
  level: apply
  stem: "A draft fieldwork contract covers responsibilities, objectives, when hours will not be signed for, termination, site permission and keeping records. What else does the board expect it to contain?"
  options:
    - {text: "The name of a backup supervisor for absences", whyWrong: "Coverage must be arranged when it is needed, but no substitute has to be named in the contract."}
    - {text: "An attestation that both will follow the code", correct: true}
    - {text: "Proof that each carries liability insurance", whyWrong: "Insurance may be prudent, yet it is not among the board’s contract elements."}
    - {text: "A target date for the certification exam", whyWrong: "The contract governs fieldwork, not when the trainee will be examined."}
  rationale: "Along with the elements in the draft, a supervision contract has all parties attest that they will adhere to the ethics code."
- id: bcba-i2-q15
  level: analyze
  vignette: "A BCBA confirmed that her trainee could score an assessment accurately and then assigned him to score one. He made an error, and it reached the funder in a report that she signed."
  stem: "Who is accountable for getting the report corrected?"
  options:
    - {text: "The trainee, since he had shown competence", whyWrong: "Confirmed competence made delegation proper but did not transfer accountability."}
    - {text: "The agency, as holder of the funder’s contract", whyWrong: "An agency’s obligations do not replace the certificant’s own."}
    - {text: "The funder’s reviewer, who accepted the report", whyWrong: "A reader is not responsible for a provider’s inaccurate submission."}
    - {text: "The BCBA, as supervisor of the work", correct: true}
  rationale: "Supervisors remain accountable for the professional activities that supervisees carry out under them."
- id: bcba-i2-q16
  level: recall
  stem: "For at least how long must a BCBA keep supervision documentation?"
  options:
    - {text: "Two years", whyWrong: "That is far shorter than the retention period; records may be audited much later."}
    - {text: "Five years", whyWrong: "Records destroyed at five years would be gone two years too soon."}
    - {text: "Seven years", correct: true}
    - {text: "Ten years", whyWrong: "Another law or contract might require this, but it is not the board’s minimum."}
  rationale: "Supervision records are retained for at least seven years, and longer if another rule requires it."
- id: bcba-i2-q17
  level: apply
  stem: "Which question is most likely to get a supervisor useful feedback from a new supervisee?"
  options:
    - {text: "“Do you feel safe and supported in our meetings?”", whyWrong: "A yes-or-no question from an evaluator invites a polite yes."}
    - {text: "“How are you feeling about supervision overall?”", whyWrong: "This is open but so broad that “fine” answers it."}
    - {text: "“Which of your skills would you like more feedback on?”", whyWrong: "This helps in choosing her goals and says little about the supervisor’s own behavior."}
    - {text: "“What should I do differently when I observe you?”", correct: true}
  rationale: "A specific, open question that assumes room for improvement makes honest answers easier."
- id: bcba-i2-q18
  level: analyze
  vignette: "A once talkative trainee has been brief and guarded since her supervisor corrected her sharply in front of a parent. She has rescheduled two meetings. The correction was accurate, and her clinical work remains good."
  stem: "What should the supervisor do first?"
  options:
    - {text: "Apologize for how she gave the correction", correct: true}
    - {text: "Restate the contract’s expectations in private", whyWrong: "This treats the avoidance as the trainee’s failing and ignores what evoked it."}
    - {text: "Suspend corrections while she rebuilds rapport", whyWrong: "This withholds teaching and leaves the incident unacknowledged."}
    - {text: "Set a shared goal for receiving feedback", whyWrong: "This places the problem in the trainee, when it lay in the sharp, public delivery."}
  rationale: "Avoidance after an aversive interaction signals a damaged relationship. The supervisor starts the repair by owning that part."
