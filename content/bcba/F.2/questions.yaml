- id: bcba-f2-q01
  level: analyze
  vignette: "A BCBA probes the listener skills of a 5-year-old who has heard Vietnamese at home since birth and began English-language school two months ago. The same 20 instructions are given in each language by fluent speakers."
  figure: {type: bar, alt: "Percent of instructions followed: English at school 20, English at home 25, Vietnamese at school 85, Vietnamese at home 90.", xLabel: "Language and place", yLabel: "Percent followed", yMax: 100, bars: [{label: "Eng. school", value: 20}, {label: "Eng. home", value: 25}, {label: "Viet. school", value: 85}, {label: "Viet. home", value: 90}]}
  stem: "Which interpretation is best supported?"
  options:
    - {text: "Low scores reflect a general listener deficit", whyWrong: "She follows 85% to 90% of the same instructions in Vietnamese."}
    - {text: "Low scores reflect distraction in the classroom", whyWrong: "Scores differ by language and hardly at all by place."}
    - {text: "Low scores reflect confusion from using two languages", whyWrong: "Her home language is strong, and English is simply new."}
    - {text: "Low scores reflect limited exposure to English", correct: true}
  rationale: "The skill is present in the language that she has learned. This is a language difference."
- id: bcba-f2-q02
  level: apply
  vignette: "On an adaptive checklist, 7-year-old Selam gets no credit for using a knife and fork. Her family eats with their hands, using flatbread, and she does so as neatly as her siblings. She brings the same food to school."
  stem: "How should the BCBA treat this item in the report?"
  options:
    - {text: "As not passed, owing to a performance deficit", whyWrong: "That would mean that she has the skill and lacks motivation, and neither has been shown."}
    - {text: "As not passed, for lack of opportunity", correct: true}
    - {text: "As a self-care target, to be taught at school", whyWrong: "She already eats independently in the way that her settings expect."}
    - {text: "As passed, on the strength of her motor skills", whyWrong: "Crediting an unobserved skill makes the record inaccurate."}
  rationale: "A missed item can reflect lack of opportunity or relevance. The report should say so instead of labeling it a deficit."
- id: bcba-f2-q03
  level: analyze
  vignette: "A boy’s parents report daily tantrums when they give him instructions, which they do in Arabic. A functional analysis run in English by clinic staff, using tabletop tasks, produces no tantrums in any condition."
  stem: "What is the best next step?"
  options:
    - {text: "Extend the same conditions until a pattern emerges", whyWrong: "More exposure to the wrong antecedents is unlikely to evoke the behavior."}
    - {text: "Run a series of alone sessions, as results are undifferentiated", whyWrong: "That follows behavior that persists across conditions, and here there was none."}
    - {text: "Have his parents run the demand condition their way", correct: true}
    - {text: "Strengthen the establishing operation with harder tasks", whyWrong: "This guesses at difficulty while ignoring the known differences from home."}
  rationale: "Test conditions should reproduce the language, people and demands under which the behavior occurs."
- id: bcba-f2-q04
  level: apply
  stem: "Which intake question is most likely to reveal cultural variables that matter for assessment?"
  options:
    - {text: "“Which ethnic group should I record for your family?”", whyWrong: "A category does not reveal this household’s practices."}
    - {text: "“Do you have any cultural issues that we should know about?”", whyWrong: "This closed question frames culture as a problem and usually gets a no."}
    - {text: "“How do people from your country view autism?”", whyWrong: "This asks the parent to speak for a nation instead of for the family."}
    - {text: "“What does a good day at home look like for your family?”", correct: true}
  rationale: "Open questions about routines and hopes bring out the values and expectations of the particular family."
- id: bcba-f2-q05
  level: analyze
  vignette: "An interpreter translated an English-language adaptive scale aloud for a recently arrived family, changing several items that had no equivalent. The scale was normed on English-speaking US households. The standard score is 62."
  stem: "How should the BCBA report the result?"
  options:
    - {text: "As a valid score, since a qualified interpreter was used", whyWrong: "Skilled interpreting does not make altered items match the norms."}
    - {text: "With points added to offset the language barrier", whyWrong: "No basis exists for the size of such a correction."}
    - {text: "Descriptively, stating that the norms may not apply", correct: true}
    - {text: "As an age equivalent in place of the standard score", whyWrong: "Age equivalents come from the same unsuitable norms."}
  rationale: "The administration and the family both differ from those on which the norms rest, so the score’s limits must be stated."
- id: bcba-f2-q06
  level: apply
  vignette: "During a tact assessment, a BCBA notices that the interpreter says much more than she did and sometimes gives the first sound of the answer. The child scores far higher than his parents expected."
  stem: "What should the BCBA do?"
  options:
    - {text: "Rescore the hinted answers as echoics", whyWrong: "A first sound is a partial prompt, and relabeling those trials leaves his tacts unmeasured."}
    - {text: "Brief the interpreter and start the probes over", correct: true}
    - {text: "Repeat the probes herself, with the standard English script", whyWrong: "That would measure his English instead of his tacts."}
    - {text: "Check interobserver agreement on the scores", whyWrong: "Two observers could agree perfectly on answers that were prompted."}
  rationale: "Interpreters need to know that added cues are prompts. Uncontaminated probes are required for a true baseline."
- id: bcba-f2-q07
  level: apply
  vignette: "A mother attends intake alone. She mentions that her mother-in-law looks after the child all day and that the family makes no decisions about him without her. The mother is the legal guardian."
  stem: "What should the BCBA do?"
  options:
    - {text: "Get the mother’s permission to interview the grandmother", correct: true}
    - {text: "Contact the grandmother directly, as she is a stakeholder", whyWrong: "Being a stakeholder does not remove the need for the guardian’s permission."}
    - {text: "Obtain informed consent from the grandmother as well", whyWrong: "Influence in the family is not legal authority."}
    - {text: "Assess with the mother, and train the grandmother afterward", whyWrong: "This leaves out of the assessment the person who sees the most and shapes decisions."}
  rationale: "Assessment should include key caregivers and decision makers, with the guardian’s agreement."
- id: bcba-f2-q08
  level: analyze
  vignette: "A teacher refers a 10-year-old for “defiance” because he looks down and stays silent when she reprimands him. He then does what she asked. His parents say that he has been taught to show respect in exactly this way."
  stem: "What should the BCBA conclude?"
  options:
    - {text: "No goal is needed for the student", correct: true}
    - {text: "He needs discrimination training for home and school", whyWrong: "That would change a harmless response when the trouble is how the teacher reads it."}
    - {text: "He needs a more acceptable way to escape demands", whyWrong: "He completes the requests, so he escapes nothing."}
    - {text: "No decision is possible until the function is known", whyWrong: "An analysis is not warranted for behavior that is not a problem."}
  rationale: "A response that is taught in the child’s community and causes no harm is not a treatment target. The analyst explains it to the teacher."
- id: bcba-f2-q09
  level: apply
  stem: "A BCBA is assembling items for an edible preference assessment in the home of a family that she has just met. What should she do first?"
  options:
    - {text: "Bring the clinic’s standard array for consistency", whyWrong: "A standard array may hold unfamiliar or forbidden foods."}
    - {text: "Choose dishes typical of the family’s home country", whyWrong: "This assumes preferences from national origin."}
    - {text: "Ask which foods the family serves and permits", correct: true}
    - {text: "Offer a wide range and drop any that draw objections", whyWrong: "The child might be given a forbidden food before anyone objects."}
  rationale: "Items should be familiar and acceptable in that household, which the analyst learns by asking."
- id: bcba-f2-q10
  level: analyze
  stem: "In a picture-naming probe, a bilingual child names 12 pictures in Spanish only, 8 in English only and 10 in both languages. With conceptual scoring, what is her score?"
  options:
    - {text: "18", whyWrong: "This counts only the pictures named in English."}
    - {text: "30", correct: true}
    - {text: "22", whyWrong: "This counts only the pictures named in her stronger language."}
    - {text: "40", whyWrong: "This counts twice the 10 pictures named in both languages."}
  rationale: "Conceptual scoring credits each concept once, in whichever language it appears: 12 plus 8 plus 10 is 30."
- id: bcba-f2-q11
  level: apply
  vignette: "During an interview, a grandfather says that his grandson’s condition is a spiritual test and that the family prays about it daily. He adds that he wishes the boy could sit through a meal with them."
  stem: "Which response best advances the assessment?"
  options:
    - {text: "“How does your faith usually view disability?”", whyWrong: "This asks him to speak for a group and passes over the goal that he just named."}
    - {text: "“Would it help if I shared what is known about causes?”", whyWrong: "They can agree on goals without changing his explanation."}
    - {text: "“Shall we aim for ten minutes at the table to start?”", whyWrong: "This sets a criterion before learning what the boy does or what the family expects at meals."}
    - {text: "“What happens at dinner on an ordinary night?”", correct: true}
  rationale: "The analyst can respect a family’s explanation and move to the observable goal that they have named."
- id: bcba-f2-q12
  level: analyze
  vignette: "A family that came to the country as refugees gives brief answers at intake and declines video recording. They ask twice whether the government will see the forms. They have kept every appointment."
  stem: "What should the BCBA do next?"
  options:
    - {text: "Reassure them that their answers are completely confidential", whyWrong: "That is untrue, given mandated reporting and funder requirements."}
    - {text: "Set the forms aside and begin services while trust grows", whyWrong: "Services need documented consent, and their question would still be unanswered."}
    - {text: "Invite a leader from their community to the next interview", whyWrong: "Bringing in an outsider unasked adds to their worry about who will know."}
    - {text: "Tell them which outside parties could get their information", correct: true}
  rationale: "Their history may make disclosure feel dangerous. Honest information about confidentiality is the basis for accurate reporting."
- id: bcba-f2-q13
  level: apply
  stem: "A BCBA wants a benchmark for how long a 6-year-old should sit during services at his family’s temple. Which comparison is most appropriate?"
  options:
    - {text: "Other children of his age at that temple", correct: true}
    - {text: "Classmates during circle time at his school", whyWrong: "School has different expectations from the temple."}
    - {text: "Published norms for attention span at age 6", whyWrong: "General norms do not reflect what this setting expects."}
    - {text: "The adults in his family during the service", whyWrong: "Children may be allowed to move about much more than adults."}
  rationale: "Standards should come from comparable peers in the community where the behavior will occur."
- id: bcba-f2-q14
  level: analyze
  vignette: "The parents of 16-year-old Farid, who moved to the US as adults, ask for goals on greeting elders formally in Dari. Farid grew up in the US, speaks fluently for himself and was not at the intake meeting. The BCBA has recorded “family values: traditional.”"
  stem: "What is most clearly missing from the assessment?"
  options:
    - {text: "A review of research on Afghan customs", whyWrong: "Group-level reading cannot show what this teenager values."}
    - {text: "Farid’s own account of his priorities", correct: true}
    - {text: "A standardized measure of social skills", whyWrong: "A score would not reveal whose goals these are."}
    - {text: "A baseline of his greetings with elders", whyWrong: "Measuring the target assumes that it has been properly chosen."}
  rationale: "Acculturation and values can differ within a household. The client’s perspective must be assessed along with the parents’."
- id: bcba-f2-q15
  level: analyze
  vignette: "A trainee observes a girl slapping her own face hard enough to bruise during family prayers. He suggests leaving it out of the assessment, since it “may be part of their religion.” He has not asked the family, and nobody else present does it."
  stem: "What should the supervising BCBA advise?"
  options:
    - {text: "Omit it unless the family raises it first", whyWrong: "Injury should not go unexamined because of an untested guess."}
    - {text: "Recommend that she be kept out of prayers", whyWrong: "This removes her from a valued routine before any assessment."}
    - {text: "Ask the family about it as a possible target", correct: true}
    - {text: "Record it as escape from religious demands", whyWrong: "One observation cannot establish a function."}
  rationale: "Attributing behavior to culture without asking is stereotyping. Behavior that causes injury needs to be assessed."
- id: bcba-f2-q16
  level: apply
  vignette: "A BCBA wants a baseline of a child’s usual bedtime behavior. Her three observations fall during a religious festival, when the household has guests and stays up late. A check against video shows that she recorded each night correctly."
  stem: "Which quality of the baseline is most in doubt?"
  options:
    - {text: "Accuracy", whyWrong: "The video shows that her numbers match what happened on those nights."}
    - {text: "Validity", correct: true}
    - {text: "Reliability", whyWrong: "Her recording was consistently correct across the observations."}
    - {text: "Procedural integrity", whyWrong: "No intervention is being carried out yet."}
  rationale: "The data describe festival nights and not the ordinary ones that she set out to measure. Asking about the family’s calendar prevents this."
