- id: bcba-h4-q01
  level: analyze
  vignette: "School staff stopped giving Ignatius snacks when he whined, beginning on day 6. His family changed nothing and still gives him snacks for whining. Both settings kept data."
  figure: {type: line, alt: "At school, whining is about 8 a day for five days and then falls to 1 by day 11. At home, it is about 5 a day for five days and then rises to 11 by day 11.", xLabel: "Days", yLabel: "Whining episodes", yMax: 12, panels: [{title: "School", phases: [{label: "Baseline", values: [8, 7, 8, 9, 8]}, {label: "Extinction", values: [8, 6, 4, 2, 1, 1]}]}, {title: "Home", phases: [{label: "No change", values: [5, 4, 5, 5, 5, 6, 8, 9, 10, 11, 11]}]}]}
  stem: "What do the home data illustrate?"
  options:
    - {text: "Extinction burst", whyWrong: "A burst occurs where reinforcement is withheld, and whining still works at home."}
    - {text: "Stimulus generalization", whyWrong: "Generalization of the treatment effect would have lowered whining at home."}
    - {text: "Behavioral contrast", correct: true}
    - {text: "Resurgence", whyWrong: "No alternative response at home has stopped being reinforced."}
  rationale: "Behavior fell where the contingency changed and rose above its baseline where the contingency stayed the same."
- id: bcba-h4-q02
  level: apply
  stem: "Parents are about to stop returning a tablet when their daughter shrieks. Which addition is most likely to make a burst smaller?"
  options:
    - {text: "Keeping the tablet from her for a day beforehand", whyWrong: "Deprivation would raise the tablet’s value and intensify shrieking."}
    - {text: "Giving in to every third shriek for the first week", whyWrong: "Intermittent reinforcement would teach her to keep shrieking."}
    - {text: "Handing it over whenever she points to it quietly", correct: true}
    - {text: "Explaining the new rule each time that she shrieks", whyWrong: "This adds attention after shrieks and gives her no way to get the tablet."}
  rationale: "Bursts are less likely when another response produces the same reinforcer."
- id: bcba-h4-q03
  level: analyze
  vignette: "Severin strikes his head several times an hour, and caregivers respond with attention. One unusually forceful blow could detach his retina. Protective measures are in place, but they cannot stop every blow."
  stem: "Which starting procedure carries the least risk of a dangerous side effect?"
  options:
    - {text: "Extinction, with caregivers coached on bursts", whyWrong: "Coaching prepares the adults but does nothing to make a harder blow safe."}
    - {text: "Attention on a dense fixed-time schedule", correct: true}
    - {text: "Attention on a resetting one-hour DRO", whyWrong: "So lean a schedule leaves him deprived of attention and likely to escalate."}
    - {text: "Extinction for mild blows, comfort for hard ones", whyWrong: "This would selectively reinforce the most dangerous responses."}
  rationale: "When even a brief burst could cause permanent harm, the plan should remove the motivation and protect him, and should not depend on extinction."
- id: bcba-h4-q04
  level: apply
  vignette: "A shipping company begins paying a bonus for each order packed above a daily quota. Packers work without pausing, and orders per shift rise by 30%. Complaints about wrong and broken items triple."
  stem: "Which process best accounts for this side effect?"
  options:
    - {text: "Positive reinforcement", correct: true}
    - {text: "Ratio strain", whyWrong: "A requirement that is too high produces pausing and less work, and these packers are doing more."}
    - {text: "Behavioral contrast", whyWrong: "Contrast appears in a second setting where nothing changed, and this is the setting with the bonus."}
    - {text: "Generalized suppression", whyWrong: "That is the spread of punishment to acceptable behavior, and nothing here is punished."}
  rationale: "Reinforcement strengthens whatever meets the criterion, and hasty packing meets this one best. Counting just the orders that pass a quality check would remove that payoff."
- id: bcba-h4-q05
  level: apply
  vignette: "Apolline’s father works late and sees her mainly at dinner, where he carries out the time-outs in her plan, calmly and as written. Her hitting has decreased. She has also started leaving the room whenever he comes in."
  stem: "Which change best addresses the new behavior?"
  options:
    - {text: "Have him give a gentle warning before each time-out", whyWrong: "A warning is one more signal of a penalty, and he would still predict little else."}
    - {text: "Have her parents take turns at giving the time-outs", whyWrong: "He would give fewer penalties, but his arrival would still bring her nothing good."}
    - {text: "Have him hug her and talk it over after each time-out", whyWrong: "His affection would then depend on her hitting first, which could strengthen the hitting."}
    - {text: "Have him hand out her rewards as well as her time-outs", correct: true}
  rationale: "A person who is paired mostly with punishment becomes someone to avoid. The safeguard is for that same person to deliver plenty of reinforcement."
- id: bcba-h4-q06
  level: analyze
  vignette: "An aide was authorized to use a sharp reprimand when a student climbs on furniture. Each reprimand stops the climbing for a few minutes, though its daily rate is unchanged. A month later she is reprimanding three times as often, for many minor behaviors."
  stem: "Which process best explains the change in the aide’s behavior?"
  options:
    - {text: "Positive punishment", whyWrong: "That was the intended effect on the student; the aide’s own behavior has increased."}
    - {text: "Behavioral contrast", whyWrong: "No change in consequences for her in a second setting is described."}
    - {text: "Negative reinforcement", correct: true}
    - {text: "Extinction burst", whyWrong: "Her reprimands are still producing their usual immediate result."}
  rationale: "Each reprimand briefly removes behavior that the aide finds aversive. That relief is why punishment tends to be overused and why its use should be monitored."
- id: bcba-h4-q07
  level: analyze
  vignette: "When given chores, Cillian usually groans, then swears if the chore is not withdrawn, and occasionally kicks if swearing fails. All three have gotten him out of chores. A draft plan puts swearing on extinction and does not mention the others."
  stem: "Which outcome most needs to be planned for?"
  options:
    - {text: "Kicking will become more frequent", correct: true}
    - {text: "Groaning will drop out along with swearing", whyWrong: "Groaning can still produce escape, and less of it would pose no risk."}
    - {text: "Escape will lose its value as a reinforcer", whyWrong: "Extinction changes what a response produces and leaves chores just as aversive."}
    - {text: "Swearing will come under a sensory function", whyWrong: "Nothing in the case points to automatic reinforcement."}
  rationale: "The responses form a hierarchy with one function. When a milder member stops working, the next and more severe member is likely to rise."
- id: bcba-h4-q08
  level: apply
  stem: "After fines for blurting out answers begin, a student stops blurting and also stops raising her hand and speaking in groups. Which addition best addresses this side effect?"
  options:
    - {text: "Differential reinforcement of other behavior", whyWrong: "A reward for periods with no blurting would be earned by total silence too."}
    - {text: "Differential reinforcement of alternative behavior", correct: true}
    - {text: "Differential reinforcement of diminishing rates", whyWrong: "Paying for ever fewer call-outs pushes further in the direction of saying nothing."}
    - {text: "Noncontingent reinforcement", whyWrong: "Free reinforcers may make class pleasanter, but they do not strengthen hand raising."}
  rationale: "Punishment has suppressed similar, appropriate behavior. Reinforcing those responses restores them and sharpens the discrimination."
- id: bcba-h4-q09
  level: analyze
  vignette: "On the first night of a bedtime plan, Marit’s calling out lasted longer than ever, and after 40 minutes she began throwing toys. Her parents, who had expected quick improvement, then let her into their bed. The next night she threw toys within five minutes."
  stem: "Which omission from the planning most likely led to this result?"
  options:
    - {text: "Preparing the parents for behavioral contrast", whyWrong: "Contrast would be a rise in another setting, such as naps at day care, where nothing had changed."}
    - {text: "Preparing the parents for reinforcer satiation", whyWrong: "Satiation would make their attention less valuable, and Marit worked harder than ever for it."}
    - {text: "Preparing the parents for spontaneous recovery", whyWrong: "That is a return after the behavior has declined, and this was the first night."}
    - {text: "Preparing the parents for an extinction burst", correct: true}
  rationale: "Longer calling and a new response on the first night are typical as extinction begins. Parents who do not expect a burst tend to give in, which reinforces its worst form."
- id: bcba-h4-q10
  level: apply
  stem: "A day program is about to stop reinforcing a client’s repeated demands for soda, which also occur at his residence. Which step best guards against behavioral contrast?"
  options:
    - {text: "Reaching zero at the program before involving the residence", whyWrong: "That leaves one setting still paying off, which is the condition that produces contrast."}
    - {text: "Starting the same plan in both places", correct: true}
    - {text: "Rotating several staff through the plan at the program", whyWrong: "This helps the effect spread across program staff and leaves the residence unchanged."}
    - {text: "Making the two settings easier to tell apart", whyWrong: "Clearer cues would help him direct his demands to the residence."}
  rationale: "Contrast appears in a setting where the old contingency remains. Consistent consequences across settings remove that condition."
- id: bcba-h4-q11
  level: analyze
  vignette: "To shorten Oisín’s episodes of lying on the floor, staff give him a favorite toy as soon as he stands up. He cannot get that toy in any other way. Episodes are now much shorter but occur four times as often."
  stem: "Which change would correct this?"
  options:
    - {text: "Provide the toy just for standing within five seconds", whyWrong: "He would still need to drop first, and could cycle even faster."}
    - {text: "Provide a different toy each time that he stands", whyWrong: "Variety would make dropping and standing more rewarding."}
    - {text: "Provide the toy for a longer time after he stands", whyWrong: "A larger payoff would strengthen the whole sequence."}
    - {text: "Provide the toy for stretches of staying upright", correct: true}
  rationale: "Reinforcing the end of a problem behavior made starting it the only route to the toy. The reinforcer should be available without the drop."
- id: bcba-h4-q12
  level: apply
  stem: "A boy’s shouting for the remote now brings a scolding from his father, and it declines. Which later observation shows covariation within a response class?"
  options:
    - {text: "He shouts for the remote more often at his aunt’s", whyWrong: "The same response rising in an unchanged setting is behavioral contrast."}
    - {text: "He scolds his sister in the tone that his father uses", whyWrong: "That is imitation of the punishing agent, and it does not get him the remote."}
    - {text: "He snatches the remote more often than he used to", correct: true}
    - {text: "He leaves the room more often when his father enters", whyWrong: "That is avoidance of the punishing agent, which has a different function from shouting."}
  rationale: "Snatching and shouting produce the same reinforcer. Suppressing one member of a response class can raise another."
- id: bcba-h4-q13
  level: apply
  stem: "Four clients’ tantrums will be placed on extinction. Whose caregivers most need to be prepared for a slow decline?"
  options:
    - {text: "Those who have given in unpredictably for years", correct: true}
    - {text: "Those who have given in every time for a month", whyWrong: "After continuous reinforcement the change is easy to detect, and responding tends to fall sooner."}
    - {text: "Those who first gave in about a week ago", whyWrong: "A short history generally builds little persistence."}
    - {text: "Those who also plan to reinforce a simple request", whyWrong: "Reinforcing an alternative usually speeds the decline."}
  rationale: "A long history of intermittent reinforcement makes behavior more resistant to extinction."
- id: bcba-h4-q14
  level: apply
  vignette: "Vashti earns a chocolate for each correct response, about 60 a day, and is learning quickly. Her father reports that she no longer eats dinner. She also works well for music and spinning tops."
  stem: "Which change best removes the side effect while protecting her learning?"
  options:
    - {text: "Provide the leisure items on a timer throughout each session", whyWrong: "Time-based delivery would leave correct responses with no consequence."}
    - {text: "Follow a correct response with brief music or a spinning top", correct: true}
    - {text: "Give one chocolate for every 30 correct responses from now on", whyWrong: "So abrupt a jump in the requirement invites ratio strain."}
    - {text: "Give a long turn with the leisure items after each day’s good work", whyWrong: "One delayed reinforcer is unlikely to strengthen skills that are still being acquired."}
  rationale: "Heavy use of food can affect appetite and health. Other effective reinforcers keep the gains without that cost."
- id: bcba-h4-q15
  level: analyze
  vignette: "A resident takes food from housemates’ shelves between meals, when no other snacks are available. One staff member fines him for it. Taking food has dropped to zero during her shifts and continues at its old rate whenever she is out of the building."
  stem: "What does this pattern show about the fines?"
  options:
    - {text: "They have produced behavioral contrast", whyWrong: "Taking food would have risen above its old rate when she was away."}
    - {text: "Their effect is undone by spontaneous recovery", whyWrong: "That follows extinction and time away, and taking food has always produced food."}
    - {text: "They have produced generalized suppression", whyWrong: "That would be a drop in acceptable behavior too, such as eating at meals."}
    - {text: "Their effect is under stimulus control", correct: true}
  rationale: "Suppression occurs just in the presence of the person who punishes. An acceptable way to get snacks would work whether or not anyone was watching."
- id: bcba-h4-q16
  level: analyze
  stem: "A teacher has ignored a student’s wisecracks perfectly for six weeks, while classmates go on laughing. Wisecracks have risen slowly throughout. She calls it an extinction burst. What is the better interpretation?"
  options:
    - {text: "The behavior is still being reinforced", correct: true}
    - {text: "The behavior is recovering spontaneously", whyWrong: "Recovery follows a decline, and there has been none."}
    - {text: "The burst is being prolonged by her errors", whyWrong: "She has ignored the behavior without exception."}
    - {text: "The rise is an emotional effect of ignoring", whyWrong: "Emotional effects are early and brief, and would not build for six weeks."}
  rationale: "A burst is temporary. A steady rise over weeks, with peer laughter still following, means that extinction was never in effect."
