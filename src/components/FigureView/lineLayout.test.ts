import fc from 'fast-check';
import { expect, test } from 'vitest';
import { LINE_HEIGHT } from './labels';
import { lineLayout } from './lineLayout';

const WIDTH = 270;
const layout = (...panels) =>
  lineLayout(
    {
      type: 'line',
      alt: '',
      xLabel: 'Sessions',
      yLabel: 'Responses',
      panels: panels.map(phases => ({ phases })),
    },
    WIDTH,
  );
const phase = (label, sessions) => ({ label, values: Array(sessions).fill(0) });

test('a phase line falls between sessions, no path crosses it, and zero is off the axis', () => {
  const [{ paths, changes, box }] = layout([phase('Baseline', 3), phase('DRA', 3)]).panels;
  const [before, after] = paths.map(path => path.runs[0]);
  expect(changes[0]).toBeCloseTo((before.at(-1)[0] + after[0][0]) / 2);
  expect(before[0][1]).toBeLessThan(box.bottom);
});

test('a missed session breaks a lone path, but not an alternating condition', () => {
  const values = [1, null, 2];
  const [{ paths }] = layout([
    { label: '', values },
    { label: '', series: { Play: values } },
  ]).panels;
  expect(paths.map(path => path.runs.length)).toEqual([2, 1]);
  expect(paths.map(path => path.series)).toEqual([0, 1]);
});

test('a multiple baseline dog-legs its phase line into the next tier', () => {
  const { phaseLines } = layout(
    [phase('Baseline', 3), phase('DRA', 6)],
    [phase('Baseline', 6), phase('DRA', 3)],
  );
  const [upper, lower] = phaseLines;
  expect(upper[0][0]).toBeLessThan(lower[0][0]);
  expect(upper.at(-1)).toEqual(lower[0]);
});

test('phase labels never touch each other or leave the figure', () => {
  const labels = fc.constantFrom('A', 'Baseline', 'Token economy', 'Follow-up', 'Generalization');
  const phases = fc.array(fc.tuple(labels, fc.integer({ min: 1, max: 8 })), {
    minLength: 1,
    maxLength: 8,
  });
  const foot = label => label.y + label.lines.length * LINE_HEIGHT;
  const touch = (a, b) =>
    Math.abs(a.x - b.x) < (a.width + b.width) / 2 && a.y < foot(b) && b.y < foot(a);
  fc.assert(
    fc.property(phases, drawn => {
      const placed = layout(drawn.map(pair => phase(...pair))).panels[0].labels;
      for (const label of placed) {
        expect(Math.min(label.y, label.x - label.width / 2)).toBeGreaterThanOrEqual(0);
        expect(Math.floor(label.x + label.width / 2)).toBeLessThanOrEqual(WIDTH);
        expect(placed.filter(other => touch(label, other))).toEqual([label]);
      }
    }),
    { seed: 1 },
  );
});
