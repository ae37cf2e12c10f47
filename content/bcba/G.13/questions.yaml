- id: bcba-g13-q01
  level: apply
  stem: "Which teaching arrangement is free-operant?"
  options:
    - {text: "A trainee stuffs envelopes from a large stack for five minutes", correct: true}
    - {text: "A child names each animal that an adult points to at the zoo", whyWrong: "The setting is natural, but each response must wait for the adult’s point."}
    - {text: "A batter swings at 30 balls pitched by a coach", whyWrong: "One swing is possible per pitch, so the coach controls the opportunities."}
    - {text: "A student spells words as a tutor dictates them", whyWrong: "The student cannot spell the next word until the tutor says it."}
  rationale: "A free operant can be repeated at the learner’s own pace, with no one presenting separate opportunities."
- id: bcba-g13-q02
  level: analyze
  vignette: "Two tutors present flashcards to Abenaa one at a time. She gives 12 correct answers per minute with one tutor and 6 with the other. With both, she answers within a second and makes no errors."
  stem: "What does the difference in rate most likely reflect?"
  options:
    - {text: "How fluent she is with each tutor’s cards", whyWrong: "Her latency and accuracy are the same with both."}
    - {text: "How reinforcing each tutor’s praise is", whyWrong: "Weaker reinforcement would show as slower or poorer answers, and hers do not differ."}
    - {text: "How quickly each tutor presents trials", correct: true}
    - {text: "How far the skill has generalized", whyWrong: "Errorless, prompt answers for both people show that it has generalized."}
  rationale: "In trial-based teaching the instructor sets the ceiling on rate. With equal latency and accuracy, the difference must lie in the time between trials."
- id: bcba-g13-q03
  level: apply
  vignette: "Lorcan can request 40 items when an adult holds one up and asks “What do you want?” At home he stands silently near things that are out of reach. His parents want him to ask on his own."
  stem: "Which arrangement best targets that goal?"
  options:
    - {text: "Run the same trials at home with his parents asking", whyWrong: "This would extend the skill to new people while leaving it dependent on the question."}
    - {text: "Let him make the first move near favorite toys", correct: true}
    - {text: "Teach 20 more item names in the current format", whyWrong: "He does not use the 40 he has unless someone asks."}
    - {text: "Time him naming pictures of his favorite things", whyWrong: "Faster naming is a tact skill and gives no practice at approaching someone to ask."}
  rationale: "His requests are controlled by the adult’s question. Initiation is taught by arranging motivation and letting the learner go first, as in incidental teaching."
- id: bcba-g13-q04
  level: analyze
  vignette: "Perpetua writes answers to addition facts with 100% accuracy but has been stuck at 22 digits a minute for three weeks. She can say the answers to the same facts at 70 a minute. When simply copying numerals, she writes 24 a minute."
  stem: "What should daily practice focus on next?"
  options:
    - {text: "Timed writing of numerals", correct: true}
    - {text: "Timed oral answers to facts", whyWrong: "At 70 a minute, recalling the facts is not what holds her back."}
    - {text: "Untimed trials on written facts", whyWrong: "Untimed trials build accuracy, which is already perfect."}
    - {text: "Longer timings on written facts", whyWrong: "She cannot answer faster than she can write, however long the timing."}
  rationale: "Her written answers are running at the limit of her handwriting speed. Building the slow component raises the ceiling on the composite skill."
- id: bcba-g13-q05
  level: apply
  stem: "A typist reaches 50 words a minute in 1-minute timings but averages 28 in 10-minute timings on the same day, in the same quiet room. Which outcome of fluency is lacking?"
  options:
    - {text: "Retention", whyWrong: "That is tested after a period without practice, and these timings were on one day."}
    - {text: "Stability", whyWrong: "That is tested by adding distraction, and the room stayed quiet."}
    - {text: "Application", whyWrong: "That is tested by using the skill within a more complex task, and the task did not change."}
    - {text: "Endurance", correct: true}
  rationale: "The only thing that changed was the length of the timing. Holding a rate over longer periods is endurance."
- id: bcba-g13-q06
  level: apply
  vignette: "After each trial, a technician spends about 20 seconds entering data and finding the next cards. Zainab responds well once a trial begins, but she wanders off during the gaps. She completes few trials per session."
  stem: "Which change should the analyst make first?"
  options:
    - {text: "Lengthen the response interval", whyWrong: "She answers well once a trial starts and does not need more time to respond."}
    - {text: "Shorten the intertrial interval", correct: true}
    - {text: "Use a more intrusive prompt", whyWrong: "Prompts address errors within trials, and her trouble comes between them."}
    - {text: "Replace the targets with easier ones", whyWrong: "She leaves when nothing is happening, and not when work is presented."}
  rationale: "The wandering occurs in long, empty pauses. Brisk pacing tends to reduce off-task behavior and adds learning opportunities."
- id: bcba-g13-q07
  level: apply
  stem: "Which goal is the best match for discrete-trial teaching?"
  options:
    - {text: "Reading a familiar passage aloud at a faster pace", whyWrong: "Speed is built in uninterrupted timings, which trials would break up."}
    - {text: "Playing alone with blocks for longer stretches", whyWrong: "Sustained play is ongoing behavior with no need for a teacher’s cue."}
    - {text: "Starting more conversations during lunch breaks", whyWrong: "If a teacher cues each attempt, the learner is no longer the one initiating."}
    - {text: "Telling apart two similar medication labels", correct: true}
  rationale: "Discrete trials offer repeated, controlled presentations with immediate feedback, which is what a new and fine discrimination needs."
- id: bcba-g13-q08
  level: analyze
  stem: "A student’s aim is 60 words a minute. In each 1-minute timing he reads the 30 words on his sheet correctly and then waits for the beep. His chart is flat at 30. What should change?"
  options:
    - {text: "The reinforcer for beating his score", whyWrong: "He has no way to beat 30, whatever is offered."}
    - {text: "The difficulty of the words", whyWrong: "He reads all of them correctly with time to spare."}
    - {text: "The number of words available", correct: true}
    - {text: "The level of the aim", whyWrong: "His true rate has not been measured, so there is no basis for lowering the aim."}
  rationale: "The materials impose a ceiling. A free-operant timing needs more items than the learner can finish."
- id: bcba-g13-q09
  level: apply
  vignette: "Tupaq reaches toward a shelf and says “car.” His teacher, who placed the cars there earlier, asks “Which one?” He says “blue car,” and she hands it to him."
  stem: "Which procedure is she using?"
  options:
    - {text: "Incidental teaching", correct: true}
    - {text: "Discrete-trial teaching", whyWrong: "She would have started the exchange herself, with a target and timing that she chose."}
    - {text: "Interrupted chain procedure", whyWrong: "He was not partway through a routine that needed a missing item."}
    - {text: "Precision teaching", whyWrong: "No timed practice or charting of rate is involved."}
  rationale: "The child initiates in an arranged environment, the adult asks for elaboration, and the item itself is the reinforcer."
