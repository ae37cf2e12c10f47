- id: rbt-f10-q01
  level: apply
  stem: "An RBT is starting with a family that recently arrived from Eritrea. Which approach best shows cultural humility?"
  options:
    - {text: "Asking the parents how they like things done in the home", correct: true}
    - {text: "Studying Eritrean customs and following them from day one", whyWrong: "General information may not describe this family at all."}
    - {text: "Asking an Eritrean coworker what the family will expect", whyWrong: "One person from a country cannot speak for another household."}
    - {text: "Giving them the same respectful treatment as any family", whyWrong: "Identical treatment takes her own customs as the default."}
  rationale: "Humility treats each family as the authority on its own practices."
- id: rbt-f10-q02
  level: analyze
  vignette: "Arjun’s program teaches him to eat rice with a fork. At a home session, the RBT sees the whole family eating neatly with their right hands. His mother says that she wishes he could eat as they do."
  stem: "What should the RBT do?"
  options:
    - {text: "Begin teaching him to eat by hand at this meal", whyWrong: "That may become the goal, but the RBT cannot rewrite the program."}
    - {text: "Explain that he will need a fork for school lunches", whyWrong: "This argues for the RBT’s norm over the family’s stated wish."}
    - {text: "Tell the supervisor that the goal may be a poor fit", correct: true}
    - {text: "Tell the supervisor that the family isn’t following through", whyWrong: "This recasts a cultural practice as noncompliance."}
  rationale: "When a goal conflicts with a family’s practice, the RBT brings their view to the person who can revise it."
- id: rbt-f10-q03
  level: analyze
  figure: {type: bar, alt: "Average minutes spent on the end-of-session update: English-speaking family 1, 9; English-speaking family 2, 10; Somali-speaking family, 2; Korean-speaking family, 3.", xLabel: "Family’s home language", yLabel: "Minutes of update", bars: [{label: "English 1", value: 9}, {label: "English 2", value: 10}, {label: "Somali", value: 2}, {label: "Korean", value: 3}]}
  stem: "An RBT times the updates that she gives to four families. What should she do about the result?"
  options:
    - {text: "Trim the longer updates so that all four are equal", whyWrong: "That evens the numbers by serving two families worse."}
    - {text: "Look into the difference as a possible bias of her own", correct: true}
    - {text: "Keep the short updates, to respect those families’ norms", whyWrong: "This explains the gap with a stereotype, as nobody has asked them."}
    - {text: "Have those two clients interpret, so that she can say more", whyWrong: "Clients should not carry that job, which belongs to a qualified interpreter."}
  rationale: "A difference in one’s own behavior that follows group lines is a signal to check for bias and correct it."
- id: rbt-f10-q04
  level: apply
  vignette: "A client’s mother speaks mainly Q’anjob’al and wants to give the RBT the details of a routine doctor’s visit. Nothing is urgent. She waves over her 13-year-old daughter, who is fluent in both languages and often interprets for the family."
  stem: "Which response is the most culturally responsive?"
  options:
    - {text: "Postpone the talk, and send for an outside interpreter", correct: true}
    - {text: "Honor her choice of interpreter, and address the mother", whyWrong: "Addressing the mother is right, but even a fluent child should not be responsible for medical details."}
    - {text: "Use a phone’s interpreting app, and confirm each point", whyWrong: "An app is not dependable for health information, and each confirmation would pass through the same app."}
    - {text: "Use plain English with pictures, and let her set the pace", whyWrong: "However patient the RBT is, the mother could convey only what her English and the pictures allow."}
  rationale: "Following a family’s customs does not extend to relying on a child to translate. The information is detailed and can wait, so the RBT asks her agency for a qualified interpreter."
- id: rbt-f10-q05
  level: apply
  vignette: "Hamza’s plan lets the RBT choose among gummy candy, crackers and bubbles as reinforcers. His father mentions that the gummies contain pork gelatin, which the family does not eat."
  stem: "What should the RBT do for the rest of today’s session?"
  options:
    - {text: "Swap in a gelatin-free candy that she has with her", whyWrong: "A new food is not on the plan’s list and needs approval first."}
    - {text: "Offer all three and honor Hamza’s own choice", whyWrong: "This puts a forbidden food in front of a child against his parent’s wishes."}
    - {text: "Use only the crackers and bubbles", correct: true}
    - {text: "Pause teaching until the BCBA revises the list", whyWrong: "Two acceptable reinforcers are already in the plan."}
  rationale: "The RBT can honor the restriction at once within the plan, and then let the supervisor know."
- id: rbt-f10-q06
  level: apply
  vignette: "An RBT notices that she is curt with a client’s two fathers and leaves their home quickly. She realizes that this stems from beliefs that she grew up with."
  stem: "What should she do?"
  options:
    - {text: "Ask for a transfer, citing her scope of competence", whyWrong: "Avoiding a group of families leaves the bias untouched."}
    - {text: "Apologize to the fathers and explain her upbringing", whyWrong: "Explaining her beliefs burdens the family with a problem that is hers to solve."}
    - {text: "Reflect on it privately and focus on the child", whyWrong: "The parents would go on getting poorer service, with nobody checking."}
    - {text: "Ask her supervisor for coaching on her conduct", correct: true}
  rationale: "RBTs evaluate their biases and work with a supervisor to keep them from affecting services."
- id: rbt-f10-q07
  level: apply
  stem: "Which remark shows an RBT acting on a stereotype?"
  options:
    - {text: "“They’re Deaf, so I asked how they want me to get their attention.”", whyWrong: "Group membership prompted a question here, not an assumption."}
    - {text: "“They’re Jewish and said Saturdays are out, so I never offer one.”", whyWrong: "This follows what the family itself said."}
    - {text: "“They’re Hindu, so to be respectful I took the meat pictures out.”", correct: true}
    - {text: "“They’re a big Samoan family, so I count who’s home before a game.”", whyWrong: "This responds to the size of one household, which she has seen."}
  rationale: "A stereotype predicts what individuals want from the group that they belong to, even when it is kindly meant."
- id: rbt-f10-q08
  level: apply
  stem: "A client’s grandmother tells an RBT that he has been mispronouncing the family’s name for a month. Which response is best?"
  options:
    - {text: "Apologize fully and explain that he meant no disrespect", whyWrong: "This defends his intent and does not fix the error."}
    - {text: "Say sorry once and practice it", correct: true}
    - {text: "Apologize and ask if they go by a shorter name", whyWrong: "This asks the family to adapt for his convenience."}
    - {text: "Apologize and ask her to teach him about their culture", whyWrong: "This hands her a large job when she asked for one small change."}
  rationale: "Humility after a misstep means owning it and changing the behavior."
- id: rbt-f10-q09
  level: analyze
  vignette: "An RBT learns that her 5-year-old client sleeps in the same room as his parents and grandmother, as is usual in their community. Everyone sleeps well, and the family has no concerns. The RBT was raised to think that children should sleep alone."
  stem: "How should she regard the arrangement?"
  options:
    - {text: "As a difference that needs no action", correct: true}
    - {text: "As a goal to suggest to her supervisor", whyWrong: "Nobody is harmed or dissatisfied, so the goal would reflect her values alone."}
    - {text: "As a setting event to track each day", whyWrong: "It is a stable routine with good sleep, not a change that affects sessions."}
    - {text: "As a topic for gentle parent education", whyWrong: "That assumes that her upbringing is the correct one."}
  rationale: "A harmless practice is not a problem merely because it differs from the technician’s own."
- id: rbt-f10-q10
  level: recall
  stem: "Which habit is at the center of cultural humility?"
  options:
    - {text: "Learning the customs of each group that you serve", whyWrong: "Study can suggest questions, but it cannot tell you what one family does."}
    - {text: "Giving every family the same respectful treatment", whyWrong: "Treating everyone alike usually means treating them as though they shared your background."}
    - {text: "Adapting your sessions to a family’s way of life", whyWrong: "Acting on what you have learned is cultural responsiveness."}
    - {text: "Questioning what you yourself regard as ordinary", correct: true}
  rationale: "Cultural humility is the lasting habit of seeing your own way as one among many, and each family as the expert on its own life."
