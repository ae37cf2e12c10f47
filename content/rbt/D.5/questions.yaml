- id: rbt-d5-q01
  level: apply
  vignette: "Each time Dashiell reaches toward the stove, his father says a sharp “No!” Over the next week, Dashiell reaches toward the stove less and less."
  stem: "Which process does this show?"
  options:
    - {text: "Positive punishment", correct: true}
    - {text: "Negative punishment", whyWrong: "The word “no” sounds negative, but nothing is taken from Dashiell."}
    - {text: "Negative reinforcement", whyWrong: "Reinforcement would make reaching more frequent."}
    - {text: "Extinction", whyWrong: "A new consequence was introduced; no earlier payoff for reaching was cut off."}
  rationale: "A stimulus was added after the behavior, and the behavior decreased."
- id: rbt-d5-q02
  level: apply
  vignette: "Itzel earns points at her after-school program. Under her plan, she gives up two points each time she insults a peer, and the activity carries on with her in it."
  stem: "Which procedure is this?"
  options:
    - {text: "Nonexclusionary time-out", whyWrong: "That would suspend her chance to earn or take part for a period."}
    - {text: "Response cost", correct: true}
    - {text: "Overcorrection", whyWrong: "She is not required to do anything effortful to make amends."}
    - {text: "Planned ignoring", whyWrong: "Staff do respond to the insult, by collecting points."}
  rationale: "She loses a fixed amount of a reinforcer that she had already earned."
- id: rbt-d5-q03
  level: apply
  vignette: "When Kwabena shoves a teammate during his favorite ball game, his plan has him sit on the sideline for two minutes. He can see the others playing, and then he rejoins them."
  stem: "What is this procedure called?"
  options:
    - {text: "Exclusionary time-out", whyWrong: "He would then be taken out of the area, where he could not watch."}
    - {text: "Response cost", whyWrong: "No tokens or other holdings are deducted from Kwabena."}
    - {text: "Escape extinction", whyWrong: "That keeps a person in a disliked task, and this is a game he loves."}
    - {text: "Contingent observation", correct: true}
  rationale: "He stays in the setting and watches but cannot take part, a nonexclusionary form of time-out."
- id: rbt-d5-q04
  level: analyze
  figure: {type: line, alt: "Pencil throws per lesson are 3, 4, 3 and 3 in baseline. With hallway time-out they are 4, 5, 6, 8, 8, 10, 11 and 12.", xLabel: "Writing lessons", yLabel: "Pencil throws", panels: [{phases: [{label: "Baseline", values: [3, 4, 3, 3]}, {label: "Time-out", values: [4, 5, 6, 8, 8, 10, 11, 12]}]}]}
  stem: "A student who dislikes writing now sits in an empty hallway after each throw. How does the time-out appear to be functioning?"
  options:
    - {text: "Negative punishment", whyWrong: "That was the intent, but throwing has roughly tripled."}
    - {text: "Positive punishment", whyWrong: "No kind of punishment produces a steady climb in the behavior."}
    - {text: "Negative reinforcement", correct: true}
    - {text: "Automatic reinforcement", whyWrong: "The rise began when adults changed the consequence, so the payoff is socially arranged."}
  rationale: "Throwing removes a disliked task and is increasing. A consequence is classified by its effect, not by its name."
- id: rbt-d5-q05
  level: recall
  stem: "What shows that a consequence has worked as punishment?"
  options:
    - {text: "The client is visibly upset by it", whyWrong: "A person can protest a consequence and go on doing the behavior just as much."}
    - {text: "The behavior stops for the moment", whyWrong: "Reinforcers interrupt behavior too, as when a child gets the candy and quits crying."}
    - {text: "The plan lists it as a penalty", whyWrong: "A label states an intention, and the data may disagree."}
    - {text: "The behavior becomes rarer", correct: true}
  rationale: "Punishment is defined by a decrease in the future frequency of the behavior that it follows."
- id: rbt-d5-q06
  level: apply
  stem: "After scribbling on her desk, a student is required by her plan to clean that desk and three others. Which procedure is this?"
  options:
    - {text: "Positive practice overcorrection", whyWrong: "That would have her repeatedly practice drawing on paper."}
    - {text: "Restitutional overcorrection", correct: true}
    - {text: "Response cost", whyWrong: "She is given extra work and forfeits no reinforcer."}
    - {text: "Contingent observation", whyWrong: "That would have her sit aside and watch the class."}
  rationale: "She repairs the damage and then leaves the setting better than it was."
- id: rbt-d5-q07
  level: apply
  stem: "A client slams a door. Which consequence is an example of positive practice?"
  options:
    - {text: "Polishing each door handle in the house", whyWrong: "Improving the surroundings is the restitutional form of overcorrection."}
    - {text: "Getting praise for the next quiet closing", whyWrong: "That is reinforcement of an alternative behavior."}
    - {text: "Closing the door gently five times in a row", correct: true}
    - {text: "Doing ten jumping jacks beside the door", whyWrong: "Effort unrelated to the behavior is contingent exercise."}
  rationale: "Positive practice requires repeating the correct form of the behavior after the problem occurs."
- id: rbt-d5-q08
  level: apply
  vignette: "Soren’s plan lists a two-minute time-out for hitting and redirection to a task for any other disruption. Today, for the first time, he spits on the table. His grandmother says that he deserves a time-out."
  stem: "What should the technician do before reporting the new behavior?"
  options:
    - {text: "Redirect him to an activity", correct: true}
    - {text: "Run the two-minute time-out", whyWrong: "Time-out was approved for hitting and cannot be extended to another behavior."}
    - {text: "Run a shorter, milder time-out", whyWrong: "A reduced dose is still an unapproved punishment procedure."}
    - {text: "Put away his favorite toy", whyWrong: "Taking a toy is negative punishment that appears nowhere in his plan."}
  rationale: "Punishment is used only for the behavior that the plan names. Spitting falls under other disruption, which gets redirection."
- id: rbt-d5-q09
  level: analyze
  vignette: "Nalani enjoys talking with adults. During each of her time-outs, the technician sits next to her and gently discusses better choices. The behavior that leads to time-out has not decreased."
  stem: "What is the most likely reason?"
  options:
    - {text: "The time-out is too short to have an effect", whyWrong: "A longer one would just give Nalani more conversation."}
    - {text: "The discussion is too gentle to be a deterrent", whyWrong: "A sterner talk would still be one-to-one adult attention."}
    - {text: "The activity that she leaves is too reinforcing", whyWrong: "A rich activity makes time-out more effective, not less."}
    - {text: "She gets a reinforcer in the time-out", correct: true}
  rationale: "Time-out means time away from reinforcement. A private chat gives her one of her reinforcers."
- id: rbt-d5-q10
  level: apply
  vignette: "Gideon’s plan sets a fine of one token for each instance of throwing, and no other fines. He throws a marker once, loses a token, and then complains loudly that it is unfair."
  stem: "What should the technician do next?"
  options:
    - {text: "Go on with the activity", correct: true}
    - {text: "Remove a second token", whyWrong: "Complaining is not a behavior that his plan fines."}
    - {text: "Return the token if he apologizes", whyWrong: "A refund undoes the cost and teaches him to bargain."}
    - {text: "Talk it over until he agrees", whyWrong: "A debate gives the complaint attention and delays the task."}
  rationale: "Response cost is delivered exactly as written and neutrally. Moving on gives him new chances to earn."
- id: rbt-d5-q11
  level: analyze
  stem: "A time-out ends once 2 minutes have passed and the client has been quiet for the last 15 seconds. It starts at 3:00:00. He yells from 3:01:40 until 3:02:20, then stays quiet. When does it end?"
  options:
    - {text: "3:02:00", whyWrong: "He is yelling at that moment, so release could reinforce it."}
    - {text: "3:02:35", correct: true}
    - {text: "3:02:20", whyWrong: "The yelling has just stopped, and no quiet seconds have built up."}
    - {text: "3:04:20", whyWrong: "The rule asks for 15 quiet seconds, not a fresh 2 minutes."}
  rationale: "Both conditions are first met 15 seconds after the yelling stops."
- id: rbt-d5-q12
  level: apply
  stem: "In which situation is a planned time-out most likely to reduce a client’s pushing?"
  options:
    - {text: "He pushes during a chore that he avoids", whyWrong: "Leaving the chore would reward the pushing."}
    - {text: "He pushes when the gym gets too noisy", whyWrong: "A quiet spot would be a relief from the noise."}
    - {text: "He pushes during a game that he loves", correct: true}
    - {text: "He pushes while waiting with nothing to do", whyWrong: "With no reinforcement going on, there is nothing to lose."}
  rationale: "Time-out depends on a contrast: the setting that the person leaves must be reinforcing."
- id: rbt-d5-q13
  level: analyze
  figure: {type: table, title: "Tokens and swearing", alt: "By hour: at 9, 4 tokens left and 2 swears; at 10, 1 token left and 3 swears; at 11, 0 left and 9 swears; at 12, 0 left and 12 swears.", columns: ["Hour", "Swears", "Tokens left"], rows: [["9:00", "2", "4"], ["10:00", "3", "1"], ["11:00", "9", "0"], ["12:00", "12", "0"]]}
  stem: "A client starts each day with six tokens and loses one per swear. Most days look like this one. What should the technician point out to the supervisor?"
  options:
    - {text: "He becomes satiated with tokens", whyWrong: "Satiation comes from having many, and his board is empty."}
    - {text: "The fine is too small to be noticed", whyWrong: "Swearing is low while tokens remain, and a bigger fine would empty the board sooner."}
    - {text: "The fines are reinforcing swearing", whyWrong: "Swearing is highest in the hours when fines can no longer be collected."}
    - {text: "He runs out of anything to lose", correct: true}
  rationale: "Swearing jumps once the balance reaches zero, when the response cost can no longer be applied."
- id: rbt-d5-q14
  level: recall
  stem: "What should run alongside a punishment procedure in a behavior plan?"
  options:
    - {text: "A gradual increase in the punisher’s intensity", whyWrong: "Creeping upward lets the person get used to each level and teaches nothing new."}
    - {text: "Reinforcement of an alternative behavior", correct: true}
    - {text: "A calm discussion of the behavior after each use", whyWrong: "A talk adds attention that can reinforce the very behavior being punished."}
    - {text: "Several warnings before each use of the punisher", whyWrong: "Repeated warnings make the consequence late and inconsistent."}
  rationale: "Punishment does not teach what to do, so the plan must also strengthen an appropriate response."
- id: rbt-d5-q15
  level: apply
  stem: "A teenager loses the use of the car for a weekend each time she misses curfew. She now misses curfew less often. Which process is this?"
  options:
    - {text: "Negative reinforcement", whyWrong: "Something is removed, but the behavior that it follows went down."}
    - {text: "Positive punishment", whyWrong: "That would add something, such as extra chores."}
    - {text: "Negative punishment", correct: true}
    - {text: "Positive reinforcement", whyWrong: "She is not given anything new for arriving on time."}
  rationale: "A reinforcer is removed after the behavior, and the behavior decreases."
- id: rbt-d5-q16
  level: apply
  vignette: "Philippa’s plan says to remove a star when she grabs from a peer. To avoid interrupting play, her technician keeps a private tally and takes the right number of stars at the end of the afternoon."
  stem: "Which feature of effective implementation is missing?"
  options:
    - {text: "Immediacy", correct: true}
    - {text: "Consistency", whyWrong: "Each grab is tallied and does cost a star in the end."}
    - {text: "Neutral tone", whyWrong: "Nothing suggests that the technician is scolding or emotional."}
    - {text: "Correct amount", whyWrong: "The number of stars removed matches the number of grabs."}
  rationale: "A consequence affects whatever comes just before it. Hours later, the loss is no longer connected to grabbing."
- id: rbt-d5-q17
  level: analyze
  stem: "Which consequence for rough play is a time-out, as opposed to response cost?"
  options:
    - {text: "One sticker is peeled off the chart", whyWrong: "A sticker is a countable reinforcer that is forfeited, so this is a fine."}
    - {text: "A dollar is taken out of the allowance jar", whyWrong: "The money is gone for good, not unavailable for a period."}
    - {text: "The video is paused for thirty seconds", correct: true}
    - {text: "Five banked minutes of gaming are deducted", whyWrong: "It mentions time, but it subtracts a set amount from what was earned."}
  rationale: "Time-out suspends access to ongoing reinforcement for a period. Response cost subtracts a quantity."
- id: rbt-d5-q18
  level: apply
  vignette: "Amadou has just finished a one-minute time-out for knocking over a peer’s blocks. He walks back to the rug and begins building beside the peer."
  stem: "What should the technician do now?"
  options:
    - {text: "Review what he did wrong earlier", whyWrong: "Going back over it gives the problem behavior attention and sours his return."}
    - {text: "Praise the way he is playing", correct: true}
    - {text: "Hold off on attention for a while", whyWrong: "That stretches the time-out beyond its planned minute."}
    - {text: "Give him a treat for sitting out", whyWrong: "A treat tied to time-out could make getting sent there worthwhile."}
  rationale: "Once time-out ends, reinforcing appropriate behavior keeps time-in rich and shows him what to do."
- id: rbt-d5-q19
  level: recall
  stem: "A client’s written plan includes response cost, and consent is in place. What else does the ethics code require before an RBT uses it?"
  options:
    - {text: "A second trained staff member is in the room", whyWrong: "The code sets no rule about witnesses for a planned procedure."}
    - {text: "She has tried reinforcement first in that session", whyWrong: "The supervisor weighs gentler methods when designing the plan, and the RBT then runs it consistently."}
    - {text: "The guardian has been notified on that day", whyWrong: "Consent covers the procedure as planned and is not renewed for each session."}
    - {text: "Her supervisor has verified her skill at it", correct: true}
  rationale: "An RBT uses punishment only when it is in the written plan and the supervisor has confirmed that she can run it."
