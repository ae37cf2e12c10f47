import { minBy } from 'es-toolkit';
import { copyHistory, remember } from '../../core/ledger/history';
import { ATTEMPTS_PER_QUESTION } from '../../core/readiness/mastery';
import type { LogRecord } from '../../core/wire/records';

type Sighting = { questionId: string; chosenId?: string; at: number };

function sightingsIn(record: LogRecord): Sighting[] {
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
  const byQuestion = new Map<string, Sighting[]>();
  for (const record of added) {
    remember(history, record);
    for (const seen of sightingsIn(record))
      byQuestion.set(seen.questionId, [...(byQuestion.get(seen.questionId) ?? []), seen]);
  }
  return [...byQuestion].map(([questionId, sightings]) => {
    const first = minBy(
      sightings.filter(({ chosenId }) => chosenId),
      ({ at }) => at,
    );
    const recent = history.answers.get(questionId)?.slice(-ATTEMPTS_PER_QUESTION) ?? [];
    const answers: Record<string, unknown> = {};
    recent.forEach(({ id, source, at, chosenId }, place) => {
      const arrival = logLength + place;
      answers[source === 'mock' ? id : `#${arrival}`] = [at, arrival, chosenId];
    });
    return {
      question_id: questionId,
      last_seen_ms: Math.max(...sightings.map(({ at }) => at)),
      first_choice: first?.chosenId,
      first_answered_ms: first?.at,
      recent_answers: answers,
      recent_choices: recent.map(({ chosenId }) => chosenId),
    };
  });
}
