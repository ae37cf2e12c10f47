- id: bcba-h2-q01
  level: analyze
  vignette: "Calloway’s teacher believes that he rips materials to get her attention. The analyst completes a functional analysis, with the results shown."
  figure: {type: bar, alt: "Mean responses per minute by condition: attention 0.1, demand 2.8, tangible 0.2, play 0.1.", xLabel: "Condition", yLabel: "Responses per minute", yMax: 3, bars: [{label: "Attention", value: 0.1}, {label: "Demand", value: 2.8}, {label: "Tangible", value: 0.2}, {label: "Play", value: 0.1}]}
  stem: "Which intervention should the analyst recommend?"
  options:
    - {text: "Teacher check-ins delivered every few minutes", whyWrong: "This follows the teacher’s hypothesis, but the attention condition was no higher than play."}
    - {text: "A short stay in a quiet corner after each episode", whyWrong: "Leaving the task after ripping would deliver the reinforcer that the analysis identified."}
    - {text: "A picture card for requesting his favorite toys", whyWrong: "Responding in the tangible condition was near the control level."}
    - {text: "A break from work whenever he requests one", correct: true}
  rationale: "Ripping is elevated only in the demand condition. Treatment should provide escape for appropriate behavior."
- id: bcba-h2-q02
  level: apply
  vignette: "Two treatments have reduced Ysolde’s aggression equally well and take similar staff effort. She has no spoken language and does not answer questions reliably with pictures. The team wants her preference to decide between them."
  stem: "How should the analyst determine it?"
  options:
    - {text: "Ask her parents which treatment she seems to enjoy more", whyWrong: "A proxy’s impression is indirect, and her own choices can be measured."}
    - {text: "Run a paired-stimulus assessment of the toys used in each", whyWrong: "That would rank toys, and not the contingencies under which she gets them."}
    - {text: "Describe both treatments and have her point to a happy face", whyWrong: "This depends on language skills that she has not shown."}
    - {text: "Let her pick between cues that lead to each condition", correct: true}
  rationale: "A concurrent-chains arrangement lets a person show a preference among procedures by selecting the cue that produces each one."
- id: bcba-h2-q03
  level: analyze
  vignette: "A teacher works alone with 31 students. One of them makes mild, attention-maintained noises about every 12 minutes. The teacher is willing to help but says that she cannot watch him continuously or keep tallies."
  stem: "Which plan best combines function and contextual fit?"
  options:
    - {text: "Attention on a fixed-time 10-minute schedule", correct: true}
    - {text: "Attention on a resetting 10-minute DRO", whyWrong: "It matches the function, but she would have to catch every noise to reset the timer."}
    - {text: "Breaks on a fixed-time 10-minute schedule", whyWrong: "She could run it, but it supplies escape, and the noises are maintained by attention."}
    - {text: "Attention on a full-session DRL of three", whyWrong: "It matches the function, but it depends on the tally that she cannot keep."}
  rationale: "Time-based attention, a little more often than the noises occur, addresses the function and needs no watching or counting."
- id: bcba-h2-q04
  level: apply
  stem: "An analyst is comparing four treatments for an adult’s automatically reinforced skin picking. Which body of evidence should carry the most weight?"
  options:
    - {text: "A before-and-after report on 200 clients by the developer", whyWrong: "A large sample does not make up for having no control and no independent replication."}
    - {text: "A randomized trial on preschoolers’ escape-maintained tantrums", whyWrong: "The design is strong, but the population, behavior and function all differ."}
    - {text: "Six independent single-case experiments on that function", correct: true}
    - {text: "A survey in which most clinicians endorse the treatment", whyWrong: "Popularity shows acceptance and does not demonstrate an effect."}
  rationale: "The best available evidence is well controlled, independently replicated and relevant to the client’s problem."
- id: bcba-h2-q05
  level: apply
  vignette: "Hamish, who has no history of self-injury, began hitting the left side of his jaw nine days ago. It occurs across all activities and wakes him at night. He has also stopped eating crunchy food."
  stem: "What should the analyst recommend first?"
  options:
    - {text: "A latency-based functional analysis, to limit risk", whyWrong: "Evoking even a little self-injury is not justified while an untreated source of pain is likely."}
    - {text: "A referral, ahead of any behavioral testing", correct: true}
    - {text: "A competing stimulus assessment", whyWrong: "This presumes a sensory reinforcer and could mask a symptom."}
    - {text: "A scatterplot, ahead of any treatment", whyWrong: "Waiting for a pattern would delay care for what looks like pain."}
  rationale: "Sudden onset, one location, night waking and a change in eating all suggest a physical cause. A dental and medical examination comes before behavioral treatment."
- id: bcba-h2-q06
  level: analyze
  vignette: "Zephyrine screams until she is given a tablet. Her mother has received an eviction warning over noise and says that she will have to hand it over whenever screaming gets loud. She is eager to try teaching a request."
  stem: "Which recommendation fits this home?"
  options:
    - {text: "Long turns for requests and no turns for screams of any volume", whyWrong: "Her mother has said that she cannot hold out, so loud screams would end up being the ones that pay."}
    - {text: "Long turns for requests and very short turns for screams", correct: true}
    - {text: "No turns for quiet screams and short turns for loud ones", whyWrong: "This differentially reinforces volume and teaches no request."}
    - {text: "Equal turns for requests and for screams of any volume", whyWrong: "With identical payoffs, there is little reason to give up the established response."}
  rationale: "Extinction cannot be carried out here, and attempting it risks shaping louder screams. Differential reinforcement that favors the request is both workable and function-based."
- id: bcba-h2-q07
  level: apply
  vignette: "An analyst proposes candy as a reinforcer for each garment that Tenzin puts on. His grandparents, who run the routine, say that using food as a reward goes against their beliefs. Assessment shows that he also works for songs, though candy ranked first."
  stem: "Which revision fits the family and keeps the plan’s active ingredient?"
  options:
    - {text: "A verse sung as soon as each garment is on", correct: true}
    - {text: "A favorite song playing through the routine", whyWrong: "Music that plays whatever he does removes the contingency on dressing."}
    - {text: "A song of his choice to open the routine", whyWrong: "A song given beforehand cannot reinforce dressing and may lower the value of later ones."}
    - {text: "A star per garment, traded for fruit", whyWrong: "The backup is still food used as a reward."}
  rationale: "The active ingredient is contingent reinforcement, and its form can change. Options that work and suit the family’s values have the better fit."
- id: bcba-h2-q08
  level: analyze
  vignette: "Housekeepers at a care home often skip steps when disinfecting rooms. Each can describe the procedure and performs it perfectly when asked to demonstrate. Supplies and time are ample, and no one ever checks the rooms."
  stem: "Which intervention do these findings indicate?"
  options:
    - {text: "A round of behavioral skills training", whyWrong: "Perfect demonstrations show that the skill is already there."}
    - {text: "A list of the steps on each cart", whyWrong: "A job aid helps people who forget the steps, and they can recite them."}
    - {text: "Fewer rooms assigned per shift", whyWrong: "The assessment found that time is sufficient."}
    - {text: "Spot checks with performance feedback", correct: true}
  rationale: "Skill and resources are in place, but correct work has no consequence. A performance deficit of this kind calls for monitoring and feedback."
- id: bcba-h2-q09
  level: apply
  stem: "For a client’s mild, nondangerous interrupting, four plans are judged equally feasible and equally likely to work. Which should be tried first?"
  options:
    - {text: "DRA with bonus response cost", whyWrong: "The fines come out of an extra allowance, but they are still a punishment procedure."}
    - {text: "DRA with contingent observation", whyWrong: "Sitting out to watch is a form of time-out, which restricts the client for no expected gain."}
    - {text: "DRA with noncontingent attention", correct: true}
    - {text: "DRA with brief positive practice", whyWrong: "Despite its name, this is overcorrection, an effortful punishment procedure."}
  rationale: "When options are likely to be equally effective, begin with the least restrictive. Just one of these plans has no punishment component."
- id: bcba-h2-q10
  level: analyze
  vignette: "A functional analysis shows that Marguerite’s pinching is maintained by escape during self-care tasks and by access to music during leisure time. A trainee proposes teaching her to sign “break” throughout the day."
  stem: "What should the supervising analyst advise?"
  options:
    - {text: "Approve the plan, as it covers both of the settings", whyWrong: "A break during leisure does not produce music, so that function would go untreated."}
    - {text: "Teach a sign for music in place of the break sign", whyWrong: "This swaps one untreated function for the other."}
    - {text: "Add a brief time-out for pinching in both settings", whyWrong: "During self-care, time-out would provide the escape that maintains pinching."}
    - {text: "Add a separate request for use in leisure time", correct: true}
  rationale: "Behavior with two functions needs a treatment for each, matched to the context in which that function operates."
- id: bcba-h2-q11
  level: analyze
  vignette: "Leopold, a ninth grader, is disruptive when asked to read his science text, and he is then sent out. He reads at a third-grade level, with or without a strong incentive. He works well in labs and lectures."
  stem: "Which component of his plan removes the motivation for the disruption?"
  options:
    - {text: "Honoring his polite requests for a break", whyWrong: "This gives him a better way to escape, while the text stays just as aversive."}
    - {text: "Supplying the science chapters as recordings", correct: true}
    - {text: "Keeping him in class after he disrupts it", whyWrong: "That is extinction, which changes the consequence and leaves the reason for escape untouched."}
    - {text: "Awarding points for each page that he reads", whyWrong: "The assessment showed that an incentive does not close his gap in skill."}
  rationale: "Escape is motivated by a reading deficit and not by the subject. Audio removes that difficulty while the missing skill is taught."
- id: bcba-h2-q12
  level: apply
  stem: "An analyst finds no treatment studies involving her client’s rare genetic syndrome. Medical causes are ruled out, and his aggression is maintained by attention. Which research is the best guide to treatment?"
  options:
    - {text: "Experiments on aggression reinforced by escape, in a closely related disorder", whyWrong: "The form and diagnosis are close, but a treatment for escape would miss his reinforcer."}
    - {text: "Group trials on aggression of unassessed function, in clients of his age", whyWrong: "Without a known function, there is no telling whether those results apply to him."}
    - {text: "Experiments on screaming maintained by attention, in people with other diagnoses", correct: true}
    - {text: "Descriptive surveys of aggression, in people who have the same syndrome", whyWrong: "These show how common the behavior is and test no treatment."}
  rationale: "Evidence-based practice uses the best available evidence. A shared function matters more than a shared topography or diagnosis."
- id: bcba-h2-q13
  level: apply
  vignette: "Odessa, an accountant, seeks help with staying on task. Check-ins from a manager have slightly stronger research support than self-monitoring. She does not want anyone at work to know that she is getting help, so the analyst recommends self-monitoring."
  stem: "Is this recommendation evidence-based practice?"
  options:
    - {text: "Yes, since what clients want is part of that process", correct: true}
    - {text: "Yes, but not until her own data show that it works", whyWrong: "Her data will test the choice, but the term describes how the decision is made."}
    - {text: "No, but her confidentiality rightly takes priority", whyWrong: "This treats client values as an exception to the process, when they belong to it."}
    - {text: "No, but the less restrictive option rightly comes first", whyWrong: "The process does not require the single best-studied treatment, so there is no departure to excuse."}
  rationale: "Client values are part of evidence-based practice. A small edge in the literature does not outweigh her stated wish for privacy."
- id: bcba-h2-q14
  level: apply
  stem: "Before finalizing a plan for a group home, an analyst wants to assess its contextual fit. Which step does that?"
  options:
    - {text: "Asking staff how its steps sit with their values and workload", correct: true}
    - {text: "Recording the contexts in which the behavior occurs", whyWrong: "That is descriptive assessment of the client’s behavior, and says nothing about the implementers."}
    - {text: "Checking that it fits the behavior’s function in that home", whyWrong: "This establishes technical soundness, which a plan can have while being unworkable."}
    - {text: "Confirming that its supporting studies used similar residents", whyWrong: "This weighs the relevance of the evidence and tells nothing about these staff or their resources."}
  rationale: "Contextual fit concerns the skills, values, time and resources of those who will implement the plan where it will be used."
- id: bcba-h2-q15
  level: analyze
  vignette: "A child eats just eight foods but is growing well and has been medically cleared. The best-studied treatment uses escape extinction, run by specialist teams. The family’s analyst has used reinforcement-based feeding programs but never that treatment, and the home technicians are new."
  stem: "Which recommendation is most appropriate now?"
  options:
    - {text: "Begin escape extinction from a published protocol", whyWrong: "Reading a protocol does not supply the expertise needed for a risky feeding procedure."}
    - {text: "Begin by reinforcing small steps toward tasting", correct: true}
    - {text: "Have the parents run escape extinction at dinner", whyWrong: "This hands the riskiest option to the people with the least training."}
    - {text: "Refer the child to an inpatient feeding program", whyWrong: "That intensity is out of proportion for a healthy child who has tried nothing milder."}
  rationale: "The problem is not urgent, and a less intrusive, supported option lies within the team’s skill. Implementer expertise and risk count alongside the volume of research."
- id: bcba-h2-q16
  level: analyze
  stem: "A family wants to adapt a newly started communication program for attention-maintained behavior. Which requested change would remove an active ingredient?"
  options:
    - {text: "Accepting a tap on the arm in place of speech", whyWrong: "The form of the request changes, but it still produces attention."}
    - {text: "Dropping the eye contact that goes with the request", whyWrong: "Eye contact is a social convention, and the request works without it."}
    - {text: "Answering with quiet talk in place of lively praise", whyWrong: "The style differs, but attention still follows the request."}
    - {text: "Having the request start a favorite video instead", correct: true}
  rationale: "The request competes with problem behavior because it produces the same reinforcer. A video, however well liked, is not attention."
