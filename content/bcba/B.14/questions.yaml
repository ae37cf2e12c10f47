- id: bcba-b14-q01
  level: apply
  vignette: "Eulalia was taught to wipe the café’s tables with circular strokes. With no further teaching, she begins to clean the same tables with long side-to-side strokes, and sometimes by sweeping crumbs into her hand."
  stem: "What do the new methods illustrate?"
  options:
    - {text: "Response generalization", correct: true}
    - {text: "Stimulus generalization", whyWrong: "That would be using the circular strokes on counters or in another café."}
    - {text: "Response maintenance", whyWrong: "That would be continuing the taught strokes as time passed."}
    - {text: "Stimulus discrimination", whyWrong: "That would be wiping some tables and not others according to a cue."}
  rationale: "Untrained forms with the same effect appeared in the same situation."
- id: bcba-b14-q02
  level: analyze
  vignette: "Radomir learned to state his address when asked “What is your address?” In a probe, the same teacher asks “What’s your home address?” and “Can I have your address?” He gives his usual answer to both."
  stem: "What does the probe show?"
  options:
    - {text: "Response generalization", whyWrong: "The wording that varied was the teacher’s, and his own response stayed the same."}
    - {text: "Conditional discrimination", whyWrong: "He would need to give different answers depending on a second cue."}
    - {text: "Stimulus generalization", correct: true}
    - {text: "Faulty stimulus control", whyWrong: "Giving his address is correct for both of the new questions."}
  rationale: "The questions are antecedents. New but similar stimuli evoked the trained response."
- id: bcba-b14-q03
  level: analyze
  stem: "Chiamaka was taught to say “Hello” to her tutor at the clinic. Which untrained event shows stimulus and response generalization together?"
  options:
    - {text: "She says “Hello” to a cashier at the market", whyWrong: "The person and place are new, but the response is the trained one."}
    - {text: "She waves and says “Hi” to her tutor at the clinic", whyWrong: "The form is new, but the situation is the trained one."}
    - {text: "She says “Hello” to her tutor a month later", whyWrong: "Neither the form nor the situation is new, so this is maintenance."}
    - {text: "She says “Hey there” to a neighbor in the park", correct: true}
  rationale: "Both the antecedent conditions and the form of the greeting differ from what was taught."
- id: bcba-b14-q04
  level: analyze
  vignette: "Lorcan was taught to leave the building when a 3,000-hertz alarm sounds. The graph shows unprompted probes with alarms of other pitches, all of which he can hear. He is moving to an apartment whose alarm sounds at 500 hertz."
  figure: {type: bar, alt: "Percent of probes with an exit: 10 at 500 hertz, 30 at 1,000, 70 at 2,000, 100 at 3,000 and 80 at 4,000.", xLabel: "Alarm pitch (Hz)", yLabel: "Percent of probes with exit", yMax: 100, bars: [{label: "500", value: 10}, {label: "1,000", value: 30}, {label: "2,000", value: 70}, {label: "3,000", value: 100}, {label: "4,000", value: 80}]}
  stem: "Which conclusion do the data support?"
  options:
    - {text: "Stimulus generalization is too narrow to cover the new alarm", correct: true}
    - {text: "Response generalization is too narrow to cover the new alarm", whyWrong: "The probes varied the sound, and no new way of leaving is needed."}
    - {text: "Pitch has little control over whether he leaves", whyWrong: "That would give a flat gradient, and this one runs from 10% to 100%."}
    - {text: "The trained skill has failed to maintain", whyWrong: "He still leaves on every probe at the trained pitch."}
  rationale: "Responding falls as the pitch departs from the trained one, and it is rare at 500 hertz. That alarm needs direct teaching."
- id: bcba-b14-q05
  level: apply
  vignette: "After learning to put paper in the office shredder bin, which is tall and gray, Anouk also drops paper into the tall gray umbrella stand and a tall gray mail tub."
  stem: "Which step fits this problem best?"
  options:
    - {text: "Teach with shredder bins in several more colors and sizes", whyWrong: "More positive examples would widen a class that is already too wide."}
    - {text: "Teach several ways of putting paper into the bin", whyWrong: "Varying the response does nothing about which container evokes it."}
    - {text: "Thin the reinforcement for using the correct bin", whyWrong: "Thinning supports maintenance and teaches no difference between containers."}
    - {text: "Teach with the bin beside similar containers that are wrong", correct: true}
  rationale: "This is overgeneralization, which is corrected by discrimination training with close non-examples."
- id: bcba-b14-q06
  level: apply
  vignette: "Teo mastered zipping his jacket at school but did not do it at home. His mother then used the school’s prompts and reinforcers for a week, and he now zips it at home. The progress report says that the skill “generalized to the home.”"
  stem: "How should the supervisor correct the report?"
  options:
    - {text: "The result is response generalization", whyWrong: "He zips in the same way as before, so no new form has appeared."}
    - {text: "The skill was directly taught at home", correct: true}
    - {text: "The result is maintenance of the skill", whyWrong: "Maintenance is continuing after teaching ends, and teaching at home has just occurred."}
    - {text: "The skill has overgeneralized to home", whyWrong: "Zipping at home is correct, and it did not spread there by itself."}
  rationale: "Generalization means performance under conditions where no training took place. Here it appeared only after prompting and reinforcement."
- id: bcba-b14-q07
  level: apply
  vignette: "A speech coach sounds a buzzer each time Henrike says “um” in rehearsal. “Um” declines. In the same rehearsals “er” and “uh,” which never produce the buzzer, decline as well."
  stem: "What does the decline in “er” and “uh” illustrate?"
  options:
    - {text: "Stimulus generalization", whyWrong: "That would be “um” itself declining in a new situation, such as a real speech."}
    - {text: "Behavioral contrast", whyWrong: "That would be “um” rising somewhere that has no buzzer."}
    - {text: "Response generalization", correct: true}
    - {text: "Stimulus discrimination", whyWrong: "That would be “um” declining with the coach and continuing with other listeners."}
  rationale: "A consequence applied to one form also changed similar forms that never contacted it, which is response generalization."
- id: bcba-b14-q08
  level: recall
  stem: "What does concept formation require?"
  options:
    - {text: "Discrimination within a class and generalization between classes", whyWrong: "This is reversed, and would mean treating two dogs differently but a dog and a cat alike."}
    - {text: "A spoken definition of the features that members share", whyWrong: "Young children and pigeons form concepts without stating any definition."}
    - {text: "Generalization within a class and discrimination between classes", correct: true}
    - {text: "Direct reinforcement with each member of the class", whyWrong: "A concept is shown by correct responses to members that were never trained."}
  rationale: "Having a concept means responding alike to its examples, including new ones, and differently to non-examples."
