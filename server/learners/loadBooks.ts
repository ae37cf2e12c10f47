import { clamp } from 'es-toolkit';
import type { Books, DayTally, Standing } from '../../core/ledger/books';
import { post } from '../../core/ledger/post';
import type { DeviceFloors } from '../../core/ledger/settle';
import { dateOfDay, DAY, type LocalDate } from '../../core/time/dates';
import type { LogRecord } from '../../core/wire/records';
import { accountDeleted } from '../auth/tokens';
import { batchedLookUp } from '../database/batchedLookUp';
import type { Queryable } from '../database/database';
import { LACKS_TASK_ROWS } from '../database/schema';

export interface LoadedLearner {
  /** Changes with every write to the learner's row. */
  version: string;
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
  /** `scoredFree` are those whose results lack the rows for each task. */
  mocks?: 'open' | 'scoredFree' | 'all';
  /** Ids that may have been stored before. */
  recordIds?: string[];
}

interface Loaded {
  learner: LoadedLearner;
  days: Record<LocalDate, DayTally> | null;
  mocks: (LogRecord[] | null)[];
  stored: (LogRecord | null)[];
}

// It makes a look-up for each id, since with "= any" a cached plan may scan all of a learner's log.
// Scoring a mock credits the days of its answers, so the days reach back past its start.
const findBooks = batchedLookUp<
  Omit<Needs, 'since'> & { id: string; firstDate: LocalDate },
  Loaded
>(
  'load-books',
  { id: 'uuid', firstDate: 'date', mockIds: 'uuid[]', mocks: 'text', recordIds: 'uuid[]' },
  `with log as not materialized (
    select * from records where learner_id = given.id
  ), mocks (wanted) as (
    select unnest(given."mockIds")
    union select json_array_elements_text(open_mock_ids)::uuid from learners where id = given.id and given.mocks = 'open'
    union select mock_id from log where mock_id is not null and given.mocks = 'all'
    union select mock_id from log as result where ${LACKS_TASK_ROWS} and given.mocks = 'scoredFree'
      and position = (select max(position) filter (where type = 'mockResult') from log where mock_id = result.mock_id)
  )
  select json_build_object(
    'learner', json_build_object(
      'version', xmin, 'standing', standing, 'deviceFloors', device_floors, 'openMockIds', open_mock_ids,
      'createdAt', extract(epoch from created_at) * 1000, 'logLength', log_length, 'lastRecordId', last_record_id,
      'courseRevision', (select coalesce(max(revision), 0) from content_items)),
    'days', (select json_object_agg(date, tally) from days where learner_id = given.id and date >= least(given."firstDate",
      (select min((select (body->>'date')::date - 2 from log where id = wanted and type = 'mockStart')) from mocks))),
    'mocks', array(select (select json_agg(body order by position) from log where mock_id = wanted) from mocks),
    'stored', array(select (select body from log where id = wanted) from unnest(given."recordIds") as wanted)
  ) from learners where id = given.id`,
);

/** One statement reads it all, so it is consistent even without the learner's lock. */
export async function loadBooks(
  database: Queryable,
  learnerId: string,
  needs: Needs,
  now: number,
): Promise<{ learner: LoadedLearner; books: Books; stored: LogRecord[] }> {
  const { since = now, ...parts } = needs;
  // No zone is more than a date behind UTC.
  const firstDate = dateOfDay(Math.floor(clamp(since, 0, now) / DAY) - 1);
  const loaded = await findBooks(database, { id: learnerId, firstDate, ...parts });
  if (!loaded) throw accountDeleted();
  const { learner, days, mocks, stored } = loaded;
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
