import type { KeyboardEvent } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import type { PressTargetProps } from './PressTargetProps';

const PRESSABLE = { pressable: '' };

/** The style sheet dims it. A Pressable would redraw for each hover, focus, touch and release. */
export function PressTarget({ onPress, disabled, ...rest }: PressTargetProps) {
  const live = {
    dataSet: PRESSABLE,
    onClick(event: GestureResponderEvent) {
      event.stopPropagation();
      onPress(event);
    },
    // A browser gives these keys to buttons alone; radios and tabs need them too.
    onKeyDown(event: KeyboardEvent) {
      if (rest.role === 'button' || ![' ', 'Enter'].includes(event.key)) return;
      event.preventDefault();
      event.stopPropagation();
      if (!event.repeat) onPress();
    },
  };
  return (
    <View
      aria-disabled={disabled}
      tabIndex={disabled ? -1 : 0}
      {...(!disabled && live)}
      {...rest}
    />
  );
}
