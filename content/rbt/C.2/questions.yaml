- id: rbt-c2-q01
  level: apply
  stem: "Each of these strengthens one of Aurelia’s behaviors. Which is an unconditioned reinforcer?"
  options:
    - {text: "A gold star after she has done a worksheet", whyWrong: "A star matters because of what has accompanied it in the past."}
    - {text: "A dollar after she has raked the yard", whyWrong: "Money gains its value through being exchanged."}
    - {text: "A thumbs-up after she has sung", whyWrong: "The meaning of a gesture has to be learned."}
    - {text: "Warmth after she has been in the cold", correct: true}
  rationale: "Warmth reinforces the behavior of a cold person with no learning history needed."

- id: rbt-c2-q02
  level: apply
  vignette: "At first a clicking sound meant nothing to Stellan. His gymnastics coach began following each click with a favorite treat. Now Stellan repeats whichever movements earn a click."
  stem: "What has the click become?"
  options:
    - {text: "Conditioned reinforcer", correct: true}
    - {text: "Unconditioned reinforcer", whyWrong: "That would have worked from the start, with no pairing."}
    - {text: "Neutral stimulus", whyWrong: "It was neutral at first, but it now strengthens behavior."}
    - {text: "Response prompt", whyWrong: "A prompt comes before a response to help it occur; the click comes after."}
  rationale: "A once-neutral stimulus now strengthens behavior because it was paired with an existing reinforcer."

- id: rbt-c2-q03
  level: apply
  vignette: "Praise has no effect on Wilder’s behavior, but tickles are a strong reinforcer. His plan calls for establishing praise as a reinforcer."
  stem: "What should the technician do after a correct response?"
  options:
    - {text: "Tickle him, then praise once he settles", whyWrong: "The praise would come after the good part and would predict nothing."}
    - {text: "Praise him, and save tickles for the break", whyWrong: "A gap of minutes is too long to link the two."}
    - {text: "Use praise and tickles on alternate trials", whyWrong: "The two would never occur together."}
    - {text: "Praise him, then tickle him at once", correct: true}
  rationale: "Pairing works best when the neutral stimulus comes just before the established reinforcer."

- id: rbt-c2-q04
  level: apply
  vignette: "It is a technician’s first visit with Ayodele, age 4, and the supervisor has asked her to spend it pairing. Ayodele is rolling cars down a ramp."
  stem: "Which action fits that goal best?"
  options:
    - {text: "Holding the cars until he says “car”", whyWrong: "That makes her arrival the start of losing toys and facing demands."}
    - {text: "Asking him to name the color of each car", whyWrong: "A string of questions is work, however playful the tone."}
    - {text: "Sitting nearby and handing him more cars", correct: true}
    - {text: "Putting the cars away to show him a new game", whyWrong: "Ending a favorite activity pairs her with its loss."}
  rationale: "Pairing means adding to what the client enjoys while asking for little or nothing."

- id: rbt-c2-q05
  level: apply
  stem: "After a week of rapport building, which observation best shows that it is working?"
  options:
    - {text: "Ines plays calmly by herself while the technician watches", whyWrong: "Tolerating someone nearby does not show that the person has become a reinforcer."}
    - {text: "Ines brings her toys over to where the technician sits", correct: true}
    - {text: "Ines eats each of the snacks that the technician sets out", whyWrong: "That shows that the snacks are valued, whoever supplies them."}
    - {text: "Ines finishes tasks quickly to earn a break by herself", whyWrong: "Working for time away says more about escape than about liking the technician."}
  rationale: "Approaching and staying near someone indicate that the person has become associated with reinforcement."

- id: rbt-c2-q06
  level: analyze
  vignette: "Check marks once kept Fyodor working, when each was followed by a moment with his favorite comic. For two months, staff have given the check marks with nothing else. His work has gradually dropped off, although he still asks for the comic."
  stem: "What is the most likely reason?"
  options:
    - {text: "He has become satiated on the comic", whyWrong: "He has not been getting the comic, and he still asks for it."}
    - {text: "He has become dependent on prompts", whyWrong: "No prompts are described, before or after the drop."}
    - {text: "The marks are no longer being paired", correct: true}
    - {text: "The work is being negatively reinforced", whyWrong: "Reinforcement of either kind would keep the work going."}
  rationale: "A conditioned reinforcer loses its effect when it stops being followed by other reinforcers."

- id: rbt-c2-q07
  level: apply
  vignette: "Zelda earns cash for shredding documents. She spends it on snacks, bus rides, movies and nail polish. She works just as steadily right after lunch as before it."
  stem: "What is the cash for Zelda?"
  options:
    - {text: "Generalized conditioned reinforcer", correct: true}
    - {text: "Unconditioned reinforcer", whyWrong: "Cash has no effect on someone who has not learned to spend it."}
    - {text: "Backup reinforcer", whyWrong: "The snacks and movies are the backups that the cash buys."}
    - {text: "Unconditioned motivating operation", whyWrong: "That is a state such as hunger, which alters the value of a consequence."}
  rationale: "Cash has been paired with many reinforcers, so it works regardless of any single need."

- id: rbt-c2-q08
  level: analyze
  vignette: "A technician is pairing a thumbs-up with bites of cracker. She gives the sign while Osgood is looking and offers the cracker a second later. Sessions come just after lunch, and Osgood lets most of the crackers lie."
  stem: "Why is the pairing unlikely to work?"
  options:
    - {text: "The sign comes before the food does", whyWrong: "That is the right order for pairing."}
    - {text: "The sign is too far ahead of the food", whyWrong: "One second is well within the useful range."}
    - {text: "The sign is seen instead of being heard", whyWrong: "A stimulus in any sense can be conditioned if the learner notices it."}
    - {text: "The food is not reinforcing at that time", correct: true}
  rationale: "A neutral stimulus gains value from an effective reinforcer, and a full child is not motivated by crackers."

- id: rbt-c2-q09
  level: analyze
  figure: {type: bar, alt: "Button presses per minute. Before pairing: 1 with no tone and 1 with the tone. After pairing: 1 with no tone and 8 with the tone.", xLabel: "Before or after pairing", yLabel: "Presses per minute", bars: [{label: "Before, none", value: 1}, {label: "Before, tone", value: 1}, {label: "After, none", value: 1}, {label: "After, tone", value: 8}]}
  vignette: "A team paired a tone with juice. Before and after the pairing, they measured a learner’s button pressing when it produced the tone and when it produced nothing."
  stem: "What do the results show about the tone?"
  options:
    - {text: "It was an unconditioned reinforcer", whyWrong: "Before pairing, pressing was the same with the tone as with nothing."}
    - {text: "It became a conditioned reinforcer", correct: true}
    - {text: "It remained a neutral stimulus", whyWrong: "After pairing, it raised pressing from 1 to 8 per minute."}
    - {text: "It became a backup reinforcer", whyWrong: "A backup is what tokens are traded for, and nothing was traded for the tone."}
  rationale: "The tone increased the behavior after pairing and not before, which is the test of a conditioned reinforcer."

- id: rbt-c2-q10
  level: apply
  vignette: "Rukmini used to run to greet her technician. Lately each visit starts with the technician turning off the TV and beginning table work. Rukmini now hides when the doorbell rings. Her plan allows time for rapport building as needed."
  stem: "Which procedure addresses the cause of the hiding most directly?"
  options:
    - {text: "Errorless teaching", whyWrong: "That prevents mistakes during the work, but she hides before any work is presented."}
    - {text: "Presession pairing", correct: true}
    - {text: "Task interspersal", whyWrong: "Easier table work would still begin with the technician ending her TV time."}
    - {text: "Least-to-most prompting", whyWrong: "Prompts might get her to the table without making the technician any more welcome."}
  rationale: "The technician’s arrival has become a signal that things will get worse. Opening visits with activities that Rukmini enjoys reverses that."

- id: rbt-c2-q11
  level: recall
  stem: "What distinguishes a conditioned reinforcer from an unconditioned one?"
  options:
    - {text: "It is removed instead of being presented", whyWrong: "That separates negative from positive reinforcement."}
    - {text: "It is delivered by another person", whyWrong: "People deliver food as well as praise, so the source does not decide it."}
    - {text: "It is given on an intermittent schedule", whyWrong: "Either kind can be delivered on any schedule."}
    - {text: "Its effect depends on a learning history", correct: true}
  rationale: "Conditioned reinforcers acquire their effect through pairing, while unconditioned ones need no learning."

- id: rbt-c2-q12
  level: apply
  vignette: "Barnabas enjoys little besides back rubs and being sung to. His supervisor wants picture books to become reinforcing for him."
  stem: "Which procedure is pairing?"
  options:
    - {text: "Singing to him while they look at pages together", correct: true}
    - {text: "Requiring ten minutes of books before he may leave", whyWrong: "That makes books something to escape from."}
    - {text: "Leaving books around the room for him to find", whyWrong: "Availability alone links the books to nothing that he likes."}
    - {text: "Offering books at times when songs are unavailable", whyWrong: "The books would then go with the absence of his reinforcer."}
  rationale: "The neutral activity is presented together with an established reinforcer."

- id: rbt-c2-q13
  level: apply
  vignette: "A technician is assigned to Mr. Okonkwo, 58, who has a brain injury. He likes jazz and dominoes, and he has refused to work with several new staff members."
  stem: "How should she begin building rapport?"
  options:
    - {text: "Offer a game of dominoes after each short exercise", whyWrong: "Making the game depend on work opens the relationship with demands."}
    - {text: "Start with easy exercises and praise each one warmly", whyWrong: "Easy tasks are still demands, and a stranger’s praise may not be a reinforcer yet."}
    - {text: "Put on a record he likes and offer a game", correct: true}
    - {text: "Give him space to enjoy his records by himself", whyWrong: "The music would go with her absence, which leaves her neutral at best."}
  rationale: "Pairing with an adult means sharing his own interests freely, in a way that suits his age."

- id: rbt-c2-q14
  level: analyze
  vignette: "A technician has a habit of saying “Nice work!” just before she takes back the tablet and presents a hard task. She rarely says it at other times. Now Philomena whimpers when she hears the phrase."
  stem: "What best explains her reaction to the phrase?"
  options:
    - {text: "Satiation", whyWrong: "Hearing the words too often would leave her indifferent to them, not upset by them."}
    - {text: "Extinction", whyWrong: "Praise that was followed by nothing would become neutral, but this phrase is followed by a loss."}
    - {text: "Pairing", correct: true}
    - {text: "Ratio strain", whyWrong: "That follows a jump in the work required, and it would not single out two words."}
  rationale: "A stimulus takes on the value of what reliably follows it. Paired with losing the tablet and facing a hard task, even praise can become aversive."

- id: rbt-c2-q15
  level: apply
  stem: "During swim lessons, Gulliver’s reinforcer is a video that he cannot watch until he is out of the pool. How does a conditioned reinforcer help?"
  options:
    - {text: "It removes any further need for the video", whyWrong: "Without some pairing with the video, it would lose its effect."}
    - {text: "It can follow a good stroke at once", correct: true}
    - {text: "It shows him how to do the next stroke", whyWrong: "Showing how is the job of a prompt."}
    - {text: "It works with no need for prior learning", whyWrong: "That describes an unconditioned reinforcer."}
  rationale: "A word or signal can be given immediately, bridging the delay to a reinforcer that has to wait."

- id: rbt-c2-q16
  level: analyze
  vignette: "A technician wants “Yes!” to become a reinforcer for Nadezhda. The technician says it about 100 times a session, in all sorts of conversation. About five of those times, it is followed right away by a favorite toy."
  stem: "Which change would strengthen the pairing most?"
  options:
    - {text: "Saying the word more often through the day", whyWrong: "More unpaired uses would weaken the link further."}
    - {text: "Saying the word after she has finished playing", whyWrong: "A word that follows the reinforcer does not predict it."}
    - {text: "Saying a different word on each of the trials", whyWrong: "No single word would then be paired often enough."}
    - {text: "Saving the word for when the toy is coming", correct: true}
  rationale: "A stimulus becomes a conditioned reinforcer when it reliably predicts a reinforcer. Here it is followed by nothing 95% of the time."
