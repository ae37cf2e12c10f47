- id: rbt-f6-q01
  level: apply
  vignette: "Thessaly has finished her 40-hour training and passed her competency assessment. Her exam is next month. She is updating her résumé."
  stem: "Which line is accurate?"
  options:
    - {text: "“Registered Behavior Technician (pending)”", whyWrong: "There is no pending form of the credential, and readers may take her as certified."}
    - {text: "“Completed the 40-hour training course in ABA”", correct: true}
    - {text: "“Board-eligible RBT, exam scheduled”", whyWrong: "This still attaches the title to someone who does not hold it."}
    - {text: "“Certified in applied behavior analysis”", whyWrong: "A course certificate is not a professional certification."}
  rationale: "Until she is certified, she can state the training that she has done but cannot use the title."
- id: rbt-f6-q02
  level: apply
  vignette: "A client rides a bike for the first time, and his mother films it. She sends the clip to the RBT and says, “Put it on your page! You earned it.” The RBT’s account is private."
  stem: "What should the RBT do?"
  options:
    - {text: "Post it once the mother signs a release", whyWrong: "The RBT code makes no exception for a parent’s permission."}
    - {text: "Post it with his name and face hidden", whyWrong: "His voice, street and bike could still identify him."}
    - {text: "Keep the clip off her account altogether", correct: true}
    - {text: "Share the mother’s own post of it instead", whyWrong: "Sharing it would put him on the RBT’s page and link him to her work."}
  rationale: "RBTs do not share identifying client information on social media, even when invited to."
- id: rbt-f6-q03
  level: apply
  vignette: "At a school’s parent night, the principal introduces an RBT to the audience as “our behavior analyst.” The RBT is about to speak for five minutes."
  stem: "What should the RBT do?"
  options:
    - {text: "Mention it to the principal privately afterward", whyWrong: "The parents would go home with the wrong idea."}
    - {text: "Avoid using any title for herself in the talk", whyWrong: "Silence lets the false title stand."}
    - {text: "Ask her supervisor the next day how to respond", whyWrong: "She needs no guidance to give her own title, and the audience will be gone."}
    - {text: "Say that she is an RBT as she begins her talk", correct: true}
  rationale: "A misstatement of one’s credentials should be corrected promptly, for the people who heard it."
- id: rbt-f6-q04
  level: apply
  stem: "Which post on an RBT’s personal account is acceptable?"
  options:
    - {text: "“I’m an RBT at Fernhill Clinic, where I teach daily living skills.”", correct: true}
    - {text: "“So proud of J., my Tuesday preschooler, who said his first word!”", whyWrong: "An initial, a day and a milestone could identify the child."}
    - {text: "“As an RBT, I love designing programs that help children thrive.”", whyWrong: "RBTs carry out programs, so this overstates her role."}
    - {text: "“Early ABA gets children caught up with their peers, so don’t wait.”", whyWrong: "This promises an outcome that nobody can guarantee."}
  rationale: "A true, general statement that identifies no client and promises nothing is fine."
- id: rbt-f6-q05
  level: apply
  vignette: "In an online parenting forum, a stranger describes her son’s head banging and asks what to do. An RBT whose profile shows his credential has a client with similar behavior."
  stem: "Which reply is appropriate?"
  options:
    - {text: "“Not professional advice, but try ignoring it.”", whyWrong: "The disclaimer does not stop this from being risky, unassessed advice."}
    - {text: "“Here is what my supervisor has us do for that.”", whyWrong: "Another person’s plan may not fit, and it is not his to share."}
    - {text: "“Take ABC data for a week and I’ll look it over.”", whyWrong: "He would be conducting an assessment with no supervision."}
    - {text: "“His own doctor would be a good person to ask.”", correct: true}
  rationale: "An RBT does not give individual treatment advice in public. Directing the parent to a qualified provider is safe and useful."
- id: rbt-f6-q06
  level: analyze
  vignette: "An RBT posts a selfie from work. Three hours later she notices that a whiteboard behind her shows two clients’ full names and toileting times. The post has 40 views."
  stem: "What should she do?"
  options:
    - {text: "Delete the post, then tell the agency", correct: true}
    - {text: "Take it down, then apologize to both families", whyWrong: "The agency must hear first, and it decides how families are told."}
    - {text: "Take it down, then ask the viewers to keep it private", whyWrong: "The breach has happened, and the agency would never learn of it."}
    - {text: "Show it to her supervisor, then do as he directs", whyWrong: "More people could see the names while she waits."}
  rationale: "She has to stop the exposure and report the breach, so that the agency can meet its duties."
- id: rbt-f6-q07
  level: analyze
  stem: "In a members-only group for RBTs, a technician whose profile shows her town asks for teaching ideas for “a 9-year-old with Angelman syndrome.” How does the post stand?"
  options:
    - {text: "Acceptable, as it includes no name or photo", whyWrong: "A person can be identified without either."}
    - {text: "Improper, as the details could point to one child", correct: true}
    - {text: "Acceptable, as all members follow the same code", whyWrong: "Holding the credential gives nobody a right to another team’s client information."}
    - {text: "Improper, unless her supervisor screens the replies", whyWrong: "Checking the advice would not undo the disclosure."}
  rationale: "An age, a rare condition and a place together identify a person. A closed group is still social media."
- id: rbt-f6-q08
  level: apply
  stem: "Staffing her agency’s booth at a fair, an RBT is asked, “Will ABA get my daughter talking?” Which answer is appropriate?"
  options:
    - {text: "“It’s evidence-based, so with enough hours she should.”", whyWrong: "Research on groups does not justify a forecast for one child."}
    - {text: "“Tell me what she does now, and I’ll give you an idea.”", whyWrong: "That offers an assessment and a prognosis, which are outside the role."}
    - {text: "“Many children gain skills, but she may or may not talk.”", correct: true}
    - {text: "“My ethics code doesn’t let me discuss ABA with the public.”", whyWrong: "RBTs may describe the service truthfully in general terms."}
  rationale: "Public statements about services must not exaggerate or promise results."
- id: rbt-f6-q09
  level: apply
  stem: "A technician’s RBT certification expired two months ago, and he plans to reapply. He holds no other credential. Which title may his online profile show?"
  options:
    - {text: "“RBT (renewal pending),” with the date that he will reapply", whyWrong: "There is no pending form of the title, and a date does not make him certified."}
    - {text: "“Certified technician,” with the year that he passed the exam", whyWrong: "Passing once does not make the word “certified” true today."}
    - {text: "“Behavior technician,” with no mention of the expired credential", correct: true}
    - {text: "“Registered technician,” with the name of his supervising BCBA", whyWrong: "“Registered” implies the credential, and supervision does not extend an expired one."}
  rationale: "A plain job title claims no credential, so it misleads nobody. Any wording that implies current certification is misrepresentation."
- id: rbt-f6-q10
  level: recall
  stem: "Which of these is a public statement?"
  options:
    - {text: "A work history posted on a job-search site", correct: true}
    - {text: "A session note sent to a public insurer", whyWrong: "That is a confidential record shared with an authorized party."}
    - {text: "A spoken update at a school team meeting", whyWrong: "A client’s team is a private, authorized audience."}
    - {text: "A report to a state child protection agency", whyWrong: "That is a legally required disclosure to one agency."}
  rationale: "Public statements include anything about one’s work or credentials that is put before an audience, in any medium."
