import { memoize } from 'es-toolkit';

/** A calendar date as YYYY-MM-DD. It has no zone, and sorts as text. */
export type LocalDate = string;

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Days since 1970-01-01. Dates are counted, never hours, so daylight saving cannot shift them. */
export const dayNumber = (date: LocalDate) => Date.parse(date) / DAY;
export const dateOfDay = memoize((day: number): LocalDate =>
  new Date(day * DAY).toISOString().slice(0, 10),
);
export const addDays = (date: LocalDate, days: number) => dateOfDay(dayNumber(date) + days);
export const daysBetween = (from: LocalDate, to: LocalDate) => dayNumber(to) - dayNumber(from);
export const monthOf = (date: LocalDate) => date.slice(0, 7);

/** Day 0 was a Thursday. */
export const daysSinceMonday = (day: number) => (day + 3) % 7;

export const isoTime = (at: number) => new Date(at).toISOString();
