- id: bcba-b8-q01
  level: apply
  vignette: "A new machinist pays no attention to a soft chirp that sounds when he feeds stock too fast. On several occasions the chirp is followed by a painful kickback. Afterward, any way of feeding that produces the chirp becomes less frequent, even when no kickback follows."
  stem: "How does the chirp now function?"
  options:
    - {text: "Unconditioned punisher", whyWrong: "That is the painful kickback; the chirp had no effect at first."}
    - {text: "Generalized punisher", whyWrong: "That needs pairing with many punishers, and the chirp has preceded just one."}
    - {text: "Conditioned punisher", correct: true}
    - {text: "Discriminative stimulus", whyWrong: "That comes before a response and evokes it, whereas the chirp follows and weakens one."}
  rationale: "A neutral sound was paired with pain and now reduces the behavior that produces it."
- id: bcba-b8-q02
  level: apply
  vignette: "Over the years, a certain look from Amadou’s mother has come before lost screen time, extra chores, early bedtimes and canceled visits. Now, whatever he does that draws the look, he does less often."
  stem: "Which term describes the look most precisely?"
  options:
    - {text: "Generalized conditioned punisher", correct: true}
    - {text: "Unconditioned punisher", whyWrong: "A facial expression causes no pain, and this one gained its effect over years."}
    - {text: "Conditioned eliciting stimulus", whyWrong: "That would be shown by a reflex, but the effect described is on operant behavior."}
    - {text: "Abolishing operation", whyWrong: "That acts before behavior by changing a reinforcer’s value, and the look comes after."}
  rationale: "The look has been paired with many different punishers and suppresses the behavior that it follows."
- id: bcba-b8-q03
  level: apply
  stem: "Each consequence reduces the behavior that produced it. Which is an unconditioned punisher?"
  options:
    - {text: "A parking ticket on the windshield", whyWrong: "A slip of paper punishes only through its link with losing money."}
    - {text: "A piercing screech from a microphone", correct: true}
    - {text: "A chorus of quiet boos from an audience", whyWrong: "Booing works through a social history, at a volume that would not hurt."}
    - {text: "A low grade on an essay", whyWrong: "A letter on a page has no effect until it is linked to other outcomes."}
  rationale: "Very intense stimulation, such as a painfully loud sound, punishes without prior learning."
- id: bcba-b8-q04
  level: apply
  vignette: "In September, a teacher wrote a student’s name on the board after a disruption and then shortened that student’s recess. Disruptions fell. Since November she has written names just as consistently but never shortened recess. Disruptions have slowly returned."
  stem: "What best accounts for the return?"
  options:
    - {text: "The students have become satiated on recess", whyWrong: "Nothing suggests that recess lost its value; it just stopped being at risk."}
    - {text: "Disruption is showing spontaneous recovery", whyWrong: "That follows extinction of the behavior, and its reinforcer was never withheld."}
    - {text: "Writing of names has become intermittent", whyWrong: "She writes names as consistently as she did before."}
    - {text: "A written name no longer predicts any other punisher", correct: true}
  rationale: "A conditioned punisher weakens when it is repeatedly presented without the punisher that gave it its effect."
- id: bcba-b8-q05
  level: analyze
  vignette: "Whenever Liesel throws food, her grandmother says “Naughty!” and then, feeling sorry, cuddles her for several minutes. Later, a sitter says “Naughty!” each time Liesel bangs her cup, and does nothing else. Cup banging increases that evening."
  stem: "What has the word most likely become?"
  options:
    - {text: "Conditioned punisher", whyWrong: "It sounds like a reprimand, but the behavior that produced it increased."}
    - {text: "Neutral stimulus", whyWrong: "A neutral word would have left cup banging unchanged."}
    - {text: "Conditioned reinforcer", correct: true}
    - {text: "Unconditioned reinforcer", whyWrong: "The word has no inborn value, and the case gives a history that explains its effect."}
  rationale: "The word has reliably preceded cuddling and now strengthens behavior by itself. Its function comes from what it was paired with."
- id: bcba-b8-q06
  level: analyze
  vignette: "For weeks, a tutor has brought out a green binder just before sharply criticizing Rafferty’s errors. The binder is now stored in the toy cupboard, where he sees it whenever he opens the door. He still enjoys the toys when they are out, but he has nearly stopped opening the cupboard."
  stem: "Which account of the decline fits best?"
  options:
    - {text: "Opening the cupboard is on extinction", whyWrong: "The toys are still inside, so the reinforcer has not been withheld."}
    - {text: "Seeing the binder punishes opening the cupboard", correct: true}
    - {text: "The binder has abolished the value of the toys", whyWrong: "He still enjoys the toys when they are available elsewhere."}
    - {text: "The binder signals that opening will be criticized", whyWrong: "He sees it only after opening, and opening has never been criticized."}
  rationale: "The binder was paired with criticism and now appears as a consequence of opening the door. It is an accidental conditioned punisher."
- id: bcba-b8-q07
  level: apply
  vignette: "A coach clicks her tongue after sloppy passes. Sloppy passes drop for players who have been with her for years and have often run laps after that sound. They do not drop for a new player, who hears it clearly and passes just as skillfully."
  stem: "What best explains the difference?"
  options:
    - {text: "Different learning histories", correct: true}
    - {text: "Different inborn sensitivity to sound", whyWrong: "A tongue click is too mild to punish without learning, and he hears it well."}
    - {text: "Faster habituation in the new player", whyWrong: "He has had the least exposure, and habituation concerns reflexes."}
    - {text: "Different schedules of clicking", whyWrong: "She clicks after sloppy passes by all of the players."}
  rationale: "A conditioned punisher works only for people for whom it has been paired with other punishers."
- id: bcba-b8-q08
  level: recall
  stem: "What makes a punisher “generalized”?"
  options:
    - {text: "It suppresses behavior in most members of a species", whyWrong: "That is typical of unconditioned punishers such as pain."}
    - {text: "It resembles another punisher physically", whyWrong: "An effect based on resemblance is stimulus generalization."}
    - {text: "Its effect spreads to unpunished responses", whyWrong: "Spread across responses can occur with any type of punisher."}
    - {text: "It has been paired with many other punishers", correct: true}
  rationale: "The term refers to a history of pairing with a variety of punishers, which makes the stimulus effective under most conditions."
