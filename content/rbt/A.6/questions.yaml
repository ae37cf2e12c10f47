- id: rbt-a6-q01
  level: apply
  stem: "A client makes 18 requests in a 90-minute session. What is the rate per hour?"
  options:
    - {text: "0.2", whyWrong: "That is the rate per minute."}
    - {text: "12", correct: true}
    - {text: "5", whyWrong: "That divides the minutes by the count, giving minutes per request."}
    - {text: "27", whyWrong: "That multiplies by 1.5 hours instead of dividing."}
  rationale: "Ninety minutes is 1.5 hours, and 18 divided by 1.5 is 12."

- id: rbt-a6-q02
  level: apply
  figure: {type: table, alt: "Four episodes of crying lasting 3, 9, 2 and 6 minutes.", title: "Crying, 2-hour session", columns: ["Episode", "Minutes"], rows: [["1", "3"], ["2", "9"], ["3", "2"], ["4", "6"]]}
  stem: "What is the mean duration of an episode?"
  options:
    - {text: "20 minutes", whyWrong: "That is the total duration, before dividing by the four episodes."}
    - {text: "10 minutes", whyWrong: "That divides the total by the 2 hours instead of by the episodes."}
    - {text: "7 minutes", whyWrong: "That is the distance between the shortest and longest episodes."}
    - {text: "5 minutes", correct: true}
  rationale: "The episodes total 20 minutes, and 20 divided by 4 is 5."

- id: rbt-a6-q03
  level: apply
  vignette: "Ingrid is learning to name coins. In today’s session she answers correctly on 15 trials and incorrectly on 5. No prompts are given."
  stem: "What is her percent correct?"
  options:
    - {text: "33%", whyWrong: "That divides errors by correct answers."}
    - {text: "67%", whyWrong: "That subtracts the errors from the correct answers and divides by 15."}
    - {text: "75%", correct: true}
    - {text: "25%", whyWrong: "That is the share of trials with an error."}
  rationale: "The whole is all 20 trials, and 15 divided by 20 is 75%."

- id: rbt-a6-q04
  level: apply
  figure: {type: table, alt: "Eight laundry steps. Five are independent, two are prompted and one is an error.", title: "Doing laundry", columns: ["Step", "Result"], rows: [["Sort clothes", "Prompted"], ["Open washer", "Independent"], ["Load clothes", "Independent"], ["Measure soap", "Error"], ["Pour soap", "Independent"], ["Close door", "Independent"], ["Choose cycle", "Prompted"], ["Press start", "Independent"]]}
  stem: "What percentage of steps did the client complete independently?"
  options:
    - {text: "62.5%", correct: true}
    - {text: "87.5%", whyWrong: "That counts the two prompted steps as independent."}
    - {text: "83.3%", whyWrong: "That drops the prompted steps from the total and divides 5 by 6."}
    - {text: "37.5%", whyWrong: "That is the share of steps that were not independent."}
  rationale: "Five of the eight steps were done without help, and prompted steps stay in the total."

- id: rbt-a6-q05
  level: analyze
  figure: {type: table, alt: "Classroom, 12 in 3 hours. Home, 10 in 2 hours. Clinic, 4 in half an hour. Gym, 6 in 1 hour.", title: "Hair pulling", columns: ["Place", "Count", "Time observed"], rows: [["Classroom", "12", "3 hours"], ["Home", "10", "2 hours"], ["Clinic", "4", "30 minutes"], ["Gym", "6", "1 hour"]]}
  stem: "Once these tallies are converted to responses per hour, where is hair pulling most frequent?"
  options:
    - {text: "Classroom", whyWrong: "It has the largest count but the lowest rate, 4 per hour."}
    - {text: "Home", whyWrong: "Ten responses in 2 hours is 5 per hour."}
    - {text: "Clinic", correct: true}
    - {text: "Gym", whyWrong: "Six per hour is second to the rate in the half-hour observation."}
  rationale: "Four responses in half an hour is 8 per hour, the highest rate despite the smallest count."

- id: rbt-a6-q06
  level: apply
  vignette: "During a 40-minute study hall, Cormac leaves his seat three times. The technician times these at 2, 5 and 3 minutes."
  stem: "For what percentage of study hall was he out of his seat?"
  options:
    - {text: "7.5%", whyWrong: "That divides the count of 3 by the 40 minutes, ignoring how long he was up."}
    - {text: "10%", whyWrong: "Ten is the total in minutes, which still has to be divided by 40."}
    - {text: "33%", whyWrong: "That compares time out of seat with the 30 minutes in seat instead of the whole period."}
    - {text: "25%", correct: true}
  rationale: "Total duration is 10 minutes, and 10 divided by 40 is 25%."

- id: rbt-a6-q07
  level: apply
  figure: {type: table, alt: "Four instructions. Seconds until starting were 4, 12, 6 and 10. Seconds spent working were 30, 20, 40 and 30.", title: "Following instructions", columns: ["Trial", "Seconds to start", "Seconds working"], rows: [["1", "4", "30"], ["2", "12", "20"], ["3", "6", "40"], ["4", "10", "30"]]}
  stem: "What is the mean latency?"
  options:
    - {text: "30 seconds", whyWrong: "That averages the working times, giving mean duration."}
    - {text: "8 seconds", correct: true}
    - {text: "32 seconds", whyWrong: "That is the sum of the latencies, not yet divided by four."}
    - {text: "38 seconds", whyWrong: "That averages the whole time from instruction to finishing."}
  rationale: "Latency is the time to start. The four values total 32 seconds, for a mean of 8."

- id: rbt-a6-q08
  level: analyze
  stem: "A technician times three bouts of pacing at 1 minute 30 seconds, 45 seconds, and 2 minutes 15 seconds. What is the mean duration?"
  options:
    - {text: "90 seconds", correct: true}
    - {text: "130 seconds", whyWrong: "That reads 1:30 and 2:15 as 130 and 215 seconds."}
    - {text: "135 seconds", whyWrong: "That divides the total by 2, the number of gaps, instead of by the three bouts."}
    - {text: "270 seconds", whyWrong: "That is the total duration of the three bouts."}
  rationale: "In seconds the bouts are 90, 45 and 135. They total 270, and 270 divided by 3 is 90."

- id: rbt-a6-q09
  level: apply
  vignette: "Xiomara is learning to return greetings at her library job. During a 2-hour shift, 10 people greet her and she answers 4 of them. Another 6 people walk by without speaking."
  stem: "In what percentage of opportunities did she return a greeting?"
  options:
    - {text: "40%", correct: true}
    - {text: "25%", whyWrong: "That counts the 6 silent passersby, who gave her no greeting to return."}
    - {text: "60%", whyWrong: "That is the share of greetings that she left unanswered."}
    - {text: "67%", whyWrong: "That divides her 4 answers by her 6 misses instead of by all the chances."}
  rationale: "An opportunity is a greeting from someone else. She answered 4 of 10."

- id: rbt-a6-q10
  level: analyze
  vignette: "A morning session has 5 trials, and Dashiell gets all 5 right. An afternoon session has 15 trials, and he gets 6 right. The supervisor asks for the percentage of all the day’s trials that were correct."
  stem: "What should the technician report?"
  options:
    - {text: "70%", whyWrong: "That averages 100% and 40%, giving 5 trials the same weight as 15."}
    - {text: "55%", correct: true}
    - {text: "40%", whyWrong: "That is the afternoon session alone."}
    - {text: "73%", whyWrong: "That divides the 11 correct trials by the afternoon’s 15."}
  rationale: "Combine the raw numbers first: 11 correct out of 20 trials is 55%."

- id: rbt-a6-q11
  level: analyze
  figure: {type: table, alt: "Four sips. The first has no earlier sip. The pauses before the second, third and fourth are 10, 30 and 20 seconds.", title: "Sips of a drink", columns: ["Sip", "Seconds since last sip"], rows: [["1", "None"], ["2", "10"], ["3", "30"], ["4", "20"]]}
  stem: "What is the mean interresponse time?"
  options:
    - {text: "15 seconds", whyWrong: "That divides by the four sips, but there are just three gaps."}
    - {text: "60 seconds", whyWrong: "That is the sum of the gaps."}
    - {text: "30 seconds", whyWrong: "That is the longest gap, which happens to sit in the middle of the list."}
    - {text: "20 seconds", correct: true}
  rationale: "Four responses have three IRTs. They total 60 seconds, for a mean of 20."

- id: rbt-a6-q12
  level: apply
  vignette: "Some days Folasade gets 4 chances to cross a street with her technician, and other days she gets 12. The team wants to know how consistently she stops at the curb."
  stem: "Which summary allows a fair comparison across days?"
  options:
    - {text: "Count of stops per day", whyWrong: "Four stops could be a perfect day or a poor one, depending on the number of crossings."}
    - {text: "Stops per hour", whyWrong: "That would mostly reflect how many streets were on the route."}
    - {text: "Percentage of opportunities", correct: true}
    - {text: "Mean length of a stop", whyWrong: "That ignores the crossings at which she did not stop."}
  rationale: "When a behavior depends on chances that vary in number, divide the responses by the chances."

- id: rbt-a6-q13
  level: analyze
  vignette: "Two trainees each file 20 folders with no errors. Matthias takes 5 minutes and Oriel takes 20 minutes."
  stem: "Which summary would show the difference between them?"
  options:
    - {text: "Rate of correct filing", correct: true}
    - {text: "Percentage filed correctly", whyWrong: "Both trainees would score 100%."}
    - {text: "Count of folders filed", whyWrong: "Both trainees would score 20."}
    - {text: "Rate of filing errors", whyWrong: "Both trainees would score zero per minute."}
  rationale: "Their accuracy is equal and their speed is not: 4 correct per minute against 1."

- id: rbt-a6-q14
  level: analyze
  vignette: "A session runs from 1:00 to 4:00. The client naps from 2:00 to 3:00, and the plan says that data collection stops during naps. The technician tallies 12 instances of throwing."
  stem: "What rate should she report?"
  options:
    - {text: "4 per hour", whyWrong: "That divides by all 3 hours, including the hour with no observation."}
    - {text: "6 per hour", correct: true}
    - {text: "3 per hour", whyWrong: "That adds the nap to the session and divides by 4 hours."}
    - {text: "12 per hour", whyWrong: "That divides by the one hour of napping instead of the two hours observed."}
  rationale: "Rate uses the time actually observed: 12 responses in 2 hours."

- id: rbt-a6-q15
  level: analyze
  figure: {type: table, alt: "Week 1 had 10 episodes totaling 40 minutes. Week 2 had 4 episodes totaling 32 minutes.", title: "Tantrums (equal hours observed)", columns: ["Week", "Episodes", "Total minutes"], rows: [["1", "10", "40"], ["2", "4", "32"]]}
  stem: "How did tantrums change in week 2?"
  options:
    - {text: "Less frequent, and shorter on average", whyWrong: "Total minutes fell, but they were spread over far fewer episodes."}
    - {text: "More frequent, and longer on average", whyWrong: "The hours were equal and the count dropped from 10 to 4."}
    - {text: "More frequent, and shorter on average", whyWrong: "That describes week 1 as compared with week 2."}
    - {text: "Less frequent, and longer on average", correct: true}
  rationale: "The count fell from 10 to 4, while mean duration rose from 4 minutes to 8."

- id: rbt-a6-q16
  level: recall
  stem: "Which two values are needed to calculate mean duration?"
  options:
    - {text: "Total time in the behavior and session length", whyWrong: "Those give the percentage of the session that the behavior filled."}
    - {text: "Number of episodes and session length", whyWrong: "Those give a rate."}
    - {text: "Total time in the behavior and number of episodes", correct: true}
    - {text: "Longest episode and shortest episode", whyWrong: "Those give the range."}
  rationale: "Mean duration is the summed length of the episodes divided by how many there were."
