- id: bcba-e8-q01
  level: apply
  stem: "A father says, “We left my sister’s wedding after ten minutes. I sat in the car and cried.” Which reply is an empathic statement?"
  options:
    - {text: "“Outings will get easier once the plan takes hold.”", whyWrong: "This is reassurance about the future, and it passes over what he feels now."}
    - {text: "“What was going on just before you had to leave?”", whyWrong: "This is an assessment question, useful after he has been heard."}
    - {text: "“Missing so much of that day must have really hurt.”", correct: true}
    - {text: "“Let’s make family events our very next goal.”", whyWrong: "This moves to problem solving without acknowledging his experience."}
  rationale: "An empathic statement names and accepts the other person’s experience before any attempt to fix it."
- id: bcba-e8-q02
  level: analyze
  vignette: "An occupational therapist takes a student to a swing for five minutes whenever he screams during desk work. The BCBA’s assessment shows that screaming is maintained by escape, and it is increasing. The therapist believes that the student needs movement, and the swing is safe."
  stem: "What should the BCBA propose?"
  options:
    - {text: "Moving the swing to scheduled times during his desk work", correct: true}
    - {text: "Replacing the swing with a calming activity after screams", whyWrong: "Any break that follows screaming would go on reinforcing it."}
    - {text: "Shortening the swing time after screams to two minutes", whyWrong: "A briefer escape is still escape contingent on screaming."}
    - {text: "Suspending the swing until research supports its use", whyWrong: "The swing is harmless in itself; removing it strains the team when a change of timing would do."}
  rationale: "The trouble is the contingency, not the activity. Rescheduling the swing meets the therapist’s goal and stops reinforcing screams."
- id: bcba-e8-q03
  level: analyze
  vignette: "A respected teacher starts each day by playing two minutes of music that she says “balances the brain.” The BCBA’s client enjoys it. It costs nothing, takes no time from instruction and is unrelated to any target behavior. Nobody has asked for the BCBA’s view."
  stem: "Which response is most appropriate?"
  options:
    - {text: "Propose a reversal design to test it", whyWrong: "An evaluation is worth its cost when a practice uses resources or might interfere, and this does neither."}
    - {text: "Share research on the claim with the team", whyWrong: "A public correction risks the relationship with no gain for the client."}
    - {text: "Ask that the client be excused from it", whyWrong: "He would lose something that he enjoys and be protected from nothing."}
    - {text: "Leave the routine alone", correct: true}
  rationale: "When a nonbehavioral practice is safe and does not interfere with goals, challenging it costs more in collaboration than it gains."
- id: bcba-e8-q04
  level: apply
  stem: "A BCBA has just explained a new bedtime procedure to a foster parent, who nodded throughout. What is the best check that the explanation worked?"
  options:
    - {text: "Ask the parent whether any part of the plan was unclear", whyWrong: "People often say no out of politeness or because they cannot tell what they missed."}
    - {text: "Ask the parent to walk through what she will do tonight", correct: true}
    - {text: "Ask the parent to rate her confidence from 1 to 10", whyWrong: "Confidence can be high when understanding is wrong."}
    - {text: "Ask the parent to read and sign the written steps", whyWrong: "A signature shows receipt, not comprehension."}
  rationale: "Teach-back produces behavior that shows what the listener understood."
- id: bcba-e8-q05
  level: apply
  vignette: "A principal tells a BCBA, “Some of my teachers find you hard to work with.” The BCBA is surprised. Her students are making good progress, and she cannot think what the teachers mean."
  stem: "Which response best shows skill in accepting feedback?"
  options:
    - {text: "“I’m so sorry. I’ll change my approach right away.”", whyWrong: "She cannot change a behavior that has not been identified."}
    - {text: "“I understand. May I show you the students’ progress?”", whyWrong: "Pointing to outcomes defends her record and sidesteps the concern."}
    - {text: "“Thanks for telling me. Can you give me an example?”", correct: true}
    - {text: "“I appreciate that. New plans are often hard on staff.”", whyWrong: "This politely relocates the problem in the teachers."}
  rationale: "Vague feedback becomes useful when the listener receives it calmly and asks for specifics."
- id: bcba-e8-q06
  level: apply
  stem: "Which sentence explains functional communication training for escape-maintained hitting both plainly and accurately?"
  options:
    - {text: "“We’ll reinforce a mand that is functionally equivalent to his hitting.”", whyWrong: "This is accurate, but it relies on terms that most parents do not know."}
    - {text: "“We’ll give him a break whenever he has gone five minutes without hitting.”", whyWrong: "This is plain, but it describes reinforcing the absence of behavior, not a request."}
    - {text: "“We’ll help him name his feelings so that he has less anger to let out.”", whyWrong: "This is plain, but it swaps the actual procedure for an inner cause."}
    - {text: "“We’ll teach him to ask for a break, and asking will work better than hitting.”", correct: true}
  rationale: "Good explanations drop the jargon and keep the contingency."
- id: bcba-e8-q07
  level: analyze
  vignette: "A BCBA has written three technically sound plans for a classroom. Each time she presented the finished plan, trained the teacher to mastery and left a checklist. Each time the teacher dropped it within a week, saying that it did not suit how her room runs."
  stem: "What should the BCBA do differently with the fourth plan?"
  options:
    - {text: "Get the teacher’s ideas before drafting any of it", correct: true}
    - {text: "Present the research behind it before the training begins", whyWrong: "The teacher’s objection is to fit, not to evidence."}
    - {text: "Add more rehearsal, with feedback given in the classroom", whyWrong: "She already reached mastery three times."}
    - {text: "Ask the teacher to rate its acceptability after the first week", whyWrong: "By then the plan is fixed and, on past form, already dropped."}
  rationale: "Seeking input while a plan can still change improves its fit and the implementer’s commitment."
- id: bcba-e8-q08
  level: apply
  vignette: "A mother tells the BCBA that the speech therapist wants to replace her son’s picture cards with a speech-generating device. The BCBA worries about losing the requests that he has just mastered. Releases allow the two providers to talk."
  stem: "What should the BCBA do first?"
  options:
    - {text: "Phone the therapist about the proposal", correct: true}
    - {text: "Send the therapist studies on picture exchange", whyWrong: "This argues against a proposal whose reasons she has not yet heard."}
    - {text: "Invite the therapist to a full team meeting", whyWrong: "A formal meeting is premature before the two have spoken."}
    - {text: "Compare the two systems and share the data", whyWrong: "A test may help later, but one designed alone answers a plan that she knows only secondhand."}
  rationale: "Collaboration starts with a direct conversation to understand the colleague’s proposal, which so far she knows only secondhand."
- id: bcba-e8-q09
  level: analyze
  vignette: "A BCBA and a school psychologist disagree about whether a weighted lap pad helps a student stay on task. Both have read the research and explained their views. The pad is safe, but the school is about to build the student’s whole support plan around it."
  stem: "Which step is most likely to resolve the disagreement in the student’s interest?"
  options:
    - {text: "Start the pad and a token system together and track progress", whyWrong: "With both introduced at once, nobody could tell what the pad contributes."}
    - {text: "Agree on a measure, then compare sessions with and without the pad", correct: true}
    - {text: "Present both views to the parents and let them choose", whyWrong: "The parents would be choosing between opinions when evidence could easily be had."}
    - {text: "Defer to the psychologist and preserve the collaboration", whyWrong: "Deference suits trivial matters, but the whole plan depends on this one."}
  rationale: "A jointly designed comparison turns a clash of opinions into a question that the student’s own data can answer."
- id: bcba-e8-q10
  level: apply
  stem: "A job coach says, “He’s fine until the lunch rush, and then he just walks off the line.” The BCBA replies, “So he leaves when the kitchen gets busy.” Which skill is the BCBA using?"
  options:
    - {text: "Teach-back", whyWrong: "In teach-back, the other person restates the analyst’s explanation."}
    - {text: "Empathic statement", whyWrong: "That would acknowledge how the coach feels, and this reply restates facts."}
    - {text: "Paraphrasing", correct: true}
    - {text: "Open-ended question", whyWrong: "The reply invites confirmation, not a fuller account."}
  rationale: "Restating the speaker’s content in one’s own words checks understanding and shows attention."
- id: bcba-e8-q11
  level: apply
  stem: "A BCBA forgot a meeting for which a parent had taken unpaid time off. Which apology is most likely to repair the relationship?"
  options:
    - {text: "“I’m sorry if the mix-up caused you any trouble. Let’s find another time soon.”", whyWrong: "“If” and “mix-up” avoid owning either the error or its effect."}
    - {text: "“I’m so sorry. We’re short of staff, and I’ve been covering two caseloads.”", whyWrong: "The explanation shifts attention to the analyst’s troubles and offers no repair."}
    - {text: "“I feel terrible about this. I hope you know how much I care about your family.”", whyWrong: "This asks the parent for comfort and changes nothing."}
    - {text: "“I missed our meeting and it cost you pay. I’m sorry. I’ll come when you’re off work.”", correct: true}
  rationale: "An effective apology names the error, acknowledges its effect and offers a repair."
- id: bcba-e8-q12
  level: analyze
  vignette: "At a team meeting, a colleague from another discipline proposes wrapping a client tightly in a heavy blanket, face down, until he calms. The team plans to start tomorrow. The BCBA is new to the team and wants to build good relationships."
  stem: "What should the BCBA do?"
  options:
    - {text: "Suggest a two-week trial with agreed measures", whyWrong: "Testing is for safe procedures; this one could restrict breathing on its first use."}
    - {text: "Review the literature and bring it to next week’s meeting", whyWrong: "The procedure would be in use for days before she spoke."}
    - {text: "Object to the procedure during this meeting", correct: true}
    - {text: "Ask that the guardian’s written consent be obtained first", whyWrong: "Consent would not make a dangerous restraint safe."}
  rationale: "Safety is the first question about any proposal. When a client could be harmed, compromise and delay are not options."
