import { append, type Journal } from '../ledger/journal';
import { rescoreMocks } from '../mocks/sitting';
import { Refusal } from '../refusal';
import { changePlan, entitlementOf, type Entitlement, type PlanTerms } from './entitlement';

/** Starts a paid plan or, with null, ends it. With all mocks loaded, earlier results gain their per-task rows. */
export function setPlan(journal: Journal, terms: PlanTerms | null): Entitlement {
  const { books, now } = journal;
  const paidPeriods = changePlan(books.standing.paidPeriods, now, terms);
  append(journal, { type: 'entitlement', id: journal.newId(), at: now, paidPeriods });
  if (terms) rescoreMocks(journal);
  return entitlementOf(paidPeriods, now);
}

/** A verified purchase never shortens the plan that the learner has. */
export function honorPurchase(journal: Journal, terms: PlanTerms): Entitlement {
  if (terms.until <= journal.now)
    throw new Refusal(400, 'receipt_expired', 'That purchase has expired.');
  const { paidPeriods } = journal.books.standing;
  const longer = paidPeriods.filter(({ until }) => until >= terms.until);
  if (longer.some(({ period }) => period)) return entitlementOf(paidPeriods, journal.now);
  const bought = setPlan(journal, terms);
  // A longer grant goes back on top, and cannot later be cut below the purchase.
  const [grant] = longer;
  return grant ? setPlan(journal, { until: grant.until, period: null }) : bought;
}
