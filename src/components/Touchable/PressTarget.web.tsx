import type { DOMAttributes } from 'react';
import { View } from 'react-native';
import { endsPlainTap, holdsHighlight } from './browserTaps';
import type { PressTargetProps } from './PressTargetProps';

const PRESSABLE = { pressable: '' };

/** The style sheet dims it. A Pressable would redraw for each hover, focus, touch and release. */
export function PressTarget({ onPress, disabled, guarded, ...rest }: PressTargetProps) {
  const handlers: DOMAttributes<Element> = {
    // As on a phone, without the mouse events that precede a click. The guard would drop a stray one.
    onTouchEnd({ nativeEvent, timeStamp }) {
      const [finger] = nativeEvent.changedTouches;
      if (!guarded || !finger || !endsPlainTap(nativeEvent)) return;
      nativeEvent.preventDefault();
      onPress({ nativeEvent: finger, timeStamp });
    },
    onMouseDown({ button, currentTarget }) {
      if (button === 0 && holdsHighlight(currentTarget)) getSelection()?.empty();
    },
    onClick(event) {
      event.stopPropagation();
      // A drag that highlights the control's words also ends in a single click.
      if (event.detail !== 1 || !holdsHighlight(event.currentTarget)) onPress(event);
    },
    // A browser gives these keys to buttons alone; radios and tabs need them too.
    onKeyDown(event) {
      if (rest.role === 'button' || ![' ', 'Enter'].includes(event.key)) return;
      event.preventDefault();
      event.stopPropagation();
      if (!event.repeat) onPress();
    },
  };
  // React Native's types know nothing of the browser's events.
  const live: object = disabled ? {} : { ...handlers, dataSet: PRESSABLE };
  return <View aria-disabled={disabled} tabIndex={disabled ? -1 : 0} {...live} {...rest} />;
}
