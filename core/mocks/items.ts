import { answerSheet, NONE_STRUCK, type Mock } from './mock';

/** One question of a mock, as the runner and the review show it. */
export interface MockItem {
  questionId: string;
  /** Counted from 1. */
  number: number;
  chosenId: string | undefined;
  flagged: boolean;
  struckIds: readonly string[];
  spentMs: number;
  /** False until the mock is scored. */
  correct: boolean;
}

export function mockItems(mock: Mock): MockItem[] {
  const sheet = answerSheet(mock);
  const scored = new Map(mock.result?.answers.map(answer => [answer.questionId, answer]));
  return mock.questionIds.map((questionId, place) => {
    const {
      choices = [],
      flagged = false,
      struckIds = NONE_STRUCK,
      spentMs = 0,
    } = sheet.get(questionId) ?? {};
    return {
      questionId,
      number: place + 1,
      chosenId: choices.at(-1)?.chosenId,
      flagged,
      struckIds,
      spentMs,
      correct: scored.get(questionId)?.correct ?? false,
    };
  });
}

export const ITEM_FILTERS = {
  all: () => true,
  blank: (item: MockItem) => !item.chosenId,
  flagged: (item: MockItem) => item.flagged,
  missed: (item: MockItem) => !item.correct,
};
export type ItemFilter = keyof typeof ITEM_FILTERS;

/** The number of the question last touched, on whichever device. */
export function resumeNumber({ steps, questionIds }: Mock): number {
  const last = [...steps].sort((a, b) => a.at - b.at).at(-1);
  return last ? questionIds.indexOf(last.questionId) + 1 : 1;
}
