- id: rbt-f8-q01
  level: apply
  vignette: "At the end of the school year, a client’s father hands the RBT a thank-you card and a $7 candle. It is the family’s first gift. Her employer’s policy is the same as the ethics code."
  stem: "What should she do?"
  options:
    - {text: "Take the card but not the candle", whyWrong: "The candle is within the limit, so refusing it is needless."}
    - {text: "Thank him and keep both of them", correct: true}
    - {text: "Ask her supervisor for an exception", whyWrong: "A gift that is allowed needs no exception."}
    - {text: "Offer to pay for the candle", whyWrong: "Paying turns a permitted thank-you into an awkward sale."}
  rationale: "An occasional gift worth $10 or less is acceptable when the employer allows it."
- id: rbt-f8-q02
  level: analyze
  vignette: "A client’s mother has started to buy the RBT a $4 tea before each of their three weekly sessions. She says that it is nothing, as she is at the café anyway."
  stem: "How does this stand under the ethics code?"
  options:
    - {text: "Acceptable, because each one is under $10", whyWrong: "Value is one test; a gift must also be occasional."}
    - {text: "Acceptable, because drinks are not gifts", whyWrong: "Anything of value that is bought for the RBT counts."}
    - {text: "Unacceptable, because all gifts are banned", whyWrong: "The code does allow small, occasional ones."}
    - {text: "Unacceptable, because it has become a routine", correct: true}
  rationale: "Small gifts that recur become an ongoing benefit and an expectation."
- id: rbt-f8-q03
  level: apply
  stem: "An agency’s handbook has a no-gifts rule. A client’s grandmother, for whom sharing food is a sign of respect, offers an RBT a $3 box of sweets to take home. What should the RBT do?"
  options:
    - {text: "Decline it, as the agency’s policy governs", correct: true}
    - {text: "Accept it, as the code outranks agency policy", whyWrong: "The code’s limit does not override a stricter workplace rule."}
    - {text: "Accept it, as cultural responsiveness requires", whyWrong: "Respect for her custom shapes how the RBT declines, but it does not lift the rule."}
    - {text: "Decline it, as the code bans gifts of food", whyWrong: "The code itself would allow a small, occasional gift of any kind."}
  rationale: "When an employer’s gift policy is stricter than the code, the RBT follows the employer’s."
- id: rbt-f8-q04
  level: analyze
  stem: "A clinic lets its employees accept gifts worth up to $25. Which is the most valuable one-time gift that an RBT there may accept?"
  options:
    - {text: "A $25 scarf", whyWrong: "It meets the clinic’s rule and breaks the code’s."}
    - {text: "A $15 plant", whyWrong: "It is under the clinic’s cap but $5 over the code’s."}
    - {text: "A $10 notebook", correct: true}
    - {text: "A $5 keychain", whyWrong: "It is allowed, but so is a gift of exactly $10."}
  rationale: "An employer cannot loosen the code, which bars gifts worth more than $10."
- id: rbt-f8-q05
  level: apply
  vignette: "An RBT wants to mark her client’s sixth birthday. She has found a $30 train set that he would love. Her agency follows the ethics code on gifts."
  stem: "Which plan is acceptable?"
  options:
    - {text: "Giving him the set with her supervisor’s approval", whyWrong: "A supervisor cannot waive the limit."}
    - {text: "Giving him an $8 toy engine in place of the set", correct: true}
    - {text: "Splitting the cost of the set with his other RBT", whyWrong: "The gift is still worth $30, and even her half is over the limit."}
    - {text: "Giving him a $15 train book that suits his goals", whyWrong: "Educational value does not exempt a present from the limit."}
  rationale: "The $10 limit applies to gifts that an RBT gives as well as those she receives."
- id: rbt-f8-q06
  level: apply
  vignette: "At home, an RBT opens a holiday card from a client’s family and finds a $75 gift card inside. She lets her supervisor know."
  stem: "What should happen to the gift card?"
  options:
    - {text: "It is spent on toys for the client’s sessions", whyWrong: "Choosing how to spend it means that she has accepted it."}
    - {text: "It is donated to a charity in their name", whyWrong: "The family would still believe that she took their gift."}
    - {text: "It is handed over for her supervisor to use", whyWrong: "That moves the same problem to another person."}
    - {text: "It is sent back to the family with a note", correct: true}
  rationale: "A gift over the limit is returned kindly, even when it is discovered later."
- id: rbt-f8-q07
  level: analyze
  vignette: "A client’s father gets basketball tickets free through his job. They sell for $90 each. He cannot go on Friday and offers one to the RBT, who would attend alone."
  stem: "Which fact decides whether she can accept?"
  options:
    - {text: "How much the ticket is worth", correct: true}
    - {text: "What the father paid for it", whyWrong: "She receives a $90 benefit regardless of his cost."}
    - {text: "Whether the family will be there", whyWrong: "Going alone avoids socializing but not the gift."}
    - {text: "Whether it would go unused", whyWrong: "Avoiding waste is not an exception to the limit."}
  rationale: "The limit concerns a gift’s value, so she has to decline."
- id: rbt-f8-q08
  level: apply
  stem: "An RBT wants to thank her supervising BCBA with a $40 bottle of wine. How does the ethics code treat this?"
  options:
    - {text: "Gifts between professionals are not covered", whyWrong: "The rule names supervisors along with clients and stakeholders."}
    - {text: "It is allowed once her evaluation is finished", whyWrong: "The supervisory relationship continues after an evaluation."}
    - {text: "It falls under the same limit as other gifts", correct: true}
    - {text: "It is allowed as a one-time thank-you", whyWrong: "Being occasional does not excuse being over the limit."}
  rationale: "RBTs do not exchange gifts worth more than $10 with supervisors."
- id: rbt-f8-q09
  level: recall
  stem: "Which risk does the ethics code give as a reason for limiting gifts?"
  options:
    - {text: "Breaches of confidentiality", whyWrong: "A gift given in complete privacy is limited too."}
    - {text: "Accidental reinforcement", whyWrong: "The rule is about professional judgment, not about effects on target behavior."}
    - {text: "Multiple relationships", correct: true}
    - {text: "Billing fraud", whyWrong: "A gift involves no false claim to a funder."}
  rationale: "A gift can add a personal tie to the professional one. The code names that risk, along with conflicts of interest."
- id: rbt-f8-q10
  level: apply
  stem: "A new client’s family mentions that they always honor teachers with generous presents at Lunar New Year. The RBT’s agency follows the ethics code on gifts. What should she tell them now?"
  options:
    - {text: "“That’s kind. I could accept something worth up to $10.”", correct: true}
    - {text: "“I’m honored, but my ethics code rules out gifts of any size.”", whyWrong: "Some employers ban all gifts, but the code allows a small, occasional one."}
    - {text: "“As it’s a tradition, I’ll ask my supervisor for an exception.”", whyWrong: "A supervisor cannot lift the limit, even for a cultural occasion."}
    - {text: "“Thank you. A gift card toward his therapy toys would be best.”", whyWrong: "A gift card is still a gift, and passing its value on does not remove the limit."}
  rationale: "The code allows an occasional gift worth $10 or less. Saying so before anything is bought respects the custom and spares everyone a refusal."
