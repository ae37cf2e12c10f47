- id: rbt-f4-q01
  level: apply
  vignette: "A supervisor explains a new error correction and hands out a summary. She has the RBT try it in role-play, and tells him what he did well and what to change."
  stem: "Which part of behavioral skills training was left out?"
  options:
    - {text: "Rehearsal", whyWrong: "He practiced the procedure in role-play."}
    - {text: "Modeling", correct: true}
    - {text: "Instructions", whyWrong: "She explained it and gave him a written summary."}
    - {text: "Performance feedback", whyWrong: "She commented on both his strengths and his errors."}
  rationale: "Nobody demonstrated the procedure before he tried it."
- id: rbt-f4-q02
  level: apply
  stem: "A supervisor speaks to an RBT in private, right after a set of trials. Which comment is the most effective feedback?"
  options:
    - {text: "“He got 6 of 10 right. Let’s try for 8 next time.”", whyWrong: "The numbers describe the client, and the RBT learns nothing about her own actions."}
    - {text: "“You ran 80% of the steps well. Let’s aim for 90%.”", whyWrong: "A score and a goal do not tell her which steps to change."}
    - {text: "“Your tokens took six seconds. Give them within two.”", correct: true}
    - {text: "“You’re so patient. Bring that same care to your timing.”", whyWrong: "This praises a trait, and it does not say the timing of what."}
  rationale: "Effective feedback names a specific behavior of the technician’s and says what to do next time."
- id: rbt-f4-q03
  level: analyze
  vignette: "During training, a BCBA says, “You be the client, and I’ll be you.” The RBT pretends to push materials away, and the BCBA responds exactly as the plan directs."
  stem: "Which training step is this?"
  options:
    - {text: "Rehearsal", whyWrong: "The RBT is acting, but in the client’s part; she is not practicing her own skill."}
    - {text: "Performance feedback", whyWrong: "The RBT has not yet run the procedure, so there is nothing to comment on."}
    - {text: "Direct observation", whyWrong: "That would be the BCBA watching the RBT work with a real client."}
    - {text: "Modeling", correct: true}
  rationale: "The trainer is the one performing the target skill, so this role-play is a demonstration."
- id: rbt-f4-q04
  level: apply
  vignette: "The standard for a new procedure is 100% of steps correct in role-play. On her first try, Yolanda gets 7 of 10. Her supervisor describes the three errors, and Yolanda says that she understands."
  stem: "What should happen next?"
  options:
    - {text: "She has another try at the role-play", correct: true}
    - {text: "She starts using it with her client", whyWrong: "She has not met the standard, and understanding is not performing."}
    - {text: "She completes a quiz on the missed steps", whyWrong: "A quiz would test what she can say about them."}
    - {text: "She reviews the protocol at home", whyWrong: "Reading gives her no practice and the supervisor nothing to observe."}
  rationale: "Rehearsal and feedback are repeated until performance reaches the criterion."
- id: rbt-f4-q05
  level: apply
  stem: "A supervisor wants to measure an experienced RBT’s procedural integrity. Which activity does that?"
  options:
    - {text: "Scoring the client’s responses beside her and comparing totals", whyWrong: "That shows whether two observers agree about the client, not how the RBT teaches."}
    - {text: "Checking that her data sheets are complete and truthful", whyWrong: "Honest, complete sheets can come from a program that is being run the wrong way."}
    - {text: "Asking her to explain the steps of each program from memory", whyWrong: "A technician can describe a procedure correctly and still drift from it in sessions."}
    - {text: "Marking off her teaching steps on a list as she works", correct: true}
  rationale: "Procedural integrity is the share of steps that are run as written. It is measured by watching the technician’s own behavior."
- id: rbt-f4-q06
  level: analyze
  figure: {type: line, alt: "Percent of steps correct is 60, 80, 100 and 100 in role-play, then 60, 55, 60 and 55 with the client.", xLabel: "Checks", yLabel: "Percent of steps correct", yMax: 100, panels: [{phases: [{label: "Role-play", values: [60, 80, 100, 100]}, {label: "With client", values: [60, 55, 60, 55]}]}]}
  stem: "The graph shows a technician’s accuracy on one procedure. Which support fits best?"
  options:
    - {text: "More of the same office role-play", whyWrong: "She is already at 100% under those conditions."}
    - {text: "A considerably more detailed protocol", whyWrong: "Her role-play scores show that she knows the steps."}
    - {text: "Coaching as she runs a real session", correct: true}
    - {text: "More time to adjust by herself", whyWrong: "Four checks with the client show no improvement."}
  rationale: "The skill was mastered in practice but has not carried over, so feedback is needed where the errors occur."
- id: rbt-f4-q07
  level: apply
  vignette: "Barnaby’s supervisor is coming to observe for an hour. Most of his client’s programs go smoothly, but the shoe-tying program often ends in errors. It is normally run during that hour."
  stem: "How should Barnaby handle shoe tying during the visit?"
  options:
    - {text: "Run it as usual, errors and all", correct: true}
    - {text: "Run it errorlessly, with extra prompts", whyWrong: "The supervisor would then be seeing a different procedure from the written one."}
    - {text: "Review its data with her in place of running it", whyWrong: "Scores cannot show mistakes that he does not know he is making."}
    - {text: "Rehearse it with the client just before she comes", whyWrong: "A warm-up would hide the typical performance that she needs to see."}
  rationale: "Observation helps only if the supervisor sees typical performance, especially on difficult programs."
- id: rbt-f4-q08
  level: recall
  stem: "In behavioral skills training, when is training on a skill complete?"
  options:
    - {text: "When all four steps have been delivered once", whyWrong: "One pass may leave errors, so practice and feedback are repeated."}
    - {text: "When performance reaches a predetermined standard", correct: true}
    - {text: "When the required hours have been logged", whyWrong: "Time spent does not show what was learned."}
    - {text: "When the trainee can explain each of the steps", whyWrong: "Explaining is a different skill from doing."}
  rationale: "BST is competency-based: it ends at a mastery criterion."
- id: rbt-f4-q09
  level: apply
  vignette: "A supervisor watches a session on March 3 and takes careful notes. On April 14 she meets privately with the RBT, names two things that he did well and shows him exactly how to fix one prompting error."
  stem: "Which quality of effective feedback was missing?"
  options:
    - {text: "Specificity", whyWrong: "She named particular behaviors and demonstrated the fix."}
    - {text: "Balance", whyWrong: "She gave two positives along with one correction."}
    - {text: "Immediacy", correct: true}
    - {text: "Objectivity", whyWrong: "Her comments came from notes on what she had watched."}
  rationale: "The RBT practiced the error for six more weeks. Feedback works best soon after the performance."
- id: rbt-f4-q10
  level: apply
  stem: "An RBT must learn what to do if a client bolts in a parking lot, which happens about twice a year. Which method will prepare him best?"
  options:
    - {text: "Being coached the next time that it happens", whyWrong: "That could be months away, and a first attempt would come amid real danger."}
    - {text: "Acting it out with a trainer as the client", correct: true}
    - {text: "Discussing past incidents with the supervisor", whyWrong: "Discussion gives him information but no practice."}
    - {text: "Watching a video of the correct response", whyWrong: "A model helps, but nobody would know whether he can do it."}
  rationale: "Role-play allows safe, repeated rehearsal with feedback for events that are rare or risky."
