- id: bcba-c7-q01
  level: apply
  figure:
    type: table
    alt: "Percent correct in seven 10-trial sessions: 40, 60, 90, 70, 90, 100, 100."
    title: "Ten trials per session"
    columns: ["Session", "Correct"]
    rows:
      - ["1", "40%"]
      - ["2", "60%"]
      - ["3", "90%"]
      - ["4", "70%"]
      - ["5", "90%"]
      - ["6", "100%"]
      - ["7", "100%"]
  stem: "Mastery is at least 90% in two consecutive sessions. Counting the mastery sessions, what is the number of trials to criterion?"
  options:
    - {text: "60", correct: true}
    - {text: "30", whyWrong: "Session 3 reached 90%, but the next session fell below it."}
    - {text: "50", whyWrong: "Session 5 is the second score of 90%, and the two were not consecutive."}
    - {text: "70", whyWrong: "The criterion had been met before session 7 began."}
  rationale: "Sessions 5 and 6 are the first consecutive pair at 90% or better, so six sessions of ten trials were needed."

- id: bcba-c7-q02
  level: analyze
  vignette: "Efua has one hour of instruction a day. Her analyst compared two error corrections on matched sets of words. Both sets were mastered and maintained."
  figure:
    type: table
    alt: "The repeated practice method took 80 trials at 30 seconds each. The single model method took 120 trials at 10 seconds each."
    title: "Results to mastery"
    columns: ["Method", "Trials", "Seconds per trial"]
    rows:
      - ["Repeated practice", "80", "30"]
      - ["Single model", "120", "10"]
  stem: "Which method makes better use of her hour?"
  options:
    - {text: "Repeated practice, which took a third fewer trials", whyWrong: "Her limit is minutes, and those 80 trials used 40 of them against 20."}
    - {text: "Repeated practice, which gave more teaching per trial", whyWrong: "Longer trials are a cost unless they reduce the total time, and these did not."}
    - {text: "Neither, as both sets were mastered", whyWrong: "Equal outcomes show equal effectiveness and leave efficiency open."}
    - {text: "The single model, which took half the time", correct: true}
  rationale: "Eighty trials at 30 seconds is 40 minutes, and 120 at 10 seconds is 20. When trials differ in length, compare training duration."

- id: bcba-c7-q03
  level: apply
  stem: "A learner needs 90, 62, 41 and then 20 trials to master four successive, equally hard sets of signs. What do these data show?"
  options:
    - {text: "He is signing with greater fluency", whyWrong: "Fluency is speed of accurate responding, and no rates are given."}
    - {text: "He is acquiring new sets more efficiently", correct: true}
    - {text: "He is maintaining the sets taught earlier", whyWrong: "That would take later probes of the old sets."}
    - {text: "He is losing motivation to respond during teaching", whyWrong: "Falling numbers here mean quicker mastery and not less responding."}
  rationale: "A decline in trials to criterion across comparable sets shows that learning itself is becoming faster."

- id: bcba-c7-q04
  level: analyze
  vignette: "An agency can train staff in person for $200 each. An equally effective online course would cost $3,000 to build and $50 for each person who takes it."
  stem: "Beyond how many trainees does the online course become the cheaper option?"
  options:
    - {text: "12", whyWrong: "This divides the building cost by the two per-person costs added together."}
    - {text: "15", whyWrong: "This divides by $200 and forgets that each online trainee still costs $50."}
    - {text: "20", correct: true}
    - {text: "60", whyWrong: "This divides by the online fee and not by the amount saved per person."}
  rationale: "Each online trainee saves $150, and $3,000 divided by $150 is 20."

- id: bcba-c7-q05
  level: apply
  vignette: "An analyst wants to know whether time delay or prompt fading teaches picture names to Bodhi more efficiently. She will total the minutes of teaching under each method."
  stem: "Which arrangement makes the comparison fair?"
  options:
    - {text: "Different pictures for each method, with names of similar difficulty", correct: true}
    - {text: "The same pictures for both methods, taught in alternating sessions", whyWrong: "Whatever he learned about a picture under one method would be credited to the other as well."}
    - {text: "The same number of sessions for both methods, fixed in advance", whyWrong: "Teaching has to run until mastery, or the minutes reflect her schedule and not his learning."}
    - {text: "A different mastery criterion for each method, suited to its prompts", whyWrong: "The method with the easier standard would finish sooner without teaching any faster."}
  rationale: "A fair efficiency comparison gives each method its own equally hard targets and takes both to the same mastery criterion."

- id: bcba-c7-q06
  level: apply
  vignette: "Two prompting methods bring Saoirse to mastery in about the same number of trials and minutes. She often bites her hand just after she answers incorrectly."
  stem: "Which further measure should weigh most in choosing between them?"
  options:
    - {text: "Sessions to criterion", whyWrong: "With trials and minutes equal, sessions are unlikely to separate the methods."}
    - {text: "Training duration", whyWrong: "Time is already known to be about the same."}
    - {text: "Celeration", whyWrong: "Growth in response rate does not track the event that precedes her biting."}
    - {text: "Errors to criterion", correct: true}
  rationale: "Mistakes carry a special cost for this learner, so the method that produces fewer of them is the better buy."

- id: bcba-c7-q07
  level: apply
  stem: "A warehouse spends $5,000 on a feedback program, and injury costs fall from $32,000 to $12,000 as a result. What is the net benefit?"
  options:
    - {text: "$15,000", correct: true}
    - {text: "$20,000", whyWrong: "This is the saving before the program’s cost is subtracted."}
    - {text: "$7,000", whyWrong: "This subtracts the program’s cost from the remaining injury costs."}
    - {text: "$27,000", whyWrong: "This treats all of the original injury costs as saved."}
  rationale: "Net benefit is the gain minus the cost: $20,000 saved, less $5,000 spent."

- id: bcba-c7-q08
  level: analyze
  vignette: "One site taught a laundry routine in 2 weeks, with five 60-minute lessons a week. Another taught the same routine to a similar learner in 6 weeks, with two 30-minute lessons a week. A director praises the first site for using less teaching."
  stem: "What do the figures show?"
  options:
    - {text: "The first site used a third as much teaching time", whyWrong: "That compares calendar weeks, which reflect scheduling and not time spent teaching."}
    - {text: "The first site saved about 2 hours of teaching", whyWrong: "It used two fewer lessons, but each lesson was twice as long."}
    - {text: "The second site used 4 fewer hours", correct: true}
    - {text: "The sites spent about equal time teaching", whyWrong: "Ten and twelve lessons look alike only until their lengths are counted."}
  rationale: "Training duration is time in instruction: 10 hours at the first site and 6 at the second."

- id: bcba-c7-q09
  level: apply
  stem: "A restaurant owner wants to know how many practice orders new servers need before they can enter five in a row correctly. Which measure answers her?"
  options:
    - {text: "Percentage of opportunities", whyWrong: "This gives the share of orders entered correctly and not the amount of practice needed."}
    - {text: "Training duration", whyWrong: "This would give the minutes of practice, and she asked about orders."}
    - {text: "Interresponse time", whyWrong: "The time between orders says nothing about reaching a standard."}
    - {text: "Trials to criterion", correct: true}
  rationale: "Each order is an opportunity, and five correct in a row is the preset standard."

- id: bcba-c7-q10
  level: analyze
  vignette: "With massed practice, Ilyas masters a set of safety signs in 30 minutes, but he needs 40 minutes of reteaching to pass a one-month check. With spaced practice, a matched set takes 45 minutes and needs 5 minutes of reteaching. The goal is lasting recognition."
  stem: "Which conclusion follows?"
  options:
    - {text: "Massed practice saves 15 minutes overall", whyWrong: "This stops the clock at first mastery, although the goal is a skill that lasts."}
    - {text: "Spaced practice saves 20 minutes overall", correct: true}
    - {text: "Spaced practice saves 35 minutes overall", whyWrong: "This compares the reteaching alone and omits the longer initial teaching."}
    - {text: "Massed practice saves 20 minutes overall", whyWrong: "This charges reteaching to the spaced method only."}
  rationale: "The cost of a durable skill includes reteaching: 70 minutes with massed practice and 50 with spaced."
