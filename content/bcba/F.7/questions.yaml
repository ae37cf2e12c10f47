- id: bcba-f7-q01
  level: analyze
  vignette: "Evander, who has no vocal speech, has had the same plan for a year. Integrity has stayed above 95%, and staff and routines are unchanged. Since day 8, his face slapping has occurred in all activities and has woken him at night."
  figure: {type: line, alt: "Slaps per day are between 0 and 3 on days 1 to 7, then between 28 and 36 on days 8 to 12.", xLabel: "Days", yLabel: "Face slaps per day", panels: [{phases: [{label: "FCT", values: [2, 1, 3, 0, 1, 2, 1, 30, 34, 28, 36, 33]}]}]}
  stem: "With protective measures in place, what should the analyst arrange first?"
  options:
    - {text: "A new functional analysis", whyWrong: "Evoking more slapping is premature while untreated pain is a likely cause."}
    - {text: "An examination by a physician", correct: true}
    - {text: "A denser schedule for mands", whyWrong: "That addresses resurgence after thinning, and no schedule has changed."}
    - {text: "A booster training for all of the staff", whyWrong: "Integrity is above 95%, and staff errors would not wake him at night."}
  rationale: "Abrupt onset across all contexts, with sleep disruption and no environmental change, points to a medical variable."
- id: bcba-f7-q02
  level: analyze
  vignette: "A teacher refers Jamila, age 6, for individual services for leaving her seat. The analyst observes her and three classmates chosen at random across five lessons. Jamila’s work is at grade level."
  figure: {type: bar, alt: "Percent of intervals out of seat: Jamila 38, peer 1 41, peer 2 35, peer 3 40.", xLabel: "Student", yLabel: "Percent of intervals out of seat", yMax: 100, bars: [{label: "Jamila", value: 38}, {label: "Peer 1", value: 41}, {label: "Peer 2", value: 35}, {label: "Peer 3", value: 40}]}
  stem: "Which recommendation do the data support?"
  options:
    - {text: "An individualized functional behavior assessment", whyWrong: "That would fit if Jamila stood out from her classmates."}
    - {text: "A pediatric evaluation for hyperactivity", whyWrong: "Behavior that matches the peer level gives no reason to suspect a disorder."}
    - {text: "A token system for Jamila’s in-seat behavior", whyWrong: "This singles out one child for a pattern that the whole room shares."}
    - {text: "Classwide consultation about seat leaving", correct: true}
  rationale: "All four students are out of their seats about equally often, which locates the need in the classroom and not in Jamila."
- id: bcba-f7-q03
  level: apply
  vignette: "Parents seek help for a 4-year-old who eats only purées. During an observed meal, he turns away from solids and the spoon is removed. He also coughs after sips of water, and his voice sounds wet afterward. He has had pneumonia twice."
  stem: "What should come next?"
  options:
    - {text: "Texture fading, beginning with purées", whyWrong: "Advancing textures could be dangerous if he is aspirating."}
    - {text: "A functional analysis of food refusal", whyWrong: "It would involve presenting bites before they are known to be safe."}
    - {text: "Referral to a dietitian for supplements", whyWrong: "Nutrition may matter, but that leaves the airway signs unexamined."}
    - {text: "Referral for a swallowing evaluation", correct: true}
  rationale: "Coughing, a wet voice and repeated pneumonia suggest aspiration. Swallowing safety comes before any feeding intervention, even when escape is evident."
- id: bcba-f7-q04
  level: analyze
  vignette: "Rosalind began hitting her ear during an infection in March. Her physician has since examined her twice, most recently last week, and found her healthy. She still hits her ear, almost entirely when her parents are occupied, and they rush to comfort her."
  stem: "What is the best recommendation?"
  options:
    - {text: "Proceed to assess the behavior’s function", correct: true}
    - {text: "Defer services for a specialist’s opinion", whyWrong: "The medical question has been addressed, and the behavior now tracks a social antecedent."}
    - {text: "Monitor for a few months, untreated", whyWrong: "Self-injury that is being reinforced is unlikely to fade untreated."}
    - {text: "Ask the physician about a trial of pain relief", whyWrong: "Pain would not be confined to times when her parents are busy."}
  rationale: "Behavior that starts with illness can come to be maintained socially. After a medical rule-out, behavioral assessment is indicated."
- id: bcba-f7-q05
  level: analyze
  figure: {type: table, title: "Aggression per minute", alt: "On constipated days: demand 3.1, attention 0.1, play 0. On other days: demand 0.9, attention 0, play 0.", columns: ["Condition", "Constipated days", "Other days"], rows: [["Demand", "3.1", "0.9"], ["Attention", "0.1", "0"], ["Play", "0", "0"]]}
  stem: "An analyst sorts an adult’s functional analysis results using his home’s bowel chart. Which course do the data support?"
  options:
    - {text: "Refer for medical care in place of behavioral services", whyWrong: "Aggression still occurs nearly once a minute in demands on his other days."}
    - {text: "Treat the escape function while referring for medical care", correct: true}
    - {text: "Treat the escape function, as it excludes a medical cause", whyWrong: "The rate more than triples with constipation, so health plays a part."}
    - {text: "Extend the analysis until the results are differentiated", whyWrong: "The demand condition already stands apart on both kinds of day."}
  rationale: "Aggression is escape-maintained throughout, and constipation appears to act as an establishing operation. Both need attention."
- id: bcba-f7-q06
  level: apply
  vignette: "A manager asks an analyst to reduce the rocking of Wendeline, an autistic data clerk. She rocks gently at her own desk. Her output is above average, coworkers have not complained, and she says that it helps her concentrate."
  stem: "What should the analyst conclude?"
  options:
    - {text: "A subtler replacement should be taught", whyWrong: "A replacement presumes that the rocking is a problem for her."}
    - {text: "An occupational therapist should assess her", whyWrong: "There is no impairment for another discipline to address."}
    - {text: "The rocking does not warrant an intervention", correct: true}
    - {text: "The function must be identified before deciding", whyWrong: "Whether behavior needs changing is settled before asking what maintains it."}
  rationale: "The behavior harms nobody, limits nothing and is valued by the person herself."
- id: bcba-f7-q07
  level: apply
  vignette: "A 15-year-old receiving services for homework refusal tells the analyst that he has been thinking about killing himself and has saved up pills. In the past, dramatic complaints have gotten him out of assignments."
  stem: "What should the analyst do?"
  options:
    - {text: "Notify his parents and assess the statement’s function", whyWrong: "Whatever its function, a disclosure with a plan and means cannot wait for a behavioral assessment."}
    - {text: "Have the pills locked up and refer him to a therapist", whyWrong: "Securing the pills helps, but a routine referral leaves his present risk unevaluated."}
    - {text: "Screen his level of risk and write a safety plan with him", whyWrong: "Judging suicide risk takes someone qualified to do so."}
    - {text: "Keep him in sight and call for emergency help", correct: true}
  rationale: "Suicidal thoughts with access to means require immediate action and qualified evaluation, whatever the suspected function."
- id: bcba-f7-q08
  level: apply
  vignette: "A preschool asks about services for Ansel, 3, who cries at drop-off. With no intervention, his crying has averaged 25, 17, 10 and 4 minutes over his first four weeks. Afterward he plays and joins in lessons, and his parents see no problem at home."
  stem: "What is the most appropriate decision?"
  options:
    - {text: "Monitor, with a set point for looking again", correct: true}
    - {text: "Begin a functional behavior assessment", whyWrong: "Finding a function is worthwhile once a behavior needs treatment, and this one is resolving."}
    - {text: "Refer him for an evaluation of separation anxiety", whyWrong: "Brief, fading distress at a new school is ordinary at three."}
    - {text: "Offer a short course of focused parent training", whyWrong: "Even a small service needs an assessed need, and the trend shows none."}
  rationale: "The problem is mild, costs him little and is improving without help. The analyst names the level at which it would be reconsidered."
- id: bcba-f7-q09
  level: analyze
  figure: {type: bar, alt: "Percent of instructions followed: spoken face to face 70, spoken from behind 10, gestured 95, pictured 95.", xLabel: "How the instruction was given", yLabel: "Percent followed", yMax: 100, bars: [{label: "Said, facing", value: 70}, {label: "Said, behind", value: 10}, {label: "Gestured", value: 95}, {label: "Pictured", value: 95}]}
  stem: "A preschooler is referred for noncompliance. The same tasks are presented in four ways, and the pattern holds even for “Come get a cookie.” What should the analyst recommend first?"
  options:
    - {text: "Three-step guided compliance", whyWrong: "She already does the same tasks readily when she can see the cue."}
    - {text: "A new preference assessment", whyWrong: "Weak reinforcers would lower responding in all four formats."}
    - {text: "An audiological evaluation", correct: true}
    - {text: "A high-probability sequence", whyWrong: "Momentum cannot help with instructions that she may not be detecting."}
  rationale: "Responding collapses only when sound is the sole cue, even for a treat. Hearing should be checked before this is treated as noncompliance."
- id: bcba-f7-q10
  level: apply
  stem: "With consent, an analyst writes to a client’s psychiatrist about changes since a dose increase. Which sentence is appropriate?"
  options:
    - {text: "“The data show that the new dose is oversedating him during the daytime.”", whyWrong: "A before-and-after change does not establish cause, and sedation is a medical judgment."}
    - {text: "“Daytime sleep rose from 5 to 70 minutes afterward; could you review?”", correct: true}
    - {text: "“We recommend going back to the earlier dose so that teaching can resume.”", whyWrong: "Recommending a dose is outside the analyst’s scope of practice."}
    - {text: "“Staff feel that he has not been himself lately; please advise us.”", whyWrong: "This withholds the measurements that would help the prescriber most."}
  rationale: "A good referral supplies objective data and a clear request, and leaves medical conclusions to the physician."
- id: bcba-f7-q11
  level: apply
  vignette: "A care home asks for a behavior plan for Mr. Okonkwo, 84, who has mild dementia. Until two days ago he was calm and sociable. He now shouts, pulls at his clothes and drifts between drowsiness and agitation. Staff have been soothing him each time."
  stem: "What should the analyst advise?"
  options:
    - {text: "Collect ABC data, then review in a week", whyWrong: "A week’s delay is unsafe with an acute change in alertness."}
    - {text: "Have a medical provider examine him today", correct: true}
    - {text: "Give attention on a fixed-time schedule", whyWrong: "Staff soothing follows the behavior but would not explain his drowsiness."}
    - {text: "Request a move to the memory care unit", whyWrong: "Dementia does not ordinarily advance this much in two days."}
  rationale: "Sudden change with fluctuating alertness in an older adult may be delirium from a treatable illness."
- id: bcba-f7-q12
  level: analyze
  vignette: "Assessment shows that Ilse, a 9-year-old with autism, is at age level in language, academics and self-care, and has friends. She cannot tolerate dental or medical exams and has missed needed care. Her insurer would authorize 30 hours a week."
  stem: "Which recommendation follows from the data?"
  options:
    - {text: "Comprehensive services at the full authorized level", whyWrong: "Available funding is not evidence of need across domains."}
    - {text: "No services, given her age-level skills", whyWrong: "Missing health care is a significant, treatable problem."}
    - {text: "Thirty hours at first, faded as she progresses", whyWrong: "Even briefly, this displaces school and friends for needs that she does not have."}
    - {text: "Brief weekly sessions targeting exam cooperation", correct: true}
  rationale: "Scope and intensity should match assessed need. One circumscribed problem calls for focused treatment."
- id: bcba-f7-q13
  level: apply
  stem: "Four children are screened. Whose data most clearly establish a need for behavior-analytic services?"
  options:
    - {text: "A 2-year-old who has a two-minute tantrum on most days", whyWrong: "Brief daily tantrums are typical at this age."}
    - {text: "A 4-year-old who wets the bed about two nights every week", whyWrong: "Night wetting is developmentally ordinary at four."}
    - {text: "A 7-year-old who has run into traffic three times this year", correct: true}
    - {text: "A 10-year-old who lines up his model cars each day after school", whyWrong: "A frequent but harmless pastime costs him nothing."}
  rationale: "Need depends on risk and impact, not on frequency. Rare behavior that could be fatal warrants services."
- id: bcba-f7-q14
  level: apply
  vignette: "A student is referred for “tuning out.” The analyst sees a dozen 10-second episodes in which she stops mid-word and her eyelids flutter. They occur in games and lessons alike, and neither touch nor her name interrupts them."
  stem: "Which interpretation should guide the next step?"
  options:
    - {text: "The episodes may have a neurological cause", correct: true}
    - {text: "The episodes are automatically reinforced", whyWrong: "Occurring everywhere fits that, but operant behavior can ordinarily be interrupted."}
    - {text: "The episodes provide brief escape from work", whyWrong: "They are just as likely in the middle of games."}
    - {text: "The episodes reflect weak attending skills", whyWrong: "A skill deficit would not halt her own speech in mid-word."}
  rationale: "Brief, stereotyped lapses that are insensitive to context and cannot be interrupted may be seizures and call for medical referral."
- id: bcba-f7-q15
  level: analyze
  stem: "A teenager’s new jaw hitting is high in all functional analysis conditions and persists when he is alone. The analyst suspects that it dulls a toothache and refers him to a dentist. Which contingency does she suspect?"
  options:
    - {text: "Automatic positive reinforcement", whyWrong: "That would mean that the hitting produces a sensation that he seeks."}
    - {text: "Automatic negative reinforcement", correct: true}
    - {text: "Socially mediated negative reinforcement", whyWrong: "That needs another person to remove something, and he hits when nobody is there."}
    - {text: "Socially mediated positive reinforcement", whyWrong: "Hitting for attention or items would stand out in those conditions and fade when he is alone."}
  rationale: "Behavior that directly lessens pain is automatically and negatively reinforced. Persistence without social consequences therefore does not exclude a medical cause."
- id: bcba-f7-q16
  level: apply
  stem: "At reassessment, a client has met all goals, gains have held for six months of faded sessions, and neither he nor his parents name new concerns. Funding remains. What should the analyst recommend?"
  options:
    - {text: "A maintenance phase through the authorization period", whyWrong: "Maintenance has been shown for six months, and an unused authorization is not a clinical need."}
    - {text: "New goals from the next level of his curriculum", whyWrong: "Unscored curriculum items are not in themselves socially significant."}
    - {text: "A transfer, to ensure continuity of services", whyWrong: "There is no unmet need for a different provider to take on."}
    - {text: "Discharge, with criteria for coming back", correct: true}
  rationale: "Assessment data can show that services are no longer needed, and then they should end in an orderly way."
- id: bcba-f7-q17
  level: apply
  stem: "Which finding from a 5-year-old’s skills reassessment most calls for a medical referral?"
  options:
    - {text: "Words and motor skills that she used daily have disappeared", correct: true}
    - {text: "Labels that she has not practiced since spring have weakened", whyWrong: "Unused skills commonly fade, which is a maintenance problem."}
    - {text: "Requests that she makes at the clinic are absent at home", whyWrong: "The skill is intact and needs generalization programming."}
    - {text: "Dressing steps that she can do occur only after a prompt", whyWrong: "That pattern indicates prompt dependence."}
  rationale: "Losing well-practiced skills across domains has no ready teaching explanation and may signal a neurological condition."
