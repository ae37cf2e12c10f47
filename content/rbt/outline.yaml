# The RBT test content outline, 3rd edition, in force from 2026-01-01.
# Domain names and question counts are the board's; the task labels are ours.
domains:
  - code: A
    name: "Data Collection and Graphing"
    scoredQuestions: 13
    tasks:
      - code: A.1
        text: "Recording every occurrence"
        covers: ["continuous measurement", "frequency", "duration", "latency", "interresponse time"]
      - code: A.2
        text: "Sampling behavior by intervals"
        covers: ["discontinuous measurement", "partial interval", "whole interval", "momentary time sampling"]
      - code: A.3
        text: "Measuring what behavior leaves behind"
        covers: ["permanent product", "limits of product measures"]
      - code: A.4
        text: "From data sheet to graph"
        covers: ["data entry", "line graph", "axes", "phase change line"]
      - code: A.5
        text: "Objective descriptions"
        covers: ["operational definition", "observable", "measurable", "topography", "describing the environment"]
      - code: A.6
        text: "Session arithmetic"
        covers: ["rate", "mean duration", "percentage", "data summaries"]
      - code: A.7
        text: "Reading a graph’s direction"
        covers: ["trend", "level", "variability"]
      - code: A.8
        text: "The cost of bad data and off-plan teaching"
        covers: ["reliability", "procedural fidelity", "interobserver agreement", "faulty treatment decisions"]
  - code: B
    name: "Behavior Assessment"
    scoredQuestions: 8
    tasks:
      - code: B.1
        text: "Finding what a client likes"
        covers: ["preference assessment", "multiple stimulus", "paired stimulus", "free operant"]
      - code: B.2
        text: "Helping to check skills"
        covers: ["curriculum-based assessment", "developmental assessment", "social skills assessment", "strengths and deficits"]
      - code: B.3
        text: "Helping to find why behavior happens"
        covers: ["functional assessment", "descriptive assessment", "ABC data", "functional analysis", "technician’s role"]
  - code: C
    name: "Behavior Acquisition"
    scoredQuestions: 19
    tasks:
      - code: C.1
        text: "Delivering reinforcement well"
        covers: ["positive reinforcement", "negative reinforcement", "immediacy", "contingency", "schedules", "magnitude", "intensity", "variety"]
      - code: C.2
        text: "Building new reinforcers"
        covers: ["conditioned reinforcer", "unconditioned reinforcer", "pairing"]
      - code: C.3
        text: "Teaching trial by trial"
        covers: ["discrete-trial teaching", "discriminative stimulus", "consequence", "error correction", "intertrial interval"]
      - code: C.4
        text: "Teaching in everyday moments"
        covers: ["naturalistic teaching", "incidental teaching", "natural environment training"]
      - code: C.5
        text: "Teaching multi-step skills"
        covers: ["task analysis", "forward chaining", "backward chaining", "total task"]
      - code: C.6
        text: "Teaching learners to tell stimuli apart"
        covers: ["discrimination training", "discriminative stimulus", "S-delta", "stimulus control"]
      - code: C.7
        text: "Giving and withdrawing help"
        covers: ["stimulus prompt", "response prompt", "errorless teaching", "least-to-most", "stimulus fading", "time delay"]
      - code: C.8
        text: "Carrying skills into new situations"
        covers: ["generalization", "new settings", "new people", "new stimuli"]
      - code: C.9
        text: "New targets versus mastered ones"
        covers: ["acquisition", "maintenance", "mastery criterion"]
      - code: C.10
        text: "Building behavior by small steps"
        covers: ["shaping", "successive approximations", "differential reinforcement"]
      - code: C.11
        text: "Running a token system"
        covers: ["token economy", "backup reinforcer", "exchange", "generalized conditioned reinforcer"]
  - code: D
    name: "Behavior Reduction"
    scoredQuestions: 14
    tasks:
      - code: D.1
        text: "Why behavior keeps happening"
        covers: ["function", "attention", "escape", "tangible", "automatic reinforcement"]
      - code: D.2
        text: "Acting before the behavior"
        covers: ["antecedent intervention", "noncontingent reinforcement", "high-probability sequence", "demand fading"]
      - code: D.3
        text: "Reinforcing something better"
        covers: ["DRO", "DRA", "DRI", "DRL", "functional communication training"]
      - code: D.4
        text: "Withholding the maintaining reinforcer"
        covers: ["extinction", "matching extinction to function"]
      - code: D.5
        text: "Punishment within a written plan"
        covers: ["positive punishment", "negative punishment", "time-out", "response cost"]
      - code: D.6
        text: "Side effects to expect"
        covers: ["extinction burst", "response variation", "resurgence", "emotional responding", "escape and avoidance after punishment"]
      - code: D.7
        text: "Keeping people safe in a crisis"
        covers: ["crisis plan", "emergency protocol", "incident report"]
  - code: E
    name: "Documentation and Reporting"
    scoredQuestions: 10
    tasks:
      - code: E.1
        text: "Passing on what the team says"
        covers: ["caregiver concerns", "teacher and provider suggestions", "timely reports to the supervisor"]
      - code: E.2
        text: "Asking the supervisor for guidance"
        covers: ["clinical direction", "training needs", "data irregularities", "chain of command"]
      - code: E.3
        text: "Flagging changes in a client’s life"
        covers: ["illness", "medication", "schedule changes", "timely documentation"]
      - code: E.4
        text: "Factual session notes"
        covers: ["objective reporting", "legal requirements", "regulatory requirements", "workplace requirements"]
  - code: F
    name: "Ethics"
    scoredQuestions: 11
    tasks:
      - code: F.1
        text: "The values behind the code"
        covers: ["core principles", "benefiting others", "compassion", "dignity", "respect", "integrity"]
      - code: F.2
        text: "Training comes before doing"
        covers: ["demonstrated competence", "limits of the role"]
      - code: F.3
        text: "Always working under supervision"
        covers: ["ongoing supervision", "qualified supervisor", "monthly requirements"]
      - code: F.4
        text: "What good supervision looks like"
        covers: ["instructions", "modeling", "rehearsal", "feedback", "observation of sessions"]
      - code: F.5
        text: "Guarding client information"
        covers: ["confidentiality", "collection", "use", "storage", "protection", "disclosure"]
      - code: F.6
        text: "Speaking and posting in public"
        covers: ["public statements", "social media", "misrepresented credentials"]
      - code: F.7
        text: "Keeping to one role"
        covers: ["multiple relationships", "conflict of interest", "reducing unavoidable risk"]
      - code: F.8
        text: "Rules on presents"
        covers: ["giving gifts", "receiving gifts", "value limit"]
      - code: F.9
        text: "Working well with others"
        covers: ["accepting feedback", "active listening", "collaboration", "professional conduct"]
      - code: F.10
        text: "Respect across cultures"
        covers: ["cultural humility", "cultural responsiveness", "personal bias"]
