# The BCBA test content outline, 6th edition, in force from 2025-01-01.
# Domain names and question counts are the board's; the task labels are ours.
domains:
  - code: A
    name: "Behaviorism and Philosophical Foundations"
    scoredQuestions: 8
    tasks:
      - code: A.1
        text: "What the science aims for"
        covers: ["description", "prediction", "control"]
      - code: A.2
        text: "What the science assumes"
        covers: ["selectionism", "determinism", "empiricism", "parsimony", "pragmatism"]
      - code: A.3
        text: "Skinner’s account of behavior"
        covers: ["radical behaviorism", "private events", "mentalism", "explanatory fiction"]
      - code: A.4
        text: "Four branches of the field"
        covers: ["behaviorism", "experimental analysis of behavior", "applied behavior analysis", "professional practice"]
      - code: A.5
        text: "Seven marks of ABA"
        covers: ["applied", "behavioral", "analytic", "technological", "conceptually systematic", "effective", "generality"]
  - code: B
    name: "Concepts and Principles"
    scoredQuestions: 24
    tasks:
      - code: B.1
        text: "Units of behavior"
        covers: ["behavior", "response", "response class"]
      - code: B.2
        text: "Units of the environment"
        covers: ["stimulus", "stimulus class"]
      - code: B.3
        text: "Two kinds of conditioning"
        covers: ["respondent conditioning", "operant conditioning", "elicit versus evoke"]
      - code: B.4
        text: "Two ways to strengthen behavior"
        covers: ["positive reinforcement", "negative reinforcement", "escape", "avoidance"]
      - code: B.5
        text: "Two ways to weaken behavior"
        covers: ["positive punishment", "negative punishment"]
      - code: B.6
        text: "Consequences with and without other people"
        covers: ["automatic contingency", "socially mediated contingency"]
      - code: B.7
        text: "Kinds of reinforcer"
        covers: ["unconditioned reinforcer", "conditioned reinforcer", "generalized reinforcer"]
      - code: B.8
        text: "Kinds of punisher"
        covers: ["unconditioned punisher", "conditioned punisher", "generalized punisher"]
      - code: B.9
        text: "Basic schedules"
        covers: ["continuous reinforcement", "fixed ratio", "variable ratio", "fixed interval", "variable interval"]
      - code: B.10
        text: "Compound schedules"
        covers: ["concurrent schedule", "multiple schedule", "mixed schedule", "chained schedule"]
      - code: B.11
        text: "Two kinds of extinction"
        covers: ["operant extinction", "respondent extinction", "operation versus process"]
      - code: B.12
        text: "When antecedents govern responding"
        covers: ["stimulus control", "discriminative stimulus", "S-delta"]
      - code: B.13
        text: "Telling stimuli apart"
        covers: ["stimulus discrimination", "differential responding"]
      - code: B.14
        text: "How learning spreads"
        covers: ["stimulus generalization", "response generalization"]
      - code: B.15
        text: "Behavior that lasts"
        covers: ["response maintenance", "performance after intervention ends"]
      - code: B.16
        text: "What changes a consequence’s value"
        covers: ["motivating operation", "establishing operation", "abolishing operation", "unconditioned and conditioned MOs"]
      - code: B.17
        text: "Value versus availability"
        covers: ["motivating operation", "stimulus control", "discriminative stimulus"]
      - code: B.18
        text: "Learning from rules or from experience"
        covers: ["rule-governed behavior", "contingency-shaped behavior"]
      - code: B.19
        text: "Functional units of language"
        covers: ["mand", "tact", "echoic", "intraverbal", "textual", "transcription"]
      - code: B.20
        text: "Language with several causes"
        covers: ["multiple control", "convergent control", "divergent control"]
      - code: B.21
        text: "Learning that was never directly taught"
        covers: ["emergent relations", "generative performance", "stimulus equivalence", "recombinative generalization"]
      - code: B.22
        text: "Why behavior resists change"
        covers: ["behavioral momentum", "response persistence", "reinforcement rate"]
      - code: B.23
        text: "How behavior divides among options"
        covers: ["matching law", "response allocation", "concurrent schedules"]
      - code: B.24
        text: "Copying versus learning by watching"
        covers: ["imitation", "observational learning"]
  - code: C
    name: "Measurement, Data Display, and Interpretation"
    scoredQuestions: 21
    tasks:
      - code: C.1
        text: "Defining a target"
        covers: ["operational definition", "topography-based definition", "function-based definition"]
      - code: C.2
        text: "Three sources of data"
        covers: ["direct measure", "indirect measure", "product measure"]
      - code: C.3
        text: "Counting behavior"
        covers: ["occurrence", "count", "rate", "percentage"]
      - code: C.4
        text: "Timing behavior"
        covers: ["duration", "latency", "interresponse time"]
      - code: C.5
        text: "Full records versus samples"
        covers: ["continuous measurement", "discontinuous measurement"]
      - code: C.6
        text: "Setting up interval systems"
        covers: ["partial interval", "whole interval", "time sampling", "measurement artifact"]
      - code: C.7
        text: "What learning costs"
        covers: ["efficiency", "trials to criterion", "cost-benefit analysis", "training duration"]
      - code: C.8
        text: "Can the data be trusted?"
        covers: ["validity", "reliability", "accuracy", "interobserver agreement"]
      - code: C.9
        text: "Picking the right measure"
        covers: ["representative data", "critical dimension", "environmental constraints"]
      - code: C.10
        text: "Choosing and building a display"
        covers: ["equal-interval graph", "bar graph", "cumulative record"]
      - code: C.11
        text: "Visual analysis"
        covers: ["level", "trend", "variability", "overlap", "immediacy of effect"]
      - code: C.12
        text: "Measuring how a plan is carried out"
        covers: ["procedural integrity", "accuracy", "dosage", "representative sampling", "environmental constraints"]
  - code: D
    name: "Experimental Design"
    scoredQuestions: 13
    tasks:
      - code: D.1
        text: "What is changed and what is measured"
        covers: ["independent variable", "dependent variable"]
      - code: D.2
        text: "Cause versus generality"
        covers: ["internal validity", "external validity"]
      - code: D.3
        text: "Rival explanations"
        covers: ["history", "maturation", "instrumentation", "confounding variable"]
      - code: D.4
        text: "Single-case logic"
        covers: ["participant as own control", "repeated measures", "prediction", "verification", "replication"]
      - code: D.5
        text: "Studying individuals or groups"
        covers: ["single-case design", "group design", "strengths and limits"]
      - code: D.6
        text: "Judging a study’s results"
        covers: ["experimental control", "functional relation", "design flaws"]
      - code: D.7
        text: "Four core designs"
        covers: ["reversal", "multiple baseline", "multielement", "changing criterion"]
      - code: D.8
        text: "Which treatment, which part, how much"
        covers: ["comparative analysis", "component analysis", "parametric analysis"]
      - code: D.9
        text: "Putting a design to work"
        covers: ["design selection", "phase changes", "practical and ethical limits"]
  - code: E
    name: "Ethical and Professional Issues"
    scoredQuestions: 22
    tasks:
      - code: E.1
        text: "The values behind the codes"
        covers: ["core principles", "benefiting others", "compassion", "dignity", "respect", "integrity"]
      - code: E.2
        text: "What misconduct costs"
        covers: ["harm to self", "harm to others", "harm to the profession"]
      - code: E.3
        text: "Staying competent"
        covers: ["professional development", "literature", "consultation", "mentorship"]
      - code: E.4
        text: "Guarding private information"
        covers: ["confidentiality", "collection", "use", "protection", "disclosure"]
      - code: E.5
        text: "Speaking and posting in public"
        covers: ["public statements", "social media", "misrepresented credentials", "misrepresented science or outcomes"]
      - code: E.6
        text: "Endings and handovers"
        covers: ["discontinuing services", "discontinuing supervision", "transition planning"]
      - code: E.7
        text: "Overlapping roles"
        covers: ["multiple relationships", "conflict of interest", "reducing unavoidable risk"]
      - code: E.8
        text: "Working well with others"
        covers: ["accepting feedback", "active listening", "seeking input", "collaboration"]
      - code: E.9
        text: "A learner’s stance toward culture"
        covers: ["cultural humility", "self-reflection"]
      - code: E.10
        text: "Adapting practice to the person"
        covers: ["cultural responsiveness", "inclusive services", "inclusive supervision"]
      - code: E.11
        text: "Knowing one’s blind spots"
        covers: ["personal bias", "effects on professional judgment"]
      - code: E.12
        text: "The rules around practice"
        covers: ["licensure", "jurisprudence", "funding", "certification", "regulation"]
  - code: F
    name: "Behavior Assessment"
    scoredQuestions: 23
    tasks:
      - code: F.1
        text: "Reviewing the file at intake"
        covers: ["educational records", "medical records", "case history"]
      - code: F.2
        text: "Assessing with culture in mind"
        covers: ["cultural variables", "language", "family values"]
      - code: F.3
        text: "Mapping a learner’s skills"
        covers: ["skills assessment", "strengths", "areas of need"]
      - code: F.4
        text: "Finding likely reinforcers"
        covers: ["preference assessment", "single stimulus", "paired stimulus", "multiple stimulus", "free operant"]
      - code: F.5
        text: "Observing without manipulating"
        covers: ["descriptive assessment", "ABC recording", "scatterplot", "conditional probability"]
      - code: F.6
        text: "Testing function by experiment"
        covers: ["functional analysis", "test and control conditions", "variations", "safety"]
      - code: F.7
        text: "Treat, refer, or neither"
        covers: ["need for services", "referral", "medical causes"]
      - code: F.8
        text: "Deciding what matters most"
        covers: ["social significance", "client input", "cultural responsiveness", "prioritizing goals and procedures"]
  - code: G
    name: "Behavior-Change Procedures"
    scoredQuestions: 25
    tasks:
      - code: G.1
        text: "Arranging reinforcement"
        covers: ["positive reinforcement", "negative reinforcement", "reinforcer parameters"]
      - code: G.2
        text: "Reinforcing selectively"
        covers: ["DRA", "DRO", "DRL", "DRH", "use with or without extinction"]
      - code: G.3
        text: "Reinforcers on a clock"
        covers: ["fixed-time schedule", "variable-time schedule", "noncontingent reinforcement"]
      - code: G.4
        text: "Building new reinforcers"
        covers: ["conditioned reinforcer", "pairing", "token economy"]
      - code: G.5
        text: "Putting antecedents to work"
        covers: ["motivating operation", "discriminative stimulus", "antecedent intervention"]
      - code: G.6
        text: "Teaching discriminations"
        covers: ["simple discrimination", "conditional discrimination", "matching to sample"]
      - code: G.7
        text: "Choosing prompts"
        covers: ["stimulus prompt", "response prompt", "errorless teaching", "most-to-least", "least-to-most"]
      - code: G.8
        text: "Removing prompts"
        covers: ["prompt fading", "prompt delay", "stimulus fading", "transfer of stimulus control"]
      - code: G.9
        text: "Teaching by showing"
        covers: ["modeling", "video modeling", "imitation training"]
      - code: G.10
        text: "Teaching by telling"
        covers: ["instructions", "rules", "instructional control"]
      - code: G.11
        text: "Change by successive approximation"
        covers: ["shaping", "across topographies", "within a topography"]
      - code: G.12
        text: "Teaching sequences"
        covers: ["task analysis", "forward chaining", "backward chaining", "total task"]
      - code: G.13
        text: "Trials or free responding"
        covers: ["trial-based teaching", "free-operant teaching", "fluency"]
      - code: G.14
        text: "Consequences for a group"
        covers: ["independent contingency", "dependent contingency", "interdependent contingency"]
      - code: G.15
        text: "Making skills spread"
        covers: ["stimulus generalization", "response generalization", "multiple exemplars", "common stimuli"]
      - code: G.16
        text: "Making change last"
        covers: ["maintenance", "schedule thinning", "natural reinforcers"]
      - code: G.17
        text: "Punishment-based procedures"
        covers: ["positive punishment", "negative punishment", "time-out", "response cost", "overcorrection"]
      - code: G.18
        text: "Emotional by-products of treatment"
        covers: ["emotional effects", "elicited effects", "aggression"]
      - code: G.19
        text: "Teaching for untaught gains"
        covers: ["emergent relations", "generative performance", "equivalence-based instruction", "matrix training"]
  - code: H
    name: "Selecting and Implementing Interventions"
    scoredQuestions: 20
    tasks:
      - code: H.1
        text: "Writing goals"
        covers: ["observable goals", "measurable goals", "mastery criteria"]
      - code: H.2
        text: "Choosing a treatment"
        covers: ["assessment results", "scientific evidence", "client preference", "contextual fit", "implementer expertise", "culture", "resources"]
      - code: H.3
        text: "Picking a replacement behavior"
        covers: ["alternative behavior", "social validity", "functional equivalence"]
      - code: H.4
        text: "Heading off side effects"
        covers: ["side effects of reinforcement", "side effects of extinction", "side effects of punishment", "behavioral contrast"]
      - code: H.5
        text: "Guarding against relapse"
        covers: ["resurgence", "renewal", "reinstatement", "spontaneous recovery"]
      - code: H.6
        text: "Acting on fidelity data"
        covers: ["procedural integrity", "omission errors", "commission errors", "retraining"]
      - code: H.7
        text: "Continue, change, or stop"
        covers: ["treatment effectiveness", "data-based decisions", "modifying a plan"]
      - code: H.8
        text: "Teamwork around the client"
        covers: ["collaboration", "caregivers", "other professionals"]
  - code: I
    name: "Personnel Supervision and Management"
    scoredQuestions: 19
    tasks:
      - code: I.1
        text: "Why supervision matters"
        covers: ["client outcomes", "staff performance", "staff retention"]
      - code: I.2
        text: "Starting supervision well"
        covers: ["supervision contract", "clear expectations", "giving feedback", "accepting feedback"]
      - code: I.3
        text: "Supervising fairly"
        covers: ["equity", "access to opportunities", "unbiased evaluation"]
      - code: I.4
        text: "Setting a supervisee’s targets"
        covers: ["supervisee skill assessment", "cultural variables", "work environment"]
      - code: I.5
        text: "Training and managing staff"
        covers: ["performance management", "modeling", "practice", "feedback", "reinforcement", "task clarification", "response effort", "cultural responsiveness"]
      - code: I.6
        text: "Finding the cause of staff problems"
        covers: ["performance diagnostics", "function-based staff support"]
      - code: I.7
        text: "Is supervision working?"
        covers: ["supervision outcomes", "data-based decisions"]
