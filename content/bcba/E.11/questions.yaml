- id: bcba-e11-q01
  level: apply
  vignette: "After one interview, a BCBA is sure that a client’s yelling is maintained by attention. During observations she writes detailed notes when staff respond to yelling. She dismisses five episodes that ended a task as “off days.”"
  stem: "Which bias is most evident?"
  options:
    - {text: "Availability bias", whyWrong: "That would be a judgment driven by a vivid or recent case that comes easily to mind."}
    - {text: "Confirmation bias", correct: true}
    - {text: "Affinity bias", whyWrong: "That involves favoring a person who resembles oneself."}
    - {text: "Sunk cost fallacy", whyWrong: "That would be persisting because of effort already spent, and she has invested little."}
  rationale: "She records evidence that fits her hypothesis and explains away evidence that does not."
- id: bcba-e11-q02
  level: apply
  stem: "A parent misses two meetings, and the BCBA concludes that she “just isn’t committed.” He does not consider that her bus route was recently canceled. Which bias does this show?"
  options:
    - {text: "Anchoring bias", whyWrong: "Anchoring is staying near an initial figure or opinion, and none was supplied."}
    - {text: "Halo effect", whyWrong: "A halo spreads one favorable impression across unrelated ratings."}
    - {text: "Fundamental attribution error", correct: true}
    - {text: "Sunk cost fallacy", whyWrong: "No past investment is keeping him on a failing course."}
  rationale: "He explains another person’s behavior by character and overlooks the circumstances."
- id: bcba-e11-q03
  level: analyze
  vignette: "A BCBA believes that she treats all families alike. She audits six months of her own records for two groups of clients whose needs and funding are similar."
  figure: {type: table, alt: "For English-speaking families and families using an interpreter: trainings offered per month 3.8 and 1.6; offered trainings attended 88% and 90%; days to return a call 1 and 4.", title: "Six-month audit", columns: ["Measure", "English", "Interpreter"], rows: [["Trainings offered a month", "3.8", "1.6"], ["Offers attended", "88%", "90%"], ["Days to return a call", "1", "4"]]}
  stem: "Which action do the data best support?"
  options:
    - {text: "Survey families who use an interpreter about barriers to attending", whyWrong: "They attend 90% of what is offered; the gap is in the offers."}
    - {text: "Send translated reminders ahead of each scheduled training", whyWrong: "Reminders address missed appointments, which are not the problem."}
    - {text: "Transfer families who use an interpreter to another analyst", whyWrong: "Moving the families avoids a pattern that she has not yet tried to change."}
    - {text: "Hold herself to one standard of calls and offers for all families", correct: true}
  rationale: "The groups differ on the analyst’s behavior, offers and callbacks, and not on attendance. A uniform standard with self-monitoring targets that behavior."
- id: bcba-e11-q04
  level: apply
  stem: "A supervisor wants to know whether bias affects how she gives feedback. Which method will tell her most?"
  options:
    - {text: "Reflecting each evening on whether she was fair to each trainee", whyWrong: "Biases that she cannot report will not appear in her own recollection."}
    - {text: "Taking an online test of her automatic associations", whyWrong: "Such a score does not show what she actually does in supervision."}
    - {text: "Asking each trainee in person whether she seems biased", whyWrong: "Trainees are unlikely to say so to the person who evaluates them."}
    - {text: "Counting her praise and corrections to each trainee from recordings", correct: true}
  rationale: "Direct measurement of one’s own behavior can reveal differences that self-report misses."
- id: bcba-e11-q05
  level: analyze
  vignette: "A BCBA is in a bitter custody dispute. She notices that she has been curt with a client’s divorced father and has left him off two emails. She restores equal communication and asks a colleague to check her messages, and the problem stops."
  stem: "What else does the code require of her?"
  options:
    - {text: "Disclosing her circumstances to both parents", whyWrong: "The code does not ask her to burden stakeholders with her private life."}
    - {text: "Transferring the case to an impartial colleague", whyWrong: "A transfer is for work that stays compromised, and her remedy has succeeded."}
    - {text: "Documenting her steps and their outcome", correct: true}
    - {text: "Declining divorced families until her dispute ends", whyWrong: "Turning people away by marital status would be discrimination."}
  rationale: "When a personal challenge affects professional work, the analyst resolves the interference and records both the actions taken and the result."
- id: bcba-e11-q06
  level: apply
  stem: "A technician is always punctual and cheerful. Her supervisor, who has little in common with her and has never checked her data sheets, rates her data accuracy as excellent. Which bias is most likely?"
  options:
    - {text: "Halo effect", correct: true}
    - {text: "Affinity bias", whyWrong: "Affinity depends on similarity, and the two have little in common."}
    - {text: "Anchoring bias", whyWrong: "No earlier score or figure is pulling the rating toward it."}
    - {text: "Stereotype", whyWrong: "The rating comes from her own pleasant traits, not a belief about her group."}
  rationale: "A favorable impression in one area has spread to an unrelated skill that was never observed."
- id: bcba-e11-q07
  level: apply
  vignette: "A BCBA spent four months building an elaborate token system. Ten weeks of data, collected with good integrity, show no improvement. She agrees that it is not working but tells the team, “We’ve put too much into this to switch now.”"
  stem: "Which safeguard would best have prevented this error?"
  options:
    - {text: "A second observer to check the accuracy of the data", whyWrong: "She accepts the data; her error lies in what she does about them."}
    - {text: "A rule, set in advance, for when to change the plan", correct: true}
    - {text: "A longer baseline before the system was introduced", whyWrong: "More baseline would not loosen her attachment to past effort."}
    - {text: "A more detailed checklist for treatment integrity", whyWrong: "Integrity was already good."}
  rationale: "This is the sunk cost fallacy. Decision criteria fixed beforehand keep past investment from controlling the choice."
- id: bcba-e11-q08
  level: analyze
  vignette: "A BCBA receives two referrals for adults who lost dressing skills after similar strokes. Their assessment results are nearly identical, and both want to dress themselves. He writes a teaching plan for the 45-year-old and recommends staff assistance for the 81-year-old."
  stem: "Which question would best help him check this decision for bias?"
  options:
    - {text: "“Does each plan have good contextual fit with the staff?”", whyWrong: "Staff may welcome a plan that rests on the same low expectation."}
    - {text: "“Would I write these plans if the two files were swapped?”", correct: true}
    - {text: "“Does each plan match the usual care for that age group?”", whyWrong: "Common practice can share the bias that he is trying to detect."}
    - {text: "“Do I hold any negative feelings toward older people?”", whyWrong: "Bias can operate with no ill feeling, so looking inward may find nothing."}
  rationale: "The cases differ only in age. Imagining that feature reversed tests whether something irrelevant controlled the decision."
- id: bcba-e11-q09
  level: analyze
  stem: "Which analyst shows the clearest sign of an implicit bias?"
  options:
    - {text: "One who privately believes that fathers follow through less, but never says so", whyWrong: "A belief that she can state to herself is explicit, whether or not she voices it."}
    - {text: "One who is surprised to find that she visits clients with self-injury more often", whyWrong: "She had not noticed the pattern, but risk is a relevant reason for closer oversight."}
    - {text: "One who explains that she sets fewer goals for older adults, to spare them stress", whyWrong: "She can report this low expectation, so it is explicit ageism, however kindly meant."}
    - {text: "One who is surprised to find that she answers wealthier parents’ messages sooner", correct: true}
  rationale: "An implicit bias is control by an irrelevant feature that shows in a person’s behavior although she could not have reported it."
- id: bcba-e11-q10
  level: apply
  vignette: "A BCBA hears her trainee say that families from one neighborhood “never follow through.” She then finds that his plans for those families leave out caregiver training, which his other plans include."
  stem: "What should the BCBA do?"
  options:
    - {text: "Protect those families by reassigning him, and document the reason", whyWrong: "Reassignment leaves the bias intact for his future clients."}
    - {text: "Add the missing caregiver training to those plans herself", whyWrong: "This repairs the present plans but teaches him nothing."}
    - {text: "Give him feedback on the pattern, with checks of later plans", correct: true}
    - {text: "Schedule a general workshop on implicit bias for all of the trainees", whyWrong: "A group lecture neither names his behavior nor checks that it changes."}
  rationale: "Supervisors evaluate and address their supervisees’ biases. Specific feedback and follow-up treat the bias as behavior that can change."
- id: bcba-e11-q11
  level: apply
  stem: "Last month one of a BCBA’s clients turned out to have a rare seizure disorder, which frightened her. She now suspects seizures in most new referrals, although they show no signs. Which bias is this?"
  options:
    - {text: "Availability bias", correct: true}
    - {text: "Fundamental attribution error", whyWrong: "That would be blaming a person’s character for what circumstances caused."}
    - {text: "Halo effect", whyWrong: "That would be one good trait raising her other ratings of the same person."}
    - {text: "Affinity bias", whyWrong: "That would be a preference for clients who are like her."}
  rationale: "A vivid, recent event is easy to recall, so she overestimates how often it occurs."
- id: bcba-e11-q12
  level: analyze
  vignette: "A clinical director notices that the applicants she hires after informal chats nearly all attended her university and share her hobbies. She wants her next round of hiring to be less biased."
  stem: "Which change is most likely to work?"
  options:
    - {text: "Taking an implicit bias test before the chats", whyWrong: "Awareness alone does little while the unstructured format remains."}
    - {text: "Replacing the chats with a scored work sample", correct: true}
    - {text: "Hiding applicants’ names when she screens résumés", whyWrong: "Her preference arises from schools and hobbies, which would still come up in the chats."}
    - {text: "Having a panel of recent hires rate team fit", whyWrong: "People chosen for resembling her are likely to reproduce the preference."}
  rationale: "Structure puts the decision under the control of job-relevant performance and leaves less room for affinity bias."
