- id: bcba-a1-q01
  level: apply
  stem: "An observer reports that shoppers returned 212 of 340 carts to the corral on Saturday. Which goal of science does the report serve?"
  options:
    - {text: "Prediction", whyWrong: "That would need cart returns to be related to another event, such as rain."}
    - {text: "Control", whyWrong: "That would need something, such as the corral’s location, to be changed systematically."}
    - {text: "Replication", whyWrong: "That is repeating a study or an effect, and it is not one of the three goals."}
    - {text: "Description", correct: true}
  rationale: "The report quantifies what happened without relating it to any other variable."
- id: bcba-a1-q02
  level: apply
  vignette: "Six months of records at a group home show that Anneliese paces on most days when an agency worker fills in and on few days when regular staff are on duty. Nobody arranged the staffing for this purpose."
  stem: "What is the highest level of understanding that the records reach?"
  options:
    - {text: "Prediction", correct: true}
    - {text: "Control", whyWrong: "Staffing would have had to be varied deliberately, with other factors held steady."}
    - {text: "Description", whyWrong: "The records go beyond counting pacing by relating it to a second event."}
    - {text: "Verification", whyWrong: "That is a step in single-case design logic, which needs an experiment."}
  rationale: "Pacing and staffing covary, so one can be anticipated from the other, though no cause has been shown."
- id: bcba-a1-q03
  level: apply
  vignette: "A consultant places a recycling bin beside the copier for a week, moves it to the hall for a week, and then repeats both placements. The amount of paper recycled is high each time the bin is near and low each time it is far."
  stem: "Which level of understanding has she reached?"
  options:
    - {text: "Prediction", whyWrong: "She can predict, but she has gone further by producing the change herself."}
    - {text: "Description", whyWrong: "That would be weighing the paper without relating it to anything."}
    - {text: "Control", correct: true}
    - {text: "Correlation", whyWrong: "That would apply if she had only watched where bins happened to be."}
  rationale: "Manipulating one variable repeatedly changed the other, which demonstrates a functional relation."
- id: bcba-a1-q04
  level: analyze
  vignette: "Across 400 class periods, an analyst finds that a teacher gives the most reprimands in the periods with the most disruption. The relation is very strong. The principal concludes that reprimands are reinforcing disruption."
  stem: "What is the main weakness of that conclusion?"
  options:
    - {text: "The sample of class periods is too small", whyWrong: "Four hundred periods is ample, and more would not reveal the direction of cause."}
    - {text: "Disruption could evoke reprimands", correct: true}
    - {text: "Reprimands are punishers by definition", whyWrong: "A reprimand’s function depends on its effect, and it can reinforce."}
    - {text: "The relation was found in the class periods of just one teacher", whyWrong: "That limits generality, but the claim concerns this teacher’s own class."}
  rationale: "A correlation does not show which event affects the other. Only manipulating reprimands would test the claim."
- id: bcba-a1-q05
  level: apply
  stem: "Which research question aims at control?"
  options:
    - {text: "Do swimmers who set goals tend to complete more laps?", whyWrong: "Comparing existing habits can show only covariation."}
    - {text: "How many laps do swimmers complete in a typical practice?", whyWrong: "A count of what occurs is description."}
    - {text: "Can September attendance tell a coach who will quit by spring?", whyWrong: "Using one measure to forecast another is prediction."}
    - {text: "Does adding and removing a posted goal change how many laps swimmers complete?", correct: true}
  rationale: "Control is sought by manipulating a variable and watching for a reliable change in behavior."
- id: bcba-a1-q06
  level: analyze
  vignette: "Ferdinand’s night waking fell sharply in the week that his parents began a new bedtime routine. That same week he started melatonin and moved to a quieter bedroom. His parents say that the routine has been proven to work."
  stem: "What is missing from their evidence?"
  options:
    - {text: "A deliberate change in the environment", whyWrong: "They did change the environment, in three ways at once."}
    - {text: "A test of the routine by itself", correct: true}
    - {text: "A large enough change in his waking", whyWrong: "The drop was sharp, and size does not identify its cause."}
    - {text: "A comparison with a group of children of the same age", whyWrong: "A functional relation can be shown with one person."}
  rationale: "One change that coincides with two others cannot establish control. The routine’s effect would have to be isolated and replicated."
- id: bcba-a1-q07
  level: apply
  stem: "Which finding about a student’s leaving her seat goes no further than description?"
  options:
    - {text: "In 60 observed lessons, it occurred a mean of four times per lesson", correct: true}
    - {text: "In a descriptive assessment, it reliably followed hard tasks", whyWrong: "Despite the method’s name, finding that two events vary together reaches prediction."}
    - {text: "On a scatterplot, it reliably clustered before lunch", whyWrong: "A dependable link with time of day lets the behavior be anticipated, which is prediction."}
    - {text: "In a reversal, it reliably fell when tasks were shortened", whyWrong: "Changing task length and repeating the effect reaches control."}
  rationale: "Description measures what happened without relating it to any other variable, however many observations there are."
- id: bcba-a1-q08
  level: apply
  vignette: "A clinic’s logs show that clients bite more often on days when they have skipped breakfast. No experiment has been done. The director asks what can reasonably be done with this finding."
  stem: "Which use stays within what the logs show?"
  options:
    - {text: "Telling families that hunger causes clients to bite", whyWrong: "A third factor, such as illness, could produce both."}
    - {text: "Listing access to food as the function of the biting", whyWrong: "The logs say nothing about what follows biting."}
    - {text: "Scheduling extra support on days with no breakfast", correct: true}
    - {text: "Reporting meals as an effective treatment", whyWrong: "No treatment has been introduced or evaluated."}
  rationale: "A correlation supports anticipating behavior and preparing for it, but not claims about causes."
- id: bcba-a1-q09
  level: apply
  stem: "Records show that an employee makes more errors on days when music is playing. Which step would move the analysis from prediction to control?"
  options:
    - {text: "Scheduling the music for randomly chosen days", correct: true}
    - {text: "Tracking music and errors for another six months", whyWrong: "More passive observation can only firm up the correlation."}
    - {text: "Having a second observer count errors on the same days", whyWrong: "That improves trust in the measure without testing a cause."}
    - {text: "Asking the employee whether the music distracts him", whyWrong: "His opinion is another observation, with nothing manipulated."}
  rationale: "Control requires that the suspected variable be manipulated systematically."
- id: bcba-a1-q10
  level: recall
  stem: "What does it mean to say that a functional relation has been demonstrated?"
  options:
    - {text: "Two variables were reliably observed together", whyWrong: "That is a correlation, which may have a third cause."}
    - {text: "Changing one variable reliably changed another", correct: true}
    - {text: "A behavior proved useful in daily life", whyWrong: "That is a different sense of “functional,” as in functional skills."}
    - {text: "Two observers reliably agreed on a behavior", whyWrong: "That is agreement between observers."}
  rationale: "A functional relation is established by experiment and is the evidence for control."
- id: bcba-a1-q11
  level: analyze
  stem: "A survey of 50,000 drivers links phone mounts to less texting. A study of three drivers installs and removes mounts twice, and texting falls and rises each time. Which gives better evidence of cause?"
  options:
    - {text: "The survey, because its sample is more representative", whyWrong: "A representative sample supports generality, but careful drivers may be the ones who buy mounts."}
    - {text: "The survey, because a large sample cancels out third variables", whyWrong: "Size reduces chance error and leaves systematic confounds intact."}
    - {text: "The small study, because it described each driver in more detail", whyWrong: "Detail improves description and does not by itself show cause."}
    - {text: "The small study, because it manipulated the mounts", correct: true}
  rationale: "Evidence of cause comes from manipulation and replication, whatever the number of participants."
