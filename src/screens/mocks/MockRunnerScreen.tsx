import { useEffect } from 'react';
import { MockGate } from './MockGate';
import { Sitting } from './runner/Sitting';

export default function MockRunnerScreen() {
  // The signal may be gone by the end, and on a first visit the browser has not cached the app yet.
  useEffect(() => {
    void Promise.allSettled([
      import('./MockResultScreen'),
      import('../onboarding/StarterResultScreen'),
    ]);
  }, []);
  return <MockGate open={mock => <Sitting key={mock.id} mock={mock} />} />;
}
