- id: bcba-g12-q01
  level: apply
  stem: "A father pulls a sweater over Mireille’s head and arms, then teaches her to tug down the hem. Once she does that alone, he also leaves the second sleeve for her. Which method is he using?"
  options:
    - {text: "Forward chaining", whyWrong: "Teaching would have begun with picking up the sweater or pulling it over her head."}
    - {text: "Backward chaining", correct: true}
    - {text: "Total-task chaining", whyWrong: "She would attempt every step each time, with help as needed."}
    - {text: "Shaping", whyWrong: "He is adding separate steps, and is not refining the form of a single response."}
  rationale: "The last step is taught first, and earlier steps are added in reverse order as she masters them."
- id: bcba-g12-q02
  level: analyze
  vignette: "Dashiell wants to learn to use a microwave. He imitates well and stays with tasks happily for ten minutes. A multiple-opportunity probe gives the results shown."
  figure: {type: table, title: "Baseline probe", alt: "Independent on opening the door, putting in the bowl, closing the door, pressing start, opening the door again and carrying the bowl. Not independent on step 4, setting the time, or step 7, putting on mitts.", columns: ["Step", "Independent"], rows: [["1. Open door", "Yes"], ["2. Put in bowl", "Yes"], ["3. Close door", "Yes"], ["4. Set time", "No"], ["5. Press start", "Yes"], ["6. Open door", "Yes"], ["7. Put on mitts", "No"], ["8. Carry bowl", "Yes"]]}
  stem: "Which teaching plan makes the most efficient use of these results?"
  options:
    - {text: "Train step 1 to criterion, then add step 2", whyWrong: "He would spend sessions meeting criteria on three steps that he already does."}
    - {text: "Train step 8 to criterion while staff do the rest", whyWrong: "Staff would be doing five steps that he can do, while he practices one that he knows."}
    - {text: "Split each step in two, then probe him again", whyWrong: "Six steps are already independent at their present size."}
    - {text: "Run the whole task with help where needed", correct: true}
  rationale: "He has most of the steps, imitates and tolerates the full task. Those features favor total-task chaining."
- id: bcba-g12-q03
  level: analyze
  stem: "On a 10-step task, a learner is able to do every step except 3 and 7. What will she score under the single-opportunity and multiple-opportunity methods, in that order?"
  options:
    - {text: "20% and 80%", correct: true}
    - {text: "30% and 80%", whyWrong: "Step 3 is the error that ends the first probe, so it earns no credit."}
    - {text: "20% and 50%", whyWrong: "A multiple-opportunity probe does not stop at the second error; she would also do steps 8 to 10."}
    - {text: "80% and 20%", whyWrong: "These are reversed: the method that stops at the first error gives the lower score."}
  rationale: "A single-opportunity probe ends at step 3, crediting two steps. A multiple-opportunity probe lets her attempt all ten, and she completes eight."
- id: bcba-g12-q04
  level: apply
  stem: "In a well-learned cash machine routine, inserting the card brings up a screen that asks for a code. How does that screen function?"
  options:
    - {text: "It reinforces typing and is an SD for inserting the card", whyWrong: "The screen follows the card and comes before typing, so these roles are reversed."}
    - {text: "It is the terminal reinforcer for the routine", whyWrong: "The cash at the end is what maintains the whole sequence."}
    - {text: "It reinforces inserting the card and is an SD for typing", correct: true}
    - {text: "It is a prompt that ought to be faded", whyWrong: "The screen is a natural part of the task and should keep its control."}
  rationale: "Each stimulus change inside a chain is a conditioned reinforcer for the previous response and a discriminative stimulus for the next."
- id: bcba-g12-q05
  level: analyze
  vignette: "Ottoline does each step of mopping correctly, but after each one she stands still until her coach says “Keep going.” The coach has said this after every step since training began. She is eager for the coffee break that follows the job."
  stem: "To repair the chain, what should become the SD for each step?"
  options:
    - {text: "A quieter form of the coach’s words", whyWrong: "That could be a stage in fading, but she would still depend on the coach."}
    - {text: "The visible result of her last action", correct: true}
    - {text: "The coffee break after the job", whyWrong: "That is the terminal reinforcer, and it cannot show which step comes next."}
    - {text: "The coach’s praise for her work", whyWrong: "This would swap one remark by the coach for another as a link in the chain."}
  rationale: "A prompt delivered between every pair of steps can become part of the chain. Control needs to be transferred to the result of the preceding step."
- id: bcba-g12-q06
  level: apply
  vignette: "Hyun-woo assembles a sandwich order with every step correct and no prompts. He takes six minutes, with long pauses, and the deli needs it done in three. His coach now praises each accurate sandwich."
  stem: "Which change addresses the remaining problem?"
  options:
    - {text: "Reteach the order from the last step backward", whyWrong: "The sequence is already acquired, and reteaching sets no requirement for speed."}
    - {text: "Post a picture of each step above the counter", whyWrong: "Pictures help with omitted or misordered steps, and he has none."}
    - {text: "Praise each step, and not just the finished order", whyWrong: "Slow steps would earn as much praise as quick ones."}
    - {text: "Reserve praise for beating a time limit", correct: true}
  rationale: "When a chain is accurate but slow, reinforcement should depend on completing it in time, an arrangement called a chain with a limited hold."
- id: bcba-g12-q07
  level: apply
  stem: "After 20 sessions of shoe tying, a motivated learner is independent on every step but one, “make the bow,” which still needs full guidance. What should the analyst do first?"
  options:
    - {text: "Add a limited hold to that step", whyWrong: "A time limit speeds up accurate performance, and this step is not yet accurate."}
    - {text: "Use a leap-ahead at that step", whyWrong: "Leap-aheads skip training on steps that a learner can already do."}
    - {text: "Write a task analysis of that step", correct: true}
    - {text: "Find a stronger reinforcer for that step", whyWrong: "The learner is motivated, and the current reinforcer taught all of the other steps."}
  rationale: "Trouble confined to one step suggests that the step holds several responses. The task analysis should be made finer at that point."
- id: bcba-g12-q08
  level: analyze
  vignette: "Whenever Caspian throws his cup, his grandmother says “Pick it up,” and when he does, she hugs and praises him. She is otherwise busy during meals. He now throws the cup and picks it up, unasked, many times a meal, and gets a hug each time."
  stem: "Which change is most likely to break this sequence?"
  options:
    - {text: "Hug him for unprompted pickups alone", whyWrong: "His pickups are already unprompted, so the throw and pickup would keep paying."}
    - {text: "Add wiping the floor before the hug", whyWrong: "This adds a link while keeping the reinforcer at the end of a chain that starts with throwing."}
    - {text: "Thin the hugs to every third pickup or so", whyWrong: "Intermittent reinforcement would keep the chain going and could mean more throws per hug."}
    - {text: "Hug him for eating and not for pickups", correct: true}
  rationale: "Attention at the end maintains the entire chain, including the throw that starts it. The reinforcer should be moved to behavior that does not begin with throwing."
- id: bcba-g12-q09
  level: apply
  stem: "A trainee masters step 12 of a 12-step closing routine. Probes show that he can already do steps 10 and 11, so the trainer next teaches step 9. What should the trainee do on those trials?"
  options:
    - {text: "Perform step 9, then step 12", whyWrong: "Known steps are skipped in training, but he still has to carry them out in order."}
    - {text: "Perform steps 9 through 12", correct: true}
    - {text: "Perform steps 1 through 9", whyWrong: "Starting from the first step belongs to forward chaining."}
    - {text: "Perform step 9 by itself", whyWrong: "Practiced alone, the step would not be linked to the rest of the chain and its outcome."}
  rationale: "In backward chaining with leap-aheads, steps already in the repertoire get no separate training, but the learner performs them on the way to the end."
