import { expect, test } from 'vitest';
import { CLEARED, pressKey, readout, type CalculatorKey } from './calculator';

test.each([
  ['1 8 / 2 4 * 1 0 0 =', '75'],
  ['. 1 + . 2 =', '0.3'],
  ['2 + 3 * 4 =', '20'],
  ['2 / 3 =', '0.6666666667'],
  ['1 / 3 = * 3 =', '1'],
  ['3 + - 5 =', '-2'],
  ['2 + 2 = 7 + 1 =', '8'],
  ['0 0 1 . . 5 0', '1.50'],
  ['9 + 1 2 erase erase erase', '0'],
  ['9 * 9 clear 4 =', '4'],
  ['1 2 3 4 5 6 7 8 9 0 1', '1234567890'],
  ['1 / 0 =', null],
  ['1 / 0 = 6 + 1 =', '7'],
])('%s shows %s', (keys, shown) => {
  expect(readout((keys.split(' ') as CalculatorKey[]).reduce(pressKey, CLEARED))).toBe(shown);
});
