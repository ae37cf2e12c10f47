import { expect, test } from 'vitest';
import { modeOf, quizSubjectOf } from './intent';

test.each([
  ['  QUIZ ME!! ', 'quiz'],
  ['can you test me on mands', 'quiz'],
  ['Next question', 'quiz'],
  ['Could you make me a new study plan?', 'plan'],
  ['What goes in a behavior plan?', 'explain'],
  ['Another question: what is a tact?', 'explain'],
  ['test methods for preference', 'explain'],
])('“%s” asks the coach to %s', (text, mode) => expect(modeOf(text)).toBe(mode));

test.each([
  ['Quiz me.', ''],
  ['Let’s practice my weakest area, please', ''],
  ['quiz me on the matching law please', 'matching law'],
  ['Quiz me on A.1', 'A.1'],
])('the subject of “%s” is “%s”', (text, subject) => expect(quizSubjectOf(text)).toBe(subject));
