import { AccessibilityInfo } from 'react-native';

/** Has a screen reader say something. */
export const announce = (message: string) => AccessibilityInfo.announceForAccessibility(message);
