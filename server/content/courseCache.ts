import { asc, gt, max } from 'drizzle-orm';
import { createCatalog, type Catalog } from '../../core/content/catalog';
import { changesOf, type PublishedItem } from '../../core/content/feed';
import type { Queryable } from '../database/database';
import { contentItems } from '../database/schema';

/** The published course at one revision. A new revision makes a new catalog, so it can key other caches. */
export interface CourseSnapshot {
  revision: number;
  items: PublishedItem[];
  catalog: Catalog;
}

export interface CourseCache {
  current(database: Queryable): Promise<CourseSnapshot>;
  /** For a caller that has just read the latest revision itself. */
  atLeast(revision: number, database: Queryable): Promise<CourseSnapshot>;
}

const snapshotOf = (items: PublishedItem[]): CourseSnapshot => ({
  revision: items.at(-1)?.revision ?? 0,
  items,
  catalog: createCatalog(changesOf(items)),
});

export async function latestRevision(database: Queryable): Promise<number> {
  const [latest] = await database
    .select({ revision: max(contentItems.revision) })
    .from(contentItems);
  return latest?.revision ?? 0;
}

/** Every use checks the revision in the database, so an edit on another instance shows at once. */
export function createCourseCache(): CourseCache {
  let snapshot = snapshotOf([]);

  async function atLeast(revision: number, database: Queryable): Promise<CourseSnapshot> {
    const known = snapshot;
    if (known.revision >= revision) return known;
    const rows = await database
      .select()
      .from(contentItems)
      .where(gt(contentItems.revision, known.revision))
      .orderBy(asc(contentItems.revision));
    if (snapshot.revision >= revision) return snapshot;
    const changedIds = new Set(rows.map(row => row.id));
    snapshot = snapshotOf([
      ...known.items.filter(({ item }) => !changedIds.has(item.id)),
      ...rows.flatMap(row =>
        row.live
          ? { kind: row.kind, item: row.live, retired: row.retired, revision: row.revision }
          : [],
      ),
    ]);
    return snapshot;
  }

  return { atLeast, current: async database => atLeast(await latestRevision(database), database) };
}
