import { inScope, type Scope } from '../content/catalog';
import type { Option, Question } from '../content/schema';
import { lastAnswerTo } from '../ledger/history';
import { shuffled } from '../random';
import { freshestFirst } from './freshness';
import type { StudyDay } from './studyDay';

/** Unseen questions first. Those of a mock still under way are held back, since practice shows the key. */
export function practiceQueue(
  { ledger, catalog }: StudyDay,
  scope: Scope,
  seed: string,
): Question[] {
  const inOpenMock = new Set(
    [...ledger.mocks.values()].flatMap(mock => (mock.result ? [] : mock.questionIds)),
  );
  const questions = inScope(catalog.questions, scope, catalog).filter(
    ({ id }) => !inOpenMock.has(id),
  );
  return freshestFirst(questions, id => lastAnswerTo(ledger, id)?.at, seed);
}

/** The same seed gives the same order, so a review shows the options as they were answered. */
export const optionOrder = (question: Question, seed: string): Option[] =>
  shuffled(question.options, `${seed}/${question.id}`);
