import fc from 'fast-check';
import { expect, test } from 'vitest';
import { catalog } from '../../test/support/course';
import { attemptAt, wrongOptionOf } from '../../test/support/entries';
import { ledgerLearner } from '../../test/support/ledgers';
import { exportData } from '../account/exportData';
import { withRecords } from '../ledger/ledger';
import { startMock, submitMock } from '../mocks/sitting';
import { DAY, HOUR } from '../time/dates';
import { domainTallies } from './mastery';
import { readyScore } from './readyScore';
import { dailySnapshots, scoreTrend } from './trend';

const { questions } = catalog.forTrack('RBT');

test('each snapshot is the Ready Score of the answers up to its date, in whatever order they came', () => {
  const few = [...questions.slice(0, 3), ...questions.slice(-3)];
  const answer = fc.record({
    question: fc.constantFrom(...few),
    hoursAgo: fc.nat(200),
    right: fc.boolean(),
  });
  const property = fc.property(
    fc.array(answer, { minLength: 1, maxLength: 50, size: 'max' }),
    given => {
      const learner = ledgerLearner();
      for (const { question, hoursAgo, right } of given)
        learner.enter('attempts', attemptAt(learner.now - hoursAgo * HOUR, question, { right }));
      const snapshots = dailySnapshots(learner.day);
      expect(snapshots.at(-1).date).toBe(learner.day.today);
      for (const { date, ...snapshot } of snapshots) {
        const answers = new Map(
          [...learner.ledger.answers].map(([id, all]) => [
            id,
            all.filter(each => each.date <= date),
          ]),
        );
        expect(readyScore(domainTallies({ answers }, learner.day.catalog))).toMatchObject(snapshot);
      }
    },
  );
  fc.assert(property, { seed: 7, numRuns: 60 });
});

test('a day without study has a snapshot, a corrected key corrects it, and the export holds it', () => {
  const learner = ledgerLearner();
  expect(dailySnapshots(learner.day)).toEqual([]);
  const log = questions
    .slice(0, 5)
    .map((each, index) => learner.answer(each, { right: index > 0 }));
  learner.now += DAY;
  expect(
    exportData({ userId: 'learner', email: null }, log, catalog, learner.now).readySnapshots,
  ).toEqual([
    { track: 'RBT', date: '2027-03-01', score: expect.closeTo(80), basis: 5 },
    { track: 'RBT', date: '2027-03-02', score: expect.closeTo(80), basis: 5 },
  ]);
  const regrade = {
    type: 'regrade',
    id: 'regrade',
    at: learner.now,
    questionId: questions[0].id,
    correctId: wrongOptionOf(questions[0]).id,
  };
  learner.ledger = withRecords(learner.ledger, [regrade]);
  expect(dailySnapshots(learner.day).map(each => Math.round(each.score))).toEqual([100, 100]);
});

test('a full mock adds a point to the trend, and a quick one does not', () => {
  const learner = ledgerLearner();
  function sit(kind) {
    const { id, questionIds } = learner.journal(journal =>
      startMock(journal, kind, () => undefined),
    );
    const answers = Object.fromEntries(
      questionIds.map(each => [each, catalog.question(each).correctId]),
    );
    learner.journal(journal => submitMock(journal, id, { answers, answeredAt: {} }));
    learner.now += HOUR;
    return id;
  }
  const mockId = sit('full');
  sit('quick');
  expect(scoreTrend(learner.day)).toEqual([
    { date: '2027-03-01', mockId, score: expect.closeTo(100), basis: 85 },
    { date: '2027-03-01', score: expect.closeTo(100), basis: 110 },
  ]);
});
