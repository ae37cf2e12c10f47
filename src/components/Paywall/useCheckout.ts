import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { buyPlan, restorePurchases, type BillingOutcome } from '../../store/billing';
import { queryClient } from '../../store/queryClient';
import { notify } from '../Notices/notify';

export const isUnlocked = (outcome: BillingOutcome) =>
  outcome === 'purchased' || outcome === 'restored';

/** Buys or restores, one at a time, and keeps what came of the last try. */
export function useCheckout() {
  const { t } = useTranslation();
  const { mutate, isPending, data } = useMutation(
    {
      mutationFn: (ask: () => Promise<BillingOutcome>) => ask(),
      onSuccess(outcome) {
        if (isUnlocked(outcome)) notify(t(`paywall.outcomes.${outcome}`), 'success');
      },
    },
    queryClient,
  );
  const run = (ask: () => Promise<BillingOutcome>) => {
    if (!isPending) mutate(ask);
  };
  return {
    busy: isPending,
    outcome: data,
    buy: (planId: string) => run(() => buyPlan(planId)),
    restore: () => run(restorePurchases),
  };
}
