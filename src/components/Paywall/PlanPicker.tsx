import { useTranslation } from 'react-i18next';
import { Callout } from '../Callout';
import { OptionCard } from '../OptionCard';
import { Bone, Skeleton } from '../Skeleton';
import { Row } from '../Stack';
import { Text } from '../Text';
import type { usePlans } from './usePlans';

const CARD_HEIGHT = 108;

export function PlanPicker({ all, chosen, choose, loading, reload }: ReturnType<typeof usePlans>) {
  const { t } = useTranslation();
  if (!chosen) {
    return loading ? (
      <Skeleton>
        <Bone height={CARD_HEIGHT} />
      </Skeleton>
    ) : (
      <Callout
        tone="danger"
        message={t('paywall.plansFailed')}
        action={{ label: t('common.retry'), onPress: reload }}
      />
    );
  }
  return (
    <Row wrap role="radiogroup" aria-label={t('paywall.plans')} align="stretch">
      {all.map(({ id, period, price }) => (
        <OptionCard
          key={id}
          grow
          title={t(`paywall.${period}.title`)}
          selected={id === chosen.id}
          onPress={() => choose(id)}
        >
          <Text variant="subtitle" weight="bold">
            {price}
          </Text>
          <Text variant="small" color="secondary">
            {t(`paywall.${period}.per`)}
          </Text>
        </OptionCard>
      ))}
    </Row>
  );
}
