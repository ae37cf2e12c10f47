- id: bcba-h5-q01
  level: analyze
  vignette: "Teagan’s hitting produced toys in baseline. From session 5 on, hitting never produced toys, and card exchanges did. From session 11, card exchanges no longer produced toys either. The room and therapist stayed the same, and sessions were daily."
  figure: {type: line, alt: "Hitting is about 4 per minute in sessions 1 to 4, falls to 0 during sessions 5 to 10, then rises to 3 in session 12 and declines to 1 by session 15.", xLabel: "Sessions", yLabel: "Hits per minute", panels: [{phases: [{label: "Baseline", values: [4, 4.5, 4, 4.2]}, {label: "Card pays", values: [2, 1, 0.3, 0, 0, 0]}, {label: "Neither pays", values: [2, 3, 2.5, 1.5, 1]}]}]}
  stem: "What does the last phase show?"
  options:
    - {text: "Reinstatement", whyWrong: "That follows deliveries of the reinforcer, and no toys were given in the last phase."}
    - {text: "ABA renewal", whyWrong: "She did not move out of one setting and back into another."}
    - {text: "Resurgence", correct: true}
    - {text: "Spontaneous recovery", whyWrong: "There was no break from sessions, and the return coincided with a contingency change."}
  rationale: "A previously reinforced response came back when the alternative that had replaced it stopped being reinforced."
- id: bcba-h5-q02
  level: analyze
  vignette: "Jovan’s screaming developed at home and was treated in a clinic. When the treatment moved home the next day, observers confirmed that every request was honored and no scream was reinforced."
  figure: {type: line, alt: "Screams are 9 to 11 per session in a home baseline, fall to 0 across six clinic treatment sessions, then jump to 7 in the first home treatment session and fall to 1 by the fifth.", xLabel: "Sessions", yLabel: "Screams per session", panels: [{phases: [{label: "Home baseline", values: [10, 9, 11, 10, 10]}, {label: "Plan at clinic", values: [6, 3, 1, 0, 0, 0]}, {label: "Plan at home", values: [7, 5, 3, 2, 1]}]}]}
  stem: "What best describes the increase at session 12?"
  options:
    - {text: "Resurgence", whyWrong: "His requests were still reinforced every time."}
    - {text: "Behavioral contrast", whyWrong: "Contrast occurs in an untreated setting, and the plan was in force at home."}
    - {text: "Rapid reacquisition", whyWrong: "No scream was reinforced, and screaming fell across the home sessions."}
    - {text: "Renewal", correct: true}
  rationale: "The behavior returned with a change of context while the treatment contingencies stayed intact."
- id: bcba-h5-q03
  level: apply
  vignette: "Begging for candy in the car was extinguished two months ago, and Perrin has had none there since. During an ordinary daily ride, his mother finds a spare candy and hands it to him while he is sitting quietly. He begs for the rest of the trip."
  stem: "Which kind of relapse is this?"
  options:
    - {text: "Rapid reacquisition", whyWrong: "The candy followed quiet sitting, so begging has not been reinforced again."}
    - {text: "Spontaneous recovery", whyWrong: "He rides daily, and the begging followed a specific event and not a break."}
    - {text: "Reinstatement", correct: true}
    - {text: "Behavioral contrast", whyWrong: "No contingency changed in some other setting."}
  rationale: "Response-independent delivery of the former reinforcer brought back the extinguished behavior."
- id: bcba-h5-q04
  level: analyze
  vignette: "A student’s desk banging is on extinction, and integrity checks are at 100%. The graph shows three school weeks, each beginning on a Monday. His teacher worries that the plan is failing."
  figure: {type: line, alt: "Daily episodes are 14, 10, 6, 3 and 1 in week 1; 6, 3, 1, 0 and 0 in week 2; and 3, 1, 0, 0 and 0 in week 3.", xLabel: "School days", yLabel: "Episodes per day", panels: [{phases: [{label: "Week 1", values: [14, 10, 6, 3, 1]}, {label: "Week 2", values: [6, 3, 1, 0, 0]}, {label: "Week 3", values: [3, 1, 0, 0, 0]}]}]}
  stem: "What should the analyst advise?"
  options:
    - {text: "Add a penalty on Mondays", whyWrong: "The Monday peaks are already shrinking without a more restrictive step."}
    - {text: "Keep using extinction as it is written", correct: true}
    - {text: "Repeat the functional assessment", whyWrong: "The steep overall decline indicates that the right reinforcer is being withheld."}
    - {text: "Retrain the teacher and her aide", whyWrong: "Integrity is perfect, so there is no error to correct."}
  rationale: "Small returns after each weekend, each lower than the last, are typical of spontaneous recovery. They fade if extinction continues."
- id: bcba-h5-q05
  level: apply
  stem: "Aggression that developed with a child’s parents is being treated by one therapist in a clinic room. Which step is aimed most directly at preventing renewal?"
  options:
    - {text: "Having the parents run treatment sessions in several places", correct: true}
    - {text: "Teaching a second and a third way to make the request", whyWrong: "Extra responses prepare for a request that fails, which is a resurgence problem."}
    - {text: "Thinning reinforcement for the request in smaller steps", whyWrong: "This addresses worsening reinforcement and leaves treatment tied to one context."}
    - {text: "Keeping the room and therapist constant until discharge", whyWrong: "This makes the treatment context even more distinct from home."}
  rationale: "Renewal follows a change in context. Treating with the original people and in multiple settings reduces the size of that change."
- id: bcba-h5-q06
  level: analyze
  stem: "Spitting was reinforced at a foster home and eliminated in a hospital. It reappears on the first day at a new school that follows the plan exactly. Which label fits?"
  options:
    - {text: "ABA renewal", whyWrong: "The child would have had to return to the foster home."}
    - {text: "AAB renewal", whyWrong: "Treatment would have had to take place in the foster home."}
    - {text: "ABC renewal", correct: true}
    - {text: "Reinstatement", whyWrong: "No renewed delivery of the old reinforcer is described."}
  rationale: "The behavior was learned in one context, treated in a second and returned in a third."
- id: bcba-h5-q07
  level: apply
  vignette: "Calla asks for attention with a speech device and has not scratched anyone in months, with two exceptions. Both came on days when the device’s battery died. Staff now charge it nightly, but other failures are possible."
  stem: "Which analysis and plan fit the two episodes?"
  options:
    - {text: "Renewal; practice with a backup in more rooms", whyWrong: "Renewal occurs while the contingencies stay intact, and her requests had stopped working."}
    - {text: "Resurgence; teach her to wave as well", correct: true}
    - {text: "Reinstatement; keep a spare device charged", whyWrong: "That follows free delivery of the old reinforcer, and on those days she got less attention."}
    - {text: "Spontaneous recovery; stay the course", whyWrong: "That follows time away from treatment, and both episodes followed a specific failure."}
  rationale: "Scratching resurges when her one alternative stops working. A second response that needs no equipment can still contact reinforcement."
- id: bcba-h5-q08
  level: analyze
  vignette: "Evaristo’s requests are honored after a signaled wait, which the analyst has been lengthening. Aggression stays on extinction, and the setting and staff have not changed. Phase labels show the wait."
  figure: {type: line, alt: "Aggression is 0 or 1 per session at waits of 15, 30 and 60 seconds. At a wait of 5 minutes it is 6, 8, 7 and 8.", xLabel: "Sessions", yLabel: "Aggression per session", panels: [{phases: [{label: "15 s", values: [1, 0, 0]}, {label: "30 s", values: [0, 1, 0]}, {label: "60 s", values: [1, 0, 0]}, {label: "5 min", values: [6, 8, 7, 8]}]}]}
  stem: "What is the best response to these data?"
  options:
    - {text: "Go back to a 60-second wait before trying 90", correct: true}
    - {text: "Honor requests at once from now on", whyWrong: "He tolerated waits up to a minute, so there is no need to give up thinning."}
    - {text: "End the wait early whenever aggression begins", whyWrong: "This would reinforce aggression and lead to its rapid reacquisition."}
    - {text: "Hold at 5 minutes and bring in a new therapist", whyWrong: "A change of context would add a second trigger for relapse."}
  rationale: "Aggression resurged after a fivefold increase in the wait. Returning to the last successful wait and taking a smaller step limits resurgence."
- id: bcba-h5-q09
  level: analyze
  stem: "An analyst richly reinforces an alternative response in the room where problem behavior has long been reinforced. What risk does behavioral momentum theory predict?"
  options:
    - {text: "The alternative response may be slow to be acquired", whyWrong: "Rich reinforcement speeds acquisition."}
    - {text: "The problem behavior may take on a new function", whyWrong: "The theory concerns resistance to change and makes no claim about shifts in function."}
    - {text: "The room may become a conditioned aversive stimulus", whyWrong: "That comes from pairing with aversive events, and this room is paired with more reinforcement."}
    - {text: "The problem behavior may grow more persistent", correct: true}
  rationale: "The theory ties persistence to all reinforcement obtained in a context. Adding reinforcers can lower a behavior’s rate while raising its resistance to extinction."
- id: bcba-h5-q10
  level: apply
  vignette: "Linus learned to ask politely for toys, and his tantrums stayed at zero for five months, including the first month with a new baby. His tired parents now respond to about one request in ten, down from nearly all. They never give in to tantrums, but tantrums have returned."
  stem: "What should the analyst work on first?"
  options:
    - {text: "Daily one-to-one time away from the baby", whyWrong: "This supplies attention, and what he has lost is a way to get toys."}
    - {text: "Rehearsal of the plan with the baby present", whyWrong: "That targets renewal, but he did well for a month after the baby came."}
    - {text: "Booster teaching of the polite request", whyWrong: "He is still making the request; it has stopped paying."}
    - {text: "Signaled times when asking for toys reliably works", correct: true}
  rationale: "Tantrums resurged when reinforcement for the alternative dropped sharply. Signaled periods restore it at a level that the family can sustain."
- id: bcba-h5-q11
  level: apply
  stem: "A client has had no aggression for a month under ideal conditions. Which step before discharge would tell the most about his risk of resurgence?"
  options:
    - {text: "Running the usual plan in an unfamiliar building", whyWrong: "A change of place with intact contingencies tests for renewal."}
    - {text: "Letting his requests go unanswered for short spells", correct: true}
    - {text: "Observing him on his return from a two-week break", whyWrong: "A return after time away tests for spontaneous recovery."}
    - {text: "Collecting another month of data in the same way", whyWrong: "More data under ideal conditions cannot show what happens when they lapse."}
  rationale: "Resurgence is triggered by a loss of reinforcement for the alternative, so a safe, planned challenge should sample that condition."
- id: bcba-h5-q12
  level: analyze
  stem: "Four clients have completed communication training at a clinic. Who faces the triggers of both renewal and resurgence?"
  options:
    - {text: "One going home, where requests will be honored and free treats are common", whyWrong: "A new context with free reinforcers sets up renewal and reinstatement."}
    - {text: "One staying at the clinic, where requests will be honored less often", whyWrong: "Poorer reinforcement invites resurgence, but the context is unchanged."}
    - {text: "One moving in with an aunt, who will be slow and brief in answering requests", correct: true}
    - {text: "One starting school after a long break, with requests honored as before", whyWrong: "A new place and time away set up renewal and spontaneous recovery."}
  rationale: "A change of context triggers renewal, and a later or smaller reinforcer for the alternative can trigger resurgence."
- id: bcba-h5-q13
  level: apply
  vignette: "Nasrin’s problem behavior developed at home. In the clinic, a green or red wristband tells her whether requests will be honored, and the behavior is near zero under both. She starts at a new camp tomorrow, where trained counselors will run the same schedule. Her analyst sends the wristbands along."
  stem: "What is sending the wristbands chiefly meant to prevent?"
  options:
    - {text: "ABC renewal", correct: true}
    - {text: "ABA renewal", whyWrong: "That would be a return of the behavior at home, where it was learned."}
    - {text: "AAB renewal", whyWrong: "The behavior would have had to be learned and treated in the same place."}
    - {text: "Reinstatement", whyWrong: "That follows free deliveries of the old reinforcer, which a signal does not stop."}
  rationale: "Camp is a third context, after home and the clinic. Carrying treatment cues into it reduces renewal."
- id: bcba-h5-q14
  level: apply
  stem: "Services are ending for a man whose property destruction has stayed at one minor episode a month or fewer. Which instruction belongs in his family’s relapse plan?"
  options:
    - {text: "Call for a booster after two episodes in a week", correct: true}
    - {text: "Call for a booster once episodes are back at baseline", whyWrong: "By then the behavior would probably have been reinforced and relearned."}
    - {text: "Switch to a different procedure after any episode", whyWrong: "An occasional episode is expected and is no reason to drop a plan that works."}
    - {text: "Suspend the plan during vacations and family visits", whyWrong: "Those are the times when relapse is most likely and the plan is most needed."}
  rationale: "A relapse plan sets an objective threshold that is above ordinary variation but early enough for brief help to work."
- id: bcba-h5-q15
  level: analyze
  vignette: "Ottavia’s whining for later bedtimes took months to develop and was then extinguished. One night she whined once, and her tired father let her stay up. Within two nights of his giving in, whining was back at its original level."
  stem: "What best describes the speed of this return?"
  options:
    - {text: "Spontaneous recovery", whyWrong: "That could explain the single whine, but such returns are small and fade unless reinforced."}
    - {text: "Rapid reacquisition", correct: true}
    - {text: "Extinction burst", whyWrong: "A burst occurs when reinforcement is withheld, and here it was restored."}
    - {text: "Response generalization", whyWrong: "The same response came back, with no new forms."}
  rationale: "When the original contingency is restored, an extinguished behavior is relearned much faster than it was first acquired."
- id: bcba-h5-q16
  level: analyze
  stem: "A worker’s break requests are still honored every time, but breaks were cut from five minutes to 30 seconds. His long-absent yelling has returned, with no other change. Which statement is accurate?"
  options:
    - {text: "Continuous reinforcement rules out resurgence", whyWrong: "The schedule is just one way in which an alternative’s payoff can worsen."}
    - {text: "The yelling is best explained as ratio strain", whyWrong: "The number of responses required for a break has not risen."}
    - {text: "A smaller reinforcer can produce resurgence", correct: true}
    - {text: "He has become satiated on breaks from work", whyWrong: "He is getting less escape than before, and satiation would reduce behavior that produces it."}
  rationale: "Resurgence follows a worsening of conditions for the alternative. Lower magnitude can be enough, without extinction."
