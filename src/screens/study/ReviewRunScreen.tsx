import { useTranslation } from 'react-i18next';
import type { Mock } from '../../../core/mocks/mock';
import { examSweep } from '../../../core/study/examSweep';
import {
  mockMisses,
  questionsOn,
  REVIEW_LISTS,
  reviewQueue,
  type ReviewList,
} from '../../../core/study/reviewLists';
import type { StudyDay } from '../../../core/study/studyDay';
import type { ItemRef } from '../../../core/wire/fields';
import { EmptyState } from '../../components/EmptyState';
import { useCourse } from '../../hooks/useStudyDay';
import type { ScreenProps } from '../../navigation/routes';
import { useLearner } from '../../store/learner';
import { QueueRun } from './run/QueueRun';
import { UnknownRun } from './run/UnknownRun';

interface Source {
  name: ReviewList | 'mock' | 'sweep';
  queue: (day: StudyDay) => ItemRef[];
}

function sourceOf(from: string, mock?: Mock): Source | undefined {
  if (from === 'sweep') return { name: from, queue: examSweep };
  if (from === 'mock')
    return mock?.result && { name: from, queue: day => reviewQueue(day, mockMisses(day, mock)) };
  const name = REVIEW_LISTS.find(list => list === from);
  return name && { name, queue: day => reviewQueue(day, questionsOn(day, name)) };
}

export default function ReviewRunScreen({ route, navigation }: ScreenProps<'ReviewRun'>) {
  const { t } = useTranslation();
  const { from, mockId = '' } = route.params;
  const { track } = useCourse();
  const mock = useLearner(state => state.ledger.mocks.get(mockId));
  const source = sourceOf(from, mock?.track === track ? mock : undefined);
  if (!source) return <UnknownRun picker="ReviewHub" />;
  return (
    <QueueRun
      key={from + mockId}
      title={t('navigation.ReviewRun')}
      subtitle={t(`reviewHub.list.${source.name}.title`)}
      queue={source.queue}
      empty={
        <EmptyState
          drawing="cards"
          title={t('reviewHub.emptyTitle')}
          message={t(`reviewHub.list.${source.name}.empty`)}
          action={{
            label: t('reviewHub.emptyAction'),
            onPress: () => navigation.popTo('ReviewHub'),
          }}
        />
      }
    />
  );
}
