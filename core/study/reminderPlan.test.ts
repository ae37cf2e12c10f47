import { expect, test } from 'vitest';
import { catalog } from '../../test/support/course';
import { ledgerLearner } from '../../test/support/ledgers';
import { isoTime } from '../time/dates';
import { planReminders } from './reminderPlan';

function learnerWith(notifyHour: number | null, start: string, timezone = 'America/New_York') {
  const learner = ledgerLearner({ timezone, start });
  learner.enter('profileChanges', { notifyHour, updatedAt: start });
  const plan = (zone = timezone) =>
    planReminders(learner.ledger.standing, catalog, { now: learner.now, zone });
  return { learner, plan };
}

test('nothing is planned while the daily question is off', () => {
  expect(learnerWith(null, '2027-03-01T12:00:00Z').plan()).toEqual([]);
});

test.each([
  [8, '2027-03-01T12:59:59Z', '2027-03-01T13:00:00.000Z'],
  [8, '2027-03-01T13:00:00Z', '2027-03-02T13:00:00.000Z'],
  [0, '2027-03-01T12:00:00Z', '2027-03-02T05:00:00.000Z'],
  [23, '2027-03-02T03:00:00Z', '2027-03-02T04:00:00.000Z'],
])('with hour %i at %s, the first comes at %s', (hour, start, first) => {
  expect(isoTime(learnerWith(hour, start).plan()[0].at)).toBe(first);
});

test.each([
  ['skips', 2, '2027-03-14'],
  ['repeats', 1, '2027-11-07'],
])('an hour that daylight saving %s still gets one reminder', (_, hour, date) => {
  const plan = learnerWith(hour, `${date}T00:00:00Z`).plan();
  const localDates = plan.map(({ at }) =>
    new Date(at).toLocaleDateString('sv', { timeZone: 'America/New_York' }),
  );
  expect(localDates[0]).toBe(date);
  expect(localDates).toEqual([...new Set(plan.map(each => each.date))]);
});

test('the hour follows the device’s zone, or the profile’s if the device names an unknown one', () => {
  const { plan } = learnerWith(8, '2027-03-01T12:00:00Z');
  expect(isoTime(plan('Asia/Kolkata')[0].at)).toBe('2027-03-02T02:30:00.000Z');
  expect(plan('Etc/Unknown')).toEqual(plan());
});

test('a planned question is free to answer, and once answered is not sent', () => {
  const { learner, plan } = learnerWith(20, '2027-03-01T12:00:00Z');
  const [today, tomorrow] = plan();
  expect(learner.answer(today.question, { source: 'coach' })).toMatchObject({
    source: 'coach',
    reminderDate: '2027-03-01',
  });
  expect(plan()[0]).toEqual(tomorrow);
});
