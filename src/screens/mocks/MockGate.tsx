import { useIsFocused, useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Mock, MockResult } from '../../../core/mocks/mock';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { Page } from '../../components/Page';
import { Skeleton } from '../../components/Skeleton';
import { useCourse } from '../../hooks/useStudyDay';
import type { ScreenProps } from '../../navigation/routes';
import { useLearner } from '../../store/learner';

type MockScreenProps = ScreenProps<'MockRunner' | 'MockResult' | 'MockReview' | 'StarterResult'>;

interface MockGateProps {
  open?: (mock: Mock) => ReactNode;
  scored?: (mock: Mock, result: MockResult) => ReactNode;
}

function homeOf({ kind, result }: Mock) {
  if (!result) return 'MockRunner';
  return kind === 'starter' ? 'StarterResult' : 'MockResult';
}

/** Finds the mock that the address names. In a state that the screen does not show, it moves to one that does. */
export function MockGate({ open, scored }: MockGateProps) {
  const { t } = useTranslation();
  const route = useRoute<MockScreenProps['route']>();
  const { track } = useCourse();
  const mock = useLearner(state => state.ledger.mocks.get(route.params.mockId));
  const onTrack = mock?.track === track;
  const content = onTrack && (mock.result ? scored?.(mock, mock.result) : open?.(mock));
  return (
    content || (
      <Page header={<Header title={t(`navigation.${route.name}`)} parent="/exams" />}>
        {onTrack ? <Redirect mock={mock} /> : <Unavailable mock={mock} />}
      </Page>
    )
  );
}

function Redirect({ mock }: { mock: Mock }) {
  const navigation = useNavigation<MockScreenProps['navigation']>();
  const focused = useIsFocused();
  const screen = homeOf(mock);
  useEffect(() => {
    if (focused) navigation.replace(screen, { mockId: mock.id });
  }, [focused, navigation, screen, mock.id]);
  return <Skeleton />;
}

function Unavailable({ mock }: { mock: Mock | undefined }) {
  const { t } = useTranslation();
  const navigation = useNavigation<MockScreenProps['navigation']>();
  const syncing = useLearner(state => state.syncing && !state.syncFailure);
  if (!mock && syncing) return <Skeleton />;
  const reason = mock ? 'otherTrack' : 'missing';
  return (
    <EmptyState
      drawing="search"
      title={t(`mocks.${reason}.title`, { track: mock?.track })}
      message={t(`mocks.${reason}.message`)}
      action={{
        label: t(`mocks.${reason}.action`),
        onPress: () => (mock ? navigation.navigate('Settings') : navigation.popTo('MockHub')),
      }}
    />
  );
}
