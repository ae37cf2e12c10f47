- id: bcba-e4-q01
  level: analyze
  vignette: "A mother signs a release that lets a BCBA send her son’s communication goals and data to his speech therapist until June. In April, the therapist asks for those data and also for the family history section of the intake report, which she thinks would give helpful context."
  stem: "What may the BCBA send under the existing release?"
  options:
    - {text: "Both items, since the recipient is named and the dates are valid", whyWrong: "A release also limits content, and family history was not listed."}
    - {text: "Both items, with relatives’ names taken out", whyWrong: "The history would still be identifiable as this family’s and is still outside the release."}
    - {text: "Neither item until a new release is signed", whyWrong: "The communication data are already covered, so holding them back delays care needlessly."}
    - {text: "The communication data but nothing from the intake report", correct: true}
  rationale: "A release is specific to a recipient, a period and a type of information. Anything beyond it needs further consent."
- id: bcba-e4-q02
  level: apply
  vignette: "A grandmother who often brings 6-year-old Anselm to the clinic asks the BCBA how his aggression program is going. His parents are his legal guardians. They have listed her as approved for pickup and as an emergency contact."
  stem: "How should the BCBA respond?"
  options:
    - {text: "Give a general summary that leaves out the numbers", whyWrong: "A summary of progress is still confidential treatment information."}
    - {text: "Explain that his parents must first give permission", correct: true}
    - {text: "Answer in a private room and document the talk", whyWrong: "Privacy and a note do not make her an authorized recipient."}
    - {text: "Answer now and let his parents know that evening", whyWrong: "Consent has to come before a disclosure, not after it."}
  rationale: "Approval to pick up a child or be called in an emergency is not consent to receive clinical information."
- id: bcba-e4-q03
  level: analyze
  vignette: "An adult client tells his BCBA that he has bought a knife and will use it on a named coworker at tomorrow’s shift. He forbids her to tell anyone. She judges the threat credible, and state law permits protective disclosures."
  stem: "Which disclosure is appropriate?"
  options:
    - {text: "The threat and both identities, to those able to prevent the attack", correct: true}
    - {text: "His complete clinical file, so that police can judge the risk", whyWrong: "The exception covers what is needed to protect the coworker, not the whole record."}
    - {text: "A general safety alert to the employer, naming neither person", whyWrong: "An alert with no names would not let anyone protect the intended victim."}
    - {text: "An account to her own supervisor, with others told if he consents", whyWrong: "Consulting is wise, but protection from imminent harm does not depend on his consent."}
  rationale: "Confidential information may be shared without consent to protect someone from harm, limited to what the protective purpose requires."
- id: bcba-e4-q04
  level: apply
  stem: "At intake, a BCBA tells a family that suspected abuse would be reported without their consent. Under the code, what else could justify sharing identifying information without it?"
  options:
    - {text: "Coordinating treatment with the child’s pediatrician", whyWrong: "HIPAA allows some sharing for treatment, but the code expects consent for an outside provider, and the stricter rule applies."}
    - {text: "Getting an outside expert’s advice on a stalled program", whyWrong: "Consultation is encouraged, but identifying details need consent first."}
    - {text: "Helping the child’s school prepare for an IEP meeting", whyWrong: "The purpose is good, but the school needs a release like any other outside party."}
    - {text: "Settling a disagreement with them over an unpaid bill", correct: true}
  rationale: "Resolving a contract dispute is one of the code’s grounds for disclosure, limited to what the purpose requires. Being helpful to the client is not a ground in itself."
- id: bcba-e4-q05
  level: analyze
  vignette: "A BCBA receives a subpoena, signed by an attorney, for an adult client’s full record. The attorney represents a driver whom the client is suing. No authorization from the client or order from a judge is attached, and a response is due in three weeks."
  stem: "What should the BCBA do?"
  options:
    - {text: "Send the record by the deadline through an encrypted channel", whyWrong: "Secure delivery does not settle whether she may disclose the record at all."}
    - {text: "Send a brief treatment summary in place of the complete record", whyWrong: "A smaller disclosure still needs a proper basis, which has not been established."}
    - {text: "Notify the client and get legal advice before releasing anything", correct: true}
    - {text: "File the request and make no reply unless a judge signs an order", whyWrong: "A subpoena calls for a timely response even when the response is an objection."}
  rationale: "An attorney’s subpoena cannot be ignored, but by itself it may not authorize disclosure. The analyst checks the legal basis and involves the client first."
- id: bcba-e4-q06
  level: apply
  stem: "A BCBA employed by a public school district writes a behavior plan that is kept in a student’s school file. Which federal law chiefly governs who may see it?"
  options:
    - {text: "FERPA", correct: true}
    - {text: "HIPAA", whyWrong: "HIPAA’s privacy rule excludes education records, even those with health-related content."}
    - {text: "Section 504", whyWrong: "Section 504 bars disability discrimination; it is not the main records privacy law."}
    - {text: "ADA", whyWrong: "The Americans with Disabilities Act concerns access and discrimination, not the release of school files."}
  rationale: "Records that a federally funded school maintains about a student are education records under FERPA."
- id: bcba-e4-q07
  level: apply
  vignette: "A BCBA emails a progress report to the wrong family. Within minutes the recipient replies that she opened it, saw that it was about another child and deleted it."
  stem: "What should the BCBA do next?"
  options:
    - {text: "Get written confirmation of the deletion and close the matter", whyWrong: "Confirmation helps contain the incident, but someone must still assess it and give any required notice."}
    - {text: "Report the incident under the agency’s breach procedure", correct: true}
    - {text: "Mention the error at the client’s next quarterly meeting", whyWrong: "The family may need to be told, and waiting up to three months is not timely."}
    - {text: "Turn off address autofill and resend the report correctly", whyWrong: "That prevents a repeat while leaving this disclosure unreported."}
  rationale: "An unauthorized person viewed identifiable information. Prompt reporting lets the agency assess, document and notify as the law requires."
- id: bcba-e4-q08
  level: analyze
  stem: "For a local workshop, an analyst describes “J., a 9-year-old triplet who uses a wheelchair and whose father is our town’s fire chief.” No consent was obtained. Which change would best protect confidentiality?"
  options:
    - {text: "Calling him “a school-age child” and saying no more", correct: true}
    - {text: "Replacing his initial and age with invented ones", whyWrong: "The family details would identify the child under any name or age."}
    - {text: "Having attendees sign a confidentiality agreement", whyWrong: "The disclosure would still be made to people with no right to it."}
    - {text: "Limiting attendance to certificants bound by the code", whyWrong: "Holding a credential gives nobody a right to another analyst’s client information."}
  rationale: "Information is de-identified only when the remaining details cannot reasonably point to the person."
- id: bcba-e4-q09
  level: apply
  vignette: "Parents consented to video recording of their daughter’s sessions for review by her treatment team at the agency. They have signed nothing else about the recordings."
  stem: "Which use may the BCBA make without going back to them?"
  options:
    - {text: "Playing a clip of good prompting at orientation, with her face blurred", whyWrong: "Training staff who do not serve her is a new purpose, and a blurred face leaves her voice and setting recognizable."}
    - {text: "Going over an unedited clip of a tantrum with her new technician", correct: true}
    - {text: "Sending an encrypted clip to her pediatrician, to coordinate treatment", whyWrong: "HIPAA allows some sharing for treatment, but the code expects consent before anything goes to an outside provider."}
    - {text: "Lending a clip to a BCBA at the agency who has a similar client", whyWrong: "Working for the same agency gives a colleague no role in this child’s case."}
  rationale: "Consent covers a purpose and the people who serve it. A technician who joins her team is among them, however unflattering the clip."
- id: bcba-e4-q10
  level: apply
  stem: "After repeated notices, and as her service agreement allows, a BCBA sends an unpaid account to a collection agency. What may she appropriately include?"
  options:
    - {text: "The invoices, with session notes to prove the work was done", whyWrong: "Clinical notes go well beyond what collecting a debt requires."}
    - {text: "The balance and the diagnosis that justified the services", whyWrong: "A diagnosis has no bearing on whether the bill is owed."}
    - {text: "The payer’s contact details, the dates and the balance", correct: true}
    - {text: "Nothing, unless the family signs a release", whyWrong: "Resolving a contractual issue is one of the recognized grounds for limited disclosure."}
  rationale: "Disclosure to settle a contractual matter is allowed, but it is confined to the information critical to that purpose."
- id: bcba-e4-q11
  level: apply
  stem: "A BCBA is leaving an agency to open her own practice. What should happen to the records of the clients she served there, who are staying with the agency?"
  options:
    - {text: "She keeps encrypted copies in case of an audit", whyWrong: "Taking copies removes confidential information without authorization; the agency answers audits of its records."}
    - {text: "They are handed to each family", whyWrong: "Families may request copies, but the provider must still retain the record."}
    - {text: "She shreds the notes she wrote", whyWrong: "Her notes are part of the record and must be kept for the retention period."}
    - {text: "They remain in the agency’s custody", correct: true}
  rationale: "When an analyst leaves an organization, the responsibility for storing and protecting its client records stays with the organization."
- id: bcba-e4-q12
  level: apply
  vignette: "A BCBA transferred a client to a coworker eight months ago and has had no role in the case since. Her login still opens the file. She would like to know whether the toileting program that she designed succeeded."
  stem: "Which statement about opening the file is correct?"
  options:
    - {text: "It is proper, because the agency has left her access in place", whyWrong: "A working login shows that access is possible, not that it is justified."}
    - {text: "It is proper, because analysts must evaluate their programs", whyWrong: "Evaluation of this program passed to the coworker with the case."}
    - {text: "It is improper, because she has no current work need for it", correct: true}
    - {text: "It is improper, unless the coworker agrees to it beforehand", whyWrong: "A colleague’s permission does not create a professional purpose."}
  rationale: "Use of confidential information within an agency is limited to those who need it for their present role."
