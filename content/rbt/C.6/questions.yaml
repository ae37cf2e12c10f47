- id: rbt-c6-q01
  level: apply
  vignette: "A technician lays out a quarter and a button and says, “Give me the coin.” Handing over the quarter earns praise. Handing over the button earns nothing."
  stem: "What is the button in this task?"
  options:
    - {text: "Discriminative stimulus", whyWrong: "That is the quarter, since choosing it is reinforced."}
    - {text: "Stimulus prompt", whyWrong: "A prompt would make the right choice easier to spot."}
    - {text: "S-delta", correct: true}
    - {text: "Punisher", whyWrong: "A punisher follows a response; the button is there beforehand."}
  rationale: "Selecting the button is never reinforced, which makes it an S-delta for that response."

- id: rbt-c6-q02
  level: apply
  vignette: "When Ms. Varga wears a green lanyard, she answers Tobias’s requests to chat. When she wears a red one, she does not. Tobias most wants to chat after he has worked alone for a while."
  stem: "What is the SD for asking to chat?"
  options:
    - {text: "The red lanyard", whyWrong: "Requests go unanswered then, so it is the S-delta."}
    - {text: "The time spent alone", whyWrong: "That makes attention more valuable, so it is a motivating operation."}
    - {text: "The green lanyard", correct: true}
    - {text: "The teacher’s reply", whyWrong: "That follows the request and is its reinforcer."}
  rationale: "The SD is the antecedent that signals that the response will be reinforced."

- id: rbt-c6-q03
  level: apply
  stem: "Which observation shows that a walk signal has stimulus control over Imelda’s street crossing?"
  options:
    - {text: "She crosses promptly whichever signal is showing", whyWrong: "The signal then makes no difference to what she does."}
    - {text: "She crosses when it is lit and waits when it is not", correct: true}
    - {text: "She crosses as soon as her companion steps out", whyWrong: "That shows control by the companion’s movement."}
    - {text: "She names the walk signal on a flashcard", whyWrong: "Naming is a different response from crossing."}
  rationale: "Stimulus control means that the behavior occurs in the presence of the stimulus and not in its absence."

- id: rbt-c6-q04
  level: apply
  vignette: "Ansgar calls each four-legged animal “dog.” His technician shows him dogs, cats and goats, and she reinforces “dog” just when the picture is of a dog."
  stem: "Which procedure is she using?"
  options:
    - {text: "Discrimination training", correct: true}
    - {text: "Generalization training", whyWrong: "That would spread the word to more stimuli, and it has already spread too far."}
    - {text: "Shaping", whyWrong: "That would change how he says the word instead of when he says it."}
    - {text: "Stimulus fading", whyWrong: "That would gradually alter how the pictures look."}
  rationale: "One response is reinforced with some stimuli and not with others."

- id: rbt-c6-q05
  level: analyze
  vignette: "Delia picks the card that says EXIT on each trial. It is the one laminated card in the set. When the technician prints a fresh set on plain paper, Delia’s accuracy falls to chance."
  stem: "What do her earlier correct choices most likely reflect?"
  options:
    - {text: "Position bias", whyWrong: "Reprinting the cards would not disturb a habit of choosing one location."}
    - {text: "Stimulus generalization", whyWrong: "That would show as picking EXIT in the new set too."}
    - {text: "Conditional discrimination", whyWrong: "That needs the right card to change with another cue, and it was EXIT on each trial."}
    - {text: "Faulty stimulus control", correct: true}
  rationale: "Accuracy vanished along with the lamination, so that irrelevant feature, and not the letters, controlled her choice."

- id: rbt-c6-q06
  level: analyze
  figure: {type: table, alt: "Six trials. Sock on the left, minus. Hat on the right, minus. Sock in the middle, plus. Shoe on the left, minus. Hat in the middle, plus. Sock on the right, minus.", title: "Field of three", columns: ["Trial", "Asked for", "Its position", "Result"], rows: [["1", "Sock", "Left", "–"], ["2", "Hat", "Right", "–"], ["3", "Sock", "Middle", "+"], ["4", "Shoe", "Left", "–"], ["5", "Hat", "Middle", "+"], ["6", "Sock", "Right", "–"]]}
  stem: "Which explanation fits these data best?"
  options:
    - {text: "The learner knows “sock” and “hat”", whyWrong: "Both were missed whenever they were not in the middle."}
    - {text: "The learner is choosing by location", correct: true}
    - {text: "The learner is improving with practice", whyWrong: "The two successes are scattered, and the last trial is an error."}
    - {text: "The learner favors the sock picture", whyWrong: "He missed the sock on two of its three trials."}
  rationale: "He is correct exactly when the target lies in the middle, whichever item it is."

- id: rbt-c6-q07
  level: apply
  stem: "A technician is teaching Faustino to pick his own name from three name cards. How should she place the cards across trials?"
  options:
    - {text: "Move his name one place to the right each time", whyWrong: "He could learn the pattern instead of the letters."}
    - {text: "Keep his name in the center until it is mastered", whyWrong: "He could reach mastery by choosing the center."}
    - {text: "Shuffle where his name goes from trial to trial", correct: true}
    - {text: "Move his name just after he has made an error", whyWrong: "During a correct run, position alone would give the answer."}
  rationale: "When position predicts nothing, the printed name is the one dependable cue."

- id: rbt-c6-q08
  level: apply
  vignette: "Asked to touch the triangle, Marit touches the circle. Not wanting to discourage her, the technician gives the same praise and toy as for a correct answer. She does this after most errors."
  stem: "What is the likely result?"
  options:
    - {text: "Marit will stop responding on these trials", whyWrong: "Responding is being reinforced each time, so it should continue."}
    - {text: "Marit will learn the triangle with fewer errors", whyWrong: "Nothing in the consequences favors the triangle."}
    - {text: "Marit will begin to avoid the circle", whyWrong: "Touching the circle pays as well as touching the triangle."}
    - {text: "Marit will keep choosing either shape", correct: true}
  rationale: "A discrimination forms when responses to the SD and the S-delta have different consequences."

- id: rbt-c6-q09
  level: analyze
  stem: "Which task requires a conditional discrimination?"
  options:
    - {text: "Picking the cup or the bowl, depending on which is named", correct: true}
    - {text: "Picking the cup on each trial and leaving the bowl", whyWrong: "The same item is always right, so this is a simple discrimination."}
    - {text: "Opening the microwave when it beeps", whyWrong: "One stimulus cues one response, with no second cue to change it."}
    - {text: "Taking the one coat that has her own name on it", whyWrong: "Her name is the correct choice on each occasion."}
  rationale: "In a conditional discrimination, which choice is correct changes with another stimulus, here the spoken word."

- id: rbt-c6-q10
  level: apply
  vignette: "Ezra is just starting to learn to pick out the letter b. His program says to begin with the easiest discrimination and work toward harder ones."
  stem: "Which distractor belongs in the first step?"
  options:
    - {text: "The letter d", whyWrong: "It is a mirror image of b, which makes it one of the hardest."}
    - {text: "The letter p", whyWrong: "It has the same stem and loop, just flipped."}
    - {text: "The letter x", correct: true}
    - {text: "The letter h", whyWrong: "It differs from b by a single small stroke."}
  rationale: "Discriminations are easiest when the S-delta looks very different from the SD."

- id: rbt-c6-q11
  level: analyze
  vignette: "Over five sessions, Gwendolyn picks the named picture from a field of two on 50%, 45%, 55%, 50% and 50% of trials."
  stem: "What do these scores suggest?"
  options:
    - {text: "She has learned half of the pictures", whyWrong: "Knowing half and guessing the rest would give about 75%."}
    - {text: "She may simply be guessing", correct: true}
    - {text: "She is avoiding the named picture", whyWrong: "That would push her scores well below 50%."}
    - {text: "She is making slow gains", whyWrong: "The scores end where they began."}
  rationale: "With two choices, chance alone gives about 50%, so there is no evidence of stimulus control."

- id: rbt-c6-q12
  level: apply
  vignette: "A technician hands Osvaldo a photo of a wrench. On the bench are a wrench, a hammer and pliers. He earns praise for putting the photo next to the wrench."
  stem: "Which procedure is this?"
  options:
    - {text: "Motor imitation", whyWrong: "He would be copying a movement made by the technician."}
    - {text: "Tact training", whyWrong: "He would be saying or signing the name of the tool."}
    - {text: "Preference assessment", whyWrong: "Any choice would be accepted, with no right answer."}
    - {text: "Matching to sample", correct: true}
  rationale: "He is given one stimulus and selects the comparison that corresponds to it."

- id: rbt-c6-q13
  level: apply
  figure: {type: line, alt: "Requests over eight sessions. With the Open sign: 6, 6, 7, 7, 8, 8, 9 and 8. With the Closed sign: 6, 7, 5, 4, 3, 1, 1 and 0.", xLabel: "Sessions", yLabel: "Requests for the computer", panels: [{phases: [{label: "Training", series: {"Open sign": [6, 6, 7, 7, 8, 8, 9, 8], "Closed sign": [6, 7, 5, 4, 3, 1, 1, 0]}}]}]}
  stem: "Requests are granted when a sign says Open and not when it says Closed. Which feature of the graph shows that the learner now tells the signs apart?"
  options:
    - {text: "The widening gap between the two paths", correct: true}
    - {text: "The high level of the Open path", whyWrong: "Frequent requests with one sign mean little unless they are rarer with the other."}
    - {text: "The overlap of the paths at the start", whyWrong: "Equal responding shows that the signs made no difference then."}
    - {text: "The low variability of both paths", whyWrong: "Smooth paths could just as well lie on top of each other."}
  rationale: "A discrimination is shown by different rates of responding with the SD and the S-delta."

- id: rbt-c6-q14
  level: apply
  stem: "Which arrangement is a successive discrimination?"
  options:
    - {text: "Laying out three traffic signs and reinforcing a point to the stop sign", whyWrong: "The SD and S-deltas are present together, so this is simultaneous."}
    - {text: "Showing a stop sign and reinforcing clearer and clearer tries at “stop”", whyWrong: "Those are successive approximations, which belong to shaping."}
    - {text: "Teaching the learner to stop, look and then cross, in that order", whyWrong: "A series of different responses is a chain."}
    - {text: "Showing one traffic sign at a time and reinforcing “stop” for the stop sign", correct: true}
  rationale: "In a successive discrimination the SD and the S-delta appear at different times."

- id: rbt-c6-q15
  level: analyze
  vignette: "Corentin is learning to pick “red.” So far the red item has always been a toy car, and the other choices have been a blue block and a yellow block."
  stem: "Which set would best ensure that color controls his choice?"
  options:
    - {text: "A red car, a blue cup and a yellow spoon", whyWrong: "He could still succeed by picking the car."}
    - {text: "A large red block and two small blue blocks", whyWrong: "Size would give the answer away."}
    - {text: "Three identical cups in red, blue and yellow", correct: true}
    - {text: "A red car, a red block and a red cup", whyWrong: "With no other color present, there is nothing to tell apart."}
  rationale: "When the choices differ in color alone, no irrelevant feature can lead to reinforcement."

- id: rbt-c6-q16
  level: recall
  stem: "What does an S-delta signal about a response?"
  options:
    - {text: "It will be punished", whyWrong: "An S-delta means that no reinforcer follows, not that a penalty does."}
    - {text: "It will go unreinforced", correct: true}
    - {text: "It will be prompted", whyWrong: "Prompts are added help and are unrelated to this signal."}
    - {text: "Its reinforcer has lost value", whyWrong: "A loss of value is the effect of an abolishing operation."}
  rationale: "An S-delta is a stimulus in whose presence the response has not produced reinforcement."
