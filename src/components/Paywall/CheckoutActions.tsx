import { useTranslation } from 'react-i18next';
import type { BillingPlan } from '../../services/billing';
import { Button } from '../Button';
import { OutcomeNote } from './OutcomeNote';
import type { useCheckout } from './useCheckout';

interface CheckoutActionsProps {
  checkout: ReturnType<typeof useCheckout>;
  plan?: BillingPlan;
}

export function CheckoutActions({ checkout, plan }: CheckoutActionsProps) {
  const { t } = useTranslation();
  const { outcome, busy, buy, restore } = checkout;
  const labelFor = ({ price, period }: BillingPlan) =>
    outcome === 'unconfirmed'
      ? t('paywall.confirmAgain')
      : t('paywall.buy', { price, per: t(`paywall.${period}.per`) });
  return (
    <>
      <OutcomeNote outcome={outcome} />
      {plan && <Button guarded label={labelFor(plan)} busy={busy} onPress={() => buy(plan.id)} />}
      <Button
        guarded
        small
        variant="quiet"
        label={t('paywall.restore')}
        disabled={busy}
        onPress={restore}
      />
    </>
  );
}
