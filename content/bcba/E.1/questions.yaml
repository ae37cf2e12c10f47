- id: bcba-e1-q01
  level: apply
  stem: "A BCBA discovers that a graph she sent to a school last month overstated a student’s progress. Nobody has noticed, but she sends a correction that day. Which core principle does this most directly show?"
  options:
    - {text: "Ensuring one’s competence", whyWrong: "That concerns gaining and keeping skills; she is setting the record straight, not building a repertoire."}
    - {text: "Benefiting others", whyWrong: "A correction may help the student indirectly, but the act itself is one of truthfulness and accountability."}
    - {text: "Behaving with integrity", correct: true}
    - {text: "Treating others with respect", whyWrong: "That principle centers on equity, privacy and choice, none of which the faulty graph put at issue."}
  rationale: "Owning an error and correcting it promptly, even when it would go undetected, is the honesty and accountability that integrity names."
- id: bcba-e1-q02
  level: analyze
  vignette: "Odalys, 34, has a mild intellectual disability and is her own guardian. She asks her BCBA for help learning the bus route to a pottery class. Her brother, who pays for services, wants the hours spent on housekeeping, and her residence manager favors budgeting. Assessment shows that all three goals are safe and attainable and that none is urgent."
  stem: "Which goal should the BCBA put first?"
  options:
    - {text: "The one with the lowest baseline score", whyWrong: "The size of a deficit describes need, but it does not outrank the stated choice of a competent adult."}
    - {text: "The one that the whole team votes for", whyWrong: "Team input is useful, yet a vote would let two stakeholders overrule the person whose life it is."}
    - {text: "A blend giving equal time to all three", whyWrong: "An even split looks fair but gives the payer and the manager the same standing as the client."}
    - {text: "Riding the bus to her class", correct: true}
  rationale: "Odalys is the direct recipient and makes her own decisions. With no safety issue in play, self-determination makes her goal the priority."
- id: bcba-e1-q03
  level: analyze
  vignette: "A technician tells a BCBA that, according to a friend at another site, a colleague there has been reusing old assessment scores in new reports. The BCBA has defined the possible problem, judged that nobody is in immediate danger, and listed the people involved."
  stem: "What is the next step in ethical decision making?"
  options:
    - {text: "List several responses and weigh the effects of each", whyWrong: "Options are generated after the facts are in; so far there is a friend’s story and nothing more."}
    - {text: "Find out whether the account is true", correct: true}
    - {text: "Send the board a factual notice of the allegation", whyWrong: "A notice should rest on documented knowledge, and this account has passed through two people."}
    - {text: "Advise the affected families to seek reassessment", whyWrong: "This acts on a violation that nobody has yet shown to have happened."}
  rationale: "The information is hearsay. After defining the issue and identifying those involved, the analyst gathers documentation and confirms that a real concern exists."
- id: bcba-e1-q04
  level: apply
  vignette: "Since starting a new medication, a BCBA has been drowsy in the afternoons. Twice this week he missed errors while overseeing a protocol for severe self-injury. His physician expects the side effect to last about a month."
  stem: "Which action best applies the principle of benefiting others?"
  options:
    - {text: "Arrange for a qualified colleague to cover the afternoon oversight", correct: true}
    - {text: "Tell the families about the side effect and ask their consent to go on", whyWrong: "Disclosure does not make impaired oversight safe, and it shifts his problem onto the families."}
    - {text: "Track his own errors for two weeks and then decide", whyWrong: "He already has evidence of missed errors on a high-risk case, so waiting extends the danger."}
    - {text: "Suspend the protocol until the side effect has passed", whyWrong: "Stopping treatment for severe self-injury harms the client when coverage could keep it going."}
  rationale: "Benefiting others includes noticing when one’s own health affects the work and acting to protect clients while services continue."
- id: bcba-e1-q05
  level: apply
  vignette: "Tevita, 8, does not speak. His mother signed consent for a toothbrushing program. For the last four sessions he has pushed the materials away and left the bathroom as soon as teaching begins. His dentist reports no pain and no urgent problem."
  stem: "What should the BCBA do?"
  options:
    - {text: "Explain the refusals to his mother and ask her to renew consent", whyWrong: "Her consent is not in doubt; it is Tevita’s own willingness that has changed."}
    - {text: "Hold the procedure steady until a trend is clear", whyWrong: "Four straight sessions of leaving already show withdrawal of assent, and nothing urgent justifies pressing on."}
    - {text: "Honor his choice by removing toothbrushing from the plan", whyWrong: "He is rejecting the present procedure; dropping a health skill altogether sacrifices his long-term welfare."}
    - {text: "Rework the teaching method before the next session", correct: true}
  rationale: "Pushing away and leaving signal withdrawn assent. Respect and benefit are both served by changing the approach while keeping the goal."
- id: bcba-e1-q06
  level: recall
  stem: "Who is bound by the Ethics Code for Behavior Analysts?"
  options:
    - {text: "A company that employs several certified analysts", whyWrong: "The board’s authority reaches individuals, so it can act on the analysts but not on the business."}
    - {text: "A person who has applied for BCaBA certification", correct: true}
    - {text: "A technician who holds the RBT credential", whyWrong: "Technicians answer to a separate code written for their role."}
    - {text: "A teacher who carries out a BCBA’s plan", whyWrong: "Implementing a plan makes the teacher a stakeholder, not an applicant or certificant."}
  rationale: "The code applies to BCBA and BCaBA certificants and to applicants for those credentials."
- id: bcba-e1-q07
  level: apply
  stem: "Which action most directly applies the principle of treating others with compassion, dignity and respect?"
  options:
    - {text: "Finishing a progress report by the date that was promised", whyWrong: "Keeping a commitment is an example of integrity."}
    - {text: "Reading new studies before revising a toileting protocol", whyWrong: "Staying current belongs to ensuring one’s competence."}
    - {text: "Moving a teenager’s toileting chart out of classmates’ view", correct: true}
    - {text: "Telling a funder about a supervisee’s mistake on an invoice", whyWrong: "Answering for a supervisee’s error is accountability, a part of integrity."}
  rationale: "Guarding a person’s privacy is central to dignity and respect. The other actions are ethical too, but they express different principles."
- id: bcba-e1-q08
  level: analyze
  vignette: "A nursing home hires a BCBA to reduce a resident’s use of the call button. Assessment shows that Mr. Abara presses it mostly when he needs help reaching the toilet, and that he often waits 30 minutes. The administrator reminds the BCBA that the contract names fewer calls as the outcome."
  stem: "Which recommendation best fits the core principles?"
  options:
    - {text: "Praise for gradually longer gaps between calls", whyWrong: "This would meet the contract by teaching him to go without care that he needs."}
    - {text: "Scheduled offers of help with toileting", correct: true}
    - {text: "Friendly social visits on a fixed-time schedule", whyWrong: "Free attention suits attention-maintained calling; his calls are requests for the toilet."}
    - {text: "A visual timer to help him tolerate waiting", whyWrong: "Tolerance training fits reasonable delays, and half an hour for the toilet is not one."}
  rationale: "The resident’s welfare outranks the wishes of the party who pays. Meeting the need behind the calls benefits him and will probably reduce them too."
- id: bcba-e1-q09
  level: apply
  stem: "A guardian consented to a token system six months ago. Which change most clearly requires the BCBA to obtain informed consent again?"
  options:
    - {text: "Thinning the schedule as the plan describes", whyWrong: "The guardian agreed to this progression when she consented to the plan."}
    - {text: "Rotating the backup reinforcers", whyWrong: "Refreshing what tokens can buy is routine upkeep of the same procedure."}
    - {text: "Introducing response cost", correct: true}
    - {text: "Graphing rate in place of count", whyWrong: "A different summary of the data changes nothing that the client experiences."}
  rationale: "Taking tokens away adds a punishment component with new risks. That is a substantial change, which the earlier consent did not cover."
- id: bcba-e1-q10
  level: apply
  vignette: "A BCBA learned that staff at a day program were eating lunch while a client waited unattended. She confirmed the facts, reviewed the code, consulted a mentor and weighed several responses. She then worked with the manager to stagger breaks and documented what was done."
  stem: "What remains in the decision-making process?"
  options:
    - {text: "Checking whether the client is now attended at lunch", correct: true}
    - {text: "Considering how her own history colors her view", whyWrong: "Reflection on bias belongs before an action is chosen, when it can still change the choice."}
    - {text: "Sending her findings to the certification board", whyWrong: "A board report is one possible action, not a routine closing step."}
    - {text: "Identifying which of the core principles were at stake", whyWrong: "She did this when she reviewed the code, ahead of selecting a response."}
  rationale: "The process ends by evaluating the outcome to see whether the action actually solved the problem."
- id: bcba-e1-q11
  level: analyze
  stem: "An analyst explains a plan’s risks, benefits and alternatives to an adult client, who restates them accurately. His case manager adds that he may lose his apartment unless he signs. He signs. Which element of informed consent is most in doubt?"
  options:
    - {text: "Capacity", whyWrong: "His accurate restatement suggests that he can understand and weigh the decision."}
    - {text: "Information", whyWrong: "Risks, benefits and alternatives were all laid out for him."}
    - {text: "Documentation", whyWrong: "A signed form exists; the trouble is the pressure under which it was signed."}
    - {text: "Voluntariness", correct: true}
  rationale: "Consent given under a threatened loss of housing is not freely given, however well informed it is."
- id: bcba-e1-q12
  level: apply
  stem: "Several families have begun asking a BCBA about an unproven “detox” regimen. She studies its claims and its known risks, though she would never offer it. Which core principle specifically calls for this?"
  options:
    - {text: "Behaving with integrity", whyWrong: "That would concern her honesty or follow-through, whereas here she is adding to her knowledge."}
    - {text: "Ensuring one’s competence", correct: true}
    - {text: "Treating others with dignity", whyWrong: "That would concern the families’ privacy, equity or choices, not what she reads."}
    - {text: "Promoting self-determination", whyWrong: "This is part of respecting clients, and it describes their decisions more than her study."}
  rationale: "Competence includes staying informed about interventions in one’s practice area, including pseudoscientific ones that could harm clients."
