import { randomUUID } from 'node:crypto';
import type { Journal } from '../../core/ledger/journal';
import type { LogRecord } from '../../core/wire/records';
import { transact, type Queryable } from '../database/database';
import type { Services } from '../services';
import { loadBooks, type LoadedLearner, type Needs } from './loadBooks';
import { Overtaken, saveJournal } from './saveJournal';

interface Loaded {
  /** In `withJournal`, the transaction that saves the journal. */
  database: Queryable;
  /** Its device floors are saved with the journal. */
  learner: LoadedLearner;
  /** The records found among `Needs.recordIds`. */
  stored: LogRecord[];
}

type Work<Result> = (journal: Journal, loaded: Loaded) => Result | Promise<Result>;

async function change<Result>(
  database: Queryable,
  services: Services,
  learnerId: string,
  needs: Needs,
  work: Work<Result>,
): Promise<Result> {
  const { learner, books, stored } = await loadBooks(database, learnerId, needs, services.now());
  const now = services.now();
  const { catalog } = await services.course.atLeast(learner.courseRevision, database);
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
  const result = await work(journal, { database, learner, stored });
  if (journal.added.length > 0 || learner.deviceFloors !== floorsBefore)
    await saveJournal(database, learner, journal, daysBefore);
  return result;
}

/** The way that a learner's log grows: lock the learner, load what is needed, run the rules, store the result. */
export const withJournal = <Result>(
  services: Services,
  learnerId: string,
  needs: Needs,
  work: Work<Result>,
) =>
  transact(services.database, { learnerId }, transaction =>
    change(transaction, services, learnerId, needs, work),
  );

/**
 * For work that writes to the journal alone, and so can run twice. It first tries without the lock,
 * in half the statements.
 */
export const withOptimisticJournal: typeof withJournal = (services, ...task) =>
  change(services.database, services, ...task).catch((error: unknown) => {
    if (error instanceof Overtaken) return withJournal(services, ...task);
    throw error;
  });
