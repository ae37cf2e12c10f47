import { expect, test } from 'vitest';
import { isHeldOut, readCases } from '../../bench/coach/cases';
import { termKey } from '../../core/content/terms';
import { messagesOf } from '../../server/coach/messages';
import { readAsks } from '../../server/coach/retrieval/asks';

test('the coach learns from no held-out message', () => {
  const texts = ['real', 'study', 'unrelated'].flatMap(messagesOf);
  const learned = new Set([...texts, ...readAsks().map(({ text }) => text)].map(termKey));
  const leaked = readCases('cases').filter(
    ({ text }) => isHeldOut(text) && learned.has(termKey(text)),
  );
  // A count, so that a failure shows none of them.
  expect(leaked.length).toBe(0);
});
