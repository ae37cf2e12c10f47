- id: bcba-b13-q01
  level: apply
  stem: "Which observation is the best evidence that Farouk discriminates his own toothbrush from his brothers’?"
  options:
    - {text: "He uses his each time that it is laid out alone", whyWrong: "With no other brush present, he would succeed by taking whatever is there."}
    - {text: "He takes his from its usual slot at the left of the rack", whyWrong: "The position alone could be controlling his reach."}
    - {text: "He says “toothbrush” when he is shown his", whyWrong: "He would probably say the same of his brothers’ brushes."}
    - {text: "He takes his from a cup of three, wherever it stands", correct: true}
  rationale: "Discrimination is shown by responding to one stimulus and not to others when irrelevant cues such as position vary."
- id: bcba-b13-q02
  level: apply
  vignette: "A hotel trainee has a stack of white towels and a stack of blue ones. When the work order says “spa,” taking white is correct. When it says “pool,” taking blue is correct. The orders come in no set sequence."
  stem: "What does the task require?"
  options:
    - {text: "Conditional discrimination", correct: true}
    - {text: "Simple discrimination", whyWrong: "One color would then be correct on every occasion."}
    - {text: "Stimulus generalization", whyWrong: "That would be treating the two colors or the two orders alike."}
    - {text: "Identity matching to sample", whyWrong: "The printed word would have to look the same as the towel chosen."}
  rationale: "Which towel is the SD depends on another stimulus, the word on the order."
- id: bcba-b13-q03
  level: analyze
  vignette: "Four learners were taught to press a key when a 60-decibel tone sounded. Each was then tested, without reinforcement, at five volumes."
  figure: {type: table, alt: "Presses at 40, 50, 60, 70 and 80 decibels. P: 38, 40, 41, 39, 40. Q: 1, 4, 30, 5, 0. R: 20, 35, 48, 36, 22. S: 6, 5, 7, 6, 5.", title: "Presses at each volume (dB)", columns: ["Who", "40", "50", "60", "70", "80"], rows: [["P", "38", "40", "41", "39", "40"], ["Q", "1", "4", "30", "5", "0"], ["R", "20", "35", "48", "36", "22"], ["S", "6", "5", "7", "6", "5"]]}
  stem: "Which learner discriminates volume most sharply?"
  options:
    - {text: "Learner P", whyWrong: "Pressing is high at every volume, a flat gradient that shows generalization."}
    - {text: "Learner Q", correct: true}
    - {text: "Learner R", whyWrong: "This learner presses most at 60 but also presses a good deal at every other volume."}
    - {text: "Learner S", whyWrong: "Pressing is low at untrained volumes, but it is just as low at the trained one."}
  rationale: "The steepest gradient, with responding nearly confined to the trained value, shows the sharpest discrimination."
- id: bcba-b13-q04
  level: analyze
  vignette: "With a cup and a shoe on the table, a teacher says “cup” for 20 trials in a row, and Ingrid is soon always right. The next day she says “shoe” for 20 trials, and after a few errors Ingrid is again always right. Positions rotate. When the two requests are mixed, Ingrid scores 50%."
  stem: "What had Ingrid most likely learned?"
  options:
    - {text: "To pick the item named by the teacher", whyWrong: "Control by the words would have held up when the requests were mixed."}
    - {text: "To pick the item on one side of the table", whyWrong: "With positions rotating, a side habit could not have produced perfect runs."}
    - {text: "To pick whichever item had just been reinforced", correct: true}
    - {text: "To pick the item that she likes better", whyWrong: "A steady preference would not have switched from cup to shoe."}
  rationale: "Blocks of one request can be passed with a simple discrimination. The spoken word never had to control her choice."
- id: bcba-b13-q05
  level: apply
  vignette: "A pigeon’s pecks were reinforced when a key was lit at 550 nanometers and never when it was lit at 560. The graph shows a later test across several wavelengths."
  figure: {type: bar, alt: "Pecks at each wavelength: 40 at 520, 130 at 530, 220 at 540, 160 at 550, 15 at 560 and 5 at 570.", xLabel: "Wavelength (nm)", yLabel: "Pecks", bars: [{label: "520", value: 40}, {label: "530", value: 130}, {label: "540", value: 220}, {label: "550", value: 160}, {label: "560", value: 15}, {label: "570", value: 5}]}
  stem: "What is the result at 540 called?"
  options:
    - {text: "Overshadowing", whyWrong: "That needs two cues presented together, and one color was shown at a time."}
    - {text: "Overmatching", whyWrong: "That concerns how behavior divides between concurrent schedules."}
    - {text: "Resurgence", whyWrong: "Pecking at 540 was never reinforced and extinguished, so it cannot be returning."}
    - {text: "Peak shift", correct: true}
  rationale: "The most responding occurs at an untrained value, displaced from the SD in the direction away from the S-delta."
- id: bcba-b13-q06
  level: apply
  vignette: "Given a fresh and a spoiled strawberry side by side, Wendeline always discards the spoiled one. At her new job, berries pass on a belt one at a time, and she makes many errors."
  stem: "Which kind of discrimination should training now target?"
  options:
    - {text: "Successive", correct: true}
    - {text: "Simultaneous", whyWrong: "She already succeeds when both berries are present together."}
    - {text: "Conditional", whyWrong: "A spoiled berry is always to be discarded, whatever other cue is present."}
    - {text: "Auditory-visual", whyWrong: "No spoken cue is involved in judging the berries."}
  rationale: "The job presents stimuli one after another, with nothing beside them to compare."
- id: bcba-b13-q07
  level: analyze
  vignette: "Dashiell must learn to take the number 38 bus and let others pass. All of the city’s buses look alike apart from their numbers, and routes 33, 83 and 88 share his stop. His analyst is choosing photos to use as S-deltas."
  stem: "Which set will best build the discrimination that he needs?"
  options:
    - {text: "City buses numbered 1, 7 and 14", whyWrong: "He could reject these by noticing any 3 or 8, which would fail at his stop."}
    - {text: "City buses numbered 33, 83 and 88", correct: true}
    - {text: "School buses numbered 33, 83 and 88", whyWrong: "He could reject these by their color without reading the numbers."}
    - {text: "Taxis and delivery vans numbered 38", whyWrong: "These teach him to tell vehicles apart and give the number no role."}
  rationale: "Non-examples that differ from the SD only in the critical feature bring that feature into control."
- id: bcba-b13-q08
  level: apply
  stem: "A toddler once called every man “Papa.” Only her father answered warmly, and now she says it to him alone. What does the change show?"
  options:
    - {text: "Stimulus generalization", whyWrong: "That describes the earlier stage, when all men evoked the word."}
    - {text: "Stimulus discrimination", correct: true}
    - {text: "Response differentiation", whyWrong: "That would be a change in how she says the word, and what changed is when."}
    - {text: "Respondent extinction", whyWrong: "Saying “Papa” is operant, and no eliciting stimulus is involved."}
  rationale: "The response was reinforced with one person and not with others, and it narrowed to that person."
