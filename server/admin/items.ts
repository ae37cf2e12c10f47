import { and, eq } from 'drizzle-orm';
import type { Catalog } from '../../core/content/catalog';
import { gatekeeperOf } from '../../core/editing/gatekeeper';
import { itemFilter } from '../../core/editing/listing';
import { reasonToKeep } from '../../core/editing/publishedRules';
import { changesNothing, placeOf, statusOf, workingCopy } from '../../core/editing/storedItem';
import { readTypedItem } from '../../core/editing/typedItem';
import { Refusal } from '../../core/refusal';
import { isoTime } from '../../core/time/dates';
import type {
  EditableKind,
  FailedChecks,
  ItemQuery,
  ItemRecord,
  SaveAction,
} from '../../core/wire/admin';
import type { ContentRow } from '../content/saveChanges';
import type { Queryable } from '../database/database';
import { contentItems } from '../database/schema';
import { notFound } from '../http/errors';
import type { Services } from '../services';
import { editConflict, editCourse, failedChecks, viewCourse } from './editCourse';
import { versionsOf } from './history';

interface Target {
  kind: EditableKind;
  id: string;
  /** The version that the editor saw; none for a new item. */
  version?: number;
}

function recordOf(row: ContentRow, outline: Catalog): ItemRecord {
  const item = workingCopy(row);
  return {
    ...item,
    status: statusOf(row),
    version: row.version,
    savedAt: row.updatedAt.toISOString(),
    place: placeOf(item, outline),
    publishedKey: row.live && 'correctId' in row.live ? row.live.correctId : undefined,
  };
}

async function rowOf(database: Queryable, { kind, id }: Target): Promise<ContentRow> {
  const [row] = await database
    .select()
    .from(contentItems)
    .where(and(eq(contentItems.id, id), eq(contentItems.kind, kind)));
  if (!row) throw notFound();
  return row;
}

export async function readItem(services: Services, target: Target): Promise<ItemRecord> {
  const { outline } = await viewCourse(services);
  return recordOf(await rowOf(services.database, target), outline);
}

export async function findItems(
  services: Services,
  kind: EditableKind,
  query: ItemQuery,
): Promise<ItemRecord[]> {
  const { outline } = await viewCourse(services);
  const rows = await services.database
    .select()
    .from(contentItems)
    .where(eq(contentItems.kind, kind));
  return rows.filter(itemFilter(query, outline)).map(row => recordOf(row, outline));
}

export function saveItem(
  services: Services,
  editorId: string,
  target: Target,
  { action, ...fields }: { action: SaveAction },
): Promise<ItemRecord | FailedChecks> {
  const { kind, id, version } = target;
  const typed = readTypedItem(kind, { ...fields, id, updatedAt: isoTime(services.now()) });
  const { item } = typed;
  return editCourse(services, editorId, async ({ transaction, catalog, outline, save }) => {
    const [before] = await transaction.select().from(contentItems).where(eq(contentItems.id, id));
    if (version && before?.kind !== kind) throw notFound();
    // Also covers a save that is sent again because its reply was lost.
    if (before && item && changesNothing(before, item, action)) return recordOf(before, outline);
    if (before && !version) throw new Refusal(409, 'id_taken', `There is already an item ${id}.`);
    if (before?.version !== version) throw editConflict();

    const problems = gatekeeperOf(catalog, outline, item)(typed, action, before?.live);
    if (!item || problems.length > 0) return failedChecks(problems);
    await save([{ kind, item, action, before }]);
    return recordOf(await rowOf(transaction, target), outline);
  });
}

export function retireItem(
  services: Services,
  editorId: string,
  target: Target,
): Promise<ItemRecord> {
  return editCourse(services, editorId, async ({ transaction, catalog, outline, save }) => {
    const before = await rowOf(transaction, target);
    const [last] = await versionsOf(transaction, [target.id]);
    // A form takes on the version in the reply, so it may have missed nothing but the retiring.
    const repeated = last?.action === 'retire' && before.version - 1 === target.version;
    if (before.version !== target.version && !repeated) throw editConflict();
    if (before.retired) return recordOf(before, outline);
    const reason = before.live && reasonToKeep(before.live, catalog);
    if (reason) throw new Refusal(409, 'still_needed', reason);
    await save([{ kind: target.kind, item: workingCopy(before), action: 'retire', before }]);
    return recordOf(await rowOf(transaction, target), outline);
  });
}
