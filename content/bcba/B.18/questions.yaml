- id: bcba-b18-q01
  level: apply
  stem: "Which behavior is most clearly rule-governed?"
  options:
    - {text: "A toddler tilts her cup less after several spills", whyWrong: "Immediate spills changed this directly, with no description needed."}
    - {text: "A skater bends his knees more after several falls", whyWrong: "Falling is a direct consequence that shaped his stance."}
    - {text: "A new custodian reads a label and never mixes two cleaners", correct: true}
    - {text: "A tenant jiggles her key after it has worked several times", whyWrong: "The door’s opening reinforced jiggling on the spot."}
  rationale: "The custodian’s behavior is controlled by a verbal statement, and he has never met the consequence that it describes."
- id: bcba-b18-q02
  level: apply
  vignette: "Over months at the wheel, a potter comes to ease her pressure just before a wall of clay would collapse. Nobody taught her this. Asked how she does it, she says that she had not noticed doing it."
  stem: "How is the easing best classified?"
  options:
    - {text: "Rule-governed behavior", whyWrong: "No instruction was given, and she has not stated one to herself."}
    - {text: "Contingency-shaped behavior", correct: true}
    - {text: "Respondent behavior", whyWrong: "It is unnoticed, but it was selected by what happened to the clay."}
    - {text: "Adjunctive behavior", whyWrong: "That is a by-product that fills time between reinforcers, and easing directly saves the pot."}
  rationale: "The skill developed gradually through immediate consequences, with no verbal description."
- id: bcba-b18-q03
  level: analyze
  vignette: "On May 1, a director announces that staff who file every May note on time will get a bonus on June 15. On-time filing jumps from 55% to 95% on May 2. The director says that the bonus has reinforced filing."
  stem: "Which account is more accurate?"
  options:
    - {text: "The bonus reinforced filing on a fixed-interval schedule", whyWrong: "No bonus had been delivered when filing changed."}
    - {text: "The bonus reinforced filing on a fixed-ratio schedule", whyWrong: "A schedule has effects through delivered reinforcers, and there had been none."}
    - {text: "The announcement reinforced filing as a conditioned reinforcer", whyWrong: "The announcement came before the improvement and did not depend on it."}
    - {text: "A description of the contingency evoked filing", correct: true}
  rationale: "Behavior changed before any consequence occurred, and the outcome was weeks away. Both are marks of control by a rule."
- id: bcba-b18-q04
  level: analyze
  vignette: "Two groups earn points for pressing a key quickly. One was told “Press fast,” and the other learned by trial and error. Without notice, the schedule changes so that slow pressing earns just as many points."
  stem: "Which result does research on instructions predict?"
  options:
    - {text: "The instructed group will be slower to reduce its rate", correct: true}
    - {text: "The trial-and-error group will be slower to adjust", whyWrong: "Shaped behavior usually follows a change in the schedule more closely."}
    - {text: "Both groups will adjust at about the same time", whyWrong: "That would mean that the way the behavior was learned made no difference."}
    - {text: "Both groups will show a burst and then stop", whyWrong: "Points are still being earned, so this is not extinction."}
  rationale: "Instructed behavior is often insensitive to a changed contingency, particularly when following the instruction still earns reinforcers."
- id: bcba-b18-q05
  level: apply
  vignette: "Wilhelmina’s foreman tells her to wear earplugs, and he praises or scolds her accordingly. She wears them from the first day on, but only on shifts when he is in the building."
  stem: "Which term fits her earplug use?"
  options:
    - {text: "Tracking", whyWrong: "She would then wear them for the protection itself, whoever was there."}
    - {text: "Pliance", correct: true}
    - {text: "Augmenting", whyWrong: "That would need a statement that made protecting her hearing more valuable."}
    - {text: "Imitation", whyWrong: "She was told what to do, and no model is described."}
  rationale: "Her rule following depends on consequences delivered by the rule giver for compliance."
- id: bcba-b18-q06
  level: apply
  vignette: "A stranger at a trailhead tells Anselmo, “Take the left fork and you’ll reach a spring,” and then drives away. Anselmo, who was already looking for water, takes the left fork."
  stem: "Which kind of control does this show?"
  options:
    - {text: "Pliance", whyWrong: "The stranger is gone and cannot reward or penalize compliance."}
    - {text: "Augmenting", whyWrong: "Water was already valuable, and the remark only said where to find it."}
    - {text: "Tracking", correct: true}
    - {text: "Shaping", whyWrong: "No series of approximations was reinforced; he chose correctly at once."}
  rationale: "He follows the rule because such directions have matched the way that the world is arranged."
- id: bcba-b18-q07
  level: analyze
  stem: "An employee understands and believes each of these rules. Which is likely to control her behavior least well?"
  options:
    - {text: "“Enroll by the 30th or lose this year’s $900 benefit.”", whyWrong: "The outcome is delayed, but it is large, certain and tied to a deadline."}
    - {text: "“Each stretch break slightly lowers your risk of strain.”", correct: true}
    - {text: "“Renew by June or your license will be suspended.”", whyWrong: "A sizable and sure loss controls behavior well despite the delay."}
    - {text: "“File by noon Friday and get $200 next month.”", whyWrong: "One response produces a sizable and certain gain."}
  rationale: "Rules are hardest to follow when each response has a tiny or improbable outcome. Delay matters less."
- id: bcba-b18-q08
  level: analyze
  vignette: "Points that can be spent on Friday have increased Monday chores for three residents who can explain the system. They have had no effect for Jovan, who has very little language. Staff log all points in an office, out of sight. Jovan eagerly takes the Friday items and can do the chores."
  stem: "Which change is most likely to help him?"
  options:
    - {text: "Explain the system to him each morning", whyWrong: "More explanation relies on the very repertoire that he lacks."}
    - {text: "Double the points that are logged after each chore", whyWrong: "He never sees the points, and the outcome would be just as late."}
    - {text: "Add new items to the Friday exchange", whyWrong: "He already takes the current items eagerly."}
    - {text: "Deliver a reinforcer right after each chore", correct: true}
  rationale: "A consequence delayed by days works through rules. A person who does not follow such rules needs a direct-acting contingency."
