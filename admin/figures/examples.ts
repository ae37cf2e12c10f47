import type { Figure, FigureOf } from '../../core/content/figure';

/** What a new figure of each type starts as. */
export const FIGURE_EXAMPLES: { [Type in Figure['type']]: FigureOf<Type> } = {
  line: {
    type: 'line',
    alt: 'Call-outs are 8, 9 and 8 in baseline, then 6, 4, 3 and 2 with tokens.',
    xLabel: 'Sessions',
    yLabel: 'Call-outs',
    panels: [
      {
        phases: [
          { label: 'Baseline', values: [8, 9, 8] },
          { label: 'Tokens', values: [6, 4, 3, 2] },
        ],
      },
    ],
  },
  bar: {
    type: 'bar',
    alt: 'The ball was chosen on 80% of trials, the book on 45% and the puzzle on 25%.',
    xLabel: 'Item',
    yLabel: 'Percent of trials chosen',
    yMax: 100,
    bars: [
      { label: 'Ball', value: 80 },
      { label: 'Book', value: 45 },
      { label: 'Puzzle', value: 25 },
    ],
  },
  cumulative: {
    type: 'cumulative',
    alt: 'The record climbs to a reinforcer at minute 2, pauses for a minute, then climbs to another.',
    xLabel: 'Minutes',
    yLabel: 'Cumulative responses',
    points: [
      [0, 0],
      [2, 20],
      [3, 20],
      [5, 40],
    ],
    reinforcers: [2, 5],
  },
  scatter: {
    type: 'scatter',
    alt: 'Screams cluster at 10:00 on all three days, with a few at 11:00 on Tuesday.',
    xLabel: 'Day',
    yLabel: 'Time of day',
    columns: ['Mon', 'Tue', 'Wed'],
    rows: ['9:00', '10:00', '11:00'],
    cells: [
      [0, 0, 0],
      [2, 2, 1],
      [0, 1, 0],
    ],
    legend: ['None', '1–2', '3 or more'],
  },
  table: {
    type: 'table',
    alt: 'Three trials of matching. Trials 1 and 3 are correct.',
    title: 'Matching (+ is correct)',
    columns: ['Trial', 'Result'],
    rows: [
      ['1', '+'],
      ['2', '–'],
      ['3', '+'],
    ],
  },
};
