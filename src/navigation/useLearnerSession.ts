import { delay } from 'es-toolkit';
import { useEffect, useState } from 'react';
import { watchPurchases } from '../store/billing';
import { showDigest, watchDigest } from '../store/digest';
import { useLaunch } from '../store/launch';
import { LearnerSession } from '../store/LearnerSession';
import { closePaywall } from '../store/paywall';
import { watchReminders } from '../store/reminders';
import { followReminderTaps } from './reminderTaps';
import { watchSyncNews } from './syncNotices';

/** Runs the learner's session while mounted. Returns whether there is anything to draw yet. */
export function useLearnerSession(userId: string): boolean {
  const [hasDigest, setHasDigest] = useState<boolean>();
  const [started, setStarted] = useState<LearnerSession>();

  useEffect(() => {
    showDigest(userId).then(setHasDigest, () => setHasDigest(false));
  }, [userId]);

  useEffect(() => {
    if (hasDigest === undefined) return;
    let wanted = true;
    let running: LearnerSession | undefined;
    const stops = [closePaywall];
    delay(0)
      .then(() => LearnerSession.load(userId))
      .then(session => {
        if (!wanted) return;
        running = session;
        LearnerSession.start(session);
        stops.push(
          watchSyncNews(),
          watchPurchases(),
          watchReminders(),
          watchDigest(),
          followReminderTaps(),
        );
        setStarted(session);
      })
      .catch(failure => useLaunch.setState({ failure }));
    return () => {
      wanted = false;
      for (const stop of stops) stop();
      running?.close();
    };
  }, [userId, hasDigest]);

  useEffect(() => {
    // The first screen needs only what is stored, so it is drawn first.
    const timer = setTimeout(() => started?.wake());
    return () => clearTimeout(timer);
  }, [started]);

  return hasDigest || !!started;
}
