- id: bcba-e7-q01
  level: apply
  vignette: "A client’s grandmother has begun handing the BCBA a $5 pastry box at each of their twice-weekly visits. After two months, she apologizes on a day when she has not had time to buy one. The agency follows the code’s gift rule."
  stem: "What should the BCBA do?"
  options:
    - {text: "Go on accepting, as each box is small and refusal could hurt", whyWrong: "Value is one test; these gifts have also become regular and expected."}
    - {text: "Kindly decline from now on, as the boxes come too often", correct: true}
    - {text: "Kindly decline from now on, as the code bars gifts from families", whyWrong: "The code allows a small, infrequent thank-you from a stakeholder."}
    - {text: "Go on accepting, as food shared with the team is not a gift", whyWrong: "Food counts, and sharing it does not change the obligation that the grandmother now feels."}
  rationale: "A gift must be infrequent as well as small. Each box is under the limit, but her apology shows that the routine has become an expectation."
- id: bcba-e7-q02
  level: apply
  stem: "An agency follows the code’s gift rule and has none of its own. Which gift may its BCBA accept?"
  options:
    - {text: "A $15 book from a trainee on his last day of fieldwork", whyWrong: "The $10 limit covers trainees as well as clients."}
    - {text: "A $2 coffee from a parent at their weekly meetings", whyWrong: "Each cup is small, but the gift is ongoing."}
    - {text: "A $12 box of sweets from a family on a religious holiday", whyWrong: "Cultural meaning calls for a gracious refusal; it does not lift the $10 limit."}
    - {text: "A $9 thank-you plant from a technician whom she supervises", correct: true}
  rationale: "An infrequent token of thanks worth no more than $10 is acceptable, from a supervisee as from a client."
- id: bcba-e7-q03
  level: analyze
  vignette: "The sole BCBA on a remote island is asked to treat a boy’s dangerous elopement. His mother teaches the BCBA’s daughter at the island’s one school. No other provider will travel there, and the connection is too poor for telehealth."
  stem: "What is the most appropriate course?"
  options:
    - {text: "Decline, and give the family a list of mainland providers", whyWrong: "Those providers cannot serve him, so a dangerous behavior would go untreated."}
    - {text: "Accept, since the second relationship is not with the boy himself", whyWrong: "Overlapping roles with a stakeholder count, and they need safeguards."}
    - {text: "Accept, with written boundaries and outside review of her decisions", correct: true}
    - {text: "Offer informal tips as a neighbor until another provider is found", whyWrong: "Advice with no defined role or assessment adds risk and removes protections."}
  rationale: "When an overlap is unavoidable and the need is real, the analyst identifies the risks, sets safeguards and documents them."
- id: bcba-e7-q04
  level: analyze
  vignette: "A BCBA in a large city is asked by her first cousin to run his daughter’s home program. He says that he trusts nobody else and will sign anything needed. Several qualified providers nearby have openings."
  stem: "What should she do?"
  options:
    - {text: "Give him the names of other providers", correct: true}
    - {text: "Accept, with a colleague reviewing her decisions", whyWrong: "Safeguards are for overlaps that cannot be avoided, and this one can."}
    - {text: "Do the assessment and hand off the treatment", whyWrong: "Assessment is a professional role too, and it shapes everything that follows."}
    - {text: "Accept without pay, under a written agreement", whyWrong: "Waiving the fee leaves the family relationship and its pressures in place."}
  rationale: "With qualified alternatives available, the analyst avoids the multiple relationship altogether."
- id: bcba-e7-q05
  level: apply
  stem: "A BCBA earns a quarterly bonus that grows with the number of treatment hours that she recommends. She has no contact with families outside work. Which term best describes her situation?"
  options:
    - {text: "Multiple relationship", whyWrong: "She holds just one role with each family; the problem is a competing incentive."}
    - {text: "Bartering", whyWrong: "Bartering is trading goods or services in place of payment."}
    - {text: "Fraud", whyWrong: "Fraud would require knowingly false claims, and none is described."}
    - {text: "Conflict of interest", correct: true}
  rationale: "A financial interest that could influence clinical judgment is a conflict of interest, even before any decision is affected."
- id: bcba-e7-q06
  level: apply
  vignette: "A client’s mother has started texting the BCBA at night about her divorce. The BCBA has replied supportively and shared stories of her own. This week she noticed that she was putting off telling the mother about poor follow-through with the plan."
  stem: "What should the BCBA do first?"
  options:
    - {text: "Transfer the case under a written transition plan", whyWrong: "A transfer disrupts the child’s care and is premature before boundaries have been tried."}
    - {text: "Explain to the mother that the personal exchanges must end", correct: true}
    - {text: "Stay supportive and have a peer review her decisions", whyWrong: "Safeguards are for an overlap that cannot be ended, and this one can."}
    - {text: "Move the talks about the divorce into caregiver training", whyWrong: "A daytime slot would make her the mother’s counselor, which is still a second role."}
  rationale: "A friendship is forming and already affects clinical behavior. The first step is to address it directly and restore a single role."
- id: bcba-e7-q07
  level: analyze
  vignette: "A supervisor asks her trainee to house-sit for two weeks at the going rate. The trainee, whose final evaluation is next month, agrees at once and says that she is glad to help."
  stem: "How does the code treat this arrangement?"
  options:
    - {text: "As bartering that needs a written agreement", whyWrong: "Nothing is being traded for supervision; the trainee would be paid in money for a separate job."}
    - {text: "As a gift that exceeds the permitted value", whyWrong: "Fair pay for work is not a gift, whatever the amount."}
    - {text: "As a multiple relationship to be avoided", correct: true}
    - {text: "As personal conduct that is beyond its reach", whyWrong: "Dealings with a person whom she evaluates bear on her professional role."}
  rationale: "The supervisor would become her trainee’s private employer. Ready agreement is weak protection, since a trainee may not feel free to refuse an evaluator."
- id: bcba-e7-q08
  level: analyze
  vignette: "A clinical director is revising her agency’s policy on romantic relationships. She wants it to forbid what the Ethics Code for Behavior Analysts forbids, and no more. She tests her draft against four cases."
  stem: "Which conduct by a BCBA does the code permit?"
  options:
    - {text: "Supervising a former partner eight months after their relationship ended", correct: true}
    - {text: "Dating a former client’s father 18 months after the documented discharge", whyWrong: "A parent is a stakeholder, so the two-year wait applies to him too."}
    - {text: "Dating an adult former client, at his invitation, a year after services ended", whyWrong: "At least two years must pass, whoever makes the first move."}
    - {text: "Dating a current supervisee after a second BCBA takes over her evaluations", whyWrong: "No safeguard makes romance acceptable while the supervision continues."}
  rationale: "A former partner may become a supervisee once six months have passed. The wait before dating a former client or stakeholder is two years."
- id: bcba-e7-q09
  level: apply
  stem: "A client needs occupational therapy. The BCBA’s husband owns one of three suitable practices in town. What does the code require of her referral?"
  options:
    - {text: "Leaving his practice off any list that she gives", whyWrong: "She may name a suitable provider to whom she is connected, as long as the family is told."}
    - {text: "Having a colleague with no tie choose the provider", whyWrong: "The code does not take the referral out of her hands, and the choice belongs to the family."}
    - {text: "Giving several names and disclosing any tie to them", correct: true}
    - {text: "Clearing the conflict of interest with the board", whyWrong: "The board does not approve referrals; it is the family that needs the information."}
  rationale: "Referrals are based on client need, include several options where possible and disclose any relationship with a provider."
- id: bcba-e7-q10
  level: apply
  stem: "Which situation is a multiple relationship?"
  options:
    - {text: "A BCBA sees a current client’s family at a pool and returns their wave", whyWrong: "A chance encounter creates no second role."}
    - {text: "A BCBA hires a current client’s mother to prepare his tax return", correct: true}
    - {text: "A BCBA trains both the parents and the teacher of one client", whyWrong: "Working with several stakeholders is all part of one professional role."}
    - {text: "A BCBA learns that he and a client go to the same dentist", whyWrong: "Sharing a provider creates no relationship between the two of them."}
  rationale: "Hiring a stakeholder adds a business role to the clinical one."
- id: bcba-e7-q11
  level: analyze
  vignette: "Six months into supervising an RBT, a BCBA learns that the RBT has become engaged to the BCBA’s brother. The BCBA writes the evaluations that determine the RBT’s raises. Two other qualified supervisors at the site have room."
  stem: "What is the best response?"
  options:
    - {text: "Keep supervising, with a scored checklist for evaluations", whyWrong: "A checklist reduces bias, but safeguards are second best when the overlap can be ended."}
    - {text: "Keep supervising until the wedding makes them relatives", whyWrong: "The close personal tie exists now."}
    - {text: "Disclose the tie and let the RBT choose what happens", whyWrong: "Resolving it is the supervisor’s duty, and the RBT may not feel free to ask for a change."}
    - {text: "Arrange an orderly move to another supervisor", correct: true}
  rationale: "A multiple relationship that develops unexpectedly should be resolved when that is feasible, and here it is."
- id: bcba-e7-q12
  level: apply
  stem: "A BCBA knows that many families in her community give generous presents at the new year and that refusal can offend. What is the best way to handle this?"
  options:
    - {text: "Accept the presents and donate them to the clinic’s toy shelf", whyWrong: "Passing a gift on does not undo accepting it."}
    - {text: "Explain the gift limit to every family when services begin", correct: true}
    - {text: "Thank each family and decline privately when a present is offered", whyWrong: "Refusing with no warning causes the very offense that she foresees."}
    - {text: "Make a documented exception for cultural occasions", whyWrong: "The value limit has no holiday exception."}
  rationale: "Telling families at the outset prevents awkward refusals and lets them choose another way to say thanks."
