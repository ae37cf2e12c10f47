- id: bcba-i4-q01
  level: apply
  vignette: "A BCBA has signed a contract with a new trainee who worked for four years as a technician at another agency. The trainee has excellent references and says that she has mastered discrete-trial teaching and preference assessments."
  stem: "What should the BCBA do before setting goals?"
  options:
    - {text: "Credit those skills and begin with advanced ones", whyWrong: "Experience and references do not show how she performs now."}
    - {text: "Watch her perform a sample of those skills", correct: true}
    - {text: "Start her at the first unit of the usual curriculum", whyWrong: "This may spend months on skills that she already has."}
    - {text: "Give her a written test on those procedures", whyWrong: "A test shows what she can say about them, not what she does."}
  rationale: "Goals rest on a baseline, and performance skills are best assessed by observing them."
- id: bcba-i4-q02
  level: analyze
  vignette: "Next week a technician starts with a new client. His plan has mand training and tokens throughout each session, daily graphing, and blocking for pica, which occurs about twice a month. The supervisor’s baseline probes of the technician are shown. The criterion for each skill is 90%."
  figure: {type: bar, alt: "Percent of steps correct: mand training 50, token delivery 60, graphing 30, blocking 75.", xLabel: "Skill", yLabel: "Percent of steps correct", yMax: 100, bars: [{label: "Mands", value: 50}, {label: "Tokens", value: 60}, {label: "Graphing", value: 30}, {label: "Blocking", value: 75}]}
  stem: "Which skill should be the first goal?"
  options:
    - {text: "Graphing", whyWrong: "It has the lowest score, but graphing errors can be fixed later with no injury."}
    - {text: "Token delivery", whyWrong: "She will use it constantly, which puts it next in line after safety."}
    - {text: "Blocking", correct: true}
    - {text: "Mand training", whyWrong: "Teaching requests matters greatly over time, but a missed step there injures nobody."}
  rationale: "Safety comes before frequency of use and the size of the gap. Pica is eating inedible items, so one failed block could do serious harm, although this is her best score."
- id: bcba-i4-q03
  level: analyze
  vignette: "A trainee rated her own skills, and her supervisor then scored the same skills by observation. The mastery criterion is 90%."
  figure: {type: table, alt: "Self-rating out of 5 and observed score. Prompt fading: 5 and 55%. Graphing: 2 and 95%. Chaining: 5 and 96%. Interviewing: 3 and 92%.", title: "Baseline assessment", columns: ["Skill", "Self (1–5)", "Observed"], rows: [["Prompt fading", "5", "55%"], ["Graphing", "2", "95%"], ["Chaining", "5", "96%"], ["Interviewing", "3", "92%"]]}
  stem: "Which pair of goals do the results support?"
  options:
    - {text: "Prompt fading and accurate self-evaluation", correct: true}
    - {text: "Graphing and accurate self-evaluation", whyWrong: "She doubts her graphing, but at 95% it is already mastered."}
    - {text: "Graphing and caregiver interviewing skills", whyWrong: "These are her lowest self-ratings, and both exceed the criterion when observed."}
    - {text: "Prompt fading and caregiver interviewing skills", whyWrong: "Interviewing meets the criterion, and this pair ignores how far off her self-ratings are."}
  rationale: "Observation shows one skill below criterion. Her ratings miss in both directions, so judging her own work is a second need."
- id: bcba-i4-q04
  level: apply
  stem: "A trainee needs to learn intake interviewing. Which supervision goal is written best?"
  options:
    - {text: "Given a new family, builds strong rapport in 90% of interviews for two months", whyWrong: "It has a condition and a criterion, but “strong rapport” is not an observable behavior."}
    - {text: "Given a referral, does each step on the interview checklist, twice in a row", correct: true}
    - {text: "Given a schedule, observes ten intake interviews by three analysts before May 1", whyWrong: "This is a countable activity, and she could finish it without being able to interview."}
    - {text: "Given a case study, scores 95% on a test of interview methods, twice in a row", whyWrong: "The form is right, but it measures what she can say about interviewing and not whether she can do it."}
  rationale: "A goal names a condition, an observable performance of the skill itself and a mastery criterion."
- id: bcba-i4-q05
  level: apply
  stem: "A supervisor needs to know whether a technician can carry out the response to a client’s rare but dangerous choking episodes. Which assessment method fits best?"
  options:
    - {text: "Direct observation", whyWrong: "Waiting for a real episode would test the skill when failure could be fatal."}
    - {text: "Self-assessment", whyWrong: "Her confidence does not show that she can do the steps."}
    - {text: "Role-play", correct: true}
    - {text: "Work sample", whyWrong: "An incident report shows her writing, not her response in the moment."}
  rationale: "Simulation lets a supervisor see performance of skills that are rarely needed or too risky to test live."
- id: bcba-i4-q06
  level: analyze
  vignette: "A trainee never questions anything in group supervision, so her supervisor drafts a goal of learning to analyze cases. Her written case critiques then turn out to meet every criterion. She mentions that where she was educated, challenging a teacher in public is insulting. She raises client concerns promptly in private."
  stem: "What should the supervisor do with the drafted goal?"
  options:
    - {text: "Break it into small, attainable subgoals", whyWrong: "Subgoals bridge a gap in skill, and her critiques show no such gap."}
    - {text: "Teach it through modeling and rehearsal", whyWrong: "Skills training would spend time on analysis that she can already do."}
    - {text: "Postpone it until she is used to the group", whyWrong: "Waiting assumes that a deficit remains to be addressed later."}
    - {text: "Drop it from her supervision plan", correct: true}
  rationale: "Her silence reflects a cultural history, not weak analysis. A difference that does not affect the work needs no goal."
- id: bcba-i4-q07
  level: analyze
  vignette: "A technician noticed that his supervisor’s protocol listed a food to which the client is allergic. He quietly avoided the food but told nobody. He explains that he was raised never to point out a senior person’s mistake."
  stem: "Which goal is most appropriate?"
  options:
    - {text: "Voicing a different opinion once in each team meeting", whyWrong: "This demands a general change of style that the job does not require."}
    - {text: "Telling the supervisor of hazards at once, in words he chooses", correct: true}
    - {text: "Checking each protocol against the allergy list before sessions", whyWrong: "He already caught the error; the missing step was telling someone."}
    - {text: "Sharing his concerns through the anonymous monthly survey", whyWrong: "That spares him discomfort, but other staff would follow an unsafe protocol for weeks."}
  rationale: "Speaking up about safety is essential, so the goal stays. Its form can be fitted to his cultural history."
- id: bcba-i4-q08
  level: apply
  vignette: "A trainee needs experience with functional assessment. Her placement is a tutoring program where no learner shows problem behavior. She has done well in readings and role-plays on the topic."
  stem: "What should her supervisor do?"
  options:
    - {text: "Add a second fieldwork site for this goal", correct: true}
    - {text: "Sign off on the skill after a novel role-play", whyWrong: "Simulation does not show that she can assess real behavior."}
    - {text: "Substitute a goal with better contextual fit", whyWrong: "She will need this core skill wherever she later works."}
    - {text: "Get consent for her to assess a current learner", whyWrong: "Even with consent, assessing a client who has no need serves the trainee at the client’s expense."}
  rationale: "When the environment offers no opportunity for a necessary skill, the supervisor arranges one."
- id: bcba-i4-q09
  level: analyze
  vignette: "A trainee is eager to lead a functional analysis. In baseline probes, her definitions of target behavior are vague, and her live recording agrees with the supervisor’s on about half of intervals. She can name and describe each condition."
  stem: "Which goal should come first?"
  options:
    - {text: "Running each test condition in role-play", whyWrong: "Well-run conditions yield nothing if the behavior is not measured dependably."}
    - {text: "Interpreting multielement graphs", whyWrong: "Interpretation comes later and depends on sound data."}
    - {text: "Defining and measuring behavior reliably", correct: true}
    - {text: "Explaining the logic of the conditions", whyWrong: "She can already describe them."}
  rationale: "Definition and measurement are prerequisites for the skill that she wants, so they are taught first."
- id: bcba-i4-q10
  level: analyze
  vignette: "A supervisor scores a technician on five steps of a teaching trial across four observations. A plus means that the step was done correctly."
  figure: {type: table, alt: "Four observations. Gain attention: plus, plus, minus, plus. Give cue: all plus. Wait 3 seconds: all minus. Reinforce: all plus. Record: plus, minus, plus, plus.", title: "Competency checklist", columns: ["Step", "1", "2", "3", "4"], rows: [["Attention", "+", "+", "–", "+"], ["Give cue", "+", "+", "+", "+"], ["Wait 3 s", "–", "–", "–", "–"], ["Reinforce", "+", "+", "+", "+"], ["Record", "+", "–", "+", "+"]]}
  stem: "Which goal is best supported?"
  options:
    - {text: "Raising her overall score from 70% to 80%", whyWrong: "She could reach 80% while still never waiting."}
    - {text: "Securing the learner’s attention before each cue is given", whyWrong: "That step was missed once, which is not a consistent error."}
    - {text: "Relearning the whole procedure from the first step", whyWrong: "Four of the five steps are mostly or wholly correct."}
    - {text: "Pausing for the learner’s response on every trial", correct: true}
  rationale: "Step-level data show one error that occurs every time. The goal should target that step."
- id: bcba-i4-q11
  level: apply
  stem: "A supervisor wants a baseline of a new BCaBA’s skill at writing behavior plans. Which source is most direct?"
  options:
    - {text: "Her grade in a course on intervention", whyWrong: "A grade blends many performances from another setting."}
    - {text: "A reference from her previous supervisor", whyWrong: "A reference is someone else’s general impression."}
    - {text: "Two recent plans, scored with a rubric", correct: true}
    - {text: "A direct observation of her running a plan", whyWrong: "Implementing a plan is a different skill from writing one."}
  rationale: "Skills that leave a product are assessed most directly through work samples."
- id: bcba-i4-q12
  level: apply
  vignette: "A trainee’s programs and graphs are excellent, but she has missed three deadlines and double-booked two families. She reported each lapse herself. The same thing happened last term, when she had half as many cases."
  stem: "What should go into her supervision plan?"
  options:
    - {text: "A time management course, with a completion date", whyWrong: "Finishing a course is an activity, and she could do it without scheduling any better."}
    - {text: "Scored practice at planning, with a passing mark", correct: true}
    - {text: "A lighter caseload, with a date for reviewing it", whyWrong: "She had the same lapses with half the cases, so the workload does not explain them."}
    - {text: "Weekly self-assessment, with guided reflection", whyWrong: "Self-evaluation is a goal for someone who misjudges her work, and she already notices every lapse."}
  rationale: "Lapses at both workloads point to a gap in organization. That is a professional skill, so it gets a goal like any clinical one, with an observable performance and a mastery criterion."
- id: bcba-i4-q13
  level: analyze
  vignette: "A technician completes about 20% of her session notes on the day of service. The standard is 95%. Her last supervisor set 95% as a weekly goal, with praise for meeting it; she never did, and she stopped trying."
  stem: "What is the best first goal?"
  options:
    - {text: "40%, with praise for meeting it", correct: true}
    - {text: "95%, with a reward that she chooses", whyWrong: "A better reward has no effect if she never contacts it."}
    - {text: "80%, with daily graphed feedback", whyWrong: "Four times her present level is still too far off for her to contact success."}
    - {text: "20%, with praise to build momentum", whyWrong: "A goal at baseline asks for no improvement."}
  rationale: "Attainable subgoals let improvement contact reinforcement on the way to the full standard."
- id: bcba-i4-q14
  level: apply
  stem: "A trainee grew up speaking Spanish at home and did all of her coursework in English. Her supervisor would like her to lead caregiver training in Spanish, and she is interested. What should come first?"
  options:
    - {text: "Assigning her the Spanish-speaking families", whyWrong: "This assumes a clinical skill from conversational fluency."}
    - {text: "A check of her caregiver training in English", whyWrong: "That would not show whether she can explain procedures in Spanish."}
    - {text: "Having her translate a handout into Spanish", whyWrong: "Written translation is a different skill from live coaching."}
    - {text: "A mock training scored by a Spanish-fluent analyst", correct: true}
  rationale: "Skills are assessed, not inferred from background, and under conditions like those in which they will be used."
- id: bcba-i4-q15
  level: apply
  stem: "A supervisee mastered every competency in a preschool clinic. She now moves to a supported employment program for adults. What should her supervisor do about her goals?"
  options:
    - {text: "Base them on the areas where she feels least confident", whyWrong: "Self-ratings often miss real gaps, especially in unfamiliar work."}
    - {text: "Base them on probes of the tasks that the job involves", correct: true}
    - {text: "Adopt the standard sequence for that program’s new hires", whyWrong: "A fixed sequence ignores what she can already do."}
    - {text: "Shift them to maintenance of her mastered competencies", whyWrong: "The new job requires skills that the old list never included."}
  rationale: "A change of population or setting changes what is required, so goals need a new assessment."
- id: bcba-i4-q16
  level: analyze
  vignette: "A trainee scores 100% when asked to define and identify extinction and differential reinforcement. She follows written plans accurately. Given a new case with a clear assessment result, she cannot say which procedure she would choose or why."
  stem: "Which goal fits this pattern?"
  options:
    - {text: "Stating each procedure’s definition to a fluency aim", whyWrong: "Her definitions are accurate, and speed will not teach selection."}
    - {text: "Generalizing her plan implementation to new clients", whyWrong: "Following more plans would still leave the choice of procedure to someone else."}
    - {text: "Identifying functions from new assessment data", whyWrong: "The assessment result was clear; she was stuck on the next step."}
    - {text: "Matching treatments to functions in novel cases", correct: true}
  rationale: "Defining, implementing and deciding are separate repertoires. The gap is in clinical decision making."
- id: bcba-i4-q17
  level: analyze
  stem: "A trainee’s assessment shows four skills below criterion, none of which affects safety or is a prerequisite for another. Which should ordinarily be his first goal?"
  options:
    - {text: "Reading graphs, which his present cases call for weekly", correct: true}
    - {text: "Training staff, which he has chosen as his career focus", whyWrong: "Career interests are added once the needs of current clients are covered."}
    - {text: "Writing discharge summaries, on which he scored lowest", whyWrong: "The size of a gap matters less than how soon clients will need the skill."}
    - {text: "Presenting research, in which he is closest to mastery", whyWrong: "A quick success would do nothing for the people whom he serves now."}
  rationale: "After safety, priority goes to the skills that current clients need often."
