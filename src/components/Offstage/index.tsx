import { Platform, StyleSheet, View, type ViewProps } from 'react-native';

/** Holds what is drawn ahead of its turn, so that a tap has only to show it. */
export function Offstage({ hidden, style, ...rest }: ViewProps & { hidden: boolean }) {
  return <View aria-hidden={hidden} style={hidden ? styles.hidden : style} {...rest} />;
}

/** A browser would not lay out what has `display: none`. */
const LAID_OUT_UNSEEN = {
  position: 'absolute',
  width: '100%',
  height: 0,
  overflow: 'hidden',
  visibility: 'hidden',
} as const;

const styles = StyleSheet.create({
  hidden: Platform.OS === 'web' ? LAID_OUT_UNSEEN : { display: 'none' },
});
