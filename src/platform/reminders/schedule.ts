import notifee, {
  AlarmType,
  AndroidStyle,
  TriggerType,
  type Notification,
} from '@notifee/react-native';
import { difference, escape } from 'es-toolkit';
import { Platform } from 'react-native';
import type { Reminder } from '../../services/reminders/Reminders';
import { allowsExactAlarms, CHANNEL_ID, createChannel } from './permission';

const idOf = ({ date }: Reminder) => `daily-question-${date}`;

/** On Android, Notifee reads a notification's words as HTML. */
const literal = (text: string) =>
  Platform.OS === 'android' ? escape(text).replaceAll('\n', '<br>') : text;

function toNotification(reminder: Reminder): Notification {
  const { date, questionId, at } = reminder;
  const body = literal(reminder.body);
  return {
    id: idOf(reminder),
    title: literal(reminder.title),
    body,
    data: { date, questionId, at: String(at) },
    ios: { sound: 'default' },
    android: {
      channelId: CHANNEL_ID,
      smallIcon: 'ic_notification',
      pressAction: { id: 'default' },
      style: { type: AndroidStyle.BIGTEXT, text: body },
    },
  };
}

export async function schedule(reminders: Reminder[]): Promise<void> {
  // By id: Android's cancel-all empties Notifee's table after it resolves, taking new rows with it.
  const stale = difference(
    await notifee.getTriggerNotificationIds(),
    reminders.filter(isAhead).map(idOf),
  );
  await notifee.cancelTriggerNotifications(stale);
  if (reminders.length === 0) return notifee.cancelDisplayedNotifications();

  await createChannel();
  // Notifee silently drops an exact alarm that the system does not allow.
  const type = (await allowsExactAlarms())
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
  for (const reminder of reminders) {
    if (!isAhead(reminder)) continue;
    await notifee.createTriggerNotification(toNotification(reminder), {
      type: TriggerType.TIMESTAMP,
      timestamp: reminder.at,
      alarmManager: { type },
    });
  }
}

/** Notifee throws on a time that has passed by the device's own clock. */
function isAhead({ at }: Reminder): boolean {
  return at > Date.now();
}
