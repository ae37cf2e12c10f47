import type { KeyboardEvent, MouseEvent } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import type { PressTargetProps } from './PressTargetProps';

const PRESSABLE = { pressable: '' };

function holdsHighlight({ currentTarget }: MouseEvent): boolean {
  const selection = getSelection();
  return selection?.type === 'Range' && currentTarget.contains(selection.anchorNode);
}

/** The style sheet dims it. A Pressable would redraw for each hover, focus, touch and release. */
export function PressTarget({ onPress, disabled, ...rest }: PressTargetProps) {
  const live = {
    dataSet: PRESSABLE,
    onMouseDown(event: MouseEvent) {
      if (event.button === 0 && holdsHighlight(event)) getSelection()?.empty();
    },
    onClick(event: GestureResponderEvent & MouseEvent) {
      event.stopPropagation();
      // A drag that highlights the control's words also ends in a single click.
      if (event.detail !== 1 || !holdsHighlight(event)) onPress(event);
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
