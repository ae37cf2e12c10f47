- id: bcba-h1-q01
  level: apply
  stem: "An objective reads: “Kasimir will state his home address correctly on 9 of 10 opportunities for three consecutive days.” Which component is missing?"
  options:
    - {text: "An observable response", whyWrong: "Stating an address can be heard and scored."}
    - {text: "A level of accuracy", whyWrong: "Nine of ten opportunities sets the level."}
    - {text: "A consistency standard", whyWrong: "Three consecutive days says how consistently he must perform."}
    - {text: "The antecedent conditions", correct: true}
  rationale: "Nothing says what counts as an opportunity, such as who asks, where, or with what help."
- id: bcba-h1-q02
  level: apply
  stem: "Each of these follows “Given a bus timetable, on 4 of 5 trials, Rosalind will.” Which ending makes the objective measurable?"
  options:
    - {text: "recognize the correct route", whyWrong: "Recognizing could happen with nothing for an observer to see."}
    - {text: "understand the columns", whyWrong: "Understanding is inferred from some performance, and none is named."}
    - {text: "show awareness of the time", whyWrong: "“Show” sounds observable, but the action that would show awareness is left open."}
    - {text: "circle the next departure", correct: true}
  rationale: "A numerical criterion is useful only when attached to an action that observers can agree on. Circling leaves a visible result."
- id: bcba-h1-q03
  level: analyze
  vignette: "A draft objective says that Thandeka will complete 80% of the steps for crossing a street on three consecutive outings. She has just met it. On each outing she did nine of ten steps, omitting the check for traffic."
  stem: "Which flaw in the objective allowed this result?"
  options:
    - {text: "Its criterion is pooled across the steps", correct: true}
    - {text: "Its criterion is ten points too low", whyWrong: "She already scores 90% while never checking for traffic."}
    - {text: "It asks for too few consecutive outings", whyWrong: "She could omit the same step ten times in a row and pass."}
    - {text: "It fails the dead man’s test", whyWrong: "Completing steps takes action, so the objective does name behavior."}
  rationale: "An overall percentage treats all steps as equal. Where one omission could be fatal, the critical steps need a criterion of 100%."
- id: bcba-h1-q04
  level: apply
  vignette: "Once Evander begins an assignment, he works steadily and accurately until it is done. However, he typically sits for 12 minutes after the direction before he picks up his pencil. His teacher asks for a goal."
  stem: "In which measure should the goal be stated?"
  options:
    - {text: "Duration", whyWrong: "That would time how long he works, and he already keeps going once he starts."}
    - {text: "Interresponse time", whyWrong: "That runs between two of his own responses, and this wait begins with the teacher’s direction."}
    - {text: "Latency", correct: true}
    - {text: "Rate", whyWrong: "He works at a good pace once he begins, so items per minute would not isolate the wait."}
  rationale: "The problem is the time between the direction and the start of work, so the goal should be stated as a latency."
- id: bcba-h1-q05
  level: analyze
  stem: "In baseline, a client yelled 36 times in 3 hours and 24 times in 2 hours. The team wants a 75% reduction. Which criterion states that goal?"
  options:
    - {text: "9 or fewer per hour", whyWrong: "Nine is 75% of baseline, which is a reduction of just 25%."}
    - {text: "3 or fewer per hour", correct: true}
    - {text: "7.5 or fewer per hour", whyWrong: "This is a quarter of the mean count per observation, which ignores the hours observed."}
    - {text: "15 or fewer per hour", whyWrong: "This is a quarter of the total count, and is higher than the baseline rate."}
  rationale: "Sixty yells in 5 hours is 12 per hour. Removing 75% leaves 3 per hour."
- id: bcba-h1-q06
  level: apply
  stem: "Day program staff propose: “During crafts, Mr. Lindqvist will not leave his seat or make noise for 30 minutes on 4 of 5 days.” What is the main flaw?"
  options:
    - {text: "It cannot be observed reliably", whyWrong: "Leaving a seat and making noise are easy to see and hear."}
    - {text: "It omits the setting for the behavior", whyWrong: "“During crafts” states the condition."}
    - {text: "It lacks a standard for mastery", whyWrong: "Thirty minutes on four of five days is a standard."}
    - {text: "It could be met by doing nothing", correct: true}
  rationale: "He could meet this goal asleep. It fails the dead man’s test and should name something that he will do and benefit from."
- id: bcba-h1-q07
  level: apply
  vignette: "At intake, Parisa’s parents say that what they want most is for her to “be more confident.” She is 11 and attends a general education class. No data have been collected yet."
  stem: "What should the analyst do first to turn this into a goal?"
  options:
    - {text: "Take baseline data on her eye contact and voice volume", whyWrong: "These are observable, but may have nothing to do with what the family means."}
    - {text: "Get instances of what they mean by the word", correct: true}
    - {text: "Observe confident classmates to set a criterion", whyWrong: "A normative comparison sets the level of a behavior, and none has been identified yet."}
    - {text: "Have her complete a standardized self-esteem scale", whyWrong: "A score attached to a label still identifies no behavior to teach."}
  rationale: "A broad label is translated by asking those who use it for concrete examples. The goal is then both observable and true to their concern."
- id: bcba-h1-q08
  level: analyze
  vignette: "An analyst is setting a criterion for how often Jomo will start conversations at recess, a goal that he chose. She observes him and four classmates who are well liked and socially at ease."
  figure: {type: bar, alt: "Mean conversations started per recess: Jomo 0.5, first peer 3, second peer 4, third peer 5, fourth peer 4.", xLabel: "Student", yLabel: "Initiations per recess", yMax: 6, bars: [{label: "Jomo", value: 0.5}, {label: "Peer 1", value: 3}, {label: "Peer 2", value: 4}, {label: "Peer 3", value: 5}, {label: "Peer 4", value: 4}]}
  stem: "Which long-term criterion do these data support?"
  options:
    - {text: "From 1 to 2 per recess", whyWrong: "This could be a first step, but it is below every competent peer."}
    - {text: "At least 8 per recess", whyWrong: "Twice the typical rate could strike classmates as intrusive."}
    - {text: "From 3 to 5 per recess", correct: true}
    - {text: "At most 4 per recess", whyWrong: "A ceiling with no floor is already met by his baseline."}
  rationale: "The range shown by competent peers in the same setting gives a socially valid target."
- id: bcba-h1-q09
  level: analyze
  vignette: "Ingeborg works at a hotel desk, where anywhere from 4 to 30 guests approach during a shift. Her draft goal is to greet 10 guests per shift. She missed it on a day when she greeted all 6 guests and met it on a day when she greeted 10 of 28."
  stem: "Which measure should the goal use?"
  options:
    - {text: "Percentage of arriving guests greeted", correct: true}
    - {text: "Greetings per hour on duty", whyWrong: "Rate corrects for time, but it would still rise and fall with the number of guests."}
    - {text: "Total greetings per week", whyWrong: "A weekly count still does not show how many guests were missed."}
    - {text: "Mean time between greetings", whyWrong: "This mostly reflects how far apart the guests arrive."}
  rationale: "The response can occur only when a guest arrives. When opportunities vary, the criterion should be a proportion of them."
- id: bcba-h1-q10
  level: apply
  stem: "A plan states: “The technician will run 20 trials of toothbrushing instruction with Cosimo each week, with 90% integrity, through March.” Why is this inadequate as a client goal?"
  options:
    - {text: "It specifies no change in the learner’s behavior", correct: true}
    - {text: "It sets the integrity standard too low", whyWrong: "Even perfect integrity would describe the technician and not Cosimo."}
    - {text: "It gives no date for reviewing progress", whyWrong: "“Through March” supplies a time frame."}
    - {text: "It does not name the prompting method to be used", whyWrong: "Teaching methods belong in the procedure, and adding one would not state an outcome."}
  rationale: "The statement could be fully met while Cosimo learns nothing. A goal describes what the client will do."
- id: bcba-h1-q11
  level: analyze
  vignette: "A clinic counts a target as mastered after one session at 80% with the usual technician. Liesel has mastered 40 targets this way. She does as well with her parents as with staff, but after three weeks she fails about half of the targets with everyone."
  stem: "Which new criterion best addresses the problem?"
  options:
    - {text: "80% in one session with each of two different adults", whyWrong: "This tests transfer across people, which is already good."}
    - {text: "80% in one session at the clinic and one at home", whyWrong: "Her losses come with time, and not with a change of place."}
    - {text: "100% in one session, counting prompted responses", whyWrong: "Counting prompted responses would let targets pass with even less independent skill."}
    - {text: "90% on three separate days and at a later check", correct: true}
  rationale: "The weakness is maintenance. A higher level, shown repeatedly and again after a delay, makes mastery predict lasting performance."
- id: bcba-h1-q12
  level: analyze
  vignette: "Ansel, 16, has twice given his bank details to strangers who messaged him. His draft objective is to list five rules of online safety with 100% accuracy on three occasions. He could already list four of them before the second incident."
  stem: "Which target would make the objective more valid?"
  options:
    - {text: "Picking out the scams on a worksheet of 20 messages", whyWrong: "Spotting scams when told to look for them is not the same as refusing one that arrives."}
    - {text: "Turning down fake requests that staff send to his phone", correct: true}
    - {text: "Saying what he would do in ten new risky situations", whyWrong: "This is more talk about safety, which he could already produce before the second incident."}
    - {text: "Giving his details to no stranger for three months", whyWrong: "It fails the dead man’s test, and he could meet it just because nobody asked."}
  rationale: "An objective should measure the behavior of concern on the occasions when it matters. Simulated messages, arranged with consent, provide those occasions."
- id: bcba-h1-q13
  level: apply
  vignette: "Mrs. Quiñones wants to walk for 20 minutes without a rest within six months, and her physician agrees. In baseline she walks for 3 to 4 minutes, twice a day, before sitting down."
  stem: "Each objective would have to be met on three days in a row. Which is the best one to start with?"
  options:
    - {text: "She will receive 6 minutes of coaching in walking", whyWrong: "This describes a service, and it could be met with no change in what she does."}
    - {text: "She will go 6 minutes without sitting down to rest", whyWrong: "Not sitting names no behavior, and she could meet this without taking a step."}
    - {text: "She will walk for 6 minutes in a single stretch", correct: true}
    - {text: "She will take 3 walks at a comfortable pace", whyWrong: "This raises how often she walks, while her goal concerns how long one walk lasts."}
  rationale: "A short-term objective names the learner’s own behavior and takes a reachable step beyond baseline, on the same dimension as the long-term goal."
- id: bcba-h1-q14
  level: apply
  stem: "An objective reads: “When handed a menu at a restaurant, Dmitri will order a meal aloud without prompts, by June 1.” What still needs to be added?"
  options:
    - {text: "How much help he may receive", whyWrong: "“Without prompts” already settles that."}
    - {text: "How consistently he must do it", correct: true}
    - {text: "Which reinforcer he will earn", whyWrong: "Reinforcers are part of the teaching plan and not of the objective."}
    - {text: "What will cue him to respond", whyWrong: "Being handed a menu at a restaurant is the stated occasion."}
  rationale: "A deadline is not a mastery criterion. The objective does not say whether one success or several in a row will count."
- id: bcba-h1-q15
  level: analyze
  stem: "A set of five sight words is mastered at 80% correct overall, with each word shown four times a session. A learner scores exactly 80% for three sessions. What could this criterion conceal?"
  options:
    - {text: "Two words that are never read correctly", whyWrong: "Missing two words every time would cap the score at 60%."}
    - {text: "A decline in total score across sessions", whyWrong: "The total was the same in all three sessions."}
    - {text: "One word that is never read correctly", correct: true}
    - {text: "Guessing at random among the five words", whyWrong: "Random guessing would yield about 20% correct."}
  rationale: "Sixteen of 20 can be four perfect words and one that is always missed. Applying the criterion to each target prevents this."
- id: bcba-h1-q16
  level: apply
  vignette: "Wiremu hits others when tasks are hard, and the hitting is maintained by getting help. His plan has one goal: zero hits per day for four consecutive weeks. The analyst wants to add a measurable companion goal."
  stem: "Which is the best addition?"
  options:
    - {text: "Given a hard task, he will sign “help” on 9 of 10 occasions", correct: true}
    - {text: "Given a hard task, he will manage frustration on 9 of 10 occasions", whyWrong: "Managing frustration names no action that observers could count."}
    - {text: "Given a hard task, he will refrain from hitting for 20 minutes", whyWrong: "This restates the reduction goal and adds no skill."}
    - {text: "Given a hard task, he will sign “help” more appropriately", whyWrong: "The response is right, but “more appropriately” is not a criterion."}
  rationale: "A reduction goal should be paired with an observable replacement that has its own condition and criterion."
