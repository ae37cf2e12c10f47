import type { Books } from '../../core/ledger/books';
import type { Journal } from '../../core/ledger/journal';
import { ATTEMPTS_PER_QUESTION } from '../../core/readiness/mastery';
import { COURSE_LOCK, type Queryable } from '../database/database';
import type { LoadedLearner } from './loadBooks';
import { seenIn } from './seenIn';

/** The learner or the course changed after the books were loaded, so nothing was saved. */
export class Overtaken extends Error {}

const SEEN_COLUMNS =
  'question_id, last_seen_ms, first_choice, first_answered_ms, recent_answers, recent_choices';

// Every insert draws on the updated learner, so it saves all or nothing.
const SAVE_JOURNAL = `
  with learner as (
    update learners set standing = $4, device_floors = $5, open_mock_ids = $6, log_length = $11, last_record_id = $12
    where id = $1 and xmin = $2 and (select hold_course(${COURSE_LOCK})) = $3
    returning id
  ), new_records as (
    insert into records (learner_id, position, id, type, mock_id, body)
    select learner.id, $10 + place, record.id, type, case type when 'mockStart' then record.id else mock_id end, body
    from learner, rows from (json_to_recordset($7) as (id uuid, type text, "mockId" uuid), json_array_elements($7))
      with ordinality as record(id, type, mock_id, body, place)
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
    insert into seen_questions as old (learner_id, ${SEEN_COLUMNS})
    select id, ${SEEN_COLUMNS} from learner, json_populate_recordset(null::seen_questions, $9)
    on conflict (learner_id, question_id) do update set
      last_seen_ms = greatest(old.last_seen_ms, excluded.last_seen_ms),
      first_answered_ms = least(old.first_answered_ms, excluded.first_answered_ms),
      first_choice = case when old.first_choice is null or excluded.first_answered_ms < old.first_answered_ms
        then excluded.first_choice else old.first_choice end,
      (recent_answers, recent_choices) = (
        select coalesce(jsonb_object_agg(key, value), '{}'), coalesce(json_agg(value->>2 order by value), '[]') from (
          select * from jsonb_each(old.recent_answers || excluded.recent_answers)
          order by value desc limit ${ATTEMPTS_PER_QUESTION}
        ) as latest)
  )
  select from learner`;

export async function saveJournal(
  { $client }: Queryable,
  learner: LoadedLearner,
  { books, added }: Journal,
  daysBefore: Books['days'],
): Promise<void> {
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
    added,
    changedDays,
    seenIn(added, learner.logLength),
  ];
  const { rowCount } = await $client.query({
    name: 'save-journal',
    text: SAVE_JOURNAL,
    values: [
      books.standing.userId,
      learner.version,
      learner.courseRevision,
      ...documents.map(document => JSON.stringify(document)),
      learner.logLength,
      learner.logLength + added.length,
      added.at(-1)?.id ?? learner.lastRecordId,
    ],
  });
  if (!rowCount) throw new Overtaken();
}
