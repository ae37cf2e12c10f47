import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { space } from '../../../theme';
import { moveFocus } from './moveFocus';

// Inline on the web, so that it beats the focus ring, which is meant for controls.
const FRAME = { flexGrow: 1, gap: space.row, outlineWidth: 0 };

/** Takes the focus for each new item: a screen reader starts at its top, and arrow keys scroll it. */
export function ItemFrame({ itemId, children }: PropsWithChildren<{ itemId: string }>) {
  const frame = useRef<View>(null);
  const inFront = useIsFocused();
  useEffect(() => {
    if (inFront && frame.current) moveFocus(frame.current);
  }, [itemId, inFront]);
  return (
    <View ref={frame} tabIndex={-1} collapsable={false} style={FRAME}>
      {children}
    </View>
  );
}
