- id: bcba-e5-q01
  level: analyze
  vignette: "Without being asked, the father of a current client posts a glowing review of a BCBA’s practice on a public ratings site that she does not control. Her office manager wants to know how to handle it."
  stem: "What should the BCBA tell the manager?"
  options:
    - {text: "Leave it where it is and make no use of it", correct: true}
    - {text: "Quote it on the website, labeled as unsolicited", whyWrong: "Labeling is a condition for former clients’ testimonials; a current client’s review is not to be reused."}
    - {text: "Reply to it, thanking him for his child’s hard work", whyWrong: "A reply of that kind publicly confirms that the child is a client."}
    - {text: "Ask him to take it down until services end", whyWrong: "He is free to post, and analysts are not responsible for unsolicited reviews on outside sites."}
  rationale: "An unsolicited review on a site that the analyst cannot control is not a violation, but she should not use or share it."
- id: bcba-e5-q02
  level: apply
  vignette: "A client’s mother sends a BCBA a photo of her son at his first successful haircut and writes, “Please share this anywhere you like!” The BCBA would like to put it on her personal account, which is visible to friends alone."
  stem: "What does the code allow?"
  options:
    - {text: "She may post it once the mother signs a consent for this photo", whyWrong: "Consent for each publication is a condition for professional accounts, not personal ones."}
    - {text: "She may not post it there, even with the mother’s written permission", correct: true}
    - {text: "She may post it with a note that it must not be reused", whyWrong: "A disclaimer belongs to the rules for professional accounts and does not open up personal ones."}
    - {text: "She may post it if she leaves out his name and diagnosis", whyWrong: "A client’s image is client content with or without a caption."}
  rationale: "Client information and images stay off an analyst’s personal accounts regardless of consent or privacy settings."
- id: bcba-e5-q03
  level: analyze
  vignette: "At intake, a family signed a general release for photos and videos to appear on a clinic’s professional page. A year later, the BCBA prepares to post a new video of the child there. She has written the required disclaimer and turned off sharing."
  stem: "What else is required?"
  options:
    - {text: "Blurring of the child’s face", whyWrong: "Blurring is a sensible extra, but it neither is required nor replaces consent."}
    - {text: "Renewal of the general release", whyWrong: "A fresh blanket release would have the same flaw as the old one."}
    - {text: "Waiting until services have ended", whyWrong: "Client content may appear on a professional account during services if the conditions are met."}
    - {text: "Consent for this particular post", correct: true}
  rationale: "Informed consent is needed before each publication of client content. A blanket release does not meet that condition."
- id: bcba-e5-q04
  level: apply
  stem: "Ifeoma has finished her degree and fieldwork and will take the certification exam next month. Which description may she put on her professional profile?"
  options:
    - {text: "BCBA (examination pending)", whyWrong: "This attaches the credential to her name before she has earned it."}
    - {text: "Board-eligible BCBA", whyWrong: "The qualifier does not stop readers from taking her for a certificant."}
    - {text: "MS in applied behavior analysis", correct: true}
    - {text: "BCBA-level behavior analyst, MS", whyWrong: "Borrowing the credential as a level implies a status that she does not hold."}
  rationale: "She may state the degree that she has earned. The certification may be used as a title only once it is awarded."
- id: bcba-e5-q05
  level: apply
  vignette: "During a live radio program, a caller describes her 5-year-old’s head banging and asks the BCBA guest what she should do when it happens tonight. The description sounds like attention-maintained behavior."
  stem: "Which response is most appropriate?"
  options:
    - {text: "Explain that causes vary and describe how to get a prompt evaluation", correct: true}
    - {text: "Suggest withholding attention, adding that this is not formal advice", whyWrong: "A disclaimer does not make a specific procedure safe for an unassessed child."}
    - {text: "Ask several screening questions and then suggest a low-risk strategy", whyWrong: "An on-air interview is not an assessment, and the result is still individual advice in public."}
    - {text: "Describe the plan that worked for a similar client of his own", whyWrong: "This invites her to copy an individualized plan and risks exposing a client."}
  rationale: "In public forums analysts give general information and direct people to individual services; they do not advise on a specific case."
- id: bcba-e5-q06
  level: analyze
  vignette: "A clinic enrolled 50 children in a program. Thirty left early, most of them for lack of progress. Of the 20 who finished, 18 met their goals. The one outcome statement in a draft brochure reads, “Of the children who complete our program, 90% meet their goals.”"
  stem: "How should the clinic’s BCBA judge this statement under the code?"
  options:
    - {text: "Acceptable, as it names the group that was counted", whyWrong: "The arithmetic is right, but readers cannot tell that most children left, largely because they were not improving."}
    - {text: "Acceptable, once a note adds that results may vary", whyWrong: "A stock caution leaves the inflated impression in place."}
    - {text: "Unacceptable, as advertisements may not cite success rates", whyWrong: "Outcome figures may be advertised when they give a fair picture."}
    - {text: "Unacceptable, as it misleads through what it omits", correct: true}
  rationale: "A public statement can be literally true and still deceive. Just 18 of the 50 children enrolled, or 36%, are known to have met their goals."
- id: bcba-e5-q07
  level: apply
  stem: "A BCBA who is also a trained aromatherapist wants to list both services on her website. What does the code require?"
  options:
    - {text: "Citing the available research on aromatherapy beside its description", whyWrong: "Citations would not tell readers that her credential has nothing to do with this service."}
    - {text: "Separating them and stating that aromatherapy is not behavioral or covered by her certification", correct: true}
    - {text: "Describing aromatherapy as an antecedent strategy that she will evaluate with data", whyWrong: "That presents a nonbehavioral service as a behavioral one."}
    - {text: "Removing aromatherapy from the site for as long as she remains certified", whyWrong: "Analysts may offer other services if they distinguish them and add the disclaimer."}
  rationale: "Nonbehavioral services must be clearly set apart from behavioral ones and carry a disclaimer about the certification."
- id: bcba-e5-q08
  level: apply
  vignette: "A BCBA has worked with autistic children for 15 years. She sees that her employer’s marketing firm has published a page calling her a “board-certified autism specialist who works with families on tantrums.” She did not write or approve the text."
  stem: "What is her obligation?"
  options:
    - {text: "Ask for a disclaimer that results vary from child to child", whyWrong: "The page promises no result, and a disclaimer would leave the false credential in place."}
    - {text: "Ask that the mention of tantrums be cut, for clients’ privacy", whyWrong: "Naming a kind of problem that she treats identifies nobody."}
    - {text: "Keep records of her experience that back up the description", whyWrong: "No amount of experience turns her credential into a certification in autism."}
    - {text: "Ask that her title be reworded, and keep a record of asking", correct: true}
  rationale: "Her certification is in behavior analysis, not in any diagnosis. She must make and document reasonable efforts to correct the claim, whoever wrote it."
- id: bcba-e5-q09
  level: analyze
  stem: "Which request to the parent of a current client does the code permit, assuming that privacy law is followed?"
  options:
    - {text: "A short quotation for a brochure, printed anonymously", whyWrong: "Anonymity does not remove the pressure of soliciting advertising from a current client."}
    - {text: "An honest rating on a public review site", whyWrong: "Asking for a review is soliciting a testimonial to attract clients."}
    - {text: "A statement about services for a grant application", correct: true}
    - {text: "A voluntary video for a recruitment page for new families", whyWrong: "Calling it voluntary does not change its advertising purpose."}
  rationale: "Testimonials from current clients may be used for purposes other than advertising, such as grant applications and fundraising."
- id: bcba-e5-q10
  level: apply
  stem: "A BCBA asks a family whose services ended three years ago for a testimonial for her website. They agree after hearing the risks and their right to withdraw it. What must appear with the testimonial?"
  options:
    - {text: "The dates of service and the goals that were addressed", whyWrong: "These details are not required and would expose more private information."}
    - {text: "That it was solicited, and how the author knows her", correct: true}
    - {text: "Outcome data that support the family’s account", whyWrong: "A testimonial need not be accompanied by a client’s data."}
    - {text: "The author’s full name, so that it can be verified", whyWrong: "The relationship must be stated, but the code does not demand a full name."}
  rationale: "A former client’s testimonial is identified as solicited or unsolicited and carries an accurate statement of the relationship."
- id: bcba-e5-q11
  level: apply
  stem: "A BCBA is preparing handouts for a paid workshop, and each cites its source in full. Which one still calls for the owner’s permission?"
  options:
    - {text: "Scoring criteria retyped from an assessment kit that she bought", correct: true}
    - {text: "A critique that names a trademarked curriculum and its publisher", whyWrong: "Naming a product in order to discuss it reproduces none of its content."}
    - {text: "A procedure from a paywalled article, summarized in her words", whyWrong: "Copyright covers the article’s wording and not the method, so a cited summary is enough."}
    - {text: "A chart that she made of a rival clinic’s published success rates", whyWrong: "Published figures are facts that anyone may cite, and the chart is her own work."}
  rationale: "A citation prevents plagiarism but gives no right to reproduce copyrighted material. Retyping is still copying, and buying a kit does not buy the right to hand out its pages."
- id: bcba-e5-q12
  level: apply
  stem: "In a members-only online group of 9,000 analysts, a BCBA asks for tips and describes the repeated errors of “my only trainee.” His profile shows his name and workplace. What is the main problem?"
  options:
    - {text: "The advice will come from unverified sources", whyWrong: "Advice quality matters, but the harm occurs even if nobody replies."}
    - {text: "The trainee can be identified from the post", correct: true}
    - {text: "The post lacks a disclaimer about reuse", whyWrong: "No disclaimer would make it acceptable to expose a supervisee’s performance."}
    - {text: "The employer has not approved the wording", whyWrong: "An employer’s approval would not protect the trainee’s privacy."}
  rationale: "Confidentiality in public statements extends to supervisees and trainees, and a large closed group is still a public forum."
