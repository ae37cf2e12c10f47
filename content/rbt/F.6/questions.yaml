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
    - {text: "Post it with his face covered", whyWrong: "His voice, street and bike could still identify him."}
    - {text: "Post it once she agrees by text", whyWrong: "A parent’s message does not lift the rule against RBTs posting clients."}
    - {text: "Thank her and keep it offline", correct: true}
    - {text: "Share it as a story that expires", whyWrong: "A temporary post can be seen and saved."}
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
    - {text: "“Passed my RBT exam today! I love teaching kids to speak up.”", correct: true}
    - {text: "“My Tuesday kiddo at Fernhill Preschool said his first word!”", whyWrong: "The day, school and milestone could identify the child."}
    - {text: "“Start ABA by age three and your child will catch up with peers.”", whyWrong: "This promises an outcome that nobody can guarantee."}
    - {text: "“Struggling with tantrums? Message me for a personalized plan.”", whyWrong: "This advertises independent services beyond an RBT’s role."}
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
    - {text: "Take it down, then report it to her supervisor", correct: true}
    - {text: "Swap in a cropped copy, then watch for comments", whyWrong: "The exposure has already happened, and the agency would never learn of it."}
    - {text: "Leave it as evidence until her supervisor sees it", whyWrong: "More people would see the names with each hour."}
    - {text: "Limit it to friends, then apologize to the families", whyWrong: "Her friends have no right to the information either."}
  rationale: "She has to stop the exposure and report the breach, so that the agency can meet its duties."
- id: rbt-f6-q07
  level: analyze
  stem: "In a members-only group for RBTs, a technician asks for ideas about “a 9-year-old with a rare syndrome” and names the syndrome and her small town. What is the main problem?"
  options:
    - {text: "She has overstated her own qualifications", whyWrong: "She made no claim about her credentials."}
    - {text: "Readers could work out who the child is", correct: true}
    - {text: "Some members may not be certified", whyWrong: "The post would be improper even if each reader were an RBT."}
    - {text: "She has left out a disclaimer", whyWrong: "No disclaimer makes client details shareable."}
  rationale: "An age, a rare condition and a place together identify a person. A closed group is still social media."
- id: rbt-f6-q08
  level: apply
  stem: "Staffing her agency’s booth at a fair, an RBT is asked, “Will ABA get my daughter talking?” Which answer is appropriate?"
  options:
    - {text: "“It will, as long as you follow the plan.”", whyWrong: "This guarantees a result and sets the parent up for blame."}
    - {text: "“Children her age usually talk within six months.”", whyWrong: "This invents a timeline for a child whom nobody has assessed."}
    - {text: "“It varies. An analyst would have to assess her.”", correct: true}
    - {text: "“It did for that boy over there, who is my client.”", whyWrong: "This exposes a client and implies the same outcome."}
  rationale: "Public statements about services must not exaggerate or promise results."
- id: rbt-f6-q09
  level: apply
  stem: "A technician’s RBT certification expired two months ago, and he plans to reapply. His online profile still lists “RBT” after his name. What should he do?"
  options:
    - {text: "Leave it while his application is prepared", whyWrong: "Intending to reapply does not make him certified now."}
    - {text: "Change it to “licensed behavior technician”", whyWrong: "That claims a government license in place of a lapsed certification."}
    - {text: "List it as one that he used to hold, with dates", correct: true}
    - {text: "Keep it as long as a BCBA still supervises his work", whyWrong: "Supervision does not extend an expired credential."}
  rationale: "Listing a credential implies that it is current, so an expired one must be removed or clearly dated."
- id: rbt-f6-q10
  level: recall
  stem: "Which of these is a public statement?"
  options:
    - {text: "A comment about ABA on a podcast", correct: true}
    - {text: "A session note sent to an insurer", whyWrong: "That is a confidential record shared with an authorized party."}
    - {text: "A question asked in group supervision", whyWrong: "Supervision is a private professional meeting."}
    - {text: "A report made to child protective services", whyWrong: "That is a legally required disclosure to one agency."}
  rationale: "Public statements are remarks about one’s work or field that are made to an audience, in any medium."
