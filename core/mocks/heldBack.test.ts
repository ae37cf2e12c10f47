import { expect, test } from 'vitest';
import { ledgerLearner } from '../../test/support/ledgers';
import { waitingQuestion } from '../coach/waitingQuestion';
import { buildDailySet, dailyTenRemaining } from '../study/dailyTen';
import { cardRef, questionRef } from '../study/itemRefs';
import { nextInRound, roundOf } from '../study/rounds';
import { isoTime } from '../time/dates';
import { startMock, submitMock } from './sitting';

/** Starts a mock that takes this question, as the only one never seen. Returns its submit. */
function startMockWith(learner, question) {
  const { id } = learner.journal(journal =>
    startMock(journal, 'quick', each => (each === question.id ? undefined : learner.now)),
  );
  return () => learner.journal(journal => submitMock(journal, id, { answers: {}, answeredAt: {} }));
}

test('a card stands in for a question that a mock took after the Daily 10 was fixed', () => {
  const learner = ledgerLearner();
  const { today: date, track } = learner.day;
  const itemRefs = buildDailySet(learner.day);
  learner.enter('dailySets', { date, track, itemRefs, createdAt: isoTime(learner.now) });
  const question = itemRefs.find(ref => ref.type === 'question');
  const submit = startMockWith(learner, question);
  const remaining = dailyTenRemaining(learner.day, 20);
  expect(remaining).toHaveLength(10);
  expect(remaining).not.toContainEqual(question);
  expect(dailyTenRemaining(learner.day, 20, 1)).toEqual(remaining.slice(0, 1));
  submit();
  expect(dailyTenRemaining(learner.day, 20)).toEqual(itemRefs);
});

test('the daily question waits for a mock that holds it, even when its reminder is tapped', () => {
  const learner = ledgerLearner();
  learner.enter('profileChanges', { notifyHour: 8, updatedAt: isoTime(learner.now) });
  const { date, question } = waitingQuestion(learner.day);
  const submit = startMockWith(learner, question);
  expect(waitingQuestion(learner.day)).toBeUndefined();
  expect(waitingQuestion(learner.day, date)).toEqual({ date });
  submit();
  expect(waitingQuestion(learner.day)).toEqual({ date, question });
});

test('a round skips a question that a mock took after it was dealt', () => {
  const learner = ledgerLearner();
  const { questions, flashcards } = learner.day.catalog;
  const [question, card] = [questionRef(questions[0]), cardRef(flashcards[0])];
  const round = roundOf([question, card], 10, 20);
  expect(nextInRound(learner.day, round, [])).toBe(question);
  startMockWith(learner, question);
  expect(nextInRound(learner.day, round, [])).toBe(card);
  expect(nextInRound(learner.day, round, [card.id])).toBeUndefined();
});
