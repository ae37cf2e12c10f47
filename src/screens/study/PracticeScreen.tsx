import { useTranslation } from 'react-i18next';
import { questionRef } from '../../../core/study/itemRefs';
import { practiceQueue } from '../../../core/study/practice';
import { daySeed } from '../../../core/study/rounds';
import { EmptyState } from '../../components/EmptyState';
import type { ScreenProps } from '../../navigation/routes';
import { QueueRun } from './run/QueueRun';
import { UnknownRun } from './run/UnknownRun';
import { useScopeName } from './scope/useScopeName';

export default function PracticeScreen({
  route: { params: scope = {} },
  navigation,
}: ScreenProps<'Practice'>) {
  const { t } = useTranslation();
  const name = useScopeName(scope);
  if (!name) return <UnknownRun picker="PracticePicker" />;
  return (
    <QueueRun
      key={scope.taskId ?? scope.domainId}
      title={t('navigation.Practice')}
      subtitle={name}
      queue={day => practiceQueue(day, scope, daySeed(day)).map(questionRef)}
      empty={
        <EmptyState
          drawing="search"
          title={t('study.practice.emptyTitle')}
          message={t('study.practice.emptyMessage')}
          action={{
            label: t('run.unknown.action'),
            onPress: () => navigation.popTo('PracticePicker'),
          }}
        />
      }
    />
  );
}
