import { expect, test } from 'vitest';
import { ledgerLearner } from '../../test/support/ledgers';
import { startMock } from '../mocks/sitting';
import { GRADES } from '../review/sm2';
import { addDays, DAY, isoTime, MINUTE } from '../time/dates';
import { cardQueue } from './cardQueue';
import { buildDailySet } from './dailyTen';
import { examSweep } from './examSweep';
import { cardRef, questionRef } from './itemRefs';
import { optionOrder } from './practice';
import { mockMisses, mocksToReview, questionsOn } from './reviewLists';
import { daySeed, roundOf } from './rounds';
import { dailyTenResult } from './runResult';
import { bestSprint, sprintAccuracy, sprintCount, sprintDeck, sprintMisses } from './sprint';

const idsOf = items => items.map(item => item.id);

test('cards come longest overdue first, then new, and keep to their deck', () => {
  const learner = ledgerLearner();
  const deck = { taskId: learner.day.catalog.tasks[3].id };
  const [later, sooner, resting, ...untouched] = cardQueue(learner.day, deck);
  for (const card of [sooner, later, resting]) {
    learner.now += DAY;
    learner.rate(card.id, GRADES.good);
  }
  expect(cardQueue(learner.day, deck)).toEqual([sooner, later, ...untouched]);
  expect(untouched.every(card => card.taskId === deck.taskId)).toBe(true);
  expect(cardQueue(learner.day, {})[2].taskId).toBe(learner.day.catalog.tasks[0].id);
});

test('in a round, questions past the quota wait behind the cards', () => {
  const queue = [...['q1', 'q2', 'q3'].map(id => questionRef({ id })), cardRef({ id: 'c1' })];
  expect(roundOf(queue, 3, Infinity)).toEqual({ refs: queue.slice(0, 3), later: 1 });
  expect(idsOf(roundOf(queue, 3, 1).refs)).toEqual(['q1', 'c1', 'q2']);
});

test('options keep their order all day and change between days', () => {
  const learner = ledgerLearner();
  const questions = learner.day.catalog.questions.slice(0, 10);
  const orders = () => questions.map(each => idsOf(optionOrder(each, daySeed(learner.day))));
  const before = orders();
  learner.answer(questions[0]);
  expect(orders()).toEqual(before);
  learner.now += DAY;
  expect(orders()).not.toEqual(before);
});

test('the Daily 10’s result is the XP that the ledger paid, whatever else was studied', () => {
  const learner = ledgerLearner();
  const { catalog } = learner.day;
  const set = buildDailySet(learner.day);
  const questions = set.flatMap(({ id }) => catalog.question(id) ?? []);
  for (const { id } of set.filter(ref => ref.type === 'card'))
    learner.rate(id, GRADES.good, 'daily');
  questions.forEach((each, place) => learner.answer(each, { right: place > 0, source: 'daily' }));
  const { xp } = learner.ledger.standing;
  learner.answer(questions[0]);
  expect(dailyTenResult(learner.day)).toEqual({
    xp,
    questions: questions.length,
    right: questions.length - 1,
    cards: 10 - questions.length,
    lessons: [catalog.lessonOfTask(questions[0].taskId)],
  });
});

test('after a switch of track, the Daily 10’s result still tells questions from cards', () => {
  const learner = ledgerLearner({ track: 'BCBA' });
  for (const { questions, flashcards } of [ledgerLearner().day.catalog, learner.day.catalog]) {
    for (const question of questions.slice(0, 4)) learner.answer(question, { source: 'daily' });
    learner.rate(flashcards[0].id, GRADES.good, 'daily');
  }
  const { xp } = learner.ledger.standing;
  expect(dailyTenResult(learner.day)).toMatchObject({ xp, questions: 8, right: 8, cards: 2 });
});

test('the review lists follow the latest answer and the latest mark', () => {
  const learner = ledgerLearner();
  const { questions } = learner.day.catalog;
  const [missed, mended, saved] = questions;
  const mark = (kind, { id }, on) =>
    learner.enter('marks', { kind, itemId: id, on, markedAt: isoTime(learner.now) });
  learner.answer(missed, { right: false });
  learner.answer(mended, { right: false });
  learner.answer(mended);
  mark('guess', mended, true);
  mark('bookmark', saved, true);
  mark('bookmark', missed, true);
  mark('bookmark', missed, false);
  expect(questionsOn(learner.day, 'missed')).toEqual([missed]);
  expect(questionsOn(learner.day, 'guessed')).toEqual([mended]);
  expect(questionsOn(learner.day, 'bookmarked')).toEqual([saved]);
  expect(questionsOn(learner.day, 'unseen')).toEqual(questions.slice(2));
});

test('a mock’s questions are held back while it is open; then its blanks count as misses', () => {
  const learner = ledgerLearner();
  const { catalog } = learner.day;
  const { id: mockId, questionIds } = learner.journal(journal =>
    startMock(journal, 'quick', () => undefined),
  );
  const [right, wrong] = questionIds.map(catalog.question);
  const misses = () => idsOf(mockMisses(learner.day, learner.ledger.mocks.get(mockId))).sort();
  learner.answer(right, { source: 'mock' });
  learner.answer(wrong, { source: 'mock', right: false });
  expect(questionsOn(learner.day, 'unseen')).toHaveLength(catalog.questions.length - 25);
  expect(misses()).toEqual([]);

  learner.now += MINUTE;
  learner.enter('mockSubmits', { mockId, submittedAt: isoTime(learner.now) });
  expect(misses()).toEqual(questionIds.slice(1).sort());
  learner.answer(wrong);
  expect(mocksToReview(learner.day)).toMatchObject([{ mock: { id: mockId }, misses: 23 }]);
});

test('the sweep holds what would next fall due after the exam, and runs out', () => {
  const learner = ledgerLearner();
  const [distant, dueOnTheDay] = learner.day.catalog.flashcards;
  const [question] = learner.day.catalog.questions;
  const examIn = days =>
    learner.enter('profileChanges', {
      examDate: addDays(learner.day.today, days),
      updatedAt: isoTime(learner.now),
    });
  learner.answer(question, { right: false });
  for (const days of [1, 1, 6, 10, 17]) {
    learner.now += days * DAY;
    learner.answer(question);
    learner.rate(distant.id, GRADES.good);
    if (days > 1) learner.rate(dueOnTheDay.id, GRADES.good);
  }
  expect(examSweep(learner.day)).toEqual([]);

  examIn(15);
  learner.now += 8 * DAY;
  expect(examSweep(learner.day)).toEqual([questionRef(question), cardRef(distant)]);
  learner.answer(question);
  learner.now += DAY;
  expect(examSweep(learner.day)).toEqual([cardRef(distant)]);
  learner.now += 7 * DAY;
  expect(examSweep(learner.day)).toEqual([]);
});

test('a sprint’s deck keeps to its domain, turns over, and is counted with its skips', () => {
  const learner = ledgerLearner();
  const { catalog } = learner.day;
  const [{ id: domainId }] = catalog.domains;
  const deck = sprintDeck(catalog, { domainId, firstSide: 'back' }, 'seed');
  expect(new Set(deck.map(card => catalog.task(card.taskId).domainId))).toEqual(
    new Set([domainId]),
  );
  expect(deck[0].front).toBe(catalog.flashcard(deck[0].id).back);

  expect(sprintMisses(deck.slice(0, 2), ['right', 'skip', 'right', 'wrong'])).toEqual([deck[1]]);
  const count = sprintCount(['right', 'skip', 'right', 'wrong']);
  expect([count, sprintAccuracy(count)]).toEqual([{ cards: 4, correct: 2, skipped: 1 }, 50]);
  const startedAt = isoTime(learner.now);
  learner.enter('sprintRuns', { ...count, track: 'RBT', startedAt });
  learner.enter('sprintRuns', { cards: 9, correct: 9, track: 'BCBA', startedAt });
  expect(bestSprint(learner.day)).toBe(2);
});
