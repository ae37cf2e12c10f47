import type { TNode } from '@native-html/render';
import { useState } from 'react';
import { View } from 'react-native';
import { radius, size, space, themedStyles, useLayout, useTextScale } from '../../theme';
import { Row } from '../Stack';
import { Contents } from './Contents';

/** Room for a word such as "discriminative". */
const LONG_WORD = 120;
const NARROWEST_COLUMN = LONG_WORD + 2 * space.sm;

interface Cells {
  head: readonly TNode[];
  rows: (readonly TNode[])[];
}

/** Where its columns would be too narrow to read, each row becomes a labeled block. */
export function Table({ tnode }: { tnode: TNode }) {
  const styles = useStyles();
  const window = useLayout();
  const textScale = useTextScale();
  const [measured, setMeasured] = useState(0);
  const width = measured || Math.min(window.width, size.reading) - 2 * space.md;
  const [head = [], ...rows] = tnode.children.flatMap(section =>
    section.children.map(row => row.children),
  );
  const Layout = width >= head.length * NARROWEST_COLUMN * textScale ? Grid : Blocks;
  return (
    <View onLayout={event => setMeasured(event.nativeEvent.layout.width)} style={styles.frame}>
      <Layout head={head} rows={rows} />
    </View>
  );
}

function Grid({ head, rows }: Cells) {
  const styles = useStyles();
  return (
    <View role="table">
      {[head, ...rows].map((cells, row) => (
        <View key={row} role="row" style={[styles.row, row ? styles.ruled : styles.head]}>
          {cells.map((cell, column) => (
            <View key={column} role={row ? 'cell' : 'columnheader'} style={styles.cell}>
              <Contents of={cell} variant="small" weight={row ? 'regular' : 'semiBold'} />
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

function Blocks({ head, rows }: Cells) {
  const styles = useStyles();
  const flexBasis = LONG_WORD * useTextScale();
  return (
    <View role="list">
      {rows.map((cells, row) => (
        <Row
          key={row}
          role="listitem"
          wrap
          gap="sm"
          align="flex-start"
          style={[styles.block, row > 0 && styles.ruled]}
        >
          {cells.map((cell, column) => (
            <View key={column} style={column ? [styles.detail, { flexBasis }] : styles.lead}>
              {head[column] && <Contents of={head[column]} variant="caption" color="secondary" />}
              <Contents of={cell} variant={column ? 'small' : 'strong'} />
            </View>
          ))}
        </Row>
      ))}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  frame: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radius.row,
    backgroundColor: colors.card,
  },
  row: { flexDirection: 'row', paddingHorizontal: space.xs },
  head: { backgroundColor: colors.muted },
  ruled: { borderTopWidth: 1, borderColor: colors.hairline },
  cell: { flex: 1, padding: space.sm },
  block: { padding: space.row },
  lead: { width: '100%' },
  detail: { flexGrow: 1, flexShrink: 1 },
}));
