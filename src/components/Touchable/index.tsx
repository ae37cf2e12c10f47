import { StyleSheet } from 'react-native';
import { noteTap, type Tap } from '../../hooks/tapGuard';
import { radius, size } from '../../theme';
import { PressTarget } from './PressTarget';
import type { PressTargetProps } from './PressTargetProps';

export interface TouchableProps extends PressTargetProps {
  onPress: () => void;
}

export function Touchable({ onPress, role = 'button', style, ...rest }: TouchableProps) {
  const press = (event?: Tap) => {
    const echo = event?.nativeEvent && noteTap(event) === 'echo';
    if (!(echo && rest.guarded)) onPress();
  };
  return <PressTarget role={role} onPress={press} style={[styles.target, style]} {...rest} />;
}

const styles = StyleSheet.create({
  target: { minWidth: size.target, minHeight: size.target, borderRadius: radius.control },
});
