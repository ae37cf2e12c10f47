import { isEqual } from 'es-toolkit';
import { CONTENT_KINDS } from '../../core/content/catalog';
import type { ContentItem, Course } from '../../core/content/schema';
import { leavingItems } from '../../core/editing/leavingItems';
import { transact } from '../database/database';
import { contentItems } from '../database/schema';
import type { World } from '../services';
import { saveChanges, type ContentChange } from './saveChanges';

/** A fresh checkout changes every file's time, which is no change to a lesson. */
const saysTheSame = (a: ContentItem, b: ContentItem | null) =>
  isEqual({ ...a, updatedAt: null }, { ...b, updatedAt: null });

/** Brings the database in line with the course files, but for the items that an editor has touched. */
export function loadCourse(
  { database, now }: Pick<World, 'database' | 'now'>,
  course: Course,
): Promise<void> {
  return transact(database, 'editingCourse', async transaction => {
    const rows = await transaction.select().from(contentItems);
    const byId = new Map(rows.map(row => [row.id, row]));
    const changes: ContentChange[] = [];
    for (const kind of CONTENT_KINDS) {
      for (const item of course[kind]) {
        const before = byId.get(item.id);
        // Editors name and weigh the domains, but only the files say which there are.
        if (before?.edited && !(kind === 'domains' && before.retired)) continue;
        if (!before || before.retired || !saysTheSame(item, before.live))
          changes.push({ kind, item, action: 'publish', before });
      }
    }
    for (const before of leavingItems(rows, course))
      changes.push({ kind: before.kind, item: before.live, action: 'retire', before });
    await saveChanges(transaction, changes, null, now());
  });
}
