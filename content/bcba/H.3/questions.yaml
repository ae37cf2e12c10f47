- id: bcba-h3-q01
  level: apply
  stem: "Assessment shows that a seventh grader’s rude noises are maintained by classmates’ laughter. Which alternative is functionally equivalent?"
  options:
    - {text: "Raising a hand to talk with the teacher", whyWrong: "This produces adult attention, and his reinforcer comes from peers."}
    - {text: "Asking for a short break in the hallway", whyWrong: "This produces escape and takes him away from his audience."}
    - {text: "Telling the class a joke at an agreed time", correct: true}
    - {text: "Working quietly to earn time on the computer", whyWrong: "This is desirable, but it earns an activity in place of laughter."}
  rationale: "A functionally equivalent response produces the same reinforcer from the same source, here laughter from peers."
- id: bcba-h3-q02
  level: analyze
  vignette: "Anatole was taught to type “May I have a break, please?” on a tablet, which takes him about 40 seconds. Staff honor every typed request at once with a two-minute break. He still usually sweeps materials off the table, which brings an equally long break."
  stem: "Which change is most likely to increase use of the alternative?"
  options:
    - {text: "Accept a typed “b” as the whole request", correct: true}
    - {text: "Rehearse the sentence with him at calm times", whyWrong: "He can already type it, and even with practice a sentence is slower than one sweep of an arm."}
    - {text: "Gently prompt the sentence after each sweep", whyWrong: "That can build a chain of sweeping and then asking, and the request is no easier."}
    - {text: "Add warm praise for each polite request", whyWrong: "Escape is the reinforcer, and praise does not offset 40 seconds of extra work."}
  rationale: "Both responses produce the same break, so effort decides between them. Longer and more polite forms can be added once problem behavior is low."
- id: bcba-h3-q03
  level: apply
  vignette: "Femi, 22, bangs on store counters when he cannot find an item, and clerks then come to help. He shops alone and does not speak. He learns signs, gestures and device buttons equally quickly and has no preference among them."
  stem: "Which alternative response is the best choice?"
  options:
    - {text: "Making the formal manual sign for help", whyWrong: "Most clerks do not know sign language, so it would often go unreinforced."}
    - {text: "Standing quietly beside the counter", whyWrong: "This is easy to overlook and would pay off more slowly than banging."}
    - {text: "Tapping his chin, as he does at home", whyWrong: "A private gesture works only with people who have learned it."}
    - {text: "Playing a recorded request for help on his phone", correct: true}
  rationale: "In the community, the response must be recognizable to untrained listeners or it will not be reinforced."
- id: bcba-h3-q04
  level: analyze
  vignette: "Mrs. Dragomir shouts for aides in her nursing home, although she can press her call button with ease. The analyst records what follows each response."
  figure: {type: table, title: "What follows each response", alt: "Button presses are answered 90 percent of the time, after a mean of 9 minutes, with a 2-minute visit. Shouts are answered 90 percent of the time, after a mean of 30 seconds, with a 2-minute visit.", columns: ["Measure", "Button", "Shout"], rows: [["Answered", "90%", "90%"], ["Mean wait", "9 min", "30 sec"], ["Visit length", "2 min", "2 min"]]}
  stem: "On which dimension is the button losing to shouting?"
  options:
    - {text: "Probability of reinforcement", whyWrong: "Both responses are answered nine times in ten."}
    - {text: "Immediacy of reinforcement", correct: true}
    - {text: "Magnitude of reinforcement", whyWrong: "Visits last two minutes after either response."}
    - {text: "Effort of the response", whyWrong: "She presses the button with ease."}
  rationale: "The one difference is the wait: 9 minutes against 30 seconds. The button will compete when it brings an aide sooner than shouting does."
- id: bcba-h3-q05
  level: analyze
  vignette: "Sorcha completes long sets of familiar math problems without trouble, even when the teacher is busy elsewhere. She throws her book when she meets a problem that she cannot solve. After a break, she returns to the same problem and throws the book again."
  stem: "Which request is the best replacement?"
  options:
    - {text: "“I’d like to take a break.”", whyWrong: "Breaks leave the hard problem waiting, and throwing resumes when she returns."}
    - {text: "“Can I do fewer problems?”", whyWrong: "She finishes long sets, so the amount of work is not the trouble."}
    - {text: "“Show me how to do this.”", correct: true}
    - {text: "“Am I doing good work?”", whyWrong: "This recruits praise, and she works well without attention."}
  rationale: "Difficulty is what makes the task aversive. A request for help removes that feature and keeps her learning."
- id: bcba-h3-q06
  level: apply
  stem: "A teenager chews pen caps into sharp pieces in class. A functional analysis shows that the chewing is maintained by social negative reinforcement. Which alternative is functionally equivalent?"
  options:
    - {text: "Chewing a piece of gum that he keeps in his pocket", whyWrong: "Gum matches the form of the behavior, and would suit chewing that was maintained by oral stimulation."}
    - {text: "Turning over a card that puts his work on hold", correct: true}
    - {text: "Raising his hand for a quiet chat with the teacher", whyWrong: "This gains attention, which is social positive reinforcement."}
    - {text: "Keeping his pen on the desk to earn bonus points", whyWrong: "This is incompatible with chewing, but it earns an unrelated reinforcer."}
  rationale: "Equivalence lies in the reinforcer and not in the form. Social negative reinforcement is escape that another person provides, so the alternative must produce a break."
- id: bcba-h3-q07
  level: analyze
  vignette: "Kiran bangs his head within seconds of losing a toy. He echoes words on about a third of attempts, and he accepts hand guidance readily. The analyst wants to keep the time without the toy as short as possible in early teaching."
  stem: "Which first communication response serves that aim?"
  options:
    - {text: "Saying the word “toy”", whyWrong: "Speech cannot be guided, so on most trials he would be left waiting without the toy."}
    - {text: "Signing “I want the toy”", whyWrong: "A series of signs can be guided but takes longer than one touch."}
    - {text: "Waiting calmly for a count of ten", whyWrong: "This lengthens his exposure to the very condition that evokes head banging."}
    - {text: "Touching a picture card", correct: true}
  rationale: "A simple response that can be physically prompted at once lets the reinforcer return before self-injury begins. Speech can be added later."
- id: bcba-h3-q08
  level: apply
  vignette: "An analyst plans to teach Min-seo to say “Leave me alone” in place of pushing relatives who crowd her. Her parents say that this would be deeply rude to her grandparents, who would scold her and stay put. They agree that she needs a way to get space."
  stem: "The family would accept each of these. Which is the best replacement?"
  options:
    - {text: "“Excuse me, please,” which gets relatives to take a step back", correct: true}
    - {text: "“I feel upset,” after which a parent comes to comfort her", whyWrong: "This produces more closeness, when what pushing gets her is distance."}
    - {text: "A respectful greeting, after which relatives praise her", whyWrong: "A greeting suits the family but does not get her any space."}
    - {text: "Ten calm minutes, after which she may go to her room", whyWrong: "The reinforcer is right, but a push would produce it far sooner."}
  rationale: "The form of a replacement should fit the culture of its listeners, who must reinforce it. The function stays the same."
- id: bcba-h3-q09
  level: apply
  stem: "A student curses to get out of essay writing. On a competing behavior pathway, which entry belongs in the box for the replacement behavior?"
  options:
    - {text: "Finishing the essay to earn a good grade", whyWrong: "This is the desired behavior, which leads to a different reinforcer."}
    - {text: "Getting a choice of topics before the essay", whyWrong: "This is an antecedent strategy carried out by the teacher."}
    - {text: "Handing in a pass to put the essay aside briefly", correct: true}
    - {text: "Apologizing to the teacher after cursing", whyWrong: "An apology follows the problem behavior and cannot take its place."}
  rationale: "The replacement is an acceptable response that leads to the same consequence as the problem behavior, in this case escape."
- id: bcba-h3-q10
  level: analyze
  vignette: "Baptiste’s aggression stops only when demands end, his toys are returned and an adult joins his play, all at once. When he was taught to ask for a break alone, he asked and then hit until the toys and the adult followed. His aggression causes injuries."
  stem: "Which response should be taught next?"
  options:
    - {text: "A request for toys, with one for attention to come later", whyWrong: "Aggression would probably continue for whichever reinforcer was still missing."}
    - {text: "A full sentence that names each of the three outcomes", whyWrong: "A long sentence is too effortful to compete with aggression at the start."}
    - {text: "One short phrase that produces all three outcomes", correct: true}
    - {text: "A calm “okay” for times when his request is denied", whyWrong: "Tolerance is taught after a request has reliably replaced the aggression."}
  rationale: "When reinforcers operate in combination, an omnibus mand can replace dangerous behavior quickly. Specific requests are differentiated afterward."
- id: bcba-h3-q11
  level: apply
  vignette: "Delphine, 15, was given a large red card to hold up when she needs to leave class. Teachers honor it at once, and she uses it perfectly in private practice. In class she walks out without it, saying that everyone stares at the card."
  stem: "Delphine is willing to try any of these. Which is most likely to replace walking out unannounced?"
  options:
    - {text: "A tap on her wrist that brings a quiet check-in", whyWrong: "It is discreet, but it produces attention when her reinforcer is leaving."}
    - {text: "The same card, with bonus points for each use", whyWrong: "The card already gets her out at once, and points would leave the staring that punishes its use."}
    - {text: "A tap on her wrist that earns a break after class", whyWrong: "Walking out would still get her away much sooner."}
    - {text: "A tug on her ear that lets her leave class", correct: true}
  rationale: "The card failed on social validity. Its successor must be discreet while still producing the same reinforcer quickly and with little effort."
- id: bcba-h3-q12
  level: analyze
  stem: "A child who screams to get snacks is taught to fold his hands, which earns stickers. He now folds his hands often and screams as much as before. What is the flaw in the chosen alternative?"
  options:
    - {text: "It takes more effort than screaming does", whyWrong: "He folds his hands often, so effort is no barrier."}
    - {text: "It does not produce the maintaining reinforcer", correct: true}
    - {text: "It has not been adequately acquired", whyWrong: "The response is occurring at a high rate."}
    - {text: "It is followed by an ineffective consequence", whyWrong: "Stickers did increase hand folding; they just do not replace food."}
  rationale: "Strengthening a response with an unrelated reinforcer leaves screaming as his only way to get a snack."
- id: bcba-h3-q13
  level: apply
  stem: "A learner acquires picture exchange and a speech device equally fast, and her family is happy with either. How should the analyst choose which to use as her replacement response?"
  options:
    - {text: "Keep the two within reach, honor them alike and count her uses", correct: true}
    - {text: "Alternate both forms across sessions and compare trials to mastery", whyWrong: "That measures speed of learning, which is already known to be equal."}
    - {text: "Put out both forms, with richer reinforcement for the more portable", whyWrong: "Her choices would then follow the payoff and hide which form she prefers."}
    - {text: "Have her teachers rate the social validity of both forms", whyWrong: "Others’ ratings leave out the view of the person who must use it."}
  rationale: "When forms are equally effective and acceptable to others, the learner’s preference should decide. Concurrent availability reveals it."
- id: bcba-h3-q14
  level: analyze
  vignette: "A manager asks an analyst to replace the gentle rocking of Ptolemy, an autistic data clerk, with sitting still. His work is excellent and coworkers have not complained. Ptolemy says that rocking helps him concentrate and that he does not want to stop."
  stem: "What should the analyst recommend?"
  options:
    - {text: "Teaching a functionally equivalent movement", whyWrong: "Even a matched alternative imposes a change that he does not want and that gains him nothing."}
    - {text: "Signaling times when he is free to rock", whyWrong: "This removes it from other times when he finds it useful."}
    - {text: "Confirming the function before deciding", whyWrong: "Knowing the function would not create a reason to reduce a harmless behavior."}
    - {text: "Writing no plan for the rocking", correct: true}
  rationale: "A replacement is warranted when change benefits the client. This behavior is harmless, and the client values it."
- id: bcba-h3-q15
  level: apply
  stem: "A man who does not speak slaps staff to end grooming. Before slapping, he sometimes does each of the following. Which is the best one to strengthen as his way of saying “stop”?"
  options:
    - {text: "Raising an open hand as if about to strike", whyWrong: "It is clear and comes reliably before slaps, but a threat will not be acceptable to others."}
    - {text: "Setting the towel down on the counter", correct: true}
    - {text: "Glancing briefly toward the door", whyWrong: "It is safe and easy, but busy staff would often miss it."}
    - {text: "Shoving the staff member’s arm away", whyWrong: "It is milder than a slap, but reinforcing it would strengthen another form of aggression."}
  rationale: "An existing response makes a good alternative if it is safe, acceptable and easy for others to notice."
- id: bcba-h3-q16
  level: analyze
  vignette: "Rune uses a tablet to ask to leave noisy places, and his bolting has stopped at school and at home. It continues at the swimming pool, where the tablet stays in a locker. Pool staff are glad to let him step out when he needs to."
  stem: "Which addition gives him a replacement behavior at the pool?"
  options:
    - {text: "A hand signal that gets him a few minutes in the lobby", correct: true}
    - {text: "Swimming earplugs that staff fit before he goes in", whyWrong: "This antecedent change may help, but it gives him no response to make when the noise is too much."}
    - {text: "A waterproof card that brings staff to reassure him", whyWrong: "The card would be available, but it produces attention and leaves him in the noise."}
    - {text: "A timer that sends him to the lobby every ten minutes", whyWrong: "Breaks by the clock are noncontingent escape and involve no behavior of his."}
  rationale: "An alternative can compete only where it is available. An unaided backup response covers settings where the device cannot go."
