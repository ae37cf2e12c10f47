- id: bcba-b3-q01
  level: apply
  vignette: "Ruxandra’s chemotherapy drug causes nausea. Before each infusion a nurse cleans her arm with an alcohol wipe. After five visits, the smell of an alcohol wipe at home makes her nauseated."
  stem: "What is the smell now?"
  options:
    - {text: "Unconditioned stimulus", whyWrong: "That is the drug, which caused nausea with no learning."}
    - {text: "Conditioned stimulus", correct: true}
    - {text: "Discriminative stimulus", whyWrong: "That signals reinforcement for an operant, and no consequence maintains her nausea."}
    - {text: "Neutral stimulus", whyWrong: "The smell was neutral before treatment, but it now produces a response."}
  rationale: "The smell elicits nausea because it reliably preceded a drug that does."
- id: bcba-b3-q02
  level: analyze
  vignette: "Anselm began coughing during a chest infection. A month after his doctor confirmed full recovery, he still coughs in math class, where it gets him sent out for water. When a substitute stops sending him out, the coughing rises for a day and then fades."
  stem: "How is the recent coughing best classified?"
  options:
    - {text: "Respondent, elicited by the math classroom", whyWrong: "A conditioned reflex would not rise and fade when only its consequence changed."}
    - {text: "Operant, maintained by leaving class", correct: true}
    - {text: "Respondent, weakened by habituation", whyWrong: "Habituation follows repeated stimulation, and the decline followed a change in consequences."}
    - {text: "Operant, maintained by throat relief", whyWrong: "Relief would have continued under the substitute, so the coughing would not have faded."}
  rationale: "Although coughing can be a reflex, this coughing showed a burst and a decline when being sent out stopped. It was controlled by that consequence."
- id: bcba-b3-q03
  level: apply
  stem: "Which sentence from a report uses “elicited” in its technical sense?"
  options:
    - {text: "The slammed door elicited a startle", correct: true}
    - {text: "The flashcard elicited the right answer", whyWrong: "Answering depends on past reinforcement, so the card evokes it."}
    - {text: "Thirst elicited a request for water", whyWrong: "A motivating operation evokes a request, which is operant."}
    - {text: "The demand elicited running away", whyWrong: "Running that has produced escape is operant, however quickly it occurs."}
  rationale: "Only respondent behavior is elicited, and a startle to a loud noise is a reflex."
- id: bcba-b3-q04
  level: apply
  vignette: "On her first morning at a bowling alley, Marisela flinches at each crash of the pins. By the afternoon she hardly flinches, though the noise is as loud as ever and her hearing is unchanged."
  stem: "Which process does this show?"
  options:
    - {text: "Respondent extinction", whyWrong: "That applies to a conditioned stimulus; a sudden loud noise elicits flinching without any pairing."}
    - {text: "Operant extinction", whyWrong: "No reinforcer for flinching has been withheld."}
    - {text: "Sensitization", whyWrong: "That would be a stronger flinch with repeated crashes."}
    - {text: "Habituation", correct: true}
  rationale: "An unconditioned reflex weakened as its eliciting stimulus was repeated."
- id: bcba-b3-q05
  level: apply
  vignette: "In a laboratory, a tone precedes a puff of air until a volunteer blinks at the tone. Next, with the air switched off, a blue square appears just before the tone on several trials. The volunteer begins to blink at the square."
  stem: "What accounts for blinking at the square?"
  options:
    - {text: "Stimulus generalization", whyWrong: "That depends on physical resemblance, and a square does not resemble a tone."}
    - {text: "Backward conditioning", whyWrong: "That would put the eliciting stimulus first, but the square came before the tone."}
    - {text: "Higher-order conditioning", correct: true}
    - {text: "Discriminated avoidance", whyWrong: "Blinking at the square prevented nothing, as the air was off."}
  rationale: "The square was paired only with an established conditioned stimulus and never with the puff itself."
- id: bcba-b3-q06
  level: apply
  vignette: "At the sound of a dental drill, which has preceded pain before, Joaquim’s palms sweat. He also raises his hand, which has always made the dentist pause."
  stem: "How are the two responses classified?"
  options:
    - {text: "Sweating is operant; hand raising is respondent", whyWrong: "This is reversed: the pause depends on his hand, and nothing depends on his sweating."}
    - {text: "Both are respondents elicited by the sound of the drill", whyWrong: "They share an antecedent, but hand raising is due to its history of producing pauses."}
    - {text: "Both are operants maintained by the pause", whyWrong: "The dentist does not pause for sweat, which comes from the pairing of drill and pain."}
    - {text: "Sweating is respondent; hand raising is operant", correct: true}
  rationale: "One stimulus can elicit a conditioned response and evoke an operant at the same time."
- id: bcba-b3-q07
  level: analyze
  stem: "A researcher wants a chime to elicit salivation. Which arrangement with lemon juice should work best?"
  options:
    - {text: "Chime just after each squirt, with no chimes at other times", whyWrong: "A signal that follows the unconditioned stimulus predicts nothing and conditions poorly."}
    - {text: "Chime just before each squirt, with no squirts at other times", correct: true}
    - {text: "Chime before some squirts, with squirts equally likely during silence", whyWrong: "There are pairings, but the chime does not change the chance of juice."}
    - {text: "Chime alone for many trials, then just before each squirt", whyWrong: "Earlier exposure to the chime alone slows later conditioning."}
  rationale: "Respondent conditioning is strongest when a novel signal closely precedes the unconditioned stimulus and reliably predicts it."
- id: bcba-b3-q08
  level: recall
  stem: "Which relation defines operant conditioning?"
  options:
    - {text: "A pairing of a neutral stimulus with an eliciting one", whyWrong: "That relation between two stimuli defines respondent conditioning."}
    - {text: "An inherited link between a stimulus and a response", whyWrong: "That is an unconditioned reflex, which needs no conditioning."}
    - {text: "A dependency between a response and what follows it", correct: true}
    - {text: "A match between a person’s intention and the act", whyWrong: "Operants are defined by consequences, and awareness or intent is not required."}
  rationale: "In operant conditioning, consequences that depend on behavior alter its future frequency."
