import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type ViewProps,
} from 'react-native';
import { noteTap } from '../../hooks/tapGuard';
import { radius, size } from '../../theme';
import { pressOnSpace } from './pressOnSpace';

export interface TouchableProps
  extends
    Omit<PressableProps, 'onPress' | 'style' | 'children'>,
    Pick<ViewProps, 'style' | 'children'> {
  onPress: () => void;
  /** Ignores the second half of a double tap. Leave it off where fast taps are meant. */
  guarded?: boolean;
}

export function Touchable({ onPress, guarded, role = 'button', style, ...rest }: TouchableProps) {
  const press = (event?: GestureResponderEvent) => {
    // Enter on a radio or tab arrives as the browser's own event, which is no tap.
    const echo = event?.nativeEvent && noteTap(event) === 'echo';
    if (!(echo && guarded)) onPress();
  };
  return (
    <Pressable
      role={role}
      onPress={press}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...(role !== 'button' && !rest.disabled && pressOnSpace(press))}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: size.target, minHeight: size.target, borderRadius: radius.control },
  pressed: { opacity: 0.7 },
});
