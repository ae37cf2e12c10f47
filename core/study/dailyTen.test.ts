import { countBy } from 'es-toolkit';
import { expect, test } from 'vitest';
import { catalog } from '../../test/support/course';
import { ledgerLearner } from '../../test/support/ledgers';
import { startMock } from '../mocks/sitting';
import { GRADES } from '../review/sm2';
import { DAY, isoTime } from '../time/dates';
import { buildDailySet, dailyTenProgress, dailyTenRemaining } from './dailyTen';

const idsOf = refs => refs.map(ref => ref.id);
const taskOf = ({ id }) => (catalog.question(id) ?? catalog.flashcard(id)).taskId;

function fixSet(learner, itemRefs = buildDailySet(learner.day)) {
  learner.enter('dailySets', {
    date: learner.day.today,
    track: learner.day.track,
    itemRefs,
    createdAt: isoTime(learner.now),
  });
  return itemRefs;
}

function play(learner, refs, right = true) {
  for (const { type, id } of refs) {
    if (type === 'card') learner.rate(id, right ? GRADES.good : GRADES.again, 'daily');
    else learner.answer(catalog.question(id), { right, source: 'daily' });
  }
}

test.each(['RBT', 'BCBA'])(
  'on %s, every day’s set has ten different items with the reserved mix',
  track => {
    const learner = ledgerLearner({ track });
    for (let day = 0; day < 30; day++) {
      const set = fixSet(learner);
      const kinds = countBy(set, ({ id }) => catalog.question(id)?.kind ?? 'card');
      expect(new Set(idsOf(set)).size).toBe(10);
      expect([kinds.card >= 2, kinds.standard >= 2, kinds.scenario >= 1]).toEqual([
        true,
        true,
        true,
      ]);
      play(learner, set, day % 3 > 0);
      learner.now += DAY;
    }
  },
);

test('the set follows from learner, track and date', () => {
  const setOf = options => buildDailySet(ledgerLearner(options).day);
  expect(setOf({})).toEqual(setOf({}));
  expect(setOf({ userId: 'other' })).not.toEqual(setOf({}));
  expect(setOf({ start: '2027-03-02T12:00:00Z' })).not.toEqual(setOf({}));
});

test('overdue items come first, then this week’s misses, which leave once answered right', () => {
  const learner = ledgerLearner();
  const [overdue, missed, mended] = learner.day.catalog.questions;
  learner.answer(overdue, { right: false });
  learner.now += 2 * DAY;
  learner.answer(missed, { right: false });
  learner.answer(mended, { right: false });
  learner.answer(mended);

  const ids = idsOf(buildDailySet(learner.day));
  expect(ids.slice(0, 2)).toEqual([overdue.id, missed.id]);
  expect(ids).not.toContain(mended.id);
});

test('new items come from the domain that loses the most points, unmet topics first', () => {
  const learner = ledgerLearner();
  const met = ['rbt-c1', 'rbt-c2', 'rbt-c3'];
  for (const taskId of met)
    learner.answer(catalog.questions.find(question => question.taskId === taskId));
  const topics = buildDailySet(learner.day).map(taskOf);
  expect(topics.filter(taskId => met.includes(taskId) || !taskId.startsWith('rbt-c'))).toEqual([]);
});

test('with the quota used up, the unanswered question slots become cards', () => {
  const learner = ledgerLearner();
  play(learner, fixSet(learner).slice(0, 2));
  for (let left = 8; left > 0; left--) {
    const remaining = dailyTenRemaining(learner.day, 0);
    expect(remaining.map(ref => ref.type)).toEqual(Array(left).fill('card'));
    play(learner, remaining.slice(0, 1));
  }
  expect(dailyTenProgress(learner.day)).toBe(10);
});

test('with the quota used up, the set’s own cards are still played', () => {
  const learner = ledgerLearner();
  const { questions, flashcards } = learner.day.catalog;
  const cards = flashcards.slice(0, 3).map(({ id }) => ({ type: 'card', id }));
  fixSet(learner, [...questions.slice(0, 7).map(({ id }) => ({ type: 'question', id })), ...cards]);
  const played = [];
  while (dailyTenProgress(learner.day) < 10) {
    played.push(dailyTenRemaining(learner.day, 0)[0]);
    play(learner, played.slice(-1));
  }
  expect(played).toEqual(expect.arrayContaining(cards));
});

test('a spare stands in for a card since passed in Flashcards, but not for one since missed', () => {
  const learner = ledgerLearner();
  const set = fixSet(learner);
  const [passed, missed] = set.filter(ref => ref.type === 'card');
  learner.rate(passed.id, GRADES.good);
  learner.rate(missed.id, GRADES.again);
  const played = [];
  for (let slot = 0; slot < 10; slot++) {
    played.push(dailyTenRemaining(learner.day, 20)[0]);
    play(learner, played.slice(-1));
  }
  expect(learner.ledger.cards.get(passed.id).schedule.intervalDays).toBe(1);
  expect(played.slice(0, 9)).toEqual(set.filter(ref => ref !== passed));
  expect([dailyTenProgress(learner.day), dailyTenRemaining(learner.day, 20)]).toEqual([10, []]);
});

test('of two devices’ sets the first wins, all answers count, and the bonus is paid once', () => {
  const learner = ledgerLearner();
  const cards = learner.day.catalog.flashcards.map(({ id }) => ({ type: 'card', id }));
  const [first, second] = [
    fixSet(learner, cards.slice(0, 10)),
    fixSet(learner, cards.slice(10, 20)),
  ];
  play(learner, second.slice(0, 4));
  expect(dailyTenRemaining(learner.day, 20)).toEqual(first.slice(0, 6));
  play(learner, [...first, ...second.slice(4)]);
  expect(learner.ledger.standing.xp).toBe(20 + 50);
});

test('an answer that is not counted never undoes a finished Daily 10', () => {
  const learner = ledgerLearner();
  const set = fixSet(learner);
  for (const question of learner.day.catalog.questions.slice(0, 20)) learner.answer(question);
  play(learner, set);
  expect(dailyTenRemaining(learner.day, 0)).toEqual([]);
  expect(learner.ledger.standing.xp).toBe(200 + set.filter(ref => ref.type === 'card').length + 50);
});

test('a new set holds back the questions of a mock under way', () => {
  const learner = ledgerLearner();
  const { questionIds } = learner.journal(journal => startMock(journal, 'quick', () => undefined));
  learner.answer(catalog.question(questionIds[0]), { right: false });
  expect(idsOf(buildDailySet(learner.day))).not.toContain(questionIds[0]);
});

test('a card that a wrong clock dated tomorrow is not served today', () => {
  const learner = ledgerLearner();
  const card = fixSet(learner).find(ref => ref.type === 'card');
  learner.now += DAY;
  learner.rate(card.id, GRADES.again);
  learner.now -= DAY;
  expect(idsOf(dailyTenRemaining(learner.day, 20))).not.toContain(card.id);
});
