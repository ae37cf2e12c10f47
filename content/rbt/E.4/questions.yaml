- id: rbt-e4-q01
  level: apply
  stem: "Which sentence from a session note is objective?"
  options:
    - {text: "“He left the table and lay underneath a chair.”", correct: true}
    - {text: "“He displayed frustration on 4 of 10 trials.”", whyWrong: "The count looks precise, but what was counted is a guess at a feeling."}
    - {text: "“He stood up 3 times to escape task demands.”", whyWrong: "Standing can be seen, but “to escape” is an interpretation of why."}
    - {text: "“He engaged in attention seeking for 5 minutes.”", whyWrong: "This gives a supposed motive and never says what he did."}
  rationale: "A video would show him leaving the table and lying down. Numbers and technical words do not make a guess objective."
- id: rbt-e4-q02
  level: analyze
  vignette: "An RBT drafts this note: “Ines arrived at 3:00. She matched 9 of 10 pictures. She threw a card to get a reaction. She said, ‘I’m tired.’”"
  stem: "Which part needs rewriting?"
  options:
    - {text: "The sentence about being tired", whyWrong: "It quotes what Ines said, which anyone present could hear."}
    - {text: "The sentence about matching pictures", whyWrong: "Nine of ten is a direct count of her responses."}
    - {text: "The sentence about the thrown card", correct: true}
    - {text: "The sentence about her arrival", whyWrong: "An arrival time is a verifiable fact."}
  rationale: "“To get a reaction” assigns a motive. The note should give what happened before and after the throw."
- id: rbt-e4-q03
  level: apply
  vignette: "A home session is scheduled from 3:00 to 5:00. The RBT arrives on time, but the family gets home at 3:25, and services run from then until 5:00. The father offers to sign for the full two hours."
  stem: "Which service times belong in the note?"
  options:
    - {text: "3:00 to 5:00, with the delay noted", whyWrong: "A comment does not turn 25 minutes of waiting into service."}
    - {text: "3:25 to 5:00, with a brief reason", correct: true}
    - {text: "3:00 to 5:00, with the father’s signature", whyWrong: "No service was given in the first 25 minutes, whoever signs."}
    - {text: "3:30 to 5:00, to the nearest billing unit", whyWrong: "Any rounding is done in billing, and the note gives the real times."}
  rationale: "A note records actual service times. Pay for waiting is a separate matter for the employer."
- id: rbt-e4-q04
  level: recall
  stem: "How should an RBT correct a wrong number in a paper session note?"
  options:
    - {text: "Draw one line through it, then initial the change", correct: true}
    - {text: "Cover it with correction fluid, then write in the right number", whyWrong: "Covering the original makes it impossible to see what was changed."}
    - {text: "Copy the note onto a clean page, then shred the first", whyWrong: "This destroys an original record."}
    - {text: "Black it out fully, then have the supervisor initial it", whyWrong: "A second person’s initials do not make up for an unreadable original."}
  rationale: "A correction leaves the original legible and shows who changed it and when."
- id: rbt-e4-q05
  level: apply
  vignette: "On Thursday, an RBT realizes that she never wrote Monday’s note. She still has Monday’s completed data sheet."
  stem: "What should she do?"
  options:
    - {text: "Write the usual note, signed with the date of service", whyWrong: "Backdating a signature misstates when the record was made."}
    - {text: "Write a late entry, signed with Thursday’s date", correct: true}
    - {text: "Write an addendum to her most recent note", whyWrong: "An addendum amends an existing note, and each session needs its own."}
    - {text: "File the data sheet in place of a note from memory", whyWrong: "Raw data do not replace the note, and they give her a sound basis for writing it."}
  rationale: "A missed note is completed from the available data and labeled honestly with the date of writing."
- id: rbt-e4-q06
  level: apply
  stem: "During a group activity, a client takes turns with another client, Wilhelmina Ortega. How should his session note refer to her?"
  options:
    - {text: "As “Wilhelmina”", whyWrong: "A first name identifies her to anyone who reads his record."}
    - {text: "As “client W.O.”", whyWrong: "Initials can be matched to a person and mark her as a client."}
    - {text: "As “the girl with Down syndrome”", whyWrong: "This both identifies her and discloses a diagnosis."}
    - {text: "As “a peer”", correct: true}
  rationale: "One client’s record should contain nothing that identifies another."
- id: rbt-e4-q07
  level: apply
  vignette: "Radomir’s sessions are much alike from day to day. His RBT pastes in the previous day’s narrative, then updates the date, times and signature. The wording is objective, and the sessions really take place."
  stem: "How is an auditor most likely to treat these notes?"
  options:
    - {text: "As valid, since the times and signatures are true", whyWrong: "A note must also show what happened in that particular session."}
    - {text: "As valid, provided that a supervisor cosigns them", whyWrong: "Approval could not make a copied account accurate."}
    - {text: "As failing to support the sessions that were billed", correct: true}
    - {text: "As late entries that have to be labeled that way", whyWrong: "They are written on time, and the fault is in their content."}
  rationale: "Each note must be a true account of its own session. Cloned notes mislead the team and fail audits."
- id: rbt-e4-q08
  level: apply
  stem: "Which is the best rewrite of “Zuri was anxious at the store”?"
  options:
    - {text: "“Zuri appeared to be somewhat anxious at the store.”", whyWrong: "“Appeared” softens the inference without saying what she did."}
    - {text: "“Zuri showed sensory overload for ten minutes.”", whyWrong: "This trades one unobservable state for another."}
    - {text: "“Zuri covered her ears and asked twice to go home.”", correct: true}
    - {text: "“Zuri engaged in maladaptive behaviors while shopping.”", whyWrong: "The jargon is a judgment and names no action."}
  rationale: "An objective rewrite replaces the feeling with the behavior that suggested it."
- id: rbt-e4-q09
  level: analyze
  figure: {type: table, title: "Naming coins", alt: "Eight trials: independent, prompted, independent, independent, error, prompted, independent, independent.", columns: ["Trial", "Result"], rows: [["1", "Independent"], ["2", "Prompted"], ["3", "Independent"], ["4", "Independent"], ["5", "Error"], ["6", "Prompted"], ["7", "Independent"], ["8", "Independent"]]}
  stem: "Which sentence for the session note matches this data sheet?"
  options:
    - {text: "“Named coins unprompted on 7 of 8 trials.”", whyWrong: "That counts the two prompted trials as unprompted."}
    - {text: "“Responded on his own on 5 of 6 attempts.”", whyWrong: "That drops the prompted trials from the total."}
    - {text: "“Needed prompts on half of the trials.”", whyWrong: "Two of eight trials were prompted, which is a quarter."}
    - {text: "“Named the coins independently on 5 of 8 trials.”", correct: true}
  rationale: "Trials 1, 3, 4, 7 and 8 were independent. The narrative has to agree with the raw data."
- id: rbt-e4-q10
  level: analyze
  stem: "A funder requires notes within 72 hours of a session, and the employer requires them within 24. A session ends at noon on Monday. What is the latest that the note may be finished?"
  options:
    - {text: "Noon on Tuesday", correct: true}
    - {text: "Noon on Thursday", whyWrong: "That satisfies the funder and breaks the employer’s rule."}
    - {text: "Noon on Wednesday", whyWrong: "Splitting the difference still misses the 24-hour limit."}
    - {text: "Noon on Friday", whyWrong: "The two periods run together and are not added."}
  rationale: "Both requirements apply, so the earlier deadline governs."
- id: rbt-e4-q11
  level: analyze
  vignette: "A note gives the client’s name, the date, place, times and people present, and is signed with a credential. Its narrative reads in full: “Kofi requested items 12 times. He dropped to the floor twice, for 3 minutes in total.”"
  stem: "What is missing?"
  options:
    - {text: "The function of the dropping", whyWrong: "Function comes from an assessment, not from a technician’s note."}
    - {text: "The procedures that were implemented", correct: true}
    - {text: "An overall rating of Kofi’s mood", whyWrong: "A mood rating would add opinion to a factual account."}
    - {text: "Recommended changes to his goals", whyWrong: "Recommendations are the supervisor’s to write."}
  rationale: "A note must show the service that was delivered as well as the client’s response."
- id: rbt-e4-q12
  level: apply
  vignette: "A session was canceled because the client was ill. The RBT’s supervisor tells her to write a normal note for it anyway, so that the authorized hours are not lost. He says that they can make up the time next month."
  stem: "What should the RBT enter?"
  options:
    - {text: "A session note now, with an addendum after the make-up", whyWrong: "A later addition cannot excuse a note that was false when signed."}
    - {text: "A session note that names who directed her to write it", whyWrong: "Naming who asked does not make a false record true."}
    - {text: "A cancellation record, although the hours may then be lost", correct: true}
    - {text: "Nothing until the make-up, then a note with today’s date", whyWrong: "That would record a service on a day when none was given."}
  rationale: "Documenting a service that was not delivered is falsification, whoever directs it. The request should also go up the chain of command."
- id: rbt-e4-q13
  level: apply
  stem: "An adult client says, “I hate this job and I feel sad all the time.” Which entry should go in the note?"
  options:
    - {text: "“Client verbalized symptoms of depression related to his job.”", whyWrong: "That is a diagnostic impression, which an RBT does not give."}
    - {text: "“Client said, ‘I hate this job and I feel sad all the time.’”", correct: true}
    - {text: "“Client feels sad much of the time and dislikes his work.”", whyWrong: "This states his feelings as fact, when what was observed is his remark."}
    - {text: "“Client made two negative statements during the vocational task.”", whyWrong: "The count looks objective, but “negative” is a judgment that hides what he reported."}
  rationale: "What a client says is observable, so quoting it is objective. A remark like this one should also reach the supervisor that day."
- id: rbt-e4-q14
  level: apply
  vignette: "An hour after signing and locking an electronic note, an RBT sees that he typed 2 instances of biting. His data sheet correctly shows 12."
  stem: "How should he fix it?"
  options:
    - {text: "Have the note unlocked, and retype the number", whyWrong: "Typing over a signed note erases what it first said, even when the new number is true."}
    - {text: "Write a late entry to take the note’s place", whyWrong: "A late entry is for a note that was never written, and this one exists."}
    - {text: "Strike out the 2 on a printout, and initial it", whyWrong: "That is how a paper note is corrected. The electronic record would still show only the 2."}
    - {text: "Leave the 2 in place, and attach an addendum", correct: true}
  rationale: "A signed electronic note stays as it was. An addendum shows what was corrected, when and by whom."
- id: rbt-e4-q15
  level: recall
  stem: "An employer allows 24 hours for session notes. Within that limit, which way of writing them is best practice?"
  options:
    - {text: "At the visit’s close, from the ungraphed data sheet", correct: true}
    - {text: "After the supervisor’s check, from the verified totals", whyWrong: "The note is the RBT’s own account and needs no prior check. Details fade while she waits for one."}
    - {text: "At the day’s close, from the text of the last approved note", whyWrong: "By then her sessions have blurred together, and reusing earlier text produces a cloned note."}
    - {text: "After the day’s graphing, from each program’s trend", whyWrong: "A trend spans many sessions, while a note reports the events of one and need not wait for a graph."}
  rationale: "A deadline is only the latest acceptable time. A note is most accurate at the end of the session, when memory is fresh and the raw data sheet supplies the numbers."
- id: rbt-e4-q16
  level: apply
  vignette: "Yevgenia’s plan lists five programs for each session. Today the RBT ran four. The toothbrushing program was not run, as no toothbrush could be found."
  stem: "The note explains what happened. What goes on the toothbrushing data sheet?"
  options:
    - {text: "A score of 0% independent", whyWrong: "A zero says that she tried and failed each step."}
    - {text: "The last score, marked as carried over", whyWrong: "Carrying a score forward invents a measurement."}
    - {text: "No score for today’s session", correct: true}
    - {text: "A score from miming the steps", whyWrong: "Pretend brushing is a different task from the one in the program."}
  rationale: "A program that was not run yields no data. Leaving it unscored keeps the gap from being mistaken for performance."
- id: rbt-e4-q17
  level: apply
  stem: "Which statement is outside what an RBT should write in a session note?"
  options:
    - {text: "“The DRO interval should be raised to ten minutes.”", correct: true}
    - {text: "“The DRO timer was started five minutes late by mistake.”", whyWrong: "An implementation error is a fact that belongs in the record."}
    - {text: "“Grandfather reported that she woke at four.”", whyWrong: "Secondhand information is fine when its source is given."}
    - {text: "“The BCBA observed from 2:00 to 2:30.”", whyWrong: "Who was present is a standard part of a note."}
  rationale: "A technician’s note reports what occurred. It does not prescribe changes to treatment."
- id: rbt-e4-q18
  level: apply
  vignette: "An RBT covers a session for her coworker, Thibault, who is sick. The scheduling system still lists him as the provider. He texts her his password so that she can finish the note."
  stem: "How should the note be completed?"
  options:
    - {text: "Under his login, with her initials at the bottom", whyWrong: "The record would still carry his electronic signature for work that he did not do."}
    - {text: "By him, from the data that she collected", whyWrong: "He cannot attest to a session that he missed."}
    - {text: "By the supervisor, on behalf of them both", whyWrong: "The supervisor did not deliver the service either."}
    - {text: "Under her own name, once the listing is fixed", correct: true}
  rationale: "The person who provided the service writes and signs the note, using her own credentials."
- id: rbt-e4-q19
  level: apply
  stem: "An insurer audits four session notes. Which one fails as evidence of the service?"
  options:
    - {text: "One that was forgotten for three days, then written and labeled late", whyWrong: "A late entry that says so is the proper way to supply a missed note."}
    - {text: "One that was finished on arrival, from a lesson plan that was then followed", correct: true}
    - {text: "One that says that a program was run incorrectly from start to finish", whyWrong: "An honest account of an error still documents the session."}
    - {text: "One whose count of hits was doubled the next day by an addendum", whyWrong: "An addendum corrects a note while keeping the original intact, however large the correction."}
  rationale: "A note written in advance records what was expected and not what happened. It is falsification even if the session goes as planned."
- id: rbt-e4-q20
  level: apply
  stem: "An RBT has graphed the week’s totals and summarized them in her notes. What should she do with the paper data sheets?"
  options:
    - {text: "File them in the record", correct: true}
    - {text: "Shred them to protect the client’s privacy", whyWrong: "Original data fall under retention rules, and she cannot decide to destroy them."}
    - {text: "Keep them at home as a backup", whyWrong: "Her home is not approved, secure storage."}
    - {text: "Send them home in the client’s bag", whyWrong: "The agency would lose its originals, and they could go astray."}
  rationale: "Raw data are part of the record and are stored for as long as law and policy require."
- id: rbt-e4-q21
  level: analyze
  vignette: "Amias hit his RBT seven times today and also tied his shoes alone for the first time. His parents read each note and have been discouraged lately."
  stem: "What should the note report?"
  options:
    - {text: "“Tied shoes unaided; some aggression occurred.”", whyWrong: "A vague label hides both what he did and how often."}
    - {text: "“Tied shoes unaided; behavior discussed with BCBA.”", whyWrong: "A spoken report leaves the written record incomplete."}
    - {text: "“Tied shoes unaided; hit RBT 7 times.”", correct: true}
    - {text: "“Mastered shoe tying; hit 7 times.”", whyWrong: "One independent success does not show that a mastery criterion was met."}
  rationale: "Notes are complete and accurate regardless of how a reader may feel."
- id: rbt-e4-q22
  level: analyze
  stem: "Which entry reports an episode without interpreting it?"
  options:
    - {text: "“She had two minutes of escape-maintained screaming at 3:05.”", whyWrong: "“Escape-maintained” claims a function, which cannot be seen in one episode."}
    - {text: "“When told to pack up, she screamed, ‘I’m furious with you.’”", correct: true}
    - {text: "“She screamed for two minutes due to the 3:05 transition.”", whyWrong: "“Due to” turns the order of two events into a cause."}
    - {text: "“When the bell rang, she had two minutes of sensory overload.”", whyWrong: "The bell was observable, but overload is an inferred inner state."}
  rationale: "What came before a behavior is description, and a feeling may appear as a quotation. Naming a cause, a function or an inner state is interpretation."
- id: rbt-e4-q23
  level: apply
  vignette: "An RBT drafts this line: “Traced 3 wds w/ GP, then BB x2.” The abbreviations are his own invention."
  stem: "Which revision is best?"
  options:
    - {text: "“Traced 3 words with gestural prompts; escaped to the bathroom twice.”", whyWrong: "“Escaped” assigns a function to the trips."}
    - {text: "“Completed writing targets with support; breaks were provided as needed.”", whyWrong: "This is readable, but the counts and the type of prompt are gone."}
    - {text: "“Traced 3 words with GP; took 2 BBs (see technician for key).”", whyWrong: "A record has to make sense when its writer is not there to explain."}
    - {text: "“Traced 3 words with gestural prompts; went to the bathroom twice.”", correct: true}
  rationale: "A note has to be understood by supervisors, families and auditors, so it uses plain words and approved abbreviations."
