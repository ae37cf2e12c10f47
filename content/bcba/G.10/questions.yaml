- id: bcba-g10-q01
  level: apply
  stem: "A clinic director wants timesheets turned in on time. Which statement is the most complete rule?"
  options:
    - {text: "“Submit your timesheet by noon Friday to be paid on Monday.”", correct: true}
    - {text: "“Submit your timesheet through the portal by noon on Friday.”", whyWrong: "It gives the behavior and deadline but no consequence."}
    - {text: "“Staff who stay on top of things will be paid on Monday.”", whyWrong: "It gives an outcome but no identifiable response."}
    - {text: "“Staff who send timesheets promptly will be paid sooner.”", whyWrong: "“Promptly” sets no deadline, so no one can tell when the rule has been met."}
  rationale: "A complete rule specifies the response, when it must occur and what will follow."
- id: bcba-g10-q02
  level: analyze
  vignette: "Anselm follows one-step directions on 95% of opportunities. Given three-step directions, he promptly does the last step and stops. Offering his favorite activity for completing all three makes no difference, though he can do each step when asked separately."
  stem: "Which intervention fits these findings?"
  options:
    - {text: "Find a stronger reinforcer for finishing the steps", whyWrong: "His favorite activity had no effect, and he starts promptly, so motivation is not the gap."}
    - {text: "Precede the direction with several easy requests", whyWrong: "That helps a learner who will not start, and he starts right away."}
    - {text: "Teach him to repeat the steps to himself as he works", correct: true}
    - {text: "Teach each of the steps with physical guidance", whyWrong: "He can already do each action when it is requested by itself."}
  rationale: "He is willing and has the component actions, but the early parts of a long direction lose control. Self-instruction keeps them present until he acts."
- id: bcba-g10-q03
  level: analyze
  vignette: "Ms. Thibodeaux can explain that daily stretching will slowly improve her shoulder, and she stretches correctly in the clinic. At home she keeps putting it off. She never misses a tax deadline, even though that penalty would come months later."
  stem: "Why is the stretching rule probably less effective than the tax rule?"
  options:
    - {text: "Its outcome comes too long after the behavior", whyWrong: "The tax penalty is also long delayed, and that rule controls her behavior."}
    - {text: "Any one session makes too small a difference", correct: true}
    - {text: "She lacks a general repertoire of following rules", whyWrong: "Her record with tax deadlines shows that she follows some rules very well."}
    - {text: "It names a response that she has not mastered", whyWrong: "She stretches correctly in the clinic."}
  rationale: "Rules about sizable, probable outcomes work despite delay. Rules about outcomes that are small and merely cumulative often need an added contingency."
- id: bcba-g10-q04
  level: apply
  vignette: "A foreman tells an apprentice to clamp boards before cutting them and praises her for doing as he says. She clamps every board while he is in the shop. When he is away, she does not."
  stem: "Her clamping is best described as which of these?"
  options:
    - {text: "Tracking", whyWrong: "If cleaner, safer cuts maintained it, she would clamp when alone too."}
    - {text: "Imitation", whyWrong: "The foreman told her what to do and did not demonstrate it."}
    - {text: "Pliance", correct: true}
    - {text: "Self-instruction", whyWrong: "Nothing suggests that she states the rule to herself, and the behavior depends on his presence."}
  rationale: "Rule following that depends on the rule giver’s monitoring and approval is pliance."
- id: bcba-g10-q05
  level: apply
  vignette: "Each morning a preschool teacher asks Ravi what he will do at playtime. He says “Share the trucks” and gets a sticker. He now makes the statement every day, but his sharing has not changed."
  stem: "To make this correspondence training, what should earn the sticker?"
  options:
    - {text: "A second statement that matches his first one", whyWrong: "Two statements can agree with each other while no sharing takes place."}
    - {text: "Play that matches a model given in class", whyWrong: "That reinforces imitation and gives his own words no role."}
    - {text: "A statement that matches the class rule", whyWrong: "This still pays for saying alone, as the present procedure does."}
    - {text: "Later behavior that matches his morning promise", correct: true}
  rationale: "Reinforcing the promise strengthens promising. Correspondence training makes reinforcement depend on a match between saying and doing."
- id: bcba-g10-q06
  level: analyze
  stem: "Operators told to “hold the button for ten seconds” keep doing so after an upgrade lets the machine start in two. Operators with equal experience who learned by trial and error adjust within a day. What does the first group show?"
  options:
    - {text: "Schedule insensitivity", correct: true}
    - {text: "Resistance to extinction", whyWrong: "The long press still starts the machine every time, so nothing is on extinction."}
    - {text: "Behavioral momentum", whyWrong: "That traces persistence to richer reinforcement, and the groups differ just in how they learned."}
    - {text: "Resurgence", whyWrong: "The long press never went away, so it cannot have returned."}
  rationale: "The groups differ in how they learned. Rule-governed behavior often persists when the actual contingency shifts, while contingency-shaped behavior follows the shift."
- id: bcba-g10-q07
  level: apply
  stem: "A father is being coached to give effective instructions to his 4-year-old. Which should the analyst hold up as the example?"
  options:
    - {text: "“Can you put the blocks away?”", whyWrong: "A question offers a choice that he does not mean to offer."}
    - {text: "“Put the blocks in the bin.”", correct: true}
    - {text: "“Stop leaving your toys out.”", whyWrong: "This names what to stop and gives no action to take now."}
    - {text: "“Let’s get your room looking nice.”", whyWrong: "The child cannot tell which response would count, or who is to make it."}
  rationale: "Effective instructions are direct, specific statements of one thing to do."
- id: bcba-g10-q08
  level: apply
  stem: "A teacher posts three clear rules and reviews them daily. Students can recite them, and behavior improves for a week before drifting back. What should the analyst recommend?"
  options:
    - {text: "Reviewing the rules twice a day as a class", whyWrong: "Students already recite them, so more review adds nothing that is missing."}
    - {text: "Rewriting the rules in simpler language", whyWrong: "A week of improvement shows that the wording was understood."}
    - {text: "Acknowledging students when they follow a rule", correct: true}
    - {text: "Adding rules that cover more situations", whyWrong: "More statements with no consequences would fade in the same way."}
  rationale: "Rules are antecedents. They keep their control only when following them is reinforced."
