- id: rbt-f5-q01
  level: apply
  vignette: "An RBT learns that her cousin’s son has started at her clinic with a different team. She opens his file to see how he is doing. She changes nothing and tells no one."
  stem: "Has she violated his privacy?"
  options:
    - {text: "No, privacy is breached by disclosure", whyWrong: "Improper access is a violation even with no disclosure."}
    - {text: "No, clinic staff share one duty of confidentiality", whyWrong: "Working for the same clinic does not authorize her to read another team’s records."}
    - {text: "Yes, she needed her cousin’s spoken permission", whyWrong: "A relative’s say-so would not give her a role on the case or a right to use the clinic’s records."}
    - {text: "Yes, she had no work reason to look", correct: true}
  rationale: "Client information may be used only as needed for one’s own work."
- id: rbt-f5-q02
  level: apply
  vignette: "A caller to the clinic says that she is Lorcan’s aunt and asks whether he is doing well in therapy. Lorcan is a client. No aunt is listed on his release forms."
  stem: "Which reply is best?"
  options:
    - {text: "“I can’t say whether anyone comes here.”", correct: true}
    - {text: "“He’s doing fine, but I can’t give details.”", whyWrong: "This confirms that he is a client and reports on his progress."}
    - {text: "“I’ll have his BCBA call you back today.”", whyWrong: "“His BCBA” reveals that he receives services."}
    - {text: "“His parents haven’t put you on his forms.”", whyWrong: "Mentioning his forms confirms that he is enrolled."}
  rationale: "The fact that a person is a client is itself confidential."
- id: rbt-f5-q03
  level: apply
  vignette: "A client collapses during an outing. A paramedic asks the RBT about his medical conditions and medications. The RBT knows both, and no release names emergency services."
  stem: "What should the RBT do?"
  options:
    - {text: "Get the guardian’s verbal consent, then answer", whyWrong: "Emergency care does not have to wait for permission."}
    - {text: "Put the supervisor on the phone to answer", whyWrong: "That delays facts that the RBT has and the paramedic needs now."}
    - {text: "Answer both questions in full", correct: true}
    - {text: "Name the conditions alone, as the minimum necessary", whyWrong: "HIPAA’s minimum necessary standard does not limit what a treating provider is told, and his medications matter for safe care."}
  rationale: "Information needed for emergency treatment may be shared without a release."
- id: rbt-f5-q04
  level: apply
  stem: "On Friday evening, an RBT realizes that she left a folder of named data sheets on a bus. The transit lost-and-found opens on Monday. When should she tell her agency?"
  options:
    - {text: "That evening, before the loss is confirmed", correct: true}
    - {text: "On Monday, if the folder has not turned up", whyWrong: "The records are exposed all weekend, whether or not they turn up."}
    - {text: "As soon as she has notified the families", whyWrong: "The agency needs to know first and will direct how families are notified."}
    - {text: "Within the 30 days allowed for self-reports", whyWrong: "That period concerns reports to the board, and the agency has to act on a breach at once."}
  rationale: "A possible breach is reported as soon as it is discovered."
- id: rbt-f5-q05
  level: analyze
  vignette: "Ottilie’s parents have signed a release that names her swimming teacher. He meets the RBT in the lobby and asks for a copy of Ottilie’s behavior plan. Nobody has spoken to the RBT about sharing it."
  stem: "What should the RBT do?"
  options:
    - {text: "Give him the copy, as the release names him", whyWrong: "A release permits sharing, but the supervisor directs what is shared."}
    - {text: "Pass his request on to her supervisor", correct: true}
    - {text: "Give him a copy with the name blacked out", whyWrong: "He knows whose plan it is, so this hides nothing."}
    - {text: "Tell him the main points and keep the document", whyWrong: "A spoken summary is a disclosure too."}
  rationale: "Even with a release, an RBT discloses under the supervisor’s direction, and only as much as the purpose needs."
- id: rbt-f5-q06
  level: apply
  stem: "Parents have signed a form allowing session videos “for review by the treatment team.” Which use does it cover?"
  options:
    - {text: "Playing a clip at the agency’s new-hire training", whyWrong: "New hires work for the agency but are not this client’s team."}
    - {text: "Submitting a clip, face blurred, for a class", whyWrong: "Coursework is a different purpose, blurred or not."}
    - {text: "Sending a clip to the client’s grandmother", whyWrong: "A relative is not covered by a form that names the treatment team."}
    - {text: "Watching a clip with the client’s supervising BCBA", correct: true}
  rationale: "Permission extends only to the people and purpose that it states."
- id: rbt-f5-q07
  level: apply
  stem: "While shopping with a friend, an RBT spots a client and his mother in the next aisle. What best protects their confidentiality?"
  options:
    - {text: "Carrying on shopping unless they greet her first", correct: true}
    - {text: "Saying a brief hello with no mention of therapy", whyWrong: "The family may then have to explain to others who she is."}
    - {text: "Introducing them to her friend as people from work", whyWrong: "Anyone who knows her job can infer that the boy is a client."}
    - {text: "Telling her friend why she has to avoid that aisle", whyWrong: "The explanation itself reveals that they receive services."}
  rationale: "Being a client is confidential, so the family decides whether to acknowledge the RBT in public."
- id: rbt-f5-q08
  level: analyze
  vignette: "Cedric is 26 and has no guardian. His mother drives him to sessions, pays for them and is his emergency contact. She asks the RBT what goals he is working on."
  stem: "What would allow the team to tell her?"
  options:
    - {text: "Her standing as the person who pays", whyWrong: "Paying a bill gives a relative no right to clinical details."}
    - {text: "A release that Cedric himself has signed", correct: true}
    - {text: "Her listing as his emergency contact", whyWrong: "That allows a call in an emergency, not routine updates."}
    - {text: "A confidentiality form signed by her", whyWrong: "Her promise to keep it private cannot replace his permission."}
  rationale: "An adult with no guardian controls who receives his information."
- id: rbt-f5-q09
  level: apply
  stem: "A client’s family has signed no release of any kind. Which action by his RBT breaches confidentiality?"
  options:
    - {text: "Giving his name and address in a report of suspected neglect", whyWrong: "Reporting suspected abuse or neglect needs no permission from the family."}
    - {text: "Listing his diagnoses and medicines for a paramedic treating him", whyWrong: "Emergency responders may be told what they need in order to give care."}
    - {text: "Telling his BCBA that his parents have recently separated", whyWrong: "His own supervisor needs to know of changes at home that could affect him."}
    - {text: "Confirming to his schoolteacher that he attends the clinic", correct: true}
  rationale: "The very fact that someone is a client is confidential, and being his teacher does not entitle a person to it."
- id: rbt-f5-q10
  level: recall
  stem: "Which US law chiefly protects the privacy of a student’s records at a public school?"
  options:
    - {text: "HIPAA", whyWrong: "It governs health providers’ and insurers’ records and generally excludes education records."}
    - {text: "ADA", whyWrong: "It prohibits disability discrimination."}
    - {text: "FERPA", correct: true}
    - {text: "Section 504", whyWrong: "It requires equal access and accommodations in federally funded programs."}
  rationale: "The Family Educational Rights and Privacy Act covers education records."
