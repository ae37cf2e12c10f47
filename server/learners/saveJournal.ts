import type { Books } from '../../core/ledger/books';
import type { Journal } from '../../core/ledger/journal';
import type { LogRecord } from '../../core/wire/records';
import { COURSE_LOCK, type Queryable } from '../database/database';
import type { LoadedLearner } from './loadBooks';

/** The learner or the course changed after the books were loaded, so nothing was saved. */
export class Overtaken extends Error {}

// Every insert draws on the updated learner, so it saves all or nothing.
const SAVE_JOURNAL = `
  with learner as (
    update learners set standing = $4, device_floors = $5, open_mock_ids = $6, log_length = $10, last_record_id = $11
    where id = $1 and xmin = $2 and (select hold_course(${COURSE_LOCK})) = $3
    returning id
  ), new_records as (
    insert into records (learner_id, position, id, type, mock_id, body)
    select * from learner, json_to_recordset($7) as r(position int, id uuid, type text, "mockId" uuid, body json)
    returning learner_id, type, body
  ), new_reports as (
    insert into reports (learner_id, item_id, reason, note, created_at)
    select learner_id, body->>'itemId', body->>'reason', body->>'note', to_timestamp((body->>'at')::float / 1000)
    from new_records where type = 'report'
  ), changed_days as (
    insert into days (learner_id, date, tally)
    select id, key::date, value from learner, json_each($8)
    on conflict (learner_id, date) do update set tally = excluded.tally
  ), sightings as (
    insert into seen_questions as old (learner_id, question_id, last_seen_ms, first_choice, first_answered_ms)
    select $1, "questionId", max(at),
      (array_agg("chosenId" order by at) filter (where "chosenId" is not null))[1],
      min(at) filter (where "chosenId" is not null)
    from learner, json_to_recordset($9) as s("questionId" text, "chosenId" text, at bigint) group by "questionId"
    on conflict (learner_id, question_id) do update set
      last_seen_ms = greatest(old.last_seen_ms, excluded.last_seen_ms),
      first_answered_ms = least(old.first_answered_ms, excluded.first_answered_ms),
      first_choice = case when old.first_choice is null or excluded.first_answered_ms < old.first_answered_ms
        then excluded.first_choice else old.first_choice end
  )
  select from learner`;

function mockIdOf(record: LogRecord): string | undefined {
  if (record.type === 'mockStart') return record.id;
  return 'mockId' in record ? record.mockId : undefined;
}

function sightingsIn(record: LogRecord): { questionId: string; chosenId?: string; at: number }[] {
  switch (record.type) {
    case 'attempt':
      return [{ questionId: record.questionId, chosenId: record.chosenId, at: record.at }];
    case 'mockStart':
      return record.questionIds.map(questionId => ({ questionId, at: record.at }));
    case 'mockResult':
      return record.answers;
    default:
      return [];
  }
}

export async function saveJournal(
  { $client }: Queryable,
  learner: LoadedLearner,
  { books, added }: Journal,
  daysBefore: Books['days'],
): Promise<void> {
  const learnerId = books.standing.userId;
  const rows = added.map((record, index) => ({
    position: learner.logLength + index + 1,
    id: record.id,
    type: record.type,
    mockId: mockIdOf(record),
    body: record,
  }));
  const changedDays = Object.fromEntries(
    [...books.days].filter(([date, tally]) => daysBefore.get(date) !== tally),
  );
  const openMockIds = [...new Set([...learner.openMockIds, ...books.mocks.keys()])].filter(
    id => !books.mocks.get(id)?.result,
  );
  const documents = [
    books.standing,
    learner.deviceFloors,
    openMockIds,
    rows,
    changedDays,
    added.flatMap(sightingsIn),
  ];
  const { rowCount } = await $client.query({
    name: 'save-journal',
    text: SAVE_JOURNAL,
    values: [
      learnerId,
      learner.version,
      learner.courseRevision,
      ...documents.map(document => JSON.stringify(document)),
      learner.logLength + added.length,
      added.at(-1)?.id ?? learner.lastRecordId,
    ],
  });
  if (!rowCount) throw new Overtaken();
}
