- id: bcba-b9-q01
  level: apply
  figure: {type: cumulative, alt: "Reinforcers come at minutes 3, 6 and 9, at totals of 30, 48 and 88 responses. After each, the line is flat and then bends gradually upward.", xLabel: "Minutes", yLabel: "Cumulative responses", points: [[0, 0], [1, 0], [1.6, 2], [2.1, 7], [2.6, 17], [3, 30], [4.2, 30], [4.8, 32], [5.3, 36], [5.7, 42], [6, 48], [6.9, 48], [7.5, 51], [8.1, 59], [8.6, 72], [9, 88]], reinforcers: [3, 6, 9]}
  stem: "Which schedule most likely produced this record of a pigeon’s key pecks?"
  options:
    - {text: "Fixed ratio", whyWrong: "Reinforcers would come after equal counts, but these come after 30, 18 and 40 responses."}
    - {text: "Fixed interval", correct: true}
    - {text: "Variable interval", whyWrong: "The record would be a steady line with reinforcers at uneven times."}
    - {text: "Variable ratio", whyWrong: "The record would be steep and nearly straight, with little pausing."}
  rationale: "Reinforcers are three minutes apart, and responding pauses and then accelerates between them in a scallop."
- id: bcba-b9-q02
  level: apply
  figure: {type: cumulative, alt: "Reinforcers come at minutes 3, 8, 11 and 17, at totals of 40, 80, 120 and 160 responses. Flat stretches of different lengths alternate with steep straight rises.", xLabel: "Minutes", yLabel: "Cumulative labels applied", points: [[0, 0], [1, 0], [3, 40], [6, 40], [8, 80], [9, 80], [11, 120], [15, 120], [17, 160]], reinforcers: [3, 8, 11, 17]}
  stem: "The record shows a warehouse worker applying labels. Which schedule is in effect?"
  options:
    - {text: "Variable interval", whyWrong: "The times between reinforcers do vary, but only because the pauses do; the count is constant."}
    - {text: "Fixed interval", whyWrong: "Reinforcers would be about evenly spaced in time, yet the gaps run from 3 to 6 minutes."}
    - {text: "Fixed ratio", correct: true}
    - {text: "Variable ratio", whyWrong: "The number of labels per reinforcer would change, and long pauses would be rare."}
  rationale: "Every reinforcer follows exactly 40 responses, with a pause and then a steady run."
- id: bcba-b9-q03
  level: analyze
  vignette: "Two volunteers press buttons for points. One is on a variable-ratio schedule and the other on a variable-interval schedule. The experimenter arranges for both to earn about the same number of points per hour."
  figure: {type: bar, alt: "Presses per minute: 110 for volunteer P and 40 for volunteer Q.", xLabel: "Volunteer", yLabel: "Presses per minute", yMax: 120, bars: [{label: "P", value: 110}, {label: "Q", value: 40}]}
  stem: "Which account of the graph is most likely correct?"
  options:
    - {text: "P is on the interval schedule, where points are lost by slow pressing", whyWrong: "Without a limited hold an available point waits, so slow pressing loses little."}
    - {text: "Q is on the ratio schedule, where a long pause follows each point", whyWrong: "Long pauses are typical of large fixed ratios, and this ratio is variable."}
    - {text: "Q is on the interval schedule, where points come without pressing", whyWrong: "Q probably is, but an interval schedule still requires a press for every point."}
    - {text: "P is on the ratio schedule, where faster pressing brings points sooner", correct: true}
  rationale: "With reinforcement rates equal, ratio schedules produce faster responding, because rate of reinforcement depends directly on rate of response."
- id: bcba-b9-q04
  level: analyze
  vignette: "A learner’s requests for feedback are on an FI 5-minute schedule. Each interval is timed from the last reinforcer, which came at 9:00. She makes requests at 9:03, 9:07, 9:10, 9:11 and 9:13."
  stem: "Which requests are reinforced?"
  options:
    - {text: "9:07 and 9:13", correct: true}
    - {text: "9:07 and 9:10", whyWrong: "This times intervals by the clock, but the second interval began at 9:07 and ran to 9:12."}
    - {text: "9:03 and 9:10", whyWrong: "The 9:03 request came before the first five minutes had passed."}
    - {text: "9:11 and 9:13", whyWrong: "These are two minutes apart, so they could not both meet a five-minute requirement."}
  rationale: "The first request after 9:05 is at 9:07. A new interval then ends at 9:12, and the next request is at 9:13."
- id: bcba-b9-q05
  level: apply
  vignette: "Replies to Ximena’s job applications arrive at unpredictable times and stay in her inbox until she looks. Notifications are off. Looking more often does not make replies come sooner."
  stem: "Which schedule does her inbox checking most resemble?"
  options:
    - {text: "Variable interval", correct: true}
    - {text: "Variable ratio", whyWrong: "More checks would then produce more replies."}
    - {text: "Variable time", whyWrong: "She would then see replies without having to look."}
    - {text: "Fixed interval", whyWrong: "Replies would become available after the same wait each time."}
  rationale: "The first check after an unpredictable amount of time is reinforced."
- id: bcba-b9-q06
  level: apply
  vignette: "Tobiah folded towels steadily when every 4 towels earned a token. On Monday the requirement went to 25. He now stops for long stretches partway through and sometimes walks off. He still spends his tokens eagerly."
  stem: "What is the best next step?"
  options:
    - {text: "Run a preference assessment and change the backups", whyWrong: "Eager spending shows that the backup reinforcers still have value."}
    - {text: "Hold at 25 towels until the extinction burst has passed", whyWrong: "Responding is breaking down, which is not the temporary rise seen in a burst."}
    - {text: "Return to 4 towels and raise the number in small steps", correct: true}
    - {text: "Give a token every 5 minutes whether or not he folds", whyWrong: "That would remove the contingency that supports folding."}
  rationale: "Pausing and quitting after an abrupt jump in the requirement indicate ratio strain, which calls for more gradual thinning."
- id: bcba-b9-q07
  level: apply
  stem: "A technician delivers tokens after 2, 9, 4, 3 and 12 correct answers, however long they take. Which schedule is this?"
  options:
    - {text: "VR 4", whyWrong: "Four is the median, but a schedule is named for its mean."}
    - {text: "VR 6", correct: true}
    - {text: "FR 6", whyWrong: "A fixed ratio would require exactly six answers every time."}
    - {text: "VI 4", whyWrong: "An interval schedule depends on elapsed time, which plays no part here."}
  rationale: "The requirement is a count that varies, and 30 answers for 5 tokens is a mean of 6."
- id: bcba-b9-q08
  level: apply
  vignette: "A game makes a bonus available at unpredictable times, about every 10 minutes. A player gets it by opening a chest. After an update, each bonus vanishes unless the chest is opened within 20 seconds, and players begin opening it much more often."
  stem: "What did the update add?"
  options:
    - {text: "Changeover delay", whyWrong: "That blocks reinforcement just after a switch between two options."}
    - {text: "Response cost", whyWrong: "That would take away something already earned as a result of a response."}
    - {text: "Ratio requirement", whyWrong: "One opening is still enough, provided that it comes in time."}
    - {text: "Limited hold", correct: true}
  rationale: "A limited hold restricts how long a reinforcer remains available once the interval has ended."
- id: bcba-b9-q09
  level: apply
  stem: "Nkechi has just made her first few unprompted requests with a speech device. Which schedule best suits this stage of learning?"
  options:
    - {text: "Variable ratio", whyWrong: "That helps an established skill persist, but many of her first attempts would go unreinforced."}
    - {text: "Continuous reinforcement", correct: true}
    - {text: "Fixed interval", whyWrong: "Requests made before the interval ended would fail, which weakens a new skill."}
    - {text: "Noncontingent reinforcement", whyWrong: "Items would arrive whether or not she asked, so asking would not be strengthened."}
  rationale: "A new response is established fastest when every occurrence is reinforced. Thinning comes later."
