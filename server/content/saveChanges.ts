import { randomInt } from 'node:crypto';
import { getTableColumns, inArray, sql } from 'drizzle-orm';
import { chunk, mapValues, omit, snakeCase } from 'es-toolkit';
import type { ContentItem, ContentKind } from '../../core/content/schema';
import type { Transaction } from '../database/database';
import { contentItems, contentVersions, pendingRegrades, seenQuestions } from '../database/schema';
import { latestRevision } from './courseCache';

export type ContentRow = typeof contentItems.$inferSelect;

export interface ContentChange {
  kind: ContentKind;
  item: ContentItem;
  action: (typeof contentVersions.$inferSelect)['action'];
  /** The item's row as read in this transaction; undefined for a new item. */
  before: ContentRow | undefined;
}

/** Keeps a statement under PostgreSQL's limit on parameters. */
const ROWS_A_STATEMENT = 1000;
/** A cursor's 15 digits hold 20 million leaps. */
const MAX_REVISION_LEAP = 100_000_000;

const TAKE_NEW_ROW = mapValues(omit(getTableColumns(contentItems), ['id']), (_, name) =>
  sql.raw(`excluded.${snakeCase(name)}`),
);

const keyOf = (item?: ContentItem | null) =>
  item && 'correctId' in item ? item.correctId : undefined;
export const correctsKey = ({ action, before, item }: Omit<ContentChange, 'kind'>) =>
  action === 'publish' && !!before?.live && keyOf(before.live) !== keyOf(item);

function stateAfter({ action, item, before }: ContentChange, revision: number) {
  const { live = null, draft = null, retired = false, revision: lastRevision = 0 } = before ?? {};
  switch (action) {
    case 'publish':
      return { live: item, draft: null, retired: false, revision };
    case 'draft':
      return { live, draft: item, retired, revision: lastRevision };
    case 'retire':
      return { live, draft, retired: true, revision: live ? revision : lastRevision };
  }
}

/**
 * The one way that the course changes, for files and editors alike. It needs an `editingCourse`
 * transaction, and `regradePending` after the commit.
 */
export async function saveChanges(
  transaction: Transaction,
  changes: ContentChange[],
  editorId: string | null,
  now: number,
): Promise<void> {
  const at = new Date(now);
  // After a restore from backup, a random leap keeps clear of the revisions that were lost.
  let revision = (await latestRevision(transaction)) + randomInt(MAX_REVISION_LEAP);
  const versionAfter = ({ before }: ContentChange) => (before?.version ?? 0) + 1;

  for (const part of chunk(changes, ROWS_A_STATEMENT)) {
    const rows = part.map(change => ({
      id: change.item.id,
      kind: change.kind,
      ...stateAfter(change, ++revision),
      edited: editorId !== null || !!change.before?.edited,
      version: versionAfter(change),
      updatedAt: at,
    }));
    await transaction
      .insert(contentItems)
      .values(rows)
      .onConflictDoUpdate({ target: contentItems.id, set: TAKE_NEW_ROW });
    await transaction.insert(contentVersions).values(
      part.map(change => ({
        itemId: change.item.id,
        version: versionAfter(change),
        action: change.action,
        item: change.item,
        earlierRevision: change.before?.revision,
        fromFiles: editorId === null,
        editorId,
        createdAt: at,
      })),
    );
  }

  const correctedIds = changes.filter(correctsKey).map(({ item }) => item.id);
  if (correctedIds.length === 0) return;
  const { learnerId, questionId } = seenQuestions;
  await transaction
    .insert(pendingRegrades)
    .select(
      transaction
        .select({ learnerId, questionId })
        .from(seenQuestions)
        .where(sql`${inArray(questionId, correctedIds)} and first_choice is not null`),
    )
    .onConflictDoNothing();
}
