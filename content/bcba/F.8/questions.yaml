- id: bcba-f8-q01
  level: analyze
  figure: {type: table, title: "Team ratings (0 low, 4 high)", alt: "Ratings for danger, frequency and family concern. Screaming: 0, 4, 4. Swallowing objects: 4, 1, 2. Refusing chores: 0, 4, 3. Tearing books: 1, 3, 4.", columns: ["Behavior", "Danger", "Frequency", "Family concern"], rows: [["Screaming", "0", "4", "4"], ["Swallowing objects", "4", "1", "2"], ["Refusing chores", "0", "4", "3"], ["Tearing books", "1", "3", "4"]]}
  stem: "A team has rated four possible targets. Which should the analyst recommend addressing first?"
  options:
    - {text: "Screaming", whyWrong: "It ties for the highest total, but it endangers nobody."}
    - {text: "Refusing chores", whyWrong: "It is frequent and might be a quick success, yet delay costs little."}
    - {text: "Swallowing objects", correct: true}
    - {text: "Tearing books", whyWrong: "It scores on each criterion, though its risk is slight."}
  rationale: "A ranking matrix informs judgment and does not replace it. A serious threat to health outranks higher totals."
- id: bcba-f8-q02
  level: analyze
  vignette: "Two treatments each cut Anatole’s aggression by more than 90%, and staff find them equally practical. He does not speak. He is then allowed to press one of three colored switches to enter FCT, NCR or a no-reinforcement control, with positions rotated."
  figure: {type: bar, alt: "Selections out of 20: FCT 3, NCR 16, control 1.", xLabel: "Condition entered", yLabel: "Selections", bars: [{label: "FCT", value: 3}, {label: "NCR", value: 16}, {label: "Control", value: 1}]}
  stem: "What do these data add to the decision?"
  options:
    - {text: "Evidence that NCR is better at reducing his aggression", whyWrong: "The bars count choices, and the two treatments reduced aggression equally."}
    - {text: "Evidence of which procedure is more acceptable to him", correct: true}
    - {text: "Evidence that he cannot tell the switches apart", whyWrong: "Failure to discriminate would spread selections about evenly."}
    - {text: "Confirmation of the reinforcer that maintains aggression", whyWrong: "Function is tested by arranging consequences for aggression, not for switch presses."}
  rationale: "A concurrent-chains arrangement lets a client who cannot be interviewed show a preference between interventions."
- id: bcba-f8-q03
  level: apply
  vignette: "Marisela, 20, leaves school in ten months and wants to work in a cafeteria. Her assessment shows gaps in naming shapes, rhyming, reciting the months and asking for help when supplies run out."
  stem: "Which gap should be given priority?"
  options:
    - {text: "The one that comes earliest in development", whyWrong: "Developmental order is a weak guide for an adult with ten months left."}
    - {text: "The one that she is likely to master fastest", whyWrong: "Quick mastery of rhyming would change nothing in her life."}
    - {text: "The one that most lowers her assessment score", whyWrong: "Raising a score is not itself a meaningful outcome."}
    - {text: "The one that her next setting will require", correct: true}
  rationale: "Asking for help serves her own stated goal and will be used and reinforced at work."
- id: bcba-f8-q04
  level: apply
  stem: "An analyst prioritizes teaching a man to ride the city bus, reasoning that it will bring him into contact with shops, classes and people that he has never had access to. Which concept is she applying?"
  options:
    - {text: "Pivotal behavior", whyWrong: "That argument would rest on untrained changes in other responses, not on access to new settings."}
    - {text: "Response generalization", whyWrong: "That would be his using untaught ways of getting around."}
    - {text: "Behavioral cusp", correct: true}
    - {text: "Behavioral momentum", whyWrong: "That concerns how behavior persists when it is disrupted."}
  rationale: "A cusp matters because it exposes the person to new environments, reinforcers and contingencies."
- id: bcba-f8-q05
  level: analyze
  vignette: "An adaptive scale flags that Haruto, 7, does not sleep alone or bathe alone. His parents say that shared sleeping and bathing are normal and valued in their family. They are worried that he cannot tell them when he is in pain or join his cousins’ games."
  stem: "How should the analyst handle the flagged items?"
  options:
    - {text: "Omit them in favor of reporting pain and joining games", correct: true}
    - {text: "Include them as secondary goals, at a slower pace", whyWrong: "A lower rank still imposes goals that the family does not hold."}
    - {text: "Review the age norms to build agreement", whyWrong: "This treats a harmless cultural practice as a misunderstanding."}
    - {text: "Teach them at the clinic and respect home routines", whyWrong: "Skills with no place in his home life would use up time and not be maintained."}
  rationale: "A difference from a norm group is not automatically a need. The parents’ priorities are significant for his health and relationships."
- id: bcba-f8-q06
  level: apply
  stem: "A day program proposes the goal “Lamont will remain seated and silent for 45 minutes while staff do paperwork.” Which revision best serves habilitation?"
  options:
    - {text: "He will wait calmly for 10 minutes, building to 45", whyWrong: "Smaller steps lead to the same outcome, which benefits staff alone."}
    - {text: "He will operate a music player that he enjoys", correct: true}
    - {text: "He will use deep breathing to stay quiet in his seat", whyWrong: "A coping skill is being put to work for the staff’s convenience."}
    - {text: "He will follow a request to sit within five seconds", whyWrong: "This is active behavior, but it gains him no new reinforcers."}
  rationale: "A habilitative goal builds a repertoire that increases the client’s own access to reinforcement."
- id: bcba-f8-q07
  level: analyze
  vignette: "Fenella, 27, has a mild intellectual disability and is her own guardian. She wants to learn to use dating apps safely. Her parents, who pay for services, want the time spent on housekeeping. Her apartment is untidy but sanitary."
  stem: "Which goal should lead the plan?"
  options:
    - {text: "Dating apps, with housekeeping left out for now", correct: true}
    - {text: "Housekeeping, as a prerequisite for independent living", whyWrong: "Her home is sanitary, and payment does not transfer a competent adult’s right to set her goals."}
    - {text: "Whichever goal she and her parents can agree on", whyWrong: "Requiring consensus gives her parents a veto that they do not hold."}
    - {text: "Friendship skills, as a behavioral cusp for dating", whyWrong: "This substitutes a goal that nobody chose and leaves her to date untaught."}
  rationale: "The client’s informed priority governs, and it also bears on her safety. The untidiness poses no risk."
- id: bcba-f8-q08
  level: analyze
  vignette: "A functional analysis shows that a 16-year-old’s aggression is maintained by escape. He lives with his grandmother, who is frail and says that she will have to back off whenever he raises a fist. She can reliably control his access to snacks and video games."
  stem: "Which procedure should be prioritized for the home?"
  options:
    - {text: "Break requests, combined with full escape extinction", whyWrong: "She has said that she cannot keep demands in place, so escalation would be reinforced."}
    - {text: "Guided compliance after thorough caregiver training", whyWrong: "Training cannot make physical guidance safe for a frail adult."}
    - {text: "A brief room time-out following each aggressive act", whyWrong: "Time-out delivers escape, and she could not enforce it."}
    - {text: "Better breaks for requests than for aggression", correct: true}
  rationale: "Aggression will still produce escape, but a request can produce escape with snacks and games. Differential reinforcement without extinction matches the function and uses what this caregiver can really control."
- id: bcba-f8-q09
  level: apply
  vignette: "Nayeli is beginning mand training. She spends most of her waking hours with grandparents who speak only Spanish, and attends an English-speaking preschool two mornings a week. Her parents want her to be understood in both places."
  stem: "How should her first mands be selected?"
  options:
    - {text: "In English first, to prepare her for starting kindergarten", whyWrong: "Her main caregivers could not reinforce those requests."}
    - {text: "In Spanish alone, to keep her from being confused", whyWrong: "Two languages do not harm language learning, and this ignores preschool."}
    - {text: "In whichever language each routine’s listeners use", correct: true}
    - {text: "In the language that her technicians are most fluent in", whyWrong: "Staffing convenience does not determine what will work in her life."}
  rationale: "Targets should fit the family’s goals and contact reinforcement from the people who are actually present."
- id: bcba-f8-q10
  level: apply
  stem: "Which proposed target for a man in supported living best satisfies the relevance of behavior rule?"
  options:
    - {text: "Operating the coffee maker, which he attempts each morning", correct: true}
    - {text: "Sorting colored pegs, which earns him a token in sessions", whyWrong: "The reinforcement is contrived and will stop when teaching does."}
    - {text: "Writing checks, which is next in his life skills curriculum", whyWrong: "A place in a curriculum does not mean that he will have occasion to do it."}
    - {text: "Naming the state capitals, which he picks up very quickly", whyWrong: "Ease of learning does not supply a natural consequence."}
  rationale: "The rule favors behavior that will go on producing reinforcement in daily life after instruction ends."
- id: bcba-f8-q11
  level: analyze
  vignette: "Dmitri asked for help because he eats lunch alone and wants friends. After three months, he emits scripted greetings on 95% of opportunities, with several classmates and in several settings. He still eats alone and says that nothing has changed."
  stem: "What should the analyst do next?"
  options:
    - {text: "Program for generalization of the greetings", whyWrong: "The greetings already occur across people and places."}
    - {text: "Rethink with him which behaviors to work on next", correct: true}
    - {text: "Raise the criterion for greetings to 100%", whyWrong: "Five more points on the same response will not produce friendships."}
    - {text: "Record the goal as met, then fade out", whyWrong: "The outcome that he came for has not been reached."}
  rationale: "The behavior changed and his life did not, which indicates that the target lacked social validity."
- id: bcba-f8-q12
  level: apply
  stem: "A descriptive assessment and a functional analysis both show that a girl’s biting produces adult attention. She has no reliable way to communicate. Which acquisition goal should come first?"
  options:
    - {text: "Handing over a card to get a break from work", whyWrong: "That mand produces escape, which is not what biting gets her."}
    - {text: "Using a chewable necklace during free time", whyWrong: "This matches the form of biting and not its function."}
    - {text: "Tapping an adult’s arm to start an interaction", correct: true}
    - {text: "Waiting five minutes while adults are occupied", whyWrong: "Delay tolerance is taught after she has a request that works."}
  rationale: "The first priority alongside reducing a behavior is an easy response that produces the same reinforcer."
- id: bcba-f8-q13
  level: apply
  vignette: "At a planning meeting, a boy’s mother wants to start with dressing, his father with mealtime behavior and his teacher with group participation. None involves danger, and the boy has shown no preference. The discussion is going in circles."
  stem: "What is the analyst’s best move?"
  options:
    - {text: "Start all three targets at a third of the intensity", whyWrong: "This avoids the decision and may leave too little teaching for any of them."}
    - {text: "Select the target with the lowest baseline score", whyWrong: "The weakest skill is not necessarily the most important."}
    - {text: "Choose the target with the most published research", whyWrong: "Evidence guides how to teach and cannot say what matters most to this family."}
    - {text: "Have everyone rate all targets on shared criteria", correct: true}
  rationale: "A ranking matrix turns competing opinions into a joint comparison of usefulness, opportunity and feasibility."
- id: bcba-f8-q14
  level: apply
  stem: "An adult client tells an analyst that his aim is to lower his blood pressure, as his physician has advised. Which is the most suitable target for the behavior plan?"
  options:
    - {text: "Weekly blood pressure readings", whyWrong: "These track the outcome, which many things besides his behavior affect."}
    - {text: "Pounds lost in each month", whyWrong: "Weight is a delayed product of behavior and not something that he does."}
    - {text: "Minutes walked each day", correct: true}
    - {text: "Self-rated commitment to health", whyWrong: "Ratings can rise with no change in what he does."}
  rationale: "The client’s valued outcome is translated into behavior that he can perform and that can be reinforced."
- id: bcba-f8-q15
  level: analyze
  vignette: "Oyelaran wants to keep his job stocking shelves. He stocks 8 cases an hour. The store retains workers who stock at least 20; typical coworkers stock 22 to 26, and the fastest stocks 40."
  stem: "Which terminal criterion is the most socially valid?"
  options:
    - {text: "About 24 cases an hour", correct: true}
    - {text: "Double his baseline rate", whyWrong: "Sixteen an hour is a large gain that would still cost him the job."}
    - {text: "80% of the store’s minimum", whyWrong: "A conventional 80% gives 16, below what the employer accepts."}
    - {text: "The top performer’s rate", whyWrong: "Forty far exceeds what is needed and may be out of reach."}
  rationale: "Criteria should fall in the range at which competent peers perform and the natural environment pays off."
- id: bcba-f8-q16
  level: analyze
  vignette: "A teacher requests an eye contact goal, saying that she cannot tell whether Sigrid, 12, has heard her directions. Sigrid says that eye contact is painful and makes it harder to listen. She follows most directions correctly."
  stem: "Which goal best reflects the assessment?"
  options:
    - {text: "Making eye contact for one second, shaped gradually", whyWrong: "Gentle shaping still pursues something that hurts her and is not needed."}
    - {text: "Acknowledging directions with a word or a gesture", correct: true}
    - {text: "Tolerating eye contact by using relaxation skills", whyWrong: "This treats her objection as the problem to be fixed."}
    - {text: "Following directions on the first presentation", whyWrong: "She mostly does so already, and it gives the teacher no signal at the time."}
  rationale: "The teacher’s real need is confirmation. A response that Sigrid finds acceptable can serve that purpose."
- id: bcba-f8-q17
  level: apply
  stem: "Four safe, age-appropriate skills are equally valued by a child and her family, and would take about equal effort to teach. Which should ordinarily be taught first?"
  options:
    - {text: "Unwrapping birthday presents", whyWrong: "The occasion arises a few times a year."}
    - {text: "Ordering at a restaurant", whyWrong: "Even weekly outings give far fewer chances than daily meals."}
    - {text: "Packing a bag for vacation", whyWrong: "Trips are too rare to give much practice or benefit."}
    - {text: "Opening food containers", correct: true}
  rationale: "Other things being equal, priority goes to the skill with the most opportunities for use."
