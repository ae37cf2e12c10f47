import { createHash } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import { eq, inArray, or } from 'drizzle-orm';
import { intersection } from 'es-toolkit';
import { changedFields } from '../../core/editing/differences';
import { planImport } from '../../core/editing/importPlan';
import { pageOf } from '../../core/editing/listing';
import { cellsOf, columnOf, SHEET_COLUMNS } from '../../core/editing/sheetFormats';
import { itemIdFrom, workingCopy } from '../../core/editing/storedItem';
import { Refusal } from '../../core/refusal';
import type { ImportReport, ItemQuery, SheetKind } from '../../core/wire/admin';
import { correctsKey } from '../content/saveChanges';
import type { Queryable } from '../database/database';
import { contentItems, contentVersions } from '../database/schema';
import type { Services } from '../services';
import { readCsv, writeCsv, type Sheet } from './csv';
import { editCourse, viewCourse } from './editCourse';
import { findItems } from './items';

const digestOf = (text: string) => createHash('sha256').update(text).digest('hex');

/** Retired items are left out. */
export async function exportSheet(
  services: Services,
  kind: SheetKind,
  query: ItemQuery,
): Promise<string> {
  const found = (await findItems(services, kind, query)).filter(
    ({ status }) => status !== 'retired',
  );
  const { data } = pageOf(found, { ...query, sort: 'place', page: 1, perPage: found.length });
  const rows = data.map(record => ({
    id: record.id,
    version: String(record.version),
    status: record.status === 'published' ? 'published' : 'draft',
    ...cellsOf(record),
  }));
  return writeCsv(SHEET_COLUMNS[kind], rows);
}

async function plan(
  services: Services,
  kind: SheetKind,
  sheet: Sheet,
  database: Queryable = services.database,
) {
  const givenIds = sheet.rows.flatMap(({ cells }) => cells.id?.toLowerCase() || []);
  const stored = await database
    .select()
    .from(contentItems)
    .where(or(eq(contentItems.kind, kind), inArray(contentItems.id, givenIds)));
  const idFor = (identity: string) => itemIdFrom(kind, digestOf(identity));
  const { changes, unchanged, refused } = await planImport(kind, sheet.rows, {
    ...(await viewCourse(services, database)),
    stored,
    idFor,
    giveWay: setImmediate,
  });

  const updated = changes.flatMap(change => {
    const { row, item, action, before } = change;
    if (!before) return [];
    const replaced = (action === 'publish' && before.live) || workingCopy(before);
    const changed = changedFields(replaced, item).map(({ field }) => columnOf(field));
    const fields = changed.length > 0 ? intersection(SHEET_COLUMNS[kind], changed) : ['status'];
    return { row, id: item.id, fields, action, regrades: correctsKey(change) };
  });
  const report: ImportReport = {
    added: changes.length - updated.length,
    unchanged,
    updated,
    drafts: changes.filter(({ action }) => action === 'draft').length,
    refused,
    ignoredColumns: sheet.ignoredColumns,
    fingerprint: digestOf(
      JSON.stringify(changes.map(({ item, action, before }) => [item, action, before?.version])),
    ),
  };
  return { changes, report };
}

export async function previewSheet(
  services: Services,
  kind: SheetKind,
  file: Uint8Array,
): Promise<ImportReport> {
  const sheet = readCsv(file, SHEET_COLUMNS[kind]);
  return (await plan(services, kind, sheet)).report;
}

/** Saves the good rows in one transaction, provided that they still do what the preview showed. */
export async function importSheet(
  services: Services,
  editorId: string,
  kind: SheetKind,
  file: Uint8Array,
  previewed: string,
): Promise<ImportReport> {
  const sheet = readCsv(file, SHEET_COLUMNS[kind]);
  // Syncs wait while the course is locked, so the rows are checked first, and again only after an edit.
  const savesSeen = await services.database.$count(contentVersions);
  const planned = await plan(services, kind, sheet);
  return editCourse(services, editorId, async ({ transaction, save }) => {
    const stillHolds = (await transaction.$count(contentVersions)) === savesSeen;
    const { changes, report } = stillHolds
      ? planned
      : await plan(services, kind, sheet, transaction);
    if (changes.length > 0 && report.fingerprint !== previewed)
      throw new Refusal(
        409,
        'stale_preview',
        'The course has changed since the preview, so nothing was imported. Check the new preview.',
      );
    await save(changes.map(change => ({ kind, ...change })));
    return report;
  });
}
