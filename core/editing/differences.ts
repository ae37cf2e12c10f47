import { differenceBy, intersectionBy, isEqual, union } from 'es-toolkit';

/** What is said about an item, and not by its editor. */
export const BOOKKEEPING = [
  'id',
  'kind',
  'updatedAt',
  'status',
  'version',
  'savedAt',
  'place',
  'publishedKey',
];
/** Lists whose entries are edited field by field. */
const ROWS = ['options', 'domains'];

function fieldsOf(item: object, prefix = ''): [string, unknown][] {
  return Object.entries(item).flatMap(([name, value]: [string, unknown]): [string, unknown][] => {
    if ((!prefix && BOOKKEEPING.includes(name)) || (value ?? '') === '') return [];
    return ROWS.includes(name) && Array.isArray(value)
      ? value.flatMap((row, index) => fieldsOf(row, `${name}.${index}.`))
      : [[prefix + name, value]];
  });
}

export interface FieldChange {
  /** A dotted path such as `options.2.whyWrong`. */
  field: string;
  before: unknown;
  after: unknown;
}

export function changedFields(earlier: object, later: object): FieldChange[] {
  const before = new Map(fieldsOf(earlier));
  const after = new Map(fieldsOf(later));
  return union([...before.keys()], [...after.keys()])
    .map(field => ({ field, before: before.get(field), after: after.get(field) }))
    .filter(change => !isEqual(change.before, change.after));
}

/** Sorts another editor's changes into those that can join mine and those that mine would replace. */
export function combineEdits(base: object, theirs: object, mine: object) {
  const theirChanges = changedFields(base, theirs);
  const myChanges = changedFields(base, mine);
  const fieldOf = (change: FieldChange) => change.field;
  const byBoth = intersectionBy(theirChanges, myChanges, fieldOf);
  return {
    taken: differenceBy(theirChanges, myChanges, fieldOf),
    clashes: intersectionBy(changedFields(theirs, mine), byBoth, fieldOf),
  };
}
