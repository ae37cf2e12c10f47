- id: rbt-b1-q01
  level: apply
  vignette: "A technician lines up six toys and tells Anjali to pick one. After Anjali plays with it briefly, the technician puts it out of sight and offers the other five. This goes on until none are left."
  stem: "Which assessment is this?"
  options:
    - {text: "Multiple stimulus without replacement", correct: true}
    - {text: "Multiple stimulus with replacement", whyWrong: "The chosen toy would be back in the line on the next trial."}
    - {text: "Paired-stimulus preference assessment", whyWrong: "Anjali would see just two toys on each trial."}
    - {text: "Free-operant preference assessment", whyWrong: "The toys would stay available while the technician timed her play."}
  rationale: "The array shrinks because each selected item is kept out of later trials."

- id: rbt-b1-q02
  level: apply
  vignette: "A technician holds up a magazine and a hand massager and asks Gideon, who is 45, which he wants. Next she offers the massager and headphones, then the headphones and the magazine."
  stem: "Which assessment is she running?"
  options:
    - {text: "Single-stimulus preference assessment", whyWrong: "Each item would be offered alone, with nothing to choose between."}
    - {text: "Paired-stimulus preference assessment", correct: true}
    - {text: "Multiple stimulus with replacement", whyWrong: "Three or more items would be laid out together on each trial."}
    - {text: "Concurrent-schedule reinforcer assessment", whyWrong: "Gideon would have to work for the items so that their effects on behavior could be compared."}
  rationale: "Items are offered two at a time, and each is matched with each of the others."

- id: rbt-b1-q03
  level: apply
  vignette: "During free time at an after-school program, a technician stands back with a stopwatch. She gives no instructions and writes down how long Mateus spends with whatever he picks up."
  stem: "Which assessment is this?"
  options:
    - {text: "Free-operant preference assessment", correct: true}
    - {text: "Single-stimulus preference assessment", whyWrong: "She would hand him items one by one in set trials."}
    - {text: "Multiple stimulus with replacement", whyWrong: "She would present an array and ask him to pick on each trial."}
    - {text: "Reinforcer assessment", whyWrong: "Access to the items would depend on his doing some target behavior."}
  rationale: "Access is unrestricted, and time spent with each item is the measure of preference."

- id: rbt-b1-q04
  level: apply
  vignette: "Five snacks are on a tray, and Oksana takes a pretzel. For the next trial the technician sets out another pretzel along with four snacks that were not there before."
  stem: "Which format is the technician using?"
  options:
    - {text: "Multiple stimulus without replacement", whyWrong: "Pretzels would be left out after being chosen, and four snacks would remain."}
    - {text: "Contrived free-operant observation", whyWrong: "Oksana would have open access to the snacks with no separate trials."}
    - {text: "Multiple stimulus with replacement", correct: true}
    - {text: "Paired-stimulus preference assessment", whyWrong: "The tray would hold two snacks at a time."}
  rationale: "The selected item returns to an array that stays the same size."

- id: rbt-b1-q05
  level: apply
  vignette: "Thandeka has limited vision and does not yet scan or choose between objects. She does reach toward things that are placed against her hand, and she pushes some away."
  stem: "Which format is her supervisor most likely to assign?"
  options:
    - {text: "Paired stimulus", whyWrong: "She would need to compare two items, which she does not yet do."}
    - {text: "Multiple stimulus without replacement", whyWrong: "She would need to scan a whole row of items before picking."}
    - {text: "Multiple stimulus with replacement", whyWrong: "Putting her pick back does not help, since each trial still asks her to choose from an array."}
    - {text: "Single stimulus", correct: true}
  rationale: "Offering one item at a time and recording approach or rejection requires no choosing skill."

- id: rbt-b1-q06
  level: apply
  stem: "Whenever a toy is taken from him, Ferran hits and cries. Which assessment format is least likely to set this off?"
  options:
    - {text: "Paired stimulus", whyWrong: "The chosen toy is taken back at the end of each of many trials."}
    - {text: "Free operant", correct: true}
    - {text: "Single stimulus", whyWrong: "Each toy is removed before the next one is offered."}
    - {text: "MSWO", whyWrong: "Each chosen toy is removed and does not come back."}
  rationale: "In a free-operant observation the items stay available throughout, so there are no repeated removals."

- id: rbt-b1-q07
  level: apply
  figure: {type: table, alt: "Six trials. Drum against slime: slime. Book against drum: drum. Top against drum: top. Slime against book: slime. Top against slime: slime. Book against top: top.", title: "Paired choices", columns: ["Left", "Right", "Chosen"], rows: [["Drum", "Slime", "Slime"], ["Book", "Drum", "Drum"], ["Top", "Drum", "Top"], ["Slime", "Book", "Slime"], ["Top", "Slime", "Slime"], ["Book", "Top", "Top"]]}
  stem: "Which item ranks second?"
  options:
    - {text: "The drum", whyWrong: "It was chosen once, over the book, which puts it third."}
    - {text: "The slime", whyWrong: "It won all three of its pairings and ranks first."}
    - {text: "The book", whyWrong: "It was offered three times and never chosen."}
    - {text: "The top", correct: true}
  rationale: "Count the selections: slime 3, top 2, drum 1 and book 0."

- id: rbt-b1-q08
  level: analyze
  figure: {type: table, alt: "Six trials, left item named first. Car, beads: beads. Beads, fan: fan. Fan, car: car. Beads, car: car. Fan, beads: beads. Car, fan: fan.", title: "Paired choices", columns: ["Left", "Right", "Chosen"], rows: [["Car", "Beads", "Beads"], ["Beads", "Fan", "Fan"], ["Fan", "Car", "Car"], ["Beads", "Car", "Car"], ["Fan", "Beads", "Beads"], ["Car", "Fan", "Fan"]]}
  stem: "What should the technician report about these results?"
  options:
    - {text: "The three items are equally preferred", whyWrong: "The totals are equal, but each choice flipped when the same two items changed sides."}
    - {text: "All three items are good reinforcers", whyWrong: "No behavior was reinforced here, so their strength is unknown."}
    - {text: "Choices followed the side of the table", correct: true}
    - {text: "The car is the favorite of the three", whyWrong: "It was picked twice, just like the other two items."}
  rationale: "The right-hand item was taken on every trial. A position bias makes the totals meaningless as a ranking."

- id: rbt-b1-q09
  level: analyze
  figure: {type: table, alt: "Order of picks in three rounds. Cards: 2, 1, 1. Sketch pad: 1, 3, 3. Radio: 3, 2, 2. Yarn: 4, 4, 4.", title: "Order of picks in an MSWO", columns: ["Item", "Round 1", "Round 2", "Round 3"], rows: [["Sketch pad", "1", "3", "3"], ["Cards", "2", "1", "1"], ["Radio", "3", "2", "2"], ["Yarn", "4", "4", "4"]]}
  stem: "Which item is most preferred overall?"
  options:
    - {text: "Cards", correct: true}
    - {text: "Sketch pad", whyWrong: "It was picked first once, then third in both later rounds."}
    - {text: "Yarn", whyWrong: "It has the highest total, which here means that it was picked last each time."}
    - {text: "Radio", whyWrong: "It was never picked first and trailed the cards in all three rounds."}
  rationale: "Earlier picks show stronger preference, so the lowest total wins. The cards total 4."

- id: rbt-b1-q10
  level: apply
  stem: "In an MSWO, Ottoline has just finished her turn with the first item she picked. What does the technician do before the next trial?"
  options:
    - {text: "Return that item and rearrange the whole row", whyWrong: "Putting the pick back turns this into an assessment with replacement."}
    - {text: "Set that item aside and add a new one", whyWrong: "The array is meant to shrink; a newcomer could not be ranked against the first pick."}
    - {text: "Return that item and swap out the others", whyWrong: "That is a common way to run the with-replacement format."}
    - {text: "Set that item aside and rearrange the others", correct: true}
  rationale: "The chosen item stays out, and the remaining items change places so that position does not drive the next choice."

- id: rbt-b1-q11
  level: apply
  stem: "On a paired-stimulus trial, a child reaches for both toys at once. What is the standard response?"
  options:
    - {text: "Let him have both, then score each as chosen", whyWrong: "The trial would show nothing about which he prefers."}
    - {text: "Score the toy that his hand was nearer to", whyWrong: "That turns the technician’s guess into data."}
    - {text: "Gently block him and present the same pair again", correct: true}
    - {text: "Remove both and skip to the next trial", whyWrong: "Each pairing is needed for the ranking to be complete."}
  rationale: "The trial needs a single selection, so the reach for both is blocked and the pair is presented again."

- id: rbt-b1-q12
  level: apply
  vignette: "A supervisor has supplied five new sensory items for Ludo’s paired-stimulus assessment. He has never seen any of them."
  stem: "What should the technician do before the first trial?"
  options:
    - {text: "Let him keep the items for the morning", whyWrong: "Hours of access could leave him tired of them before the assessment starts."}
    - {text: "Let him try each item briefly", correct: true}
    - {text: "Show him which item she likes best", whyWrong: "Her enthusiasm could steer his choices."}
    - {text: "Have him earn each item with a task", whyWrong: "Working for items belongs to a reinforcer assessment."}
  rationale: "Choices reflect preference only when the person knows what each item does, so sampling comes first."

- id: rbt-b1-q13
  level: analyze
  vignette: "Stickers ranked first in Nasrin’s preference assessment. For two weeks she has received one right after each finished worksheet. The number of worksheets she finishes has not changed."
  stem: "What can be said about the stickers?"
  options:
    - {text: "They are preferred but are not reinforcing her work", correct: true}
    - {text: "They are reinforcers, as they follow her work", whyWrong: "Following a behavior is not enough; she would have to finish more worksheets."}
    - {text: "They are reinforcers, as she ranked them first", whyWrong: "A rank predicts an effect on behavior but does not establish one."}
    - {text: "They are reinforcing but are on too thin a schedule", whyWrong: "Each finished worksheet earns one, and no reinforcing effect has been shown."}
  rationale: "A preference assessment finds candidates. An item is a reinforcer only if the behavior it follows increases."

- id: rbt-b1-q14
  level: apply
  vignette: "Popcorn has topped Caspian’s last four assessments. Today he arrives straight from a movie, where he ate a large tub of it, and he picks popcorn last."
  stem: "What best explains today’s result?"
  options:
    - {text: "Deprivation", whyWrong: "Going without popcorn would have made him more likely to choose it."}
    - {text: "Position bias", whyWrong: "Nothing suggests that his picks followed one location."}
    - {text: "Satiation", correct: true}
    - {text: "Extinction", whyWrong: "Choosing popcorn has continued to produce popcorn."}
  rationale: "Having just had a great deal of an item lowers its value for a while."

- id: rbt-b1-q15
  level: analyze
  vignette: "A technician puts three snacks and three toys in one array. In each round, Wilhelmina takes all the snacks before any toy. At home she plays with those toys for long stretches."
  stem: "Which step would give a better picture of her interest in the toys?"
  options:
    - {text: "Running the mixed array just before lunch", whyWrong: "Hunger would pull her even more strongly toward the snacks."}
    - {text: "Giving the play items their own round", correct: true}
    - {text: "Putting the toys nearer to her than the snacks", whyWrong: "Unequal distance would bias the choices instead of clarifying them."}
    - {text: "Replacing the toys in the array with new ones", whyWrong: "New toys would probably lose to food as well."}
  rationale: "Food often displaces leisure items in a mixed array, so the two kinds are assessed separately."

- id: rbt-b1-q16
  level: apply
  figure: {type: table, alt: "Blocks were approached 5 times for 2 minutes in all. The piano once for 9 minutes. The swing 3 times for 3 minutes. The mirror twice for 1 minute. The mirror was touched first.", title: "15 minutes of open access", columns: ["Item", "Order touched", "Visits", "Total minutes"], rows: [["Mirror", "1st", "2", "1"], ["Blocks", "2nd", "5", "2"], ["Piano", "3rd", "1", "9"], ["Swing", "4th", "3", "3"]]}
  stem: "By the usual measure in a free-operant observation, which item is most preferred?"
  options:
    - {text: "Piano", correct: true}
    - {text: "Blocks", whyWrong: "They had the most visits, but those added up to just 2 minutes."}
    - {text: "Mirror", whyWrong: "Being picked first matters in an MSWO; here it held interest for 1 minute."}
    - {text: "Swing", whyWrong: "It is second in total time, with a third as much as the leader."}
  rationale: "Free-operant results are ranked by duration of engagement, and the piano took 9 of the 15 minutes."

- id: rbt-b1-q17
  level: apply
  stem: "A paired-stimulus assessment has 20 trials. A kaleidoscope appears in 8 of them and is chosen 6 times. What is its selection percentage?"
  options:
    - {text: "30%", whyWrong: "That divides by all 20 trials, including 12 in which it could not be chosen."}
    - {text: "40%", whyWrong: "That is the share of trials in which it was offered."}
    - {text: "25%", whyWrong: "That is the share of its presentations on which it lost."}
    - {text: "75%", correct: true}
  rationale: "Divide times chosen by times presented: 6 of 8."

- id: rbt-b1-q18
  level: analyze
  stem: "A technician must present each possible pair of five items once. How many trials should her data sheet have?"
  options:
    - {text: "5", whyWrong: "That gives one trial per item, as in a single-stimulus assessment."}
    - {text: "10", correct: true}
    - {text: "20", whyWrong: "That presents each pair twice, once in each left-right arrangement."}
    - {text: "25", whyWrong: "That multiplies five by five, counting each pair twice and pairing items with themselves."}
  rationale: "The first item meets 4 others, the next 3 more, then 2, then 1, which makes 10."

- id: rbt-b1-q19
  level: recall
  stem: "What is the main advantage of an MSWO over a paired-stimulus assessment?"
  options:
    - {text: "It demands less scanning skill", whyWrong: "A row of several items takes more scanning than a pair."}
    - {text: "It avoids taking items away", whyWrong: "Both formats remove the item after a short turn."}
    - {text: "It gives a ranking sooner", correct: true}
    - {text: "It proves which items are reinforcers", whyWrong: "Neither format tests an item’s effect on behavior."}
  rationale: "One pass through a shrinking array gives a full ranking in far fewer trials than presenting every pair."

- id: rbt-b1-q20
  level: analyze
  figure: {type: bar, alt: "Percent of trials approached: bubbles 100, scarf 100, bell 100 and brush 100.", xLabel: "Item, offered alone", yLabel: "Percent of trials approached", yMax: 100, bars: [{label: "Bubbles", value: 100}, {label: "Scarf", value: 100}, {label: "Bell", value: 100}, {label: "Brush", value: 100}]}
  stem: "What do these single-stimulus results leave unknown?"
  options:
    - {text: "Whether the client will approach the bell", whyWrong: "The bell was approached on each of its trials."}
    - {text: "Whether any item was consistently avoided", whyWrong: "No bar is low, so none was avoided."}
    - {text: "How often the scarf was accepted", whyWrong: "The graph shows that it was accepted each time."}
    - {text: "Which item the client likes best", correct: true}
  rationale: "Some people approach whatever is offered. With no choice between items, the results give no hierarchy."

- id: rbt-b1-q21
  level: apply
  vignette: "At intake, Jericho’s father lists trains, raisins and tickles as his son’s favorite things. The technician has been asked to find items for teaching sessions."
  stem: "How is the father’s list best used?"
  options:
    - {text: "As candidates to offer Jericho in direct choice trials", correct: true}
    - {text: "As a ranking to follow, starting with the trains", whyWrong: "The order in which a parent names things may not match the child’s choices."}
    - {text: "As proof that the three items are reinforcers", whyWrong: "That takes evidence that they increase a behavior."}
    - {text: "As a set of items to leave out of sessions", whyWrong: "Caregivers’ suggestions are valuable leads and should be tried."}
  rationale: "Caregiver reports supply candidates, which a direct assessment then checks."

- id: rbt-b1-q22
  level: apply
  vignette: "During a paired-stimulus assessment, a technician says “Great choice!” whenever Delphine picks the alphabet puzzle. After other picks she says nothing. She switches sides on each trial and gives 30 seconds with whatever is chosen."
  stem: "What should she change?"
  options:
    - {text: "Keep each item on one side throughout", whyWrong: "Switching sides is correct, since it exposes a position bias."}
    - {text: "Give longer turns with the puzzle each time", whyWrong: "Unequal access would add a second source of bias."}
    - {text: "Hold the chosen items until the end", whyWrong: "Choices need to produce the item, or they stop being meaningful."}
    - {text: "Stay neutral after all selections", correct: true}
  rationale: "Praise for one item may reinforce picking it, so the results would reflect attention as well as preference."

- id: rbt-b1-q23
  level: apply
  vignette: "Ansel’s last preference assessment was two months ago, and toy cars came first. This week he leaves the cars on the table when he earns them, and his responding has slowed. His plan allows brief preference checks at any time."
  stem: "What should the technician do first?"
  options:
    - {text: "Give him more cars for each response", whyWrong: "More of an item that he is ignoring is unlikely to help."}
    - {text: "Prompt him to play with the cars", whyWrong: "That turns the supposed reward into another demand."}
    - {text: "Offer him a choice among several items", correct: true}
    - {text: "Ask the supervisor for easier targets", whyWrong: "The sign here is lost interest in the cars, not difficulty with the work."}
  rationale: "Preferences shift, so a quick reassessment is the first step when an item stops being used."

- id: rbt-b1-q24
  level: apply
  vignette: "Rosalind has cerebral palsy and cannot reach or point. She reliably looks at things she wants. Her protocol defines a selection as a 3-second look. On one trial she glances at a lava lamp, then gazes at a music box for 4 seconds."
  stem: "What should the technician do?"
  options:
    - {text: "Score the music box and play it for her", correct: true}
    - {text: "Score the lava lamp and turn it on for her", whyWrong: "She looked there first, but a glance is shorter than the defined selection."}
    - {text: "Score no selection and move to the next pair", whyWrong: "Her long gaze met the protocol’s definition of a choice."}
    - {text: "Guide her hand to one item to confirm", whyWrong: "A guided touch would show the technician’s choice instead of hers."}
  rationale: "A selection can take any form that the protocol defines, and the chosen item is delivered right away."

- id: rbt-b1-q25
  level: recall
  stem: "Which procedure tests whether a preferred item increases the behavior that it follows?"
  options:
    - {text: "Preference assessment", whyWrong: "That shows what a person chooses, with no target behavior involved."}
    - {text: "Reinforcer assessment", correct: true}
    - {text: "Descriptive assessment", whyWrong: "That records events around a behavior without arranging any consequence."}
    - {text: "Skills assessment", whyWrong: "That shows what a person can already do."}
  rationale: "A reinforcer assessment delivers the item after a response and checks whether the response becomes more frequent."
