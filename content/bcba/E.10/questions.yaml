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
    - {text: "Both, each with the listeners who will respond to it", correct: true}
    - {text: "English first, adding Polish once she is using phrases", whyWrong: "She would have no way to ask her daily caregivers for things, and two languages are not known to hinder learning."}
    - {text: "Polish first, leaving English until she starts kindergarten", whyWrong: "Her requests would go unreinforced at preschool now."}
    - {text: "Neither, using pictures so as to prevent confusion", whyWrong: "Pictures can help some learners, but avoiding bilingualism is no reason to set aside emerging speech."}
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
    - {text: "Put the program on hold until the fast has ended", whyWrong: "He would lose a month of teaching when a simple change would do."}
    - {text: "Ask the family about an exemption for therapy", whyWrong: "This asks the client to bend his observance to suit a replaceable procedure."}
    - {text: "Assess his preferences for nonfood reinforcers", correct: true}
    - {text: "Switch to praise alone and watch for any decline", whyWrong: "Praise has not been shown to work for him, and alternatives can be identified in advance."}
  rationale: "The active ingredient is reinforcement, not food. Finding other reinforcers respects his observance and keeps the program effective."
- id: bcba-e10-q06
  level: apply
  stem: "A BCBA is reviewing assessment results with a father through an interpreter. Which practice is recommended?"
  options:
    - {text: "Facing the interpreter so that technical terms are heard clearly", whyWrong: "This sidelines the father, and the terms should be put plainly anyway."}
    - {text: "Presenting everything first and having it summarized afterward", whyWrong: "A summary drops details and gives him no chance to ask as they go."}
    - {text: "Inviting the interpreter to soften any upsetting findings", whyWrong: "The father is entitled to the same complete information as any other parent."}
    - {text: "Addressing the father directly, a few sentences at a time", correct: true}
  rationale: "The conversation is with the parent. Short, plain segments let the interpreter render everything accurately."
- id: bcba-e10-q07
  level: analyze
  vignette: "Rowan, an autistic adult, asks for help with job interviews. They say that eye contact is painful and makes it hard to listen. The agency’s interview curriculum begins with sustained eye contact."
  stem: "What is the most responsive plan?"
  options:
    - {text: "Teach other ways of showing attention that Rowan finds workable", correct: true}
    - {text: "Shape eye contact in very small steps with Rowan’s chosen reinforcers", whyWrong: "A gentler method still pursues a target that the client has said is painful."}
    - {text: "Move eye contact to the end of the curriculum, after rapport is built", whyWrong: "Postponing the target does not respond to the objection."}
    - {text: "Replace interview training with a search for jobs that need none", whyWrong: "This abandons the goal that Rowan asked for."}
  rationale: "The purpose, showing interest to an interviewer, can be met by other responses. Inclusive practice keeps the client’s goal and changes the form."
- id: bcba-e10-q08
  level: apply
  vignette: "A BCBA holds group supervision on Saturday mornings, and it is the one place where trainees practice presenting cases. A new trainee observes the Sabbath on Saturdays and cannot work or use devices then."
  stem: "Which response is most inclusive?"
  options:
    - {text: "Offer her recordings to watch during the week", whyWrong: "Watching gives her neither practice nor feedback."}
    - {text: "Excuse her from the case presentation requirement", whyWrong: "A waiver leaves her without a skill that the others will have."}
    - {text: "Let her submit written case reports in its place", whyWrong: "Writing does not build the skill of presenting and keeps her apart from peers."}
    - {text: "Find a meeting time that the whole group can attend", correct: true}
  rationale: "Inclusion removes the barrier to full participation while keeping the same learning opportunity and standard."
- id: bcba-e10-q09
  level: analyze
  vignette: "A BCBA adapted a sleep plan so that a child could stay in the parents’ room, as the family wished. After six weeks the parents rate the plan highly and carry it out on 95% of nights. Night wakings are unchanged from baseline."
  stem: "What should the BCBA conclude?"
  options:
    - {text: "The plan is a success, given its strong social validity", whyWrong: "Acceptability does not replace change in the target behavior."}
    - {text: "The plan fits the family but needs revising to be effective", correct: true}
    - {text: "The plan cannot work unless the child sleeps in another room", whyWrong: "One ineffective version does not show that room sharing is the cause."}
    - {text: "The plan is sound but the parents need further training", whyWrong: "They already implement it on nearly every night."}
  rationale: "An adapted intervention must be both acceptable and effective. The next step is to revise it with the family, within their values."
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
    - {text: "Model adapting one program, then have her adapt others with feedback", correct: true}
    - {text: "Assign readings on the cultures that are represented on her caseload", whyWrong: "She already has the rationale, and facts about groups will not teach her to individualize."}
    - {text: "Give her a ready-made set of materials for each ethnic group", whyWrong: "This swaps one template for several stereotyped ones."}
    - {text: "Ask her to write a reflection on her own cultural identity", whyWrong: "Reflection builds awareness but gives no practice in changing a program."}
  rationale: "Adapting programs is a performance skill, and supervisors teach it with modeling, practice and feedback."
