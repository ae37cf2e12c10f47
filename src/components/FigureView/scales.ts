import { scaleLinear } from 'd3-scale';
import { LINE_HEIGHT, widest, wrap } from './labels';

export const TICK = 4;
export const PLOT_HEIGHT = 176;
/** The room that a row of numbers takes under an axis. */
export const TICK_ROW = TICK + LINE_HEIGHT + 2;
/** Zero sits above the x axis, so that points at zero can be seen. */
export const ZERO_LIFT = 9;

export interface Box {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

export interface Tick {
  at: number;
  label: string;
}

export type Point = readonly [x: number, y: number];

export const pathThrough = (points: readonly Point[]) =>
  points.map(([x, y], index) => `${index ? 'L' : 'M'}${x.toFixed(1)} ${y.toFixed(1)}`).join('');

/** An axis from zero that covers the values. Whole numbers get no fractional ticks. */
export function valueAxis(values: readonly number[], max?: number, tickCount = 5) {
  const scale = scaleLinear([0, Math.max(max ?? 0, ...values) || 1], [0, 1]);
  if (!max) scale.nice(tickCount);
  const whole = values.every(Number.isInteger);
  const marks = scale.ticks(tickCount).filter(mark => !whole || Number.isInteger(mark));
  return {
    labels: marks.map(String),
    between(from: number, to: number) {
      const place = scale.copy().range([from, to]);
      return { place, ticks: marks.map(mark => ({ at: place(mark), label: String(mark) })) };
    },
  };
}

/** The y axis's title in lines that fit along it, and where the plot can start. */
export function leftMargin(yLabel: string, tickLabels: readonly string[], length = PLOT_HEIGHT) {
  const yTitle = wrap(yLabel, length + LINE_HEIGHT);
  return { yTitle, left: Math.ceil(yTitle.length * LINE_HEIGHT + widest(tickLabels)) + 3 * TICK };
}

/** Names under equal columns: level if they fit, otherwise slanted as little as stays in view. */
export function columnLabels(
  names: readonly string[],
  { left, right }: Pick<Box, 'left' | 'right'>,
) {
  const step = (right - left) / names.length;
  const columns = names.map((name, index) => ({
    name,
    x: left + step * (index + 0.5),
    lines: wrap(name, step - TICK),
  }));
  if (columns.every(({ lines }) => widest(lines) <= step - 2)) {
    const rows = Math.max(...columns.map(({ lines }) => lines.length));
    return { columns, step, slant: 0, height: TICK_ROW + (rows - 1) * LINE_HEIGHT };
  }
  const angle = Math.max(
    Math.PI / 5,
    Math.asin(Math.min(1, LINE_HEIGHT / step)),
    ...columns.map(({ name, x }) => Math.acos(Math.min(1, (x - 2 * TICK) / widest([name])))),
  );
  return {
    columns,
    step,
    slant: (angle * 180) / Math.PI,
    height: TICK_ROW + widest(names) * Math.sin(angle),
  };
}
