- id: bcba-i1-q01
  level: analyze
  vignette: "A client’s aggression has not changed after six weeks on a reinforcement-based plan. The BCBA has reviewed the graphs remotely each week but has not watched a session. She is now drafting a time-out procedure."
  stem: "Which risk of inadequate supervision does this best illustrate?"
  options:
    - {text: "Losing staff who feel overcorrected and closely watched", whyWrong: "These staff have not been watched or corrected at all."}
    - {text: "Escalating from a plan that may never have been run correctly", correct: true}
    - {text: "Making technicians depend on her prompts and reminders", whyWrong: "Dependence grows from too much help, and she has given none in sessions."}
    - {text: "Collecting data that are distorted by an observer’s presence", whyWrong: "Reactivity needs an observer, and none has been there."}
  rationale: "Without observation she cannot separate an ineffective plan from poor implementation, so the client may get a needlessly restrictive procedure."
- id: bcba-i1-q02
  level: apply
  stem: "Which supervisor is taking a behavior-analytic approach?"
  options:
    - {text: "One who scores defined skills in sessions to decide what to teach", correct: true}
    - {text: "One who keeps an open door and answers questions as they come", whyWrong: "Availability helps, but it misses errors that staff do not know they are making."}
    - {text: "One who profiles each employee’s personality and adapts her style", whyWrong: "Trait profiles neither measure nor change job performance."}
    - {text: "One who meets the required hours and keeps careful records of them", whyWrong: "Hours and records show compliance, not an effect on behavior."}
  rationale: "Behavior-analytic supervision defines performance, measures it directly and bases teaching on the data."
- id: bcba-i1-q03
  level: analyze
  vignette: "A BCBA began weekly observation with feedback for one technician. The graph shows the technician’s integrity and the client’s correct responses."
  figure: {type: line, alt: "Over four weeks before feedback, integrity runs 55, 58, 52, 56 and client correct responses run 30, 28, 33, 30. Over six weeks of feedback, integrity runs 80, 92, 95, 96, 94, 97 and client correct responses run 31, 36, 50, 64, 75, 84.", xLabel: "Weeks", yLabel: "Percent", yMax: 100, panels: [{phases: [{label: "Before", series: {"Integrity": [55, 58, 52, 56], "Client": [30, 28, 33, 30]}}, {label: "Feedback", series: {"Integrity": [80, 92, 95, 96, 94, 97], "Client": [31, 36, 50, 64, 75, 84]}}]}]}
  stem: "Which description fits the data?"
  options:
    - {text: "Client gains came first and then lifted implementation", whyWrong: "Integrity reached 92% while the client was still at 36%."}
    - {text: "Client gains followed the improvement in implementation", correct: true}
    - {text: "Client gains were under way before feedback started", whyWrong: "The client stayed near 30% through the first four weeks."}
    - {text: "Client gains stopped when implementation leveled off", whyWrong: "The client kept rising from 50% to 84% while integrity held steady."}
  rationale: "Integrity rose at once and learning rose afterward, the order expected when supervision helps clients by way of staff behavior."
- id: bcba-i1-q04
  level: apply
  stem: "An agency employed an average of 60 technicians last year. During the year, 24 left and 30 were hired. What was its annual turnover rate?"
  options:
    - {text: "10%", whyWrong: "This uses the net gain of 6 employees instead of the departures."}
    - {text: "50%", whyWrong: "This divides the 30 hires by the average staff."}
    - {text: "40%", correct: true}
    - {text: "80%", whyWrong: "This divides departures by hires instead of by the average staff."}
  rationale: "Turnover is departures divided by average staff: 24 of 60 is 40%."
- id: bcba-i1-q05
  level: analyze
  vignette: "A clinic with competitive pay and stable schedules loses most new technicians within four months, usually soon after their first hard case. All pass a thorough initial training. Between the required observations, which are brief and silent, supervision consists of friendly office meetings."
  stem: "Which change is most likely to improve retention?"
  options:
    - {text: "Doubling the office meetings during the first four months", whyWrong: "More hours of the same talk would still give no help at the moment when a case is hard."}
    - {text: "Adding a unit on hard cases to the initial training", whyWrong: "Training is already thorough, and more of it in advance leaves technicians uncoached once the case begins."}
    - {text: "Offering a stress management course to prevent burnout", whyWrong: "This asks staff to cope with unsupported sessions and leaves the sessions as they are."}
    - {text: "Trading most of the meeting time for coaching in sessions", correct: true}
  rationale: "Departures follow hard cases in which nobody gives feedback or help. What happens during supervision matters more to retention than how many hours it takes."
- id: bcba-i1-q06
  level: analyze
  vignette: "A supervisor enters treatment rooms when she has heard of a mistake, and she leaves once it is corrected. Over several months, technicians report fewer and fewer problems to her. Complaints from families have risen."
  stem: "What is the most likely reason for the decline in reports?"
  options:
    - {text: "The corrections have eliminated most errors", whyWrong: "Rising complaints suggest that problems continue."}
    - {text: "Reporting problems has been negatively reinforced", whyWrong: "Reinforcement of any kind would make reports more frequent."}
    - {text: "Reporting problems has been punished", correct: true}
    - {text: "The technicians have learned to solve problems alone", whyWrong: "Successful problem solving would not go with more complaints."}
  rationale: "Each report has produced a corrective visit, so reports have decreased. Supervision that consists of correction teaches staff to conceal problems."
- id: bcba-i1-q07
  level: apply
  stem: "A director asks for evidence that a new supervision system benefits clients. Which measure answers the question most directly?"
  options:
    - {text: "Steps that technicians perform correctly", whyWrong: "Integrity is a staff outcome, one step removed from client benefit."}
    - {text: "Skills mastered per month of service", correct: true}
    - {text: "Supervision hours logged per client", whyWrong: "Hours measure the amount of supervision, not its effect."}
    - {text: "Technicians still employed after a year", whyWrong: "Retention is chiefly an organizational outcome."}
  rationale: "Benefit to clients is shown by change in client behavior."
- id: bcba-i1-q08
  level: apply
  vignette: "A technician with five years of experience scored 98% on her last integrity check, which was ten months ago. Her BCBA has since used their meetings to review graphs. A visiting analyst finds that she now skips the error correction step."
  stem: "Which benefit of ongoing observation was lost?"
  options:
    - {text: "Prevention of observer reactivity", whyWrong: "Observation produces reactivity; it does not prevent it."}
    - {text: "Initial acquisition of the procedure", whyWrong: "Her 98% score shows that she had acquired it."}
    - {text: "Protection against staff burnout", whyWrong: "Nothing in the case suggests exhaustion or detachment."}
    - {text: "Early detection and repair of treatment drift", correct: true}
  rationale: "Even skilled staff gradually depart from procedures, and only watching the work reveals it."
- id: bcba-i1-q09
  level: analyze
  vignette: "Whenever a trainee meets a clinical problem, her supervisor promptly tells her exactly what to do. Her clients do well. After she is certified and takes a job elsewhere, she calls him several times a week for decisions."
  stem: "Which potential benefit of supervision did she miss?"
  options:
    - {text: "Clinical problem solving", correct: true}
    - {text: "Procedural integrity", whyWrong: "She carried out his directions well enough for clients to progress."}
    - {text: "A habit of seeking consultation", whyWrong: "She consults readily; what she cannot do is reach a decision herself."}
    - {text: "Maintenance of trained skills", whyWrong: "No skill has faded, since deciding was never taught."}
  rationale: "Supplying answers reinforced asking. Effective supervision also teaches the supervisee to analyze problems and decide."
- id: bcba-i1-q10
  level: apply
  stem: "A BCBA’s former trainees now lead teams at other agencies. Which finding shows most directly that one benefit of her supervision, high procedural integrity, has spread to those teams?"
  options:
    - {text: "Their technicians report their own mistakes honestly", whyWrong: "That is integrity as an ethical principle. It does not show that plans are run as written."}
    - {text: "Their technicians’ data match a second observer’s", whyWrong: "That is agreement about the client’s behavior, which can be high while a plan is run wrongly."}
    - {text: "Their technicians give prompts after the planned delay", correct: true}
    - {text: "Their technicians’ records pass every funder audit", whyWrong: "Sound paperwork benefits the organization, but it does not show what happens in a teaching trial."}
  rationale: "Procedural integrity is running a plan as written. Trainees tend to supervise as they were supervised, so this benefit reaches clients whom she never meets."
- id: bcba-i1-q11
  level: analyze
  vignette: "In January, an agency introduced structured supervision, raised wages by 15% and began guaranteeing weekly hours. Annual turnover fell from 62% to 35%. The director asks what the annual report can say about the supervision model."
  stem: "What should the BCBA advise?"
  options:
    - {text: "Credit it with a part of the drop, though not with the whole", whyWrong: "This sounds modest, but the wages and hours could account for all of the change."}
    - {text: "Credit it with the drop once a second year confirms the figure", whyWrong: "All three changes would still be in place together."}
    - {text: "Credit it with the drop if the staff who stayed rate it highly", whyWrong: "High ratings would show that the model is acceptable, not that it is why people stayed."}
    - {text: "Describe it and the drop, without crediting it with any share", correct: true}
  rationale: "Three plausible influences on retention began at once, so the data do not show that any given one of them contributed."
- id: bcba-i1-q12
  level: analyze
  stem: "A supervisor’s visits have nearly always led to criticism. As soon as she walks in, technicians now do whatever has made her leave sooner, such as saying that all is well. What has her presence become?"
  options:
    - {text: "Reflexive CMO", correct: true}
    - {text: "Transitive CMO", whyWrong: "That would make some other stimulus valuable, as a locked door does for a key."}
    - {text: "Surrogate CMO", whyWrong: "That would mimic another motivating operation, whereas here it is her own departure that has become valuable."}
    - {text: "Unconditioned punisher", whyWrong: "Her effect was learned, and it is evoking behavior instead of following and weakening it."}
  rationale: "A stimulus that reliably precedes a worsening makes its own removal a reinforcer. Supervision that is mostly correction turns the supervisor into such a warning signal."
- id: bcba-i1-q13
  level: apply
  stem: "A BCBA’s supervision consists of office meetings at which technicians describe how their sessions went. Which problem is this format most likely to miss?"
  options:
    - {text: "A technician’s confusion about a newly written program", whyWrong: "Staff can notice and report their own confusion."}
    - {text: "A cue that a technician gives without realizing it", correct: true}
    - {text: "A parent’s repeated requests to change the schedule", whyWrong: "Such requests are easy to pass on in a meeting."}
    - {text: "A client’s loss of interest in a favorite toy", whyWrong: "A technician would see this and could describe it."}
  rationale: "Self-report cannot reveal behavior that the performer does not notice. That is a main benefit of direct observation."
- id: bcba-i1-q14
  level: recall
  stem: "Which assumption underlies behavior-analytic supervision?"
  options:
    - {text: "Staff performance is a function of the work environment", correct: true}
    - {text: "Staff performance reflects stable attitudes and work ethic", whyWrong: "Trait explanations locate the cause in the person and give a supervisor nothing to change."}
    - {text: "Staff performance follows from knowing the right principles", whyWrong: "Knowing a principle does not ensure doing it."}
    - {text: "Staff performance maintains itself once it is mastered", whyWrong: "Mastered skills still need supporting consequences."}
  rationale: "The principles that explain client behavior also explain staff behavior, so supervisors improve performance by changing antecedents and consequences."
