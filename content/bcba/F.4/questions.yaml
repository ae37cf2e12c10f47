- id: bcba-f4-q01
  level: apply
  vignette: "Caspian hits when toys are taken from him, and a functional analysis showed a tangible function. His analyst needs to identify preferred toys while evoking as little hitting as possible."
  stem: "Which format is best?"
  options:
    - {text: "Paired-stimulus preference assessment", whyWrong: "The chosen toy is taken back after each of many trials."}
    - {text: "Multiple stimulus without replacement", whyWrong: "Each selection ends with that toy being removed for good."}
    - {text: "Free-operant preference assessment", correct: true}
    - {text: "Multiple stimulus with replacement", whyWrong: "The toy returns to the array, but it must still be taken from him between trials."}
  rationale: "With continuous access to all items, the event that evokes his hitting does not occur during the assessment."

- id: bcba-f4-q02
  level: apply
  vignette: "Mrs. Abernathy has advanced dementia. When two or more objects are set before her, she does not look between them or pick one. She will reach for and handle some objects that are offered by themselves."
  stem: "Which format should the analyst use?"
  options:
    - {text: "Paired-stimulus preference assessment", whyWrong: "This requires choosing between two objects, which she does not do."}
    - {text: "Multiple stimulus without replacement", whyWrong: "A full array demands even more scanning than a pair."}
    - {text: "Single-stimulus preference assessment", correct: true}
    - {text: "Multiple stimulus with replacement", whyWrong: "Returning items to the array does not remove the need to scan it."}
  rationale: "Presenting items one at a time and recording approach or engagement requires no choice response."

- id: bcba-f4-q03
  level: apply
  vignette: "A technician has about five minutes before each session to rank six toys for Idris. He scans arrays well and gives toys back calmly."
  stem: "Which format fits best?"
  options:
    - {text: "Multiple stimulus without replacement", correct: true}
    - {text: "Paired-stimulus preference assessment", whyWrong: "Six toys need 15 pairings, which is too slow for a daily check."}
    - {text: "Multiple stimulus with replacement", whyWrong: "He could choose one favorite each time and leave five toys unranked."}
    - {text: "Free-operant preference assessment", whyWrong: "It is quick, but he may spend the time on one or two toys and give no full ranking."}
  rationale: "Removing each chosen item yields a complete ranking in a handful of trials."

- id: bcba-f4-q04
  level: apply
  stem: "An analyst plans a paired-stimulus assessment of seven items, presenting each pair once. How many trials are needed?"
  options:
    - {text: "14", whyWrong: "This doubles the number of items and leaves many pairs untested."}
    - {text: "21", correct: true}
    - {text: "42", whyWrong: "This presents each pair twice, once in each position."}
    - {text: "49", whyWrong: "This squares the items, which includes pairing each with itself."}
  rationale: "Seven times six, divided by two, gives 21 distinct pairs."

- id: bcba-f4-q05
  level: analyze
  figure:
    type: table
    alt: "Six trials, listing left item, right item and choice. Drum, Spring: Spring. Book, Drum: Drum. Spring, Book: Book. Spring, Drum: Drum. Drum, Book: Book. Book, Spring: Spring."
    title: "Paired choices"
    columns: ["Trial", "Left", "Right", "Chosen"]
    rows:
      - ["1", "Drum", "Spring", "Spring"]
      - ["2", "Book", "Drum", "Drum"]
      - ["3", "Spring", "Book", "Book"]
      - ["4", "Spring", "Drum", "Drum"]
      - ["5", "Drum", "Book", "Book"]
      - ["6", "Book", "Spring", "Spring"]
  stem: "What is the best interpretation of this data sheet?"
  options:
    - {text: "The three items are about equally and highly preferred", whyWrong: "Each scores 50%, but that follows automatically from choosing one side."}
    - {text: "Preference shifted as the learner tired of each item", whyWrong: "Satiation would not make each choice land on the same side."}
    - {text: "None of the items will work as a reinforcer", whyWrong: "These trials reveal nothing about the items’ value, for or against."}
    - {text: "Placement controlled the selections", correct: true}
  rationale: "The item on the right was taken on all six trials. A position bias makes the percentages uninterpretable."

- id: bcba-f4-q06
  level: analyze
  vignette: "Staff say that Perpetua spends much of her free time with beads and music. The analyst runs a paired-stimulus assessment that mixes snacks with leisure items. The team would rather not use food in teaching."
  figure:
    type: bar
    alt: "Percent of trials chosen: Chips 90, Raisins 80, Pretzel 70, Beads 30, Music 25, Puzzle 5."
    xLabel: "Item"
    yLabel: "Percent of trials chosen"
    yMax: 100
    bars:
      - {label: "Chips", value: 90}
      - {label: "Raisins", value: 80}
      - {label: "Pretzel", value: 70}
      - {label: "Beads", value: 30}
      - {label: "Music", value: 25}
      - {label: "Puzzle", value: 5}
  stem: "What should the analyst do next?"
  options:
    - {text: "Tell the team that only food is likely to reinforce", whyWrong: "Low rank beside food does not mean that the activities lack value."}
    - {text: "Replace the three leisure items with new ones and repeat", whyWrong: "New activities would probably be crowded out by the snacks too."}
    - {text: "Repeat the same assessment just before lunch", whyWrong: "Hunger would push the snacks even further ahead."}
    - {text: "Assess the leisure items again with no food present", correct: true}
  rationale: "Food often displaces leisure items in a mixed assessment. Separate assessments reveal preferences within each category."

- id: bcba-f4-q07
  level: analyze
  figure:
    type: table
    alt: "Order of selection in three sessions. Session 1: Tablet, Clay, Top, Comic. Session 2: Clay, Tablet, Comic, Top. Session 3: Tablet, Top, Clay, Comic."
    title: "MSWO order of selection"
    columns: ["Pick", "Session 1", "Session 2", "Session 3"]
    rows:
      - ["1st", "Tablet", "Clay", "Tablet"]
      - ["2nd", "Clay", "Tablet", "Top"]
      - ["3rd", "Top", "Comic", "Clay"]
      - ["4th", "Comic", "Top", "Comic"]
  stem: "On what percentage of the trials in which it was available was the clay selected?"
  options:
    - {text: "25%", whyWrong: "This divides by all 12 trials, including those after the clay had been removed."}
    - {text: "50%", correct: true}
    - {text: "33%", whyWrong: "This is the share of sessions in which it was picked first."}
    - {text: "75%", whyWrong: "This is the tablet’s score, three selections in four trials."}
  rationale: "The clay was available for 2, 1 and 3 trials and was chosen once per session: 3 of 6."

- id: bcba-f4-q08
  level: apply
  vignette: "Bartholomew had ten minutes of free access to five activities. The tablet cannot be used at his job site, where the reinforcers are needed."
  figure:
    type: bar
    alt: "Seconds of engagement: Tablet 590, Cards 0, Sketchpad 10, Radio 0, Magazine 0."
    xLabel: "Activity"
    yLabel: "Seconds engaged"
    bars:
      - {label: "Tablet", value: 590}
      - {label: "Cards", value: 0}
      - {label: "Sketchpad", value: 10}
      - {label: "Radio", value: 0}
      - {label: "Magazine", value: 0}
  stem: "What is the most useful next step?"
  options:
    - {text: "Repeat the observation with the tablet removed", correct: true}
    - {text: "Use the sketchpad, which was ranked in second place", whyWrong: "Ten seconds of contact is too little to distinguish it from the rest."}
    - {text: "Discard the four activities that he passed over", whyWrong: "They lost to the tablet, which does not show that he dislikes them."}
    - {text: "Repeat the observation for twice as long", whyWrong: "He would most likely spend the added time on the tablet."}
  rationale: "Exclusive engagement with one item hides the value of the others. Restricting it lets a ranking emerge."

- id: bcba-f4-q09
  level: apply
  stem: "Stickers rank first in Noemi’s paired-stimulus assessment. Which finding would show that they are reinforcers?"
  options:
    - {text: "She picks stickers first again in the next day’s MSWO", whyWrong: "A second format confirms the preference and still tests no contingency."}
    - {text: "She plays with stickers for most of a free period", whyWrong: "Long engagement is another index of preference."}
    - {text: "She sorts more when sorting earns stickers than when it doesn’t", correct: true}
    - {text: "She smiles and claps whenever she is given a sticker", whyWrong: "Signs of pleasure do not show that any response has been strengthened."}
  rationale: "A reinforcer is identified by an increase in the behavior on which it is contingent."

- id: bcba-f4-q10
  level: analyze
  vignette: "Three items each maintained steady responding when Tariq earned them for every response. The analyst then raised the requirement after each delivery until he stopped. She needs a reinforcer for a job with about 20 responses per payoff."
  figure:
    type: bar
    alt: "Mean last ratio completed: Video 8, Coffee 32, Music 12, No item 2."
    xLabel: "Consequence"
    yLabel: "Mean last ratio completed"
    bars:
      - {label: "Video", value: 8}
      - {label: "Coffee", value: 32}
      - {label: "Music", value: 12}
      - {label: "No item", value: 2}
  stem: "What do the results indicate?"
  options:
    - {text: "Video and music do not function as reinforcers", whyWrong: "Video and music both beat the no-item condition and maintained easy responding."}
    - {text: "Video is best, as it needs the fewest responses", whyWrong: "A low breakpoint means that he quit sooner for it."}
    - {text: "Any of the three should do, as each worked before", whyWrong: "Items that are equal at one response can differ sharply as the price rises."}
    - {text: "Coffee alone is likely to sustain the job", correct: true}
  rationale: "Breakpoints estimate how much work an item will support, and just one exceeds 20."

- id: bcba-f4-q11
  level: analyze
  vignette: "When two identical tasks are side by side, Liesel works only at the one that earns her top-ranked item and never at the one that earns a low-ranked puzzle. A trainee concludes that the puzzle is not a reinforcer."
  stem: "Which test would best check that conclusion?"
  options:
    - {text: "Swap the positions of the two tasks and run the comparison again", whyWrong: "This checks for side bias while the puzzle still competes with the favorite."}
    - {text: "Offer the puzzle as the sole consequence and compare with baseline", correct: true}
    - {text: "Add a third task that earns nothing beside the other two", whyWrong: "She would probably keep working for the favorite, leaving both others at zero."}
    - {text: "Run a second paired-stimulus assessment with the puzzle included", whyWrong: "Another ranking would again show relative preference only."}
  rationale: "Concurrent arrangements measure relative value. A single-operant test shows whether an item reinforces when nothing better is on offer."

- id: bcba-f4-q12
  level: apply
  vignette: "Bubbles have ranked first for Anwar in four weekly assessments. Today they rank last. His father mentions that they blew bubbles for an hour in the waiting room and parking lot."
  stem: "What most likely explains today’s result?"
  options:
    - {text: "A position bias", whyWrong: "Nothing suggests that his choices followed a location."}
    - {text: "An extinction effect", whyWrong: "Choosing bubbles has not stopped producing them."}
    - {text: "An abolishing operation", correct: true}
    - {text: "An establishing operation", whyWrong: "That would have raised the value of bubbles, as a long time without them might."}
  rationale: "Extended recent access temporarily lowers an item’s value, and with it the item’s rank."

- id: bcba-f4-q13
  level: apply
  vignette: "An analyst wants to assess Solveig’s preferences among community outings, such as the pool and the bakery. Solveig does not speak. The analyst plans to present pairs of photographs."
  stem: "What should be confirmed first?"
  options:
    - {text: "That she can match the photos to the places", correct: true}
    - {text: "That she can name each of the places shown", whyWrong: "Selecting a picture does not require naming it."}
    - {text: "That she can scan six or more photos at once", whyWrong: "The photos will be presented just two at a time."}
    - {text: "That she visits each place equally often", whyWrong: "Unequal experience is normal, provided that she knows each place."}
  rationale: "A pictorial assessment is valid only if the pictures correspond, for this person, to the activities that they stand for."

- id: bcba-f4-q14
  level: analyze
  figure:
    type: table
    alt: "Five items presented one at a time. Each was approached on 100 percent of trials. Mean seconds of engagement out of 30: Scarf 4, Chimes 28, Brush 6, Mirror 25, Ball 3."
    title: "Items offered singly for 30 seconds"
    columns: ["Item", "Approached", "Mean seconds held"]
    rows:
      - ["Scarf", "100%", "4"]
      - ["Chimes", "100%", "28"]
      - ["Brush", "100%", "6"]
      - ["Mirror", "100%", "25"]
      - ["Ball", "100%", "3"]
  stem: "What should the analyst take from these results?"
  options:
    - {text: "The chimes and mirror have been shown to work as reinforcers", whyWrong: "Long engagement predicts reinforcement, but no response was shown to increase when these items followed it."}
    - {text: "The scarf, brush and ball have been ruled out as reinforcers", whyWrong: "Ranks are relative, and a low-ranked item may still strengthen behavior when it is tested."}
    - {text: "The chimes and mirror have displaced the other three items", whyWrong: "Displacement needs items that compete in one array, and these were offered one at a time."}
    - {text: "The scarf, brush and ball look like false positives on approach", correct: true}
  rationale: "Many people approach whatever is offered singly. Items that are taken every time and dropped within seconds score higher on approach than the person’s preference warrants."

- id: bcba-f4-q15
  level: apply
  stem: "On each trial, a learner picks from five toys. The toy that he picked is put back for the next trial, and he picks the train ten times out of ten. Which change would best reveal a ranking?"
  options:
    - {text: "Run ten more trials in the same way", whyWrong: "He would probably go on choosing the train."}
    - {text: "Rotate the toys’ positions between trials", whyWrong: "This controls for side bias but leaves the favorite available every time."}
    - {text: "Leave each chosen toy out of the later trials", correct: true}
    - {text: "Add three more toys to the array", whyWrong: "More competitors would also go unchosen while the train is there."}
  rationale: "Replacing the chosen item lets one favorite absorb every selection. Removing it forces choices among the rest."

- id: bcba-f4-q16
  level: apply
  vignette: "Yonas has recently arrived from Eritrea. For a paired-stimulus assessment, his analyst gathers three toys that his parents suggested and three from the clinic that he has never seen. He chooses readily between objects at home."
  stem: "What should she do before the first trial?"
  options:
    - {text: "Let him settle in for an hour with the familiar toys", whyWrong: "Long free access just beforehand could lower the value of the very toys that he likes."}
    - {text: "Let him handle each of the six toys for a short while", correct: true}
    - {text: "Practice choosing, with praise when he tries a new toy", whyWrong: "He can already choose, and praise for certain picks would bias the ranking toward them."}
    - {text: "Have his parents rank the toys, and keep the top four", whyWrong: "Reports help to build a pool but are a weak guide to rank, above all for toys that he has never tried."}
  rationale: "A choice shows preference only if the person knows what each item does. Brief sampling gives unfamiliar toys a fair chance without causing satiation."

- id: bcba-f4-q17
  level: apply
  stem: "During a paired-stimulus trial, a learner grabs for both items at once. What should the assessor do?"
  options:
    - {text: "Block the attempt and present the pair again", correct: true}
    - {text: "Score the item that was touched slightly earlier", whyWrong: "A split-second difference in a two-handed grab is not a choice."}
    - {text: "Allow both and score each one as chosen", whyWrong: "This reinforces grabbing both and yields no comparison."}
    - {text: "Score no choice and drop that pair", whyWrong: "The learner is interested, and the pair is needed for a full ranking."}
  rationale: "Each trial should end with access to one item, so that selections reflect relative preference."

- id: bcba-f4-q18
  level: apply
  vignette: "A teacher ranked four items by how much she thought Oriana liked them. The analyst then ran a paired-stimulus assessment, presenting each pair twice."
  figure:
    type: table
    alt: "Teacher rank and percent chosen. Stickers: rank 1, 17 percent. Crayons: rank 2, 50 percent. Blocks: rank 3, 33 percent. Pinwheel: rank 4, 100 percent."
    title: "Report and observed choice"
    columns: ["Item", "Teacher’s rank", "Chosen"]
    rows:
      - ["Stickers", "1", "17%"]
      - ["Crayons", "2", "50%"]
      - ["Blocks", "3", "33%"]
      - ["Pinwheel", "4", "100%"]
  stem: "Which item should be tried first as a reinforcer for a hard new skill?"
  options:
    - {text: "Stickers", whyWrong: "The teacher’s top pick was the item that Oriana chose least."}
    - {text: "Pinwheel", correct: true}
    - {text: "Crayons", whyWrong: "Doing fairly well on both lists counts for less than being chosen every time."}
    - {text: "Blocks", whyWrong: "They were chosen on just a third of their trials."}
  rationale: "Observed selection predicts reinforcer effects better than another person’s ranking."

- id: bcba-f4-q19
  level: apply
  vignette: "Items from an assessment in September kept Matteo working well for weeks. By December he works slowly on the same mastered tasks and sets the earned items aside. He is healthy, and integrity is high."
  stem: "Which change is most appropriate?"
  options:
    - {text: "Offer a brief choice before each session", correct: true}
    - {text: "Give longer access to the items chosen in September", whyWrong: "More of something that he sets aside is unlikely to help."}
    - {text: "Add prompts to speed up his work on the tasks", whyWrong: "The tasks are mastered, so the trouble lies with the consequence."}
    - {text: "Schedule a full reassessment for the following September", whyWrong: "Yearly checks are too rare to follow preferences that shift within weeks."}
  rationale: "Preferences change over time. Short, frequent assessments keep the reinforcers current."

- id: bcba-f4-q20
  level: apply
  vignette: "Ngozi chooses readily between two objects, but with a larger array she takes whatever is nearest. She gives items back calmly. Her analyst has an hour and wants a clear ranking of six items."
  stem: "Which format suits this learner and purpose?"
  options:
    - {text: "Multiple stimulus without replacement", whyWrong: "Her picks from a six-item array would reflect distance and not preference."}
    - {text: "Single-stimulus preference assessment", whyWrong: "She can choose, and offering items singly often gives ties at the top."}
    - {text: "Paired-stimulus preference assessment", correct: true}
    - {text: "Free-operant preference assessment", whyWrong: "Its chief benefit is avoiding removals, which she tolerates, and it may leave most items unranked."}
  rationale: "Presenting two items at a time fits her choice skills and yields a full hierarchy when time allows."
