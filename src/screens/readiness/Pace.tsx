import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import moment from 'moment';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Task } from '../../../core/content/schema';
import { examCountdown, topicsADay, topicsNotMet } from '../../../core/readiness/pace';
import { addDays } from '../../../core/time/dates';
import { Button } from '../../components/Button';
import { Card, CreamCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { ProgressBar } from '../../components/Progress';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useCourse, useStudyDay } from '../../hooks/useStudyDay';
import { Disclosure } from './Disclosure';
import { useSweep } from './useSweep';

export function Pace() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const day = useStudyDay();
  const sweep = useSweep();
  const left = useMemo(() => topicsNotMet(day), [day]);
  const [next] = left;
  const total = day.catalog.tasks.length;
  const met = total - left.length;
  const share = t('readiness.pace.met', { met, total });
  return (
    <>
      {sweep && <ListRow icon={CalendarClock} hint={t('readiness.pace.sweepHint')} {...sweep} />}
      <Card>
        <Row>
          <Text variant="strong" grow>
            {share}
          </Text>
          <Text variant="strong">
            {t('readiness.percent', { value: Math.round((100 * met) / total) })}
          </Text>
        </Row>
        <ProgressBar label={share} value={met} max={total} />
        <Text variant="small" color="secondary">
          {t(next ? 'readiness.pace.metMeaning' : 'readiness.pace.allMet')}
        </Text>
        {next && (
          <>
            <DailyRate topicsLeft={left.length} />
            <Disclosure label={t('readiness.pace.left', { count: left.length })}>
              {left.map(({ id, code, text }) => (
                <ListRow
                  key={id}
                  plain
                  title={t('readiness.pace.topic', { code, text })}
                  onPress={() => navigation.navigate('Practice', { taskId: id })}
                />
              ))}
            </Disclosure>
          </>
        )}
      </Card>
      {next && <NextTopic {...next} />}
    </>
  );
}

function DailyRate({ topicsLeft }: { topicsLeft: number }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const day = useStudyDay();
  const countdown = examCountdown(day);
  if (countdown.state === 'ahead') {
    const count = topicsADay(topicsLeft, countdown.days);
    const date = moment(addDays(day.today, countdown.days)).format('MMMM D');
    return <Text weight="medium">{t('readiness.pace.ahead', { count, date })}</Text>;
  }
  return (
    <>
      <Text weight="medium">{t(`readiness.pace.${countdown.state}`)}</Text>
      {countdown.state !== 'today' && (
        <Button
          variant="outlined"
          label={t('readiness.pace.setDate')}
          onPress={() => navigation.navigate('Settings')}
        />
      )}
    </>
  );
}

function NextTopic({ id, code, text }: Task) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const lesson = useCourse().catalog.lessonOfTask(id);
  return (
    <CreamCard>
      <Stack gap="xs">
        <Text variant="caption">{t('readiness.pace.next')}</Text>
        <Text variant="section" heading={3}>
          {t('readiness.pace.topic', { code, text })}
        </Text>
      </Stack>
      <Row gap="sm" align="stretch">
        {lesson && (
          <Button
            grow
            small
            variant="gold"
            label={t('readiness.pace.read')}
            onPress={() => navigation.navigate('Lesson', { lessonId: lesson.id })}
          />
        )}
        <Button
          grow
          small
          label={t('readiness.pace.practice')}
          onPress={() => navigation.navigate('Practice', { taskId: id })}
        />
      </Row>
    </CreamCard>
  );
}
