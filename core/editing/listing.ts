import { deburr } from 'es-toolkit';
import type { Catalog } from '../content/catalog';
import { tracksOf } from '../content/feed';
import { wordsOf } from '../content/overlaps';
import type { ItemQuery, ListPage, ListQuery } from '../wire/admin';
import { placeOf, statusOf, taskIdsOf, workingCopy, type StoredItem } from './storedItem';

/** A.2 comes before A.10. */
const { compare } = new Intl.Collator('en', { numeric: true });

export function pageOf<Row extends { id: string }>(
  rows: Row[],
  { sort, order, page, perPage }: ListQuery,
): ListPage<Row> {
  function ascending(first: Row, second: Row): number {
    const [a, b]: unknown[] = [first, second].map(row => Reflect.get(row, sort));
    return typeof a === 'string' && typeof b === 'string' ? compare(a, b) : Number(a) - Number(b);
  }
  const sign = order === 'ASC' ? 1 : -1;
  const sorted = [...rows].sort((a, b) => sign * ascending(a, b) || compare(a.id, b.id));
  return { data: sorted.slice((page - 1) * perPage, page * perPage), total: rows.length };
}

function textOf(value: unknown): string {
  if (typeof value === 'string') return value;
  return value && typeof value === 'object' ? Object.values(value).map(textOf).join(' ') : '';
}

const plain = (text: string) => ` ${wordsOf(deburr(text)).join(' ')}`;

/** Each word sought must start a word of the value. Case, accents and punctuation are ignored. */
export function searchFor(words: string): (value: unknown) => boolean {
  const sought = words.match(/\S+/g)?.map(plain);
  if (!sought) return () => true;
  return value => {
    const text = plain(textOf(value));
    return sought.every(word => text.includes(word));
  };
}

export function itemFilter(
  { q, track, taskId, status, has }: ItemQuery,
  outline: Catalog,
): (stored: StoredItem) => boolean {
  const matches = searchFor(q);
  return stored => {
    const item = workingCopy(stored);
    const taskIds = taskIdsOf(item, outline);
    const tracks = [
      ...tracksOf(item, outline),
      ...taskIds.map(id => outline.domainOfTask(id)?.track),
    ];
    return (
      (!status || statusOf(stored) === status) &&
      (!track || tracks.includes(track)) &&
      (!taskId || taskIds.includes(taskId)) &&
      (!has || has in item) &&
      matches([item, placeOf(item, outline)])
    );
  };
}
