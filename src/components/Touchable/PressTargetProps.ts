import type { ViewProps } from 'react-native';
import type { Tap } from '../../hooks/tapGuard';

export interface PressTargetProps extends ViewProps {
  /** A press by key may come with no event. */
  onPress: (event?: Tap) => void;
  disabled?: boolean;
  /** Ignores the second half of a double tap. Leave it off where fast taps are meant. */
  guarded?: boolean;
}
