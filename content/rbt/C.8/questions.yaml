- id: rbt-c8-q01
  level: apply
  vignette: "At the clinic, Thelonius was taught to say “Excuse me” when his technician blocks the hallway. With no further teaching, he says “Excuse me” to a shopper who is blocking a store aisle."
  stem: "What does this show?"
  options:
    - {text: "Stimulus generalization", correct: true}
    - {text: "Response generalization", whyWrong: "He would have used a new phrase, such as “May I get by?”"}
    - {text: "Overgeneralization", whyWrong: "The phrase suits the situation, so it has not spread too far."}
    - {text: "Stimulus discrimination", whyWrong: "That would be responding in one situation and not in the other."}
  rationale: "The same response occurred with a new person in a new setting."

- id: rbt-c8-q02
  level: apply
  vignette: "Shanice was taught to turn down food by saying “No, thanks.” At the same table, with the same staff, she begins to say “I’ll pass” and “Not for me,” which nobody taught her."
  stem: "What does this show?"
  options:
    - {text: "Stimulus generalization", whyWrong: "The setting and people are unchanged; what is new is her wording."}
    - {text: "Maintenance", whyWrong: "That would be still saying “No, thanks” after teaching had ended."}
    - {text: "Response generalization", correct: true}
    - {text: "Transfer of stimulus control", whyWrong: "That is a shift from a prompt to the natural cue."}
  rationale: "Untaught responses that serve the same purpose have appeared."

- id: rbt-c8-q03
  level: apply
  vignette: "To teach Iolanthe to turn on a faucet, her technician has her practice with a lever, a pair of knobs, a push button and a motion sensor."
  stem: "Which strategy is this?"
  options:
    - {text: "Total-task chaining", whyWrong: "That concerns teaching the steps of one routine together."}
    - {text: "Stimulus fading", whyWrong: "The faucets are different examples, not one cue being gradually removed."}
    - {text: "Task interspersal", whyWrong: "That mixes mastered tasks in with new ones."}
    - {text: "Multiple-exemplar training", correct: true}
  rationale: "Teaching with a range of examples prepares the learner for ones that she has not met."

- id: rbt-c8-q04
  level: apply
  vignette: "Dov will soon eat in the school cafeteria. His technician borrows one of its trays and its PIN pad, and she uses them when they practice at the clinic."
  stem: "Which strategy is this?"
  options:
    - {text: "Teaching loosely", whyWrong: "That varies unimportant features instead of matching the target setting."}
    - {text: "Programming common stimuli", correct: true}
    - {text: "Multiple-exemplar training", whyWrong: "That would use several different trays and keypads."}
    - {text: "Naturalistic teaching", whyWrong: "That would build on his interest during an ordinary activity."}
  rationale: "Items from the setting where the skill is needed are brought into teaching."

- id: rbt-c8-q05
  level: apply
  vignette: "Anneke answers correctly when asked, “What’s your name?” She says nothing when asked, “Who are you?” or “Can you tell me your name?” Her program has reached its generalization step."
  stem: "Which strategy addresses this gap most directly?"
  options:
    - {text: "Schedule thinning", whyWrong: "Reinforcing her answer less often would not teach her to respond to new phrasings."}
    - {text: "Massed trials", whyWrong: "Repeating the one familiar question would tie the answer to it even more tightly."}
    - {text: "Multiple-exemplar training", correct: true}
    - {text: "Shaping", whyWrong: "That changes the form of a response, and her answer is already correct."}
  rationale: "The response is tied to one exact phrase, so teaching needs several examples of the ways that people ask."

- id: rbt-c8-q06
  level: analyze
  figure: {type: bar, alt: "Percent of instructions followed: technician at the clinic 90, technician at home 85, mother at the clinic 20, mother at home 25.", xLabel: "Person and place", yLabel: "Percent followed", yMax: 100, bars: [{label: "Tech, clinic", value: 90}, {label: "Tech, home", value: 85}, {label: "Mom, clinic", value: 20}, {label: "Mom, home", value: 25}]}
  stem: "A technician taught instruction following at the clinic. According to these probes, what does the learner need next?"
  options:
    - {text: "Practice in different rooms", whyWrong: "The skill held up at home as long as the technician gave the instruction."}
    - {text: "More trials with the technician", whyWrong: "Scores with her are already high in both places."}
    - {text: "Easier instructions to follow", whyWrong: "The same instructions are followed well when the technician gives them."}
    - {text: "Practice with different people", correct: true}
  rationale: "Scores drop when the person changes and not when the place does."

- id: rbt-c8-q07
  level: apply
  stem: "Cosimo has learned to name three photos of birds. Which is a generalization probe?"
  options:
    - {text: "Showing a new bird photo and saying “bird”", whyWrong: "A prompted answer would not show whether the skill had spread."}
    - {text: "Showing a new bird photo and giving no help", correct: true}
    - {text: "Showing the three photos again in a month", whyWrong: "That checks maintenance."}
    - {text: "Showing the three photos in a different order", whyWrong: "The stimuli are still the ones that were taught."}
  rationale: "A generalization probe presents an untaught example without prompts."

- id: rbt-c8-q08
  level: apply
  vignette: "After learning to call the family’s pet “kitty,” Lupita also says “kitty” when she sees squirrels, rabbits and small dogs."
  stem: "What does this show?"
  options:
    - {text: "Overgeneralization", correct: true}
    - {text: "Response generalization", whyWrong: "Her word has not changed; it is being used for more things."}
    - {text: "Stimulus discrimination", whyWrong: "She is treating the animals alike instead of telling them apart."}
    - {text: "Scrolling", whyWrong: "That is running through several different answers to one cue."}
  rationale: "The response has spread to stimuli for which it is incorrect."

- id: rbt-c8-q09
  level: analyze
  stem: "A technician is choosing teaching examples for the word “chair.” Which set is most likely to produce generalization?"
  options:
    - {text: "Three wooden chairs from the same dining set", whyWrong: "Nearly identical examples leave color and material free to control the word."}
    - {text: "A rocker, a desk chair and a folding lawn chair", correct: true}
    - {text: "One photo of a chair, printed in three sizes", whyWrong: "Size varies, but it is still a single chair."}
    - {text: "A kitchen chair, a coffee table and a floor lamp", whyWrong: "That gives one example of a chair and two non-examples."}
  rationale: "Examples should sample the range of things that the word applies to."

- id: rbt-c8-q10
  level: apply
  vignette: "Bertrand uses the toilet independently at the center. His grandmother says that he never does so at home, and she thinks that he is being stubborn."
  stem: "What is the technician’s best response?"
  options:
    - {text: "Find out how home differs, and flag a gap in generalization", correct: true}
    - {text: "Ask when it began, and report a maintenance problem", whyWrong: "He has not lost the skill over time. He still has it at the center and never had it at home."}
    - {text: "Ask what he likes, and set up a reward chart for home", whyWrong: "That accepts that he is unwilling, and it starts an intervention that the supervisor has not planned."}
    - {text: "Add practice at the center, and probe again in a month", whyWrong: "More practice in the place where he already succeeds does not address home."}
  rationale: "A skill seen in one setting alone points to a generalization problem, which the supervisor needs details to plan for."

- id: rbt-c8-q11
  level: apply
  vignette: "As her plan allows, a technician runs Keziah’s counting program sometimes on the floor and sometimes at the counter. She sits or stands, speaks softly or brightly, and leaves the radio on or off."
  stem: "Which strategy is this?"
  options:
    - {text: "Programming common stimuli", whyWrong: "She would be copying specific features of one target setting."}
    - {text: "Incidental teaching", whyWrong: "Keziah’s own initiations would start each episode."}
    - {text: "Teaching loosely", correct: true}
    - {text: "Random rotation", whyWrong: "That mixes the order of targets instead of the surroundings."}
  rationale: "Varying features that do not matter keeps any one of them from gaining control over the skill."

- id: rbt-c8-q12
  level: analyze
  stem: "Four learners were taught at the clinic to zip a red practice vest. Which one shows generalization?"
  options:
    - {text: "Bruno zips his backpack after a week of lessons on it", whyWrong: "The new item was directly taught."}
    - {text: "Chiara zips the red vest a month after lessons end", whyWrong: "That is maintenance of the taught skill."}
    - {text: "Dmitri zips his jacket while his father guides his hand", whyWrong: "A guided response shows nothing about what has carried over."}
    - {text: "Asha zips her own raincoat the first time that she wears it", correct: true}
  rationale: "Generalization is performance in new conditions without added teaching or prompts."

- id: rbt-c8-q13
  level: apply
  vignette: "Lysander has learned to ask peers to play, earning a candy from his technician each time. The team wants him to keep asking at recess, where no technician will be present."
  stem: "Which step is most likely to help?"
  options:
    - {text: "Switching to a candy that he likes even more", whyWrong: "That ties the skill more tightly to a reward that recess will not supply."}
    - {text: "Practicing more often with the technician as the peer", whyWrong: "That keeps the skill attached to an adult who will not be there."}
    - {text: "Fading the candy as the games become the payoff", correct: true}
    - {text: "Reminding him to ask at each opportunity", whyWrong: "He would come to rely on reminders that will be absent."}
  rationale: "A skill carries into daily settings when it meets the reinforcers that are naturally available there."

- id: rbt-c8-q14
  level: analyze
  vignette: "A supervisor sets aside five photos of community signs for generalization probes. After Oriane misses two of them, her technician drills those two each day. On the next probe, Oriane gets all five right."
  stem: "What is the problem with this result?"
  options:
    - {text: "Five photos are too few to give a percentage", whyWrong: "A small probe set is common and can still be informative."}
    - {text: "Two of the photos have now been taught", correct: true}
    - {text: "The same technician ran both of the probes", whyWrong: "The probe was about new pictures, so the tester could stay the same."}
    - {text: "The first probe was run with no prompts", whyWrong: "That is how probes are meant to be run."}
  rationale: "Once probe items are trained, correct answers to them no longer show generalization."

- id: rbt-c8-q15
  level: recall
  stem: "When should planning for generalization begin?"
  options:
    - {text: "When the skill is first programmed", correct: true}
    - {text: "When the skill reaches mastery", whyWrong: "By then the skill may already be tied to one teacher and one set of materials."}
    - {text: "When a probe shows no carryover", whyWrong: "That is waiting for failure before acting."}
    - {text: "When services are close to ending", whyWrong: "Too little time would be left to teach in other settings."}
  rationale: "Generalization is built into teaching from the start instead of being hoped for afterward."

- id: rbt-c8-q16
  level: apply
  vignette: "Ngozi has mastered ordering a sandwich in role-plays with her technician in the clinic kitchen. The next step in her plan is generalization across settings, with everything else kept the same."
  stem: "Which activity fits that step?"
  options:
    - {text: "Ordering from a new staff member in the clinic kitchen", whyWrong: "That changes the person and keeps the place."}
    - {text: "Ordering from a new menu in the clinic kitchen", whyWrong: "That changes the materials and keeps the place."}
    - {text: "Ordering from a cashier at a busy deli", whyWrong: "That changes the person and the materials as well as the place."}
    - {text: "Ordering from her technician at a picnic shelter", correct: true}
  rationale: "Generalization across settings changes where the skill is performed."
