import { useEffect, useState } from 'react';
import { MockWatcher } from '../screens/mocks/MockWatcher';
import { watchPurchases } from '../store/billing';
import { useLaunch } from '../store/launch';
import { LearnerSession } from '../store/LearnerSession';
import { closePaywall } from '../store/paywall';
import { watchReminders } from '../store/reminders';
import { DeviceStatus } from './DeviceStatus';
import { LearnerNavigator } from './LearnerNavigator';
import { Prompts } from './Prompts';
import { followReminderTaps } from './reminderTaps';
import { watchSyncNews } from './syncNotices';

export default function LearnerApp({ userId }: { userId: string }) {
  const [started, setStarted] = useState<LearnerSession>();

  useEffect(() => {
    let wanted = true;
    let running: LearnerSession | undefined;
    const stops = [closePaywall];
    LearnerSession.load(userId)
      .then(session => {
        if (!wanted) return;
        running = session;
        LearnerSession.start(session);
        stops.push(watchSyncNews(), watchPurchases(), watchReminders(), followReminderTaps());
        setStarted(session);
      })
      .catch(failure => useLaunch.setState({ failure }));
    return () => {
      wanted = false;
      for (const stop of stops) stop();
      running?.close();
    };
  }, [userId]);

  useEffect(() => {
    // The first screen needs only what is stored, so it is drawn first.
    const timer = setTimeout(() => started?.wake());
    return () => clearTimeout(timer);
  }, [started]);

  if (!started) return null;
  return (
    <DeviceStatus>
      <LearnerNavigator />
      <MockWatcher />
      <Prompts />
    </DeviceStatus>
  );
}
