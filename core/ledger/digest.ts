import type { Mock } from '../mocks/mock';
import { readinessOn, type Readiness } from '../readiness/summary';
import type { StudyDay } from '../study/studyDay';
import type { LocalDate } from '../time/dates';
import type { DayTally, Standing } from './books';
import { emptyLedger, type Ledger } from './ledger';

/** All that Home shows, as plain JSON that stays small however long the log grows. */
export interface Digest {
  standing: Standing;
  days: [LocalDate, DayTally][];
  openMocks: [string, Mock][];
  readiness: Readiness;
}

export const digestOf = (day: StudyDay): Digest => ({
  standing: day.ledger.standing,
  days: [...day.ledger.days].filter(([date]) => date >= day.today),
  openMocks: [...day.ledger.mocks].filter(([, mock]) => !mock.result),
  readiness: readinessOn(day),
});

/** It has no history, so nothing may be judged against it. */
export const ledgerIn = ({ standing, days, openMocks }: Digest): Ledger => ({
  ...emptyLedger(standing.userId),
  standing,
  days: new Map(days),
  mocks: new Map(openMocks),
});
