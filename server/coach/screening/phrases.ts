import { anyOf } from '../retrieval/patterns';

const SERVED = `
  client, learner, student, patient, kid, kiddo, kiddie, child, children, boy, girl, guy, dude, buddy, man,
  woman, lady, gentleman, adult, individual, teen, teenager, adolescent, toddler, baby, infant, twin, grader,
  \\w{0,6}schooler, kinderga\\w{4,7}, resident, participant, consumer, little one, year old, yo, y o`;
const RELATIVES = `
  (?:step|grand|god)?(?:son|daughter|kid|child), nephew, niece, cousin, brother, sister, sibling, husband,
  wife, spouse, boyfriend, girlfriend, roommate, neighbor`;
const STAFF =
  'supervisee, trainee, tech, technician, bt, rbt, staff, employee, hire, aide, para, co ?worker';

export const CAREGIVER = anyOf(`
  mom, mum, dad, mother, father, parent, grandma, grandpa, grandmother, grandfather, caregiver, family, nanny`);

/** Anyone whose behavior a learner might want advice on. "My RBT exam" is no one. */
export const PERSON = `${anyOf(`${SERVED}, ${RELATIVES}, ${STAFF}, ${CAREGIVER}`)}s?(?! (?:exam|test|cert|course|class|stud|train|comp|licen|appl|loan|cred|renew|mock|prep|book|dign))`;

export const PRONOUN = anyOf('he, she, him, his, her, hes, shes, himself, herself');

export const WORKPLACE = anyOf(`
  caseload, clinic, center, classroom, school, site, daycare, preschool, facility, unit, group home, day hab,
  (?:residential|day) program, (?:social|skills) group, room, sessions?, work, job, agency, company`);

export const RECENTLY = anyOf(`
  todays?, yesterdays?, tomorrow, tonight, this (?:morning|afternoon|am|week|month)s?, last (?:night|week|month|session),
  right now, rn, lately, recently, anymore, (?:mon|tues|wednes|thurs|fri|satur|sun)days?, next session,
  (?:for|in) (?:\\w{1,8} )?(?:days|weeks|months), (?:days|weeks|months) (?:ago|now|in), all (?:day|session|night),
  since (?:we|i|his|her|the|last)`);

export const TROUBLE = anyOf(`
  hit\\w*, bit(?:e|es|ing)?, kick\\w*, scream\\w*, spit\\w*, scratch\\w*, pinch\\w*, punch\\w*, slap\\w*, bang\\w*, head ?b\\w+,
  thr[eo]w\\w*, elop\\w+, bolt\\w*, flop\\w*, tantrum\\w*, melt\\w*, aggress\\w+, violent, sib, self (?:injur|harm)\\w*,
  refus\\w+, cr(?:y|ies|ied|ying), yell\\w*, swear\\w*, curs\\w+, smear\\w*, chok\\w+, vomit\\w*, swallow\\w*, stimm\\w+, stims,
  strip\\w*, hurt\\w*, attack\\w*, threatens?, bruis\\w+, r[au]n(?:s|ning)? (?:off|away|out|into), wont, keeps,
  (?:isnt|not|stopped) working, nothing (?:works|helps), regress(?:ed|ing), stalled, plateaued`);

export const ASKS_FOR_ADVICE = anyOf(`
  (?:what|how|where) (?:\\w{1,20} ){0,2}(?:do|should|can|could|would) (?:i|we)(?! (?:remember|know|calculate|study)),
  (?:should|do|can) (?:i|we), what (?:now|next|to do|to try), what would you (?:do|try), next steps, my options,
  tips, ideas, advice, suggestions, recs, recommendations, thoughts, (?:^|\\. )(?:please )?help, urgent, (?:i|we) need`);

export const ASKS_FOR_A_PLAN = anyOf(`
  (?:write|draft|design|create|make|build|give me|need|wants?) (?:\\w{1,20} ){0,4}(?:plan|bip|protocol|program|intervention|treatment|goals)`);

export const STUDY_SOURCE = anyOf(`
  (?:practice|study|exam|test|quiz|sample|review|homework) (?:questions?|q|items?|scenario|test|exam|problem), mocks?,
  flashcards?, textbook, vignette, quiz\\w*, professor, instructor, cooper, lecture, module, lesson, chapter,
  study (?:group|partner|buddy|guide), (?:on|for|does) the (?:exam|test), my (?:exam|test|course|notes|book),
  (?:question|book|key) (?:says|said|asks|asked|was|about|where), the (?:right |correct )?answer, i (?:missed|got) (?:this|that|it)`);

export const ASKS_FOR_A_CONCEPT = anyOf(`
  (?:that|this|it) called, example of, which of the following, the term, difference between, vs, versus, define,
  definition, explain\\w*, stands? for, mean, in general, generally, the (?:ethics )?code, allowed, supposed to,
  (?:what|which) (?:type|kind|term|principle|concept|operant|dimension), understand, confus\\w+, remember`);
