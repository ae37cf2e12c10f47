import { expect, test } from 'vitest';
import { ledgerLearner } from '../../test/support/ledgers';
import { setPlan } from '../account/setPlan';
import { inScope } from '../content/catalog';
import { startMock } from '../mocks/sitting';
import { shuffled } from '../random';
import { DAY, isoTime, MINUTE } from '../time/dates';
import { domainTallies } from './mastery';
import { onNewQuestions, reasonForGap } from './newQuestions';
import { readyScore } from './readyScore';

function afterFirstTries(count: number, isRight: (index: number) => boolean, scope = {}) {
  const learner = ledgerLearner();
  learner.journal(journal => setPlan(journal, { period: 'yearly', until: learner.now + DAY }));
  const { catalog } = learner.day;
  const questions = shuffled(inScope(catalog.questions, scope, catalog), 'seed').slice(0, count);
  questions.forEach((question, index) => {
    learner.now += MINUTE;
    learner.answer(question, { right: isRight(index) });
  });
  return { learner, questions, estimate: onNewQuestions(learner.day) };
}

const widthOf = ({ low, high }) => high - low;
const sevenInTen = index => index % 10 >= 3;

test('there is no estimate before five different questions, and the other track adds none', () => {
  const { learner, questions } = afterFirstTries(4, () => true);
  learner.answer(questions[0]);
  learner.answer(ledgerLearner({ track: 'BCBA' }).day.catalog.questions[0]);
  expect(onNewQuestions(learner.day)).toBeNull();
  expect(afterFirstTries(5, () => true).estimate.firstAttempts).toBe(5);
});

test('repeats raise the Ready Score and leave the estimate alone', () => {
  const { learner, questions, estimate } = afterFirstTries(60, index => index % 2 === 0);
  for (const question of [...questions, ...questions, ...questions]) learner.answer(question);
  const { score, basis } = readyScore(domainTallies(learner.ledger, learner.day.catalog));
  expect(score).toBeCloseTo(100);
  expect(onNewQuestions(learner.day)).toEqual(estimate);
  expect(reasonForGap(score, basis, estimate)).toBe('repeats');
});

test('a question left blank in a scored mock is no longer new', () => {
  const learner = ledgerLearner();
  const mock = learner.journal(journal => startMock(journal, 'quick', () => undefined));
  const questions = mock.questionIds.map(learner.day.catalog.question);
  for (const question of questions.slice(0, 6)) learner.answer(question, { source: 'mock' });
  learner.enter('mockSubmits', { mockId: mock.id, submittedAt: isoTime(learner.now) });
  learner.now += MINUTE;
  for (const question of questions.slice(6)) learner.answer(question);
  expect(onNewQuestions(learner.day).firstAttempts).toBe(6);
});

test('an answer that was not counted makes a later one a repeat, but not an earlier one', () => {
  const learner = ledgerLearner();
  const questions = learner.day.catalog.questions.slice(0, 21);
  for (const question of questions) learner.answer(question);
  learner.now += MINUTE;
  learner.answer(questions[0]);
  learner.now += DAY;
  learner.answer(questions[20]);
  expect(onNewQuestions(learner.day).firstAttempts).toBe(20);
});

test('a gap is not blamed on repeats when there were none', () => {
  const { estimate } = afterFirstTries(20, () => true);
  expect([0, estimate.score, 100].map(score => reasonForGap(score, 20, estimate))).toEqual([
    'earlyMisses',
    'agree',
    'strongStart',
  ]);
});

test('the range holds a steady rate, narrows with answers and widens with time away', () => {
  const few = afterFirstTries(30, sevenInTen);
  const many = afterFirstTries(600, sevenInTen);
  for (const { estimate } of [few, many]) {
    expect(estimate.low).toBeLessThan(70);
    expect(estimate.high).toBeGreaterThan(70);
  }
  expect(widthOf(many.estimate)).toBeLessThan(0.6 * widthOf(few.estimate));
  many.learner.now += 120 * DAY;
  expect(widthOf(onNewQuestions(many.learner.day))).toBeGreaterThan(widthOf(many.estimate) + 1);
});

test('answers in one domain say less about the exam than answers across it', () => {
  const narrow = afterFirstTries(60, sevenInTen, { domainId: 'rbt-a' });
  const broad = afterFirstTries(60, sevenInTen);
  expect(widthOf(narrow.estimate)).toBeGreaterThan(widthOf(broad.estimate) + 5);
});

test('the estimate follows a learner who improves', () => {
  const { estimate } = afterFirstTries(400, index => index % 10 < 4 + Math.floor(index / 80));
  expect(estimate.low).toBeGreaterThan(65);
  expect(estimate.high).toBeGreaterThan(80);
});

test.each([true, false])(
  'every answer being %s takes it near that end of the scale, never past it',
  right => {
    const { low, score, high } = afterFirstTries(200, () => right).estimate;
    expect([0, low, score, high, 100]).toEqual([0, low, score, high, 100].sort((a, b) => a - b));
    expect(Math.abs(score - (right ? 100 : 0))).toBeLessThan(10);
  },
);
