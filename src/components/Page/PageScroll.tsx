import {
  createContext,
  useCallback,
  useContext,
  useLayoutEffect,
  useRef,
  type PropsWithChildren,
} from 'react';
import { RefreshControl, ScrollView, StyleSheet, View, type ViewProps } from 'react-native';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { useTheme } from '../../theme';

export interface ScrollOptions {
  onRefresh?: () => void;
  refreshing?: boolean;
}

/** What stays in sight above a view that is scrolled to, so that the reader keeps their place. */
const LEAD_IN = 88;

/** Brings a view of the page into sight or, with none, the page's top. */
export const ScrollToContext = createContext<((view?: View) => void) | undefined>(undefined);

export function ScrollToTop() {
  const scrollTo = useContext(ScrollToContext);
  useLayoutEffect(() => void scrollTo?.(), [scrollTo]);
  return null;
}

export function PageScroll({
  onRefresh,
  refreshing = false,
  style,
  children,
}: PropsWithChildren<ScrollOptions & Pick<ViewProps, 'style'>>) {
  const { colors } = useTheme();
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);

  const scrollTo = useCallback((view?: View) => {
    if (!view) return scroller.current?.scrollTo({ y: 0, animated: false });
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
