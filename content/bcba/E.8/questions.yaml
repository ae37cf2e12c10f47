- id: bcba-e8-q01
  level: apply
  stem: "A father says, “We left my sister’s wedding after ten minutes. I sat in the car and cried.” Which reply is an empathic statement?"
  options:
    - {text: "“You’re doing all you can, and days like that will get easier.”", whyWrong: "This is praise and reassurance, and it passes over what he feels now."}
    - {text: "“So you had to go almost as soon as you got there.”", whyWrong: "This is paraphrasing, which checks the facts and leaves out the feeling."}
    - {text: "“That sounds like a painful thing to have missed.”", correct: true}
    - {text: "“I’d like to understand. What was that like for you?”", whyWrong: "This is an open-ended question, and it asks for a feeling that he has already shown."}
  rationale: "An empathic statement names and accepts the other person’s experience. Reassuring, paraphrasing and asking are different responses, however warm."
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
    - {text: "“I’m sorry to hear it. I’ll apologize to each of them today.”", whyWrong: "An apology should name the mistake, and she does not yet know what it was."}
    - {text: "“It sounds as if they’re frustrated. I’ll be more flexible.”", whyWrong: "This is empathic, but it guesses at the problem and may fix the wrong thing."}
    - {text: "“I wasn’t aware of that. Can you tell me about a time it happened?”", correct: true}
    - {text: "“Thank you for telling me. I’ll reflect on it and do better.”", whyWrong: "Thanks are welcome, but she cannot think what they mean, so reflection gives her no behavior to change."}
  rationale: "Feedback is accepted by changing behavior. When criticism is vague, that has to start with asking for an example."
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
  stem: "A BCBA drafts an apology to a parent: “I’m sorry. I forgot our meeting. I can come on any day that suits you, and I now check my calendar each morning.” Which addition would complete it?"
  options:
    - {text: "Context on the pressures behind the error", whyWrong: "An account of her workload would attach an excuse to an error that she has plainly owned."}
    - {text: "Reassurance about the child’s progress", whyWrong: "Saying that all will be well passes over what the missed meeting was like for the parent."}
    - {text: "A reaffirmation of their therapeutic alliance", whyWrong: "The alliance is rebuilt by what she does next, and declaring it is not a part of an apology."}
    - {text: "A mention of what followed from the error", correct: true}
  rationale: "An apology names the mistake, acknowledges its effect and states the repair, with no excuse. The draft has the mistake and the repair but omits the effect, such as the parent’s wasted time."
- id: bcba-e8-q12
  level: analyze
  vignette: "At a team meeting, a respected therapist proposes a deep-pressure routine. When agitated, the client would lie on his stomach under a weighted mat, which an aide would hold in place until he relaxes. His guardian likes the idea, and the team plans to start tomorrow."
  stem: "What should the BCBA do?"
  options:
    - {text: "Propose a short trial with an agreed measure of agitation", whyWrong: "Testing is for safe procedures, and this one could restrict his breathing on its first use."}
    - {text: "Suggest set times for it, so that it cannot reinforce agitation", whyWrong: "Rescheduling suits a harmless activity. Being held face down is dangerous at any hour."}
    - {text: "Oppose the routine on the spot, in front of the whole team", correct: true}
    - {text: "Read the evidence this week, then see the therapist in private", whyWrong: "That suits an ordinary disagreement, but the routine would be in use before she spoke."}
  rationale: "Whatever it is called, holding someone face down under a weight is a dangerous restraint. Safety is the first question about any proposal, and it comes before evidence, function and tact."
