import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { scoreTrend } from '../../../../core/readiness/trend';
import type { StudyDay } from '../../../../core/study/studyDay';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { useStudyDay } from '../../../hooks/useStudyDay';
import { ChartFrame } from '../charts/ChartFrame';
import { shortDate } from '../charts/dayPlot';
import { ScoreChart, type ScorePoint } from '../charts/ScoreChart';
import { NewQuestionsLine } from '../ReadyBanner';
import { useReadiness } from '../useReadiness';
import { endsOf } from './endsOf';
import { Headline } from './Headline';
import { NoHistory } from './NoHistory';
import { Numbers } from './Numbers';
import { ReadinessLinks } from './ReadinessLinks';
import { usePeriod } from './usePeriod';

const pointsOf = (day: StudyDay): ScorePoint[] =>
  scoreTrend(day).flatMap(({ date, score, mockId }) =>
    score === null ? [] : { date, score, fullMock: !!mockId },
  );

export function ScoreHistory() {
  const { t } = useTranslation();
  const day = useStudyDay();
  const { estimate } = useReadiness(day);
  const { shown, picker } = usePeriod(useMemo(() => pointsOf(day), [day]));
  const ends = endsOf(shown, point => Math.round(point.score));
  if (!ends) return <NoHistory of="score" />;
  const change = Math.abs(ends.last - ends.first);
  const direction = ends.last > ends.first ? 'up' : 'down';
  return (
    <>
      <Card>
        <Text variant="section" heading={2}>
          {t('progress.score.title')}
        </Text>
        <Headline
          figure={ends.last}
          caption={t(`progress.score.${change ? direction : 'level'}`, { change, from: ends.from })}
        />
        <NewQuestionsLine estimate={estimate} />
        <ChartFrame summary={t('progress.score.summary', ends)}>
          {width => (
            <ScoreChart
              points={shown}
              width={width}
              yLabel={t('readiness.score.title')}
              names={{ plain: t('progress.score.daily'), fullMock: t('progress.score.afterMock') }}
            />
          )}
        </ChartFrame>
        {picker}
        <Numbers
          rows={shown.map(({ date, score, fullMock }) => ({
            when: fullMock
              ? t('progress.score.mockRow', { date: shortDate(date) })
              : shortDate(date),
            value: Math.round(score),
          }))}
        />
      </Card>
      <ReadinessLinks />
    </>
  );
}
