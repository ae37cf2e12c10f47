- id: bcba-f3-q01
  level: apply
  stem: "A funder asks how a 6-year-old’s daily living skills compare with those of other children her age. Which kind of assessment answers this?"
  options:
    - {text: "Norm-referenced assessment", correct: true}
    - {text: "Criterion-referenced assessment", whyWrong: "That shows which skills she has mastered, without ranking her among peers."}
    - {text: "Curriculum-based assessment", whyWrong: "That tracks her progress in the material being taught."}
    - {text: "Ecological inventory", whyWrong: "That lists what a particular setting demands."}
  rationale: "Comparison with same-age peers requires a test standardized on a representative group."
- id: bcba-f3-q02
  level: analyze
  vignette: "Four students complete a subtraction sheet under usual conditions. They then do an equivalent sheet with a highly preferred reward for beating their score. No teaching is given."
  figure: {type: table, alt: "Percent correct under usual conditions and with a reward. Amara: 30 and 90. Boris: 25 and 30. Chen: 90 and 95. Dalia: 55 and 95.", title: "Percent correct", columns: ["Student", "Usual", "Reward"], rows: [["Amara", "30", "90"], ["Boris", "25", "30"], ["Chen", "90", "95"], ["Dalia", "55", "95"]]}
  stem: "Who most clearly needs instruction in subtraction?"
  options:
    - {text: "Amara", whyWrong: "Her jump to 90% shows that she has the skill and lacked motivation."}
    - {text: "Chen", whyWrong: "The reward changed little because he was already accurate."}
    - {text: "Boris", correct: true}
    - {text: "Dalia", whyWrong: "She reaches 95% with no teaching once the reward is offered."}
  rationale: "Performance that stays low despite a strong incentive points to a skill deficit."
- id: bcba-f3-q03
  level: analyze
  vignette: "On a 12-step laundry probe, Giacomo fails to sort the clothes, which is step 1. The assessor ends the probe and scores 0%. His sister says that he runs the washer at home once she has sorted the load."
  stem: "What should the assessor do to get a truer picture?"
  options:
    - {text: "Repeat the same probe on three more days", whyWrong: "Stopping at step 1 again would hide the later steps each time."}
    - {text: "Prompt each step and score those completed", whyWrong: "Prompted steps do not show what he can do independently."}
    - {text: "Credit the steps that his sister reports", whyWrong: "Her report is a lead that still needs to be confirmed by observation."}
    - {text: "Probe the later steps after doing missed ones for him", correct: true}
  rationale: "A single-opportunity probe underestimates skill when an early step is missing. The multiple-opportunity method tests every step."
- id: bcba-f3-q04
  level: analyze
  vignette: "Right after lunch and a long play period, an assessor holds up snacks and toys one at a time. Niamh neither reaches for them nor asks for them. The assessor is about to record that she has no mands."
  stem: "What is the best next step?"
  options:
    - {text: "Record the deficit and begin echoic training", whyWrong: "The test gave her no reason to ask, so no deficit has been shown."}
    - {text: "Test again when she is trying to get the items", correct: true}
    - {text: "Ask “What is this?” and score her answers as mands", whyWrong: "Naming an item on request is a tact."}
    - {text: "Model each name and score her repetitions as mands", whyWrong: "Repeating a model is an echoic."}
  rationale: "Mands can be assessed only while a motivating operation is in effect, and her lack of reaching suggests that none was."
- id: bcba-f3-q05
  level: apply
  vignette: "Desmond, 20, will start work in a hotel laundry in three months. His analyst knows nothing yet about the job and wants to decide which skills to teach."
  stem: "Which assessment should come first?"
  options:
    - {text: "Discrepancy analysis", whyWrong: "His performance can be compared with the job’s demands only after those demands have been listed."}
    - {text: "Norm-referenced assessment", whyWrong: "A standing among peers will not reveal what this workplace requires."}
    - {text: "Functional analysis", whyWrong: "That tests what maintains a problem behavior, and none has been reported."}
    - {text: "Ecological inventory", correct: true}
  rationale: "An ecological inventory identifies the demands of the actual setting, against which his skills can then be compared."
- id: bcba-f3-q06
  level: apply
  vignette: "Xiadani’s family speaks Spanish at home, and she has just started at an English-speaking clinic. There she follows 2 of 20 simple directions, and 3 of 20 when a favorite snack is offered for each. Her parents say that she follows directions well."
  stem: "What can the analyst conclude about her listener skills?"
  options:
    - {text: "They show a skill deficit", whyWrong: "Little change with an incentive would suggest that, had the directions been in a language that she knows."}
    - {text: "They show a performance deficit", whyWrong: "That would appear as a large jump when the snack was offered."}
    - {text: "They are still unknown", correct: true}
    - {text: "They are intact at home", whyWrong: "The parents’ report is promising but has not been confirmed by observation."}
  rationale: "A test in an unfamiliar language cannot show whether the repertoire exists. She should be assessed in Spanish."
- id: bcba-f3-q07
  level: analyze
  vignette: "The graph shows probes of the same 20 words, all names of things that Tomasz often tries to get. Mands were probed while he was reaching or searching for the item. He often cries when he cannot get things."
  figure: {type: bar, alt: "Words correct out of 20: echoic 19, tact 16, listener 18, mand 2.", xLabel: "Type of probe", yLabel: "Words correct out of 20", yMax: 20, bars: [{label: "Echoic", value: 19}, {label: "Tact", value: 16}, {label: "Listener", value: 18}, {label: "Mand", value: 2}]}
  stem: "Which plan makes the best use of this profile?"
  options:
    - {text: "Use his echoics and tacts to prompt requests", correct: true}
    - {text: "Bring tacts to 20 before starting on requests", whyWrong: "Sixteen tacts have not produced requests, and four more are unlikely to."}
    - {text: "Teach listener responses to 20 new words", whyWrong: "This extends a strength and leaves his main need untouched."}
    - {text: "Shape clearer speech before starting on requests", whyWrong: "With 19 correct echoics, he can already say the words."}
  rationale: "The profile shows one pressing need, manding, and strong repertoires that can be used to teach it."
- id: bcba-f3-q08
  level: analyze
  vignette: "After a year of services, Beatrix has mastered 45 new daily living skills, and her raw score on a norm-referenced scale has risen. Her standard score is 70, the same as last year. Her father asks if she has learned anything."
  stem: "Which interpretation is accurate?"
  options:
    - {text: "She gained skills that the scale does not measure", whyWrong: "Her raw score rose, so the scale did register gains."}
    - {text: "She lost as many old skills as she gained", whyWrong: "That would have left her raw score unchanged."}
    - {text: "She fell further behind the children of her own age in rank", whyWrong: "A lower standing would appear as a lower standard score."}
    - {text: "She gained enough to hold her standing", correct: true}
  rationale: "A standard score compares her with children who are also a year older, so real growth can leave it unchanged."
- id: bcba-f3-q09
  level: apply
  vignette: "During baseline probes of picture naming, a technician says the right name after each error and has the learner repeat it. Scores climb from 10% to 50% over three probes."
  stem: "What should the supervisor change?"
  options:
    - {text: "Keep the corrections and average the three probes", whyWrong: "An average would blend the starting level with the effects of teaching."}
    - {text: "Replace the corrections with praise for taking part", correct: true}
    - {text: "Give the right name before each picture is shown", whyWrong: "That would turn the probe into a test of echoing."}
    - {text: "Keep probing this way until the scores level off", whyWrong: "The stable level would reflect instruction and not the initial skill."}
  rationale: "Corrections are teaching. Probes should sample independent performance while keeping the learner willing to take part."
- id: bcba-f3-q10
  level: apply
  vignette: "Hamid’s mother reports that he dresses himself every morning. At the clinic, handed an unfamiliar smock and told to put it on, he does nothing."
  stem: "Which step would best test the mother’s report?"
  options:
    - {text: "An unprompted trial with his own clothes in the morning", correct: true}
    - {text: "A guided dressing probe run by his parents at home", whyWrong: "Guided steps cannot show what he does by himself."}
    - {text: "A standardized interview with both parents at home", whyWrong: "A standardized interview is still indirect, and parents may give help that they do not notice."}
    - {text: "A repeat of the clinic probe with a strong reinforcer", whyWrong: "Another failure with strange clothing would say nothing about what happens at home."}
  rationale: "Watching under the reported conditions shows whether the skill exists and which cues or help it depends on."
- id: bcba-f3-q11
  level: apply
  stem: "A 5-year-old reads aloud from a newspaper with few errors. Which probe would best show whether this is a splinter skill?"
  options:
    - {text: "Textual responses to an unfamiliar passage", whyWrong: "That is more reading aloud, the one skill that she has already shown."}
    - {text: "Echoic responses to lines from a passage", whyWrong: "Repeating someone’s speech involves neither print nor comprehension."}
    - {text: "Intraverbal responses based on a passage", correct: true}
    - {text: "Transcription of lines from a passage", whyWrong: "Writing from dictation can be done with no understanding of the words."}
  rationale: "Fluent decoding may be far ahead of comprehension. Answering questions about a passage, which is intraverbal, tests that separate repertoire."
- id: bcba-f3-q12
  level: apply
  stem: "A teacher wants a brief weekly measure of how a student is progressing in the passages used in class. Which approach fits?"
  options:
    - {text: "Norm-referenced assessment", whyWrong: "Such tests are not built for weekly use or tied to class material."}
    - {text: "Ecological inventory", whyWrong: "That identifies what a setting demands and does not track growth."}
    - {text: "Curriculum-based assessment", correct: true}
    - {text: "Indirect assessment", whyWrong: "Interviews and ratings would not measure his reading itself."}
  rationale: "Short, repeated, direct probes of the material being taught are curriculum-based."
- id: bcba-f3-q13
  level: apply
  vignette: "Yolanda, 34, wants to move into her own apartment. She converses in sentences and holds a part-time job. Her analyst needs to choose specific teaching targets."
  stem: "Which results would be most useful?"
  options:
    - {text: "AFLS item scores", correct: true}
    - {text: "VB-MAPP milestones", whyWrong: "These reflect early childhood language, which she is well past."}
    - {text: "ABLLS-R grids", whyWrong: "These track basic language and learning skills in children and say little about running a home."}
    - {text: "Vineland standard scores", whyWrong: "These give her standing among peers without naming the skills to teach."}
  rationale: "A criterion-referenced tool for daily living skills matches both her goal and the need to pick targets."
- id: bcba-f3-q14
  level: apply
  vignette: "A trainee cashier makes change correctly on 20 of 20 untimed trials, so the skill is marked as a strength. At work, lines build up at his register, and coworkers take over while he is still counting."
  stem: "What did the assessment fail to measure?"
  options:
    - {text: "Accuracy", whyWrong: "Twenty correct trials established that, and no errors are reported at work."}
    - {text: "Fluency", correct: true}
    - {text: "Motivation", whyWrong: "He keeps counting until someone takes over, so effort is not lacking."}
    - {text: "Maintenance", whyWrong: "The skill has not been lost over time; it is too slow."}
  rationale: "Percent correct without timing can hide a skill that is too slow to work in its setting."
- id: bcba-f3-q15
  level: analyze
  vignette: "In a two-picture test of listener skills, Oksana scores 50%. The correct picture was on each side equally often. The trial record shows that she chose the left picture on all 20 trials."
  stem: "What does the score show?"
  options:
    - {text: "Partial acquisition of the words", whyWrong: "Her correct trials were just those on which the answer lay on the left, and 50% is chance."}
    - {text: "Dependence on a positional prompt", whyWrong: "That needs placement to signal the answer, and the answer was on each side equally often."}
    - {text: "Overgeneralization of the words", whyWrong: "That would be picking pictures that resemble the right one, whichever side they were on."}
    - {text: "Faulty stimulus control", correct: true}
  rationale: "Chance-level accuracy with a complete side bias shows that position, and not the spoken word, controls her choices."
- id: bcba-f3-q16
  level: apply
  vignette: "After six weeks, Lennart has made no progress in following a picture schedule. He walks to the shelves willingly and can do every activity on them, but he brings back items unrelated to the picture."
  stem: "Which prerequisite should be assessed?"
  options:
    - {text: "Naming the pictures aloud", whyWrong: "A person can follow a schedule without speaking."}
    - {text: "Matching pictures to objects", correct: true}
    - {text: "Imitating actions with objects", whyWrong: "He can already perform the activities."}
    - {text: "Tolerating transitions", whyWrong: "He goes to the shelves willingly."}
  rationale: "His errors occur at the point where a picture must control the selection of an item."
- id: bcba-f3-q17
  level: apply
  stem: "Assessment shows that a man has strong tacts but weak echoic, textual and imitative repertoires. Which prompt for teaching him to answer questions builds on his strength?"
  options:
    - {text: "A photo of the answer", correct: true}
    - {text: "A spoken model of the answer", whyWrong: "This depends on echoing, which he does poorly."}
    - {text: "The answer in print", whyWrong: "This depends on textual behavior, another of his weak areas."}
    - {text: "A demonstrated sign for the answer", whyWrong: "Copying a sign requires the imitation that he lacks."}
  rationale: "A tact is evoked by a nonverbal stimulus, so a picture will produce the word. Control can then be transferred to the question."
- id: bcba-f3-q18
  level: recall
  stem: "What does a criterion-referenced assessment tell an analyst?"
  options:
    - {text: "How far a score lies from the average for that age", whyWrong: "That is what a norm-referenced test reports."}
    - {text: "Which consequences maintain a behavior", whyWrong: "That is the purpose of a functional assessment."}
    - {text: "Which goals the family values most", whyWrong: "Priorities come from talking with the client and family."}
    - {text: "Which skills meet a set standard", correct: true}
  rationale: "Each skill is compared with a definition of mastery, which makes such tools useful for choosing targets."
