import { randomUUID } from 'node:crypto';
import type { Question } from '../../core/content/schema';

export const wrongOptionOf = (question: Question) =>
  question.options.filter(option => option.id !== question.correctId)[0];

/** An item for the `attempts` part of a sync. */
export function attemptAt(
  time: number | string,
  question: Question,
  { right = true, source = 'practice' } = {},
) {
  const chosenId = right ? question.correctId : wrongOptionOf(question).id;
  return {
    id: randomUUID(),
    questionId: question.id,
    chosenId,
    source,
    answeredAt: new Date(time).toISOString(),
  };
}
