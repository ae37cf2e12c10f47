import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { Callout } from '../../../components/Callout';
import { Card } from '../../../components/Card';
import { DateField } from '../../../components/DateField';
import { EmptyState } from '../../../components/EmptyState';
import { InlineError } from '../../../components/InlineError';
import { useOnline } from '../../../store/connection';
import { useLearner } from '../../../store/learner';
import { openPaywall } from '../../../store/paywall';
import { usePlanBuilder } from './usePlanBuilder';

export function NewPlan() {
  const { t } = useTranslation();
  const paid = useLearner(state => state.plan === 'pro');
  const online = useOnline();
  const { dateField, busy, error, build } = usePlanBuilder();
  const unlock = { label: t('studyPlan.unlock'), onPress: () => openPaywall('studyPlan', build) };
  return (
    <EmptyState
      drawing="book"
      title={t('studyPlan.pitch.title')}
      message={t('studyPlan.pitch.message')}
      action={paid ? undefined : unlock}
    >
      {paid && (
        <Card style={styles.form}>
          <DateField {...dateField} />
          {!online && <Callout message={t('studyPlan.offline')} />}
          {online && !!error && <InlineError message={error} />}
          <Button guarded label={t('studyPlan.build')} busy={busy} onPress={build} />
        </Card>
      )}
    </EmptyState>
  );
}

const styles = StyleSheet.create({ form: { alignSelf: 'stretch' } });
