import type { Answer } from '../ledger/history';
import { dayNumber, type LocalDate } from '../time/dates';
import { applyGrade, GRADES, NEW_SCHEDULE, type Grade, type Schedule } from './sm2';

export interface ReviewState {
  schedule: Schedule;
  /** The last grade, with its time and date. */
  grade: Grade;
  answeredAt: number;
  date: LocalDate;
}

/** An item falls due at the start of this day. */
export const dueDay = (state: ReviewState) => dayNumber(state.date) + state.schedule.intervalDays;
export const isDue = (state: ReviewState, today: LocalDate) => dueDay(state) <= dayNumber(today);

/** A question enters review when first missed. A right answer is Good if it was due, and nothing if early. */
export function questionReview(answers: readonly Answer[] = []): ReviewState | undefined {
  let state: ReviewState | undefined;
  for (const { correct, at, date } of answers) {
    if (correct && !(state && isDue(state, date))) continue;
    const grade = correct ? GRADES.good : GRADES.again;
    state = {
      schedule: applyGrade(state?.schedule ?? NEW_SCHEDULE, grade),
      grade,
      answeredAt: at,
      date,
    };
  }
  return state;
}
