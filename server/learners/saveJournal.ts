import type { Books } from '../../core/ledger/books';
import type { Journal } from '../../core/ledger/journal';
import type { LogRecord } from '../../core/wire/records';
import type { Transaction } from '../database/database';
import { reports } from '../database/schema';
import type { LockedLearner } from './loadBooks';

const SAVE_JOURNAL = `
  with new_records as (
    insert into records (learner_id, position, id, type, mock_id, body)
    select $1, * from json_to_recordset($2) as r(position int, id uuid, type text, "mockId" uuid, body json)
  ), changed_days as (
    insert into days (learner_id, date, tally)
    select $1, key::date, value from json_each($3)
    on conflict (learner_id, date) do update set tally = excluded.tally
  ), sightings as (
    insert into seen_questions as old (learner_id, question_id, last_seen_ms, first_choice, first_answered_ms)
    select $1, "questionId", max(at),
      (array_agg("chosenId" order by at) filter (where "chosenId" is not null))[1],
      min(at) filter (where "chosenId" is not null)
    from json_to_recordset($4) as s("questionId" text, "chosenId" text, at bigint) group by "questionId"
    on conflict (learner_id, question_id) do update set
      last_seen_ms = greatest(old.last_seen_ms, excluded.last_seen_ms),
      first_answered_ms = least(old.first_answered_ms, excluded.first_answered_ms),
      first_choice = case when old.first_choice is null or excluded.first_answered_ms < old.first_answered_ms
        then excluded.first_choice else old.first_choice end
  )
  update learners set standing = $5, device_floors = $6, open_mock_ids = $7, log_length = $8, last_record_id = $9
  where id = $1`;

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
  transaction: Transaction,
  learner: LockedLearner,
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
    rows,
    changedDays,
    added.flatMap(sightingsIn),
    books.standing,
    learner.deviceFloors,
    openMockIds,
  ];
  await transaction.$client.query({
    name: 'save-journal',
    text: SAVE_JOURNAL,
    values: [
      learnerId,
      ...documents.map(document => JSON.stringify(document)),
      learner.logLength + added.length,
      added.at(-1)?.id ?? learner.lastRecordId,
    ],
  });

  const reported = added.filter(record => record.type === 'report');
  if (reported.length > 0) {
    await transaction.insert(reports).values(
      reported.map(({ itemId, reason, note, at }) => ({
        learnerId,
        itemId,
        reason,
        note,
        createdAt: new Date(at),
      })),
    );
  }
}
