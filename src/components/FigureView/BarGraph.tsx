import { Rect } from 'react-native-svg';
import type { FigureOf } from '../../../core/content/figure';
import { useTheme } from '../../theme';
import { Axes, Canvas, ColumnLabels } from './Canvas';
import { columnLabels, leftMargin, PLOT_HEIGHT, valueAxis } from './scales';

const TOP = 10;
const WIDEST_BAR = 48;

export function BarGraph({ figure, width }: { figure: FigureOf<'bar'>; width: number }) {
  const { colors } = useTheme();
  const yAxis = valueAxis(
    figure.bars.map(bar => bar.value),
    figure.yMax,
  );
  const { yTitle, left } = leftMargin(figure.yLabel, yAxis.labels);
  const plot = { left, right: width - 2, top: TOP, bottom: TOP + PLOT_HEIGHT };
  const { place, ticks } = yAxis.between(plot.bottom, plot.top);
  const names = columnLabels(
    figure.bars.map(bar => bar.label),
    plot,
  );
  const barWidth = Math.min(WIDEST_BAR, names.step * 0.64);
  // A zero keeps a sliver, or it would look like missing data.
  const topOf = (value: number) => Math.min(place(value), plot.bottom - 2);
  return (
    <Canvas width={width} plot={plot} xLabel={figure.xLabel} yTitle={yTitle} under={names.height}>
      <Axes box={plot} yTicks={ticks} />
      <ColumnLabels {...names} top={plot.bottom} />
      {figure.bars.map(({ value }, index) => (
        <Rect
          key={index}
          x={left + names.step * (index + 0.5) - barWidth / 2}
          y={topOf(value)}
          width={barWidth}
          height={plot.bottom - topOf(value)}
          fill={colors.gold}
          stroke={colors.text}
        />
      ))}
    </Canvas>
  );
}
