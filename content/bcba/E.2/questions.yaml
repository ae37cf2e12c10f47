- id: bcba-e2-q01
  level: apply
  vignette: "A BCBA is found to have billed for hundreds of sessions that never took place. The story is covered by the regional news, and several consequences follow over the next year."
  stem: "Which consequence is best classed as harm to the profession?"
  options:
    - {text: "Area pediatricians grow reluctant to refer anyone for behavior analysis", correct: true}
    - {text: "The state board revokes the analyst’s professional license", whyWrong: "Losing a license is a cost to the analyst personally."}
    - {text: "The analyst’s clients find that their yearly benefits are used up", whyWrong: "Exhausted benefits are a direct harm to the people served."}
    - {text: "The analyst’s trainees must repeat months of professional fieldwork", whyWrong: "Lost hours harm particular supervisees, not the standing of the field."}
  rationale: "Harm to the profession falls on practitioners and potential clients who had no part in the misconduct, as when referral sources lose trust in the whole field."
- id: bcba-e2-q02
  level: apply
  stem: "Before a funding review, an analyst deletes the three worst sessions from a client’s graph so that the trend looks smoother. What is this?"
  options:
    - {text: "Data fabrication", whyWrong: "Fabrication would be making up sessions; these were real results that were removed."}
    - {text: "Negligence", whyWrong: "Negligence is carelessness, and this deletion was done on purpose."}
    - {text: "Data falsification", correct: true}
    - {text: "Observer drift", whyWrong: "Drift is an unintended change in how an observer applies a definition."}
  rationale: "Altering or selectively omitting real data so that they mislead is falsification."
- id: bcba-e2-q03
  level: analyze
  vignette: "At one agency, analysts who paste last month’s text into progress notes finish an hour earlier. Audits occur about once every two years, and one analyst was fired after the last one. Every analyst scores well on the annual ethics quiz, yet copying is spreading."
  stem: "Which change is most likely to reduce the copying?"
  options:
    - {text: "A stiffer penalty for copying that is found in an audit", whyWrong: "Firing is already severe; the consequence fails because it is rare and delayed."}
    - {text: "A workshop on how copied notes harm clients", whyWrong: "Quiz scores show that the analysts know the rules, so more information is unlikely to help."}
    - {text: "A signed yearly pledge to write original notes", whyWrong: "A pledge is one more antecedent and leaves the hour saved by copying in place."}
    - {text: "Shorter note forms, with a sample checked weekly", correct: true}
  rationale: "Copying is maintained by an immediate, certain saving of effort. Lowering the effort of honest notes and adding frequent consequences changes that contingency."
- id: bcba-e2-q04
  level: apply
  vignette: "A BCBA sees a fellow analyst accept a $50 gift card from a client’s parent. The two analysts get along well, and she has seen nothing like this from him before. Their agency has no policy on reporting such matters."
  stem: "What does the code expect her to do first?"
  options:
    - {text: "File a Notice of Alleged Violation", whyWrong: "A formal notice is for conduct that is too serious for a conversation or that continues after one."}
    - {text: "Explain the gift limit to the client’s parent", whyWrong: "The duty to decline is his, and she has no role with this family."}
    - {text: "Give the clinical director a dated account", whyWrong: "Going to management fits a problem that is unsafe to raise directly or that a conversation has failed to fix."}
    - {text: "Raise it with him directly, documenting the outcome", correct: true}
  rationale: "The gift exceeds the limit, but nobody is in danger and he can easily return it. A direct, documented conversation comes first."
- id: bcba-e2-q05
  level: analyze
  vignette: "In March, a BCBA showed a fellow analyst, who owns their small practice, that he was signing for supervision meetings that had not occurred. He agreed to stop. In May she sees three new forms that he signed for dates when he was on a wilderness trip. She has copies of the forms and her March notes."
  stem: "What is the most appropriate next step?"
  options:
    - {text: "Meet with him again and agree on a written plan", whyWrong: "Informal resolution has been tried, and the falsification went on."}
    - {text: "Offer to provide the missed meetings herself", whyWrong: "Later meetings cannot make the signed forms true, and his conduct would go unaddressed."}
    - {text: "File a documented report with the board", correct: true}
    - {text: "Monitor his forms for one more quarter", whyWrong: "She already holds firsthand evidence of a repeated, serious violation."}
  rationale: "When a serious violation continues after a direct conversation and there is documentation, formal reporting is warranted."
- id: bcba-e2-q06
  level: apply
  stem: "For 14 months an analyst keeps a preschooler on a pleasant program that the data show is not working. The child is never hurt or upset, and a grant covers the fees. What is the main harm to the child?"
  options:
    - {text: "Opportunity cost", correct: true}
    - {text: "Prompt dependence", whyWrong: "Nothing in the case describes prompting; the known fact is that no learning occurred."}
    - {text: "Client abandonment", whyWrong: "That is ending needed services with no transition, and these services went on."}
    - {text: "Financial exploitation", whyWrong: "The family paid nothing, and the child’s loss is not money."}
  rationale: "Ineffective treatment carries an opportunity cost: the months could have gone to something that worked."
- id: bcba-e2-q07
  level: analyze
  stem: "An analyst’s certification is suspended for misconduct. She also holds a state license and a contract with an insurer. What should she expect?"
  options:
    - {text: "The state must wait until the board’s suspension has run out", whyWrong: "Licensing boards act under state law on their own timetable."}
    - {text: "The state and the insurer may each take action of their own", correct: true}
    - {text: "Her license is suspended automatically by the board’s order", whyWrong: "A private certifying body cannot suspend a license, although the state may respond to its action."}
    - {text: "The insurer may act only if one of its own members was harmed", whyWrong: "Contracts commonly require an active credential, whether or not a member was affected."}
  rationale: "Certification, licensure and funding are separate systems, and one act can bring consequences from all of them."
- id: bcba-e2-q08
  level: apply
  vignette: "For a month, a salaried BCBA followed a company policy of recording 45-minute visits as full hours, and the claims were paid. On realizing that this is false billing, she starts entering the actual times and objects to the policy in writing."
  stem: "What else does the code require of her?"
  options:
    - {text: "Seeing that the funder is told of the past claims", correct: true}
    - {text: "Filing a notice against the company with the certification board", whyWrong: "The board has authority over individuals, not organizations."}
    - {text: "Making up the missing minutes to each client at no charge", whyWrong: "Extra time now would leave last month’s claims false and the funder unaware."}
    - {text: "Resigning unless the company withdraws its policy", whyWrong: "She must work to resolve the conflict, but leaving is not required and would correct no claim."}
  rationale: "An employer’s policy is no defense. An analyst who discovers inaccurate billing informs the relevant parties, corrects it and documents the steps."
- id: bcba-e2-q09
  level: apply
  stem: "An analyst forgets to read the allergy list in a client’s file and uses a snack that sends the client to urgent care. Which term best describes the legal risk?"
  options:
    - {text: "Fraud", whyWrong: "Fraud requires deliberate deception for gain, and this was an oversight."}
    - {text: "Client abandonment", whyWrong: "Abandonment is ending needed services with no notice or transition."}
    - {text: "Exploitation", whyWrong: "Exploitation is using one’s power over someone for personal advantage."}
    - {text: "Negligence", correct: true}
  rationale: "Harm that results from failing to take the care a reasonable professional would take is negligence; intent is not required."
- id: bcba-e2-q10
  level: analyze
  vignette: "Arriving early at a group home for adults, a BCBA sees a fellow analyst slap a resident and lock her in a closet. The BCBA gets the resident out and makes sure that she is safe. The colleague is both certified and licensed."
  stem: "With whom must the BCBA take this up first?"
  options:
    - {text: "The colleague, in private", whyWrong: "Informal resolution is for lesser matters; witnessed abuse triggers a legal duty."}
    - {text: "The certification board", whyWrong: "A notice may follow, but the board cannot protect the resident and does not replace the legal report."}
    - {text: "Adult protective services", correct: true}
    - {text: "The state licensing board", whyWrong: "A complaint about the license can wait until an agency that can protect the resident has been told."}
  rationale: "Abuse of a vulnerable adult goes to the protective authorities first. Reports to professional bodies come afterward."
- id: bcba-e2-q11
  level: apply
  stem: "An analyst once signed a note a day late. Later she began signing notes unread, and now she signs for visits that she assumes took place. Each step seemed minor to her. What does the pattern illustrate?"
  options:
    - {text: "Ethical dilemma", whyWrong: "A dilemma sets two duties against each other; no duty favors signing unread notes."}
    - {text: "Ethical drift", correct: true}
    - {text: "Behavioral contrast", whyWrong: "Contrast is an opposite change in one setting after reinforcement changes in another."}
    - {text: "Burnout", whyWrong: "Exhaustion can contribute to shortcuts, but none is described, and it does not name the stepwise slide."}
  rationale: "Small departures that meet no consequence become the new normal and make the next, larger one easier."
- id: bcba-e2-q12
  level: analyze
  vignette: "A supervisor routinely fills in missing data points with estimates while her trainees watch. None of her clients has been visibly hurt. Three of those trainees are now certified and supervise staff at other agencies."
  stem: "Which risk arises specifically from her role as a supervisor?"
  options:
    - {text: "Her treatment decisions may rest on inaccurate graphs", whyWrong: "That risk would be the same if she worked alone."}
    - {text: "Funders may demand repayment for her clients’ services", whyWrong: "Repayment follows from false records whether or not anyone was watching."}
    - {text: "The practice may spread to cases that she never sees", correct: true}
    - {text: "Families may lose their trust in her reports", whyWrong: "Lost trust is a risk for any analyst who invents data, supervisor or not."}
  rationale: "Supervisors model professional conduct. Trainees who imitate a bad practice carry it to their own clients and supervisees."
