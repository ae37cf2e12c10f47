- id: bcba-a3-q01
  level: apply
  vignette: "A report says that Thaddeus rarely starts his chores because he lacks initiative. Asked how she knows that he lacks initiative, the author points out that he rarely starts his chores."
  stem: "What is “lack of initiative” in this report?"
  options:
    - {text: "Private event", whyWrong: "That would be something that Thaddeus feels or does covertly, and none has been identified."}
    - {text: "Abolishing operation", whyWrong: "That is an observable event, identified apart from the behavior that it affects."}
    - {text: "Explanatory fiction", correct: true}
    - {text: "Response class", whyWrong: "That is a group of acts with a common effect, and the phrase is offered as a cause."}
  rationale: "The only evidence for the supposed cause is the behavior that it claims to explain."
- id: bcba-a3-q02
  level: apply
  stem: "A researcher says, “People surely have thoughts, but no second observer can confirm them, so they have no place in our science.” Which position is this?"
  options:
    - {text: "Radical behaviorism", whyWrong: "That includes thoughts in the science as private behavior."}
    - {text: "Methodological behaviorism", correct: true}
    - {text: "Mentalism", whyWrong: "That would treat thoughts as inner causes of action."}
    - {text: "Functional contextualism", whyWrong: "That studies thinking as an act in its context and does not exclude it."}
  rationale: "Requiring public agreement as the test of what can be studied defines methodological behaviorism."
- id: bcba-a3-q03
  level: analyze
  vignette: "Before each staff meeting, Rosalind thinks “I’ll embarrass myself,” feels her stomach tighten and stays silent. She was ridiculed in meetings at her last job."
  stem: "Which account would a radical behaviorist give?"
  options:
    - {text: "The thought is the original cause of the tension and the silence", whyWrong: "This stops at an inner event and leaves the thought unexplained."}
    - {text: "The silence can be analyzed, but the rest lies outside science", whyWrong: "Excluding private events is methodological behaviorism."}
    - {text: "A poor self-concept is the underlying cause of all three", whyWrong: "This appeals to a construct inferred from the same behavior."}
    - {text: "Past ridicule explains the thought, the tension and the silence", correct: true}
  rationale: "Private and public responses are all treated as behavior, and all are traced to history and current circumstances."
- id: bcba-a3-q04
  level: apply
  stem: "Which of these is a private event as Skinner used the term?"
  options:
    - {text: "Silently counting the stairs", correct: true}
    - {text: "Singing aloud in an empty house", whyWrong: "Nobody hears it, but anyone present could."}
    - {text: "Having a strong superego", whyWrong: "This is a construct that not even its owner can observe."}
    - {text: "Writing in a locked diary", whyWrong: "The writing is kept secret but is publicly observable in principle."}
  rationale: "A private event is accessible only to the person in whom it occurs."
- id: bcba-a3-q05
  level: apply
  stem: "Which explanation of a worker’s frequent safety checks is mentalistic?"
  options:
    - {text: "Checking has turned up faults in the past", whyWrong: "This cites a history of consequences."}
    - {text: "A posted sign reminds him to check each hour", whyWrong: "This cites an observable antecedent."}
    - {text: "His sense of duty drives him to check", correct: true}
    - {text: "His foreman has criticized him for missed checks", whyWrong: "This cites a social avoidance contingency."}
  rationale: "It places the cause in an inner quality, where the others point to events in the environment."
- id: bcba-a3-q06
  level: analyze
  vignette: "A toddler holds her ear and whimpers. Her father can see no injury or swelling, but says, “Your ear hurts. Say ‘hurts.’” She later says “hurts” when she has an earache."
  stem: "What did the father rely on to teach this report?"
  options:
    - {text: "Public accompaniment", whyWrong: "That would be a visible event causing the pain, such as a cut, and he saw none."}
    - {text: "Collateral response", correct: true}
    - {text: "Metaphorical extension", whyWrong: "That would be borrowing a word such as “sharp” from public objects."}
    - {text: "Hypothetical construct", whyWrong: "Her pain is a real stimulus that she feels, and he went by what she did."}
  rationale: "He inferred the private stimulus from her other observable behavior, holding the ear and whimpering."
- id: bcba-a3-q07
  level: apply
  vignette: "At an intake, a mother says, “I’ve heard that behaviorists think my daughter’s anxiety isn’t real.”"
  stem: "Which reply is consistent with radical behaviorism?"
  options:
    - {text: "“Her feelings are real, but our science is limited to what others can see.”", whyWrong: "Setting aside whatever a second observer cannot confirm is methodological behaviorism."}
    - {text: "“Her feelings are real, and they are the root cause of her actions.”", whyWrong: "Treating the feeling as the originating cause is mentalism."}
    - {text: "“Her feelings are real, but they follow laws of their own.”", whyWrong: "Skinner held that the same principles apply inside and outside the skin."}
    - {text: "“Her feelings are real, and they are as physical as her actions.”", correct: true}
  rationale: "Radical behaviorism treats private events as physical, and explains them by the same environmental variables as public behavior."
- id: bcba-a3-q08
  level: analyze
  stem: "A man’s hoarding disorder was diagnosed solely from his saving of objects. Which statement about him is circular?"
  options:
    - {text: "His saving of objects meets the criteria for hoarding disorder", whyWrong: "This uses the label as a summary and makes no causal claim."}
    - {text: "He saves objects because discarding them has led to losses", whyWrong: "The proposed cause can be checked apart from the saving."}
    - {text: "He saves objects because he has hoarding disorder", correct: true}
    - {text: "He reports distress when objects are discarded", whyWrong: "This describes verbal behavior and explains nothing."}
  rationale: "The label was inferred from the saving, so it cannot also be the explanation for it."
- id: bcba-a3-q09
  level: recall
  stem: "In radical behaviorism, how do private events differ from public ones?"
  options:
    - {text: "In who is able to observe them", correct: true}
    - {text: "In being mental and not physical", whyWrong: "Skinner rejected a separate mental dimension."}
    - {text: "In the principles that govern them", whyWrong: "The same principles are held to apply on both sides of the skin."}
    - {text: "In being inherited", whyWrong: "Covert behavior such as self-talk is learned like other behavior."}
  rationale: "Accessibility is the only special thing about events inside the skin."
- id: bcba-a3-q10
  level: apply
  stem: "A theorist proposes that self-control draws on an inner reservoir, which no one can sense or measure directly and which empties with use. What is the reservoir?"
  options:
    - {text: "Private event", whyWrong: "At least one person can observe a private event, and nobody can sense this."}
    - {text: "Hypothetical construct", correct: true}
    - {text: "Motivating operation", whyWrong: "That is an environmental event that can be measured and manipulated."}
    - {text: "Interoceptive stimulation", whyWrong: "That arises from actual organs and is felt by the person."}
  rationale: "It is an entity presumed to exist in order to explain behavior, with no way to observe it."
- id: bcba-a3-q11
  level: apply
  stem: "A team concludes that a trainee’s errors come from “a careless attitude” and closes its review. What is a radical behaviorist’s main practical objection?"
  options:
    - {text: "It names something that two observers cannot confirm", whyWrong: "That is the methodological behaviorist’s objection; Skinner admitted events that just one person can observe."}
    - {text: "It treats a private event as though it were behavior", whyWrong: "Radical behaviorists do treat private events as behavior, and this “attitude” is just a label for the errors."}
    - {text: "It rests on no validated measure of attitude", whyWrong: "A questionnaire would sample more behavior and still locate no alterable cause."}
    - {text: "It stops the inquiry short of the environment", correct: true}
  rationale: "Mentalistic explanations seem complete, and so draw attention away from training, materials and consequences."
