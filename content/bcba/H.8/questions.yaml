- id: bcba-h8-q01
  level: analyze
  vignette: "An occupational therapist recommends swinging for Tobiah, who enjoys it. Staff take him from his desk to the swing whenever he hits. His hitting is maintained by escape and has increased."
  stem: "What should the analyst propose to the therapist?"
  options:
    - {text: "Giving swing time on a clock-based schedule", correct: true}
    - {text: "Removing the swing from his school day", whyWrong: "The harm comes from the timing, so there is no need to take away something he enjoys."}
    - {text: "Shortening the swinging that follows a hit", whyWrong: "A briefer escape would still depend on hitting."}
    - {text: "Offering a quiet walk after a hit instead", whyWrong: "A walk removes the work just as the swing does."}
  rationale: "Giving the activity independently of hitting keeps the colleague’s recommendation and removes the contingency that strengthens the behavior."
- id: bcba-h8-q02
  level: apply
  vignette: "Since a dose increase, Mr. Szabo has been falling asleep during his day program. His guardian has authorized communication with his psychiatrist, who will see him this week."
  stem: "What should the analyst send to the psychiatrist?"
  options:
    - {text: "A graph of daytime sleep with a suggested lower dose", whyWrong: "Choosing a dose is outside an analyst’s scope of practice."}
    - {text: "A report of a functional relation between dose and sleep", whyWrong: "One before-and-after change shows a correlation and cannot establish a cause."}
    - {text: "A chart of his daily naps with a line at the increase", correct: true}
    - {text: "A summary of staff ratings of his drowsiness since the increase", whyWrong: "Impressions with no earlier comparison are weaker than a direct measure across the change."}
  rationale: "The analyst’s contribution is clear, objective data related to the medication change. The prescriber decides what to do about it."
- id: bcba-h8-q03
  level: apply
  stem: "In an early intervention program, one home visitor carries out speech, motor and behavioral strategies after being coached by each specialist. Which team model is this?"
  options:
    - {text: "Transdisciplinary team", correct: true}
    - {text: "Interdisciplinary team", whyWrong: "Members would plan together, but each would still deliver his or her own services."}
    - {text: "Multidisciplinary team", whyWrong: "Each specialist would assess and treat separately."}
    - {text: "Peer review committee", whyWrong: "That body evaluates plans and does not deliver services."}
  rationale: "Specialists handing parts of their roles to one primary provider is the mark of a transdisciplinary team."
- id: bcba-h8-q04
  level: analyze
  vignette: "A teacher believes that a wobble cushion keeps Amaru on task, and the analyst doubts it. The cushion is safe, but the team must decide whether to rely on it or begin a reinforcement plan. Published findings are mixed."
  stem: "What is the most useful proposal?"
  options:
    - {text: "Measure his work for two weeks before and after adding the cushion", whyWrong: "A single before-and-after comparison leaves other changes over time as explanations."}
    - {text: "Measure his work on days when he does and does not choose the cushion", whyWrong: "Whatever leads him to choose it could also affect his work."}
    - {text: "Measure his work against that of classmates with no cushion", whyWrong: "Students differ in many ways besides their seats."}
    - {text: "Measure his work with the cushion assigned to random days", correct: true}
  rationale: "Alternating the conditions by plan, with an agreed measure, lets the client’s data resolve a professional disagreement."
- id: bcba-h8-q05
  level: apply
  vignette: "Ms. Oyelaran ran her son’s morning routine plan perfectly in training and said that she liked it. Three weeks later she mentions, with embarrassment, that she has used it twice."
  stem: "What should the analyst do first?"
  options:
    - {text: "Model and rehearse the plan with her again", whyWrong: "She performed it perfectly, so a lack of skill is not the likely barrier."}
    - {text: "Have her walk through a typical morning", correct: true}
    - {text: "Explain why consistency matters for her son", whyWrong: "Her embarrassment suggests that she knows, and the obstacle would remain unknown."}
    - {text: "Offer to have a technician run the routine", whyWrong: "This replaces her before anyone has learned what gets in her way."}
  rationale: "Low adherence has causes in the caregiver’s environment. Identifying them comes before choosing a remedy."
- id: bcba-h8-q06
  level: apply
  stem: "A child’s new speech therapist, from another agency, asks for the behavior plan so that their work will match. The file holds just the consent to services that was signed at intake. What should the analyst do first?"
  options:
    - {text: "Get a signed confidentiality pledge from the therapist", whyWrong: "Her promise cannot stand in for the guardian’s permission."}
    - {text: "Send just the sections on communication", whyWrong: "Limiting a disclosure is good practice, but even a part needs consent."}
    - {text: "Get a further signature from the guardian", correct: true}
    - {text: "Get the child’s assent and record the disclosure", whyWrong: "Assent matters, but a child cannot authorize the release of records."}
  rationale: "Consent to services is not consent to disclosure. Sharing a plan with an outside provider needs the guardian’s permission."
- id: bcba-h8-q07
  level: analyze
  vignette: "An analyst has been teaching Elspeth to sign for a break, while the school’s speech-language pathologist has separately been teaching a device button. Elspeth uses neither. With releases on file, the two now agree on one form and on shared goals. Each will go on delivering her own services."
  stem: "How has their way of working changed?"
  options:
    - {text: "From interdisciplinary to multidisciplinary", whyWrong: "This is reversed: working separately came first, and joint planning second."}
    - {text: "From multidisciplinary to transdisciplinary", whyWrong: "One of them would have to hand part of her role to the other."}
    - {text: "From interdisciplinary to transdisciplinary", whyWrong: "They had no shared plan at the start, and neither is releasing her role now."}
    - {text: "From multidisciplinary to interdisciplinary", correct: true}
  rationale: "Separate treatment is multidisciplinary and can produce conflicting procedures. Planning together while keeping one’s own role is interdisciplinary."
- id: bcba-h8-q08
  level: apply
  stem: "An assessment shows that a girl’s yelling is maintained by social negative reinforcement. Which wording explains this to her grandfather both plainly and accurately?"
  options:
    - {text: "“Yelling has worked to get people to back off.”", correct: true}
    - {text: "“Yelling gets a reaction, and even a scolding counts.”", whyWrong: "A scolding is unpleasant, but it is added attention, so this describes positive reinforcement."}
    - {text: "“Yelling relieves a tension that builds up inside her.”", whyWrong: "Relief that needs no other person would be automatic, and the finding was social."}
    - {text: "“Yelling is how she shows us that she is overwhelmed.”", whyWrong: "This names a feeling and omits the consequence that he could change."}
  rationale: "Good translation drops the jargon and keeps the relation between behavior and consequence. Here, other people remove something when she yells."
- id: bcba-h8-q09
  level: apply
  stem: "During a self-feeding program, an analyst notices that a client coughs and sounds gurgly after most sips. Along with the physician, whose input is most needed before drinking trials go on?"
  options:
    - {text: "A registered dietitian", whyWrong: "A dietitian advises on what is consumed and does not evaluate the swallow itself."}
    - {text: "A speech-language pathologist", correct: true}
    - {text: "A more experienced behavior analyst", whyWrong: "Seniority does not bring swallowing within the profession’s scope."}
    - {text: "A clinical psychologist", whyWrong: "The signs point to liquid entering the airway and not to fear of drinking."}
  rationale: "Coughing and a wet voice after drinking suggest a swallowing problem, which speech-language pathologists are trained to evaluate."
- id: bcba-h8-q10
  level: analyze
  vignette: "Parents mention that their daughter Thessaly attends a Saturday music group run by a music therapist. She loves it, it takes no time from other services, and they see it as recreation. She is progressing on all of her goals."
  stem: "How should the analyst respond?"
  options:
    - {text: "Take no action about the group", correct: true}
    - {text: "Review the evidence on music therapy with them", whyWrong: "They are making no treatment claim that needs correcting."}
    - {text: "Offer to measure the group’s effect on her goals", whyWrong: "It is not meant to serve her goals, and no decision depends on the result."}
    - {text: "Seek a release to align the two treatment plans", whyWrong: "The group is a pastime with no treatment plan, and no problem there has been reported."}
  rationale: "A safe activity that does not interfere with treatment or replace it gives the analyst nothing to challenge."
- id: bcba-h8-q11
  level: analyze
  vignette: "A consultant on a child’s team suggests adding ten minutes a day of a listening program next term. The analyst has never heard of the program and knows nothing about it beyond having confirmed that it is safe."
  stem: "What should the analyst do next?"
  options:
    - {text: "Propose an experiment comparing it with the current plan", whyWrong: "A test may come later, but she does not yet know what the program claims or whether anything is in dispute."}
    - {text: "Advise the family that it is not evidence-based", whyWrong: "Being unfamiliar to her does not show that it lacks support."}
    - {text: "Defer to the consultant, as it is outside her scope", whyWrong: "She need not deliver the program in order to judge how it bears on her client’s progress."}
    - {text: "Read about the program and restate it in behavioral terms", correct: true}
  rationale: "Safety is the first question about a nonbehavioral recommendation. The next step is to understand it, before judging whether it interferes or needs a test."
- id: bcba-h8-q12
  level: apply
  vignette: "An analyst’s assessment points to labeling and matching as Idunn’s next targets. Her parents ask for help with a daily 30-minute struggle over the car seat, for which medical and seating causes have been ruled out. There are hours for just two programs."
  stem: "How should the analyst proceed?"
  options:
    - {text: "Teach matching first, to prepare for a pictured car routine", whyWrong: "Riding safely can be taught without pictures, and the family’s need is pressing."}
    - {text: "Drop one assessed target to make room for the car seat struggle", correct: true}
    - {text: "Refer the car routine to an occupational therapist", whyWrong: "Seating causes have been ruled out, and the behavior is within the analyst’s own scope."}
    - {text: "Keep both targets and share written tips on the car routine", whyWrong: "General tips with no assessment or coaching leave a daily safety problem to the parents."}
  rationale: "Caregivers share in choosing goals. A priority that affects safety and daily life belongs in the plan."
- id: bcba-h8-q13
  level: apply
  stem: "Which event on a school team is an example of role release?"
  options:
    - {text: "The analyst refers a swallowing concern to a speech-language pathologist", whyWrong: "A referral sends a problem to the profession that already owns it."}
    - {text: "The analyst leaves the team after handing her cases to another analyst", whyWrong: "That is a transfer within one profession, with no sharing across fields."}
    - {text: "A speech-language pathologist coaches the analyst to run her device lessons", correct: true}
    - {text: "A parent signs a form that lets the analyst share records with a tutor", whyWrong: "That is a release of information, and each provider keeps the same tasks."}
  rationale: "In role release, a professional hands some of her own tasks to a teammate from another field, with training and continued support."
- id: bcba-h8-q14
  level: apply
  vignette: "A team meets to choose a job placement goal for Lucan, 23, who has no guardian and converses by typing. His mother favors a library, and his job coach favors a warehouse. They and the analyst are the ones present."
  stem: "What should the analyst recommend?"
  options:
    - {text: "Running a preference assessment with tasks from both sites", whyWrong: "This limits him to other people’s two ideas, when he can say what he wants."}
    - {text: "Choosing a site now and seeking his assent", whyWrong: "The decision is his to make, and signing off on others’ choice is not making it."}
    - {text: "Comparing his indices of happiness on trial shifts", whyWrong: "Such indices serve people who cannot report a preference, and he can."}
    - {text: "Putting off the choice until he can join them", correct: true}
  rationale: "The client is the central member of the team. An adult who can state his preferences should help to set his own goals."
- id: bcba-h8-q15
  level: analyze
  vignette: "Zubin’s parents follow the mealtime plan that they wrote with the analyst. His grandmother, the home’s authority on child care, feeds him every weekday and gives him sweets when he cries. She can explain the plan and has demonstrated it correctly, but calls it unkind."
  stem: "Which step is most likely to improve consistency?"
  options:
    - {text: "Giving her behavioral skills training", whyWrong: "She has shown the skill, so more rehearsal would miss her objection."}
    - {text: "Showing her graphs of how sweets affect his crying", whyWrong: "She already understands the plan; her objection is to how it treats him."}
    - {text: "Reopening the design of the plan with her", correct: true}
    - {text: "Having the parents give her supportive feedback", whyWrong: "This sets them to monitor the family’s authority on a plan that she had no voice in."}
  rationale: "People who carry out or influence a routine need a part in designing it. Her concerns and her standing both affect whether the plan is used."
- id: bcba-h8-q16
  level: apply
  stem: "A child will move from a clinic to a public kindergarten in two months, and her parents have consented to full coordination. Which step will best carry her supports over?"
  options:
    - {text: "Having kindergarten staff alter and rehearse the plan now", correct: true}
    - {text: "Presenting the finished plan to the school team in her first week", whyWrong: "This informs the team but gives it no time to practice or adapt anything."}
    - {text: "Training her new teacher to run the one-to-one protocol exactly", whyWrong: "A protocol built for one-to-one staffing is unlikely to last in a classroom."}
    - {text: "Sending a step-by-step protocol with all her graphs", whyWrong: "Even a clear document supplies no practice and no check on fit."}
  rationale: "Working with the receiving team before the move lets them learn the plan and fit it to their setting."
