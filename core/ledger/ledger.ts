import type { LogRecord } from '../wire/records';
import { newStanding, type Books } from './books';
import { copyHistory, remember, type History } from './history';
import { post } from './post';

/** Everything that follows from a learner's log. */
export type Ledger = Books & History;

export const emptyLedger = (userId: string): Ledger => ({
  standing: newStanding(userId),
  days: new Map(),
  mocks: new Map(),
  ...copyHistory(),
});

export function withRecords(ledger: Ledger, records: readonly LogRecord[]): Ledger {
  if (records.length === 0) return ledger;
  const next: Ledger = {
    standing: { ...ledger.standing },
    days: new Map(ledger.days),
    mocks: new Map(ledger.mocks),
    ...copyHistory(ledger),
  };
  for (const record of records) {
    post(next, record);
    remember(next, record);
  }
  return next;
}
