import notifee, { EventType, type Event, type Notification } from '@notifee/react-native';
import * as z from 'zod';
import type { Reminders, ReminderTarget } from '../../services/reminders/Reminders';

const payloadSchema = z.object({ date: z.string(), questionId: z.string(), at: z.string() });

/** Listens from now on, and holds a tap until the app is ready for it. */
export function watchTaps(): Reminders['onOpen'] {
  const listeners = new Set<(target: ReminderTarget) => void>();
  // The tap that launches the app comes twice: as an event and as the initial notification.
  const reportedTimes = new Set<string>();
  let waiting: ReminderTarget | null = null;

  function deliver(target: ReminderTarget) {
    waiting = listeners.size === 0 ? target : null;
    listeners.forEach(listener => listener(target));
  }

  function report(notification?: Notification) {
    const payload = payloadSchema.safeParse(notification?.data);
    if (!payload.success || reportedTimes.has(payload.data.at)) return;
    const { at, ...target } = payload.data;
    reportedTimes.add(at);
    deliver(target);
  }

  async function onEvent({ type, detail }: Event) {
    if (type === EventType.PRESS) report(detail.notification);
  }

  notifee.onForegroundEvent(onEvent);
  notifee.onBackgroundEvent(onEvent);

  return listener => {
    listeners.add(listener);
    if (waiting) deliver(waiting);
    void notifee.getInitialNotification().then(initial => report(initial?.notification));
    return () => void listeners.delete(listener);
  };
}
