import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import moment from 'moment';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { planView } from '../../../../core/coach/planView';
import type { RecordOf } from '../../../../core/wire/records';
import { Callout } from '../../../components/Callout';
import { CreamCard } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
import { usePageColumn } from '../../../components/Page/usePageColumn';
import { ProgressBar } from '../../../components/Progress';
import { Row, Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useStudyDay } from '../../../hooks/useStudyDay';
import { space } from '../../../theme';
import { DayCard } from './DayCard';

export function Checklist({ plan, onRebuild }: { plan: RecordOf<'studyPlan'>; onRebuild(): void }) {
  const { t } = useTranslation();
  const day = useStudyDay();
  const { today, ledger } = day;
  const { examDate } = plan;
  const [showsEarlier, setShowsEarlier] = useState(false);

  const days = useMemo(() => planView(day, plan), [day, plan]);
  const ahead = days.filter(({ date }) => date >= today);
  const steps = days.flatMap(each => each.steps);
  const done = steps.filter(step => step.doneOn).length;
  const carried = ahead.flatMap(each => each.steps).filter(step => step.plannedFor < today);
  const progress = t('studyPlan.progress', { done, count: steps.length });

  return (
    <FlatList
      data={showsEarlier ? days : ahead}
      keyExtractor={({ date }) => date}
      renderItem={({ item }) => <DayCard {...item} today={today} examDate={examDate} />}
      initialNumToRender={4}
      maxToRenderPerBatch={4}
      windowSize={5}
      contentContainerStyle={usePageColumn()}
      ListHeaderComponent={
        <Stack style={styles.head}>
          <CreamCard>
            <Text variant="section">
              {t('studyPlan.until', { date: moment(examDate).format('LL') })}
            </Text>
            <ProgressBar label={progress} value={done} max={steps.length} />
            <Text variant="label">{progress}</Text>
            {carried.length > 0 && (
              <Text variant="small">{t('studyPlan.carried', { count: carried.length })}</Text>
            )}
          </CreamCard>
          {examDate !== ledger.standing.preferences.examDate && (
            <Callout tone="warning" message={t('studyPlan.dateChanged')} />
          )}
          <Row wrap gap="sm">
            <Chip icon={RefreshCw} label={t('studyPlan.rebuild.action')} onPress={onRebuild} />
            {ahead.length < days.length && (
              <Chip
                label={t('studyPlan.showEarlier')}
                selected={showsEarlier}
                onPress={() => setShowsEarlier(!showsEarlier)}
              />
            )}
          </Row>
        </Stack>
      }
    />
  );
}

const styles = StyleSheet.create({ head: { marginBottom: space.row } });
