import { clamp, union } from 'es-toolkit';
import type { Books, DayTally, Standing } from '../../core/ledger/books';
import { post } from '../../core/ledger/post';
import type { DeviceFloors } from '../../core/ledger/settle';
import { dateOfDay, DAY, type LocalDate } from '../../core/time/dates';
import type { LogRecord } from '../../core/wire/records';
import { accountDeleted } from '../auth/tokens';
import type { Transaction } from '../database/database';

// Every answer passes through these two statements, so they are prepared SQL and not built each time.

export interface LockedLearner {
  standing: Standing;
  deviceFloors: DeviceFloors;
  openMockIds: string[];
  createdAt: Date;
  logLength: number;
  lastRecordId: string;
  courseRevision: number;
}

const LOCK_LEARNER = `
  select standing, device_floors as "deviceFloors", open_mock_ids as "openMockIds",
    created_at as "createdAt", log_length as "logLength", last_record_id as "lastRecordId",
    (select coalesce(max(revision), 0)::float8 from content_items) as "courseRevision"
  from learners where id = $1 for no key update`;

/** One learner's changes take turns, across instances too. That is what holds the quotas. */
async function lockLearner({ $client }: Transaction, learnerId: string): Promise<LockedLearner> {
  const {
    rows: [learner],
  } = await $client.query<LockedLearner>({
    name: 'lock-learner',
    text: LOCK_LEARNER,
    values: [learnerId],
  });
  if (!learner) throw accountDeleted();
  return learner;
}

/** The part of a learner's books that a change can touch. Today is always there. */
export interface Needs {
  /** The earliest time that the change may carry. */
  since?: number;
  mockIds?: string[];
  mocks?: 'open' | 'all';
  /** Ids that may have been stored before. */
  recordIds?: string[];
}

// A look-up for each id, since with "= any" a cached plan may scan all of a learner's log.
// Scoring a mock credits the days of its answers, so the days reach back past its start.
const LOAD_BOOKS = `
  select
    (select json_object_agg(date, tally) from days where learner_id = $1 and date >= least($2::date,
      (select min((select (body->>'date')::date - 2 from records where learner_id = $1 and id = wanted))
        from unnest($3::uuid[]) as wanted))) as days,
    (select json_agg((select json_agg(body order by position) from records where learner_id = $1 and mock_id = wanted))
      from unnest($3::uuid[]) as wanted) as mocks,
    (select json_agg((select body from records where learner_id = $1 and id = wanted))
      from unnest($4::uuid[]) as wanted) as stored`;

interface BooksRow {
  days: Record<LocalDate, DayTally> | null;
  mocks: (LogRecord[] | null)[] | null;
  stored: (LogRecord | null)[] | null;
}

async function mockIdsOf(
  { $client }: Transaction,
  learner: LockedLearner,
  which: Needs['mocks'],
): Promise<string[]> {
  if (which === 'open') return learner.openMockIds;
  const { rows } = await $client.query<{ id: string }>(
    'select distinct mock_id as id from records where learner_id = $1 and mock_id is not null',
    [learner.standing.userId],
  );
  return rows.map(row => row.id);
}

export async function lockBooks(
  transaction: Transaction,
  learnerId: string,
  needs: Needs,
  now: number,
): Promise<{ learner: LockedLearner; books: Books; stored: LogRecord[] }> {
  const { since = now, mockIds = [], mocks, recordIds = [] } = needs;
  const locking = lockLearner(transaction, learnerId);
  const moreMockIds = mocks ? await mockIdsOf(transaction, await locking, mocks) : [];
  // No zone is more than a date behind UTC.
  const firstDate = dateOfDay(Math.floor(clamp(since, 0, now) / DAY) - 1);
  const values = [learnerId, firstDate, union(mockIds, moreMockIds), recordIds];
  // Sent together, but run in order: the books are read once the lock is held.
  const [
    learner,
    {
      rows: [row],
    },
  ] = await Promise.all([
    locking,
    transaction.$client.query<BooksRow>({ name: 'load-books', text: LOAD_BOOKS, values }),
  ]);
  const { standing } = learner;

  // The totals already include these records, so they are replayed on a copy for the mocks alone.
  const replay: Books = { standing: { ...standing }, days: new Map(), mocks: new Map() };
  for (const record of row?.mocks?.flatMap(mock => mock ?? []) ?? []) post(replay, record);
  return {
    learner,
    books: { standing, days: new Map(Object.entries(row?.days ?? {})), mocks: replay.mocks },
    stored: row?.stored?.filter(record => record !== null) ?? [],
  };
}
