import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';
import { Confirmation } from '../components/Dialog';
import { formatHour } from '../components/HourField/hours';
import { useLearner } from '../store/learner';
import { allowReminders, declineReminders } from '../store/reminders';
import { useRouteName } from './menu';

/** For an hour that was chosen on another device. It waits for Home, so it interrupts no study. */
export default function ReminderInvitation({ hour }: { hour: number }) {
  const { t } = useTranslation();
  const hasCourse = useLearner(state => state.course.catalog !== null);
  return (
    <Confirmation
      visible={useRouteName() === 'Home' && hasCourse}
      icon={Bell}
      title={t('settings.reminder.inviteTitle')}
      message={t('settings.reminder.inviteMessage', { hour: formatHour(hour) })}
      confirmLabel={t('settings.reminder.allow')}
      cancelLabel={t('settings.reminder.notNow')}
      onConfirm={() => allowReminders().catch(declineReminders)}
      onClose={declineReminders}
    />
  );
}
