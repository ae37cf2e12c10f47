- id: rbt-e1-q01
  level: apply
  vignette: "Anouk’s speech therapist tells the RBT that signs would suit Anouk better than the picture cards in her program. The RBT thinks so too, and has messaged the suggestion to the BCBA. There is no reply yet."
  stem: "What should the RBT teach with this afternoon?"
  options:
    - {text: "Signs, as the therapist advised", whyWrong: "Another provider’s advice does not amend the behavior program."}
    - {text: "Both, with data kept on each", whyWrong: "Comparing two methods is an assessment that the BCBA would have to design."}
    - {text: "Neither, until the BCBA responds", whyWrong: "Nothing is unsafe, and pausing would take away Anouk’s practice at communicating."}
    - {text: "The picture cards, just as before", correct: true}
  rationale: "After a suggestion is relayed, the current plan stays in force until the supervisor changes it."
- id: rbt-e1-q02
  level: apply
  stem: "A father says at pickup, “The token board takes too long before school.” Which message to the supervisor relays this best?"
  options:
    - {text: "“Dad said today that the board takes too long in the mornings.”", correct: true}
    - {text: "“Dad seems to be losing his commitment to the token board.”", whyWrong: "This swaps his practical complaint for a guess about his attitude."}
    - {text: "“The token board takes too long and needs to be shortened.”", whyWrong: "With the source left out, it reads as the technician’s own finding."}
    - {text: "“The family has some concerns for you to discuss.”", whyWrong: "The supervisor cannot tell what the concern is or who raised it."}
  rationale: "A good relay names the speaker, the time and the content, with no interpretation added."
- id: rbt-e1-q03
  level: apply
  stem: "An RBT hears four comments from caregivers in one week. Which needs a phone call to the supervisor right away?"
  options:
    - {text: "“I’m really unhappy with how slowly this is going.”", whyWrong: "Dissatisfaction should be relayed that day, but nobody is at risk."}
    - {text: "“He screamed all the way through his cousin’s recital.”", whyWrong: "This is upsetting for the family and not dangerous, so a same-day message will do."}
    - {text: "“He unlocked the front door yesterday and reached the road.”", correct: true}
    - {text: "“We may be switching agencies next summer.”", whyWrong: "A possible change months away leaves time for an ordinary message."}
  rationale: "Urgency follows risk. A child who can now reach the road could be hurt before the next routine contact."
- id: rbt-e1-q04
  level: apply
  vignette: "As the RBT is packing up, Demetrius’s mother sighs, “This just isn’t working.” She says nothing else. She does not appear to be in a hurry."
  stem: "What should the RBT do first?"
  options:
    - {text: "Tell the supervisor that she wants a new plan", whyWrong: "She has not said that, and the RBT does not yet know what “this” is."}
    - {text: "Ask her which part she has in mind", correct: true}
    - {text: "Show her the graphs of his progress", whyWrong: "Answering with evidence defends the program before her concern is understood."}
    - {text: "Assure her that change takes time", whyWrong: "Reassurance closes the conversation and leaves nothing specific to pass on."}
  rationale: "A vague concern needs a clarifying question, so that it can be relayed accurately."
- id: rbt-e1-q05
  level: apply
  vignette: "At the end of a home session, Ayelet’s father, her legal guardian, asks how many times she used the toilet on her own today. The RBT’s data sheet shows three."
  stem: "Which reply is best?"
  options:
    - {text: "“I’ll have my supervisor get back to you.”", whyWrong: "A guardian’s factual question about today’s session needs no referral."}
    - {text: "“Three, so she’s ready to give up diapers.”", whyWrong: "This adds a clinical recommendation that is not the RBT’s to make."}
    - {text: "“She did great, as she always does.”", whyWrong: "General praise withholds the simple fact that he asked for."}
    - {text: "“She went by herself three times.”", correct: true}
  rationale: "An RBT can tell a guardian what happened in a session. Interpretation and recommendations are what get referred."
- id: rbt-e1-q06
  level: apply
  stem: "Which question from a parent should an RBT pass to the supervisor and not answer herself?"
  options:
    - {text: "“Which of his programs did you run this morning?”", whyWrong: "This asks for a plain account of the session."}
    - {text: "“How many tokens does his plan call for?”", whyWrong: "The answer is already written in the plan."}
    - {text: "“Does he need fewer hours?”", correct: true}
    - {text: "“What did he pick to play with?”", whyWrong: "The RBT saw this and can simply say."}
  rationale: "The amount of service is a clinical decision. The other questions ask for facts that the RBT has."
- id: rbt-e1-q07
  level: analyze
  vignette: "Bronwyn’s grandmother confides that she hands over the tablet whenever Bronwyn screams in the evening, although the plan says not to. She adds, “Please don’t tell the BCBA.”"
  stem: "Which reply is best?"
  options:
    - {text: "“It can stay between us, as long as you stop from now on.”", whyWrong: "The BCBA would go on judging the plan without knowing that screaming is reinforced."}
    - {text: "“The BCBA has to know, and can help with evenings.”", correct: true}
    - {text: "“I respect that, and I’ll leave it for you to raise with her.”", whyWrong: "She has just said that she does not want it raised, so it may never be."}
    - {text: "“Let’s work out an easier evening plan together, you and I.”", whyWrong: "Designing a different procedure is outside a technician’s role."}
  rationale: "Information that affects treatment goes to the supervisor, and the RBT should be honest that it will."
- id: rbt-e1-q08
  level: apply
  vignette: "On Monday, a teacher tells the RBT that she will propose dropping Kasimir’s break card at a school meeting on Wednesday morning. The RBT’s regular supervision is on Thursday."
  stem: "When should the supervisor hear about this?"
  options:
    - {text: "On Monday, by message", correct: true}
    - {text: "On Wednesday, once it is decided", whyWrong: "By then the supervisor has lost the chance to take part."}
    - {text: "On Thursday, in supervision", whyWrong: "The regular meeting falls a day after the school’s decision."}
    - {text: "When the data show an effect", whyWrong: "That waits for Kasimir to be set back before anyone acts."}
  rationale: "A report is timely when it arrives early enough for the supervisor to act on it."
- id: rbt-e1-q09
  level: apply
  stem: "A mother asks for shoe tying to be added to her son’s goals. Which reply from the RBT is best?"
  options:
    - {text: "“I’ll get the BCBA to add it by next week.”", whyWrong: "This promises a decision that the BCBA has not made."}
    - {text: "“I’ll start on it and update the BCBA.”", whyWrong: "Teaching a new goal comes after the BCBA writes a program for it."}
    - {text: "“I doubt the BCBA will think he’s ready.”", whyWrong: "This prejudges the request and may keep it from being heard."}
    - {text: "“I’ll tell the BCBA today that you asked.”", correct: true}
  rationale: "The RBT commits to what is in her control, which is relaying the request promptly."
- id: rbt-e1-q10
  level: analyze
  vignette: "A foster parent tells the RBT, “You rush him, and I think that’s why he cries.” The RBT believes that his pacing follows the plan exactly."
  stem: "What should his report to the supervisor contain?"
  options:
    - {text: "Her words, with his own observations kept separate", correct: true}
    - {text: "The crying, with her comment left out", whyWrong: "Omitting a complaint because it is about himself hides a caregiver’s concern."}
    - {text: "A milder version of her comment about pacing", whyWrong: "Softening it misleads the supervisor about how strongly she feels."}
    - {text: "A note that she misunderstands the plan", whyWrong: "That reports his verdict in place of what she said."}
  rationale: "Concerns are relayed faithfully even when the RBT disagrees or is the subject. His own observations can go alongside."
- id: rbt-e1-q11
  level: apply
  vignette: "Last week an RBT sent her supervisor a secure message saying that Mr. Vasquez wanted a call about mealtimes. Today he mentions that nobody has called. The message is still marked unread."
  stem: "What should the RBT do?"
  options:
    - {text: "Give the supervisor another week", whyWrong: "An unread message is not likely to be read through more waiting."}
    - {text: "Try reaching the supervisor by phone", correct: true}
    - {text: "File a complaint about the supervisor", whyWrong: "One missed message calls for a follow-up before anything formal."}
    - {text: "Offer mealtime tips in the supervisor’s place", whyWrong: "A delay does not make clinical advice part of the RBT’s role."}
  rationale: "Relaying is not finished until the message is received, so she follows up through another approved channel."
- id: rbt-e1-q12
  level: apply
  vignette: "Ruaridh is 34 and makes his own decisions. He willingly finishes his laundry program, then tells his RBT, “I’d much rather be learning to take the bus.”"
  stem: "How should the RBT treat this remark?"
  options:
    - {text: "As escape behavior to mark on the data sheet", whyWrong: "He completed the task, and stating a preference is not problem behavior."}
    - {text: "As a question for his family to settle", whyWrong: "Ruaridh makes his own decisions."}
    - {text: "As input for the BCBA to hear", correct: true}
    - {text: "As permission to begin bus training", whyWrong: "His wish matters, but a program has to be assessed and written first."}
  rationale: "The client is a member of the team, and his suggestions are relayed like anyone else’s."
- id: rbt-e1-q13
  level: recall
  stem: "Why do suggestions from teachers and therapists go to the supervisor before an RBT uses them?"
  options:
    - {text: "The supervisor outranks the other professionals", whyWrong: "Other professionals are colleagues with their own areas of authority."}
    - {text: "Ideas from other fields are usually unsupported", whyWrong: "Many are sound; the issue is who fits them into the program."}
    - {text: "The supervisor is accountable for changes to the plan", correct: true}
    - {text: "RBTs may not discuss a client with other team members", whyWrong: "RBTs do talk with authorized team members, which is how they hear suggestions."}
  rationale: "The person responsible for the program has to weigh each change and keep everyone consistent."
- id: rbt-e1-q14
  level: analyze
  vignette: "When the RBT arrives, Tomoko’s mother, her legal guardian, says, “I no longer agree to the time-out. Do not use it again.” She is happy with the rest of the plan. Time-out is not part of any safety procedure."
  stem: "Besides calling the supervisor at once, what should the RBT do today?"
  options:
    - {text: "Use the time-out until the plan is rewritten", whyWrong: "That would suit a suggestion, but she has withdrawn her consent."}
    - {text: "Use a shorter time-out as a compromise", whyWrong: "She refused the procedure at any length."}
    - {text: "Cancel services until a new plan is signed", whyWrong: "She still agrees to everything else, so Tomoko need not lose her session."}
    - {text: "Run all of the remaining procedures", correct: true}
  rationale: "A guardian can withdraw consent for a procedure at any time. That differs from an opinion to be passed along while the plan continues."
- id: rbt-e1-q15
  level: apply
  stem: "A bus aide tells an RBT that a client hit a student that morning. The RBT was not there. Which wording should she use with her supervisor?"
  options:
    - {text: "“According to the aide, he struck another rider earlier.”", correct: true}
    - {text: "“He hit a student while on the bus this morning.”", whyWrong: "This presents a secondhand account as something she saw."}
    - {text: "“His aggression has now generalized to the school bus.”", whyWrong: "This draws a clinical conclusion from one unobserved event."}
    - {text: "“The aide is having trouble managing him.”", whyWrong: "This judges the aide and drops the hit altogether."}
  rationale: "Secondhand information is attributed to its source."
- id: rbt-e1-q16
  level: apply
  vignette: "A mother has read about a supplement that is said to improve speech. She asks the RBT whether she should try it with her son. The RBT has read that it does not work."
  stem: "Which reply is best?"
  options:
    - {text: "“Studies show that it’s useless, and the BCBA would agree.”", whyWrong: "This gives treatment advice and speaks for the supervisor."}
    - {text: "“That’s one to ask his doctor, and I’ll let the BCBA know.”", correct: true}
    - {text: "“Try it for a month, and I’ll collect data for the BCBA.”", whyWrong: "This recommends a supplement trial that no clinician has approved."}
    - {text: "“Hold off for now, and the BCBA will work out a safe dose.”", whyWrong: "Doses are a medical matter, outside a behavior analyst’s practice too."}
  rationale: "The RBT neither endorses nor rejects another treatment. She points to the right professional and relays the question."
- id: rbt-e1-q17
  level: analyze
  stem: "A caregiver makes four friendly remarks at drop-off. Which one most needs to be relayed as a concern about the plan?"
  options:
    - {text: "“We printed a few spare copies of the chart.”", whyWrong: "Spare copies suggest that the chart is in use as intended."}
    - {text: "“We don’t bother with the chart on Saturdays anymore.”", correct: true}
    - {text: "“She showed her finished chart to her uncle.”", whyWrong: "This is pleasant news for a routine note."}
    - {text: "“She filled her chart before dinner, just as usual.”", whyWrong: "This describes the plan working in its normal way."}
  rationale: "A casual remark can reveal that a plan is not being used or does not fit the family’s life."
- id: rbt-e1-q18
  level: apply
  vignette: "An occupational therapist on Mihail’s team proposes letting him swing whenever he throws his work. The RBT worries that this would reinforce throwing. The therapist asks, “Can you start today?”"
  stem: "Which reply is best?"
  options:
    - {text: "“That would reinforce throwing, so the BCBA won’t allow it.”", whyWrong: "This rejects a colleague’s idea on the supervisor’s behalf."}
    - {text: "“Yes, sensory needs are your area, so I’ll just inform the BCBA.”", whyWrong: "What follows throwing is part of the behavior plan, whoever proposes the change."}
    - {text: "“I’ll try the swing before work instead, and show the BCBA.”", whyWrong: "This may be a better idea, but it is still a procedure that the RBT made up."}
    - {text: "“I can’t change his plan, but I’ll ask the BCBA to call you.”", correct: true}
  rationale: "The RBT stays courteous, leaves the plan as it is and connects the two professionals who can decide."
- id: rbt-e1-q19
  level: recall
  stem: "After relaying a caregiver’s concern, what should an RBT record?"
  options:
    - {text: "Whether the concern seems justified", whyWrong: "Weighing the concern is the supervisor’s job."}
    - {text: "Which plan change would resolve it", whyWrong: "A record of communication is not the place to prescribe treatment."}
    - {text: "What was said, who was told and when", correct: true}
    - {text: "The caregiver’s mood and likely motives", whyWrong: "These are inferences that cannot be checked."}
  rationale: "A factual record shows that the concern was heard and passed on in time."
- id: rbt-e1-q20
  level: analyze
  vignette: "Sipho’s mother tells the RBT that she wants him to finish everything on his plate. An hour later, his father says that meals should end when Sipho signs “done.” Both are legal guardians."
  stem: "What should the RBT bring to the supervisor?"
  options:
    - {text: "Each parent’s view, as it was stated", correct: true}
    - {text: "The view that is closer to the current plan", whyWrong: "Filtering hides a disagreement that will affect every meal."}
    - {text: "A compromise that she has agreed with them", whyWrong: "Negotiating a mealtime procedure is not her role."}
    - {text: "Nothing until the parents have agreed", whyWrong: "The disagreement is the very thing that the supervisor can help with."}
  rationale: "Conflicting input is relayed in full, with no side taken."
- id: rbt-e1-q21
  level: apply
  stem: "A teacher’s non-urgent suggestion includes details of a client’s toileting. The supervisor is off site. How should the RBT send it?"
  options:
    - {text: "By personal text, using the client’s initials", whyWrong: "Initials do not make an unapproved channel secure."}
    - {text: "Through a coworker who will see the supervisor", whyWrong: "The coworker has no need to know, and the message may get garbled."}
    - {text: "Through the agency’s messaging system", correct: true}
    - {text: "In the agency’s all-staff chat", whyWrong: "Staff who are not on the case would read it."}
  rationale: "Team input travels directly to the supervisor through an approved, private channel."
- id: rbt-e1-q22
  level: analyze
  vignette: "An RBT is walking Linnea, who sometimes darts into traffic, across a busy parking lot. Her teacher catches up and starts describing several ideas for the reading program."
  stem: "What should the RBT do?"
  options:
    - {text: "Message them to the supervisor as she talks", whyWrong: "Typing takes the RBT’s eyes off a child who may run, for ideas that can wait."}
    - {text: "Listen once Linnea is indoors", correct: true}
    - {text: "Stop and write them down word for word", whyWrong: "Accuracy matters, but not more than getting out of the traffic."}
    - {text: "Say that RBTs cannot take suggestions", whyWrong: "Receiving and relaying suggestions is part of the job."}
  rationale: "Client safety comes first. Non-urgent input can be heard a few minutes later and relayed that day."
- id: rbt-e1-q23
  level: apply
  stem: "A job coach mentions that a client has begun using his break card at work, where it was never taught. How should the RBT handle this news?"
  options:
    - {text: "Include the coach’s account in her next supervision update", correct: true}
    - {text: "Page the supervisor on the urgent line to report it", whyWrong: "Good news carries no risk that would justify an urgent call."}
    - {text: "Add it to her session data as correct trials", whyWrong: "Her data sheet is for responses that she observed."}
    - {text: "Mark the break card program as mastered", whyWrong: "Mastery rests on the program’s criterion, not on an anecdote."}
  rationale: "Positive reports are useful evidence of generalization. They are passed on through ordinary channels, with the source named."
