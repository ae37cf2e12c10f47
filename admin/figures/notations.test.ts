import { expect, test } from 'vitest';
import { figureSchema } from '../../core/content/figure';
import { course } from '../../test/support/course';
import { FIGURE_EXAMPLES } from './examples';
import { cells, dataPaths, oneALine, point } from './notations';

const figures = [
  ...course.questions.flatMap(question => question.figure ?? []),
  ...course.lessons.flatMap(lesson => Object.values(lesson.figures ?? {})),
];
const expectRoundTrip = (notation, value) =>
  expect(notation.parse(notation.format(value))).toEqual(value);

test.each(Object.entries(FIGURE_EXAMPLES))('the %s example is a valid figure', (_, example) => {
  expect(figureSchema.parse(example)).toEqual(example);
});

test('the data of every figure in the course reads back as it was written', () => {
  for (const { type, panels = [], points = [], rows } of figures) {
    for (const { values, series } of panels.flatMap(panel => panel.phases))
      expectRoundTrip(dataPaths, { values, series });
    expectRoundTrip(oneALine(point), points);
    if (type === 'table') expectRoundTrip(oneALine(cells), rows);
  }
});

test('a dash is a gap, and a mistyped number is never taken for one', () => {
  expect(dataPaths.parse('4, –\t2.5 ; 1o,').values).toEqual([4, null, 2.5, NaN]);
  expect(dataPaths.parse('A: 1\nA: 2').series).toEqual({ A: [1], '': [2] });
});
