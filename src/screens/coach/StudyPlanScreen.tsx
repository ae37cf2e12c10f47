import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '../../components/Header';
import { Page } from '../../components/Page';
import { useStudyDay } from '../../hooks/useStudyDay';
import { useLearner } from '../../store/learner';
import { openPaywall } from '../../store/paywall';
import { Checklist } from './plan/Checklist';
import { NewPlan } from './plan/NewPlan';
import { RebuildDialog } from './plan/RebuildDialog';

export default function StudyPlanScreen() {
  const { t } = useTranslation();
  const { ledger, track, today } = useStudyDay();
  const paid = useLearner(state => state.plan === 'pro');
  const [rebuilding, setRebuilding] = useState(false);
  const plan = ledger.studyPlans.get(track);
  const header = <Header title={t('navigation.StudyPlan')} parent="/ask" />;

  if (!plan || plan.examDate < today) {
    return (
      <Page header={header}>
        <NewPlan />
      </Page>
    );
  }

  const rebuild = () => setRebuilding(true);
  return (
    <Page header={header} body="list">
      <Checklist
        key={plan.id}
        plan={plan}
        onRebuild={paid ? rebuild : () => openPaywall('studyPlan', rebuild)}
      />
      {rebuilding && <RebuildDialog onClose={() => setRebuilding(false)} />}
    </Page>
  );
}
