- id: bcba-g3-q01
  level: apply
  stem: "An aide chats with a resident after 2, 7, 4 and 3 minutes, whatever the resident is doing at the time. Which schedule is in effect?"
  options:
    - {text: "Variable-interval schedule", whyWrong: "The resident would have to make a particular response after each period to get the chat."}
    - {text: "Fixed-time schedule", whyWrong: "The chats are independent of behavior, but the periods between them are unequal."}
    - {text: "Variable-time schedule", correct: true}
    - {text: "Fixed-interval schedule", whyWrong: "That needs equal periods and a response at the end of each, and neither is present."}
  rationale: "Delivery requires no response and the periods vary around a mean of 4 minutes, which makes this VT 4 minutes."
- id: bcba-g3-q02
  level: apply
  vignette: "A functional analysis shows that Anouk’s yelling during physical therapy is maintained by pauses in the exercises. She yells about once every 90 seconds. Her therapist wants a function-based, response-independent procedure."
  stem: "Which plan meets that request?"
  options:
    - {text: "A short rest every 75 seconds", correct: true}
    - {text: "A short rest after 75 quiet seconds", whyWrong: "The rest depends on not yelling, so this is a DRO that uses escape."}
    - {text: "Warm encouragement every 75 seconds", whyWrong: "This is time-based, but attention is not the reinforcer that the analysis identified."}
    - {text: "A short rest each time she asks", whyWrong: "The rest depends on a request, which makes this communication training."}
  rationale: "Noncontingent escape delivers the maintaining reinforcer by the clock, a little more often than the behavior produced it."
- id: bcba-g3-q03
  level: analyze
  vignette: "Under FT 2-minute attention, Idris’s table banging fell and then began to climb. Records show that he now starts banging shortly before the timer, and most deliveries come within two seconds of a bang. Staff are following the timer exactly."
  stem: "Which change is most appropriate?"
  options:
    - {text: "Make each delivery 10 seconds longer than it is now", whyWrong: "Richer attention right after a bang would strengthen the accidental relation."}
    - {text: "Thin the schedule to a delivery every 3 minutes", whyWrong: "Thinning is for behavior that is already low, and bangs could still be followed by attention."}
    - {text: "Postpone attention briefly if he has just banged the table", correct: true}
    - {text: "Give a brief reminder about quiet hands after each bang", whyWrong: "A reminder is attention, so every bang would now produce the maintaining reinforcer."}
  rationale: "Deliveries that closely follow banging suggest adventitious reinforcement. A brief hold separates the behavior from the reinforcer."
- id: bcba-g3-q04
  level: analyze
  vignette: "Marisol’s grabbing is maintained by access to snacks. Her analyst starts giving her a bite of snack every 20 seconds. Grabbing would still produce food, since staff cannot prevent it, yet it falls to zero in the first session."
  stem: "Which process best accounts for the reduction?"
  options:
    - {text: "Extinction", whyWrong: "Grabbing would still produce food, so its contingency has not been broken."}
    - {text: "Differential reinforcement", whyWrong: "The bites come on the clock, with no alternative response or omission required."}
    - {text: "Negative punishment", whyWrong: "She loses nothing when she grabs."}
    - {text: "Abolishing operation", correct: true}
  rationale: "The response still works, so the immediate drop must come from free food lowering the value of getting more."
- id: bcba-g3-q05
  level: analyze
  vignette: "Henrik receives attention every 30 seconds, and his attention-maintained disruption has been at zero for three weeks. Staff are also teaching him to say “Talk with me,” and they honor it every time. He repeats the phrase easily when prompted but does not say it on his own."
  stem: "What is most likely to increase independent requests?"
  options:
    - {text: "Shortening the phrase to a single spoken word", whyWrong: "He says the phrase easily, so effort is not the barrier."}
    - {text: "Lengthening the time between free deliveries", correct: true}
    - {text: "Giving an edible item for each prompted phrase", whyWrong: "Food would strengthen repeating the prompt, and the phrase would not become a request for attention."}
    - {text: "Making the free attention more enthusiastic", whyWrong: "Better free attention would further lower his motivation to ask for it."}
  rationale: "Dense NCR abolishes the motivation for the request as well as for disruption. Thinning lets the establishing operation build enough to evoke asking."
- id: bcba-g3-q06
  level: apply
  stem: "An FT 40-second schedule is thinned by a proportional increase of 50% at each step. What is the interval after two steps?"
  options:
    - {text: "80 seconds", whyWrong: "Adding 20 seconds twice is a constant increase; the second step should be half of 60."}
    - {text: "90 seconds", correct: true}
    - {text: "60 seconds", whyWrong: "This is the interval after the first step."}
    - {text: "160 seconds", whyWrong: "This doubles the interval twice, an increase of 100% at each step."}
  rationale: "A proportional increase is figured on the current interval: 40 becomes 60, and 60 becomes 90."
- id: bcba-g3-q07
  level: apply
  stem: "Calling out stayed near zero at FT 2, FT 3 and FT 4 minutes, then held at baseline levels for five sessions at FT 10 minutes. What should the analyst do next?"
  options:
    - {text: "Return to FT 2 and keep that as the final schedule", whyWrong: "FT 4 was successful, and one oversized step does not show that thinning is impossible."}
    - {text: "Stay at FT 10 and add a fine for each call-out", whyWrong: "Punishment is not warranted when a denser schedule is known to work."}
    - {text: "Stay at FT 10 and switch to a different reinforcer", whyWrong: "The same reinforcer worked at three earlier values; what changed was the wait."}
    - {text: "Return to FT 4 and advance in smaller steps", correct: true}
  rationale: "Behavior returned after a large jump in the interval. Go back to the last successful value and thin more gradually."
- id: bcba-g3-q08
  level: recall
  stem: "Compared with interval DRO, what is a practical advantage of a fixed-time schedule for a busy caregiver?"
  options:
    - {text: "It builds a specific replacement response", whyWrong: "Neither procedure teaches a replacement; that takes DRA."}
    - {text: "It rules out accidental reinforcement", whyWrong: "Time-based delivery can land right after the target behavior, which DRO prevents."}
    - {text: "It requires less watching of the client", correct: true}
    - {text: "It can begin with very long intervals", whyWrong: "Both procedures usually start dense, near the baseline interresponse time."}
  rationale: "Interval DRO requires noticing every occurrence. A fixed-time schedule asks the caregiver just to follow a timer."
