import { ALLOWANCES } from '../../core/account/allowances';
import { quotasAt } from '../../core/account/quotas';
import { append, type Journal } from '../../core/ledger/journal';
import type { Context } from '../../core/ledger/judge';
import { Refusal } from '../../core/refusal';
import { dateAt } from '../../core/time/calendar';
import type { Draft } from './drafts';

export function demandPro({ books, now }: Context): void {
  if (quotasAt(books, now).plan === 'free')
    throw new Refusal(402, 'pro_required', 'Study plans come with Pro.');
}

export function demandQuota({ books, now }: Context): void {
  const { plan, coachMessages } = quotasAt(books, now);
  if (coachMessages > 0) return;
  const limit = ALLOWANCES[plan].coachMessagesADay;
  throw plan === 'free'
    ? new Refusal(402, 'quota_exceeded', `You have used today’s ${limit} free coach messages.`)
    : new Refusal(
        429,
        'fair_use',
        `You have reached today’s fair use of ${limit} messages. The coach is back at midnight.`,
      );
}

export function charge(
  journal: Journal,
  { questionId, plan }: Pick<Draft, 'questionId' | 'plan'>,
): void {
  demandQuota(journal);
  const { books, now: at } = journal;
  const date = dateAt(books.standing.calendar, at);
  append(journal, { type: 'coachUse', id: journal.newId(), at, date, quizQuestionId: questionId });
  if (plan) append(journal, { type: 'studyPlan', id: journal.newId(), at, ...plan });
}
