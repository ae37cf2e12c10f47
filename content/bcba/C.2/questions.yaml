- id: bcba-c2-q01
  level: apply
  stem: "After the night shift has gone home, a manager counts the pallets that each worker wrapped and tagged. What kind of measure is this?"
  options:
    - {text: "Natural permanent product", correct: true}
    - {text: "Contrived permanent product", whyWrong: "That would be something arranged just for measurement, such as a video; wrapped pallets come from the job itself."}
    - {text: "Momentary time sampling", whyWrong: "That requires looking at the workers at set instants during the shift."}
    - {text: "Rating scale", whyWrong: "The manager counts physical outcomes and gives no graded opinion."}
  rationale: "The pallets are an ordinary, lasting result of the work and are counted after it ends."

- id: bcba-c2-q02
  level: apply
  vignette: "Each Friday, Bashir’s father scores the week’s bedtime refusal from 1 to 10. The analyst graphs the scores and notes that the mean has fallen from 7.5 to 4.2."
  stem: "What do these data most directly show?"
  options:
    - {text: "A drop in how often Bashir refuses", whyWrong: "Nobody counted refusals, and a weekly score can move for many other reasons."}
    - {text: "A drop in how long the refusals last", whyWrong: "That would take timing of episodes as they happened."}
    - {text: "A change in how the father describes bedtimes", correct: true}
    - {text: "A change in the products that refusal leaves", whyWrong: "The form is produced by the father and is no physical result of Bashir’s behavior."}
  rationale: "A retrospective rating measures the rater’s verbal behavior. Any change in the child’s behavior has to be inferred."

- id: bcba-c2-q03
  level: analyze
  vignette: "An agency wants to know whether technicians use least-to-most prompting correctly with clients. It gives them a written quiz on the procedure, which a computer scores with no errors."
  stem: "For the agency’s question, how are the quiz scores best described?"
  options:
    - {text: "Direct but unreliable", whyWrong: "Answering items differs from prompting a client, and error-free scoring is consistent."}
    - {text: "Accurate but indirect", correct: true}
    - {text: "Direct and accurate", whyWrong: "This would hold if the agency’s question were how well technicians answer quiz items."}
    - {text: "Indirect and inaccurate", whyWrong: "The scores match the true number of correct answers, so accuracy is not the flaw."}
  rationale: "The quiz is scored correctly, but it measures a different behavior from the one of interest, so performance with clients must be inferred."

- id: bcba-c2-q04
  level: apply
  vignette: "A nurse proposes to track how often Ottoline hits her head by counting new bruises each evening. Ottoline has no falls or other source of injury."
  stem: "Which further fact would most weaken this measure?"
  options:
    - {text: "Most of the hitting occurs with no observer present", whyWrong: "A bruise can be counted afterward, so unwatched hitting is where a product helps most."}
    - {text: "The hitting is maintained by more than one reinforcer", whyWrong: "Why she hits has no bearing on whether a hit can be counted from its mark."}
    - {text: "The hitting varies widely in its time of day", whyWrong: "A morning bruise is still there by evening, and the nurse is asking how often, not when."}
    - {text: "The hitting varies widely in its magnitude", correct: true}
  rationale: "A product is a sound measure only if every response leaves it. When force varies, the lighter hits leave no bruise and become false negatives."

- id: bcba-c2-q05
  level: apply
  stem: "The target is a teenager’s piano practice. Which is a direct measure?"
  options:
    - {text: "Her teacher grades her progress at each lesson", whyWrong: "Progress is a stand-in that depends on talent and the piece as well as on practice."}
    - {text: "A parent times her playing as it happens", correct: true}
    - {text: "She estimates her total hours each Sunday", whyWrong: "An estimate from memory is a report about practice."}
    - {text: "A sensor logs her time in the music room", whyWrong: "Being in the room is a proxy, as she could be there doing something else."}
  rationale: "A measure is direct when the thing recorded is the target behavior itself."

- id: bcba-c2-q06
  level: apply
  vignette: "A tutor awards points for each online math problem completed at home under Joaquim’s login. Scores at home are nearly perfect, yet he solves few of the same problems at the center. His older cousin shares the computer."
  stem: "Which requirement of product measurement is most in doubt?"
  options:
    - {text: "That each response leaves a trace", whyWrong: "The site logs every answer; the worry is extra answers and not missing ones."}
    - {text: "That the product lasts until it can be scored", whyWrong: "The records are still there when the tutor checks them."}
    - {text: "That only the learner’s behavior yields the product", correct: true}
    - {text: "That scorers agree on what counts as correct", whyWrong: "Math answers are scored the same way in both places."}
  rationale: "A product does not show who made it. A shared computer and a gap between settings suggest that someone else may be answering."

- id: bcba-c2-q07
  level: apply
  stem: "For which target would inspecting the finished work be least informative?"
  options:
    - {text: "Labeling jars with the right date", whyWrong: "The labels stay on the jars and can be checked at any later time."}
    - {text: "Sorting mail into the right slots", whyWrong: "Each piece remains where it was put, so errors can be counted afterward."}
    - {text: "Folding towels into even thirds", whyWrong: "The shape of each towel preserves what matters about the folding."}
    - {text: "Bending at the knees to lift stock", correct: true}
  rationale: "A shelf looks the same however the boxes were lifted. When form is the target, the behavior has to be seen."

- id: bcba-c2-q08
  level: apply
  stem: "A speech club records members’ talks solely so that filler words can be counted the next day. The recordings are an example of what?"
  options:
    - {text: "Contrived permanent product", correct: true}
    - {text: "Natural permanent product", whyWrong: "Speech leaves no lasting trace unless someone arranges to capture it."}
    - {text: "Self-report", whyWrong: "The members are not describing their own behavior; the speech itself is preserved."}
    - {text: "Discontinuous measurement", whyWrong: "Every filler word in the talk can be counted, so nothing is being sampled."}
  rationale: "The recording is a lasting effect created for the purpose of measurement."

- id: bcba-c2-q09
  level: analyze
  vignette: "Morning observations with strong interobserver agreement show that Mr. Adeyemi’s shouting has dropped to near zero. On a questionnaire, the care home’s evening staff rate it as “no better.”"
  stem: "What is the best next step?"
  options:
    - {text: "Observe him during the evening shift", correct: true}
    - {text: "Rely on the counts and begin fading the plan", whyWrong: "The counts are sound for mornings and say nothing about the hours that these staff describe."}
    - {text: "Revise the plan in light of the ratings", whyWrong: "A rating alone is too weak a basis for changing a plan that works where it has been measured."}
    - {text: "Give morning staff the same questionnaire", whyWrong: "More reports about mornings would not reveal what happens in the evening."}
  rationale: "The two sources cover different times. An indirect report is a lead, and direct measurement in that period can test it."
