- id: rbt-a8-q01
  level: apply
  stem: "Watching the same session, a technician counts 16 instances of hand raising and her supervisor counts 20. What is their total count agreement?"
  options:
    - {text: "20%", whyWrong: "That is the share by which the two counts differ."}
    - {text: "80%", correct: true}
    - {text: "44%", whyWrong: "That divides her count by the sum of both counts."}
    - {text: "125%", whyWrong: "That divides the larger count by the smaller; agreement cannot exceed 100%."}
  rationale: "Divide the smaller count by the larger: 16 over 20 is 80%."

- id: rbt-a8-q02
  level: apply
  figure: {type: table, alt: "Ten intervals. Both observers scored plus in 1, 4, 6 and 9, and both scored minus in 2, 7 and 10. They differ in 3, 5 and 8.", title: "Partial-interval data", columns: ["Interval", "Observer 1", "Observer 2"], rows: [["1", "+", "+"], ["2", "–", "–"], ["3", "+", "–"], ["4", "+", "+"], ["5", "–", "+"], ["6", "+", "+"], ["7", "–", "–"], ["8", "+", "–"], ["9", "+", "+"], ["10", "–", "–"]]}
  stem: "On what percentage of intervals did the observers agree?"
  options:
    - {text: "40%", whyWrong: "That counts shared pluses and overlooks the three shared minuses."}
    - {text: "83%", whyWrong: "That compares their totals, 5 and 6, without checking interval by interval."}
    - {text: "30%", whyWrong: "That is the share of intervals on which they differed."}
    - {text: "70%", correct: true}
  rationale: "They match on four pluses and three minuses, which is 7 of 10 intervals."

- id: rbt-a8-q03
  level: apply
  vignette: "A supervisor watches a technician run a toileting program. She holds a list of the program’s steps and checks off each one that the technician performs as written."
  stem: "What is the supervisor measuring?"
  options:
    - {text: "Interobserver agreement", whyWrong: "For that she would record the client’s behavior and compare her data with the technician’s."}
    - {text: "Social validity", whyWrong: "That concerns whether the client and family find the goals and methods acceptable."}
    - {text: "Procedural fidelity", correct: true}
    - {text: "Response generalization", whyWrong: "That concerns new forms of the client’s behavior, and she is scoring the technician."}
  rationale: "She is scoring how closely the technician’s actions match the written procedure."

- id: rbt-a8-q04
  level: apply
  vignette: "Whining is defined for Amadou as “high-pitched speech lasting 3 seconds or more.” Over several months, and without noticing, his technician has begun to tally sighs and groans too. The graph shows whining on the rise."
  stem: "What best explains the rise?"
  options:
    - {text: "Observer drift", correct: true}
    - {text: "Treatment drift", whyWrong: "That is a shift in how the intervention is run; what shifted here is the scoring."}
    - {text: "Client reactivity", whyWrong: "That would be Amadou acting differently because he is watched."}
    - {text: "Extinction burst", whyWrong: "That is a real, brief rise in behavior after reinforcement stops."}
  rationale: "The technician’s use of the definition has widened over time, so the data changed even if the behavior did not."

- id: rbt-a8-q05
  level: apply
  vignette: "A technician often points toward the right picture during trials and then scores the response as independent. Within a week, Liesel’s graph reaches the mastery criterion."
  stem: "What is the most likely result?"
  options:
    - {text: "Teaching will go on longer than she needs", whyWrong: "That risk comes from scores that are too low, and these are inflated."}
    - {text: "More intrusive prompts will be put in her plan", whyWrong: "The graph suggests that she needs no help, so nobody would add any."}
    - {text: "Teaching will end before she has the skill", correct: true}
    - {text: "Her reinforcers will be judged ineffective", whyWrong: "High scores would make the reinforcers look as if they work well."}
  rationale: "Scoring prompted responses as independent produces false mastery, and the team will move on too soon."

- id: rbt-a8-q06
  level: analyze
  vignette: "After a month of a new plan, Tavish’s aggression has not decreased. Two observers agree on his aggression data 95% of the time. Checks show that staff carry out 40% of the plan’s steps correctly."
  stem: "What can the team conclude?"
  options:
    - {text: "The plan does not suit this client", whyWrong: "That could be judged only after the plan had been run as written."}
    - {text: "The aggression data are unreliable", whyWrong: "Agreement of 95% suggests that the measurement is consistent."}
    - {text: "The definition needs rewriting", whyWrong: "A poor definition would show up as low agreement between observers."}
    - {text: "The plan has not yet had a fair test", correct: true}
  rationale: "With fidelity at 40%, the data describe something other than the written plan. Dropping it now could discard a plan that works."

- id: rbt-a8-q07
  level: apply
  figure: {type: table, alt: "A checklist of five steps over two trials. Gains attention, gives instruction once and records data are yes on both trials. Waits 3 seconds is no then yes. Reinforces at once is no on both.", title: "Fidelity check", columns: ["Step", "Trial 1", "Trial 2"], rows: [["Gains attention", "Yes", "Yes"], ["Instructs once", "Yes", "Yes"], ["Waits 3 seconds", "No", "Yes"], ["Reinforces at once", "No", "No"], ["Records data", "Yes", "Yes"]]}
  stem: "Across all the scored opportunities, what was the technician’s fidelity?"
  options:
    - {text: "60%", whyWrong: "That is the first trial alone."}
    - {text: "70%", correct: true}
    - {text: "80%", whyWrong: "That is the second trial alone."}
    - {text: "30%", whyWrong: "That is the share of opportunities with an error."}
  rationale: "Seven of the ten scored steps were carried out as written."

- id: rbt-a8-q08
  level: apply
  vignette: "A session was so busy that a technician took no data on Perpetua’s requests during the last hour. She thinks that there were “around ten.” The data sheet is due today."
  stem: "What should she do?"
  options:
    - {text: "Leave that hour empty and add a note", correct: true}
    - {text: "Enter ten and initial the entry", whyWrong: "Initials do not turn a guess into a count, and the graph would show it as measured."}
    - {text: "Enter zero for that hour and add a note", whyWrong: "Zero would be graphed as an hour in which she was watched and made no requests."}
    - {text: "Enter the mean of the earlier hours", whyWrong: "Other hours’ data say nothing certain about this one."}
  rationale: "A gap that is honestly labeled does less harm than a number that was never measured."

- id: rbt-a8-q09
  level: analyze
  vignette: "Ruslan’s plan says that screaming no longer gets him the tablet. His technician follows this most of the time, but about once a week she hands it over when the screaming is very long."
  stem: "What is the main risk of these lapses?"
  options:
    - {text: "Screaming will decline at its usual pace, with weekly bursts", whyWrong: "Extinction runs its usual course when the reinforcer stops completely, and here screaming still pays."}
    - {text: "Screaming will become more frequent but briefer", whyWrong: "It is the longest screams that get the tablet, so episodes are likely to lengthen."}
    - {text: "Screaming will come to be negatively reinforced", whyWrong: "The lapses add the tablet, which is positive reinforcement. It is the technician who escapes something."}
    - {text: "Screaming will become more resistant to extinction", correct: true}
  rationale: "Occasional departures from the plan reinforce long screams intermittently, which makes the behavior harder to reduce."

- id: rbt-a8-q10
  level: apply
  stem: "A plan says to give one token after each correct answer and none after errors. Which is an error of commission?"
  options:
    - {text: "Forgetting a token after a right answer", whyWrong: "Leaving out a required step is an error of omission."}
    - {text: "Withholding a token after a wrong answer", whyWrong: "That is just what the plan calls for."}
    - {text: "Giving a token after a wrong answer", correct: true}
    - {text: "Tallying a right answer as a wrong one", whyWrong: "That is a recording error, which harms accuracy instead of fidelity."}
  rationale: "A commission error adds something that the procedure does not call for."

- id: rbt-a8-q11
  level: analyze
  vignette: "A training video contains exactly 20 instances of a behavior. A technician scores it on three separate days and counts 14 each time."
  stem: "How is her measurement best described?"
  options:
    - {text: "Accurate but not reliable", whyWrong: "Her counts are perfectly consistent, and none matches the true value."}
    - {text: "Reliable but not accurate", correct: true}
    - {text: "Both accurate and reliable", whyWrong: "Accuracy would require a count of 20."}
    - {text: "Neither accurate nor reliable", whyWrong: "Getting 14 three times shows consistency, even though 14 is wrong."}
  rationale: "Reliability is getting the same value again. Accuracy is getting the true value."

- id: rbt-a8-q12
  level: apply
  stem: "Two technicians are asked to collect agreement data on a client’s pacing. Which arrangement is correct?"
  options:
    - {text: "Watching together, out of view of each other’s data sheets", correct: true}
    - {text: "Scoring the same session, conferring on unclear cases", whyWrong: "Conferring makes their records match without showing that each would score alike alone."}
    - {text: "Scoring back-to-back sessions with the same definition", whyWrong: "Different sessions contain different behavior, so the records cannot be compared."}
    - {text: "Scoring one half of the session each, then adding up", whyWrong: "No stretch of behavior would have been seen by both."}
  rationale: "Agreement data require independent records of the same events."

- id: rbt-a8-q13
  level: analyze
  vignette: "A new technician took over Yevgenia’s sessions at session 6. The plan did not change. Her family and teacher see no difference in her behavior, and videos from before and after the handover show similar amounts of skin picking."
  figure: {type: line, alt: "Recorded skin picking per hour. With the first technician: 11, 12, 10, 12 and 11. With the new technician: 3, 2, 3, 3 and 2.", xLabel: "Sessions", yLabel: "Skin picking per hour", panels: [{phases: [{label: "First tech", values: [11, 12, 10, 12, 11]}, {label: "New tech", values: [3, 2, 3, 3, 2]}]}]}
  stem: "What most likely accounts for the drop on the graph?"
  options:
    - {text: "The new technician runs the plan more faithfully", whyWrong: "That would produce a real decrease, which the videos would show."}
    - {text: "The two technicians score the behavior differently", correct: true}
    - {text: "The plan has begun to take effect", whyWrong: "An effective plan would reduce picking on the videos as well as on the graph."}
    - {text: "The client is reacting to a new observer", whyWrong: "Reactivity is a true change in behavior, and the videos show none."}
  rationale: "The numbers changed when the observer did, while the behavior stayed the same. That points to a measurement problem."

- id: rbt-a8-q14
  level: apply
  vignette: "A technician is sure that a new visual schedule will help Barnaby. From the day it starts, she scores borderline intervals as “on task,” although she scored the same kind as “off task” the day before."
  stem: "Which threat to the data is this?"
  options:
    - {text: "Reactivity", whyWrong: "That would be Barnaby working differently because he knows that he is watched."}
    - {text: "Omission error", whyWrong: "That is a skipped step in the intervention, and the schedule is being used as planned."}
    - {text: "Treatment drift", whyWrong: "That is a gradual change in how a procedure is run, not in how it is scored."}
    - {text: "Observer bias", correct: true}
  rationale: "Her expectation is tilting her scoring, which can make an ineffective intervention look helpful."

- id: rbt-a8-q15
  level: apply
  vignette: "Rereading a program, a technician finds that it calls for a 5-second wait before prompting. For two weeks she has been prompting after about 1 second. The learner’s independent responses have stayed near zero."
  stem: "What should she do?"
  options:
    - {text: "Switch to 5 seconds now and report it if the scores stay low", whyWrong: "The supervisor is already reading two weeks of misleading data, whatever happens next."}
    - {text: "Keep to 1 second until her supervisor approves a change", whyWrong: "The 5-second wait is already the approved procedure, so returning to it needs no permission."}
    - {text: "Run it as written from now on and tell her supervisor of the slip", correct: true}
    - {text: "Add a second each day and report on reaching 5 seconds", whyWrong: "That is a fading schedule of her own making, and it prolongs the departure from the program."}
  rationale: "She should return to the written procedure and disclose the lapse, so that the flat data are not misread as a failure to learn."
