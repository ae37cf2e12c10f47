import { useEffect } from 'react';
import { AccessibilityInfo, View, type ViewProps } from 'react-native';

/** Content that is read out as it appears. Browsers go by its role; phones are told `message`. */
export function Announced({ message, ...rest }: ViewProps & { message: string }) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  return <View role="alert" {...rest} />;
}
