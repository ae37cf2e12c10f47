import { scaleLinear } from 'd3-scale';
import { clamp } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { G, Path } from 'react-native-svg';
import type { FigureOf } from '../../../core/content/figure';
import { useTheme } from '../../theme';
import { Axes, Canvas, Label } from './Canvas';
import { LINE_HEIGHT, textWidth, widest } from './labels';
import { Legend, SWATCH } from './Legend';
import {
  leftMargin,
  pathThrough,
  PLOT_HEIGHT,
  TICK,
  valueAxis,
  ZERO_LIFT,
  type Point,
} from './scales';

const LEADER = 12;
const PIP = 'l5 7';

export function CumulativeRecord({
  figure,
  width,
}: {
  figure: FigureOf<'cumulative'>;
  width: number;
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { points, reinforcers = [], marks = [] } = figure;
  const xAxis = valueAxis(points.map(([time]) => time));
  const yAxis = valueAxis(points.map(([, total]) => total));
  const { yTitle, left } = leftMargin(figure.yLabel, yAxis.labels);
  const top = marks.length ? LEADER + LINE_HEIGHT + 2 : 10;
  const plot = {
    left,
    right: width - widest(xAxis.labels) / 2 - 2,
    top,
    bottom: top + PLOT_HEIGHT,
  };
  const x = xAxis.between(left, plot.right);
  const y = yAxis.between(plot.bottom - ZERO_LIFT, top);

  const record = points.map(([time, total]): Point => [x.place(time), y.place(total)]);
  const penAt = scaleLinear(
    record.map(point => point[0]),
    record.map(point => point[1]),
  ).clamp(true);
  const pips = reinforcers.map(time => `M${x.place(time)} ${penAt(x.place(time))}${PIP}`);
  const pipLine = (d: string) => <Path d={d} stroke={colors.text} strokeWidth={1.5} />;
  const pipKey = {
    name: t('figure.reinforcer'),
    swatch: pipLine(`M0 5h${SWATCH.width}M10 5${PIP}`),
  };

  return (
    <>
      <Canvas width={width} plot={plot} xLabel={figure.xLabel} yTitle={yTitle}>
        <Axes box={plot} xTicks={x.ticks} yTicks={y.ticks} />
        <Path
          d={pathThrough(record)}
          stroke={colors.text}
          strokeWidth={2}
          strokeLinejoin="round"
          fill="none"
        />
        {pipLine(pips.join(''))}
        {marks.map((mark, index) => {
          const at = x.place(mark.x);
          const half = textWidth(mark.label) / 2;
          const center = clamp(at, left + half + TICK, width - half);
          // The record only rises, so it is highest under the label's right end.
          const foot = penAt(center + half) - LEADER;
          return (
            <G key={index}>
              <Path d={`M${at} ${penAt(at) - 3}V${foot}`} stroke={colors.edge} />
              <Label lines={[mark.label]} x={center} y={foot - LINE_HEIGHT} strong />
            </G>
          );
        })}
      </Canvas>
      <Legend entries={pips.length ? [pipKey] : []} />
    </>
  );
}
