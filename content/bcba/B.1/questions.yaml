- id: bcba-b1-q01
  level: apply
  stem: "A care home’s team drafts four targets for a resident. Which one names a behavior?"
  options:
    - {text: "Stays out of the kitchen", whyWrong: "This is the absence of an action, and a corpse could meet it perfectly."}
    - {text: "Presses the call button", correct: true}
    - {text: "Is turned every two hours", whyWrong: "Staff do the turning; the resident is being moved."}
    - {text: "Receives her medication", whyWrong: "Receiving is something that happens to her. Swallowing a pill would be an act."}
  rationale: "Pressing a button is something the resident does that affects her environment. The other targets fail the dead man’s test."
- id: bcba-b1-q02
  level: apply
  vignette: "When a coworker’s radio is loud, Thandeka sometimes asks him to lower it, sometimes bangs on the partition and sometimes sends him a message. Each act is maintained by the radio being turned down."
  stem: "Taken together, what are the three acts?"
  options:
    - {text: "Behavior chain", whyWrong: "A chain needs each step in order; any one of Thandeka’s acts quiets the radio alone."}
    - {text: "Stimulus class", whyWrong: "That groups events in the environment, and these are things that Thandeka does."}
    - {text: "Response class", correct: true}
    - {text: "Topography", whyWrong: "That is the form of an act, and asking, banging and typing have three different forms."}
  rationale: "The acts differ in form but produce the same consequence, which makes them members of one response class."
- id: bcba-b1-q03
  level: apply
  stem: "Which entry in a swimming coach’s notes describes a single response?"
  options:
    - {text: "Ilse does flip turns in practice on most weekdays", whyWrong: "This describes a behavior that recurs, with no one occurrence picked out."}
    - {text: "Ilse can swim all four of the competitive strokes", whyWrong: "What she is able to do is her repertoire."}
    - {text: "Ilse waves, calls or splashes to get the coach to look over", whyWrong: "Several forms with one effect are a response class."}
    - {text: "Ilse dove off the block at the start of the second heat", correct: true}
  rationale: "A response is one instance of behavior, located at a particular time, like the dive in the second heat."
- id: bcba-b1-q04
  level: analyze
  vignette: "Assessment shows that Kwabena, 9, slaps the table during meals because adults then bring more food. He slaps the table in the same way during homework because adults then remove the worksheet. He also tears worksheets, which gets them removed, and hums during homework whether or not anyone is there."
  stem: "Which pair belongs to one functional response class?"
  options:
    - {text: "Homework slapping and tearing", correct: true}
    - {text: "Mealtime slapping and homework slapping", whyWrong: "These look the same, but one produces food and the other removes work."}
    - {text: "Homework slapping and humming", whyWrong: "They share a setting, but the humming does not depend on work being removed."}
    - {text: "Mealtime slapping and tearing", whyWrong: "Both are disruptive, but they are maintained by food and by escape respectively."}
  rationale: "Class membership follows the maintaining consequence. Slapping during homework and tearing both remove the worksheet."
- id: bcba-b1-q05
  level: analyze
  vignette: "To get staff to step away, Mr. Halloran first turns his head. If they stay, he swears, and if they still stay, he pushes them. Each of the three has been enough to make staff leave in the past. Staff now begin stepping away as soon as he turns his head."
  stem: "What is the most likely effect?"
  options:
    - {text: "Swearing and pushing both become more frequent", whyWrong: "Later members appear when earlier ones fail, and head turning now works every time."}
    - {text: "Swearing becomes rare while pushing holds steady", whyWrong: "Pushing has the same function as swearing, so it is no longer needed either."}
    - {text: "Head turning becomes rare", whyWrong: "Head turning is the very response that now gets reinforced."}
    - {text: "Swearing and pushing both become rare", correct: true}
  rationale: "The three acts form a response class hierarchy. When the first member produces the reinforcer, nothing evokes the later ones."
- id: bcba-b1-q06
  level: apply
  stem: "An analyst writes that a client’s wave is “made with the right arm fully raised and the fingers spread.” What has she described?"
  options:
    - {text: "Function", whyWrong: "That would say what the wave produces, such as a greeting in return."}
    - {text: "Repertoire", whyWrong: "That would list the range of things the client can do, beyond one movement."}
    - {text: "Topography", correct: true}
    - {text: "Response class", whyWrong: "That would group the wave with other acts having the same effect."}
  rationale: "Arm and finger position are the physical form of the response and say nothing about its effect."
- id: bcba-b1-q07
  level: apply
  vignette: "A trainee watches a toddler say “up” and get lifted. She writes, “Being lifted strengthened that response.” Her instructor says that the sentence is not technically accurate."
  stem: "What was strengthened, strictly speaking?"
  options:
    - {text: "The one instance that came just before the lift", whyWrong: "That instance was already over, so nothing could make it more frequent."}
    - {text: "The class of similar responses in the future", correct: true}
    - {text: "The toddler who made the request", whyWrong: "Reinforcement acts on behavior, and people are not what is reinforced."}
    - {text: "The value of being lifted as a consequence for speaking", whyWrong: "Changes in a consequence’s value come from motivating operations or pairing."}
  rationale: "A consequence cannot alter a response that has ended. It alters how often members of the same class occur later."
- id: bcba-b1-q08
  level: recall
  stem: "Which statement about behavior is accurate?"
  options:
    - {text: "It includes acts that only the person can observe", correct: true}
    - {text: "It must be visible to a second observer", whyWrong: "That would exclude covert acts such as silent counting, which behavior analysts include."}
    - {text: "It includes lasting states such as being hungry", whyWrong: "Hunger is a condition that affects behavior, with no action in it."}
    - {text: "It includes movement of the body caused by an outside force", whyWrong: "Being pushed or carried would happen equally to a lifeless object."}
  rationale: "Covert acts such as thinking are behavior. They differ from overt acts in who can observe them."
