- id: rbt-c9-q01
  level: apply
  vignette: "Teaching ended in January for Hassan’s skill of buttoning his work shirt. In April, in the same bedroom and with the same shirt, he still buttons it with no help."
  stem: "What does this show?"
  options:
    - {text: "Acquisition", whyWrong: "That was the period before January, while he was still learning."}
    - {text: "Stimulus generalization", whyWrong: "The shirt and the setting are the ones used in teaching."}
    - {text: "Response generalization", whyWrong: "He is not fastening the shirt in any new way."}
    - {text: "Maintenance", correct: true}
  rationale: "The skill has lasted over time after teaching stopped."

- id: rbt-c9-q02
  level: apply
  stem: "Which of Saffron’s targets is in acquisition?"
  options:
    - {text: "Naming coins, which she does with a spoken hint on most trials", correct: true}
    - {text: "Naming colors, which is checked once every two weeks", whyWrong: "Spaced checks are used for skills that have been mastered."}
    - {text: "Washing hands, which she does alone before each meal", whyWrong: "Independent use in a daily routine shows a learned skill."}
    - {text: "Waving, which is mixed in as an easy task between others", whyWrong: "Tasks used as easy ones have already been mastered."}
  rationale: "A target that still needs prompts is still being learned."

- id: rbt-c9-q03
  level: analyze
  figure: {type: line, alt: "Percent independent over nine sessions: 40, 60, 80, 90, 70, 80, 90, 90 and 100.", xLabel: "Sessions", yLabel: "Percent independent", yMax: 100, panels: [{phases: [{label: "Teaching", values: [40, 60, 80, 90, 70, 80, 90, 90, 100], criterion: 80}]}]}
  stem: "Mastery is 80% or higher on three consecutive sessions. At which session was it first met?"
  options:
    - {text: "Session 3", whyWrong: "That is the first score of 80%, but three in a row are needed."}
    - {text: "Session 8", correct: true}
    - {text: "Session 6", whyWrong: "That is the third score at or above 80%, but session 5 broke the run."}
    - {text: "Session 9", whyWrong: "The run was already complete, since a score of exactly 80% counts."}
  rationale: "The dip at session 5 restarts the count, so sessions 6, 7 and 8 are the first three in a row."

- id: rbt-c9-q04
  level: analyze
  figure: {type: table, alt: "Four sessions, all run by Dana. Scores are 70, 90, 100 and 90 percent independent.", title: "Stating home address", columns: ["Session", "Instructor", "Independent"], rows: [["1", "Dana", "70%"], ["2", "Dana", "90%"], ["3", "Dana", "100%"], ["4", "Dana", "90%"]]}
  stem: "The criterion is at least 90% on three sessions in a row, across two instructors. What is still needed?"
  options:
    - {text: "A third high score in a row", whyWrong: "Sessions 2 through 4 already supply three."}
    - {text: "A second session at 100%", whyWrong: "The criterion asks for 90%, not for perfect scores."}
    - {text: "A high score with someone else", correct: true}
    - {text: "An overall average of 90%", whyWrong: "The criterion concerns consecutive sessions and ignores the average."}
  rationale: "Each part of a mastery criterion must be met, and one person has run all of the sessions so far."

- id: rbt-c9-q05
  level: apply
  vignette: "Isidore mastered reciting his mother’s phone number a month ago. Today his technician is due to run a maintenance probe."
  stem: "How should she begin?"
  options:
    - {text: "Review the number once, then ask for it", whyWrong: "A review would show what he can repeat, not what he has kept."}
    - {text: "Ask for the number and give the first digit", whyWrong: "A hint makes the response prompted."}
    - {text: "Ask five times and keep his best try", whyWrong: "The best of several tries overstates what he would do when it matters."}
    - {text: "Ask for the number and wait", correct: true}
  rationale: "A maintenance probe tests the skill cold, with the usual cue and no help."

- id: rbt-c9-q06
  level: apply
  vignette: "In one session, a technician works on Tess’s new target of naming coins and her mastered target of naming colors. The plan treats the two stages in the usual way."
  stem: "How should praise and tokens be arranged?"
  options:
    - {text: "After each correct color and some correct coins", whyWrong: "That gives the thinner schedule to the skill that is still being learned."}
    - {text: "After about a third of correct answers of either kind", whyWrong: "That is too thin for a new target."}
    - {text: "After each correct coin and some correct colors", correct: true}
    - {text: "After prompted answers, but not independent ones", whyWrong: "That would teach her to wait for help."}
  rationale: "Acquisition targets get continuous reinforcement, and mastered targets get intermittent reinforcement."

- id: rbt-c9-q07
  level: apply
  figure: {type: line, alt: "Teaching values are 50, 70, 90, 90 and 100. Four later, separate probes are 90, 70, 60 and 40.", xLabel: "Weeks", yLabel: "Percent independent", yMax: 100, panels: [{phases: [{label: "Teaching", values: [50, 70, 90, 90, 100]}, {label: "Probes", values: [90, null, 70, null, 60, null, 40]}]}]}
  stem: "The probes used the same materials, place and instructor as teaching, and mastery was set at 90%. What should the technician report?"
  options:
    - {text: "The skill was not learned in the first place", whyWrong: "The last three teaching scores were at or above 90%."}
    - {text: "The gains are fading over time", correct: true}
    - {text: "The skill has failed to generalize", whyWrong: "Nothing new was tested, so the probes say nothing about generalization."}
    - {text: "The skill dipped on a single off day", whyWrong: "The decline runs across three probes in a row."}
  rationale: "Scores met the criterion and then fell steadily once teaching ended, which is a maintenance problem."

- id: rbt-c9-q08
  level: apply
  vignette: "Keisha’s plan says, “Return a target to teaching after two consecutive maintenance probes below 80%.” Her last four weekly probes for telling time were 100%, 70%, 90% and, today, 70%."
  stem: "What should the technician do?"
  options:
    - {text: "Record the score and probe again next week", correct: true}
    - {text: "Record the score and restart daily teaching", whyWrong: "The two low probes were not consecutive."}
    - {text: "Probe again today and keep the higher score", whyWrong: "Retesting until she passes hides a real result."}
    - {text: "Move the target to monthly probes", whyWrong: "Checks are spaced out when a skill is holding, not just after a low score."}
  rationale: "The plan’s rule has not been met, since a 90% came between the two low scores."

- id: rbt-c9-q09
  level: analyze
  vignette: "Mastery for Tarquin’s sorting target is 80% independent. Today he sorted all ten items into the right bins, four by himself and six after the technician pointed."
  stem: "What does today’s session indicate?"
  options:
    - {text: "The target is ready for maintenance", whyWrong: "That treats all ten as independent, although six were prompted."}
    - {text: "The target has failed to maintain", whyWrong: "A skill has to be mastered before it can fail to maintain."}
    - {text: "The target is still in acquisition", correct: true}
    - {text: "The target has begun to generalize", whyWrong: "No new person, place or material was involved."}
  rationale: "Just 40% of his responses were independent, well short of the criterion."

- id: rbt-c9-q10
  level: apply
  stem: "Ludovica has mastered measuring with cups and spoons. Which arrangement is most likely to keep the skill going after services end?"
  options:
    - {text: "Giving her a token for each correct measurement", whyWrong: "Tokens end when services do, and behavior on continuous reinforcement fades quickly once they stop."}
    - {text: "Having her make her own oatmeal each morning", correct: true}
    - {text: "Running massed trials daily until her last session", whyWrong: "Drills depend on staff and give her no reason to measure once they stop."}
    - {text: "Scheduling a maintenance probe every six months", whyWrong: "A rare test may detect a loss but does little to prevent it."}
  rationale: "Skills last when they are used in routines that supply their own reinforcers."

- id: rbt-c9-q11
  level: apply
  vignette: "A technician has been skipping Caspar’s scheduled maintenance trials to fit in more work on new targets. She reasons that he already knows the old ones."
  stem: "What is the main risk?"
  options:
    - {text: "Mastered skills may overgeneralize", whyWrong: "Spreading to the wrong situations does not come from a lack of practice."}
    - {text: "Prompt dependence may develop on old targets", whyWrong: "That comes from help that is never faded, and these targets are getting no trials at all."}
    - {text: "Ratio strain may develop on new targets", whyWrong: "More trials do not raise the number of responses needed for each reinforcer."}
    - {text: "Skill regression may go undetected", correct: true}
  rationale: "Maintenance trials both exercise mastered skills and reveal when they begin to slip."

- id: rbt-c9-q12
  level: recall
  stem: "What does a mastery criterion specify?"
  options:
    - {text: "The performance at which a target counts as learned", correct: true}
    - {text: "The performance recorded before teaching starts", whyWrong: "That is the baseline."}
    - {text: "The number of responses needed for a reinforcer", whyWrong: "That is the schedule of reinforcement."}
    - {text: "The exact actions that count as an instance of behavior", whyWrong: "That is the operational definition."}
  rationale: "It is the standard, set in advance, for moving a target from acquisition to maintenance."

- id: rbt-c9-q13
  level: apply
  stem: "For which skill would a mastery criterion of 80% be least acceptable?"
  options:
    - {text: "Naming animals in a picture book", whyWrong: "An occasional wrong name does no harm."}
    - {text: "Sorting socks into matching pairs", whyWrong: "A mismatched pair is easily fixed."}
    - {text: "Checking for cars before crossing", correct: true}
    - {text: "Greeting coworkers at the start of a shift", whyWrong: "Most people miss a greeting now and then."}
  rationale: "When one error in five could cause serious injury, the skill has to be performed every time."

- id: rbt-c9-q14
  level: apply
  vignette: "Terrell has passed each of his weekly maintenance probes on using a debit card for two months. His supervisor is updating the plan."
  stem: "Which change should the technician expect?"
  options:
    - {text: "Checks will be run in each session", whyWrong: "More frequent practice is for skills that are new or slipping."}
    - {text: "Prompts will be added to each check", whyWrong: "He needs no help, and prompts would spoil the probes."}
    - {text: "Each purchase will earn a token", whyWrong: "Reinforcement is thinned, not enriched, as a skill holds."}
    - {text: "Checks will be spaced further apart", correct: true}
  rationale: "As a skill proves durable, maintenance probes become less frequent."

- id: rbt-c9-q15
  level: analyze
  vignette: "Over three days, Mei fails probes on a dozen skills that she has done easily for a year. She also seems unsteady and unusually sleepy. Nothing in her programs has changed."
  stem: "What should the technician do first?"
  options:
    - {text: "Report a possible health problem today", correct: true}
    - {text: "Report a maintenance failure for reteaching", whyWrong: "Reteaching assumes a learning problem, and the signs suggest a medical one."}
    - {text: "Run a preference assessment, then probe again", whyWrong: "Weak reinforcers would not explain unsteadiness."}
    - {text: "Shorten her sessions and track her sleep for a week", whyWrong: "Waiting for more data could delay care that she needs."}
  rationale: "A sudden, broad loss of skills with physical signs may reflect a health problem and is reported at once."

- id: rbt-c9-q16
  level: analyze
  vignette: "Bellamy has worked on tying his shoes for eight months and still needs help with two steps. He met the criterion for a new target, opening a padlock, in four days. A coworker says that shoe tying must be the maintenance target, as it is so much older."
  stem: "How should the two targets be classified?"
  options:
    - {text: "Shoes in maintenance, padlock in acquisition", whyWrong: "That sorts them by age instead of by performance."}
    - {text: "Shoes in acquisition, padlock in maintenance", correct: true}
    - {text: "Both of them in acquisition", whyWrong: "The padlock target has met its criterion, however quickly."}
    - {text: "Both of them in maintenance", whyWrong: "Shoe tying still needs prompts."}
  rationale: "A target’s stage depends on whether it has met the mastery criterion, not on how long it has been taught."
