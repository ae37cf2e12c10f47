- id: rbt-f10-q01
  level: apply
  stem: "An RBT is starting with a family that recently arrived from Eritrea. Which approach best shows cultural humility?"
  options:
    - {text: "Asking how they like things done in their household", correct: true}
    - {text: "Following a guidebook’s list of Eritrean customs", whyWrong: "General information may not describe this family at all."}
    - {text: "Treating them exactly like each of her other families", whyWrong: "Identical treatment takes her own customs as the default."}
    - {text: "Doing what her last East African family preferred", whyWrong: "One family’s wishes do not predict another’s."}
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
  figure: {type: bar, alt: "Average minutes spent on the end-of-session update: English-speaking family 1, 9; English-speaking family 2, 10; Somali-speaking family, 2; Korean-speaking family, 3.", xLabel: "Family’s home language", yLabel: "Minutes of update", bars: [{label: "English (1)", value: 9}, {label: "English (2)", value: 10}, {label: "Somali", value: 2}, {label: "Korean", value: 3}]}
  stem: "An RBT times the updates that she gives to four families. What is the most appropriate conclusion?"
  options:
    - {text: "Two families are less interested in therapy", whyWrong: "The graph measures her behavior and says nothing about their interest."}
    - {text: "She may be providing unequal service to her clients", correct: true}
    - {text: "Some cultures prefer shorter conversations", whyWrong: "This explains the gap with a stereotype."}
    - {text: "She is adapting well to each family’s needs", whyWrong: "A language difference usually calls for more time or an interpreter, not less information."}
  rationale: "A difference in one’s own behavior that follows group lines is a signal to check for bias and correct it."
- id: rbt-f10-q04
  level: apply
  vignette: "A client’s mother speaks mainly Q’anjob’al. She is trying to tell the RBT something detailed about a recent doctor’s visit. It is not an emergency. Her 9-year-old daughter speaks both languages."
  stem: "What is the best way to get the full message?"
  options:
    - {text: "Request an interpreter through the agency", correct: true}
    - {text: "Invite the daughter to translate for her", whyWrong: "A child may get medical details wrong and should not carry that burden."}
    - {text: "Use a free app on the RBT’s own phone", whyWrong: "An unapproved app is neither private nor dependable for health information."}
    - {text: "Ask simple yes-or-no questions slowly", whyWrong: "The mother could convey just what the RBT thinks to ask."}
  rationale: "Important information calls for a qualified interpreter."
- id: rbt-f10-q05
  level: apply
  vignette: "Hamza’s plan lets the RBT choose among gummy candy, crackers and bubbles as reinforcers. His father mentions that the gummies contain pork gelatin, which the family does not eat."
  stem: "What should the RBT do for the rest of today’s session?"
  options:
    - {text: "Use all three until the BCBA edits the list", whyWrong: "The plan already allows other choices, so there is no reason to go against the family’s religion."}
    - {text: "Offer all three and respect Hamza’s choice", whyWrong: "This puts a forbidden food in front of a child against his parent’s wishes."}
    - {text: "Use only the crackers and bubbles", correct: true}
    - {text: "Hold off on reinforcers for the time being", whyWrong: "Two acceptable ones are available, and teaching depends on them."}
  rationale: "The RBT can honor the restriction at once within the plan, and then let the supervisor know."
- id: rbt-f10-q06
  level: apply
  vignette: "An RBT notices that she is curt with a client’s two fathers and leaves their home quickly. She realizes that this stems from beliefs that she grew up with."
  stem: "What should she do?"
  options:
    - {text: "Ask her supervisor not to assign same-sex parents", whyWrong: "Screening out a group of families is discrimination and leaves the bias untouched."}
    - {text: "Tell the fathers honestly about her beliefs", whyWrong: "That burdens the family with a problem that is hers to solve."}
    - {text: "Focus on the child and keep adult contact brief", whyWrong: "This continues the poorer service that she has noticed."}
    - {text: "Seek her supervisor’s help in changing her behavior", correct: true}
  rationale: "RBTs evaluate their biases and work with a supervisor to keep them from affecting services."
- id: rbt-f10-q07
  level: apply
  stem: "Which statement by an RBT is a stereotype?"
  options:
    - {text: "“They told me that they keep Saturdays for worship.”", whyWrong: "This repeats what the family itself said."}
    - {text: "“They’re Deaf, so I asked how they prefer to talk.”", whyWrong: "Group membership prompted a question here, not an assumption."}
    - {text: "“They’re Chinese, so they’ll want academic goals.”", correct: true}
    - {text: "“They’ve had relatives over at each of my visits.”", whyWrong: "This is a direct observation of one household."}
  rationale: "A stereotype predicts what individuals want from the group that they belong to."
- id: rbt-f10-q08
  level: apply
  stem: "A client’s grandmother tells an RBT that he has been mispronouncing the family’s name for a month. Which response is best?"
  options:
    - {text: "Ask if there is a shorter name that he could use", whyWrong: "This asks the family to adapt for his convenience."}
    - {text: "Say that he is sorry and learn to get it right", correct: true}
    - {text: "Explain that he meant no disrespect by it", whyWrong: "This defends his intent and does not fix the error."}
    - {text: "Switch to “ma’am” to avoid another mistake", whyWrong: "Avoiding the name is a way of never learning it."}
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
  stem: "Which description fits cultural humility?"
  options:
    - {text: "Mastering the customs of the groups you serve", whyWrong: "Humility holds that learning about others is never complete."}
    - {text: "Keeping culture out of clinical work", whyWrong: "Culture affects goals and routines whether or not it is acknowledged."}
    - {text: "Agreeing to whatever a family requests", whyWrong: "Safety and ethics rules still apply to requests."}
    - {text: "Continually examining your own assumptions", correct: true}
  rationale: "Cultural humility is ongoing self-reflection combined with learning from each person."
