- id: rbt-d1-q01
  level: apply
  vignette: "Whenever his mother starts feeding the baby, Tobiah bangs the cupboard doors. She turns around and tells him at length to stop. He has his toys and has been asked to do nothing. The banging has increased for a month."
  stem: "Which function is most likely?"
  options:
    - {text: "Escape", whyWrong: "Tobiah has no task or unpleasant event that the banging brings to an end."}
    - {text: "Attention", correct: true}
    - {text: "Access to tangibles", whyWrong: "He already has his toys, and banging produces no new item."}
    - {text: "Automatic reinforcement", whyWrong: "If the sound were the payoff, he would bang at other times too, not just when his mother is occupied."}
  rationale: "Banging starts when his mother is busy and reliably gets her to talk to him. A reprimand can be reinforcing attention."
- id: rbt-d1-q02
  level: apply
  vignette: "At her warehouse job, Marisol lies down on a bench when she is handed boxes to label. Her job coach quietly gives the boxes to someone else. She does not lie down during other parts of her shift."
  stem: "What most likely maintains lying down?"
  options:
    - {text: "Attention", whyWrong: "The coach reassigns the boxes quietly, and nothing suggests that Marisol lies down when she is being overlooked."}
    - {text: "Access to tangibles", whyWrong: "Nothing is handed to Marisol afterward; the boxes are taken away."}
    - {text: "Automatic reinforcement", whyWrong: "If resting itself were the payoff, it would not be tied to one assignment."}
    - {text: "Escape", correct: true}
  rationale: "A particular task comes first, and the behavior gets that task removed."
- id: rbt-d1-q03
  level: apply
  vignette: "Kenji’s grandfather sits chatting with him all through the afternoon. When the grandfather puts the tablet on a shelf, Kenji screams. The screaming stops the moment the tablet is handed back."
  stem: "Which function does this pattern suggest?"
  options:
    - {text: "Adult attention", whyWrong: "Kenji has his grandfather’s company before the screaming starts, so screaming gains him none."}
    - {text: "Escape from tasks", whyWrong: "The tablet is shelved, but Kenji is given no work that screaming could end."}
    - {text: "Access to tangibles", correct: true}
    - {text: "Sensory input", whyWrong: "Screaming for the sensation would not switch off just as the tablet returns."}
  rationale: "Losing an item sets off the behavior, and getting the item back ends it."
- id: rbt-d1-q04
  level: apply
  vignette: "Odalys twirls a strand of hair in front of her eyes. She does it at about the same rate during lessons, during play with her sister and when she is by herself. Nobody responds, and her activities carry on."
  stem: "What is the most likely function of the twirling?"
  options:
    - {text: "Automatic reinforcement", correct: true}
    - {text: "Attention", whyWrong: "Twirling draws no reaction and continues with nobody there to see it."}
    - {text: "Escape", whyWrong: "Lessons carry on when she twirls, and she twirls just as much outside them."}
    - {text: "Access to tangibles", whyWrong: "No toy or activity is withheld beforehand or given to Odalys afterward."}
  rationale: "Behavior that persists across situations, including alone, with no social consequence probably produces its own reinforcer."
- id: rbt-d1-q05
  level: analyze
  figure: {type: table, title: "ABC record", alt: "Four entries. Told to wash, spits, washing put off. Given spelling, spits, sent to hall. Told to dress, spits, parent leaves. Given a broom, spits, broom taken.", columns: ["Before", "Behavior", "After"], rows: [["Told to wash", "Spits", "Washing put off"], ["Given spelling", "Spits", "Sent to hall"], ["Told to dress", "Spits", "Parent leaves"], ["Given a broom", "Spits", "Broom taken"]]}
  stem: "Which hypothesis fits all four entries?"
  options:
    - {text: "Spitting gets him out of a demand", correct: true}
    - {text: "Spitting gets adults to come closer", whyWrong: "Adults are already engaged before each entry, and in two entries they end up farther away."}
    - {text: "Spitting gets items returned", whyWrong: "No entry starts with a lost item, and the one object mentioned, the broom, is taken away."}
    - {text: "Spitting gets a pleasant sensation", whyWrong: "A sensory payoff would not explain why each entry begins with an instruction."}
  rationale: "The consequences look different, but each one ends or delays the task that was just presented."
- id: rbt-d1-q06
  level: apply
  figure: {type: bar, alt: "Bar graph of shouts per minute in four situations: adult busy 3.2, hard task 0.3, toy removed 0.2, alone 0.1.", xLabel: "Situation", yLabel: "Shouts per minute", bars: [{label: "Adult busy", value: 3.2}, {label: "Hard task", value: 0.3}, {label: "Toy removed", value: 0.2}, {label: "Alone", value: 0.1}]}
  stem: "A supervisor shares these assessment results. Which consequence most likely keeps the shouting going?"
  options:
    - {text: "Being let off difficult work", whyWrong: "That would show as a tall bar for the hard task, where the rate is just 0.3."}
    - {text: "Getting a plaything back", whyWrong: "Shouting stays near zero when the toy is removed."}
    - {text: "Being spoken to by someone", correct: true}
    - {text: "Hearing the sound it makes itself", whyWrong: "Shouting for its sound would persist alone, yet that bar is the lowest."}
  rationale: "Shouting is high only when an adult is present but occupied, the usual setup for attention-maintained behavior."
- id: rbt-d1-q07
  level: recall
  stem: "What does the function of a behavior refer to?"
  options:
    - {text: "The movements that make it up", whyWrong: "The movements are its topography, which can be the same across functions."}
    - {text: "The consequence that maintains it", correct: true}
    - {text: "The event that comes right before it", whyWrong: "That is the antecedent, a clue to function but not the payoff."}
    - {text: "The diagnosis that goes with it", whyWrong: "People with one diagnosis do the same thing for many different payoffs."}
  rationale: "Function is what the behavior gets or removes for the person."
- id: rbt-d1-q08
  level: analyze
  vignette: "Two students both tear up paper. Anselm does it when given long division, and the work is dropped. Priti does it when the teacher helps others, and the teacher comes to her desk."
  stem: "How do the two behaviors compare?"
  options:
    - {text: "Different topographies, same function", whyWrong: "That would be two unlike actions with one payoff; here the action is the shared part."}
    - {text: "Same topography, same function", whyWrong: "Anselm gets out of work while Priti gains the teacher, so the payoffs differ."}
    - {text: "Different topographies, different functions", whyWrong: "Both students tear paper, so the form does not differ."}
    - {text: "Same topography, different functions", correct: true}
  rationale: "The action looks alike, but it produces escape for one student and attention for the other."
- id: rbt-d1-q09
  level: analyze
  vignette: "Mr. Halloran has eczema. He rubs his forearm against the edge of a table, which eases the itch for a while. He does it whether or not staff are in the room."
  stem: "Which type of reinforcement is at work?"
  options:
    - {text: "Automatic positive reinforcement", whyWrong: "That adds a sensation; his rubbing takes the itch away."}
    - {text: "Social negative reinforcement", whyWrong: "That would need someone else to remove the discomfort, for instance by applying cream."}
    - {text: "Automatic negative reinforcement", correct: true}
    - {text: "Social positive reinforcement", whyWrong: "Staff give him nothing, and he rubs when they are absent."}
  rationale: "The rubbing directly removes an unpleasant sensation, with no other person involved."
- id: rbt-d1-q10
  level: apply
  stem: "Which observation gives the best evidence that a client’s humming is automatically reinforced?"
  options:
    - {text: "It goes on when she is alone", correct: true}
    - {text: "It sounds the same every time", whyWrong: "A repetitive form says nothing certain about what the humming produces."}
    - {text: "It gets louder when staff look away", whyWrong: "A change tied to where staff look points toward attention."}
    - {text: "It starts when chores are announced", whyWrong: "Humming that is tied to chores points toward escape."}
  rationale: "If a behavior persists with nobody there to deliver anything, its own sensory result is the likely reinforcer."
- id: rbt-d1-q11
  level: apply
  vignette: "When coworkers sit down and start talking to Devraj in the lunchroom, he curses. They pick up their trays and move. He then finishes his meal calmly, and the cursing has become more frequent."
  stem: "What is the likely payoff for cursing?"
  options:
    - {text: "Attention from his coworkers", whyWrong: "He has their attention first and loses it by cursing."}
    - {text: "Escape from job duties", whyWrong: "It happens over lunch, and no work is canceled or delayed."}
    - {text: "Access to preferred food", whyWrong: "He has the same meal whether he curses or not."}
    - {text: "Getting away from a conversation", correct: true}
  rationale: "Escape is not limited to tasks. Cursing ends a conversation, and Devraj settles once it is over."
- id: rbt-d1-q12
  level: apply
  stem: "Four team members explain why a teenager slams doors. Which explanation names a function?"
  options:
    - {text: "“It comes with having ADHD.”", whyWrong: "A diagnosis does not say what slamming a door produces."}
    - {text: "“It gets him out of the dishes.”", correct: true}
    - {text: "“It shows how frustrated he is feeling.”", whyWrong: "A feeling may go along with slamming, but it is not a consequence of it."}
    - {text: "“It happens mostly in the evening.”", whyWrong: "That tells when to watch, and leaves the payoff unnamed."}
  rationale: "A function is an observable consequence that the behavior produces, here the removal of a chore."
- id: rbt-d1-q13
  level: analyze
  vignette: "At school, Noor bites her sleeve during writing, and the aide ends the lesson. At home, she bites her sleeve when her brother has the game controller, and he hands it over."
  stem: "Which functions does sleeve biting appear to serve?"
  options:
    - {text: "Escape at school, attention at home", whyWrong: "What changes at home is who holds the controller, not how much her brother talks to her."}
    - {text: "Attention at school, tangible at home", whyWrong: "The aide is already working with Noor; biting makes the lesson stop."}
    - {text: "Escape at school, tangible at home", correct: true}
    - {text: "Sensory at school, sensory at home", whyWrong: "Sleeve biting may look sensory, but in each place it follows a specific event and changes what someone does."}
  rationale: "One behavior can have different functions in different settings. It ends writing in one and produces the controller in the other."
- id: rbt-d1-q14
  level: apply
  stem: "A plan says that a client’s whining has a tangible function. When should the technician most expect it?"
  options:
    - {text: "When a worksheet is put on his desk", whyWrong: "New work is the usual setup for escape-maintained whining."}
    - {text: "When the adults talk among themselves", whyWrong: "Being left out of a conversation sets up attention-maintained whining."}
    - {text: "When the cafeteria becomes very crowded and loud", whyWrong: "Noise makes getting away valuable; it does not withhold an item."}
    - {text: "When a peer takes a turn on his scooter", correct: true}
  rationale: "Behavior with a tangible function is most likely when a preferred item has been removed or is unavailable."
- id: rbt-d1-q15
  level: apply
  vignette: "Lucian makes animal noises in class. His teacher never reacts and he still completes every assignment, but the students near him giggle. On days when he works in a room by himself, he makes no noises."
  stem: "Which contingency most likely maintains the noises?"
  options:
    - {text: "Social positive reinforcement", correct: true}
    - {text: "Automatic negative reinforcement", whyWrong: "Noises that relieved some discomfort would continue when he is by himself."}
    - {text: "Social negative reinforcement", whyWrong: "Lucian ends up doing all of his work, so he escapes nothing."}
    - {text: "Automatic positive reinforcement", whyWrong: "The sounds would be just as available in the room by himself, where he makes none."}
  rationale: "The noises produce giggles and vanish without an audience. Attention is something added by other people, and it can come from peers as well as adults."
- id: rbt-d1-q16
  level: recall
  stem: "What do attention, tangible and escape-from-demand functions have in common?"
  options:
    - {text: "A stimulus is added after the response", whyWrong: "That holds for attention and tangibles, while escape removes something."}
    - {text: "Another person provides the reinforcer", correct: true}
    - {text: "An instruction sets off the response", whyWrong: "Instructions typically precede escape behavior, not the other two."}
    - {text: "The response creates its own reinforcer", whyWrong: "That describes the remaining function, automatic reinforcement."}
  rationale: "All three are socially mediated: someone reacts, hands something over or withdraws a demand."
- id: rbt-d1-q17
  level: analyze
  vignette: "As soon as her father picks up the toothbrush, Wren tells jokes, hides under the table or asks for water, which she leaves untouched. She does none of these at other times, even when he is busy. Brushing starts about ten minutes late each night."
  stem: "Which functions do the jokes, the hiding and the requests most likely serve, in that order?"
  options:
    - {text: "Escape, escape, escape", correct: true}
    - {text: "Attention, escape, tangible", whyWrong: "That goes by what each behavior looks like, though one event sets off all three and one result follows them."}
    - {text: "Attention, attention, attention", whyWrong: "Bids for attention would also appear when her father is busy, and these do not."}
    - {text: "Escape, escape, tangible", whyWrong: "If water were the payoff, Wren would drink it."}
  rationale: "Different forms can serve one function. All three begin at the sight of the toothbrush and delay brushing."
- id: rbt-d1-q18
  level: apply
  stem: "A client’s kicking is maintained by escape from tasks. Which response to a kick is most likely to strengthen it?"
  options:
    - {text: "Scolding him as the work continues", whyWrong: "Scolding adds attention but leaves the task in place, so his reinforcer is not delivered."}
    - {text: "Sending him to sit in a quiet corner", correct: true}
    - {text: "Repeating the instruction calmly", whyWrong: "That keeps the demand going, which is the opposite of escape."}
    - {text: "Taking a token off his board", whyWrong: "Losing a token gives him no break from the task."}
  rationale: "Any consequence that interrupts the task delivers escape, even one that is meant as a penalty."
- id: rbt-d1-q19
  level: apply
  vignette: "A new client flaps her hands many times during her first week of sessions. No assessment has been done. The supervisor asks the technician for information that will help identify the function."
  stem: "Which information would help most?"
  options:
    - {text: "Duration records of a dozen episodes", whyWrong: "How long flapping lasts says nothing about what it produces."}
    - {text: "An exact description of the topography", whyWrong: "The same movement can serve any function, however sensory it looks."}
    - {text: "A preference assessment of sensory toys", whyWrong: "That ranks possible reinforcers and does not show which one follows flapping."}
    - {text: "ABC records from a dozen separate episodes", correct: true}
  rationale: "Function is identified from a repeated pattern of antecedents and consequences, not from how a behavior looks or how much of it there is."
