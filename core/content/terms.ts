import { deburr } from 'es-toolkit';
import type { GlossaryTerm } from './schema';

/** `[[term]]`, or `[[shown words::term]]`. */
export const TERM_LINK = /\[\[(?:([^[\]]+?)::)?([^[\]]+?)\]\]/;

const PLURALS: [RegExp, string][] = [
  [/s$/, ''],
  [/es$/, ''],
  [/ies$/, 'y'],
  [/ses$/, 'sis'],
  [/stimuli/, 'stimulus'],
  [/criteria/, 'criterion'],
  [/s of /, ' of '],
];

/** A name without its case, accents, hyphens or punctuation. */
export function termKey(name: string): string {
  return deburr(name)
    .toLowerCase()
    .replace(/[’']/g, '')
    .replace(/[^a-z0-9+]+/g, ' ')
    .trim();
}

export const termNames = (entry: Pick<GlossaryTerm, 'term' | 'aliases'>) => [
  entry.term,
  ...entry.aliases,
];

export type TermFinder<Entry = GlossaryTerm> = (name: string) => Entry | undefined;

/** Finds an entry by its name or an alias, singular or plural. */
export function termFinder<Entry extends Pick<GlossaryTerm, 'term' | 'aliases'>>(
  glossary: readonly Entry[],
): TermFinder<Entry> {
  const byKey = new Map(
    glossary.flatMap(entry => termNames(entry).map(name => [termKey(name), entry] as const)),
  );
  return name => {
    const key = termKey(name);
    const spellings = [key, ...PLURALS.map(([plural, singular]) => key.replace(plural, singular))];
    return spellings.map(spelling => byKey.get(spelling)).find(Boolean);
  };
}

/** The names that a lesson body marks as key terms. */
export function linkedTermNames(body: string): string[] {
  return [...body.matchAll(new RegExp(TERM_LINK, 'g'))].map(([, , name = '']) => name);
}
