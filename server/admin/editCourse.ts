import { createCatalog, type Catalog } from '../../core/content/catalog';
import { changesOf } from '../../core/content/feed';
import type { ItemProblem } from '../../core/content/itemChecks';
import { Refusal } from '../../core/refusal';
import type { FailedChecks } from '../../core/wire/admin';
import { describeIssues } from '../../core/wire/issues';
import { regradePending } from '../content/regrade';
import { saveChanges, type ContentChange } from '../content/saveChanges';
import { transact, type Queryable, type Transaction } from '../database/database';
import type { Services } from '../services';

export interface CourseViews {
  catalog: Catalog;
  /** Everything that was ever published, so that a retired item keeps its place and track. */
  outline: Catalog;
}

interface Desk extends CourseViews {
  transaction: Transaction;
  save(changes: ContentChange[]): Promise<void>;
}

export async function viewCourse(
  services: Services,
  database: Queryable = services.database,
): Promise<CourseViews> {
  const { items, catalog } = await services.course.current(database);
  return {
    catalog,
    outline: createCatalog(changesOf(items.map(item => ({ ...item, retired: false })))),
  };
}

/** Runs one editor's change while no other can, then regrades the answers to any corrected key. */
export async function editCourse<Result>(
  services: Services,
  editorId: string,
  work: (desk: Desk) => Promise<Result>,
): Promise<Result> {
  const result = await transact(services.database, 'editingCourse', async transaction =>
    work({
      ...(await viewCourse(services, transaction)),
      transaction,
      save: changes => saveChanges(transaction, changes, editorId, services.now()),
    }),
  );
  await regradePending(services);
  return result;
}

export const editConflict = () =>
  new Refusal(409, 'edit_conflict', 'Someone else has changed this since you opened it.');

export const failedChecks = (problems: ItemProblem[]): FailedChecks => ({
  code: 'failed_checks',
  message: describeIssues(problems.map(({ field, message }) => ({ path: [field], message }))),
  problems,
});

export const statusFor = (outcome: object, ifSaved = 200) =>
  'problems' in outcome ? 422 : ifSaved;
