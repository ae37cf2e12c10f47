- id: bcba-i5-q01
  level: apply
  vignette: "A BCBA gives new aides a written summary of a prompting procedure, explains it and demonstrates it twice. All of them pass a quiz. In the classroom the next day, most make several errors."
  stem: "What should be added to the training?"
  options:
    - {text: "A rationale and research summary", whyWrong: "More explanation adds to knowledge, which the quiz shows they have."}
    - {text: "Video models of the procedure", whyWrong: "They have already seen it modeled; they have not tried it."}
    - {text: "Rehearsal with feedback", correct: true}
    - {text: "A harder quiz with case examples", whyWrong: "Any quiz measures saying, not doing."}
  rationale: "The training had instructions and modeling but lacked the practice and feedback that complete behavioral skills training."
- id: bcba-i5-q02
  level: apply
  stem: "Under a competency-based approach, when does a technician’s training on a procedure end?"
  options:
    - {text: "When she meets the criterion in role-play", whyWrong: "Role-play is a step on the way; the skill must also appear on the job."}
    - {text: "When she completes the scheduled hours", whyWrong: "Time spent is the standard in time-based training."}
    - {text: "When she meets the criterion with a client", correct: true}
    - {text: "When she explains each step without notes", whyWrong: "Describing steps is a verbal skill, not the performance itself."}
  rationale: "Competency-based training continues until the skill is performed to criterion in the work setting."
- id: bcba-i5-q03
  level: apply
  stem: "A manager wants group home staff to “care more about residents’ engagement.” Which is the best pinpoint?"
  options:
    - {text: "Shows enthusiasm toward residents in 80% of leisure periods", whyWrong: "The percentage is attached to a label that observers would judge differently."}
    - {text: "Takes no personal calls during the two daily leisure periods", whyWrong: "This names something not to do, and staff could meet it while ignoring the residents."}
    - {text: "Recognizes within two minutes that a resident has lost interest", whyWrong: "Recognizing cannot be seen, however exact the time limit."}
    - {text: "Holds out two leisure activities for an idle resident to pick from", correct: true}
  rationale: "A pinpoint is an observable behavior or result that the performer controls. A number does not turn a label into one."
- id: bcba-i5-q04
  level: analyze
  vignette: "A supervisor gave clinic staff a checklist that spelled out their closing duties. Nothing else changed. The graph shows the duties completed each day."
  figure: {type: line, alt: "Baseline over five days: 40, 35, 42, 38, 40 percent. With the checklist over nine days: 92, 95, 88, 80, 72, 63, 55, 50, 45 percent.", xLabel: "Days", yLabel: "Percent of duties completed", yMax: 100, panels: [{phases: [{label: "Baseline", values: [40, 35, 42, 38, 40]}, {label: "Checklist", values: [92, 95, 88, 80, 72, 63, 55, 50, 45]}]}]}
  stem: "What should the supervisor add?"
  options:
    - {text: "Regular feedback and praise for completion", correct: true}
    - {text: "Modeling and rehearsal of each closing duty", whyWrong: "Scores above 90% show that staff can do the duties."}
    - {text: "A more detailed version of the checklist", whyWrong: "The list was clear enough to work at first."}
    - {text: "A memo and a sign restating the expectations", whyWrong: "Further antecedents are likely to fade in the same way."}
  rationale: "A jump followed by a steady decline is typical of an antecedent that no consequence supports."
- id: bcba-i5-q05
  level: apply
  vignette: "Aides are supposed to record each toileting trip on a computer at the far end of the hall. They know how and agree that it matters, but they record about half. The BCBA mounts a tablet beside the bathroom door, and recording rises to 95%."
  stem: "Which strategy did the BCBA mainly use?"
  options:
    - {text: "Task clarification", whyWrong: "The aides already knew what was expected, and no duties were spelled out."}
    - {text: "Reducing response effort", correct: true}
    - {text: "Performance feedback", whyWrong: "They were given no information about their past recording."}
    - {text: "Competency-based training", whyWrong: "No teaching or criterion was involved."}
  rationale: "Moving the equipment to where the behavior occurs made recording easier."
- id: bcba-i5-q06
  level: analyze
  vignette: "An agency names one Technician of the Month, based on the highest integrity score. The same two people have alternated as winners for a year. Scores among the other 20 technicians rose briefly and then fell back."
  stem: "Which change is most likely to improve scores across the group?"
  options:
    - {text: "Recognize everyone who reaches a set score", correct: true}
    - {text: "Increase the value of the monthly prize", whyWrong: "A bigger prize still goes to the same two people."}
    - {text: "Rotate the award so that each person gets a turn", whyWrong: "Taking turns removes the link with performance."}
    - {text: "Post the full rankings beside the winner’s name", whyWrong: "Public rankings add embarrassment without adding reinforcement."}
  rationale: "With one winner, most improvement goes unreinforced. A criterion lets each person’s performance pay off."
- id: bcba-i5-q07
  level: analyze
  vignette: "A supervisor begins praising a technician at staff meetings each time she submits a program idea. Her submissions drop from three a week to none. She later says that in her family, being singled out from a group is shameful."
  stem: "Which process best describes the effect of the praise on her submissions?"
  options:
    - {text: "Negative punishment", whyWrong: "Nothing was taken away when she submitted an idea; attention was added."}
    - {text: "Negative reinforcement", whyWrong: "Reinforcement of submitting would have made submissions more frequent."}
    - {text: "Positive punishment", correct: true}
    - {text: "Extinction", whyWrong: "The drop began when a new consequence was added, not when one was withheld."}
  rationale: "Public attention followed each submission, and submitting stopped. Consequences are judged by their effect, so the supervisor should ask what form of recognition she would welcome."
- id: bcba-i5-q08
  level: apply
  vignette: "One BCBA must teach a mealtime safety procedure to 90 staff members in 12 homes, with new hires arriving every month. She decides on pyramidal training."
  stem: "Which plan carries out that decision?"
  options:
    - {text: "Teach everyone the basic steps, then build up to the harder ones", whyWrong: "This orders the content, and she would still be teaching all 90 people herself."}
    - {text: "Give everyone a video, then coach the few who fail a skills check", whyWrong: "This is video modeling with extra help as needed, and it creates no new trainers."}
    - {text: "Teach one home to criterion, then add more homes each month", whyWrong: "A staggered start spreads out her work without handing any of it on."}
    - {text: "Teach a few people to coach the steps, then monitor their coaching", correct: true}
  rationale: "In pyramidal training, a few people learn both the skill and how to train it. They then teach the rest, including later hires, while the analyst checks their training."
- id: bcba-i5-q09
  level: analyze
  vignette: "A BCBA taught three lead teachers to run a reading procedure with 100% accuracy and asked them to train their aides. The aides now average 55%. The BCBA learns that the leads described the procedure over lunch."
  stem: "What did the BCBA’s pyramidal training leave out?"
  options:
    - {text: "Bringing the leads to mastery of the procedure", whyWrong: "They performed it with complete accuracy."}
    - {text: "Teaching the leads how to train", correct: true}
    - {text: "Giving the aides an incentive for accuracy", whyWrong: "Incentives cannot produce a skill that was never properly taught."}
    - {text: "Selecting leads with more classroom seniority", whyWrong: "Seniority does not supply training skills."}
  rationale: "Performing a skill and teaching it are different repertoires. Trainers need to learn to model, rehearse and give feedback."
- id: bcba-i5-q10
  level: analyze
  vignette: "With the technician’s knowledge, all sessions at a clinic are recorded. Her supervisor visits every Tuesday and gives feedback on those visits alone. He later scores recordings from other days for comparison."
  figure: {type: line, alt: "Across ten alternating sessions, integrity with the supervisor present is 95, 97, 94, 98, 96 percent. With the supervisor absent it is 60, 55, 58, 52, 56 percent.", xLabel: "Sessions", yLabel: "Percent of steps correct", yMax: 100, panels: [{phases: [{label: "", series: {"Present": [95, null, 97, null, 94, null, 98, null, 96, null], "Absent": [null, 60, null, 55, null, 58, null, 52, null, 56]}}]}]}
  stem: "Which change is best supported?"
  options:
    - {text: "Repeat skills training until she meets criterion", whyWrong: "She exceeds 90% whenever he is there, so the skill is intact."}
    - {text: "Lengthen the Tuesday visits and add more praise", whyWrong: "This strengthens performance in the condition where it is already high."}
    - {text: "Base feedback on randomly chosen recordings", correct: true}
    - {text: "Add a second scheduled visit on Thursdays", whyWrong: "Another predictable visit leaves the remaining sessions unchanged."}
  rationale: "Accurate work is under the stimulus control of the supervisor’s presence. Consequences need to reach performance when he is away."
- id: bcba-i5-q11
  level: apply
  stem: "Which comment to a technician is the best example of effective positive feedback?"
  options:
    - {text: "“Good, you held your prompt for five seconds on that trial.”", correct: true}
    - {text: "“Wonderful, he got nine out of ten just now, his best score yet.”", whyWrong: "It is prompt and exact, but it describes the client and not what the technician did."}
    - {text: "“You were so patient and in tune with him on those trials.”", whyWrong: "It is warm and prompt, but it names qualities and no action to repeat."}
    - {text: "“You gave all ten tokens on time at my last monthly visit.”", whyWrong: "It names her behavior precisely but comes weeks after it."}
  rationale: "Effective feedback comes soon after the performance and names something specific that the performer did."
- id: bcba-i5-q12
  level: apply
  stem: "According to a PIC/NIC analysis, which consequence will most influence whether a technician wears her protective arm guards?"
  options:
    - {text: "A rare bite that could require stitches", whyWrong: "Injury is serious, but on any given day it is distant and unlikely."}
    - {text: "Mild itching whenever she has them on", correct: true}
    - {text: "A large safety bonus at the end of the year", whyWrong: "The bonus is welcome but comes months after the behavior."}
    - {text: "A written warning if an audit catches her", whyWrong: "A penalty that depends on being caught is both delayed and uncertain."}
  rationale: "Immediate, certain consequences outweigh larger ones that are delayed or unlikely. The itching is negative, immediate and certain."
- id: bcba-i5-q13
  level: analyze
  vignette: "A clinic whose technicians teach accurately starts paying a monthly gift card for running 60 trials an hour. Trials double. Observers find that technicians now skip error correction and mostly present targets that clients mastered long ago."
  stem: "Which part of the program most needs to be redone?"
  options:
    - {text: "The skills training", whyWrong: "They taught accurately until the incentive began, so no skill is missing."}
    - {text: "The preference assessment", whyWrong: "Trials doubled, which shows that the gift cards are valued."}
    - {text: "The reinforcer’s timing", whyWrong: "A quicker payoff for the same count would strengthen the same shortcuts."}
    - {text: "The choice of pinpoint", correct: true}
  rationale: "The incentive strengthened exactly what was specified, a bare count of trials. Pinpointing correctly run trials on current targets would align it with client benefit."
- id: bcba-i5-q14
  level: apply
  stem: "Technicians perform a 12-step equipment check correctly in training. The check is needed about once every two months, and on the job they leave out a different step each time. What is the most efficient support?"
  options:
    - {text: "A job aid", correct: true}
    - {text: "Booster training", whyWrong: "They performed correctly in training, and a refresher would fade again over two months without use."}
    - {text: "Goal setting", whyWrong: "A target gives them no cue for the next step while they are doing the check."}
    - {text: "Graphic feedback", whyWrong: "It would arrive after the errors, with two months to wait for the next try."}
  rationale: "They have the skill but forget parts of a long, rare task. A prompt placed where the work happens, such as a checklist on the equipment, costs least."
- id: bcba-i5-q15
  level: analyze
  vignette: "In role-play, a trainer always acted as a learner who answered correctly, and the technician reached 100%. With her client, she is accurate after correct answers but freezes when he makes an error or does not respond."
  stem: "What does the technician’s training most need?"
  options:
    - {text: "Overlearning of the same script", whyWrong: "More of the same practice never presents the situations that she fails."}
    - {text: "Multiple-exemplar training", correct: true}
    - {text: "Booster training", whyWrong: "A booster restores a skill that has slipped, and she never learned these responses."}
    - {text: "Graphic feedback on her sessions", whyWrong: "A graph would show her errors without teaching her what to do."}
  rationale: "Rehearsal sampled just one kind of learner response. It should include the errors and silences that occur on the job."
- id: bcba-i5-q16
  level: apply
  vignette: "While observing, a BCBA sees a technician record data after every few trials instead of after each one. Her teaching is accurate. The client is working well and tends to leave the table when adults talk to each other. His break is five minutes away."
  stem: "What should the BCBA do?"
  options:
    - {text: "Pause the lesson to model the recording", whyWrong: "Interrupting is warranted when an error threatens safety, and this one can wait five minutes."}
    - {text: "Remind the whole team without naming her", whyWrong: "A general reminder is neither specific to her nor soon after the behavior."}
    - {text: "Praise her today and raise it at her review", whyWrong: "She would go on practicing the error for weeks."}
    - {text: "Correct her quietly once the break starts", correct: true}
  rationale: "Feedback should be prompt, specific and private. With no danger present, the supervisor picks the first moment that will not disrupt the client."
- id: bcba-i5-q17
  level: analyze
  vignette: "A manager reprimands anyone whose weekly paperwork falls below 80% complete and says nothing otherwise. Nearly every employee now finishes between 80% and 83%, mostly in the last hour before the check."
  stem: "Which contingency best explains the pattern?"
  options:
    - {text: "Positive reinforcement", whyWrong: "Nothing is delivered for completing paperwork."}
    - {text: "Negative punishment", whyWrong: "No reinforcer is being removed, and completion is being maintained, not reduced."}
    - {text: "Negative reinforcement", correct: true}
    - {text: "Extinction", whyWrong: "Completion continues because it has an effect: it prevents the reprimand."}
  rationale: "Work that avoids a penalty tends to settle at the minimum and to occur just before the deadline."
- id: bcba-i5-q18
  level: apply
  stem: "For two years, everyone who meets a data entry goal has earned a coffee card that day. Accuracy was high but has slid, though the job is unchanged and staff can state the standard and meet it when tested. What is most needed?"
  options:
    - {text: "Renewed task clarification", whyWrong: "Staff can state the standard, so they already know what is expected."}
    - {text: "Competency-based training", whyWrong: "They meet the standard when tested, which leaves no skill to teach."}
    - {text: "A top-performer award", whyWrong: "This guesses at what staff would value, and a single winner leaves most accurate work unreinforced."}
    - {text: "A preference assessment", correct: true}
  rationale: "The skill, the expectation and a prompt, certain consequence are all in place, so the card has probably lost its value. Staff preferences shift and should be reassessed instead of guessed."
- id: bcba-i5-q19
  level: apply
  stem: "Staff in a day program each assume that someone else is setting up the afternoon activities. The supervisor meets with them once to specify who sets up what, and by when. What is this intervention?"
  options:
    - {text: "Performance feedback", whyWrong: "Feedback reports on past performance; this specifies future duties."}
    - {text: "Task clarification", correct: true}
    - {text: "Behavioral skills training", whyWrong: "No modeling or rehearsal took place."}
    - {text: "Goal setting", whyWrong: "No target level of performance was set."}
  rationale: "Spelling out duties, owners and timing is task clarification, an antecedent intervention."
- id: bcba-i5-q20
  level: analyze
  vignette: "A BCBA trained three aides one after another. Each first received a written protocol and later received rehearsal with feedback. The mastery criterion is 90%."
  figure: {type: line, alt: "Three panels of 12 sessions. Aide 1: baseline near 30 for 2 sessions, written protocol near 50 for 3, rehearsal 85 rising to 98. Aide 2: baseline near 25 for 4 sessions, written near 45 for 3, rehearsal 88 rising to 96. Aide 3: baseline near 35 for 6 sessions, written near 55 for 3, rehearsal 90 rising to 97.", xLabel: "Sessions", yLabel: "Percent of steps correct", yMax: 100, panels: [{title: "Aide 1", phases: [{label: "BL", values: [30, 29]}, {label: "Written", values: [50, 52, 49]}, {label: "Rehearsal", values: [85, 92, 95, 94, 96, 95, 98]}]}, {title: "Aide 2", phases: [{label: "BL", values: [25, 27, 24, 25]}, {label: "Written", values: [46, 44, 45]}, {label: "Rehearsal", values: [88, 93, 95, 94, 96]}]}, {title: "Aide 3", phases: [{label: "BL", values: [35, 33, 36, 34, 36, 35]}, {label: "Written", values: [55, 56, 54]}, {label: "Rehearsal", values: [90, 95, 97]}]}]}
  stem: "What do the data show about the written protocol?"
  options:
    - {text: "It had no effect until rehearsal was added", whyWrong: "Each aide gained about 20 points when it was introduced."}
    - {text: "It would have produced mastery given more time", whyWrong: "Performance was flat within that phase for all three."}
    - {text: "It helped, but left every aide short of mastery", correct: true}
    - {text: "It helped the first aide and spread to the others", whyWrong: "The other baselines stayed level until each aide got the protocol."}
  rationale: "Scores rose to a stable 44% to 56% with written instructions and passed 90% only with practice and feedback."
- id: bcba-i5-q21
  level: apply
  vignette: "A trainee explains that her faith does not permit physical contact with unrelated men. Tomorrow’s training has staff rehearse physical prompting in pairs, and she has been paired with a man. Her clients are young children."
  stem: "Which adaptation keeps the active components of behavioral skills training?"
  options:
    - {text: "She prompts a female coworker while the trainer comments", correct: true}
    - {text: "She watches a female trainer and then explains each step", whyWrong: "Observation and description drop the practice that makes training work."}
    - {text: "She practices at home with her sister from a video model", whyWrong: "This has modeling and rehearsal but no feedback from a trainer."}
    - {text: "She scores videos of prompting and gets feedback on her scores", whyWrong: "She would be rehearsing observation instead of prompting."}
  rationale: "A responsive adaptation keeps rehearsal with feedback and changes an incidental feature, the partner."
- id: bcba-i5-q22
  level: apply
  stem: "A team averages 60% on-time session starts. Which arrangement is most likely to improve this?"
  options:
    - {text: "A goal of 90%, with a large team bonus at year’s end", whyWrong: "The jump is steep, and a delayed, uncertain consequence has little hold on today’s start time."}
    - {text: "A goal of 70%, with a team graph posted each day", correct: true}
    - {text: "A goal of 80%, with a monthly award for the most punctual", whyWrong: "One person wins, so most improvement goes unreinforced."}
    - {text: "A goal of 75%, with a standing Friday lunch as thanks", whyWrong: "A lunch that comes whatever the team does is kind, but it is not contingent."}
  rationale: "Goals work best when they are specific, attainable and paired with frequent feedback. Rewards add little if they are remote, scarce or noncontingent."
