- id: rbt-c10-q01
  level: apply
  vignette: "At first a technician turns on music whenever Oisín says “mm.” Once that is reliable, she waits for “moo,” then for “moo-zik,” and finally for “music.”"
  stem: "Which procedure is this?"
  options:
    - {text: "Forward chaining", whyWrong: "That links separate responses that all stay in the skill, whereas “mm” and “moo” drop out."}
    - {text: "Shaping", correct: true}
    - {text: "Prompt fading", whyWrong: "Her help would be changing instead of his response."}
    - {text: "Discrimination training", whyWrong: "That teaches when to say a word, not how to say it."}
  rationale: "Closer and closer versions of one response are reinforced in turn."

- id: rbt-c10-q02
  level: apply
  vignette: "The steps in Valentina’s program are “wa,” “wawa,” “watta” and “water,” used to ask for a turn at the water table. She has met the criterion for “wa,” and the current step is “wawa.” She looks at the table and says, “Wa.”"
  stem: "What should the technician do?"
  options:
    - {text: "Hold off and give her another chance", correct: true}
    - {text: "Give her a turn, since she made an attempt", whyWrong: "Reinforcing the earlier step gives her no reason to move beyond it."}
    - {text: "Wait until she says the complete word", whyWrong: "That skips two steps and is likely to end her attempts."}
    - {text: "Tell her “no” and close the water table", whyWrong: "Earlier approximations just go unreinforced; they are not penalized."}
  rationale: "Once the standard has moved up, earlier approximations no longer produce the reinforcer."

- id: rbt-c10-q03
  level: apply
  vignette: "Kasimir’s current shaping step is saying “ba” for his ball. Today, for the first time, he clearly says “ball.”"
  stem: "What should the technician do?"
  options:
    - {text: "Model “ba” and give the ball when he says that", whyWrong: "That would push him back to a poorer version."}
    - {text: "Praise him and give the ball for a second “ball”", whyWrong: "The best response that he has made would not get him the ball."}
    - {text: "Hand it over right away", correct: true}
    - {text: "Give him the ball and stop accepting “ba” from now on", whyWrong: "One instance does not meet a criterion for moving up, and most of his attempts would then earn nothing."}
  rationale: "Any response that meets or exceeds the current approximation is reinforced. The step itself changes when the plan’s criterion is met."

- id: rbt-c10-q04
  level: apply
  vignette: "The goal is for Jia to wave to greet people. She does not wave or imitate. When someone comes in, she sometimes lifts one hand a little, often hums, and usually stays in her seat."
  stem: "Which response is the best starting point for shaping?"
  options:
    - {text: "Moving a raised hand from side to side", whyWrong: "That is the terminal behavior, which does not yet occur."}
    - {text: "Lifting her hand slightly", correct: true}
    - {text: "Humming as the person enters", whyWrong: "It occurs often but has nothing in common with a wave."}
    - {text: "Holding her hand above her head", whyWrong: "She does not do this now, so there would be nothing to reinforce."}
  rationale: "Shaping starts with a response that already occurs and resembles the goal."

- id: rbt-c10-q05
  level: analyze
  figure: {type: line, alt: "Minutes wearing glasses. With a goal of 2 minutes: 2, 3 and 2. With a goal of 4: 4, 4 and 5. With a goal of 15: 6, 4, 2 and 1.", xLabel: "Sessions", yLabel: "Minutes wearing glasses", yMax: 16, panels: [{phases: [{label: "2 min", values: [2, 3, 2], criterion: 2}, {label: "4 min", values: [4, 4, 5], criterion: 4}, {label: "15 min", values: [6, 4, 2, 1], criterion: 15}]}]}
  stem: "The horizontal lines show what was required for reinforcement. What most likely explains the last phase?"
  options:
    - {text: "The previous step was kept for too long", whyWrong: "It lasted three sessions, just like the first step."}
    - {text: "The learner received too many reinforcers", whyWrong: "No session in the last phase reached the goal, so none was earned."}
    - {text: "The first step was set too low", whyWrong: "The early steps produced steady success."}
    - {text: "The requirement rose too far at once", correct: true}
  rationale: "After the jump from 4 to 15 minutes, the behavior stopped meeting reinforcement and declined."

- id: rbt-c10-q06
  level: apply
  vignette: "After moving to a new shaping step, Hana has earned no reinforcers for two sessions and has almost stopped trying. Her plan has the usual rule for this situation."
  stem: "What should the technician do?"
  options:
    - {text: "Go back to the very first step of the program", whyWrong: "That gives up progress that she has already made."}
    - {text: "Drop back to the last step she could do", correct: true}
    - {text: "Hold the new step until she happens to meet it", whyWrong: "With no reinforcement, her attempts may stop altogether."}
    - {text: "Offer a larger reinforcer for meeting the new step", whyWrong: "A bigger reward does nothing if she never reaches it."}
  rationale: "Returning to the previous approximation restores responding, and a smaller step can then be planned."

- id: rbt-c10-q07
  level: analyze
  vignette: "A plan says to advance after three sessions at 80%. Arjun met that for “kuh” (for “cookie”) in the first week, but his technician kept reinforcing “kuh” for two more months."
  stem: "What is the likely result?"
  options:
    - {text: "The approximation will fade from lack of practice", whyWrong: "It has been practiced and reinforced each day."}
    - {text: "The full word will emerge with no further steps", whyWrong: "Nothing in the consequences favors a better version."}
    - {text: "The full word will be quicker to teach later", whyWrong: "A long history with “kuh” works against change."}
    - {text: "The approximation will be harder to move past", correct: true}
  rationale: "Reinforcing one step for too long makes it firmly established."

- id: rbt-c10-q08
  level: apply
  vignette: "Mr. Lindqvist speaks too softly to be heard after a stroke. His technician uses a sound meter and praises speech at 45 decibels, then at 50, then at 55."
  stem: "Which dimension is being shaped?"
  options:
    - {text: "Magnitude", correct: true}
    - {text: "Duration", whyWrong: "That would mean speaking for longer stretches."}
    - {text: "Latency", whyWrong: "That would mean answering sooner after a question."}
    - {text: "Topography", whyWrong: "His words keep the same form and just get louder."}
  rationale: "Loudness is the force, or magnitude, of a vocal response."

- id: rbt-c10-q09
  level: apply
  vignette: "Zinnia takes about 60 seconds to start her work after being asked. Her supervisor wants to shape a shorter latency, ending at 10 seconds."
  stem: "Which series of requirements fits?"
  options:
    - {text: "Start within 10 seconds, then 20, then 30", whyWrong: "That opens with the final goal and then loosens it."}
    - {text: "Work for 60 seconds, then 70, then 80", whyWrong: "That shapes how long she works instead of how soon she starts."}
    - {text: "Start within 50 seconds, then 40, then 30", correct: true}
    - {text: "Finish within 50 seconds, then 40, then 30", whyWrong: "That shapes the time taken to complete the work."}
  rationale: "The steps should begin near her current performance and move gradually toward the goal."

- id: rbt-c10-q10
  level: analyze
  vignette: "Colt’s parents used to hand over the remote when he whined. They began holding out, but gave in when he shouted. Later they held out against shouting and gave in when he screamed. He now screams for the remote."
  stem: "What has taken place?"
  options:
    - {text: "Asking for the remote was put on extinction", whyWrong: "The remote kept coming, each time for a louder response."}
    - {text: "More intense forms were shaped by accident", correct: true}
    - {text: "Whining generalized to new situations", whyWrong: "The situation is the same, and it is the behavior that changed."}
    - {text: "Three responses were linked into a chain", whyWrong: "The earlier forms were replaced, not performed in sequence."}
  rationale: "Reinforcing each louder version while withholding for milder ones is differential reinforcement of successive approximations."

- id: rbt-c10-q11
  level: recall
  stem: "Which two processes work together in shaping?"
  options:
    - {text: "Reinforcing closer responses and punishing earlier ones", whyWrong: "Earlier versions simply stop being reinforced."}
    - {text: "Giving strong prompts and gradually withdrawing them", whyWrong: "That describes prompt fading."}
    - {text: "Listing the steps of a task and teaching them in order", whyWrong: "That describes task analysis and chaining."}
    - {text: "Reinforcing closer responses and extinguishing earlier ones", correct: true}
  rationale: "Shaping is differential reinforcement applied to a gradually changing standard."

- id: rbt-c10-q12
  level: apply
  stem: "Which goal most clearly calls for shaping?"
  options:
    - {text: "Making a speech sound that the learner cannot yet imitate", correct: true}
    - {text: "Packing a bag using five actions that the learner can do", whyWrong: "Linking existing responses in order is chaining."}
    - {text: "Saying a known word to people besides the technician", whyWrong: "That is a matter of generalization."}
    - {text: "Answering a question without the usual spoken hint", whyWrong: "That calls for prompt fading."}
  rationale: "Shaping is most useful for a response that does not yet occur and cannot be modeled or guided into place."

- id: rbt-c10-q13
  level: analyze
  vignette: "Amina’s current step is to sign “eat” with her fingers touching her lips. Her morning technician requires this. Her afternoon technician also accepts the earlier step, a hand raised to chest height. Progress has stalled."
  stem: "What is the most likely cause?"
  options:
    - {text: "The current step is physically too hard", whyWrong: "Nothing suggests that she cannot do it; an easier form simply still works."}
    - {text: "The sign is practiced too often each day", whyWrong: "More opportunities would help if the standard were the same."}
    - {text: "The older form is still being reinforced", correct: true}
    - {text: "The morning technician moved up too soon", whyWrong: "The morning technician is following the program’s current step."}
  rationale: "Shaping depends on everyone withholding reinforcement for earlier approximations."

- id: rbt-c10-q14
  level: apply
  figure: {type: table, alt: "Five trials with 12, 20, 18, 25 and 9 seconds of brushing.", title: "Toothbrushing", columns: ["Trial", "Seconds brushed"], rows: [["1", "12"], ["2", "20"], ["3", "18"], ["4", "25"], ["5", "9"]]}
  stem: "The previous shaping step was 10 seconds, and the current step is at least 20. Which trials should have been reinforced?"
  options:
    - {text: "Trial 2 alone", whyWrong: "A response that exceeds the step earns the reinforcer too."}
    - {text: "Trials 2 and 4", correct: true}
    - {text: "Trials 2, 3 and 4", whyWrong: "Eighteen seconds is close but falls short of the current step."}
    - {text: "Trials 1 through 4", whyWrong: "That applies the old 10-second standard."}
  rationale: "Responses that meet or exceed the current criterion are reinforced, and the rest are not."

- id: rbt-c10-q15
  level: analyze
  vignette: "A technician stops reinforcing “ah,” which Leopold has been using to get picked up. Over the next few minutes he says “ah-ah,” “aah,” “uh” and “up.” The goal is “up.”"
  stem: "Why is this burst of different sounds useful?"
  options:
    - {text: "It shows that he is losing interest in being held", whyWrong: "He keeps trying, which shows that he still wants it."}
    - {text: "It shows that the final word is mastered", whyWrong: "One instance among several tries is far from mastery."}
    - {text: "It signals that the step should be lowered", whyWrong: "He has just produced something better than the old step."}
    - {text: "It supplies closer versions to reinforce", correct: true}
  rationale: "Withholding reinforcement makes behavior vary, and shaping selects the variations that are nearer to the goal."

- id: rbt-c10-q16
  level: apply
  vignette: "Ottilie has agreed to work on joining her coworkers at lunch. She now eats by the break room door. Her plan reinforces sitting 10 feet from their table, then 5 feet away, then at the table."
  stem: "What is the terminal behavior?"
  options:
    - {text: "Eating at the table with her coworkers", correct: true}
    - {text: "Eating beside the break room door", whyWrong: "That is her initial behavior."}
    - {text: "Moving a little nearer each week", whyWrong: "That describes the process instead of its end point."}
    - {text: "Sitting 5 feet from her coworkers", whyWrong: "That is the last approximation before the goal."}
  rationale: "The terminal behavior is the final performance that the steps lead up to."
