- id: rbt-f1-q01
  level: apply
  vignette: "An RBT notices that she scored three prompted trials as independent yesterday. Nobody else would ever know. She corrects the record and points out the change."
  stem: "Which core principle does this most directly show?"
  options:
    - {text: "Behaving with integrity", correct: true}
    - {text: "Ensuring one’s own competence", whyWrong: "That would be seeking training in how to score prompts."}
    - {text: "Treating others with dignity", whyWrong: "That concerns how people are addressed and cared for, not the truth of a record."}
    - {text: "Treating others with compassion", whyWrong: "Nobody here is in distress that she is responding to."}
  rationale: "Owning and correcting an error, even an undetectable one, is honesty and accountability."
- id: rbt-f1-q02
  level: apply
  stem: "A 12-year-old wets his pants while sitting at a table with peers. Which remark by the RBT best protects his dignity?"
  options:
    - {text: "“It’s okay, accidents happen to everyone.”", whyWrong: "It is kindly meant, but it announces the accident to his peers."}
    - {text: "“Would you like to change? It’s your choice.”", whyWrong: "Offering a choice aloud still tells the table what happened."}
    - {text: "“Could you come with me for a second, please?”", correct: true}
    - {text: "“Next time, you can ask for the bathroom.”", whyWrong: "This corrects him about a private matter in front of others."}
  rationale: "Dignity calls for handling personal care promptly and out of others’ sight and hearing."
- id: rbt-f1-q03
  level: apply
  vignette: "Augustin, 45, is dressing for a walk in mild weather. He picks a striped shirt and plaid shorts. His goal is to dress independently, and his RBT thinks that the clothes clash."
  stem: "Which response best supports self-determination?"
  options:
    - {text: "Offering him a choice of two matching outfits", whyWrong: "This looks like a choice but overrides the one that he just made."}
    - {text: "Asking for his assent to swap the shirt", whyWrong: "Agreeing to the RBT’s preference is not the same as acting on his own."}
    - {text: "Praising him and suggesting a matching goal", whyWrong: "This turns the RBT’s taste into a treatment target."}
    - {text: "Setting out with no comment on the clothes", correct: true}
  rationale: "People are entitled to make harmless choices that others would not make."
- id: rbt-f1-q04
  level: analyze
  vignette: "Delphine cried through much of today’s session and completed two of her six programs. Her exhausted father asks, “Please tell me it went well.”"
  stem: "Which reply honors both compassion and integrity?"
  options:
    - {text: "“She finished two programs, and you can be very proud of her.”", whyWrong: "Each word is true, but leaving out the crying gives a false picture."}
    - {text: "“It was a hard day and she cried a lot. She did two programs.”", correct: true}
    - {text: "“It was hard, but I promise you that next week will be better.”", whyWrong: "The RBT cannot honestly guarantee an outcome."}
    - {text: "“It would be best if my supervisor went over today with you.”", whyWrong: "This dodges a simple question and leaves him more worried."}
  rationale: "The RBT can give an accurate account in a considerate way, with nothing hidden and nothing promised."
- id: rbt-f1-q05
  level: recall
  stem: "Which of these is one of the four core principles behind the ethics codes?"
  options:
    - {text: "Defer to supervisors", whyWrong: "RBTs follow clinical direction, but obedience is not a core principle and has limits."}
    - {text: "Collect objective data", whyWrong: "That is a job skill that serves the principles."}
    - {text: "Benefit others", correct: true}
    - {text: "Promote the profession", whyWrong: "The principles center on the people served, not on publicity for the field."}
  rationale: "The four are benefiting others; treating others with compassion, dignity and respect; behaving with integrity; and ensuring competence."
- id: rbt-f1-q06
  level: apply
  vignette: "An RBT wakes up dizzy and slow to react. He is due to take a client who runs into streets on a community walk, so he calls the office to arrange coverage."
  stem: "Which ethical idea does his call chiefly reflect?"
  options:
    - {text: "Self-determination", whyWrong: "That is the client’s right to make choices about his own life."}
    - {text: "Nonmaleficence", correct: true}
    - {text: "Scope of practice", whyWrong: "Community walks remain within an RBT’s role, however he feels today."}
    - {text: "Client dignity", whyWrong: "That concerns privacy and respectful treatment, and the issue here is injury."}
  rationale: "Nonmaleficence is the duty to do no harm. When a personal condition could endanger a client, the RBT deals with it before providing the service."
- id: rbt-f1-q07
  level: apply
  stem: "An RBT is charged with a crime that she is required to self-report. She tells her employer the next day. What else must she do?"
  options:
    - {text: "Self-report if she is later convicted", whyWrong: "The charge itself is the reportable event."}
    - {text: "Disclose it on her next renewal form", whyWrong: "Renewal could be many months past the deadline."}
    - {text: "Have her supervisor file a report for her", whyWrong: "The duty to self-report is her own."}
    - {text: "Notify the certification board within 30 days", correct: true}
  rationale: "Reportable events go to the board within 30 days, separately from any notice to an employer."
- id: rbt-f1-q08
  level: apply
  stem: "Which action falls short on dignity and respect, as opposed to one of the other core principles?"
  options:
    - {text: "Discussing a teen’s hygiene as if he weren’t there", correct: true}
    - {text: "Signing a coworker’s timesheet that overstates her hours", whyWrong: "That is dishonesty, a failure of integrity."}
    - {text: "Running a feeding program after just reading about it", whyWrong: "That is working beyond one’s competence."}
    - {text: "Telling a friend which items were on the RBT exam", whyWrong: "Helping someone cheat is a failure of integrity."}
  rationale: "Talking over a person about private matters treats him as an object of care and not as a participant."
- id: rbt-f1-q09
  level: analyze
  vignette: "Mehwish’s mother has signed the form for a handwashing program that uses hand-over-hand guidance, and it has gone smoothly for weeks. Today Mehwish, who is 9 and does not speak, pulls her hands back and turns away each time that the RBT reaches for them."
  stem: "How should the RBT treat this?"
  options:
    - {text: "As a withdrawal of consent", whyWrong: "Consent is the guardian’s legal permission, and her mother has not changed it."}
    - {text: "As a sign of prompt dependence", whyWrong: "A prompt-dependent learner waits for help, while Mehwish is moving away from it."}
    - {text: "As a sign of an extinction burst", whyWrong: "A burst follows the withholding of a reinforcer, and nothing in the program has changed."}
    - {text: "As a withdrawal of assent", correct: true}
  rationale: "A guardian gives consent, but the client’s own willingness is assent, which can be withdrawn without words. The RBT should ease off and report it."
- id: rbt-f1-q10
  level: recall
  stem: "An RBT checks his board account and finds that his certification has become inactive. What deadline does the ethics code set for telling his supervisor?"
  options:
    - {text: "12 hours", whyWrong: "Telling her that soon is fine, but the code allows a full day."}
    - {text: "24 hours", correct: true}
    - {text: "3 business days", whyWrong: "He and the agency could be scheduling and billing improperly in that time."}
    - {text: "30 days", whyWrong: "That is the deadline for self-reporting an event to the board."}
  rationale: "Integrity includes being open about one’s standing. A change in certification status goes to the supervisor within 24 hours of learning of it."
