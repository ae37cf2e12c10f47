import { sum } from 'es-toolkit';
import { ScrollView, View } from 'react-native';
import type { FigureOf } from '../../../core/content/figure';
import { radius, space, themedStyles, typeScale, useTextScale } from '../../theme';
import { Text } from '../Text';
import { FONT_SIZE, widest, wrap } from './labels';

const CELL_PADDING = space.xs;
/** Columns of entries up to this long are centered, like tallies. */
const SHORT_ENTRY = 8;

/** Each column gets room for its longest word, and the rest goes where there is most text. */
function columnWidths(columns: string[][], width: number, fontSize: number) {
  const roomFor = (texts: string[]) =>
    Math.ceil((widest(texts) * fontSize) / FONT_SIZE) + 2 * CELL_PADDING + 3;
  const needs = columns.map(cells => ({
    least: roomFor(cells.flatMap(cell => wrap(cell, 0))),
    most: roomFor(cells),
  }));
  const spare = Math.max(0, width - sum(needs.map(({ least }) => least)));
  const wanted = sum(needs.map(({ least, most }) => most - least));
  return needs.map(({ least, most }) =>
    wanted > spare
      ? least + (spare * (most - least)) / wanted
      : most + (spare - wanted) / needs.length,
  );
}

export function DataSheet({ figure, width }: { figure: FigureOf<'table'>; width: number }) {
  const styles = useStyles();
  const textScale = useTextScale();
  const lines = [figure.columns, ...figure.rows];
  const columns = figure.columns.map((_name, column) => lines.map(line => line[column] ?? ''));
  const centered = columns.map(([, ...cells]) => cells.every(cell => cell.length <= SHORT_ENTRY));

  const widthsIn = (size: 'small' | 'caption') =>
    columnWidths(columns, width, typeScale[size].fontSize * textScale);
  const overflows = (widths: number[]) => Math.round(sum(widths)) > width;
  const variant = overflows(widthsIn('small')) ? 'caption' : 'small';
  const widths = widthsIn(variant);

  return (
    <View style={{ width }}>
      {!!figure.title && (
        <Text variant="label" weight="semiBold" center style={styles.title}>
          {figure.title}
        </Text>
      )}
      <ScrollView
        horizontal
        persistentScrollbar
        alwaysBounceHorizontal={false}
        tabIndex={overflows(widths) ? 0 : undefined}
      >
        <View role="table" aria-label={figure.alt}>
          {lines.map((cells, row) => (
            <View key={row} role="row" style={[styles.row, row ? styles.entry : styles.head]}>
              {cells.map((cell, column) => (
                <View
                  key={column}
                  role={row || !cell ? 'cell' : 'columnheader'}
                  style={[styles.cell, { width: widths[column] }]}
                >
                  <Text
                    variant={variant}
                    weight={row ? 'regular' : 'semiBold'}
                    center={centered[column]}
                  >
                    {cell}
                  </Text>
                </View>
              ))}
            </View>
          ))}
        </View>
      </ScrollView>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  title: { marginBottom: space.sm },
  row: { flexDirection: 'row' },
  head: { backgroundColor: colors.muted, borderRadius: radius.badge },
  entry: { borderBottomWidth: 1, borderColor: colors.hairline },
  cell: { justifyContent: 'center', paddingHorizontal: CELL_PADDING, paddingVertical: 6 },
}));
