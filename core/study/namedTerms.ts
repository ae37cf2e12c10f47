import { memoize } from 'es-toolkit';
import type { Catalog } from '../content/catalog';
import type { GlossaryTerm, Question } from '../content/schema';
import { termFinder, type TermFinder } from '../content/terms';

const ARTICLE = /^(an?|the) /i;
const finders = new WeakMap<Catalog, TermFinder>();

function wholeNameFinder(glossary: GlossaryTerm[]): TermFinder {
  const find = termFinder(glossary);
  return memoize((text: string) => find(text) ?? find(text.replace(ARTICLE, '')));
}

/** The term that a text names as a whole. One that it merely mentions says nothing of a mix-up. */
export function termNamedBy(text: string, catalog: Catalog): GlossaryTerm | undefined {
  const find = finders.get(catalog) ?? wholeNameFinder(catalog.glossary);
  finders.set(catalog, find);
  return find(text);
}

export const termOfOption = ({ options }: Question, optionId: string, catalog: Catalog) =>
  termNamedBy(options.find(({ id }) => id === optionId)?.text ?? '', catalog);
