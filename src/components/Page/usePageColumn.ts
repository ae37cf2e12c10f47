import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { size, space, useLayout } from '../../theme';

export interface ColumnOptions {
  /** Leaves room for the floating tab bar. */
  tabs?: boolean;
  /** A column for grids and dashboards, wider than suits reading. */
  broad?: boolean;
}

/** The centered column of a page. A list takes it as its `contentContainerStyle`. */
export function usePageColumn({ tabs, broad }: ColumnOptions = {}) {
  const { bottom } = useSafeAreaInsets();
  const { wide } = useLayout();
  const covered = tabs && !wide ? size.tabBar + Math.max(bottom, space.md) : bottom;
  return {
    width: '100%',
    maxWidth: broad ? size.broad : size.reading,
    alignSelf: 'center',
    paddingHorizontal: space.md,
    paddingTop: wide ? space.lg : space.md,
    paddingBottom: covered + space.row,
  } satisfies ViewStyle;
}
