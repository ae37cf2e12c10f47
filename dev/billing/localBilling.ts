import { v4 as newId } from 'uuid';
import { DAY, isoTime } from '../../core/time/dates';
import type { Billing, BillingPlan, StoreEntitlement } from '../../src/services/billing';
import { documentsIn } from '../../src/services/storage/documents';
import type { KeyValueStore } from '../../src/services/storage/KeyValueStore';

const KEY = 'dev/entitlement';
const DAYS = { monthly: 30, yearly: 365 };
const PLANS: BillingPlan[] = [
  { id: 'pro-monthly', period: 'monthly', price: '$14.99' },
  { id: 'pro-yearly', period: 'yearly', price: '$89.99' },
];

/** A store that charges nothing. A purchase succeeds unless `nextOutcome` says `cancel` or `fail`. */
export function localBilling(
  storage: KeyValueStore,
  nextOutcome: () => string | null = () => null,
): Billing {
  const documents = documentsIn(storage);

  async function currentEntitlement() {
    const held = await documents.read<StoreEntitlement>(KEY);
    return held && Date.parse(held.expiresAt) > Date.now() ? held : null;
  }

  return {
    getPlans: async () => PLANS,
    currentEntitlement,
    restore: currentEntitlement,
    async purchase(planId) {
      const period = PLANS.find(plan => plan.id === planId)?.period;
      if (nextOutcome() === 'cancel') return null;
      if (nextOutcome() === 'fail' || !period) throw new Error('The payment was declined');
      const from = Date.now();
      const until = from + DAYS[period] * DAY;
      const bought = {
        planId,
        expiresAt: isoTime(until),
        receipt: JSON.stringify({ id: newId(), period, from, until }),
      };
      await documents.write(KEY, bought);
      return bought;
    },
  };
}
