- id: bcba-b5-q01
  level: apply
  vignette: "A delivery firm takes $5 from a driver’s accumulated bonus each time the van logs hard braking, and the dashboard shows the lower balance. Ngozi’s hard braking drops from nine times a week to one."
  stem: "Which contingency has the firm arranged?"
  options:
    - {text: "Positive punishment", whyWrong: "That would add something, such as extra training; the firm takes away money she had."}
    - {text: "Negative reinforcement", whyWrong: "Something is removed, but the hard braking that removes it became less frequent."}
    - {text: "Negative punishment", correct: true}
    - {text: "Extinction", whyWrong: "The bonus never maintained hard braking, and it is taken away, not merely withheld."}
  rationale: "Hard braking costs part of a reinforcer that she already holds, and it decreases."
- id: bcba-b5-q02
  level: apply
  vignette: "When Torvald leaves a tool on the workshop floor, his instructor has him sweep the entire bay at the end of that task. He keeps all of his breaks and leaves at the usual time. He soon stops leaving tools out."
  stem: "What reduced the behavior?"
  options:
    - {text: "Negative punishment", whyWrong: "The case rules out lost breaks or free time; what changes is that work is added."}
    - {text: "Extinction", whyWrong: "No reinforcer for leaving tools out was identified or withheld."}
    - {text: "Negative reinforcement", whyWrong: "That names an increase, and the question is about a behavior that declined."}
    - {text: "Positive punishment", correct: true}
  rationale: "An effortful task was added after the response, and the response became less frequent."
- id: bcba-b5-q03
  level: analyze
  vignette: "Each time residents raise their voices in the lounge, an aide snaps “Quiet!” and they hush for a few minutes. Over two months, the daily number of loud episodes has not changed. The aide now snaps more readily than ever."
  stem: "Which process do these data demonstrate?"
  options:
    - {text: "Negative reinforcement of snapping", correct: true}
    - {text: "Positive punishment of loud talking", whyWrong: "The talk stops for the moment, but its future frequency is unchanged."}
    - {text: "Negative punishment of loud talking", whyWrong: "Nothing is taken from the residents, and episodes have not declined."}
    - {text: "Positive reinforcement of loud talking", whyWrong: "Episodes have not increased, and nothing shows that the snapping maintains them."}
  rationale: "The only behavior whose frequency changed is the aide’s, and it is followed by the removal of noise."
- id: bcba-b5-q04
  level: analyze
  stem: "A boy’s teasing is maintained by his sister’s shrieks. Teasing declines after each of these changes. Which one is negative punishment?"
  options:
    - {text: "His sister stays silent after he teases", whyWrong: "Withholding the maintaining reinforcer is extinction."}
    - {text: "His game is switched off briefly after he teases", correct: true}
    - {text: "His mother gives him a stern lecture after he teases", whyWrong: "A lecture is added, which makes it positive punishment."}
    - {text: "His sister plays noisy games with him all morning", whyWrong: "Free access to her reactions beforehand is an abolishing operation."}
  rationale: "In negative punishment the response removes a reinforcer that the person already has, which need not be the one maintaining the behavior."
- id: bcba-b5-q05
  level: analyze
  vignette: "A student’s calling out is reinforced by classmates’ laughter throughout all three phases. In the middle phase only, each call-out also costs a point."
  figure: {type: line, alt: "Call-outs per class. Baseline: 9, 10, 9, 10. Point loss: 4, 2, 1, 1, 1. No point loss: 6, 12, 11, 10, 10.", xLabel: "Classes", yLabel: "Call-outs", panels: [{phases: [{label: "Baseline", values: [9, 10, 9, 10]}, {label: "Point loss", values: [4, 2, 1, 1, 1]}, {label: "No point loss", values: [6, 12, 11, 10, 10]}]}]}
  stem: "What does the last phase show?"
  options:
    - {text: "Spontaneous recovery", whyWrong: "That occurs during extinction, and the laughter was never withheld."}
    - {text: "Recovery from punishment", correct: true}
    - {text: "Extinction burst", whyWrong: "A burst follows the loss of reinforcement, whereas here a penalty was lifted."}
    - {text: "Resistance to extinction", whyWrong: "That is persistence without reinforcement, and calling out still gets laughs."}
  rationale: "When the punishing consequence ended and reinforcement continued, the behavior returned to its baseline level."
- id: bcba-b5-q06
  level: apply
  vignette: "One lifeguard benches swimmers for running on the deck, and the other never does. Running gets swimmers to the slide sooner on either shift. They now walk when the first lifeguard is in the chair and run when the second is."
  stem: "For running, what is the sight of the first lifeguard?"
  options:
    - {text: "Discriminative stimulus for punishment", correct: true}
    - {text: "Abolishing operation", whyWrong: "The swimmers still head for the slide on that shift, so its value is intact."}
    - {text: "Generalized conditioned punisher", whyWrong: "A punisher would have to follow running, and this lifeguard is in view beforehand."}
    - {text: "Conditioned stimulus", whyWrong: "That elicits a reflex, and walking to the slide is operant."}
  rationale: "Running has been punished in the first lifeguard’s presence alone, which makes that sight a discriminative stimulus for punishment."
- id: bcba-b5-q07
  level: analyze
  vignette: "A two-minute sit-out nearly eliminated Wren’s pushing at recess, which she loves. The same sit-out, used just as promptly and consistently, has not reduced pushing during cleanup, when she gets little attention and has nothing she enjoys."
  stem: "What most likely explains the difference?"
  options:
    - {text: "The sit-out is too short to work during cleanup", whyWrong: "A longer absence from an unrewarding activity would still cost her nothing."}
    - {text: "She has habituated to the sit-out through repeated use", whyWrong: "That would weaken it at recess too, where it still works."}
    - {text: "Cleanup offers little reinforcement to lose", correct: true}
    - {text: "The sit-out is on a thinner schedule at cleanup", whyWrong: "The case says that it is applied equally consistently in both places."}
  rationale: "Time-out punishes only when the ongoing activity is more reinforcing than the time-out itself."
- id: bcba-b5-q08
  level: recall
  stem: "What do positive punishment and negative reinforcement typically have in common?"
  options:
    - {text: "Both make a response less frequent", whyWrong: "Negative reinforcement makes a response more frequent."}
    - {text: "Both take a stimulus away", whyWrong: "Positive punishment presents a stimulus."}
    - {text: "Both need another person to deliver them", whyWrong: "Either can be automatic, as with a burn or scratching an itch."}
    - {text: "Both involve an aversive stimulus", correct: true}
  rationale: "An aversive stimulus is produced by the response in positive punishment and removed by it in negative reinforcement."
