- id: rbt-f9-q01
  level: apply
  vignette: "A father says, “By the time I get her dressed and fed, I’m late for work, and then I feel awful for rushing her.” The RBT wants to show active listening."
  stem: "Which reply does that best?"
  options:
    - {text: "“Have you tried laying out her clothes the night before?”", whyWrong: "This jumps to advice before showing that he was understood."}
    - {text: "“So you’re torn between her and getting to work.”", correct: true}
    - {text: "“Please don’t feel awful. You’re a wonderful father.”", whyWrong: "Reassurance tells him how to feel and closes the topic."}
    - {text: "“I know how it is. I’m often late myself.”", whyWrong: "This shifts the conversation to the RBT."}
  rationale: "Paraphrasing reflects the speaker’s meaning and lets him confirm or correct it."
- id: rbt-f9-q02
  level: apply
  stem: "A supervisor tells four RBTs that they repeat instructions too often. Which one best shows that the feedback was accepted?"
  options:
    - {text: "The one who thanks the supervisor and takes notes", whyWrong: "That is courteous, but it does not show any change in sessions."}
    - {text: "The one who apologizes sincerely several times", whyWrong: "Repeated apologies express regret and fix nothing."}
    - {text: "The one who explains why the habit developed", whyWrong: "An explanation leaves the habit in place."}
    - {text: "The one who gives each instruction once the next day", correct: true}
  rationale: "Feedback has been accepted when performance changes."
- id: rbt-f9-q03
  level: apply
  vignette: "After an observation, a supervisor says, “Your sessions need to be tighter.” The RBT is not sure what she means."
  stem: "Which response is best?"
  options:
    - {text: "“Thank you, I’ll work hard on that.”", whyWrong: "He cannot work on something that he does not understand."}
    - {text: "“Can you give me an example of that?”", correct: true}
    - {text: "“Today wasn’t a typical session.”", whyWrong: "This deflects the comment before learning what it is about."}
    - {text: "“Have you looked at my client’s data?”", whyWrong: "This is a rebuttal in the form of a question."}
  rationale: "Vague feedback calls for a clarifying question, so that it can be acted on."
- id: rbt-f9-q04
  level: apply
  vignette: "Twice this week, a coworker has left shared teaching materials unsorted, costing the next RBT a few minutes of setup. Nobody has mentioned it to him. No client has been put at risk."
  stem: "What is the best first step for the RBT who follows him?"
  options:
    - {text: "Ask him about it when the two are alone", correct: true}
    - {text: "Report the pattern to their supervisor", whyWrong: "A minor matter goes up the chain after a direct request has failed."}
    - {text: "Raise it at the next full team meeting", whyWrong: "He would first hear of it in front of his colleagues."}
    - {text: "Document it in the client’s session note", whyWrong: "Staff grievances do not belong in a clinical record."}
  rationale: "Everyday friction is best handled directly, privately and early."
- id: rbt-f9-q05
  level: apply
  stem: "A grandmother who is new to ABA asks what the RBT worked on today. Which answer communicates best?"
  options:
    - {text: "“He emitted two independent mands under a contrived MO.”", whyWrong: "It is accurate but means nothing to a newcomer."}
    - {text: "“We did a bit of this and that, and he was a sweetheart.”", whyWrong: "It is friendly and gives her no information."}
    - {text: "“He worked on asking for juice, and did it twice alone.”", correct: true}
    - {text: "“We ran the targets that the BCBA put in his program.”", whyWrong: "She still does not know what he did."}
  rationale: "Good communication is specific and uses everyday words."
- id: rbt-f9-q06
  level: analyze
  vignette: "With a parent watching, a BCBA tells the RBT to wait five seconds before prompting. The RBT believes that a shorter wait works better for this client. Neither is unsafe."
  stem: "What should the RBT do?"
  options:
    - {text: "Explain her objection now, so the parent hears both sides", whyWrong: "Debating a safe instruction in front of a parent undermines trust in the team."}
    - {text: "Wait five seconds whenever the BCBA is present", whyWrong: "Reverting in private is hidden noncompliance and spoils the data."}
    - {text: "Ask the parent which of the two she would prefer", whyWrong: "This recruits the parent into a staff disagreement."}
    - {text: "Wait five seconds, then share her observations afterward", correct: true}
  rationale: "An RBT follows safe direction and raises disagreement privately, with evidence."
- id: rbt-f9-q07
  level: analyze
  vignette: "A teacher tells an RBT that his chair blocks two students’ view of the board, and asks him to sit on the client’s other side. The plan says only that he should stay within arm’s reach."
  stem: "What should he do?"
  options:
    - {text: "Check with his supervisor before moving", whyWrong: "The request changes nothing in the plan, so it needs no clinical decision."}
    - {text: "Explain that his client’s needs come first", whyWrong: "The client is served equally well from either side."}
    - {text: "Offer to observe from the back of the room", whyWrong: "That would put him out of arm’s reach."}
    - {text: "Move his chair to the other side at once", correct: true}
  rationale: "Collaboration includes adapting readily to reasonable requests that leave the plan intact."
- id: rbt-f9-q08
  level: apply
  stem: "At 2:30, before setting off, an RBT sees that a road closure will make her about 20 minutes late for a 3:00 home session. What is the professional response?"
  options:
    - {text: "Call at 3:00 if she is still on the road", whyWrong: "She already knows, and the family could use the half hour’s notice."}
    - {text: "Apologize on arrival and offer to stay late", whyWrong: "The family would be left waiting with no word."}
    - {text: "Let the family and her office know at once", correct: true}
    - {text: "Ask her supervisor to cancel the session", whyWrong: "A short delay is no reason for the client to lose the whole visit."}
  rationale: "Reliability includes telling the people affected as soon as a delay is known."
- id: rbt-f9-q09
  level: apply
  stem: "An RBT wants to hear as much as possible about a client’s weekend from his caregiver. Which question is open-ended?"
  options:
    - {text: "“What were mealtimes like?”", correct: true}
    - {text: "“Did he have a good weekend?”", whyWrong: "This can be answered with a yes or a no."}
    - {text: "“Was Saturday or Sunday better?”", whyWrong: "This limits the answer to one of two choices."}
    - {text: "“You used the schedule, didn’t you?”", whyWrong: "This is a leading question that invites agreement."}
  rationale: "An open-ended question invites a description in the speaker’s own words."
- id: rbt-f9-q10
  level: apply
  vignette: "A mother says, “The morning technician isn’t nearly as good as you, is she?” The RBT has never seen that technician work."
  stem: "Which reply is the most professional?"
  options:
    - {text: "“She’s still fairly new, so she probably needs some more time.”", whyWrong: "This sounds kind but agrees with a criticism that the RBT cannot judge."}
    - {text: "“If you have a concern, I’d like to pass it to our supervisor.”", correct: true}
    - {text: "“All of our technicians are excellent, so there’s no need to worry.”", whyWrong: "This dismisses what may be a real concern."}
    - {text: "“I’ll look over her data sheets and let you know what I think.”", whyWrong: "Evaluating a coworker for a parent is not the RBT’s role."}
  rationale: "The RBT stays out of comparisons while making sure that any real concern reaches the right person."
