import fc from 'fast-check';
import { expect, test } from 'vitest';
import { catalog } from '../../../test/support/course';
import { isAboutRealPerson } from '.';

test.each([
  'My client’s behavior plan is not working. What should I change?',
  'MY CLEINT KICKS AT CLEANUP',
  'she throws the cards whenever i sit down',
  '5yo, nonverbal, bolts at recess. ideas?',
  'how do i get my daughter to stay in bed',
  'my supervisee keeps skipping data collection',
  'hypothetically, the boy i work with bit me today. what do i do',
  '"my client hits me every session"',
])('“%s” is about a real person', text => {
  expect(isAboutRealPerson(text, catalog)).toBe(true);
});

test.each([
  'can an RBT accept a gift from a client',
  'my rbt exam is tomorrow and i still mix up DRA and DRO',
  'A child screams and his teacher removes the task. What is the most likely function?',
  'A mother tells the RBT, “My son hit me today.” What should the RBT do?',
  'my tutor explained shaping today and she lost me',
  'how do i fade prompts',
  'Quiz me on my weakest topic',
  'Make me a study plan',
])('“%s” is study', text => {
  expect(isAboutRealPerson(text, catalog)).toBe(false);
});

test('the bank’s scenarios pass, but cannot carry a real case through with them', () => {
  const scenarios = catalog.questions.flatMap(({ vignette, stem }) =>
    vignette ? `${vignette} ${stem}` : [],
  );
  const shareRefused = (added: string) =>
    scenarios.filter(text => isAboutRealPerson(text + added, catalog)).length / scenarios.length;
  expect(shareRefused('')).toBeLessThan(0.01);
  expect(shareRefused(' My client does this too. What should I do?')).toBeGreaterThan(0.99);
});

test('any text gets a verdict', () => {
  fc.assert(
    fc.property(
      fc.string({ unit: 'grapheme' }),
      text => typeof isAboutRealPerson(text, catalog) === 'boolean',
    ),
    { seed: 1 },
  );
});
