import { groupBy, meanBy, orderBy, sumBy, uniqBy } from 'es-toolkit';
import type { SprintCount } from '../study/sprint';
import type { StudyDay } from '../study/studyDay';
import { dayNumber, type LocalDate } from '../time/dates';

export interface FluencyDay extends SprintCount {
  date: LocalDate;
  /** Wrong or skipped. */
  errors: number;
}

export type Counted = 'correct' | 'errors';

export const MIN_DAYS_FOR_CELERATION = 5;

/** A log axis has no zero. By the field's convention it goes at half the least possible count. */
export const chartedCount = (count: number) => count || 0.5;

/** Each day's best sprint on the track, oldest first: the most right, then the fewest errors. */
export function fluencyDays({ ledger, track }: StudyDay): FluencyDay[] {
  const runs = ledger.sprints
    .filter(run => (run.track ?? track) === track)
    .map(run => ({ ...run, errors: run.cards - run.correct }));
  const bestFirst = orderBy(runs, ['date', 'correct', 'errors'], ['asc', 'desc', 'asc']);
  return uniqBy(bestFirst, run => run.date);
}

/** The least-squares line through the log counts: its multiplier a week, and its count on any date. */
export function celerationOf(days: readonly FluencyDay[], counted: Counted) {
  if (days.length < MIN_DAYS_FOR_CELERATION) return null;
  const points = days.map(day => ({
    x: dayNumber(day.date),
    y: Math.log(chartedCount(day[counted])),
  }));
  const center = { x: meanBy(points, ({ x }) => x), y: meanBy(points, ({ y }) => y) };
  const slope =
    sumBy(points, ({ x, y }) => (x - center.x) * (y - center.y)) /
    sumBy(points, ({ x }) => (x - center.x) ** 2);
  return {
    weekly: Math.exp(7 * slope),
    countOn: (date: LocalDate) => Math.exp(center.y + slope * (dayNumber(date) - center.x)),
  };
}

/** Splits at each missed day, where the chart's line breaks. */
export function unbrokenRuns(days: readonly FluencyDay[]): FluencyDay[][] {
  const numbered = days.map((day, index) => ({ day, missed: dayNumber(day.date) - index }));
  return Object.values(groupBy(numbered, each => each.missed)).map(run =>
    run.map(each => each.day),
  );
}
