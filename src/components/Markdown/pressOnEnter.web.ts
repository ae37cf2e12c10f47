import type { KeyboardEvent } from 'react';

/** react-native-web lets pressable text take the focus, but gives it no key. */
export const pressOnEnter = (press: () => void) => ({
  onKeyDown(event: KeyboardEvent) {
    if (event.key !== 'Enter') return;
    event.preventDefault();
    press();
  },
});
