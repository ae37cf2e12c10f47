- id: rbt-c11-q01
  level: apply
  vignette: "Temi gets a plastic chip and a “Well done” for each page that she reads. She keeps the chips in a jar. After lunch she trades five of them for time on the trampoline."
  stem: "What is the backup reinforcer?"
  options:
    - {text: "The plastic chips", whyWrong: "These are the tokens, which get their value from what they buy."}
    - {text: "The spoken praise", whyWrong: "Praise accompanies each token and is not bought with them."}
    - {text: "Time on the trampoline", correct: true}
    - {text: "The pages that she reads", whyWrong: "Reading is the target behavior."}
  rationale: "A backup reinforcer is what tokens are exchanged for."

- id: rbt-c11-q02
  level: apply
  vignette: "Fitzgerald, age 3, has never used tokens and does not follow spoken explanations. His supervisor asks the technician to introduce a five-space token board."
  stem: "How should the first trials go?"
  options:
    - {text: "He earns one token and trades right away", correct: true}
    - {text: "He earns all five tokens before trading", whyWrong: "Tokens have no value yet, so he is unlikely to work through five."}
    - {text: "He earns tokens and trades at the end of the day", whyWrong: "The delay is too long for tokens to be linked with the reward."}
    - {text: "He plays with the tokens until they are familiar", whyWrong: "Handling tokens does not pair them with a reinforcer."}
  rationale: "Tokens become reinforcers through quick, repeated exchanges. The requirement is raised afterward."

- id: rbt-c11-q03
  level: apply
  vignette: "Nia places the last token on her board and reaches for the puzzle that she chose to work for. She has been doing so well that the technician would like to fit in three more trials."
  stem: "What should the technician do?"
  options:
    - {text: "Run the trials, then give extra puzzle time", whyWrong: "A bonus does not undo changing the deal after she has met it."}
    - {text: "Make the exchange now", correct: true}
    - {text: "Start a second board, then exchange both", whyWrong: "She was promised the puzzle for one board, so this doubles its price."}
    - {text: "Run one easy trial to end on a success", whyWrong: "Even one added demand makes a full board an unreliable signal."}
  rationale: "Tokens keep their value when the exchange is honored promptly and as agreed."

- id: rbt-c11-q04
  level: apply
  vignette: "Matteo has earned four tokens when he throws his pencil. His plan gives a token for each finished problem and says to redirect throwing. It does not mention removing tokens."
  stem: "What should the technician do?"
  options:
    - {text: "Redirect him and take back one of the tokens", whyWrong: "That is response cost, which is not in his plan."}
    - {text: "Clear the board and have him start it again", whyWrong: "That is a larger, equally unauthorized penalty."}
    - {text: "Offer him a token if he agrees to stop throwing", whyWrong: "Tokens are for finished problems, and this offer could reinforce throwing."}
    - {text: "Redirect him and leave the four tokens in place", correct: true}
  rationale: "Token removal is a punishment procedure and is used only when the written plan includes it."

- id: rbt-c11-q05
  level: analyze
  vignette: "For months, Ekaterina’s tokens have bought one thing, the same cartoon. She used to fill her board quickly. Now she works slowly, and when the cartoon comes on she wanders away. The price has not changed."
  stem: "What is the most likely problem?"
  options:
    - {text: "The tokens cost too much effort", whyWrong: "She met the same requirement easily before."}
    - {text: "The tokens were never conditioned", whyWrong: "They kept her working for months."}
    - {text: "The backup has lost its value", correct: true}
    - {text: "The exchanges are too far apart", whyWrong: "That would not explain her leaving once the cartoon is on."}
  rationale: "Walking away from the earned item shows satiation. A varied menu keeps tokens effective."

- id: rbt-c11-q06
  level: analyze
  vignette: "At a group home, Cornelius can spend chore points on video game time. The console is also in the lounge, where anyone may use it at any hour. He is as eager to play at bedtime as he is at breakfast, yet he has earned almost no points since the system began."
  stem: "Why is the system failing?"
  options:
    - {text: "He is satiated on the backup", whyWrong: "Satiation would show as fading interest in the game, and he stays eager all day."}
    - {text: "The system relies on response cost", whyWrong: "No fines are described, and he has hardly any points to lose."}
    - {text: "Access to the backup is not contingent", correct: true}
    - {text: "The price has produced ratio strain", whyWrong: "No price was raised, and even a low one would not compete with free play."}
  rationale: "Tokens are worth earning when they are the way to get the backup reinforcer."

- id: rbt-c11-q07
  level: apply
  vignette: "A technician is busy during a 30-minute group, so she keeps a tally of Yara’s six hand raises. When the group is over, she gives Yara six tokens. The plan says to give one for each hand raise."
  stem: "Which principle of token delivery did she miss?"
  options:
    - {text: "Variety", whyWrong: "That concerns rotating rewards, and nothing suggests that Yara has tired of any."}
    - {text: "Immediacy", correct: true}
    - {text: "Magnitude", whyWrong: "Six tokens for six hand raises is the amount that the plan calls for."}
    - {text: "Intensity", whyWrong: "A livelier delivery would still come long after the hand raises."}
  rationale: "Tokens work by following the target behavior immediately."

- id: rbt-c11-q08
  level: analyze
  stem: "A plan gives one token for every 3 towels folded, and a break costs 6 tokens. Lazarus has 2 tokens. How many more towels must he fold to earn a break?"
  options:
    - {text: "4", whyWrong: "That is the number of tokens that he still needs."}
    - {text: "18", whyWrong: "That is the work for a whole board, ignoring the 2 tokens he has."}
    - {text: "16", whyWrong: "That subtracts 2 towels instead of 2 tokens’ worth."}
    - {text: "12", correct: true}
  rationale: "He needs 4 more tokens at 3 towels each."

- id: rbt-c11-q09
  level: recall
  stem: "Why do tokens resist satiation better than a single treat does?"
  options:
    - {text: "They buy many different things", correct: true}
    - {text: "They can be handed over more quickly", whyWrong: "Speed helps with immediacy and has no bearing on satiation."}
    - {text: "They work without any learning history", whyWrong: "Tokens are conditioned, so they do need one."}
    - {text: "They stay in view while the learner is working", whyWrong: "Seeing progress may help, but it does not keep a reward valuable."}
  rationale: "As generalized conditioned reinforcers, tokens do not depend on the learner wanting any one item."

- id: rbt-c11-q10
  level: apply
  vignette: "Under her written plan, Darlene loses one point each time that she swears at a coworker. Swearing has decreased since this began."
  stem: "What is the loss of points called?"
  options:
    - {text: "Response cost", correct: true}
    - {text: "Negative reinforcement", whyWrong: "That removes something and makes a behavior more frequent."}
    - {text: "Extinction", whyWrong: "That would withhold whatever had been reinforcing the swearing."}
    - {text: "Time-out", whyWrong: "That suspends access to reinforcement for a period instead of taking a set amount."}
  rationale: "A specific amount of an earned reinforcer is removed after the behavior."

- id: rbt-c11-q11
  level: apply
  vignette: "Rafael, 27, bags groceries at a supermarket. He says that he is embarrassed by the cartoon sticker chart that his technician carries. The supervisor asks for ideas."
  stem: "Which suggestion is best?"
  options:
    - {text: "Keeping the chart in the car to fill in after his shift", whyWrong: "That is discreet, but the tokens would come hours after the behavior."}
    - {text: "Tracking points in an app on his own phone", correct: true}
    - {text: "Dropping the tokens and relying on his paycheck", whyWrong: "He objected to how the chart looks, and ending the system abruptly risks his gains."}
    - {text: "Letting him pick new stickers for the same chart", whyWrong: "Choice helps, but he would still be followed around at work with a sticker chart."}
  rationale: "Tokens should suit the person’s age, setting and wishes while still being quick to deliver."

- id: rbt-c11-q12
  level: apply
  stem: "Rosalie has met her goals with a token board for two months. Which next step is typical of a plan to fade it?"
  options:
    - {text: "More tokens for each task, with praise continuing", whyWrong: "That makes the system richer instead of thinner."}
    - {text: "The same tokens, with praise gradually dropped", whyWrong: "Praise is the everyday reinforcer that should remain."}
    - {text: "No tokens from Monday on, to see how she does", whyWrong: "An abrupt stop risks losing her gains."}
    - {text: "More work for each token, with praise continuing", correct: true}
  rationale: "Token systems are thinned gradually while natural reinforcers take over."

- id: rbt-c11-q13
  level: analyze
  figure: {type: line, alt: "Tasks completed. When a break cost 5 tokens: 18, 20, 19 and 20. At 6 tokens: 20, 19, 21 and 20. At 25 tokens: 14, 9, 5 and 3.", xLabel: "Sessions", yLabel: "Tasks completed", panels: [{phases: [{label: "5 tokens", values: [18, 20, 19, 20]}, {label: "6 tokens", values: [20, 19, 21, 20]}, {label: "25 tokens", values: [14, 9, 5, 3]}]}]}
  stem: "The labels show the price of a backup reinforcer, and each task earns one token. What does the last phase most likely show?"
  options:
    - {text: "Satiation", whyWrong: "The learner is getting the backup far less often than before."}
    - {text: "Response cost", whyWrong: "The price went up, but no earned tokens were removed."}
    - {text: "Ratio strain", correct: true}
    - {text: "Extinction burst", whyWrong: "That is a brief rise in responding, and this is a steady fall."}
  rationale: "Responding held after a small price increase and broke down after a very large one."

- id: rbt-c11-q14
  level: apply
  vignette: "A classroom uses pencil check marks on an index card as tokens. The technician has given Wade four today, but his card shows eleven. He has done little work."
  stem: "Which change should she suggest?"
  options:
    - {text: "Raising the price of each backup", whyWrong: "More marks could simply be added to the card."}
    - {text: "Adding more items to the menu", whyWrong: "Better backups would make unearned marks more tempting, not harder to get."}
    - {text: "Using her initials as the token", correct: true}
    - {text: "Thinning the token schedule", whyWrong: "Fewer earned marks would do nothing to stop the unearned ones."}
  rationale: "Tokens have to be obtainable through the target behavior alone, so they should be hard to copy."

- id: rbt-c11-q15
  level: apply
  stem: "Staff at a residence are listing things that clients could buy with tokens. Which item should the technician question?"
  options:
    - {text: "The evening meal", correct: true}
    - {text: "An extra trip to the bowling alley", whyWrong: "An additional outing is a privilege and can be earned."}
    - {text: "First pick of the movie", whyWrong: "Choosing first is a harmless privilege."}
    - {text: "A fancy coffee", whyWrong: "A special treat is beyond basic needs."}
  rationale: "Basic needs are rights and cannot be made to depend on earning tokens."

- id: rbt-c11-q16
  level: analyze
  vignette: "When Wolfgang slides under the table and refuses to work, his technician says, “Here’s a token, now please come out.” He comes out. Over two weeks he goes under the table more and more often."
  stem: "What has gone wrong?"
  options:
    - {text: "The tokens have stopped being reinforcers", whyWrong: "They are working well, on the wrong behavior."}
    - {text: "Refusing has become a way to get tokens", correct: true}
    - {text: "The backup reinforcers are priced too low", whyWrong: "Cheaper backups would not single out hiding for an increase."}
    - {text: "The tokens are arriving after too long a delay", whyWrong: "They arrive promptly, while he is under the table."}
  rationale: "Tokens strengthen whatever they follow. Offering them to end a refusal reinforces refusing."
