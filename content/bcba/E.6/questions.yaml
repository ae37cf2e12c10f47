- id: bcba-e6-q01
  level: analyze
  vignette: "For six weeks, a father has rarely carried out a 40-minute bedtime program. The BCBA has reminded him at each visit and recorded the reminders. He recently began working evening shifts. The agency’s service agreement lists lack of caregiver participation as grounds for discharge."
  stem: "Has the code’s condition for discontinuing over nonparticipation been met?"
  options:
    - {text: "No, because he has yet to get a written warning", whyWrong: "A warning is not the missing step, and it would leave him at work during bedtime."}
    - {text: "Yes, because her repeated efforts are documented", whyWrong: "Reminders are on record, but they do nothing about his evening shifts."}
    - {text: "Yes, because the signed agreement names this ground", whyWrong: "Listing a ground gives notice of it; the analyst must still try to solve the problem first."}
    - {text: "No, because a barrier has yet to be addressed", correct: true}
  rationale: "Nonparticipation justifies discontinuation only after appropriate attempts to address barriers. An obvious barrier here has not been touched."
- id: bcba-e6-q02
  level: apply
  vignette: "Linnea has met every goal, and her skills have held at home and school through three months of reduced hours. Reassessment shows no new needs. Her parents ask to keep weekly sessions because she enjoys them, and five months of authorization remain."
  stem: "What should the BCBA recommend?"
  options:
    - {text: "Maintenance sessions until the authorization has run out", whyWrong: "Maintenance is already shown, and available funding is not a clinical need."}
    - {text: "New enrichment goals chosen together with her parents", whyWrong: "Reassessment found no needs, so these goals would exist to justify the sessions."}
    - {text: "A planned discharge, with guidance on when to seek help again", correct: true}
    - {text: "Transfer to another analyst for a fresh view of her needs", whyWrong: "A transfer suits stalled progress or a poor fit, not a successful course of treatment."}
  rationale: "When goals are met and maintained and no need remains, the analyst plans an orderly end to services."
- id: bcba-e6-q03
  level: apply
  vignette: "A BCBA who is moving away drafts a plan for a client’s handover. It reads: “By May 3, update the behavior plan. By May 10, send the records. By May 17, hold two joint sessions.” The family has signed a release."
  stem: "Which required element is missing from the transition plan?"
  options:
    - {text: "Who will carry out each step", correct: true}
    - {text: "Why the analyst is moving away", whyWrong: "The analyst’s personal reasons are not part of a transition plan."}
    - {text: "What the new provider will charge", whyWrong: "Fees belong in the new provider’s own agreement with the family."}
    - {text: "When the client will be discharged", whyWrong: "The client is changing providers, and later discharge is for the new team to plan."}
  rationale: "A transition plan states target dates, activities and responsible parties. This draft has the first two."
- id: bcba-e6-q04
  level: analyze
  vignette: "Mr. Quiroga, who makes his own decisions, tells his BCBA that he wants to stop his smoking-reduction program. He has cut down by half. She explains that stopping now makes relapse more likely, and he says that he understands and still wants to stop."
  stem: "What should she do?"
  options:
    - {text: "Ask him to continue until the agreed discharge criteria are met", whyWrong: "Criteria guide the analyst’s recommendation; they do not bind a client who wants to leave."}
    - {text: "Give him a written plan for discontinuing the program at this point", correct: true}
    - {text: "Invite his family to a meeting to review his progress together", whyWrong: "Bringing in relatives to change his mind overrides his choice and his privacy."}
    - {text: "Fade sessions over two months before she closes the case", whyWrong: "Fading can be offered, but imposing it continues services that he has declined."}
  rationale: "A client’s informed request is sufficient reason to discontinue. The analyst’s remaining duty is an orderly, documented ending."
- id: bcba-e6-q05
  level: analyze
  vignette: "A relative living in a client’s home has twice threatened technicians. The BCBA met with the parents, wrote a safety agreement and offered sessions at the clinic, at school or by video. The parents declined each alternative, and this week the relative blocked a technician’s exit."
  stem: "Which action is best supported?"
  options:
    - {text: "Halt the visits as the first step of a planned discharge", correct: true}
    - {text: "Send technicians in pairs and review the situation after another month", whyWrong: "This exposes two people to a danger that has grown despite intervention."}
    - {text: "Continue the visits until another agency can take the case", whyWrong: "Continuity does not require staff to stay in unsafe conditions."}
    - {text: "Revise the safety agreement with the relative’s input", whyWrong: "An agreement has already failed, and the threat has escalated."}
  rationale: "Harmful conditions that cannot reasonably be resolved are grounds for discontinuing. The analyst still provides a plan and referrals."
- id: bcba-e6-q06
  level: apply
  stem: "Which situation is the clearest case of client abandonment?"
  options:
    - {text: "An analyst ends services over a family’s objection after notice and three referrals", whyWrong: "Disagreement does not make a planned, supported ending abandonment."}
    - {text: "An analyst takes sudden medical leave and a briefed colleague steps in", whyWrong: "Coverage preserved the clients’ services."}
    - {text: "An analyst resigns and closes her active cases that day with a courteous email", correct: true}
    - {text: "An analyst closes a case after months of unanswered calls and letters", whyWrong: "The family withdrew, and the analyst made reasonable efforts to reach them."}
  rationale: "Abandonment is ending needed services without reasonable notice or arrangements for continued care, however politely it is announced."
- id: bcba-e6-q07
  level: apply
  vignette: "A BCBA will begin 12 weeks of parental leave in two months. She oversees six stable clients and is the sole supervisor of their four RBTs."
  stem: "Which arrangement best protects continuity?"
  options:
    - {text: "The RBTs run maintenance programs from detailed written protocols", whyWrong: "RBTs need ongoing supervision whatever programs they run."}
    - {text: "The most senior RBT leads the team and texts her about any emergency", whyWrong: "A technician cannot serve as the supervisor, and texts are not supervision."}
    - {text: "Services pause, and each family gets a home practice packet", whyWrong: "A foreseeable absence should not cost clients three months of service when coverage can be planned."}
    - {text: "Another BCBA, new to these clients, takes over for the whole 12 weeks", correct: true}
  rationale: "A planned interruption calls for qualified coverage, arranged and communicated in advance."
- id: bcba-e6-q08
  level: analyze
  vignette: "A trainee properly completed five months of fieldwork. In the sixth month he missed every supervision meeting, despite feedback and a written improvement plan. The contract allows termination for this, and the supervisor decides to end it."
  stem: "How should she handle his hours?"
  options:
    - {text: "Verify the five months that met the requirements", correct: true}
    - {text: "Verify all six months to limit the harm to him", whyWrong: "Attesting to a month with no supervision would be false."}
    - {text: "Withhold verification, since he broke the contract", whyWrong: "Later problems do not erase hours that were properly earned."}
    - {text: "Leave verification to his next supervisor", whyWrong: "A new supervisor cannot attest to work that she never oversaw."}
  rationale: "Ending supervision should minimize harm to the trainee while keeping the documentation truthful."
- id: bcba-e6-q09
  level: analyze
  vignette: "After 14 months, a client’s food refusal has not improved. Procedural integrity is high. The BCBA has reassessed twice, revised the plan four times, doubled the hours and followed an expert consultant’s advice. The family is content to continue and funding is secure."
  stem: "What should the BCBA do?"
  options:
    - {text: "Renew the family’s informed consent and continue", whyWrong: "Willingness and funding do not justify a service that is not helping."}
    - {text: "Maintain services until the discharge criteria are met", whyWrong: "Meeting goals is one reason to end services, and lack of benefit is another."}
    - {text: "Close the case this week with a discharge summary", whyWrong: "The client still needs feeding treatment, so an ending with no handover risks abandonment."}
    - {text: "Start planning a transfer to another provider", correct: true}
  rationale: "When a client is not benefiting after reasonable revisions and consultation, the analyst moves toward a provider more likely to help."
- id: bcba-e6-q10
  level: recall
  stem: "When should a client first learn the circumstances under which services would end?"
  options:
    - {text: "When the first treatment goal is mastered", whyWrong: "Services can end for reasons that arise well before any goal is met."}
    - {text: "When the first authorization comes up for renewal", whyWrong: "Funding is just one of several conditions, and families need all of them in advance."}
    - {text: "When the service agreement is reviewed", correct: true}
    - {text: "When a transition plan is drafted", whyWrong: "By then the decision to end has been made."}
  rationale: "The conditions for discontinuing and transitioning belong in the service agreement, before services start."
- id: bcba-e6-q11
  level: apply
  vignette: "A family’s insurance will end in 45 days, and the appeal has been denied. They cannot pay privately. Their son’s elopement has decreased but still occurs about once a week."
  stem: "What is the best use of the remaining time?"
  options:
    - {text: "Introducing the remaining skill goals so that he has had exposure to each one", whyWrong: "Briefly started programs are unlikely to last, and they leave the safety risk uncovered."}
    - {text: "Training his caregivers to run the elopement plan with outside supports", correct: true}
    - {text: "Running the plan unchanged and documenting final data for the discharge report", whyWrong: "Clean data do not prepare the family to manage alone."}
    - {text: "Repeating the functional analysis for the benefit of a future provider", whyWrong: "The treatment is working, and no next provider is in sight."}
  rationale: "Loss of funding is a legitimate reason to end services. The plan for ending should protect the client’s gains and safety."
- id: bcba-e6-q12
  level: apply
  stem: "An agency is moving a client from one of its BCBAs to another in the same office. The technicians and programs will stay the same. What does the outgoing analyst owe the client?"
  options:
    - {text: "A transition plan that is reviewed with the family", correct: true}
    - {text: "A discharge summary and a list of outside providers", whyWrong: "Services are continuing at the agency, so this is not a discharge."}
    - {text: "An updated file, since internal moves need no plan", whyWrong: "The duty to manage a transition applies within an organization too."}
    - {text: "Continued oversight of the new analyst’s decisions", whyWrong: "Responsibility passes to the new analyst once the handover is complete."}
  rationale: "A change of analyst is a transition whether or not the client leaves the organization, and it needs dates, activities and responsible people."
