- id: bcba-g9-q01
  level: apply
  vignette: "Desmond watches a four-minute video of someone making a grilled sandwich and then tries the 16 steps. He watches closely and gets the first three right, but then stalls. He copies any single action accurately just after seeing it."
  stem: "Which procedure should the analyst try next?"
  options:
    - {text: "Video prompting", correct: true}
    - {text: "Video self-modeling", whyWrong: "Changing the actor would still leave him 16 steps to retain at once."}
    - {text: "Imitation training", whyWrong: "He already copies single actions accurately."}
    - {text: "Live modeling", whyWrong: "He attends well to the screen, and watching the whole task in person would pose the same delay."}
  rationale: "The obstacle is the length of the sequence between watching and doing. Showing one step at a time uses the immediate imitation that he has."
- id: bcba-g9-q02
  level: analyze
  vignette: "A technician teaches imitation by saying “Wave” while waving, “Clap” while clapping, and so on. Amara masters ten actions. When the analyst silently performs the same ten, Amara watches but does nothing."
  stem: "Which change should be made?"
  options:
    - {text: "Use one neutral cue with every demonstration", correct: true}
    - {text: "Add ten more actions taught in the same way", whyWrong: "More named actions would build more instruction following."}
    - {text: "Teach eye contact before presenting more actions", whyWrong: "She already watches the model; what she sees just does not control her response."}
    - {text: "Have the analyst name the actions as well", whyWrong: "She would probably respond, but to the words, leaving imitation untaught."}
  rationale: "The spoken names, and not the movements, gained control. A cue such as “Do this” leaves the model as the only guide to which action is correct."
- id: bcba-g9-q03
  level: apply
  stem: "Which result is the best evidence that imitation training has produced generalized imitation?"
  options:
    - {text: "The learner copies 30 taught actions with no prompts", whyWrong: "Each of these could have been learned as a separate discrimination."}
    - {text: "The learner copies taught actions for a grandparent", whyWrong: "This is generalization across people, with the same trained responses."}
    - {text: "The learner copies a shoulder tap that has never been taught", correct: true}
    - {text: "The learner performs taught actions while playing alone", whyWrong: "With no model present, these responses are not imitation at all."}
  rationale: "Generalized imitation is matching a novel model without a history of prompting or reinforcement for that action."
- id: bcba-g9-q04
  level: apply
  stem: "An analyst films Yevgenia ordering a drink with heavy coaching, cuts out the coaching, and has her watch the smooth result each morning. What is this procedure?"
  options:
    - {text: "Video feedback", whyWrong: "She would review unedited footage and evaluate what went well and badly."}
    - {text: "Video prompting", whyWrong: "She would watch one step at the counter and do it before seeing the next."}
    - {text: "Point-of-view video modeling", whyWrong: "The camera would show the scene through her eyes, and she would not be watching herself."}
    - {text: "Video self-modeling", correct: true}
  rationale: "The learner serves as her own model in footage edited to show successful, independent performance."
- id: bcba-g9-q05
  level: analyze
  vignette: "In a reading group, Kwabena watches a classmate attempt each new word and hears the teacher’s response. On his turn he repeats whatever the classmate said. He does this equally whether the teacher had said “Right” or “No, try again.”"
  stem: "Which component of observational learning needs teaching?"
  options:
    - {text: "Attending to a peer during the peer’s turn", whyWrong: "He could not repeat the classmate’s answers unless he were attending."}
    - {text: "Discriminating the consequences that a peer receives", correct: true}
    - {text: "Imitating a peer’s response after a short delay", whyWrong: "He already reproduces the answer when his own turn comes."}
    - {text: "Waiting for his own turn before responding", whyWrong: "He answers on his turn; the problem is which answers he copies."}
  rationale: "He attends and imitates but copies errors as readily as correct answers. Observational learning requires responding to what happened to the model."
- id: bcba-g9-q06
  level: apply
  stem: "A 13-year-old is learning to join lunchtime conversations. Which video is best designed to get him to imitate?"
  options:
    - {text: "A classmate hesitates, joins a table and gets a reply", correct: true}
    - {text: "A classmate joins a table flawlessly, and the clip ends there", whyWrong: "The model is similar, but the learner never sees the behavior pay off."}
    - {text: "A counselor joins a staff table and is welcomed", whyWrong: "The behavior pays off, but for a model and a group quite unlike the learner’s."}
    - {text: "A classmate acts out common mistakes and explains each one", whyWrong: "This shows what to avoid and never demonstrates the target."}
  rationale: "Models work best when they resemble the learner, perform in the relevant context and are seen to contact reinforcement."
- id: bcba-g9-q07
  level: apply
  vignette: "Nursing aides watch a clear, brief demonstration of a safe wheelchair transfer and can list its steps afterward. Their first chance to try it comes a week later with a resident. Most of them make several errors."
  stem: "Which addition would most improve the modeling procedure?"
  options:
    - {text: "A written quiz on the steps right after watching", whyWrong: "They can already list the steps; saying and doing are different repertoires."}
    - {text: "A second demonstration by a senior nurse", whyWrong: "The first one was clear, and more watching still gives no practice."}
    - {text: "Coached rehearsal on the same day", correct: true}
    - {text: "A fuller explanation of the risks of injury", whyWrong: "A rationale may add motivation but does not build the movements."}
  rationale: "Modeling is most effective when the learner imitates soon afterward and the attempt is reinforced or corrected."
- id: bcba-g9-q08
  level: analyze
  stem: "Each day when the bell rings, a classmate stands and Ilse stands a second later. Which observation would best show that Ilse is imitating?"
  options:
    - {text: "She stands at the bell, even when he is absent", whyWrong: "This would show that the bell controls her standing."}
    - {text: "She gets up whenever he does, bell or no bell", correct: true}
    - {text: "She stands in much the same posture as he does", whyWrong: "Similar form is necessary but can occur when two people respond to the same cue."}
    - {text: "She stands sooner after the bell as weeks go by", whyWrong: "A shorter latency does not reveal whether the bell or the classmate is the cue."}
  rationale: "Imitation requires that the model control the response. Separating the model from the bell is the test."
