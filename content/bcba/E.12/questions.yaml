- id: bcba-e12-q01
  level: analyze
  vignette: "A BCBA is certified and holds a license in the state where she lives. A client’s family moves permanently to another state that also licenses behavior analysts. They ask her to continue parent coaching by video, and their insurer is willing to pay."
  stem: "What must she establish before continuing?"
  options:
    - {text: "That her own state’s license permits services by video", whyWrong: "Her home license does not govern practice with a client located elsewhere."}
    - {text: "That the insurer’s approval has been confirmed in writing", whyWrong: "Willingness to pay is not legal permission to practice."}
    - {text: "That she is authorized to practice in the family’s new state", correct: true}
    - {text: "That her national certification is in good standing", whyWrong: "Certification does not replace a license where one is required."}
  rationale: "Telehealth is generally regulated where the client is, so she needs that state’s license or an exemption under its law."
- id: bcba-e12-q02
  level: analyze
  vignette: "A 7-year-old shows a BCBA loop-shaped bruises and says that his uncle hit him with a cord. The clinic director, who knows the family well, says that she will look into it and asks the BCBA to hold off. The BCBA is a mandated reporter."
  stem: "What should the BCBA do?"
  options:
    - {text: "Interview the child further to confirm the account", whyWrong: "Investigation belongs to the authorities, and reasonable suspicion already exists."}
    - {text: "Document the bruises and the director’s decision", whyWrong: "A record is needed, but a director cannot take over or postpone the duty."}
    - {text: "Ask the parents about it before deciding", whyWrong: "This delays the report and could put the child at greater risk."}
    - {text: "Report to child protective services now", correct: true}
  rationale: "The duty to report is personal and is triggered by reasonable suspicion, not by proof or a manager’s approval."
- id: bcba-e12-q03
  level: apply
  vignette: "On March 3, a BCBA receives a formal reprimand and a fine from her state licensing board. She believes that the decision is wrong and files an appeal, which will be heard in September. Her certification renews in December."
  stem: "When must she tell the certification board?"
  options:
    - {text: "Within 30 days of the March notice", correct: true}
    - {text: "Within 30 days of the ruling on her appeal", whyWrong: "The discipline is reportable when she learns of it, whatever happens later."}
    - {text: "On her December renewal application", whyWrong: "Renewal comes months after the reporting deadline."}
    - {text: "When the board asks her about it", whyWrong: "Self-reporting means that she starts the contact."}
  rationale: "Disciplinary action by a licensing board must be self-reported within 30 days, even if it is being contested."
- id: bcba-e12-q04
  level: analyze
  vignette: "A client’s authorization expired on June 30, and the renewal took effect on July 8. A technician delivered three needed sessions during the gap. Several authorized hours went unused in June, and the billing clerk suggests moving the sessions to those dates."
  stem: "What should the BCBA do?"
  options:
    - {text: "Use the June dates and explain the change in the clinical notes", whyWrong: "An internal note does not make a false claim accurate."}
    - {text: "Bill them as make-up sessions dated after the renewal", whyWrong: "Moving the dates forward is as false as moving them back."}
    - {text: "Seek retroactive approval for the sessions delivered in the gap", correct: true}
    - {text: "Use the June dates if the family confirms the sessions took place", whyWrong: "The family can confirm the service but cannot authorize misdating it."}
  rationale: "Claims must show what happened and when. A gap in authorization is taken up openly with the funder."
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
  stem: "A school proposes to expel a student who has an IEP after he damages a classroom. Under IDEA, what must the team decide before this change of placement goes ahead?"
  options:
    - {text: "Whether he still meets the criteria for special education services", whyWrong: "Eligibility is not reopened because of a disciplinary incident."}
    - {text: "Whether the conduct arose from his disability or a failure to follow the IEP", correct: true}
    - {text: "Whether a functional analysis has confirmed the behavior’s function", whyWrong: "The law may call for a functional assessment, but it does not require an experimental analysis."}
    - {text: "Whether students without disabilities have been expelled for the same act", whyWrong: "Equal punishment of peers does not remove his procedural protections."}
  rationale: "A disciplinary change of placement requires a manifestation determination, which asks about the disability and the implementation of the IEP."
- id: bcba-e12-q08
  level: apply
  vignette: "A newly hired BCBA is licensed but is still waiting for an insurer to approve her as a provider. The contract has no provision for billing under another clinician. Her director proposes that she see the insurer’s members now and list a colleague, who has no part in the cases, as the provider."
  stem: "How should she respond?"
  options:
    - {text: "Agree, provided that the colleague cosigns each of her notes", whyWrong: "A cosignature does not make the colleague the person who gave the service."}
    - {text: "Agree, provided that the families are told and give consent", whyWrong: "The false statement is made to the insurer, and telling families does not cure it."}
    - {text: "Agree, and correct the claims once she is approved", whyWrong: "Planning to fix a claim later means knowingly filing a false one now."}
    - {text: "Decline, even if her start with these clients is delayed", correct: true}
  rationale: "Claims must identify the actual provider. Licensure does not substitute for a funder’s credentialing."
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
    - {text: "Revise the report so that it recommends the 10 hours", whyWrong: "A recommendation should reflect assessed need, not the funder’s decision."}
    - {text: "Postpone services until the full 25 hours are approved", whyWrong: "The client would go without help that is available now."}
    - {text: "Serve the 10 hours, tell the family of the gap and appeal", correct: true}
    - {text: "Make up the other hours under the caregiver training code", whyWrong: "Billing one service as another is a false claim."}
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
