import { gap, pattern } from './patterns';
import type { Query } from './query';
import { isTopical, wordsOf } from './words';

export interface Turn {
  role: 'user' | 'assistant';
  text: string;
  lessonRefs: string[];
  /** The question from the bank that it is about. */
  questionId?: string;
}

/** What the conversation was last about. */
interface Topic {
  question: string;
  lessonRefs: string[];
}

const ASKS_FOR_MORE = pattern(`
  examples?, more, another, else, again, why, how, when, simpl\\w+, eas(?:y|ier), elaborate, explain, clarify,
  expand, rephrase, details?, deeper, continue, go on, keep going, mean, confus\\w+, lost, huh, remember,
  mnemonic, summar\\w+, recap, shorter, eli, dumb, plain, (?:dont|not) ${gap(1)}(?:get|understand|follow)\\w*`);

/** Words that say how to answer, and not what about. */
const MANNER = pattern(`
  eas(?:y|ier), expand, rephrase, deeper, further, continue, go, keep, huh, recap, shorter, eli, five,
  follow, show, say, put, try, break, down, different\\w*, terms, words, real, life, everyday, few, couple,
  two, works?, use, used, matter, important, look, long, often, last, cool, great`);

const POINTS_BACK = pattern('it, its, that, this, they, them, those, these');
const EMPTY_IT = pattern(`(?:is it|its|it is) ${gap(2)}(?:to|that|if|for)`);

const hasNoTopic = (words: string[]) => words.filter(isTopical).every(word => MANNER.test(word));

/** "Another example?" has no topic of its own. */
export const onlyAsksForMore = (words: string[]) =>
  ASKS_FOR_MORE.test(words.join(' ')) && hasNoTopic(words);

/** "How is that different from DRA?" is short, and has a pronoun where its subject would be. */
export function pointsBack({ words, keywords }: Query): boolean {
  const pronoun = words.findIndex(word => POINTS_BACK.test(word));
  return (
    pronoun >= 0 &&
    hasNoTopic(words.slice(0, pronoun)) &&
    keywords.length <= 3 &&
    !EMPTY_IT.test(words.join(' '))
  );
}

export function lastTopic(recent: Turn[]): Topic | undefined {
  const place = recent.findLastIndex(
    turn => turn.role === 'assistant' && turn.lessonRefs.length > 0,
  );
  const reply = recent[place];
  const asked = recent
    .slice(0, place)
    .findLast(({ role, text }) => role === 'user' && !onlyAsksForMore(wordsOf(text)));
  return reply && { question: asked?.text ?? '', lessonRefs: reply.lessonRefs };
}
