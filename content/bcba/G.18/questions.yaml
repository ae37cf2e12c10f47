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
    - {text: "Extend the fine to the rest of the school day", whyWrong: "This weighs the target alone and would spread a procedure that is producing distress."}
    - {text: "Keep the fine as it is until the crying fades", whyWrong: "Crying has risen for six straight sessions and shows no sign of fading."}
    - {text: "Apply the fine to crying as well as calling out", whyWrong: "This would answer a by-product of punishment with more punishment."}
    - {text: "Replace the fine with reinforcement for hand raising", correct: true}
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
    - {text: "Have aides rate his overall mood at the end of each week", whyWrong: "A delayed, global impression cannot be tied to the bath."}
    - {text: "Compare the steps completed under both routines", whyWrong: "A person can get through every step while distressed."}
    - {text: "Count incident reports filed under the new routine", whyWrong: "Reports capture only extreme events, and there is no comparison."}
    - {text: "Count his own typical signs of upset under both routines", correct: true}
  rationale: "Emotional effects are evaluated with individually defined, observable indices, measured during the procedure and compared with a baseline."
- id: bcba-g18-q06
  level: apply
  stem: "A parent stops handing over the phone when a child whines. That evening the child, who has never bitten anyone, whines, cries and then bites the parent. What best describes the bite?"
  options:
    - {text: "Extinction-induced aggression", correct: true}
    - {text: "Resurgence", whyWrong: "That is the return of a previously reinforced response, and biting has no such history."}
    - {text: "Spontaneous recovery", whyWrong: "That is the reappearance of the extinguished response itself after time away."}
    - {text: "Behavioral contrast", whyWrong: "That would be a change in another setting where the contingency stayed the same."}
  rationale: "Aggression that first appears when an accustomed reinforcer is withheld is a known emotional effect of extinction."
- id: bcba-g18-q07
  level: apply
  vignette: "A previous toileting program used a very loud alarm in the bathroom. The alarm is gone, but Anneliese now trembles and breathes fast at the bathroom door. She willingly plays in the hallway ten feet away."
  stem: "Which plan best addresses this reaction?"
  options:
    - {text: "Give a token for each minute without trembling", whyWrong: "Trembling is elicited by the room, and a contingency on it leaves that relation intact."}
    - {text: "Move favorite games toward the room at her pace", correct: true}
    - {text: "Withhold attention whenever she starts to tremble", whyWrong: "Nothing suggests that attention maintains the trembling."}
    - {text: "Teach her to request a break from the room", whyWrong: "A way to leave is worth having, but by itself it would not change what the room elicits."}
  rationale: "The bathroom became a conditioned stimulus through pairing. Gradual contact without the alarm, combined with pleasant events, weakens the conditioned response."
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
  vignette: "Two error-correction methods teach Mehmet new words in about the same number of sessions. With repeated practice he whimpers in 40% of intervals, and with a single model in 3%. Staff find repeated practice slightly easier to score."
  stem: "Which conclusion is best supported?"
  options:
    - {text: "The choice can be left to staff preference", whyWrong: "The methods are equal in speed but not in their effect on him."}
    - {text: "The single model should be adopted", correct: true}
    - {text: "The two methods should be alternated", whyWrong: "Half of his sessions would involve distress that brings no learning advantage."}
    - {text: "Repeated practice should be used until he adapts", whyWrong: "There is no benefit to justify asking him to tolerate it."}
  rationale: "When procedures are equally effective, their emotional effects should decide between them."
