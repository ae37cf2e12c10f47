import { countBy, intersection } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import { catalog } from '../../test/support/course';
import { wrongOptionOf } from '../../test/support/entries';
import { ledgerLearner } from '../../test/support/ledgers';
import { setPlan } from '../account/setPlan';
import { DAY, HOUR, isoTime, MINUTE } from '../time/dates';
import { selectMockQuestions } from './selection';
import { startMock, submitMock } from './sitting';

const neverSeen = () => undefined;
const rbt = catalog.forTrack('RBT');

describe('selection', () => {
  test.each([
    ['RBT', 25, [4, 3, 6, 5, 3, 4]],
    ['RBT', 85, [15, 9, 22, 16, 11, 12]],
    ['BCBA', 25, [1, 3, 3, 2, 3, 3, 4, 3, 3]],
    ['BCBA', 185, [9, 25, 22, 14, 23, 24, 27, 21, 20]],
  ])('%s with %i questions is split %j', (track, total, expected) => {
    const course = catalog.forTrack(track);
    const counts = countBy(
      selectMockQuestions(course, total, neverSeen, 'seed'),
      id => course.domainOfTask(course.question(id).taskId).id,
    );
    expect(course.domains.map(domain => counts[domain.id])).toEqual(expected);
  });

  test.each([
    ['RBT', 85, 8],
    ['BCBA', 185, 6],
  ])('the %s bank fills %i-question mocks %i times with no repeat', (track, total, times) => {
    const seen = new Map();
    for (let sitting = 1; sitting <= times; sitting++) {
      for (const id of selectMockQuestions(
        catalog.forTrack(track),
        total,
        each => seen.get(each),
        `${sitting}`,
      ))
        seen.set(id, sitting * DAY);
    }
    expect(seen.size).toBe(total * times);
  });

  test('once all are seen, the longest unseen come first', () => {
    const recent = selectMockQuestions(rbt, 85, neverSeen, 'a');
    expect(
      intersection(
        recent,
        selectMockQuestions(rbt, 85, id => (recent.includes(id) ? 30 * DAY : DAY), 'a'),
      ),
    ).toEqual([]);
  });

  test('a full mock reaches every RBT task', () => {
    expect(
      new Set(selectMockQuestions(rbt, 85, neverSeen, 'b').map(id => rbt.question(id).taskId)).size,
    ).toBe(43);
  });
});

describe('sitting', () => {
  const start = (learner, kind) => learner.journal(journal => startMock(journal, kind, neverSeen));
  function submit(learner, mock, rightIds, { wrongIds = [], at = learner.now } = {}) {
    const choices = [
      ...rightIds.map(id => [id, catalog.question(id).correctId]),
      ...wrongIds.map(id => [id, wrongOptionOf(catalog.question(id)).id]),
    ];
    const answeredAt = Object.fromEntries(choices.map(([id]) => [id, isoTime(at)]));
    return learner.journal(journal =>
      submitMock(journal, mock.id, { answers: Object.fromEntries(choices), answeredAt }),
    );
  }

  test('unanswered questions are wrong but leave no trace, and the first submit is final', () => {
    const learner = ledgerLearner();
    const mock = start(learner, 'quick');
    const result = submit(learner, mock, mock.questionIds.slice(0, 10), {
      wrongIds: mock.questionIds.slice(10, 12),
    });
    expect(result).toMatchObject({ state: 'submitted', score: 40, answered: 12, tasks: undefined });
    expect(submit(learner, mock, mock.questionIds)).toEqual(result);
    expect(learner.ledger.answers.size).toBe(12);
    expect(learner.ledger.standing.xp).toBe(104);
    expect(learner.ledger.days.get(learner.day.today)).toMatchObject({
      questionsUsed: 0,
      itemsAnswered: 12,
    });
  });

  test('answers given in time count however late they arrive, and later ones never do', () => {
    const learner = ledgerLearner();
    const began = learner.now;
    const mock = start(learner, 'quick');
    const [first, second, third] = mock.questionIds;
    learner.now += HOUR;
    expect(submit(learner, mock, [], { wrongIds: [first], at: began + MINUTE })).toMatchObject({
      state: 'expired',
      correct: 0,
    });
    expect(submit(learner, mock, [first, second], { at: began + 2 * MINUTE })).toMatchObject({
      state: 'expired',
      correct: 2,
    });
    expect(submit(learner, mock, [third])).toMatchObject({ correct: 2 });
    expect(learner.ledger.answers.get(first)).toHaveLength(1);
    expect(learner.ledger.standing.xp).toBe(20);
  });

  test('a full mock is charged once at its start, and returns on the first of the month', () => {
    const learner = ledgerLearner();
    const mock = start(learner, 'full');
    expect(start(learner, 'full')).toEqual(mock);
    learner.now += DAY;
    expect(() => start(learner, 'full')).toThrow(expect.objectContaining({ status: 402 }));
    expect(start(learner, 'quick').questionIds).toHaveLength(25);
    learner.now = Date.parse('2027-04-01T00:00:00Z');
    expect(start(learner, 'full')).toMatchObject({ durationSec: 90 * 60 });
  });

  test('an earlier result gains its per-task rows with a paid plan, and no more XP', () => {
    const learner = ledgerLearner();
    const mock = start(learner, 'full');
    submit(learner, mock, mock.questionIds);
    learner.journal(journal => setPlan(journal, { period: 'yearly', until: learner.now + DAY }));
    expect(learner.ledger.mocks.get(mock.id).result.tasks).toHaveLength(43);
    expect(learner.ledger.standing.xp).toBe(850);
  });
});
