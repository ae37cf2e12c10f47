import { eq } from 'drizzle-orm';
import { appendRegrade } from '../../core/ledger/staleKeys';
import { rescoreMocks } from '../../core/mocks/sitting';
import { isRefusal } from '../../core/refusal';
import { pendingRegrades } from '../database/schema';
import { withJournal } from '../learners/withJournal';
import type { Services } from '../services';

function regradeLearner(services: Services, learnerId: string): Promise<void> {
  return withJournal(services, learnerId, { mocks: 'all' }, async (journal, { database }) => {
    const claimed = await database
      .delete(pendingRegrades)
      .where(eq(pendingRegrades.learnerId, learnerId))
      .returning();
    for (const { questionId } of claimed) appendRegrade(journal, questionId);
    rescoreMocks(journal);
  });
}

/** Applies corrected keys, a learner at a time. What a crash leaves undone, the next call finishes. */
export async function regradePending(services: Services): Promise<void> {
  const waiting = await services.database
    .selectDistinct({ learnerId: pendingRegrades.learnerId })
    .from(pendingRegrades);
  for (const { learnerId } of waiting) {
    await regradeLearner(services, learnerId).catch(error => {
      if (!isRefusal(error, 'account_deleted')) throw error;
    });
  }
}
