import { groupBy, minBy } from 'es-toolkit';
import { copyHistory, remember } from '../../core/ledger/history';
import { ATTEMPTS_PER_QUESTION } from '../../core/readiness/mastery';
import type { LogRecord } from '../../core/wire/records';

function sightingsIn(record: LogRecord): { questionId: string; chosenId?: string; at: number }[] {
  switch (record.type) {
    case 'attempt':
      return [record];
    case 'mockStart':
      return record.questionIds.map(questionId => ({ questionId, at: record.at }));
    case 'mockResult':
      return record.answers;
    default:
      return [];
  }
}

/** What the records that follow `logLength` others add to `seen_questions`, a row for each question. */
export function seenIn(added: LogRecord[], logLength: number) {
  const history = copyHistory();
  for (const record of added) remember(history, record);
  const byQuestion = groupBy(added.flatMap(sightingsIn), ({ questionId }) => questionId);
  return Object.entries(byQuestion).map(([questionId, sightings]) => {
    const first = minBy(
      sightings.filter(({ chosenId }) => chosenId),
      ({ at }) => at,
    );
    const recent = history.answers.get(questionId)?.slice(-ATTEMPTS_PER_QUESTION) ?? [];
    return {
      question_id: questionId,
      last_seen_ms: Math.max(...sightings.map(({ at }) => at)),
      first_choice: first?.chosenId,
      first_answered_ms: first?.at,
      recent_answers: Object.fromEntries(
        recent.map(({ id, source, at, chosenId }, place) => [
          source === 'mock' ? id : `#${logLength + place}`,
          [at, logLength + place, chosenId],
        ]),
      ),
      recent_choices: recent.map(({ chosenId }) => chosenId),
    };
  });
}
