import { describe, expect, test } from 'vitest';
import { catalog as wholeCourse } from '../../test/support/course';
import { attemptAt } from '../../test/support/entries';
import { ledgerLearner } from '../../test/support/ledgers';
import { append } from '../ledger/journal';
import { GRADES } from '../review/sm2';
import { dailyQuestion } from '../study/dailyQuestion';
import { DAY, isoTime } from '../time/dates';
import { quotasAt } from './quotas';
import { honorPurchase, setPlan } from './setPlan';
import { streakAt } from './streak';

// 1 March 2027 is a Monday.
const march = (date: number) => Date.UTC(2027, 2, date, 12);

function studyOn(learner, ...dates: number[]) {
  for (const date of dates) {
    learner.now = Math.max(learner.now, march(date));
    for (const { id } of learner.day.catalog.flashcards.slice(0, 10)) {
      learner.enter('ratings', {
        cardId: id,
        grade: GRADES.good,
        answeredAt: isoTime(march(date)),
      });
    }
  }
  return learner;
}

const streakOn = (learner, date: number) => streakAt(learner.ledger.standing, march(date));
const payUntil = (learner, until: number) =>
  learner.journal(journal => setPlan(journal, { period: 'monthly', until }));

describe('streak', () => {
  test('Acceptance check 7: streak 5, 1 freeze and a missed day leave streak 5 and no freeze', () => {
    const learner = studyOn(ledgerLearner(), 1, 2, 3, 4, 5);
    expect(streakOn(learner, 6)).toMatchObject({ streak: 5, freezesLeft: 1 });
    expect(streakOn(learner, 7)).toEqual({
      streak: 5,
      freezesLeft: 0,
      lastStudyDate: '2027-03-05',
      freezeWeekStart: '2027-03-01',
    });
  });

  test('a second missed day ends it, and no freeze is spent at 0', () => {
    const learner = studyOn(ledgerLearner(), 1, 2);
    expect(streakOn(learner, 5).streak).toBe(0);
    expect(streakOn(learner, 12)).toMatchObject({ streak: 0, freezesLeft: 1 });
  });

  test('Monday’s refill comes before Monday is judged', () => {
    const learner = studyOn(ledgerLearner(), 5, 6);
    expect(streakOn(learner, 9)).toMatchObject({ streak: 2, freezesLeft: 0 });
  });

  test('a late sync repairs the streak and returns the freeze', () => {
    const learner = studyOn(ledgerLearner(), 1, 4);
    expect(streakOn(learner, 4)).toMatchObject({ streak: 1, freezesLeft: 0 });
    expect(streakOn(studyOn(learner, 3, 2), 4)).toMatchObject({ streak: 4, freezesLeft: 1 });
  });

  test('nine items are not a study day', () => {
    const learner = ledgerLearner();
    for (const question of learner.day.catalog.questions.slice(0, 9)) learner.answer(question);
    expect(streakOn(learner, 1).streak).toBe(0);
    learner.rate(learner.day.catalog.flashcards[0].id, GRADES.again);
    expect(streakOn(learner, 1).streak).toBe(1);
  });

  test('a paid week has three freezes, and what they saved outlasts the plan', () => {
    const learner = ledgerLearner();
    payUntil(learner, march(6));
    expect(streakOn(studyOn(learner, 1), 2).freezesLeft).toBe(3);
    expect(streakOn(studyOn(learner, 5, 6, 7, 8), 8)).toMatchObject({ streak: 5, freezesLeft: 1 });
  });
});

describe('quota and XP', () => {
  function spent() {
    const learner = ledgerLearner({ timezone: 'America/New_York' });
    learner.day.catalog.questions
      .slice(0, 20)
      .forEach((question, index) => learner.answer(question, { right: index < 15 }));
    return {
      learner,
      question: learner.day.catalog.questions.findLast(each => each.kind === 'scenario'),
    };
  }

  test('the 21st answer earns nothing and stays visible', () => {
    const { learner, question } = spent();
    expect(learner.answer(question)).toMatchObject({ counted: false });
    expect(learner.ledger.standing.xp).toBe(15 * 10 + 5 * 2);
    expect(learner.ledger.answers.has(question.id)).toBe(false);
    expect(learner.ledger.notCounted).toHaveLength(1);
  });

  test('the quota returns at local midnight, and a late answer is charged to its own day', () => {
    const { learner, question } = spent();
    const yesterday = learner.now;
    expect(quotasAt(learner.ledger, Date.parse('2027-03-02T04:59:00Z')).questions).toBe(0);
    learner.now = Date.parse('2027-03-02T05:00:00Z');
    expect(learner.enter('attempts', attemptAt(yesterday, question))).toMatchObject({
      counted: false,
      date: '2027-03-01',
    });
    expect(quotasAt(learner.ledger, learner.now).questions).toBe(20);
  });

  test('neither a move east nor a date in the future grants a second quota', () => {
    const { learner, question } = spent();
    learner.enter('profileChanges', {
      timezone: 'Pacific/Kiritimati',
      updatedAt: isoTime(learner.now),
    });
    expect(learner.answer(question)).toMatchObject({ counted: false });
    expect(learner.enter('attempts', attemptAt(learner.now + 2 * DAY, question))).toMatchObject({
      counted: false,
      at: learner.now,
    });
  });

  test.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago'])(
    'a move to %s that is reported late leaves a day already charged as it is',
    timezone => {
      const learner = ledgerLearner();
      learner.now = Date.parse('2027-03-05T10:30:00Z');
      learner.day.catalog.questions.slice(0, 20).forEach(question => learner.answer(question));
      learner.enter('profileChanges', { timezone, updatedAt: isoTime(march(2)) });
      expect(learner.day.today).toBe('2027-03-05');
      expect(quotasAt(learner.ledger, learner.now).questions).toBe(0);
    },
  );

  test('a switch of track keeps both histories, and shares XP, streak and quota', () => {
    const { learner } = spent();
    const { xp } = learner.ledger.standing;
    const [question] = wholeCourse.forTrack('BCBA').questions;
    learner.enter('profileChanges', { track: 'BCBA', updatedAt: isoTime(learner.now) });
    expect(learner.answer(question)).toMatchObject({ counted: false });
    learner.now += DAY;
    learner.answer(question);
    expect([learner.ledger.standing.xp, learner.ledger.answers.size]).toEqual([xp + 10, 21]);
    expect(streakOn(learner, 2).streak).toBe(1);
  });

  test.each(['mock', 'coach'])('a claimed source of %s is charged as practice', source => {
    const { learner, question } = spent();
    expect(learner.answer(question, { source })).toMatchObject({
      source: 'practice',
      counted: false,
    });
  });

  test('a served quiz question and the reminder’s question are each free once', () => {
    const { learner, question } = spent();
    const { catalog, today } = learner.day;
    learner.journal(journal =>
      append(journal, {
        type: 'coachUse',
        id: journal.newId(),
        at: learner.now,
        date: today,
        quizQuestionId: question.id,
      }),
    );
    for (const served of [question, dailyQuestion(catalog, 'learner', 'RBT', today)]) {
      expect(learner.answer(served, { source: 'coach' })).toMatchObject({
        source: 'coach',
        counted: true,
      });
      expect(learner.answer(served, { source: 'coach' })).toMatchObject({ counted: false });
    }
  });

  test('a paid plan lifts the quota until it expires, and an older receipt never shortens it', () => {
    const { learner, question } = spent();
    payUntil(learner, march(9));
    learner.journal(journal => honorPurchase(journal, { period: 'monthly', until: march(3) }));
    expect(learner.answer(question)).toMatchObject({ counted: true });
    expect(quotasAt(learner.ledger, march(8))).toMatchObject({
      plan: 'pro',
      questions: Infinity,
      coachMessages: 300,
    });
    expect(quotasAt(learner.ledger, march(9))).toEqual({
      plan: 'free',
      questions: 20,
      coachMessages: 20,
      fullMocks: 1,
    });
  });
});

test('each preference keeps its latest write, whatever the order of arrival', () => {
  const learner = ledgerLearner();
  learner.now = march(5);
  learner.enter('profileChanges', { examDate: '2027-01-01', updatedAt: isoTime(march(4)) });
  learner.enter('profileChanges', {
    examDate: '2027-09-09',
    notifyHour: 8,
    updatedAt: isoTime(march(3)),
  });
  expect(learner.ledger.standing.preferences).toEqual({
    track: 'RBT',
    timezone: 'UTC',
    examDate: '2027-01-01',
    notifyHour: 8,
  });
});
