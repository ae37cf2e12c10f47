import { scaleLog } from 'd3-scale';
import { useTranslation } from 'react-i18next';
import { Circle, G, Path, Text } from 'react-native-svg';
import {
  celerationOf,
  chartedCount,
  unbrokenRuns,
  type Counted,
  type FluencyDay,
} from '../../../../core/readiness/celeration';
import { Axes, Canvas } from '../../../components/FigureView/Canvas';
import { FONT_SIZE } from '../../../components/FigureView/labels';
import { Legend, SWATCH } from '../../../components/FigureView/Legend';
import { pathThrough, type Point } from '../../../components/FigureView/scales';
import { fonts, useTheme } from '../../../theme';
import { dayPlot, markerRadius, SWATCH_CENTER } from './dayPlot';

const HEIGHT = 260;
/** Leaves room under the line at 1 for the zeros. */
const AXIS_FOOT = 0.35;
const USUAL_TOP = 100;
const MARKS = [1, 2, 5, 10, 20, 50, 100, 200, 500, 1000];
const INKS = { correct: 'text', errors: 'danger' } as const;

export const COUNTED: readonly Counted[] = ['correct', 'errors'];

/** Count a minute on a log axis over calendar days: dots for corrects, crosses for errors. */
export function CelerationChart({ days, width }: { days: readonly FluencyDay[]; width: number }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const top = Math.max(USUAL_TOP, ...days.map(day => day.cards));
  const yMarks = MARKS.filter(mark => mark <= top);
  const dates = days.map(day => day.date);
  const yLabel = t('progress.fluency.axis');
  const { plot, yTitle, xOf, xTicks, dayWidth } = dayPlot({
    dates,
    width,
    height: HEIGHT,
    yLabel,
    yMarks,
  });
  const yOf = scaleLog([AXIS_FOOT, top], [plot.bottom, plot.top]).clamp(true);

  function series(counted: Counted) {
    const pointOf = (day: FluencyDay): Point => [xOf(day.date), yOf(chartedCount(day[counted]))];
    const fit = celerationOf(days, counted);
    return (
      <G key={counted}>
        {fit && <FitLine points={dates.map(date => [xOf(date), yOf(fit.countOn(date))])} />}
        <Path
          d={unbrokenRuns(days)
            .map(run => pathThrough(run.map(pointOf)))
            .join('')}
          stroke={colors[INKS[counted]]}
          strokeOpacity={0.5}
          fill="none"
        />
        {days.map(day => (
          <Marker
            key={day.date}
            counted={counted}
            at={pointOf(day)}
            radius={markerRadius(dayWidth)}
            zero={day[counted] === 0}
          />
        ))}
      </G>
    );
  }

  return (
    <>
      <Canvas width={width} plot={plot} xLabel={t('progress.days')} yTitle={yTitle}>
        <Path
          d={xTicks.map(({ at }) => `M${at} ${plot.top}V${plot.bottom}`).join('')}
          stroke={colors.muted}
        />
        <Axes
          box={plot}
          xTicks={xTicks}
          yTicks={yMarks.map(mark => ({ at: yOf(mark), label: String(mark) }))}
        />
        {COUNTED.map(series)}
      </Canvas>
      <Legend
        entries={[
          ...COUNTED.map(counted => ({
            name: t(`progress.fluency.${counted}`),
            swatch: <Marker counted={counted} at={SWATCH_CENTER} />,
          })),
          {
            name: t('progress.fluency.zero'),
            swatch: <Marker counted="correct" at={SWATCH_CENTER} zero />,
          },
          {
            name: t('progress.fluency.line'),
            swatch: (
              <FitLine
                points={[
                  [4, SWATCH.height - 4],
                  [SWATCH.width - 2, 4],
                ]}
              />
            ),
          },
        ]}
      />
    </>
  );
}

function FitLine({ points }: { points: Point[] }) {
  const { colors } = useTheme();
  return <Path d={pathThrough(points)} stroke={colors.accentEdge} strokeWidth={2} fill="none" />;
}

interface MarkerProps {
  counted: Counted;
  at: Point;
  radius?: number;
  zero?: boolean;
}

function Marker({ counted, at: [x, y], radius = 3.5, zero }: MarkerProps) {
  const { t } = useTranslation();
  const ink = useTheme().colors[INKS[counted]];
  if (zero) {
    return (
      <Text
        x={x}
        y={y + FONT_SIZE / 3}
        textAnchor="middle"
        fontSize={FONT_SIZE}
        fontFamily={fonts.bold}
        fill={ink}
      >
        {t('progress.fluency.zeroMark')}
      </Text>
    );
  }
  if (counted === 'correct') return <Circle cx={x} cy={y} r={radius + 0.5} fill={ink} />;
  const arm = radius + 1;
  const cross = `M${x - arm} ${y - arm}L${x + arm} ${y + arm}M${x - arm} ${y + arm}L${x + arm} ${y - arm}`;
  return <Path d={cross} stroke={ink} strokeWidth={1.5} strokeLinecap="round" />;
}
