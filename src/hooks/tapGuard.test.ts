import { expect, test } from 'vitest';
import { DOUBLE_TAP_MS, noteStroke } from './tapGuard';

const here = { pageX: 100, pageY: 600 };

test('F12: a second tap 80 ms later, a little to the side, is an echo', () => {
  expect(noteStroke(here, 1000)).toBe('fresh');
  expect(noteStroke({ pageX: 108, pageY: 595 }, 1080)).toBe('echo');
  expect(noteStroke(here, 1000 + DOUBLE_TAP_MS)).toBe('fresh');
});

test('F12: a quick tap elsewhere, or on another key, is meant', () => {
  const strokes = [here, { pageX: 200, pageY: 600 }, 'a', 'Enter'];
  expect(strokes.map((spot, index) => noteStroke(spot, 5000 + 10 * index))).not.toContain('echo');
});
