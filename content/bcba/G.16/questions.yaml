- id: bcba-g16-q01
  level: apply
  vignette: "Benedikta assembled kits steadily when every second kit, and then every third, earned a token. Her coach then moved to every fifteenth. She now pauses for minutes at a time and complains, though she still spends her tokens eagerly."
  stem: "What should the analyst recommend?"
  options:
    - {text: "Stay at fifteen kits and refresh the backup menu", whyWrong: "She spends tokens eagerly, so the backups have not lost value."}
    - {text: "Vary the requirement around an average of fifteen kits", whyWrong: "Variability can reduce pausing, but this is still five times her last successful requirement."}
    - {text: "Build up slowly from the earlier ratio of three", correct: true}
    - {text: "Stay at fifteen kits and prompt her during pauses", whyWrong: "Prompts would prop up responding that the schedule cannot yet support."}
  rationale: "Pausing and complaints after an abrupt increase indicate ratio strain. Recover at the last successful value and thin in smaller steps."
- id: bcba-g16-q02
  level: analyze
  vignette: "After communication training, Rafferty asks for his mother’s attention about 40 times an hour and no longer hits. She needs 15-minute stretches to work. When she tried saying “Wait” and coming later, his requests faded at delays over a minute and hitting returned."
  stem: "Which thinning method is most likely to keep the request strong?"
  options:
    - {text: "Slowly extend signaled periods of unavailability", correct: true}
    - {text: "Honor every tenth request, with no signal", whyWrong: "A ratio schedule pays for asking faster, and would raise an already high rate."}
    - {text: "Honor the first request after each 15 minutes, with no signal", whyWrong: "This abrupt, unsignaled change would put most requests on extinction."}
    - {text: "Say “Wait” and come 15 minutes later with extra attention", whyWrong: "The request already broke down at much shorter delays."}
  rationale: "A multiple schedule keeps reinforcement immediate whenever it is signaled, while teaching the child not to ask at other times."
- id: bcba-g16-q03
  level: apply
  stem: "A trainer gives a woman tokens for making practice sandwiches, which are then put away. Which change brings in a natural reinforcer?"
  options:
    - {text: "Replacing the tokens with the trainer’s sincere praise", whyWrong: "Praise that a trainer supplies for teaching is still contrived, and it leaves when the trainer does."}
    - {text: "Replacing the tokens with bites of a favorite fruit", whyWrong: "Fruit is an unconditioned reinforcer, but it is no ordinary result of making a sandwich."}
    - {text: "Having her make the sandwiches that she takes for lunch", correct: true}
    - {text: "Giving the tokens at unpredictable times", whyWrong: "This changes the schedule and leaves the reinforcer contrived."}
  rationale: "A natural reinforcer is what the behavior produces in everyday life. For making a sandwich, that is having it to eat."
- id: bcba-g16-q04
  level: analyze
  vignette: "Ulises learned to leave the building when the smoke alarm sounds. He scored 100% at one week and one month, and 50% at six months with the same alarm and building. The alarm never sounded between probes."
  stem: "Which account and remedy fit this pattern?"
  options:
    - {text: "Too few occasions; stage the alarm periodically", correct: true}
    - {text: "Extinction; reinforce each exit more richly", whyWrong: "Extinction needs responses that go unreinforced, and he had no occasion to respond."}
    - {text: "Narrow stimulus control; practice with varied alarms", whyWrong: "Performance fell with the original alarm, so this is not a failure to generalize."}
    - {text: "Ratio strain; retrain and thin more gradually", whyWrong: "No response requirement was raised, and he was perfect a month after teaching ended."}
  rationale: "A skill with almost no natural opportunities weakens from lack of practice. It needs a booster now and planned practice afterward."
- id: bcba-g16-q05
  level: apply
  vignette: "Xiomara used to throw materials to escape schoolwork. She now asks for a break as soon as any work appears, and every request is honored. Throwing has been at zero for three weeks, and she completes almost nothing."
  stem: "What is the best next step?"
  options:
    - {text: "Require the full worksheet before a break from now on", whyWrong: "Going from no work to all of it is likely to bring throwing back."}
    - {text: "Require one problem before a break, then gradually more", correct: true}
    - {text: "Require a longer, more polite sentence for each break", whyWrong: "A more elaborate request would still produce breaks with no work done."}
    - {text: "Add breaks on a timer to the ones that she requests", whyWrong: "More free escape does nothing to increase work."}
  rationale: "For escape-maintained behavior, a chained schedule thins reinforcement by slowly raising the work that comes before a request is honored."
- id: bcba-g16-q06
  level: analyze
  vignette: "A kitchen crew’s handwashing rose to 95% with signs, weekly feedback and a raffle. It stayed there when the raffle ended, and again when the signs came down. Three weeks after feedback stopped, it has fallen to 60%."
  stem: "What should the consultant do?"
  options:
    - {text: "Restore the raffle and draw it less often", whyWrong: "Performance held without the raffle, so it is not the missing support."}
    - {text: "Restore the signs and change them weekly", whyWrong: "Removing the signs had no effect on performance."}
    - {text: "Restore the full package and keep it in place", whyWrong: "Feedback alone sustained 95%, so the other two parts would be needless cost."}
    - {text: "Restore feedback and space it out gradually", correct: true}
  rationale: "Withdrawing components one at a time shows which is still needed. Reinstate that one and fade it more slowly."
- id: bcba-g16-q07
  level: apply
  stem: "A learner has mastered hanging up his coat, with praise every time. In his next classroom praise will be occasional. Which schedule should thinning work toward?"
  options:
    - {text: "Praise after his success each Friday", whyWrong: "He could learn that the other four days never pay."}
    - {text: "Praise plus a sticker after each success", whyWrong: "A richer continuous schedule would make the coming drop more noticeable."}
    - {text: "Praise after an unpredictable number of successes", correct: true}
    - {text: "Praise at random times unrelated to the coat", whyWrong: "Praise that does not depend on the response will not maintain it."}
  rationale: "A variable, intermittent schedule resembles the next setting and makes unreinforced responses hard to tell from the usual run."
- id: bcba-g16-q08
  level: analyze
  vignette: "Anwar learned to answer coworkers’ greetings with a speech device, and his trainer praised each reply. He is accurate but takes about 15 seconds, by which time the coworker has walked on. Since the trainer left, his replies have dwindled."
  stem: "Which step is most likely to produce lasting replies?"
  options:
    - {text: "Restore the praise and thin it gradually", whyWrong: "However slowly praise was thinned, no natural reinforcer would be there to take over."}
    - {text: "Put varied replies on a lag schedule", whyWrong: "More kinds of reply would not reach a listener any sooner."}
    - {text: "Teach the reply with more coworkers", whyWrong: "He already answers coworkers, and new ones would walk on too."}
    - {text: "Run fluency timings on the reply", correct: true}
  rationale: "The natural reinforcer is a coworker’s response, and his latency is too long to contact it. Skills must be taught to the level that the natural contingency requires."
- id: bcba-g16-q09
  level: apply
  stem: "An analyst hopes to maintain a teenager’s new skill by means of a behavior trap. Which plan uses one?"
  options:
    - {text: "Keeping his game console locked until his laundry is done", whyWrong: "This is a contrived contingency that lasts just as long as someone enforces it."}
    - {text: "Teaching one card game that gets him into a lively lunch club", correct: true}
    - {text: "Concealing which of his classes will count toward a reward", whyWrong: "That is an indiscriminable contingency, which still relies on a programmed reward."}
    - {text: "Drilling his bus route until he can hardly get it wrong", whyWrong: "Practice beyond mastery is overlearning and adds no source of reinforcement."}
  rationale: "In a behavior trap, an easy entry response leads into plentiful natural reinforcers that go on to maintain and extend the skill."
