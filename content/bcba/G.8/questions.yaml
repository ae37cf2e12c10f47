- id: bcba-g8-q01
  level: apply
  stem: "A tutor shows a sight word and reads it aloud at once for two sessions. In all later sessions she waits four seconds before reading it. Which procedure is this?"
  options:
    - {text: "Progressive time delay", whyWrong: "The wait would grow in steps, such as one, two and then three seconds."}
    - {text: "Simultaneous prompting", whyWrong: "Teaching trials would stay at zero seconds throughout, with separate probes."}
    - {text: "Stimulus fading", whyWrong: "The printed word never changes in appearance; only the timing of help does."}
    - {text: "Constant time delay", correct: true}
  rationale: "After initial zero-second trials, the prompt moves to a single fixed delay and stays there."
- id: bcba-g8-q02
  level: analyze
  vignette: "On a 5-second prompt delay, Naveen waits for the model on about 90% of trials and then repeats it correctly. The few answers he gives before the model are also correct. Every correct answer, prompted or not, earns a token and praise."
  stem: "Which change is most likely to increase independent answers?"
  options:
    - {text: "Return to giving the model with no delay", whyWrong: "That remedies errors, which he is not making, and removes any chance to answer first."}
    - {text: "Reserve tokens for answers that beat the model", correct: true}
    - {text: "Replace the model with a more intrusive prompt", whyWrong: "The model already produces a correct response every time."}
    - {text: "Replace the tokens with a more preferred reinforcer", whyWrong: "A better item for both kinds of answer would leave waiting just as profitable."}
  rationale: "He can answer, but waiting earns the same outcome. Differential reinforcement of unprompted responses promotes transfer."
- id: bcba-g8-q03
  level: analyze
  vignette: "Philippa was accurate during zero-second trials on naming coins. Since the program moved to a 5-second delay, she blurts out a wrong name after about two seconds on half of the trials. When she does hear the model, she repeats it correctly."
  stem: "What is the best adjustment?"
  options:
    - {text: "Extend the delay to 8 seconds to give her more time", whyWrong: "She is not using the five seconds that she has; more time allows the same guesses."}
    - {text: "Keep the delay and switch to a stronger type of prompt", whyWrong: "That is the remedy for errors after the prompt, and hers come before it."}
    - {text: "Rebuild the wait gradually from 1 second", correct: true}
    - {text: "Keep the delay and stop reinforcing prompted answers", whyWrong: "Making waiting pay less would encourage even more guessing."}
  rationale: "Errors before the prompt mean that the learner is not waiting when unsure. A progressive delay gets the prompt in ahead of the error and builds waiting gradually."
- id: bcba-g8-q04
  level: apply
  stem: "As Bashir lifts a spoon, his therapist’s hands follow an inch from his, steer lightly the instant the spoon tips, and let go when it levels. What is she using?"
  options:
    - {text: "Most-to-least prompting", whyWrong: "She would hold one preset level of help until he met a criterion across trials."}
    - {text: "Graduated guidance", correct: true}
    - {text: "Constant time delay", whyWrong: "Her help is triggered by his movement and not by a fixed wait."}
    - {text: "Response blocking", whyWrong: "Blocking stops a problem response from being completed; she is helping him complete a skill."}
  rationale: "Physical help that rises and falls from moment to moment, with shadowing in between, is graduated guidance."
- id: bcba-g8-q05
  level: apply
  stem: "Over twelve cards, the outline of a snake is redrawn bit by bit until it is the letter S. The child says “sss” to each card. Which procedure is this?"
  options:
    - {text: "Stimulus shaping", correct: true}
    - {text: "Response shaping", whyWrong: "The child says the same sound throughout; no new response form is being built."}
    - {text: "Spatial fading", whyWrong: "That moves a physical prompt along the learner’s body, and no touch is used here."}
    - {text: "Prompt delay", whyWrong: "No wait is inserted between the card and a separate prompt."}
  rationale: "The overall form of the stimulus is transformed gradually from one that already evokes the response into the target."
- id: bcba-g8-q06
  level: analyze
  vignette: "An instructor asks “What tells time?” and holds up a photo of a clock, and Eilidh says “clock.” The instructor puts the photo away and asks again. Eilidh says “clock” and receives a token."
  stem: "Which transfer of control is being arranged?"
  options:
    - {text: "Echoic to intraverbal", whyWrong: "The instructor never says “clock,” so there is no vocal model to echo."}
    - {text: "Intraverbal to tact", whyWrong: "That would end with the photo alone evoking the word, and here the photo is removed."}
    - {text: "Echoic to mand", whyWrong: "Eilidh gets a token and not a clock, and no spoken model is given."}
    - {text: "Tact to intraverbal", correct: true}
  rationale: "The word is first evoked by a nonverbal stimulus, the photo, and then by the question alone."
- id: bcba-g8-q07
  level: apply
  vignette: "Tomasz signs his name over a printed guide that is being lightened. He was accurate at 100%, 80% and 60% darkness. At the next step, 20%, his signature has been illegible for three sessions."
  stem: "What should the analyst do?"
  options:
    - {text: "Go back to 100% and repeat the same series of steps", whyWrong: "He would redo mastered steps and then meet the same large jump."}
    - {text: "Stay at 20% and guide his hand through each letter", whyWrong: "This adds a second, more intrusive prompt that would also have to be faded."}
    - {text: "Stay at 20% and offer a larger reinforcer", whyWrong: "Accuracy fell exactly when the guide changed, which points to stimulus control more than motivation."}
    - {text: "Go back to 60% and lighten it by 10 points at a time", correct: true}
  rationale: "Errors began at a step twice as large as the earlier ones. Return to the last successful level and fade in smaller increments."
- id: bcba-g8-q08
  level: apply
  vignette: "A job coach has been teaching Marguerite to refill a café’s napkin holders when they run low. Over a month he has reduced his help from a full instruction to “What’s next?” and then to a glance at the holder."
  stem: "Which observation would show that transfer of stimulus control is complete?"
  options:
    - {text: "She refills a holder as soon as he glances toward it", whyWrong: "The glance is subtle, but it is still a prompt."}
    - {text: "She refills a holder when the manager asks her to", whyWrong: "A different person’s instruction is controlling the response, and the napkin level is not."}
    - {text: "She restocks the napkins on seeing just a few left", correct: true}
    - {text: "She refills all the holders whenever he walks in", whyWrong: "His arrival has become the cue, whether or not napkins are low."}
  rationale: "Transfer is complete when the natural stimulus, a low holder, evokes the response with no help from the coach."
- id: bcba-g8-q09
  level: recall
  stem: "In simultaneous prompting, how does the instructor find out whether control has transferred?"
  options:
    - {text: "By counting answers that come during the delay", whyWrong: "That is the measure in time delay; simultaneous prompting has no delay."}
    - {text: "By running unprompted probes before teaching sessions", correct: true}
    - {text: "By noting the lowest prompt level on each trial", whyWrong: "That applies to a hierarchy, and this procedure uses one controlling prompt."}
    - {text: "By tracking accuracy on the teaching trials", whyWrong: "Every teaching trial is prompted, so accuracy there says little about transfer."}
  rationale: "Because the prompt always comes immediately during teaching, separate probe trials are the only chance to respond independently."
