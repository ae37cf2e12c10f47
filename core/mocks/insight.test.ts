import { expect, test } from 'vitest';
import { catalog } from '../../test/support/course';
import { ledgerLearner } from '../../test/support/ledgers';
import { isoTime, SECOND } from '../time/dates';
import { mockInsight } from './insight';
import { ITEM_FILTERS, mockItems, resumeNumber } from './items';
import { mockIn } from './mock';
import { startMock } from './sitting';

function quickMock() {
  const learner = ledgerLearner();
  const started = learner.journal(journal => startMock(journal, 'quick', () => undefined));
  const questions = started.questionIds.flatMap(id => catalog.question(id) ?? []);
  const step = (number: number, fields: object, at = (learner.now += SECOND)) =>
    learner.enter('mockSteps', {
      mockId: started.id,
      questionId: questions[number - 1].id,
      answeredAt: isoTime(at),
      ...fields,
    });
  return {
    learner,
    step,
    mock: () => mockIn(learner.ledger, started.id),
    choose(number: number, choice: 'right' | 'wrong' | 'other', seconds = 0) {
      const { options, correctId: right } = questions[number - 1];
      const [wrong, other] = options.map(({ id }) => id).filter(id => id !== right);
      step(number, { chosenId: { right, wrong, other }[choice], spentMs: seconds * SECOND });
    },
  };
}

test('an untouched mock has a pace and nothing else', () => {
  expect(mockInsight(quickMock().mock(), catalog)).toEqual({
    paceMs: (90 * 60 * SECOND) / 85,
    averageMs: null,
    overPace: 0,
    quarters: [],
    changes: { wrongToRight: 0, rightToWrong: 0, wrongToWrong: 0 },
  });
});

test('time adds up over visits, and a question passed by does not flatter the average', () => {
  const { choose, step, mock } = quickMock();
  choose(1, 'right', 50);
  choose(2, 'right', 20);
  step(3, { spentMs: SECOND });
  step(1, { spentMs: 30 * SECOND });
  expect(mockInsight(mock(), catalog)).toMatchObject({ averageMs: 50 * SECOND, overPace: 1 });
});

test('quarters follow the order of answering, not of the questions', () => {
  const { choose, mock } = quickMock();
  for (const number of [8, 7, 6, 5, 4, 3, 2, 1]) choose(number, number > 5 ? 'right' : 'wrong');
  expect(mockInsight(mock(), catalog).quarters).toEqual(
    [2, 1, 0, 0].map(correct => ({ correct, total: 2 })),
  );
});

test('a change runs from the first choice to the last', () => {
  const { choose, mock } = quickMock();
  const histories = [
    ['wrong', 'right'],
    ['wrong', 'other', 'right'],
    ['right', 'wrong'],
    ['wrong', 'right', 'other'],
    ['right', 'wrong', 'right'],
  ] as const;
  histories.forEach((choices, place) => choices.forEach(choice => choose(place + 1, choice)));
  expect(mockInsight(mock(), catalog).changes).toEqual({
    wrongToRight: 2,
    rightToWrong: 1,
    wrongToWrong: 1,
  });
});

test('a mock resumes at the latest step, even when an earlier one arrives after it', () => {
  const { learner, choose, step, mock } = quickMock();
  expect(resumeNumber(mock())).toBe(1);
  choose(9, 'right');
  step(4, { flagged: true }, learner.now - 1);
  expect(resumeNumber(mock())).toBe(9);
});

test('a blank question counts among the missed', () => {
  const { learner, choose, mock } = quickMock();
  choose(1, 'right');
  choose(2, 'wrong');
  learner.enter('mockSubmits', { mockId: mock().id, submittedAt: isoTime(learner.now) });
  expect(mockItems(mock()).filter(ITEM_FILTERS.blank)).toHaveLength(23);
  expect(mockItems(mock()).filter(ITEM_FILTERS.missed)).toHaveLength(24);
});
