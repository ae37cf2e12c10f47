- id: rbt-d2-q01
  level: apply
  vignette: "Mrs. Abernathy, who lives in a memory care unit, often bangs on her tray until staff come over. Under a new plan, a technician stops to chat every five minutes, whatever she has been doing."
  stem: "Which procedure is this?"
  options:
    - {text: "Differential reinforcement of other behavior", whyWrong: "The chat would then depend on five minutes with no banging."}
    - {text: "Functional communication training", whyWrong: "She is not being taught a way to call staff over."}
    - {text: "Noncontingent reinforcement", correct: true}
    - {text: "Demand fading", whyWrong: "No tasks are being withdrawn from her and gradually returned."}
  rationale: "Attention arrives on a time schedule, independent of her behavior."
- id: rbt-d2-q02
  level: apply
  vignette: "Ravi usually refuses to get into his car seat. His technician says “Clap,” “Roar like a lion” and “Give me five,” praising each response. Right away she adds, “Climb in your seat.”"
  stem: "What is the technician using?"
  options:
    - {text: "Premack principle", whyWrong: "That would put the car seat first and a favorite activity afterward as the reward."}
    - {text: "Noncontingent reinforcement", whyWrong: "Her praise depends on Ravi following each request, not on a timer."}
    - {text: "Forward chaining", whyWrong: "Clapping and roaring are not steps of getting into a car seat."}
    - {text: "High-probability instructional sequence", correct: true}
  rationale: "Several easy requests, each reinforced, come just before the one that is usually refused."
- id: rbt-d2-q03
  level: apply
  vignette: "Thandiwe used to run from the table when given 15 shirts to fold. Her plan cut the job to one shirt. It adds another shirt after every two calm sessions, and she folds without help throughout."
  stem: "Which procedure does the plan describe?"
  options:
    - {text: "Prompt fading", whyWrong: "She folds without help from the start, so there is no assistance to withdraw."}
    - {text: "Task interspersal", whyWrong: "No easier tasks are mixed in among the shirts."}
    - {text: "Demand fading", correct: true}
    - {text: "Priming", whyWrong: "That would be a relaxed preview of the job before it begins."}
  rationale: "The amount of work was dropped to a level she tolerates and is being raised gradually."
- id: rbt-d2-q04
  level: apply
  stem: "A client’s table flipping is maintained by escape. Which arrangement is noncontingent reinforcement matched to that function?"
  options:
    - {text: "A break every three minutes", correct: true}
    - {text: "A compliment on a regular timer", whyWrong: "This is time-based, but it supplies attention and leaves the work in place."}
    - {text: "A rest for each finished page", whyWrong: "This break has to be earned, so it is contingent."}
    - {text: "A snack for each calm page", whyWrong: "This is earned, and food is not what table flipping produces."}
  rationale: "Function-matched NCR gives the maintaining reinforcer, here escape, by the clock."
- id: rbt-d2-q05
  level: analyze
  figure: {type: table, title: "Requests followed, out of 10", alt: "Times each request was followed out of 10: wave 10, stomp 9, clap 10, say name 4, stand up 5, open book 1.", columns: ["Request", "Followed"], rows: [["Wave", "10"], ["Stomp", "9"], ["Clap", "10"], ["Say name", "4"], ["Stand up", "5"], ["Open book", "1"]]}
  stem: "The plan calls for a high-probability sequence to help with opening the book. Which order fits these data?"
  options:
    - {text: "Open book, clap, wave, stomp", whyWrong: "The hard request comes first here, before any momentum has been built."}
    - {text: "Clap, wave, stomp, open book", correct: true}
    - {text: "Wave, stand up, say name, open book", whyWrong: "Standing up and saying a name are followed half the time or less, so they are not high-probability requests."}
    - {text: "Clap, open book, open book", whyWrong: "One easy request followed by a repeated hard one is not a run of successes."}
  rationale: "The three requests followed 9 or 10 times out of 10 go first, and the low-probability request comes last."
- id: rbt-d2-q06
  level: analyze
  vignette: "Mateus follows three easy requests in quick succession, and his technician praises each. She then spends a minute entering data before she says, “Put your plate in the sink.” Mateus refuses."
  stem: "What should she change in the high-probability sequence?"
  options:
    - {text: "Save her praise for the hard request", whyWrong: "Reinforcing the easy responses is what builds the momentum."}
    - {text: "Space the easy requests further apart", whyWrong: "A brisk pace is wanted; slowing it would weaken the effect further."}
    - {text: "Give the hard request within seconds", correct: true}
    - {text: "Open with the hard request", whyWrong: "The plate instruction would then have no easy successes ahead of it."}
  rationale: "The minute of data entry let the momentum fade. The low-probability request should follow the last easy one right away."
- id: rbt-d2-q07
  level: recall
  stem: "Why does giving frequent free attention tend to reduce attention-maintained behavior?"
  options:
    - {text: "It lowers the value of that reinforcer", correct: true}
    - {text: "It teaches a better way to ask for it", whyWrong: "No request is prompted or required when attention is free."}
    - {text: "It rewards periods of good behavior", whyWrong: "Free attention does not depend on how the person has behaved."}
    - {text: "It acts as a mild punisher", whyWrong: "Punishment follows a response, and free attention is not tied to one."}
  rationale: "NCR works as an abolishing operation: a person who has plenty of attention is less motivated to get more."
- id: rbt-d2-q08
  level: apply
  vignette: "Yusuf’s plan gives him attention every four minutes. It says that if he is screaming when delivery is due, staff wait for ten quiet seconds. The timer sounds in the middle of a scream."
  stem: "What should the technician do?"
  options:
    - {text: "Deliver attention right on the timer’s signal", whyWrong: "That skips the plan’s pause and could reinforce the scream by accident."}
    - {text: "Require four new minutes with no screaming", whyWrong: "Demanding a whole quiet interval turns the procedure into DRO."}
    - {text: "Prompt him to ask for attention nicely", whyWrong: "Requiring a request is communication training, which this plan does not call for."}
    - {text: "Deliver attention after a short lull", correct: true}
  rationale: "The plan’s brief delay keeps attention from landing on a scream while leaving the schedule time-based."
- id: rbt-d2-q09
  level: apply
  vignette: "A demand fading plan moves from 4 to 6 to 8 spelling words, going up after three sessions in a row with no aggression. Elowen has now had two such sessions at 4 words. Today she arrives in a very good mood."
  stem: "How many words should the technician present today?"
  options:
    - {text: "6", whyWrong: "That step needs a third calm session, which she has not yet had."}
    - {text: "4", correct: true}
    - {text: "5", whyWrong: "The plan has no half step, and a good mood is not its criterion."}
    - {text: "8", whyWrong: "That jumps two steps and risks bringing the aggression back."}
  rationale: "Demands rise when the written criterion is met. Two calm sessions are one short."
- id: rbt-d2-q10
  level: apply
  stem: "A student often shoves peers in the crowded hallway. Which of these is an antecedent intervention?"
  options:
    - {text: "Giving him a point for each calm trip", whyWrong: "Points come after the walk, which makes them a consequence."}
    - {text: "Having him walk the route again after a shove", whyWrong: "Redoing the route is a response to shoving that has already happened."}
    - {text: "Praising him for keeping his hands down", whyWrong: "Praise follows the desired behavior, so it is reinforcement."}
    - {text: "Letting him change classes two minutes early", correct: true}
  rationale: "Leaving early removes the crowd that sets off shoving before any behavior occurs."
- id: rbt-d2-q11
  level: analyze
  vignette: "Bao’s plan says to offer a choice of two tasks to prevent refusal. His technician usually just hands him a task. When he throws it, she says, “Would you like to do the other one instead?” Throwing is increasing."
  stem: "What is wrong with how the choice is being used?"
  options:
    - {text: "It comes after he has thrown", correct: true}
    - {text: "It has too few options", whyWrong: "Two tasks is what the plan specifies, and more would still follow the throw."}
    - {text: "It is spoken, not pictured", whyWrong: "Nothing suggests that Bao fails to understand the offer."}
    - {text: "It is offered too often", whyWrong: "A choice before each task would be more frequent than this, and correct."}
  rationale: "Offered after throwing, the choice is a consequence that can reinforce it. An antecedent strategy has to precede the behavior."
- id: rbt-d2-q12
  level: apply
  stem: "A plan says to offer a choice before a required hygiene routine. Which wording does that best?"
  options:
    - {text: "“Do you want to go and get cleaned up now?”", whyWrong: "This yes-or-no question offers no alternatives within the routine."}
    - {text: "“Do you want to start with teeth or with hair?”", correct: true}
    - {text: "“Will you wash up, or lose your TV time?”", whyWrong: "This is a threat of a penalty, worded as a choice."}
    - {text: "“First teeth, and then you can watch TV.”", whyWrong: "A first-then statement names a reward but leaves nothing to pick."}
  rationale: "A useful choice has two real options that the technician can honor and that both move the routine forward."
- id: rbt-d2-q13
  level: apply
  vignette: "Sunniva has a haircut on Friday. On Thursday, as her plan directs, the technician shows her photos of the salon and lets her handle a cape and comb. Nothing is required of her."
  stem: "Which strategy is this?"
  options:
    - {text: "Shaping", whyWrong: "No closer and closer versions of a response are being reinforced."}
    - {text: "Demand fading", whyWrong: "There is one preview here, with no amount of work that rises over sessions."}
    - {text: "Priming", correct: true}
    - {text: "Redirection", whyWrong: "That steers a person elsewhere once a behavior is starting."}
  rationale: "A relaxed preview of an event and its materials makes the event more predictable."
- id: rbt-d2-q14
  level: apply
  vignette: "In his group home, Ignatius picks at the sofa fabric during long, empty afternoons. His plan has staff set out music, textured objects and magazines that he can use at any time."
  stem: "What is this strategy called?"
  options:
    - {text: "Response blocking", whyWrong: "Nobody physically stops his hand from reaching the fabric."}
    - {text: "Sensory extinction", whyWrong: "Picking at the sofa would still feel the same as before."}
    - {text: "Environmental enrichment", correct: true}
    - {text: "Task interspersal", whyWrong: "That mixes easy work with hard work, and Ignatius is given no work."}
  rationale: "Freely available, interesting items compete with the stimulation that picking provides."
- id: rbt-d2-q15
  level: apply
  stem: "A fixed-time 5-minute schedule of attention starts at 9:00, with no delay rule. The client swears at 9:03. When is attention next delivered?"
  options:
    - {text: "9:05", correct: true}
    - {text: "9:08", whyWrong: "That restarts the clock at the swear, as a resetting DRO would."}
    - {text: "9:10", whyWrong: "That cancels one delivery because of behavior, making attention contingent."}
    - {text: "9:03", whyWrong: "Attention at that moment would directly follow the swearing."}
  rationale: "On a fixed-time schedule the clock alone controls delivery, so the swearing changes nothing."
- id: rbt-d2-q16
  level: apply
  stem: "A client cries when play ends abruptly. Which action is a transition warning?"
  options:
    - {text: "Saying “If you cry, there are no blocks tomorrow”", whyWrong: "This warns of a penalty and gives no notice of when play will end."}
    - {text: "Saying “Time is up” and pointing to the table", whyWrong: "This announces the change as it happens, which is the abrupt ending again."}
    - {text: "Saying “One more minute” once the crying starts", whyWrong: "Extra time that follows crying can reinforce it."}
    - {text: "Saying “Two more minutes” and starting a timer", correct: true}
  rationale: "A transition warning gives advance notice of a change while the client is still calm."
- id: rbt-d2-q17
  level: analyze
  vignette: "For weeks, a technician has used “Touch your ears, clap, spin” right before every instruction to use the toilet. Farrah now walks away as soon as she hears “Touch your ears.” Her plan lists twelve easy requests to draw from."
  stem: "Which error most likely produced this?"
  options:
    - {text: "Giving too few easy requests in a row", whyWrong: "Three is a usual number, and Farrah leaves at the first one."}
    - {text: "Always using the same easy requests", correct: true}
    - {text: "Picking requests that are too easy", whyWrong: "High-probability requests are meant to be effortless."}
    - {text: "Moving too fast between requests", whyWrong: "A quick pace helps the sequence, and she now leaves before pace matters."}
  rationale: "An unvarying opener became a signal that the hard request was coming. Rotating through the list prevents that."
- id: rbt-d2-q18
  level: recall
  stem: "Demand fading is designed for behavior with which function?"
  options:
    - {text: "Access to items", whyWrong: "Lightening the workload does nothing about a toy or snack being denied."}
    - {text: "Adult attention", whyWrong: "Fewer demands do not make attention any less valuable."}
    - {text: "Sensory stimulation", whyWrong: "Self-produced stimulation is available however much work is given."}
    - {text: "Escape from tasks", correct: true}
  rationale: "Starting with very little work reduces the motivation to get away from it."
- id: rbt-d2-q19
  level: analyze
  vignette: "Scheduled breaks have nearly ended Cormac’s yelling at his work site. One day the timer fails and no break comes. Cormac, who has no way to ask for one, yells again."
  stem: "Which limit of noncontingent reinforcement does this show?"
  options:
    - {text: "It does not work for escape behavior", whyWrong: "The breaks had nearly ended the yelling while they were delivered."}
    - {text: "It can reinforce yelling by accident", whyWrong: "That happens when a delivery lands just after the behavior; here a delivery was missed."}
    - {text: "It does not teach a replacement skill", correct: true}
    - {text: "It can cause satiation with breaks", whyWrong: "His yelling shows that breaks are still valuable to him."}
  rationale: "NCR lowers motivation only while it is running. Without a taught request, the old behavior is all Cormac has."
