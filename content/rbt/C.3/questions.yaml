- id: rbt-c3-q01
  level: recall
  stem: "In what order do the parts of a prompted discrete trial occur?"
  options:
    - {text: "Instruction, prompt, response, consequence", correct: true}
    - {text: "Instruction, response, prompt, consequence", whyWrong: "Help given after the response is a correction, not a prompt for that response."}
    - {text: "Prompt, response, instruction, consequence", whyWrong: "The response has to follow the instruction for the instruction to gain control."}
    - {text: "Instruction, prompt, consequence, response", whyWrong: "A consequence by definition comes after the response."}
  rationale: "The SD comes first, any help comes with or just after it, and the consequence follows the response."

- id: rbt-c3-q02
  level: apply
  vignette: "A technician says, “Show me waving,” and lifts Tancredi’s elbow slightly. He waves. She says, “That’s waving!” and gives him a toy."
  stem: "Which part of this trial is the SD?"
  options:
    - {text: "The words “That’s waving!”", whyWrong: "That is praise, delivered as part of the consequence."}
    - {text: "The lift of his elbow", whyWrong: "That is a prompt, which will be faded."}
    - {text: "The toy that she hands to him", whyWrong: "That is the reinforcer, which follows the response."}
    - {text: "The words “Show me waving”", correct: true}
  rationale: "The SD is the cue that should eventually bring about the response by itself."

- id: rbt-c3-q03
  level: apply
  vignette: "After reinforcing a correct answer, a technician takes about 3 seconds to mark her sheet and shuffle the cards. Then she gives the next instruction."
  stem: "What are those 3 seconds called?"
  options:
    - {text: "Response latency", whyWrong: "That runs from an instruction to the learner’s response."}
    - {text: "Intertrial interval", correct: true}
    - {text: "Time delay", whyWrong: "That is a wait between the instruction and a prompt."}
    - {text: "Interresponse time", whyWrong: "That runs from one of the learner’s responses to the next, taking in more than this pause."}
  rationale: "The short pause between one trial’s consequence and the next SD is the intertrial interval."

- id: rbt-c3-q04
  level: apply
  stem: "A beginning learner is being taught to pick out a cup from three objects. Which instruction is best?"
  options:
    - {text: "“Give me the cup.”", correct: true}
    - {text: "“Can you find the cup for me, please?”", whyWrong: "Extra words hide the key one, and the question form invites a yes or no."}
    - {text: "“Cup. The cup. Get the cup.”", whyWrong: "Repeating teaches the learner that the first cue can be ignored."}
    - {text: "“Get this one here.”", whyWrong: "It never names the object, so the word “cup” cannot gain control."}
  rationale: "A good SD for a new learner is brief, clear and given once."

- id: rbt-c3-q05
  level: apply
  vignette: "A technician has her cards laid out and is ready to start a trial. Oluwaseun is turned around in his chair, watching a truck outside."
  stem: "What should she do first?"
  options:
    - {text: "Present the SD", whyWrong: "He is facing away from the cards, so the trial would measure his distraction instead of his skill."}
    - {text: "Give a gestural prompt", whyWrong: "A prompt comes with or after the instruction, and he would not see her point."}
    - {text: "Get an attending response", correct: true}
    - {text: "Run an error correction", whyWrong: "No instruction has been given, so he has made no error to correct."}
  rationale: "A trial begins once the learner is attending, so that the SD can have an effect."

- id: rbt-c3-q06
  level: apply
  vignette: "Asked “What is it?” about a picture of a horse, Brigida says “cow.” Her program uses a standard error correction."
  stem: "What should the technician do next?"
  options:
    - {text: "Say “no” and wait for another guess", whyWrong: "More guessing lets her practice more errors."}
    - {text: "Say “good try” and give her the reinforcer", whyWrong: "That would reinforce calling a horse a cow."}
    - {text: "Ask again and say “horse” right away", correct: true}
    - {text: "Move on and drop that card for the day", whyWrong: "She would get no practice of the correct response."}
  rationale: "Error correction presents the SD again with enough help to get the right response in its presence."

- id: rbt-c3-q07
  level: apply
  vignette: "A technician asks, “What do you sleep in?” and at once says, “Bed.” Anatole repeats, “Bed.” She immediately asks the same question again and waits, giving no help."
  stem: "What is the second presentation called?"
  options:
    - {text: "Distractor trial", whyWrong: "That would be a different, already mastered task."}
    - {text: "Transfer trial", correct: true}
    - {text: "Cold probe", whyWrong: "That is the first try of a session, before any help has been given."}
    - {text: "Generalization probe", whyWrong: "That would use a new person, place or wording."}
  rationale: "Repeating the SD without the prompt gives a chance for control to pass from the prompt to the question."

- id: rbt-c3-q08
  level: apply
  vignette: "Shown a picture of a ball, Kerensa signs “cookie,” “music” and “ball” in quick succession, then reaches for the reinforcer."
  stem: "How should the technician treat this response?"
  options:
    - {text: "As an error, to be followed by correction", correct: true}
    - {text: "As correct, since she ended on the right sign", whyWrong: "Reinforcing it would strengthen running through all her signs."}
    - {text: "As prompted, since she needed three tries", whyWrong: "No help was given, so it cannot be scored as prompted."}
    - {text: "As no response, to be left off the sheet", whyWrong: "She did respond, and the pattern is important to record."}
  rationale: "This is scrolling. The picture did not control one right answer, so the string is not reinforced."

- id: rbt-c3-q09
  level: analyze
  vignette: "A technician says “Clap,” and Evangelos claps right away. She marks a plus on her sheet, straightens her papers and says “Stand up.” This is a new program, meant to be on continuous reinforcement."
  stem: "Which part of the trial did she leave out?"
  options:
    - {text: "The prompt", whyWrong: "He responded correctly by himself, so none was needed."}
    - {text: "The intertrial interval", whyWrong: "Marking the sheet and straightening up filled that pause."}
    - {text: "The instruction", whyWrong: "“Clap” was the instruction."}
    - {text: "The consequence", correct: true}
  rationale: "A plus on a data sheet does nothing for the learner. His correct response needed a reinforcer."

- id: rbt-c3-q10
  level: analyze
  figure: {type: table, alt: "Six trials. Trials 1 to 3 ask for red, and the learner touches red. Trial 4 asks for blue and he touches red. Trial 5 asks for red and he touches red. Trial 6 asks for blue and he touches red.", title: "Colors (positions shuffled)", columns: ["Trial", "Asked for", "Touched"], rows: [["1", "Red", "Red"], ["2", "Red", "Red"], ["3", "Red", "Red"], ["4", "Blue", "Red"], ["5", "Red", "Red"], ["6", "Blue", "Red"]]}
  stem: "A coworker notes that the learner was right on all four “red” trials and wants to score that word as learned. What do the data support?"
  options:
    - {text: "The word “red” controls his choice, but “blue” does not", whyWrong: "He touches red after both words, so his correct trials would look the same if he were not listening at all."}
    - {text: "Neither color word has been shown to control his choice", correct: true}
    - {text: "The position of the cards controls his choice", whyWrong: "The positions were shuffled, and he followed the red card."}
    - {text: "Both words control his choice until he gets tired", whyWrong: "He never touched blue, and he was right again on trial 5, after his first error."}
  rationale: "Correct answers in massed trials can come from repeating one choice. A word has control when the choice changes with the word, and his never did."

- id: rbt-c3-q11
  level: apply
  vignette: "While teaching Solveig two new sight words, a technician mixes in quick tasks that Solveig does easily, such as “Touch your nose” and “What’s your name?”"
  stem: "What is this practice called?"
  options:
    - {text: "Task interspersal", correct: true}
    - {text: "Massed trials", whyWrong: "That would repeat one sight word many times in a row."}
    - {text: "Task analysis", whyWrong: "That breaks a multi-step skill into its parts."}
    - {text: "Errorless teaching", whyWrong: "That prevents mistakes on the new words by prompting at once."}
  rationale: "Mastered tasks are placed among new targets to keep success and reinforcement frequent."

- id: rbt-c3-q12
  level: apply
  vignette: "A program says to score the learner’s first response on each trial. Told to touch the fork, Ambrose touches the plate. The technician repeats the instruction while pointing, and he touches the fork."
  stem: "How is this trial scored?"
  options:
    - {text: "Prompted", whyWrong: "The pointing came during the correction, after his first response."}
    - {text: "Independent", whyWrong: "He reached the fork with help, and after an error."}
    - {text: "No response", whyWrong: "Touching the plate was a response."}
    - {text: "Incorrect", correct: true}
  rationale: "The first response was an error. The correction is teaching and does not change the score."

- id: rbt-c3-q13
  level: apply
  vignette: "Between trials, a technician spends about 40 seconds writing notes and searching for the next cards. Thandiwe answers well when asked, but she has begun leaving her chair during these gaps."
  stem: "Which change is most likely to help?"
  options:
    - {text: "Shortening the delay before prompts", whyWrong: "She already answers well, so earlier help is not needed."}
    - {text: "Recording the data after the session", whyWrong: "That trims part of each gap at the cost of recording from memory."}
    - {text: "Shortening the intertrial interval", correct: true}
    - {text: "Interspersing more mastered tasks", whyWrong: "She leaves during the waits, not during the tasks."}
  rationale: "Long intertrial intervals invite off-task behavior. Being prepared keeps the pace brisk."

- id: rbt-c3-q14
  level: apply
  stem: "Which of these is discrete-trial teaching?"
  options:
    - {text: "Waiting for a reach toward the swing and then modeling “push”", whyWrong: "The learner’s interest starts this episode, as in incidental teaching."}
    - {text: "Guiding a learner through each step of washing a load of clothes", whyWrong: "Linking steps into one routine is chaining."}
    - {text: "Sharing a learner’s favorite toys and asking for nothing", whyWrong: "That is pairing, with no trials at all."}
    - {text: "Showing ten signs in turn and giving a token for each one named", correct: true}
  rationale: "The teacher starts repeated, separate trials, each with a cue, a response and a consequence."

- id: rbt-c3-q15
  level: apply
  vignette: "Ignacio now names a picture by himself on about half of trials and waits for help on the rest. His plan calls for differential reinforcement. He likes praise and loves his spinning top."
  stem: "How should the technician use the top?"
  options:
    - {text: "Save it for unprompted answers", correct: true}
    - {text: "Give it after each right answer, helped or not", whyWrong: "Waiting for help would then pay as well as answering."}
    - {text: "Give it after the answers that needed help", whyWrong: "That would pay more for waiting than for trying."}
    - {text: "Give it after each block of ten trials", whyWrong: "It would no longer depend on how he answered."}
  rationale: "Reserving the best reinforcer for independent responses makes answering alone more worthwhile than waiting."

- id: rbt-c3-q16
  level: recall
  stem: "Which limitation of discrete-trial teaching do programs most need to plan for?"
  options:
    - {text: "Learners get few chances to practice", whyWrong: "Many practice opportunities are its main strength."}
    - {text: "Skills may not carry over elsewhere", correct: true}
    - {text: "Responses are hard to define and score", whyWrong: "Separate trials make scoring simple."}
    - {text: "Teaching has to wait for the learner to initiate", whyWrong: "That is a limit of incidental teaching."}
  rationale: "Tightly structured cues and unrelated reinforcers differ from daily life, so generalization has to be programmed."
