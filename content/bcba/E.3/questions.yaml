- id: bcba-e3-q01
  level: analyze
  vignette: "A BCBA has spent eight years teaching language to preschoolers. A family asks her to treat their teenager’s eye gouging, which has already damaged a retina. She has never treated severe self-injury and cannot find an expert to oversee her. A specialty program 20 minutes away has an opening."
  stem: "What should she do, and why?"
  options:
    - {text: "Refer, as the case is outside her scope of competence", correct: true}
    - {text: "Refer, as the case is outside her scope of practice", whyWrong: "Treating self-injury belongs to the profession; what is missing is her own training."}
    - {text: "Accept, as the family can consent to her inexperience", whyWrong: "Candor is good, but a family’s consent does not supply the missing skill."}
    - {text: "Accept, as she can document her study along the way", whyWrong: "Preparation has to come before work in a new area, and reading is too little when sight is at stake."}
  rationale: "The work is behavior analytic but far from her training. With high risk, no oversight and a qualified provider nearby, she refers."
- id: bcba-e3-q02
  level: analyze
  vignette: "The one BCBA in a rural county has toilet trained many young children. He is asked to help a 19-year-old with the same skill; a physician has ruled out medical causes. A colleague who specializes in adult continence offers weekly video oversight. The nearest other provider has a year’s waiting list."
  stem: "Which course is most appropriate?"
  options:
    - {text: "Explain his limits and refer to the other provider", whyWrong: "Referral suits a gap that cannot be bridged; here expert help is at hand and the wait is a year."}
    - {text: "Take the case using his proven protocol for children", whyWrong: "Adults are a new population for him, with different dignity and practical issues."}
    - {text: "Defer the case until he has completed a course on adult services", whyWrong: "A course would delay care and offers less than case-specific expert oversight."}
    - {text: "Take the case with the colleague’s documented oversight", correct: true}
  rationale: "A modest, low-risk extension of existing skills is appropriate when it is supported by documented consultation with someone competent in the new area."
- id: bcba-e3-q03
  level: apply
  stem: "Which activity is outside a behavior analyst’s scope of practice, as opposed to one individual’s scope of competence?"
  options:
    - {text: "Treating food refusal alongside a child’s medical team", whyWrong: "Behavioral feeding treatment belongs to the profession, though it takes special training."}
    - {text: "Advising a parent to halve a child’s stimulant dose", correct: true}
    - {text: "Running a functional analysis of life-threatening pica", whyWrong: "This is behavior-analytic work that some analysts are trained to do."}
    - {text: "Measuring behavior during a drug trial", whyWrong: "Supplying data to a prescriber is a recognized role for analysts."}
  rationale: "Dosing is the practice of medicine. No amount of personal study brings it within behavior analysis."
- id: bcba-e3-q04
  level: apply
  stem: "A new BCBA meets a senior analyst from another agency every month to discuss career goals, hard conversations and what to learn next. The senior analyst has no responsibility for her cases. What is this arrangement?"
  options:
    - {text: "Consultation", whyWrong: "Consultation addresses a defined case or problem and ends when that is resolved."}
    - {text: "Supervision", whyWrong: "A supervisor is accountable for the supervisee’s work, and this analyst is not."}
    - {text: "Co-treatment", whyWrong: "Co-treatment would have the two of them serving a client together."}
    - {text: "Mentorship", correct: true}
  rationale: "An ongoing relationship aimed at broad professional growth, with no accountability for cases, is mentorship."
- id: bcba-e3-q05
  level: apply
  vignette: "A BCBA has read the main studies on trial-based functional analysis and can describe each step. In her first role-play she mistimes the segments and delivers the wrong consequence twice. She hopes to use the method in a classroom next month."
  stem: "Which activity best addresses her need?"
  options:
    - {text: "Earning continuing education units on the method", whyWrong: "A course adds knowledge, and she can already describe the procedure."}
    - {text: "Running more mock trials with an expert’s comments", correct: true}
    - {text: "Shadowing an expert who runs it in a classroom", whyWrong: "Watching supplies a model but leaves her own timing unpracticed and unchecked."}
    - {text: "Drilling the written steps until she is fluent", whyWrong: "Faster recall strengthens talking about the steps, not performing them."}
  rationale: "Her gap is in performance, not knowledge, so she needs practice with feedback from someone competent."
- id: bcba-e3-q06
  level: analyze
  vignette: "Over two years, a BCBA’s caseload has shifted from young children to adults with brain injuries. He has earned all the continuing education that recertification requires, through webinars on early language teaching."
  stem: "Which statement best describes his position?"
  options:
    - {text: "He has met both duties, since the principles apply to any population", whyWrong: "The principles are general, but assessment, risks and procedures differ across populations."}
    - {text: "He has met neither duty, since credits must match the caseload", whyWrong: "The credits count toward recertification; their poor fit is a separate issue."}
    - {text: "He has met the credit rule but not his duty to be competent", correct: true}
    - {text: "He has met both duties unless his clients’ data worsen", whyWrong: "Competence is required before the work, not presumed until harm appears."}
  rationale: "Continuing education is a minimum for keeping the credential. Competence requires development that fits the work actually being done."
- id: bcba-e3-q07
  level: apply
  stem: "A BCBA has one afternoon to learn the current state of the evidence on behavioral sleep interventions. Which source is the best starting point?"
  options:
    - {text: "A recent systematic review", correct: true}
    - {text: "The most cited original experiment", whyWrong: "One classic study cannot show what has been learned since."}
    - {text: "Her graduate school textbook", whyWrong: "Textbooks lag behind the journals and treat special topics briefly."}
    - {text: "A program developer’s webinar", whyWrong: "A developer has a stake in the result and may present evidence selectively."}
  rationale: "A recent systematic review gathers and appraises the studies by a stated method and points to those worth reading in full."
- id: bcba-e3-q08
  level: apply
  vignette: "A client’s progress has stalled, and the BCBA wants advice from an expert at a university. The expert asks to see session videos. The family’s paperwork covers the sharing of information within the agency."
  stem: "What must happen before the videos are sent?"
  options:
    - {text: "The expert signs a promise of confidentiality", whyWrong: "The expert’s promise does not replace the family’s permission to share outside the agency."}
    - {text: "The client’s name is taken off the video files", whyWrong: "Faces and voices still identify the client."}
    - {text: "The clinical director approves the consultation", whyWrong: "A director cannot authorize release on the family’s behalf."}
    - {text: "The family gives consent for this disclosure", correct: true}
  rationale: "Seeking consultation is good practice, but identifiable information goes to an outside expert only with informed consent."
- id: bcba-e3-q09
  level: apply
  stem: "A BCBA has full journal access and intends to keep up with research, but urgent tasks win out every week. Which plan is most likely to keep her reading?"
  options:
    - {text: "Agreeing to present an article to peers every other Friday", correct: true}
    - {text: "Promising herself a trip for reading fifty articles this year", whyWrong: "A distant reward supplies no near-term consequence to compete with urgent work."}
    - {text: "Setting up email alerts for new articles in her practice area", whyWrong: "Alerts show what there is to read, but nothing follows from reading or skipping it."}
    - {text: "Keeping printed articles on her desk for gaps between tasks", whyWrong: "This lowers the effort a little and leaves reading in the competition that it already loses."}
  rationale: "A scheduled journal club adds a cue, a deadline and social consequences, which help reading compete with other tasks."
- id: bcba-e3-q10
  level: analyze
  stem: "A BCBA wants to know whether she is ready to run feeding interventions independently. Which is the strongest evidence?"
  options:
    - {text: "An expert has passed her on an oral exam about complex cases", whyWrong: "Reasoning well about cases is a different repertoire from running a meal."}
    - {text: "An expert has passed her on a checklist at several meals", correct: true}
    - {text: "She has shadowed an expert’s feeding cases for two years", whyWrong: "Long exposure is not evidence of her own performance."}
    - {text: "She has earned an advanced certificate from a feeding course", whyWrong: "Coursework documents study, and risky work also needs someone competent to watch her do it."}
  rationale: "Competence is proficient performance. The riskier the work, the more it has to be judged by an expert who watches her do it."
- id: bcba-e3-q11
  level: apply
  vignette: "A BCBA follows an outside consultant’s suggestion to thin a client’s reinforcement schedule quickly. Aggression rises sharply over three days. The consultant cannot be reached until the following week."
  stem: "Who is responsible for deciding what happens to the plan now?"
  options:
    - {text: "The consultant who proposed it", whyWrong: "A consultant advises but does not take over accountability for the client."}
    - {text: "The BCBA and consultant jointly", whyWrong: "Treating the decision as shared would leave the client at risk for a week."}
    - {text: "The BCBA who holds the case", correct: true}
    - {text: "The agency’s review committee", whyWrong: "A committee may review plans, but day-to-day clinical decisions stay with the treating analyst."}
  rationale: "Consultation informs the treating analyst’s judgment without transferring responsibility, so the BCBA should act on the data now."
- id: bcba-e3-q12
  level: recall
  stem: "What chiefly determines an individual analyst’s scope of competence?"
  options:
    - {text: "The wording of the state’s licensure law", whyWrong: "Statutes define the scope of practice for the whole profession."}
    - {text: "The content of the certification exam", whyWrong: "The exam samples entry-level knowledge shared by all certificants."}
    - {text: "Training and supervised experience", correct: true}
    - {text: "Years spent holding the credential", whyWrong: "Time certified says nothing about which populations or procedures were learned."}
  rationale: "Competence is personal. It reflects what the analyst has studied, practiced under supervision and can do proficiently."
