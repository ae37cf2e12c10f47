import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { mapValues } from 'es-toolkit';
import { fonts, themedStyles, typeScale, type ColorName } from '../../theme';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typeScale;
  color?: ColorName;
  weight?: keyof typeof fonts;
  center?: boolean;
  heading?: 1 | 2 | 3;
  /** Takes the rest of a row, and wraps within it. */
  grow?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  center,
  heading,
  grow,
  style,
  ...rest
}: TextProps) {
  const inks = useInks();
  return (
    <NativeText
      role={heading && 'heading'}
      aria-level={heading}
      style={[
        variants[variant],
        inks[color],
        weight && weights[weight],
        center && styles.center,
        grow ? styles.grow : styles.shrink,
        style,
      ]}
      {...rest}
    />
  );
}

const useInks = themedStyles(colors => mapValues(colors, color => ({ color })));
const variants = StyleSheet.create(typeScale);
const weights = StyleSheet.create(mapValues(fonts, fontFamily => ({ fontFamily })));
const styles = StyleSheet.create({
  center: { textAlign: 'center' },
  grow: { flex: 1 },
  shrink: { flexShrink: 1, maxWidth: '100%' },
});
