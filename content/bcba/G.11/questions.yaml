- id: bcba-g11-q01
  level: apply
  stem: "Which program is an example of shaping within a response topography?"
  options:
    - {text: "Reinforcing “hello” at 40, then 50, then 60 decibels", correct: true}
    - {text: "Reinforcing “mm,” then “moo,” then “movie”", whyWrong: "Each step is a different form, so this is shaping across topographies."}
    - {text: "Reinforcing “hello” after a full, then a partial, then no model", whyWrong: "The response requirement is constant and the prompt changes, which is fading."}
    - {text: "Reinforcing a knock, then a knock followed by a greeting", whyWrong: "A second response is being linked to the first, which is chaining."}
  rationale: "The form of the response stays the same while the criterion for one dimension, its magnitude, rises."
- id: bcba-g11-q02
  level: apply
  vignette: "Fenwick is learning to keep his hearing aids in. He met criteria of 1, 2 and 3 minutes with ease. Since the criterion moved to 10 minutes, he has earned nothing for four sessions and now takes them out within seconds."
  stem: "What should the analyst do?"
  options:
    - {text: "Hold at 10 minutes until the extinction burst has passed", whyWrong: "Wearing is what is being extinguished here, and more unreinforced sessions will weaken it further."}
    - {text: "Hold at 10 minutes and double the size of the reinforcer", whyWrong: "A larger reinforcer cannot act if he never reaches the criterion."}
    - {text: "Lower the criterion to 8 minutes for the next several sessions", whyWrong: "Eight minutes is still far beyond anything he has done."}
    - {text: "Return to a brief duration that he has met before", correct: true}
  rationale: "Behavior that deteriorates after a large step has lost contact with reinforcement. Return to a criterion he can meet and advance in smaller steps."
- id: bcba-g11-q03
  level: analyze
  vignette: "For three months, Itzel has received bubbles every time she says “buh.” She says “bubba” a few times a week, which earns the same bubbles. The team wonders why she is getting no closer to the whole word."
  stem: "Which element of shaping is missing?"
  options:
    - {text: "Choosing a starting response that she can make", whyWrong: "“Buh” is frequent and resembles the word, so the starting point was sound."}
    - {text: "Withholding the reinforcer for the earlier form", correct: true}
    - {text: "Reinforcing the first form on a dense schedule", whyWrong: "“Buh” has been reinforced every time for months."}
    - {text: "Using a reinforcer that is related to the response", whyWrong: "Bubbles are exactly what the word names."}
  rationale: "Shaping requires differential reinforcement. While the easier form pays as well as the closer one, nothing selects improvement."
- id: bcba-g11-q04
  level: analyze
  stem: "A percentile schedule reinforces a bout of work if it is longer than at least three of the previous five. Those five lasted 40, 15, 55, 20 and 30 seconds. Which is the shortest of these bouts that would qualify?"
  options:
    - {text: "21 seconds", whyWrong: "This beats only two of the five, the bouts of 15 and 20 seconds."}
    - {text: "41 seconds", whyWrong: "This qualifies by beating four, but a shorter listed bout also qualifies."}
    - {text: "56 seconds", whyWrong: "This beats all five, which is more than the schedule asks."}
    - {text: "31 seconds", correct: true}
  rationale: "Ranked, the bouts are 15, 20, 30, 40 and 55 seconds. Beating three of them means exceeding 30."
- id: bcba-g11-q05
  level: analyze
  vignette: "Night staff decided to stop answering when Mr. Okonkwo tapped on his bed rail. They went in when he knocked, and later resolved to ignore knocking too, but went in when he pounded. Months later, he begins by pounding and seldom taps."
  stem: "Which process best explains the lasting change?"
  options:
    - {text: "Extinction burst", whyWrong: "A burst supplied the harder responses, but it would have passed had staff not answered them."}
    - {text: "Shaping", correct: true}
    - {text: "Chaining", whyWrong: "In a chain, tapping and knocking would remain as steps before pounding."}
    - {text: "Spontaneous recovery", whyWrong: "That is the return of an extinguished response, and tapping has not come back."}
  rationale: "Staff reinforced progressively more forceful responses while withholding attention for milder ones, which shaped magnitude by accident."
- id: bcba-g11-q06
  level: apply
  vignette: "Saoirse has cerebral palsy and is to learn to press a switch on her tray with her right hand. She never touches it now. She slides that hand toward it several times a session, often smiles at the teacher, and raised her arm above it once last month."
  stem: "Which response should be reinforced first?"
  options:
    - {text: "Sliding her hand forward", correct: true}
    - {text: "Smiling at the teacher", whyWrong: "It is frequent, but shares nothing with pressing a switch."}
    - {text: "Raising her arm over the switch", whyWrong: "It is closer to the goal but too rare to contact reinforcement."}
    - {text: "Touching the switch lightly", whyWrong: "She never does this, so there would be nothing to reinforce."}
  rationale: "The first approximation should both occur often enough to be reinforced and have something in common with the terminal behavior."
- id: bcba-g11-q07
  level: apply
  stem: "For which goal is shaping most clearly the procedure of choice?"
  options:
    - {text: "A new hand sign, for a child who imitates movements", whyWrong: "A model can produce the whole sign at once."}
    - {text: "A login routine, for an adult who follows written steps", whyWrong: "Written instructions will be much faster than waiting for approximations."}
    - {text: "A first speech sound, for a child who does not echo", correct: true}
    - {text: "A laundry routine, for a teen who can do each step", whyWrong: "The responses exist and need linking, which calls for chaining."}
  rationale: "Shaping is slow, so it is best kept for responses that cannot be instructed, modeled or physically guided."
- id: bcba-g11-q08
  level: apply
  stem: "A coach is shaping a tighter midair tuck with a click that has been paired with praise. The diver has never managed a full tuck. When should the coach click?"
  options:
    - {text: "During tucks that meet the competition standard", whyWrong: "She has never produced the terminal performance, so nothing would be reinforced."}
    - {text: "Just before the moment when she should tighten", whyWrong: "A sound before the response is a prompt and selects nothing."}
    - {text: "During tucks a little tighter than her usual ones", correct: true}
    - {text: "As she surfaces from a dive with an improved tuck", whyWrong: "By then the click would follow the entry and the swim."}
  rationale: "Shaping depends on a reachable criterion and precise timing. A brief conditioned reinforcer marks the approximation as it happens."
- id: bcba-g11-q09
  level: apply
  vignette: "A shaping plan lists eight steps toward walking to the mailbox with a cane. Mrs. Haldorsen is on step 3. On her last four outings she has comfortably performed step 6, with her physical therapist’s approval."
  stem: "Where should the criterion be set now?"
  options:
    - {text: "At step 6, moving on from there", correct: true}
    - {text: "At step 4, keeping to the planned order", whyWrong: "This would reinforce less than she now does reliably."}
    - {text: "At step 3, until its sessions are complete", whyWrong: "Lingering on an early approximation can make it harder to leave."}
    - {text: "At step 8, since she is ahead of the plan", whyWrong: "She has shown nothing past step 6, and a leap could cost her contact with reinforcement."}
  rationale: "Planned steps are a guess. When the learner reliably skips ahead, the criterion follows her performance."
