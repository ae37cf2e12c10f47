- id: bcba-b24-q01
  level: apply
  vignette: "On Monday, Svetlana sees a coworker get snapped at for knocking on the director’s closed door. On Thursday she needs a signature, finds the door closed, and sends an email, although she always used to knock."
  stem: "What does her behavior illustrate?"
  options:
    - {text: "Observational learning", correct: true}
    - {text: "Generalized imitation", whyWrong: "She would be copying the coworker’s knock."}
    - {text: "Positive punishment", whyWrong: "Her own knocking was never followed by the reprimand."}
    - {text: "Negative punishment", whyWrong: "She lost nothing as a result of her own behavior."}
  rationale: "Her behavior changed after she saw the consequence of someone else’s, and it does not match the model’s."
- id: bcba-b24-q02
  level: apply
  stem: "Which case is the clearest example of imitation?"
  options:
    - {text: "Two runners hear the starting gun and leave the blocks together", whyWrong: "The gun controls both, and neither is a model for the other."}
    - {text: "A boy hears “Wave to Grandpa” and waves", whyWrong: "His response is controlled by words and does not resemble them."}
    - {text: "A baby sees her aunt pat the table and at once pats it too", correct: true}
    - {text: "A girl hears her brother scolded for jumping and sits down", whyWrong: "She is affected by his consequence and does something different."}
  rationale: "The model evokes an immediate response of the same form."
- id: bcba-b24-q03
  level: analyze
  vignette: "A technician says “Touch your head” while touching her own head, and Malachy touches his. He does the same for ten other actions, each named and shown. She reports that he can imitate."
  stem: "Which probe would best test her claim?"
  options:
    - {text: "Name each action while keeping still", whyWrong: "That tests listener responding, and he might be able to do both."}
    - {text: "Show each action while saying only “Do this”", correct: true}
    - {text: "Name and show each action in a different room", whyWrong: "The words and the model would still be confounded."}
    - {text: "Name and show each action again after two weeks", whyWrong: "That tests maintenance without revealing which cue is in control."}
  rationale: "Imitation requires control by the model. The spoken names must be removed to see whether the movement alone evokes the match."
- id: bcba-b24-q04
  level: apply
  vignette: "Imitation of trained actions is reinforced in every session. Each session also includes probes of actions that Zainab has never been shown before, with no prompts or reinforcement."
  figure: {type: line, alt: "Trained actions rise from 40 to 100 percent correct by session 4 and stay there. New actions are at 0 to 10 percent through session 5, then rise to 40, 70, 80, 90 and 90.", xLabel: "Sessions", yLabel: "Percent copied correctly", yMax: 100, panels: [{phases: [{label: "Training", series: {"Trained": [40, 60, 85, 100, 100, 100, 100, 100, 100, 100], "New": [0, 0, 0, 10, 10, 40, 70, 80, 90, 90]}}]}]}
  stem: "What is evident by session 10 that was not evident at session 5?"
  options:
    - {text: "Generalized imitation", correct: true}
    - {text: "Vicarious reinforcement", whyWrong: "She has not watched anyone else receive a consequence."}
    - {text: "Response maintenance", whyWrong: "Training is still in progress, so lasting effects are untested."}
    - {text: "Response differentiation", whyWrong: "That is a narrowing toward reinforced forms, and the gain here is in unreinforced ones."}
  rationale: "By the end she copies new models on their first presentation, though those responses have never been reinforced."
- id: bcba-b24-q05
  level: analyze
  vignette: "In a small group, Tiberius watches a peer answer each question and can repeat what the peer said. When his own turn comes, he gives the peer’s answer whether the teacher had praised it or said that it was wrong."
  stem: "Which skill should be taught next?"
  options:
    - {text: "Attending to the peer during the peer’s turn", whyWrong: "He must already be attending, since he reproduces the answers."}
    - {text: "Echoing the peer’s answer accurately", whyWrong: "He does this well, even when he should not."}
    - {text: "Recalling the peer’s answer after a delay", whyWrong: "He still has the answer when his turn arrives."}
    - {text: "Discriminating the consequences that others receive", correct: true}
  rationale: "He attends and copies, but the teacher’s feedback to the model has no control over what he does."
- id: bcba-b24-q06
  level: analyze
  vignette: "A teacher begins praising Odette for clearing her tray. Her tablemate Bram, who sees this, starts clearing his. Nobody ever acknowledges Bram’s clearing, and nothing else comes of it. Odette continues to be praised."
  stem: "What is most likely over the following weeks?"
  options:
    - {text: "Bram’s clearing will last as long as Odette is praised", whyWrong: "Seeing another’s reinforcer can start a behavior but seldom sustains it alone."}
    - {text: "Bram’s clearing will decline only if Odette’s does", whyWrong: "His behavior depends on its own consequences, and it has none even while hers continues."}
    - {text: "Bram’s clearing will keep increasing", whyWrong: "A continuing rise would need some reinforcement of his own behavior."}
    - {text: "Bram’s clearing will decline", correct: true}
  rationale: "Observed reinforcement works as an antecedent. Without direct reinforcement, the observer’s behavior extinguishes."
- id: bcba-b24-q07
  level: analyze
  vignette: "An analyst wants to know whether Perpetua learns sight words by watching a classmate’s lessons. A pretest shows that she reads none of the classmate’s words."
  stem: "Which later result would be the best evidence?"
  options:
    - {text: "She says each word right after the classmate says it", whyWrong: "That could be echoing, with no control by the print."}
    - {text: "She looks at each word while the classmate is reading it", whyWrong: "Attending is a prerequisite and does not show learning."}
    - {text: "She reads them alone the next day, with no teaching", correct: true}
    - {text: "She reads each word after the teacher has corrected her", whyWrong: "Direct feedback would then explain the gain."}
  rationale: "Observational learning is shown when a new skill appears with the model absent and without direct instruction."
- id: bcba-b24-q08
  level: recall
  stem: "Which feature is required for imitation but not for observational learning?"
  options:
    - {text: "A response that resembles the model’s", correct: true}
    - {text: "A consequence delivered to the model", whyWrong: "That is central to observational learning and unnecessary for imitation."}
    - {text: "A consequence that the observer can describe", whyWrong: "Neither process requires a verbal description."}
    - {text: "A model who intends to teach the observer", whyWrong: "Both can occur with unplanned models."}
  rationale: "Imitation is defined by formal similarity. An observer may learn to do something quite different from what the model did."
