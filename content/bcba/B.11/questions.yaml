- id: bcba-b11-q01
  level: apply
  vignette: "After a painful injury on a diving board, Calixto’s heart pounds whenever he stands on one. He stands on the board many times over two weeks, for a set time on each visit, and is never hurt. The pounding gradually stops."
  stem: "Which process reduced the pounding?"
  options:
    - {text: "Respondent extinction", correct: true}
    - {text: "Operant extinction", whyWrong: "His heart rate was not maintained by a reinforcer that could be withheld."}
    - {text: "Habituation", whyWrong: "That applies to unlearned reactions, and the board had its effect only after the injury."}
    - {text: "Negative punishment", whyWrong: "Nothing was taken away as a result of his heart pounding."}
  rationale: "A conditioned stimulus, the board, occurred repeatedly without the pain that it had been paired with."
- id: bcba-b11-q02
  level: apply
  vignette: "A client’s banging on the office door stopped producing staff attention in session 5, and integrity checks confirm that it has produced none since. The gap in the graph is a weeklong closure. The setting, staff and other programs were the same afterward."
  figure: {type: line, alt: "Baseline: 10, 9, 11, 10. Extinction: 17, 13, 7, 3, 1, 0, then a gap, then 6 in session 12, followed by 2 and 0.", xLabel: "Sessions", yLabel: "Bangs on the door", panels: [{phases: [{label: "Baseline", values: [10, 9, 11, 10]}, {label: "Extinction", values: [17, 13, 7, 3, 1, 0, null, 6, 2, 0]}]}]}
  stem: "What does session 12 show?"
  options:
    - {text: "Extinction burst", whyWrong: "The burst is the rise above baseline in session 5, when attention first stopped."}
    - {text: "Spontaneous recovery", correct: true}
    - {text: "Resurgence", whyWrong: "That would need reinforcement of an alternative response to have been cut."}
    - {text: "Behavioral contrast", whyWrong: "That is a change in a second setting where the contingency stayed the same."}
  rationale: "The behavior returned at a lower level after time away, with no reinforcement and no change of context, and then faded again."
- id: bcba-b11-q03
  level: analyze
  vignette: "Reinforcement for a rat’s lever pressing is switched off at minute 10 and stays off."
  figure: {type: cumulative, alt: "Totals are 100 presses at minute 10, 190 at minute 14, 230 at minute 19, 245 at minute 25 and 245 at minute 35. P marks minute 5, Q minute 12, R minute 21 and S minute 30.", xLabel: "Minutes", yLabel: "Cumulative presses", points: [[0, 0], [10, 100], [14, 190], [19, 230], [25, 245], [35, 245]], reinforcers: [1.5, 4, 5.8, 8.5, 10], marks: [{x: 5, label: "P"}, {x: 12, label: "Q"}, {x: 21, label: "R"}, {x: 30, label: "S"}]}
  stem: "Which reading of the record is correct?"
  options:
    - {text: "Pressing is fastest at S", whyWrong: "The line is highest there but flat, which means that pressing has stopped."}
    - {text: "Pressing recovers at R", whyWrong: "The slope at R is shallower than before it, so the decline is continuing."}
    - {text: "Pressing bursts at Q", correct: true}
    - {text: "Pressing is slowest at P", whyWrong: "The line is low at P, but its slope of 10 a minute exceeds those at R and S."}
  rationale: "Slope shows rate. It steepens from 10 to over 20 presses a minute just after reinforcement ends, before flattening out."
- id: bcba-b11-q04
  level: apply
  stem: "Which note describes extinction as an operation, with no claim about the process?"
  options:
    - {text: "“Yelling has faded steadily now that it no longer gets the remote.”", whyWrong: "This reports the decline in behavior, which is the process."}
    - {text: "“Since Monday, staff have taken the remote away after yelling.”", whyWrong: "This is an operation, but removing something is negative punishment."}
    - {text: "“Staff now hand over the remote before any yelling starts.”", whyWrong: "Giving the reinforcer in advance changes motivation and withholds nothing."}
    - {text: "“Since Monday, staff have not handed over the remote after yelling.”", correct: true}
  rationale: "The operation is the change made to the environment: the reinforcer no longer follows the response."
- id: bcba-b11-q05
  level: apply
  vignette: "Marguerite’s shoving of worksheets is maintained by getting out of the work. Her aide begins turning away in silence for two minutes after each shove, leaving the sheet on the floor. After three weeks shoving has not declined."
  stem: "What best explains the result?"
  options:
    - {text: "Shoving still produces its reinforcer", correct: true}
    - {text: "Shoving is in an extended extinction burst", whyWrong: "A burst requires that the reinforcer be withheld, which has not happened."}
    - {text: "Shoving has a history of intermittent attention", whyWrong: "Attention is not what maintains it, so its schedule is beside the point."}
    - {text: "Shoving has spontaneously recovered", whyWrong: "Recovery follows a decline, and there has been none."}
  rationale: "Turning away withholds attention but still gives a break from work. The extinction operation was never in place."
- id: bcba-b11-q06
  level: analyze
  vignette: "Two office printers fail for good on the same morning. One had always printed at the first press of its button. The other had always needed an unpredictable number of presses."
  stem: "What is most likely to happen?"
  options:
    - {text: "Pressing will persist longer at the printer that was reliable", whyWrong: "After continuous reinforcement the change is obvious, and responding tends to stop sooner."}
    - {text: "People will give up equally soon at both", whyWrong: "That would ignore the effect of the earlier schedule on persistence."}
    - {text: "People will give up after one try at either", whyWrong: "Extinction is gradual, and several failed presses were normal at one machine."}
    - {text: "Pressing will persist longer at the printer that was unreliable", correct: true}
  rationale: "A history of intermittent reinforcement makes behavior more resistant to extinction."
- id: bcba-b11-q07
  level: apply
  stem: "Osric flips a wall switch over and over, which is maintained by seeing the ceiling fan spin. Which change is extinction?"
  options:
    - {text: "Locking a cover over the switch", whyWrong: "He could no longer flip it, so the response would never go unreinforced."}
    - {text: "Looking away when he flips it", whyWrong: "The fan would still spin, and attention is not the reinforcer."}
    - {text: "Disconnecting the switch", correct: true}
    - {text: "Running a desk fan beside him all day", whyWrong: "Free access to similar stimulation lowers motivation but leaves the contingency intact."}
  rationale: "In extinction the response can still occur but no longer produces its maintaining consequence."
- id: bcba-b11-q08
  level: analyze
  vignette: "A dog bit Annika a year ago, and she has trembled at the sight of dogs ever since. Her parents have carefully kept her away from dogs for ten months. When she finally sees one, she trembles as much as ever."
  stem: "Why has the trembling not extinguished?"
  options:
    - {text: "Her parents have reinforced it with their attention", whyWrong: "Trembling here is elicited, and no attention following it is described."}
    - {text: "She has had too little contact with dogs that do not bite", correct: true}
    - {text: "Dogs have become unconditioned stimuli for it", whyWrong: "A stimulus that gained its effect through pairing remains a conditioned one."}
    - {text: "It has been on a thin schedule of reinforcement", whyWrong: "Schedules of reinforcement apply to operants, and this came from a single pairing."}
  rationale: "Respondent extinction needs repeated exposure to the conditioned stimulus alone. The mere passing of time does not supply that."
- id: bcba-b11-q09
  level: recall
  stem: "What is withheld in respondent extinction?"
  options:
    - {text: "Conditioned stimulus", whyWrong: "That is the one stimulus that must keep being presented."}
    - {text: "Unconditioned reinforcer", whyWrong: "Reinforcers are withheld in operant extinction."}
    - {text: "Discriminative stimulus", whyWrong: "Removing that just takes away the occasion for an operant."}
    - {text: "Unconditioned stimulus", correct: true}
  rationale: "The conditioned stimulus is presented repeatedly without the unconditioned stimulus that used to follow it."
