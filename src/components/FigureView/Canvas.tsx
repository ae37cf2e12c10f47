import type { PropsWithChildren } from 'react';
import Svg, { G, Path, Text } from 'react-native-svg';
import { fonts, useTheme } from '../../theme';
import { FONT_SIZE, LINE_HEIGHT, wrap } from './labels';
import { TICK, TICK_ROW, type Box, type columnLabels, type Tick } from './scales';

const BASELINE = 11;

interface LabelProps {
  lines: readonly string[];
  x: number;
  /** The top of the first line. */
  y: number;
  anchor?: 'middle' | 'end';
  strong?: boolean;
}

export function Label({ lines, x, y, anchor = 'middle', strong }: LabelProps) {
  const { colors } = useTheme();
  return lines.map((line, row) => (
    <Text
      key={row}
      x={x}
      y={y + BASELINE + row * LINE_HEIGHT}
      textAnchor={anchor}
      fontSize={FONT_SIZE}
      fontFamily={strong ? fonts.semiBold : fonts.medium}
      fill={strong ? colors.text : colors.secondary}
    >
      {line}
    </Text>
  ));
}

interface CanvasProps extends PropsWithChildren {
  width: number;
  plot: Box;
  xLabel: string;
  yTitle: readonly string[];
  /** The height of the labels under the x axis. */
  under?: number;
}

/** The drawing surface, with the titles of both axes. */
export function Canvas({ width, plot, xLabel, yTitle, under = TICK_ROW, children }: CanvasProps) {
  const xTitle = wrap(xLabel, plot.right - plot.left);
  const titleTop = plot.bottom + under + TICK;
  return (
    <Svg width={width} height={titleTop + xTitle.length * LINE_HEIGHT + 2}>
      <G transform={`translate(0 ${(plot.top + plot.bottom) / 2}) rotate(-90)`}>
        <Label lines={yTitle} x={0} y={0} strong />
      </G>
      <Label lines={xTitle} x={(plot.left + plot.right) / 2} y={titleTop} strong />
      {children}
    </Svg>
  );
}

export function RowLabels({ ticks, left }: { ticks: readonly Tick[]; left: number }) {
  return ticks.map(({ at, label }) => (
    <Label key={at} lines={[label]} x={left - TICK - 3} y={at - LINE_HEIGHT / 2} anchor="end" />
  ));
}

export function ColumnLabels({
  columns,
  slant,
  top,
}: ReturnType<typeof columnLabels> & { top: number }) {
  return columns.map(({ name, x, lines }) =>
    slant ? (
      <G key={x} transform={`translate(${x} ${top + 2 * TICK}) rotate(${-slant})`}>
        <Label lines={[name]} x={0} y={-LINE_HEIGHT / 2} anchor="end" />
      </G>
    ) : (
      <Label key={x} lines={lines} x={x} y={top + TICK + 2} />
    ),
  );
}

export function Axes({
  box,
  xTicks = [],
  yTicks,
}: {
  box: Box;
  xTicks?: readonly Tick[];
  yTicks: readonly Tick[];
}) {
  const { colors } = useTheme();
  const { left, right, top, bottom } = box;
  const strokes = [
    `M${left} ${top}V${bottom}H${right}`,
    ...yTicks.map(({ at }) => `M${left} ${at}h${-TICK}`),
    ...xTicks.map(({ at }) => `M${at} ${bottom}v${TICK}`),
  ];
  return (
    <>
      <Path d={yTicks.map(({ at }) => `M${left} ${at}H${right}`).join('')} stroke={colors.muted} />
      <Path d={strokes.join('')} stroke={colors.text} fill="none" />
      <RowLabels ticks={yTicks} left={left} />
      {xTicks
        .filter(tick => tick.label)
        .map(({ at, label }) => (
          <Label key={at} lines={[label]} x={at} y={bottom + TICK + 2} />
        ))}
    </>
  );
}
