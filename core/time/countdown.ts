import { daysBetween, type LocalDate } from './dates';

export type Countdown = { state: 'unset' | 'today' | 'passed' } | { state: 'ahead'; days: number };

export function countdownTo(examDate: LocalDate | null, today: LocalDate): Countdown {
  if (!examDate) return { state: 'unset' };
  const days = daysBetween(today, examDate);
  if (days > 0) return { state: 'ahead', days };
  return { state: days === 0 ? 'today' : 'passed' };
}

/** Holds on entry only: a date that has passed since then still syncs. */
export const canEnterExamDate = (examDate: LocalDate | null, today: LocalDate) =>
  countdownTo(examDate, today).state !== 'passed';
