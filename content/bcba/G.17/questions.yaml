- id: bcba-g17-q01
  level: analyze
  vignette: "Whenever Lazlo swears during writing, he is sent to sit in an empty hallway for five minutes. Staff do this promptly and silently. Swearing has doubled during writing and never occurs in art or recess."
  stem: "How is the hallway procedure most likely functioning?"
  options:
    - {text: "Negative reinforcement", correct: true}
    - {text: "Negative punishment", whyWrong: "That is the intent, but punishment would have reduced swearing."}
    - {text: "Positive reinforcement", whyWrong: "Staff are silent and the hallway is empty, and he does not swear to get there from art or recess."}
    - {text: "Extinction", whyWrong: "Swearing reliably ends the writing task, so its likely reinforcer is being delivered."}
  rationale: "The behavior increased, and only where it removes a demand. A time-out from an aversive task provides escape."
- id: bcba-g17-q02
  level: apply
  stem: "After drawing on one desk, a student must clean that desk and four others. Which procedure is this?"
  options:
    - {text: "Restitutional overcorrection", correct: true}
    - {text: "Positive practice overcorrection", whyWrong: "The student would repeatedly rehearse the right behavior, such as drawing on paper."}
    - {text: "Contingent exercise", whyWrong: "That effort is unrelated to the misbehavior, and cleaning desks is directly related."}
    - {text: "Simple correction", whyWrong: "That would end once the one marked desk was clean."}
  rationale: "The student repairs the damage and then leaves the setting better than it was before."
- id: bcba-g17-q03
  level: analyze
  vignette: "Odalys earns about ten tokens a day and loses five for each insult. She is polite while she has tokens, but two early slips usually empty her account. Insults are then frequent until dismissal."
  stem: "Which revision is most appropriate?"
  options:
    - {text: "Carry a negative balance into the next day", whyWrong: "Debt would push the backups further out of reach and weaken earning as well."}
    - {text: "Raise the fine for the first insult of the day", whyWrong: "She would reach zero after one slip in place of two."}
    - {text: "Collect the day’s fines at dismissal", whyWrong: "This delays the consequence and still leaves her with nothing."}
    - {text: "Reduce the fine relative to her earnings", correct: true}
  rationale: "Response cost works while there is something to lose. Fines and earnings should be balanced so that she keeps a reserve."
- id: bcba-g17-q04
  level: apply
  stem: "A swimmer who dunks a teammate must sit on the pool deck for two minutes, watching the others continue their game. Which procedure is this?"
  options:
    - {text: "Planned ignoring", whyWrong: "The swimmer would stay in the game while others briefly withheld attention."}
    - {text: "Contingent observation", correct: true}
    - {text: "Response cost", whyWrong: "No quantity of points or possessions is taken away."}
    - {text: "Negative practice", whyWrong: "That would have the swimmer repeat the problem behavior."}
  rationale: "The swimmer stays in the setting and can see the activity but cannot take part for a set time."
- id: bcba-g17-q05
  level: analyze
  vignette: "A two-minute chair time-out has not changed Bertrand’s toy throwing at day care. It is run exactly as written. During the free period when he throws, there are no demands, two worn toys are available, and adults speak to him about twice an hour."
  stem: "What should the analyst change first?"
  options:
    - {text: "The length of time-out", whyWrong: "Longer removal from a barren setting still costs him very little."}
    - {text: "The degree of exclusion", whyWrong: "A separate room is more restrictive and does nothing about how little he is leaving behind."}
    - {text: "The quality of time-in", correct: true}
    - {text: "The time-out exit rule", whyWrong: "A release rule concerns behavior in the chair, which is not the reported problem."}
  rationale: "Time-out works through the contrast with time-in. When time-in holds almost no reinforcement, there is nothing to lose."
- id: bcba-g17-q06
  level: apply
  stem: "A school forbids taking away regular recess or anything a student has earned. Which plan is a response cost that respects this policy?"
  options:
    - {text: "Award a point per finished page and subtract one per call-out", whyWrong: "This is response cost, but the fines come out of earned points."}
    - {text: "Award an extra free minute for each period with no call-outs", whyWrong: "This respects the policy but is a DRO; nothing is removed."}
    - {text: "Grant ten extra free minutes daily and subtract one per call-out", correct: true}
    - {text: "Have the student raise a hand five times after each call-out", whyWrong: "This adds effort and is positive practice."}
  rationale: "In bonus response cost, fines are taken from an extra supply that was given freely for that purpose."
- id: bcba-g17-q07
  level: analyze
  vignette: "Kalinda’s automatically reinforced eye pressing threatens her sight, and medical causes have been addressed. Competing items and differential reinforcement, run with high integrity, have reduced it by just 20%. Her guardian and the review committee have approved adding a brief hands-down procedure."
  stem: "How should the procedure be introduced?"
  options:
    - {text: "After about every third attempt, with reinforcement still in place", whyWrong: "Intermittent delivery at the outset suppresses less and prolongs both the injury and the procedure."}
    - {text: "At the start of every attempt, with reinforcement still in place", correct: true}
    - {text: "At the start of every attempt, with reinforcement paused", whyWrong: "Removing alternatives makes punishment less effective and leaves her with less to do."}
    - {text: "At the end of every episode, with reinforcement paused", whyWrong: "The pressing would already have produced its reinforcer and its harm, and no alternative would pay."}
  rationale: "When punishment is justified, it should be immediate, consistent and early in the sequence, alongside rich reinforcement for other behavior."
- id: bcba-g17-q08
  level: apply
  stem: "Peer laughter maintains a teen’s rude jokes. Peers still laugh, but each joke now costs him 50 cents of his allowance, and jokes decline. Which procedure is responsible?"
  options:
    - {text: "Extinction", whyWrong: "The maintaining reinforcer, laughter, still follows the jokes."}
    - {text: "Time-out", whyWrong: "He loses a fixed amount, and not a period of access to reinforcement."}
    - {text: "Overcorrection", whyWrong: "He is not required to repair anything or practice another response."}
    - {text: "Response cost", correct: true}
  rationale: "A specific amount of a reinforcer is removed after each response, and the behavior decreases."
- id: bcba-g17-q09
  level: apply
  vignette: "A team proposes that Goran, a strong 24-year-old, practice closing a door gently ten times whenever he slams it, with physical guidance if he refuses. His slamming is maintained by staff attention. He has pushed people who tried to guide his hands."
  stem: "What is the strongest objection to the proposal?"
  options:
    - {text: "It delivers the reinforcer and invites a struggle", correct: true}
    - {text: "It requires effort that is unrelated to the behavior", whyWrong: "Closing a door gently is the correct form of the very same behavior."}
    - {text: "It has too few repetitions to act as a punisher", whyWrong: "More repetitions would mean more attention and more guidance."}
    - {text: "It lets him escape from his scheduled tasks", whyWrong: "Escape is not what maintains his slamming."}
  rationale: "Positive practice involves prolonged one-to-one interaction and often physical guidance. Both make it a poor and risky match here."
