import { useEffect, useState } from 'react';
import type { Track } from '../../../core/content/tracks';
import { Opening } from '../../navigation/Opening';
import type { ScreenProps } from '../../navigation/routes';
import { useLearner, useTrack } from '../../store/learner';
import { changePreferences } from '../../store/study';
import { DetailsStep } from './DetailsStep';
import { StarterStep } from './StarterStep';

export default function OnboardingScreen({ navigation }: ScreenProps<'Onboarding'>) {
  const track = useTrack();
  // Until the log has arrived no one is known to be new. Home waits for it, and sends those back.
  const isNew = useLearner(state => state.lastSyncedAt !== null) && !track;
  const [step, setStep] = useState<'details' | 'starter' | 'done'>(isNew ? 'details' : 'done');

  useEffect(() => {
    if (step === 'done') navigation.reset({ routes: [{ name: 'Tabs' }] });
  }, [step, navigation]);

  const keepTrack = (chosen: Track) => {
    if (chosen !== track) changePreferences({ track: chosen });
    setStep('starter');
  };

  if (step === 'done') return <Opening />;
  return step === 'starter' && track ? (
    <StarterStep track={track} onBack={() => setStep('details')} onSkip={() => setStep('done')} />
  ) : (
    <DetailsStep onDone={keepTrack} />
  );
}
