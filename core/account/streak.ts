import type { Standing } from '../ledger/books';
import { dateAt } from '../time/calendar';
import { dateOfDay, dayNumber, daysSinceMonday, type LocalDate } from '../time/dates';
import { ALLOWANCES } from './allowances';
import { planOf } from './entitlement';

export interface Streak {
  streak: number;
  lastStudyDate: LocalDate | null;
  freezesLeft: number;
  freezeWeekStart: LocalDate;
}

type StreakFacts = Pick<Standing, 'studyDays' | 'paidPeriods' | 'calendar'>;

/** Replays the days one by one, so a late sync repairs a streak and returns the freeze. */
export function streakAt({ studyDays, paidPeriods, calendar }: StreakFacts, now: number): Streak {
  const dayAt = (at: number) => dayNumber(dateAt(calendar, at));
  const today = dayAt(now);
  const paidDays = paidPeriods.map(({ from, until }) => ({
    first: dayAt(from),
    last: dayAt(until - 1),
  }));
  const freezesOn = (day: number) =>
    ALLOWANCES[paidDays.some(({ first, last }) => first <= day && day <= last) ? 'pro' : 'free']
      .freezesAWeek;

  let streak = 0;
  let spentThisWeek = 0;
  let studied = 0;
  for (let day = studyDays[0] ?? today; day <= today; day++) {
    if (daysSinceMonday(day) === 0) spentThisWeek = 0;
    if (studyDays[studied] === day) {
      studied++;
      streak++;
    } else if (day < today && streak > 0) {
      if (spentThisWeek < freezesOn(day)) spentThisWeek++;
      else streak = 0;
    }
  }

  const lastStudyDay = studyDays[studied - 1];
  return {
    streak,
    lastStudyDate: lastStudyDay === undefined ? null : dateOfDay(lastStudyDay),
    freezesLeft: Math.max(0, ALLOWANCES[planOf(paidPeriods, now)].freezesAWeek - spentThisWeek),
    freezeWeekStart: dateOfDay(today - daysSinceMonday(today)),
  };
}
