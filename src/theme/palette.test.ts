import { describe, expect, test } from 'vitest';
import { FILLS, palettes, TONES } from './palette';

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map(at => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map(part => (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...pair) {
  const [darker, lighter] = pair.map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const pairs = (fronts, backs) => fronts.flatMap(front => backs.map(back => [front, back]));
const GROUNDS = ['page', 'wash', 'band', 'card', 'muted'];
const TINTS = TONES.map(tone => `${tone}Tint`);
const CREAMS = ['cream', 'creamDeep'];

test('contrast is measured as WCAG defines it', () => {
  expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(contrast('#FFFFFF', '#767676')).toBeCloseTo(4.54);
});

describe.each(Object.entries(palettes))('the %s theme', (_name, colors) => {
  test.each([
    ...pairs(['text', 'secondary', ...TONES], GROUNDS),
    ...pairs(['text', 'secondary'], ['input', ...TINTS]),
    ...pairs(['onMain'], ['success', 'danger']),
    ...Object.values(FILLS).map(({ on, fill }) => [on, fill]),
    ['onGold', 'orange'],
  ])('%s reads on %s', (front, back) => {
    expect(contrast(colors[front], colors[back])).toBeGreaterThanOrEqual(4.5);
  });

  test.each([...pairs(['edge', 'accentEdge', 'focus'], GROUNDS), ...pairs(['focus'], CREAMS)])(
    'a line of %s shows on %s',
    (front, back) => {
      expect(contrast(colors[front], colors[back])).toBeGreaterThanOrEqual(3);
    },
  );
});

test.each(pairs(['text', 'secondary'], CREAMS))('%s reads on a card of %s', (front, back) => {
  expect(contrast(palettes.light[front], palettes.light[back])).toBeGreaterThanOrEqual(4.5);
});
