import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import type { Readiness } from '../../../core/readiness/summary';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { Icon } from '../../components/Icon';
import { ProgressRing } from '../../components/Progress';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useLargeText } from '../../theme';

const RING = 80;
const UNDER_RING = { flexGrow: 1, flexBasis: '80%' } as const;

/** The Ready Score, never without what it rests on and the estimate that repeats cannot raise. */
export function ReadyBanner({
  readiness,
  onPress,
}: {
  readiness: Readiness;
  onPress?: () => void;
}) {
  const { t } = useTranslation();
  const { ready, estimate } = readiness;
  const { score } = ready;
  const stacked = useLargeText();
  return (
    <Card onPress={onPress}>
      <Row gap="md" wrap={stacked}>
        <ScoreRing score={score} />
        <Stack gap="xs" grow={!stacked} style={stacked && UNDER_RING}>
          <Text variant="section">{t('readiness.score.title')}</Text>
          <Text variant="small" color="secondary">
            {t('readiness.score.basis', { count: ready.basis })}
          </Text>
          {score !== null && (
            <Row gap="xs" wrap>
              {ready.reliability !== 'high' && (
                <Badge label={t(`readiness.score.reliability.${ready.reliability}`)} />
              )}
              {ready.domainsCovered < ready.domainCount && (
                <Badge label={t('readiness.score.covers', { ...ready })} />
              )}
            </Row>
          )}
        </Stack>
        {onPress && <Icon icon={ChevronRight} color="secondary" />}
      </Row>
      {score === null && <Unlock {...readiness} />}
      <Divider />
      <NewQuestionsLine estimate={estimate} />
    </Card>
  );
}

/** Spoken as a picture, since a progress bar with no score would be read as 0. */
function ScoreRing({ score }: { score: number | null }) {
  const { t } = useTranslation();
  const label = t(`readiness.score.${score === null ? 'spokenNone' : 'spoken'}`, { score });
  return (
    <Stack accessible role="img" aria-label={label}>
      <Stack aria-hidden>
        <ProgressRing label={label} value={score ?? 0} max={100} size={RING}>
          <Text variant="title">{score ?? t('readiness.none')}</Text>
        </ProgressRing>
      </Stack>
    </Stack>
  );
}

export function NewQuestionsLine({ estimate }: Pick<Readiness, 'estimate'>) {
  const { t } = useTranslation();
  return (
    <Text variant="label" weight="semiBold">
      {estimate ? t('readiness.fresh.line', estimate) : t('readiness.fresh.lineNone')}
    </Text>
  );
}

function Unlock({ ready, baseline, unlock }: Readiness) {
  const { t } = useTranslation();
  return (
    <Stack gap="xs">
      {baseline !== undefined && (
        <Text variant="label" weight="semiBold">
          {t('readiness.score.baseline', { value: Math.round(baseline) })}
        </Text>
      )}
      {unlock && (
        <Text variant="small" color="secondary">
          {t(ready.basis ? 'readiness.score.unlock' : 'readiness.score.unlockAny', {
            count: unlock.answersNeeded,
            domain: unlock.domain.name,
          })}
        </Text>
      )}
    </Stack>
  );
}
