import { Path, Rect } from 'react-native-svg';
import type { FigureOf } from '../../../core/content/figure';
import { useTheme } from '../../theme';
import { Canvas, ColumnLabels, RowLabels } from './Canvas';
import { Legend, SWATCH } from './Legend';
import { columnLabels, leftMargin } from './scales';

const TOP = 8;
const ROW_HEIGHT = 24;
const SHORTEST_GRID = 96;

interface CellProps {
  x: number;
  y: number;
  width: number;
  height: number;
  /** 0 is drawn empty, 1 filled, and a level between them slashed, as on a paper scatterplot. */
  level: number;
}

function Cell({ x, y, width, height, level }: CellProps) {
  const { colors } = useTheme();
  return (
    <>
      <Rect
        x={x + 1.5}
        y={y + 1.5}
        width={width - 3}
        height={height - 3}
        rx={2}
        stroke={colors.edge}
        fill={level === 1 ? colors.info : level ? colors.gold : 'none'}
      />
      {level > 0 && level < 1 && (
        <Path
          d={`M${x + 3} ${y + height - 3}L${x + width - 3} ${y + 3}`}
          stroke={colors.onGold}
          strokeWidth={1.5}
        />
      )}
    </>
  );
}

export function Scatterplot({ figure, width }: { figure: FigureOf<'scatter'>; width: number }) {
  const { rows, cells, legend } = figure;
  const gridHeight = Math.max(SHORTEST_GRID, rows.length * ROW_HEIGHT);
  const height = gridHeight / rows.length;
  const { yTitle, left } = leftMargin(figure.yLabel, rows, gridHeight);
  const plot = { left, right: width - 2, top: TOP, bottom: TOP + gridHeight };
  const names = columnLabels(figure.columns, plot);
  const levelOf = (entry: number) => entry / (legend.length - 1);
  return (
    <>
      <Canvas width={width} plot={plot} xLabel={figure.xLabel} yTitle={yTitle} under={names.height}>
        <RowLabels
          left={left}
          ticks={rows.map((label, row) => ({ label, at: TOP + (row + 0.5) * height }))}
        />
        <ColumnLabels {...names} top={plot.bottom} />
        {cells.map((entries, row) =>
          entries.map((entry, column) => (
            <Cell
              key={`${row}/${column}`}
              x={left + column * names.step}
              y={TOP + row * height}
              width={names.step}
              height={height}
              level={levelOf(entry)}
            />
          )),
        )}
      </Canvas>
      <Legend
        entries={legend.map((name, entry) => ({
          name,
          swatch: <Cell x={0} y={0} {...SWATCH} level={levelOf(entry)} />,
        }))}
      />
    </>
  );
}
