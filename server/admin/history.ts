import { desc, eq, inArray } from 'drizzle-orm';
import type { Queryable } from '../database/database';
import { contentVersions, learners } from '../database/schema';

/** Every saved version of these items, newest first. */
export async function versionsOf(database: Queryable, itemIds: string[]) {
  const { itemId, version, action, item, fromFiles, createdAt } = contentVersions;
  const rows = await database
    .select({ version, action, item, fromFiles, createdAt, editor: learners.email })
    .from(contentVersions)
    .leftJoin(learners, eq(learners.id, contentVersions.editorId))
    .where(inArray(itemId, itemIds))
    .orderBy(desc(version));
  return rows.map(({ createdAt: at, ...row }) => ({ ...row, savedAt: at.toISOString() }));
}
