- id: bcba-b7-q01
  level: apply
  vignette: "At a vocational program, Hyun-woo earns punches on a card for sorting mail. He trades them for coffee, music time, bus passes or a longer break. The punches maintain his sorting whether he is hungry or full, rested or tired."
  stem: "Which term describes the punches most precisely?"
  options:
    - {text: "Unconditioned reinforcer", whyWrong: "A hole in a card has no value until it has been exchanged for something."}
    - {text: "Generalized conditioned reinforcer", correct: true}
    - {text: "Backup reinforcer", whyWrong: "The coffee, music, passes and breaks are the backups that the punches buy."}
    - {text: "Conditioned negative reinforcer", whyWrong: "He would work to remove such a stimulus, but he works to gain punches."}
  rationale: "The punches are tied to many different reinforcers and so work under many motivating conditions."
- id: bcba-b7-q02
  level: analyze
  vignette: "Saoirse’s tokens buy one thing, pretzels. The graph shows her average work for tokens at four times of day, with the same tasks and teacher. She has lunch at noon."
  figure: {type: bar, alt: "Tasks completed: 17 at 10:00, 20 at 11:30, 4 at 12:30 and 7 at 1:30.", xLabel: "Session time", yLabel: "Tasks completed", yMax: 25, bars: [{label: "10:00", value: 17}, {label: "11:30", value: 20}, {label: "12:30", value: 4}, {label: "1:30", value: 7}]}
  stem: "Which change is most likely to even out her work across the day?"
  options:
    - {text: "Let tokens buy crackers, chips and popcorn", whyWrong: "All of these are foods, so lunch would reduce their value too."}
    - {text: "Give two tokens per task after lunch", whyWrong: "More tokens buy more of something that she does not want just then."}
    - {text: "Exchange the tokens sooner after lunch", whyWrong: "A shorter delay does not restore the value of pretzels to someone who is full."}
    - {text: "Let tokens buy games, music and walks as well", correct: true}
  rationale: "Work drops after eating because the tokens depend on a single motivating operation. Backups of different kinds would make them generalized reinforcers."
- id: bcba-b7-q03
  level: analyze
  stem: "An analyst has paired a thumbs-up with bubbles for two weeks. Which result would best show that the thumbs-up has become a conditioned reinforcer?"
  options:
    - {text: "The child smiles and looks for the wand when it is given", whyWrong: "That shows that the gesture predicts bubbles, without showing that it strengthens behavior."}
    - {text: "Responding increases when it comes with bubbles", whyWrong: "The bubbles alone could account for that increase."}
    - {text: "A new response increases when it produces only the thumbs-up", correct: true}
    - {text: "The child begins to copy the thumbs-up", whyWrong: "Imitating a gesture shows control by a model, which is an antecedent effect."}
  rationale: "A reinforcer is identified by its effect as a consequence, tested apart from the stimulus that it was paired with."
- id: bcba-b7-q04
  level: apply
  vignette: "A school’s tickets could once be spent on dozens of items and privileges. The store closed in January, but teachers kept handing tickets out as before. Students still want the items. By March the tickets have no effect on their behavior."
  stem: "What best explains the change?"
  options:
    - {text: "The pairing has ended", correct: true}
    - {text: "The students are satiated on the backups", whyWrong: "They still want the items and have had no access to them since January."}
    - {text: "The schedule has produced ratio strain", whyWrong: "The work required for a ticket has not gone up."}
    - {text: "The tickets have become conditioned punishers", whyWrong: "Punishers reduce the behavior that they follow, and these have no effect."}
  rationale: "A conditioned reinforcer loses its effect when it stops leading to other reinforcers."
- id: bcba-b7-q05
  level: apply
  stem: "Each consequence increases the behavior that produces it. Which is an unconditioned reinforcer?"
  options:
    - {text: "A smiley face on a quiz, for a second grader", whyWrong: "The drawing has value only through a history with approval and other rewards."}
    - {text: "The sight of a bottle, for a hungry infant", whyWrong: "Milk needs no learning, but the look of the bottle gains value by preceding it."}
    - {text: "A cash tip, for a waiter", whyWrong: "Money is the standard example of a learned reinforcer."}
    - {text: "Warmth from a heater, for a chilled infant", correct: true}
  rationale: "Warmth reinforces the behavior of a cold organism with no history of pairing."
- id: bcba-b7-q06
  level: analyze
  vignette: "A zookeeper wants a whistle to reinforce an otter’s behavior. On each trial she hands over a fish, waits until it is eaten, and then blows the whistle. After 200 trials, the whistle by itself strengthens nothing. The otter still works eagerly for fish."
  stem: "Which change is most likely to help?"
  options:
    - {text: "Run another 200 trials in the same way", whyWrong: "More trials will not make a signal predictive when it comes after the food is gone."}
    - {text: "Blow the whistle just before handing over each fish", correct: true}
    - {text: "Blow the whistle often between trials", whyWrong: "Whistles with no fish would weaken any relation between the two."}
    - {text: "Replace the fish with a more preferred food", whyWrong: "Eager work shows that fish is already an effective reinforcer."}
  rationale: "A stimulus becomes a conditioned reinforcer when it predicts a reinforcer, so it should come just before the fish."
- id: bcba-b7-q07
  level: apply
  vignette: "A red badge on Ottoline’s work app meant nothing to her at first. It has since come before many irate calls from customers. She now clears her queue promptly, which makes the badge disappear."
  stem: "What has the badge become?"
  options:
    - {text: "Unconditioned negative reinforcer", whyWrong: "That would be aversive from the start, like pain, and the badge began as neutral."}
    - {text: "Conditioned positive reinforcer", whyWrong: "She would then work to make the badge appear."}
    - {text: "Conditioned negative reinforcer", correct: true}
    - {text: "Unconditioned stimulus", whyWrong: "That elicits a reflex without learning, which a badge cannot do."}
  rationale: "Through pairing with aversive calls, the badge became a stimulus whose removal strengthens behavior."
- id: bcba-b7-q08
  level: recall
  stem: "Why do generalized reinforcers tend to stay effective throughout a day?"
  options:
    - {text: "They do not rely on one motivating operation", correct: true}
    - {text: "They work without any learning history", whyWrong: "They depend on an extensive history of pairing."}
    - {text: "They have been used to reinforce many behaviors", whyWrong: "The number of behaviors reinforced does not protect a consequence from satiation."}
    - {text: "They are delivered by several people in several settings", whyWrong: "That may help a skill to generalize, which is a different sense of the word."}
  rationale: "Because they are linked to many reinforcers, at least one relevant motivating operation is usually in effect."
