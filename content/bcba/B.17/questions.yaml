- id: bcba-b17-q01
  level: apply
  vignette: "After two hours of yard work in the sun, Ignatius sees a lemonade stand with its “Serving now” flag up. He walks over and orders."
  stem: "How do the two antecedents function?"
  options:
    - {text: "The work is an EO, and the flag is an SD", correct: true}
    - {text: "The work is an SD, and the flag is an EO", whyWrong: "This is reversed: working does not make lemonade more obtainable."}
    - {text: "The work is an SD, and the flag is a CS", whyWrong: "Ordering is operant, and the work changed value, not availability."}
    - {text: "The work is an AO, and the flag is a CS", whyWrong: "Heat and exertion raise the value of a drink, and no reflex is described."}
  rationale: "Exertion in the heat makes a drink valuable, and the flag signals that ordering will produce one."
- id: bcba-b17-q02
  level: analyze
  vignette: "A trainee writes that a client’s earache is “the SD for asking for medicine, because relief is available only when the ear hurts.” Her supervisor disagrees."
  stem: "Which reason supports the supervisor?"
  options:
    - {text: "A private event cannot be an SD", whyWrong: "Stimuli inside the body can be discriminative, as when people report them."}
    - {text: "An aversive event cannot evoke an operant", whyWrong: "Aversive events routinely evoke escape."}
    - {text: "An unlearned event cannot affect a learned response", whyWrong: "Unconditioned operations such as pain evoke learned behavior all the time."}
    - {text: "Without pain, relief has no value", correct: true}
  rationale: "An SD requires a contrasting condition in which the reinforcer is valuable but unavailable. No such condition exists when nothing hurts, so the earache is an MO."
- id: bcba-b17-q03
  level: analyze
  vignette: "An analyst counts Noor’s requests for a break during easy and hard tasks with two aides. Aide Kim grants such requests, and Aide Lee does not."
  figure: {type: table, alt: "Requests per session. With Kim: 0 in easy tasks and 9 in hard tasks. With Lee: 0 in easy tasks and 1 in hard tasks.", title: "Break requests per session", columns: ["Aide", "Easy task", "Hard task"], rows: [["Kim", "0", "9"], ["Lee", "0", "1"]]}
  stem: "Why are there no requests during easy tasks with Kim?"
  options:
    - {text: "The SD is absent from the room", whyWrong: "Kim, who signals that requests will be granted, is present."}
    - {text: "Kim is an S-delta for asking", whyWrong: "Kim grants requests and evokes nine of them in hard tasks."}
    - {text: "The EO is absent", correct: true}
    - {text: "Kim has put asking on extinction", whyWrong: "It is Lee who withholds breaks."}
  rationale: "Breaks are available whenever Kim is present, but only hard tasks make them valuable."
- id: bcba-b17-q04
  level: analyze
  vignette: "A dental assistant hands over any instrument that the dentist asks for, at any time. On seeing a cracked filling, the dentist asks for a particular bur."
  stem: "Which fact shows that the cracked filling is an MO for the request, and not an SD?"
  options:
    - {text: "The filling is seen before the request is made", whyWrong: "Both kinds of antecedent come before the response."}
    - {text: "Asking would have produced the bur just as surely without it", correct: true}
    - {text: "The filling’s effect on the request was learned", whyWrong: "SDs and conditioned MOs are both products of learning."}
    - {text: "The request is more likely once the filling is seen", whyWrong: "Both kinds of antecedent evoke behavior."}
  rationale: "The bur’s availability does not vary with the filling. Its value does."
- id: bcba-b17-q05
  level: analyze
  vignette: "Tamsin often asks her mother for the tablet but has stopped asking when her mother is on the phone. During those calls she searches the shelves for it and asks her brother to get it."
  stem: "For asking her mother, what is the phone call?"
  options:
    - {text: "Abolishing operation", whyWrong: "If the tablet had lost value, she would not search for it or ask her brother."}
    - {text: "Establishing operation", whyWrong: "That would make asking her mother more frequent."}
    - {text: "Conditioned punisher", whyWrong: "The call is in progress beforehand and is not a consequence of asking."}
    - {text: "S-delta", correct: true}
  rationale: "Her other efforts show that the tablet is still valuable. The call signals that one particular response will not be reinforced."
- id: bcba-b17-q06
  level: apply
  stem: "A student interrupts for attention. Which plan works by changing a motivating operation?"
  options:
    - {text: "Chatting with him at length just before the lesson", correct: true}
    - {text: "Wearing a badge when his questions will be answered", whyWrong: "A signal of when attention is available is an SD."}
    - {text: "Posting a red card when his questions will go unanswered", whyWrong: "A signal that attention is unavailable is an S-delta."}
    - {text: "Answering his questions only when he raises a hand", whyWrong: "This changes the consequences for two responses."}
  rationale: "Giving plenty of attention in advance lowers its value, which abates the behavior that produces it."
- id: bcba-b17-q07
  level: analyze
  vignette: "Whenever a technician holds up a puzzle and asks “What do you want?”, Casimir says “puzzle.” He is praised and given the puzzle, which he pushes aside. He never asks for or plays with it at other times."
  stem: "What most likely controls his saying “puzzle”?"
  options:
    - {text: "Deprivation of play with the puzzle", whyWrong: "He would play with it if going without had made it valuable."}
    - {text: "A transitive MO that makes the puzzle valuable", whyWrong: "Nothing he is doing requires the puzzle, and he discards it."}
    - {text: "Satiation from constant availability of toys", whyWrong: "Satiation abates requests and could not evoke this response."}
    - {text: "Cues that signal the availability of praise", correct: true}
  rationale: "The word occurs only with the item and question, and the item is not a reinforcer. The response is under discriminative control and is not a true request."
- id: bcba-b17-q08
  level: recall
  stem: "What do motivating operations and discriminative stimuli have in common?"
  options:
    - {text: "They alter the current frequency of behavior", correct: true}
    - {text: "They alter the effectiveness of a reinforcer", whyWrong: "That is true of motivating operations alone."}
    - {text: "They signal the availability of a reinforcer", whyWrong: "That is true of discriminative stimuli alone."}
    - {text: "They depend on a history with a conditioned reinforcer", whyWrong: "Unconditioned MOs need no such history, and an SD can be built with any reinforcer."}
  rationale: "Both are antecedents that evoke or abate behavior in the moment, though for different reasons."
