import { useEffect, useState } from 'react';
import { dailyTenProgress } from '../../../core/study/dailyTen';
import { notify } from '../../components/Notices/notify';
import { Page } from '../../components/Page';
import { useStudyDay } from '../../hooks/useStudyDay';
import type { ScreenProps } from '../../navigation/routes';
import { storeDigest } from '../../store/digest';
import { useLearner } from '../../store/learner';
import { learnerSession } from '../../store/LearnerSession';
import { ReadyBanner } from '../readiness/ReadyBanner';
import { useReadiness } from '../readiness/useReadiness';
import { DailyTenCard } from './DailyTenCard';
import { HabitStrip } from './HabitStrip';
import { OpenMockRow } from './OpenMockRow';
import { Shortcuts } from './Shortcuts';
import { TopBar } from './TopBar';

function usePullToSync() {
  const [refreshing, setRefreshing] = useState(false);
  function onRefresh() {
    // The session is about to start, with a sync of its own.
    if (useLearner.getState().digest) return;
    setRefreshing(true);
    learnerSession()
      .sync()
      .catch((failure: Error) => notify(failure.message))
      .finally(() => setRefreshing(false));
  }
  return { refreshing, onRefresh };
}

export default function HomeScreen({ navigation }: ScreenProps<'Home'>) {
  const day = useStudyDay();
  const readiness = useReadiness(day);
  useEffect(() => {
    const timer = setTimeout(storeDigest);
    return () => clearTimeout(timer);
  }, [day]);
  const pull = usePullToSync();
  const openMocks = [...day.ledger.mocks.values()].filter(
    mock => !mock.result && mock.track === day.track,
  );
  return (
    <Page tabs header={<TopBar />} {...pull}>
      <HabitStrip />
      {openMocks.map(mock => (
        <OpenMockRow key={mock.id} mock={mock} />
      ))}
      <ReadyBanner readiness={readiness} onPress={() => navigation.navigate('Readiness')} />
      <DailyTenCard done={dailyTenProgress(day)} studyNext={readiness.studyNext} />
      <Shortcuts />
    </Page>
  );
}
