- id: bcba-g4-q01
  level: apply
  stem: "A thumbs-up has no effect on Zofia’s behavior, but bubbles are a strong reinforcer. Which arrangement is most likely to make the gesture a reinforcer?"
  options:
    - {text: "Give a thumbs-up about a second before each round of bubbles", correct: true}
    - {text: "Give a thumbs-up just after the last bubble has popped", whyWrong: "In this backward order the gesture signals that the bubbles are over."}
    - {text: "Give frequent thumbs-ups all day and bubbles at random", whyWrong: "Bubbles would be no more likely after the gesture than at any other time."}
    - {text: "Give frequent thumbs-ups during work and bubbles at noon", whyWrong: "Hours between the two events leave little chance for one to take on the other’s function."}
  rationale: "Pairing works best when the neutral stimulus comes just before the established reinforcer and reliably predicts it."
- id: bcba-g4-q02
  level: analyze
  vignette: "At a day program, members earn a token for each finished job, and the store opens on Friday afternoons. They buy eagerly and can afford the items they want. Few jobs are finished on Mondays and Tuesdays, and output climbs steeply late in the week."
  stem: "Which part of the system should be changed first?"
  options:
    - {text: "Exchange-production schedule", correct: true}
    - {text: "Token-production schedule", whyWrong: "Each job earns a token on every day of the week, so this cannot explain the Monday slump."}
    - {text: "Token-exchange schedule", whyWrong: "Members can already afford what they want, so prices are not the obstacle."}
    - {text: "Backup reinforcer menu", whyWrong: "Eager buying shows that the items on offer are still valuable."}
  rationale: "Responding is weakest when the chance to trade is farthest away. Opening the store more often changes the exchange-production schedule."
- id: bcba-g4-q03
  level: apply
  vignette: "Farid’s tokens can be traded for pretzels and nothing else. He works steadily for them in the late morning. After lunch he pushes the token board away, although the tasks and the instructor are the same."
  stem: "Which change would best keep the tokens effective all day?"
  options:
    - {text: "Lower the price of pretzels after lunch", whyWrong: "Cheaper pretzels are of little use to someone who has just eaten."}
    - {text: "Give two for each response after lunch", whyWrong: "More tokens still lead to a single food that has lost its value by then."}
    - {text: "Hold the exchange sooner after they are earned", whyWrong: "The current wait supports steady work in the morning, so delay is not the variable."}
    - {text: "Let them buy toys and activities too", correct: true}
  rationale: "A token with one backup depends on one motivating operation. Varied backups make it a generalized conditioned reinforcer."
- id: bcba-g4-q04
  level: analyze
  stem: "After 200 pairings of a chime with juice, which result would best show that the chime is now a conditioned reinforcer?"
  options:
    - {text: "The child turns toward the juice when the chime sounds", whyWrong: "This shows an antecedent effect of the chime, and says nothing yet about it as a consequence."}
    - {text: "Panel pressing rises when it produces the chime alone", correct: true}
    - {text: "Block stacking rises when it produces the chime and juice", whyWrong: "The juice could account for the whole increase."}
    - {text: "The child smiles each time the chime sounds", whyWrong: "A reaction to the sound is not an increase in behavior that produces the sound."}
  rationale: "A stimulus is a reinforcer if it strengthens a response that it follows. Testing it apart from the juice isolates its own effect."
- id: bcba-g4-q05
  level: apply
  vignette: "Wren, age 4, has few words and has never used tokens. Staff introduced a ten-token board and explained it to her. She drops the tokens on the floor and leaves before the board is full, though she works well when a toy is handed to her directly."
  stem: "What should the analyst do next?"
  options:
    - {text: "Explain the board again using a picture of the toy", whyWrong: "With few words and no exchange history, she is unlikely to be reached by another description."}
    - {text: "Run a preference assessment to find a stronger toy", whyWrong: "The toy already works when delivered directly; the tokens are what lack value."}
    - {text: "Have her trade single tokens for the toy", correct: true}
    - {text: "Fasten the tokens to the board and guide her to stay for all ten", whyWrong: "Nine tokens would still be followed by more work, which is a poor way to pair them with the toy."}
  rationale: "Tokens gain value through exchange. Start with one token traded at once, and raise the requirement gradually."
- id: bcba-g4-q06
  level: analyze
  stem: "Every 4 correct answers earn a token. Trading is allowed once 10 tokens are earned, and each minute of a game costs 2 tokens. What happens by the first exchange?"
  options:
    - {text: "40 answers have earned 20 minutes", whyWrong: "This multiplies the ten tokens by the price; they should be divided by it."}
    - {text: "80 answers have earned 5 minutes", whyWrong: "The price of two affects what tokens buy and does not double the work needed for ten."}
    - {text: "40 answers have earned 5 minutes", correct: true}
    - {text: "80 answers have earned 20 minutes", whyWrong: "This multiplies both the work and the payoff by the price of a minute."}
  rationale: "Ten tokens at 4 answers each take 40 answers. At 2 tokens a minute, those ten buy 5 minutes."
- id: bcba-g4-q07
  level: apply
  vignette: "A youth residence uses poker chips as tokens. Chore completion has dropped by half, yet store purchases are as high as ever. Last week staff handed out 90 chips and the store took in 210, and no resident had savings."
  stem: "Which repair fits the problem?"
  options:
    - {text: "Add more appealing items to the store", whyWrong: "Purchases are high, so the menu is still attractive."}
    - {text: "Pay more chips for each completed chore", whyWrong: "Better pay cannot compete with chips that can be had for no chores."}
    - {text: "Make unspent chips expire at the end of each week", whyWrong: "Expiration addresses hoarding, and no one had savings."}
    - {text: "Switch to points that staff log for each resident", correct: true}
  rationale: "More chips were spent than earned, so residents are getting them outside the contingency. Tokens should be hard to counterfeit or obtain elsewhere."
- id: bcba-g4-q08
  level: apply
  stem: "Ignacio has met his classroom goals on a token system for three months and will move to a class that has none. Which step best prepares him?"
  options:
    - {text: "Phase out praise while keeping the tokens as they are", whyWrong: "Praise is the consequence that the next class will offer, so it is the one to keep."}
    - {text: "Keep praising while requiring more work per token", correct: true}
    - {text: "Keep giving tokens while closing the classroom store", whyWrong: "Tokens that buy nothing lose their function, which amounts to abrupt extinction."}
    - {text: "Add costlier prizes so that he saves for longer periods", whyWrong: "Bigger contrived prizes make his current class even less like the next one."}
  rationale: "A token system is withdrawn by thinning the tokens gradually while the social consequences that will remain take over."
- id: bcba-g4-q09
  level: apply
  stem: "A coach’s click, once followed by a raffle ticket, sharpened young gymnasts’ form. The tickets ran out a month ago, and the click has slowly stopped working. What would most directly restore it?"
  options:
    - {text: "Following some clicks with a valued item again", correct: true}
    - {text: "Resting the clicker for several practices", whyWrong: "Time off helps with satiation, but this click lost its link to the tickets."}
    - {text: "Clicking more often during each practice", whyWrong: "More unbacked clicks would speed the loss of function."}
    - {text: "Changing to a louder, more distinctive clicker", whyWrong: "The gymnasts heard the old one well enough, and a new sound has no history with anything."}
  rationale: "A conditioned reinforcer weakens when it is no longer followed by other reinforcers. Occasional pairing keeps it effective."
