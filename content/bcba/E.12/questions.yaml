- id: bcba-e12-q01
  level: analyze
  vignette: "A BCBA is certified and holds a license in the state where she lives, which allows telehealth. A client’s family moves permanently to another state that also licenses behavior analysts. They ask her to continue parent coaching by video, and their insurer is willing to pay."
  stem: "What must she establish before continuing?"
  options:
    - {text: "That her own state’s license permits services by video", whyWrong: "Her own state already allows telehealth, and its license cannot authorize practice in another state."}
    - {text: "That the insurer’s approval has been confirmed in writing", whyWrong: "Willingness to pay is not legal permission to practice."}
    - {text: "That she is authorized to practice in the family’s new state", correct: true}
    - {text: "That her national certification is in good standing", whyWrong: "Certification does not replace a license where one is required."}
  rationale: "Telehealth is generally regulated where the client is, so she needs that state’s license or an exemption under its law."
- id: bcba-e12-q02
  level: analyze
  vignette: "A 7-year-old with loop-shaped bruises tells a BCBA that his uncle hit him, and a minute later says that he fell. He has made up stories before. The BCBA is a mandated reporter, and her director offers to look into the matter."
  stem: "What should the BCBA do?"
  options:
    - {text: "Ask the child open-ended questions to settle which account is true", whyWrong: "Investigation belongs to the authorities, and the marks and his first statement already justify suspicion."}
    - {text: "Give the director a written, objective record to follow up", whyWrong: "A record is needed, but an internal inquiry cannot take over or postpone her duty."}
    - {text: "Get a release from the parents and then file a report", whyWrong: "A disclosure that the law requires needs no consent, and asking could endanger him."}
    - {text: "Call child protective services with what she has", correct: true}
  rationale: "The duty to report is personal and is triggered by reasonable suspicion, not by proof or a manager’s approval."
- id: bcba-e12-q03
  level: apply
  vignette: "On March 3, a BCBA receives a formal reprimand and a fine from her state licensing board. She believes that the decision is wrong and files an appeal, which will be heard in September. Her certification renews in December."
  stem: "What is her deadline for telling the certification board?"
  options:
    - {text: "30 days after the March notice", correct: true}
    - {text: "30 days after the appeal is decided", whyWrong: "The length is right, but the period starts when she learns of the discipline, whatever its outcome."}
    - {text: "10 days after the March notice", whyWrong: "The starting point is right, but the board allows 30 days."}
    - {text: "10 days after the appeal is decided", whyWrong: "An appeal does not pause the duty, and by September the report would be months late."}
  rationale: "Discipline by a licensing board is self-reported within 30 days of learning of it, without waiting for an appeal."
- id: bcba-e12-q04
  level: analyze
  vignette: "A BCBA is also a trained and credentialed yoga teacher. At a parent’s request, she would like to spend the last 20 minutes of each visit leading the client in yoga, which is no part of the behavior plan. The insurer has authorized the visits as behavioral services."
  stem: "What does the code require?"
  options:
    - {text: "Adding the nonbehavioral disclaimer to each claim", whyWrong: "The disclaimer belongs beside descriptions of the service and does not make it billable as behavior analysis."}
    - {text: "Collecting data on the yoga in order to bill for it", whyWrong: "Measuring an activity does not turn it into the service that was authorized."}
    - {text: "Leaving those minutes off the behavioral claims", correct: true}
    - {text: "Giving up yoga teaching while she is certified", whyWrong: "Analysts may offer other services for which they are qualified if they keep them separate."}
  rationale: "Claims must show what was delivered. Nonbehavioral services are neither provided nor billed under an authorization for behavioral ones."
- id: bcba-e12-q05
  level: apply
  stem: "The certification board requires supervision for at least 5% of an RBT’s service hours. A funder’s contract requires 10% for its members. An RBT works 120 hours this month, all with that funder’s members. What is the least supervision that satisfies both, if the same hours count for each?"
  options:
    - {text: "6 hours", whyWrong: "This is 5% of 120, which meets the board’s rule but breaks the contract."}
    - {text: "9 hours", whyWrong: "This averages the two rules, and the funder’s minimum is still unmet."}
    - {text: "18 hours", whyWrong: "This adds the two minimums, though the same hours count toward both."}
    - {text: "12 hours", correct: true}
  rationale: "When requirements differ, meeting the stricter one satisfies both: 10% of 120 is 12 hours."
- id: bcba-e12-q06
  level: analyze
  vignette: "Thaddeus, who has autism, turned 18 last month. No court has appointed a guardian, and he has signed nothing giving anyone authority to act for him. His mother, who holds the insurance policy, has always signed his treatment plans. A revised plan is ready."
  stem: "Whose consent does the BCBA need?"
  options:
    - {text: "His own", correct: true}
    - {text: "His mother’s, with his assent", whyWrong: "That arrangement ended when he became a legal adult with no guardian."}
    - {text: "His and his mother’s jointly", whyWrong: "Holding the policy gives her no authority over his treatment."}
    - {text: "A court-appointed advocate’s", whyWrong: "Adults are presumed able to decide; a diagnosis does not call for a substitute."}
  rationale: "At the age of majority, the right to consent passes to the client unless a legal process assigns it to someone else."
- id: bcba-e12-q07
  level: apply
  stem: "A school decides to expel a student who has an IEP after he damages a classroom. Under IDEA, what must the team determine within 10 school days of that decision?"
  options:
    - {text: "Whether he still meets the criteria for special education services", whyWrong: "Eligibility is not reopened because of a disciplinary incident."}
    - {text: "Whether the conduct arose from his disability or a failure to follow the IEP", correct: true}
    - {text: "Whether a functional analysis has confirmed the behavior’s function", whyWrong: "The law may call for a functional assessment, but it does not require an experimental analysis."}
    - {text: "Whether students without disabilities have been expelled for the same act", whyWrong: "Equal punishment of peers does not remove his procedural protections."}
  rationale: "A disciplinary change of placement requires a manifestation determination, which asks about the disability and the implementation of the IEP."
- id: bcba-e12-q08
  level: apply
  vignette: "A newly hired BCBA has met every state requirement to practice. An insurer has approved 20 hours a week for her client. It pays the claims for sessions led by her colleague but rejects identical claims for sessions that she led."
  stem: "Which requirement is most likely unmet?"
  options:
    - {text: "Certification", whyWrong: "As a BCBA she already holds the board’s credential."}
    - {text: "Prior authorization", whyWrong: "The hours were approved in advance, and the colleague’s claims are paid under that approval."}
    - {text: "Medical necessity", whyWrong: "The client’s need is the same whichever analyst leads the session."}
    - {text: "Credentialing", correct: true}
  rationale: "A funder approves each provider in a step of its own. Until it has approved her, she must not get around the problem by billing under the colleague’s name."
- id: bcba-e12-q09
  level: analyze
  vignette: "A BCBA plans to assign her clinic’s clients at random to two common prompting methods, in order to publish the comparison. All of the families have consented to treatment, and either method would be acceptable care."
  stem: "What does she need before starting?"
  options:
    - {text: "Approval by a research review committee and consent to the research", correct: true}
    - {text: "Consent to the research, with committee review before submission", whyWrong: "Review protects participants only if it comes before the study."}
    - {text: "The director’s approval and removal of names from the data", whyWrong: "Neither step replaces independent review or the families’ agreement to take part."}
    - {text: "Nothing further, since both methods are accepted treatments", whyWrong: "Assigning clients in order to produce general knowledge is research, however ordinary the methods."}
  rationale: "A planned study needs prior formal review and its own informed consent, separate from consent to services."
- id: bcba-e12-q10
  level: apply
  stem: "A BCBA’s assessment supports 25 hours a week. The insurer authorizes 10. What is the most appropriate response?"
  options:
    - {text: "Amend the recommendation to match the authorization", whyWrong: "A recommendation should reflect assessed need, not the funder’s decision."}
    - {text: "Hold services until the effective dosage is approved", whyWrong: "The client would go without help that is available now."}
    - {text: "Start at 10 hours and contest the decision", correct: true}
    - {text: "Refer the family elsewhere for lack of funding", whyWrong: "Funding has been limited, not ended, and another provider would face the same limit."}
  rationale: "The analyst works within the authorization, is open about its limits and advocates for the level of service that the data support."
- id: bcba-e12-q11
  level: recall
  stem: "What does a state license give a behavior analyst that board certification does not?"
  options:
    - {text: "Membership in the networks of the state’s insurers", whyWrong: "Each funder decides that through its own credentialing."}
    - {text: "Legal authority to practice in that jurisdiction", correct: true}
    - {text: "The right to practice in other licensing states", whyWrong: "Each state sets its own requirements."}
    - {text: "Proof of competence with any client population", whyWrong: "No credential establishes competence in every area."}
  rationale: "Licensure is a government’s permission to practice. Certification is a private credential, often used as a qualification for the license."
- id: bcba-e12-q12
  level: apply
  vignette: "A district’s consulting BCBA concludes that a student no longer needs the one-to-one aide listed in his IEP. The data are strong, and the teacher and principal agree."
  stem: "What should happen next?"
  options:
    - {text: "The aide is faded and the parents get weekly data", whyWrong: "Informing parents afterward denies them their part in the decision."}
    - {text: "The proposal goes to the IEP team, including his parents", correct: true}
    - {text: "The principal approves the change in a written memo", whyWrong: "An administrator cannot alter IEP services alone."}
    - {text: "A month’s trial without the aide precedes any meeting", whyWrong: "Even a trial would fail to deliver a service that the IEP requires."}
  rationale: "Services in an IEP are legally binding and are changed through the IEP process, with the parents taking part."
