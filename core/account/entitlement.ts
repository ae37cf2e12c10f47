import { isoTime } from '../time/dates';

export interface PaidPeriod {
  from: number;
  until: number;
  /** Null for a plan that an editor granted. */
  period: 'monthly' | 'yearly' | null;
}

/** Without `from`, the period starts when it is recorded. */
export type PlanTerms = Omit<PaidPeriod, 'from'> & { from?: number };

export type Plan = 'free' | 'pro';

export interface Entitlement {
  plan: Plan;
  period: PaidPeriod['period'];
  expiresAt: string | null;
}

const periodAt = (periods: readonly PaidPeriod[], at: number) =>
  periods.findLast(({ from, until }) => from <= at && at < until);

/** No period starts in the future, so a device whose clock lags still sees a purchase at once. */
const runningPeriod = (periods: readonly PaidPeriod[], now: number) =>
  periodAt(periods, Math.max(now, periods.at(-1)?.from ?? 0));

export const wasPaidAt = (periods: readonly PaidPeriod[], at: number) =>
  periodAt(periods, at) !== undefined;
export const planOf = (periods: readonly PaidPeriod[], now: number): Plan =>
  runningPeriod(periods, now) ? 'pro' : 'free';

export function entitlementOf(periods: readonly PaidPeriod[], now: number): Entitlement {
  const running = runningPeriod(periods, now);
  return running
    ? { plan: 'pro', period: running.period, expiresAt: isoTime(running.until) }
    : { plan: 'free', period: null, expiresAt: null };
}

/** Ends the running period now, and starts `next` if given. The past stays, since freezes rest on it. */
export function changePlan(
  periods: readonly PaidPeriod[],
  now: number,
  next: PlanTerms | null,
): PaidPeriod[] {
  // A bought period runs on beneath a grant, so that a later grant can still see its end.
  const runsOn = ({ period }: PaidPeriod) => period && next?.period === null;
  const past = periods.map(period =>
    runsOn(period) ? period : { ...period, until: Math.min(period.until, now) },
  );
  if (!next) return past;
  const { from = now, until, period } = next;
  return [...past, { from: Math.min(from, now), until, period }];
}
