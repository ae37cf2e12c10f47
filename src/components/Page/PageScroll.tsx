import { createContext, useCallback, useLayoutEffect, useRef, type PropsWithChildren } from 'react';
import { RefreshControl, ScrollView, StyleSheet, View, type ViewProps } from 'react-native';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { useTheme } from '../../theme';

export interface ScrollOptions {
  /** The page returns to its top when this changes. */
  scrollKey?: string | number;
  onRefresh?: () => void;
  refreshing?: boolean;
}

/** What stays in sight above a view that is scrolled to, so that the reader keeps their place. */
const LEAD_IN = 88;

/** Scrolls the page around a view to bring it into sight. */
export const ScrollToContext = createContext<((view: View) => void) | undefined>(undefined);

export function PageScroll({
  scrollKey,
  onRefresh,
  refreshing = false,
  style,
  children,
}: PropsWithChildren<ScrollOptions & Pick<ViewProps, 'style'>>) {
  const { colors } = useTheme();
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);

  useLayoutEffect(() => {
    if (scrollKey !== undefined) scroller.current?.scrollTo({ y: 0, animated: false });
  }, [scrollKey]);

  const scrollTo = useCallback((view: View) => {
    if (!content.current) return;
    view.measureLayout(content.current, (_left, top) =>
      scroller.current?.scrollTo({
        y: Math.max(0, top - LEAD_IN),
        animated: !useReducedMotion.getState(),
      }),
    );
  }, []);

  return (
    <ScrollView
      ref={scroller}
      role="main"
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.fill}
      refreshControl={
        onRefresh && (
          <RefreshControl refreshing={refreshing} onRefresh={onRefresh} tintColor={colors.text} />
        )
      }
    >
      <View ref={content} collapsable={false} style={[styles.fill, style]}>
        <ScrollToContext value={scrollTo}>{children}</ScrollToContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ fill: { flexGrow: 1 } });
