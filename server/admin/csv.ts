import { parse } from 'csv-parse/sync';
import { stringify } from 'csv-stringify/sync';
import { attempt, maxBy } from 'es-toolkit';
import type { SheetRow } from '../../core/editing/importPlan';
import {
  keywordOf,
  OPTIONAL_COLUMNS,
  RENAMED_FIELDS,
  type Cells,
} from '../../core/editing/sheetFormats';
import { Refusal } from '../../core/refusal';
import { SHEET_LIMITS } from '../../core/wire/admin';
import { damageIn, guard, unguard } from './cellGuards';

const DELIMITERS = [',', ';', '\t'];
const HEADER_WITHIN = { rows: 30, characters: 30_000 };
/** Leaves room for a blank row after every full one, and more. */
const MAX_ROWS_WITH_BLANKS = 4 * SHEET_LIMITS.rows;
const LENIENT = { relax_column_count: true, relax_quotes: true, ltrim: true };

const MISALIGNED = {
  field: '',
  message: 'Has text in a column with no heading. Is a comma or semicolon outside quotation marks?',
};

export function writeCsv(columns: string[], rows: Cells[]): string {
  const table = [columns, ...rows.map(cells => columns.map(column => guard(cells[column])))];
  // Without the byte-order mark, Excel does not read the file as UTF-8.
  return stringify(table, { bom: true, quoted: true, record_delimiter: 'windows' });
}

const unreadable = (message: string) => new Refusal(400, 'unreadable_sheet', message);

/** The header is the row, under whichever delimiter, that names the most columns. */
function findHeader(text: string, columns: string[]) {
  const byHeading = new Map(columns.map(column => [keywordOf(column), column]));
  for (const [field, column = ''] of Object.entries(RENAMED_FIELDS))
    if (columns.includes(column)) byHeading.set(keywordOf(field), column);

  const candidates = DELIMITERS.flatMap(delimiter =>
    parse(text.slice(0, HEADER_WITHIN.characters), {
      ...LENIENT,
      delimiter,
      to: HEADER_WITHIN.rows,
      skip_records_with_error: true,
    }).map((headings, index) => ({
      delimiter,
      index,
      headings,
      names: headings.map(heading => byHeading.get(keywordOf(heading))),
    })),
  );
  const header = maxBy(candidates, ({ names }) => names.filter(Boolean).length);
  const missing = columns.filter(
    column => !OPTIONAL_COLUMNS.includes(column) && !header?.names.includes(column),
  );
  if (!header || missing.length > 0)
    throw unreadable(
      `The header row lacks these columns: ${missing.join(', ')}. The template has them all.`,
    );
  const repeated = header.names.find((name, place) => name && header.names.indexOf(name) < place);
  if (repeated) throw unreadable(`The column “${repeated}” appears twice. Remove one.`);
  return header;
}

export interface Sheet {
  rows: SheetRow[];
  ignoredColumns: string[];
}

export function readCsv(bytes: Uint8Array, columns: string[]): Sheet {
  const [, decoded] = attempt(() => new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  if (decoded === null || decoded.includes('\0'))
    throw unreadable('This file is not UTF-8 text. Save it as “CSV UTF-8” and try again.');
  const text = decoded.replace(/\r+\n|\r/g, '\n');
  const { delimiter, index, headings, names } = findHeader(text, columns);

  let rowsRead = 0;
  const [, table] = attempt(() =>
    parse(text, {
      ...LENIENT,
      delimiter,
      to: MAX_ROWS_WITH_BLANKS + 1,
      on_record(cells) {
        rowsRead += 1;
        return cells.map(cell => cell.trim());
      },
    }),
  );
  if (!table) throw unreadable(`Row ${rowsRead + 1} opens a quotation mark that is never closed.`);

  const repeatsHeader = (cells: string[]) =>
    headings.every((heading, place) => heading.trim() === cells[place]);
  const filled = table
    .map((cells, place) => ({ row: place + 1, cells }))
    .slice(index + 1)
    .filter(({ cells }) => cells.some(Boolean) && !repeatsHeader(cells));
  if (filled.length > SHEET_LIMITS.rows || table.length > MAX_ROWS_WITH_BLANKS)
    throw new Refusal(
      413,
      'too_large',
      `A sheet may hold at most ${SHEET_LIMITS.rows} rows. Split it up.`,
    );

  const rows = filled.map(({ row, cells }) => {
    const named = names.flatMap((name, place) => (name ? [[name, unguard(cells[place])]] : []));
    const damage = cells.some((cell, place) => cell && place > 0 && !headings[place])
      ? [MISALIGNED]
      : names.flatMap((name, place) => (name ? damageIn(name, cells[place]) : []));
    return { row, cells: Object.fromEntries(named), damage };
  });
  return { rows, ignoredColumns: headings.filter((heading, place) => heading && !names[place]) };
}
