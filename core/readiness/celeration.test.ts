import { expect, test } from 'vitest';
import { ledgerLearner } from '../../test/support/ledgers';
import { addDays, DAY, isoTime } from '../time/dates';
import { celerationOf, fluencyDays, unbrokenRuns } from './celeration';

const on = (offset: number, correct = 1, errors = 0) => ({
  date: addDays('2027-02-26', offset),
  correct,
  errors,
});

test('a day shows its best sprint on the track, with skips among the errors', () => {
  const learner = ledgerLearner();
  const sprint = (daysAgo, run) =>
    learner.enter('sprintRuns', {
      track: 'RBT',
      startedAt: isoTime(learner.now - daysAgo * DAY),
      ...run,
    });
  sprint(0, { cards: 20, correct: 12 });
  sprint(0, { cards: 15, correct: 12, skipped: 1 });
  sprint(0, { cards: 9, correct: 9 });
  sprint(0, { cards: 40, correct: 40, track: 'BCBA' });
  sprint(1, { cards: 5, correct: 5 });
  expect(fluencyDays(learner.day)).toMatchObject([
    { date: '2027-02-28', correct: 5, errors: 0 },
    { date: '2027-03-01', correct: 12, errors: 3 },
  ]);
});

test('the multiplier is per calendar week, needs five days, and takes a zero as a half', () => {
  const days = [on(0, 2, 16), on(7, 4, 8), on(21, 16, 2), on(28, 32, 1), on(35, 64, 0)];
  expect(celerationOf(days, 'correct').weekly).toBeCloseTo(2);
  expect(celerationOf(days, 'correct').countOn(on(14).date)).toBeCloseTo(8);
  expect(celerationOf(days, 'errors').weekly).toBeCloseTo(0.5);
  expect(celerationOf(days.slice(1), 'correct')).toBeNull();
});

test('the path breaks at a missed day', () => {
  const runs = [[on(0), on(1), on(2), on(3)], [on(5)], [on(9), on(10)]];
  expect(unbrokenRuns(runs.flat())).toEqual(runs);
});
