- id: bcba-b22-q01
  level: analyze
  vignette: "An analyst measures four of a worker’s tasks before and during noisy construction next door."
  figure: {type: table, alt: "Items per hour before and during the noise. Folding: 100 and 50. Labeling: 60 and 36. Sealing: 40 and 32. Boxing: 10 and 4.", title: "Items per hour", columns: ["Task", "Before", "During"], rows: [["Folding", "100", "50"], ["Labeling", "60", "36"], ["Sealing", "40", "32"], ["Boxing", "10", "4"]]}
  stem: "Which task shows the greatest resistance to change?"
  options:
    - {text: "Folding", whyWrong: "It has the highest rate during the noise but keeps only 50% of its baseline."}
    - {text: "Labeling", whyWrong: "It keeps 60% of its baseline, which is second best."}
    - {text: "Sealing", correct: true}
    - {text: "Boxing", whyWrong: "It falls by the fewest items but keeps only 40% of its baseline."}
  rationale: "Resistance is judged as a proportion of baseline, and 32 of 40 is 80%."
- id: bcba-b22-q02
  level: apply
  vignette: "Ysolde does math at about the same rate with two tutors. One reinforces her work on a VI 30-second schedule and the other on a VI 3-minute schedule. A television is then left on during both tutors’ sessions."
  stem: "What does behavioral momentum theory predict?"
  options:
    - {text: "Work will hold up better with the VI 3-minute tutor", whyWrong: "The leaner context builds less resistance to a distractor."}
    - {text: "Work will hold up better with the VI 30-second tutor", correct: true}
    - {text: "Work will drop equally with the two tutors", whyWrong: "Equal baseline rates do not imply equal persistence."}
    - {text: "Work will briefly speed up with the VI 3-minute tutor", whyWrong: "A burst is associated with extinction, and reinforcement has not stopped."}
  rationale: "Behavior is more resistant to disruption in the context with the higher rate of reinforcement."
- id: bcba-b22-q03
  level: analyze
  vignette: "In two rooms, Dmitri’s grabbing earned snacks on the same VI schedule. In one of the rooms he also received free snacks, and he grabbed somewhat less there. All snacks were then stopped in both."
  figure: {type: line, alt: "Grabbing as a percent of baseline over six sessions. Room P: 95, 85, 70, 60, 50, 40. Room Q: 70, 40, 20, 10, 5, 0.", xLabel: "Sessions", yLabel: "Percent of baseline rate", yMax: 100, panels: [{phases: [{label: "Extinction", series: {"Room P": [95, 85, 70, 60, 50, 40], "Room Q": [70, 40, 20, 10, 5, 0]}}]}]}
  stem: "According to momentum theory, which room had the free snacks, and why?"
  options:
    - {text: "Room Q, since free snacks weakened the response contingency", whyWrong: "A weaker contingency lowers baseline rate, but the theory ties persistence to total reinforcement."}
    - {text: "Room Q, since a lower baseline response rate fades sooner", whyWrong: "Rate and persistence are separate, and the graph already adjusts for baseline."}
    - {text: "Room P, since more reinforcers were delivered in that context", correct: true}
    - {text: "Room P, since free snacks raised the baseline response rate", whyWrong: "The case says that he grabbed less where snacks were free."}
  rationale: "All reinforcers in a context add to behavioral mass, so the room with extra snacks should show the slower decline."
- id: bcba-b22-q04
  level: analyze
  vignette: "Philomena’s screaming has long produced attention in her classroom. Her analyst plans to reinforce a polite request richly, but worries that the added reinforcement will make screaming more persistent."
  stem: "Which step follows from momentum theory?"
  options:
    - {text: "Teach the request first in a new setting", correct: true}
    - {text: "Add free attention throughout the day in the classroom", whyWrong: "That puts still more reinforcement into the context associated with screaming."}
    - {text: "Use a higher-quality reinforcer for the request", whyWrong: "Better reinforcers in the same context should add to persistence."}
    - {text: "Reinforce both responses for the first few weeks", whyWrong: "This enriches the context and directly strengthens screaming too."}
  rationale: "Persistence depends on reinforcement in a stimulus context. Building the alternative elsewhere avoids enriching the context in which screaming was learned."
- id: bcba-b22-q05
  level: apply
  stem: "Which observation is an example of behavioral momentum in its technical sense?"
  options:
    - {text: "A teacher gives three easy requests before a hard one", whyWrong: "That describes a procedure, with no measure of persistence."}
    - {text: "A typist works faster than anyone else in a quiet office", whyWrong: "Speed without any disruption says nothing about resistance to change."}
    - {text: "A child presses a button faster just after it stops working", whyWrong: "A brief rise at the start of extinction is a burst."}
    - {text: "A pianist keeps practicing through distractions in the studio where she is praised most", correct: true}
  rationale: "Momentum is persistence under disruption that is related to the reinforcement obtained in a context."
- id: bcba-b22-q06
  level: analyze
  vignette: "Before asking Anatole to put on his shoes, an aide rapidly gives three requests that he nearly always follows. He follows them, and she moves straight on without comment. Within three seconds she asks for the shoes. Cooperation with that request has not improved."
  stem: "Which change does the momentum account most directly suggest?"
  options:
    - {text: "Pause longer before the hard request", whyWrong: "A longer gap tends to weaken the effect of the sequence."}
    - {text: "Use fewer easy requests before the hard one", whyWrong: "That would reduce the opportunities for reinforcement further."}
    - {text: "Reinforce each easy response", correct: true}
    - {text: "Repeat the hard request several times", whyWrong: "Repetition adds demands and no reinforcement."}
  rationale: "The sequence is thought to work by raising the local rate of reinforcement, and this aide delivers none."
- id: bcba-b22-q07
  level: apply
  vignette: "A researcher trains a pigeon on a two-component multiple schedule with food. Before certain test sessions, she gives it a large meal in its home cage, and then compares pecking in the two components."
  stem: "What role does the meal have in this study?"
  options:
    - {text: "Discriminative stimulus", whyWrong: "The key colors signal the schedules, and the meal signals nothing about availability."}
    - {text: "Conditioned stimulus", whyWrong: "The meal is not a signal paired with another stimulus."}
    - {text: "Conditioned reinforcer", whyWrong: "Food is unconditioned, and this meal follows no target response."}
    - {text: "Disruptor", correct: true}
  rationale: "Prefeeding challenges responding in both components equally so that their resistance to change can be compared."
- id: bcba-b22-q08
  level: recall
  stem: "In behavioral momentum theory, what chiefly determines how persistent a response is?"
  options:
    - {text: "The overall rate of reinforcement in its context", correct: true}
    - {text: "The rate of the response during baseline", whyWrong: "That corresponds to velocity, which is separate from mass."}
    - {text: "The share of reinforcers that the response earns", whyWrong: "That relation governs response rate and allocation."}
    - {text: "The physical effort that the response takes", whyWrong: "Effort affects choice, but it is not what the metaphor means by mass."}
  rationale: "Persistence is attributed to the stimulus-reinforcer relation, which includes every reinforcer delivered in the setting."
