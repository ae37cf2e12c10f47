import { mapValues } from 'es-toolkit';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '../../theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof space;
  align?: keyof typeof aligned;
  justify?: keyof typeof justified;
  grow?: boolean;
}

export function Stack({ gap = 'row', align, justify, grow, style, ...rest }: StackProps) {
  const layout = [gaps[gap], align && aligned[align], justify && justified[justify]];
  return <View style={[layout, grow && styles.grow, style]} {...rest} />;
}

export function Row({ wrap, style, ...rest }: StackProps & { wrap?: boolean }) {
  return <Stack align="center" style={[styles.row, wrap && styles.wrap, style]} {...rest} />;
}

// In sheets, since a browser would compile an inline style again at each render.
const gaps = StyleSheet.create(mapValues(space, gap => ({ gap })));
const aligned = StyleSheet.create({
  'flex-start': { alignItems: 'flex-start' },
  'flex-end': { alignItems: 'flex-end' },
  center: { alignItems: 'center' },
  baseline: { alignItems: 'baseline' },
  stretch: { alignItems: 'stretch' },
});
const justified = StyleSheet.create({
  'flex-start': { justifyContent: 'flex-start' },
  'flex-end': { justifyContent: 'flex-end' },
  center: { justifyContent: 'center' },
  'space-between': { justifyContent: 'space-between' },
});
const styles = StyleSheet.create({
  grow: { flex: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
