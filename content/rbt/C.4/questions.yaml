- id: rbt-c4-q01
  level: apply
  vignette: "During free play, Maelle reaches toward a puppet on a high shelf. Her technician looks at her expectantly, then says, “Puppet.” Maelle says, “Puppet,” and he hands it to her."
  stem: "Which procedure is this?"
  options:
    - {text: "Discrete-trial teaching", whyWrong: "The technician would have started the trial with an instruction of his choosing."}
    - {text: "Backward chaining", whyWrong: "There is no sequence of steps being taught from the end."}
    - {text: "Incidental teaching", correct: true}
    - {text: "Presession pairing", whyWrong: "He would have given her the puppet freely, with no response required."}
  rationale: "The learner initiated, the technician prompted a fuller response, and the reinforcer was the item she wanted."

- id: rbt-c4-q02
  level: apply
  stem: "Sitting on a swing that has stopped, Koa says “push” for the first time. Which consequence fits naturalistic teaching?"
  options:
    - {text: "Giving him a token for talking", whyWrong: "A token is unrelated to what he asked for."}
    - {text: "Giving him a favorite candy", whyWrong: "Candy may be liked, but it would not teach what “push” does."}
    - {text: "Saying “Good talking!”", whyWrong: "Praise alone leaves his request unanswered."}
    - {text: "Setting the swing going", correct: true}
  rationale: "The natural reinforcer for a request is the thing requested."

- id: rbt-c4-q03
  level: apply
  stem: "Liv’s target is asking for missing items. She loves to paint. Which setup creates an opportunity?"
  options:
    - {text: "Laying out paper and paint but no brush", correct: true}
    - {text: "Laying out all of her supplies within reach", whyWrong: "With nothing missing, she has no reason to ask."}
    - {text: "Holding up a brush and asking what it is", whyWrong: "That teaches labeling, with no need for the brush."}
    - {text: "Hiding the pencil for a worksheet she dislikes", whyWrong: "Something is missing, but she has no motivation to get it."}
  rationale: "Leaving out something needed for a favorite activity makes that item valuable right then."

- id: rbt-c4-q04
  level: apply
  vignette: "A technician had planned to teach color words using bubbles. After two turns, Caius drops the wand and goes to the toy garage, where he starts lining up cars."
  stem: "What should she do?"
  options:
    - {text: "Offer the cars as a reward for two more bubble trials", whyWrong: "That turns play into a demand with an unrelated reward."}
    - {text: "Prompt him to ask for more bubbles, then praise him", whyWrong: "That teaches him to request something that he does not want."}
    - {text: "Work on colors with the cars instead", correct: true}
    - {text: "Set colors aside until he returns to the bubbles", whyWrong: "The target is not tied to one toy, and the cars offer just as many colors."}
  rationale: "Naturalistic teaching follows the learner’s interest and carries the targets into the new activity."

- id: rbt-c4-q05
  level: analyze
  vignette: "A technician takes Rosamund to the playground. At a picnic table there, she presents 20 flashcards of household objects and gives a raisin for each correct name. She logs this as natural environment training."
  stem: "Why is that label wrong?"
  options:
    - {text: "The session took place outside Rosamund’s own home", whyWrong: "Any everyday setting can be used, including a playground."}
    - {text: "The trials were unrelated to what Rosamund was doing", correct: true}
    - {text: "The session targeted naming instead of requesting", whyWrong: "Labels can be taught naturalistically too."}
    - {text: "The session included more trials than the method allows", whyWrong: "There is no cap on opportunities."}
  rationale: "Teaching is naturalistic when it grows out of the learner’s activity and uses related reinforcers. Moving drills outdoors does not do that."

- id: rbt-c4-q06
  level: apply
  vignette: "A technician has put Hamish’s favorite dinosaurs in a clear box with a tight lid and set it on the rug. She is using incidental teaching."
  stem: "What is her next step?"
  options:
    - {text: "Tell him to say “open, please”", whyWrong: "Prompting before he wants the box skips his initiation."}
    - {text: "Wait for him to show interest", correct: true}
    - {text: "Open the box and hand him one", whyWrong: "That removes his reason to communicate."}
    - {text: "Ask him to name each dinosaur", whyWrong: "That starts an adult-led labeling drill."}
  rationale: "After the environment is arranged, an incidental teaching episode begins with the learner’s initiation."

- id: rbt-c4-q07
  level: analyze
  stem: "Which is an example of capturing motivation instead of contriving it?"
  options:
    - {text: "Teaching “straw” after serving a juice box without one", whyWrong: "The technician arranged for the straw to be missing."}
    - {text: "Teaching “play” after pausing the learner’s video", whyWrong: "The technician created the interruption."}
    - {text: "Teaching “towel” when a passing bus splashes the learner", correct: true}
    - {text: "Teaching “help” after tightening the lid of the learner’s jar", whyWrong: "The technician made the jar hard to open."}
  rationale: "Capturing uses a want that arises by itself. In the other cases the technician set up the need."

- id: rbt-c4-q08
  level: apply
  vignette: "Yevgeny reliably asks for things with single words. His current target is two-word requests. At snack he looks at red and green apples and says, “Apple.”"
  stem: "What should the technician do?"
  options:
    - {text: "Hand him an apple and praise him for using a word", whyWrong: "That reinforces the level he has mastered and misses the target."}
    - {text: "Model “May I please have an apple?” and wait", whyWrong: "A six-word sentence is far beyond the current step."}
    - {text: "Have him name three other fruits to earn it", whyWrong: "Unrelated labels do not expand his request."}
    - {text: "Ask which one, and model “green apple” if needed", correct: true}
  rationale: "Incidental teaching uses an initiation to prompt a slightly fuller response, at the level of the current target."

- id: rbt-c4-q09
  level: apply
  vignette: "Dagny’s technician knows her well. He opens her snack before she tries to, refills her cup when it gets low, and fetches toys as soon as she glances at them. Her data show almost no requests."
  stem: "What should he change?"
  options:
    - {text: "Pause before helping her", correct: true}
    - {text: "Offer larger snack portions", whyWrong: "Bigger portions leave even fewer reasons to ask."}
    - {text: "Put more toys within her reach", whyWrong: "Free access removes the need to communicate."}
    - {text: "Name each item as he gives it", whyWrong: "She would hear more words but still have no need to use them."}
  rationale: "Anticipating every need removes the opportunities. A short wait gives her a reason and a chance to ask."

- id: rbt-c4-q10
  level: apply
  vignette: "While Emrys plays with a train set, his technician asks, “What color? How many? What’s this? Where’s it going?” with hardly a gap. After a minute, Emrys leaves. This has happened with three activities today."
  stem: "Which adjustment is best?"
  options:
    - {text: "Give a token for each answer", whyWrong: "An unrelated reward leaves the play just as much of a quiz."}
    - {text: "Ask less often and comment more", correct: true}
    - {text: "Prompt each answer right away", whyWrong: "Help prevents errors, but the stream of demands would go on."}
    - {text: "Bring out a more preferred toy", whyWrong: "He has left three activities, which points to the questioning and not the toys."}
  rationale: "Too many demands make a preferred activity aversive. Teaching moments need to be spread through real play."

- id: rbt-c4-q11
  level: apply
  vignette: "Noor, 24, is working on counting out money. She enjoys iced coffee and asks to stop at a café during a community outing."
  stem: "Which plan is natural environment training?"
  options:
    - {text: "Having her finish a money worksheet to earn the stop", whyWrong: "The worksheet is separate from the activity and uses the café as an unrelated reward."}
    - {text: "Having her sort play coins at a table in the café", whyWrong: "The setting is real, but the task has no part in getting her coffee."}
    - {text: "Having her watch as the technician pays", whyWrong: "She would get the coffee with no practice of the skill."}
    - {text: "Having her pay the cashier for her own drink", correct: true}
  rationale: "The target is practiced within an activity that she chose, and it produces its ordinary result."

- id: rbt-c4-q12
  level: recall
  stem: "Compared with discrete trials, what is a usual advantage of naturalistic teaching?"
  options:
    - {text: "Skills carry over more readily to daily life", correct: true}
    - {text: "More trials can be run in each minute", whyWrong: "Opportunities depend on the learner’s interest and are usually fewer."}
    - {text: "Data do not have to be recorded", whyWrong: "Progress is measured in both approaches."}
    - {text: "Targets do not have to be chosen beforehand", whyWrong: "The technician works from planned targets in both."}
  rationale: "Skills are learned with the cues and reinforcers that will be there after teaching ends."

- id: rbt-c4-q13
  level: analyze
  vignette: "Perrin is standing near the art shelf and has not yet reached for anything or spoken. His technician says, “Tell me what you want.” When he does not answer, she says, “Say markers.” He does, and gets them."
  stem: "Which feature makes this mand-model instead of incidental teaching?"
  options:
    - {text: "The reinforcer matched the request", whyWrong: "Both procedures deliver the item that was asked for."}
    - {text: "The prompt was a spoken model", whyWrong: "Both procedures can use a model when it is needed."}
    - {text: "The adult opened the exchange", correct: true}
    - {text: "The setting was an everyday one", whyWrong: "Both procedures take place in ordinary activities."}
  rationale: "Incidental teaching waits for the learner to initiate. In the mand-model procedure the adult starts with a question or instruction."

- id: rbt-c4-q14
  level: apply
  vignette: "Anouska’s target is to request by tapping one symbol on her speech device. At lunch she taps “cheese” with no prompt and looks at her technician."
  stem: "What should the technician do?"
  options:
    - {text: "Praise her and give her a token", whyWrong: "A request is strengthened by the thing requested, and a token leaves it unanswered."}
    - {text: "Pass her some cheese right away", correct: true}
    - {text: "Model “want cheese” for her to copy", whyWrong: "That raises the requirement after she has met the current target."}
    - {text: "Run a transfer trial, then give cheese", whyWrong: "A transfer trial follows a prompted response, and hers was independent."}
  rationale: "An independent target response should produce its natural reinforcer immediately."

- id: rbt-c4-q15
  level: analyze
  figure: {type: table, alt: "Opportunities and independent requests. Snack: 10 and 5. Swing: 8 and 4. Blocks: 2 and 1. Music: 12 and 6.", title: "Requests, 15 minutes per activity", columns: ["Activity", "Chances set up", "Independent requests"], rows: [["Snack", "10", "5"], ["Swing", "8", "4"], ["Blocks", "2", "1"], ["Music", "12", "6"]]}
  stem: "What best accounts for the low number of requests during blocks?"
  options:
    - {text: "The technician arranged few opportunities", correct: true}
    - {text: "The learner needed more help in that activity", whyWrong: "He was independent on half of the chances, as in each other activity."}
    - {text: "The learner had less time in that activity", whyWrong: "Each activity lasted 15 minutes."}
    - {text: "The learner made more errors in that activity", whyWrong: "He missed one chance there, fewer than anywhere else."}
  rationale: "Independence was 50% everywhere. The count was low because just two chances were created."

- id: rbt-c4-q16
  level: apply
  vignette: "A technician wants many chances to practice requesting during snack. Tomoko is eager for her usual serving of twelve crackers."
  stem: "How should the technician serve them?"
  options:
    - {text: "All together, after she asks once", whyWrong: "That yields a single opportunity."}
    - {text: "All together, after she asks twelve times", whyWrong: "Eleven requests would go unreinforced."}
    - {text: "One each minute, on a timer", whyWrong: "Crackers that come by the clock give her no reason to ask."}
    - {text: "One or two at a time, as she asks", correct: true}
  rationale: "Small portions keep motivation in place and let each request be reinforced."
