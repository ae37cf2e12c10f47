import { inScope, type Scope } from '../content/catalog';
import type { Option, Question } from '../content/schema';
import { lastAnswerTo } from '../ledger/history';
import { heldBackIds } from '../mocks/mock';
import { shuffled } from '../random';
import { freshestFirst } from './freshness';
import type { StudyDay } from './studyDay';

export function practiceQuestions({ ledger, catalog }: StudyDay): Question[] {
  const heldBack = heldBackIds(ledger);
  return catalog.questions.filter(({ id }) => !heldBack.has(id));
}

/** Unseen questions first. */
export function practiceQueue(day: StudyDay, scope: Scope, seed: string): Question[] {
  const questions = inScope(practiceQuestions(day), scope, day.catalog);
  return freshestFirst(questions, id => lastAnswerTo(day.ledger, id)?.at, seed);
}

/** The same seed gives the same order, so a review shows the options as they were answered. */
export const optionOrder = (question: Question, seed: string): Option[] =>
  shuffled(question.options, `${seed}/${question.id}`);
