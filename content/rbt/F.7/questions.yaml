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
    - {text: "“I can as a favor, since being paid would be a conflict.”", whyWrong: "An unpaid favor is still a second role."}
    - {text: "“I can, once my supervisor has put limits in writing.”", whyWrong: "Written limits are for overlaps that cannot be avoided, and respite care is available."}
    - {text: "“I can’t, but her other RBT may be free that night.”", whyWrong: "That hands the same multiple relationship to a coworker."}
    - {text: "“I can’t, but my supervisor may know of someone.”", correct: true}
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
    - {text: "Decline the case, as any overlap rules her out", whyWrong: "Going without services would harm him more than a managed overlap."}
    - {text: "Serve the client, once the mother signs a waiver", whyWrong: "A waiver does nothing to reduce the risks of the two roles."}
    - {text: "Take him on, with limits set in writing", correct: true}
    - {text: "Serve the client, and tell the choir director why", whyWrong: "That would disclose that the child is a client."}
  rationale: "When an overlap cannot be avoided, its risks are reduced with agreed, documented limits and continued review."
- id: rbt-f7-q05
  level: apply
  stem: "An RBT realizes that her weekend job walking her supervising BCBA’s dogs is a multiple relationship. To whom does the ethics code have her report it?"
  options:
    - {text: "The BCBA, in a dated message", whyWrong: "That is the route for other overlaps, but this one involves the supervisor herself."}
    - {text: "The person who manages the BCBA", correct: true}
    - {text: "The families of their shared clients", whyWrong: "Families have no part in resolving a tie between staff."}
    - {text: "Nobody, as no client is involved", whyWrong: "The rule covers supervisors and coworkers as well as clients."}
  rationale: "When a multiple relationship involves the supervisor, the RBT takes it to that person’s manager or a body such as human resources, and documents doing so."
- id: rbt-f7-q06
  level: apply
  vignette: "Reading the file for a client who starts next week, an RBT realizes that the child’s mother is his close friend from college. They still meet monthly. The agency has many technicians."
  stem: "What should he do?"
  options:
    - {text: "Agree on written boundaries with the mother", whyWrong: "Limits are for overlaps that cannot be avoided, and they are set with a supervisor."}
    - {text: "Trade cases with a coworker, keeping the reason private", whyWrong: "Assignments are not his to swap, and the agency would not know of the tie."}
    - {text: "Get the mother’s informed consent to go ahead", whyWrong: "Her agreement does not remove the risk to his objectivity."}
    - {text: "Tell his supervisor about it before the case starts", correct: true}
  rationale: "An existing relationship is reported as soon as it is discovered, so that it can be avoided."
- id: rbt-f7-q07
  level: analyze
  vignette: "In February, an RBT runs into a client’s mother at a gym and chats for a minute. In March, they start meeting there to work out. In April, the mother pays for the RBT’s membership. In May, the RBT leaves the mother’s lapses with the plan out of her notes."
  stem: "When did the multiple relationship begin?"
  options:
    - {text: "In February", whyWrong: "A chance meeting creates no second role."}
    - {text: "In April", whyWrong: "The payment is an improper gift, but the friendship was already under way."}
    - {text: "In March", correct: true}
    - {text: "In May", whyWrong: "Lost objectivity is the harm that the relationship led to, not its start."}
  rationale: "A multiple relationship exists as soon as a second role does, before any money changes hands or any harm appears."
- id: rbt-f7-q08
  level: analyze
  stem: "In which case is an RBT’s presence at a client’s birthday party within her professional role?"
  options:
    - {text: "She is on the clock, running planned goals", correct: true}
    - {text: "She attends unpaid, to build rapport with the family", whyWrong: "A visit as a guest is a social role, whatever its motive."}
    - {text: "She is hired by the parents to manage his behavior there", whyWrong: "That makes her the family’s private employee, with no supervision."}
    - {text: "She attends as a guest and keeps her job confidential", whyWrong: "Discretion protects privacy but does not make the visit professional."}
  rationale: "What matters is the role and not the place. Delivering planned services at an event is still the technician’s job."
- id: rbt-f7-q09
  level: apply
  stem: "A current client’s father, who has no business or favor in mind, sends a friend request to an RBT’s personal account so that they can chat about hiking. How should she handle it?"
  options:
    - {text: "Decline it, as a conflict of interest", whyWrong: "That needs something that she stands to gain, such as a sale or a referral fee, and he offers only conversation."}
    - {text: "Decline it, as a multiple relationship", correct: true}
    - {text: "Defer it, until limits are put in writing", whyWrong: "Written limits manage an overlap that cannot be avoided, and she can avoid this one by saying no."}
    - {text: "Report it, as a confidentiality breach", whyWrong: "His request has disclosed nothing about the client to anyone."}
  rationale: "An online friendship adds a personal role to her professional one, even with no money involved and no talk of therapy. The second role is avoidable, so she says no early and kindly."
- id: rbt-f7-q10
  level: apply
  stem: "Which action is the clearest early sign that an RBT’s boundaries with a family are slipping?"
  options:
    - {text: "Accepting a $5 holiday ornament from the mother", whyWrong: "A small, occasional thank-you is allowed by the code."}
    - {text: "Listening as the mother cries about the diagnosis", whyWrong: "Responding to a caregiver’s distress with compassion adds no second role."}
    - {text: "Going to a restaurant with them to run mealtime goals", whyWrong: "Planned teaching in the community is part of the job."}
    - {text: "Talking with the mother about her own money worries", correct: true}
  rationale: "Turning to a caregiver for personal support begins a friendship that serves the RBT’s needs."
