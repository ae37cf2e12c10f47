import { isEqual, noop } from 'es-toolkit';
import { t } from 'i18next';
import { create } from 'zustand';
import { planReminders } from '../../core/study/reminderPlan';
import type { ReminderPermission, Reminders } from '../services/reminders/Reminders';
import { KEYS } from '../services/storage/keys';
import { documents, environment } from './environment';
import { onForeground } from './foreground';
import { useLearner, type LearnerState } from './learner';
import { learnerSession } from './LearnerSession';
import { useSession } from './session';
import { changePreferences } from './study';

interface RemindersState {
  /** Null in a browser, and until the phone has answered. */
  permission: ReminderPermission | null;
  /** The learner said "Not now" to being asked on this phone. */
  declined: boolean;
  failed: boolean;
}

export const useReminders = create<RemindersState>(() => ({
  permission: null,
  declined: false,
  failed: false,
}));

export const useReminderHour = () =>
  useLearner(state => state.ledger.standing.preferences.notifyHour);

const allows = (permission: ReminderPermission | null) =>
  permission === 'granted' || permission === 'inexact';

async function schedule(reminders: Reminders): Promise<void> {
  const { userId } = learnerSession();
  const declined = Boolean(await documents().read(KEYS.reminderDeclined(userId)));
  const permission = await reminders.permission();
  if (useSession.getState().account?.userId !== userId) return;
  useReminders.setState({ permission, declined });

  const { ledger, course } = useLearner.getState();
  if (ledger.standing.preferences.notifyHour === null || !allows(permission))
    return reminders.replaceAll([]);
  // Those already set stay until the course is there to replace them.
  if (!course.catalog) return;
  const { clock } = environment();
  const device = { now: clock.now(), zone: clock.timezone() };
  await reminders.replaceAll(
    planReminders(ledger.standing, course.catalog, device).map(({ question, ...when }) => ({
      ...when,
      questionId: question.id,
      title: t('settings.reminder.notification'),
      body: question.stem,
    })),
  );
}

export function refreshReminders(): void {
  const { reminders } = environment();
  if (!reminders) return;
  schedule(reminders).then(
    () => useReminders.setState({ failed: false }),
    () => useReminders.setState({ failed: true }),
  );
}

const scheduleBasis = ({ today, ledger: { standing } }: LearnerState) => [
  today,
  standing.preferences,
  standing.answeredReminderDates,
];

/** Tops the reminders up on each open, and moves them with the hour, zone, track and course. */
export function watchReminders(): () => void {
  refreshReminders();
  const stops = [
    onForeground(refreshReminders),
    useLearner.subscribe((state, before) => {
      const sameCourse = state.course.catalog === before.course.catalog;
      if (!sameCourse || !isEqual(scheduleBasis(state), scheduleBasis(before))) refreshReminders();
    }),
  ];
  return () => stops.forEach(stop => stop());
}

/** Resolves to whether the phone may show reminders. A browser leaves that to the phone. */
export async function allowReminders(): Promise<boolean> {
  const permission = await environment().reminders?.requestPermission();
  if (!permission) return true;
  useReminders.setState({ permission });
  refreshReminders();
  return allows(permission);
}

/** Changes nothing if the learner refuses the permission. */
export async function turnOnDailyQuestion(notifyHour: number): Promise<void> {
  if (await allowReminders()) changePreferences({ notifyHour });
}

export function declineReminders(): void {
  useReminders.setState({ declined: true });
  documents().write(KEYS.reminderDeclined(learnerSession().userId), true).catch(noop);
}

export const hasReminders = () => environment().reminders !== undefined;
export const openSystemSettings = () => environment().reminders?.openSystemSettings();
