import { useTranslation } from 'react-i18next';
import type { Readiness } from '../../../core/readiness/summary';
import { MIN_ATTEMPTS } from '../../../core/readiness/mastery';
import { reasonForGap } from '../../../core/readiness/newQuestions';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { RangeScale } from './RangeScale';

export function TwoScores({ ready: { score, basis }, estimate }: Readiness) {
  const { t } = useTranslation();
  return (
    <Card>
      {estimate && <RangeScale estimate={estimate} ready={score} />}
      {estimate && score !== null && (
        <Text weight="medium">
          {t(`readiness.fresh.gap.${reasonForGap(score, basis, estimate)}`, {
            points: Math.abs(score - estimate.score),
          })}
        </Text>
      )}
      {estimate && <Divider />}
      <Meaning of={t('readiness.score.title')} is={t('readiness.score.meaning')} />
      <Meaning
        of={t('readiness.fresh.title')}
        is={
          estimate
            ? t('readiness.fresh.meaning', estimate)
            : t('readiness.fresh.meaningNone', { count: MIN_ATTEMPTS })
        }
      />
    </Card>
  );
}

function Meaning({ of, is }: { of: string; is: string }) {
  return (
    <Stack gap="xs">
      <Text variant="strong" heading={3}>
        {of}
      </Text>
      <Text variant="small" color="secondary">
        {is}
      </Text>
    </Stack>
  );
}
