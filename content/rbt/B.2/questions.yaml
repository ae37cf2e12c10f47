- id: rbt-b2-q01
  level: apply
  vignette: "A supervisor hands a technician an ordered list of early math skills taken from the program that Zephyr will be taught from. The technician tests each one. The first skills that he misses will become his targets."
  stem: "What kind of assessment is this?"
  options:
    - {text: "Developmental assessment", whyWrong: "That would compare Zephyr with what is typical for his age."}
    - {text: "Functional behavior assessment", whyWrong: "That looks for the reasons a challenging behavior occurs."}
    - {text: "Preference assessment", whyWrong: "That would identify items and activities that he likes."}
    - {text: "Curriculum-based assessment", correct: true}
  rationale: "The items come from the teaching sequence itself, and the results show where in it to begin."

- id: rbt-b2-q02
  level: apply
  vignette: "A technician helps as a clinician checks whether Amara, who is 30 months old, stacks blocks, combines words and walks up stairs. The results will be compared with what most children do at that age."
  stem: "What kind of assessment is this?"
  options:
    - {text: "Curriculum-based assessment", whyWrong: "That would place her within a teaching sequence instead of against her age group."}
    - {text: "Social skills assessment", whyWrong: "That would center on how she interacts with other people."}
    - {text: "Developmental assessment", correct: true}
    - {text: "Descriptive assessment", whyWrong: "That records what happens before and after a behavior of concern."}
  rationale: "Skills across several areas are being compared with age milestones."

- id: rbt-b2-q03
  level: apply
  vignette: "At a teen club, a technician uses a checklist to note whether Ignatius joins conversations, takes turns in games and responds when someone teases him."
  stem: "What is she helping to carry out?"
  options:
    - {text: "Social skills assessment", correct: true}
    - {text: "Functional analysis", whyWrong: "That would arrange test conditions for a challenging behavior."}
    - {text: "Free-operant preference assessment", whyWrong: "That would time his engagement with items to see what he likes."}
    - {text: "Task analysis", whyWrong: "That would break one routine into ordered steps."}
  rationale: "Each item on the checklist concerns how he interacts with peers."

- id: rbt-b2-q04
  level: apply
  vignette: "A protocol for baseline probes allows 5 seconds and no prompts. The technician says, “Touch your elbow.” Marguerite looks at her and does nothing for 5 seconds."
  stem: "What should the technician do next?"
  options:
    - {text: "Model the action and record it as prompted", whyWrong: "That is a teaching step, which this protocol rules out."}
    - {text: "Record no response and present the next item", correct: true}
    - {text: "Repeat the instruction and wait again", whyWrong: "A second chance changes the conditions under which the item is scored."}
    - {text: "Leave the item blank and retry it later", whyWrong: "She had a fair opportunity, so the result is data."}
  rationale: "A probe shows what the learner does without help, and not responding is a valid result."

- id: rbt-b2-q05
  level: recall
  stem: "Which part of a skills assessment falls within a technician’s role?"
  options:
    - {text: "Presenting items and scoring responses", correct: true}
    - {text: "Choosing the tool that suits the client", whyWrong: "Selecting an assessment is the supervisor’s responsibility."}
    - {text: "Explaining the scores to the family", whyWrong: "Interpreting results belongs to the supervisor."}
    - {text: "Turning missed items into treatment goals", whyWrong: "The supervisor sets goals with the client and family."}
  rationale: "Technicians carry out and record the parts they have been trained on, under a supervisor’s direction."

- id: rbt-b2-q06
  level: apply
  vignette: "After watching a technician run assessment probes, Cyprian’s mother asks, “So what age level is he at? Is he far behind?”"
  stem: "What is the best reply?"
  options:
    - {text: "“It looks like about age three, but the analyst will confirm.”", whyWrong: "Even a hedged estimate is an interpretation that the technician is not qualified to give."}
    - {text: "“I record the responses, and the analyst will explain them.”", correct: true}
    - {text: "“He isn’t far behind, and the analyst will give you the details.”", whyWrong: "Reassurance of this kind is a judgment about results that have not been analyzed."}
    - {text: "“I’ll total the scores first, then go over his level with you.”", whyWrong: "Having the totals would not make explaining them part of the technician’s role."}
  rationale: "Interpreting results is the supervisor’s job. The technician makes sure that the question reaches that person."

- id: rbt-b2-q07
  level: apply
  figure: {type: bar, alt: "Percent of items passed: matching 90, imitation 55, labeling 40 and requesting 10.", xLabel: "Skill area", yLabel: "Percent of items passed", yMax: 100, bars: [{label: "Imitation", value: 55}, {label: "Matching", value: 90}, {label: "Requesting", value: 10}, {label: "Labeling", value: 40}]}
  stem: "Going by these results, which task is this learner most likely to do without help?"
  options:
    - {text: "Asking for a sock when his feet are cold", whyWrong: "That is requesting, his weakest area at 10%."}
    - {text: "Saying “sock” when he is shown one", whyWrong: "That is labeling, where he passed fewer than half of the items."}
    - {text: "Waving a sock after an adult waves one", whyWrong: "That is imitation, where he passed just over half."}
    - {text: "Putting a sock with an identical sock", correct: true}
  rationale: "Pairing identical items is matching, the clear strength in this profile."

- id: rbt-b2-q08
  level: apply
  figure: {type: table, alt: "Three probes each. Zips coat: plus, plus, plus. Buttons shirt: plus, prompted, plus. Ties shoes: minus, minus, minus. Puts on hat: plus, plus, plus. Buckles belt: minus, plus, plus.", title: "+ independent, P prompted, – error", columns: ["Skill", "1", "2", "3"], rows: [["Zips coat", "+", "+", "+"], ["Buttons shirt", "+", "P", "+"], ["Ties shoes", "–", "–", "–"], ["Puts on hat", "+", "+", "+"], ["Buckles belt", "–", "+", "+"]]}
  stem: "A skill passes if it is independent on all three probes. How many skills pass?"
  options:
    - {text: "3", whyWrong: "That counts buttoning, although one of its probes was prompted."}
    - {text: "4", whyWrong: "That accepts two independent probes out of three."}
    - {text: "2", correct: true}
    - {text: "1", whyWrong: "That is the number of skills with no correct probes."}
  rationale: "Zipping and putting on a hat are the two rows with three independent responses."

- id: rbt-b2-q09
  level: apply
  vignette: "On a direct probe, Leocadia does not name any colors. Her grandfather, who is watching, says that she names them all the time at home."
  stem: "How should the technician record this?"
  options:
    - {text: "Score the probe as passed and note his report", whyWrong: "The score must reflect what was observed during the probe."}
    - {text: "Mark the item as missed, adding what he said", correct: true}
    - {text: "Score the probe as failed and omit his remark", whyWrong: "His report may point to a skill that has not generalized, which the supervisor should know."}
    - {text: "Leave the probe unscored until the two agree", whyWrong: "The probe was run properly, so its result stands."}
  rationale: "Direct results and caregiver reports are both useful, and they are recorded as separate things."

- id: rbt-b2-q10
  level: analyze
  vignette: "While probing picture identification, a technician tends to look at the correct card as she names it. Bartholomew scores 95%. When the supervisor repeats the probes while looking at his face, he scores 35%."
  stem: "What most likely explains the first score?"
  options:
    - {text: "Inadvertent prompt", correct: true}
    - {text: "Positional prompt", whyWrong: "That would mean placing the correct card nearer to him, and the layout did not differ."}
    - {text: "Observer drift", whyWrong: "That is a shift in how responses are scored, whereas he really did pick the right cards."}
    - {text: "Position bias", whyWrong: "Favoring one location would give scores near chance with both adults."}
  rationale: "Her gaze was an inadvertent prompt, so the first score overstated what he could do alone."

- id: rbt-b2-q11
  level: apply
  vignette: "An assessment protocol says to give no feedback on whether answers are right, and to keep the learner motivated in other ways. After ten items, Suniti is starting to fidget."
  stem: "Which action fits the protocol?"
  options:
    - {text: "Praising her after each correct answer", whyWrong: "That tells her which answers were right."}
    - {text: "Showing her the answers that she missed", whyWrong: "Correction is feedback, and it teaches the items being tested."}
    - {text: "Thanking her for her effort", correct: true}
    - {text: "Hinting at the harder answers", whyWrong: "Hints would raise her score above what she can do alone."}
  rationale: "Reinforcing cooperation keeps the session pleasant without teaching the test items."

- id: rbt-b2-q12
  level: analyze
  vignette: "Wanting Evaristo to do well, a technician guides his hands on several self-care items and scores them as passed."
  stem: "What is the most likely effect on his program?"
  options:
    - {text: "Skills that he has will be taught again", whyWrong: "That follows from scores that are too low, and these are too high."}
    - {text: "His goals will be set at too easy a level", whyWrong: "Inflated scores lead to goals that are too advanced."}
    - {text: "Extra prompts will be written in", whyWrong: "The record shows no need for help, so none would be planned."}
    - {text: "Needed teaching will be skipped", correct: true}
  rationale: "Items marked as passed are not chosen for teaching, so help given during assessment hides real deficits."

- id: rbt-b2-q13
  level: apply
  vignette: "One checklist item reads, “Accepts a toy offered by a peer.” During the whole observation, no child offers Kalinda a toy."
  stem: "How should the technician mark the item?"
  options:
    - {text: "Skill not present", whyWrong: "That would report a deficit although she had no chance to respond."}
    - {text: "Passed", whyWrong: "Nothing was observed that could earn credit."}
    - {text: "No opportunity", correct: true}
    - {text: "Emerging skill", whyWrong: "That implies that she did part of it or did it some of the time."}
  rationale: "An item can be scored only when the situation that calls for the skill has occurred."

- id: rbt-b2-q14
  level: analyze
  vignette: "Minh’s family speaks Vietnamese at home. He fails most of the instruction-following items, which the technician gives in English. At pickup she sees him follow several two-step directions from his mother."
  stem: "What is most important to tell the supervisor?"
  options:
    - {text: "The items should be rescored using what she saw", whyWrong: "An informal observation is reported alongside a score and does not replace it."}
    - {text: "The results point to a problem with his motivation", whyWrong: "Nothing about the payoff was compared, and that reading overlooks the difference in language."}
    - {text: "The results point to a delay in his receptive language", whyWrong: "That interprets a score earned in English, and he understood his mother well."}
    - {text: "The score may reflect how the items were presented", correct: true}
  rationale: "The items were given in English, so they may have measured his English instead of his ability to follow instructions."

- id: rbt-b2-q15
  level: apply
  stem: "A 22-year-old is preparing to move into her own apartment. Which tool is a technician most likely to be asked to help with?"
  options:
    - {text: "Assessment of Functional Living Skills", correct: true}
    - {text: "Verbal Behavior Milestones Assessment and Placement Program", whyWrong: "That covers language and learning skills typical of early childhood."}
    - {text: "Functional Analysis Screening Tool", whyWrong: "That asks informants about the possible causes of a challenging behavior."}
    - {text: "Motivation Assessment Scale", whyWrong: "That is a rating form about why a challenging behavior occurs."}
  rationale: "Cooking, cleaning, shopping and safety are practical living skills, which the AFLS is built to assess."

- id: rbt-b2-q16
  level: recall
  stem: "What does the VB-MAPP mainly assess?"
  options:
    - {text: "The functions of a challenging behavior", whyWrong: "Those are identified by a functional behavior assessment."}
    - {text: "Early language and related learning skills", correct: true}
    - {text: "Whether a child has autism", whyWrong: "It is not a diagnostic instrument."}
    - {text: "Job and community skills for adults", whyWrong: "Those are covered by functional living skills tools."}
  rationale: "It samples milestones such as requesting, labeling, imitation and play, to guide what is taught next."

- id: rbt-b2-q17
  level: apply
  stem: "A team wants to know whether Horatio can make a sandwich. Which method is a direct assessment?"
  options:
    - {text: "Having his sister rate his kitchen skills", whyWrong: "A rating depends on someone’s memory and judgment."}
    - {text: "Asking him to say how well he can make one", whyWrong: "Describing a skill is not the same as performing it."}
    - {text: "Watching him try it in the kitchen", correct: true}
    - {text: "Reading last year’s report on his cooking", whyWrong: "A record gives secondhand information that may be out of date."}
  rationale: "Direct assessment means observing the person perform the skill itself."

- id: rbt-b2-q18
  level: analyze
  vignette: "In a role-play with his technician, Tiernan asks to join a game on 5 of 5 tries. The supervisor wants to know whether he uses this skill in daily life."
  stem: "Which data would answer that best?"
  options:
    - {text: "Repeating the role-play with a new script", whyWrong: "That is still a staged situation with an adult."}
    - {text: "Watching him near classmates at recess", correct: true}
    - {text: "Asking him what he would do at recess", whyWrong: "Knowing what to say does not show that he does it."}
    - {text: "Having him judge videos of other children", whyWrong: "That tests whether he recognizes the skill in others."}
  rationale: "Social skills shown with an adult may not appear with peers, so they are observed where they are needed."

- id: rbt-b2-q19
  level: apply
  vignette: "A supervisor texts a technician, asking her to run one section of an assessment this afternoon. The technician has never seen this tool or been trained on it."
  stem: "What should she do?"
  options:
    - {text: "Study the manual, run it, and ask for feedback after", whyWrong: "Reading alone does not establish that she can give and score it correctly."}
    - {text: "Run it, and note on the form that the tool is new to her", whyWrong: "A note flags the doubtful scores but does not prevent them."}
    - {text: "Run the simplest items, and leave the rest for the supervisor", whyWrong: "Items that look simple still have rules for wording, timing and scoring that she has not learned."}
    - {text: "Tell the supervisor, and hold off until she is trained", correct: true}
  rationale: "Technicians carry out procedures after they have been trained, and untrained testing gives doubtful scores."

- id: rbt-b2-q20
  level: apply
  vignette: "Twenty minutes into an assessment, Yolanda, an adult client, pushes the materials away and signs “finished.” Eight items remain. Her plan says to honor requests to stop."
  stem: "What should the technician do?"
  options:
    - {text: "End there, marking the rest as not given", correct: true}
    - {text: "Stop, and mark the eight items as incorrect", whyWrong: "She never attempted them, so errors would understate her skills."}
    - {text: "Finish the eight items quickly, then stop", whyWrong: "That overrides her request and the plan."}
    - {text: "Stop, and score the eight items from past sessions", whyWrong: "Remembered performance is not a result of this assessment."}
  rationale: "Her request is honored, and the record shows which items are still to be tested."

- id: rbt-b2-q21
  level: analyze
  figure: {type: table, alt: "Percent correct with no reward and with a reward. Sorting mail 20 and 95. Making change 10 and 10. Wiping tables 95 and 100. Telling time 45 and 50.", title: "Percent correct, same day", columns: ["Task", "No reward", "Reward offered"], rows: [["Making change", "10", "10"], ["Sorting mail", "20", "95"], ["Wiping tables", "95", "100"], ["Telling time", "45", "50"]]}
  stem: "A supervisor had a technician probe four tasks in two ways, with no teaching. Which task looks like a problem of motivation instead of a missing skill?"
  options:
    - {text: "Making change", whyWrong: "It stays at 10% even with a reward, which suggests that the skill is missing."}
    - {text: "Wiping tables", whyWrong: "It is done well in both conditions, so there is no problem to explain."}
    - {text: "Telling time", whyWrong: "The reward made almost no difference to this partly learned skill."}
    - {text: "Sorting mail", correct: true}
  rationale: "A jump from 20% to 95% with no teaching shows that the skill was already there."

- id: rbt-b2-q22
  level: apply
  vignette: "An item reads, “Names 10 common objects, each within 3 seconds.” Ondine names 7 objects within 3 seconds each. She names 3 more correctly after about 8 seconds each."
  stem: "How should the item be scored?"
  options:
    - {text: "Not met, with 7 credited", correct: true}
    - {text: "Met, with 10 credited", whyWrong: "That ignores the time limit written into the item."}
    - {text: "Not met, with 0 credited", whyWrong: "Seven responses satisfied both parts of the criterion."}
    - {text: "Met, with 7 credited", whyWrong: "The item asks for 10, so 7 falls short."}
  rationale: "Responses are scored against the whole written criterion. The slow answers can go in a note."

- id: rbt-b2-q23
  level: apply
  stem: "A supervisor plans to teach Lemuel by video modeling and first asks the technician to probe a prerequisite. Which probe fits?"
  options:
    - {text: "Whether he names people on a screen", whyWrong: "He could learn from a video without being able to name anyone in it."}
    - {text: "Whether he follows written directions", whyWrong: "Video modeling shows the skill, so reading is not needed."}
    - {text: "Whether he copies actions that he sees", correct: true}
    - {text: "Whether he sorts pictures by color", whyWrong: "Sorting has no part in learning from a demonstration."}
  rationale: "A prerequisite is a skill that the new learning depends on, and learning from a model depends on imitation."

- id: rbt-b2-q24
  level: apply
  vignette: "On the day of her six-month reassessment, Isaura has a heavy cold and slept for four hours. She misses many items that she does easily in most sessions."
  stem: "What should the technician turn in?"
  options:
    - {text: "Her usual scores, with a note about her condition", whyWrong: "Those were not obtained in this assessment."}
    - {text: "Today’s scores, with a note about her condition", correct: true}
    - {text: "Today’s scores, with a note that she has regressed", whyWrong: "That is an interpretation, and one sick day does not support it."}
    - {text: "Today’s scores, with the missed items removed", whyWrong: "Dropping the errors would misrepresent what happened."}
  rationale: "The technician reports what was observed, plus the facts that may have affected it. The supervisor decides whether to retest."
