- id: bcba-g6-q01
  level: apply
  stem: "Which job task requires a conditional discrimination?"
  options:
    - {text: "Taking the one locker that has your name on it", whyWrong: "The same locker is correct every day, whatever else is present."}
    - {text: "Choosing the box size named on each order slip", correct: true}
    - {text: "Removing the tray from the oven when the buzzer sounds", whyWrong: "One stimulus sets the occasion for one response, a three-term contingency."}
    - {text: "Pulling the bruised apples from a moving belt", whyWrong: "A bruised apple is always the one to pull; no other stimulus reverses that."}
  rationale: "Each box is correct on some occasions and wrong on others, and the slip determines which. That fourth term makes the discrimination conditional."
- id: bcba-g6-q02
  level: analyze
  vignette: "Ayodele is learning to select pictures from an array of three when they are named. His accuracy has stayed near chance. The analyst records six trials in detail."
  figure: {type: table, title: "Trial record", alt: "Six trials. The named picture and its place were cup left, hat middle, key right, hat left, cup right, key middle. He chose key on the right, cup on the right, key on the right, cup on the right, cup on the right, hat on the right.", columns: ["Named", "Was at", "Chosen", "Chose at"], rows: [["Cup", "Left", "Key", "Right"], ["Hat", "Middle", "Cup", "Right"], ["Key", "Right", "Key", "Right"], ["Hat", "Left", "Cup", "Right"], ["Cup", "Right", "Cup", "Right"], ["Key", "Middle", "Hat", "Right"]]}
  stem: "What appears to control his selections?"
  options:
    - {text: "A preference for one picture", whyWrong: "He chose the key, the cup and the hat at different times."}
    - {text: "The picture last reinforced", whyWrong: "After each of his two correct trials, he switched to a different picture."}
    - {text: "The location of the card", correct: true}
    - {text: "The instructor’s glances", whyWrong: "Following an unintended cue to the answer would yield high accuracy, and he got two of six."}
  rationale: "Every selection was on the right, whichever picture was there. He was correct just when the named picture happened to be in that position."
- id: bcba-g6-q03
  level: analyze
  vignette: "With a sock and a shoe on the table, Linnea is asked for the sock for a whole session and for the shoe throughout the next. Positions are rotated. She usually misses the first trial of a session and then gets all the rest right."
  stem: "Which change would most directly bring her selections under control of the spoken word?"
  options:
    - {text: "Mixing the two requests unpredictably", correct: true}
    - {text: "Adding more trials to each session", whyWrong: "Longer blocks give more practice at repeating whatever just paid."}
    - {text: "Moving the items around more often", whyWrong: "Positions already rotate, and she tracks the correct item across them."}
    - {text: "Teaching each item alone on the table first", whyWrong: "With one item present, there is even less need to listen."}
  rationale: "Missing the first trial and then staying with the reinforced item is a win-stay pattern. Only when samples vary from trial to trial does the word become the best predictor."
- id: bcba-g6-q04
  level: analyze
  vignette: "Cormac matches printed words accurately when the choices are “cat,” “dog” and “bus.” He falls to chance when they are “cat,” “can” and “cap.” He already touches the sample card before each choice."
  stem: "Which addition is most likely to help?"
  options:
    - {text: "Having him touch the sample card a second time", whyWrong: "A touch is the same for every sample and does not require noticing the last letter."}
    - {text: "Removing the sample card before the choices appear", whyWrong: "A delay makes matching harder and does not widen what he attends to."}
    - {text: "Printing the first letter of the choices in bold", whyWrong: "The first letter is shared by all three words and cannot tell them apart."}
    - {text: "Asking him to spell the word aloud first", correct: true}
  rationale: "His matching is controlled by just part of the word. A differential observing response requires him to respond to every letter, including the one that differs."
- id: bcba-g6-q05
  level: apply
  stem: "A learner looks at the numeral 4, which stays on the screen, and selects four dots from among several sets of dots. What kind of task is this?"
  options:
    - {text: "Arbitrary matching", correct: true}
    - {text: "Identity matching", whyWrong: "The correct comparison would have to be another numeral 4."}
    - {text: "Delayed matching to sample", whyWrong: "The numeral would have to disappear before the dots were shown."}
    - {text: "Simple discrimination", whyWrong: "Four dots are correct only because of the numeral shown; another numeral would change the answer."}
  rationale: "The sample and the correct comparison have no physical resemblance and are related by convention."
- id: bcba-g6-q06
  level: apply
  stem: "An analyst is teaching inspectors to identify cracked tiles. Which training set should produce the most precise control by the crack?"
  options:
    - {text: "Cracked gray tiles set beside flawless white tiles", whyWrong: "Color predicts the answer as well as the crack does, and may take control."}
    - {text: "Cracked tiles in many colors, shown one after another", whyWrong: "With no intact tiles, calling everything cracked would be reinforced."}
    - {text: "Pairs in many colors, each alike except for the crack", correct: true}
    - {text: "One cracked tile and one flawless tile, shown repeatedly", whyWrong: "Any incidental mark on those two tiles could come to control the response."}
  rationale: "Minimally different examples and nonexamples isolate the critical feature, while variation across pairs rules out irrelevant ones."
- id: bcba-g6-q07
  level: analyze
  vignette: "Sunniva selects named pictures with 95% accuracy for one technician and about 33% for three others. Video shows that the first technician rotates positions evenly, mixes the targets and lays the correct card down last. The others set out all three cards at once."
  stem: "What should the analyst do?"
  options:
    - {text: "Have everyone copy the first technician’s routine", whyWrong: "Scores would rise, but because she could pick the last card placed with every instructor."}
    - {text: "Set up the array behind a screen before each trial", correct: true}
    - {text: "Mark the targets mastered and program for generalization", whyWrong: "There is no evidence yet that the spoken names control her selections with anyone."}
    - {text: "Have the other technicians spend a week building rapport", whyWrong: "She responds for them at exactly chance, which points to a missing cue more than to reluctance."}
  rationale: "Order of placement is an unintended cue that predicts the answer. Removing it leaves the spoken name as the only basis for a correct choice."
- id: bcba-g6-q08
  level: apply
  stem: "A child has learned to match identical cups, socks and blocks. Which probe result would show generalized identity matching?"
  options:
    - {text: "She matches the same cups a month later", whyWrong: "Performing a taught match after time has passed is maintenance."}
    - {text: "She matches the same socks for a new teacher", whyWrong: "The person is new, but the match itself was directly taught."}
    - {text: "She matches identical leaves on first seeing them", correct: true}
    - {text: "She hands over a block on hearing its name", whyWrong: "A spoken word and an object are not identical, so this is an arbitrary relation."}
  rationale: "Generalized identity matching is control by sameness itself, shown with stimuli that have never been part of training."
