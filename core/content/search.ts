import { uniq } from 'es-toolkit';
import MiniSearch, { type SearchOptions } from 'minisearch';
import type { Catalog } from './catalog';
import { linkedTermNames, termKey, termNames } from './terms';

/** Gives the matches, best first. */
export type Search<Item> = (query: string) => Item[];

interface Description {
  names: string[];
  details: string[];
}

/** Indexing pauses after this many items, so that it never holds up a keystroke. */
const CHUNK_SIZE = 40;
/** Any shorter, and a query would match the details of nearly everything. */
const SHORTEST_IN_DETAILS = 3;
/** The Greek letter of "SΔ", and the math sign that keyboards offer for it. */
const DELTA = /[Δδ∆]/g;

/** "Inter-response time" and "D.R.O." meet "interresponse time" and "DRO" here. */
const joined = (name: string) => termKey(name).replaceAll(' ', '');

/** A short word is likely an abbreviation, in which one letter changes the meaning. */
function typosAllowed({ length }: string): number {
  if (length < 5) return 0;
  return length < 7 ? 1 : 2;
}

async function buildSearch<Item>(
  items: readonly Item[],
  describe: (item: Item) => Description,
): Promise<Search<Item>> {
  const entries = items.map((item, id) => ({ id, ...describe(item) }));
  const index = new MiniSearch<(typeof entries)[number]>({
    fields: ['names', 'joined', 'details'],
    extractField({ id, names, details }, field) {
      if (field === 'id') return id;
      if (field === 'joined') return names.map(joined).join(' ');
      return (field === 'names' ? names : details).join(' ');
    },
    tokenize: text => termKey(text).split(' '),
    searchOptions: { combineWith: 'AND', prefix: true },
  });
  await index.addAllAsync(entries, { chunkSize: CHUNK_SIZE });

  const find = (text: string, field: string, options?: SearchOptions) =>
    index.search(text, { fields: [field], ...options }).flatMap(({ id }) => items[id] ?? []);

  return typed => {
    const query = typed.replace(DELTA, ' delta');
    const whole = joined(query);
    const named = [
      ...find(whole, 'joined', { prefix: false }),
      ...find(whole.replace(/s$/, ''), 'joined', { prefix: false }),
      ...find(whole, 'joined'),
      ...find(query, 'names'),
    ];
    const described = whole.length < SHORTEST_IN_DETAILS ? [] : find(query, 'details');
    if (named.length > 0) return uniq([...named, ...described]);
    const misspelled = { fuzzy: typosAllowed };
    return uniq([
      ...find(whole, 'joined', misspelled),
      ...described,
      ...find(query, 'names', misspelled),
      ...find(query, 'details', { ...misspelled, prefix: false }),
    ]);
  };
}

export const glossarySearch = ({ glossary }: Pick<Catalog, 'glossary'>) =>
  buildSearch(glossary, term => ({ names: termNames(term), details: [term.definition] }));

export const lessonSearch = (catalog: Catalog) =>
  buildSearch(catalog.lessons, ({ title, taskIds, body }) => {
    const tasks = taskIds.flatMap(id => catalog.task(id) ?? []);
    return {
      names: [title, ...tasks.flatMap(task => [task.code, task.text, ...task.covers])],
      details: linkedTermNames(body),
    };
  });
