- id: bcba-d6-q01
  level: apply
  figure:
    type: line
    alt: "Baseline: 12, 13, 12, 14. Treatment: 5, 4, 3, 3. Baseline again: 11, 12, 13, 13. Treatment again: 4, 3, 2, 2."
    xLabel: "Sessions"
    yLabel: "Interruptions"
    panels:
      - phases:
          - {label: "Baseline", values: [12, 13, 12, 14]}
          - {label: "Treatment", values: [5, 4, 3, 3]}
          - {label: "Baseline", values: [11, 12, 13, 13]}
          - {label: "Treatment", values: [4, 3, 2, 2]}
  stem: "How many demonstrations of effect does this graph contain?"
  options:
    - {text: "One", whyWrong: "That would be the count if the study had ended after the first treatment phase."}
    - {text: "Two", whyWrong: "This counts the two introductions and overlooks the change on withdrawal."}
    - {text: "Three", correct: true}
    - {text: "Four", whyWrong: "There are four phases, but effects are shown at the changes between them."}
  rationale: "Behavior shifts in the expected direction at each of the three phase lines."

- id: bcba-d6-q02
  level: analyze
  vignette: "An analyst used praise and prompts to increase Yusra’s bids to join playground games. He then withdrew and reinstated them. Integrity was high in every phase."
  figure:
    type: line
    alt: "Baseline: 1, 2, 1, 1. Treatment: 4, 6, 8, 9. Baseline again: 9, 8, 9, 9. Treatment again: 9, 9, 8, 9."
    xLabel: "Recesses"
    yLabel: "Bids to join"
    panels:
      - phases:
          - {label: "Baseline", values: [1, 2, 1, 1]}
          - {label: "Treatment", values: [4, 6, 8, 9]}
          - {label: "Baseline", values: [9, 8, 9, 9]}
          - {label: "Treatment", values: [9, 9, 8, 9]}
  stem: "Which conclusion is warranted?"
  options:
    - {text: "The treatment caused the gain, and peers then maintained it", whyWrong: "That is plausible, but an outside event would have produced the same graph."}
    - {text: "Bids rose, but the cause is unproven", correct: true}
    - {text: "The treatment had no effect on her bids", whyWrong: "A failure to reverse leaves the effect unproven and does not disprove it."}
    - {text: "The effect was replicated in the final phase", whyWrong: "Nothing changed at the last phase line, so no effect was reproduced."}
  rationale: "Behavior changed at only one of three phase lines. Without verification, the study amounts to an A-B comparison."

- id: bcba-d6-q03
  level: analyze
  vignette: "Three cashiers who share a shift were trained, one after another, to offer receipts."
  figure:
    type: line
    alt: "Three tiers over 12 shifts. Training starts at shift 4 for Odile, 7 for Bram and 10 for Suki. All three are near 20 percent for shifts 1 to 3 and near 80 percent from shift 4 onward."
    xLabel: "Shifts"
    yLabel: "Percent offered a receipt"
    yMax: 100
    panels:
      - title: "Odile"
        phases:
          - {label: "Baseline", values: [20, 25, 20]}
          - {label: "Training", values: [75, 80, 85, 80, 85, 80, 85, 85, 80]}
      - title: "Bram"
        phases:
          - {label: "Baseline", values: [20, 15, 20, 75, 80, 80]}
          - {label: "Training", values: [80, 85, 80, 85, 80, 85]}
      - title: "Suki"
        phases:
          - {label: "Baseline", values: [25, 20, 20, 70, 80, 75, 80, 80, 80]}
          - {label: "Training", values: [80, 85, 80]}
  stem: "What most weakens the claim that training caused the change?"
  options:
    - {text: "The lower tiers rose before their turn came", correct: true}
    - {text: "The first tier changed too abruptly", whyWrong: "An immediate change at the phase line normally strengthens a claim."}
    - {text: "The baselines differed in length", whyWrong: "Unequal baselines are the intended feature of this design."}
    - {text: "The training was never withdrawn", whyWrong: "A multiple baseline can show control with no withdrawal."}
  rationale: "All three improved at shift 4. Imitation or an outside event could explain that, so the baseline prediction was not verified."

- id: bcba-d6-q04
  level: apply
  figure:
    type: line
    alt: "Three tiers over 12 days. A checklist starts on day 4 at home, day 7 at work and day 10 at the gym. In each place, items left behind stay at 5 to 7 until the checklist starts, then drop to 2 or fewer."
    xLabel: "Days"
    yLabel: "Items left behind"
    panels:
      - title: "Home"
        phases:
          - {label: "Baseline", values: [6, 5, 6]}
          - {label: "Checklist", values: [2, 1, 1, 0, 1, 0, 0, 1, 0]}
      - title: "Work"
        phases:
          - {label: "Baseline", values: [6, 7, 6, 6, 7, 6]}
          - {label: "Checklist", values: [2, 1, 0, 1, 0, 0]}
      - title: "Gym"
        phases:
          - {label: "Baseline", values: [5, 6, 5, 5, 6, 5, 6, 5, 6]}
          - {label: "Checklist", values: [1, 1, 0]}
  stem: "These data are from one man with a brain injury. What do they show?"
  options:
    - {text: "Generalization from home to the other two places", whyWrong: "Work and the gym did not improve until the checklist was used there."}
    - {text: "Gradual recovery of memory over time", whyWrong: "Recovery would not arrive abruptly on a different day in each place."}
    - {text: "Maintenance after the support was removed", whyWrong: "The checklist stays in effect through the last day in each tier."}
    - {text: "A functional relation, replicated across settings", correct: true}
  rationale: "Each tier changed when, and only when, the intervention reached it."

- id: bcba-d6-q05
  level: analyze
  vignette: "An analyst compared two ways of reducing Evander’s mouthing of objects, after an initial baseline."
  figure:
    type: line
    alt: "Baseline: 12, 13, 12, 13. Then two alternating conditions. DRO: 5, 3, 4, 2, 3. NCR: 4, 4, 3, 3, 2."
    xLabel: "Sessions"
    yLabel: "Responses per session"
    panels:
      - phases:
          - {label: "Baseline", values: [12, 13, 12, 13]}
          - {label: "Comparison", series: {"DRO": [5, null, null, 3, 4, null, 2, null, 3, null], "NCR": [null, 4, 4, null, null, 3, null, 3, null, 2]}}
  stem: "Which statement is best supported?"
  options:
    - {text: "Each procedure has been shown to control mouthing", whyWrong: "The drop from baseline happened once, and no baseline sessions continued to rule out another cause."}
    - {text: "NCR is the more effective, as it ends lowest", whyWrong: "One final point does not outweigh paths that cross repeatedly."}
    - {text: "The two procedures work only when they are combined", whyWrong: "They were never delivered together or tested in separate phases."}
    - {text: "Mouthing fell, with neither procedure shown to be better", correct: true}
  rationale: "Overlapping paths show no difference between treatments, and the change from the earlier baseline is an unreplicated A-B comparison."

- id: bcba-d6-q06
  level: analyze
  vignette: "Rangi earns a reward on days when he meets a walking goal. The horizontal lines show the goal in each phase."
  figure:
    type: line
    alt: "Baseline: 8, 9, 8. With a goal of 12: 18, 24, 29. With a goal of 16: 33, 37, 40, 43. With a goal of 20: 46, 48, 51."
    xLabel: "Days"
    yLabel: "Minutes walked"
    panels:
      - phases:
          - {label: "Baseline", values: [8, 9, 8]}
          - {label: "Goal 12", values: [18, 24, 29], criterion: 12}
          - {label: "Goal 16", values: [33, 37, 40, 43], criterion: 16}
          - {label: "Goal 20", values: [46, 48, 51], criterion: 20}
  stem: "How strong is the evidence that the goals controlled his walking?"
  options:
    - {text: "Strong, as he met the goal on each day of treatment", whyWrong: "Far exceeding the goals suggests that something other than the goals is at work."}
    - {text: "Strong, as no phase overlaps the one before", whyWrong: "Any steady climb yields nonoverlapping phases wherever the lines are drawn."}
    - {text: "Weak, as the data do not settle near each line", correct: true}
    - {text: "Weak, as the baseline was too unstable", whyWrong: "Baseline varies by a single minute."}
  rationale: "A changing criterion design shows control through close, stepwise correspondence. A smooth climb past every criterion leaves other causes open."

- id: bcba-d6-q07
  level: analyze
  figure:
    type: line
    alt: "Baseline: 10, 10, 11. Limit 8: 8, 8, 8. Limit 6: 6, 6, 5, 6, 6. Limit 8 again: 8, 8, 8. Limit 5: 5, 5, 5, 4. Limit 3: 3, 3, 3."
    xLabel: "Days"
    yLabel: "Cups of coffee"
    panels:
      - phases:
          - {label: "Baseline", values: [10, 10, 11]}
          - {label: "8", values: [8, 8, 8], criterion: 8}
          - {label: "6", values: [6, 6, 5, 6, 6], criterion: 6}
          - {label: "8", values: [8, 8, 8], criterion: 8}
          - {label: "5", values: [5, 5, 5, 4], criterion: 5}
          - {label: "3", values: [3, 3, 3], criterion: 3}
  stem: "A client earns a reward for staying within a daily limit, shown by each line. How do days 12 to 14 affect the evidence for control?"
  options:
    - {text: "They weaken it by showing a relapse partway through the plan", whyWrong: "Drinking rose just to the new limit, so it was still tracking the criterion."}
    - {text: "They strengthen it by ruling out a trend", correct: true}
    - {text: "They weaken it by overlapping with an earlier phase", whyWrong: "Phases that share a criterion are supposed to look alike."}
    - {text: "They strengthen it by recovering the baseline level", whyWrong: "Baseline was 10 or 11 cups, and the reward was still in effect."}
  rationale: "Behavior followed the criterion back up and then down again, which a general trend could not explain."

- id: bcba-d6-q08
  level: analyze
  vignette: "A trainee concludes from this graph that response cost works better than praise for reducing a student’s off-task behavior."
  figure:
    type: line
    alt: "Baseline: 70, 72, 68, 71. Praise: 55, 50, 48, 50. Response cost: 25, 20, 18, 15, 16."
    xLabel: "Sessions"
    yLabel: "Percent of intervals off task"
    yMax: 100
    panels:
      - phases:
          - {label: "Baseline", values: [70, 72, 68, 71]}
          - {label: "Praise", values: [55, 50, 48, 50]}
          - {label: "Response cost", values: [25, 20, 18, 15, 16]}
  stem: "What is the main flaw in that conclusion?"
  options:
    - {text: "Each condition was run once, in a single order", correct: true}
    - {text: "The two treatments overlap too much to compare", whyWrong: "The two treatment phases share no values."}
    - {text: "The baseline was improving before praise began", whyWrong: "Baseline is flat at about 70%."}
    - {text: "The phases contain unequal numbers of sessions", whyWrong: "Phase lengths need not match for a comparison to be sound."}
  rationale: "An A-B-C sequence has no replication. The last phase may reflect prior exposure to praise, time or an outside event."

- id: bcba-d6-q09
  level: analyze
  vignette: "A team tested free access to toys as a treatment for Cosima’s leg hitting, which causes bruising even at a few hits an hour."
  figure:
    type: line
    alt: "Baseline: 60, 62, 61, 60. Toys: 48, 47, 48, 46. Baseline again: 61, 60, 62, 61. Toys again: 47, 46, 48, 47."
    xLabel: "Sessions"
    yLabel: "Hits per hour"
    panels:
      - phases:
          - {label: "Baseline", values: [60, 62, 61, 60]}
          - {label: "Toys", values: [48, 47, 48, 46]}
          - {label: "Baseline", values: [61, 60, 62, 61]}
          - {label: "Toys", values: [47, 46, 48, 47]}
  stem: "Which evaluation fits the data?"
  options:
    - {text: "The change is too slight to show a functional relation", whyWrong: "Small changes can show control when they are immediate, consistent and replicated."}
    - {text: "The effect is replicated, so the toys are an adequate plan", whyWrong: "About 47 hits an hour still injures her."}
    - {text: "The return of hitting shows that the toys lost their effect", whyWrong: "Hitting rose when the toys were removed, which supports their effect."}
    - {text: "The effect is reliable but too small to be sufficient", correct: true}
  rationale: "Experimental control and clinical significance are separate judgments. This graph shows the first without the second."

- id: bcba-d6-q10
  level: apply
  vignette: "A researcher collects five days of stable baseline on three residents of one home. She starts the same intervention for all three on day 6, and all three improve at once. She reports a multiple baseline across participants."
  stem: "What is the chief weakness?"
  options:
    - {text: "Three participants are too few to show a functional relation", whyWrong: "Three tiers are enough when their starts are staggered."}
    - {text: "One outside event could explain the results", correct: true}
    - {text: "Five days of baseline cannot support a prediction", whyWrong: "Five stable points are ordinarily adequate."}
    - {text: "The same intervention was used with each resident", whyWrong: "Using the same intervention in every tier is what the design requires."}
  rationale: "Without staggered starts, the effects occur at one point in time, so history is not controlled."

- id: bcba-d6-q11
  level: apply
  figure:
    type: line
    alt: "Baseline: 30, 34, 39, 43. Feedback: 48, 52, 56, 61. Baseline again: 65, 69, 73, 77. Feedback again: 81, 86, 90, 94."
    xLabel: "Days"
    yLabel: "Orders packed"
    panels:
      - phases:
          - {label: "Baseline", values: [30, 34, 39, 43]}
          - {label: "Feedback", values: [48, 52, 56, 61]}
          - {label: "Baseline", values: [65, 69, 73, 77]}
          - {label: "Feedback", values: [81, 86, 90, 94]}
  stem: "A new employee’s output is shown. What is the most reasonable interpretation?"
  options:
    - {text: "Practice could explain the whole pattern", correct: true}
    - {text: "Feedback worked on both of the occasions it was used", whyWrong: "Each feedback phase just continues the slope of the phase before it."}
    - {text: "Feedback worked once and could not be reversed", whyWrong: "Output was climbing at the same pace before any feedback was given."}
    - {text: "Feedback slowed her natural improvement", whyWrong: "The slope is about four orders a day in all four phases."}
  rationale: "One unbroken trend runs through every phase line, so nothing can be attributed to the independent variable."

- id: bcba-d6-q12
  level: apply
  figure:
    type: line
    alt: "Three alternating conditions. Cards: 70, 80, 85, 90. Hands: 40, 35, 45, 40. Lecture: 38, 42, 36, 43."
    xLabel: "Lessons"
    yLabel: "Quiz percent correct"
    yMax: 100
    panels:
      - phases:
          - {label: "Comparison", series: {"Cards": [70, null, null, null, 80, null, null, null, 85, 90, null, null], "Hands": [null, 40, null, 35, null, null, null, 45, null, null, null, 40], "Lecture": [null, null, 38, null, null, 42, 36, null, null, null, 43, null]}}
  stem: "A teacher alternated response cards, hand raising and her usual lecture, which served as the control. What do the data show?"
  options:
    - {text: "An effect of both methods across the lessons", whyWrong: "The hand-raising path is intertwined with the control path."}
    - {text: "A general practice effect across the lessons", whyWrong: "Practice would lift all three paths, and two are flat."}
    - {text: "An effect of response cards only", correct: true}
    - {text: "No clear effect, for lack of an initial baseline", whyWrong: "The alternating control condition supplies the comparison."}
  rationale: "Only the response-card path separates consistently from the control condition."
