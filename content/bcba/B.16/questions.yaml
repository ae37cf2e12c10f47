- id: bcba-b16-q01
  level: apply
  vignette: "Paloma is given her favorite yogurt with no spoon. Her aide, who would hand her a spoon at any time of day, is sitting nearby as usual. Paloma, who otherwise never asks for one, signs “spoon.”"
  stem: "For that sign, how does getting the yogurt function?"
  options:
    - {text: "CMO-R", whyWrong: "That would make getting rid of the yogurt reinforcing."}
    - {text: "CMO-S", whyWrong: "That would mimic another MO through pairing, instead of creating a need for a tool."}
    - {text: "CMO-T", correct: true}
    - {text: "SD", whyWrong: "Spoons are no more available than before; they have become valuable."}
  rationale: "One stimulus, the yogurt, establishes another, the spoon, as a reinforcer. That is a transitive conditioned motivating operation."
- id: bcba-b16-q02
  level: analyze
  vignette: "Leopold’s physical therapist always unrolls a blue mat a few minutes before painful stretches. At first he ignored the mat. He now argues as soon as it appears, and any remark that gets it rolled up again becomes more frequent."
  stem: "For the arguing, what is the mat?"
  options:
    - {text: "SD", whyWrong: "Without the mat there is nothing to remove, so it does not signal that removal is more available."}
    - {text: "UMO", whyWrong: "Pain is unconditioned, but the mat had no effect until it had preceded pain."}
    - {text: "CMO-T", whyWrong: "That would make some other item valuable, whereas he works to get rid of the mat itself."}
    - {text: "CMO-R", correct: true}
  rationale: "A stimulus that reliably precedes worsening establishes its own removal as a reinforcer, which makes it a reflexive conditioned motivating operation."
- id: bcba-b16-q03
  level: analyze
  vignette: "For a year, Zephyrine studied in one library room only when she was badly short of sleep. Now, even when she is well rested, being in that room makes a nap more reinforcing and evokes looking for a place to lie down. She makes no effort to leave."
  stem: "How does the room appear to function?"
  options:
    - {text: "UMO", whyWrong: "Sleep loss is the unconditioned operation, and she is now rested."}
    - {text: "CMO-S", correct: true}
    - {text: "CMO-R", whyWrong: "She would then work to get out of the room."}
    - {text: "CMO-T", whyWrong: "That establishes something as a needed step toward another reinforcer, which the nap is not."}
  rationale: "The room was paired with sleep deprivation and now has the same effects, making it a surrogate conditioned motivating operation."
- id: bcba-b16-q04
  level: apply
  vignette: "Mr. Thibodeaux presses his call light many times each evening, which is maintained by conversation with staff. On days when his daughter visits for the whole afternoon, he rarely presses it that evening. Staff answer the same way on all days."
  stem: "What is the afternoon visit?"
  options:
    - {text: "Abolishing operation", correct: true}
    - {text: "Discriminative stimulus", whyWrong: "That would evoke pressing by signaling a better chance of an answer."}
    - {text: "Conditioned stimulus", whyWrong: "That elicits a reflex, and pressing a call light is operant."}
    - {text: "Conditioned punisher", whyWrong: "A punisher would follow pressing, and the visit comes before it."}
  rationale: "Hours of company make conversation less effective as a reinforcer and abate the behavior that produces it."
- id: bcba-b16-q05
  level: analyze
  stem: "Anwar has just run for an hour in the heat. Which observation shows the value-altering effect specifically?"
  options:
    - {text: "He heads for the fountain sooner than usual", whyWrong: "Shorter latency of an existing response is a behavior-altering effect."}
    - {text: "A new response that earns sips of water is quickly strengthened", correct: true}
    - {text: "He asks for a drink more often than usual", whyWrong: "A higher current frequency of asking is the evocative effect."}
    - {text: "He pushes the fountain’s button harder than usual", whyWrong: "Greater force is another dimension of the behavior-altering effect."}
  rationale: "The value-altering effect is a change in how well a consequence reinforces. Changes in ongoing responding are behavior-altering."
- id: bcba-b16-q06
  level: analyze
  vignette: "Losing ten minutes of video time has reliably reduced Marit’s name-calling. During a week at her cousin’s, she watches videos for hours until she wanders away from them. The same penalty is applied there, and it has little effect."
  stem: "What did the long viewing most likely do?"
  options:
    - {text: "Established videos as a stronger reinforcer", whyWrong: "Wandering away from them shows that their value fell."}
    - {text: "Established name-calling as a conditioned reinforcer", whyWrong: "Name-calling is the behavior, and nothing paired it with videos."}
    - {text: "Removed the reinforcer that maintains name-calling", whyWrong: "That would be extinction and would have reduced the behavior."}
    - {text: "Abolished the loss of videos as a punisher", correct: true}
  rationale: "Removing something punishes only while that thing is valuable. Satiation on videos is an abolishing operation for their loss."
- id: bcba-b16-q07
  level: apply
  stem: "Which event is an unconditioned motivating operation?"
  options:
    - {text: "A phone shows that its battery is low", whyWrong: "The icon makes a charger valuable only after learning."}
    - {text: "A boss says that she needs a word", whyWrong: "Her remark is a learned warning of something worse."}
    - {text: "A room becomes very cold", correct: true}
    - {text: "A form shows that it needs a signature", whyWrong: "This establishes a pen as a reinforcer through a learning history."}
  rationale: "Cold makes warmth reinforcing with no learning, even though the ways of getting warm are learned."
- id: bcba-b16-q08
  level: analyze
  vignette: "Whenever the flashcard box comes out, Evander slides under the table. Flashcard sessions have been full of errors and corrections. His analyst wants to change the box’s motivating function itself."
  stem: "Which plan does that?"
  options:
    - {text: "Keep calmly presenting cards while he is under the table", whyWrong: "That is extinction, which changes the consequence and leaves the sessions aversive."}
    - {text: "Prompt flashcard answers in time to prevent errors", correct: true}
    - {text: "Teach him to ask for a break when the box appears", whyWrong: "He would have a better way to escape, but escape would be as valuable as before."}
    - {text: "Give a two-minute notice before the box appears", whyWrong: "The box would predict the same corrections, and the notice would become one more warning stimulus."}
  rationale: "The box is a reflexive conditioned motivating operation. Errorless teaching undoes that function, because the box no longer precedes a worsening of conditions."
- id: bcba-b16-q09
  level: apply
  stem: "After starting a medication that reduces appetite, a client at once makes far fewer trips to the snack cupboard, which is stocked as usual. What is the drop in trips called?"
  options:
    - {text: "Evocative effect", whyWrong: "That is a momentary increase in behavior."}
    - {text: "Function-altering effect", whyWrong: "That is a lasting change produced by consequences, and none has changed."}
    - {text: "Abative effect", correct: true}
    - {text: "Operant extinction", whyWrong: "Trips would have had to stop producing snacks."}
  rationale: "An abolishing operation reduces the current frequency of behavior that has produced the reinforcer."
