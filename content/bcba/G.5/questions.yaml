- id: bcba-g5-q01
  level: apply
  vignette: "Leocadia interrupts her father’s video calls, and he answers her whenever she does. He starts spending 15 minutes playing with her just before each call. He still answers any interruption, but there are now very few."
  stem: "What did the father arrange?"
  options:
    - {text: "S-delta", whyWrong: "Play does not signal that attention is unavailable; he still answers her during calls."}
    - {text: "Extinction", whyWrong: "Interruptions continue to produce his attention."}
    - {text: "Establishing operation", whyWrong: "That would make attention more valuable and interruptions more frequent."}
    - {text: "Abolishing operation", correct: true}
  rationale: "The availability of attention is unchanged, but recent play has lowered its value and abated the behavior that produces it."
- id: bcba-g5-q02
  level: analyze
  vignette: "Thaddeus is learning to ask “Where is it?” On every teaching trial, the instructor hides his headphones and says “Get your headphones.” He now asks on 100% of trials. The analyst wants to know whether the question is controlled by the relevant MO."
  stem: "Which trials should be added?"
  options:
    - {text: "Trials with the headphones in plain view", correct: true}
    - {text: "Trials with the headphones hidden in a new room", whyWrong: "The location is still unknown, so the instruction and the MO remain confounded."}
    - {text: "Trials with the headphones hidden by a new adult", whyWrong: "This tests generalization across people while the MO stays present."}
    - {text: "Trials with a token given for asking", whyWrong: "An unrelated reinforcer could support asking whether or not he needs the information."}
  rationale: "Control by the MO is shown when he asks if the location is unknown and does not ask if it is known. The same instruction must be tested under both conditions."
- id: bcba-g5-q03
  level: analyze
  vignette: "Before each request to take his medication, staff ask Osvaldo to give a high five, tap the table and say his name, praising each. The sequence worked for two weeks. Now he walks away at “High five,” although he follows other easy requests readily."
  stem: "Which revision is most appropriate?"
  options:
    - {text: "Run through the same three requests twice", whyWrong: "These requests now evoke leaving, so repeating them extends the warning."}
    - {text: "Wait a minute before presenting the medication", whyWrong: "A long gap weakens the sequence, and he leaves before that point anyway."}
    - {text: "Use different easy requests each time", correct: true}
    - {text: "Save the praise until he takes the medication", whyWrong: "Reinforcing the easy responses is what makes the sequence work."}
  rationale: "Easy requests that always precede a hard one can become warning stimuli. Varying them prevents any one from predicting the demand."
- id: bcba-g5-q04
  level: apply
  stem: "Priyamvada enjoys making tea and does every step by herself. Which arrangement uses an interrupted chain to teach her to ask for a cup?"
  options:
    - {text: "Holding up a cup and asking her what it is called", whyWrong: "Naming a visible item on request is a tact trial, with no need for the cup."}
    - {text: "Moving the cups out of sight before she boils the water", correct: true}
    - {text: "Waiting for a day when the cups are all in the dishwasher", whyWrong: "This captures an MO that arises by chance; no one has interrupted the routine by design."}
    - {text: "Asking her what tea goes in while she drinks it", whyWrong: "This is an intraverbal trial, and she already has her cup."}
  rationale: "Withholding an item needed to finish a valued routine makes that item a reinforcer at that moment, which is the condition for a mand."
- id: bcba-g5-q05
  level: analyze
  vignette: "A teacher sets a red cone on her desk during small-group lessons and a green one at other times. Students can state what each color means. She gives a quick answer to anyone who approaches during red, and approaches are equally frequent under both colors."
  stem: "What is needed for the cones to control approaching?"
  options:
    - {text: "Larger cones that can be seen from every seat", whyWrong: "A more visible cue still would not predict any difference in consequences."}
    - {text: "A review of the color rules before every lesson", whyWrong: "The students can already state the rules; their experience contradicts them."}
    - {text: "Answers given during green and withheld during red", correct: true}
    - {text: "Longer red periods so that students get more practice", whyWrong: "More time in red would bring more answered approaches during red."}
  rationale: "A stimulus becomes discriminative through differential reinforcement. At present, approaching is reinforced under both colors."
- id: bcba-g5-q06
  level: apply
  vignette: "Gwendolyn hits staff to escape morning chores, almost solely after nights with less than five hours of sleep. Staff respond to hitting in the same way every day. While her physician looks into the sleep problem, they offer a nap before chores on those mornings, and hitting falls."
  stem: "How does the nap function?"
  options:
    - {text: "As an EO for escape", whyWrong: "That is the short night, which makes getting out of chores more valuable."}
    - {text: "As an AO for escape", correct: true}
    - {text: "As an S-delta for hitting", whyWrong: "Hitting would work just as well after a nap, so availability has not changed."}
    - {text: "As a reinforcer for chores", whyWrong: "The nap comes before the chores and does not depend on doing them."}
  rationale: "Sleep loss establishes escape as a reinforcer. A neutralizing routine such as a nap undoes that effect before demands begin."
- id: bcba-g5-q07
  level: apply
  stem: "A tutor drops from 30 instructions a session to 1, then adds one or two after each calm session until she is back at 30. Which procedure is this?"
  options:
    - {text: "Demand fading", correct: true}
    - {text: "Task interspersal", whyWrong: "That mixes mastered tasks among new ones; here the number of instructions is what changes."}
    - {text: "Noncontingent escape", whyWrong: "That gives breaks on a timer, and no timed breaks are described."}
    - {text: "Prompt fading", whyWrong: "That withdraws help with a response, while this tutor is adding work."}
  rationale: "Removing most instructions and reintroducing them gradually keeps the motivation for escape low as the workload returns."
- id: bcba-g5-q08
  level: apply
  stem: "Lab workers want to use the shared analyzer but waste trips finding it busy. Which change relies on a discriminative stimulus?"
  options:
    - {text: "An earlier deadline for reporting the day’s results", whyWrong: "A deadline makes results more urgent, a motivating effect, and tells nothing about the machine."}
    - {text: "A weekly chart of each worker’s wasted trips", whyWrong: "This is feedback on past behavior and does not signal when a trip will pay."}
    - {text: "A new spot for the machine nearer the benches", whyWrong: "A shorter walk lowers response effort, but workers still cannot tell when to go."}
    - {text: "A hallway light that is on whenever the machine is free", correct: true}
  rationale: "The light is correlated with the availability of the reinforcer. Trips made when it is on succeed, and trips made when it is off do not."
- id: bcba-g5-q09
  level: analyze
  stem: "Shortened assignments have ended Matthias’s escape-maintained outbursts, but the outbursts return whenever a substitute hands out full-length work. What does the plan most need?"
  options:
    - {text: "A further cut in the length of assignments", whyWrong: "The current length already produces no outbursts; the trouble is the days when it is not used."}
    - {text: "Extra attention before each assignment", whyWrong: "Attention is not the reinforcer for these outbursts."}
    - {text: "More weeks on the shortened assignments", whyWrong: "An MO effect does not build up with time; it ends when long work returns."}
    - {text: "Reinforced practice at asking for a break", correct: true}
  rationale: "An abolishing operation works only while it is in place. He needs a response that produces escape appropriately when the establishing operation does occur."
