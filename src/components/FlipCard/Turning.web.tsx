import { View, type ViewProps } from 'react-native';

const TURNING = { dataSet: { turning: '' } };

/** The style sheet turns it, where Animated would render each frame on the main thread. */
export function Turning({ shown, ...rest }: ViewProps & { shown: boolean }) {
  return <View {...(shown && TURNING)} {...rest} />;
}
