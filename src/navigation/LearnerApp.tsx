import { useEffect, useState } from 'react';
import { OfflineStrip } from '../components/OfflineStrip';
import { MockWatcher } from '../screens/mocks/MockWatcher';
import { useOnline } from '../store/connection';
import { useLaunch } from '../store/launch';
import { LearnerSession } from '../store/LearnerSession';
import { LearnerNavigator } from './LearnerNavigator';
import { Opening } from './Opening';

export default function LearnerApp({ userId }: { userId: string }) {
  const [started, setStarted] = useState(false);
  const online = useOnline();

  useEffect(() => {
    let wanted = true;
    let running: LearnerSession | undefined;
    LearnerSession.load(userId)
      .then(session => {
        if (!wanted) return;
        running = session;
        LearnerSession.start(session);
        setStarted(true);
      })
      .catch(failure => useLaunch.setState({ failure }));
    return () => {
      wanted = false;
      running?.close();
    };
  }, [userId]);

  if (!started) return <Opening />;
  return (
    <OfflineStrip visible={!online}>
      <LearnerNavigator />
      <MockWatcher />
    </OfflineStrip>
  );
}
