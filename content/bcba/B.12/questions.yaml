- id: bcba-b12-q01
  level: apply
  vignette: "When the food truck’s awning is up, Benedikt’s knock at the window gets him served. When the awning is down, knocking gets no response at all. He is just as hungry either way, and he now knocks only when it is up."
  stem: "For knocking, what is the lowered awning?"
  options:
    - {text: "Abolishing operation", whyWrong: "That would make food less valuable, but he is equally hungry."}
    - {text: "S-delta", correct: true}
    - {text: "Conditioned punisher", whyWrong: "That would follow a knock and weaken it, while the awning is down beforehand."}
    - {text: "Neutral stimulus", whyWrong: "The lowered awning plainly affects whether he knocks."}
  rationale: "Knocking has gone unreinforced in the presence of the lowered awning and no longer occurs there."
- id: bcba-b12-q02
  level: apply
  vignette: "Suvi picks the named coin from three on 95% of trials with one technician, who tends to rest a hand near the correct coin. Positions are rotated. When the same technician keeps both hands in her lap, accuracy is 35%."
  stem: "How has the technician’s hand most likely been functioning for Suvi’s choices?"
  options:
    - {text: "Conditioned stimulus", whyWrong: "That elicits a reflex, and picking a coin is an operant with a history of consequences."}
    - {text: "Conditioned reinforcer", whyWrong: "The hand is in place before she chooses, so it is no consequence of choosing."}
    - {text: "Discriminative stimulus", correct: true}
    - {text: "Establishing operation", whyWrong: "The hand shows which choice will pay and does nothing to the value of the payoff."}
  rationale: "Choosing the coin near the hand has been reinforced, and accuracy falls to chance without it. An unintended SD of this kind is faulty stimulus control."
- id: bcba-b12-q03
  level: analyze
  vignette: "Matthias has long said “horse” on seeing a small, faint drawing of one. His teacher adds the word HORSE in large bold letters to that drawing and reinforces “horse” for 100 trials. Shown the word alone, he says nothing. He quickly learns other words that are taught without drawings."
  stem: "Which effect best explains this?"
  options:
    - {text: "Blocking by a previously trained cue", correct: true}
    - {text: "Overshadowing by a more intense cue", whyWrong: "The drawing is the fainter of the two cues; its advantage is its history."}
    - {text: "Extinction of the spoken response", whyWrong: "Saying “horse” was reinforced on every trial."}
    - {text: "Generalization across printed words", whyWrong: "That would appear as saying “horse” to other words, and he says nothing."}
  rationale: "The drawing already controlled the response, so the added word was redundant and gained no control."
- id: bcba-b12-q04
  level: analyze
  vignette: "An analyst counts how often four residents go to the dining room in the five minutes after a chime and in matched five-minute periods with no chime. There are 20 periods of each kind."
  figure: {type: table, alt: "Periods with a trip, with and without the chime. Abel: 19 and 18. Bruna: 14 and 1. Cyrus: 10 and 10. Delia: 2 and 1.", title: "Periods with a trip, out of 20", columns: ["Resident", "Chime", "No chime"], rows: [["Abel", "19", "18"], ["Bruna", "14", "1"], ["Cyrus", "10", "10"], ["Delia", "2", "1"]]}
  stem: "Whose behavior shows the strongest stimulus control by the chime?"
  options:
    - {text: "Abel", whyWrong: "He goes most often after the chime, but nearly as often without it."}
    - {text: "Cyrus", whyWrong: "His responding is identical under the two conditions."}
    - {text: "Delia", whyWrong: "She rarely goes without the chime, but she rarely goes with it either."}
    - {text: "Bruna", correct: true}
  rationale: "Stimulus control is the difference between responding with and without the stimulus, and 14 against 1 is by far the largest."
- id: bcba-b12-q05
  level: apply
  vignette: "Oluwaseun follows his coach’s hand signals perfectly at practice. At a game with a mascot dancing behind the coach, he misses most of them. When the mascot leaves, he follows them perfectly again."
  stem: "Which effect does this show?"
  options:
    - {text: "Masking", correct: true}
    - {text: "Overshadowing", whyWrong: "That interferes while a cue is being learned, and he had already learned the signals."}
    - {text: "Habituation", whyWrong: "That is the fading of a reflex with repetition."}
    - {text: "Extinction", whyWrong: "Following signals was not going unreinforced, and it returned at once."}
  rationale: "The signals already had control, and a competing stimulus temporarily kept them from evoking the response."
- id: bcba-b12-q06
  level: apply
  stem: "In which case is the sound a discriminative stimulus?"
  options:
    - {text: "A can opener whirs, and a cat that is fed from cans salivates", whyWrong: "Salivation is elicited, which makes the whir a conditioned stimulus."}
    - {text: "A driver fastens her belt, and a pleasant chime follows", whyWrong: "The chime comes after the response, so it is a consequence."}
    - {text: "A buzzer goes off, and a worker opens the dryer and gets dry towels", correct: true}
    - {text: "A drill shrieks next door, and a student puts in earplugs", whyWrong: "The noise makes quiet valuable, which makes it a motivating operation."}
  rationale: "Opening the dryer has been reinforced after the buzzer and not before it."
- id: bcba-b12-q07
  level: apply
  vignette: "Keoni learned to pick out his own coat, which is green with a hood and a star on the zipper. In tests, he picks any coat with a star on the zipper, whatever its color or shape. He passes over his own when the star is taken off."
  stem: "What does this pattern show?"
  options:
    - {text: "Response generalization", whyWrong: "That would be a new form of response, and he is picking coats just as before."}
    - {text: "Stimulus overselectivity", correct: true}
    - {text: "Conditional discrimination", whyWrong: "His choice would have to depend on a second cue, such as an instruction."}
    - {text: "Stimulus equivalence", whyWrong: "That involves untaught matching among dissimilar stimuli."}
  rationale: "One small element of a complex stimulus controls the response, to the exclusion of the rest."
- id: bcba-b12-q08
  level: recall
  stem: "How does an antecedent become a discriminative stimulus?"
  options:
    - {text: "It is presented just before a stimulus that elicits a reflex", whyWrong: "That history produces a conditioned stimulus."}
    - {text: "It is withheld for long enough that its value increases", whyWrong: "That is deprivation, a motivating operation."}
    - {text: "A response is reinforced more in its presence than in its absence", correct: true}
    - {text: "It is repeated until the learner attends and responds to it", whyWrong: "Repetition without differential consequences gives a cue no control."}
  rationale: "Discriminative control comes from a history of differential reinforcement."
