import { useTranslation } from 'react-i18next';
import {
  celerationOf,
  fluencyDays,
  MIN_DAYS_FOR_CELERATION,
  type Counted,
} from '../../../../core/readiness/celeration';
import { sprintAccuracy } from '../../../../core/study/sprint';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useStudyDay } from '../../../hooks/useStudyDay';
import { CelerationChart, COUNTED } from '../charts/CelerationChart';
import { ChartFrame } from '../charts/ChartFrame';
import { shortDate } from '../charts/dayPlot';
import { endsOf } from './endsOf';
import { Headline } from './Headline';
import { NoHistory } from './NoHistory';
import { Numbers } from './Numbers';
import { usePeriod } from './usePeriod';

export function FluencyHistory() {
  const { t } = useTranslation();
  const { shown, picker } = usePeriod(fluencyDays(useStudyDay()));
  const ends = endsOf(shown, day => day.correct);
  if (!ends) return <NoHistory of="fluency" />;

  function multiplier(counted: Counted): string {
    const weekly = celerationOf(shown, counted)?.weekly;
    if (!weekly) return t('readiness.none');
    const factor = Math.max(weekly, 1 / weekly).toFixed(2);
    return t(weekly < 1 ? 'progress.fluency.divided' : 'progress.fluency.times', { factor });
  }

  return (
    <>
      <Card>
        <Text variant="section" heading={2}>
          {t('progress.fluency.title')}
        </Text>
        <Row wrap gap="lg">
          {COUNTED.map(counted => (
            <Headline
              key={counted}
              figure={multiplier(counted)}
              caption={t('progress.fluency.weekly', { counted: t(`progress.fluency.${counted}`) })}
            />
          ))}
        </Row>
        {shown.length < MIN_DAYS_FOR_CELERATION && (
          <Text variant="small">
            {t('progress.fluency.tooFew', { count: MIN_DAYS_FOR_CELERATION })}
          </Text>
        )}
        <ChartFrame summary={t('progress.fluency.summary', ends)}>
          {width => <CelerationChart days={shown} width={width} />}
        </ChartFrame>
        {picker}
        <Numbers
          rows={shown.map(day => ({
            when: shortDate(day.date),
            value: t('progress.fluency.row', { ...day, accuracy: sprintAccuracy(day) }),
          }))}
        />
      </Card>
      <Text variant="small" color="secondary">
        {t('progress.fluency.howToRead')}
      </Text>
    </>
  );
}
