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
  vignette: "A supervisor worries that correcting the one Black trainee in his group could seem biased. He gives her warm general praise, while the others get detailed corrections. At midyear, her report writing has improved least."
  stem: "What should he do?"
  options:
    - {text: "Give her feedback as specific as the others receive", correct: true}
    - {text: "Adjust her midyear rating to allow for the difference", whyWrong: "A changed score hides the gap and teaches her nothing."}
    - {text: "Move the whole group to general, positive feedback", whyWrong: "This equalizes by taking useful teaching from everyone."}
    - {text: "Offer to find her a writing mentor who shares her background", whyWrong: "A mentor may be welcome but does not relieve him of teaching her."}
  rationale: "Withholding correction withholds instruction. Equitable supervision gives everyone feedback of the same quality."
- id: bcba-i3-q04
  level: apply
  stem: "A supervisor suspects that her opinions of trainees color how she grades their written behavior plans. Which step addresses this most directly?"
  options:
    - {text: "Reading each plan twice and averaging her two grades", whyWrong: "The same impression would influence both readings."}
    - {text: "Scoring the plans against a rubric with names removed", correct: true}
    - {text: "Ranking the plans and assigning grades on a curve", whyWrong: "Ranks are just as open to her opinions of the authors."}
    - {text: "Having trainees explain their plans before she grades", whyWrong: "This adds more personal cues, not fewer."}
  rationale: "Masking authorship and fixing the criteria put the grade under the control of the work."
- id: bcba-i3-q05
  level: apply
  vignette: "A new technician tells her supervisor that she is hard of hearing and misses much of the whispered coaching given during sessions. Her integrity scores are below those of her peers."
  stem: "What should the supervisor do first?"
  options:
    - {text: "Book a sign language interpreter for her sessions", whyWrong: "Many hard-of-hearing people do not sign, so this is a guess."}
    - {text: "Stop live coaching and send a monthly summary", whyWrong: "She would get later and thinner feedback than her peers."}
    - {text: "Ask her which ways of getting feedback would work", correct: true}
    - {text: "Reassign her to clients with simpler programs", whyWrong: "This limits her work instead of removing the barrier."}
  rationale: "Accommodations are worked out with the person, who knows best what gives her access."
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
  vignette: "An agency promotes technicians who complete an advanced workshop. The workshop is open to all, unpaid and held on weeknights across town. Almost none of the staff who have young children or rely on buses have completed it."
  stem: "Which change best promotes equity?"
  options:
    - {text: "Waiving the workshop for parents and bus riders", whyWrong: "They would be promoted without the skills that it teaches."}
    - {text: "Offering the workshop on site during paid hours", correct: true}
    - {text: "Publicizing the workshop earlier and more widely", whyWrong: "Staff know about it; they cannot get to it."}
    - {text: "Raising the pay increase that follows the workshop", whyWrong: "A bigger incentive does not supply child care or transportation."}
  rationale: "A neutral-looking arrangement is blocking access. Removing the barrier keeps the requirement and opens it to everyone."
- id: bcba-i3-q08
  level: analyze
  vignette: "A trainee returns from parental leave with strong evaluations. A demanding case that she had asked for becomes available. Her supervisor, wishing to spare her stress, plans to give it to someone else without mentioning it."
  stem: "What should the supervisor do instead?"
  options:
    - {text: "Promise her the next such case in six months", whyWrong: "This still decides for her on the basis of an assumption about parents."}
    - {text: "Give her the case and quietly reduce its requirements", whyWrong: "Secretly lowering expectations deprives her of the full experience."}
    - {text: "Offer her the case with a frank account of its demands", correct: true}
    - {text: "Ask her coworkers whether she seems ready for it", whyWrong: "Her readiness is documented, and the choice is hers to make."}
  rationale: "Protective assumptions restrict opportunity. A qualified supervisee should get the information and make her own decision."
- id: bcba-i3-q09
  level: apply
  stem: "Which evaluation item is least open to rater bias?"
  options:
    - {text: "Projects confidence and warmth when meeting with caregivers", whyWrong: "What reads as confident or warm varies with the rater’s culture."}
    - {text: "Fits in well with the values of the clinical team", whyWrong: "Judgments of fit tend to reward similarity."}
    - {text: "Shows leadership potential for her level", whyWrong: "Potential is a prediction, not something observed."}
    - {text: "States the agenda in the first five minutes of a meeting", correct: true}
  rationale: "An observable action with a clear criterion leaves little to the rater’s impressions."
- id: bcba-i3-q10
  level: analyze
  vignette: "A supervisor reviews last month’s observation time. Yusra was hired five weeks ago and has integrity scores near 70%. The other three technicians score above 90%, and each received more than the required supervision."
  figure: {type: bar, alt: "Hours observed last month: Yusra 12, Piet 7, Marisol 7, Kenji 7.", xLabel: "Technician", yLabel: "Hours observed", yMax: 14, bars: [{label: "Yusra", value: 12}, {label: "Piet", value: 7}, {label: "Marisol", value: 7}, {label: "Kenji", value: 7}]}
  stem: "How should the supervisor interpret the difference?"
  options:
    - {text: "As favoritism, because one person got more time", whyWrong: "Favoritism rests on something irrelevant, and her scores are relevant."}
    - {text: "As equitable, because it follows a measured need", correct: true}
    - {text: "As excess scrutiny of the newest employee", whyWrong: "Closer support for low integrity protects clients and helps her learn."}
    - {text: "As acceptable only if the others are repaid the hours", whyWrong: "Fairness does not require identical totals when everyone’s needs are met."}
  rationale: "Unequal support is fair when it is based on performance data and nobody else is shortchanged."
- id: bcba-i3-q11
  level: apply
  vignette: "A BCBA goes rock climbing with two of his five trainees. On those trips they discuss cases and job openings, and he has since recommended both for a conference panel. He says that the others are welcome to come climbing."
  stem: "Which change best addresses the inequity?"
  options:
    - {text: "Sending the other three a personal invitation to climb", whyWrong: "Access to mentoring would still depend on sharing his hobby."}
    - {text: "Taking up a different pastime with each other trainee", whyWrong: "This multiplies social relationships with people whom he evaluates."}
    - {text: "Asking the two climbers to pass on what they learn", whyWrong: "Secondhand tips do not equal his attention or his recommendations."}
    - {text: "Moving career guidance into scheduled supervision", correct: true}
  rationale: "Professional benefits should flow through channels that every supervisee can use."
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
  stem: "A trainee complains to the director that cases are assigned unfairly. Her supervisor, feeling hurt, stops inviting her to assessments. What is the supervisor’s conduct called?"
  options:
    - {text: "Retaliation", correct: true}
    - {text: "Proximity bias", whyWrong: "That is an unplanned tilt toward people who are physically nearby."}
    - {text: "Structural barrier", whyWrong: "That is a general rule or arrangement, not an act aimed at one person."}
    - {text: "Progressive discipline", whyWrong: "That is a stated series of steps for a performance problem, and complaining is not one."}
  rationale: "Taking away opportunities because someone raised a concern is retaliation."
- id: bcba-i3-q14
  level: analyze
  vignette: "An audit shows that male and female technicians at a clinic arrive late equally often. Women received written warnings for 60% of late arrivals and men for 15%. Supervisors currently decide case by case whether a warning is deserved."
  stem: "Which action best fits the finding?"
  options:
    - {text: "Adopt one defined threshold for issuing warnings", correct: true}
    - {text: "Offer the women help with scheduling and transportation", whyWrong: "The groups are equally late; what differs is the supervisors’ response."}
    - {text: "Issue extra warnings to men until the totals match", whyWrong: "Balancing totals by group is another form of unequal treatment."}
    - {text: "Remind supervisors to use their discretion fairly", whyWrong: "Unstructured discretion is what produced the gap."}
  rationale: "The same behavior is meeting different consequences. A uniform rule removes the discretion in which bias operates."
- id: bcba-i3-q15
  level: apply
  stem: "A trainee with dyslexia asks for an accommodation in report writing, an essential part of the job. Which is a reasonable accommodation?"
  options:
    - {text: "Assigning her reports to another trainee", whyWrong: "This removes an essential function and the chance to learn it."}
    - {text: "Applying a more lenient accuracy criterion to her", whyWrong: "This lowers the standard on which clients depend."}
    - {text: "Telling the team why her drafts need patience", whyWrong: "This discloses private information and removes no barrier."}
    - {text: "Providing dictation and read-aloud software", correct: true}
  rationale: "An accommodation changes how the work is done while the essential task and its standard remain."
