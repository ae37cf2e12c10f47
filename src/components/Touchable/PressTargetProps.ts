import type { GestureResponderEvent, ViewProps } from 'react-native';

export interface PressTargetProps extends ViewProps {
  /** A press by key may come with no event. */
  onPress: (event?: GestureResponderEvent) => void;
  disabled?: boolean;
}
