import { expect, test } from 'vitest';
import { catalog as course } from '../../test/support/course';
import { attemptAt } from '../../test/support/entries';
import { ledgerLearner } from '../../test/support/ledgers';
import { confusablePair } from '../../test/support/mixUps';
import { MINUTE } from '../time/dates';
import { mixUpDrill, mixUps } from './mixUps';
import { termNamedBy, termOfOption } from './namedTerms';

const catalog = course.forTrack('RBT');
const [trap, mirror] = confusablePair(catalog);

function fallFor(learner, { question, chosenId }) {
  learner.enter('attempts', { ...attemptAt(learner.now, question), chosenId });
  learner.now += MINUTE;
}

test('an option links to the term that it names, by name or alias, and not to one that it mentions', () => {
  const entry = catalog.glossary.find(({ aliases }) => aliases.length > 0);
  for (const text of [entry.term, `The ${entry.term.toLowerCase()}`, entry.aliases[0]])
    expect(termNamedBy(text, catalog)).toBe(entry);
  expect(termNamedBy(`Ask the supervisor about ${entry.term}`, catalog)).toBeUndefined();
});

test('a pair shows from the second mix-up, counted in both directions', () => {
  const learner = ledgerLearner();
  fallFor(learner, trap);
  expect(mixUps(learner.day)).toEqual([]);
  fallFor(learner, trap);
  fallFor(learner, mirror);
  const [{ sides, count }, ...others] = mixUps(learner.day);
  expect([count, others]).toEqual([3, []]);
  expect(sides).toContainEqual({ term: trap.chosen, picked: 2 });
  expect(sides).toContainEqual({ term: trap.key, picked: 1 });
});

test('three right answers settle a pair, and another mix-up unsettles it', () => {
  const learner = ledgerLearner();
  const settled = () => mixUps(learner.day)[0].settled;
  fallFor(learner, trap);
  fallFor(learner, trap);
  learner.answer(trap.question);
  learner.answer(mirror.question);
  expect(settled()).toBe(false);
  learner.answer(trap.question);
  expect(settled()).toBe(true);
  fallFor(learner, mirror);
  expect(settled()).toBe(false);
});

test('a drill alternates the terms, starts with questions that offer both, and repeats nothing', () => {
  const drill = mixUpDrill(ledgerLearner().day, trap.key, mirror.key);
  const [first, second] = drill.map(({ id }) => catalog.question(id));
  const termsOf = question => question.options.map(({ id }) => termOfOption(question, id, catalog));
  expect(termOfOption(first, first.correctId, catalog)).toBe(trap.key);
  expect(termOfOption(second, second.correctId, catalog)).toBe(mirror.key);
  expect(termsOf(first)).toContain(mirror.key);
  expect(termsOf(second)).toContain(trap.key);
  expect(new Set(drill.map(({ id }) => id)).size).toBe(drill.length);
});
