import { tallyOn, type Books } from '../ledger/books';
import { dateAt } from '../time/calendar';
import { monthOf, type LocalDate } from '../time/dates';
import { ALLOWANCES } from './allowances';
import { planOf, type Plan } from './entitlement';

export interface Counters {
  date: LocalDate;
  questionsUsed: number;
  coachUsed: number;
  fullMocksUsed: number;
}

export function countersAt(books: Books, now: number): Counters {
  const { calendar, fullMocks } = books.standing;
  const date = dateAt(calendar, now);
  const { questionsUsed, coachUsed } = tallyOn(books, date);
  return {
    date,
    questionsUsed,
    coachUsed,
    fullMocksUsed: fullMocks.month === monthOf(date) ? fullMocks.used : 0,
  };
}

/** What is left right now. Unlimited is Infinity. */
export interface Quotas {
  plan: Plan;
  questions: number;
  coachMessages: number;
  fullMocks: number;
}

export function quotasAt(books: Books, now: number): Quotas {
  const plan = planOf(books.standing.paidPeriods, now);
  const allowance = ALLOWANCES[plan];
  const used = countersAt(books, now);
  return {
    plan,
    questions: Math.max(0, allowance.questionsADay - used.questionsUsed),
    coachMessages: Math.max(0, allowance.coachMessagesADay - used.coachUsed),
    fullMocks: Math.max(0, allowance.fullMocksAMonth - used.fullMocksUsed),
  };
}
