import { range } from 'es-toolkit';
import type { Catalog } from '../content/catalog';
import type { Question } from '../content/schema';
import type { Standing } from '../ledger/books';
import { calendarIn, dateAt, instantOf, isTimezone } from '../time/calendar';
import { addDays, type LocalDate } from '../time/dates';
import { dailyQuestion } from './dailyQuestion';

export const DEFAULT_REMINDER_HOUR = 8;

/** Android keeps at most 50 of an app's reminders pending, and iOS 64. */
const DAYS_AHEAD = 45;

interface PlannedReminder {
  date: LocalDate;
  at: number;
  question: Question;
}

/** The daily questions still to come, one a date, at the learner's hour on the device's clock. */
export function planReminders(
  { userId, preferences, answeredReminderDates }: Standing,
  catalog: Catalog,
  device: { now: number; zone: string },
): PlannedReminder[] {
  const { track, notifyHour, timezone } = preferences;
  if (!track || notifyHour === null) return [];
  const zone = isTimezone(device.zone) ? device.zone : timezone;
  const today = dateAt(calendarIn(zone), device.now);
  return range(DAYS_AHEAD).flatMap(days => {
    const date = addDays(today, days);
    const at = instantOf(date, notifyHour, zone);
    if (at <= device.now || answeredReminderDates.includes(date)) return [];
    const question = dailyQuestion(catalog, userId, track, date);
    return question ? { date, at, question } : [];
  });
}
