import { meanBy, range, sortBy } from 'es-toolkit';
import type { Catalog } from '../content/catalog';
import { MINUTE } from '../time/dates';
import { mockFormat } from './formats';
import { answerSheet, type Mock } from './mock';

const QUARTERS = 4;

export interface MockInsight {
  /** What the real exam allows for a question. */
  paceMs: number;
  /** Over the answered questions that were timed. Null if none was. */
  averageMs: number | null;
  overPace: number;
  /** The answers in the order first given, cut in four. Empty with fewer than four. */
  quarters: { correct: number; total: number }[];
  /** From a question's first choice to its last. */
  changes: { wrongToRight: number; rightToWrong: number; wrongToWrong: number };
}

export function mockInsight(mock: Mock, catalog: Catalog): MockInsight {
  const sheet = answerSheet(mock);
  const exam = mockFormat('full', mock.track);
  const paceMs = (exam.minutes * MINUTE) / exam.questions;
  const answers = sortBy(
    [...sheet].flatMap(([questionId, { choices, spentMs }]) => {
      const [first, last] = [choices[0], choices.at(-1)];
      if (!first || !last) return [];
      const key = catalog.question(questionId)?.correctId;
      return {
        at: first.at,
        spentMs,
        changed: first.chosenId !== last.chosenId,
        wasRight: first.chosenId === key,
        isRight: last.chosenId === key,
      };
    }),
    ['at'],
  );

  const timed = answers.filter(answer => answer.spentMs > 0);
  const changed = answers.filter(answer => answer.changed);
  const edge = (quarter: number) => Math.round((quarter * answers.length) / QUARTERS);
  return {
    paceMs,
    averageMs: timed.length > 0 ? meanBy(timed, answer => answer.spentMs) : null,
    overPace: timed.filter(answer => answer.spentMs > paceMs).length,
    quarters: range(answers.length < QUARTERS ? 0 : QUARTERS).map(quarter => {
      const part = answers.slice(edge(quarter), edge(quarter + 1));
      return { correct: part.filter(answer => answer.isRight).length, total: part.length };
    }),
    changes: {
      wrongToRight: changed.filter(answer => answer.isRight).length,
      rightToWrong: changed.filter(answer => answer.wasRight).length,
      wrongToWrong: changed.filter(answer => !answer.wasRight && !answer.isRight).length,
    },
  };
}
