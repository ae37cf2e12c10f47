import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ALLOWANCES } from '../../../core/account/allowances';
import { syncNow } from '../../store/account';
import { hasBilling } from '../../store/billing';
import { useOnline } from '../../store/connection';
import { useLearner } from '../../store/learner';
import { closePaywall, usePaywall, type PaywallReason } from '../../store/paywall';
import { Button } from '../Button';
import { Callout } from '../Callout';
import { NeedsConnection } from '../EmptyState';
import { LegalLinks } from '../LegalLinks';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { Benefits } from './Benefits';
import { CheckoutActions } from './CheckoutActions';
import { PlanPicker } from './PlanPicker';
import { useCheckout } from './useCheckout';
import { usePlans } from './usePlans';

/** However Pro arrives (a purchase, a late receipt, another device), the blocked action runs once. */
function useResumeOnUpgrade(isPro: boolean): void {
  const wasFree = useRef(false);
  useEffect(() => {
    if (isPro && wasFree.current) {
      const { resume } = usePaywall.getState();
      closePaywall();
      resume?.();
    }
    wasFree.current = !isPro;
  }, [isPro]);
}

export default function Paywall({ reason }: { reason: PaywallReason }) {
  const { t } = useTranslation();
  const online = useOnline();
  const isPro = useLearner(state => state.plan === 'pro');
  const forSale = hasBilling() && !isPro;
  const checkout = useCheckout();
  const plans = usePlans(forSale && online);
  useResumeOnUpgrade(isPro);
  // The plan may have changed on another device.
  useEffect(syncNow, []);

  const sheet = { visible: true, title: t('paywall.title'), onClose: closePaywall };
  const why = <Text>{t(`paywall.reasons.${reason}`, ALLOWANCES.free)}</Text>;

  if (!forSale) {
    const close = <Button label={t('common.done')} onPress={closePaywall} />;
    return (
      <Sheet {...sheet} actions={close}>
        {!isPro && why}
        <Benefits />
        <Callout message={t(isPro ? 'paywall.alreadyPro' : 'paywall.unavailable')} />
      </Sheet>
    );
  }
  if (!online && !checkout.busy && checkout.outcome !== 'unconfirmed') {
    return (
      <Sheet {...sheet}>
        {why}
        <NeedsConnection message={t('paywall.offline')} onRetry={syncNow} />
      </Sheet>
    );
  }
  return (
    <Sheet {...sheet} actions={<CheckoutActions checkout={checkout} plan={plans.chosen} />}>
      {why}
      <PlanPicker {...plans} />
      <Benefits />
      <Text variant="caption" color="secondary" center>
        {t('paywall.terms')}
      </Text>
      <LegalLinks />
    </Sheet>
  );
}
