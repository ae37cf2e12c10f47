- id: bcba-g18-q01
  level: analyze
  vignette: "During painful stretches after surgery, Ferelith sometimes strikes the mat, a pillow or whoever is closest, within a second of the sharpest pain. The stretch always runs its full count, and no one reacts. She has never struck out at any other time, including as the therapist approaches."
  stem: "Which account fits best?"
  options:
    - {text: "Operant aggression", whyWrong: "Striking has never shortened or prevented a stretch, and it is not aimed at the person in control."}
    - {text: "Extinction-induced aggression", whyWrong: "No previously delivered reinforcer has been discontinued."}
    - {text: "Elicited aggression", correct: true}
    - {text: "Adjunctive behavior", whyWrong: "That arises between periodic reinforcers, and this follows pain."}
  rationale: "The striking follows pain immediately, has no particular target and produces no change, all marks of a respondent reaction."
- id: bcba-g18-q02
  level: apply
  stem: "A former tutor shouted at Isandro for errors at a blue table. Which of his present reactions to that table is respondent?"
  options:
    - {text: "His palms sweat when he catches sight of it", correct: true}
    - {text: "He asks to work on the floor", whyWrong: "A request is operant behavior maintained by getting to work elsewhere."}
    - {text: "He runs out when led toward it", whyWrong: "Running may look emotional, but it is an escape response maintained by its result."}
    - {text: "He pushes it into the corner", whyWrong: "Moving the table acts on the environment and is controlled by that effect."}
  rationale: "Sweating is elicited by a stimulus that was paired with shouting. The other reactions are operants that remove or avoid the table."
- id: bcba-g18-q03
  level: analyze
  vignette: "A token fine was added to reduce Yolanda’s calling out in class. The analyst also tracked crying episodes. Her teacher is pleased and wants to use the fine all day."
  figure: {type: line, alt: "In four baseline sessions, call-outs are 11 to 13 and crying is 0 or 1. Over six sessions with the fine, call-outs fall from 6 to 1 while crying rises from 2 to 8.", xLabel: "Sessions", yLabel: "Episodes per session", panels: [{phases: [{label: "Baseline", series: {"Call-outs": [12, 11, 13, 12], "Crying": [0, 1, 0, 0]}}, {label: "Token fine", series: {"Call-outs": [6, 4, 2, 1, 1, 1], "Crying": [2, 3, 5, 6, 7, 8]}}]}]}
  stem: "What should the analyst recommend?"
  options:
    - {text: "Hold steady, as the crying is a passing effect of ratio strain", whyWrong: "No response requirement has been raised, and the crying is still growing."}
    - {text: "Revise the plan, as the crying shows behavioral contrast", whyWrong: "Contrast would be more calling out in a setting that has no fine."}
    - {text: "Hold steady, as the crying is a passing extinction burst", whyWrong: "No maintaining reinforcer was withheld, and six straight increases are not a passing burst."}
    - {text: "Revise the plan, as the crying is a by-product of negative punishment", correct: true}
  rationale: "Crying began with the fine and keeps growing. A worsening emotional effect is a reason to change the procedure even when the target improves."
- id: bcba-g18-q04
  level: analyze
  vignette: "Tiberius drops to the floor and cries when moving from the computer to a puzzle. He moves calmly from chores to the same puzzle, and from the puzzle to the computer. A picture schedule and a two-minute warning precede every change."
  stem: "What most likely produces the distress?"
  options:
    - {text: "An aversive feature of the puzzle itself", whyWrong: "He goes to that puzzle calmly when he is coming from chores."}
    - {text: "A shift from richer to leaner reinforcement", correct: true}
    - {text: "Uncertainty about which activity comes next", whyWrong: "Every change is signaled in the same way, including the calm ones."}
    - {text: "The interruption of an ongoing activity", whyWrong: "Chores and the puzzle are interrupted too, with no distress."}
  rationale: "The same destination is tolerated or protested depending on what came before it. That pattern marks a rich-to-lean transition."
- id: bcba-g18-q05
  level: apply
  stem: "An analyst wants to know whether a new bathing routine distresses a man with advanced dementia who no longer speaks. Which method is best?"
  options:
    - {text: "Have aides rate the social validity of both routines", whyWrong: "That measures the aides’ approval and not his reaction during the bath."}
    - {text: "Compare the steps that he completes under both routines", whyWrong: "A person can get through every step while distressed."}
    - {text: "Track his indices of unhappiness across each whole day", whyWrong: "All-day totals with no comparison cannot be tied to the new routine."}
    - {text: "Count his grimaces and moans under both routines", correct: true}
  rationale: "Emotional effects are evaluated with individually defined, observable indices, measured during the procedure and compared with a baseline."
- id: bcba-g18-q06
  level: apply
  stem: "A parent stops handing over the phone when a child whines. That evening the child, who has never bitten anyone, whines, cries and then bites the parent. What best describes the bite?"
  options:
    - {text: "Extinction-induced aggression", correct: true}
    - {text: "Resurgence of aggression", whyWrong: "That is the return of a previously reinforced response, and biting has no such history."}
    - {text: "Schedule-induced aggression", whyWrong: "That arises between periodic deliveries of a reinforcer, and here deliveries have stopped."}
    - {text: "Negatively reinforced aggression", whyWrong: "A first bite has no history of ending anything aversive."}
  rationale: "Aggression that first appears when an accustomed reinforcer is withheld is a known emotional effect of extinction."
- id: bcba-g18-q07
  level: apply
  vignette: "A previous toileting program used a very loud alarm in the bathroom. The alarm is gone, but Anneliese now trembles and breathes fast at the bathroom door. She willingly plays in the hallway ten feet away."
  stem: "Which procedure, run gradually and with her assent, addresses this reaction most directly?"
  options:
    - {text: "Escape extinction", whyWrong: "That applies to an operant that has ended demands, and her trembling is elicited."}
    - {text: "Respondent extinction", correct: true}
    - {text: "Functional communication training", whyWrong: "A way to leave is worth having, but by itself it would not change what the room elicits."}
    - {text: "Momentary DRO", whyWrong: "A reward for not trembling puts a contingency on a reflex and leaves its cause intact."}
  rationale: "The bathroom became a conditioned stimulus through pairing. Gradual contact without the alarm weakens the conditioned response."
- id: bcba-g18-q08
  level: analyze
  stem: "When snacks are delivered every five minutes, a client paces just after each one and is seated again well before the next. Pacing is rare when snacks are freely available or absent. What is the pacing?"
  options:
    - {text: "Superstitious behavior", whyWrong: "Accidentally reinforced behavior would be occurring just before deliveries, when he is seated."}
    - {text: "Ratio strain", whyWrong: "The snacks require no responses, so there is no ratio to be strained."}
    - {text: "Adjunctive behavior", correct: true}
    - {text: "Extinction burst", whyWrong: "Pacing never produced snacks, and it is rare when they are withheld altogether."}
  rationale: "Behavior that appears in the period just after periodic reinforcers, and vanishes without that schedule, is schedule-induced."
- id: bcba-g18-q09
  level: apply
  vignette: "At Mehmet’s workshop, a light flashes for a minute before a very loud compressor starts. Nothing that he does brings on or prevents the noise. He now nearly stops assembling parts while the light flashes, although each part still earns a token."
  stem: "What does the drop in assembling show?"
  options:
    - {text: "Conditioned punishment", whyWrong: "The light would have to be produced by assembling, and it comes on whatever he does."}
    - {text: "Conditioned suppression", correct: true}
    - {text: "Discriminated avoidance", whyWrong: "Pausing would have to prevent or postpone the noise."}
    - {text: "Respondent extinction", whyWrong: "That would be the light losing its effect after flashing with no noise to follow."}
  rationale: "A signal for an unavoidable aversive event has emotional effects that disrupt ongoing behavior, even though reinforcement continues."
