import { dropRightWhile } from 'es-toolkit';
import { termKey } from '../content/terms';
import type { CoachMode } from '../wire/coach';

const either = (...choices: string[]) => `(?:${choices.join('|')})`;

const COURTESY = 'please|pls|plz|thanks|thank|you|coach|now|again|today';
const NUMBER = '\\d\\d?|one|two|three|four|five|ten|twenty';
const AMOUNT = `${NUMBER}|an?|another|some|few|couple|of|more|next`;
const KIND = 'new|quick|short|little|pop|hard|harder|easy|random|practice';
/** What may come before the thing asked for. "What is a" and "can a" are not made of these. */
const LEAD_IN = either(
  COURTESY,
  AMOUNT,
  KIND,
  'hi|hello|hey|there|ok|okay|yes|yeah|yep|sure|alright|great|cool|awesome|perfect|got it',
  'so|and|then|just|maybe|go ahead|me|my|the(?! plan)|to|for|\\d\\d? question',
  '(?:can|could|would|will|shall) (?:you|u|we)|(?:can|could|may) i(?: please)? (?:get|have|take|try|do)',
  '(?:i |id |i would )?(?:want|wanna|need|like|love)|(?:im |i am )?ready|time|lets|how about|help|with',
  '(?:give|send) me|get|do|take|start|try|make|build|create|generate|write|set up|put together',
  'come up with|update|rebuild|redo',
);
const END = `(?: (?:${COURTESY}|for me))*$`;
/** "On shaping" names a subject, and "on Friday is an SD" goes on to say something. */
const SUBJECT = either(END, ' (?:on|about|over|from|for|covering)(?: (?!is |are |be )\\S+)+$');
const request = (...things: string[]) => new RegExp(`^(?:${LEAD_IN} ){0,12}?${either(...things)}`);

/** "I failed that quiz" and "Stop quiz" only talk about one. */
const NO_TOPIC = either(
  LEAD_IN,
  'i|is|was|it|this|that|your|last|no|not|dont|whats?|which|why|how',
  'stop|end|cancel|skip|explain|define|failed|passed|minute',
);
const TOPIC_WORD = `(?!${NO_TOPIC} )\\S+ (?:(?:of|to|time) )?`;
/** "Ethics quiz" names its subject first. "Time sampling" and "A.1" only seem to start with a lead-in. */
const NAMES_A_QUIZ = request(
  `((?:domain|section) \\w |[a-z] \\d+ |(?:^random |time )?(?:${TOPIC_WORD}){1,4})(?:practice )?quiz${END}`,
);

const ASKS_FOR_QUIZ = request(
  '(?:(?:quiz|test|drill) (?:me|my knowledge|my understanding)|lets practice)\\b',
  `(?:quiz(?: time)?|be quizzed|(?:quiz|practice) questions?)${SUBJECT}`,
  `(?:ask|give|send) me (?:(?:${AMOUNT}|${KIND}|\\d+) )*(?:questions?|test)${SUBJECT}`,
  `(?:give|make) me an? (?:\\w+ ){1,2}quiz${END}`,
  `(?:(?:next|another|new|(?:get|can i have) a) question|more questions?)${END}`,
);
const PLAN_KIND = '(?:(?:day by day|daily|weekly|personalized|custom|\\w+ (?:day|week|month)) )?';
const ASKS_FOR_PLAN = request(
  `(?:(?:how do i \\w+ a|an?|my) (?:\\w+ ){0,4}|${PLAN_KIND})study (?:plan|schedule)(?:${END}| (?:for|to|until|before|based|that|with|so|my|i)\\b)`,
  // A plan for anything else may be a behavior plan.
  `${PLAN_KIND}plan(?:${END}| (?:for|to|until) (?:\\w+ ){0,3}(?:exam|study|studying)\\b)`,
  `plan (?:out )?my (?:study|studying|studies)${END}`,
);

/** Words in quotes or after a colon are shown to the coach, not said to it. */
const QUOTATION = /\s["“][^"”]*["”]|:\s[^]*/g;
const CLAUSE_BREAK = /[.?!,;]\s|\s(?=(?:can you|could you|i need|i want) )/i;
const PERSONAL = /\b(?:i|me|my|you|lets)\b/;

/** Where a request may be: the whole message or, after other talk, a personal clause and the rest. */
function endingsOf(text: string): string[] {
  const clauses = text.replace(QUOTATION, ' quotation').split(CLAUSE_BREAK).map(termKey);
  return clauses.flatMap((clause, place) =>
    place === 0 || PERSONAL.test(clause) ? termKey(clauses.slice(place).join(' ')) : [],
  );
}

/** What a typed message asks the coach to do. */
export function modeOf(text: string): CoachMode {
  const endings = endingsOf(text);
  if (endings.some(words => ASKS_FOR_QUIZ.test(words) || NAMES_A_QUIZ.test(words))) return 'quiz';
  return endings.some(words => ASKS_FOR_PLAN.test(words)) ? 'plan' : 'explain';
}

const UP_TO_QUIZ =
  /^[^]*?\b(?:quiz(?: time| me in|zed)?|(?:test|drill) m[ey]|questions?|let.?s practice|(?:give|make) me an?(?! \d))\b/i;
const CLOSING_WORDS = ['', 'quiz', 'questions', ...COURTESY.split('|')];
const REQUEST_WORDS = new Set([
  ...CLOSING_WORDS,
  ...KIND.split('|'),
  ...`a about an another any anything area areas ask be begin can could couple covering do domain few
    for from give go i id knowledge lets like me more my next of ok okay on one over question
    ready section some something spot spots start stuff test the things to topic topics understanding
    want weak weakest with yes`.split(/\s+/),
]);
/** "A", "I 2" and "Section 504" only look as if they began with a request word. */
const CODE = /^([a-z]|section)( \d+)?$/;
const HOW_MANY = new RegExp(`(?: with)? (?:${NUMBER})(?= (?:\\w+ )?questions?\\b)`, 'i');
/** These are part of the subject in "on random assignment", but not in "on a random topic". */
const MAY_START_A_TERM =
  /\b(?:on|about|over|of|covering)(?: the| an?)? (?:random|test|practice|short|do)$/;
const WHOLE_EXAM = /^(?:rbt|bcba|exam|mock|daily)(?: exam)?$/;

/** The subject in a request such as "Quiz me on shaping, please". Empty if it names none. */
export function quizSubjectOf(text: string): string {
  const [namedFirst] = endingsOf(text).flatMap(words => NAMES_A_QUIZ.exec(words)?.[1] ?? []);
  const rest = namedFirst ? `on ${namedFirst}` : text.replace(UP_TO_QUIZ, '').replace(HOW_MANY, '');
  const words = dropRightWhile(rest.split(/\s+/), word => CLOSING_WORDS.includes(termKey(word)));
  const phrase = (from: number, to?: number) => termKey(words.slice(from, to).join(' '));
  const first = words.findIndex(
    (word, place) => !REQUEST_WORDS.has(termKey(word)) || CODE.test(phrase(place)),
  );
  if (first < 0 || WHOLE_EXAM.test(phrase(first))) return '';
  return words.slice(MAY_START_A_TERM.test(phrase(0, first)) ? first - 1 : first).join(' ');
}
