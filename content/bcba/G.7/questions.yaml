- id: bcba-g7-q01
  level: apply
  vignette: "Ezekiel is starting to learn to zip his coat and can do none of it yet. In other programs, he repeats an error many times once he has made it, and corrections often lead to crying. He is comfortable with hand-over-hand help."
  stem: "Which approach is the best fit?"
  options:
    - {text: "Least-to-most prompting", whyWrong: "Each trial would open with an unaided attempt, producing the errors that he tends to repeat."}
    - {text: "Most-to-least prompting", correct: true}
    - {text: "No-no prompting", whyWrong: "This allows two errors with feedback before help arrives, and corrections upset him."}
    - {text: "Trial-and-error teaching", whyWrong: "With no part of the skill in place, he would seldom reach reinforcement."}
  rationale: "A brand-new skill, persistent errors and distress at correction all favor starting with full help and reducing it."
- id: bcba-g7-q02
  level: apply
  vignette: "After a stroke, Mr. Vasquez-Lind can do most of his shaving routine, though the step he forgets differs from day to day. He uses an electric razor and takes mistakes calmly. Sometimes a gesture gets him going again, and sometimes he needs a demonstration."
  stem: "How should his aide prompt?"
  options:
    - {text: "Most-to-least prompting", whyWrong: "He would start with heavy help on many steps that he can already do."}
    - {text: "Simultaneous prompting", whyWrong: "Immediate help on every step gives him no chance to show which ones he remembers."}
    - {text: "Graduated guidance", whyWrong: "That adjusts physical help, and he needs nothing beyond a gesture or a model."}
    - {text: "Least-to-most prompting", correct: true}
  rationale: "Least-to-most prompting suits a partly intact skill when errors are harmless. It supplies help only where he needs it that day."
- id: bcba-g7-q03
  level: analyze
  vignette: "Halima confuses the letters E and F. When a red dot was placed above the E, she chose correctly every time, but she fell to chance whenever the dot was finally faded out. A pointing prompt had the same result."
  stem: "Which prompt is most likely to lead to a lasting discrimination?"
  options:
    - {text: "Making the E’s bottom bar extra bold", correct: true}
    - {text: "Thickening the upright line of the E", whyWrong: "This alters the letter itself, but on a feature that F shares."}
    - {text: "Placing the E closer to her hand", whyWrong: "Position is one more cue that she can follow without looking at the letters."}
    - {text: "Putting a blue frame around the E", whyWrong: "A frame is another added cue, like the dot that failed to transfer."}
  rationale: "Added cues have been controlling her choices. A within-stimulus prompt on the distinguishing feature draws attention to what will remain after fading."
- id: bcba-g7-q04
  level: apply
  stem: "A trainee is learning which of five keys opens the stockroom. Which form of help is a stimulus prompt?"
  options:
    - {text: "Telling her to try the square one", whyWrong: "A spoken hint is a verbal response prompt and leaves the keys unchanged."}
    - {text: "Showing her by opening the door first", whyWrong: "A demonstration is a model, one of the response prompts."}
    - {text: "Wrapping the correct key in yellow tape", correct: true}
    - {text: "Saying “That’s it” once she picks correctly", whyWrong: "This comes after the response, so it is a consequence."}
  rationale: "A stimulus prompt alters the task materials so that the correct one stands out."
- id: bcba-g7-q05
  level: analyze
  vignette: "Before teaching Radek to operate a label printer, an analyst probes how he responds to different kinds of help on similar tasks. She will use a single prompt with a time delay."
  figure: {type: bar, alt: "Percent correct after each prompt: spoken 20, gesture 50, model 100, physical 100.", xLabel: "Prompt", yLabel: "Percent correct", yMax: 100, bars: [{label: "Spoken", value: 20}, {label: "Gesture", value: 50}, {label: "Model", value: 100}, {label: "Physical", value: 100}]}
  stem: "Which should serve as the controlling prompt?"
  options:
    - {text: "Model prompt", correct: true}
    - {text: "Physical prompt", whyWrong: "It is just as reliable as the model, but more intrusive than he needs."}
    - {text: "Gestural prompt", whyWrong: "It worked on half of the probes, so many prompted trials would end in errors."}
    - {text: "Verbal prompt", whyWrong: "It is the least intrusive, but it failed on four of every five probes."}
  rationale: "Choose the least intrusive prompt that reliably produces the response. Two prompts reached 100%, and the model is the milder."
- id: bcba-g7-q06
  level: analyze
  vignette: "A most-to-least protocol requires three sessions at each of five prompt levels. Oksana is on the second level for wiping tables and has made no errors. Her mother mentions that she has begun wiping the table at home unaided."
  stem: "What should the analyst add to the protocol?"
  options:
    - {text: "A sixth prompt level, to make the fading steps smaller", whyWrong: "Smaller steps help when errors appear during fading, and she has made none."}
    - {text: "Physical guidance at home, to keep the settings consistent", whyWrong: "This would add help to a performance that is already independent."}
    - {text: "A fourth session at each level, to confirm that she is stable", whyWrong: "This would prolong help that she may no longer need."}
    - {text: "Periodic trials with no prompt, to see if levels can be skipped", correct: true}
  rationale: "Most-to-least prompting gives no chance to show independence until the end. Unprompted probes reveal when a learner is ahead of the protocol."
- id: bcba-g7-q07
  level: apply
  stem: "Jericho reads well but repeats spoken prompts whole, answering “How old are you?” with “Say nine.” Which prompt is best for teaching him to answer questions aloud?"
  options:
    - {text: "Echoic prompt", whyWrong: "A spoken model is what he already repeats whole."}
    - {text: "Textual prompt", correct: true}
    - {text: "Physical prompt", whyWrong: "Touch cannot tell him which words to say."}
    - {text: "Positional prompt", whyWrong: "Moving an item closer helps with a selection, and a spoken answer has no array."}
  rationale: "A prompt should use a skill the learner has. Text evokes the exact answer and gives him no extra speech to repeat."
- id: bcba-g7-q08
  level: apply
  stem: "A least-to-most hierarchy runs independent, gesture, model, physical. The learner does nothing after the instruction, and nothing for five seconds after a gesture. What comes next?"
  options:
    - {text: "Demonstrate the response", correct: true}
    - {text: "Repeat the gesture", whyWrong: "That level has just failed, and repeating it teaches waiting through prompts."}
    - {text: "Guide the learner’s hands", whyWrong: "This skips a less intrusive level that might be enough."}
    - {text: "End the trial", whyWrong: "In this system, help increases within the trial until the response occurs."}
  rationale: "When the response interval passes at one level, the instructor moves to the next level in the same trial, which here is the model."
- id: bcba-g7-q09
  level: apply
  stem: "A report says that an errorless program is working because the learner has been “100% correct, with or without prompts,” for a month. Which measure would best test that claim?"
  options:
    - {text: "Percentage of trials that ended in an error", whyWrong: "Errors are already known to be zero, as they would be if every trial were fully prompted."}
    - {text: "Number of trials completed in each session", whyWrong: "This shows how much teaching occurred and not what was learned."}
    - {text: "Percentage of trials correct before any help is given", correct: true}
    - {text: "Number of reinforcers earned in each session", whyWrong: "Prompted responses can earn reinforcers too, so the count hides the same problem."}
  rationale: "Errorless procedures guarantee high combined accuracy. Learning shows only in independent responses."
