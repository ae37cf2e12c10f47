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
  const current = entitlementOf(journal.books.standing.paidPeriods, journal.now);
  return current.expiresAt && Date.parse(current.expiresAt) >= terms.until
    ? current
    : setPlan(journal, terms);
}
