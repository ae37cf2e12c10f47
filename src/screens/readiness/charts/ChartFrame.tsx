import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { size, space, useLayout } from '../../../theme';

/** The page's gutters, and the card's padding and border. */
const MARGINS = 2 * (2 * space.md + 1);

interface ChartFrameProps {
  /** What a screen reader hears in the chart's place. */
  summary: string;
  children: (width: number) => ReactNode;
}

export function ChartFrame({ summary, children }: ChartFrameProps) {
  const expected = Math.min(useLayout().width, size.reading) - MARGINS;
  const [measured, setMeasured] = useState(0);
  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      onLayout={event => setMeasured(event.nativeEvent.layout.width)}
      style={styles.frame}
    >
      {children(Math.floor(measured || expected))}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });
