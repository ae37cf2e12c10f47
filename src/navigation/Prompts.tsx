import { noop } from 'es-toolkit';
import { lazy, Suspense, useEffect } from 'react';
import { useLearner } from '../store/learner';
import { usePaywall } from '../store/paywall';
import { useReminderHour, useReminders } from '../store/reminders';

const loadPaywall = () => import('../components/Paywall');
const Paywall = lazy(loadPaywall);
const ReminderInvitation = lazy(() => import('./ReminderInvitation'));

/** What can open over any screen. */
export function Prompts() {
  const reason = usePaywall(state => state.reason);
  const hour = useReminderHour();
  const mayAsk = useReminders(state => state.permission === 'unasked' && !state.declined);
  const canReachLimit = useLearner(state => state.plan === 'free' && state.course.catalog !== null);

  useEffect(() => {
    // The signal may be gone by the time a limit is reached.
    if (canReachLimit) loadPaywall().catch(noop);
  }, [canReachLimit]);

  return (
    <Suspense>
      {reason ? (
        <Paywall reason={reason} />
      ) : (
        mayAsk && hour !== null && <ReminderInvitation hour={hour} />
      )}
    </Suspense>
  );
}
