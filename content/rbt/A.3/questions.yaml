- id: rbt-a3-q01
  level: apply
  vignette: "Lucinda works in a restaurant, rolling silverware into napkins. Her technician spends the shift coaching someone in the kitchen. At closing, he counts the rolls in Lucinda’s bin."
  stem: "Which procedure is he using?"
  options:
    - {text: "Momentary time sampling", whyWrong: "He would have to look at Lucinda at set moments during the shift."}
    - {text: "Permanent product recording", correct: true}
    - {text: "Whole-interval recording", whyWrong: "He would have to watch her roll throughout each interval."}
    - {text: "Duration recording", whyWrong: "He would have to time her from starting the work to stopping."}
  rationale: "He measures what the behavior left behind, after it is over and without having seen it."

- id: rbt-a3-q02
  level: apply
  stem: "With no recording equipment, which target could be measured by permanent product?"
  options:
    - {text: "Sorting mail into slots", correct: true}
    - {text: "Waving to a neighbor", whyWrong: "A wave is gone as soon as it ends."}
    - {text: "Reading a page aloud", whyWrong: "The page looks the same afterward whether or not it was read."}
    - {text: "Waiting in a lunch line", whyWrong: "Waiting changes nothing that could be inspected later."}
  rationale: "Sorted mail stays in the slots, where it can be counted and checked afterward."

- id: rbt-a3-q03
  level: apply
  stem: "A technician has four targets to measure and no camera. Which one must she watch as it happens?"
  options:
    - {text: "Writing out spelling words", whyWrong: "The written words can be scored at any later time."}
    - {text: "Loading plates into a dishwasher", whyWrong: "The loaded rack can be inspected afterward."}
    - {text: "Looking both ways at a curb", correct: true}
    - {text: "Potting seedlings in a greenhouse", whyWrong: "The filled pots remain to be counted."}
  rationale: "A head turn leaves no lasting change in the environment, so it has to be observed directly."

- id: rbt-a3-q04
  level: analyze
  vignette: "A team measures Emeka’s vegetable eating by weighing what is left on his plate after dinner. The plate has been nearly empty all week. Tonight the technician sees him slip several carrots to the dog."
  stem: "What does this reveal about the measure?"
  options:
    - {text: "The product fades before it can be recorded", whyWrong: "The leftovers stay on the plate until they are weighed."}
    - {text: "Another behavior can yield the same product", correct: true}
    - {text: "Some bites leave the product unchanged", whyWrong: "Each bite he eats does lighten the plate; the trouble is that feeding the dog does too."}
    - {text: "Being watched has altered his behavior", whyWrong: "Nothing suggests that he acts differently when the technician is looking."}
  rationale: "A product is trustworthy when the target behavior is the only thing that produces it. Here an empty plate may not mean eating."

- id: rbt-a3-q05
  level: analyze
  vignette: "Staff at a residence track Halvard’s wall punching by counting new dents each evening. On Tuesday a technician sees him punch the wall nine times. That evening there are two new dents."
  stem: "What should the technician tell the supervisor about the dent count?"
  options:
    - {text: "It runs high, since other people can dent walls", whyWrong: "The count was below the number of punches seen, so extra dents are not the problem."}
    - {text: "It runs low, since staff check too late", whyWrong: "Dents do not fade during the day, so an earlier check would find no more."}
    - {text: "It runs high, since old marks get counted again", whyWrong: "Staff count new dents, and two is fewer than the nine punches observed."}
    - {text: "It runs low, since many punches leave no mark", correct: true}
  rationale: "A product measure needs each response to leave a product. Seven of the nine punches left none."

- id: rbt-a3-q06
  level: recall
  stem: "What is the main practical advantage of permanent product recording?"
  options:
    - {text: "The record shows what set off the behavior", whyWrong: "Antecedents are gone by the time a product is scored."}
    - {text: "The method suits any behavior that can be defined", whyWrong: "Many well-defined behaviors, such as waving, leave nothing behind."}
    - {text: "The record shows which prompts were needed", whyWrong: "A finished product looks the same whether or not help was given."}
    - {text: "The observer can be elsewhere during the behavior", correct: true}
  rationale: "The result lasts, so it can be measured later at a convenient time."

- id: rbt-a3-q07
  level: apply
  stem: "A technician is handed a worksheet that a student finished at home. What can she determine from the sheet alone?"
  options:
    - {text: "The rate of correct answers", whyWrong: "Rate needs the working time, which the sheet does not show."}
    - {text: "The percentage of correct answers", correct: true}
    - {text: "The percentage of unprompted answers", whyWrong: "An answer written with a parent’s help looks like any other."}
    - {text: "The latency to the first answer", whyWrong: "Someone would have had to time the gap between the instruction and starting."}
  rationale: "A product shows the outcome. Timing and help are part of the process, which was not observed."

- id: rbt-a3-q08
  level: apply
  vignette: "When Sunniva starts her shift, 8 assembled boxes are already on her table. During the shift a coworker adds 5 of his own to the pile. At the end the technician counts 40 boxes there."
  stem: "How many should be recorded for Sunniva?"
  options:
    - {text: "40", whyWrong: "That credits her with the whole pile, including 13 boxes she did not assemble."}
    - {text: "32", whyWrong: "That removes the starting boxes but leaves in the coworker’s 5."}
    - {text: "27", correct: true}
    - {text: "35", whyWrong: "That removes the coworker’s boxes but leaves in the 8 from before her shift."}
  rationale: "Just the products of her own behavior count: 40 minus 8 minus 5 is 27."

- id: rbt-a3-q09
  level: apply
  vignette: "With the family’s written consent, a clinic makes audio recordings of Joaquín’s conversation practice. His technician listens the next morning and counts the questions he asked."
  stem: "What is the audio file an example of?"
  options:
    - {text: "Contrived permanent product", correct: true}
    - {text: "Natural permanent product", whyWrong: "Talking leaves no trace by itself; someone had to set up a recorder."}
    - {text: "Indirect assessment", whyWrong: "That relies on people’s recollections, whereas the file holds the behavior itself."}
    - {text: "Discontinuous measurement", whyWrong: "She counts each question in the file instead of sampling intervals."}
  rationale: "The clinic arranged for a fleeting behavior to leave a lasting record that can be scored later."

- id: rbt-a3-q10
  level: apply
  stem: "A warehouse trainee has four goals. For which one would inspecting the finished pallet be a poor measure?"
  options:
    - {text: "Facing the labels outward", whyWrong: "Label direction can be seen on the finished pallet."}
    - {text: "Putting heavy cartons at the bottom", whyWrong: "The order of the cartons remains visible after the work."}
    - {text: "Stacking twenty cartons on each load", whyWrong: "The cartons can be counted at any time afterward."}
    - {text: "Bending his knees as he lifts", correct: true}
  rationale: "The pallet looks the same however he moved. The form of a behavior has to be observed."

- id: rbt-a3-q11
  level: apply
  vignette: "A technician scores Mirela’s bed making by checking the bed when he arrives each afternoon. Today it is perfect. Her grandmother mentions that she “straightened it up a bit” after Mirela left for school."
  stem: "How should he handle today’s entry?"
  options:
    - {text: "Score the bed as correct, just as he found it", whyWrong: "That would credit Mirela with her grandmother’s work."}
    - {text: "Score the bed as incorrect and note the time", whyWrong: "He does not know that Mirela’s own work fell short of the standard."}
    - {text: "Note the help and mark the bed as unscorable", correct: true}
    - {text: "Enter the average of her last three scores", whyWrong: "That would put a number in the record that was never measured."}
  rationale: "The product no longer reflects the client’s behavior alone, so the honest record says so and gives no score."

- id: rbt-a3-q12
  level: apply
  vignette: "Desmond works much faster than usual whenever someone stands nearby with a clipboard. His supervisor has the technician stop watching and count his finished packets after he leaves."
  stem: "Which problem is this change meant to reduce?"
  options:
    - {text: "Observer drift", whyWrong: "That is a gradual shift in how the observer applies a definition; here it is Desmond who changes."}
    - {text: "Reactivity", correct: true}
    - {text: "Prompt dependence", whyWrong: "He works without help, and just speeds up when watched."}
    - {text: "Satiation", whyWrong: "Nothing suggests that a reinforcer has lost its value."}
  rationale: "Being observed was changing the behavior. Measuring the product takes the observer out of the room."

- id: rbt-a3-q13
  level: apply
  figure: {type: table, alt: "Four place settings. Setting 1 has plate, fork and cup. Setting 2 lacks a cup. Setting 3 has all three. Setting 4 lacks a fork.", title: "Table check", columns: ["Setting", "Plate", "Fork", "Cup"], rows: [["1", "Yes", "Yes", "Yes"], ["2", "Yes", "Yes", "No"], ["3", "Yes", "Yes", "Yes"], ["4", "Yes", "No", "Yes"]]}
  stem: "A place setting counts as correct when it has a plate, a fork and a cup. What percentage of this client’s settings were correct?"
  options:
    - {text: "50%", correct: true}
    - {text: "83%", whyWrong: "That is 10 of 12 separate items, but the product being scored is the complete setting."}
    - {text: "75%", whyWrong: "That overlooks one of the two settings with a missing item."}
    - {text: "100%", whyWrong: "That counts each setting that was attempted, complete or not."}
  rationale: "Settings 1 and 3 meet the whole definition, and 2 of 4 is 50%."

- id: rbt-a3-q14
  level: apply
  vignette: "A plan tracks paper tearing by the number of torn sheets on the floor around Aurelio’s desk at the end of math. Another class uses the room during the period before."
  stem: "What should the technician do just before math begins?"
  options:
    - {text: "Set a timer to signal equal intervals", whyWrong: "Intervals belong to time sampling; this plan needs one count at the end."}
    - {text: "Put the spare paper out of his reach", whyWrong: "That changes his chance to tear paper instead of measuring it."}
    - {text: "Clear any torn paper from the area", correct: true}
    - {text: "Tell him that scraps will be counted", whyWrong: "Announcing the count could itself change how much he tears."}
  rationale: "Starting from a clean floor ensures that the products counted were made during this period."

- id: rbt-a3-q15
  level: analyze
  stem: "Two technicians each report that a client shelved 14 books. Which detail shows that one of them used permanent product recording?"
  options:
    - {text: "She wrote her total as a count instead of a rate", whyWrong: "Either method can yield a count or a rate."}
    - {text: "She got her total from the shelf after he left", correct: true}
    - {text: "She clicked a counter as each book was put in place", whyWrong: "That is event recording, done while the behavior is happening."}
    - {text: "She saved her data sheet in his file", whyWrong: "The lasting product must come from the client’s behavior, not the observer’s paperwork."}
  rationale: "What sets the method apart is that the result is measured after the behavior, not the kind of number reported."
