import { expect, test } from 'vitest';
import { ledgerLearner } from '../../test/support/ledgers';
import { addDays, isoTime } from '../time/dates';
import { isExamWeek, topicsADay, topicsNotMet } from './pace';

test('topics not yet met start in the weakest domain, and leave once a question is answered', () => {
  const learner = ledgerLearner();
  const [first, second] = topicsNotMet(learner.day);
  expect(first.code).toBe('C.1');
  learner.answer(
    learner.day.catalog.questions.find(question => question.taskId === first.id),
    { right: false },
  );
  expect(topicsNotMet(learner.day)).toHaveLength(42);
  expect(topicsNotMet(learner.day)[0]).toBe(second);
});

test('the daily rate rounds up, so that it covers every topic', () => {
  expect([1, 20, 43, 200].map(days => topicsADay(43, days))).toEqual([43, 3, 1, 1]);
});

test('exam week runs from seven days before the exam to the day itself', () => {
  const learner = ledgerLearner();
  expect(isExamWeek(learner.day)).toBe(false);
  const withExamIn = days => {
    learner.enter('profileChanges', {
      examDate: addDays(learner.day.today, days),
      updatedAt: isoTime(learner.now),
    });
    return isExamWeek(learner.day);
  };
  expect([8, 7, 0, -1].map(withExamIn)).toEqual([false, true, true, false]);
});
