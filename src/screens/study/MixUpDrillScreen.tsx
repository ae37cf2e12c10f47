import { useTranslation } from 'react-i18next';
import { mixUpDrill } from '../../../core/study/mixUps';
import { EmptyState } from '../../components/EmptyState';
import { useCourse } from '../../hooks/useStudyDay';
import type { ScreenProps } from '../../navigation/routes';
import { QueueRun } from './run/QueueRun';
import { UnknownRun } from './run/UnknownRun';

export default function MixUpDrillScreen({ route, navigation }: ScreenProps<'MixUpDrill'>) {
  const { t } = useTranslation();
  const { glossary } = useCourse().catalog;
  const { firstId, secondId } = route.params;
  const [first, second] = [firstId, secondId].map(id => glossary.find(term => term.id === id));
  if (!first || !second || first === second) return <UnknownRun picker="MixUps" />;
  return (
    <QueueRun
      key={firstId + secondId}
      title={t('navigation.MixUpDrill')}
      subtitle={t('mixUps.pair', { first: first.term, second: second.term })}
      queue={day => mixUpDrill(day, first, second)}
      empty={
        <EmptyState
          drawing="search"
          title={t('mixUps.noDrillTitle')}
          message={t('mixUps.noDrillMessage')}
          action={{ label: t('mixUps.noDrillAction'), onPress: () => navigation.popTo('MixUps') }}
        />
      }
    />
  );
}
