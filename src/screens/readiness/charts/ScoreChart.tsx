import { scaleLinear } from 'd3-scale';
import { useTranslation } from 'react-i18next';
import { Circle, Path } from 'react-native-svg';
import type { LocalDate } from '../../../../core/time/dates';
import { Axes, Canvas } from '../../../components/FigureView/Canvas';
import { DataPath } from '../../../components/FigureView/DataPath';
import { Legend } from '../../../components/FigureView/Legend';
import { pathThrough, type Point } from '../../../components/FigureView/scales';
import { useTheme } from '../../../theme';
import { dayPlot, markerRadius, SWATCH_CENTER } from './dayPlot';

const HEIGHT = 200;
const MARKS = [0, 20, 40, 60, 80, 100];

export interface ScorePoint {
  date: LocalDate;
  score: number;
  /** Drawn large and gold. */
  fullMock: boolean;
}

interface ScoreChartProps {
  points: readonly ScorePoint[];
  width: number;
  yLabel: string;
  names: { plain: string; fullMock: string };
}

/** Scores from 0 to 100 over calendar days. */
export function ScoreChart({ points, width, yLabel, names }: ScoreChartProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dates = points.map(point => point.date);
  const { plot, yTitle, xOf, xTicks, dayWidth } = dayPlot({
    dates,
    width,
    height: HEIGHT,
    yLabel,
    yMarks: MARKS,
  });
  const yOf = scaleLinear([0, 100], [plot.bottom, plot.top]);
  const path = points.map(({ date, score }, index): Point => {
    // Points of one date share out its width, so that none hides another.
    const first = dates.indexOf(date);
    const share = (index - first) / (dates.lastIndexOf(date) - first + 1);
    return [xOf(date) + share * dayWidth, yOf(score)];
  });
  return (
    <>
      <Canvas width={width} plot={plot} xLabel={t('progress.days')} yTitle={yTitle}>
        <Axes
          box={plot}
          xTicks={xTicks}
          yTicks={MARKS.map(mark => ({ at: yOf(mark), label: String(mark) }))}
        />
        <Path
          d={`${pathThrough(path)}V${plot.bottom}H${path[0]?.[0]}z`}
          fill={colors.gold}
          opacity={0.2}
        />
        <DataPath series={0} runs={[path]} radius={markerRadius(width / points.length / 2)} />
        {path.map((at, index) => points[index]?.fullMock && <GoldMarker key={index} at={at} />)}
      </Canvas>
      <Legend
        entries={[
          { name: names.plain, swatch: <DataPath series={0} runs={[[SWATCH_CENTER]]} /> },
          { name: names.fullMock, swatch: <GoldMarker at={SWATCH_CENTER} /> },
        ]}
      />
    </>
  );
}

function GoldMarker({ at: [x, y] }: { at: Point }) {
  const { colors } = useTheme();
  return <Circle cx={x} cy={y} r={6} fill={colors.gold} stroke={colors.text} strokeWidth={1.5} />;
}
