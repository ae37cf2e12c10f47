- id: rbt-c7-q01
  level: apply
  vignette: "A technician says, “Hang up your bag,” and waits 5 seconds. Nothing happens, so she points to the hook. After another 5 seconds she demonstrates, and Fionn hangs up the bag."
  stem: "Which procedure is she using?"
  options:
    - {text: "Least-to-most prompting", correct: true}
    - {text: "Most-to-least prompting", whyWrong: "She would have opened with the strongest prompt."}
    - {text: "Progressive time delay", whyWrong: "She would use one prompt and lengthen the wait across trials."}
    - {text: "Graduated guidance", whyWrong: "She would be adjusting physical help as he moved."}
  rationale: "He gets a chance to respond alone, and then help increases within the trial until he succeeds."

- id: rbt-c7-q02
  level: apply
  vignette: "In the first week, a technician guides Samira’s hand through the whole motion of scooping with a spoon. In the second week she guides at the wrist. In the third she just taps Samira’s elbow."
  stem: "Which procedure is this?"
  options:
    - {text: "Least-to-most prompting", whyWrong: "Each trial would start with no help and build up."}
    - {text: "Most-to-least prompting", correct: true}
    - {text: "Constant time delay", whyWrong: "The same prompt would be given after a fixed wait."}
    - {text: "Stimulus fading", whyWrong: "The spoon or bowl would be changing instead of the guidance."}
  rationale: "Teaching begins with full assistance, which is reduced across sessions."

- id: rbt-c7-q03
  level: apply
  stem: "A learner is asked to pick the word “milk” from three cards. Which of these is a stimulus prompt?"
  options:
    - {text: "Nudging his elbow toward that card", whyWrong: "That is a physical prompt, which acts on his movement."}
    - {text: "Picking up that card to show him how", whyWrong: "That is a model, a type of response prompt."}
    - {text: "Printing that word in larger letters", correct: true}
    - {text: "Telling him that it starts with M", whyWrong: "That is a verbal prompt and leaves the cards as they were."}
  rationale: "A stimulus prompt alters the materials so that the correct choice stands out."

- id: rbt-c7-q04
  level: apply
  vignette: "To teach table setting, a technician uses a place mat with bold outlines of a plate, fork and cup. Each week she swaps in a mat with paler outlines, until Augustin is using a plain one."
  stem: "Which procedure is this?"
  options:
    - {text: "Shaping", whyWrong: "His response would be changing, but he sets the table the same way throughout."}
    - {text: "Time delay", whyWrong: "The outlines would stay bold and be shown after a wait."}
    - {text: "Forward chaining", whyWrong: "He would learn to place one item first and add the others later."}
    - {text: "Stimulus fading", correct: true}
  rationale: "A cue built into the materials is gradually reduced while the response stays the same."

- id: rbt-c7-q05
  level: apply
  figure: {type: table, alt: "In sessions 1 and 2 the spoken model comes after 0 seconds, in sessions 3 and 4 after 2 seconds, in 5 and 6 after 4 seconds, and in 7 and 8 after 6 seconds.", title: "Saying a phone number", columns: ["Sessions", "Prompt", "Given after"], rows: [["1–2", "Full model", "0 seconds"], ["3–4", "Full model", "2 seconds"], ["5–6", "Full model", "4 seconds"], ["7–8", "Full model", "6 seconds"]]}
  stem: "Which fading procedure does this plan describe?"
  options:
    - {text: "Progressive time delay", correct: true}
    - {text: "Constant time delay", whyWrong: "After the zero-second sessions, the wait would stay at one value."}
    - {text: "Most-to-least prompting", whyWrong: "The prompt itself would get lighter, and here it remains a full model."}
    - {text: "Stimulus fading", whyWrong: "Some feature of the materials would be changing."}
  rationale: "The prompt is unchanged, and the wait before it grows in steps."

- id: rbt-c7-q06
  level: apply
  vignette: "Xanthe becomes upset after mistakes and tends to repeat them. Her program for naming new objects calls for errorless teaching. The technician holds up a whisk for the first time and asks, “What is it?”"
  stem: "What should the technician do next?"
  options:
    - {text: "Say “whisk” right away", correct: true}
    - {text: "Wait to see whether she knows it", whyWrong: "Waiting on a brand-new target invites the error that the method is meant to prevent."}
    - {text: "Give a small hint about baking", whyWrong: "A weak prompt is unlikely to produce a word that she has never learned."}
    - {text: "Ask the question a second time", whyWrong: "Repeating the SD gives her no help."}
  rationale: "Errorless teaching supplies an effective prompt immediately and fades it later."

- id: rbt-c7-q07
  level: apply
  vignette: "Benicio has put on his shoes correctly hundreds of times, always after his technician points at them. Told “Shoes on,” he looks at her hand and waits. The moment she points, he does it."
  stem: "What does this pattern show?"
  options:
    - {text: "Ratio strain", whyWrong: "That follows a sharp rise in the work required for a reinforcer."}
    - {text: "Stimulus generalization", whyWrong: "That would be responding to more cues, and he responds to just one."}
    - {text: "Satiation", whyWrong: "He acts readily once she points, so the reinforcer still works."}
    - {text: "Prompt dependence", correct: true}
  rationale: "The gesture, and not the instruction, controls the response because it was never faded."

- id: rbt-c7-q08
  level: apply
  stem: "A technician says, “Find the stapler,” having set the stapler a few inches nearer to the learner than the tape and scissors. What kind of prompt is this?"
  options:
    - {text: "Gestural prompt", whyWrong: "She would have pointed or nodded toward the stapler."}
    - {text: "Physical prompt", whyWrong: "She would have touched or guided the learner."}
    - {text: "Positional prompt", correct: true}
    - {text: "Model prompt", whyWrong: "She would have picked up the stapler herself to demonstrate."}
  rationale: "The placement of the correct item is what makes it easier to choose."

- id: rbt-c7-q09
  level: apply
  vignette: "A program uses a 4-second time delay with a spoken model. The technician asks, “What town do you live in?” After 3 seconds, before she has said anything more, Alma answers correctly."
  stem: "How should the technician respond?"
  options:
    - {text: "Reinforce and score it as prompted", whyWrong: "The wait is not a prompt, and the model was never given."}
    - {text: "Reinforce and score it as independent", correct: true}
    - {text: "Give the model anyway, then reinforce", whyWrong: "Prompting after a correct answer delays the reinforcer and adds needless help."}
    - {text: "Repeat the trial to get a faster answer", whyWrong: "She answered within the time that the program allows."}
  rationale: "Answering before the prompt is the goal of time delay and shows that the question itself controls the response."

- id: rbt-c7-q10
  level: analyze
  vignette: "Lorenzo was accurate with a partial physical prompt, so his technician moved to a gesture. He has now made three errors in a row. His program follows the usual most-to-least rules."
  stem: "What should she do on the next trial?"
  options:
    - {text: "Return to the partial physical prompt", correct: true}
    - {text: "Start over with full physical guidance", whyWrong: "That is more help than he has recently needed."}
    - {text: "Stay with the gesture until he gets it", whyWrong: "He would go on practicing errors."}
    - {text: "Let him try with no prompt at all", whyWrong: "Less help is unlikely to work when a gesture is not enough."}
  rationale: "Repeated errors after a fading step call for going back to the last level at which the learner succeeded."

- id: rbt-c7-q11
  level: apply
  vignette: "As Hyacinth pours from a pitcher, her technician keeps his hands an inch from hers. He steadies her wrist when the pitcher starts to tip too far, and he lets go as soon as she has control."
  stem: "Which procedure is he using?"
  options:
    - {text: "Constant time delay", whyWrong: "He would give a set prompt after a fixed number of seconds."}
    - {text: "Graduated guidance", correct: true}
    - {text: "Stimulus fading", whyWrong: "He would be gradually changing the pitcher or the cup."}
    - {text: "Modeling", whyWrong: "He would pour while she watched."}
  rationale: "Physical help is given and withdrawn from moment to moment, according to need."

- id: rbt-c7-q12
  level: analyze
  stem: "Which of these is prompt fading instead of shaping?"
  options:
    - {text: "The child must say “coo,” then “cook,” then “cookie”", whyWrong: "The required response is changing, which is shaping."}
    - {text: "The child must say “cookie” a bit louder each week", whyWrong: "That shapes the volume of the response."}
    - {text: "The adult gives a cookie for fewer and fewer requests", whyWrong: "That thins the schedule of reinforcement."}
    - {text: "The adult’s cue goes from “cookie” to “coo” to silence", correct: true}
  rationale: "In fading, the antecedent help changes while the response stays the same."

- id: rbt-c7-q13
  level: apply
  vignette: "A technician is teaching Radka to wipe a counter. Radka does not yet copy other people’s actions or follow spoken directions, and she cannot read. She is comfortable being touched."
  stem: "Which prompt is her plan most likely to start with?"
  options:
    - {text: "Wiping the counter while she watches", whyWrong: "A model works just for a learner who imitates."}
    - {text: "Telling her to move the cloth in circles", whyWrong: "She does not yet follow spoken directions."}
    - {text: "Guiding her hand across the counter", correct: true}
    - {text: "Posting the steps above the counter", whyWrong: "Written steps require reading."}
  rationale: "A prompt has to be something that already produces the response for this learner."

- id: rbt-c7-q14
  level: analyze
  figure: {type: table, alt: "Trials out of ten at each prompt level. Monday: 8 physical, 2 gesture, 0 independent. Wednesday: 4 physical, 6 gesture, 0 independent. Friday: 1 physical, 9 gesture, 0 independent.", title: "Prompt needed, 10 trials a day", columns: ["Day", "Physical", "Gesture", "None"], rows: [["Mon", "8", "2", "0"], ["Wed", "4", "6", "0"], ["Fri", "1", "9", "0"]]}
  stem: "A parent notices that independent responding is still at 0%. What else do these data show?"
  options:
    - {text: "The help needed is getting heavier", whyWrong: "Gestures rose, but they replaced physical prompts, which are more intrusive."}
    - {text: "The help needed is getting lighter", correct: true}
    - {text: "Fewer trials are being prompted", whyWrong: "All ten trials were prompted on each day."}
    - {text: "Prompts are ready to be dropped", whyWrong: "The learner has yet to respond without one."}
  rationale: "Recording prompt levels reveals progress that percent independent hides: physical prompts fell from 8 to 1."

- id: rbt-c7-q15
  level: apply
  vignette: "A plan calls for hand-over-hand prompts during a new cutting task. When the technician takes Ishaan’s hand, he stiffens, pulls away and says, “No.”"
  stem: "What should she do?"
  options:
    - {text: "Let go, and report his reaction", correct: true}
    - {text: "Lighten her grip, and praise him for finishing", whyWrong: "Continuing against resistance turns a prompt into force, however light the grip."}
    - {text: "Let go, and replace cutting with an easier goal", whyWrong: "Changing a goal is not the technician’s decision."}
    - {text: "Fade to his forearm, and record the new level", whyWrong: "He has just refused being guided, and moving her grip ignores that."}
  rationale: "Physical prompts assist a willing learner. Resistance is a reason to stop and get direction on another way to teach."

- id: rbt-c7-q16
  level: recall
  stem: "What is the goal of prompt fading?"
  options:
    - {text: "To make the response need less reinforcement", whyWrong: "That is the goal of schedule thinning."}
    - {text: "To bring the response closer to its final form", whyWrong: "That is the goal of shaping."}
    - {text: "To link the response to the next one in a routine", whyWrong: "That is the goal of chaining."}
    - {text: "To shift control of the response to the natural cue", correct: true}
  rationale: "Fading transfers stimulus control from the added help to the SD."

- id: rbt-c7-q17
  level: analyze
  vignette: "A program uses a constant time delay of 5 seconds. The zero-second sessions are finished. Eager to help, the technician gives the answer about 1 second after each question. Odette usually takes 2 or 3 seconds to start speaking."
  stem: "What is the most likely effect?"
  options:
    - {text: "Odette will make many more errors", whyWrong: "Early prompts prevent errors, along with independent answers."}
    - {text: "Odette will reach mastery sooner", whyWrong: "Mastery requires unprompted answers, which are being cut off."}
    - {text: "Odette will have few chances to answer alone", correct: true}
    - {text: "Odette’s independent scores will be inflated", whyWrong: "The trials are prompted, so her independent scores will be low."}
  rationale: "The delay has to be long enough for the learner to beat the prompt, or control cannot transfer."
