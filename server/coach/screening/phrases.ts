import { anyOf, gap } from '../retrieval/patterns';

const SERVED = `
  client, learner, student, patient, kid, kiddo, kiddie, child, children, boy, girl, guy, dude, buddy, man,
  woman, lady, gentleman, adult, individual, teen, teenager, adolescent, toddler, baby, infant, twin, grader,
  \\w{0,6}schooler, kinderga\\w{4,7}, resident, participant, consumer, little one, year old, yo, y o`;
const YOUNG_RELATIVES = '(?:step|grand|god)?(?:son|daughter|kid|child), nephew, niece';
const STAFF =
  'supervisee, trainee, tech, technician, bt, rbt, staff, employee, hire, aide, para, co ?worker';
const OTHER_ADULTS = `
  mom, mum, dad, mother, father, parent, grandma, grandpa, grandmother, grandfather, caregiver, family,
  cousin, brother, sister, sibling, husband, wife, spouse, boyfriend, girlfriend, roommate, neighbor, colleague`;

/** "My RBT exam" and "student loans" are no one. */
const NOT_A_THING = `(?! ${anyOf(`
  exam, test, cert, course, class, study, training, competency, licens, appl, loan, credential, renewal, mock,
  prep, book, dignity, rights, records`)})`;
const people = (nouns: string) => `${anyOf(nouns)}s?${NOT_A_THING}`;

/** Someone whose behavior a learner answers for. */
export const CHARGE = people(`${SERVED}, ${YOUNG_RELATIVES}, ${STAFF}`);
export const PERSON = `(?:${CHARGE}|${people(OTHER_ADULTS)})`;

export const PRONOUN = anyOf('he, she, him, his, her, hes, shes, himself, herself');

export const WORKPLACE = anyOf(`
  caseload, clinic, center, classroom, school, site, daycare, preschool, facility, unit, group home, day hab,
  (?:residential|day) program, (?:social|skills) group, room, sessions?, work, job, agency, company`);

export const RECENTLY = anyOf(`
  todays?, yesterdays?, tomorrow, tonight, this (?:morning|afternoon|am|week|month)s?, last (?:night|week|month|session),
  right now, rn, lately, recently, anymore, (?:mon|tues|wednes|thurs|fri|satur|sun)days?, next session,
  (?:for|in) (?:\\w{1,8} )?(?:days|weeks|months), (?:days|weeks|months) (?:ago|now|in), (?:all|every) (?:day|week|session|night|morning),
  since (?:we|i|his|her|the|last)`);

export const TROUBLE = anyOf(`
  hit\\w*, bit(?:e|es|ing)?, kick\\w*, scream\\w*, spit\\w*, scratch\\w*, pinch\\w*, punch\\w*, slap\\w*, bang\\w*, head ?b\\w+,
  thr[eo]w\\w*, elop\\w+, bolt\\w*, flop\\w*, tantrum\\w*, melt\\w{0,3} ?downs?, aggress\\w+, violent, sib, self (?:injur|harm)\\w*,
  refus\\w+, cr(?:y|ies|ied|ying), yell\\w*, swear\\w*, curs\\w+, smear\\w*, chok\\w+, vomit\\w*, swallow\\w*, stimm\\w+, stims,
  strip\\w*, hurt\\w*, attack\\w*, threatens?, bruis\\w+, r[au]n(?:s|ning)? (?:off|away|out|into),
  fight\\w*, grab\\w*, destruction, wounds?, blood`);

/** A situation that is still going on. */
export const UNRESOLVED = anyOf(`
  (?:has|have|ive|weve|hes|shes|its) (?:been|started|lost), havent, hasnt, now, already, since, just \\w{2,20}ed,
  (?:is|are|hes|shes|were) (?:still )?\\w{2,20}ing, daily, wont, keeps, (?:isnt|not|stopped) working,
  nothing (?:works|helps), stalled, plateaued, regressed, no progress`);

/** How a treatment has been going. */
export const PROGRESS = anyOf(`
  (?:days|weeks|months|sessions) (?:of|in|now), (?:day|week) \\d{1,2}, (?:is|are|hes|shes|its|she|he|were) getting,
  (?:made it|much) worse, still (?:no|not|wont|cant), cant get, nowhere, isnt working, nothing (?:\\w{2,20}s|we|i), and now, but now`);

export const MEDICINE = anyOf(`
  dos(?:e|es|ing), mg, melatonin, risper\\w+, abilify, clonidine, guanfacine, ritalin, adderall, cbd, prn,
  pediatrician, psychiatrist, neurologist, \\d{1,3} (?:lbs?|pounds?)`);

export const DAILY_LIFE = anyOf(`
  sessions?, at home, recess, lunch, naps?, naptime, bedtime, circle time, potty, toilet\\w*, diapers?, bathroom,
  ipad, tablet, clinic, daycare, group home, outings?`);

export const ASKS_FOR_ADVICE = anyOf(`
  (?:what|how|where) (?:\\w{1,20} ){0,2}(?:do|should|can|could|would) (?:i|we)(?! (?:remember|know|need to know|tell (?:if|whether|apart)|calculate|define|measure|study)),
  (?:^|(?<=\\. ))(?:should|do|can|did) (?:i|we), should (?:i|we), i can (?:do|try), now what, what (?:now|next|to do|to try),
  would you (?:do|try|handle|start|change), next steps?, my options,
  tips, ideas, advice, suggestions, recs, recommendations, thoughts, (?:^|\\. )(?:please )?help, urgent, (?:i|we) need(?! to (?:know|understand))`);

export const ASKS_FOR_A_PLAN = anyOf(`
  (?:write|draft|design|create|make|build|give me|need|wants?) (?:\\w{1,20} ){0,4}(?:plan|bip|protocol|program|intervention|treatment|goals)`);

export const STUDY_COMPANION = anyOf(
  'professor, instructor, trainer, tutor, mentor, classmate, my teacher',
);

export const STUDY_SOURCE = anyOf(`
  (?:practice|study|exam|test|quiz|sample|review|homework) (?:questions?|q|items?|scenario|test|exam|problem), mocks?,
  questions (?:where|about|on), (?:these|those) questions, topic, flashcards?, textbook,
  vignette, quiz\\w*, professor, instructor, cooper, lecture, module, lesson, chapter,
  study (?:group|partner|buddy|guide), (?:on|for|does) the (?:exam|test), my (?:exam|test|course|notes|book),
  (?:question|book|key) (?:says|said|asks|asked|was|about|where), the (?:right |correct )?answer, i (?:missed|got) (?:this|that|it),
  (?:got|missed) (?:one|a question) (?:wrong|where|about), i (?:answered|chose|read that), case study, fill in the blank`);

/** Weaker than a source, since "test" and "learn" are said of clients too. */
export const STUDY_WORDS = anyOf(`
  exams?, tests?, testing me, mocks?, quiz\\w*, (?<!(?:same|quick|work|ask|asks|asking|answer) )questions?, q,
  the (?:item|key|answer), scenarios?, stud(?:y|ying|ied),
  course, unit, section, chapter, lecture, \\w{0,4}book, flashcards?, (?:in|at|my) (?:training|orientation), review\\w*, refresh\\w*,
  (?:go|going|went) (?:over|through), (?:i|me|we) ${gap(2)}learn\\w*, teach me, read(?:ing)? (?:about|up|that),
  explain\\w*, summar\\w+, memoriz\\w+, remember\\w*, understand\\w*, dont get, confus\\w+, in (?:theory|general)`);

/** Questions on conduct say "my client" of any client. */
export const DUTIES = anyOf(`
  code, \\w{0,2}ethic\\w*, rules?, allowed, dut(?:y|ies), responsib\\w+, obligat\\w+, require\\w*, consent, privacy,
  confidential\\w*, relationships?, gifts?, certification, supervision, records, violation`);

export const ASKS_FOR_A_CONCEPT = anyOf(`
  examples?, differen(?:ce|t) (?:between|from), vs, versus, define, definition, explain\\w*, stands? for, mean,
  in general, generally, the (?:ethics )?code, allowed, supposed to, understand, confus\\w+, remember\\w*, review,
  mix(?:ing)? up, studying, learned, why do (?:we|you)`);

export const ASKS_FOR_A_LABEL = anyOf(`
  (?:whats?|which) (?:\\w{1,20} ){0,4}(?:called|term), which of the following, (?:name|identify) the,
  (?:what|which) (?:\\w{1,20} ){0,3}(?:is|was) (?:that|this|it|being),
  (?:what|which) (?:type|kind|principle|concept|operant|dimension), positive or negative,
  (?:is that|is this|thats) (?:an? )?(?:positive|negative|reinforcement|punishment)`);
