import { maxBy, uniq } from 'es-toolkit';
import SearchableMap from 'minisearch/SearchableMap';
import { termNames } from '../../../core/content/terms';
import { solvedText } from './courseText';
import { everydayFrequency, isEnglish } from './english';
import { perCatalog } from './perCatalog';
import { isTopical, wordsOf } from './words';

const CHANCE_OF_A_SLIP = 0.001;
const SHORTEST_CORRECTED = 4;
const LONGEST_CORRECTED = 24;
/** Bounds the work that a page of gibberish can cause. */
const MOST_CORRECTIONS = 10;

const slipsAllowed = (word: string) => (word.length < 8 ? 1 : 2);
const letters = (word: string) => [...word].sort().join('');

/** The words of the whole course, set against everyday English. */
export const vocabularyOf = perCatalog(({ lessons, glossary, questions }) => {
  const counts = new Map<string, number>();
  let total = 0;
  for (const text of [
    ...lessons.map(({ title, body }) => `${title} ${body}`),
    ...glossary.map(entry => [...termNames(entry), entry.definition].join(' ')),
    // People type "A-B-A-B" and "CMO-T" without the hyphens.
    ...glossary.flatMap(termNames).map(name => name.replace(/(?<=\b\w)-|-(?=\w\b)/g, '')),
    ...questions.map(solvedText),
  ]) {
    for (const word of wordsOf(text)) {
      counts.set(word, (counts.get(word) ?? 0) + 1);
      total++;
    }
  }
  const spellings = SearchableMap.from<number>(counts);
  const frequency = (word: string) => (counts.get(word) ?? 0) / total;

  /** The likeliest word meant. A real word stands unless a slip explains it better. */
  function correct(typed: string): string {
    const candidates = [...spellings.fuzzyGet(typed, 2)].flatMap(([word, [, edits]]) => {
      const slips = letters(word) === letters(typed) ? 1 : edits;
      if (slips > slipsAllowed(typed) || word[0] !== typed[0]) return [];
      return { word, likelihood: frequency(word) * CHANCE_OF_A_SLIP ** slips };
    });
    const asTyped = { word: typed, likelihood: isEnglish(typed) ? everydayFrequency(typed) : 0 };
    return maxBy([asTyped, ...candidates], each => each.likelihood).word;
  }

  const isSuspect = (word: string) =>
    word.length >= SHORTEST_CORRECTED &&
    word.length <= LONGEST_CORRECTED &&
    isTopical(word) &&
    !counts.has(word);

  return {
    respell(words: string[]): string[] {
      const suspects = uniq(words.filter(isSuspect)).slice(0, MOST_CORRECTIONS);
      const corrections = new Map(suspects.map(word => [word, correct(word)]));
      return words.map(word => corrections.get(word) ?? word);
    },
    isEveryday: (word: string) => frequency(word) < 2 * everydayFrequency(word),
  };
});
