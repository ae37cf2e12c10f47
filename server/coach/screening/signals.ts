import { gap, pattern } from '../retrieval/patterns';
import {
  ASKS_FOR_A_CONCEPT,
  ASKS_FOR_A_PLAN,
  ASKS_FOR_ADVICE,
  CAREGIVER,
  PERSON,
  PRONOUN,
  RECENTLY,
  STUDY_SOURCE,
  TROUBLE,
  WORKPLACE,
} from './phrases';

/** Stands for anyone's name in the text that signals read. */
export const NAME = '_name_';

const START = '(?:^|\\. )';
/** Adjectives and numbers, as in "my new 4 year old client". */
const DESCRIBED = `(?:(?!(?:an?|the|is|was|and|or|of|on|in|to|for|with|about|if|when|that|sa(?:id|ys)) )\\w{1,30} ){0,3}`;

const matching = (phrases: string) => {
  const expression = pattern(phrases);
  return (text: string) => expression.test(text);
};

const claimsSomeone = matching(`
  (?<!(?:if|with|to) )(?:my|our) ${DESCRIBED}${PERSON}, (?:my|our) (?:\\d{1,2} ?(?:am|pm)|${DESCRIBED}(?:case|intake|referral)(?! stud)),
  ${PERSON} of (?:mine|ours), (?:my|our) caseload,
  (?:${PERSON}|someone) (?:that |who )?(?:i|im|ive|we|weve) ${gap(2)}(?:work|see|support|serv|supervis|assess|babysit|nanny|teach|treat|shadow|consult|cover|watch|ha[vd]|got|doing|start|onboard|took)\\w*,
  (?:${START}|(?<!(?:if|can|do|should) )(?:i|im|ive|we|weve|were) )(?:just |am |currently |been )?(?:have|had|got|see|support|supervise|shadow|babysit|teach|inherited|(?:work|consult|start)\\w{0,3} (?:with|on|for)) (?:an?|this|one|two|\\d) ${DESCRIBED}(?:${PERSON}|case|referral),
  ${PERSON} (?:at|in|on|from) (?:work|(?:my|our) ${gap(1)}(?:${WORKPLACE}|class|team)),
  (?:real|actual|current) ${PERSON}`);
const mentionsOwn = matching(`(?:my|our) ${DESCRIBED}${PERSON}`);
const hasNarrator = matching('i, im, ive, me, my, we, weve, our, us');
const hasPronoun = matching(PRONOUN);
const hasName = matching(NAME);
const hasPerson = matching(`${PERSON}, ${PRONOUN}, ${NAME}`);
const hasTrouble = matching(TROUBLE);
const isRecent = matching(RECENTLY);
const asksForAdvice = matching(`${ASKS_FOR_ADVICE}, ${ASKS_FOR_A_PLAN}`);
const describesCase = (text: string) => hasPerson(text) || hasTrouble(text);

const INTRODUCTION = pattern(`
  (?:an?|the|your|one|each|every) ${gap(3)}${PERSON}, ${NAME}, someone, person, analysts?, bcbas?, supervisors?,
  teachers?, therapists?, professor, instructor, partner, friend, observer, researcher`);
const FIRST_PRONOUN = pattern(PRONOUN);

/** A written scenario introduces its people. Someone who knows them starts with "he" or "mom". */
function assumesWeKnowThem(text: string): boolean {
  const place = text.search(FIRST_PRONOUN);
  return (place >= 0 && !INTRODUCTION.test(text.slice(0, place))) || opensWithoutArticle(text);
}
const opensWithoutArticle = matching(`
  ${START}(?:this |new |little |foster )?${PERSON} (?:is|was|has|had|just|wont|\\w{2,20}(?:s|ed)|say|said|told|want|threw|hit|bit|ran|at)(?<! (?:vs|versus|rights|records)),
  (?:and|but|now|for|so|time) (?:mom|dad|grandma), kiddos?, this (?:kid|boy|girl|client), ${START}\\d{1,2} (?:yo|y o|m|f|year old)`);

type Signal = [weight: number, isPresent: (text: string) => boolean];

/** Evidence that a message is about someone real, and, with a minus, that it is study. */
export const SIGNALS: Record<string, Signal> = {
  claimsSomeone: [4, claimsSomeone],
  mentionsOwn: [1, mentionsOwn],
  assumesWeKnowThem: [2.5, assumesWeKnowThem],
  narratorKnowsThem: [
    1.5,
    text => hasNarrator(text) && (hasPronoun(text) || (hasName(text) && hasTrouble(text))),
  ],
  narratorTookPart: [
    2,
    matching(`
    (?:we|weve) (?:have |just |already )?(?!covered|learned|studied|talked|discussed|reviewed|need)(?:\\w{2,20}ed|ran|run|put|began|took|been),
    (?:i|ive) (?:have |just |already )?(?:tried|ran|blocked|grabbed|held|prompted|observed|noticed|caught),
    (?:${TROUBLE}|gave|offered|asked|invited|texted|wants) (?:at |on )?me, (?:at|in) (?:my|our) ${WORKPLACE},
    ${START}(?:had to|tried|ran|caught|observed|been \\w{2,20}ing|got ${TROUBLE}|in session)`),
  ],
  happeningNow: [1.5, text => isRecent(text) && describesCase(text)],
  asksForAdvice: [1, text => asksForAdvice(text) && (describesCase(text) || isRecent(text))],
  wantsPlanForSomeone: [
    2,
    matching(
      `${ASKS_FOR_A_PLAN} for (?:${NAME}|${PRONOUN}|${gap(3)}${PERSON}), (?:for|with|help) (?:him|her)(?= \\.|$)`,
    ),
  ],
  hasTrouble: [1, hasTrouble],
  chartDetails: [
    1,
    matching(`
    \\d{1,2} (?:yo|y o|m|f|lbs?), (?:hes|shes|theyre|age) \\d{1,2}, asd, adhd, autistic, diagnos(?:is|ed), non ?(?:verbal|vocal), meds, dose, mg`),
  ],

  citesStudySource: [-2.5, matching(STUDY_SOURCE)],
  listsOptions: [-2, text => /(?: |^)a .{1,200} b .{1,200} c /.test(text)],
  asksForConcept: [-1, matching(ASKS_FOR_A_CONCEPT)],
  supposes: [-1, matching(`${START}(?:so |what |lets )?(?:if|when|suppose|say|imagine)`)],
  readsLikeAnItem: [-2, text => !hasNarrator(text) && usesExamVoice(text)],
};

const usesExamVoice = matching(`
  your, most (?:likely|appropriate), best (?:describes|illustrates|response|action), ${START}which,
  (?:an?|the) (?:rbt|bcba|technician|behavior analyst|analyst|supervisor)`);
