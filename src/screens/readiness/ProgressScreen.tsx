import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '../../components/Header';
import { Page } from '../../components/Page';
import { Segments } from '../../components/Segments';
import { useLearner } from '../../store/learner';
import { FluencyHistory } from './progress/FluencyHistory';
import { MockHistory } from './progress/MockHistory';
import { ProgressOffer } from './progress/ProgressOffer';
import { ScoreHistory } from './progress/ScoreHistory';

const VIEWS = ['score', 'mocks', 'fluency'] as const;
const HISTORIES = { score: ScoreHistory, mocks: MockHistory, fluency: FluencyHistory };

export default function ProgressScreen() {
  const { t } = useTranslation();
  const paid = useLearner(state => state.plan === 'pro');
  const [view, setView] = useState<(typeof VIEWS)[number]>('score');
  const History = HISTORIES[view];
  const header = (
    <Header title={t('navigation.Progress')} left={null}>
      {paid && (
        <Segments
          label={t('progress.views')}
          options={VIEWS.map(value => ({ value, label: t(`progress.view.${value}`) }))}
          value={view}
          onChange={setView}
        />
      )}
    </Header>
  );
  return (
    <Page tabs header={header} scrollKey={view}>
      {paid ? <History /> : <ProgressOffer />}
    </Page>
  );
}
