- id: bcba-e9-q01
  level: apply
  vignette: "During a home visit, a BCBA learns that 6-year-old Minh shares a bed with his grandmother. Everyone sleeps well, and the family has raised no concern. The BCBA feels uneasy and begins drafting a goal for sleeping alone."
  stem: "Which step best reflects cultural humility?"
  options:
    - {text: "Asking the family how they would like the goal taught", whyWrong: "A say in the method still imposes a goal that the family did not seek."}
    - {text: "Working out where her unease comes from", correct: true}
    - {text: "Sharing sleep guidelines so that the family can decide", whyWrong: "This presents her own group’s custom as a standard when no problem exists."}
    - {text: "Adapting the goal to what she reads about their culture", whyWrong: "Knowledge about a group leaves her own assumption, that a goal is needed, unexamined."}
  rationale: "With no harm and no family concern, her unease is information about her own values. Humility starts with examining it."
- id: bcba-e9-q02
  level: analyze
  vignette: "A BCBA grew up in a Punjabi Sikh household and is assigned a Punjabi Sikh family. She skips the intake questions on diet, religious practice and family roles and fills in the answers herself, saying, “I know how Sikh families live.”"
  stem: "Which concept best describes her error?"
  options:
    - {text: "Cultural relativism", whyWrong: "That is understanding a practice by its own culture’s standards, and she never learned this family’s practices."}
    - {text: "Ethnocentrism", whyWrong: "That would be judging another group’s customs by her own, and she passed no judgment."}
    - {text: "Multiple relationship", whyWrong: "Belonging to the same broad community does not create a second role."}
    - {text: "Stereotype", correct: true}
  rationale: "She applied beliefs about a group to one household without asking. Being a member of the group does not make that safe, since practices vary widely within it."
- id: bcba-e9-q03
  level: apply
  stem: "Which statement by a supervisor best shows cultural humility, as distinct from cultural competence or responsiveness?"
  options:
    - {text: "“I read lateness as disrespect because of how I was raised.”", correct: true}
    - {text: "“I have learned how elders are greeted in each community we serve.”", whyWrong: "Acquired knowledge about groups is the emphasis of competence."}
    - {text: "“I rebuilt this plan around the family’s prayer times.”", whyWrong: "Changing services to fit a family is responsiveness."}
    - {text: "“I bring in an interpreter whenever a parent would like one.”", whyWrong: "Providing language access adapts the service and involves no look at oneself."}
  rationale: "Humility is continuing examination of one’s own assumptions. Competence is acquired knowledge and skill, and responsiveness is changing what one does."
- id: bcba-e9-q04
  level: apply
  vignette: "A trainee tells her supervisor that he has been mispronouncing her name for three months and that the nickname he sometimes uses bothers her. He is embarrassed."
  stem: "Which response best fits cultural humility?"
  options:
    - {text: "Thank her and explain that the nickname was meant warmly", whyWrong: "Dwelling on intent asks her to excuse the effect."}
    - {text: "Apologize in a sentence before practicing the correct name", correct: true}
    - {text: "Invite her to teach the team about her culture’s naming customs", whyWrong: "This turns her correction into extra work as a spokesperson."}
    - {text: "Apologize at the next staff meeting and describe his regret", whyWrong: "A public display centers his feelings and puts her on the spot."}
  rationale: "A good repair is short, accepts the correction and shows up as changed behavior."
- id: bcba-e9-q05
  level: analyze
  vignette: "The parents of a new client say “Yes, doctor, whatever you think” to each goal that the BCBA proposes. They ask no questions. They carry out the communication program faithfully but have never started the program for independent dressing, though they performed it well in training."
  stem: "What should the BCBA do next?"
  options:
    - {text: "Offer several goals, including dropping dressing, and ask which they prefer", correct: true}
    - {text: "Ask them to confirm that they still agree with the dressing goal", whyWrong: "A yes-or-no question from an authority will probably get another courteous yes."}
    - {text: "Repeat the training on dressing, with more modeling and rehearsal at home", whyWrong: "They have already shown the skill."}
    - {text: "Add a daily reminder and praise them for each dressing session", whyWrong: "This manages their compliance before learning whether they want the goal."}
  rationale: "Selective follow-through suggests that their agreement was deference. Real choices reduce the power imbalance and make disagreement safe."
- id: bcba-e9-q06
  level: apply
  stem: "An analyst writes that a family “lacks proper mealtime structure” because its members eat by hand from a shared dish while seated on the floor. What does the note illustrate?"
  options:
    - {text: "Intersectionality", whyWrong: "That refers to the way a person’s several identities combine."}
    - {text: "Confirmation bias", whyWrong: "That would be favoring evidence for a hypothesis that she already held."}
    - {text: "Ethnocentrism", correct: true}
    - {text: "Cultural adaptation", whyWrong: "That would be altering a procedure to fit the family’s practices."}
  rationale: "She treats her own group’s way of eating as the standard and describes a difference as a deficit."
- id: bcba-e9-q07
  level: analyze
  vignette: "A family ties a small protective amulet on a cord around their toddler’s neck. The child has pica and has twice had the amulet in the back of her mouth during sessions. The BCBA knows little about the custom."
  stem: "Which response best combines humility with her other duties?"
  options:
    - {text: "Ask the family what it means to them, and raise safety once trust has grown", whyWrong: "Curiosity is right, but a choking hazard cannot wait on rapport."}
    - {text: "Consult a leader of their community, and then approach the family", whyWrong: "This delays the warning and looks to an outsider for what the parents can explain."}
    - {text: "Respect the custom as the family’s choice, and block mouthing in sessions", whyWrong: "The parents would not learn of a danger that lasts all day."}
    - {text: "Tell the family today that it is unsafe as worn, and seek their ideas", correct: true}
  rationale: "Humility does not mean withholding expertise. The analyst names the risk and treats the family as the authority on the practice."
- id: bcba-e9-q08
  level: apply
  stem: "A BCBA rates herself highly on a cultural humility questionnaire. Which additional evidence would best test that rating?"
  options:
    - {text: "The number of diversity trainings she has completed", whyWrong: "Attendance shows exposure, not how she treats people."}
    - {text: "The range of backgrounds represented on her caseload", whyWrong: "Serving diverse clients says nothing about how well she listens to them."}
    - {text: "A second self-rating taken six months later", whyWrong: "Repeating a self-report repeats its blind spots."}
    - {text: "Anonymous reports from her clients and supervisees", correct: true}
  rationale: "Humility is best judged by the people on the receiving end, under conditions that make honesty safe."
- id: bcba-e9-q09
  level: analyze
  vignette: "Before meeting a family who recently arrived from Somalia, a BCBA reads that some Somali families prefer providers of the same gender as the client. The client is a 12-year-old girl, and the technician with the best-matched skills is a man."
  stem: "How should the BCBA use what she read?"
  options:
    - {text: "As grounds for assigning a woman from the start", whyWrong: "This treats a group tendency as this family’s wish and may cost the client the best-matched technician."}
    - {text: "As a reason to ask the family about staffing preferences", correct: true}
    - {text: "As background to set aside unless the family objects", whyWrong: "New clients may not feel able to object, so the analyst should raise it."}
    - {text: "As a point to verify with a Somali colleague at the agency", whyWrong: "A colleague cannot speak for this household."}
  rationale: "General cultural knowledge generates questions. The family supplies the answers."
- id: bcba-e9-q10
  level: apply
  stem: "A supervisor says, “Culture doesn’t come up in my supervision, because I treat every trainee exactly alike.” What is the most likely result of this stance?"
  options:
    - {text: "His own norms become the unexamined standard", correct: true}
    - {text: "His evaluations become free of cultural influence", whyWrong: "His expectations were themselves learned in a culture, so ignoring it removes nothing."}
    - {text: "His trainees get rated on group stereotypes", whyWrong: "Stereotyping applies beliefs about groups, whereas he overlooks differences entirely."}
    - {text: "His trainees feel free to raise cultural issues", whyWrong: "Silence from the person in power usually signals that the topic is unwelcome."}
  rationale: "Ignoring culture leaves the supervisor’s customs as the default against which everyone is judged."
- id: bcba-e9-q11
  level: apply
  stem: "A BCBA has worked with many Deaf clients and many immigrant families. She finds that neither experience prepared her for the barriers facing a Deaf immigrant woman who uses another country’s sign language. Which concept best explains this?"
  options:
    - {text: "Acculturation", whyWrong: "That is the process of taking on a new culture’s practices, not the joint effect of two identities."}
    - {text: "Ethnocentrism", whyWrong: "She is not judging the client by her own group’s standards."}
    - {text: "Intersectionality", correct: true}
    - {text: "Affinity bias", whyWrong: "That is favoring people who resemble oneself."}
  rationale: "Identities combine to produce experiences that cannot be predicted from each one separately."
- id: bcba-e9-q12
  level: apply
  stem: "A BCBA keeps a journal to build cultural self-awareness. Which entry is most useful for that purpose?"
  options:
    - {text: "“The uncle answered most of my questions. Families from that region tend to be led by men.”", whyWrong: "This generalizes about the family’s group and says nothing about the writer."}
    - {text: "“I got curt when the uncle answered for the mother. I was taught that parents speak for themselves.”", correct: true}
    - {text: "“Today’s visit felt awkward. I need to be more open-minded and respectful with everyone.”", whyWrong: "The resolve is too vague to identify a behavior or its source."}
    - {text: "“The uncle answered 14 of 18 questions. The mother answered four and left the room twice.”", whyWrong: "This is good objective recording of others, with no look at her own reaction."}
  rationale: "Useful self-reflection names one’s own response, the event that evoked it and the learning history behind it."
