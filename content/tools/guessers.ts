import { meanBy, sumBy } from 'es-toolkit';
import { wordsOf } from '../../core/content/overlaps';
import type { Option, Question } from '../../core/content/schema';

/** Rates an option without knowing the subject. The guesser picks at random among the best rated. */
type Guesser = (option: Option, question: Question) => number;

const FILLER = new Set(
  'a an the of to in on for and or with at by as is are was were be it its that this from he she they her his their them him has have had which what who when not no'.split(
    ' ',
  ),
);

const keywords = (text: string) => new Set(wordsOf(text).filter(word => !FILLER.has(word)));
const sharedKeywords = (a: string, b: string) => {
  const others = keywords(b);
  return [...keywords(a)].filter(word => others.has(word)).length;
};

const count =
  (pattern: RegExp): Guesser =>
  option =>
    option.text.match(pattern)?.length ?? 0;
const has =
  (pattern: RegExp): Guesser =>
  option =>
    Number(pattern.test(option.text));
const avoid =
  (guesser: Guesser): Guesser =>
  (option, question) =>
    -guesser(option, question);
const lengthRank =
  (rank: number): Guesser =>
  (option, { options }) =>
    Number(
      option.text.length === options.map(other => other.text.length).sort((a, b) => b - a)[rank],
    );

const mostWords: Guesser = option => option.text.split(/\s+/).length;
const echoesStem: Guesser = (option, question) => sharedKeywords(option.text, question.stem);
const echoesCase: Guesser = (option, question) =>
  sharedKeywords(option.text, `${question.vignette ?? ''} ${question.stem}`);
const likeOthers: Guesser = (option, { options }) =>
  sumBy(options, other => (other === option ? 0 : sharedKeywords(option.text, other.text)));
const clauses = count(/[,;:]|\b(and|but|or|while|then|because|so|which)\b/gi);
const absolutes = has(
  /\b(always|never|only|all|every|none|must|any|entirely|completely|solely|immediately|regardless|cannot)\b/i,
);

export const GUESSERS: Record<string, Guesser> = {
  longest: lengthRank(0),
  'second longest': lengthRank(1),
  'second shortest': lengthRank(2),
  shortest: lengthRank(3),
  'most words': mostWords,
  'fewest words': avoid(mostWords),
  'echoes the stem': echoesStem,
  'echoes the case': echoesCase,
  'echoes the case least': avoid(echoesCase),
  'most like the others': likeOthers,
  'odd one out': avoid(likeOthers),
  'most clauses': clauses,
  'fewest clauses': avoid(clauses),
  'absolute words': absolutes,
  'no absolute words': avoid(absolutes),
  hedges: has(
    /\b(may|might|can|could|often|usually|likely|some|sometimes|typically|generally|tends?|possibl[ey]|whether)\b/i,
  ),
  'no negation': avoid(has(/\b(no|not|without|nothing|neither)\b|n’t\b/i)),
  'gives no reason': avoid(has(/\b(because|since|so that|as long as|provided)\b/i)),
  'joins with and': has(/\band\b/i),
  'asks the supervisor': has(/\b(supervis\w+|bcba|consult\w*)\b/i),
  'collects data': has(/\b(data|assess\w*|record\w*|document\w*|measur\w+|observ\w+|review\w*)\b/i),
  'sounds caring': has(
    /\b(ask\w*|discuss\w*|collaborat\w+|together|consent|assent|prefer\w+|respect\w*|explain\w*|offer\w*)\b/i,
  ),
  'never carries on': avoid(has(/\b(continue|keep|wait|leave|ignore|skip)\b/i)),
  'longest word': option => Math.max(0, ...wordsOf(option.text).map(word => word.length)),
  ...Object.fromEntries(
    [0, 1, 2, 3].map((position): [string, Guesser] => [
      `position ${position + 1}`,
      (option, { options }) => Number(options[position] === option),
    ]),
  ),
};

export function chanceOfGuessing(guesser: Guesser, question: Question): number {
  const ratings = question.options.map(option => guesser(option, question));
  const favorites = question.options.filter((_, index) => ratings[index] === Math.max(...ratings));
  return favorites.some(option => option.id === question.correctId) ? 1 / favorites.length : 0;
}

/** The guesser's expected score, 0–100. */
export const guesserScore = (guesser: Guesser, questions: Question[]) =>
  100 * meanBy(questions, question => chanceOfGuessing(guesser, question));
