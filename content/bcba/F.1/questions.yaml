- id: bcba-f1-q01
  level: analyze
  vignette: "A BCBA is asked to assess a man’s aggression at his day program. She builds a timeline from his records."
  figure: {type: table, alt: "January: 1 incident, new roommate. February: 2 incidents, no change noted. March: 1 incident, new job coach. April: 2 incidents, no change noted. May: 14 incidents, new seizure drug. June: 17 incidents, token plan begun.", title: "Record timeline", columns: ["Month", "Incidents", "Event"], rows: [["Jan", "1", "New roommate"], ["Feb", "2", "None"], ["Mar", "1", "New job coach"], ["Apr", "2", "None"], ["May", "14", "New seizure drug"], ["Jun", "17", "Token plan begun"]]}
  stem: "Which action does the timeline most strongly support?"
  options:
    - {text: "Sharing the pattern with his prescriber", correct: true}
    - {text: "Advising staff to hold the new drug for a week", whyWrong: "Changing medication is a medical decision, and stopping a seizure drug is dangerous."}
    - {text: "Withdrawing the token plan", whyWrong: "The rise began a month before that plan."}
    - {text: "Observing the job coach’s interactions", whyWrong: "Incidents stayed low for two months after the coach arrived."}
  rationale: "The increase coincides with a medication change. That is a correlation for the prescriber to evaluate."
- id: bcba-f1-q02
  level: apply
  vignette: "A 4-year-old who does not speak began hitting the right side of her head ten days ago. It happens across activities and wakes her at night. Her records show five ear infections in two years and no medical visit since the hitting began."
  stem: "What should the BCBA recommend first?"
  options:
    - {text: "A brief screening for automatic reinforcement", whyWrong: "Watching her hit herself alone is not justified while a likely painful cause is unchecked."}
    - {text: "An indirect assessment with her parents", whyWrong: "Interviews can go on meanwhile, but they should not delay care for possible pain."}
    - {text: "A referral outside behavior analysis", correct: true}
    - {text: "A competing stimulus assessment", whyWrong: "This assumes a sensory reinforcer before illness has been ruled out."}
  rationale: "Sudden onset, a specific site, night waking and her history all point to a possible medical cause, so her pediatrician should see her first."
- id: bcba-f1-q03
  level: analyze
  vignette: "A 15-year-old’s file contains a well-conducted functional analysis from age 9, which showed that his aggression was maintained by attention at home. He is now referred for aggression at a vocational site."
  stem: "How should the BCBA use the earlier result?"
  options:
    - {text: "As grounds for starting attention-based FCT", whyWrong: "Function can change over six years and across settings."}
    - {text: "As grounds for testing attention alone against a control", whyWrong: "An old result cannot rule out escape at a site full of new demands."}
    - {text: "As the baseline for judging the next treatment", whyWrong: "Rates from test sessions six years ago say nothing about his present level."}
    - {text: "As one hypothesis among several to test", correct: true}
  rationale: "Records inform a current assessment but do not replace it."
- id: bcba-f1-q04
  level: analyze
  vignette: "A discharge note from a previous provider says, “Functional communication training was tried and was ineffective.” It gives no other details. The parents have signed a release for that provider."
  stem: "Which information would best help the BCBA interpret the note?"
  options:
    - {text: "The credentials of the note’s author", whyWrong: "A credential does not show what was done in sessions."}
    - {text: "The client’s diagnostic and cognitive test results", whyWrong: "Test scores cannot explain why this attempt failed."}
    - {text: "The number of hours that were authorized", whyWrong: "Authorized hours say nothing about how the treatment was designed or run."}
    - {text: "The procedure used, with its integrity data", correct: true}
  rationale: "A treatment may fail because it missed the function or was not carried out. The label alone supports no conclusion."
- id: bcba-f1-q05
  level: apply
  stem: "A BCBA wants to know a third grader’s current annual goals and how many minutes of special education and speech therapy she receives. Which record should he request?"
  options:
    - {text: "Individualized family service plan", whyWrong: "That plan covers early intervention, generally before age 3."}
    - {text: "Psychoeducational evaluation", whyWrong: "An evaluation reports test results and recommendations, not the services being delivered."}
    - {text: "Individualized education program", correct: true}
    - {text: "504 plan", whyWrong: "That lists accommodations and does not normally set annual special education goals."}
  rationale: "An IEP states present levels, annual goals and the services that the school must provide."
- id: bcba-f1-q06
  level: apply
  vignette: "A BCBA is preparing a preference assessment for a man who has had a stroke. His daughter suggests pretzels and nuts, his old favorites. The BCBA first reads the conditions listed in his chart."
  stem: "Which entry would most directly contraindicate those items?"
  options:
    - {text: "Dysphagia", correct: true}
    - {text: "Aphasia", whyWrong: "A language impairment affects how he is asked to choose, not what he can safely eat."}
    - {text: "Dysgraphia", whyWrong: "Trouble with writing has no bearing on offering foods."}
    - {text: "Hemianopia", whyWrong: "Loss of half of the visual field affects where the items should be placed."}
  rationale: "Dysphagia is difficulty swallowing, which makes hard, dry foods dangerous. One purpose of record review is to find such risks before assessment begins."
- id: bcba-f1-q07
  level: apply
  stem: "A mother has signed a service agreement and a consent to assessment, neither of which mentions other providers. The BCBA wants to ask an outside neurologist for her son’s report. What does the code call for first?"
  options:
    - {text: "A prior authorization from the insurer", whyWrong: "That approves payment for services and gives no access to another practice’s records."}
    - {text: "A signed release of information", correct: true}
    - {text: "A third-party contract with the neurologist", whyWrong: "Such a contract is for an outside entity that requests and funds services for a client."}
    - {text: "Nothing more, as both providers treat the child", whyWrong: "Privacy law allows some sharing for treatment, but the code expects consent before records are exchanged."}
  rationale: "Consent to services does not cover an exchange with another practice. The analyst gets the guardian’s permission for that exchange before requesting records."
- id: bcba-f1-q08
  level: analyze
  vignette: "A middle school student’s file has 22 office referrals this term. Nineteen came from classes with long reading assignments, and each resulted in his spending the rest of the period in the office. An evaluation places his reading four years below grade level."
  stem: "Which conclusion is justified?"
  options:
    - {text: "Escape from reading is the established function", whyWrong: "Records show a correlation and cannot establish function."}
    - {text: "Escape from reading is worth assessing directly", correct: true}
    - {text: "Attention from office staff maintains the behavior", whyWrong: "That would not explain why referrals cluster in reading-heavy classes."}
    - {text: "A reading disability is the cause of the behavior", whyWrong: "A skill gap may make tasks aversive, but it does not identify the contingency."}
  rationale: "The records converge on a plausible hypothesis, which direct assessment must then test."
- id: bcba-f1-q09
  level: analyze
  vignette: "A residence’s files show that incident reports for one woman tripled in March and stayed high. In the same month, a new policy required reports for verbal outbursts as well as physical ones. Reports for the other residents also rose."
  stem: "What should the BCBA do to learn whether her behavior worsened?"
  options:
    - {text: "Compare her total reports in February with those in April", whyWrong: "The totals were produced under different definitions."}
    - {text: "Ask her physician what changed medically in March", whyWrong: "It is not yet clear that anything about her changed."}
    - {text: "Compare reports of physical incidents alone across the months", correct: true}
    - {text: "Graph her total reports by week instead of by month", whyWrong: "Finer time units do not fix a changed reporting rule."}
  rationale: "The measurement system changed. Only the category that was recorded the same way throughout can be compared."
- id: bcba-f1-q10
  level: apply
  stem: "Which entry in a client’s file is most useful for planning an assessment?"
  options:
    - {text: "“Left the room in 8 of 10 math lessons last month.”", correct: true}
    - {text: "“Displays escape-maintained behavior at a high rate.”", whyWrong: "This asserts a function while naming no behavior, setting or count."}
    - {text: "“Elopes frequently, secondary to autism, level 2.”", whyWrong: "A diagnosis is not a function, and frequently is not a measure."}
    - {text: "“Was dysregulated on 14 occasions this school year.”", whyWrong: "The count looks precise, but what was counted and where are both unknown."}
  rationale: "Recent, observable, quantified information tied to a context deserves the most weight."
- id: bcba-f1-q11
  level: apply
  vignette: "A 5-year-old is referred for “ignoring instructions.” His school file shows a failed hearing screening eight months ago, with a recommendation for follow-up. No follow-up is recorded. His teacher says that he does better when she stands in front of him."
  stem: "What should the BCBA prioritize?"
  options:
    - {text: "A high-probability instruction sequence", whyWrong: "This treats noncompliance before anyone knows whether he hears the instructions."}
    - {text: "A functional analysis with a demand condition", whyWrong: "Results would be misleading if he cannot hear the demands."}
    - {text: "A standardized test of listener skills", whyWrong: "A spoken test would confound hearing with comprehension."}
    - {text: "A referral to an audiologist", correct: true}
  rationale: "An unresolved failed screening offers a medical explanation that needs to be checked first."
- id: bcba-f1-q12
  level: analyze
  vignette: "A school report from May says that Wren uses three-word requests. A clinic report from the same month says that she has no functional speech. Both were written by qualified professionals."
  stem: "How should the BCBA handle the discrepancy?"
  options:
    - {text: "Let a standardized language test decide", whyWrong: "A score from a third setting would not show why she performs differently in these two."}
    - {text: "Watch her requesting at both sites", correct: true}
    - {text: "Use the report that her parents agree with", whyWrong: "Their view is one more indirect account, and both reports may be true."}
    - {text: "Refer her to a physician for skill regression", whyWrong: "Regression is loss over time, and these reports come from the same month."}
  rationale: "Both reports may be accurate for their settings. Direct observation resolves the conflict and may reveal the controlling conditions."
- id: bcba-f1-q13
  level: analyze
  vignette: "A student’s last three IEPs contain the same goal of identifying coins, with the same worksheet-based method. Progress notes show about 30% correct each year. His attendance, hearing and vision are good."
  stem: "What does this history most strongly suggest that the BCBA assess?"
  options:
    - {text: "Whether the skill generalizes to a store", whyWrong: "At 30% correct there is no acquired skill to generalize."}
    - {text: "Whether he can tolerate longer lessons", whyWrong: "Three flat years give no reason to expect more of the same to work."}
    - {text: "Whether he can match identical coins", correct: true}
    - {text: "Whether the skill is lost over the summer", whyWrong: "A maintenance problem would show as gains followed by drops, and he has made no gains."}
  rationale: "A goal repeated without progress signals a problem in the instruction or a missing component skill. Telling coins apart, as in matching, comes before identifying them."
- id: bcba-f1-q14
  level: apply
  vignette: "A father brings his daughter for intake and offers to sign the consent forms. In the file, the BCBA finds a reference to a recent custody order that assigns health care decisions to one parent. It does not say which."
  stem: "What should the BCBA do before assessing?"
  options:
    - {text: "Require a copy of the court’s decision", correct: true}
    - {text: "Have the father attest to his authority in writing", whyWrong: "His word does not settle a doubt that a court document can."}
    - {text: "Confirm that the father is the insurance policyholder", whyWrong: "Paying for coverage does not confer decision-making authority."}
    - {text: "Obtain the child’s assent along with his consent", whyWrong: "Assent cannot make up for a consent that may not be legally his to give."}
  rationale: "Records can show who has authority to consent. When they raise a doubt, the analyst verifies it."
- id: bcba-f1-q15
  level: analyze
  vignette: "A new client is biting himself hard enough to break the skin every day. His physician examined him this week and found no medical cause. Consent for services is signed, but his former provider says that its records will take six weeks."
  stem: "What should the BCBA do?"
  options:
    - {text: "Arrange protection and assess once the records come", whyWrong: "Protection is not treatment, and six weeks is too long to put off finding the function."}
    - {text: "Restart the former plan from the parents’ description", whyWrong: "A recalled plan may be inaccurate and may not match the present function."}
    - {text: "Obtain a medical rule-out before any assessment", whyWrong: "His physician supplied one this week."}
    - {text: "Arrange protection and assess without the records", correct: true}
  rationale: "Record review supports assessment but should not delay protection from ongoing harm."
- id: bcba-f1-q16
  level: apply
  stem: "Staff cancel a woman’s chores whenever she hits herself. Her records show that she does so during chores far more often on days when her health log notes menstrual pain. How is the pain most likely functioning?"
  options:
    - {text: "Motivating operation", correct: true}
    - {text: "Discriminative stimulus", whyWrong: "Staff cancel chores on any day, so the pain signals no change in the availability of escape."}
    - {text: "Unconditioned stimulus", whyWrong: "That would elicit a reflex, whereas this behavior is tied to chores and their removal."}
    - {text: "Unconditioned punisher", whyWrong: "A punisher follows a behavior and weakens it; the pain comes first and the behavior rises."}
  rationale: "Pain appears to make escape from chores more valuable. Lining up the two records yields that hypothesis and a reason for medical referral."
