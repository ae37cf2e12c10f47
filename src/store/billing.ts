import { attemptAsync, noop } from 'es-toolkit';
import { entitlementOf } from '../../core/account/entitlement';
import { isRefusal } from '../../core/refusal';
import type { Billing, StoreEntitlement } from '../services/billing';
import { KEYS } from '../services/storage/keys';
import { documents, environment } from './environment';
import { onForeground } from './foreground';
import { useLearner } from './learner';
import { learnerSession, type LearnerSession } from './LearnerSession';

export type BillingOutcome =
  | 'purchased'
  | 'restored'
  | 'canceled'
  | 'failed'
  | 'nothingToRestore'
  | 'storeUnreachable'
  /** Paid, but the backend has yet to hear of it. */
  | 'unconfirmed'
  | (typeof VERDICTS)[number];

/** Sending the same receipt again would not change these. */
const VERDICTS = ['receipt_in_use', 'invalid_receipt', 'receipt_expired'] as const;

/** Whether the store may hold a purchase or a renewal that the backend has not seen. */
let checkDue = false;

export const hasBilling = () => environment().billing !== undefined;

/** The running period or, for a free learner, the last that ran. */
export const useLatestPaidPeriod = () =>
  useLearner(state => state.ledger.standing.paidPeriods.at(-1));

function store(): Billing {
  const { billing } = environment();
  if (!billing) throw new Error('This build has no store');
  return billing;
}

export const loadPlans = () => store().getPlans();

async function redeem(
  session: LearnerSession,
  { receipt }: StoreEntitlement,
  success: 'purchased' | 'restored',
): Promise<BillingOutcome> {
  try {
    await session.backend.redeemReceipt(receipt);
    await session.sync();
    return success;
  } catch (error) {
    const verdict = VERDICTS.find(code => isRefusal(error, code));
    checkDue ||= !verdict;
    return verdict ?? 'unconfirmed';
  }
}

const noteBuyer = ({ userId }: LearnerSession) =>
  documents().write(KEYS.purchaseBegun(userId), true).catch(noop);

export async function buyPlan(planId: string): Promise<BillingOutcome> {
  const session = learnerSession();
  try {
    await noteBuyer(session);
    // What is already paid for is never charged again.
    const held = await store().currentEntitlement();
    const earlier = held && (await redeem(session, held, 'restored'));
    if (earlier === 'restored' || earlier === 'unconfirmed') return earlier;

    const bought = await store().purchase(planId);
    return bought ? redeem(session, bought, 'purchased') : 'canceled';
  } catch {
    return 'failed';
  }
}

export async function restorePurchases(): Promise<BillingOutcome> {
  const session = learnerSession();
  await noteBuyer(session);
  const [failure, held] = await attemptAsync(() => store().restore());
  if (failure) return 'storeUnreachable';
  return held ? redeem(session, held, 'restored') : 'nothingToRestore';
}

async function redeemHeldPurchase(session: LearnerSession): Promise<void> {
  const { paidPeriods } = useLearner.getState().ledger.standing;
  // On a shared phone, the store's purchase may be someone else's.
  const isBuyer =
    paidPeriods.some(({ period }) => period) ||
    (await documents().read(KEYS.purchaseBegun(session.userId)));
  const held = isBuyer ? await store().currentEntitlement() : null;
  const { expiresAt } = entitlementOf(paidPeriods, session.now());
  if (held && (!expiresAt || Date.parse(held.expiresAt) > Date.parse(expiresAt)))
    await redeem(session, held, 'restored');
}

/** Hands renewals and undelivered receipts to the backend, after the first sync of each open. */
export function watchPurchases(): () => void {
  const session = learnerSession();
  const checkSoon = () => void (checkDue = hasBilling());
  checkSoon();
  const stops = [
    onForeground(checkSoon),
    useLearner.subscribe((state, before) => {
      if (!checkDue || state.lastSyncedAt === before.lastSyncedAt) return;
      checkDue = false;
      redeemHeldPurchase(session).catch(checkSoon);
    }),
  ];
  return () => stops.forEach(stop => stop());
}
