import { expect, test } from 'vitest';
import { course } from '../../test/support/course';
import { mayShareWording, wordingIndex } from './overlaps';

test('narrowing the course to check one question loses none of its repeats', () => {
  const { questions } = course;
  const whole = wordingIndex(questions);
  const blends = questions
    .filter((_, place) => place % 60 === 0)
    .map((question, place) => ({ ...question, id: 'a-blend', options: questions[place].options }));
  const repeats = blends.map(blend => whole.othersLike(blend));
  const narrowed = blends.map(blend => mayShareWording(blend, questions));

  expect(blends.map((blend, place) => wordingIndex(narrowed[place]).othersLike(blend))).toEqual(
    repeats,
  );
  expect(repeats.flat().length).toBeGreaterThan(10);
  expect(narrowed.flat().length).toBeLessThan(10 * blends.length);
});
