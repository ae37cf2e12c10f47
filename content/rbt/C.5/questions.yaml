- id: rbt-c5-q01
  level: apply
  vignette: "A technician puts Leander’s arms into his jacket, joins the zipper and pulls it most of the way up. She teaches him to pull it the last inch, and then they go outside. Next week he will take over the step before that too."
  stem: "Which procedure is this?"
  options:
    - {text: "Forward chaining", whyWrong: "Teaching would begin with putting an arm into the jacket."}
    - {text: "Total-task chaining", whyWrong: "Leander would attempt each step each time."}
    - {text: "Backward chaining", correct: true}
    - {text: "Stimulus fading", whyWrong: "Some feature of the jacket, such as a large zipper tab, would be gradually reduced."}
  rationale: "The final step is taught first, and earlier steps are added one at a time."

- id: rbt-c5-q02
  level: apply
  vignette: "Ottavia is learning to make coffee. For now she is taught just to put in the filter, and the technician does the rest. Once she masters that, she will put in the filter and add the grounds."
  stem: "Which procedure is this?"
  options:
    - {text: "Backward chaining", whyWrong: "She would start by learning the last step, such as pouring the coffee."}
    - {text: "Total-task chaining", whyWrong: "She would be taught the whole routine from the first day."}
    - {text: "Forward chaining", correct: true}
    - {text: "Shaping", whyWrong: "That refines one response instead of adding new steps after it."}
  rationale: "Teaching starts with the first step and adds later ones in order."

- id: rbt-c5-q03
  level: apply
  vignette: "Each day, Jamshid works through all nine steps of cleaning the break room. His job coach helps on whichever steps he gets stuck on, and she fades that help over time."
  stem: "Which procedure is this?"
  options:
    - {text: "Forward chaining", whyWrong: "He would be taught step 1 alone until he had mastered it."}
    - {text: "Backward chaining", whyWrong: "The coach would do the first eight steps and teach the ninth."}
    - {text: "Incidental teaching", whyWrong: "Episodes would begin with his showing interest in something that he wants."}
    - {text: "Total-task chaining", correct: true}
  rationale: "Every step is taught on every attempt, with prompts as needed."

- id: rbt-c5-q04
  level: apply
  stem: "Before any teaching begins, a supervisor rides the bus herself and writes down 14 things that a rider does, in order. What has she produced?"
  options:
    - {text: "Functional analysis", whyWrong: "That is an experiment on why a behavior occurs."}
    - {text: "Task analysis", correct: true}
    - {text: "Prompt hierarchy", whyWrong: "That ranks kinds of help instead of listing the steps of a skill."}
    - {text: "Forward chain", whyWrong: "That is one way to teach the steps, and no method has been chosen."}
  rationale: "Breaking a complex skill into ordered, observable steps is a task analysis."

- id: rbt-c5-q05
  level: analyze
  vignette: "A toast routine has five steps: get bread, put it in the toaster, press the lever, put the toast on a plate, and spread butter. Sefa is being taught by backward chaining and has mastered two steps."
  stem: "Which step is taught next?"
  options:
    - {text: "Pressing the lever", correct: true}
    - {text: "Putting the bread in the toaster", whyWrong: "That comes after one more step has been mastered."}
    - {text: "Plating the toast", whyWrong: "That is second from the end, so it is already mastered."}
    - {text: "Getting the bread", whyWrong: "The first step is the last to be taught in a backward chain."}
  rationale: "Buttering and plating are mastered, so teaching moves back to the step just before them."

- id: rbt-c5-q06
  level: analyze
  vignette: "In a forward chain for making a bed, Wynn has mastered steps 1 and 2 and is now learning step 3 of 6. The technician will finish the remaining steps herself."
  stem: "When should she deliver the programmed reinforcer?"
  options:
    - {text: "Once he has done step 1 on his own", whyWrong: "That was the requirement at the start of teaching."}
    - {text: "Once she has finished step 6 for him", whyWrong: "The reinforcer would come well after the step that he is learning."}
    - {text: "Once he has done step 3 apart from the rest", whyWrong: "Practiced alone, the step would not be linked to the ones before it."}
    - {text: "Once he has done steps 1 through 3 in order", correct: true}
  rationale: "In forward chaining, reinforcement follows the mastered steps plus the current training step."

- id: rbt-c5-q07
  level: apply
  stem: "A handwashing chain runs: turn on water, wet hands, get soap, rub, rinse, turn off water, dry. Once it is learned, what should cue rubbing?"
  options:
    - {text: "The technician saying “rub”", whyWrong: "That is a prompt, which must be gone for the chain to be independent."}
    - {text: "Soap on the hands", correct: true}
    - {text: "The instruction to wash up", whyWrong: "That cues the first step of the chain."}
    - {text: "Running water", whyWrong: "That is the cue for wetting the hands."}
  rationale: "The result of each step serves as the SD for the next one."

- id: rbt-c5-q08
  level: apply
  figure: {type: table, alt: "Five steps on four checks. Open app: P, I, I, I. Pick contact: P, P, I, I. Type text: P, P, P, P. Tap send: I, I, P, I. Lock phone: P, P, P, I.", title: "I independent, P prompted", columns: ["Step", "1", "2", "3", "4"], rows: [["Open app", "P", "I", "I", "I"], ["Pick contact", "P", "P", "I", "I"], ["Type text", "P", "P", "P", "P"], ["Tap send", "I", "I", "P", "I"], ["Lock phone", "P", "P", "P", "I"]]}
  stem: "A supervisor asks which step of this texting routine may need to be broken down further. Going by these four weekly checks, which should the technician name?"
  options:
    - {text: "Tapping send", whyWrong: "It needed one prompt but was independent on the other three checks."}
    - {text: "Locking the phone", whyWrong: "It was slow to come, but it is now independent."}
    - {text: "Typing the text", correct: true}
    - {text: "Picking the contact", whyWrong: "It has been independent on the last two checks."}
  rationale: "Typing is the one step that has needed help on every check while the others improved."

- id: rbt-c5-q09
  level: recall
  stem: "What is a key advantage of backward chaining?"
  options:
    - {text: "The step being learned leads to the finished result from day one", correct: true}
    - {text: "The learner practices each of the steps from day one", whyWrong: "That is an advantage of total-task chaining."}
    - {text: "The learner masters how to start the routine first", whyWrong: "That is true of forward chaining."}
    - {text: "The steps can be carried out in whichever order suits", whyWrong: "The order of performance stays fixed in each chaining method."}
  rationale: "Because the learner does the last step, each attempt ends with the chain’s natural reinforcer."

- id: rbt-c5-q10
  level: apply
  stem: "For which learner is a supervisor most likely to choose total-task chaining?"
  options:
    - {text: "One who can do none of the steps and tires quickly", whyWrong: "Teaching one step at a time would ask less of this learner."}
    - {text: "One who can do most of the steps but not in sequence", correct: true}
    - {text: "One who gets upset when helped more than once", whyWrong: "Total-task teaching may involve prompts on many steps."}
    - {text: "One who needs to say a single word more clearly", whyWrong: "That calls for shaping, since there is no sequence to link."}
  rationale: "When most steps are already in the repertoire, practicing the whole routine is usually the most efficient."

- id: rbt-c5-q11
  level: apply
  vignette: "During total-task teaching of toothbrushing, Calixto wets his brush and starts to raise it to his mouth. He has skipped the toothpaste."
  stem: "What should the technician do?"
  options:
    - {text: "Let him finish, then have him add toothpaste", whyWrong: "He would practice the steps in the wrong order."}
    - {text: "Let him finish, then explain what he missed", whyWrong: "The faulty sequence would be practiced and completed before any feedback."}
    - {text: "Interrupt and prompt him to add toothpaste", correct: true}
    - {text: "Stop the routine and try again tomorrow", whyWrong: "He would lose the chance to do the step at its proper cue."}
  rationale: "Correcting the error where it occurs keeps each step tied to the right cue."

- id: rbt-c5-q12
  level: apply
  vignette: "Henrietta has just begun learning to fold shirts. Her task analysis says to fold the sleeves first. One of her three technicians thinks that folding the sleeves last might be easier for her."
  stem: "What should that technician do in today’s session?"
  options:
    - {text: "Teach sleeves-last and note the change on the sheet", whyWrong: "Documenting a departure does not stop it from slowing Henrietta’s learning."}
    - {text: "Teach both orders to promote generalization", whyWrong: "While a chain is being learned, the same point in the task would then cue two different steps."}
    - {text: "Try each order and bring the data to her supervisor", whyWrong: "Testing another sequence changes the program, which needs the supervisor’s approval first."}
    - {text: "Teach sleeves-first and raise the idea afterward", correct: true}
  rationale: "A chain is learned fastest when everyone teaches the same steps in the same order. Ideas for changing them go to the supervisor."

- id: rbt-c5-q13
  level: analyze
  vignette: "A technician is assessing which steps of using a microwave Booker can do. When he fails to set the time, she sets it herself without showing him, then waits to see whether he presses Start."
  stem: "Which method is she using?"
  options:
    - {text: "Multiple-opportunity method", correct: true}
    - {text: "Single-opportunity method", whyWrong: "She would have stopped at the first error and scored the rest as not done."}
    - {text: "Total-task chaining", whyWrong: "She would have prompted him to set the time, in order to teach it."}
    - {text: "Least-to-most prompting", whyWrong: "She would have given him increasing help with the missed step."}
  rationale: "Completing a missed step for the learner lets each later step be assessed."

- id: rbt-c5-q14
  level: analyze
  vignette: "For weeks, staff have said “What’s next?” after each step of Araceli’s lunch-packing routine. She now does each step correctly, but she stops after every one and looks at the nearest adult."
  stem: "What has gone wrong?"
  options:
    - {text: "The question has become the cue for each step", correct: true}
    - {text: "The steps are too large for her to manage", whyWrong: "She performs each of them correctly."}
    - {text: "The steps have been taught in the wrong order", whyWrong: "Her sequence is right; it is the moving on that is missing."}
    - {text: "The finished lunch is no longer a reinforcer", whyWrong: "She completes the routine readily whenever an adult speaks."}
  rationale: "The result of one step should cue the next. An unfaded verbal prompt has taken over that role."

- id: rbt-c5-q15
  level: analyze
  figure: {type: table, alt: "Four steps over three weeks. Week 1: staff do steps 1 to 3 and step 4 is taught. Week 2: staff do steps 1 and 2, step 3 is taught, and step 4 is done alone. Week 3: staff do step 1, step 2 is taught, and steps 3 and 4 are done alone.", title: "Mailing a letter", columns: ["Step", "Week 1", "Week 2", "Week 3"], rows: [["Fold", "Staff", "Staff", "Staff"], ["Insert", "Staff", "Staff", "Taught"], ["Seal", "Staff", "Taught", "Alone"], ["Stamp", "Taught", "Alone", "Alone"]]}
  stem: "In week 3, what does the learner do first on each trial?"
  options:
    - {text: "Stamps the envelope", whyWrong: "That step was taught first, but it is still performed last."}
    - {text: "Folds the letter", whyWrong: "Staff are still doing that step."}
    - {text: "Seals the envelope", whyWrong: "That was where he joined in during week 2."}
    - {text: "Inserts the letter", correct: true}
  rationale: "In backward chaining the learner starts at the current training step and continues in the normal order to the end."

- id: rbt-c5-q16
  level: apply
  stem: "Which goal is best suited to chaining?"
  options:
    - {text: "Speaking at a louder volume", whyWrong: "That changes one dimension of a single response, which calls for shaping."}
    - {text: "Withdrawing cash from an ATM", correct: true}
    - {text: "Telling dimes from nickels", whyWrong: "That calls for discrimination training."}
    - {text: "Waving back to a neighbor", whyWrong: "That is a single response, which can be prompted and reinforced."}
  rationale: "Chaining is for skills made of several different responses that must occur in order."
