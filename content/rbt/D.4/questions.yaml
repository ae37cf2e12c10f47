- id: rbt-d4-q01
  level: apply
  vignette: "Casimir sweeps his worksheet onto the floor, and in the past this ended the lesson. His plan now calls for extinction of this behavior. He has just swept the sheet off the desk."
  stem: "Which response follows the plan?"
  options:
    - {text: "Put the sheet back on the desk", correct: true}
    - {text: "Turn away until he is calm", whyWrong: "While the technician looks away, Casimir is not working, so he gets his escape."}
    - {text: "Remove one of his tokens", whyWrong: "That is response cost, and it does not address the end of the lesson."}
    - {text: "Move him to the quiet area", whyWrong: "Leaving the desk is the very payoff that has maintained the behavior."}
  rationale: "The behavior is maintained by escape, so extinction means that the task remains."
- id: rbt-d4-q02
  level: apply
  stem: "A client’s burping is maintained by staff reactions. Which response to a burp is extinction?"
  options:
    - {text: "Saying “I am ignoring that”", whyWrong: "Announcing that you are ignoring someone is itself a reaction."}
    - {text: "Going on with no look or comment", correct: true}
    - {text: "Giving a brief, stern look", whyWrong: "A look is silent, but it is still attention produced by the burp."}
    - {text: "Asking him to say “excuse me”", whyWrong: "A manners prompt starts an interaction each time he burps."}
  rationale: "Extinction of attention-maintained behavior means that the behavior changes nothing about how staff act."
- id: rbt-d4-q03
  level: apply
  vignette: "Anjali spins plates on a wooden table, and an assessment shows that the ringing sound maintains it. The team covers the table with thick felt. She can still spin plates, but they are silent."
  stem: "What is this procedure?"
  options:
    - {text: "Response blocking", whyWrong: "Blocking would stop her hand before the plate could spin."}
    - {text: "Planned ignoring", whyWrong: "That withholds people’s reactions, which are not her reinforcer."}
    - {text: "Sensory extinction", correct: true}
    - {text: "Environmental enrichment", whyWrong: "That would add other enjoyable sounds or activities to the room."}
  rationale: "The response still occurs, but its automatic reinforcer has been removed."
- id: rbt-d4-q04
  level: analyze
  vignette: "Fintan whines to get his mother’s phone. She decides to try extinction. When he whines, she now passes him the phone with no eye contact and no words."
  stem: "Is she using extinction?"
  options:
    - {text: "No, the reinforcer still follows", correct: true}
    - {text: "Yes, her attention is being withheld", whyWrong: "Attention was not what Fintan was whining for."}
    - {text: "No, a penalty also has to be added", whyWrong: "Extinction involves no penalty; keeping the phone would be enough."}
    - {text: "Yes, her response is the same each time", whyWrong: "Consistently handing it over is continuous reinforcement."}
  rationale: "The whining has a tangible function, and it continues to produce the phone."
- id: rbt-d4-q05
  level: apply
  vignette: "A plan says that screaming no longer gets Liesel a cookie. Her technician holds to this on most days, but about once a week hands one over after a very long scream."
  stem: "What effect is this likely to have?"
  options:
    - {text: "Screaming will fade at the usual pace", whyWrong: "Even a weekly payoff is enough to keep a behavior going."}
    - {text: "Screaming will become more persistent", correct: true}
    - {text: "Screams will get shorter and shorter", whyWrong: "The long screams are the ones that pay, so screams should lengthen."}
    - {text: "Cookies will stop being reinforcers", whyWrong: "Getting cookies rarely would not make Liesel tire of them."}
  rationale: "Occasional giving in is intermittent reinforcement, which makes behavior more resistant to extinction."
- id: rbt-d4-q06
  level: recall
  stem: "What defines an extinction procedure?"
  options:
    - {text: "Taking back an earned reinforcer after a response", whyWrong: "Losing something already held is negative punishment."}
    - {text: "Keeping a response from being completed", whyWrong: "That is blocking; in extinction the response runs its course and fails."}
    - {text: "Withholding the reinforcer that maintained a response", correct: true}
    - {text: "Paying no attention to the person after a response", whyWrong: "That amounts to extinction just for attention-maintained behavior."}
  rationale: "Extinction breaks the link between a behavior and whichever consequence has been reinforcing it."
- id: rbt-d4-q07
  level: apply
  vignette: "Gwendolyn learned to press a button that says “Come here, please.” At her new day program, staff cannot hear it and do not come. She presses it less each week and finally stops."
  stem: "Which process explains the change?"
  options:
    - {text: "Negative punishment", whyWrong: "Pressing the button did not cost her anything that she already had."}
    - {text: "Satiation", whyWrong: "That follows getting a lot of a reinforcer, and she got none."}
    - {text: "Prompt dependence", whyWrong: "She was pressing on her own, not waiting for someone’s cue."}
    - {text: "Extinction", correct: true}
  rationale: "A previously reinforced response stopped producing its reinforcer. Desirable behavior is extinguished just as problem behavior is."
- id: rbt-d4-q08
  level: analyze
  figure: {type: line, alt: "Jokes per class are 8, 9, 8 and 9 in baseline. After the teacher starts ignoring them, they are 9, 8, 9, 9, 8, 9, 8, 9, 9 and 8.", xLabel: "Classes", yLabel: "Rude jokes", yMax: 12, panels: [{phases: [{label: "Baseline", values: [8, 9, 8, 9]}, {label: "Teacher ignores", values: [9, 8, 9, 9, 8, 9, 8, 9, 9, 8]}]}]}
  stem: "Observers confirm that the teacher has ignored every joke. What is the most likely explanation for these data?"
  options:
    - {text: "The jokes are in an extinction burst", whyWrong: "A burst would rise above the baseline of 8 to 9."}
    - {text: "The jokes have spontaneously recovered", whyWrong: "Recovery needs a decline first, and the path never drops."}
    - {text: "Being ignored is punishing the jokes", whyWrong: "Punishment would show as a decrease."}
    - {text: "Something else reinforces the jokes", correct: true}
  rationale: "Ten classes with no change at all suggest that the teacher’s attention was not the maintaining reinforcer. Peers’ laughter is one candidate."
- id: rbt-d4-q09
  level: analyze
  vignette: "Two clients both scream. Rasheed’s screaming is maintained by getting the swing, and Yuna’s by getting out of cleanup. Both plans call for extinction."
  stem: "What should follow a scream?"
  options:
    - {text: "No swing for him; a short time-out for her", whyWrong: "A time-out takes Yuna away from cleanup, which reinforces her screaming."}
    - {text: "No eye contact for him; cleanup continues for her", whyWrong: "Withholding eye contact leaves Rasheed’s reinforcer, the swing, unaddressed."}
    - {text: "No swing for him; cleanup continues for her", correct: true}
    - {text: "No eye contact for him; a short time-out for her", whyWrong: "Both responses treat the screams as attention-maintained, and neither is."}
  rationale: "Extinction is matched to function, so the same topography calls for withholding an activity in one case and escape in the other."
- id: rbt-d4-q10
  level: apply
  vignette: "Ottoline’s plan combines escape extinction for pushing materials away with a break for each use of her break card. Partway through a task, she calmly hands over the card."
  stem: "What should the technician do?"
  options:
    - {text: "Let her stop working now", correct: true}
    - {text: "Keep the demand in place", whyWrong: "Extinction applies to pushing materials, not to the replacement response."}
    - {text: "Ask for two more responses first", whyWrong: "Her plan gives a break for each card, with no added work."}
    - {text: "Offer her a different task to do", whyWrong: "More work of another kind is not what the card requests."}
  rationale: "Escape is withheld for the problem behavior and provided for the alternative. That contrast is what teaches her."
- id: rbt-d4-q11
  level: apply
  stem: "Four children’s begging for snacks is put on extinction. Whose begging will probably take longest to fade?"
  options:
    - {text: "One whose begging has worked every time for a week", whyWrong: "After brief, continuous reinforcement, the change is obvious and responding drops fast."}
    - {text: "One whose begging has worked unpredictably for years", correct: true}
    - {text: "One whose begging worked once, at a birthday party", whyWrong: "A single reinforcer builds very little persistence."}
    - {text: "One whose begging is now replaced by a picture request", whyWrong: "Having another way to get snacks speeds the decline."}
  rationale: "A long history of intermittent reinforcement produces the greatest resistance to extinction."
- id: rbt-d4-q12
  level: apply
  stem: "A client bangs on the pantry door, which used to get her crackers. Which consequence is extinction, as opposed to punishment?"
  options:
    - {text: "The crackers on her plate are removed", whyWrong: "Losing food that she already has is a negative punishment procedure."}
    - {text: "She has to wipe down the door", whyWrong: "Added effort after the behavior is a positive punishment procedure."}
    - {text: "The pantry stays closed", correct: true}
    - {text: "She sits out of a game for a minute", whyWrong: "Losing time in an activity is time-out."}
  rationale: "In extinction, nothing is added and nothing is taken away. The behavior simply stops producing its reinforcer."
- id: rbt-d4-q13
  level: recall
  stem: "Which limit of extinction is the reason that plans usually pair it with differential reinforcement?"
  options:
    - {text: "It gives the client no other route to the reinforcer", correct: true}
    - {text: "It has little effect on escape-maintained behavior", whyWrong: "Keeping the task in place is an effective form of extinction for escape."}
    - {text: "It loses its effect once the client gets used to it", whyWrong: "Behavior keeps declining for as long as its reinforcer is withheld."}
    - {text: "It fails with behavior that was reinforced intermittently", whyWrong: "Such behavior takes longer to fade, but it does fade."}
  rationale: "Extinction closes off one route to a reinforcer. Reinforcing an alternative opens a better one and reduces side effects."
- id: rbt-d4-q14
  level: analyze
  vignette: "Bartek argues to put off his chores, and his plan calls for extinction. His technician answers each objection patiently, which takes about ten minutes, and then Bartek starts the chore. Arguing has not decreased."
  stem: "What is the flaw in how the plan is being run?"
  options:
    - {text: "Arguing carries no loss of points", whyWrong: "A fine would be response cost, which extinction does not require."}
    - {text: "Arguing still delays the work", correct: true}
    - {text: "The reasons given are too brief", whyWrong: "Fuller explanations would postpone the chore even more."}
    - {text: "The chore is still required afterward", whyWrong: "Dropping the chore would turn a delay into complete escape."}
  rationale: "Postponing a task is a form of escape. Each argument buys ten minutes, so the behavior is not on extinction."
- id: rbt-d4-q15
  level: apply
  stem: "A client flips a wall switch over and over to watch the light flash. Which arrangement is extinction?"
  options:
    - {text: "Catching his hand before it reaches the switch", whyWrong: "That blocks the response, so he never experiences flipping with no flash."}
    - {text: "Giving him a flashing toy to use all day", whyWrong: "That supplies similar stimulation for free while the switch still works."}
    - {text: "Looking away when he goes to the switch", whyWrong: "The light flashes whether or not anyone watches."}
    - {text: "Having the switch disconnected from the light", correct: true}
  rationale: "He can still flip the switch, but the visual consequence that maintained it no longer occurs."
- id: rbt-d4-q16
  level: apply
  vignette: "Marguerite’s plan uses planned ignoring for whining and attention for appropriate talk. She whines for two minutes, pauses, and then says in an ordinary voice, “Look at my drawing.”"
  stem: "How should the technician respond?"
  options:
    - {text: "Wait for two quiet minutes, then look", whyWrong: "That would put her appropriate bid on extinction along with the whining."}
    - {text: "Turn to her and admire the picture", correct: true}
    - {text: "Remind her not to whine, then look", whyWrong: "A talk about whining gives that behavior attention after all."}
    - {text: "Redirect her neutrally to a task", whyWrong: "Her appropriate talk would earn a demand in place of the attention that the plan calls for."}
  rationale: "Planned ignoring applies to the behavior, not the person. Appropriate talk should get attention promptly."
- id: rbt-d4-q17
  level: recall
  stem: "When extinction is run correctly, how does the behavior usually change?"
  options:
    - {text: "It declines gradually, sometimes after a rise", correct: true}
    - {text: "It stops at once, often after a single trial", whyWrong: "It generally takes many unreinforced responses for behavior to weaken."}
    - {text: "It drops briefly, then settles back at baseline", whyWrong: "A lasting return to baseline suggests that reinforcement is still occurring."}
    - {text: "It rises, then stays at the higher level", whyWrong: "An early increase is temporary unless someone reinforces it."}
  rationale: "Extinction is a gradual process and may begin with a burst."
- id: rbt-d4-q18
  level: analyze
  figure: {type: table, title: "What followed yelling", alt: "Four episodes. At 9:10 staff said not now and kept the ball. At 9:40 staff turned away and kept the ball. At 10:15 staff frowned and a peer passed the ball. At 10:50 staff gave a task and kept the ball.", columns: ["Time", "Staff", "Ball"], rows: [["9:10", "Said “not now”", "Kept by staff"], ["9:40", "Turned away", "Kept by staff"], ["10:15", "Frowned", "Peer passed it"], ["10:50", "Gave a task", "Kept by staff"]]}
  stem: "A client’s yelling is maintained solely by getting a ball. In which episode was yelling reinforced?"
  options:
    - {text: "9:10", whyWrong: "Staff spoke, but talk is not this client’s reinforcer and the ball was withheld."}
    - {text: "9:40", whyWrong: "The ball stayed with staff, so turning away made no difference."}
    - {text: "10:50", whyWrong: "A task was added, and the yelling still did not get the ball."}
    - {text: "10:15", correct: true}
  rationale: "Extinction fails whenever the maintaining reinforcer follows the behavior, no matter who supplies it."
- id: rbt-d4-q19
  level: apply
  vignette: "Enzo’s plan calls for planned ignoring of his attention-maintained stomping. During one episode he stops stomping and begins to climb an unsteady bookcase."
  stem: "What should the technician do?"
  options:
    - {text: "Keep looking away until he climbs down", whyWrong: "Extinction never justifies leaving a child at risk of a fall."}
    - {text: "Get him down, explaining the danger in detail", whyWrong: "He is safe, but a long talk richly reinforces climbing for a child who seeks attention."}
    - {text: "Get him down, saying as little as possible", correct: true}
    - {text: "Offer to play a game if he comes down", whyWrong: "Bargaining leaves him on the bookcase and makes climbing a way to get playtime."}
  rationale: "Safety comes first. It can be provided with minimal reaction, so that climbing earns little attention."
