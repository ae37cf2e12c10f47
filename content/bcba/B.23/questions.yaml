- id: bcba-b23-q01
  level: apply
  vignette: "In a day program, Cornelius gets staff attention about 12 times an hour for banging the table and about 4 times an hour for saying “Excuse me.” The attention and the effort are similar for both."
  stem: "What share of these responses does the matching law predict will be “Excuse me”?"
  options:
    - {text: "33%", whyWrong: "This divides 4 by 12 instead of by the total of 16."}
    - {text: "25%", correct: true}
    - {text: "50%", whyWrong: "An even split would need equal rates of reinforcement."}
    - {text: "75%", whyWrong: "That is the predicted share for banging."}
  rationale: "The phrase earns 4 of the 16 reinforcers, so it should make up a quarter of the responses."
- id: bcba-b23-q02
  level: analyze
  stem: "Two workstations pay the same tokens on concurrent VI 30-second and VI 120-second schedules. Under strict matching, about how much of a 60-minute session is spent at the VI 30-second station?"
  options:
    - {text: "48 minutes", correct: true}
    - {text: "12 minutes", whyWrong: "This treats the larger interval as the richer schedule."}
    - {text: "45 minutes", whyWrong: "That would fit a 3-to-1 ratio of reinforcement, and this one is 4 to 1."}
    - {text: "60 minutes", whyWrong: "Exclusive choice is expected with two ratio schedules."}
  rationale: "The stations offer 2 and 0.5 reinforcers a minute. The richer one supplies 80% of them, and 80% of 60 is 48."
- id: bcba-b23-q03
  level: analyze
  vignette: "A student can work at either of two desks. Across four conditions, an analyst varies the share of reinforcers delivered at the left desk."
  figure: {type: table, alt: "Share of reinforcers and share of time at the left desk: 10 and 30 percent, 30 and 41 percent, 70 and 59 percent, 90 and 70 percent.", title: "Share at the left desk", columns: ["Condition", "Reinforcers", "Time"], rows: [["1", "10%", "30%"], ["2", "30%", "41%"], ["3", "70%", "59%"], ["4", "90%", "70%"]]}
  stem: "Which pattern do the data show?"
  options:
    - {text: "Overmatching", whyWrong: "Time would be more extreme than the reinforcer shares, such as 97% at 90%."}
    - {text: "Bias toward the left", whyWrong: "Time at the left would exceed its reinforcer share in all four conditions."}
    - {text: "Undermatching", correct: true}
    - {text: "Bias toward the right", whyWrong: "Time at the left would fall short of its reinforcer share in all four conditions."}
  rationale: "Allocation follows reinforcement but stays closer to 50% on both sides."
- id: bcba-b23-q04
  level: analyze
  vignette: "Henrietta can ask for a break by pressing a button or by signing. Her analyst varies the share of breaks that the button earns."
  figure: {type: table, alt: "Share of breaks earned by the button and share of requests made with it: 25 and 50 percent, 50 and 75 percent, 75 and 90 percent.", title: "Share for the button", columns: ["Condition", "Breaks", "Requests"], rows: [["1", "25%", "50%"], ["2", "50%", "75%"], ["3", "75%", "90%"]]}
  stem: "Which explanation fits the whole pattern?"
  options:
    - {text: "Pressing is insensitive to its payoff", whyWrong: "Her use of the button climbs from 50% to 90% as its payoff grows."}
    - {text: "Pressing takes less effort than signing", correct: true}
    - {text: "She overmatches to whichever request pays more", whyWrong: "She would then strongly favor signing in the first condition."}
    - {text: "Pressing and signing strictly match their rates of reinforcement", whyWrong: "The two columns would then be equal."}
  rationale: "The button gets more than its share in every condition, even when the payoffs are equal. That is bias, which comes from a factor such as effort."
- id: bcba-b23-q05
  level: analyze
  vignette: "Staff must respond to Augustin’s head hitting for safety, so it produces attention about 6 times an hour. Tapping a staff member’s arm produces similar attention about 2 times an hour. The team wants tapping to make up at least 80% of these responses."
  stem: "If attention for hitting stays the same, what is the lowest hourly rate of attention for tapping that matching predicts will do it?"
  options:
    - {text: "8", whyWrong: "That is 8 of 14 reinforcers, or 57%."}
    - {text: "12", whyWrong: "Doubling the rate for hitting gives 12 of 18, or 67%."}
    - {text: "30", whyWrong: "That gives 83%, which works but is more than the minimum."}
    - {text: "24", correct: true}
  rationale: "Tapping must earn four times what hitting does, and 24 of 30 reinforcers is 80%."
- id: bcba-b23-q06
  level: analyze
  vignette: "Two equally easy piecework tasks are always available to Mirela and pay the same token. One pays on VR 5 and the other on VR 15. She has had long experience with both."
  stem: "How is she most likely to divide her work?"
  options:
    - {text: "About three quarters to VR 5", whyWrong: "A 3-to-1 split is what two interval schedules in this ratio would produce."}
    - {text: "About three quarters to VR 15", whyWrong: "The larger ratio costs three times as much work per token."}
    - {text: "Almost entirely to VR 5", correct: true}
    - {text: "About half to each task", whyWrong: "Indifference would be expected only if the ratios were equal."}
  rationale: "On concurrent ratio schedules, nothing accumulates on the neglected option, so responding becomes nearly exclusive to the smaller ratio."
- id: bcba-b23-q07
  level: apply
  vignette: "A father still answers his daughter’s complaints as reliably as he ever did. After a talkative cousin moves in and chats with her whenever she starts a conversation, her complaining drops by half."
  stem: "How does the matching law account for the drop?"
  options:
    - {text: "Complaining has been placed on extinction by the father", whyWrong: "He answers as reliably as before."}
    - {text: "Complaining now earns a smaller share of all reinforcement", correct: true}
    - {text: "Complaining has been punished by the cousin", whyWrong: "The cousin delivers no consequence for complaints."}
    - {text: "Complaining has been placed on a leaner schedule", whyWrong: "Its own schedule is unchanged, and what differs is the alternative."}
  rationale: "A response depends on its reinforcement relative to that from other sources. Enriching an alternative draws behavior away."
- id: bcba-b23-q08
  level: analyze
  vignette: "In a study of choice, a participant alternates rapidly between two buttons, and his first press after a switch often earns a point. His presses split about evenly, although one button is scheduled to pay three times as often."
  stem: "Which addition should bring his behavior closer to matching?"
  options:
    - {text: "Fixed-time schedule", whyWrong: "Free points would do nothing to stop switching from being reinforced."}
    - {text: "Mixed schedule", whyWrong: "Removing signals would make the options harder to tell apart."}
    - {text: "Larger reinforcer", whyWrong: "Bigger points on both buttons would still follow switching."}
    - {text: "Changeover delay", correct: true}
  rationale: "When reinforcers closely follow switches, alternation itself is strengthened. A brief period without reinforcement after each switch separates the options."
