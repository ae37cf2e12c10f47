- id: bcba-g14-q01
  level: apply
  stem: "A clinic announces that any technician who finishes all session notes on time this month may leave early on the last Friday. Which arrangement is this?"
  options:
    - {text: "Interdependent group contingency", whyWrong: "No one would leave early unless the staff as a whole met a criterion."}
    - {text: "Dependent group contingency", whyWrong: "One technician’s notes would decide the outcome for everyone."}
    - {text: "Good Behavior Game", whyWrong: "There are no teams and no marks for rule violations."}
    - {text: "Independent group contingency", correct: true}
  rationale: "The same criterion is offered to everyone, and each person’s outcome depends on that person’s behavior alone."
- id: bcba-g14-q02
  level: analyze
  vignette: "Each morning a camp counselor secretly draws one camper’s name. If that camper’s bunk passes inspection, the whole cabin gets extra swim time. No one knows whose name was drawn, so all eight campers tidy up."
  stem: "Which arrangement is the counselor using?"
  options:
    - {text: "Interdependent group contingency", whyWrong: "All of the campers tidy, but seven of the bunks have no bearing on the outcome."}
    - {text: "Dependent group contingency", correct: true}
    - {text: "Independent group contingency", whyWrong: "A camper with a tidy bunk can still miss the swim because of someone else."}
    - {text: "Noncontingent reinforcement", whyWrong: "The name is random, but the swim still depends on a bunk passing."}
  rationale: "One member’s performance determines the consequence for the group. Keeping that member anonymous does not change the type."
- id: bcba-g14-q03
  level: apply
  vignette: "In the Good Behavior Game, Thelonious announces that he will make his team lose, then calls out repeatedly and grins as teammates protest. He follows the same rules easily in other classes. The other students’ behavior has improved greatly."
  stem: "What is the best adjustment?"
  options:
    - {text: "Make him a team of one for now", correct: true}
    - {text: "Raise the mark limit for his team", whyWrong: "He can exceed any limit on purpose, and would still get the protests."}
    - {text: "Ask his teammates to remind him of the rules", whyWrong: "Peer reactions appear to be the reinforcer, and this would supply more."}
    - {text: "Let his score decide the prize for the class", whyWrong: "He would gain a larger audience and more power to upset it."}
  rationale: "Deliberate sabotage is handled by separating that student’s outcome from the group’s. Teammates stop losing and have no reason to react."
- id: bcba-g14-q04
  level: analyze
  vignette: "A study group earns a privilege whenever its mean quiz score is at least 80. It has earned the privilege for six weeks running, with scores like those shown. The analyst has confirmed that every member can do the work."
  figure: {type: bar, alt: "Quiz scores of five members: Aiko 100, Bram 98, Cyrus 97, Dov 55, Esi 55.", xLabel: "Member", yLabel: "Quiz score", yMax: 100, bars: [{label: "Aiko", value: 100}, {label: "Bram", value: 98}, {label: "Cyrus", value: 97}, {label: "Dov", value: 55}, {label: "Esi", value: 55}]}
  stem: "Which revision most directly addresses the weakness in these data?"
  options:
    - {text: "Base the criterion on a group total of 400 points", whyWrong: "A total of 400 is the same as a mean of 80, and three members would still carry it."}
    - {text: "Base the criterion on the group’s median score", whyWrong: "The median is 97, so the two low scores would matter even less."}
    - {text: "Require a personal minimum to share in the privilege", correct: true}
    - {text: "Offer a more valuable privilege for the same mean", whyWrong: "Dov and Esi would receive the better privilege for the same performance."}
  rationale: "The mean of 81 hides two members who earn the consequence without improving. Their own scores need to matter."
- id: bcba-g14-q05
  level: apply
  stem: "A warehouse manager wants experienced packers to start coaching new ones. Which bonus plan is most likely to produce that?"
  options:
    - {text: "Each packer earns it by reaching 97% accuracy", whyWrong: "A veteran’s bonus would be unaffected by how the new packers do."}
    - {text: "The most accurate packer on the shift earns it", whyWrong: "Competition makes helping a coworker costly."}
    - {text: "Everyone earns it if the senior packer reaches 97%", whyWrong: "Only one veteran’s work would count, so new packers’ errors would not matter."}
    - {text: "Everyone earns it if the whole shift’s accuracy reaches 97%", correct: true}
  rationale: "Under an interdependent contingency, improving a teammate’s performance improves one’s own chance of reinforcement."
- id: bcba-g14-q06
  level: analyze
  vignette: "A teacher proposes giving the class a party if Wilhelmina scores 80% on Friday’s fractions test. Wilhelmina works hard, has never scored above 35%, and has few friends. The teacher hopes that the plan will raise her standing."
  stem: "What is the analyst’s main concern?"
  options:
    - {text: "A dependent contingency is being applied to a skill deficit", correct: true}
    - {text: "A dependent contingency is being applied to a performance deficit", whyWrong: "She works hard and has never come close, so motivation is not what limits her score."}
    - {text: "An interdependent contingency is being applied to a skill deficit", whyWrong: "That type counts the whole group’s performance, and here one student’s score decides."}
    - {text: "An independent contingency is being applied to a performance deficit", whyWrong: "Classmates would each earn their own reward, and she would have to have shown the skill before."}
  rationale: "When one student earns for all, the criterion must be one that she can meet. She lacks the skill, so public failure and her classmates’ blame are likely."
- id: bcba-g14-q07
  level: apply
  vignette: "Teams win afternoon free time by staying under six marks for the whole school day. Behavior is good until a team gets its sixth mark, often by midmorning, with the marks spread evenly among its members. That team is then more disruptive than in baseline."
  stem: "Which change best addresses this pattern?"
  options:
    - {text: "Turn the free time into a mystery motivator", whyWrong: "A surprise prize gives no reason to behave once it has been lost."}
    - {text: "Count the marks toward a separate prize in each period", correct: true}
    - {text: "Put whoever gets the sixth mark on a team of one", whyWrong: "That is the remedy for a saboteur, and no one member is spoiling the game."}
    - {text: "Let one secretly drawn team decide for the class", whyWrong: "A team past its limit could still do nothing to change the outcome."}
  rationale: "Once the limit is passed, no contingency remains in force. Shorter periods keep reinforcement available throughout the day."
- id: bcba-g14-q08
  level: analyze
  stem: "A crew shares a bonus for each month in which no member reports an injury. Reports fall to zero, yet observed safe practices are unchanged and first-aid supplies go as fast as ever. What has happened?"
  options:
    - {text: "An interdependent contingency has extinguished reporting", whyWrong: "Whatever a report used to produce is still available; what is new is that a report costs the bonus."}
    - {text: "A dependent contingency has penalized reporting", whyWrong: "That type rests on a selected member or subgroup, and here every member’s record counts."}
    - {text: "An interdependent contingency has penalized reporting", correct: true}
    - {text: "A dependent contingency has extinguished reporting", whyWrong: "No member is singled out, and no reinforcer for reporting has been discontinued."}
  rationale: "The whole crew must meet the criterion, and any report forfeits the bonus. Group consequences should be tied to the safe behavior that is actually wanted."
- id: bcba-g14-q09
  level: apply
  stem: "Residents of a group home get a movie night when every one of them has finished his or her own assigned chore. Which arrangement is this?"
  options:
    - {text: "Independent group contingency", whyWrong: "Chores are done individually, but no one earns the movie alone."}
    - {text: "Dependent group contingency", whyWrong: "No selected resident or subgroup is singled out; everyone’s chore counts."}
    - {text: "Interdependent group contingency", correct: true}
    - {text: "Level system", whyWrong: "Residents do not move through tiers with different privileges."}
  rationale: "All members must meet the criterion before any of them receives the shared consequence."
