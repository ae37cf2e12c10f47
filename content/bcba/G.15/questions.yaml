- id: bcba-g15-q01
  level: apply
  vignette: "Nkechi will start kindergarten in the fall. Her analyst visits the classroom and then equips the clinic with the same carpet squares, cubby labels and cleanup song. Group routines are taught with these in place."
  stem: "Which tactic is the analyst using?"
  options:
    - {text: "Programming common stimuli", correct: true}
    - {text: "Training loosely", whyWrong: "She would be varying incidental features, and here she is fixing them to match one setting."}
    - {text: "General case analysis", whyWrong: "She would survey many classrooms and choose examples that span their differences."}
    - {text: "Sequential modification", whyWrong: "She would wait for the skill to fail at school and then teach it there too."}
  rationale: "Salient features of the generalization setting are brought into the teaching setting."
- id: bcba-g15-q02
  level: analyze
  vignette: "Stores in Joaquim’s town have card readers that require tapping, inserting or swiping, and some also ask for a code. Tap readers are the most common. There is time to teach him in three stores."
  stem: "Which three should the analyst choose?"
  options:
    - {text: "Stores that have the most common kind of reader", whyWrong: "Three tap readers would leave him unprepared for inserting, swiping or a code."}
    - {text: "Stores that span the ways of paying", correct: true}
    - {text: "Stores that differ most in size, noise and layout", whyWrong: "These features vary, but they do not determine which response is needed."}
    - {text: "Stores drawn at random from a list of those in town", whyWrong: "A random three could easily miss one of the reader types."}
  rationale: "General case programming selects teaching examples that sample the full range of relevant stimulus and response variations."
- id: bcba-g15-q03
  level: apply
  stem: "A client was taught to decline food by saying “No, thank you” to her aide at lunch. Which later observation shows response generalization?"
  options:
    - {text: "She tells a waiter “No, thank you”", whyWrong: "The taught words occur with a new person, which is stimulus generalization."}
    - {text: "She still uses the phrase six months later", whyWrong: "Persistence of the taught response over time is maintenance."}
    - {text: "She uses the phrase when asked her name", whyWrong: "The same response in an unsuitable situation is overgeneralization."}
    - {text: "She tells her aide “I’ll pass” at lunch", correct: true}
  rationale: "An untaught form that serves the same function as the taught one is response generalization."
- id: bcba-g15-q04
  level: analyze
  stem: "A Lag 2 schedule is in effect for answers to “What should we play?” A child’s last three answers, oldest first, were “tag,” “cards” and “blocks.” Which of them would be reinforced if given next?"
  options:
    - {text: "Just “tag”", correct: true}
    - {text: "Just “blocks”", whyWrong: "That repeats the most recent answer and would fail even a Lag 1 requirement."}
    - {text: "“Tag” or “cards”", whyWrong: "This would be right for Lag 1, but “cards” is among the last two answers."}
    - {text: "None of the three", whyWrong: "A lag schedule does not require a never-used answer, just one outside the recent window."}
  rationale: "Lag 2 requires a response that differs from the previous two, “cards” and “blocks.” An older answer qualifies."
- id: bcba-g15-q05
  level: apply
  vignette: "Sigrid learned to clear plates at a restaurant by practicing on many different tables whose diners had left. On the job she clears quickly and neatly. She also takes plates from people who are still eating."
  stem: "What should be added to her training?"
  options:
    - {text: "Indiscriminable contingencies", whyWrong: "Unpredictable rewards would spread a response that is already too broad."}
    - {text: "Negative teaching examples", correct: true}
    - {text: "Programming common stimuli", whyWrong: "She was taught in the restaurant itself, and the skill already occurs on the job."}
    - {text: "Training loosely", whyWrong: "Varying features that do not matter would not teach the one that does, whether diners have finished."}
  rationale: "Training held no occasions on which clearing was wrong. Negative teaching examples set the limits of generalization."
- id: bcba-g15-q06
  level: apply
  stem: "While teaching a boy to give his phone number, a tutor unpredictably changes her tone, where she sits, the lighting and the time of day. Which tactic is this?"
  options:
    - {text: "Programming common stimuli", whyWrong: "She is not copying features from any particular target setting."}
    - {text: "Indiscriminable contingency", whyWrong: "What is unpredictable here is the surroundings, and not which responses will be reinforced."}
    - {text: "Mediated generalization", whyWrong: "He is given no aid or self-cue to carry into other settings."}
    - {text: "Training loosely", correct: true}
  rationale: "Varying noncritical features of instruction keeps any one of them from gaining control of the response."
- id: bcba-g15-q07
  level: analyze
  vignette: "Eamon earns points for staying on task in math, and he now does so there. In his other four classes, which he knows are never scored, he does not. All five teachers can jot a rating, but the school can support just one reward decision a day."
  stem: "Which plan is most likely to spread the behavior?"
  options:
    - {text: "Announce each morning which class will count that day", whyWrong: "He could tell which four classes do not matter, just as he does now."}
    - {text: "Score a different class on each fixed weekday", whyWrong: "A fixed rotation soon becomes predictable."}
    - {text: "Reveal at dismissal which class counted that day", correct: true}
    - {text: "Score math on a random half of the school days", whyWrong: "This could help behavior last in math, but the other classes would still never pay."}
  rationale: "When he cannot discriminate which setting will produce the delayed reward, working in all of them is the way to earn it."
- id: bcba-g15-q08
  level: analyze
  vignette: "Maelle was taught to say “dog” to a photo of a beagle, and then failed probes with a poodle, a husky and a pug. The analyst next taught the poodle photo to mastery."
  stem: "Which result would now be evidence of generalization?"
  options:
    - {text: "Naming the beagle and the poodle in mixed order", whyWrong: "Both photos have been taught directly."}
    - {text: "Naming the husky and the pug with no help", correct: true}
    - {text: "Naming the poodle with reinforcement withheld", whyWrong: "The poodle stopped being a probe item once it was taught."}
    - {text: "Naming the husky after a spoken model", whyWrong: "A prompted response may be purely echoic."}
  rationale: "Generalization is shown by unprompted responses to examples that have never been taught."
- id: bcba-g15-q09
  level: apply
  stem: "A student’s careful work carries over to a new classroom but then declines. The teacher there praises warmly when she notices good work, which is seldom. What should the analyst teach the student?"
  options:
    - {text: "To complete a wider variety of assignments", whyWrong: "The skill did transfer to the new work, so more exemplars are not the gap."}
    - {text: "To bring the old classroom’s folder along", whyWrong: "A common stimulus helps evoke a skill, and this one was evoked but then went unreinforced."}
    - {text: "To call the teacher over after each problem", whyWrong: "Recruiting this often is likely to annoy a busy teacher and lose her praise."}
    - {text: "To show the teacher finished work a few times a class", correct: true}
  rationale: "A natural reinforcer is available but dormant. Recruiting it at a modest rate lets the generalized behavior contact reinforcement."
