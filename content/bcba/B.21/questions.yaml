- id: bcba-b21-q01
  level: apply
  vignette: "Shown a chemical symbol, a student is taught to pick the element’s printed name. Later, shown the printed name for the first time as a sample, she picks the symbol with no feedback."
  stem: "Which relation has emerged?"
  options:
    - {text: "Reflexivity", whyWrong: "That would be matching a symbol to the same symbol."}
    - {text: "Transitivity", whyWrong: "That needs a third stimulus linked through a middle one."}
    - {text: "Symmetry", correct: true}
    - {text: "Generalization", whyWrong: "That depends on physical resemblance to a trained sample."}
  rationale: "The sample and comparison of a taught relation have exchanged roles without training."
- id: bcba-b21-q02
  level: apply
  vignette: "Kasimira is taught to pick a country’s flag when shown its outline map, and to pick its currency sign when shown its flag. In a probe without feedback, she is shown the map and picks the currency sign."
  stem: "Which property does the probe demonstrate?"
  options:
    - {text: "Transitivity", correct: true}
    - {text: "Symmetry", whyWrong: "That would be picking the map when shown the flag."}
    - {text: "Reflexivity", whyWrong: "That would be picking the same map when shown the map."}
    - {text: "Naming", whyWrong: "That involves speaker and listener responses to a word, and she says nothing."}
  rationale: "Map to flag and flag to currency were taught, and map to currency emerged."
- id: bcba-b21-q03
  level: analyze
  vignette: "A learner is taught to select a fraction when shown a pie chart, and to select a decimal when shown the fraction. His teacher has time for one probe and wants it to test symmetry and transitivity together."
  stem: "Which probe should she run?"
  options:
    - {text: "Show the pie chart and have him select a decimal", whyWrong: "This follows the taught direction and tests transitivity alone."}
    - {text: "Show the fraction and have him select a pie chart", whyWrong: "This reverses the first taught relation and tests symmetry alone."}
    - {text: "Show the decimal and have him select a pie chart", correct: true}
    - {text: "Show the pie chart and have him select a fraction", whyWrong: "This relation was directly taught."}
  rationale: "Going from the last stimulus back to the first requires both reversing the taught relations and linking them."
- id: bcba-b21-q04
  level: apply
  vignette: "Odhran, who knew none of these words, is taught to follow “push car,” “shake bell” and “drop block.” His analyst wants to probe for recombinative generalization."
  stem: "Which instruction would test it?"
  options:
    - {text: "“Push car,” said by his father", whyWrong: "A new speaker with a taught phrase tests stimulus generalization."}
    - {text: "“Spin top,” said by his teacher", whyWrong: "Neither word has been taught, so there is nothing to recombine."}
    - {text: "“Drop block,” said a month later", whyWrong: "A taught phrase after a delay tests maintenance."}
    - {text: "“Shake car”", correct: true}
  rationale: "The probe must put taught components together in a combination that was never taught."
- id: bcba-b21-q05
  level: analyze
  vignette: "Thessaly has learned that blue tickets buy prizes at an arcade. A friend tells her that a silver ticket, which she has never seen or spent, is worth more than a blue one. She at once works harder for silver tickets than for blue."
  stem: "What does her harder work illustrate?"
  options:
    - {text: "Conditioning by direct pairing", whyWrong: "Silver tickets have never been presented with prizes."}
    - {text: "Transformation of stimulus function", correct: true}
    - {text: "Generalization by physical similarity", whyWrong: "Resemblance would make silver at most as effective as blue, never more."}
    - {text: "Generalization by recombining units", whyWrong: "No taught components are being put into a new combination."}
  rationale: "The silver ticket gained greater reinforcing value through a stated “more than” relation to an existing reinforcer."
- id: bcba-b21-q06
  level: analyze
  vignette: "An instructor builds a four-member class from a term (A), its definition (B), a graph (C) and an example (D). She teaches A to B, A to C and A to D."
  stem: "Leaving out reflexive relations, how many untaught relations can emerge?"
  options:
    - {text: "9", correct: true}
    - {text: "3", whyWrong: "This counts only the reversals of the taught relations."}
    - {text: "6", whyWrong: "This counts the relations among B, C and D but omits the three reversals."}
    - {text: "12", whyWrong: "This is the total, including the three that were taught."}
  rationale: "Four members have 4 times 3, or 12, directed relations. Three were taught, which leaves nine."
- id: bcba-b21-q07
  level: apply
  vignette: "Ravindra is taught to point to a whisk on hearing “whisk,” and he then says “whisk” on seeing one. He is taught to say “ladle” on seeing one, and he then points to it on hearing “ladle.”"
  stem: "Which repertoire does he show?"
  options:
    - {text: "Generalized imitation", whyWrong: "He would be copying new models, but he names the whisk with no model given."}
    - {text: "Bidirectional naming", correct: true}
    - {text: "Generalized identity matching", whyWrong: "That is matching stimuli that look the same."}
    - {text: "Combinatorial entailment", whyWrong: "That joins two relations through a third stimulus, and each case here has only a word and an object."}
  rationale: "Listener training produced speaker behavior, and speaker training produced listener behavior."
- id: bcba-b21-q08
  level: apply
  stem: "Told only that a zorb is heavier than a plim, a child says that a plim is lighter than a zorb. What has she shown?"
  options:
    - {text: "Combinatorial entailment", whyWrong: "That would combine two relations involving three things."}
    - {text: "Stimulus equivalence", whyWrong: "The two are related by comparison and are not interchangeable."}
    - {text: "Stimulus generalization", whyWrong: "Her answer does not rest on any physical resemblance."}
    - {text: "Mutual entailment", correct: true}
  rationale: "A relation given in one direction yielded the corresponding relation in the other."
