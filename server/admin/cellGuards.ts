import { problemIf, type ItemProblem } from '../../core/content/itemChecks';

const FORMULA = /^[=+\-@＝＋－＠]/;
/** As in #NAME?, #DIV/0!, their translations, and LibreOffice's Err:509. */
const ERROR_VALUE = /^(#[¿¡]?\p{Lu}[\p{Lu}\d/_]*[!?]|#N\/?[ADV]|#{3,}|Err:\d{3})$/u;
const TRUTH_VALUE = /^(true|false)$/i;
/** The one kind of number that every spreadsheet saves as it read it. */
const SMALL_INTEGER = /^(0|[1-9]\d{0,8})$/;
/** The only words in a number, date or time: 1e3, 3 PM, May 5. */
const NUMERIC_WORD =
  /^([etz]|[ap]m?|jan(uary)?|feb(ruary)?|mar(ch)?|apr(il)?|may|june?|july?|aug(ust)?|sep(t|tember)?|oct(ober)?|(nov|dec)(ember)?)$/i;

const looksNumeric = (text: string) =>
  /\d/.test(text) && (text.match(/\p{L}+/gu) ?? []).every(word => NUMERIC_WORD.test(word));

function needsGuard(cell: string): boolean {
  const text = cell.replace(/^'+/, '');
  return (
    [FORMULA, ERROR_VALUE, TRUTH_VALUE].some(pattern => pattern.test(text)) ||
    (looksNumeric(text) && !SMALL_INTEGER.test(text))
  );
}

/** A leading apostrophe keeps a spreadsheet from running or converting a cell. Text that has its own gets one more. */
export const guard = (cell = '') => (needsGuard(cell) ? `'${cell}` : cell);
export const unguard = (cell = '') =>
  cell.startsWith("'") && needsGuard(cell) ? cell.slice(1) : cell;

export const damageIn = (column: string, cell = ''): ItemProblem[] =>
  problemIf(
    ERROR_VALUE.test(cell),
    column,
    `${cell} is a spreadsheet’s error. Format the cell as text, and type it again`,
  );
