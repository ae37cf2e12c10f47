- id: bcba-d5-q01
  level: apply
  stem: "Which question is better suited to a randomized group design than to a single-case design?"
  options:
    - {text: "Does a dashboard alert reduce one courier’s speeding?", whyWrong: "One driver’s repeated trips with and without the alert would answer this."}
    - {text: "What share of a state’s new drivers would a course keep from crashing?", correct: true}
    - {text: "How does a learner’s braking change from lesson to lesson?", whyWrong: "The course of individual change calls for repeated measures."}
    - {text: "Which of two prompts gets a given client to buckle up?", whyWrong: "Alternating the prompts with that client answers this directly."}
  rationale: "Estimating an outcome across a population is an actuarial question, which needs large groups."

- id: bcba-d5-q02
  level: apply
  vignette: "A report says that a social skills class raised peer initiations by a mean of 6 per day. It recommends the class for every student. The analyst graphs each participant’s gain."
  figure:
    type: bar
    alt: "Gains for six students: 0, 1, 17, 0, 18 and 0."
    xLabel: "Student"
    yLabel: "Gain in initiations per day"
    bars:
      - {label: "Ivo", value: 0}
      - {label: "Jun", value: 1}
      - {label: "Kai", value: 17}
      - {label: "Lou", value: 0}
      - {label: "Mae", value: 18}
      - {label: "Ned", value: 0}
  stem: "Which limitation of group summaries does the graph illustrate?"
  options:
    - {text: "A posttest can miss changes that fade over time", whyWrong: "That is a real limit, but this graph holds no information about time."}
    - {text: "Dropouts can inflate the result for those who remain", whyWrong: "All six students are shown, and their gains do average 6."}
    - {text: "An average can describe none of its members", correct: true}
    - {text: "Groups can differ from each other before the treatment begins", whyWrong: "There is just one group here, and starting scores are not displayed."}
  rationale: "Two students gained a great deal and four gained almost nothing. None changed by anything near 6."

- id: bcba-d5-q03
  level: apply
  vignette: "An analyst serves two children with a very rare genetic syndrome. She wants experimental evidence on whether a feeding procedure helps them, and she expects to adjust it as she goes."
  stem: "Which approach fits best?"
  options:
    - {text: "Randomly assign one child to it and the other to a waiting list", whyWrong: "With one child per group, the treatment is confounded with all their differences."}
    - {text: "Compare the pair’s mean intake before and after treatment", whyWrong: "A single before-and-after difference leaves history and maturation uncontrolled."}
    - {text: "Compare their final intake with published norms", whyWrong: "Norms show how typical their eating is and not what changed it."}
    - {text: "Repeatedly measure each child with and without the procedure", correct: true}
  rationale: "Single-case designs can show control with very few participants and allow changes guided by the data."

- id: bcba-d5-q04
  level: analyze
  vignette: "In a trial with 4,000 students, an app group read 0.4 more words per minute than a control group. The difference was statistically significant. A parent asks whether the app will noticeably help her son."
  stem: "Which answer is justified?"
  options:
    - {text: "The mean gain is tiny, and his own is unknown", correct: true}
    - {text: "He will probably gain a lot, given the significant result", whyWrong: "Significance in a huge sample can accompany a trivial difference."}
    - {text: "He should gain about 0.4 words, as each of the students did", whyWrong: "A mean difference does not show that each participant changed by that amount."}
    - {text: "The difference is so small that it must have arisen by chance", whyWrong: "The test indicates that chance is an unlikely explanation, small as the effect is."}
  rationale: "Statistical significance does not establish practical importance, and a group mean does not forecast one person’s result."

- id: bcba-d5-q05
  level: apply
  stem: "A participant’s data swing widely from day to day. Which response is characteristic of single-case research?"
  options:
    - {text: "Add participants until the swings average out", whyWrong: "That is the group strategy of handling variability statistically."}
    - {text: "Report the standard deviation as an estimate of error", whyWrong: "This describes the variability and treats it as noise with no cause to find."}
    - {text: "Replace the participant with a steadier one", whyWrong: "Dropping the case discards the chance to learn what affects the behavior."}
    - {text: "Search for what causes the swings", correct: true}
  rationale: "Single-case researchers assume that variability has environmental causes that can be isolated experimentally."

- id: bcba-d5-q06
  level: apply
  stem: "An analyst accepts only large, obvious changes on a graph. She dismisses a procedure that in fact produces a small, real improvement. What has occurred?"
  options:
    - {text: "Type I error", whyWrong: "That would be claiming an effect for a procedure that has none."}
    - {text: "Selection bias", whyWrong: "That is a difference between groups that exists before treatment."}
    - {text: "Type II error", correct: true}
    - {text: "Testing effect", whyWrong: "That is improvement from repeated exposure to a measure."}
  rationale: "Failing to detect a real effect is a false negative, the usual price of a conservative standard."

- id: bcba-d5-q07
  level: analyze
  vignette: "A district wants to compare two yearlong beginning-reading curricula. Each covers the same skills, and what children learn from either will not be unlearned. Hundreds of children are available."
  stem: "What is the main advantage of a between-groups design here?"
  options:
    - {text: "It shows which curriculum suits each child best", whyWrong: "Each child tries just one, so individual comparisons are impossible."}
    - {text: "No child’s results are colored by the other curriculum", correct: true}
    - {text: "It reveals the weekly course of each child’s learning", whyWrong: "That comes from frequent measurement, which group studies often lack."}
    - {text: "It removes the need to check teachers’ fidelity", whyWrong: "Any design needs evidence that the treatments were delivered as planned."}
  rationale: "Giving each participant a single treatment avoids the sequence effects that irreversible treatments create within a person."

- id: bcba-d5-q08
  level: recall
  stem: "In a group experiment, what does random assignment chiefly accomplish?"
  options:
    - {text: "It makes the groups comparable before treatment", correct: true}
    - {text: "It makes the sample representative of the population", whyWrong: "That is the job of random sampling."}
    - {text: "It keeps observers from knowing the hypothesis", whyWrong: "That is achieved by keeping observers naive."}
    - {text: "It makes members respond alike to treatment", whyWrong: "Individuals still differ, and their differences are just spread across groups."}
  rationale: "Assigning by chance guards against selection bias, so later differences can be attributed to the treatment."
