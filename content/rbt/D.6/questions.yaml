- id: rbt-d6-q01
  level: apply
  figure: {type: line, alt: "Baseline counts are 6, 7, 6 and 7. With extinction, sessions 5 to 12 are 13, 15, 9, 6, 4, 2, 1 and 0.", xLabel: "Sessions", yLabel: "Table bangs", panels: [{phases: [{label: "Baseline", values: [6, 7, 6, 7]}, {label: "Extinction", values: [13, 15, 9, 6, 4, 2, 1, 0]}]}]}
  stem: "What do sessions 5 and 6 show?"
  options:
    - {text: "Extinction burst", correct: true}
    - {text: "Spontaneous recovery", whyWrong: "That would come later, after the banging had already dropped."}
    - {text: "Resurgence", whyWrong: "No replacement response had been taught and then left unreinforced."}
    - {text: "Behavioral contrast", whyWrong: "Contrast appears in a second, untreated setting, and just one is graphed."}
  rationale: "Responding jumps above baseline as soon as reinforcement stops, and then declines."
- id: rbt-d6-q02
  level: apply
  figure: {type: line, alt: "Baseline is 10, 11 and 10. With extinction, days 4 to 10 are 10, 7, 5, 2, 1, 0 and 0. Days 11 and 12 have no data. Day 13 is 4, followed by 2, 0 and 0.", xLabel: "Days", yLabel: "Whines", panels: [{phases: [{label: "Baseline", values: [10, 11, 10]}, {label: "Extinction", values: [10, 7, 5, 2, 1, 0, 0, null, null, 4, 2, 0, 0]}]}]}
  stem: "The setting and procedure stayed the same, and whining was never reinforced after day 3. What does day 13 show?"
  options:
    - {text: "Extinction burst", whyWrong: "A burst comes at the start of extinction, not after days at zero."}
    - {text: "Renewal", whyWrong: "Renewal follows a change of setting, and there was none."}
    - {text: "Behavioral contrast", whyWrong: "That requires a change in consequences somewhere else."}
    - {text: "Spontaneous recovery", correct: true}
  rationale: "An extinguished behavior reappeared briefly, at a lower level, after time had passed."
- id: rbt-d6-q03
  level: apply
  vignette: "Tevita used to pinch for snacks. He learned to hand over a picture, and pinching stopped for months. This week his usual aide, in the usual room, has been too busy to respond to the pictures. Tevita starts pinching again."
  stem: "What is this return called?"
  options:
    - {text: "Resurgence", correct: true}
    - {text: "Spontaneous recovery", whyWrong: "That is tied to the passing of time, while this began when the pictures stopped working."}
    - {text: "Response generalization", whyWrong: "Pinching is an old behavior, not a new, untaught variation of the picture exchange."}
    - {text: "Behavioral contrast", whyWrong: "That involves one behavior shifting in opposite directions in two settings."}
  rationale: "A previously reinforced behavior came back when its replacement was no longer reinforced."
- id: rbt-d6-q04
  level: apply
  vignette: "Grunting used to get Maelle her cup, but her family has stopped responding to it. That afternoon she calmly points, taps the counter and says “cuh.” She has never done any of these before."
  stem: "Which effect is this?"
  options:
    - {text: "Extinction-induced aggression", whyWrong: "Tapping a counter calmly harms nobody and nothing."}
    - {text: "Resurgence", whyWrong: "That brings back responses that once worked, and these are brand new."}
    - {text: "Extinction-induced variability", correct: true}
    - {text: "Spontaneous recovery", whyWrong: "That would be the grunting itself returning after it had faded."}
  rationale: "When a familiar response stops working, new forms of behavior tend to appear."
- id: rbt-d6-q05
  level: apply
  vignette: "On the second day of extinction, Jericho’s shouting for the remote is louder and longer than ever. Nobody is in danger. The supervisor has said to expect this and will review the data on Friday."
  stem: "What should the technician do?"
  options:
    - {text: "Pause the plan until the supervisor visits", whyWrong: "Pausing would let the louder shouting pay off, over a reaction that was predicted."}
    - {text: "Hold on to the remote as planned", correct: true}
    - {text: "Offer the remote for just a minute", whyWrong: "Even brief access reinforces shouting at its new intensity."}
    - {text: "Add a token fine for the loudest shouts", whyWrong: "A technician cannot add a punishment procedure."}
  rationale: "A safe, expected burst calls for consistent implementation while data are taken as usual."
- id: rbt-d6-q06
  level: analyze
  vignette: "A father decides to stop giving in to his daughter’s fussing for candy. At the store that day she fusses, then wails, then throws herself on the floor. At that point he buys the candy. On later trips she drops to the floor sooner."
  stem: "What did buying the candy do to her behavior?"
  options:
    - {text: "It negatively reinforced an extinction burst", whyWrong: "The father’s buying was negatively reinforced by the quiet. Her behavior gained something, the candy."}
    - {text: "It positively reinforced a spontaneous recovery", whyWrong: "Spontaneous recovery is a return after the behavior has faded, and her fussing never faded."}
    - {text: "It negatively reinforced a spontaneous recovery", whyWrong: "Nothing was taken away for her, and the escalation came at the very start of extinction."}
    - {text: "It positively reinforced an extinction burst", correct: true}
  rationale: "The escalation as extinction began was a burst. Adding candy at its peak strengthened the most intense form of the behavior."
- id: rbt-d6-q07
  level: apply
  vignette: "One technician delivers nearly all of the reprimands in Oksana’s plan. Oksana has begun to slip quietly into the bathroom when that technician’s car pulls up. She greets her other technicians at the door."
  stem: "Which side effect does this show?"
  options:
    - {text: "Resurgence", whyWrong: "Hiding is new for Oksana, and no replacement behavior has stopped paying off."}
    - {text: "Avoidance", correct: true}
    - {text: "Behavioral contrast", whyWrong: "That would be the reprimanded behavior increasing with the other technicians."}
    - {text: "Extinction burst", whyWrong: "No reinforcer has been discontinued, and the target behavior has not spiked."}
  rationale: "A person who is paired with punishment can become someone to stay away from."
- id: rbt-d6-q08
  level: analyze
  figure: {type: line, alt: "Two panels. At school, swearing is about 8 per day and falls to 1 when fines begin on day 5. At home, where nothing changes, it is about 5 and rises to about 11 from day 5.", xLabel: "Days", yLabel: "Swears", yMax: 12, panels: [{title: "School", phases: [{label: "Baseline", values: [8, 9, 8, 8]}, {label: "Fines", values: [5, 3, 2, 1, 1, 1]}]}, {title: "Home", phases: [{label: "No plan", values: [5, 5, 4, 5, 8, 9, 11, 10, 11, 11]}]}]}
  stem: "Nothing was changed at home. What do the home data suggest?"
  options:
    - {text: "Stimulus generalization", whyWrong: "If the effect of the fines had spread, swearing would have fallen at home too."}
    - {text: "Extinction burst", whyWrong: "No reinforcer was withheld at home, and the rise does not subside."}
    - {text: "Behavioral contrast", correct: true}
    - {text: "Spontaneous recovery", whyWrong: "Swearing at home had never been reduced, so it had nothing to recover from."}
  rationale: "The behavior fell where it was punished and rose above its earlier level where it was not."
- id: rbt-d6-q09
  level: recall
  stem: "Which unwanted effect is typical of both extinction and punishment?"
  options:
    - {text: "Crying, shouting or other upset in the client", correct: true}
    - {text: "An early spike in the target behavior", whyWrong: "A burst belongs to extinction, while an effective punisher lowers the behavior quickly."}
    - {text: "Overuse by staff who get quick relief", whyWrong: "Punishment gives adults quick relief, but extinction works slowly."}
    - {text: "Lying by the client to cover up mistakes", whyWrong: "Concealment avoids a penalty, and extinction has no penalty to avoid."}
  rationale: "Emotional responding can follow either the loss of an expected reinforcer or the delivery of a punisher."
- id: rbt-d6-q10
  level: apply
  vignette: "When Lazlo jumps on the sofa, his parents wag a finger and say loudly, “Bad choice!” His jumping has decreased everywhere. His technician now sees him wag a finger and shout the same words when his sister touches his toys."
  stem: "Which process best accounts for what he does to his sister?"
  options:
    - {text: "Modeling", correct: true}
    - {text: "Behavioral contrast", whyWrong: "That would be more sofa jumping in a place where it goes unpunished."}
    - {text: "Response generalization", whyWrong: "Scolding is not a new variation of a response that Lazlo was taught."}
    - {text: "Resurgence", whyWrong: "That is the return of his own old behavior when a replacement stops paying off."}
  rationale: "Delivering punishment also models it, and learners may copy it with others."
- id: rbt-d6-q11
  level: analyze
  vignette: "When an aide snaps “Quiet!”, the noise in her classroom stops for about a minute. The class is as noisy overall as it was in September, but she now snaps far more often."
  stem: "What best explains the aide’s behavior?"
  options:
    - {text: "Positive punishment", whyWrong: "Her snapping is increasing, so it is not being punished."}
    - {text: "Negative reinforcement", correct: true}
    - {text: "Negative punishment", whyWrong: "Something does go away when she snaps, but her behavior gets stronger."}
    - {text: "Spontaneous recovery", whyWrong: "Her snapping never faded and then returned."}
  rationale: "Snapping briefly removes the noise. That immediate relief is why reprimands tend to be overused."
- id: rbt-d6-q12
  level: recall
  stem: "Which addition to an extinction plan makes bursts and aggression less likely?"
  options:
    - {text: "A brief time-out for calming down", whyWrong: "Time-out is punishment, which can bring emotional and aggressive reactions of its own."}
    - {text: "A gentle reminder of the rule each time", whyWrong: "A reminder gives no other way to get the reinforcer, and its attention may strengthen the behavior."}
    - {text: "A payoff for some alternative response", correct: true}
    - {text: "A consistent start by all of the adults", whyWrong: "Consistency makes extinction work, but the reinforcer is still lost, and that loss is what sets off a burst."}
  rationale: "Bursts and aggression follow the loss of a reinforcer. They are less likely when an alternative behavior is being reinforced."
- id: rbt-d6-q13
  level: apply
  vignette: "Henrietta’s plan says to honor every request for help. Her technician notices that he missed several requests today while setting up materials. Her desk kicking, absent for weeks, has reappeared."
  stem: "Besides noting this for the supervisor, what should he do?"
  options:
    - {text: "Prompt a request after each kick, then help", whyWrong: "Kicking would become the first step in a chain that gets help."}
    - {text: "Reteach the request with errorless prompting", whyWrong: "Her request is fine; the listener was the part that failed."}
    - {text: "Keep requests on an intermittent schedule", whyWrong: "Thinning is the supervisor’s decision, and unplanned thinning is what brought the kicking back."}
    - {text: "Go back to continuous reinforcement of requests", correct: true}
  rationale: "The kicking resurged because requests went unreinforced, so the fix is to run the plan as written."
- id: rbt-d6-q14
  level: analyze
  stem: "Before extinction, a client had four tantrums a day of about 3 minutes each. On the first two days of extinction, he has four a day of about 15 minutes each. Could this be a burst?"
  options:
    - {text: "No, a burst must raise the count", whyWrong: "Frequency is just one of the dimensions that can increase."}
    - {text: "Yes, any responding in extinction is a burst", whyWrong: "Responding at or below the earlier level would not be one."}
    - {text: "Yes, a burst can show in duration", correct: true}
    - {text: "No, a burst takes weeks to appear", whyWrong: "Bursts come at the very beginning of extinction."}
  rationale: "A burst is an early, temporary increase in frequency, duration or intensity."
- id: rbt-d6-q15
  level: apply
  vignette: "Quentin’s whining was learned at home and was extinguished at the clinic. On Tuesday morning it is at zero in the clinic. That afternoon, his first home session begins, with the same technician and procedure, and he whines right away."
  stem: "Which effect is most likely?"
  options:
    - {text: "Resurgence", whyWrong: "The procedure is unchanged, so no alternative response has lost its reinforcement."}
    - {text: "Spontaneous recovery", whyWrong: "Just a few hours have passed; the notable change is the place."}
    - {text: "Extinction-induced variability", whyWrong: "Whining is his old response, not a new form."}
    - {text: "Renewal", correct: true}
  rationale: "An extinguished behavior returned when the context changed."
- id: rbt-d6-q16
  level: apply
  vignette: "During planned extinction of screaming, Adaeze begins to hit her head hard against the floor, which she has never done before. The supervisor had said to expect a burst and will review the data on Friday."
  stem: "What should the technician do once the safety protocol has ended the episode?"
  options:
    - {text: "Phone the supervisor before running anything more", correct: true}
    - {text: "Resume extinction and graph it for Friday", whyWrong: "That suits a safe, predicted burst, and new self-injury is neither."}
    - {text: "Replace extinction with DRO until Friday", whyWrong: "Choosing a different procedure is the supervisor’s decision."}
    - {text: "Take ABC data for the supervisor over a few sessions", whyWrong: "Records will help, but she could be injured while they build up."}
  rationale: "A dangerous new behavior is not an ordinary burst to wait out. Safety comes first, and the supervisor hears at once."
- id: rbt-d6-q17
  level: apply
  stem: "A trainee in a kitchen is docked points for each broken dish. Which later behavior is avoidance produced by this procedure?"
  options:
    - {text: "Shouting at the coach who takes the points", whyWrong: "That is an emotional or aggressive reaction after the loss has occurred."}
    - {text: "Hiding the pieces at the bottom of the trash", correct: true}
    - {text: "Threatening to dock a coworker’s points", whyWrong: "Handing out fines to others is imitation."}
    - {text: "Handling dishes more roughly when at home", whyWrong: "An increase in an unpunished setting is contrast."}
  rationale: "Concealing the evidence prevents the penalty. Punishment can teach people to avoid being caught."
- id: rbt-d6-q18
  level: apply
  vignette: "Bedtime calling out had been at zero for two weeks under an extinction plan. Last night, with nothing changed in his room or in how his parents respond to him, Emeric called out twice. His mother asks the technician which part of the supervisor’s handout covers this."
  stem: "Which explanation is accurate?"
  options:
    - {text: "“It’s an extinction burst, which passes if you stay the course.”", whyWrong: "A burst comes soon after extinction begins, not after two weeks at zero."}
    - {text: "“It’s resurgence, which is common and doesn’t undo his progress.”", whyWrong: "Resurgence follows when a replacement behavior stops paying off, and his parents have changed nothing."}
    - {text: "“It’s renewal, which is a normal part of losing an old habit.”", whyWrong: "Renewal follows a change of setting, and he was in his usual room."}
    - {text: "“It’s spontaneous recovery, which fades if it doesn’t pay off.”", correct: true}
  rationale: "A small return after nothing but the passing of time is spontaneous recovery. It is usually brief as long as it goes unreinforced."
- id: rbt-d6-q19
  level: analyze
  vignette: "A plan uses a brief reprimand for calling out. Calling out has dropped to zero. The technician notices that Sabeen has also stopped raising her hand and no longer talks during group work."
  stem: "How should the technician describe this to the supervisor?"
  options:
    - {text: "The punishment has produced behavioral contrast", whyWrong: "That would be more calling out in a setting with no reprimands."}
    - {text: "Her participation has been placed on extinction", whyWrong: "Nobody stopped responding to her raised hand or her talk in groups."}
    - {text: "The punishment’s effect has spread to other responses", correct: true}
    - {text: "Her silence is serving as a replacement behavior", whyWrong: "A replacement is an active response that earns the same reinforcer, and her participation has vanished."}
  rationale: "Punishment can suppress desirable behavior that resembles the target. The supervisor needs to hear that, not just the success."
