import { uniqBy } from 'es-toolkit';
import type { Catalog } from '../../../core/content/catalog';
import type { GlossaryTerm } from '../../../core/content/schema';
import { mentionFinder } from './concepts';
import { isEnglish } from './english';
import { vocabularyOf } from './vocabulary';
import { isCredential, isTopical, stemOf, stemsOf, wordsOf } from './words';

interface Keyword {
  stem: string;
  /** The course hardly uses it more than anyone else does. */
  isEveryday: boolean;
  /** It has no meaning outside the field, as "DRO" has none and "extinction" has. */
  isJargon: boolean;
}

interface NamedTerm {
  entry: GlossaryTerm;
  stems: string[];
  isJargon: boolean;
}

/** A message as the search reads it. */
export interface Query {
  /** Every word, with typos corrected. */
  words: string[];
  /** The searched words in order, stemmed. */
  stems: string[];
  /** The words from its last question on. In a pasted item, what comes before is a story. */
  asked: string[];
  keywords: Keyword[];
  /** The course's words for the message's everyday ones and abbreviations, stemmed. */
  synonyms: string[];
  mentions: NamedTerm[];
}

const MOST_TERMS = 16;
/** "How does escape work?" is not about work. */
const HOW_IT_WORKS = /(\bhow do.{1,60}) work\W{0,3}$/i;

/** The course's word, then what people say for it. */
const EVERYDAY_WORDS = {
  reinforce: 'reward prize',
  child: 'kid kiddo toddler baby',
  parent: 'mom dad mother father',
  technician: 'rbt tech therapist',
  analyst: 'bcba',
  staff: 'employee worker',
  intervention: 'treatment therapy',
  item: 'toy object',
  select: 'pick choose',
  decrease: 'lower reduce less',
  remove: 'away',
  observe: 'watch',
  measure: 'track',
  instruction: 'direction command',
  error: 'mistake wrong',
  demand: 'chore homework',
  calculate: 'compute formula',
  romantic: 'date',
};
const COURSE_WORD = new Map(
  Object.entries(EVERYDAY_WORDS).flatMap(([word, others]) =>
    others.split(' ').map(other => [stemOf(other), stemOf(word)]),
  ),
);

function storyOf(text: string): string {
  const sentences = text.split(/(?<=[.?!]["”]?)\s/);
  const question = sentences.findLastIndex(sentence => sentence.endsWith('?'));
  return sentences.slice(0, Math.max(0, question)).join(' ');
}

export function readQuery(text: string, catalog: Catalog): Query {
  const { respell, isEveryday } = vocabularyOf(catalog);
  const words = respell(wordsOf(text.replace(HOW_IT_WORKS, '$1')));
  const stems = stemsOf(words);
  const keywords = uniqBy(words.filter(isTopical), stemOf).map(word => ({
    stem: stemOf(word),
    isEveryday: isEveryday(word),
    isJargon: !isEnglish(word),
  }));
  const mentions = uniqBy(mentionFinder(catalog)(words), ({ entry }) => entry)
    // Among other words, a lone "idea" or "mean" is not the glossary's.
    .filter(
      ({ words }) =>
        words.length > 1 ||
        !words.some(isEveryday) ||
        keywords.length <= words.filter(isTopical).length,
    )
    .map(({ entry, words }) => ({
      entry,
      stems: stemsOf(words),
      isJargon: !words.every(isEnglish),
    }))
    .filter(
      ({ stems }) => !stems.some(isCredential) || keywords.every(({ stem }) => isCredential(stem)),
    )
    .slice(0, MOST_TERMS);
  const synonyms = [
    ...stems.flatMap(stem => COURSE_WORD.get(stem) ?? []),
    ...mentions.flatMap(({ entry }) => stemsOf(wordsOf(entry.term))),
  ];
  return {
    words,
    asked: words.slice(wordsOf(storyOf(text)).length),
    stems,
    keywords,
    synonyms,
    mentions,
  };
}
