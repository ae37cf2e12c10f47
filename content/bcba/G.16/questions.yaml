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
  stem: "Four skills were taught to an adult with tokens, which are about to end. Which skill is most likely to continue with no further programming?"
  options:
    - {text: "Reciting her address in case she gets lost", whyWrong: "Occasions are so rare that the response will seldom be practiced or reinforced."}
    - {text: "Flossing her teeth before going to bed", whyWrong: "The benefit is small on any one night and appears only over months."}
    - {text: "Starting her favorite shows with the remote", correct: true}
    - {text: "Logging her chores on a sheet that is filed away", whyWrong: "Once tokens end, the log produces nothing for her."}
  rationale: "Behavior maintains when it produces frequent, immediate natural reinforcers. Using the remote produces the show every time."
- id: bcba-g16-q04
  level: analyze
  vignette: "Ulises learned to leave the building when the smoke alarm sounds. He scored 100% at one week and one month, and 50% at six months with the same alarm and building. The alarm never sounded between probes."
  stem: "Which plan best fits this pattern?"
  options:
    - {text: "Retrain briefly and schedule regular drills", correct: true}
    - {text: "Retrain with several different alarm sounds", whyWrong: "Performance fell with the original alarm, so this is not a failure to generalize."}
    - {text: "Rewrite the task analysis with smaller steps", whyWrong: "He mastered the present steps and kept them for a month."}
    - {text: "Probe again at twelve months to confirm the loss", whyWrong: "That leaves a safety skill at half strength for six more months."}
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
    - {text: "Bring the trainer back to praise replies for another month", whyWrong: "Replies would recover and then fade again when the praise ended."}
    - {text: "Program a wider variety of replies into the device", whyWrong: "More choices would not reach a listener any sooner, and might take longer."}
    - {text: "Raise the accuracy criterion for the reply", whyWrong: "His replies are already accurate."}
    - {text: "Make the reply fast enough for coworkers to hear it", correct: true}
  rationale: "The natural reinforcer is a coworker’s response, and his latency is too long to contact it. Skills must be taught to the level that the natural contingency requires."
- id: bcba-g16-q09
  level: apply
  stem: "An analyst wants to know whether a teenager’s laundry skills have maintained a month after teaching ended. How should the check be run?"
  options:
    - {text: "Review the steps with him and then watch", whyWrong: "A review is a booster, so the score would reflect that day’s teaching."}
    - {text: "Watch an ordinary wash day without helping", correct: true}
    - {text: "Watch him use an unfamiliar laundromat", whyWrong: "A failure there could reflect poor generalization and not the passage of time."}
    - {text: "Offer his old tokens for each correct step", whyWrong: "This reinstates the intervention whose absence is being tested."}
  rationale: "A maintenance probe samples the taught skill under everyday conditions, without the prompts or reinforcers used in teaching."
