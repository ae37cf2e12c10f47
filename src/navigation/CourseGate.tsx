import { useIsFocused, useNavigation } from '@react-navigation/native';
import { noop } from 'es-toolkit';
import { useEffect, useMemo, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { NO_COURSE } from '../../core/content/changes';
import { Button } from '../components/Button';
import { EmptyState, ErrorState, NeedsConnection } from '../components/EmptyState';
import { Page } from '../components/Page';
import { ProgressBar } from '../components/Progress';
import { CourseContext } from '../hooks/useStudyDay';
import { useOnline } from '../store/connection';
import { useLearner, useTrack } from '../store/learner';
import { learnerSession } from '../store/LearnerSession';
import { Opening } from './Opening';

/** These must work before the course has arrived. */
const NEED_NO_COURSE = ['Onboarding', 'Settings', 'SyncStatus'];

/** Holds a screen back until the learner's history and course are at hand. Its address stays. */
export function CourseGate({ screen, children }: PropsWithChildren<{ screen: string }>) {
  const track = useTrack();
  const onlyDigest = useLearner(state => state.digest !== null);
  const catalog = useLearner(state => (state.digest ? NO_COURSE : state.course.catalog));
  const hasHistory = useLearner(state => state.lastSyncedAt !== null) || onlyDigest;
  const course = useMemo(() => track && catalog && { track, catalog }, [track, catalog]);
  if (onlyDigest && screen !== 'Home') return <Opening />;
  if (NEED_NO_COURSE.includes(screen)) return children;
  if (hasHistory && course) return <CourseContext value={course}>{children}</CourseContext>;
  return hasHistory && !track ? <ToOnboarding /> : <Download />;
}

function ToOnboarding() {
  const navigation = useNavigation();
  const focused = useIsFocused();
  useEffect(() => {
    if (focused) navigation.reset({ routes: [{ name: 'Onboarding' }] });
  }, [focused, navigation]);
  return <Opening />;
}

function Download() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const track = useTrack();
  const online = useOnline();
  const progress = useLearner(state => state.course.progress);
  const failure = useLearner(state => state.syncFailure);
  const retry = () => learnerSession().sync().catch(noop);
  if (track && progress === null) return <Opening />;

  if (failure) {
    return (
      <Page tabs>
        {online ? (
          <ErrorState message={failure.message} onRetry={retry} />
        ) : (
          <NeedsConnection message={t('navigation.gate.offline')} onRetry={retry} />
        )}
        <Button
          variant="quiet"
          label={t('navigation.gate.settings')}
          onPress={() => navigation.navigate('Settings')}
        />
      </Page>
    );
  }
  const title = track ? t('navigation.gate.course', { track }) : t('navigation.gate.history');
  return (
    <Page tabs>
      <EmptyState drawing="book" title={title} message={t('navigation.gate.once')}>
        <ProgressBar label={title} value={progress ?? 0} />
      </EmptyState>
    </Page>
  );
}
