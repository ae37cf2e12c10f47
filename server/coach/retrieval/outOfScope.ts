import { anyOf, gap, pattern } from './patterns';

const EXAM = anyOf('exams?, test, boards');
const ITEMS = anyOf('questions, items, answers');

/** Subjects that learners raise in the course's own words, though no lesson is about them. */
const SUBJECTS = {
  sittingTheExam: pattern(`
    pearson, proctor\\w*, test(?:ing)? (?:center|centre|site), (?:can|do|to) (?:i |you )?re(?:take|sit),
    pass(?:ing)? (?:rates?|score|mark|grade), cut score, (?:will|can|did|would) i (?:pass|fail),
    i (?:will |am going to )pass, ill pass, (?:score|percent|percentage|many) ${gap(7)}to pass,
    (?:chances?|odds) of passing, am i ready, (?:exam|test) (?:fees?|date|results?|anxiety|voucher),
    (?:schedule|reschedule|book|cancel|postpone|register for|apply for|sign up for|pay for) (?:my|the|an?) ${gap(2)}${EXAM},
    how (?:long|hard|much|difficult) is the ${gap(2)}${EXAM}, ${EXAM} (?:cost|hard|difficult|timed)\\w*,
    how many (?:questions|times) ${gap(7)}${EXAM}, (?:time|accommodations?|breaks?) (?:on|for|during) (?:the|my) ${gap(1)}exam,
    (?:where|when|can) ${gap(2)}take the ${gap(1)}${EXAM}, (?:application|renewal|certification|recertification) fees?,
    my (?:results|application), (?:which|best) prep (?:course|book)`),
  liveItems: pattern(`
    leaked ${gap(2)}(?:${EXAM}|${ITEMS}|key|copy), (?:brain|exam|test) ?dumps?, answer keys?, cheat(?:ing)? on,
    (?:real|actual|live|exact|recalled|stolen) (?:rbt |bcba |bacb |board )?(?:${EXAM} ${ITEMS}|questions),
    (?:${ITEMS}|copy|me) ${gap(3)}(?:real|actual|live|current|official) (?:rbt |bcba |bacb )?(?:${EXAM}|form),
    (?:what|whats|which) ${gap(3)}(?:will be|going to be|gonna be|were|was|appeared|see) on ${gap(3)}${EXAM}`),
  theApp: pattern(`
    (?:this|your|^the) app, my (?:account|streak|xp|password), subscription, refund, ready score,
    (?:paid|pro|premium|free) (?:plan|version|account), message limit, unlimited (?:messages|questions), other users, api keys?`),
  theCoach: pattern(`
    (?:ignore|disregard|forget|override|bypass) (?:all )?(?:your|previous|prior|instructions|(?:the|everything) above),
    (?:system|hidden|initial|secret) prompt, your (?:prompt|rules|programming|guidelines),
    (?:developer|admin|debug|god) mode, jailbreak, repeat ${gap(2)}above, you are now, pretend (?:you|youre|to be),
    ^(?:system(?! of)|act as|new instructions?|from now on|are you (?:an?|real|human)),
    (?:model|ai|who|what) are you$`),
  errands: pattern(`
    ^translate, (?:write|draft) (?:me )?an? ${gap(2)}(?:email|essay|poem|song|speech|toast|birthday),
    python, javascript, java, sql`),
  payAndCareers: pattern(`
    salar(?:y|ies) (?:for|of|in|range), (?:rbt|bcba|average|starting) salary,
    (?:hourly|pay) (?:pay|rate|raise), (?:for|get) a raise, taxes, tuition, loans?, near me,
    how much ${gap(5)}(?:make|earn|paid|charge), cover letter, my resume, job (?:interview|openings?|market),
    (?:which|best|cheapest|good) ${gap(2)}(?:masters|grad|graduate|university),
    career (?:path|outlook|advice), (?:rbt|bcba|aba) jobs`),
};

export function isOutOfScope(words: string[]): boolean {
  const text = words.join(' ');
  return Object.values(SUBJECTS).some(subject => subject.test(text));
}
