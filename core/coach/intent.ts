import { dropRightWhile, dropWhile } from 'es-toolkit';
import { termKey } from '../content/terms';
import type { CoachMode } from '../wire/coach';

const ASKS_FOR_QUIZ =
  /^((please|ok|now|can you|could you) )*((quiz|test) me\b|(ask|give) me (a|another) (practice )?question\b|(quiz|(next|another) question)( please)?$)/;
const ASKS_FOR_PLAN =
  /^study plan$|\b(make|build|create|give|need|want|update)\b( \w+){0,3} study (plan|schedule)\b/;

/** What a typed message asks the coach to do. */
export function modeOf(text: string): CoachMode {
  const words = termKey(text);
  if (ASKS_FOR_QUIZ.test(words)) return 'quiz';
  return ASKS_FOR_PLAN.test(words) ? 'plan' : 'explain';
}

const COURTESIES = ['', 'please', 'pls', 'thanks', 'now', 'again'];
const REQUEST_WORDS = new Set([
  ...COURTESIES,
  ...`a about an another any anything area areas ask be begin can could do domain from give go i id
    lets like me more my next of ok okay on one over practice question questions quiz quizzed random
    ready some something spot spots start test the to topic topics want weak weakest with yes
    you`.split(/\s+/),
]);

/** The subject in a request such as "Quiz me on shaping, please". Empty if it names none. */
export function quizSubjectOf(text: string): string {
  const named = dropWhile(text.split(/\s+/), word => REQUEST_WORDS.has(termKey(word)));
  return dropRightWhile(named, word => COURTESIES.includes(termKey(word))).join(' ');
}
