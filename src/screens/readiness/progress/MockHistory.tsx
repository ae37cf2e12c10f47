import { useTranslation } from 'react-i18next';
import { scoredMocks } from '../../../../core/readiness/mockHistory';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { useStudyDay } from '../../../hooks/useStudyDay';
import { PastResults } from '../../mocks/hub/PastResults';
import { ChartFrame } from '../charts/ChartFrame';
import { ScoreChart } from '../charts/ScoreChart';
import { endsOf } from './endsOf';
import { Headline } from './Headline';
import { NoHistory } from './NoHistory';

export function MockHistory() {
  const { t } = useTranslation();
  const points = scoredMocks(useStudyDay()).map(({ kind, result }) => ({
    date: result.date,
    score: Math.round(result.score),
    fullMock: kind === 'full',
  }));
  const ends = endsOf(points, point => point.score);
  if (!ends) return <NoHistory of="mocks" />;
  return (
    <>
      <Card>
        <Text variant="section" heading={2}>
          {t('progress.mocks.title')}
        </Text>
        <Headline
          figure={t('readiness.percent', { value: ends.last })}
          caption={t('progress.mocks.best', {
            best: Math.max(...points.map(point => point.score)),
          })}
        />
        <ChartFrame summary={t('progress.mocks.summary', ends)}>
          {width => (
            <ScoreChart
              points={points}
              width={width}
              yLabel={t('progress.mocks.axis')}
              names={{ plain: t('progress.mocks.short'), fullMock: t('mocks.kind.full') }}
            />
          )}
        </ChartFrame>
      </Card>
      <PastResults />
    </>
  );
}
