import { showMessage } from 'react-native-flash-message';

export type NoticeTone = 'info' | 'success' | 'warning' | 'danger';

const SHORTEST_MS = 2500;
const READING_MS_PER_CHARACTER = 70;

/** Shows a passing notice for long enough to read it. An open dialog or sheet covers it. */
export function notify(message: string, tone: NoticeTone = 'info') {
  const duration = Math.max(SHORTEST_MS, message.length * READING_MS_PER_CHARACTER);
  showMessage({ message, type: tone, duration });
}
