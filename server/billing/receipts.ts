import type { Entitlement, PlanTerms } from '../../core/account/entitlement';
import { honorPurchase } from '../../core/account/setPlan';
import { Refusal } from '../../core/refusal';
import { purchases } from '../database/schema';
import { withJournal } from '../learners/withJournal';
import type { Services } from '../services';

/** A renewal can be redeemed days after it began, so `from` should be the store's own start. */
export interface VerifiedPurchase extends PlanTerms {
  /** The store's id for the subscription, the same across its renewals. */
  id: string;
}

export interface ReceiptVerifier {
  /** Resolves to null for a receipt that the store does not stand behind. */
  verify(receipt: string): Promise<VerifiedPurchase | null>;
}

export async function verifyReceipt(
  verifier: ReceiptVerifier | undefined,
  receipt: string,
): Promise<VerifiedPurchase> {
  if (!verifier)
    throw new Refusal(403, 'billing_unavailable', 'Purchases are not available on this server.');
  const purchase = await verifier.verify(receipt);
  if (!purchase)
    throw new Refusal(400, 'invalid_receipt', 'The store did not confirm that purchase.');
  return purchase;
}

export async function redeemReceipt(
  services: Services,
  learnerId: string,
  receipt: string,
): Promise<Entitlement> {
  const { id, ...terms } = await verifyReceipt(services.receipts, receipt);
  return withJournal(
    services,
    learnerId,
    { mocks: 'scoredFree' },
    async (journal, { database }) => {
      const [owner] = await database
        .insert(purchases)
        .values({ id, learnerId })
        .onConflictDoUpdate({ target: purchases.id, set: { id } })
        .returning();
      if (owner?.learnerId !== learnerId)
        throw new Refusal(409, 'receipt_in_use', 'That purchase belongs to another account.');
      return honorPurchase(journal, terms);
    },
  );
}
