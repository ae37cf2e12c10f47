- id: bcba-a2-q01
  level: apply
  vignette: "Staff say that Lucinda’s screaming is “totally random and has no reason.” Before seeing any records, the analyst replies that something produces it, even if nobody has yet found what."
  stem: "Which assumption does the reply express?"
  options:
    - {text: "Empiricism", whyWrong: "That would be a call to observe and measure, and she has spoken only about causes existing."}
    - {text: "Parsimony", whyWrong: "She is not choosing between a simpler and a more complex account."}
    - {text: "Determinism", correct: true}
    - {text: "Philosophic doubt", whyWrong: "That treats conclusions as provisional, whereas she is asserting that behavior is lawful."}
  rationale: "She assumes that behavior has causes even when they are unknown."
- id: bcba-a2-q02
  level: apply
  vignette: "A student begins falling asleep in first period. One team member suggests an unconscious wish to defy his father. The analyst first checks whether his new bus route has him getting up earlier."
  stem: "Which assumption guides the order in which she considers the explanations?"
  options:
    - {text: "Determinism", whyWrong: "Both explanations assume a cause, so that does not decide which comes first."}
    - {text: "Selectionism", whyWrong: "She is not appealing to consequences that kept one variation over another."}
    - {text: "Parsimony", correct: true}
    - {text: "Replication", whyWrong: "No earlier finding is being repeated."}
  rationale: "She rules out a simple, familiar explanation before one that needs extra assumptions."
- id: bcba-a2-q03
  level: apply
  stem: "Two nurses disagree about whether a resident is wandering more than before. The analyst defines wandering and has it counted for two weeks. Which assumption is she acting on?"
  options:
    - {text: "Empiricism", correct: true}
    - {text: "Experimentation", whyWrong: "She manipulates no variable and only observes."}
    - {text: "Parsimony", whyWrong: "No competing explanations are being weighed."}
    - {text: "Pragmatism", whyWrong: "She is settling a matter of fact and not judging an account by its usefulness."}
  rationale: "She replaces personal impressions with objective observation and measurement."
- id: bcba-a2-q04
  level: apply
  stem: "Two equally simple accounts fit the facts of a client’s missed shifts. The analyst adopts the one that lets her do something that improves attendance. Which assumption does this reflect?"
  options:
    - {text: "Parsimony", whyWrong: "The accounts are equally simple, so simplicity cannot decide."}
    - {text: "Empiricism", whyWrong: "Both accounts already agree with the observations."}
    - {text: "Determinism", whyWrong: "Each account treats the missed shifts as caused."}
    - {text: "Pragmatism", correct: true}
  rationale: "Pragmatism values an explanation for the effective action that it makes possible."
- id: bcba-a2-q05
  level: apply
  stem: "A street vendor tries many different calls. Over a summer, those that draw customers become common and the rest drop out. What does this illustrate?"
  options:
    - {text: "Phylogenic selection", whyWrong: "That works on inherited traits across generations."}
    - {text: "Ontogenic selection", correct: true}
    - {text: "Cultural selection", whyWrong: "The calls would have to spread and persist among a group of vendors."}
    - {text: "Respondent conditioning", whyWrong: "That pairs stimuli, while these calls changed through their results."}
  rationale: "Consequences selected among variations in one person’s behavior within his lifetime."
- id: bcba-a2-q06
  level: apply
  stem: "Which is an example of selection at the cultural level?"
  options:
    - {text: "An immigrant comes to bow in greeting, as people in her new country respond warmly", whyWrong: "The custom is cultural, but what consequences select here is one person’s behavior, which is ontogeny."}
    - {text: "A ward’s checklist routine outlasts the staff who began it, as it prevents infections", correct: true}
    - {text: "People in most societies favor sweet foods, as ancestors who did so survived", whyWrong: "A taste inherited through survival comes from phylogeny."}
    - {text: "Hundreds of commuters come to avoid one road, as each has been stuck in its traffic", whyWrong: "Many people learn the same thing separately, and no practice passes among them."}
  rationale: "A practice is transmitted among people and survives because of its results for the group."
- id: bcba-a2-q07
  level: apply
  vignette: "An analyst has used the same prompting method for ten years and has published on it. When a well-run study reports that another method works better, she rereads her own results and tells her team that she may have been wrong."
  stem: "Which attitude does she show most clearly?"
  options:
    - {text: "Philosophic doubt", correct: true}
    - {text: "Replication", whyWrong: "She would have had to run the study again."}
    - {text: "Determinism", whyWrong: "The lawfulness of behavior is not in question here."}
    - {text: "Parsimony", whyWrong: "Neither method is presented as a simpler explanation."}
  rationale: "She holds even her own established conclusions open to revision by new evidence."
- id: bcba-a2-q08
  level: analyze
  vignette: "A father says, “If you people believe that behavior is determined, then my son’s future is fixed and therapy is pointless.”"
  stem: "Which reply represents determinism accurately?"
  options:
    - {text: "“It means that we go by what we measure about him and not by opinion.”", whyWrong: "Relying on objective observation is empiricism."}
    - {text: "“It means that our forecasts about him stay open to new evidence.”", whyWrong: "Holding conclusions as provisional is philosophic doubt."}
    - {text: "“It means that what he does has causes, even when we haven’t found them.”", correct: true}
    - {text: "“It means that we favor whichever explanation lets us help him most.”", whyWrong: "Judging an account by the action that it allows is pragmatism."}
  rationale: "Determinism says that behavior is a function of other events. That does not fix his future, since those events can be changed."
- id: bcba-a2-q09
  level: analyze
  vignette: "A client types fluent answers only when an assistant supports his wrist. In tests, his answers are correct when the assistant has seen the question and wrong when she has not."
  stem: "Which explanation is the most parsimonious one that fits all of the facts?"
  options:
    - {text: "His correct answers are due to chance", whyWrong: "This is simple, but chance would not put the correct answers on just the questions that she saw."}
    - {text: "He senses her doubt and loses confidence", whyWrong: "This fits the data by adding a hidden skill and a hidden reaction."}
    - {text: "His skill has not generalized to testing", whyWrong: "Both kinds of trial occur in the same tests, and he succeeds on one kind."}
    - {text: "His keystrokes are being cued by her touch", correct: true}
  rationale: "One familiar process accounts for both the successes and the failures, with no extra assumptions."
- id: bcba-a2-q10
  level: recall
  stem: "According to selectionism, what must be present before consequences can produce a new form of behavior?"
  options:
    - {text: "Variation in responding", correct: true}
    - {text: "Awareness of the goal", whyWrong: "Selection works without the learner’s knowing about it."}
    - {text: "A model of the final form", whyWrong: "Shaping can build forms that were never demonstrated."}
    - {text: "An inherited reflex", whyWrong: "Operants do not have to grow out of specific reflexes."}
  rationale: "Selection can only keep or discard differences that already occur."
- id: bcba-a2-q11
  level: apply
  stem: "A clinic finds that a checklist cut medication errors on one unit. Before trusting the result, it runs the same study again on that unit and on another. Which scientific practice is this?"
  options:
    - {text: "Selectionism", whyWrong: "That is an account of how forms evolve and is no method of checking a result."}
    - {text: "Parsimony", whyWrong: "The clinic is not comparing explanations for simplicity."}
    - {text: "Pragmatism", whyWrong: "That would be judging the account by its usefulness, without any need to repeat the study."}
    - {text: "Replication", correct: true}
  rationale: "Repeating an experiment shows whether its finding is reliable."
