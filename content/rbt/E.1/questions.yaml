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
  stem: "An RBT hears four comments from clients’ legal guardians in one week. Which needs a phone call to the supervisor right away?"
  options:
    - {text: "“I’m so unhappy with his progress that we may switch agencies.”", whyWrong: "This complaint should be relayed that day, but nobody is at risk and consent still stands."}
    - {text: "“He screamed for a solid hour at his cousin’s recital.”", whyWrong: "The episode was hard on the family, but it is over and endangered nobody, so a prompt message will do."}
    - {text: "“Things are going well, but I’m taking back my okay for the tokens.”", correct: true}
    - {text: "“His teacher told me that your plan is making him worse.”", whyWrong: "The supervisor should hear this secondhand criticism promptly, but it changes nothing about what may be run today."}
  rationale: "Two things call for phoning at once: a safety risk and withdrawn consent. However mildly it is put, this guardian has withdrawn consent to a procedure."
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
    - {text: "“That’s confidential, so I’d need your consent to share it.”", whyWrong: "Confidentiality does not keep treatment information from the client’s own supervisor."}
    - {text: "“I do have to tell her, and I’ll do it today.”", correct: true}
    - {text: "“I’ll give you some time to raise it with her yourself.”", whyWrong: "She has just said that she does not want it raised, so it may never be."}
    - {text: "“Let’s find an easier evening routine, and I’ll update her.”", whyWrong: "Designing a different procedure is outside a technician’s role."}
  rationale: "Information that affects treatment goes to the supervisor, and the RBT should be honest that it will."
- id: rbt-e1-q08
  level: apply
  vignette: "During Monday’s session, Kasimir’s teacher tells the RBT, “I no longer agree with his break card. I’ll ask the school team to drop it on Wednesday morning.” The RBT’s regular supervision is on Thursday."
  stem: "How should this reach the supervisor?"
  options:
    - {text: "Later on Monday, as a quotation with no assessment added", correct: true}
    - {text: "Right away by phone, as a stakeholder’s withdrawal of consent", whyWrong: "Consent is the guardian’s to withdraw. The teacher is proposing a change, and nobody is in danger."}
    - {text: "Later on Monday, as an alert that school buy-in is slipping", whyWrong: "The timing is right, but this swaps one teacher’s words and the meeting date for the RBT’s interpretation."}
    - {text: "In Thursday’s supervision, as a review of the card’s data", whyWrong: "However good the data, they would be discussed a day after the school team has met."}
  rationale: "A team member’s objection is relayed that day and in her own words. This one has a date attached, so it must arrive while the supervisor can still act before Wednesday."
- id: rbt-e1-q09
  level: apply
  stem: "A mother asks for shoe tying to be added to her son’s goals. Which reply from the RBT is best?"
  options:
    - {text: "“Of course. I’ll have the BCBA add it to his goals.”", whyWrong: "This promises a change that is the supervisor’s to decide."}
    - {text: "“I’ll try a few trials today, so the BCBA has data.”", whyWrong: "Choosing to assess or teach a new skill goes beyond the current plan."}
    - {text: "“He’s ready for that, so I’ll bring it to the BCBA.”", whyWrong: "Relaying is right, but telling her that he is ready is a clinical judgment."}
    - {text: "“I’ll let the BCBA know that you asked about shoe tying.”", correct: true}
  rationale: "The RBT commits to relaying the request. She does not promise the goal, judge his readiness or start on it."
- id: rbt-e1-q10
  level: analyze
  vignette: "A foster parent tells the RBT, “You rush him, and I think that’s why he cries.” The RBT believes that his pacing follows the plan exactly."
  stem: "How should he open his report to the supervisor?"
  options:
    - {text: "“She told me that I rush him, and she thinks that it makes him cry.”", correct: true}
    - {text: "“She shared some concerns about his crying during our sessions.”", whyWrong: "This drops the part of the complaint that is about the RBT."}
    - {text: "“My pacing is too fast for him, and it has been making him cry.”", whyWrong: "This turns her opinion into a finding and loses its source."}
    - {text: "“She could use some training on why the plan has a brisk pace.”", whyWrong: "That reports his verdict in place of what she said."}
  rationale: "Concerns are relayed faithfully even when the RBT disagrees or is the subject. His own observations can go alongside."
- id: rbt-e1-q11
  level: apply
  vignette: "Last week an RBT sent her supervisor a secure message saying that Mr. Vasquez wanted a call about mealtimes. Today he mentions that nobody has called. The message is still marked unread."
  stem: "What should the RBT do?"
  options:
    - {text: "Resend the message and log the attempt", whyWrong: "A second message is likely to sit unread beside the first."}
    - {text: "Phone the supervisor today", correct: true}
    - {text: "Report the lapse to the clinical director", whyWrong: "One missed message calls for another try at the supervisor before going above her."}
    - {text: "Take mealtime data for the next visit", whyWrong: "Data that nobody requested would not get him the call that he has waited a week for."}
  rationale: "Relaying is not finished until the message is received, so she follows up through another approved channel."
- id: rbt-e1-q12
  level: apply
  vignette: "Ruaridh is 34 and makes his own decisions. He willingly finishes his laundry program, then tells his RBT, “I’d much rather be learning to take the bus.”"
  stem: "How should the RBT treat this remark?"
  options:
    - {text: "As a withdrawal of assent to the laundry program", whyWrong: "He did the laundry willingly, and preferring another goal is not refusing this one."}
    - {text: "As a request to honor with bus practice today", whyWrong: "His wish matters, but a program has to be assessed and written first."}
    - {text: "As a suggestion to pass along", correct: true}
    - {text: "As an escape attempt to record", whyWrong: "He completed the task, and stating a preference is not problem behavior."}
  rationale: "The client is a member of the team, and his suggestions are relayed like anyone else’s."
- id: rbt-e1-q13
  level: recall
  stem: "An RBT is asked to relay input from the stakeholders in Noam’s services. As the ethics code uses the word, who is one?"
  options:
    - {text: "Noam himself, who receives the services", whyWrong: "His input is relayed too, but he is the client, and the word means people other than the client."}
    - {text: "The child who shares Noam’s therapy room", whyWrong: "Another client has no part in Noam’s services."}
    - {text: "The grandfather who watches Noam after school", correct: true}
    - {text: "The author of the curriculum used in Noam’s programs", whyWrong: "Writing published materials gives a person no involvement in his case."}
  rationale: "A stakeholder is someone other than the client who is involved in and affected by the services, such as a relative, teacher or funder."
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
    - {text: "“The aide says that he hit a student on the bus today.”", correct: true}
    - {text: "“He had one instance of hitting a peer on the 8:10 bus.”", whyWrong: "It sounds like data, but it presents something that she was told as something that she saw."}
    - {text: "“Per the aide’s report, his aggression has generalized to the bus.”", whyWrong: "The source is named, but generalization is the RBT’s own conclusion from one event."}
    - {text: "“The aide reported a behavioral incident involving a peer today.”", whyWrong: "The source is named, but the softened wording hides what he is said to have done."}
  rationale: "A faithful message says who said what and when, close to the speaker’s own words, with nothing softened or inferred."
- id: rbt-e1-q16
  level: apply
  vignette: "A mother has read about a supplement that is said to improve speech. She asks the RBT whether she should try it with her son. The RBT has read that it does not work."
  stem: "Which reply is best?"
  options:
    - {text: "“That’s one for the BCBA, who decides on all of his treatments.”", whyWrong: "Whether to take a supplement is a medical matter, outside a behavior analyst’s practice too."}
    - {text: "“That’s a question for his pediatrician. I’ll mention it to the BCBA.”", correct: true}
    - {text: "“It isn’t evidence-based, so ethically I have to advise against it.”", whyWrong: "Advising against a treatment is still treatment advice."}
    - {text: "“If you try it, I can take data to see whether it helps.”", whyWrong: "This sets up a supplement trial that no clinician has approved."}
  rationale: "The RBT neither endorses nor rejects another treatment. She points to the right professional and relays the question."
- id: rbt-e1-q17
  level: analyze
  vignette: "Under Liora’s home plan, she gets the tablet once she has filled her sticker chart. Her grandmother makes four remarks at drop-off."
  stem: "Which one most needs to be relayed as a concern about the plan?"
  options:
    - {text: "“She grumbled when she missed a sticker on Sunday.”", whyWrong: "One mild complaint is ordinary and shows that stickers have to be earned."}
    - {text: "“She’s been so good that the tablet just stays out now.”", correct: true}
    - {text: "“It took her until after dinner to fill the chart yesterday.”", whyWrong: "One slow day that ends in a full chart is normal variation."}
    - {text: "“She wanted the tablet early, and I had to tell her no.”", whyWrong: "This describes the plan being followed."}
  rationale: "Good news can hide a concern. With the tablet freely available, the plan is no longer being run."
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
  level: apply
  stem: "An RBT has relayed an aunt’s concern to the BCBA. Which entry records this best?"
  options:
    - {text: "“Aunt is frustrated with the program. BCBA was notified at 4:10.”", whyWrong: "This infers a feeling and omits what she said."}
    - {text: "“Aunt said that he hates the timer. Recommend a silent one.”", whyWrong: "This prescribes a change and does not show that anyone was told."}
    - {text: "“Aunt said that he hates the timer. Messaged BCBA at 4:10.”", correct: true}
    - {text: "“Client finds the timer aversive. Relayed promptly to the team.”", whyWrong: "The source, the recipient and the time are all missing."}
  rationale: "The record gives who said what, who was told and when."
- id: rbt-e1-q20
  level: analyze
  vignette: "Sipho’s mother tells the RBT that she wants him to finish everything on his plate. An hour later, his father says that meals should end when Sipho signs “done.” Both are legal guardians."
  stem: "What should the RBT bring to the supervisor?"
  options:
    - {text: "The two conflicting views, as each parent stated them", correct: true}
    - {text: "The father’s view, as it honors Sipho’s assent", whyWrong: "Picking a side hides a disagreement that will affect every meal."}
    - {text: "A week of data on meals that were run each way", whyWrong: "That is an unapproved comparison, and it delays the message."}
    - {text: "A middle course that both parents have accepted", whyWrong: "Negotiating a mealtime procedure is not her role."}
  rationale: "Conflicting input is relayed in full, with no side taken."
- id: rbt-e1-q21
  level: apply
  stem: "A teacher’s non-urgent suggestion includes details of a client’s toileting. The supervisor is off site. How should the RBT send it?"
  options:
    - {text: "By personal text, using the client’s initials", whyWrong: "Initials do not make an unapproved channel secure."}
    - {text: "By personal email, with the name left out", whyWrong: "The details could still identify the client, and the account is not an approved channel."}
    - {text: "By the agency’s app, with the details in full", correct: true}
    - {text: "By word of mouth, through a trusted coworker", whyWrong: "The coworker has no need to know, and the message may get garbled."}
  rationale: "Team input travels directly to the supervisor through an approved, private channel."
- id: rbt-e1-q22
  level: apply
  vignette: "Partway through a session, Linnea’s teacher suggests using larger print in her reading program. Linnea is working calmly. The supervisor’s next visit is in twelve days."
  stem: "What should the RBT do with the suggestion?"
  options:
    - {text: "Step out and phone the supervisor with it", whyWrong: "Interrupting a session is for safety risks and withdrawn consent."}
    - {text: "Message it to the supervisor after the session", correct: true}
    - {text: "Write it down to discuss at the next visit", whyWrong: "Twelve days is too long for a team member’s suggestion to sit unheard."}
    - {text: "Try it briefly so as to report how it went", whyWrong: "Even a short trial changes the program’s materials without approval."}
  rationale: "A suggestion with no risk attached is relayed promptly, usually that day, without disrupting the client’s session."
- id: rbt-e1-q23
  level: apply
  stem: "A job coach mentions that a client has begun using his break card at work, where it was never taught. How should the RBT handle this news?"
  options:
    - {text: "Include the coach’s account in her next supervision update", correct: true}
    - {text: "Page the supervisor on the urgent line to report it", whyWrong: "Good news carries no risk that would justify an urgent call."}
    - {text: "Add it to her session data as correct trials", whyWrong: "Her data sheet is for responses that she observed."}
    - {text: "Mark the break card program as mastered", whyWrong: "Mastery rests on the program’s criterion, not on an anecdote."}
  rationale: "Positive reports are useful evidence of generalization. They are passed on through ordinary channels, with the source named."
