import { eq } from 'drizzle-orm';
import { append } from '../../core/ledger/journal';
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
    for (const { questionId } of claimed) {
      const correctId = journal.catalog.question(questionId)?.correctId;
      if (correctId)
        append(journal, {
          type: 'regrade',
          id: journal.newId(),
          at: journal.now,
          questionId,
          correctId,
        });
    }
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
