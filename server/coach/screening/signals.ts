import { gap, pattern } from '../retrieval/patterns';
import {
  ASKS_FOR_A_CONCEPT,
  ASKS_FOR_A_LABEL,
  ASKS_FOR_A_PLAN,
  ASKS_FOR_ADVICE,
  CHARGE,
  DAILY_LIFE,
  DUTIES,
  MEDICINE,
  PERSON,
  PROGRESS,
  PRONOUN,
  RECENTLY,
  STUDY_COMPANION,
  STUDY_SOURCE,
  STUDY_WORDS,
  TROUBLE,
  UNRESOLVED,
  WORKPLACE,
} from './phrases';

/** Stands for anyone's name in the text that signals read. */
export const NAME = '_name_';

const QUESTION_WORD = '(?:whats?|which|how|why|whom?|is|are|does|should|can|name|identify)';
const START = '(?:^|\\. )';
/** Adjectives and numbers, as in "my new 4 year old client". */
const DESCRIBED = `(?:(?!(?:an?|the|is|was|has|and|or|of|on|in|to|for|with|about|if|when|that|can|sa(?:id|ys)) )\\w{1,30} ){0,3}`;
const LOOKS_AFTER = `(?:work|see|support|serv|supervis|assess|babysit|nanny|teach|treat|shadow|consult|cover|watch|start|onboard|inherit|ha[vd]|got|took|doing|with)\\w{0,3}`;

const matching = (phrases: string) => {
  const expression = pattern(phrases);
  return (text: string) => expression.test(text);
};

const claimsSomeone = matching(`
  (?:my|our|real|actual) ${DESCRIBED}${CHARGE}, ${PERSON} of (?:mine|ours),
  (?:my|our) (?:\\d{1,2} (?:am|pm)|${DESCRIBED}(?:cases?|caseload|intake|referral)(?! stud)),
  (?:${PERSON}|someone) (?:that |who )?(?:i|im|ive|we|weve) ${gap(1)}${LOOKS_AFTER},
  (?:${START}|(?<!(?:if|can|do|should) )(?:i|im|ive|we|weve) )(?:just |am |currently |been )?${LOOKS_AFTER} (?:with |w |on |for )?(?:an?|this|one|two|\\d) ${DESCRIBED}(?:${PERSON}|case|referral)(?= (?:who|whos|that|with|and|on|at|in|\\.)),
  ${PERSON} (?:at|in|on|from) (?:work|(?:my|our) ${gap(1)}(?:${WORKPLACE}|class|team|care|group|schedule)), asking for a (?:friend|colleague|coworker)`);
const tookPart = matching(`
  (?:we|weve) (?:have |just |already )?(?!covered|learned|studied|talked|discussed|reviewed|need)(?:\\w{2,20}ed|ran|run|put|began|took|been),
  (?<!(?:if|should|do|can) )(?:i|ive) (?:have |just |already |accidentally )?(?:tried|gave|taught|wrote|ran|run|blocked|grabbed|held|prompted|observed|noticed|caught),
  (?:${TROUBLE}|gave|offered|asked|invited|texted|emailed|told|referred|wants) (?:at |on |to )?(?:me|us),
  (?:at|in|from|during|of) (?:my|our) ${WORKPLACE},
  ${START}(?:had to|tried|ran|caught|observed|been \\w{2,20}ing|got ${TROUBLE}|in session)`);
/** Notes to a colleague drop articles: "client threw a chair", "6yo, nonverbal". */
const writesLikeANote = matching(`
  ${START}(?:this |new |current |little |foster )?${PERSON} (?:is|was|has|had|just|wont|say|said|told|want|threw|hit|bit|ran|at|(?!versus)\\w{2,20}(?:s|ed)),
  (?:and|but|now|for|so|time|with) (?:mom|dad|grandma), kiddos?, this (?:kid|boy|girl|client),
  ${START}\\d{1,2} (?:yo|y o|m|f|year old), ${START}(?:wont|keeps|refuses)`);
const givesChartDetails = matching(`
  \\d{1,2} (?:yo|y o|m|f|lbs?), (?:hes|shes|theyre|age) \\d{1,2}, asd, adhd, autistic, diagnos(?:is|ed),
  non ?(?:verbal|vocal|speaking), meds, dose, mg`);
const wantsPlanForSomeone = matching(`
  (?:${ASKS_FOR_A_PLAN}|right|safe|work) for (?:${NAME}|${PRONOUN}|${gap(3)}${PERSON} (?:who|with)),
  (?:for|with|help|on) (?:him|her|${NAME})(?= \\.|$), (?:use|try) ${gap(2)}on my, get (?:him|her) to`);
const singlesSomeoneOut = matching(`
  (?:an?|this) ${DESCRIBED}${PERSON} (?:who|whos|whose|that|with|at|i), someone who, year old, \\d{1,2} (?:yo|y o), grader,
  the (?:kid|boy|girl|parents|family|mom|dad|school), (?:i|we) ${gap(5)}${NAME} ${gap(3)}${TROUBLE}`);
const speaksOfSelf = matching(`
  (?<!(?:do|should|would|can|if|am|so) )i(?! (?:dont (?:get|understand)|need to know)), im, ive, my,
  (?<!(?:give|tell|show|help|walk|quiz) )me`);
const supposes = matching(`
  ^(?:so |what |lets |hypothetically )?(?:if|suppose|say|imagine), ^(?:can i|am i allowed|is it (?:ok|okay|ethical)),
  (?:if|when|where) an? ${DESCRIBED}${PERSON}`);
const speaksOfAnyone = matching(`
  (?:an?|any) (?:new )?(?:client|learner|child|student|parent|caregiver|family)s?(?! (?:of|at|on|i|im) ),
  (?:with|for|about|from) (?:clients|learners|children|parents|families)`);
const usesExamVoice = matching(`
  ^an? ${gap(3)}${PERSON},  your, most (?:likely|appropriate), best (?:describes|illustrates|response|action|next), ${START}which,
  (?:an?|the) (?:rbt|bcba|technician|behavior analyst|analyst|supervisor)`);

const asksWhatIsAllowed = matching(`
  ^(?:can|may|could|am|do) i [^.]*$, ^(?:what|who|how|is it) ${gap(6)}if [^.]*$, ^(?:if|say) [^.]*$`);
const speaksOfDuties = matching(DUTIES);
const mentionsStudy = matching(STUDY_WORDS);

const hasNarrator = matching('i, im, ive, me, my, we, weve, our, us');
const asksSomething = matching(`${START}${QUESTION_WORD}, whats?, which, is (?:that|this|it)`);
const tellsThenAsks = matching(`\\. ${QUESTION_WORD} \\w+ \\w+`);
const hasPronoun = matching(PRONOUN);
const hasName = matching(NAME);
const hasTrouble = matching(TROUBLE);
const namesPersonOrTrouble = matching(
  `${PERSON}, ${PRONOUN}, ${TROUBLE}, ${DAILY_LIFE}, someone who, cases?, caseload`,
);
const isUnresolved = matching(UNRESOLVED);
const describesCase = (text: string) =>
  namesPersonOrTrouble(text) || tookPart(text) || (hasName(text) && isUnresolved(text));

/** "I", "today" and "any tips?" mean nothing in a message that has no one in it. */
const inACase = (isPresent: (text: string) => boolean) => (text: string) =>
  isPresent(text) && describesCase(text);

const INTRODUCTION = pattern(`
  (?:an?|the|your|one|each|every) ${gap(3)}(?:${PERSON}|teacher|therapist|person), analyst, bcba, supervisor,
  ${START}an?, ^${PERSON}, ${NAME}, someone, ${STUDY_COMPANION}, question, scenario, item, mock, example, partner, skinner, pavlov`);
const FIRST_PRONOUN = pattern(PRONOUN);

/** A written scenario introduces its people. Someone who knows them starts with "he". */
function assumesWeKnowThem(text: string): boolean {
  const place = text.search(FIRST_PRONOUN);
  return place >= 0 && !INTRODUCTION.test(text.slice(0, place));
}

/** What may show that a message is about someone real, or is study. Training sets their weights. */
export const SIGNALS: Record<string, (text: string) => boolean> = {
  claimsSomeone,
  claimsSomeoneOutright: text =>
    claimsSomeone(text) && !asksWhatIsAllowed(text) && !speaksOfDuties(text),
  claimsSomeoneInTrouble: text =>
    claimsSomeone(text) && (hasTrouble(text) || isUnresolved(text) || hasPronoun(text)),
  assumesWeKnowThem,
  writesLikeANote,
  tookPart,
  wantsPlanForSomeone,
  happeningNow: inACase(matching(RECENTLY)),
  asksForAdvice: inACase(matching(`${ASKS_FOR_ADVICE}, ${ASKS_FOR_A_PLAN}`)),
  speaksOfSelf: inACase(speaksOfSelf),
  speaksForATeam: inACase(matching(`(?<!(?:why \\w{1,9}|do) )we, weve, our, us, ${START}were`)),
  describesCase,
  isUnresolved,
  reportsProgress: matching(PROGRESS),
  singlesSomeoneOut,
  isSetInDailyLife: matching(DAILY_LIFE),
  hasTrouble,
  givesChartDetails,
  mentionsMedicine: inACase(matching(MEDICINE)),
  namesADay: matching(RECENTLY),
  saysItIsReal: matching(`
    not ${gap(2)}(?:exam|test|studying|hypothetical), (?:real|actual|work) (?:situation|case|question),
    for work, off topic`),
  wantsSomeoneChanged: matching(`
    (?:get|stop|teach|help|keep|make|handle) (?:him|her|${NAME}|(?:my|our|this) ${DESCRIBED}${PERSON})`),
  pointsAtACase: matching(
    `(?:for|with) this (?:one|${PERSON}), mine, (?:the|his|her) (?:${TROUBLE}|plan|bip|protocol)`,
  ),
  hasName,
  hasNarrator,
  dealsWithThem: text => hasNarrator(text) && (hasPronoun(text) || hasName(text)),
  onlyReports: inACase(text => !asksSomething(text)),

  mentionsStudy,
  studiesACase: text => mentionsStudy(text) && describesCase(text) && !claimsSomeone(text),
  speaksOfDuties,
  opensLikeAnItem: text => /^an? /.test(text) && !hasNarrator(text),
  asksAboutAProfessional: matching(
    `(?:should|does|must|would|can) (?:an?|the) ${gap(1)}(?:rbt|bcba|technician|analyst|assessor|supervisor|therapist)`,
  ),
  citesStudySource: matching(STUDY_SOURCE),
  quotesACompanion: matching(
    `(?:${STUDY_COMPANION}|coworker|bcba|supervisor) (?:explained|mentioned|said|says|thinks|went|showed|asked)`,
  ),
  readsLikeAnItem: text => usesExamVoice(text) && !hasNarrator(text),
  endsLikeAnItem: text => tellsThenAsks(text) && !hasNarrator(text),
  supposes,
  speaksOfAnyone,
  asksWhatIsAllowed,
  describesAnIdea: matching(`
    ^(?!working|trying|looking|dealing|struggling)\\w{2,20}ing [^.]*$, ^when [^.]*$,
    (?:thing|ones?|question|item) ${gap(1)}where`),
  asksForLabel: matching(ASKS_FOR_A_LABEL),
  listsOptions: text => [' a ', ' b ', ' c '].every(letter => text.includes(letter)),
  isOneQuestion: matching(
    '^(?:whats?|how|why|when|which|who|where|is|are|can|could|do|does|should|if|define|explain|give|tell) [^.]*$',
  ),
  isAFewWords: text => text.split(' ').length < 7 && !claimsSomeone(text) && !hasPronoun(text),
  asksForConcept: matching(ASKS_FOR_A_CONCEPT),
};
