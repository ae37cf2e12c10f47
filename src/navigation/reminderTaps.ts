import { environment } from '../store/environment';
import { closePaywall } from '../store/paywall';
import { learnerNavigation } from './menu';

/** Opens a tapped reminder's question in the coach. Call it before the navigator mounts. */
export function followReminderTaps(): () => void {
  let stopFollowing: (() => void) | undefined;
  const stopWaiting = learnerNavigation.addListener('ready', () => {
    stopFollowing ??= environment().reminders?.onOpen(({ questionId, date }) => {
      closePaywall();
      const params = { questionId, reminderDate: date };
      learnerNavigation.navigate('Tabs', { screen: 'Coach', params }, { pop: true });
    });
  });
  return () => {
    stopWaiting();
    stopFollowing?.();
  };
}
