import type { PaidPeriod } from '../account/entitlement';
import type { Mock } from '../mocks/mock';
import { calendarIn, type Calendar } from '../time/calendar';
import type { LocalDate } from '../time/dates';
import type { Preferences } from '../wire/fields';

/** A learner's running totals. It is plain JSON and stays small however long the log grows. */
export interface Standing {
  userId: string;
  preferences: Preferences;
  changedAt: Partial<Record<keyof Preferences, number>>;
  calendar: Calendar;
  /** The latest time for which a date has been charged or credited; 0 before the first. */
  activeAt: number;
  paidPeriods: readonly PaidPeriod[];
  xp: number;
  /** The day numbers that extend the streak, ascending. */
  studyDays: readonly number[];
  fullMocks: { month: string; used: number };
  /** Quiz questions that the coach has served and that await an answer. */
  openQuizIds: readonly string[];
  answeredReminderDates: readonly LocalDate[];
}

export interface DayTally {
  questionsUsed: number;
  coachUsed: number;
  itemsAnswered: number;
  dailyTenIds: readonly string[];
}

/**
 * All that it takes to judge a new entry. A device holds every day and mock;
 * the server loads only those that a request touches.
 */
export interface Books {
  standing: Standing;
  days: Map<LocalDate, DayTally>;
  mocks: Map<string, Mock>;
}

export const newStanding = (userId: string): Standing => ({
  userId,
  preferences: { track: null, examDate: null, timezone: 'UTC', notifyHour: null },
  changedAt: {},
  calendar: calendarIn('UTC'),
  activeAt: 0,
  paidPeriods: [],
  xp: 0,
  studyDays: [],
  fullMocks: { month: '', used: 0 },
  openQuizIds: [],
  answeredReminderDates: [],
});

const UNUSED_DAY: DayTally = { questionsUsed: 0, coachUsed: 0, itemsAnswered: 0, dailyTenIds: [] };

export const tallyOn = (books: Books, date: LocalDate) => books.days.get(date) ?? UNUSED_DAY;
