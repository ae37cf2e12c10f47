- id: bcba-b10-q01
  level: apply
  vignette: "When a card on the fridge shows its yellow side, each of Idris’s requests for the tablet is granted. When it shows its gray side, none are. His father flips the card every so often, regardless of what Idris does."
  stem: "Which arrangement is this?"
  options:
    - {text: "Mixed schedule", whyWrong: "The same two components would alternate with no card to tell them apart."}
    - {text: "Multiple schedule", correct: true}
    - {text: "Chained schedule", whyWrong: "Idris would have to complete a requirement to make the card change."}
    - {text: "Concurrent schedule", whyWrong: "Both contingencies would be available at once for him to choose between."}
  rationale: "Reinforcement and extinction alternate for one response, each with its own signal."
- id: bcba-b10-q02
  level: apply
  vignette: "At any moment in her shift, a fundraiser can phone past donors, who give on about one call in 5, or message new contacts, who give on about one message in 20. Each list has its own color on her screen. She switches whenever she likes."
  stem: "Which term describes her situation?"
  options:
    - {text: "Concurrent schedule", correct: true}
    - {text: "Multiple schedule", whyWrong: "There are signals, but the components would have to take turns outside her control."}
    - {text: "Alternative schedule", whyWrong: "That pays one reinforcer for meeting either a count or a time requirement."}
    - {text: "Tandem schedule", whyWrong: "She would have to finish one list and then the other to get a single donation."}
  rationale: "Two independent schedules are available at the same time for two different responses."
- id: bcba-b10-q03
  level: apply
  vignette: "A rowing machine’s screen is blue until Philippa completes 50 strokes. It then turns orange, and the first stroke after two more minutes unlocks an episode of her show. The order never changes."
  stem: "What has been programmed?"
  options:
    - {text: "Tandem schedule", whyWrong: "The screen would stay the same color through both requirements."}
    - {text: "Multiple schedule", whyWrong: "The blue and orange parts would each have an outcome of their own."}
    - {text: "Chained schedule", correct: true}
    - {text: "Conjunctive schedule", whyWrong: "The count and the timer would run together, but here the timer starts after the count."}
  rationale: "Two signaled requirements are completed in order for a single reinforcer at the end."
- id: bcba-b10-q04
  level: analyze
  vignette: "A math app sometimes gives a badge for every 5 correct answers. At other times it gives one for the first correct answer after 3 minutes. It switches between the two rules at random, and the screen looks the same under both."
  stem: "Which arrangement does the app use?"
  options:
    - {text: "Tandem schedule", whyWrong: "That is also unsignaled, but both requirements would have to be met in order for one badge."}
    - {text: "Alternative schedule", whyWrong: "Both rules would run at once, with the first to be met paying off."}
    - {text: "Multiple schedule", whyWrong: "Something on the screen would have to show which rule was in effect."}
    - {text: "Mixed schedule", correct: true}
  rationale: "Two schedules take turns, each pays by itself, and nothing signals which is operating."
- id: bcba-b10-q05
  level: analyze
  vignette: "Periods of reinforcement and extinction for a client’s requests alternate within every session. The schedules themselves stay the same throughout. The analyst changes one thing between phases P and Q."
  figure: {type: line, alt: "In phase P, requests run at 4 to 5 per minute in both kinds of period. In phase Q, they stay near 5 in reinforcement periods and fall from 3 to 0 in extinction periods.", xLabel: "Sessions", yLabel: "Requests per minute", panels: [{phases: [{label: "P", series: {"Reinforcement": [5, 4, 5, 4, 5], "Extinction": [4, 5, 4, 5, 4]}}, {label: "Q", series: {"Reinforcement": [5, 5, 6, 5, 5], "Extinction": [3, 1, 1, 0, 0]}}]}]}
  stem: "Which change was most likely made?"
  options:
    - {text: "From a multiple to a mixed schedule", whyWrong: "Removing signals would bring the two paths together, and these move apart."}
    - {text: "From a tandem to a chained schedule", whyWrong: "That adds signals too, but to a sequence of requirements for one reinforcer."}
    - {text: "From a mixed to a multiple schedule", correct: true}
    - {text: "From a chained to a tandem schedule", whyWrong: "The periods alternate and are not links, and losing signals would not sharpen responding."}
  rationale: "Responding came to differ between alternating components, which is what adding a signal to each produces."
- id: bcba-b10-q06
  level: apply
  vignette: "Gaspard’s repeated questions used to be answered both at his day program and at home. Program staff stop answering, and the questions there decline. His family answers exactly as before, yet questions at home climb from 10 to 25 an evening and stay there."
  stem: "What does the change at home illustrate?"
  options:
    - {text: "Extinction burst", whyWrong: "A burst is brief and occurs where reinforcement has stopped."}
    - {text: "Stimulus generalization", whyWrong: "Generalization of the program’s effect would have lowered questions at home."}
    - {text: "Resurgence", whyWrong: "That is the return of an extinguished response when a newer one stops working."}
    - {text: "Behavioral contrast", correct: true}
  rationale: "Reduced reinforcement in one setting was followed by the opposite change in a setting where the contingency was untouched."
- id: bcba-b10-q07
  level: apply
  vignette: "A student earns a break with the first problem he finishes once two conditions are met: 10 minutes have passed and he has done at least 15 problems. The timer and the count start together."
  stem: "Which schedule has his teacher set up?"
  options:
    - {text: "Alternative schedule", whyWrong: "Meeting either the time or the count would then be enough."}
    - {text: "Conjunctive schedule", correct: true}
    - {text: "Tandem schedule", whyWrong: "One requirement would begin only after the other was complete."}
    - {text: "Concurrent schedule", whyWrong: "There would be two responses, each earning its own reinforcers."}
  rationale: "A ratio and an interval requirement run at the same time, and both must be satisfied."
- id: bcba-b10-q08
  level: recall
  stem: "In a chained schedule, how does the change of stimulus between two links function?"
  options:
    - {text: "It reinforces the earlier link and evokes the later one", correct: true}
    - {text: "It elicits the later link as a conditioned reflex", whyWrong: "Responding in each link is operant and so is not elicited."}
    - {text: "It signals that the final reinforcer has been canceled", whyWrong: "The change shows that the final reinforcer is closer."}
    - {text: "It offers a choice between the earlier and later links", whyWrong: "Links come in a fixed order, with no choice between them."}
  rationale: "Each stimulus in a chain is a conditioned reinforcer for what produced it and a discriminative stimulus for what comes next."
