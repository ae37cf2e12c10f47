import { intersection, windowed } from 'es-toolkit';
import type { GlossaryTerm, Question } from './schema';
import { termKey, termNames } from './terms';

const MAX_SHARED_RUNS = 0.6;
/** A phrase in more items than this is no lead to a duplicate, and following it would compare every pair. */
const STOCK_PHRASE_HOLDERS = 100;

export const wordsOf = (text: string) => text.toLowerCase().match(/[\p{L}\d]+/gu) ?? [];

/** Finds the items that repeat one another, without comparing every pair. */
export interface OverlapIndex<Item> {
  /** Takes the place of any earlier item with the same id. */
  add(item: Item): void;
  othersLike(item: Item): Item[];
}

function overlapIndex<Item extends { id: string }>(
  items: readonly Item[],
  keysOf: (item: Item) => string[],
  allowedShare = 0,
): OverlapIndex<Item> {
  type Entry = { item: Item; size: number };
  const holders = new Map<string, Entry[]>();
  const latest = new Map<string, Entry>();

  function add(item: Item): void {
    const keys = new Set(keysOf(item));
    const entry = { item, size: keys.size };
    latest.set(item.id, entry);
    for (const key of keys) {
      const earlier = holders.get(key);
      if (earlier) earlier.push(entry);
      else holders.set(key, [entry]);
    }
  }

  function othersLike(item: Item): Item[] {
    const keys = new Set(keysOf(item));
    const leads = new Map<Entry, number>();
    let stockPhrases = 0;
    for (const key of keys) {
      const others = holders.get(key) ?? [];
      if (others.length > STOCK_PHRASE_HOLDERS) stockPhrases += 1;
      else for (const other of others) leads.set(other, (leads.get(other) ?? 0) + 1);
    }
    const tooMany = (common: number, { size }: Entry) =>
      common / Math.min(size, keys.size) > allowedShare;
    return [...leads]
      .filter(([other, common]) => tooMany(common + stockPhrases, other))
      .filter(([other]) => other.item.id !== item.id && latest.get(other.item.id) === other)
      .filter(([other]) => tooMany(intersection([...keys], keysOf(other.item)).length, other))
      .map(([other]) => other.item);
  }

  items.forEach(add);
  return { add, othersLike };
}

const wordingOf = ({ vignette = '', stem, options }: Question) =>
  wordsOf([vignette, stem, ...options.map(option => option.text).sort()].join(' '));

const threeWordRuns = (question: Question) =>
  windowed(wordingOf(question), 3).map(run => run.join(' '));

/** Leaves out the questions that `question` cannot repeat, at a fraction of the cost of indexing them. */
export function mayShareWording(question: Question, others: readonly Question[]): Question[] {
  const known = new Set(wordingOf(question));
  return others.filter(other => {
    const words = wordingOf(other);
    let inARow = 0;
    const mostShared = words.filter(
      word => (inARow = known.has(word) ? inARow + 1 : 0) >= 3,
    ).length;
    const fewestRuns = Math.min(known.size, new Set(words).size) - 2;
    return mostShared > MAX_SHARED_RUNS * fewestRuns;
  });
}

export const wordingIndex = (questions: readonly Question[] = []) =>
  overlapIndex(questions, threeWordRuns, MAX_SHARED_RUNS);

export const rationaleIndex = (questions: readonly Question[] = []) =>
  overlapIndex(questions, question => [termKey(question.rationale)]);

export const termNameIndex = (glossary: readonly GlossaryTerm[] = []) =>
  overlapIndex(glossary, entry => termNames(entry).map(termKey));

/** The first name of `entry` that `other` answers to as well. */
export const sharedName = (entry: GlossaryTerm, other: GlossaryTerm) =>
  termNames(entry).find(name => termNames(other).map(termKey).includes(termKey(name)));
