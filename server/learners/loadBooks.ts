import { clamp } from 'es-toolkit';
import type { Books, DayTally, Standing } from '../../core/ledger/books';
import { post } from '../../core/ledger/post';
import type { DeviceFloors } from '../../core/ledger/settle';
import { dateOfDay, DAY, type LocalDate } from '../../core/time/dates';
import type { LogRecord } from '../../core/wire/records';
import { accountDeleted } from '../auth/tokens';
import type { Transaction } from '../database/database';

export interface LockedLearner {
  standing: Standing;
  deviceFloors: DeviceFloors;
  openMockIds: string[];
  createdAt: number;
  logLength: number;
  lastRecordId: string;
  courseRevision: number;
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

// Every answer passes through this statement, so it is prepared SQL and not built each time.
// It makes a look-up for each id, since with "= any" a cached plan may scan all of a learner's log.
// Scoring a mock credits the days of its answers, so the days reach back past its start.
const LOAD_BOOKS = `
  with mocks (wanted) as (
    select unnest($3::uuid[])
    union select json_array_elements_text(open_mock_ids)::uuid from learners where id = $1 and $5 = 'open'
    union select mock_id from records where learner_id = $1 and mock_id is not null and $5 = 'all'
  )
  select json_build_object(
    'learner', json_build_object(
      'standing', standing, 'deviceFloors', device_floors, 'openMockIds', open_mock_ids,
      'createdAt', extract(epoch from created_at) * 1000, 'logLength', log_length, 'lastRecordId', last_record_id,
      'courseRevision', (select coalesce(max(revision), 0) from content_items)),
    'days', (select json_object_agg(date, tally) from days where learner_id = $1 and date >= least($2::date,
      (select min((select (body->>'date')::date - 2 from records where learner_id = $1 and id = wanted)) from mocks))),
    'mocks', array(select (select json_agg(body order by position) from records where learner_id = $1 and mock_id = wanted)
      from mocks),
    'stored', array(select (select body from records where learner_id = $1 and id = wanted)
      from unnest($4::uuid[]) as wanted)
  ) as loaded from learners where id = $1`;

interface Loaded {
  learner: LockedLearner;
  days: Record<LocalDate, DayTally> | null;
  mocks: (LogRecord[] | null)[];
  stored: (LogRecord | null)[];
}

/** The transaction must hold the learner's lock. */
export async function loadBooks(
  { $client }: Transaction,
  learnerId: string,
  needs: Needs,
  now: number,
): Promise<{ learner: LockedLearner; books: Books; stored: LogRecord[] }> {
  const { since = now, mockIds = [], recordIds = [] } = needs;
  // No zone is more than a date behind UTC.
  const firstDate = dateOfDay(Math.floor(clamp(since, 0, now) / DAY) - 1);
  const values = [learnerId, firstDate, mockIds, recordIds, needs.mocks];
  const { rows } = await $client.query<{ loaded: Loaded }>({
    name: 'load-books',
    text: LOAD_BOOKS,
    values,
  });
  if (!rows[0]) throw accountDeleted();
  const { learner, days, mocks, stored } = rows[0].loaded;
  const { standing } = learner;

  // The totals already include these records, so they are replayed on a copy for the mocks alone.
  const replay: Books = { standing: { ...standing }, days: new Map(), mocks: new Map() };
  for (const record of mocks.flatMap(mock => mock ?? [])) post(replay, record);
  return {
    learner,
    books: { standing, days: new Map(Object.entries(days ?? {})), mocks: replay.mocks },
    stored: stored.filter(record => record !== null),
  };
}
