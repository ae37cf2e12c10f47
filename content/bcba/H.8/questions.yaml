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
    - {text: "A recommendation to go back to the earlier dose", whyWrong: "Choosing a dose is outside an analyst’s scope of practice."}
    - {text: "A complete set of the raw data sheets from this year", whyWrong: "The relevant pattern would be buried, along with more information than is needed."}
    - {text: "A graph of daytime sleep with the dose change marked", correct: true}
    - {text: "A review of studies on less sedating medications", whyWrong: "This advises on drug selection and omits the client’s own data."}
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
    - {text: "Start the cushion and the reinforcement plan together", whyWrong: "Any improvement could be credited to either, so the disagreement would remain."}
    - {text: "Circulate the studies that found no effect of cushions", whyWrong: "Selecting one side of a mixed literature does not show what happens for this student."}
    - {text: "Use the cushion for a month, then ask for impressions", whyWrong: "With no comparison or direct measure, each person is likely to see what he or she expected."}
    - {text: "Measure work on days with and without the cushion", correct: true}
  rationale: "A simple comparison with an agreed measure lets the client’s data resolve a professional disagreement."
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
  stem: "A client’s new private speech therapist, from another agency, phones to ask for the behavior plan so that their work will match. The file has no release for her. What should the analyst do first?"
  options:
    - {text: "Send the plan with the name removed", whyWrong: "The therapist knows whose plan it is, so removing the name protects nothing."}
    - {text: "Summarize the plan over the phone", whyWrong: "A spoken disclosure is still a disclosure."}
    - {text: "Get the guardian’s written permission", correct: true}
    - {text: "Verify the therapist’s state license", whyWrong: "Being licensed does not entitle her to a client’s records."}
  rationale: "Coordination with an outside provider is valuable, but sharing confidential information requires consent."
- id: bcba-h8-q07
  level: analyze
  vignette: "An analyst has been teaching Elspeth to sign for a break. She learns that the school’s speech-language pathologist is teaching a device button for the same message, and that each setting honors just its own form. Elspeth is using neither, and releases are on file."
  stem: "What is the best next step?"
  options:
    - {text: "Ask the parents which professional to follow", whyWrong: "Their input matters, but this leaves them to referee a conflict that the professionals have not discussed."}
    - {text: "Send the school a protocol for teaching the sign", whyWrong: "This assumes that the analyst’s form should win and ignores the colleague’s expertise."}
    - {text: "Add cues to show which form works in each place", whyWrong: "This makes a struggling learner carry the burden of the adults’ inconsistency."}
    - {text: "Work out one approach with the pathologist", correct: true}
  rationale: "Conflicting procedures should be resolved directly between the providers, with the learner’s performance and the family’s preferences as the guide."
- id: bcba-h8-q08
  level: apply
  stem: "An analyst is explaining an escape function to a grandfather with no training in behavior analysis. Which wording is both accurate and accessible?"
  options:
    - {text: "“Yelling has worked to get her out of chores.”", correct: true}
    - {text: "“Yelling is negatively reinforced by task removal.”", whyWrong: "This is accurate, but he may well hear “negatively” as meaning punishment."}
    - {text: "“Yelling is her way of showing you who is in charge.”", whyWrong: "This is plain but substitutes a motive that the assessment did not find."}
    - {text: "“Yelling comes from her low tolerance for frustration.”", whyWrong: "This names a trait and omits the consequence that he could change."}
  rationale: "Good translation drops the jargon and keeps the relation between the behavior and its consequence."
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
    - {text: "Support her continued attendance at the group", correct: true}
    - {text: "Review the evidence on music therapy with them", whyWrong: "They are making no treatment claim that needs correcting."}
    - {text: "Suggest pausing the group to test its effect", whyWrong: "No decision depends on the result, and she would lose something that she loves."}
    - {text: "Ask the therapist to adopt the behavior plan", whyWrong: "No problem in the group has been reported."}
  rationale: "A safe activity that does not interfere with treatment or replace it gives the analyst nothing to challenge."
- id: bcba-h8-q11
  level: analyze
  vignette: "At a team meeting, a consultant suggests wrapping a small child tightly in a heavy blanket, face covered, until tantrums end. Staff plan to start that afternoon. The analyst has worked hard to build a good relationship with this consultant."
  stem: "What should the analyst do?"
  options:
    - {text: "Propose a one-week trial with data", whyWrong: "A trial suits safe procedures, and this one could suffocate the child."}
    - {text: "Discuss it privately later in the week", whyWrong: "Tact would come too late, as staff begin that afternoon."}
    - {text: "Review the literature before commenting", whyWrong: "The danger is evident now and does not depend on evidence of efficacy."}
    - {text: "State an objection before the meeting ends", correct: true}
  rationale: "Safety is the first question about any proposal. An imminent risk is raised at once, whatever the cost to harmony."
- id: bcba-h8-q12
  level: apply
  vignette: "An analyst’s assessment points to labeling and matching as Idunn’s next targets. Her parents say that what they need most is to get her into a car seat without a 30-minute struggle. There are hours for just two programs."
  stem: "How should the analyst proceed?"
  options:
    - {text: "Explain why the assessed skills come first", whyWrong: "Neither skill is a prerequisite for riding safely, and the family’s need is pressing."}
    - {text: "Make the car seat one of the programs", correct: true}
    - {text: "Use pictures of cars in the labeling program", whyWrong: "This nods to their concern and does nothing about the struggle."}
    - {text: "Offer to revisit travel at the six-month review", whyWrong: "A daily safety problem would go unaddressed for half a year."}
  rationale: "Caregivers share in choosing goals. A priority that affects safety and daily life belongs in the plan."
- id: bcba-h8-q13
  level: apply
  stem: "A school team agrees warmly on next steps at each monthly meeting, but by the next one, members each thought that someone else was handling them. What should the analyst suggest?"
  options:
    - {text: "Meeting every two weeks instead", whyWrong: "More meetings would produce more tasks that belong to no one."}
    - {text: "Voting formally on each decision", whyWrong: "The team already agrees on what should be done."}
    - {text: "Naming one person to own each task", correct: true}
    - {text: "Reviewing the rationale for the plan", whyWrong: "Members support the plan and are just unsure who is to act."}
  rationale: "The failure is one of unclear responsibility. Each action needs a named person and a date."
- id: bcba-h8-q14
  level: apply
  vignette: "A team meets to choose a job placement goal for Lucan, 23, who makes his own legal decisions and communicates by typing. His mother favors a library, and his job coach favors a warehouse. Lucan was not invited."
  stem: "What should the analyst recommend?"
  options:
    - {text: "Following his mother’s preference", whyWrong: "She knows him well, but the decision is his."}
    - {text: "Comparing his work rate at both sites", whyWrong: "Productivity does not reveal what he wants, which may be neither."}
    - {text: "Agreeing on a site for him to approve", whyWrong: "Signing off on others’ choice is not taking part in making it."}
    - {text: "Meeting again with Lucan taking part", correct: true}
  rationale: "The client is the central member of the team. An adult who can state his preferences should help to set his own goals."
- id: bcba-h8-q15
  level: analyze
  vignette: "Zubin’s parents follow his mealtime plan, but his grandmother, who feeds him every weekday, gives him sweets when he cries. She lives in the home and is its respected authority on child care. She has never been part of a planning meeting."
  stem: "Which step is most likely to improve consistency?"
  options:
    - {text: "Coaching the parents to correct her mistakes", whyWrong: "This sets them against the family’s authority over a plan that she had no voice in."}
    - {text: "Leaving her a simplified copy of the plan", whyWrong: "A handout assumes that she agrees and merely lacks information."}
    - {text: "Reworking mealtimes with the grandmother", correct: true}
    - {text: "Running the plan at weekend meals alone", whyWrong: "Crying would still be reinforced five days a week."}
  rationale: "People who carry out or influence a routine need a part in designing it. Her concerns and her standing both affect whether the plan is used."
- id: bcba-h8-q16
  level: apply
  stem: "A child will move from a clinic to a public kindergarten in two months, and her parents have consented to full coordination. Which step will best carry her supports over?"
  options:
    - {text: "Trying out the plan with her new teacher beforehand", correct: true}
    - {text: "Mailing a detailed discharge report on her last day", whyWrong: "A report gives the school no time to practice or adapt anything."}
    - {text: "Asking the school to adopt the clinic’s protocol unchanged", whyWrong: "A one-to-one protocol may be unworkable in a classroom."}
    - {text: "Offering to consult if problems appear in the fall", whyWrong: "This waits for a relapse that planning could prevent."}
  rationale: "Working with the receiving team before the move lets them learn the plan and fit it to their setting."
