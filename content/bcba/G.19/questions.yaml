- id: bcba-g19-q01
  level: apply
  vignette: "A pharmacy trainee is taught to select a drug’s generic name when shown its brand name. She is also taught to select its use when shown the generic name. The trainer then runs probes without feedback."
  stem: "Which probe tests transitivity alone?"
  options:
    - {text: "Shown the use, she selects the brand name", whyWrong: "This requires reversing as well as linking, so it is the combined test."}
    - {text: "Shown the use, she selects the generic name", whyWrong: "This reverses the second taught relation, which tests symmetry."}
    - {text: "Shown the generic, she selects the brand", whyWrong: "This reverses the first taught relation, another symmetry test."}
    - {text: "Shown the brand name, she selects the use", correct: true}
  rationale: "Transitivity links two taught relations in the taught direction: brand to generic and generic to use yield brand to use."
- id: bcba-g19-q02
  level: analyze
  vignette: "Oluwaseun can name the colors red, blue and green, and the objects cup, hat and car. He does not yet combine them. His analyst wants all nine color-object phrases from teaching just three."
  stem: "Which set follows the diagonal of the matrix?"
  options:
    - {text: "Red cup, red hat, red car", whyWrong: "This is one row: the color never varies, so he need not attend to it."}
    - {text: "Red cup, blue cup, green cup", whyWrong: "This is one column: hat and car never appear in a phrase."}
    - {text: "Red cup, blue hat, green car", correct: true}
    - {text: "Red cup, blue cup, blue hat", whyWrong: "These cells overlap, leaving green and car out of training."}
  rationale: "Diagonal training includes every component exactly once, leaving the other six combinations to be probed."
- id: bcba-g19-q03
  level: analyze
  stem: "A class has four members: a fraction, a decimal, a percentage and a pie chart. Selecting each of the other three is taught with the fraction as the sample. Leaving out identity matching, how many relations could emerge?"
  options:
    - {text: "9", correct: true}
    - {text: "3", whyWrong: "This counts the reversals of the taught relations and omits those among the other three members."}
    - {text: "6", whyWrong: "This counts the relations among decimal, percentage and chart but omits the three reversals."}
    - {text: "12", whyWrong: "This is every relation among the four members, including the three that were taught."}
  rationale: "Four members have 12 directional relations with one another. Three were taught, which leaves nine."
- id: bcba-g19-q04
  level: analyze
  vignette: "After learning to point to new animals when they are named, Brisa cannot name any of them, although she echoes the words clearly. Each name has to be taught again as a tact. This has happened with five sets in a row."
  stem: "Which approach is designed to make the names emerge with future sets?"
  options:
    - {text: "Rotating pointing with naming across several sets", correct: true}
    - {text: "Running the pointing trials to a stricter criterion", whyWrong: "More listener practice gives no history that connects pointing with naming."}
    - {text: "Using several different photos in the pointing trials", whyWrong: "This would spread pointing to new pictures without producing speaker behavior."}
    - {text: "Practicing the animal words as echoics with no pictures", whyWrong: "She already echoes them, and the pictures would gain no control."}
  rationale: "Multiple-exemplar instruction across listener and speaker responses builds the history from which bidirectional naming develops."
- id: bcba-g19-q05
  level: analyze
  vignette: "A technician reports that word-to-picture matching emerged for Stellan after other relations were taught. His scores over four probe blocks were 33%, 56%, 78% and 100%, with three choices per trial. She praised correct probe responses and corrected errors."
  stem: "What is the main problem with her conclusion?"
  options:
    - {text: "The probes offered too few comparisons", whyWrong: "Three comparisons is standard, and guessing would not reach 100%."}
    - {text: "The words and pictures do not look alike", whyWrong: "Members of an equivalence class need no physical resemblance."}
    - {text: "The relation was not probed in a second setting", whyWrong: "That bears on generalization, which is a separate question from emergence."}
    - {text: "The probes may have taught the relation", correct: true}
  rationale: "A relation is emergent only if it appears without direct reinforcement or correction. A climb from chance under feedback looks like ordinary acquisition."
- id: bcba-g19-q06
  level: apply
  stem: "When a student names Peru on a map, the tutor says “Right, and its capital is Lima,” and moves on. The student later states the capital when asked. Which procedure produced this?"
  options:
    - {text: "Matrix training", whyWrong: "No components were arranged in a grid and recombined."}
    - {text: "Incidental teaching", whyWrong: "That starts from a learner’s initiation and requires an elaborated response."}
    - {text: "Instructive feedback", correct: true}
    - {text: "Error correction", whyWrong: "The student’s answer was right, and nothing was practiced again."}
  rationale: "Extra information was placed in the consequence of a trial, with no response to it required or reinforced."
- id: bcba-g19-q07
  level: apply
  stem: "Two weeks after mastering the taught relations in an equivalence program, a learner scores at chance on the first probes for derived relations. What should the analyst do first?"
  options:
    - {text: "Teach the derived relations directly", whyWrong: "This gives up the efficiency of the program before the simplest explanation is checked."}
    - {text: "Retest the relations that were taught", correct: true}
    - {text: "Change to a different training structure", whyWrong: "The structure cannot be judged until the baseline relations are known to be intact."}
    - {text: "Add another member to each class", whyWrong: "Larger classes add relations without repairing the present ones."}
  rationale: "Derived relations depend on the trained ones. After a two-week gap, those may have weakened."
- id: bcba-g19-q08
  level: apply
  vignette: "Mr. Abernathy is relearning the names of his care team after a brain injury. He can already pick each person’s photo when he hears the name. The goal is for spoken names, photos and printed name badges all to go together."
  stem: "Which single relation could be taught to complete the classes?"
  options:
    - {text: "Saying the name on seeing the photo", whyWrong: "This involves the two members that are already related and leaves the badges out."}
    - {text: "Picking the badge on seeing an identical badge", whyWrong: "Identity matching does not connect a badge with a name or a face."}
    - {text: "Picking the photo on hearing a job title", whyWrong: "This adds a new member while the badges remain unconnected."}
    - {text: "Picking the badge on hearing the name", correct: true}
  rationale: "A new member joins a class when it is related to one existing member. With the spoken name as the node, photo and badge relations can emerge."
- id: bcba-g19-q09
  level: apply
  stem: "A child is taught to follow “shake the bell” and “roll the can.” The first time she hears “roll the bell,” she does it correctly. What does this show?"
  options:
    - {text: "Generalized imitation", whyWrong: "She followed spoken words; no one modeled the action."}
    - {text: "Symmetry", whyWrong: "No sample and comparison have traded places."}
    - {text: "Recombinative generalization", correct: true}
    - {text: "Bidirectional naming", whyWrong: "She would have to show an untaught speaker response, and she acted only as a listener."}
  rationale: "She responded correctly to a new combination of components that were taught in other combinations."
