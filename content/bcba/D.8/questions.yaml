- id: bcba-d8-q01
  level: apply
  stem: "An analyst compares delivering the same praise 0, 10 and 30 seconds after correct responses. What kind of analysis is this?"
  options:
    - {text: "Parametric analysis", correct: true}
    - {text: "Comparative analysis", whyWrong: "That would set different treatments against each other, and this is one treatment at three delays."}
    - {text: "Component analysis", whyWrong: "No element of a package is being added or removed."}
    - {text: "Descriptive assessment", whyWrong: "The delays are manipulated and not merely observed."}
  rationale: "The conditions are different values of a single variable."

- id: bcba-d8-q02
  level: apply
  vignette: "A package of goal setting, public posting and a weekly raffle has improved attendance at a factory. The owner wants to stop paying for anything that is not contributing."
  stem: "Which kind of study answers the owner’s question?"
  options:
    - {text: "Parametric analysis", whyWrong: "That would vary an amount, such as the size of the raffle prize."}
    - {text: "Comparative analysis", whyWrong: "That would test the package against a different intervention."}
    - {text: "Component analysis", correct: true}
    - {text: "Direct replication", whyWrong: "Repeating the whole package would not separate its parts."}
  rationale: "Finding which elements of a package are needed requires removing or adding them one at a time."

- id: bcba-d8-q03
  level: apply
  vignette: "A speech therapist favors picture exchange for Anselmo, while his teacher favors manual signs. The analyst teaches matched requests with each method in alternating sessions."
  stem: "What is the analyst conducting?"
  options:
    - {text: "Component analysis", whyWrong: "Pictures and signs are whole alternatives and not parts of one package."}
    - {text: "Parametric analysis", whyWrong: "The methods differ in kind and not in amount."}
    - {text: "Comparative analysis", correct: true}
    - {text: "Functional analysis", whyWrong: "In assessment, that tests which reinforcer maintains a behavior, and here two teaching methods are being weighed."}
  rationale: "Two distinct interventions are tested against each other."

- id: bcba-d8-q04
  level: analyze
  vignette: "A package for Wilhelmina’s disruption has three parts: rules, tokens and fines of recess minutes. The analyst removes one part at a time."
  figure:
    type: line
    alt: "Package: 2, 1, 2. No fines: 2, 2, 1. Package: 1, 2, 1. No tokens: 8, 9, 10. Package: 2, 1, 2. No tokens: 9, 10, 9. Package: 2, 1, 1."
    xLabel: "Sessions"
    yLabel: "Disruptions"
    panels:
      - phases:
          - {label: "All", values: [2, 1, 2]}
          - {label: "No fines", values: [2, 2, 1]}
          - {label: "All", values: [1, 2, 1]}
          - {label: "No tokens", values: [8, 9, 10]}
          - {label: "All", values: [2, 1, 2]}
          - {label: "No tokens", values: [9, 10, 9]}
          - {label: "All", values: [2, 1, 1]}
  stem: "Which conclusion do the data support?"
  options:
    - {text: "Tokens are a necessary part", correct: true}
    - {text: "Tokens would keep disruption low by themselves", whyWrong: "Tokens were never presented without the rules."}
    - {text: "Rules add nothing to the effect of the package", whyWrong: "Rules were present in every phase, so their role is untested."}
    - {text: "Fines are needed to keep disruption low", whyWrong: "Disruption stayed low when fines were dropped."}
  rationale: "Behavior worsened each time tokens were removed. That shows necessity, while sufficiency would require testing tokens alone."

- id: bcba-d8-q05
  level: analyze
  vignette: "Staff tested four schedules of brief check-ins with a resident who calls out. Each schedule was run five times in mixed order, with consistent results. The goal is fewer than 3 calls an hour, with as little staff time as possible."
  figure:
    type: bar
    alt: "Mean calls per hour with check-ins every 5, 10, 20 and 40 minutes: 1, 1, 2 and 9."
    xLabel: "Minutes between check-ins"
    yLabel: "Calls per hour"
    bars:
      - {label: "5", value: 1}
      - {label: "10", value: 1}
      - {label: "20", value: 2}
      - {label: "40", value: 9}
  stem: "Which schedule do the results support?"
  options:
    - {text: "Every 10 minutes", whyWrong: "This meets the goal but takes twice the staff time needed."}
    - {text: "Every 30 minutes", whyWrong: "This value was not tested, and the effect is lost somewhere between 20 and 40."}
    - {text: "Every 40 minutes", whyWrong: "This takes the least time, but 9 calls an hour misses the goal."}
    - {text: "Every 20 minutes", correct: true}
  rationale: "A parametric analysis identifies the leanest tested value that still meets the goal."

- id: bcba-d8-q06
  level: analyze
  figure:
    type: line
    alt: "Percent of steps correct. Baseline: 20, 25, 20. Manual: 25, 20, 25. Manual plus model: 95, 100, 100. Manual, model and feedback: 100, 100, 100, 100."
    xLabel: "Sessions"
    yLabel: "Percent of steps correct"
    yMax: 100
    panels:
      - phases:
          - {label: "Baseline", values: [20, 25, 20]}
          - {label: "Manual", values: [25, 20, 25]}
          - {label: "+ Model", values: [95, 100, 100]}
          - {label: "+ Feedback", values: [100, 100, 100, 100]}
  stem: "Training parts were added one by one, and each stayed in place. Why can’t the trainer conclude that feedback is an ineffective way to train?"
  options:
    - {text: "The manual had already produced most of the improvement", whyWrong: "Scores with the manual were no better than baseline."}
    - {text: "Scores had no room left to rise when it was added", correct: true}
    - {text: "The baseline was too variable to support a prediction", whyWrong: "Baseline stayed within five points."}
    - {text: "Its phase was longer than the ones before it", whyWrong: "One extra session would make an effect easier to see, if anything."}
  rationale: "In an add-in analysis, a ceiling reached by earlier components hides whatever a later one could do."

- id: bcba-d8-q07
  level: apply
  stem: "Which set of conditions makes up a parametric analysis of a token system?"
  options:
    - {text: "Exchanges after 5, 10 or 20 tokens have been earned", correct: true}
    - {text: "Tokens with praise, tokens alone or praise alone", whyWrong: "These separate the parts of a package."}
    - {text: "A token system, a behavior contract or self-monitoring", whyWrong: "These are different treatments being compared."}
    - {text: "Tokens in 1 class, then 2 weeks later in another", whyWrong: "Staggering the same treatment across classes is a multiple baseline."}
  rationale: "One variable, the exchange requirement, takes several values while the rest stays the same."

- id: bcba-d8-q08
  level: analyze
  vignette: "A four-part plan has kept Thaddeus’s aggression near zero for months. His family finds it tiring and wants it simpler. They want him to have as much protection as possible while the analyst finds out what can go."
  stem: "Which strategy fits best?"
  options:
    - {text: "Stop the plan, then bring in the parts one at a time", whyWrong: "An add-in analysis begins by removing all of his protection."}
    - {text: "Alternate the whole plan with a simpler treatment", whyWrong: "This exposes him to an untested treatment and does not show which current parts matter."}
    - {text: "Run all four parts at half of their present strength", whyWrong: "Weakening everything together cannot show which part is dispensable."}
    - {text: "Remove one part at a time, restoring it if behavior worsens", correct: true}
  rationale: "A drop-out analysis keeps most of an effective package in place while each element is tested."

- id: bcba-d8-q09
  level: analyze
  stem: "Researchers run one DRA procedure with 100%, 60% and 20% of earned reinforcers actually delivered. What are they in a position to learn?"
  options:
    - {text: "Which of the steps in the procedure can be left out", whyWrong: "The same step is present in each condition, in differing amounts."}
    - {text: "Whether DRA outperforms other procedures", whyWrong: "No other procedure is included."}
    - {text: "How far integrity can fall before the effect is lost", correct: true}
    - {text: "Whether observers can score DRA consistently", whyWrong: "That is a matter of agreement, which these conditions do not vary."}
  rationale: "Treating integrity as a quantity and testing several levels is a parametric analysis."
