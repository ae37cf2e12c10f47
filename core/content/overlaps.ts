import { uniq, windowed } from 'es-toolkit';
import type { GlossaryTerm, Question } from './schema';
import { termKey, termNames } from './terms';

const MAX_SHARED_RUNS = 0.6;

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
    const keys = uniq(keysOf(item));
    const entry = { item, size: keys.length };
    latest.set(item.id, entry);
    for (const key of keys) {
      const earlier = holders.get(key);
      if (earlier) earlier.push(entry);
      else holders.set(key, [entry]);
    }
  }

  function othersLike(item: Item): Item[] {
    const keys = uniq(keysOf(item));
    const shared = new Map<Entry, number>();
    for (const key of keys) {
      for (const other of holders.get(key) ?? []) shared.set(other, (shared.get(other) ?? 0) + 1);
    }
    const alike: Item[] = [];
    shared.forEach((common, other) => {
      if (common / Math.min(other.size, keys.length) <= allowedShare) return;
      if (other.item.id !== item.id && latest.get(other.item.id) === other) alike.push(other.item);
    });
    return alike;
  }

  items.forEach(add);
  return { add, othersLike };
}

function threeWordRuns({ vignette = '', stem, options }: Question): string[] {
  const words = wordsOf([vignette, stem, ...options.map(option => option.text).sort()].join(' '));
  return windowed(words, 3).map(run => run.join(' '));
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
