- id: bcba-b6-q01
  level: apply
  vignette: "When the cafeteria gets loud, Eitan presses his palms over his ears, which muffles the noise. Staff and students carry on as usual. He does this more and more."
  stem: "Which contingency maintains the behavior?"
  options:
    - {text: "Automatic negative reinforcement", correct: true}
    - {text: "Automatic positive reinforcement", whyWrong: "That would produce stimulation, and his hands reduce it."}
    - {text: "Social negative reinforcement", whyWrong: "That would need someone to quiet the room or lead him out."}
    - {text: "Social positive reinforcement", whyWrong: "People are present, but nobody responds to him."}
  rationale: "The response itself reduces the noise, with no action by anyone else."
- id: bcba-b6-q02
  level: apply
  vignette: "When Mrs. Villaseñor’s back itches, she taps her shoulder and an aide scratches the spot until the itch is gone. She taps only when it itches, and she has come to do so reliably."
  stem: "Which contingency maintains the tapping?"
  options:
    - {text: "Automatic negative reinforcement", whyWrong: "The relief is bodily, but tapping would not end the itch without the aide."}
    - {text: "Social positive reinforcement", whyWrong: "If contact with the aide were the reinforcer, she would also tap when nothing itched."}
    - {text: "Automatic positive reinforcement", whyWrong: "The feel of tapping is always available, yet she taps only during an itch."}
    - {text: "Social negative reinforcement", correct: true}
  rationale: "Another person’s action removes the aversive stimulation. A sensory result is not automatic when someone else produces it."
- id: bcba-b6-q03
  level: apply
  stem: "Each behavior becomes less frequent. Which case shows automatic punishment?"
  options:
    - {text: "A cook drops a pan during service, and the chef glares at him", whyWrong: "The glare is delivered by another person."}
    - {text: "A cook rubs his eyes after cutting chilies, and they sting", correct: true}
    - {text: "A cook flips the switch of a broken fan, and nothing happens", whyWrong: "A response that no longer produces its reinforcer is on extinction."}
    - {text: "A cook comes in late, and his share of tips is cut", whyWrong: "Someone has to dock the tips, so the loss is socially mediated."}
  rationale: "The sting follows directly from the response, with nobody delivering it."
- id: bcba-b6-q04
  level: apply
  vignette: "Zuleika’s finger flicking occurred in every condition of a functional analysis. The analyst then ran a series of sessions in which she was alone and watched by camera."
  figure: {type: line, alt: "Responses per minute over ten alone sessions: 7, 8, 6, 8, 7, 7, 8, 7, 8, 7.", xLabel: "Sessions", yLabel: "Responses per minute", yMax: 10, panels: [{phases: [{label: "Alone", values: [7, 8, 6, 8, 7, 7, 8, 7, 8, 7]}]}]}
  stem: "Which interpretation fits the graph best?"
  options:
    - {text: "The behavior is in an extinction burst", whyWrong: "A burst is a temporary rise followed by a decline, and this path is flat."}
    - {text: "The behavior is maintained by escape from tasks", whyWrong: "There are no demands to escape in these sessions, yet it continues."}
    - {text: "The behavior produces its own reinforcer", correct: true}
    - {text: "The behavior is maintained by adult attention", whyWrong: "With no attention for ten sessions, some decline would be expected."}
  rationale: "Steady responding over repeated sessions without social consequences points to automatic reinforcement."
- id: bcba-b6-q05
  level: apply
  vignette: "Assessment shows that Corwin’s loud tapping on his desk is maintained by the sound that it makes. His teacher proposes that everyone ignore the tapping “to put it on extinction.”"
  stem: "What should the analyst expect from this plan?"
  options:
    - {text: "Tapping will rise briefly and then fade away", whyWrong: "That is the course of extinction, which would need the sound to stop."}
    - {text: "Tapping will go on at about the same rate", correct: true}
    - {text: "Tapping will fall slowly with no burst", whyWrong: "Any decline would require a change in the reinforcer or its value."}
    - {text: "Tapping will shift to times when he is alone", whyWrong: "That might follow punishment by the teacher, but ignoring adds no penalty."}
  rationale: "Ignoring withholds attention, which is not the maintaining reinforcer. Every tap still makes its sound."
- id: bcba-b6-q06
  level: analyze
  vignette: "A father sings “doo-doo-doo” while feeding and cuddling his baby. Later, a monitor records the baby alone in her crib, making sounds that grow closer to his over several nights. Nobody comes in or responds."
  stem: "What most plausibly shapes the sounds in the crib?"
  options:
    - {text: "Delayed social reinforcement from the father", whyWrong: "His cuddling does not depend on what she does in the crib."}
    - {text: "Respondent elicitation by the crib", whyWrong: "Gradual movement toward a target form is selection by consequences, and the crib was not paired with the song."}
    - {text: "Automatic reinforcement by a learned reinforcer", correct: true}
    - {text: "Echoic control by the father’s spoken model", whyWrong: "An echoic closely follows its model, and he is not there."}
  rationale: "His sounds were paired with food and comfort. Producing similar sounds now reinforces her vocalizing directly."
- id: bcba-b6-q07
  level: apply
  vignette: "Leocadia rocks back and forth in her chair. A new technician calls it “obviously sensory.” Records show that she rocks when staff are nearby and busy, stops once they talk to her, and almost never rocks when alone."
  stem: "Which contingency do the records suggest?"
  options:
    - {text: "Automatic positive reinforcement", whyWrong: "The form looks self-stimulatory, but such behavior would continue when she is alone."}
    - {text: "Social negative reinforcement", whyWrong: "Staff approach after she rocks, and they remove nothing."}
    - {text: "Automatic negative reinforcement", whyWrong: "Relief from discomfort would not depend on whether staff are nearby and busy."}
    - {text: "Social positive reinforcement", correct: true}
  rationale: "Rocking occurs when attention is available but withheld, and ends when it arrives. Form does not reveal function."
- id: bcba-b6-q08
  level: recall
  stem: "What makes a contingency “automatic”?"
  options:
    - {text: "The consequence needs no action by another person", correct: true}
    - {text: "The response occurs without the person’s awareness", whyWrong: "Awareness is irrelevant; a pianist practicing alone knows just what she is doing."}
    - {text: "The response is elicited by a prior stimulus", whyWrong: "That describes a reflex, while automatic contingencies act on operants."}
    - {text: "The consequence is effective without any prior learning", whyWrong: "That defines an unconditioned consequence, and automatic ones can be learned."}
  rationale: "The word refers only to how the consequence comes about: directly from the response."
