- id: bcba-b2-q01
  level: apply
  vignette: "Yevgenia, a pharmacy trainee, says “twice a day” when she sees the letters BID, a picture of a sun beside a moon, or the code 1-0-1 on a label."
  stem: "For her response, what do the three cues make up?"
  options:
    - {text: "Feature stimulus class", whyWrong: "That needs a shared physical property, and letters, pictures and digits have none that defines the group."}
    - {text: "Response class hierarchy", whyWrong: "That is an ordering of a person’s acts; here one act follows three different cues."}
    - {text: "Arbitrary stimulus class", correct: true}
    - {text: "Compound stimulus", whyWrong: "The cues would have to appear together as one, but each works by itself."}
  rationale: "Physically unrelated stimuli that evoke the same response through learning form an arbitrary stimulus class."
- id: bcba-b2-q02
  level: apply
  vignette: "After lessons with a few pairs of objects, Tavita points to the taller of two towers, two bottles, two trees or two people. He does so even with pairs he has never seen."
  stem: "The things he points to are members of what?"
  options:
    - {text: "Arbitrary stimulus class", whyWrong: "Members of that kind share no physical basis, so new ones would not be recognized on sight."}
    - {text: "Temporal stimulus class", whyWrong: "That grouping rests on coming before or after behavior, which is equally true of the shorter items."}
    - {text: "Response class", whyWrong: "Towers and bottles are things he sees, while a response class groups things he does."}
    - {text: "Feature stimulus class", correct: true}
  rationale: "A feature class can rest on a shared physical relation, such as “taller than,” and it extends to new examples."
- id: bcba-b2-q03
  level: apply
  stem: "With her eyes closed, a gymnast can tell that her knee is slightly bent, and she straightens it. Which kind of stimulus evoked the correction?"
  options:
    - {text: "Interoceptive", whyWrong: "That comes from internal organs, as with nausea, and not from the angle of a joint."}
    - {text: "Exteroceptive", whyWrong: "That would be seeing the knee in a mirror or hearing the coach mention it."}
    - {text: "Proprioceptive", correct: true}
    - {text: "Socially mediated", whyWrong: "No other person supplied a cue about her knee."}
  rationale: "Receptors in muscles, tendons and joints supply stimulation about position and movement."
- id: bcba-b2-q04
  level: apply
  vignette: "Mrs. Adeyemi’s pill dispenser gives a high beep at noon. For three weeks, aides have guided her to it after each beep and served her favorite tea afterward, but she never goes unprompted. An audiogram shows that she hears nothing at that pitch. She promptly answers her low-pitched doorbell."
  stem: "Which account of the failure is best?"
  options:
    - {text: "The beep is not a stimulus for her behavior", correct: true}
    - {text: "The beep has become an S-delta for walking over", whyWrong: "An S-delta is detected and signals no reinforcement; the beep is undetected and is followed by tea."}
    - {text: "The tea is too weak a reinforcer for the effort", whyWrong: "Even a powerful reinforcer could not give control to a sound that she cannot hear."}
    - {text: "The doorbell has overshadowed the beep", whyWrong: "Overshadowing needs two cues presented together, and the doorbell is no part of this routine."}
  rationale: "An event must affect a person’s receptors to function as a stimulus. She needs a cue that she can detect."
- id: bcba-b2-q05
  level: apply
  stem: "An observer lists everything that happened in the 30 seconds before each of a student’s outbursts, with no test of which events matter. On what basis are these stimuli grouped?"
  options:
    - {text: "Functional", whyWrong: "That would need evidence that the events have the same effect on outbursts."}
    - {text: "Temporal", correct: true}
    - {text: "Formal", whyWrong: "That would group them by physical properties such as loudness."}
    - {text: "Arbitrary", whyWrong: "That describes dissimilar stimuli known to evoke the same response, which has not been shown."}
  rationale: "The events share only their position in time: all are antecedents."
- id: bcba-b2-q06
  level: analyze
  vignette: "A teacher quiets her class by flicking the lights, clapping twice or saying “Eyes on me.” Each works equally well, and the quiet keeps her using all three."
  stem: "How are the three signals best classified?"
  options:
    - {text: "A stimulus class for the teacher and a response class for the students", whyWrong: "This reverses the roles: the teacher emits the signals and the students see or hear them."}
    - {text: "A behavior chain for the teacher and a compound stimulus for the students", whyWrong: "Each signal works alone, so they are neither required steps nor a combined cue."}
    - {text: "One topography for the teacher and a feature class for the students", whyWrong: "The signals differ in form both as acts and as things perceived."}
    - {text: "A response class for the teacher and a stimulus class for the students", correct: true}
  rationale: "For the teacher they are different acts with one consequence. For the students they are different antecedents that evoke one behavior."
- id: bcba-b2-q07
  level: apply
  stem: "Which observation shows that stickers, high fives and extra recess belong to one functional stimulus class for a student?"
  options:
    - {text: "Each is delivered just after he finishes work", whyWrong: "That places them in one temporal class, with no evidence of an effect."}
    - {text: "Each increases the work that it follows", correct: true}
    - {text: "Each is handed out by the same teacher", whyWrong: "A common source does not mean a common effect on behavior."}
    - {text: "Each is named by him as a favorite", whyWrong: "A report of liking suggests what to test but shows no effect on responding."}
  rationale: "Functional classes are defined by a shared effect on behavior, in this case reinforcement."
- id: bcba-b2-q08
  level: analyze
  vignette: "Dov is learning to find exits. He now walks toward red EXIT signs of several sizes and typefaces, including ones that he has never seen. His new workplace marks its exits with a green picture of a running figure."
  stem: "What should his analyst expect of the green sign?"
  options:
    - {text: "It will need teaching, as it is in a feature class with the red ones", whyWrong: "The red signs form a feature class among themselves, but the picture shares neither their color nor their letters."}
    - {text: "It will work untaught, as it is in a response class with the red ones", whyWrong: "A response class groups behaviors, and signs are stimuli."}
    - {text: "It will need teaching, as it is in an arbitrary class with the red ones", correct: true}
    - {text: "It will work untaught, as it is in a functional class with the red ones", whyWrong: "They serve one purpose for other people, but the picture has acquired no function for Dov."}
  rationale: "The pictogram shares no defining feature with the trained signs. It is related to them only by convention, so resemblance will not carry the response."
