import type { FigureOf } from '../../core/content/figure';
import type { Notation } from '../components/ParsedField';

export type Phase = FigureOf<'line'>['panels'][number]['phases'][number];

const GAP = '-';
const tokensOf = (text: string) => text.split(/[\s,;]+/).filter(Boolean);
const linesOf = (text: string) => text.split('\n').filter(line => line.trim());

export const plainText: Notation<string> = { format: text => text, parse: text => text };

/** What is not a number becomes NaN, which the figure's schema refuses. */
export const number: Notation<number> = {
  format: value => (Number.isNaN(value) ? '' : String(value)),
  parse: text => (text.trim() ? Number(text) : NaN),
};

export const optional = <Value>(notation: Notation<Value>): Notation<Value | undefined> => ({
  format: value => (value === undefined ? '' : notation.format(value)),
  parse: text => (text.trim() ? notation.parse(text) : undefined),
});

export const oneALine = <Value>(notation: Notation<Value>): Notation<Value[]> => ({
  format: values => values.map(notation.format).join('\n'),
  parse: text => linesOf(text).map(notation.parse),
});

export const numbers: Notation<number[]> = {
  format: values => values.join(', '),
  parse: text => tokensOf(text).map(Number),
};

/** Tabs separate too, so that cells can be pasted from a spreadsheet. */
export const cells: Notation<string[]> = {
  format: texts => texts.join(' | '),
  parse: text => text.split(/[|\t]/).map(cell => cell.trim()),
};

export const point: Notation<[number, number]> = {
  format: numbers.format,
  parse(text) {
    const [x = NaN, y = NaN, ...extra] = numbers.parse(text);
    return [x, extra.length > 0 ? NaN : y];
  },
};

const measurements: Notation<(number | null)[]> = {
  format: values => values.map(value => value ?? GAP).join(', '),
  parse: text => tokensOf(text).map(token => (/^\p{Pd}$/u.test(token) ? null : Number(token))),
};

/** One path as "4, 5, -, 7", or several as lines of "Name: 4, 5". */
export const dataPaths: Notation<Pick<Phase, 'values' | 'series'>> = {
  format: ({ values = [], series }) =>
    series
      ? Object.entries(series)
          .map(([name, path]) => `${name}: ${measurements.format(path)}`)
          .join('\n')
      : measurements.format(values),
  parse(text) {
    if (!text.includes(':')) return { values: measurements.parse(text), series: undefined };
    const series = new Map<string, (number | null)[]>();
    for (const line of linesOf(text)) {
      const [, name = '', path = line] = /^\s*(.*?)\s*:([^:]*)$/.exec(line) ?? [];
      // A repeated name is filed as a missing one, so that it is refused and no path is dropped.
      series.set(series.has(name) ? '' : name, measurements.parse(path));
    }
    return { values: undefined, series: Object.fromEntries(series) };
  },
};
