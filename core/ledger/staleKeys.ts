import type { Entry } from '../wire/entries';
import type { LogRecord } from '../wire/records';
import { append, type Journal } from './journal';

/** The keys by which the device graded the answers in a record. */
function keysShown({ part, item }: Entry, record: LogRecord): [questionId: string, key?: string][] {
  if (part === 'attempts') return [[item.questionId, item.shownKey]];
  if (part === 'mockSubmits' && record.type === 'mockResult')
    return record.answers.map(({ questionId }) => [questionId, item.shownKeys?.[questionId]]);
  return [];
}

export function appendRegrade(journal: Journal, questionId: string): void {
  const correctId = journal.catalog.question(questionId)?.correctId;
  if (correctId)
    append(journal, {
      type: 'regrade',
      id: journal.newId(),
      at: journal.now,
      questionId,
      correctId,
    });
}

/** Tells a learner of the keys that were corrected before their answers reached the server. */
export function noteStaleKeys(journal: Journal, entry: Entry, record: LogRecord): void {
  for (const [questionId, shownKey] of keysShown(entry, record)) {
    if (shownKey && shownKey !== journal.catalog.question(questionId)?.correctId)
      appendRegrade(journal, questionId);
  }
}
