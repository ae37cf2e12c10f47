import { isEqual } from 'es-toolkit';
import type { Catalog } from '../content/catalog';
import type { ItemProblem } from '../content/itemChecks';
import type { ContentItem } from '../content/schema';
import type { ImportReport, SaveAction, SheetKind } from '../wire/admin';
import { gatekeeperOf } from './gatekeeper';
import { columnOf, identityOf, keywordOf, typedFrom, type Cells } from './sheetFormats';
import { changesNothing, placeOf, saysTheSame, workingCopy, type StoredItem } from './storedItem';
import { readTypedItem } from './typedItem';

export interface SheetRow {
  row: number;
  cells: Cells;
  /** An error value, or a sign that the cells have slipped sideways. */
  damage: ItemProblem[];
}

interface RowChange<Stored> {
  item: ContentItem;
  action: SaveAction;
  before: Stored | undefined;
}

interface ImportPlan<Stored> extends Pick<ImportReport, 'unchanged' | 'refused'> {
  changes: (RowChange<Stored> & { row: number })[];
}

interface Course<Stored> {
  /** Every item of the sheet's kind, and any other whose id the sheet uses. */
  stored: Stored[];
  catalog: Catalog;
  outline: Catalog;
  /** The same identity always gets the same id, so a row is known again even after its item was edited. */
  idFor(identity: string): string;
  /** Awaited between rows, so that a long sheet does not hold up the learners' requests. */
  giveWay(): Promise<void>;
}

const ACTIONS = new Map<string, SaveAction>([
  ['published', 'publish'],
  ['draft', 'draft'],
]);

const refuse = (field: string, message: string) => [{ field, message }];

function overwriteProblems(before: StoredItem, version: string | undefined): ItemProblem[] {
  if (before.retired)
    return refuse('id', `${before.id} is retired. Publish it in the editor first`);
  if (!version)
    return refuse(
      'version',
      `${before.id} already exists and differs from this row. To change it, edit its row in an export`,
    );
  return Number(version) === before.version
    ? []
    : refuse(
        'version',
        `${before.id} is now at version ${before.version}, so this row may undo an edit. Export it again`,
      );
}

/** By id, the first two rows that share it and differ. Nothing tells which of them is the copy. */
function clashesAmong(rows: SheetRow[]) {
  const clashes = new Map<string, [number, number]>();
  const firsts = new Map<string, SheetRow>();
  for (const each of rows) {
    const id = each.cells.id?.toLowerCase();
    if (!id || clashes.has(id)) continue;
    const first = firsts.get(id) ?? each;
    firsts.set(id, first);
    if (!isEqual(first.cells, each.cells)) clashes.set(id, [first.row, each.row]);
  }
  return clashes;
}

/** Decides what each row of a sheet would do to the course. */
export async function planImport<Stored extends StoredItem>(
  kind: SheetKind,
  rows: SheetRow[],
  { stored, catalog, outline, idFor, giveWay }: Course<Stored>,
): Promise<ImportPlan<Stored>> {
  const problemsWith = gatekeeperOf(catalog, outline);
  const byId = new Map(stored.map(each => [each.id, each]));
  const idsByIdentity = new Map(
    stored.filter(each => !each.retired).map(each => [identityOf(workingCopy(each)), each.id]),
  );
  const taskIds = new Map(catalog.tasks.map(task => [keywordOf(placeOf(task, catalog)), task.id]));
  const firstRows = new Map<string, number>();
  const clashes = clashesAmong(rows);

  function withTaskId(cells: Cells): Cells {
    const { task } = cells;
    return !task || outline.task(task) ? cells : { ...cells, task: taskIds.get(keywordOf(task)) };
  }

  function idOf(cells: Cells): string {
    if (cells.id) return cells.id.toLowerCase();
    const { item } = readTypedItem(kind, typedFrom(kind, cells));
    const identity = item ? identityOf(item) : '';
    return idsByIdentity.get(identity) ?? idFor(identity);
  }

  function judgeRow({
    row,
    cells: given,
    damage,
  }: SheetRow): RowChange<Stored> | ItemProblem[] | 'unchanged' {
    if (damage.length > 0) return damage;
    const cells = withTaskId(given);
    if (given.task && !cells.task)
      return refuse('task', 'There is no such task. Name one as in RBT A.1');
    const id = idOf(cells);
    const clash = cells.id && clashes.get(id);
    if (clash)
      return refuse(
        'id',
        `Rows ${clash.join(' and ')} share this id but differ. Empty the id and version of each row that is a new item, or keep only one row`,
      );
    const before = byId.get(id);
    if (before && before.kind !== kind) return refuse('id', `${id} is another kind of item`);
    const action = ACTIONS.get(keywordOf(cells.status || (before?.draft ? 'draft' : 'published')));
    if (!action) return refuse('status', 'Use published or draft');

    const typed = readTypedItem(kind, {
      ...typedFrom(kind, cells, before && workingCopy(before)),
      id,
    });
    const { item } = typed;
    if (!item) return typed.faults;
    if (cells.key && 'correctId' in item && !item.correctId)
      return refuse('key', 'Use A, B, C or D');
    if (firstRows.has(id)) return refuse('id', `The same item as row ${firstRows.get(id)}`);
    if (before) {
      if (changesNothing(before, item, action)) return 'unchanged';
      const overwrites = overwriteProblems(before, cells.version);
      // A row from before a draft repeats what is published. Only a current one takes the draft back.
      if (overwrites.length > 0) return saysTheSame(item, before.live) ? 'unchanged' : overwrites;
    }
    const problems = problemsWith(typed, action, before?.live);
    if (problems.length > 0) return problems;
    firstRows.set(id, row);
    return { item, action, before };
  }

  /** An item that this sheet adds has no id that the editor knows yet. */
  const nameRows = (message: string) =>
    message.replace(/[a-z0-9]+(-[a-z0-9]+)+/g, id =>
      firstRows.has(id) ? `row ${firstRows.get(id)}` : id,
    );

  const plan: ImportPlan<Stored> = { changes: [], unchanged: 0, refused: [] };
  for (const sheetRow of rows) {
    await giveWay();
    const { row } = sheetRow;
    const verdict = judgeRow(sheetRow);
    if (verdict === 'unchanged') plan.unchanged += 1;
    else if ('item' in verdict) plan.changes.push({ row, ...verdict });
    else {
      const problems = verdict.map(({ field, message }) => ({
        field: columnOf(field),
        message: nameRows(message),
      }));
      plan.refused.push({ row, problems });
    }
  }
  return plan;
}
