- id: bcba-c12-q01
  level: analyze
  vignette: "A technician’s overall integrity on a communication program is 84%, above the agency’s 80% standard. Her client’s requests have not increased."
  figure:
    type: table
    alt: "Correct implementations out of 10 for five steps: arrange item 10, wait 10, prompt 10, deliver item 2, record 10."
    title: "Ten trials observed"
    columns: ["Step", "Correct"]
    rows:
      - ["Arrange item", "10"]
      - ["Wait 5 seconds", "10"]
      - ["Prompt request", "10"]
      - ["Deliver item", "2"]
      - ["Record", "10"]
  stem: "What should the analyst conclude?"
  options:
    - {text: "The total hides a failure on an essential step", correct: true}
    - {text: "The program is sound but needs more trials a day", whyWrong: "More trials in which requests go unreinforced would not strengthen them."}
    - {text: "The program has had a fair test and should be replaced", whyWrong: "A request program in which the item is seldom delivered has not been tested."}
    - {text: "The errors are too scattered to guide retraining", whyWrong: "All eight errors fall on one step."}
  rationale: "Requests produced the item on just 2 of 10 trials. Scoring by component reveals what an overall percentage conceals."

- id: bcba-c12-q02
  level: apply
  figure:
    type: table
    alt: "Across three weeks, 10 sessions were planned each week. Sessions held were 4, 3 and 5. Steps correct were 98%, 96% and 97%."
    title: "Reading program"
    columns: ["Week", "Planned", "Held", "Steps correct"]
    rows:
      - ["1", "10", "4", "98%"]
      - ["2", "10", "3", "96%"]
      - ["3", "10", "5", "97%"]
  stem: "A student is making little progress in this program. Which action do the records support first?"
  options:
    - {text: "Retrain the tutor on the teaching steps", whyWrong: "The tutor performs nearly every step correctly when a session occurs."}
    - {text: "Move to a different reading program", whyWrong: "At 40% of the planned amount, this one has not had a fair trial."}
    - {text: "Find and remove scheduling barriers", correct: true}
    - {text: "Raise the number of sessions prescribed", whyWrong: "The current prescription is not being met, so a larger one changes nothing."}
  rationale: "Accuracy is high and dosage is low: 12 of 30 planned sessions took place."

- id: bcba-c12-q03
  level: apply
  vignette: "A plan says to give Anatole a break each time he hands over a card, and at no other time during work. His aide does so every time. She also gives him a break when he throws his pencil."
  stem: "What does the aide’s performance illustrate?"
  options:
    - {text: "Error of omission", whyWrong: "That would be failing to give a break after the card, which she never does."}
    - {text: "Error of commission", correct: true}
    - {text: "Observer drift", whyWrong: "That concerns how a definition is applied in recording, not how a plan is run."}
    - {text: "Measurement artifact", whyWrong: "The extra breaks really occur and are no product of a recording method."}
  rationale: "She adds a consequence that the plan does not call for, while completing each required step."

- id: bcba-c12-q04
  level: apply
  stem: "A checklist has 12 steps. In one observation, 2 steps never become necessary, 8 are done correctly and 2 are done incorrectly. What is the integrity score?"
  options:
    - {text: "80%", correct: true}
    - {text: "67%", whyWrong: "This counts the two steps with no opportunity as errors."}
    - {text: "83%", whyWrong: "This counts the two steps with no opportunity as correct."}
    - {text: "60%", whyWrong: "This subtracts the errors from the correct steps before dividing."}
  rationale: "Divide correct steps by the steps that were called for: 8 of 10."

- id: bcba-c12-q05
  level: apply
  vignette: "Six staff members run a resident’s plan around the clock. Its key steps are the timing of prompts and praise. The analyst has two hours a week for measuring procedural integrity, and the staff know that checks are part of the job."
  stem: "Which use of that time gives the most valid picture?"
  options:
    - {text: "Scoring one full routine, booked with each staff member in turn", whyWrong: "Booked visits catch people at their best, and each person would be seen once in six weeks."}
    - {text: "Scoring the checklists that all staff fill in after each shift", whyWrong: "These cover every shift, but self-report runs high and is only a supplement to observation."}
    - {text: "Scoring a few minutes of each person’s work, without notice", correct: true}
    - {text: "Scoring the resident’s behavior alongside staff on each shift", whyWrong: "Comparing two records of the resident gives interobserver agreement and says nothing about the staff’s steps."}
  rationale: "Brief checks at varied, unannounced times sample all of the implementers and limit reactivity. Steps that leave no trace have to be watched."

- id: bcba-c12-q06
  level: apply
  stem: "Which of these is a measure of procedural integrity?"
  options:
    - {text: "The share of intervals on which two observers matched", whyWrong: "That is interobserver agreement, a check on the data."}
    - {text: "The share of assignments that a student finished", whyWrong: "That is the client’s behavior, the outcome of the plan."}
    - {text: "The share of teachers who rated the plan as fair", whyWrong: "That is social validity, a measure of acceptability."}
    - {text: "The share of earned tokens that a teacher delivered", correct: true}
  rationale: "Integrity compares the implementer’s behavior with what the plan requires."

- id: bcba-c12-q07
  level: analyze
  vignette: "A plan calls for staff to chat with Mrs. Okonkwo once every 10 minutes. A tally shows six chats an hour, and integrity is reported as 100%. The analyst then sees all six happen in the last quarter of the hour."
  stem: "Which measure of staff behavior should replace the tally?"
  options:
    - {text: "Total minutes of chatting per hour", whyWrong: "The same total could still be bunched at the end."}
    - {text: "Chats per hour over the full shift", whyWrong: "A longer average hides spacing even more thoroughly."}
    - {text: "Mean length of each chat", whyWrong: "How long a chat lasts does not show when it was delivered."}
    - {text: "Time between successive chats", correct: true}
  rationale: "The critical feature of a time-based schedule is spacing, so integrity should be measured by the intervals between deliveries."

- id: bcba-c12-q08
  level: apply
  vignette: "A family lives four hours from the clinic and runs a feeding protocol at dinner. The key steps are the timing of praise and the way the spoon is presented. They have a smartphone and are willing to use it."
  stem: "Which integrity measure is best?"
  options:
    - {text: "Reviewing photos of the plate after each meal", whyWrong: "A plate shows what was eaten and nothing of how the parents acted."}
    - {text: "Collecting a checklist that the parents fill in nightly", whyWrong: "Self-report tends to run high and is poor at fine points of timing."}
    - {text: "Scoring videos of a sample of meals", correct: true}
    - {text: "Observing in the home once each quarter", whyWrong: "Four announced visits a year are too few to represent nightly meals."}
  rationale: "Steps that leave no product must be observed, and recordings make that feasible at a distance."

- id: bcba-c12-q09
  level: apply
  vignette: "A supervisor marks a step correct only if it is performed properly on all 20 trials of a session. After coaching, a technician goes from prompting correctly on 4 trials to doing so on 18. His score for that step stays at zero."
  stem: "What change would let the measure show his progress?"
  options:
    - {text: "Observe more sessions each week", whyWrong: "More sessions scored all-or-none would yield more zeros."}
    - {text: "Score each opportunity separately", correct: true}
    - {text: "Credit the step if it is ever done right", whyWrong: "He would have had full credit both before and after coaching."}
    - {text: "Average this step with the other steps", whyWrong: "The step would still contribute a zero both times."}
  rationale: "All-or-none scoring is insensitive. By opportunity, he improved from 20% to 90%."

- id: bcba-c12-q10
  level: apply
  vignette: "For six weeks, varied and unannounced checks show that every step of Rosalind’s plan is run at 95% or better. Logs confirm that all scheduled sessions took place, and observers agree on her data. Her target behavior has not changed."
  stem: "What is the best next step?"
  options:
    - {text: "Revise the intervention", correct: true}
    - {text: "Give the staff a booster training", whyWrong: "They are already carrying out each step correctly."}
    - {text: "Increase the number of integrity checks", whyWrong: "The checks are already representative and consistent."}
    - {text: "Tighten the definition of the target", whyWrong: "Observers agree, and nothing suggests that the definition misses the concern."}
  rationale: "With accuracy and dosage both confirmed, a lack of progress can be attributed to the plan itself."
