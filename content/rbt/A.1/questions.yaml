- id: rbt-a1-q01
  level: apply
  vignette: "A smoke alarm sounds during a drill at a group home. The technician starts a timer at the first beep and stops it when Wendell begins to rise from the couch."
  stem: "What is the technician measuring?"
  options:
    - {text: "Duration", whyWrong: "That timer would start as Wendell began moving and stop when he had finished leaving."}
    - {text: "Interresponse time", whyWrong: "That needs two responses by Wendell, and the beep is not something he did."}
    - {text: "Rate", whyWrong: "That would require counting his responses and dividing by the time observed."}
    - {text: "Latency", correct: true}
  rationale: "The timer runs from a cue, the alarm, to the start of the response. That span is latency."

- id: rbt-a1-q02
  level: apply
  vignette: "Odalys eats so fast that she sometimes coughs. At lunch her technician starts a stopwatch when she finishes one bite and stops it when she starts the next."
  stem: "Which measure does this produce?"
  options:
    - {text: "Interresponse time", correct: true}
    - {text: "Latency", whyWrong: "That would begin with a cue, such as the plate being set down, instead of with her previous bite."}
    - {text: "Duration per occurrence", whyWrong: "That would time each bite itself, and the technician is timing the pauses."}
    - {text: "Frequency", whyWrong: "That would be a tally of bites, which needs no stopwatch."}
  rationale: "The time from the end of one bite to the start of the next is the gap between two responses of the same kind."

- id: rbt-a1-q03
  level: apply
  stem: "A child has about two crying episodes each day. Some last a minute and others half an hour. Which measure will best show whether he spends less of his day crying?"
  options:
    - {text: "Frequency", whyWrong: "The tally could stay at two a day even if both episodes became much briefer."}
    - {text: "Latency", whyWrong: "That shows how soon crying follows a trigger and leaves out how long it goes on."}
    - {text: "Duration", correct: true}
    - {text: "Rate", whyWrong: "Episodes per hour treats a one-minute cry and a half-hour cry as equal."}
  rationale: "The episodes vary widely in length and the concern is time spent, so each one should be timed from start to end."

- id: rbt-a1-q04
  level: apply
  vignette: "At 9:15:00 a job coach says, “Please stock the shelf.” Tomasz picks up the first can at 9:15:40. He places the last can at 9:19:40 and sits down at 9:20:00."
  stem: "What is the duration of stocking?"
  options:
    - {text: "40 seconds", whyWrong: "That is the latency, from the coach’s request to the first can."}
    - {text: "4 minutes", correct: true}
    - {text: "4 minutes 40 seconds", whyWrong: "That starts the clock at the request, so it includes time before he began."}
    - {text: "4 minutes 20 seconds", whyWrong: "That runs on until he sat down, although stocking ended with the last can."}
  rationale: "Duration runs from the start of the behavior (9:15:40) to its end (9:19:40)."

- id: rbt-a1-q05
  level: analyze
  figure: {type: table, alt: "Three screams. The first starts at 2:00:10 and ends at 2:00:25. The second starts at 2:01:05 and ends at 2:01:15. The third starts at 2:03:00 and ends at 2:03:20.", title: "Screaming", columns: ["Episode", "Start", "End"], rows: [["1", "2:00:10", "2:00:25"], ["2", "2:01:05", "2:01:15"], ["3", "2:03:00", "2:03:20"]]}
  stem: "What is the interresponse time between the first and second screams?"
  options:
    - {text: "15 seconds", whyWrong: "That is how long the first scream lasted."}
    - {text: "65 seconds", whyWrong: "That runs from the start of the first scream to the end of the second, so it includes both screams."}
    - {text: "50 seconds", whyWrong: "That stops the clock at the end of the second scream instead of at its start."}
    - {text: "40 seconds", correct: true}
  rationale: "IRT runs from the end of one response (2:00:25) to the start of the next (2:01:05)."

- id: rbt-a1-q06
  level: recall
  stem: "What makes a measurement procedure continuous?"
  options:
    - {text: "Data are taken on each day that services occur", whyWrong: "Daily data can still be samples; the term describes what happens within an observation."}
    - {text: "Every response in the observation is recorded", correct: true}
    - {text: "The observation is split into equal intervals", whyWrong: "Scoring intervals is the mark of discontinuous measurement."}
    - {text: "The behavior goes on for long periods", whyWrong: "Brief responses can be measured continuously too, by counting each one."}
  rationale: "A continuous measure captures all instances during the observation period instead of sampling them."

- id: rbt-a1-q07
  level: apply
  vignette: "Ifeoma’s plan aims to increase how often she greets coworkers. Each greeting takes a second or two. Her technician moves a bead from one pocket to the other at each greeting and writes down “7” at the end."
  stem: "What has the technician recorded?"
  options:
    - {text: "Frequency", correct: true}
    - {text: "Rate", whyWrong: "The 7 would have to be divided by the time observed, giving greetings per hour."}
    - {text: "Percentage", whyWrong: "That would also need the number of chances she had to greet someone."}
    - {text: "Permanent product", whyWrong: "The beads are the technician’s tally; Ifeoma’s greetings left nothing behind."}
  rationale: "Moving one bead per response is a way to count, and a plain count is frequency."

- id: rbt-a1-q08
  level: apply
  stem: "A plan calls for latency data on starting homework after a parent’s reminder. When should the technician stop the timer?"
  options:
    - {text: "When the learner finishes the last item", whyWrong: "That would add the whole working time to the delay in starting."}
    - {text: "When the parent finishes the reminder", whyWrong: "That is the moment to start this timer."}
    - {text: "When work on the assignment gets under way", correct: true}
    - {text: "When the learner first takes a break", whyWrong: "That ends a stretch of working, which belongs to a duration measure."}
  rationale: "Latency ends at the onset of the response, here the first work on the homework."

- id: rbt-a1-q09
  level: apply
  vignette: "Kenji’s sessions last anywhere from 45 minutes to 3 hours. His technician tallies each time he throws an object. The supervisor wants to compare throwing fairly from one session to another."
  stem: "What else must the technician write down?"
  options:
    - {text: "The length of each throw", whyWrong: "Throws are all brief, and timing them would not correct for unequal sessions."}
    - {text: "The time until the first throw", whyWrong: "One delay says nothing about how much chance he had to throw all session."}
    - {text: "The length of each observation", correct: true}
    - {text: "The kind of object thrown", whyWrong: "That adds description but leaves the tallies just as hard to compare."}
  rationale: "Counts from sessions of different lengths become comparable when each is divided by the time observed."

- id: rbt-a1-q10
  level: analyze
  stem: "Over a month, the average time between a student’s call-outs in class grows from 2 minutes to 10 minutes. What has happened to calling out?"
  options:
    - {text: "Its rate has risen", whyWrong: "More call-outs per hour would squeeze the gaps between them."}
    - {text: "Its duration has risen", whyWrong: "The figures describe the pauses, so the length of each call-out is unknown."}
    - {text: "Its latency has fallen", whyWrong: "No cue was timed; both figures run from one call-out to the next."}
    - {text: "Its rate has fallen", correct: true}
  rationale: "Longer interresponse times leave room for fewer responses in the same period: about 30 an hour has become about 6."

- id: rbt-a1-q11
  level: apply
  stem: "Which behavior is best suited to frequency recording?"
  options:
    - {text: "Humming for seconds or minutes at a time", whyWrong: "Bouts of such different lengths would each get one tally, hiding how much humming there was."}
    - {text: "Tossing a cup off the table", correct: true}
    - {text: "Staying seated through a meal", whyWrong: "This is one long response, so the time it lasts is what matters."}
    - {text: "Tapping a finger very rapidly", whyWrong: "Responses that run together this quickly cannot be tallied accurately."}
  rationale: "Counting works best for brief responses of similar length with a clear start and end."

- id: rbt-a1-q12
  level: apply
  vignette: "A technician is taking total duration of Maren’s play with peers during recess. Maren plays for 3 minutes, wanders off by herself, and looks as if she may come back."
  stem: "What should the technician do with the stopwatch?"
  options:
    - {text: "Pause it, then resume if she rejoins", correct: true}
    - {text: "Let it run until recess has ended", whyWrong: "That would count her time alone as time playing with peers."}
    - {text: "Clear it, then time her next bout instead", whyWrong: "That would discard 3 minutes that belong in the total."}
    - {text: "Stop it and enter 3 minutes as final", whyWrong: "Any later play this recess would be missing from the record."}
  rationale: "Total duration adds up every bout in the observation and leaves out the time between bouts."

- id: rbt-a1-q13
  level: analyze
  vignette: "A swim instructor says “Go” at 4:30:00. Priyanka pushes off the wall at 4:30:08 and touches the far wall at 4:30:53. She starts her next length at 4:31:23."
  stem: "Which pair of values is correct?"
  options:
    - {text: "Latency 8 seconds, IRT 30 seconds", correct: true}
    - {text: "Latency 8 seconds, IRT 45 seconds", whyWrong: "The 45 seconds is the duration of the first length, not the rest after it."}
    - {text: "Latency 53 seconds, IRT 30 seconds", whyWrong: "The 53 seconds runs to the end of the length, but latency stops at the push-off."}
    - {text: "Latency 53 seconds, IRT 45 seconds", whyWrong: "Both figures include swimming time, which belongs to neither measure."}
  rationale: "Cue to push-off is 8 seconds. The end of one length to the start of the next is 30 seconds."

- id: rbt-a1-q14
  level: apply
  vignette: "Once he gets going, Anselm dresses quickly and correctly. His father’s concern is that he sits on the bed for a long while after being asked to get dressed."
  stem: "Which data sheet entry speaks to that concern?"
  options:
    - {text: "“Took 3 minutes from first garment to last”", whyWrong: "That is the duration of dressing, which is already quick."}
    - {text: "“Put on 5 garments following the request”", whyWrong: "That count shows how much he did and leaves out the wait before he did it."}
    - {text: "“Paused 10 seconds between his shirt and his pants”", whyWrong: "That is a gap between responses after he has started."}
    - {text: "“Picked up his shirt 6 minutes after the request”", correct: true}
  rationale: "The problem is the delay between the instruction and starting, so the useful entry is a latency."

- id: rbt-a1-q15
  level: apply
  vignette: "A technician is counting a teenager’s swearing during a 60-minute home session. For 15 of those minutes the teenager is in the yard with his uncle, out of earshot. She hears 6 swear words in the remaining time."
  stem: "What should she record?"
  options:
    - {text: "6 responses in 60 minutes", whyWrong: "That treats the time in the yard as if she had listened and heard nothing."}
    - {text: "6 responses in 45 minutes", correct: true}
    - {text: "8 responses in 60 minutes", whyWrong: "That adds two responses that she estimated and never heard."}
    - {text: "8 responses in 45 minutes", whyWrong: "The time is right, but the count has been scaled up beyond what she heard."}
  rationale: "A continuous record covers the time actually observed, so she reports what she heard and how long she could hear."
