- id: rbt-f3-q01
  level: apply
  stem: "In June, an RBT is paid for 160 hours: 120 providing behavior-analytic services and 40 working at the front desk. What is her minimum supervision for June?"
  options:
    - {text: "6 hours", correct: true}
    - {text: "8 hours", whyWrong: "That is 5% of all paid hours, including the front desk."}
    - {text: "2 hours", whyWrong: "Two is the minimum number of contacts, not of hours."}
    - {text: "12 hours", whyWrong: "That is 10% of her service hours, twice the minimum."}
  rationale: "The minimum is 5% of service hours, and 5% of 120 is 6."
- id: rbt-f3-q02
  level: analyze
  figure: {type: table, title: "October: 60 service hours", alt: "October 6: individual meeting in the office, 1.5 hours, reviewing graphs. October 20: group of 5 RBTs in person, 2 hours, role-play.", columns: ["Date", "Format", "Activity", "Hours"], rows: [["Oct 6", "Individual", "Graph review", "1.5"], ["Oct 20", "Group of 5", "Role-play", "2"]]}
  stem: "Both contacts were in person with a qualified supervisor. What does this month lack?"
  options:
    - {text: "Enough supervision time", whyWrong: "The 3.5 hours exceed the 3 that 60 service hours require."}
    - {text: "A second individual meeting", whyWrong: "One individual contact a month is enough."}
    - {text: "Observation of client services", correct: true}
    - {text: "A group of an allowable size", whyWrong: "Five is within the range of 2 to 10."}
  rationale: "At least one contact each month must include watching the RBT provide services. Graph review and role-play do not."
- id: rbt-f3-q03
  level: apply
  stem: "Which of these counts as one of an RBT’s two required monthly contacts?"
  options:
    - {text: "An hour-long phone call", whyWrong: "A call is in real time but is not face-to-face."}
    - {text: "A meeting held over live video", correct: true}
    - {text: "Written comments on a session video", whyWrong: "The supervisor sees the work, though not in real time."}
    - {text: "A live text chat during a session", whyWrong: "Neither person can see the other."}
  rationale: "Required contacts are both face-to-face and in real time, which live video satisfies."
- id: rbt-f3-q04
  level: analyze
  vignette: "In one month, Kalinda provides 80 service hours at a clinic and gets 6 hours of supervision there. She also provides 40 hours for a separate home agency and gets 1 hour there."
  stem: "Has she met the minimum for supervision hours?"
  options:
    - {text: "Yes, her combined total is more than 5%", whyWrong: "Hours at separate organizations cannot be pooled."}
    - {text: "Yes, her primary employer meets the minimum", whyWrong: "The rule applies to a second job as well."}
    - {text: "No, she is an hour short at the home job", correct: true}
    - {text: "No, the clinic is two hours short of it", whyWrong: "The clinic owes 4 hours and gave 6."}
  rationale: "The 5% applies at each organization. Forty hours require 2 hours of supervision, and she had 1."
- id: rbt-f3-q05
  level: apply
  vignette: "A neighbor offers to pay an RBT to run ABA sessions with her son on Saturdays. She has programs that a BCBA in another state wrote last year. The RBT is fully supervised at her weekday job."
  stem: "Which arrangement could meet the board’s supervision rules for this work?"
  options:
    - {text: "A BCaBA takes charge of the case and observes her by live video", correct: true}
    - {text: "The programs’ author directs her through weekly phone calls", whyWrong: "A BCBA can supervise, but phone calls are not face-to-face contacts and include no observation."}
    - {text: "Her weekday BCBA adds hours there to cover 5% of both jobs", whyWrong: "The requirements apply to each job separately, and nobody would be overseeing this boy’s services."}
    - {text: "The boy’s special education teacher observes her in person", whyWrong: "A teacher’s help does not count as supervision, however often it happens."}
  rationale: "Side work needs its own qualified supervisor. A BCaBA with the 8-hour training can be one, and live video counts. That supervisor would also have to weigh the neighbor relationship."
- id: rbt-f3-q06
  level: recall
  stem: "Each of these people has completed the 8-hour supervision training. Who can serve as an RBT’s supervisor?"
  options:
    - {text: "A lead RBT with ten years on the job", whyWrong: "Seniority does not qualify one technician to supervise another."}
    - {text: "A student who is finishing fieldwork", whyWrong: "A trainee is not yet certified."}
    - {text: "The clinic’s business manager", whyWrong: "Managing the business is not a clinical qualification."}
    - {text: "A BCaBA who is on the client’s team", correct: true}
  rationale: "A BCBA or a BCaBA with the supervision training can supervise RBTs."
- id: rbt-f3-q07
  level: apply
  vignette: "On the 20th of the month, Esteban sees that extra shifts will bring him to 140 service hours. He has had 4 hours of supervision, and 1 more is scheduled."
  stem: "What should he request?"
  options:
    - {text: "Making up the hours after the 1st", whyWrong: "Supervision cannot be carried back to an earlier month."}
    - {text: "One extra hour alongside the scheduled one", whyWrong: "That totals 6 hours, which covers just 120 service hours."}
    - {text: "No change, as 5 hours is the minimum", whyWrong: "The rule is 5 percent, not 5 hours."}
    - {text: "Two additional hours before this month is over", correct: true}
  rationale: "Five percent of 140 is 7 hours. With 5 done or planned, he needs 2 more in the same calendar month."
- id: rbt-f3-q08
  level: analyze
  vignette: "In February, Oriana provides 50 service hours. Her BCBA comes once, for three hours, watching her with a client and then meeting with her alone. They exchange emails on most other days."
  stem: "Which requirement has not been met?"
  options:
    - {text: "The number of contacts", correct: true}
    - {text: "The percentage of hours", whyWrong: "Three hours is 6% of 50."}
    - {text: "The direct observation", whyWrong: "The BCBA watched her work during the visit."}
    - {text: "The individual meeting", whyWrong: "No other RBTs took part in the visit."}
  rationale: "Two face-to-face contacts are needed each month. One long visit is one contact, and emails do not add another."
- id: rbt-f3-q09
  level: apply
  vignette: "The only behavior analyst at a small agency resigns, effective today. A replacement starts in five weeks. The owner, who is not certified, asks the RBTs to go on running their clients’ plans."
  stem: "When may the RBTs provide these services?"
  options:
    - {text: "Through this month, if their 5% is already met", whyWrong: "Past hours do not replace having someone responsible for the work now."}
    - {text: "Only once a qualified supervisor has taken over", correct: true}
    - {text: "Right away, if the plans are left unchanged", whyWrong: "An unchanged plan still needs oversight."}
    - {text: "Right away, if the owner observes them weekly", whyWrong: "The owner is not qualified to supervise."}
  rationale: "RBTs cannot practice without a qualified supervisor. The agency needs to arrange interim supervision to keep services going."
- id: rbt-f3-q10
  level: recall
  stem: "How long should an RBT’s supervision records be kept?"
  options:
    - {text: "Until the next renewal", whyWrong: "Records may be requested long after a renewal."}
    - {text: "For three calendar years", whyWrong: "That is less than half of the required period."}
    - {text: "For seven years", correct: true}
    - {text: "Until leaving the employer", whyWrong: "The duty continues after a job ends."}
  rationale: "Supervision documentation is retained for at least seven years, in case of an audit."
