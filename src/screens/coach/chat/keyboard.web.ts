import type { KeyboardEvent } from 'react';

export const useKeyboardCoversTabs = () => false;

/** The input grows with its text. Enter sends, and Shift+Enter starts a new line. */
export const composerProps = (send: () => void) => ({
  rows: 1,
  enterKeyHint: 'send',
  style: { fieldSizing: 'content' },
  onKeyPress(event: KeyboardEvent) {
    if (event.key !== 'Enter' || event.shiftKey || event.nativeEvent.isComposing) return;
    event.preventDefault();
    send();
  },
});
