import type { Question } from '../content/schema';
import { isMarked, lastAnswerTo, type History } from '../ledger/history';
import type { Mock } from '../mocks/mock';
import type { ItemRef } from '../wire/fields';
import { freshestFirst } from './freshness';
import { questionRef } from './itemRefs';
import { practiceQuestions } from './practice';
import { daySeed } from './rounds';
import type { StudyDay } from './studyDay';

export const REVIEW_LISTS = ['missed', 'bookmarked', 'guessed', 'unseen'] as const;
export type ReviewList = (typeof REVIEW_LISTS)[number];

/** An older mock's misses are reached from its result. */
const LATEST_MOCKS = 5;

const BELONGS: Record<ReviewList, (history: History, questionId: string) => boolean> = {
  missed: (history, id) => lastAnswerTo(history, id)?.correct === false,
  bookmarked: (history, id) => isMarked(history, 'bookmark', id),
  guessed: (history, id) => isMarked(history, 'guess', id),
  unseen: (history, id) => !history.answers.has(id),
};

export const questionsOn = (day: StudyDay, list: ReviewList): Question[] =>
  practiceQuestions(day).filter(({ id }) => BELONGS[list](day.ledger, id));

/** The longest unseen first, so that a long list is worked through and not begun again. */
export const reviewQueue = (day: StudyDay, questions: Question[]): ItemRef[] =>
  freshestFirst(questions, id => lastAnswerTo(day.ledger, id)?.at, daySeed(day)).map(questionRef);

/** The questions that a finished mock scored as wrong or blank, until each is answered right. */
export function mockMisses(day: StudyDay, { questionIds, result, startedAt }: Mock): Question[] {
  if (!result) return [];
  const missed = new Set(
    questionIds.filter(
      id => !day.ledger.answers.get(id)?.some(({ correct, at }) => correct && at >= startedAt),
    ),
  );
  return practiceQuestions(day).filter(({ id }) => missed.has(id));
}

/** Those of this track's latest mocks that still have misses, newest first. */
export const mocksToReview = (day: StudyDay) =>
  [...day.ledger.mocks.values()]
    .filter(({ track, result }) => result && track === day.track)
    .sort((a, b) => b.startedAt - a.startedAt)
    .slice(0, LATEST_MOCKS)
    .map(mock => ({ mock, misses: mockMisses(day, mock).length }))
    .filter(({ misses }) => misses > 0);
