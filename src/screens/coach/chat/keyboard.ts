import type { TextInputProps } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

export const useKeyboardCoversTabs = () => useKeyboardState(state => state.isVisible);

/** A phone's input grows by itself, and its return key starts a new line. */
export const composerProps = (_send: () => void): TextInputProps => ({});
