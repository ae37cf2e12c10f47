- id: rbt-f7-q01
  level: apply
  stem: "Which situation is a multiple relationship?"
  options:
    - {text: "An RBT is assigned to two clients who are brothers", whyWrong: "She has two clients but the same professional role with each."}
    - {text: "An RBT rents a room from the uncle of her client", correct: true}
    - {text: "An RBT sees one client both at home and at school", whyWrong: "That is one role in two settings."}
    - {text: "An RBT encounters her client’s family at a bank", whyWrong: "A chance meeting creates no ongoing tie."}
  rationale: "Being a tenant adds a business relationship with someone close to the client."
- id: rbt-f7-q02
  level: apply
  vignette: "Ysolde’s parents cannot find a sitter who understands her needs. They ask her RBT to babysit on Saturday night. The area has several respite agencies."
  stem: "Which reply is best?"
  options:
    - {text: "“I can’t take payment, but I could do it as a favor to you.”", whyWrong: "An unpaid favor is still a second role."}
    - {text: "“I can, if we agree that I won’t run any programs.”", whyWrong: "Leaving out therapy is what makes it a separate, personal role."}
    - {text: "“I’m busy this Saturday, but ask me another time.”", whyWrong: "An excuse sets no boundary and invites the next request."}
    - {text: "“I can’t, but my supervisor may know of other options.”", correct: true}
  rationale: "Babysitting is an avoidable multiple relationship. The RBT declines clearly and helps the family toward a proper source."
- id: rbt-f7-q03
  level: apply
  vignette: "An RBT’s work with a child, and all professional contact with the family, ended eight months ago. The child’s single father now asks her on a date."
  stem: "What is the soonest that the ethics code would allow this?"
  options:
    - {text: "In another 16 months", correct: true}
    - {text: "In another 4 months", whyWrong: "That would make one year, and the waiting period is two."}
    - {text: "Now, as services have ended", whyWrong: "The restriction continues after the professional relationship ends."}
    - {text: "Once a supervisor approves", whyWrong: "A supervisor cannot shorten the waiting period."}
  rationale: "Two years must pass before a romantic relationship with a former client or stakeholder. Twenty-four months minus eight is 16."
- id: rbt-f7-q04
  level: analyze
  vignette: "The only RBT within 90 miles sings in the same small choir as a new client’s mother. She has told her supervisor, who finds that no other provider is available."
  stem: "What is the best way to proceed?"
  options:
    - {text: "Keep the client waiting for another provider", whyWrong: "Going without services would harm him more than a managed overlap."}
    - {text: "Use choir nights to give the mother updates", whyWrong: "That mixes the two roles and risks being overheard."}
    - {text: "Serve the client, with limits set in writing", correct: true}
    - {text: "Explain the situation openly to the whole choir", whyWrong: "That would disclose that the child is a client."}
  rationale: "When an overlap cannot be avoided, its risks are reduced with agreed, documented limits and continued review."
- id: rbt-f7-q05
  level: apply
  stem: "An RBT earns a commission on weighted blankets and recommends them to her clients’ parents. She sincerely believes in the product. Which problem does the commission create?"
  options:
    - {text: "Breach of confidentiality", whyWrong: "She has not passed client information to anyone."}
    - {text: "Conflict of interest", correct: true}
    - {text: "Falsification of records", whyWrong: "No document has been altered or invented."}
    - {text: "Misuse of a credential", whyWrong: "Earning a commission involves no false claim about her title."}
  rationale: "She gains financially from what families decide, which can sway her however sincere she is."
- id: rbt-f7-q06
  level: apply
  vignette: "Reading the file for a client who starts next week, an RBT realizes that the child’s mother is his close friend from college. They still meet monthly. The agency has many technicians."
  stem: "What should he do?"
  options:
    - {text: "Ask the mother whether she feels comfortable", whyWrong: "Her comfort does not remove the risk to his objectivity."}
    - {text: "Tell his supervisor if a problem comes up", whyWrong: "By then the client may have been affected, when reassignment now is easy."}
    - {text: "Pause the friendship while he is on the case", whyWrong: "A close tie does not vanish when visits stop, and the agency would not know of it."}
    - {text: "Disclose the friendship to his supervisor today", correct: true}
  rationale: "An existing relationship is reported as soon as it is discovered, so that it can be avoided."
- id: rbt-f7-q07
  level: analyze
  vignette: "An RBT has become close to a client’s mother, and they go to a gym together. When the mother stops following the bedtime plan, the RBT leaves this out of her notes so as not to embarrass her."
  stem: "Which risk of multiple relationships does this show?"
  options:
    - {text: "Exploitation of the family", whyWrong: "The RBT is not using her position to get something from them."}
    - {text: "Loss of the client’s confidentiality", whyWrong: "Information was withheld from the record, not spread."}
    - {text: "Loss of the RBT’s objectivity", correct: true}
    - {text: "Interruption of services", whyWrong: "Sessions are continuing as scheduled."}
  rationale: "Loyalty to a friend has changed what the RBT reports."
- id: rbt-f7-q08
  level: analyze
  stem: "In which case is an RBT’s presence at a client’s birthday party within her professional role?"
  options:
    - {text: "She runs the plan’s social goals during scheduled hours", correct: true}
    - {text: "She comes on her day off and stays just half an hour", whyWrong: "A short visit as a guest is still a social role."}
    - {text: "She is paid by the parents to help manage the games", whyWrong: "That makes her the family’s private employee."}
    - {text: "She comes as a guest and tells nobody what her job is", whyWrong: "Discretion protects privacy but does not make the visit professional."}
  rationale: "What matters is the role and not the place. Delivering planned services at an event is still the technician’s job."
- id: rbt-f7-q09
  level: apply
  stem: "A current client’s father sends a friend request to an RBT’s personal social media account. What should she do?"
  options:
    - {text: "Accept it and avoid work topics", whyWrong: "Sharing personal lives is itself the second relationship."}
    - {text: "Turn it down and explain the reason", correct: true}
    - {text: "Accept it with her posts hidden", whyWrong: "The visible link and private messaging would remain."}
    - {text: "Ask whether his wife is comfortable with it", whyWrong: "Another family member’s approval does not remove the overlap."}
  rationale: "Personal online connections blur roles. A brief explanation keeps the refusal from feeling like a snub."
- id: rbt-f7-q10
  level: apply
  stem: "Which habit is the clearest early sign that an RBT’s boundaries with a family are slipping?"
  options:
    - {text: "Chatting with the mother about the weather on arrival", whyWrong: "Brief small talk is ordinary courtesy."}
    - {text: "Using the parents’ first names, as they have asked", whyWrong: "Following a preferred form of address adds no role."}
    - {text: "Cheering with the family when a goal is mastered", whyWrong: "Shared pleasure in the client’s progress is part of the work."}
    - {text: "Texting the mother for advice about her own relationship", correct: true}
  rationale: "Turning to a caregiver for personal support begins a friendship that serves the RBT’s needs."
