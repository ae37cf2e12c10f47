- id: bcba-a5-q01
  level: apply
  vignette: "A reversal design shows clearly that a treatment lowers Ignacio’s head banging from 60 to 50 times an hour each time that it is introduced. His injuries continue, and his family notices no difference."
  stem: "Which dimension is most clearly unmet?"
  options:
    - {text: "Analytic", whyWrong: "The repeated reversals do show that the treatment caused the change."}
    - {text: "Applied", whyWrong: "Self-injury is of obvious importance to him and his family."}
    - {text: "Behavioral", whyWrong: "Head banging itself was directly counted."}
    - {text: "Effective", correct: true}
  rationale: "The change is reliable but too small to make a practical difference."
- id: bcba-a5-q02
  level: apply
  stem: "A plan tells staff to “redirect as appropriate and reward good choices.” Three technicians carry it out in three different ways. Which dimension does the plan lack?"
  options:
    - {text: "Technological", correct: true}
    - {text: "Conceptually systematic", whyWrong: "Naming principles would not tell staff exactly what to do."}
    - {text: "Analytic", whyWrong: "That concerns evidence of cause, and the trouble here is unclear instructions."}
    - {text: "Generality", whyWrong: "That concerns whether the client’s gains last and spread."}
  rationale: "A procedure must be written so that trained readers can all carry it out in the same way."
- id: bcba-a5-q03
  level: apply
  vignette: "A manual gives exact, repeatable steps for a “calm dragon” routine, in which children earn stickers for sitting quietly. It says that the routine works by “recharging the heart’s batteries.”"
  stem: "Which dimension does the manual fail?"
  options:
    - {text: "Technological", whyWrong: "The steps are exact enough for others to repeat."}
    - {text: "Conceptually systematic", correct: true}
    - {text: "Effective", whyWrong: "Nothing is said about the size of the change."}
    - {text: "Generality", whyWrong: "No information is given about lasting or spreading effects."}
  rationale: "The procedure is explained by a metaphor when it should be related to a principle such as reinforcement."
- id: bcba-a5-q04
  level: apply
  vignette: "After one baseline week, a manager starts a bonus program, and on-time arrivals rise from 50% to 98%. Arrivals are recorded by time clock. A new bus line opened in the same week, and the program is never withdrawn or staggered."
  stem: "Which dimension is weakest?"
  options:
    - {text: "Effective", whyWrong: "A rise to 98% is large enough to matter."}
    - {text: "Behavioral", whyWrong: "The time clock measures the very behavior of concern."}
    - {text: "Analytic", correct: true}
    - {text: "Applied", whyWrong: "Punctuality matters to the workers and their employer."}
  rationale: "With a single before-and-after comparison and a rival explanation, the cause of the change has not been shown."
- id: bcba-a5-q05
  level: apply
  stem: "A study meant to increase exercise reports only participants’ ratings of how motivated they feel. Which dimension does it neglect?"
  options:
    - {text: "Applied", whyWrong: "Exercise is important to health, so the aim is socially significant."}
    - {text: "Behavioral", correct: true}
    - {text: "Technological", whyWrong: "The flaw lies in what was measured, and not in how procedures were described."}
    - {text: "Generality", whyWrong: "Follow-up ratings would still leave exercise unmeasured."}
  rationale: "The behavior in need of change must itself be measured. What people say about it is a different behavior."
- id: bcba-a5-q06
  level: apply
  stem: "A man who wants to live alone is taught to stack rings, a skill picked because it is easy to score. The teaching is precise and well controlled. Which dimension is missing?"
  options:
    - {text: "Applied", correct: true}
    - {text: "Behavioral", whyWrong: "Ring stacking is observable and is measured directly."}
    - {text: "Analytic", whyWrong: "The teaching is described as well controlled."}
    - {text: "Technological", whyWrong: "The procedures are said to be precise."}
  rationale: "The target was chosen for convenience and has no importance in his life."
- id: bcba-a5-q07
  level: apply
  stem: "Which finding is evidence of generality for a program that taught a teenager to order food at one café?"
  options:
    - {text: "Her ordering improved only after teaching began", whyWrong: "That bears on whether teaching caused the change."}
    - {text: "A second teacher ran the program from its written steps", whyWrong: "That shows that the description was technological."}
    - {text: "Two observers agreed on her ordering at the café", whyWrong: "That supports the quality of measurement."}
    - {text: "Months later she orders at a cinema", correct: true}
  rationale: "Generality is shown when a change lasts over time or appears in new settings."
- id: bcba-a5-q08
  level: analyze
  vignette: "A graph shows a steady drop in a student’s disruption. A check of session videos finds that he is as disruptive as ever, and that the lone observer has gradually stopped scoring milder episodes."
  stem: "Which question raised by Baer, Wolf and Risley does this case illustrate?"
  options:
    - {text: "How important is the behavior to the student?", whyWrong: "The value of reducing disruption is not what the videos put in doubt."}
    - {text: "Could a reader repeat the intervention?", whyWrong: "The fault is in the scoring and not in the description of treatment."}
    - {text: "Whose behavior actually changed?", correct: true}
    - {text: "Will the change outlast the intervention?", whyWrong: "There was no real change in the student to last."}
  rationale: "The behavioral dimension requires showing that the data reflect the participant’s behavior and not a shift in the observer’s."
- id: bcba-a5-q09
  level: apply
  stem: "A supervisor wants to find out whether a written protocol is technological. Which check is best?"
  options:
    - {text: "Confirm that each step names the principle behind it", whyWrong: "That checks whether it is conceptually systematic."}
    - {text: "Confirm that the data are collected on a tablet", whyWrong: "The dimension has nothing to do with equipment."}
    - {text: "Have a trained newcomer act it out from the text alone", correct: true}
    - {text: "Ask the family if the goal matters to them", whyWrong: "That checks whether the work is applied."}
  rationale: "The test is whether a reader can reproduce the procedure with no further explanation."
- id: bcba-a5-q10
  level: apply
  stem: "A reviewer says that a report on a homework program is not analytic. Which revision answers the criticism?"
  options:
    - {text: "Adding a statistical summary of the same two phases", whyWrong: "Statistics on one before-and-after comparison do not rule out other causes."}
    - {text: "Withdrawing and reinstating the program", correct: true}
    - {text: "Adding parents’ ratings of the outcome", whyWrong: "Those speak to whether the change was of practical value."}
    - {text: "Explaining the program in terms of reinforcement", whyWrong: "That would make it conceptually systematic."}
  rationale: "Being analytic means demonstrating control, for example by showing that behavior changes each time the program does."
- id: bcba-a5-q11
  level: recall
  stem: "How do the applied and effective dimensions differ?"
  options:
    - {text: "Applied concerns the target chosen; effective, the size of change", correct: true}
    - {text: "Applied concerns the setting of the work; effective, the proof of cause", whyWrong: "A natural setting does not make work applied, and proof of cause is analytic."}
    - {text: "Applied concerns the use of principles; effective, statistical significance", whyWrong: "Use of principles is conceptually systematic, and practical value is not statistical."}
    - {text: "Applied concerns the size of the change; effective, the proof of cause", whyWrong: "Size of change belongs to effective, and proof of cause to analytic."}
  rationale: "One asks whether the behavior matters, and the other whether it improved enough to matter."
- id: bcba-a5-q12
  level: apply
  vignette: "A multiple baseline shows that a clearly described program brought three children’s tooth brushing to 100% of steps at a clinic. None of them brushes at home, and a month after the program none does so at the clinic either."
  stem: "Which dimension needs the most attention?"
  options:
    - {text: "Analytic", whyWrong: "The staggered design showed that the program caused the gains."}
    - {text: "Technological", whyWrong: "The program is said to be clearly described."}
    - {text: "Applied", whyWrong: "Tooth brushing is important to the children’s health."}
    - {text: "Generality", correct: true}
  rationale: "The change neither spread to another setting nor lasted over time."
