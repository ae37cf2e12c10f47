import { entitlementOf } from '../account/entitlement';
import { setPlan } from '../account/setPlan';
import type { Journal } from '../ledger/journal';
import { Refusal } from '../refusal';
import { dateAt, instantOf } from '../time/calendar';
import { addDays, daysBetween, type LocalDate } from '../time/dates';

const MAX_GRANT_DAYS = 3653;

/** Makes a learner paid to the end of a day in their own zone or, with null, free from now on. */
export function grantPlan(journal: Journal, through: LocalDate | null): void {
  const { paidPeriods, preferences, calendar } = journal.books.standing;
  const { expiresAt } = entitlementOf(paidPeriods, journal.now);
  if (through === null) {
    if (!expiresAt) throw new Refusal(409, 'not_paid', 'This learner has no paid plan to end.');
    setPlan(journal, null);
    return;
  }
  const until = instantOf(addDays(through, 1), 0, preferences.timezone);
  if (until <= journal.now || daysBetween(dateAt(calendar, journal.now), through) > MAX_GRANT_DAYS)
    throw new Refusal(400, 'invalid_date', 'Pick a date from today to ten years ahead.');
  const bought = paidPeriods.findLast(each => each.period && each.until > until);
  if (bought)
    throw new Refusal(
      400,
      'invalid_date',
      `This learner has bought a plan through ${dateAt(calendar, bought.until - 1)}. Pick that date or a later one.`,
    );
  setPlan(journal, { until, period: null });
}
