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
    - {text: "A functional analysis with an alone condition", whyWrong: "Evoking self-injury is not justified while a likely painful cause is unchecked."}
    - {text: "Two weeks of ABC recording at home", whyWrong: "Data can be gathered meanwhile, but they should not delay care for possible pain."}
    - {text: "An examination by her pediatrician", correct: true}
    - {text: "An assessment of competing sensory items", whyWrong: "This assumes automatic reinforcement before illness has been ruled out."}
  rationale: "Sudden onset, a specific site, night waking and her history all point to a possible medical cause."
- id: bcba-f1-q03
  level: analyze
  vignette: "A 15-year-old’s file contains a well-conducted functional analysis from age 9, which showed that his aggression was maintained by attention at home. He is now referred for aggression at a vocational site."
  stem: "How should the BCBA use the earlier result?"
  options:
    - {text: "As the basis for an attention-based treatment", whyWrong: "Function can change over six years and across settings."}
    - {text: "As grounds for omitting an escape condition", whyWrong: "An old result cannot rule out a function at a site full of new demands."}
    - {text: "As outdated material to leave out of the assessment", whyWrong: "History still suggests what to look for."}
    - {text: "As a hypothesis to test in the new setting", correct: true}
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
  vignette: "While preparing a preference assessment for a man who has had a stroke, a BCBA reads in his chart that he has dysphagia and is limited to pureed food. His daughter has suggested pretzels and nuts, his old favorites."
  stem: "How should the record affect the assessment?"
  options:
    - {text: "Any foods offered should fit his prescribed diet", correct: true}
    - {text: "The favorites should be offered in very small pieces", whyWrong: "Small hard pieces still violate a pureed diet."}
    - {text: "The favorites may be used with his daughter’s consent", whyWrong: "A relative’s consent does not remove the risk of choking."}
    - {text: "The assessment should wait until his swallowing recovers", whyWrong: "Safe foods and activities can be assessed now."}
  rationale: "One purpose of record review is to find contraindications before assessment begins."
- id: bcba-f1-q07
  level: apply
  stem: "At intake, a mother mentions that a neurologist at another practice evaluated her son last year. The BCBA would like to get the report from that office. What is needed first?"
  options:
    - {text: "A referral from the pediatrician", whyWrong: "A referral arranges care; it does not permit the release of records."}
    - {text: "The mother’s written authorization", correct: true}
    - {text: "Approval from the child’s insurer", whyWrong: "The funder has no say over access to this report."}
    - {text: "A signed agreement for behavioral services", whyWrong: "A service agreement does not authorize an exchange with an outside provider."}
  rationale: "The analyst obtains the guardian’s permission before seeking records from another provider."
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
    - {text: "“Is manipulative and seeks control over adults.”", whyWrong: "This is an inference that names no behavior."}
    - {text: "“Elopes frequently as a result of his autism.”", whyWrong: "A diagnosis is not a function, and frequently is not a measure."}
    - {text: "“Has had a long history of serious noncompliance.”", whyWrong: "This gives no definition, setting or amount."}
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
    - {text: "Rely on the school, which has spent more time with her", whyWrong: "More contact does not make the other observation wrong."}
    - {text: "Observe her communication in more than one setting", correct: true}
    - {text: "Rely on the clinic, to avoid setting goals too high", whyWrong: "Starting too low could waste time and ignore real skills."}
    - {text: "Set the baseline midway, at one- to two-word requests", whyWrong: "An average describes performance that nobody saw."}
  rationale: "Both reports may be accurate for their settings. Direct observation resolves the conflict and may reveal the controlling conditions."
- id: bcba-f1-q13
  level: analyze
  vignette: "A student’s last three IEPs contain the same goal of identifying coins, with the same worksheet-based method. Progress notes show about 30% correct each year. His attendance, hearing and vision are good."
  stem: "What does this history most strongly suggest that the BCBA assess?"
  options:
    - {text: "Whether he has reached the limit of his ability", whyWrong: "Failure under one unchanged method does not show an inability to learn."}
    - {text: "Whether more daily time on the worksheets is feasible", whyWrong: "Three flat years give no reason to expect more of the same to work."}
    - {text: "His prerequisite skills and how the lessons are taught", correct: true}
    - {text: "His eligibility for a different diagnostic category", whyWrong: "A new label would not show what to change in teaching."}
  rationale: "A goal repeated without progress signals a problem in the instruction or a missing component skill."
- id: bcba-f1-q14
  level: apply
  vignette: "A father brings his daughter for intake and offers to sign the consent forms. In the file, the BCBA finds a reference to a recent custody order that assigns health care decisions to one parent. It does not say which."
  stem: "What should the BCBA do before assessing?"
  options:
    - {text: "Obtain a copy of the order", correct: true}
    - {text: "Accept the signature of the parent who is present", whyWrong: "The file gives specific reason to doubt that either parent can sign."}
    - {text: "Get consent from whichever parent holds the insurance", whyWrong: "Paying for coverage does not confer decision-making authority."}
    - {text: "Proceed on the strength of the child’s assent", whyWrong: "Assent does not substitute for legal consent."}
  rationale: "Records can show who has authority to consent. When they raise a doubt, the analyst verifies it."
- id: bcba-f1-q15
  level: analyze
  vignette: "A new client is biting himself hard enough to break the skin every day. His physician examined him this week and found no medical cause. Consent for services is signed, but his former provider says that its records will take six weeks."
  stem: "What should the BCBA do?"
  options:
    - {text: "Wait for the records so as not to repeat failed treatments", whyWrong: "Six weeks of daily injury is too high a price for that information."}
    - {text: "Restart the former plan as the parents remember it", whyWrong: "A recalled plan may be inaccurate and may not match the present function."}
    - {text: "Cancel the request and rely on her own assessment", whyWrong: "The records may still be useful when they arrive."}
    - {text: "Begin assessing now, with safety measures in place", correct: true}
  rationale: "Record review supports assessment but should not delay protection from ongoing harm."
- id: bcba-f1-q16
  level: apply
  stem: "A woman’s records show that her self-injury rises for about four days roughly once a month, across settings and staff. Which additional record is most useful to compare with these data?"
  options:
    - {text: "Her health log, including menstrual dates", correct: true}
    - {text: "Her most recent adaptive behavior scores", whyWrong: "A one-time score cannot explain a recurring cycle."}
    - {text: "Her residence’s weekly activity schedule", whyWrong: "A weekly routine would produce a weekly pattern."}
    - {text: "Her original diagnostic evaluation report", whyWrong: "A diagnosis is constant and does not vary by the month."}
  rationale: "A monthly cycle that is independent of setting suggests a biological variable, which should be documented and referred for medical review."
