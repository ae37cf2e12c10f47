import { useMutation } from '@tanstack/react-query';
import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';
import { DEFAULT_REMINDER_HOUR } from '../../../core/study/reminderPlan';
import { Callout } from '../../components/Callout';
import { HourField } from '../../components/HourField';
import { SwitchRow } from '../../components/SwitchRow';
import { Text } from '../../components/Text';
import { queryClient } from '../../store/queryClient';
import {
  hasReminders,
  openSystemSettings,
  turnOnDailyQuestion,
  useReminderHour,
  useReminders,
} from '../../store/reminders';
import { changePreferences } from '../../store/study';

export function DailyQuestionFields() {
  const { t } = useTranslation();
  const hour = useReminderHour();
  const { permission, failed } = useReminders();
  const turningOn = useMutation({ mutationFn: turnOnDailyQuestion }, queryClient);
  const isOn = hour !== null;

  const turnOn = () => turningOn.mutate(hour ?? DEFAULT_REMINDER_HOUR);
  const turnOff = () => {
    turningOn.reset();
    changePreferences({ notifyHour: null });
  };

  const toSystem = { label: t('settings.reminder.openSystem'), onPress: openSystemSettings };
  const remedies = {
    denied: toSystem,
    inexact: toSystem,
    unasked: { label: t('settings.reminder.allow'), onPress: turnOn },
    failed: { label: t('common.retry'), onPress: turnOn },
  };
  const obstacle = failed || turningOn.isError ? 'failed' : permission !== 'granted' && permission;
  const wanted = (isOn || !turningOn.isIdle) && !turningOn.isPending;

  return (
    <>
      <SwitchRow
        icon={Bell}
        title={t('settings.reminder.toggle')}
        hint={t('settings.reminder.toggleHint')}
        value={isOn || turningOn.isPending}
        onChange={on => (on ? turnOn() : turnOff())}
      />
      {isOn && (
        <HourField
          label={t('settings.reminder.hour')}
          value={hour}
          onChange={notifyHour => changePreferences({ notifyHour })}
        />
      )}
      {!hasReminders() && (
        <Text variant="small" color="secondary">
          {t('settings.reminder.onWeb')}
        </Text>
      )}
      {wanted && obstacle && (
        <Callout
          tone="warning"
          message={t(`settings.reminder.${obstacle}`)}
          action={remedies[obstacle]}
        />
      )}
    </>
  );
}
