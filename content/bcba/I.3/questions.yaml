- id: bcba-i3-q01
  level: apply
  vignette: "Two trainees must reach 90% on a caregiver training checklist. One led workshops in a previous career and passes at once. The other has never spoken in front of adults and scores 70%."
  stem: "Which response is equitable?"
  options:
    - {text: "Pass the second trainee at 80%, in view of her starting point", whyWrong: "A lower bar sends her to families with less skill."}
    - {text: "Give the second trainee more rehearsal toward the same criterion", correct: true}
    - {text: "Give both trainees the same added practice and retest them", whyWrong: "Identical treatment spends time on someone who has no need of it."}
    - {text: "Let the second trainee specialize in assessment and reports", whyWrong: "Steering her away denies her a core competency."}
  rationale: "Equity varies the support and keeps the standard."
- id: bcba-i3-q02
  level: analyze
  vignette: "A BCBA works at a clinic and offers assessments to whichever trainee is around when one comes up. All four of her trainees started together and have asked for assessment experience. She reviews her records."
  figure: {type: table, alt: "Anouk, clinic, skill score 88%, led 7 assessments. Bashir, clinic, 82%, led 6. Citlali, homes, 91%, led 1. Dov, homes, 86%, led 0.", title: "Six months of fieldwork", columns: ["Trainee", "Site", "Skill score", "Led"], rows: [["Anouk", "Clinic", "88%", "7"], ["Bashir", "Clinic", "82%", "6"], ["Citlali", "Homes", "91%", "1"], ["Dov", "Homes", "86%", "0"]]}
  stem: "Which change do the data on assessments led best support?"
  options:
    - {text: "Giving each assessment to the top scorer", whyWrong: "This would hand everything to Citlali and leave three trainees without practice."}
    - {text: "Coaching Citlali and Dov to be more assertive", whyWrong: "They have already asked; they are simply not in the building."}
    - {text: "Adding skills training for the home-based trainees", whyWrong: "Their scores are as high as those of the clinic trainees."}
    - {text: "Scheduling assessments ahead on a rotation", correct: true}
  rationale: "Opportunities track location, not skill or interest. A planned rotation removes the advantage of being nearby."
- id: bcba-i3-q03
  level: analyze
  vignette: "A supervisor’s four trainees began with similar report-writing scores, and each gets the same meeting time and praise. At midyear, the one Black trainee has improved least. His records show that he marks about one in five of her errors and nearly all of the others’ errors."
  stem: "What should he do?"
  options:
    - {text: "Correct more of her mistakes", correct: true}
    - {text: "Give her more meeting time than the others", whyWrong: "Time is not what she has been denied, and more of it would carry the same thin feedback."}
    - {text: "Praise the strengths of her writing more often", whyWrong: "She already gets equal praise, which cannot tell her what to fix."}
    - {text: "Offer her a mentor who shares her background", whyWrong: "A mentor may be welcome but does not relieve him of teaching her."}
  rationale: "Withholding correction withholds instruction. Equitable supervision gives everyone feedback of the same quality."
- id: bcba-i3-q04
  level: apply
  stem: "Two supervisors watch the same caregiver meeting and give the trainee a 2 and a 5 for “professionalism.” Which tool would best make such evaluations fair?"
  options:
    - {text: "Performance Diagnostic Checklist–Human Services", whyWrong: "That finds the cause of a performance problem once the problem has been defined."}
    - {text: "Behaviorally anchored rating scale", correct: true}
    - {text: "Performance scorecard", whyWrong: "Combining several measures on one page would carry the undefined item along with them."}
    - {text: "Priority ranking matrix", whyWrong: "That helps a team to order possible goals, not to judge a performance."}
  rationale: "The raters saw the same behavior and applied different private standards. Describing what each score looks like leaves less room for impressions."
- id: bcba-i3-q05
  level: apply
  vignette: "A new technician who is hard of hearing missed most of two months of whispered coaching. She scores 72% on a competency check that requires 90%. She and her supervisor have just agreed to use typed cues instead."
  stem: "How should the supervisor handle the competency check?"
  options:
    - {text: "Agree with her on an individualized passing score", whyWrong: "An accommodation changes how she is taught, not the standard that clients depend on."}
    - {text: "Score just the steps on which she heard the coaching", whyWrong: "She would pass without showing the rest of the procedure."}
    - {text: "Require 90% on a retest after further coaching", correct: true}
    - {text: "Record the 72% as final, as for any other new hire", whyWrong: "Identical treatment ignores that she has not yet had the teaching that others got."}
  rationale: "Equity restores her access to instruction and then holds her to the same criterion as everyone else."
- id: bcba-i3-q06
  level: analyze
  vignette: "A trainee who speaks English with a strong accent is rated low on “professional communication.” In teach-back checks, the parents she trains describe procedures as accurately as anyone else’s, and they rate her highly."
  stem: "What is the best response by the supervising BCBA?"
  options:
    - {text: "Redefine the item in terms of listener understanding", correct: true}
    - {text: "Offer her accent coaching at the agency’s expense", whyWrong: "Her listeners already understand her, so there is no deficit to treat."}
    - {text: "Exempt her from that item on future evaluations", whyWrong: "Communication matters, and an exemption leaves the flawed item in use."}
    - {text: "Match her with families who share her first language", whyWrong: "This narrows her experience in response to a rater’s error."}
  rationale: "The rating reflects a feature unrelated to job outcomes. Criteria should measure what the work requires."
- id: bcba-i3-q07
  level: apply
  vignette: "An agency promotes technicians who complete an advanced, hands-on workshop. The workshop is open to all, unpaid and held on weeknights across town. Almost none of the staff who have young children or rely on buses have completed it."
  stem: "Which change best promotes equity?"
  options:
    - {text: "Crediting years of service for those who cannot come", whyWrong: "They would be promoted without the skills that it teaches."}
    - {text: "Holding it at the clinic within the regular shift", correct: true}
    - {text: "Reserving places in it for parents and bus riders", whyWrong: "Seats are not scarce; these staff cannot get there."}
    - {text: "Offering those staff a self-paced reading version", whyWrong: "Reading gives them poorer training than their coworkers get."}
  rationale: "A neutral-looking arrangement is blocking access. Removing the barrier keeps the requirement and opens it to everyone."
- id: bcba-i3-q08
  level: analyze
  vignette: "A trainee with strong evaluations returns from parental leave. In her first week back, a demanding case that she had asked for becomes available. Her supervisor remembers how tiring his own first months as a parent were."
  stem: "Which action is most equitable?"
  options:
    - {text: "Reserve a similar case for when she has settled in", whyWrong: "This decides for her on the basis of an assumption about parents."}
    - {text: "Give her the case with a partner for the hard parts", whyWrong: "Help that she did not request takes away the experience that she wanted."}
    - {text: "Offer her the case on the usual terms", correct: true}
    - {text: "Ask about her child care before assigning the case", whyWrong: "This sets her a test that other trainees do not face."}
  rationale: "Protective assumptions restrict opportunity. A qualified supervisee should get the same offer as anyone else and make her own decision."
- id: bcba-i3-q09
  level: apply
  stem: "Which evaluation item is least open to rater bias?"
  options:
    - {text: "Shows warmth toward caregivers in at least 4 of 5 meetings", whyWrong: "The count is exact, but what passes for warmth varies with the rater and the culture."}
    - {text: "Averages 4 out of 5 for team fit across three raters", whyWrong: "Averaging does not remove a preference for similar people that the raters share."}
    - {text: "Responds professionally to 90% of corrections", whyWrong: "A percentage cannot mend “professionally,” which each rater defines differently."}
    - {text: "Tells caregivers at the start what a meeting will cover", correct: true}
  rationale: "An action that anyone could see or hear leaves little to impressions. Attaching a number to a judgment does not make it objective."
- id: bcba-i3-q10
  level: analyze
  vignette: "A supervisor reviews last month’s observation time. Yusra was hired five weeks ago and has integrity scores near 70%. The other three technicians score above 90%, and each received more than the required supervision."
  figure: {type: bar, alt: "Hours observed last month: Yusra 12, Piet 7, Marisol 7, Kenji 7.", xLabel: "Technician", yLabel: "Hours observed", yMax: 14, bars: [{label: "Yusra", value: 12}, {label: "Piet", value: 7}, {label: "Marisol", value: 7}, {label: "Kenji", value: 7}]}
  stem: "How should the supervisor interpret the difference?"
  options:
    - {text: "As inequitable, showing affinity bias", whyWrong: "That would be favoring someone who resembles the supervisor, and the extra time follows her scores."}
    - {text: "As equitable, though unequal", correct: true}
    - {text: "As inequitable, showing excess scrutiny", whyWrong: "Closer support for low integrity protects clients and helps her learn."}
    - {text: "As equitable, once the hours even out", whyWrong: "Fairness does not require identical totals when everyone’s needs are met."}
  rationale: "Unequal support is fair when it is based on performance data and nobody else is shortchanged."
- id: bcba-i3-q11
  level: apply
  vignette: "A BCBA gives all five of his trainees the same meeting time, casework and career advice. He has also introduced two of them to employers and put their names forward for a conference panel. The five have similar skills and ambitions."
  stem: "What is he distributing unequally?"
  options:
    - {text: "Mentorship", whyWrong: "Guidance about their growth and careers is reaching all five."}
    - {text: "Delegation", whyWrong: "That is the assignment of tasks, and their casework is the same."}
    - {text: "Consultation", whyWrong: "That is expert advice on a defined problem, which none of them has been refused."}
    - {text: "Sponsorship", correct: true}
  rationale: "Introductions and nominations spend a supervisor’s influence on someone’s behalf. They shape careers and belong in an audit of who gets what."
- id: bcba-i3-q12
  level: analyze
  vignette: "A technician reports that a client’s grandfather repeatedly mocks her religion during home sessions. She likes the case, needs the hours and wants to stay on it."
  stem: "What should her supervisor do first?"
  options:
    - {text: "Move her to a different client for her protection", whyWrong: "Removal against her wishes makes her bear the cost of reporting."}
    - {text: "Coach her to withhold attention from the remarks", whyWrong: "This makes harassment her problem to treat."}
    - {text: "Address the conduct with the family", correct: true}
    - {text: "Have her record the remarks for another month", whyWrong: "Her report is enough to act on, and waiting prolongs the harm."}
  rationale: "Supervisors are responsible for a workplace free of harassment, and the remedy should not penalize the person who reported it."
- id: bcba-i3-q13
  level: apply
  stem: "A trainee complains to the director that her supervisor assigns cases unfairly. Which later action by the supervisor is most clearly retaliation?"
  options:
    - {text: "Leaving her out of assessments until feelings have cooled", correct: true}
    - {text: "Giving her a failing score that a second rater confirms", whyWrong: "An independent rater shows that the score follows from her work."}
    - {text: "Refusing to sign for hours that miss a term of the contract", whyWrong: "The condition was set beforehand and would apply to any trainee."}
    - {text: "Holding her to an improvement plan that began last term", whyWrong: "The plan came before the complaint and so cannot be a response to it."}
  rationale: "Taking away opportunities because someone raised a concern is retaliation, however gently it is explained. Unwelcome actions that rest on performance are not."
- id: bcba-i3-q14
  level: analyze
  vignette: "An audit shows that male and female technicians at a clinic arrive late equally often. Women received written warnings for 60% of late arrivals and men for 15%. Supervisors currently decide case by case whether a warning is deserved."
  stem: "Which action best fits the finding?"
  options:
    - {text: "Make a warning automatic at a set number of late arrivals", correct: true}
    - {text: "Require a workshop on implicit bias for the supervisors", whyWrong: "Awareness changes little while warnings remain a case-by-case choice."}
    - {text: "Offer flexible start times to staff who have family duties", whyWrong: "The groups are equally late; what differs is the supervisors’ response."}
    - {text: "Have a woman decide on the warnings for female staff", whyWrong: "This keeps the discretion and adds a separate process for one group."}
  rationale: "The same behavior is meeting different consequences. A uniform rule removes the discretion in which bias operates."
- id: bcba-i3-q15
  level: apply
  stem: "A trainee with dyslexia asks that her report writing be permanently given to someone else. Which question chiefly decides whether that would be a reasonable accommodation?"
  options:
    - {text: "Has a clinician recommended this arrangement?", whyWrong: "A clinician can document her need but cannot remove a central part of the job."}
    - {text: "Is this the form of support that she prefers?", whyWrong: "Her preference guides the choice among options that keep the job’s essential functions."}
    - {text: "Have other trainees been granted the same thing?", whyWrong: "Accommodations are worked out individually and do not depend on what others received."}
    - {text: "Is writing reports a core duty of her position?", correct: true}
  rationale: "An accommodation changes how an essential function is done, as dictation software would. It does not remove the function."
