- id: bcba-b20-q01
  level: apply
  vignette: "Hungry after practice, Solveig sees a box of dumplings on the counter just as her uncle asks, “What should we have?” She says, “Dumplings.” Any one of these conditions alone seldom leads her to say it."
  stem: "What does her answer illustrate?"
  options:
    - {text: "Convergent control", correct: true}
    - {text: "Divergent control", whyWrong: "That would be one of those conditions strengthening several different remarks."}
    - {text: "Response generalization", whyWrong: "No new form of response has appeared."}
    - {text: "Recombinative generalization", whyWrong: "She is not putting taught parts into a new combination."}
  rationale: "A motivating operation, a nonverbal stimulus and a question combine to evoke a single response."
- id: bcba-b20-q02
  level: apply
  stem: "Which case shows divergent multiple control?"
  options:
    - {text: "Hearing “winter” makes a poet likely to say “snow,” “dark” or “mittens”", correct: true}
    - {text: "A photo and a first-letter hint together get a man to say a name", whyWrong: "Two variables strengthen one response, which is convergent."}
    - {text: "Thirst and a visible bottle together get a child to say “juice”", whyWrong: "An MO and an object converge on a single word."}
    - {text: "A printed word and a whispered cue together get an actor to say his line", whyWrong: "Textual and echoic sources combine on one response."}
  rationale: "In divergent control, a single variable strengthens several responses at once."
- id: bcba-b20-q03
  level: analyze
  vignette: "An analyst probes when Emeka says “swing.” She judges motivation by whether he has gone without swinging and uses the swing when it is offered. Nobody speaks during the probes."
  figure: {type: table, alt: "Percent of probes with the word. Motivated and swing in view: 90. Motivated and swing hidden: 0. Not motivated and swing in view: 10. Not motivated and swing hidden: 0.", title: "Probes with “swing”", columns: ["Motivation", "In view", "Hidden"], rows: [["High", "90%", "0%"], ["Low", "10%", "0%"]]}
  stem: "How is the response best described?"
  options:
    - {text: "A pure mand", whyWrong: "It would then occur with high motivation even when the swing was hidden."}
    - {text: "A pure tact", whyWrong: "It would then occur with the swing in view whatever his motivation."}
    - {text: "Part mand and part tact", correct: true}
    - {text: "A pure intraverbal", whyWrong: "No verbal stimulus was presented in any probe."}
  rationale: "The word is reliable only when the motivating operation and the sight of the swing occur together."
- id: bcba-b20-q04
  level: analyze
  vignette: "Marisol answers “soap” to “What do you wash with?” She also answers “soap” to “What do you wash?” and “Where do you wash?”"
  stem: "Which teaching plan addresses the source of her errors?"
  options:
    - {text: "Teach each question in its own block until it is mastered", whyWrong: "Within a block she can repeat one answer without attending to the other words."}
    - {text: "Mix questions that share some words but need different answers", correct: true}
    - {text: "Use a stronger reinforcer for correct answers of “soap”", whyWrong: "That strengthens the response that is already occurring too widely."}
    - {text: "Switch to questions that have unique key words", whyWrong: "One word would again be enough, so control by several would not develop."}
  rationale: "Only “wash” controls her answer. Overlapping questions in mixed order require several words to control it together."
- id: bcba-b20-q05
  level: apply
  vignette: "Looking at the same rash, a nurse says “urticaria” when a physician is beside her and “hives” when the patient’s son is."
  stem: "Which variable, together with the rash, selects the word?"
  options:
    - {text: "An echoic stimulus", whyWrong: "Nobody has said either word for her to repeat."}
    - {text: "A textual stimulus", whyWrong: "She is looking at skin and is not reading."}
    - {text: "An autoclitic", whyWrong: "That would be a further response of hers that qualified the word."}
    - {text: "The audience", correct: true}
  rationale: "The nonverbal stimulus strengthens both words, and the listener determines which is emitted."
- id: bcba-b20-q06
  level: analyze
  vignette: "Told to fetch part “K-72,” a stock clerk repeats “K-72” under his breath as he reads bin labels, and he stops at the bin whose label makes him say the same thing. When he has to count aloud while searching, he often picks the wrong bin."
  stem: "Which concept best accounts for his accurate selections?"
  options:
    - {text: "Audience control", whyWrong: "No listener is affecting what he says during the search."}
    - {text: "Generic tact extension", whyWrong: "That is naming a new example of a class and needs no rehearsal."}
    - {text: "Metonymical tact extension", whyWrong: "That is naming something by what has accompanied it."}
    - {text: "Joint control", correct: true}
  rationale: "Selection occurs when the rehearsed response and the response to the label coincide. Blocking rehearsal disrupts it."
- id: bcba-b20-q07
  level: analyze
  vignette: "Anahí says “music” when she has gone without it, the speaker is in view, and her teacher says “music.” The goal is for her to ask for music wherever she wants it."
  stem: "Which source of control should remain after fading?"
  options:
    - {text: "Having gone without music", correct: true}
    - {text: "The teacher’s spoken model", whyWrong: "A response that needs the model is echoic and cannot occur unless someone says it first."}
    - {text: "The sight of the teacher’s speaker", whyWrong: "She could then ask only where the device is visible."}
    - {text: "The teacher’s asking what she wants", whyWrong: "That adds a verbal cue on which the request would come to depend."}
  rationale: "Added echoic and tact sources help at first, but a request that is free of prompts is controlled by the motivating operation and a listener."
- id: bcba-b20-q08
  level: apply
  vignette: "A columnist writing about a bakery’s growing profits could say that they are “increasing,” “climbing” or “rising.” With both money and bread as his subject, he writes “rising.”"
  stem: "Why was that word the strongest?"
  options:
    - {text: "One theme strengthened several words equally", whyWrong: "That explains why there were three candidates, but not why one prevailed."}
    - {text: "Two themes each added to its strength", correct: true}
    - {text: "It had formal similarity to the other words", whyWrong: "The candidates share just an ending, and none of them served as a model."}
    - {text: "It had point-to-point correspondence with the other words", whyWrong: "That is a part-for-part match between a stimulus and a response, as in reading aloud."}
  rationale: "Profits strengthen all three words, and bread strengthens one of them further. Wordplay is convergent control."
