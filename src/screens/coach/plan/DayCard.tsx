import { isEqual } from 'es-toolkit';
import Check from 'lucide-react-native/icons/check';
import moment from 'moment';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import type { PlannedDay } from '../../../../core/coach/planView';
import { daysBetween, type LocalDate } from '../../../../core/time/dates';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { Row, Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { space, themedStyles } from '../../../theme';
import { StepRow } from './StepRow';

interface DayCardProps extends PlannedDay {
  today: LocalDate;
  examDate: LocalDate;
}

const NEAR_DAYS = ['studyPlan.today', 'studyPlan.tomorrow'] as const;

/** Compared by value, so a tick redraws only its own day. */
export const DayCard = memo(function DayCard({ date, steps, today, examDate }: DayCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const name = date === examDate ? 'studyPlan.examDay' : NEAR_DAYS[daysBetween(today, date)];
  return (
    <Card style={[styles.day, date === today && styles.today]}>
      <Row wrap gap="sm">
        <Text variant="section" heading={2}>
          {name ? t(name) : moment(date).format('MMM D')}
        </Text>
        <Text variant="small" color="secondary" style={styles.weekday}>
          {moment(date).format(name ? 'ddd, MMM D' : 'dddd')}
        </Text>
        {date >= today && steps.every(step => step.doneOn) && (
          <Badge icon={Check} tone="success" label={t('studyPlan.dayDone')} />
        )}
      </Row>
      <Stack role="list">
        {steps.map(step => (
          <StepRow key={step.id} step={step} carried={step.plannedFor !== date} />
        ))}
      </Stack>
    </Card>
  );
}, isEqual);

const useStyles = themedStyles(colors => ({
  day: { marginBottom: space.row },
  today: { borderColor: colors.accentEdge },
  weekday: { flexGrow: 1 },
}));
