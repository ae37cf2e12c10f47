- id: bcba-h7-q01
  level: apply
  vignette: "The goal is for Anika to do 90% of her dressing steps independently by session 20. After session 11, her father notes that she is still far from 90% and asks whether the program should change."
  figure: {type: line, alt: "Baseline is 10 percent for three sessions. In eight teaching sessions, independence rises steadily: 15, 20, 30, 35, 40, 45, 55 and 60 percent.", xLabel: "Sessions", yLabel: "Percent of steps independent", yMax: 100, panels: [{phases: [{label: "Baseline", values: [10, 10, 10]}, {label: "Teaching", values: [15, 20, 30, 35, 40, 45, 55, 60], criterion: 90}]}]}
  stem: "What should the analyst recommend?"
  options:
    - {text: "Add a stronger prompt", whyWrong: "Independence is rising every session with the present prompts."}
    - {text: "Lower the goal to 70%", whyWrong: "Her trend reaches 90% with sessions to spare."}
    - {text: "Continue the same teaching", correct: true}
    - {text: "Move on to maintenance", whyWrong: "At 60%, the skill has not been mastered."}
  rationale: "She is gaining about six points a session and needs 30 more with nine sessions left. The trend is on course."
- id: bcba-h7-q02
  level: analyze
  vignette: "Cedric’s goal is to read 80 words per minute by week 20. Tutoring has been delivered as planned for eight weeks. The goal is typical for his grade, and he has no condition that would limit his reading."
  figure: {type: line, alt: "Words per minute over eight weeks: 40, 41, 42, 43, 44, 45, 46 and 47. A goal line is drawn at 80.", xLabel: "Weeks", yLabel: "Correct words per minute", yMax: 100, panels: [{phases: [{label: "Tutoring", values: [40, 41, 42, 43, 44, 45, 46, 47], criterion: 80}]}]}
  stem: "Which decision is best supported?"
  options:
    - {text: "Make the tutoring more intensive", correct: true}
    - {text: "Continue, since the trend is upward", whyWrong: "The direction is right, but the slope leaves him about 20 words short."}
    - {text: "Reset the goal to 60 words", whyWrong: "This fits the goal to a weak intervention before a stronger one has been tried."}
    - {text: "Wait until the data are more stable", whyWrong: "The points already fall on a straight line."}
  rationale: "At one word a week, he will reach about 59 by week 20. Progress that is too slow to meet a reasonable goal calls for a change."
- id: bcba-h7-q03
  level: analyze
  vignette: "A school assigned a costly one-to-one aide to reduce a new student’s outbursts. The principal says that the graph proves the aide’s effect."
  figure: {type: line, alt: "Outbursts fall from 20 to 12 over five baseline days, by two a day. With the aide they continue from 10 to 2 over five days, by two a day.", xLabel: "Days", yLabel: "Outbursts per day", panels: [{phases: [{label: "Baseline", values: [20, 18, 16, 14, 12]}, {label: "Aide", values: [10, 8, 6, 4, 2]}]}]}
  stem: "What should the analyst conclude?"
  options:
    - {text: "The lack of overlap confirms an effect", whyWrong: "A continuing trend produces no overlap even when an intervention does nothing."}
    - {text: "The lower mean level confirms an effect", whyWrong: "Means mislead when the data were already heading down."}
    - {text: "The aide has slowed the student’s progress", whyWrong: "The slope is the same in both phases."}
    - {text: "The baseline trend could explain the decline", correct: true}
  rationale: "The treatment data fall exactly where the baseline trend predicts. The graph does not show that the aide is responsible or needed."
- id: bcba-h7-q04
  level: analyze
  vignette: "Marisela runs into the street during walks. A treatment has been run with high integrity for eight weeks, and the funder asks whether it can now be faded."
  figure: {type: line, alt: "Street entries are about 10 a week in baseline. In treatment they drop to 6 and 4, then stay at 3 for six weeks.", xLabel: "Weeks", yLabel: "Street entries per week", panels: [{phases: [{label: "Baseline", values: [10, 11, 9]}, {label: "Treatment", values: [6, 4, 3, 3, 3, 3, 3, 3]}]}]}
  stem: "What should the analyst recommend?"
  options:
    - {text: "Begin fading, given the 70% reduction", whyWrong: "A large percentage change still leaves three chances a week of being struck."}
    - {text: "Hold steady until the trend reaches zero", whyWrong: "The data have been flat for six weeks and are not heading to zero."}
    - {text: "Add components to strengthen the treatment", correct: true}
    - {text: "Return to baseline to confirm the effect", whyWrong: "Withdrawing treatment for a life-threatening behavior is an unjustified risk."}
  rationale: "The effect is clear but not clinically sufficient. A plateau at a dangerous level requires modification."
- id: bcba-h7-q05
  level: analyze
  vignette: "Fitzgerald’s accuracy on a mastered-level sorting task swings widely. The same technician runs every session with high integrity, and observer agreement is high. He alternates irregularly between two households."
  figure: {type: line, alt: "Percent correct over twelve sessions: 90, 95, 35, 90, 30, 40, 95, 90, 35, 95, 30 and 90.", xLabel: "Sessions", yLabel: "Percent correct", yMax: 100, panels: [{phases: [{label: "Teaching", values: [90, 95, 35, 90, 30, 40, 95, 90, 35, 95, 30, 90]}]}]}
  stem: "What is the best next step?"
  options:
    - {text: "Probe for a missing prerequisite", whyWrong: "Seven sessions at 90% or above show that he has the prerequisites."}
    - {text: "Search for an extraneous variable", correct: true}
    - {text: "Retrain to correct observer drift", whyWrong: "Agreement is high, and drift is a gradual shift that would not jump between two levels."}
    - {text: "Return to errorless teaching", whyWrong: "He needs no prompts on most days, and the cause of the others would stay unknown."}
  rationale: "Data that jump between two levels suggest an uncontrolled variable, such as sleep or meals. Identify it before changing the teaching."
- id: bcba-h7-q06
  level: apply
  vignette: "A team’s rule is to change instruction as soon as three consecutive weekly scores fall below the aim line. The table shows a learner’s scores beside the aim line’s values."
  figure: {type: table, title: "Weekly probes", alt: "Aim and score by week: week 1, 10 and 11; week 2, 14 and 12; week 3, 18 and 16; week 4, 22 and 23; week 5, 26 and 24; week 6, 30 and 27; week 7, 34 and 29; week 8, 38 and 30.", columns: ["Week", "Aim", "Score"], rows: [["1", "10", "11"], ["2", "14", "12"], ["3", "18", "16"], ["4", "22", "23"], ["5", "26", "24"], ["6", "30", "27"], ["7", "34", "29"], ["8", "38", "30"]]}
  stem: "When was the rule first met?"
  options:
    - {text: "Week 3", whyWrong: "Just two scores had fallen below the line by then."}
    - {text: "Week 7", correct: true}
    - {text: "Week 5", whyWrong: "This is the third low score overall, but week 4 broke the run."}
    - {text: "Week 8", whyWrong: "This is the fourth low score in a row, a week after the rule was met."}
  rationale: "Weeks 5, 6 and 7 are the first three consecutive scores under the aim line. Scores can rise every week and still trigger the rule."
- id: bcba-h7-q07
  level: apply
  vignette: "The mastery criterion for Yannick’s coin-counting program is 90% or better in three consecutive sessions. All teaching so far has been at one table with one instructor."
  figure: {type: line, alt: "Percent correct over ten sessions: 30, 50, 65, 80, 90, 95, 100, 100, 100 and 100. A criterion line is drawn at 90.", xLabel: "Sessions", yLabel: "Percent correct", yMax: 100, panels: [{phases: [{label: "Teaching", values: [30, 50, 65, 80, 90, 95, 100, 100, 100, 100], criterion: 90}]}]}
  stem: "What should happen next?"
  options:
    - {text: "Probe the skill in a store", correct: true}
    - {text: "Run three more sessions to confirm", whyWrong: "He met the criterion at session 7 and has confirmed it three times since."}
    - {text: "Close the goal and stop measuring", whyWrong: "Nothing is yet known about other settings or about maintenance."}
    - {text: "Raise the criterion to 100%", whyWrong: "He already meets that, and it would add nothing about real use."}
  rationale: "Once mastery is reached, teaching time should shift to generalization and maintenance."
- id: bcba-h7-q08
  level: analyze
  vignette: "An analyst alternates two treatments for Ondine’s hand mouthing, which occurred in about 70% of intervals in baseline. Both are acceptable to Ondine and her family, and both were run accurately."
  figure: {type: line, alt: "With DRO, mouthing is 62, 58, 60, 57 and 60 percent of intervals. With free access to competing items, it is 30, 18, 10, 8 and 5 percent.", xLabel: "Sessions", yLabel: "Percent of intervals", yMax: 100, panels: [{phases: [{label: "Comparison", series: {"DRO": [62, null, null, 58, 60, null, 57, null, null, 60], "Items": [null, 30, 18, null, null, 10, null, 8, 5, null]}}]}]}
  stem: "Which decision do the data support?"
  options:
    - {text: "Adopt the DRO with a longer interval", whyWrong: "The DRO path is the higher one, and a leaner schedule is unlikely to improve it."}
    - {text: "Combine the two into one package", whyWrong: "One treatment alone has reached 5%, so the added effort is not justified."}
    - {text: "Extend the comparison for ten sessions", whyWrong: "The paths are far apart with no overlap, so more sessions would just delay treatment."}
    - {text: "Adopt the competing items by themselves", correct: true}
  rationale: "The paths separate clearly, and the lower one represents the better outcome for a reduction target."
- id: bcba-h7-q09
  level: analyze
  stem: "A client’s outbursts fell from 12 per session to 6 when a new plan began. In the same week, sessions were shortened from four hours to two. What do these data show?"
  options:
    - {text: "The rate has been halved", whyWrong: "The count was halved, but so was the time in which to count."}
    - {text: "The rate has doubled", whyWrong: "That would require 12 outbursts in the shorter session."}
    - {text: "The rate has stayed the same", correct: true}
    - {text: "The rates cannot be compared", whyWrong: "Both counts and both durations are known, so each converts to a rate."}
  rationale: "Twelve in four hours and six in two hours are both three per hour. There is no evidence yet of an effect."
- id: bcba-h7-q10
  level: apply
  vignette: "Leander’s aggression has been at zero or one episode a day for six weeks, with high integrity throughout. On Tuesday he had nine episodes and was found to have an ear infection. After it was treated, he had none on Thursday or Friday."
  stem: "What should the analyst do with the behavior plan?"
  options:
    - {text: "Add a component for pain-related aggression", whyWrong: "One resolved episode of illness is too little to justify a new treatment component."}
    - {text: "Annotate the graph and run it as written", correct: true}
    - {text: "Step back to a denser schedule for a week", whyWrong: "He has already recovered on the current schedule."}
    - {text: "Draw a phase line and take a new baseline", whyWrong: "One explained spike does not cast doubt on six weeks of success."}
  rationale: "A single outlier with a known, resolved cause is annotated on the graph. Decisions rest on the pattern."
- id: bcba-h7-q11
  level: analyze
  vignette: "A token system for Ruairi began on the same day that his physician started a new medication. His disruption, which is not dangerous, dropped by 80% that week and has stayed low on a steady dose. His teacher finds the tokens burdensome and asks whether they are needed."
  stem: "How can the analyst best answer her?"
  options:
    - {text: "Withdraw the tokens for a few days", correct: true}
    - {text: "Have the parents skip a few doses", whyWrong: "Changing medication is the prescriber’s decision and is outside the analyst’s role."}
    - {text: "Compare the means before and after", whyWrong: "Both treatments began together, so that comparison cannot separate them."}
    - {text: "Collect another month of the same data", whyWrong: "The two treatments would remain confounded however long they ran."}
  rationale: "With medication held constant, removing and if necessary restoring the tokens shows what they contribute."
- id: bcba-h7-q12
  level: analyze
  vignette: "A plan aims to have Philomena complete her self-care tasks and ask for breaks in place of hitting. Staff report that it is a complete success. The analyst reviews daily averages."
  figure: {type: table, title: "Daily averages", alt: "From baseline to now, hits went from 14 to 0, tasks presented from 20 to 1, tasks completed from 5 to 1, and break requests stayed at 0.", columns: ["Measure", "Baseline", "Now"], rows: [["Hits", "14", "0"], ["Tasks presented", "20", "1"], ["Tasks completed", "5", "1"], ["Break requests", "0", "0"]]}
  stem: "What most likely accounts for the drop in hitting?"
  options:
    - {text: "The replacement response has become more efficient", whyWrong: "She has made no break requests."}
    - {text: "Task completion is being differentially reinforced", whyWrong: "She completes fewer tasks than she did in baseline."}
    - {text: "The establishing operation is seldom present", correct: true}
    - {text: "Hitting has undergone escape extinction", whyWrong: "Extinction requires that demands continue, and they have almost vanished."}
  rationale: "Staff have nearly stopped presenting tasks, so there is little to escape and no skill has been gained. Effectiveness is judged on all of a plan’s goals."
- id: bcba-h7-q13
  level: apply
  stem: "A low-risk teaching program has stalled despite good integrity. The team suggests a new prompt, a new reinforcer and shorter sessions, and wants to learn what helps. How should the analyst proceed?"
  options:
    - {text: "Start a new phase with the three as a package", whyWrong: "Any improvement could not be traced to a particular change."}
    - {text: "Give each technician one change and compare their data", whyWrong: "Each change would be confounded with the person who ran it."}
    - {text: "Add one change per session, marking each on the graph", whyWrong: "A single session per change is too little to reveal a trend."}
    - {text: "Run the likeliest of the suggestions by itself for a few weeks", correct: true}
  rationale: "When there is no urgency, changing one variable and watching several sessions shows whether that change matters."
- id: bcba-h7-q14
  level: apply
  vignette: "Gulliver’s plan includes a picture schedule, break requests, praise and a time-out. His aggression has been below the goal level for four months across settings. The team agrees to begin simplifying the plan."
  stem: "Which component should be withdrawn first?"
  options:
    - {text: "The break requests", whyWrong: "These are his replacement for aggression and should remain for good."}
    - {text: "The time-out", correct: true}
    - {text: "The picture schedule", whyWrong: "It is an unintrusive support that costs him nothing to keep."}
    - {text: "The contingent praise", whyWrong: "Praise is a natural consequence that will help the gains last."}
  rationale: "When goals are met, the most restrictive component is removed first while the data are monitored."
- id: bcba-h7-q15
  level: analyze
  vignette: "After 15 sessions of matching printed words to pictures, Isaura remains at chance. Two prompting methods have been run accurately, and she works eagerly for the reinforcers in other programs. A probe shows that she cannot match identical printed words."
  stem: "Which modification is best supported?"
  options:
    - {text: "Try a third method of prompting", whyWrong: "Any prompt would have to transfer to stimuli that she does not yet discriminate."}
    - {text: "Double the number of trials per session", whyWrong: "Fifteen flat sessions give no sign that more of the same will work."}
    - {text: "Teach her to tell printed words apart", correct: true}
    - {text: "Run a new preference assessment", whyWrong: "The reinforcers are effective in her other programs."}
  rationale: "No progress from the outset, with integrity and motivation intact, suggests a missing prerequisite. The probe identifies it."
- id: bcba-h7-q16
  level: analyze
  vignette: "For a year, attention-based treatment kept Matteus’s yelling near zero. Since he began a demanding job, yelling has climbed for five weeks, almost entirely during tasks, and he is often sent to sit down. The plan is run accurately and he is in good health."
  stem: "What should the analyst do next?"
  options:
    - {text: "Bring the old treatment cues to the job", whyWrong: "That targets renewal, which fades under an intact plan, and this has grown for five weeks."}
    - {text: "Teach him to recruit his job coach’s praise", whyWrong: "This assumes the old function, although yelling now occurs with tasks and ends them."}
    - {text: "Run a component analysis", whyWrong: "That would show which parts of an attention-based plan matter, when the reinforcer itself seems to have changed."}
    - {text: "Repeat the functional assessment of yelling", correct: true}
  rationale: "A new pattern of antecedents and consequences suggests that yelling has acquired an escape function. The plan should be modified after reassessment."
