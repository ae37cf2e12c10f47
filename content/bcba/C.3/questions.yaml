- id: bcba-c3-q01
  level: apply
  figure:
    type: table
    alt: "Four observations. Monday, 12 requests in 30 minutes. Tuesday, 18 in 60. Wednesday, 10 in 20. Thursday, 27 in 90."
    title: "Requests for help"
    columns: ["Day", "Count", "Minutes"]
    rows:
      - ["Monday", "12", "30"]
      - ["Tuesday", "18", "60"]
      - ["Wednesday", "10", "20"]
      - ["Thursday", "27", "90"]
  stem: "An apprentice was observed for a different length of time each day. When did her requests for help come at the fastest pace?"
  options:
    - {text: "Monday", whyWrong: "Twelve in 30 minutes is 0.4 per minute, the second highest."}
    - {text: "Tuesday", whyWrong: "Eighteen in an hour comes to just 0.3 per minute."}
    - {text: "Wednesday", correct: true}
    - {text: "Thursday", whyWrong: "It has the largest count, but spread over 90 minutes that is 0.3 per minute."}
  rationale: "Ten requests in 20 minutes is 0.5 per minute. The smallest count is the highest rate once time is taken into account."

- id: bcba-c3-q02
  level: apply
  vignette: "Coworkers greet Anselm between 10 and 30 times in a shift, depending on who is working. His goal is to return greetings. Every shift lasts four hours."
  stem: "Which measure best shows his progress?"
  options:
    - {text: "Responses per hour of the shift", whyWrong: "His rate would rise and fall with how often others greet him."}
    - {text: "Percentage of opportunities", correct: true}
    - {text: "Count per shift", whyWrong: "Equal shifts do not help when the chances to respond vary threefold."}
    - {text: "Mean interresponse time", whyWrong: "The gaps between his replies are set by when coworkers happen to speak."}
  rationale: "Returning a greeting depends on an occasion, and the number of occasions varies, so responses should be divided by opportunities."

- id: bcba-c3-q03
  level: apply
  vignette: "Marisela has scored 100% on sorting invoices for three weeks. Her employer says that she still cannot keep up with the day’s mail."
  stem: "Which change in measurement would best reveal further progress?"
  options:
    - {text: "Chart percent correct on larger batches", whyWrong: "A larger denominator steadies a percentage, but hers would stay at the ceiling."}
    - {text: "Chart errors per batch", whyWrong: "She makes no errors, so this line would sit at zero."}
    - {text: "Chart consecutive days at mastery", whyWrong: "This shows that accuracy lasts and says nothing about speed."}
    - {text: "Chart correct sorts per minute", correct: true}
  rationale: "Percentage has a ceiling and ignores time. Her remaining problem is fluency, which rate captures."

- id: bcba-c3-q04
  level: analyze
  stem: "A client bites his nails 10 times in a 10-minute observation and 10 times in a 50-minute observation. What is the overall rate for the time observed?"
  options:
    - {text: "20 per hour", correct: true}
    - {text: "36 per hour", whyWrong: "This averages 60 and 12 per hour, giving the short observation the same weight as the long one."}
    - {text: "10 per hour", whyWrong: "Ten is the mean count per observation, and neither lasted an hour."}
    - {text: "12 per hour", whyWrong: "This is the rate in the longer observation alone."}
  rationale: "Add the counts and divide by the total time: 20 responses in 60 minutes."

- id: bcba-c3-q05
  level: analyze
  figure:
    type: table
    alt: "One-minute readings. Week 1, 40 correct and 2 errors. Week 2, 48 and 6. Week 3, 54 and 11. Week 4, 60 and 20."
    title: "One-minute oral readings"
    columns: ["Week", "Correct", "Errors"]
    rows:
      - ["1", "40", "2"]
      - ["2", "48", "6"]
      - ["3", "54", "11"]
      - ["4", "60", "20"]
  stem: "What happened to this student’s reading over the four weeks?"
  options:
    - {text: "Correct rate and accuracy both rose", whyWrong: "Accuracy went from 40 of 42 words to 60 of 80, which is a decline."}
    - {text: "Correct rate rose while accuracy held steady", whyWrong: "Steady accuracy would need errors to grow by half, and they grew tenfold."}
    - {text: "Correct rate rose while accuracy fell", correct: true}
    - {text: "Correct rate and accuracy both fell", whyWrong: "Correct words climbed from 40 to 60 in timings of the same length."}
  rationale: "Correct words per minute increased, but the share read correctly dropped from about 95% to 75%. Both rates are needed to judge a skill."

- id: bcba-c3-q06
  level: apply
  vignette: "Two technicians run the same discrete-trial matching program with Hyun-woo, each for 15 minutes a day. He makes four correct matches a minute with the first and two a minute with the second."
  stem: "Which measure would best show whether his skill differs between them?"
  options:
    - {text: "Count of correct matches per session", whyWrong: "With sessions of equal length, counts repeat the rates and still depend on how many trials were offered."}
    - {text: "Percentage of matches that are correct", correct: true}
    - {text: "Weekly celeration of correct matches", whyWrong: "Celeration is built from rates, so it would shift whenever a technician sped up or slowed down."}
    - {text: "Mean time between correct matches", whyWrong: "That gap includes the time that each technician takes to set up the next trial."}
  rationale: "Responding in discrete trials is a restricted operant, so its rate largely reflects the instructor’s pace. Dividing by opportunities takes the pace out."

- id: bcba-c3-q07
  level: apply
  stem: "A learner’s correct answers per minute are 4, 8, 16 and 32 on four successive Mondays. “Times 2 per week” states which measure?"
  options:
    - {text: "Rate", whyWrong: "Each Monday’s figure is a rate; the phrase describes how those rates change."}
    - {text: "Magnitude", whyWrong: "That is the force or intensity of a response, which was not recorded."}
    - {text: "Trials to criterion", whyWrong: "No mastery standard or number of trials is given."}
    - {text: "Celeration", correct: true}
  rationale: "Change in rate per unit of time, expressed as a factor, is celeration."

- id: bcba-c3-q08
  level: apply
  vignette: "An aide is scheduled to tally Folasade’s call-outs for a 60-minute class. Folasade spends 20 of those minutes at the nurse’s office, unobserved. The aide tallies 12 call-outs."
  stem: "What rate should be graphed?"
  options:
    - {text: "0.2 per minute", whyWrong: "This divides by the full hour, including time when no call-out could be recorded."}
    - {text: "0.3 per minute", correct: true}
    - {text: "0.6 per minute", whyWrong: "This divides by the 20 minutes that she was away."}
    - {text: "3.3 per minute", whyWrong: "This divides minutes by responses, which turns the ratio upside down."}
  rationale: "Rate uses the time actually observed: 12 responses in 40 minutes."

- id: bcba-c3-q09
  level: analyze
  vignette: "A street-crossing program gives Dmitri two opportunities per outing. His graph jumps among 0%, 50% and 100%, and the team is alarmed by the swings."
  stem: "What should the analyst try first?"
  options:
    - {text: "Look for setting events on the days with 0%", whyWrong: "The swings can be explained by the arithmetic before any outside cause is sought."}
    - {text: "Move to a more intrusive prompt until the scores level out", whyWrong: "Teaching should not be changed on the strength of a measure this coarse."}
    - {text: "Plot blocks of ten opportunities", correct: true}
    - {text: "Plot correct crossings per minute of each outing", whyWrong: "Crossings depend on the route, so a rate would reflect the outing and not his skill."}
  rationale: "With a denominator of two, a single response shifts the score by 50 points. Larger blocks give a steadier picture."

- id: bcba-c3-q10
  level: recall
  stem: "When can raw counts from different sessions be compared fairly?"
  options:
    - {text: "When the same observer made all of the tallies", whyWrong: "One observer can still watch for ten minutes one day and an hour the next."}
    - {text: "When the behavior is a free operant", whyWrong: "A free operant has more time to occur in a longer session."}
    - {text: "When agreement exceeded 80%", whyWrong: "Agreement supports each tally but does not put them on a common base."}
    - {text: "When time and opportunity to respond were equal", correct: true}
  rationale: "A count carries no denominator, so it is comparable only when the denominator is constant."
