import type { KeyboardEvent } from 'react';

/** react-native-web gives the space bar to buttons alone; radios and tabs need it too. */
export const pressOnSpace = (press: () => void) => ({
  onKeyDown(event: KeyboardEvent) {
    if (event.key !== ' ') return;
    event.preventDefault();
    event.stopPropagation();
    if (!event.repeat) press();
  },
});
