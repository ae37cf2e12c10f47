import { Pressable, StyleSheet } from 'react-native';
import type { PressTargetProps } from './PressTargetProps';

export function PressTarget({ style, guarded: _, ...rest }: PressTargetProps) {
  return <Pressable style={({ pressed }) => [style, pressed && styles.pressed]} {...rest} />;
}

const styles = StyleSheet.create({ pressed: { opacity: 0.7 } });
