import { stemmer } from 'stemmer';
import type { GlossaryTerm } from '../../../core/content/schema';
import { termFinder, termNames } from '../../../core/content/terms';
import { perCatalog } from './perCatalog';
import { wordsOf } from './words';

/** A glossary term, and the words that named it. */
interface Mention {
  entry: GlossaryTerm;
  words: string[];
}

const LONGEST_NAME = 8;

/** Spaces and endings are dropped, so "CMO-T" is "cmot" and "train loosely" is "training loosely". */
const looseKey = (words: string[]) => words.map(stemmer).join('');

/** Finds the glossary terms that some words name, taking the longest name at each place. */
export const mentionFinder = perCatalog(({ glossary }) => {
  const findExactly = termFinder(glossary);
  const names = glossary.flatMap(entry =>
    termNames(entry).map(name => ({ entry, words: wordsOf(name) })),
  );
  // One word must match exactly: "general" and "generalization" share a stem.
  const phrases = new Map(
    names
      .filter(({ words }) => words.length > 1)
      .map(({ entry, words }) => [looseKey(words), entry]),
  );

  function longestAtStart(rest: string[]): Mention | undefined {
    for (let length = rest.length; length > 0; length--) {
      const words = rest.slice(0, length);
      const loose = phrases.get(looseKey(words));
      const entry = (loose || length === 1) && (findExactly(words.join(' ')) ?? loose);
      if (entry) return { entry, words };
    }
    return undefined;
  }

  return (words: string[]): Mention[] => {
    const mentions: Mention[] = [];
    for (let place = 0; place < words.length;) {
      const mention = longestAtStart(words.slice(place, place + LONGEST_NAME));
      if (mention) mentions.push(mention);
      place += mention?.words.length ?? 1;
    }
    return mentions;
  };
});
