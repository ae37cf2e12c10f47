export const GRADES = { again: 0, hard: 3, good: 4, easy: 5 } as const;
export type Grade = (typeof GRADES)[keyof typeof GRADES];

export interface Schedule {
  easiness: number;
  intervalDays: number;
  reps: number;
  lapses: number;
}

export const MIN_EASINESS = 1.3;
export const MAX_INTERVAL_DAYS = 3650;
export const NEW_SCHEDULE: Schedule = { easiness: 2.5, intervalDays: 0, reps: 0, lapses: 0 };
const FIRST_INTERVALS = [1, 6];

/** SM-2. Easiness is worked in whole hundredths, since floats round 125 × 1.94 down. */
export function applyGrade(before: Schedule, grade: Grade): Schedule {
  const hundredths = Math.round(before.easiness * 100);
  const shortfall = GRADES.easy - grade;
  const easiness = Math.max(
    MIN_EASINESS,
    (hundredths + 10 - shortfall * (8 + shortfall * 2)) / 100,
  );
  if (grade < GRADES.hard) return { easiness, intervalDays: 1, reps: 0, lapses: before.lapses + 1 };

  const interval =
    FIRST_INTERVALS[before.reps] ?? Math.round((before.intervalDays * hundredths) / 100);
  return {
    easiness,
    intervalDays: Math.min(interval, MAX_INTERVAL_DAYS),
    reps: before.reps + 1,
    lapses: before.lapses,
  };
}
