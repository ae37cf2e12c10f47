import { attempt } from 'es-toolkit';
import type { ContentItem, Question } from '../content/schema';
import { termKey } from '../content/terms';
import type { SheetKind } from '../wire/admin';
import { OPTION_IDS } from './typedItem';

/** One row of a sheet, by column name. */
export type Cells = Partial<Record<string, string>>;

const LETTERS = ['A', 'B', 'C', 'D'];
const BOOKKEEPING = ['id', 'version', 'status'];
export const OPTIONAL_COLUMNS = [...BOOKKEEPING, 'level', 'vignette', 'figure', 'aliases'];

export const SHEET_COLUMNS: Record<SheetKind, string[]> = {
  questions: [
    ...BOOKKEEPING,
    ...['task', 'level', 'vignette', 'figure', 'stem'],
    ...LETTERS.flatMap(letter => [`option ${letter}`, `why wrong ${letter}`]),
    ...['key', 'rationale'],
  ],
  flashcards: [...BOOKKEEPING, 'task', 'front', 'back'],
  glossary: [...BOOKKEEPING, 'term', 'aliases', 'definition', 'lessons'],
};

export const RENAMED_FIELDS: Cells = { taskId: 'task', correctId: 'key', lessonIds: 'lessons' };

/** A cell that holds one word of a fixed few, without its case, spacing or punctuation. */
export const keywordOf = (cell = '') =>
  cell
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\d]/gu, '');

/** The column that holds an item's field. */
export function columnOf(field: string): string {
  const [name, position, part] = field.split('.');
  if (name !== 'options' || !part) return RENAMED_FIELDS[name ?? ''] ?? field;
  return `${part === 'whyWrong' ? 'why wrong' : 'option'} ${LETTERS[Number(position)]}`;
}

function questionCells({
  taskId,
  level,
  vignette,
  figure,
  stem,
  options,
  correctId,
  rationale,
}: Question): Cells {
  const optionCells = options.flatMap(({ text, whyWrong }, position) => [
    [columnOf(`options.${position}.text`), text],
    [columnOf(`options.${position}.whyWrong`), whyWrong],
  ]);
  return {
    task: taskId,
    level,
    vignette,
    figure: figure && JSON.stringify(figure),
    stem,
    ...Object.fromEntries(optionCells),
    key: LETTERS[options.findIndex(({ id }) => id === correctId)],
    rationale,
  };
}

export function cellsOf(item: ContentItem): Cells {
  if ('stem' in item) return questionCells(item);
  if ('front' in item) return { task: item.taskId, front: item.front, back: item.back };
  if (!('term' in item)) return {};
  const { term, aliases, definition, lessonIds } = item;
  return { term, aliases: aliases.join(' | '), definition, lessons: lessonIds.join(' | ') };
}

function typedQuestion(cells: Cells, optionIds: string[]) {
  const { level, vignette, figure, stem, key, rationale } = cells;
  const letter = keywordOf(key)
    .replace(/^option/, '')
    .toUpperCase();
  return {
    level: keywordOf(level) || null,
    vignette,
    // What is not JSON stays text, and is then refused as no figure.
    figure: figure ? (attempt((): unknown => JSON.parse(figure))[1] ?? figure) : null,
    stem,
    options: optionIds.map((id, position) => ({
      id,
      text: cells[columnOf(`options.${position}.text`)],
      whyWrong: cells[columnOf(`options.${position}.whyWrong`)],
    })),
    correctId: optionIds[LETTERS.indexOf(letter)],
    rationale,
  };
}

/** A row as an editor would have typed it into the form. Columns that the sheet lacks keep what `earlier` has. */
export function typedFrom(kind: SheetKind, row: Cells, earlier?: ContentItem): object {
  const kept = earlier ? cellsOf(earlier) : {};
  const cells = { ...kept, ...row };
  const { task: taskId, front, back, term, aliases, definition, lessons } = cells;
  switch (kind) {
    case 'questions': {
      const ids =
        earlier && 'options' in earlier ? earlier.options.map(({ id }) => id) : OPTION_IDS;
      return { taskId, ...typedQuestion(cells, ids) };
    }
    case 'flashcards':
      return { taskId, front, back };
    case 'glossary': {
      // An alias may itself hold a separator, so an untouched cell is not split again.
      const untouched = earlier && 'aliases' in earlier && aliases === kept.aliases;
      return {
        term,
        aliases: untouched ? earlier.aliases : aliases?.split(/[|;\n]/),
        definition,
        lessonIds: lessons?.toLowerCase().split(/[|;,\s]/),
      };
    }
  }
}

/** What makes a row without an id the same item as one that is already there. */
export function identityOf(item: ContentItem): string {
  if ('term' in item) return termKey(item.term);
  const parts = 'front' in item ? [item.taskId, item.front] : [];
  if ('stem' in item) {
    const { taskId, vignette = '', figure, stem, options } = item;
    parts.push(
      taskId,
      vignette,
      figure?.alt ?? '',
      stem,
      ...options.map(({ text }) => text).sort(),
    );
  }
  return parts.join('|').toLowerCase().replace(/\s+/g, ' ');
}
