import { environment } from '../store/environment';
import { closePaywall } from '../store/paywall';
import { learnerNavigation } from './menu';

/** Opens a tapped reminder's question in the coach. */
export function followReminderTaps(): () => void {
  let stopFollowing: (() => void) | undefined;
  function follow() {
    stopFollowing ??= environment().reminders?.onOpen(({ questionId, date }) => {
      closePaywall();
      const params = { questionId, reminderDate: date };
      learnerNavigation.navigate('Tabs', { screen: 'Coach', params }, { pop: true });
    });
  }
  if (learnerNavigation.isReady()) follow();
  const stopWaiting = learnerNavigation.addListener('ready', follow);
  return () => {
    stopWaiting();
    stopFollowing?.();
  };
}
