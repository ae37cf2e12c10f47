import { randomUUID } from 'node:crypto';
import type { Journal } from '../../core/ledger/journal';
import type { LogRecord } from '../../core/wire/records';
import { transact, type Transaction } from '../database/database';
import type { Services } from '../services';
import { loadBooks, type LockedLearner, type Needs } from './loadBooks';
import { saveJournal } from './saveJournal';

interface Held {
  transaction: Transaction;
  /** Its device floors are saved with the journal. */
  learner: LockedLearner;
  /** The records found among `Needs.recordIds`. */
  stored: LogRecord[];
}

/** The one way that a learner's log grows: lock the learner, load what is needed, run the rules, store the result. */
export function withJournal<Result>(
  services: Services,
  learnerId: string,
  needs: Needs,
  work: (journal: Journal, held: Held) => Result | Promise<Result>,
): Promise<Result> {
  return transact(services.database, { learnerId }, async transaction => {
    const { learner, books, stored } = await loadBooks(
      transaction,
      learnerId,
      needs,
      services.now(),
    );
    const now = services.now();
    const { catalog } = await services.course.atLeast(learner.courseRevision, transaction);
    const daysBefore = new Map(books.days);
    const floorsBefore = learner.deviceFloors;

    const journal: Journal = {
      books,
      catalog,
      now,
      earliest: learner.createdAt,
      added: [],
      newId: randomUUID,
    };
    const result = await work(journal, { transaction, learner, stored });
    if (journal.added.length > 0 || learner.deviceFloors !== floorsBefore)
      await saveJournal(transaction, learner, journal, daysBefore);
    return result;
  });
}
