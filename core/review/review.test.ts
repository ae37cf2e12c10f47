import { describe, expect, test } from 'vitest';
import { ledgerLearner } from '../../test/support/ledgers';
import { dateOfDay, DAY, HOUR, isoTime } from '../time/dates';
import { dueDay, isDue, questionReview } from './reviewState';
import { applyGrade, GRADES, NEW_SCHEDULE } from './sm2';
import { cases } from './sm2.cases.json';

describe('SM-2', () => {
  test.each(cases)(
    'agrees with an independent implementation after $grades',
    ({ grades, ...expected }) => {
      expect(grades.reduce(applyGrade, NEW_SCHEDULE)).toEqual(expected);
    },
  );

  test('rounds 125 × 1.94 up, where floats would round it down', () => {
    expect(
      applyGrade({ easiness: 1.94, intervalDays: 125, reps: 5, lapses: 0 }, GRADES.good)
        .intervalDays,
    ).toBe(243);
  });

  test('caps an interval at ten years', () => {
    expect(Array(30).fill(GRADES.easy).reduce(applyGrade, NEW_SCHEDULE).intervalDays).toBe(3650);
  });
});

describe('cards', () => {
  test('Acceptance check 4: Good, Good, Again is due in 1 day with 1 lapse', () => {
    const learner = ledgerLearner({ start: '2027-03-01T23:00:00Z' });
    const [card] = learner.day.catalog.flashcards;
    for (const grade of [GRADES.good, GRADES.good, GRADES.again]) learner.rate(card.id, grade);

    const state = learner.ledger.cards.get(card.id);
    expect(dateOfDay(dueDay(state))).toBe('2027-03-02');
    expect(state.schedule.lapses).toBe(1);
    expect(isDue(state, learner.day.today)).toBe(false);
    learner.now += HOUR;
    expect(isDue(state, learner.day.today)).toBe(true);
  });

  test('of two devices’ ratings the later state is kept, and both earn XP', () => {
    const learner = ledgerLearner();
    const cardId = learner.day.catalog.flashcards[0].id;
    learner.enter('ratings', {
      cardId,
      grade: GRADES.easy,
      before: NEW_SCHEDULE,
      answeredAt: isoTime(learner.now),
    });
    learner.enter('ratings', {
      cardId,
      grade: GRADES.again,
      before: NEW_SCHEDULE,
      answeredAt: isoTime(learner.now - HOUR),
    });
    expect(learner.ledger.cards.get(cardId).schedule).toMatchObject({
      reps: 1,
      lapses: 0,
      easiness: 2.6,
    });
    expect(learner.ledger.standing.xp).toBe(2);
  });

  test('a sprint leaves the schedule alone', () => {
    const learner = ledgerLearner();
    learner.enter('sprintRuns', { cards: 20, correct: 18, startedAt: isoTime(learner.now) });
    expect(learner.ledger.sprints).toHaveLength(1);
    expect(learner.ledger.cards.size).toBe(0);
  });
});

test('a question enters review when missed, and only a due right answer moves it on', () => {
  const learner = ledgerLearner();
  const [question] = learner.day.catalog.questions;
  const scheduleAfter = (right: boolean) => {
    learner.answer(question, { right });
    return questionReview(learner.ledger.answers.get(question.id))?.schedule;
  };
  expect(scheduleAfter(true)).toBeUndefined();
  expect(scheduleAfter(false)).toMatchObject({ reps: 0, lapses: 1 });
  expect(scheduleAfter(true)).toMatchObject({ reps: 0 });
  learner.now += DAY;
  expect(scheduleAfter(true)).toMatchObject({ reps: 1, lapses: 1 });
});
