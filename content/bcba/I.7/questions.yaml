- id: bcba-i7-q01
  level: analyze
  vignette: "A BCBA coached a technician on a client’s matching program. Agreement checks on both measures are high."
  figure: {type: line, alt: "Before coaching, integrity is 60, 58, 62 percent and client correct responses are 33, 35, 32. During seven weeks of coaching, integrity is 85, 94, 96, 95, 97, 96, 98 and client correct responses are 34, 31, 35, 33, 32, 35, 33.", xLabel: "Weeks", yLabel: "Percent", yMax: 100, panels: [{phases: [{label: "Before", series: {"Integrity": [60, 58, 62], "Client": [33, 35, 32]}}, {label: "Coaching", series: {"Integrity": [85, 94, 96, 95, 97, 96, 98], "Client": [34, 31, 35, 33, 32, 35, 33]}}]}]}
  stem: "What should the BCBA do next?"
  options:
    - {text: "Increase the frequency of coaching", whyWrong: "Integrity has been at 94% or higher for six weeks, leaving little to gain."}
    - {text: "Assign a different technician", whyWrong: "Another person running the same program correctly should get the same result."}
    - {text: "Continue both without any change", whyWrong: "Six flat weeks under accurate teaching are enough to act on."}
    - {text: "Revise the client’s teaching program", correct: true}
  rationale: "Coaching achieved its aim. A client who does not learn from a correctly run program needs a different program."
- id: bcba-i7-q02
  level: apply
  stem: "Which is an outcome measure of supervision?"
  options:
    - {text: "Observations completed on schedule each month", whyWrong: "This records what the supervisor did."}
    - {text: "Competencies that trainees perform to criterion", correct: true}
    - {text: "Feedback forms returned within a day", whyWrong: "Prompt feedback is part of the process, not its result."}
    - {text: "Articles assigned and discussed in group meetings", whyWrong: "Coverage of content does not show a change in trainees."}
  rationale: "Outcome measures describe changes in supervisees or clients. The others describe supervisory activity."
- id: bcba-i7-q03
  level: analyze
  vignette: "A supervisor’s trainees give her anonymous ratings averaging 4.9 out of 5. Meetings are mostly relaxed discussion. Over six months, their scores on observed clinical skills have stayed near 60%."
  stem: "What should she conclude?"
  options:
    - {text: "Her supervision is acceptable to trainees but not effective", correct: true}
    - {text: "Her supervision is effective, but its gains have not generalized", whyWrong: "No gain has been shown in any setting, so there is nothing to generalize."}
    - {text: "Her trainees’ skill scores are limited by a ceiling effect", whyWrong: "Scores near 60% leave plenty of room to rise."}
    - {text: "Her trainees’ stable scores show good maintenance", whyWrong: "Maintenance is the survival of a learned gain, and these skills never reached mastery."}
  rationale: "Satisfaction and effectiveness are separate outcomes. Flat performance calls for a change in method."
- id: bcba-i7-q04
  level: analyze
  vignette: "A BCBA introduced video feedback to three technicians at different times."
  figure: {type: line, alt: "Three panels of 12 weeks. Noor: baseline 50, 52, 49, then 75 rising to 96. Emeka: baseline between 44 and 48 for six weeks, then 72 rising to 95. Sunniva: baseline between 54 and 58 for nine weeks, then 80, 91, 95.", xLabel: "Weeks", yLabel: "Percent of steps correct", yMax: 100, panels: [{title: "Noor", phases: [{label: "Baseline", values: [50, 52, 49]}, {label: "Video", values: [75, 88, 92, 94, 93, 95, 96, 94, 96]}]}, {title: "Emeka", phases: [{label: "Baseline", values: [45, 47, 44, 48, 46, 45]}, {label: "Video", values: [72, 86, 92, 93, 95, 95]}]}, {title: "Sunniva", phases: [{label: "Baseline", values: [55, 57, 54, 56, 58, 55, 56, 54, 56]}, {label: "Video", values: [80, 91, 95]}]}]}
  stem: "Which feature best rules out time on the job as the explanation?"
  options:
    - {text: "All three technicians finished above 90%", whyWrong: "High final scores could also come from experience."}
    - {text: "The first technician’s gains lasted nine weeks", whyWrong: "Durability does not identify what produced the gains."}
    - {text: "Each baseline stayed level until feedback began", correct: true}
    - {text: "The three baselines began at similar levels", whyWrong: "Similar starting points say nothing about why scores later rose."}
  rationale: "If experience were responsible, the longer baselines would have risen before the intervention reached them."
- id: bcba-i7-q05
  level: analyze
  vignette: "A supervisor’s plan for an aide calls for feedback twice a week. After six weeks, her only data are the aide’s integrity scores from scheduled visits and the client’s progress. Both are still low, and she is inclined to conclude that feedback does not work for this aide."
  stem: "What does she most need before drawing that conclusion?"
  options:
    - {text: "The aide’s ratings of the feedback", whyWrong: "These would show whether the aide finds feedback acceptable, not whether the planned amount was given."}
    - {text: "Scores from unannounced visits", whyWrong: "Reactivity inflates scores at scheduled visits, and these are low even with that help."}
    - {text: "Probes with a different client", whyWrong: "There is no gain yet whose spread to other clients could be tested."}
    - {text: "A tally of the feedback meetings", correct: true}
  rationale: "She has two outcome measures and no process measure. Flat outcomes count against a plan only if it was delivered, so she checks her own supervisory integrity first."
- id: bcba-i7-q06
  level: analyze
  vignette: "A BCBA reports that her team’s mean integrity is 86%, above the agency’s goal of 85% for each technician. The individual scores are shown."
  figure: {type: bar, alt: "Integrity scores: Alder 96, Bao 95, Chidi 97, Dagny 94, Esteban 48 percent.", xLabel: "Technician", yLabel: "Percent of steps correct", yMax: 100, bars: [{label: "Alder", value: 96}, {label: "Bao", value: 95}, {label: "Chidi", value: 97}, {label: "Dagny", value: 94}, {label: "Esteban", value: 48}]}
  stem: "Which decision do the data support?"
  options:
    - {text: "Assess what is hindering Esteban", correct: true}
    - {text: "Keep supervision as it is for all five", whyWrong: "The mean conceals one technician whose clients get about half of the plan."}
    - {text: "Schedule a refresher for the whole team", whyWrong: "Four of the five are at 94% or higher."}
    - {text: "Report the median in place of the mean", whyWrong: "The median of 95% would hide the problem even more."}
  rationale: "Decisions about supervision are made for individuals. One low score calls for an individual assessment."
- id: bcba-i7-q07
  level: apply
  vignette: "A supervisor hands each trainee a satisfaction form to fill in and sign while she completes their monthly verification paperwork. Every rating for two years has been a 5."
  stem: "Which change would most improve the validity of these data?"
  options:
    - {text: "Anchoring each scale point to a behavior", whyWrong: "Clearer items would not make it any safer to give her a low score."}
    - {text: "Sampling weekly instead of once a month", whyWrong: "More frequent ratings would carry the same bias."}
    - {text: "Having the office gather and pool the forms", correct: true}
    - {text: "Adding a written promise of no retaliation", whyWrong: "A promise does not remove the risk of criticizing an evaluator by name."}
  rationale: "Signed ratings given to someone who controls one’s hours are under the control of that power. Results pooled by a third party hide who said what, which makes candor safer."
- id: bcba-i7-q08
  level: analyze
  vignette: "A supervisor’s rule is to thin extra observations after three consecutive checks at 90% or higher. The last five checks for four technicians are shown, oldest first."
  figure: {type: table, alt: "Five checks, oldest first. Ilse: 85, 96, 98, 85, 97. Joaquin: 70, 82, 90, 92, 91. Keoni: 88, 94, 89, 99, 100. Lupe: 92, 88, 93, 89, 94.", title: "Integrity checks (%)", columns: ["Name", "1", "2", "3", "4", "5"], rows: [["Ilse", "85", "96", "98", "85", "97"], ["Joaquin", "70", "82", "90", "92", "91"], ["Keoni", "88", "94", "89", "99", "100"], ["Lupe", "92", "88", "93", "89", "94"]]}
  stem: "Who meets the rule?"
  options:
    - {text: "Ilse", whyWrong: "Her run of high scores was broken by 85% on the fourth check."}
    - {text: "Joaquin", correct: true}
    - {text: "Keoni", whyWrong: "He has the highest recent scores, but just two in a row reach 90%."}
    - {text: "Lupe", whyWrong: "Three of her checks pass, but they are not consecutive."}
  rationale: "Joaquin’s last three checks are 90%, 92% and 91%. The rule concerns consecutive scores, not the average."
- id: bcba-i7-q09
  level: analyze
  vignette: "A technician met criterion with daily feedback, which then ended all at once. Her supervisor continued to score recordings."
  figure: {type: line, alt: "Baseline: 52, 55, 50 percent. Daily feedback: 78, 90, 95, 96, 95. No feedback: 93, 86, 78, 70, 63.", xLabel: "Observations", yLabel: "Percent of steps correct", yMax: 100, panels: [{phases: [{label: "Baseline", values: [52, 55, 50]}, {label: "Daily feedback", values: [78, 90, 95, 96, 95]}, {label: "No feedback", values: [93, 86, 78, 70, 63]}]}]}
  stem: "What should the supervisor do?"
  options:
    - {text: "Restore feedback, then thin it gradually", correct: true}
    - {text: "Restore daily feedback on a permanent basis", whyWrong: "This would work, but at a cost that the data have not shown to be necessary."}
    - {text: "Replace feedback with a different intervention", whyWrong: "Feedback was effective; its abrupt removal was the problem."}
    - {text: "Keep observing until the scores level off", whyWrong: "The trend is clear, and the client is getting worse teaching each time."}
  rationale: "Performance rose with feedback and fell without it, so maintenance has to be programmed."
- id: bcba-i7-q10
  level: apply
  vignette: "A trainee learned to conduct caregiver training with one easygoing parent and scored 95% on three occasions. In the same week, she scores 55% and 60% with two other families and 96% with the first parent."
  stem: "Which outcome has supervision failed to produce so far?"
  options:
    - {text: "Maintenance", whyWrong: "She still performs well with the original parent, so the skill has lasted."}
    - {text: "Generalization", correct: true}
    - {text: "Acquisition", whyWrong: "Repeated scores of 95% show that she learned it."}
    - {text: "Social validity", whyWrong: "That concerns whether people find the goals and methods acceptable."}
  rationale: "The skill occurs under training conditions but not with new families."
- id: bcba-i7-q11
  level: analyze
  vignette: "A BCBA designed a coaching program, delivered it and scored all of the sessions herself. Her scores show a rise from 60% to 95%. Several items on her checklist call for judgment."
  stem: "Which step would most increase confidence in the result?"
  options:
    - {text: "Rescoring the videos herself to check reliability", whyWrong: "She could repeat her own bias consistently, since she knows which sessions came after coaching."}
    - {text: "Replicating the result herself with new staff", whyWrong: "More scores from the same observer carry the same bias."}
    - {text: "Having a colleague score undated videos", correct: true}
    - {text: "Having a colleague review her completed checklists", whyWrong: "The colleague would see her judgments and not the performance that she judged."}
  rationale: "An independent observer who does not know the phase controls for the designer’s expectations."
- id: bcba-i7-q12
  level: analyze
  vignette: "A supervisor reviews the competency results of her last four trainees, who came from different universities. The criterion is 85%."
  figure: {type: table, alt: "Scores for four trainees. Measurement: 94, 91, 96, 90. Assessment: 90, 72, 93, 91. Teaching: 92, 95, 90, 94. Caregiver training: 62, 58, 65, 60.", title: "Final scores (%) by trainee", columns: ["Area", "1", "2", "3", "4"], rows: [["Measuring", "94", "91", "96", "90"], ["Assessing", "90", "72", "93", "91"], ["Teaching", "92", "95", "90", "94"], ["Caregivers", "62", "58", "65", "60"]]}
  stem: "Which change to her supervision is best supported?"
  options:
    - {text: "Redesigning how she teaches assessment", whyWrong: "One trainee fell short there, which suggests an individual need."}
    - {text: "Selecting trainees from stronger university programs", whyWrong: "The same gap appears across different universities."}
    - {text: "Adding equal practice time in each of the four areas", whyWrong: "Most areas are already above the criterion."}
    - {text: "Redesigning how she teaches work with caregivers", correct: true}
  rationale: "A weakness shared by all of one supervisor’s trainees points to the supervision."
- id: bcba-i7-q13
  level: apply
  vignette: "An agency compares live training with a video package. Both bring staff to 95% in role-play. Staff prefer the video, which takes a quarter of the trainer’s time. Generalization probes average 93% after live training and 64% after the video."
  stem: "Which decision do the data support?"
  options:
    - {text: "Adopt the video for its lower cost", whyWrong: "Cost decides between methods that work equally well, and these differ outside role-play."}
    - {text: "Stay with live training for now", correct: true}
    - {text: "Adopt the video for its social validity", whyWrong: "Staff approval does not make up for a third of the steps being missed on the job."}
    - {text: "Let each new hire choose between the two", whyWrong: "Choice suits equally effective options, and clients would bear the cost of the weaker one."}
  rationale: "Training is judged by performance beyond the training setting. Efficiency and preference count once effectiveness is equal."
- id: bcba-i7-q14
  level: apply
  stem: "A BCBA wants to show that her training package causes gains in interviewing skill. She has three trainees, all of whom need the skill, and she expects it to persist once learned. Which design fits best?"
  options:
    - {text: "Multiple baseline design", correct: true}
    - {text: "Reversal design", whyWrong: "A learned skill is unlikely to return to baseline when training stops."}
    - {text: "Alternating treatments design", whyWrong: "She has one package to test, and learning would carry over between conditions."}
    - {text: "Pretest-posttest design", whyWrong: "A single before-and-after comparison cannot rule out experience."}
  rationale: "Staggering training across trainees demonstrates its effect without requiring a reversal."
- id: bcba-i7-q15
  level: analyze
  vignette: "A technician’s integrity on a prompting protocol averages 60%, yet her client is mastering targets faster than ever. Probes by a second observer confirm the client’s gains."
  stem: "What should the supervisor do first?"
  options:
    - {text: "Retrain her until she follows the protocol", whyWrong: "Her departures may be the reason that the client is learning."}
    - {text: "Stop measuring integrity for this client", whyWrong: "Without it, nobody would know what is producing the gains."}
    - {text: "Look at which steps she is changing", correct: true}
    - {text: "Have the client’s data collected again", whyWrong: "The gains have already been independently confirmed."}
  rationale: "Low integrity with good progress means that something other than the written plan is working. Identify it, then revise the plan or the performance."
- id: bcba-i7-q16
  level: apply
  stem: "An RBT has scored above 95% for six months, and her clients are progressing. She provides 120 service hours a month and receives 12 hours of supervision. No funder or state rule exceeds the board’s. Which change is both supported and allowed?"
  options:
    - {text: "Thinning to 4 hours a month with continued checks", whyWrong: "Four hours is below 5% of 120, which is 6."}
    - {text: "Meeting for 6 hours a month with no observation", whyWrong: "At least one contact each month must include watching her work."}
    - {text: "Observing for 18 hours once in each quarter", whyWrong: "The minimum applies to each calendar month."}
    - {text: "Thinning to 8 hours a month with continued checks", correct: true}
  rationale: "Strong data justify thinning, but never below the monthly minimum. Eight hours is about 6.7% of her service hours."
- id: bcba-i7-q17
  level: apply
  stem: "A BCBA with six trainees wants their opinions as part of evaluating her supervision. Which method is best?"
  options:
    - {text: "A thorough anonymous survey, once their final hours are signed", whyWrong: "The answers may be frank, but they come too late to improve these trainees’ supervision."}
    - {text: "Three unsigned rating items, dropped in a box each month", correct: true}
    - {text: "An open one-to-one talk, at the end of each month’s meeting", whyWrong: "It is regular, but people are seldom frank to the face of someone who signs for their hours."}
    - {text: "An in-depth exit interview, held by a neutral colleague", whyWrong: "A neutral listener helps, yet one interview on leaving allows no adjustment along the way."}
  rationale: "Opinions should be gathered anonymously, because the supervisor holds power, and regularly, so that supervision can change while it is still under way."
- id: bcba-i7-q18
  level: analyze
  vignette: "After a supervisor began correcting errors aloud during sessions, technicians’ integrity rose from 70% to 95%. Anonymous comments now describe dread of her visits, and two technicians have asked for transfers."
  stem: "On which measure is her supervision falling short?"
  options:
    - {text: "Supervisory integrity", whyWrong: "That asks whether planned observation and feedback were delivered, and nothing suggests that they were missed."}
    - {text: "Maintenance", whyWrong: "No decline in the technicians’ performance over time has been reported."}
    - {text: "Generalization", whyWrong: "That would show as poor performance with new clients or in new settings."}
    - {text: "Social validity", correct: true}
  rationale: "The method works, but those who receive it find it unacceptable. She should change how she corrects and confirm that performance holds."
