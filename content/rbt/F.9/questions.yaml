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
    - {text: "The one who thanks the supervisor and restates the point", whyWrong: "That shows good listening, but not yet any change in her teaching."}
    - {text: "The one who owns the error and writes a plan to improve", whyWrong: "Saying what she will do is a step short of doing it."}
    - {text: "The one who agrees, and gets it right on observation days", whyWrong: "A change that appears just for the supervisor leaves most sessions as they were."}
    - {text: "The one who tells the supervisor she disagrees, yet stops", correct: true}
  rationale: "The test of accepting feedback is changed performance, watched or not. An RBT may disagree privately while following the direction."
- id: rbt-f9-q03
  level: apply
  vignette: "After an observation, a supervisor says, “Your sessions need to be tighter.” The RBT is not sure what she means."
  stem: "Which response is best?"
  options:
    - {text: "“Thank you. I’ll speed up my trials starting tomorrow.”", whyWrong: "He is guessing at her meaning and may fix the wrong thing."}
    - {text: "“Which part of today should I have done differently?”", correct: true}
    - {text: "“So what I’m hearing is that they need to be tighter.”", whyWrong: "Echoing a vague word leaves it just as vague."}
    - {text: "“I appreciate that, and I’ll reread all of the programs.”", whyWrong: "Rereading cannot show him what she saw."}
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
    - {text: "“He did really well on his mands, at 80% independent.”", whyWrong: "It is specific, but “mands” means nothing to a newcomer."}
    - {text: "“We targeted functional communication, and he made progress.”", whyWrong: "She still does not know what he did."}
    - {text: "“He worked on asking for juice, and did it twice alone.”", correct: true}
    - {text: "“He had a wonderful day and tried hard at everything.”", whyWrong: "It is friendly and gives her no information."}
  rationale: "Good communication is specific and uses everyday words."
- id: rbt-f9-q06
  level: analyze
  vignette: "With a parent watching, a BCBA tells the RBT to wait five seconds before prompting. The RBT believes that a shorter wait works better for this client. Neither is unsafe."
  stem: "What should the RBT do?"
  options:
    - {text: "Explain her view politely before the next trial", whyWrong: "Debating a safe instruction in front of a parent undermines trust in the team."}
    - {text: "Alternate the two waits, and show the BCBA the data", whyWrong: "That is an experiment of her own in place of the direction given."}
    - {text: "Wait five seconds, and defer to the BCBA’s expertise", whyWrong: "Following is right, but staying silent withholds observations that the BCBA needs."}
    - {text: "Wait five seconds, and raise her view after the session", correct: true}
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
  stem: "A coworker keeps leaving the shared tablet uncharged. Which remark to him is an I-statement?"
  options:
    - {text: "“I feel that you’re being careless with the tablet.”", whyWrong: "It starts with “I” but delivers a judgment of him."}
    - {text: "“I think we could all be better about charging things.”", whyWrong: "This hint names neither the event nor its effect on her."}
    - {text: "“I start my session late when the tablet isn’t charged.”", correct: true}
    - {text: "“I hear you saying that you’re rushed at the end of the day.”", whyWrong: "That is paraphrasing, which reflects his view and does not state hers."}
  rationale: "An I-statement describes an event and its effect on the speaker, without blame."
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
