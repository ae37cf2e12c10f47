- id: rbt-c1-q01
  level: apply
  vignette: "When the cafeteria gets loud, Eamon hands his technician a card, and she takes him out to the quiet hallway. Over the month he uses the card more and more."
  stem: "Which process accounts for the increase?"
  options:
    - {text: "Negative reinforcement", correct: true}
    - {text: "Positive reinforcement", whyWrong: "The key change is that the noise ends, not that he is given something."}
    - {text: "Negative punishment", whyWrong: "That removes something valued and would make card use less frequent."}
    - {text: "Positive punishment", whyWrong: "That adds something unpleasant and would reduce card use."}
  rationale: "Using the card removes the noise, and the behavior has increased."

- id: rbt-c1-q02
  level: analyze
  vignette: "Each time Lucan makes a burping noise, his teacher says sternly, “That is not okay.” The lesson carries on as before. Over two weeks, burping rises from twice a day to ten times."
  stem: "What is the teacher’s remark an example of?"
  options:
    - {text: "Positive punishment", whyWrong: "She means it as a penalty, but a punisher would have reduced burping."}
    - {text: "Negative reinforcement", whyWrong: "Nothing is removed, since the lesson continues."}
    - {text: "Negative punishment", whyWrong: "He loses nothing, and the behavior is increasing."}
    - {text: "Positive reinforcement", correct: true}
  rationale: "A remark is added after the behavior and the behavior goes up. The effect defines the process, whatever the intent."

- id: rbt-c1-q03
  level: apply
  vignette: "Ximena signs “bubbles” correctly. Her technician spends 20 seconds digging through a bag, and Ximena starts to squeal. The technician then finds the bubbles and blows them. Over the week, squealing increases."
  stem: "Which aspect of reinforcement most needs to improve?"
  options:
    - {text: "Magnitude", whyWrong: "More bubbles after the same delay would strengthen squealing further."}
    - {text: "Immediacy", correct: true}
    - {text: "Variety", whyWrong: "She still wants the bubbles, so there is no sign of tiring of them."}
    - {text: "Intensity", whyWrong: "A livelier delivery would still come right after the squeal."}
  rationale: "A reinforcer strengthens what comes just before it. The delay let squealing take the place of the sign."

- id: rbt-c1-q04
  level: apply
  vignette: "Torvald is meant to earn music by finishing his filing. In practice, staff turn the music on at 2:00 each day, whether he has filed or not. He still loves the music, but filing has not increased."
  stem: "What is missing from this arrangement?"
  options:
    - {text: "Variety", whyWrong: "He still enjoys the music, so rotating items would not address the problem."}
    - {text: "Magnitude", whyWrong: "Longer music that comes regardless of filing would do no more for filing."}
    - {text: "Deprivation", whyWrong: "The music has kept its value; it just does not depend on his work."}
    - {text: "Contingency", correct: true}
  rationale: "A consequence strengthens a behavior when getting it depends on that behavior."

- id: rbt-c1-q05
  level: apply
  stem: "A job coach gives Anneliese a point after every sixth package that she labels. Which schedule is this?"
  options:
    - {text: "Fixed interval", whyWrong: "The point would follow the first package labeled after a set time."}
    - {text: "Fixed ratio", correct: true}
    - {text: "Variable ratio", whyWrong: "The number of packages required would change from point to point."}
    - {text: "Variable interval", whyWrong: "The point would follow the first package after a changing amount of time."}
  rationale: "Reinforcement depends on a number of responses, and the number stays the same."

- id: rbt-c1-q06
  level: apply
  figure: {type: table, alt: "Four reinforcers. The responses required were 2, 6, 3 and 5.", title: "Delivery guide", columns: ["Reinforcer", "Responses required"], rows: [["First", "2"], ["Second", "6"], ["Third", "3"], ["Fourth", "5"]]}
  stem: "A technician follows this guide. Which schedule is she running?"
  options:
    - {text: "FR 4", whyWrong: "That would require exactly four responses each time."}
    - {text: "VI 4", whyWrong: "That would list waiting times instead of numbers of responses."}
    - {text: "VR 4", correct: true}
    - {text: "FI 4", whyWrong: "That would reinforce the first response after the same wait each time."}
  rationale: "The response requirement changes, and 2, 6, 3 and 5 average 4."

- id: rbt-c1-q07
  level: analyze
  vignette: "Praise for Kofi’s sorting is on an FI 3-minute schedule. The technician’s timer reaches 3 minutes while Kofi is gazing at the ceiling."
  stem: "When should she deliver praise?"
  options:
    - {text: "As soon as he sorts the next item", correct: true}
    - {text: "Right now, as the timer has run out", whyWrong: "Delivery by time alone is a fixed-time schedule and would follow gazing."}
    - {text: "When the timer has run out once more", whyWrong: "The reinforcer is already available and needs just one response."}
    - {text: "When he has sorted three more items", whyWrong: "The 3 refers to minutes, not to a number of responses."}
  rationale: "An interval schedule reinforces the first target response after the time has passed."

- id: rbt-c1-q08
  level: apply
  vignette: "A technician sets a silent timer for 1 minute, then 5, then 3. Each time it runs out, she praises the next sentence that Ilario writes."
  stem: "Which schedule is in effect?"
  options:
    - {text: "Variable ratio", whyWrong: "Praise would depend on how many sentences he wrote instead of on time passing."}
    - {text: "Fixed interval", whyWrong: "The timer would be set to the same length each time."}
    - {text: "Continuous reinforcement", whyWrong: "Each sentence that he wrote would be praised."}
    - {text: "Variable interval", correct: true}
  rationale: "The first response after a changing period of time is reinforced."

- id: rbt-c1-q09
  level: apply
  stem: "Today Sorcha begins learning to tap a picture to ask for water. Which schedule is her plan most likely to specify?"
  options:
    - {text: "VR 5", whyWrong: "Most early attempts would go unreinforced, so the new response might never take hold."}
    - {text: "FR 10", whyWrong: "Ten taps for one drink is far too much work for a response that she has not learned."}
    - {text: "FR 1", correct: true}
    - {text: "VI 5 minutes", whyWrong: "Correct taps made during the wait would earn nothing."}
  rationale: "New skills are learned fastest when each correct response is reinforced."

- id: rbt-c1-q10
  level: apply
  vignette: "Early in each session, Benedikt works eagerly for pretzels. After 20 or so, he slows down and leaves them on the table. His plan lists five approved reinforcers."
  stem: "Which adjustment is most likely to help?"
  options:
    - {text: "Increasing the magnitude of the reinforcer", whyWrong: "Larger portions would make him tire of pretzels even sooner."}
    - {text: "Rotating the pretzels with other items", correct: true}
    - {text: "Shortening the delay to the reinforcer", whyWrong: "Speed does not help once he has stopped wanting pretzels."}
    - {text: "Moving to a richer schedule of pretzels", whyWrong: "Earning them more often would bring him to his limit earlier in the session."}
  rationale: "Leaving earned pretzels uneaten signals satiation, which variety helps to prevent."

- id: rbt-c1-q11
  level: apply
  vignette: "Marisela, 16, loves a phone game. Right after she finishes 30 minutes of chores, and at no other time, she gets to play it for 15 seconds. She has begun to say, “It’s not worth it.”"
  stem: "Which feature of the reinforcer should the technician raise with the supervisor?"
  options:
    - {text: "Its magnitude", correct: true}
    - {text: "Its immediacy", whyWrong: "The game already comes right after the chores."}
    - {text: "Its contingency", whyWrong: "She already gets the game for chores and at no other time."}
    - {text: "Its variety", whyWrong: "She still loves the game and has had too little of it to tire of it."}
  rationale: "The amount of reinforcement is far too small for the effort required."

- id: rbt-c1-q12
  level: analyze
  vignette: "Obadiah worked steadily when every second response earned a token. A substitute begins requiring 15 responses for each token. He now takes long pauses and pushes the work away, although he still eagerly spends the tokens he gets."
  stem: "What best explains the change?"
  options:
    - {text: "Satiation", whyWrong: "He is getting fewer tokens than before and still wants what they buy."}
    - {text: "Ratio strain", correct: true}
    - {text: "Prompt dependence", whyWrong: "He is not waiting for help; he worked alone until the requirement jumped."}
    - {text: "Response cost", whyWrong: "No earned tokens are being taken from him."}
  rationale: "An abrupt jump in the response requirement can make responding break down."

- id: rbt-c1-q13
  level: apply
  vignette: "When Thessaly answers correctly, her technician cheers loudly and claps. Thessaly flinches and covers her ears. With another technician, who smiles and softly says “You got it,” she answers more and more."
  stem: "Which feature of her praise should the first technician change?"
  options:
    - {text: "Its immediacy", whyWrong: "The cheer already follows the answer, and a quicker one would be just as loud."}
    - {text: "Its contingency", whyWrong: "The cheer already depends on a correct answer."}
    - {text: "Its intensity", correct: true}
    - {text: "Its schedule", whyWrong: "Cheering for fewer answers would leave each cheer as unpleasant as before."}
  rationale: "Intensity has to suit the learner. Her reactions show that gentle praise works and loud praise does not."

- id: rbt-c1-q14
  level: analyze
  stem: "A technician gives Radomir a high five each time he hangs up his coat. Which observation would show that high fives are a reinforcer for this?"
  options:
    - {text: "He smiles and laughs during each high five", whyWrong: "Enjoyment is a good sign, but it is not a change in the target behavior."}
    - {text: "He names high fives as a favorite thing", whyWrong: "A stated preference predicts an effect without showing one."}
    - {text: "He gets each high five within a second or two", whyWrong: "That describes good delivery, not its result."}
    - {text: "The coat gets hung up on more days than before", correct: true}
  rationale: "A consequence is a reinforcer when the behavior it follows becomes more frequent."

- id: rbt-c1-q15
  level: analyze
  vignette: "In the car, Juniper whines until her father hands her his phone, and then she goes quiet. Over time she whines on more trips, and he hands the phone over sooner."
  stem: "What is happening to the father’s behavior?"
  options:
    - {text: "It is negatively reinforced", correct: true}
    - {text: "It is positively reinforced", whyWrong: "That describes Juniper’s whining, which gains her the phone."}
    - {text: "It is negatively punished", whyWrong: "He gives up the phone, but his handing it over is getting stronger."}
    - {text: "It is positively punished", whyWrong: "The whining comes before his response, and that response is not decreasing."}
  rationale: "Handing over the phone ends the whining, and he does it more readily as a result."

- id: rbt-c1-q16
  level: apply
  vignette: "Casimir dislikes having his hair brushed. His plan teaches him to tap a card during brushing, using negative reinforcement. Partway through brushing, he taps it."
  stem: "What should the technician do?"
  options:
    - {text: "Put the brush down for a while", correct: true}
    - {text: "Turn his music off for a while", whyWrong: "That removes something that he may like, which could weaken tapping instead of strengthening it."}
    - {text: "Give him his favorite toy to hold", whyWrong: "A toy is something added, which would be positive reinforcement."}
    - {text: "Praise him warmly for using his card", whyWrong: "Praise is added attention, and the plan calls for something to end."}
  rationale: "Negative reinforcement means that the response removes something, so the brushing pauses right away."

- id: rbt-c1-q17
  level: recall
  stem: "Why do plans move a learned skill from continuous to intermittent reinforcement?"
  options:
    - {text: "It will come under the control of prompts more easily", whyWrong: "Plans aim to remove prompts, and the schedule does not do that."}
    - {text: "It will stop more quickly once rewards end", whyWrong: "That is true of behavior kept on continuous reinforcement."}
    - {text: "It will take on new forms more quickly", whyWrong: "New forms are built by shaping, not by reinforcing less often."}
    - {text: "It will persist better when some responses go unrewarded", correct: true}
  rationale: "Everyday life reinforces just some responses, and intermittent schedules prepare a skill for that."

- id: rbt-c1-q18
  level: apply
  stem: "Leopoldine has just put her dishes in the sink. Which remark is behavior-specific praise?"
  options:
    - {text: "“You are such a wonderful helper!”", whyWrong: "That praises her as a person and names no action."}
    - {text: "“Wow, that was a really great job!”", whyWrong: "It is enthusiastic but could follow any behavior."}
    - {text: "“Thanks for clearing your plate!”", correct: true}
    - {text: "“Dishes go in the sink, remember?”", whyWrong: "That names the action, but as a reminder with no approval."}
  rationale: "Specific praise combines approval with a description of what the person did."
