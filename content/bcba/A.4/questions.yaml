- id: bcba-a4-q01
  level: apply
  stem: "Adults in a laboratory click shapes for points while a researcher varies the delay to the points, to learn how delay affects response rate. Which branch is this?"
  options:
    - {text: "Experimental analysis of behavior", correct: true}
    - {text: "Applied behavior analysis", whyWrong: "Clicking shapes has no social importance to the participants."}
    - {text: "Professional practice", whyWrong: "Nobody is receiving a service."}
    - {text: "Behaviorism", whyWrong: "That is conceptual work, and this is an experiment."}
  rationale: "An arbitrary response is used to study a basic process. Human participants do not make a study applied."
- id: bcba-a4-q02
  level: apply
  vignette: "Wanjiru introduces a text-message reminder at different times for three adults who often miss their insulin doses. She wants to determine whether the reminder causes better adherence and to share the result with other clinics."
  stem: "In which branch is she working?"
  options:
    - {text: "Experimental analysis of behavior", whyWrong: "She runs an experiment, but the behavior was chosen for its importance to health."}
    - {text: "Applied behavior analysis", correct: true}
    - {text: "Professional practice", whyWrong: "Her design and aim go beyond serving these clients to producing general knowledge."}
    - {text: "Behaviorism", whyWrong: "She is testing an intervention and not examining assumptions."}
  rationale: "She seeks a functional relation between an intervention and socially important behavior."
- id: bcba-a4-q03
  level: apply
  vignette: "A BCBA selects a well-researched toileting procedure for Emilio, adapts it to his family’s routine and coaches his parents. She graphs his progress weekly and closes the goal when he meets it."
  stem: "Which branch does her work represent?"
  options:
    - {text: "Applied behavior analysis research", whyWrong: "Graphing progress is not an experiment designed to show what caused the change."}
    - {text: "Translational research", whyWrong: "She is not linking a laboratory finding to a new application."}
    - {text: "Professional practice", correct: true}
    - {text: "Behaviorism", whyWrong: "She uses the philosophy but is not analyzing it."}
  rationale: "She is delivering a service to one client with methods that research has already established."
- id: bcba-a4-q04
  level: apply
  stem: "An author with no new data argues that “intention” is best understood as talk about the variables controlling one’s own actions. To which branch does the paper belong?"
  options:
    - {text: "Experimental analysis of behavior", whyWrong: "That would need variables to be manipulated and responding measured."}
    - {text: "Applied behavior analysis", whyWrong: "No socially important behavior is being changed."}
    - {text: "Behaviorism", correct: true}
    - {text: "Professional practice", whyWrong: "The paper serves no particular client."}
  rationale: "Conceptual analysis of what terms mean and what counts as explanation is the work of the philosophy."
- id: bcba-a4-q05
  level: analyze
  vignette: "In a room at their school, four autistic children press two colored buttons for tokens. The researcher varies the token rates to test an equation about choice. Button pressing has no place in their education plans."
  stem: "Which feature most clearly makes this basic research?"
  options:
    - {text: "The study has a small number of participants", whyWrong: "Applied studies also commonly use a few individuals."}
    - {text: "The study uses an arbitrary response", correct: true}
    - {text: "The researcher manipulates a variable", whyWrong: "Applied research is experimental too."}
    - {text: "The study relies on contrived reinforcers", whyWrong: "Tokens are common in applied work and in practice."}
  rationale: "The response matters only as a way to study a principle. The setting and the diagnosis do not make the study applied."
- id: bcba-a4-q06
  level: apply
  stem: "Which question belongs to applied behavior analysis?"
  options:
    - {text: "Does posted feedback increase drivers’ seat belt use?", correct: true}
    - {text: "Does a larger ratio lengthen the pause after reinforcement in rats?", whyWrong: "This asks about a basic process with an arbitrary response."}
    - {text: "Should private events count as causes of behavior?", whyWrong: "This is a philosophical question that no single experiment would settle."}
    - {text: "Which of my client’s goals should we start this month?", whyWrong: "This is a service decision about one person."}
  rationale: "Applied research tests the effect of an intervention on behavior that matters socially."
- id: bcba-a4-q07
  level: apply
  vignette: "Clinicians notice that treated aggression often returns when families miss reinforcer deliveries. A team models those lapses with rats, finds a schedule that reduces the return, and then tests it with two clients."
  stem: "What is this program of work best called?"
  options:
    - {text: "Conceptual analysis", whyWrong: "The team gathers experimental data and does more than interpret."}
    - {text: "Direct replication", whyWrong: "The species, response and setting all change between the studies."}
    - {text: "Routine service delivery", whyWrong: "Ordinary practice would not include building a laboratory model."}
    - {text: "Translational research", correct: true}
  rationale: "The work deliberately carries a problem from the clinic to the laboratory and back."
- id: bcba-a4-q08
  level: apply
  stem: "Which of these is a principle of behavior and not a tactic?"
  options:
    - {text: "Token economy", whyWrong: "This is a method built on conditioned reinforcement."}
    - {text: "Backward chaining", whyWrong: "This is one way of teaching a sequence."}
    - {text: "Stimulus control", correct: true}
    - {text: "Response cost", whyWrong: "This is a procedure derived from negative punishment."}
  rationale: "A principle is a general relation between behavior and environment. Tactics are methods derived from such relations."
- id: bcba-a4-q09
  level: recall
  stem: "What do basic and applied behavior-analytic research share that routine practice usually lacks?"
  options:
    - {text: "Repeated measurement of individual behavior", whyWrong: "Practitioners also measure each client’s behavior over time."}
    - {text: "Experimental demonstration of functional relations", correct: true}
    - {text: "A focus on socially important behavior", whyWrong: "Practice has this focus, and basic research does not need it."}
    - {text: "Reliance on the principles of operant behavior", whyWrong: "All of the branches rely on these."}
  rationale: "Both research branches arrange conditions to show what caused a change."
- id: bcba-a4-q10
  level: analyze
  stem: "A practitioner’s client is doing well with a new way of teaching shoe tying. Which step would do most to turn this work into applied research?"
  options:
    - {text: "Staggering its start across several clients", correct: true}
    - {text: "Graphing the client’s progress more often", whyWrong: "Denser monitoring would still not rule out other causes."}
    - {text: "Moving the client’s sessions into a university laboratory", whyWrong: "The location does not define the branch."}
    - {text: "Replacing shoe tying with a simple button press", whyWrong: "An arbitrary response would move the work toward basic research."}
  rationale: "Applied research needs a design, such as a multiple baseline, that can show that the method produced the change."
- id: bcba-a4-q11
  level: recall
  stem: "Which approach is characteristic of the experimental analysis of behavior that Skinner founded?"
  options:
    - {text: "Comparing the average scores of large, randomly assigned groups of subjects", whyWrong: "Skinner avoided group averages, which hide individual patterns."}
    - {text: "Deducing hypotheses from a theory of inner processes", whyWrong: "His approach was inductive and stayed with observed relations."}
    - {text: "Observing animals in the wild without intervening", whyWrong: "That yields description, with no experimental control."}
    - {text: "Recording one subject’s response rate across controlled conditions", correct: true}
  rationale: "Basic behavior analysis studies individuals intensively, with repeated measures of rate as conditions are changed."
