- id: bcba-d3-q01
  level: apply
  vignette: "After a stable baseline, Cedric’s analyst begins a reinforcement plan for staying awake in class. That same week, he starts using a breathing machine for sleep apnea. His sleeping in class drops sharply."
  stem: "Which threat to internal validity is most evident?"
  options:
    - {text: "Maturation", whyWrong: "That would be gradual change from growth or the passage of time, and this is a distinct event."}
    - {text: "Instrumentation", whyWrong: "The machine treats Cedric and has no part in measuring his behavior."}
    - {text: "History", correct: true}
    - {text: "Regression to the mean", whyWrong: "The baseline was stable, so treatment did not begin at an unusual peak."}
  rationale: "An outside event that coincides with the intervention offers a rival explanation."

- id: bcba-d3-q02
  level: apply
  vignette: "A toddler’s spoken words are counted at 18 months and again at 30 months, in the same way and by the same calibrated observer. In between, she attends a weekly music group. The organizer credits the group for her larger vocabulary."
  stem: "Which rival explanation is strongest?"
  options:
    - {text: "Testing effect", whyWrong: "Two observations a year apart give almost no practice."}
    - {text: "Instrumentation", whyWrong: "The method and the observer’s standard were unchanged."}
    - {text: "Maturation", correct: true}
    - {text: "Attrition", whyWrong: "There is one child, and she was measured both times."}
  rationale: "Vocabulary grows rapidly at this age with or without a special program."

- id: bcba-d3-q03
  level: apply
  vignette: "During baseline, staff count any contact between Jovan’s hand and another person as aggression. When treatment starts, a new supervisor tells them to count only contact that makes a sound. The graph drops by half."
  stem: "Which threat does this illustrate?"
  options:
    - {text: "Instrumentation", correct: true}
    - {text: "History", whyWrong: "The new supervisor changed how behavior was scored, with no sign of affecting Jovan himself."}
    - {text: "Testing effect", whyWrong: "That would be a change in Jovan’s behavior from being measured repeatedly."}
    - {text: "Maturation", whyWrong: "Development would not halve the count on the day that the rule changed."}
  rationale: "A narrower definition lowers the numbers even if behavior stays the same."

- id: bcba-d3-q04
  level: analyze
  vignette: "A plant manager orders a safety talk right after week 6. He points to the drop between week 6 and the following weeks as proof that it worked."
  figure:
    type: line
    alt: "Near misses for six weeks before the talk: 5, 4, 6, 5, 4, 13. For four weeks after: 5, 6, 4, 5."
    xLabel: "Weeks"
    yLabel: "Near misses"
    panels:
      - phases:
          - {label: "Before talk", values: [5, 4, 6, 5, 4, 13]}
          - {label: "After talk", values: [5, 6, 4, 5]}
  stem: "Which explanation best fits the whole graph?"
  options:
    - {text: "Diffusion of treatment", whyWrong: "The talk had not been given yet, so it could not have leaked into earlier weeks."}
    - {text: "Regression to the mean", correct: true}
    - {text: "Testing effect", whyWrong: "Repeated measurement would produce a gradual improvement, and the usual level never changed."}
    - {text: "Maturation", whyWrong: "Workers gaining experience would show a slow decline and not one spike."}
  rationale: "The talk followed an extreme week, and the data simply returned to their usual level."

- id: bcba-d3-q05
  level: apply
  vignette: "An analyst compares two teaching methods with Amaru, using one technician and matched sets of targets. Each day has a time delay session at 9 a.m. and a prompt fading session at 3 p.m. Time delay produces better scores."
  stem: "Which change would do most for internal validity?"
  options:
    - {text: "Replicate the whole arrangement with a second learner", whyWrong: "The second learner would also get time delay only in the morning, so the same rival explanation would remain."}
    - {text: "Hold each fading session right after the 9 a.m. session", whyWrong: "The hours would be closer, but fading would always come second, which invites fatigue and sequence effects."}
    - {text: "Have a masked observer rescore the sessions of each method", whyWrong: "That guards against a change in measurement, while true scores would still mix method with hour."}
    - {text: "Vary which method is taught first from one day to the next", correct: true}
  rationale: "Time of day and order both vary together with the method. Counterbalancing gives each method its share of both slots."

- id: bcba-d3-q06
  level: apply
  stem: "A trainee takes the same timed sorting probe daily, with no teaching or feedback. She gets steadily faster on it, but not on an equivalent probe given only twice. Which threat is this?"
  options:
    - {text: "Instrumentation", whyWrong: "The probe and its timing stayed the same, and it is her performance that changed."}
    - {text: "Maturation", whyWrong: "General development would have improved her speed on both probes."}
    - {text: "Testing effect", correct: true}
    - {text: "Selection bias", whyWrong: "That concerns differences between groups, and there is one participant."}
  rationale: "Improvement confined to the often-repeated measure comes from practice with that measure."

- id: bcba-d3-q07
  level: apply
  vignette: "Forty adults begin an exercise program. The 15 who were least active stop attending and provide no final data. The report compares the starting mean of all 40 with the final mean of the other 25."
  stem: "What most threatens the conclusion that activity increased?"
  options:
    - {text: "History", whyWrong: "No outside event is described that coincided with the program."}
    - {text: "Regression to the mean", whyWrong: "The group was not chosen for having extreme scores at the start."}
    - {text: "Sequence effect", whyWrong: "There was only one intervention, so order is not at issue."}
    - {text: "Attrition", correct: true}
  rationale: "Losing the least active members raises the mean even if nobody changes."

- id: bcba-d3-q08
  level: analyze
  vignette: "A teacher is asked to stop using behavior-specific praise for a week so that its effect can be verified. On-task behavior stays high. Recordings show that she praised almost as often as before."
  stem: "What accounts for the failure to recover baseline?"
  options:
    - {text: "Diffusion of treatment", correct: true}
    - {text: "Irreversibility", whyWrong: "That could be claimed only if behavior had stayed high after praise truly stopped."}
    - {text: "Observer drift", whyWrong: "The recordings point to the teacher’s conduct and not to a change in scoring."}
    - {text: "Maturation", whyWrong: "There is no need to appeal to development when the intervention was still being delivered."}
  rationale: "The independent variable leaked into the baseline condition, so the two phases were not really different."

- id: bcba-d3-q09
  level: apply
  stem: "In an A-B-A-B study of a token system, which circumstance is a confounding variable?"
  options:
    - {text: "The student takes the same dose of a stimulant throughout", whyWrong: "A factor that never changes cannot explain differences between phases."}
    - {text: "An extra aide is in the room during both of the token phases", correct: true}
    - {text: "A fire drill interrupts one session in each phase", whyWrong: "This adds noise evenly and does not track the intervention."}
    - {text: "The student is a year older than his classmates", whyWrong: "A fixed characteristic may limit generality but is the same in all phases."}
  rationale: "A confound changes along with the independent variable. The aide comes and goes exactly when the tokens do."
