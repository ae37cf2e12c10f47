- id: bcba-b19-q01
  level: apply
  vignette: "From her bedroom, Oriana hears a rumble outside and says, “Garbage truck.” Her father answers, “That’s right.” She goes on playing and does not try to see it."
  stem: "Which operant is her remark?"
  options:
    - {text: "Tact", correct: true}
    - {text: "Echoic", whyWrong: "The stimulus is heard, but it is not speech that she repeats."}
    - {text: "Intraverbal", whyWrong: "That is evoked by someone’s words, and a rumble is nonverbal."}
    - {text: "Mand", whyWrong: "She gets only acknowledgment and shows no motivation for the truck."}
  rationale: "A nonverbal stimulus evoked the response, and generalized reinforcement followed. Tacts can be of sounds."
- id: bcba-b19-q02
  level: analyze
  vignette: "When the radio has been loud for a while, Ptolemy says “Good night,” and staff, who know him well, switch it off. He says this at any hour, but only when there is noise. If they just reply “Good night,” he repeats it more loudly."
  stem: "Which operant is his “Good night”?"
  options:
    - {text: "Tact", whyWrong: "It would be controlled by nighttime or someone leaving, and a reply would be enough."}
    - {text: "Intraverbal", whyWrong: "He says it first, with no words from anyone to evoke it."}
    - {text: "Mand", correct: true}
    - {text: "Echoic", whyWrong: "He starts the exchange, and he repeats himself only while the noise continues."}
  rationale: "The phrase is evoked by aversive noise and reinforced specifically by its removal. Its conventional meaning is irrelevant."
- id: bcba-b19-q03
  level: apply
  stem: "A choir member who knows no Latin sees “lux aeterna” on the page and pronounces it correctly. Which operant is this?"
  options:
    - {text: "Tact", whyWrong: "That needs a nonverbal stimulus, and printed words are verbal."}
    - {text: "Textual", correct: true}
    - {text: "Transcription", whyWrong: "That runs the other way, from speech to writing."}
    - {text: "Echoic", whyWrong: "She would have to be repeating someone’s speech."}
  rationale: "A written stimulus controls a matching spoken response. Understanding is not required."
- id: bcba-b19-q04
  level: apply
  stem: "A caller says a confirmation code, and a receptionist types the same letters and digits. Which operant is the typing?"
  options:
    - {text: "Transcription", correct: true}
    - {text: "Copying a text", whyWrong: "The code would have had to be in writing already."}
    - {text: "Textual", whyWrong: "That would be reading the code aloud from a screen."}
    - {text: "Intraverbal", whyWrong: "The typed response would not match the spoken one part for part."}
  rationale: "Speech controls a written response with point-to-point correspondence and no formal similarity."
- id: bcba-b19-q05
  level: analyze
  stem: "A student sees the printed word “perro” on a quiz and writes “dog.” Which operant is this?"
  options:
    - {text: "Textual", whyWrong: "That would be saying “perro” aloud."}
    - {text: "Copying a text", whyWrong: "Both are written, but he would have had to write “perro.”"}
    - {text: "Intraverbal", correct: true}
    - {text: "Transcription", whyWrong: "That would be writing down a word that he had heard."}
  rationale: "A verbal stimulus evokes a verbal response with no point-to-point correspondence, whatever the mode."
- id: bcba-b19-q06
  level: analyze
  vignette: "A technician holds up a ball and says, “What is it? Say ball.” Yusra says “ball.” In probes, she says nothing when shown the ball and asked “What is it?” When shown the ball and told “Say cup,” she says “cup.”"
  stem: "Which operant is her “ball” at present?"
  options:
    - {text: "Tact", whyWrong: "The ball would have to evoke the word without a spoken model."}
    - {text: "Intraverbal", whyWrong: "The question evokes nothing, and her response matches the word that she hears."}
    - {text: "Mand", whyWrong: "Nothing shows that she wants the ball, and she says whichever word is modeled."}
    - {text: "Echoic", correct: true}
  rationale: "The probes show that the spoken model alone controls the response."
- id: bcba-b19-q07
  level: analyze
  vignette: "Lazlo’s grandmother always carries a red umbrella. Seeing the umbrella by itself in a closet, he says “Nana.” He does not look for her or ask for anything."
  stem: "What kind of response is this?"
  options:
    - {text: "Metaphorical tact extension", whyWrong: "The umbrella would have to share some of the features that define his grandmother."}
    - {text: "Generic tact extension", whyWrong: "That applies to a new example with all of the defining features."}
    - {text: "Magical mand", whyWrong: "That would be evoked by wanting her there, and he shows no such motivation."}
    - {text: "Metonymical tact extension", correct: true}
  rationale: "The stimulus has none of the relevant features and has only accompanied the original."
- id: bcba-b19-q08
  level: apply
  vignette: "Peering at a distant shape in the fog, a ferry pilot says, “It’s probably a buoy.” When the shape is close and clear, she says, “It’s definitely a buoy.”"
  stem: "How do “probably” and “definitely” function?"
  options:
    - {text: "Duplic", whyWrong: "That would reproduce a verbal stimulus in the same mode."}
    - {text: "Autoclitic", correct: true}
    - {text: "Codic", whyWrong: "That would convert a verbal stimulus between print and speech."}
    - {text: "Listener responding", whyWrong: "That is nonverbal action in response to another person’s words."}
  rationale: "The words tell the listener how strongly the stimulus controls the accompanying tact, “buoy.”"
- id: bcba-b19-q09
  level: apply
  vignette: "Benicio signs “cracker” whenever he is shown one in a lesson. At snack time, hungry and with the crackers out of sight, he cries and pulls at the cupboard but does not sign."
  stem: "Which explanation fits best?"
  options:
    - {text: "The sign has not come under the control of an MO", correct: true}
    - {text: "Crackers are too weak a reinforcer at snack time", whyWrong: "Crying and pulling at the cupboard show strong motivation."}
    - {text: "His motor imitation is too weak for signing", whyWrong: "He forms the sign without trouble in lessons."}
    - {text: "His listener responding is too weak at snack time", whyWrong: "Nobody is giving him a direction; what is missing is speaker behavior."}
  rationale: "Verbal operants can be functionally independent. He has the sign as a tact but not as a mand."
