import { expect, test } from 'vitest';
import { ledgerLearner } from '../../test/support/ledgers';
import { inScope } from '../content/catalog';
import { bandOf, domainTallies, masteryOf, masteryPercent, weakestFirst } from './mastery';
import { readyScore } from './readyScore';

const talliesOf = ({ day }) => domainTallies(day.ledger, day.catalog);

function answerIn(learner, domainId: string, right: number, wrong: number) {
  const { catalog } = learner.day;
  inScope(catalog.questions, { domainId }, catalog)
    .slice(0, right + wrong)
    .forEach((question, index) => learner.answer(question, { right: index < right }));
}

test('mastery takes each question’s last three attempts, and needs five', () => {
  const learner = ledgerLearner();
  const [first, second] = learner.day.catalog.questions;
  for (const right of [false, false, false, true, true]) learner.answer(first, { right });
  learner.answer(second);
  expect(masteryOf(talliesOf(learner)[0])).toBeNull();
  learner.answer(second);
  expect(masteryOf(talliesOf(learner)[0])).toBe(0.8);
});

test('the score weighs the domains that have mastery, and its basis counts the others too', () => {
  const learner = ledgerLearner();
  expect(readyScore(talliesOf(learner))).toMatchObject({ score: null, basis: 0 });
  answerIn(learner, 'rbt-a', 5, 0);
  answerIn(learner, 'rbt-c', 3, 3);
  answerIn(learner, 'rbt-f', 0, 4);
  expect(readyScore(talliesOf(learner))).toEqual({
    score: expect.closeTo((100 * (13 + 19 * 0.5)) / 32),
    basis: 15,
    reliability: 'low',
    domainsCovered: 2,
    domainCount: 6,
  });
  expect(weakestFirst(talliesOf(learner)).map(domain => domain.code)).toEqual([
    'D',
    'F',
    'E',
    'C',
    'B',
    'A',
  ]);
});

test('labels and bands change at their thresholds', () => {
  const labelAt = attempts =>
    readyScore([{ domain: { weight: 1 }, correct: 0, attempts }]).reliability;
  expect([29, 30, 149, 150].map(labelAt)).toEqual(['low', 'moderate', 'moderate', 'high']);
  expect([null, 0.49, 0.5, 0.79, 0.8].map(bandOf)).toEqual([
    'unrated',
    'low',
    'middle',
    'middle',
    'high',
  ]);
});

test('a percent never rounds up into a band that was not reached', () => {
  expect([0.497, 0.5, 2 / 3, 0.796, 0.8].map(masteryPercent)).toEqual([49, 50, 67, 79, 80]);
});
