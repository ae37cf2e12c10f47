import { expect, test } from 'vitest';
import { ledgerLearner } from '../../test/support/ledgers';
import { entitlementOf } from '../account/entitlement';
import { honorPurchase, setPlan } from '../account/setPlan';
import { grantPlan } from './grantPlan';

test('a corrected grant cannot shorten the store plan beneath it', () => {
  const learner = ledgerLearner({ start: '2027-01-15T12:00:00Z' });
  const grant = through => learner.journal(journal => grantPlan(journal, through));
  const expiry = () => entitlementOf(learner.ledger.standing.paidPeriods, learner.now).expiresAt;
  const until = Date.parse('2028-01-15T12:00:00Z');
  learner.journal(journal => setPlan(journal, { period: 'yearly', until }));

  grant('2028-06-30');
  expect(() => grant('2027-02-28')).toThrow('bought a plan through 2028-01-15');
  expect(expiry()).toBe('2028-07-01T00:00:00.000Z');
  grant('2028-01-15');
  expect(expiry()).toBe('2028-01-16T00:00:00.000Z');
  grant(null);
  expect(expiry()).toBeNull();
});

test('a purchase made under a longer grant cannot be cut short either', () => {
  const learner = ledgerLearner({ start: '2027-01-15T12:00:00Z' });
  const grant = through => learner.journal(journal => grantPlan(journal, through));
  grant('2028-06-30');
  const bought = { until: Date.parse('2028-01-15T12:00:00Z'), period: 'yearly' };
  expect(learner.journal(journal => honorPurchase(journal, bought)).expiresAt).toMatch(
    '2028-07-01',
  );
  expect(() => grant('2027-02-28')).toThrow('bought a plan through 2028-01-15');
});
