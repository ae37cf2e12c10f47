import { StyleSheet, type GestureResponderEvent } from 'react-native';
import { noteTap } from '../../hooks/tapGuard';
import { radius, size } from '../../theme';
import { PressTarget } from './PressTarget';
import type { PressTargetProps } from './PressTargetProps';

export interface TouchableProps extends PressTargetProps {
  onPress: () => void;
  /** Ignores the second half of a double tap. Leave it off where fast taps are meant. */
  guarded?: boolean;
}

export function Touchable({ onPress, guarded, role = 'button', style, ...rest }: TouchableProps) {
  const press = (event?: GestureResponderEvent) => {
    const echo = event?.nativeEvent && noteTap(event) === 'echo';
    if (!(echo && guarded)) onPress();
  };
  return <PressTarget role={role} onPress={press} style={[styles.target, style]} {...rest} />;
}

const styles = StyleSheet.create({
  target: { minWidth: size.target, minHeight: size.target, borderRadius: radius.control },
});
