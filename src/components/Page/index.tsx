import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { palettes, space, themedStyles, useTheme } from '../../theme';
import { Gradient } from '../Gradient';
import { KeyboardAvoider } from '../Keyboard';
import { steadyFrame } from '../steadyFrame';
import { PageScroll, ScrollToTop, type ScrollOptions } from './PageScroll';
import { usePageColumn, type ColumnOptions } from './usePageColumn';

interface PageProps extends ColumnOptions, ScrollOptions {
  /** Stays above the body, and clears the status bar itself, as `Header` does. */
  header?: ReactNode;
  /** The contents of the bar that is fixed at the foot. */
  actions?: ReactNode;
  /** `fixed` does not scroll. `list` is bare, for a list that takes `usePageColumn`. */
  body?: 'scroll' | 'fixed' | 'list';
  /** The page returns to its top when this changes. */
  scrollKey?: string | number;
  children: ReactNode;
}

const WASH = [
  { offset: 0, color: palettes.light.band },
  { offset: 0.3, color: palettes.light.wash },
  { offset: 1, color: palettes.light.page },
];

export function Page({ scrollKey, children, ...frame }: PageProps) {
  return (
    <SteadyFrame {...frame}>
      {children}
      {scrollKey !== undefined && <ScrollToTop key={`top/${scrollKey}`} />}
    </SteadyFrame>
  );
}

const SteadyFrame = steadyFrame(['header', 'actions', 'children'], Frame);

function Frame({ header, actions, body = 'scroll', tabs, broad, children, ...scroll }: PageProps) {
  const styles = useStyles();
  const { scheme } = useTheme();
  const { top, left, right } = useSafeAreaInsets();
  const column = usePageColumn({ tabs, broad });
  const content = [column, styles.content, !!actions && styles.aboveBar];
  return (
    <View
      style={[
        styles.page,
        { paddingTop: header ? 0 : top, paddingLeft: left, paddingRight: right },
      ]}
    >
      {scheme === 'light' && <Gradient stops={WASH} />}
      {header}
      <KeyboardAvoider style={styles.fill}>
        {body === 'scroll' ? (
          <PageScroll style={content} {...scroll}>
            {children}
          </PageScroll>
        ) : (
          <View role="main" style={[styles.fill, body === 'fixed' && content]}>
            {children}
          </View>
        )}
        {!!actions && (
          <View style={styles.bar}>
            <View style={[column, styles.actions]}>{actions}</View>
          </View>
        )}
      </KeyboardAvoider>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  page: { flex: 1, backgroundColor: colors.page, overflow: 'hidden' },
  fill: { flex: 1 },
  content: { gap: space.md },
  aboveBar: { paddingBottom: space.md },
  bar: { backgroundColor: colors.card, borderTopWidth: 1, borderColor: colors.hairline },
  actions: { gap: space.sm, paddingTop: space.row },
}));
