- id: bcba-e10-q01
  level: analyze
  vignette: "Kofi’s aggression is maintained by escape from chores. He has learned to say “Break now,” and aggression has dropped at the clinic. His parents do not honor the phrase at home, explaining that children in their community do not give orders to elders."
  stem: "Which change is best?"
  options:
    - {text: "Teach a respectful “Yes, Papa,” and have his parents praise finished chores", whyWrong: "This is acceptable to the family but no longer produces escape, the reinforcer for aggression."}
    - {text: "Show his parents the clinic data and coach them to honor the phrase", whyWrong: "Data do not answer their objection, which is to the form of the request."}
    - {text: "Teach a respectful request for rest that his parents help to word", correct: true}
    - {text: "Keep the phrase for the clinic and use extinction at home", whyWrong: "He would have no way to ask for a break where the chores actually occur."}
  rationale: "A responsive adaptation changes the response form to fit the family while keeping its function."
- id: bcba-e10-q02
  level: apply
  vignette: "A BCBA arrives to obtain consent for a functional analysis from a mother who speaks mainly Q’eqchi’. The scheduled interpreter has canceled. The client’s bilingual 14-year-old sister offers to help, and the agency has a Spanish consent form. The behavior is not dangerous."
  stem: "What should the BCBA do?"
  options:
    - {text: "Let the sister interpret and confirm with teach-back", whyWrong: "A child should not carry a discussion of risks, and the teach-back would pass through her too."}
    - {text: "Leave the Spanish form for the mother to read over", whyWrong: "Nothing indicates that she reads Spanish, which is a different language."}
    - {text: "Ask for oral consent now and written consent once it is translated", whyWrong: "Consent in any form is not informed if she cannot follow the explanation."}
    - {text: "Rebook the discussion with a qualified interpreter", correct: true}
  rationale: "Informed consent requires accurate communication. With no urgency, it should wait for qualified interpretation."
- id: bcba-e10-q03
  level: analyze
  vignette: "Four-year-old Zosia is beginning to use single words. Her preschool uses English. Her grandparents, who care for her every afternoon, speak only Polish. Her parents ask which language her requests should be taught in."
  stem: "What should the BCBA recommend?"
  options:
    - {text: "Polish at home and English at preschool from the start", correct: true}
    - {text: "English everywhere, adding Polish once she uses phrases", whyWrong: "She would have no way to ask her daily caregivers for things, and two languages are not known to hinder learning."}
    - {text: "English for requesting and Polish for listener skills", whyWrong: "She could follow her grandparents’ directions but could not ask them for anything."}
    - {text: "Whichever language an assessment shows to be stronger", whyWrong: "Either result would leave her requests unreinforced for half of each day."}
  rationale: "Communication should work in each of the child’s verbal communities, and bilingual exposure has not been shown to harm language development."
- id: bcba-e10-q04
  level: apply
  stem: "Which change to a parent training program is a deep adaptation, as opposed to a surface one?"
  options:
    - {text: "Dubbing the video models into the language spoken at home", whyWrong: "Language of delivery is a visible feature; the program’s assumptions stay the same."}
    - {text: "Rebuilding the sessions around the elders who direct child rearing", correct: true}
    - {text: "Replacing the snack examples with foods that the families eat", whyWrong: "Familiar examples change the look of the program, not its structure."}
    - {text: "Illustrating the handouts with families from the community", whyWrong: "Representative pictures are a classic surface change."}
  rationale: "Deep adaptations respond to values and social roles, such as who holds authority in raising children."
- id: bcba-e10-q05
  level: apply
  vignette: "Idris, 17, has chosen to fast from dawn to sunset during Ramadan, with the support of his family and physician. His afternoon vocational program uses snacks as reinforcers."
  stem: "How should the BCBA prepare for the month?"
  options:
    - {text: "Give tokens that he trades for snacks when the month ends", whyWrong: "This puts weeks between the work and a backup reinforcer that used to come at once."}
    - {text: "Run maintenance targets, which need no reinforcers", whyWrong: "Mastered skills still need reinforcement, and he would lose a month of new teaching."}
    - {text: "Run a preference assessment with leisure items", correct: true}
    - {text: "Switch to praise, as it is the more natural reinforcer", whyWrong: "Praise has not been shown to work for him, and alternatives can be identified in advance."}
  rationale: "The active ingredient is reinforcement, not food. Finding other reinforcers respects his observance and keeps the program effective."
- id: bcba-e10-q06
  level: apply
  stem: "A BCBA is reviewing assessment results with a father through an interpreter. Which practice is recommended?"
  options:
    - {text: "Facing the interpreter and saying, “Please tell him that…”", whyWrong: "Speaking about the father in the third person sidelines him in his own meeting."}
    - {text: "Finishing each section and having its main points relayed", whyWrong: "A summary drops details and gives him no chance to ask as they go."}
    - {text: "Having the interpreter adapt the findings to his culture", whyWrong: "The interpreter’s job is to render what was said, and the father is entitled to all of it."}
    - {text: "Facing the father and saying, “Your son scored…”", correct: true}
  rationale: "The conversation is with the parent. Short, plain segments let the interpreter render everything accurately."
- id: bcba-e10-q07
  level: analyze
  vignette: "Rowan, an autistic adult, asks for help with job interviews. They say that eye contact is painful and makes it hard to listen. The agency’s interview curriculum begins with sustained eye contact."
  stem: "What is the most responsive plan?"
  options:
    - {text: "Teach nodding and brief replies in place of the first lesson", correct: true}
    - {text: "Shape brief glances, with Rowan’s assent checked at each step", whyWrong: "A gentler method still pursues a target that the client has said is painful."}
    - {text: "Teach Rowan to request breaks during the first lesson", whyWrong: "Breaks make a painful target easier to leave, but it would still keep Rowan from listening."}
    - {text: "Pair with Rowan first and move that lesson to the end", whyWrong: "Postponing the target does not respond to the objection."}
  rationale: "The purpose, showing interest to an interviewer, can be met by other responses. Inclusive practice keeps the client’s goal and changes the form."
- id: bcba-e10-q08
  level: apply
  vignette: "A BCBA runs supervision groups on Tuesdays and Saturdays, in which each trainee presents three cases and fields questions. A trainee placed in the Saturday group explains that she cannot work or use devices on the Sabbath."
  stem: "Which response best reflects responsive supervision?"
  options:
    - {text: "Invite her to record three talks for her group to watch", whyWrong: "A recording respects the Sabbath, but she would never field questions or take part in a group."}
    - {text: "Let her choose a project that draws on her own strengths", whyWrong: "The obstacle is the day and not the task, and a different project leaves presenting untaught."}
    - {text: "Design a written equivalent with her, on the same rubric", whyWrong: "A shared rubric does not make writing the same skill as presenting a case aloud."}
    - {text: "Reassign her and hold her to the three live presentations", correct: true}
  rationale: "Responsive supervision adjusts the route and keeps the standard. The Tuesday group removes the conflict with her observance and gives her the same practice as everyone else."
- id: bcba-e10-q09
  level: analyze
  vignette: "A BCBA adapted a sleep plan so that a child could stay in the parents’ room, as the family wished. After six weeks the parents rate the plan highly and carry it out on 95% of nights. Night wakings are unchanged from baseline."
  stem: "What do these results show about the adapted plan?"
  options:
    - {text: "It has effectiveness but lacks maintenance", whyWrong: "Maintenance concerns a gain that fades, and wakings never improved."}
    - {text: "It has contextual fit but lacks effectiveness", correct: true}
    - {text: "It has social validity but lacks procedural integrity", whyWrong: "The parents carry it out on nearly every night."}
    - {text: "It has procedural integrity but lacks contextual fit", whyWrong: "Poor fit would show as low ratings or as steps that the family could not keep up."}
  rationale: "High ratings and steady use show that the plan suits the family, but the target behavior has not changed. The next step is to revise it with them, within their values."
- id: bcba-e10-q10
  level: apply
  stem: "A BCBA has never worked with a family headed by two fathers and fears making missteps. Their child’s needs are well within her skills, and she has an opening. What does the code expect of her?"
  options:
    - {text: "To refer the family on, as outside her scope of competence", whyWrong: "The clinical work is familiar, so routing away a type of family is discrimination."}
    - {text: "To match the family with an analyst who shares their background", whyWrong: "The fathers have not asked for this, and it sorts clients by identity instead of need."}
    - {text: "To start the case now and get training as she needs it", correct: true}
    - {text: "To finish a course on family diversity before she begins", whyWrong: "This child would wait for a service that other families get at once."}
  rationale: "Analysts treat people equitably and build the skills needed to serve diverse clients."
- id: bcba-e10-q11
  level: apply
  vignette: "A plan calls for a parent to run three 20-minute teaching sessions a day in a quiet room with purchased materials. The mother works two jobs, and the family of six shares two rooms. She says that the goals are exactly what she wants."
  stem: "Which revision best improves contextual fit?"
  options:
    - {text: "Embedding brief trials in meals and bath time", correct: true}
    - {text: "Lending her the materials for the three sessions", whyWrong: "This solves the cost while leaving the lack of time and space."}
    - {text: "Choosing new goals that take less time to teach", whyWrong: "She values the goals; the format is what does not fit."}
    - {text: "Moving all of the teaching to clinic staff", whyWrong: "That removes the parent and the home, where the skills are needed."}
  rationale: "Contextual fit means matching procedures to a family’s resources and routines while keeping the goals that they value."
- id: bcba-e10-q12
  level: analyze
  stem: "A trainee can explain why cultural responsiveness matters, yet her programs use the same foods, games and greetings for every client. What should her supervisor do?"
  options:
    - {text: "Rework one program as she watches, then critique her tries at others", correct: true}
    - {text: "Explore with her the biases that may lie behind her choices", whyWrong: "That builds humility, which is a stance. It gives her no practice at changing a program."}
    - {text: "Arrange a workshop led by members of her clients’ communities", whyWrong: "She would learn more to say about culture, and saying is the part that she already does well."}
    - {text: "Share a library of materials adapted for each cultural group", whyWrong: "Ready-made sets assume that families match their group, and she still would not have adapted anything."}
  rationale: "She can state the principle but does not perform the skill. Adapting programs is taught with modeling, practice and feedback."
