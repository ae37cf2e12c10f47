import notifee, { AndroidNotificationSetting, AuthorizationStatus } from '@notifee/react-native';
import { t } from 'i18next';
import { Linking, Platform } from 'react-native';
import type { ReminderPermission } from '../../services/reminders/Reminders';

export const CHANNEL_ID = 'daily-question';

export async function createChannel(): Promise<void> {
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: t('phone.reminderChannel'),
    sound: 'default',
  });
}

export async function allowsExactAlarms(): Promise<boolean> {
  const { android } = await notifee.getNotificationSettings();
  return android.alarm !== AndroidNotificationSetting.DISABLED;
}

export async function permission(): Promise<ReminderPermission> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'unasked';
  if (authorizationStatus === AuthorizationStatus.DENIED) {
    // Android says "denied" before it has asked. We make the channel when we ask, so that tells.
    return (await notifee.isChannelCreated(CHANNEL_ID)) ? 'denied' : 'unasked';
  }
  if (await notifee.isChannelBlocked(CHANNEL_ID)) return 'denied';
  return (await allowsExactAlarms()) ? 'granted' : 'inexact';
}

export async function requestPermission(): Promise<ReminderPermission> {
  await notifee.requestPermission({ alert: true, sound: true, badge: false, carPlay: false });
  await createChannel();
  return permission();
}

/** Opens the system page that holds whichever switch is in the way. */
export async function openSystemSettings(): Promise<void> {
  if (Platform.OS === 'ios') return Linking.openSettings();
  if ((await permission()) === 'inexact') return notifee.openAlarmPermissionSettings();
  return notifee.openNotificationSettings();
}
