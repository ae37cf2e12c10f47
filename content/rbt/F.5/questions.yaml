- id: rbt-f5-q01
  level: apply
  vignette: "An RBT learns that her cousin’s son has started at her clinic with a different team. She opens his file to see how he is doing. She changes nothing and tells no one."
  stem: "Has she violated his privacy?"
  options:
    - {text: "No, she did not disclose what she read", whyWrong: "Improper access is a violation even with no disclosure."}
    - {text: "No, her login gave her access to the file", whyWrong: "Being able to open a record is not the same as being authorized to."}
    - {text: "Yes, unless she tells her supervisor later", whyWrong: "Reporting it is right, but that does not undo the violation."}
    - {text: "Yes, she had no professional reason to look", correct: true}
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
    - {text: "Phone the guardian for consent first", whyWrong: "Emergency care does not have to wait for permission."}
    - {text: "Refer the paramedic to the supervisor", whyWrong: "That delays facts that the RBT has and the paramedic needs now."}
    - {text: "Answer both of the questions at once", correct: true}
    - {text: "Give his name and age but nothing else", whyWrong: "Conditions and medications are exactly what is necessary for his treatment."}
  rationale: "Information needed for emergency treatment may be shared without a release."
- id: rbt-f5-q04
  level: apply
  stem: "On Friday evening, an RBT realizes that she left a folder of named data sheets on a bus. The transit lost-and-found opens on Monday. When should she tell her agency?"
  options:
    - {text: "On the evening that she finds out", correct: true}
    - {text: "After checking with the lost-and-found", whyWrong: "The records are exposed all weekend, whether or not they turn up."}
    - {text: "After apologizing to the family", whyWrong: "The agency needs to know first and will direct how families are notified."}
    - {text: "At her next supervision meeting", whyWrong: "Legal deadlines may be running in the meantime."}
  rationale: "A possible breach is reported as soon as it is discovered."
- id: rbt-f5-q05
  level: analyze
  vignette: "A release allows Ottilie’s team to share information with her swimming teacher. The BCBA asks the RBT to tell him what he needs to keep her safe in lessons."
  stem: "Which disclosure fits?"
  options:
    - {text: "Her complete behavior plan, along with the latest assessment", whyWrong: "Most of those documents have nothing to do with the pool."}
    - {text: "That she may run to deep water, and how she asks for help", correct: true}
    - {text: "Her diagnosis, and how her parents are coping with it", whyWrong: "This is private and tells him nothing about what to watch for."}
    - {text: "That she has some needs, which must stay confidential", whyWrong: "This withholds safety information that he is authorized to have."}
  rationale: "Even with a release, share the minimum that serves the purpose, and no less."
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
  stem: "An RBT drives from one client’s home straight to another’s. Where should the first client’s binder be during the second session?"
  options:
    - {text: "In a locked case in the trunk, as her agency directs", correct: true}
    - {text: "On the second family’s kitchen table, where she can see it", whyWrong: "Anyone in that home could read the cover or open it."}
    - {text: "Face down on the passenger seat of her locked car", whyWrong: "A binder in plain view invites theft."}
    - {text: "In her open tote bag, underneath the teaching toys", whyWrong: "The second client may well go through that bag."}
  rationale: "Records in transit must be both secured and hidden from people who have no right to them."
- id: rbt-f5-q08
  level: analyze
  vignette: "Cedric is 26, has no guardian and pays for his own services. He has signed no releases. His mother, who drives him to sessions, asks the RBT what goals he is working on."
  stem: "Whose permission does the RBT need in order to answer?"
  options:
    - {text: "The supervisor’s", whyWrong: "A supervisor cannot consent on behalf of a competent adult."}
    - {text: "The client’s own", correct: true}
    - {text: "The privacy officer’s", whyWrong: "That person oversees procedures but does not own the decision."}
    - {text: "Nobody’s, as she is his parent", whyWrong: "A parent’s automatic access ends when a child becomes a legal adult."}
  rationale: "An adult with no guardian controls who receives his information."
- id: rbt-f5-q09
  level: apply
  stem: "Which of these remarks by an RBT at a dinner party discloses confidential information?"
  options:
    - {text: "“I work with autistic children at the clinic on Elm.”", whyWrong: "Naming a workplace and a population identifies no individual."}
    - {text: "“People in my line of work do get bitten sometimes.”", whyWrong: "This is a general fact about the job."}
    - {text: "“My supervisor, Dr. Achebe, watches me every week.”", whyWrong: "A supervisor’s name is not client information."}
    - {text: "“I’m toilet training the fire chief’s youngest, no names.”", correct: true}
  rationale: "Leaving out a name is no protection when other details point to one person."
- id: rbt-f5-q10
  level: recall
  stem: "Which US law chiefly protects the privacy of a student’s records at a public school?"
  options:
    - {text: "HIPAA", whyWrong: "It governs health providers’ and insurers’ records and generally excludes education records."}
    - {text: "ADA", whyWrong: "It prohibits disability discrimination."}
    - {text: "FERPA", correct: true}
    - {text: "Section 504", whyWrong: "It requires equal access and accommodations in federally funded programs."}
  rationale: "The Family Educational Rights and Privacy Act covers education records."
