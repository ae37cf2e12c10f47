- id: rbt-d3-q01
  level: apply
  vignette: "A technician sets a timer for three minutes. If Zephyr has not pinched anyone by the time it rings, he gets a sticker, no matter what else he was doing."
  stem: "Which procedure is in use?"
  options:
    - {text: "DRA", whyWrong: "Zephyr does not have to perform any particular behavior for the sticker."}
    - {text: "DRO", correct: true}
    - {text: "DRL", whyWrong: "That would allow a few pinches; here a single one loses the sticker."}
    - {text: "NCR", whyWrong: "The sticker would then come at three minutes even if he had pinched."}
  rationale: "The reinforcer depends only on the absence of pinching for an interval, which is differential reinforcement of other behavior."
- id: rbt-d3-q02
  level: apply
  vignette: "Amara pulls items off shelves with her hands in the supermarket. Her technician now praises her and gives tokens for gripping the cart handle with both hands."
  stem: "Which label is the most precise?"
  options:
    - {text: "DRI", correct: true}
    - {text: "DRO", whyWrong: "Simply leaving the shelves alone earns nothing; she must be holding the cart."}
    - {text: "FCT", whyWrong: "Gripping a handle is not a request for anything."}
    - {text: "DRL", whyWrong: "No allowance is set for how many items she may pull down."}
  rationale: "Both hands cannot be on the cart and on the shelves at once, so an incompatible behavior is being reinforced."
- id: rbt-d3-q03
  level: apply
  vignette: "Leopold asks his manager “Am I doing this right?” about 20 times a shift. The team wants him to keep checking in now and then. He earns a coffee voucher for any shift with five or fewer check-ins."
  stem: "What is this arrangement?"
  options:
    - {text: "DRO", whyWrong: "The voucher would then require a period with no check-ins whatever."}
    - {text: "DRI", whyWrong: "No act that makes asking impossible is being reinforced."}
    - {text: "DRA", whyWrong: "Leopold is not earning the voucher for some different behavior."}
    - {text: "DRL", correct: true}
  rationale: "Reinforcement for staying at or under a limit lowers a behavior without removing it: differential reinforcement of low rates."
- id: rbt-d3-q04
  level: apply
  vignette: "An assessment shows that Ximena slaps the table because staff then take her work away. Her supervisor is starting functional communication training."
  stem: "Which response should the technician expect to teach?"
  options:
    - {text: "Touching a card that says “break”", correct: true}
    - {text: "Touching a card that says “talk to me”", whyWrong: "That asks for attention, which is not what slapping gets her."}
    - {text: "Folding her hands in her lap", whyWrong: "That is incompatible with slapping but communicates nothing."}
    - {text: "Signing that she is feeling angry now", whyWrong: "Naming a feeling does not request the removal of work."}
  rationale: "The communication response must produce the same reinforcer as the problem behavior, in this case escape."
- id: rbt-d3-q05
  level: analyze
  stem: "A resetting 5-minute DRO begins at 2:00. The client bites at 2:02 and at 2:06, and not again. When is the first reinforcer due?"
  options:
    - {text: "2:07", whyWrong: "That counts from the first bite and overlooks the reset at 2:06."}
    - {text: "2:05", whyWrong: "That ignores the bite at 2:02, as a fixed-time schedule would."}
    - {text: "2:11", correct: true}
    - {text: "2:15", whyWrong: "That is the answer for a nonresetting DRO, with intervals fixed at 2:05, 2:10 and 2:15."}
  rationale: "Each bite restarts the timer. Five minutes after the last bite, at 2:06, is 2:11."
- id: rbt-d3-q06
  level: analyze
  figure: {type: table, title: "Nail biting", alt: "Five intervals. Biting earlier in the interval and at the timer: 1 yes and no; 2 no and no; 3 yes and yes; 4 yes and no; 5 no and yes.", columns: ["Interval", "Bit earlier", "Biting at timer"], rows: [["1", "Yes", "No"], ["2", "No", "No"], ["3", "Yes", "Yes"], ["4", "Yes", "No"], ["5", "No", "Yes"]]}
  stem: "The plan uses momentary DRO. How many reinforcers should have been delivered?"
  options:
    - {text: "1", whyWrong: "Only interval 2 was entirely free of biting, but that is the rule for interval DRO."}
    - {text: "3", correct: true}
    - {text: "2", whyWrong: "That counts the intervals with no earlier biting, which is the wrong column."}
    - {text: "5", whyWrong: "Delivering at each timer regardless of biting would be noncontingent."}
  rationale: "Momentary DRO looks only at the instant the timer ends. There was no biting then in intervals 1, 2 and 4."
- id: rbt-d3-q07
  level: apply
  vignette: "It is the first day of functional communication training for Idris. Ten seconds after returning from a break, he calmly signs “break” again. The plan has not yet introduced waiting."
  stem: "What should the technician do?"
  options:
    - {text: "Have him finish one more task first", whyWrong: "A work requirement belongs to later thinning steps, once the sign is strong."}
    - {text: "Give him another break immediately", correct: true}
    - {text: "Praise the sign and keep working", whyWrong: "Praise is not the reinforcer that he asked for, so the sign would fail."}
    - {text: "Offer him a snack at the table", whyWrong: "Food does not match a request to get away from work."}
  rationale: "At the start of FCT, each request is honored right away so that it works better than the problem behavior."
- id: rbt-d3-q08
  level: analyze
  vignette: "Under a DRA plan, Paloma gets the music player when she asks for it. Busy staff answer about half of her requests, often after a minute or two. When she shrieks, they hand it over at once."
  stem: "What is the likely result?"
  options:
    - {text: "Shrieking will win out over asking", correct: true}
    - {text: "Asking will slowly replace shrieking", whyWrong: "Asking pays off less often and more slowly, so it cannot compete."}
    - {text: "Both responses will fade away", whyWrong: "Both still produce the player, so neither is on extinction."}
    - {text: "Both responses will occur equally often", whyWrong: "Equal use would be expected from equal payoffs, and these are lopsided."}
  rationale: "People use the response that is reinforced faster and more reliably. Here that is the problem behavior."
- id: rbt-d3-q09
  level: apply
  stem: "For which behavior would a technician most expect to see a DRL procedure?"
  options:
    - {text: "Running into the parking lot", whyWrong: "Even one dash is dangerous, and DRL permits some responses."}
    - {text: "Greeting coworkers too rarely", whyWrong: "Greetings need to increase, and DRL slows behavior down."}
    - {text: "Taking bites of lunch too quickly", correct: true}
    - {text: "Biting classmates at recess", whyWrong: "There is no acceptable low rate of hurting other people."}
  rationale: "DRL fits behavior that should continue at a slower pace, such as eating."
- id: rbt-d3-q10
  level: apply
  stem: "A DRI plan targets wandering around the classroom. Which behavior would it reinforce?"
  options:
    - {text: "Raising a hand to speak", whyWrong: "A student can have a hand up while walking about."}
    - {text: "Looking at the teacher", whyWrong: "Watching the teacher is possible from anywhere in the room."}
    - {text: "Squeezing a stress ball", whyWrong: "The ball can be carried along while wandering."}
    - {text: "Sitting in a chair", correct: true}
  rationale: "Sitting and wandering cannot physically occur at the same time."
- id: rbt-d3-q11
  level: recall
  stem: "What is a known drawback of DRO when it is used by itself?"
  options:
    - {text: "It requires spoken language", whyWrong: "DRO asks for no response of any kind, spoken or otherwise."}
    - {text: "It cannot bring a behavior to zero", whyWrong: "Zero responding is exactly what DRO reinforces; DRL is the one that keeps some."}
    - {text: "It builds no specific new skill", correct: true}
    - {text: "It takes away earned tokens", whyWrong: "Removing what was already earned is response cost."}
  rationale: "DRO reinforces not doing something, so it leaves open what the person should do instead."
- id: rbt-d3-q12
  level: analyze
  vignette: "A technician waits until Hollis kicks the desk and then says, “Tell me ‘help, please.’” Hollis repeats it and gets help. After two weeks, he reliably kicks the desk and then asks."
  stem: "Which change would correct the teaching error?"
  options:
    - {text: "Prompt the request before a kick occurs", correct: true}
    - {text: "Prompt a longer request after each kick", whyWrong: "A longer phrase adds effort and still lets kicking start the sequence."}
    - {text: "Give help sooner after he kicks and asks", whyWrong: "Faster help would strengthen the whole kick-then-ask chain."}
    - {text: "Give praise in place of the help", whyWrong: "The request would stop producing the reinforcer that makes it useful."}
  rationale: "Prompting only after kicking made the kick the first link of a chain. Prompting earlier lets the request be reinforced alone."
- id: rbt-d3-q13
  level: apply
  vignette: "Saoirse blurts out answers, and her teacher used to respond. Now the teacher passes over blurted answers and calls on her whenever she holds up a green card. It is possible to hold up the card and blurt at the same time."
  stem: "Which procedure is the teacher using?"
  options:
    - {text: "Differential reinforcement of incompatible behavior", whyWrong: "Holding up a card does not physically prevent blurting."}
    - {text: "Differential reinforcement of alternative behavior", correct: true}
    - {text: "Differential reinforcement of other behavior", whyWrong: "Staying quiet for a stretch does not get Saoirse called on; the card does."}
    - {text: "Differential reinforcement of low rates", whyWrong: "She earns nothing for keeping her blurts under a limit."}
  rationale: "A specific acceptable response is reinforced while the problem behavior is not, and the two could occur together."
- id: rbt-d3-q14
  level: apply
  figure: {type: bar, alt: "Bar graph of trips to the pencil sharpener: Monday 6, Tuesday 3, Wednesday 4, Thursday 2, Friday 1.", xLabel: "Day", yLabel: "Trips to the sharpener", bars: [{label: "Mon", value: 6}, {label: "Tue", value: 3}, {label: "Wed", value: 4}, {label: "Thu", value: 2}, {label: "Fri", value: 1}]}
  stem: "A DRL plan gives free time on days with no more than three trips. On how many days was it earned?"
  options:
    - {text: "2", whyWrong: "That leaves out Tuesday, when the count was exactly at the limit."}
    - {text: "4", whyWrong: "That includes Wednesday, which beat Monday but exceeded the limit."}
    - {text: "0", whyWrong: "No day had zero trips, but zero is the requirement in DRO."}
    - {text: "3", correct: true}
  rationale: "Tuesday (3), Thursday (2) and Friday (1) are at or below the limit of three."
- id: rbt-d3-q15
  level: recall
  stem: "Differential reinforcement typically combines which two processes?"
  options:
    - {text: "Reinforcement and punishment", whyWrong: "The unwanted response simply stops paying off; no penalty is added."}
    - {text: "Extinction and punishment", whyWrong: "Both reduce behavior, so nothing would strengthen the desired response."}
    - {text: "Reinforcement and extinction", correct: true}
    - {text: "Prompting and fading", whyWrong: "These help a response occur, but they are antecedent tactics."}
  rationale: "One response is reinforced while reinforcement is withheld for another."
- id: rbt-d3-q16
  level: apply
  vignette: "Takoda’s plan uses a resetting 4-minute interval DRO for scratching others. He scratches a peer with ten seconds left on the timer, then apologizes."
  stem: "What should the technician do about the DRO?"
  options:
    - {text: "Deliver the reinforcer for apologizing", whyWrong: "That would teach that scratching followed by an apology still pays."}
    - {text: "Start a new four-minute interval now", correct: true}
    - {text: "Add ten more seconds to the timer", whyWrong: "A reset means the full interval, not a short extension."}
    - {text: "Give a smaller reinforcer when it rings", whyWrong: "DRO has no partial credit, and this would come seconds after a scratch."}
  rationale: "In a resetting DRO, any occurrence restarts the whole interval, however late it comes."
- id: rbt-d3-q17
  level: analyze
  vignette: "Mirela is in her first week of functional communication training for grabbing food. She can tap an “eat” icon by herself, and with help she can build a four-icon sentence. At snack time she taps the icon once."
  stem: "Which response will best help the request compete with grabbing?"
  options:
    - {text: "Pass her some food and ask for nothing more", correct: true}
    - {text: "Help her build the sentence, then pass the food", whyWrong: "That raises the response effort, so grabbing becomes the easier way to eat."}
    - {text: "Praise her, then pass the food after a short wait", whyWrong: "Waiting is taught later, through schedule thinning. In the first week a delay leaves grabbing the faster route."}
    - {text: "Praise her warmly and add a token to her board", whyWrong: "Grabbing produces food, so the request has to produce that same reinforcer."}
  rationale: "A new request has to work better than the problem behavior. Early on, the easiest form earns the same reinforcer right away, every time."
- id: rbt-d3-q18
  level: apply
  stem: "A plan reinforces a request for a hug only if at least ten minutes have passed since the previous request. What is it designed to do?"
  options:
    - {text: "Eliminate the requests altogether", whyWrong: "Well-spaced requests still get hugs, so asking will continue."}
    - {text: "Replace the requests with a gesture", whyWrong: "No new form of asking is being reinforced."}
    - {text: "Make hugs less valuable to the client", whyWrong: "That would call for frequent free hugs, not a waiting requirement."}
    - {text: "Spread the requests further apart in time", correct: true}
  rationale: "This is a spaced-responding DRL. It keeps the behavior but lengthens the time between responses."
- id: rbt-d3-q19
  level: analyze
  vignette: "Obinna earns a token for every two minutes without hitting. Hitting has dropped. However, he is often spitting when the timer rings and the token arrives, and spitting is on the rise."
  stem: "What should the technician point out to the supervisor?"
  options:
    - {text: "The DRA may be reinforcing spitting", whyWrong: "A DRA requires a particular alternative behavior, and these tokens require just the absence of hitting."}
    - {text: "The spitting may be an extinction burst", whyWrong: "A burst is a brief rise in the behavior that stopped paying off, and spitting is being followed by tokens."}
    - {text: "The spitting may be spontaneous recovery", whyWrong: "That is the return of a behavior that had faded under extinction, which spitting never did."}
    - {text: "The DRO may be reinforcing spitting", correct: true}
  rationale: "DRO delivers the reinforcer whatever else is happening, so another unwanted behavior can be reinforced by accident."
