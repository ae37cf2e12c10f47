- id: rbt-a5-q01
  level: apply
  stem: "Which session note is observable and measurable?"
  options:
    - {text: "Calliope tore two worksheets in half", correct: true}
    - {text: "Calliope was defiant on three occasions", whyWrong: "The number does not help, since observers must still judge what “defiant” means."}
    - {text: "Calliope felt overwhelmed for ten minutes", whyWrong: "A feeling cannot be timed by an observer; what she did in those minutes could."}
    - {text: "Calliope tried twice to annoy her tutor", whyWrong: "That guesses at her purpose and names no action."}
  rationale: "Tearing can be seen and counted with no guess about feelings or motives."

- id: rbt-a5-q02
  level: apply
  stem: "Which definition of hitting would two observers be most likely to score alike?"
  options:
    - {text: "Hand contacts another person with intent to cause harm", whyWrong: "Intent cannot be seen, so each observer would have to guess."}
    - {text: "Hand contacts another person’s body from 6 or more inches away", correct: true}
    - {text: "Hand contacts another person harder than is appropriate", whyWrong: "Observers will differ over how hard is appropriate."}
    - {text: "Hand contacts another person during an angry outburst", whyWrong: "That makes scoring depend on a judgment about emotion."}
  rationale: "Contact and distance are physical features that both observers can see."

- id: rbt-a5-q03
  level: apply
  stem: "A supervisor asks for the topography of a client’s self-injury. Which answer gives it?"
  options:
    - {text: "“He does it to get out of chores.”", whyWrong: "That is a statement about function."}
    - {text: "“He does it about four times an hour.”", whyWrong: "That reports rate and leaves the form unknown."}
    - {text: "“He presses his teeth into his left wrist.”", correct: true}
    - {text: "“He starts when the vacuum comes on.”", whyWrong: "That identifies an antecedent."}
  rationale: "Topography is the physical form of a response."

- id: rbt-a5-q04
  level: apply
  vignette: "At pickup, Idris’s mother says that he has been “so disrespectful” at home all week. The technician wants to pass useful information to the supervisor."
  stem: "Which question is most likely to produce an observable description?"
  options:
    - {text: "“Why do you think he is acting this way?”", whyWrong: "That invites a theory about causes before anyone knows what the behavior is."}
    - {text: "“How does he seem to feel at those times?”", whyWrong: "That asks her to infer an emotion."}
    - {text: "“How disrespectful is he, from one to ten?”", whyWrong: "That attaches a number to the same undefined label."}
    - {text: "“What does he say or do at those times?”", correct: true}
  rationale: "Asking for words and actions turns a label into behavior that others could recognize."

- id: rbt-a5-q05
  level: apply
  vignette: "A plan defines elopement as moving more than 10 feet from the supervising adult without permission. At the park, Wren asks to go to the slide, is told yes, and runs 30 feet to it. Later she screams and runs 5 feet away. Later still she strolls 20 feet away to look at a dog, saying nothing."
  stem: "Which events should be scored as elopement?"
  options:
    - {text: "The run after she screamed", whyWrong: "It looked like a problem, but 5 feet falls short of the defined distance."}
    - {text: "Both of the times that she ran", whyWrong: "The definition does not mention speed; one run was permitted and the other too short."}
    - {text: "The stroll toward the dog", correct: true}
    - {text: "The slide run and the stroll", whyWrong: "Both were far enough, but she had permission to go to the slide."}
  rationale: "Just the stroll meets both parts of the definition: more than 10 feet, and no permission."

- id: rbt-a5-q06
  level: apply
  stem: "Which goal passes the dead man’s test?"
  options:
    - {text: "Places finished work in the teacher’s tray", correct: true}
    - {text: "Stays silent during the morning meeting", whyWrong: "Silence takes no action, so a dead man could meet this goal."}
    - {text: "Refrains from touching classmates", whyWrong: "This names the absence of a behavior."}
    - {text: "Gets wheeled to the lunchroom", whyWrong: "This is something done to the person."}
  rationale: "Putting work in a tray is an action that takes a living person to perform."

- id: rbt-a5-q07
  level: analyze
  vignette: "Two technicians time the same crying, defined as “tears with sobbing audible from 10 feet.” Lazlo sobs, is quiet for 20 seconds, then sobs again. One technician records a single long episode and the other records two short ones."
  stem: "What does the definition lack?"
  options:
    - {text: "A description of the behavior’s form", whyWrong: "Tears and sobbing already describe the form, and both observers recognized it."}
    - {text: "A rule for when an episode ends", correct: true}
    - {text: "A statement of the behavior’s function", whyWrong: "Knowing why he cries would not settle whether a pause splits an episode."}
    - {text: "A threshold for how loud it must be", whyWrong: "Audible from 10 feet already sets one."}
  rationale: "The observers differ over how long a pause must last to close an episode. An offset criterion would settle that."

- id: rbt-a5-q08
  level: apply
  stem: "Which note describes the environment objectively?"
  options:
    - {text: "The kitchen was overstimulating at lunchtime", whyWrong: "That infers an effect on the client instead of saying what was present."}
    - {text: "Nine people were in the kitchen with a blender running", correct: true}
    - {text: "Too many people were crowding the kitchen", whyWrong: "“Too many” is a judgment; a head count could be checked."}
    - {text: "The mood in the kitchen was tense for ten minutes", whyWrong: "Mood is an impression, even with a time attached."}
  rationale: "A head count and a named sound are facts that another observer could confirm."

- id: rbt-a5-q09
  level: apply
  vignette: "A technician drafts this note: “When the tablet was removed, Marisol lay on the floor for 3 minutes. She kicked the door twice. She was hoping to get the tablet back. Her aunt then left the room.”"
  stem: "Which part of the note is an inference?"
  options:
    - {text: "“was hoping to get the tablet back”", correct: true}
    - {text: "“lay on the floor for 3 minutes”", whyWrong: "Her position and the time can both be observed."}
    - {text: "“when the tablet was removed”", whyWrong: "This is an antecedent event that anyone present could see."}
    - {text: "“her aunt then left the room”", whyWrong: "Another person’s action is an observable part of the environment."}
  rationale: "Hoping cannot be seen or heard. The sentence is a guess about function presented as fact."

- id: rbt-a5-q10
  level: recall
  stem: "What is the main purpose of an operational definition?"
  options:
    - {text: "To explain why a behavior keeps occurring", whyWrong: "Explaining behavior is the job of a functional assessment."}
    - {text: "To set the level at which a goal has been met", whyWrong: "That is a mastery criterion."}
    - {text: "To tell staff how to respond to a behavior", whyWrong: "Responses are laid out in the intervention plan."}
    - {text: "To let observers score a behavior alike", correct: true}
  rationale: "A definition fixes what does and does not count, so the data mean the same thing whoever collects them."

- id: rbt-a5-q11
  level: apply
  vignette: "Property destruction is defined for Osric as “tearing or breaking items.” Today he scribbles on a wall with a marker, which he has never done before. Nothing is torn or broken."
  stem: "How should the technician record it?"
  options:
    - {text: "Add it to the tally, as it damaged property", whyWrong: "The everyday meaning of the label does not override the written definition."}
    - {text: "Add it to the definition, then tally it", whyWrong: "Changing a definition is the supervisor’s decision."}
    - {text: "Describe it in a note, outside the tally", correct: true}
    - {text: "Leave it out of both the tally and the notes", whyWrong: "A new behavior of this kind is something the team needs to hear about."}
  rationale: "Scribbling does not meet the definition, so it stays out of the count, but it should be described for the supervisor."

- id: rbt-a5-q12
  level: apply
  vignette: "An older adult in a care home is described in her chart as “withdrawn.” The team wants a measure that will show whether a new activity program helps."
  stem: "Which of these is stated in measurable terms?"
  options:
    - {text: "Level of interest in the people around her", whyWrong: "Interest is inferred, and no action is named that could be counted."}
    - {text: "Number of times that she feels like joining in", whyWrong: "An observer cannot count what she feels like doing."}
    - {text: "Hours spent in a sociable frame of mind", whyWrong: "A frame of mind has no visible start or end to time."}
    - {text: "Minutes spent in the lounge with others", correct: true}
  rationale: "Where she is and for how long can be observed and timed by anyone on the staff."

- id: rbt-a5-q13
  level: analyze
  vignette: "To get more crackers, Bao sometimes points to the box, sometimes signs “cracker” and sometimes bangs the table. Each of these has brought him crackers in the past."
  stem: "How are these three responses best described?"
  options:
    - {text: "The same topography with different functions", whyWrong: "That would be one movement, such as banging, that sometimes brings food and sometimes a break."}
    - {text: "Different topographies with the same function", correct: true}
    - {text: "Different topographies and different functions", whyWrong: "The movements do differ, but each one produces crackers."}
    - {text: "The same topography and the same function", whyWrong: "They share an outcome, but they look nothing alike."}
  rationale: "The three responses differ in form and produce the same consequence."

- id: rbt-a5-q14
  level: analyze
  vignette: "A definition reads: “Throwing: releasing an object so that it travels at least 2 feet through the air.” Following it exactly, a new technician tallies 25 throws while the client plays catch in gym class."
  stem: "What would most improve the definition?"
  options:
    - {text: "Wording about the client’s intent", whyWrong: "Intent cannot be observed, so it would make scoring less objective."}
    - {text: "A longer minimum distance", whyWrong: "A ball in a game of catch would still travel far enough to count."}
    - {text: "Non-examples that set its boundaries", correct: true}
    - {text: "A rule for timing each throw", whyWrong: "How long a throw lasts would not separate play from the behavior of concern."}
  rationale: "The definition is objective but incomplete. It needs to exclude throwing that is part of a game or task."

- id: rbt-a5-q15
  level: apply
  vignette: "In a store, Temperance screams and her grandfather puts a candy bar in her hand. The technician needs to write down what followed the scream."
  stem: "Which entry is objective?"
  options:
    - {text: "Grandfather handed her candy", correct: true}
    - {text: "Grandfather gave in to her demands", whyWrong: "“Gave in” passes judgment and does not say what he did."}
    - {text: "Grandfather reinforced her screaming", whyWrong: "That claims an effect on future behavior, which one event cannot show."}
    - {text: "Grandfather got embarrassed by her", whyWrong: "That guesses at his feelings and omits the candy."}
  rationale: "Events around a behavior are described the same way as the behavior: by what could be seen or heard."
