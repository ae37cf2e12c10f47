import { clamp } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { G, Path, Rect } from 'react-native-svg';
import type { FigureOf } from '../../../core/content/figure';
import { useTheme } from '../../theme';
import { Axes, Canvas, Label } from './Canvas';
import { DataPath } from './DataPath';
import { LINE_HEIGHT } from './labels';
import { Legend, SWATCH } from './Legend';
import { lineLayout } from './lineLayout';
import { pathThrough } from './scales';

const MARKER_SWATCH = 12;

export function LineGraph({ figure, width }: { figure: FigureOf<'line'>; width: number }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { plot, yTitle, panels, phaseLines, names, sessionWidth } = lineLayout(figure, width);
  // Wider than a data path, so that it shows when the data lie on it.
  const criterionLine = (d: string) => <Path d={d} stroke={colors.accentEdge} strokeWidth={4} />;

  const legend = names
    .map((name, series) => ({
      name,
      width: MARKER_SWATCH,
      swatch: <DataPath series={series} runs={[[[MARKER_SWATCH / 2, SWATCH.height / 2]]]} />,
    }))
    .filter(({ name }) => name);
  if (panels.some(panel => panel.criteria.length)) {
    legend.push({
      // “Criterion” would name the design that a question may ask for.
      name: t('figure.goal'),
      width: SWATCH.width,
      swatch: criterionLine(`M0 ${SWATCH.height / 2}h${SWATCH.width}`),
    });
  }

  return (
    <>
      <Canvas width={width} plot={plot} xLabel={figure.xLabel} yTitle={yTitle}>
        {panels.map(({ box, xTicks, yTicks }) => (
          <Axes key={box.top} box={box} xTicks={xTicks} yTicks={yTicks} />
        ))}
        <Path
          d={phaseLines.map(pathThrough).join('')}
          stroke={colors.text}
          strokeDasharray={[4, 3]}
          fill="none"
        />
        {panels.map(({ box, title, labels, criteria, paths }) => (
          <G key={box.top}>
            {labels.map(({ lines, x, y }, index) => (
              <Label key={index} lines={lines} x={x} y={y} strong />
            ))}
            {title && (
              <>
                <Rect
                  x={title.x - title.width / 2}
                  y={title.y - 2}
                  width={title.width}
                  height={LINE_HEIGHT + 3}
                  rx={4}
                  fill={colors.muted}
                />
                <Label lines={[title.text]} x={title.x} y={title.y} strong />
              </>
            )}
            {criterionLine(criteria.map(pathThrough).join(''))}
            {paths.map((path, index) => (
              <DataPath key={index} {...path} radius={clamp(sessionWidth / 4, 2.25, 3.25)} />
            ))}
          </G>
        ))}
      </Canvas>
      <Legend entries={legend} />
    </>
  );
}
