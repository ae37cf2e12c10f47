- id: bcba-f6-q01
  level: apply
  figure:
    type: line
    alt: "Four alternating conditions over 16 sessions. Ignore: 1, 0.5, 0, 0. Attention: 4, 5, 6, 6. Play: 0, 0.5, 0, 0. Demand: 0.5, 0, 0.5, 0."
    xLabel: "Sessions"
    yLabel: "Screams per minute"
    panels:
      - phases:
          - {label: "", series: {"Ignore": [1, null, null, null, 0.5, null, null, null, 0, null, null, null, 0, null, null, null], "Attention": [null, 4, null, null, null, 5, null, null, null, 6, null, null, null, 6, null, null], "Play": [null, null, 0, null, null, null, 0.5, null, null, null, 0, null, null, null, 0, null], "Demand": [null, null, null, 0.5, null, null, null, 0, null, null, null, 0.5, null, null, null, 0]}}
  stem: "According to this analysis, what maintains the screaming?"
  options:
    - {text: "Social negative reinforcement", whyWrong: "The demand path, where screams end tasks, is no higher than play."}
    - {text: "Automatic positive reinforcement", whyWrong: "Screaming for its own sound would persist in the ignore sessions, where it dies out."}
    - {text: "Social positive reinforcement", correct: true}
    - {text: "Automatic negative reinforcement", whyWrong: "Relief of discomfort would not depend on whether an adult responds."}
  rationale: "Screaming is elevated only where it produces attention, a stimulus added by another person."

- id: bcba-f6-q02
  level: apply
  vignette: "An analyst completed this analysis of Temperance’s aggression. He will now teach her a communication response."
  figure:
    type: line
    alt: "Four alternating conditions over 12 sessions. Attention: 0, 0.5, 0. Tangible: 0.5, 0, 0. Play: 0, 0, 0.5. Demand: 3, 4, 4.5."
    xLabel: "Sessions"
    yLabel: "Aggression per minute"
    panels:
      - phases:
          - {label: "", series: {"Attention": [0, null, null, null, 0.5, null, null, null, 0, null, null, null], "Tangible": [null, 0.5, null, null, null, 0, null, null, null, 0, null, null], "Play": [null, null, 0, null, null, null, 0, null, null, null, 0.5, null], "Demand": [null, null, null, 3, null, null, null, 4, null, null, null, 4.5]}}
  stem: "Which message matches the results?"
  options:
    - {text: "“Come and talk with me”", whyWrong: "Aggression was near zero when it produced attention."}
    - {text: "“I need to stop for a bit”", correct: true}
    - {text: "“I want my toy back, please”", whyWrong: "Removing and returning items did not raise aggression above play."}
    - {text: "“Am I doing a good job?”", whyWrong: "This recruits praise during work, but what aggression produced in those sessions was a break."}
  rationale: "Aggression is elevated only where it ends demands, so the replacement should produce escape."

- id: bcba-f6-q03
  level: analyze
  figure:
    type: line
    alt: "First phase, three alternating conditions, all between 6 and 8: Attention 7, 6, 8; Play 6, 8, 7; Demand 8, 7, 6. Second phase, six consecutive alone sessions: 7, 8, 7, 8, 7, 8."
    xLabel: "Sessions"
    yLabel: "Ear flicks per minute"
    panels:
      - phases:
          - {label: "Multielement", series: {"Attention": [7, null, null, 6, null, null, 8, null, null], "Play": [null, 6, null, null, 8, null, null, 7, null], "Demand": [null, null, 8, null, null, 7, null, null, 6]}}
          - {label: "Extended", series: {"Alone": [7, 8, 7, 8, 7, 8]}}
  stem: "Which conclusion do the two phases support?"
  options:
    - {text: "The behavior is maintained by both attention and escape", whyWrong: "Neither test exceeds play, and responding continues with nobody present."}
    - {text: "The client failed to tell the social conditions apart", whyWrong: "A socially maintained response would have declined over repeated alone sessions."}
    - {text: "The behavior is undergoing extinction when alone", whyWrong: "The final path is level, with no decline."}
    - {text: "The behavior is maintained by its own sensory result", correct: true}
  rationale: "Responding that is high everywhere and persists without any social consequence indicates automatic reinforcement."

- id: bcba-f6-q04
  level: analyze
  figure:
    type: line
    alt: "Four alternating conditions over 16 sessions. Attention: 0.5, 0, 0.5, 0. Tangible: 6, 7, 6, 7. Play: 0, 0.5, 0, 0.5. Demand: 3, 3, 3.5, 3."
    xLabel: "Sessions"
    yLabel: "Kicks per minute"
    panels:
      - phases:
          - {label: "", series: {"Attention": [0.5, null, null, null, 0, null, null, null, 0.5, null, null, null, 0, null, null, null], "Tangible": [null, 6, null, null, null, 7, null, null, null, 6, null, null, null, 7, null, null], "Play": [null, null, 0, null, null, null, 0.5, null, null, null, 0, null, null, null, 0.5, null], "Demand": [null, null, null, 3, null, null, null, 3, null, null, null, 3.5, null, null, null, 3]}}
  stem: "What should a treatment for this client’s kicking address?"
  options:
    - {text: "Getting back preferred things, and nothing else", whyWrong: "The tangible path is highest, but demand is also consistently above play."}
    - {text: "Adult attention and reactions to the kicks", whyWrong: "The attention path overlaps the control, so reactions are not what maintains kicking."}
    - {text: "Access to items and escape from tasks", correct: true}
    - {text: "Sensory effects of the kicking itself", whyWrong: "Near-zero rates in play and attention argue against an automatic function."}
  rationale: "Each test is compared with the control and not with the other tests. Two are clearly elevated."

- id: bcba-f6-q05
  level: analyze
  vignette: "Each session of this analysis ended at Radomir’s first attempt to leave the room, once the consequence was delivered, or after 300 seconds."
  figure:
    type: line
    alt: "Seconds to the first attempt in three alternating conditions. Attention: 40, 25, 20, 15. Play: 300 in all four sessions. Demand: 300, 280, 300, 300."
    xLabel: "Sessions"
    yLabel: "Seconds to first attempt"
    yMax: 300
    panels:
      - phases:
          - {label: "", series: {"Attention": [40, null, null, 25, null, null, 20, null, null, 15, null, null], "Play": [null, 300, null, null, 300, null, null, 300, null, null, 300, null], "Demand": [null, null, 300, null, null, 280, null, null, 300, null, null, 300]}}
  stem: "What do the results suggest?"
  options:
    - {text: "Leaving is maintained by attention", correct: true}
    - {text: "Leaving is maintained by escape", whyWrong: "High points in the demand condition mean that he seldom tried to leave."}
    - {text: "Leaving is automatically reinforced", whyWrong: "He never left during play and hardly ever during demands."}
    - {text: "Leaving is being punished by attention", whyWrong: "The falling path means that he left sooner each time, which is strengthening."}
  rationale: "In a latency-based analysis, the condition with the shortest times shows the strongest responding."

- id: bcba-f6-q06
  level: apply
  vignette: "A teacher ran ten trials of each type during ordinary class routines. Each trial had a control segment and a test segment."
  figure:
    type: table
    alt: "Percent of segments with disruption. Attention: control 10, test 10. Demand: control 0, test 10. Tangible: control 10, test 80."
    title: "Segments with disruption"
    columns: ["Trial type", "Control", "Test"]
    rows:
      - ["Attention", "10%", "10%"]
      - ["Demand", "0%", "10%"]
      - ["Tangible", "10%", "80%"]
  stem: "In which everyday situation is disruption most likely?"
  options:
    - {text: "The teacher turns away from him to help another student", whyWrong: "Withdrawing attention produced no more disruption than giving it."}
    - {text: "A classmate takes over the computer that he was using", correct: true}
    - {text: "The teacher hands him a long worksheet", whyWrong: "One demand trial in ten is too little to indicate an escape function."}
    - {text: "He is left to play with a favorite game", whyWrong: "Free access is the tangible control, where disruption was rare."}
  rationale: "Only the tangible trials show a large gap between test and control, so losing an item is the evoking event."

- id: bcba-f6-q07
  level: analyze
  vignette: "Marisol’s mother reports aggression several times a day. A clinic therapist ran this analysis with high procedural integrity."
  figure:
    type: line
    alt: "Three alternating conditions over nine sessions. Attention: 0, 0, 0. Play: 0, 0, 0. Demand: 0, 0.1, 0."
    xLabel: "Sessions"
    yLabel: "Aggression per minute"
    yMax: 2
    panels:
      - phases:
          - {label: "", series: {"Attention": [0, null, null, 0, null, null, 0, null, null], "Play": [null, 0, null, null, 0, null, null, 0, null], "Demand": [null, null, 0, null, null, 0.1, null, null, 0]}}
  stem: "What is the best next step?"
  options:
    - {text: "Run an extended series of alone sessions", whyWrong: "Aggression needs another person, and automatically reinforced behavior would be high, not absent."}
    - {text: "Run a pairwise analysis of demand and play", whyWrong: "One tiny blip is no lead, and the same demands would be just as unlikely to evoke aggression in a simpler design."}
    - {text: "Go back to interviewing and observing the family", correct: true}
    - {text: "Add a more distinctive cue to each of the conditions", whyWrong: "Cues help when behavior occurs across conditions that are hard to tell apart. Here it hardly occurs at all."}
  rationale: "Near-zero responding everywhere suggests that the real establishing operation is missing. Interviews and observation can find the person, task or setting to build in."

- id: bcba-f6-q08
  level: analyze
  vignette: "Three sessions were run back to back each day. Play sessions 3, 9 and 12 came right after a demand session, and nearly all of their crying was in the first minute. Play session 5 followed an attention session."
  figure:
    type: line
    alt: "Twelve sessions. Demand, in sessions 2, 6, 8 and 11: 10, 12, 10, 12. Attention, in sessions 1, 4, 7 and 10: 0, 1, 1, 0. Play, in sessions 3, 5, 9 and 12: 8, 0, 10, 9."
    xLabel: "Sessions"
    yLabel: "Cries per session"
    panels:
      - phases:
          - {label: "", series: {"Attention": [0, null, null, 1, null, null, 1, null, null, 0, null, null], "Demand": [null, 10, null, null, null, 12, null, 10, null, null, 12, null], "Play": [null, null, 8, null, 0, null, null, null, 10, null, null, 9]}}
  stem: "Which change is most likely to clarify the results?"
  options:
    - {text: "Drop the play condition and compare the two tests", whyWrong: "Removing the control hides the problem and leaves no proper comparison."}
    - {text: "Give a break whenever crying occurs in the play condition", whyWrong: "Adding a contingency would turn the control into another test."}
    - {text: "Make the tasks harder in the demand condition", whyWrong: "Demand already evokes crying, and more of it would spill over further."}
    - {text: "Wait for calm before each session", correct: true}
  rationale: "Crying early in the sessions that follow demands is a carryover effect. Time between sessions lets it subside."

- id: bcba-f6-q09
  level: apply
  stem: "During the demand condition, a client throws the materials, which is the target behavior. What should the therapist do?"
  options:
    - {text: "Remove the task and turn away for about 30 seconds", correct: true}
    - {text: "Guide the client to finish the step, and then give a break", whyWrong: "This makes the break depend on finishing and puts throwing on extinction."}
    - {text: "Remove the task and talk soothingly for 30 seconds", whyWrong: "Adding attention would confound two possible reinforcers."}
    - {text: "Continue to the next step with no comment or break", whyWrong: "Withholding escape would leave the suspected contingency untested."}
  rationale: "A test condition delivers the suspected reinforcer, and only that reinforcer, after each target response."

- id: bcba-f6-q10
  level: apply
  stem: "Which arrangement is a proper control condition for a standard functional analysis?"
  options:
    - {text: "An empty room with no toys, people or tasks", whyWrong: "This is the test for automatic reinforcement."}
    - {text: "Favorite toys, frequent attention and no tasks", correct: true}
    - {text: "Favorite toys, with attention after each target response", whyWrong: "A contingency on the target makes this a test."}
    - {text: "Easy tasks, with praise for each correct answer", whyWrong: "Any demand may establish escape as a reinforcer."}
  rationale: "The control removes the establishing operations for all the tested functions and provides no consequence for the target."

- id: bcba-f6-q11
  level: analyze
  vignette: "A trainee designs an attention condition. The therapist chats with the client every 20 seconds and also expresses concern after each instance of self-hitting. Rates are near zero."
  stem: "What is the main flaw?"
  options:
    - {text: "The consequence is not contingent on the behavior", whyWrong: "Concern does follow each hit, so the contingency is present."}
    - {text: "Statements of concern are too mild to reinforce", whyWrong: "Concern is a common and often effective form of attention."}
    - {text: "The condition lacks a task for the client", whyWrong: "Adding demands would bring in a second motivation."}
    - {text: "The establishing operation has been removed", correct: true}
  rationale: "A test for attention requires a period without it. Frequent free attention abolishes the motivation that the test depends on."

- id: bcba-f6-q12
  level: apply
  vignette: "Ezekiel’s eye poking is so dangerous that even one instance must be avoided. Observations show that he nearly always whines and rubs his forehead a few seconds beforehand."
  stem: "Which variation is most appropriate?"
  options:
    - {text: "Latency-based functional analysis", whyWrong: "Each test session would still run until one eye poke occurred."}
    - {text: "Precursor functional analysis", correct: true}
    - {text: "Brief functional analysis", whyWrong: "Fewer sessions would still allow repeated poking within them."}
    - {text: "Extended alone condition", whyWrong: "This would let the poking go on with nobody there to stop it."}
  rationale: "Placing the contingencies on a mild response that reliably comes first can identify the function without evoking the dangerous one."

- id: bcba-f6-q13
  level: apply
  vignette: "A school has no spare room and cannot release Ananya from class. Her aide can spare a few minutes at a time when natural chances arise. The behavior is mild, and the team wants experimental evidence."
  stem: "Which method fits best?"
  options:
    - {text: "Brief functional analysis", whyWrong: "This still needs a block of consecutive sessions in a controlled space."}
    - {text: "ABC continuous recording", whyWrong: "It fits the classroom but manipulates nothing."}
    - {text: "Trial-based functional analysis", correct: true}
    - {text: "Pairwise functional analysis", whyWrong: "Alternating full test and control sessions needs the time and space that are lacking."}
  rationale: "Short test and control segments can be embedded in ongoing routines across the day."

- id: bcba-f6-q14
  level: analyze
  vignette: "In a test condition, Corwin’s aggression ends work and also produces his tablet and an adult’s company. In the control, he has the tablet and company throughout, with no work. Aggression occurs in every test session and in no control session."
  stem: "What has been demonstrated?"
  options:
    - {text: "The combined contingency controls the aggression", correct: true}
    - {text: "Each of the three reinforcers maintains the aggression", whyWrong: "They were never presented separately, so one or two may be irrelevant."}
    - {text: "Escape is the primary function of the aggression", whyWrong: "Ending work comes first in the sequence, but its effect was not isolated."}
    - {text: "Aggression is merely correlated with these events", whyWrong: "The events were manipulated against a matched control, which is an experiment."}
  rationale: "A synthesized analysis shows control by the package of reinforcers without showing what each contributes."

- id: bcba-f6-q15
  level: apply
  vignette: "Delphina, who does not speak, slaps the side of her head. Her team asks for a functional analysis, and the analyst begins with a risk assessment."
  stem: "Which finding would point most strongly to a medical cause?"
  options:
    - {text: "It has gone on at a steady rate for years, even when she is alone", whyWrong: "Long, stable persistence without an audience is the usual picture of automatic reinforcement."}
    - {text: "It grew more forceful for two days when staff stopped reacting to it", whyWrong: "A brief rise when a consequence is withheld looks like an extinction burst, which suggests a social function."}
    - {text: "It reached its present rate within days, with her routine unchanged", correct: true}
    - {text: "It follows a few seconds of moaning, whenever a worksheet appears", whyWrong: "Moaning that is tied to tasks is a precursor, and it suggests escape."}
  rationale: "A sudden onset with no change in the environment is the classic sign of pain or illness. That should be investigated before the behavior is evoked on purpose."

- id: bcba-f6-q16
  level: apply
  vignette: "An approved functional analysis ends a session if hand biting breaks the skin or occurs 15 times. Midway through an attention session, the client bites his hand for the sixth time, more than in any earlier session but no harder. The nurse sees no mark, and he shows no distress or wish to leave."
  stem: "What should the therapist do?"
  options:
    - {text: "Bring the session to an early close", whyWrong: "Neither termination criterion is met, and a higher count in a test condition is what the analysis is built to detect."}
    - {text: "Go to him and briefly voice concern", correct: true}
    - {text: "Wait for a pause, then check on him", whyWrong: "In this test, attention has to follow each bite. Giving it for pauses would arrange a different contingency."}
    - {text: "Prompt him to ask for her attention", whyWrong: "Teaching a request belongs to treatment, and here it would obscure what maintains the biting."}
  rationale: "Termination criteria are set in advance to mark the limit of acceptable risk. A session stops as soon as one is met. While the client is safe and willing, each instance gets the programmed consequence."

- id: bcba-f6-q17
  level: analyze
  vignette: "Interviews and observations give no sign that Ptolemy’s hand mouthing ever produces food. A trainee adds a condition in which each instance earns a favorite snack. Mouthing in that condition starts at the control level and climbs over sessions."
  stem: "What is the main concern?"
  options:
    - {text: "The snack may have lost its value over the sessions", whyWrong: "Satiation would produce a falling path."}
    - {text: "The interviews must have missed a tangible function", whyWrong: "A gradual climb from the control level looks like acquisition, and observation agreed with the interviews."}
    - {text: "The rise may be an extinction burst", whyWrong: "Mouthing is being reinforced in that condition, with nothing withheld."}
    - {text: "The analysis may have taught a new function", correct: true}
  rationale: "Delivering a potent item after a behavior can strengthen it even if that never happens in daily life, yielding a false positive."

- id: bcba-f6-q18
  level: analyze
  vignette: "For safety, Isolde wears a padded helmet throughout her analysis. Her head hitting, which is frequent at home even when she is by herself, falls to near zero in every condition."
  stem: "What is the most likely explanation?"
  options:
    - {text: "The padding blocked the sensory reinforcer", correct: true}
    - {text: "The hitting is maintained by a social reinforcer that was not tested", whyWrong: "Its frequency when she is by herself points away from a social function."}
    - {text: "The conditions alternated too fast to be told apart", whyWrong: "Poor discrimination yields similar responding across conditions and does not eliminate it."}
    - {text: "The play condition was too enriched to be a control", whyWrong: "An enriched control would not suppress hitting in the other conditions."}
  rationale: "Protective equipment can act as sensory extinction and so mask an automatic function."

- id: bcba-f6-q19
  level: apply
  stem: "An analyst is planning a functional analysis of hitting other people. Which standard condition is ordinarily left out?"
  options:
    - {text: "Play condition", whyWrong: "A control is needed to interpret any test."}
    - {text: "Escape condition", whyWrong: "Ending demands is a common function of aggression."}
    - {text: "Alone condition", correct: true}
    - {text: "Attention condition", whyWrong: "Aggression reliably draws reactions, so this is a relevant test."}
  rationale: "Aggression cannot occur with no one present, so the condition would yield no information."

- id: bcba-f6-q20
  level: apply
  vignette: "In a standard attention test, the therapist reads a magazine and is ready to reprimand each shriek, but Bellamy never shrieks. His parents say that he does so mostly when they are talking with guests, and that they then tell him to stop."
  stem: "Which part of the test should be changed first?"
  options:
    - {text: "The quality of the reinforcer", whyWrong: "The planned reprimand already resembles what his parents do, and he has yet to contact it."}
    - {text: "The schedule of reinforcement", whyWrong: "Every shriek is already due to get attention, and no schedule can act until one occurs."}
    - {text: "The response definition", whyWrong: "Nothing suggests that shrieks are occurring and going unscored."}
    - {text: "The establishing operation", correct: true}
  rationale: "The behavior is not being evoked, so the antecedent is at fault. Having the therapist talk with a second adult would reproduce the divided attention that the family describes."

- id: bcba-f6-q21
  level: analyze
  vignette: "An analyst reinforced both aggression and body rocking in each test condition. The combined graph was undifferentiated, so she separated the data."
  figure:
    type: table
    alt: "Mean responses per minute. Aggression: ignore 0, attention 0.1, play 0, demand 3.0. Rocking: ignore 6.0, attention 5.8, play 5.9, demand 3.1."
    title: "Mean responses per minute"
    columns: ["Condition", "Aggression", "Rocking"]
    rows:
      - ["Ignore", "0", "6.0"]
      - ["Attention", "0.1", "5.8"]
      - ["Play", "0", "5.9"]
      - ["Demand", "3.0", "3.1"]
  stem: "Which interpretation fits best?"
  options:
    - {text: "Aggression is maintained by escape, and rocking appears automatic", correct: true}
    - {text: "Both are maintained by escape, as their demand rates match", whyWrong: "Rocking is at its lowest during demands and is high with no consequence at all."}
    - {text: "Aggression is multiply controlled, and rocking draws attention", whyWrong: "Aggression is elevated in just one test, and rocking in the attention test is no higher than in play."}
    - {text: "Both appear automatic, as the totals are alike in each condition", whyWrong: "The equal totals come from adding two different patterns."}
  rationale: "Aggression rises only in the demand test, while rocking persists regardless of social consequences. Pooling topographies concealed both patterns."

- id: bcba-f6-q22
  level: apply
  vignette: "In a 90-minute outpatient visit, Sigrid’s hitting is highest in the one attention session. The analyst then gives attention for signing “play” and none for hitting, returns to attention for hitting, and switches once more."
  stem: "What is the purpose of these last three sessions?"
  options:
    - {text: "To find out whether the hitting has a second function as well", whyWrong: "No other reinforcer is being tested."}
    - {text: "To confirm that responding follows the reinforcer", correct: true}
    - {text: "To show that signing will be maintained at home after the visit has ended", whyWrong: "A few clinic sessions cannot establish maintenance or generalization."}
    - {text: "To measure how much attention is needed to reinforce signing", whyWrong: "The amount of attention is not varied."}
  rationale: "A contingency reversal strengthens a brief analysis by showing that responding follows the reinforcer."

- id: bcba-f6-q23
  level: analyze
  figure:
    type: line
    alt: "First phase, three alternating conditions with overlapping values: Attention 3, 1, 4; Play 2, 3, 2; Demand 2, 4, 3. Second phase, only two conditions: Demand 4, 5, 5, 6; Play 1, 0.5, 0, 0."
    xLabel: "Sessions"
    yLabel: "Responses per minute"
    panels:
      - phases:
          - {label: "Phase 1", series: {"Attention": [3, null, null, null, 1, null, null, null, 4], "Play": [null, 2, null, 3, null, null, null, 2, null], "Demand": [null, null, 2, null, null, 4, 3, null, null]}}
          - {label: "Phase 2", series: {"Play": [null, 1, null, 0.5, null, 0, null, 0], "Demand": [4, null, 5, null, 5, null, 6, null]}}
  stem: "Procedures within each condition were the same in both phases. What best explains the first phase?"
  options:
    - {text: "The conditions were hard to tell apart in rapid rotation", correct: true}
    - {text: "The behavior was maintained by automatic reinforcement", whyWrong: "It would not then fall to zero in play while rising with demands."}
    - {text: "The tasks were too easy to make escape valuable", whyWrong: "The same tasks evoke the behavior clearly in the second phase."}
    - {text: "The toys in the control were not preferred enough", whyWrong: "The same toys accompany zero responding later."}
  rationale: "Differentiation that appears in a pairwise arrangement suggests that discrimination failure or carryover obscured the multielement results."

- id: bcba-f6-q24
  level: recall
  stem: "What allows a functional analysis to support conclusions that a descriptive assessment cannot?"
  options:
    - {text: "Behavior is observed directly as it happens", whyWrong: "Both methods rely on direct observation."}
    - {text: "Sessions take place in a clinic instead of a classroom", whyWrong: "The setting does not define the method, and analyses can be run in classrooms."}
    - {text: "Events are arranged and compared with a control", correct: true}
    - {text: "Two observers record each of the sessions", whyWrong: "Agreement improves confidence in data of any kind without showing cause."}
  rationale: "Systematic manipulation is what turns a correlation into a demonstrated functional relation."
