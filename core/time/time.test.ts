import fc from 'fast-check';
import { expect, test } from 'vitest';
import { calendarIn, dateAt, instantOf, moveToZone } from './calendar';
import { canEnterExamDate, countdownTo } from './countdown';
import { DAY, HOUR } from './dates';

const START = Date.parse('2027-01-01T00:00:00Z');
const zone = fc.constantFrom(
  'UTC',
  'America/New_York',
  'America/Santiago',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
);

test('dates agree with the platform’s own zone data', () => {
  const instant = fc
    .integer({ min: 0, max: 800 * 96 })
    .map(quarters => START + (quarters * HOUR) / 4);
  fc.assert(
    fc.property(zone, instant, (timeZone, at) => {
      expect(dateAt(calendarIn(timeZone), at)).toBe(
        new Date(at).toLocaleDateString('sv', { timeZone }),
      );
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('a change of zone never moves today, and dates never go back', () => {
  const hops = fc.array(fc.tuple(zone, fc.integer({ min: 0, max: 30 * HOUR })), { maxLength: 20 });
  fc.assert(
    fc.property(zone, hops, (first, moves) => {
      let calendar = calendarIn(first);
      let at = START;
      for (const [next, wait] of moves) {
        const today = dateAt(calendar, at);
        calendar = moveToZone(calendar, next, at);
        expect(dateAt(calendar, at)).toBe(today);
        expect(dateAt(calendar, at + 3 * DAY)).toBe(dateAt(calendarIn(next), at + 3 * DAY));
        at += wait;
        expect(dateAt(calendar, at) >= today).toBe(true);
      }
    }),
    { seed: 2, numRuns: 300 },
  );
});

test('a day whose midnight is skipped starts at 01:00', () => {
  const start = instantOf('2027-09-05', 0, 'America/Santiago');
  expect([start - 1, start].map(at => dateAt(calendarIn('America/Santiago'), at))).toEqual([
    '2027-09-04',
    '2027-09-05',
  ]);
});

test('the countdown counts dates, and only a past date is refused on entry', () => {
  expect(countdownTo('2027-03-15', '2027-03-13')).toEqual({ state: 'ahead', days: 2 });
  expect(countdownTo('2027-03-13', '2027-03-13')).toEqual({ state: 'today' });
  expect(countdownTo('2027-03-12', '2027-03-13')).toEqual({ state: 'passed' });
  expect(
    ['2027-03-12', '2027-03-13', null].map(date => canEnterExamDate(date, '2027-03-13')),
  ).toEqual([false, true, true]);
});
