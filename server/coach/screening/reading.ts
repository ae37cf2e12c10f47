import { partition } from 'es-toolkit';
import type { Catalog } from '../../../core/content/catalog';
import { termKey } from '../../../core/content/terms';
import { isEnglish, isProperNoun } from '../retrieval/english';
import { pattern } from '../retrieval/patterns';
import { perCatalog } from '../retrieval/perCatalog';
import { vocabularyOf } from '../retrieval/vocabulary';
import { isTopical, wordsOf } from '../retrieval/words';
import { PERSON } from './phrases';
import { NAME } from './signals';

/** A scenario's people say "my son" too. A message that is all in quotation marks is still read. */
const QUOTED_SPEECH = /(?<=\s)["“][^"“”]{1,120}["”]/g;
const NO_NAME = pattern(`\\w+days?, ${PERSON}`);
const OPTION_LETTER = /^[a-d] /;
const CAPITALIZED = /\b[A-Z][a-z]{2,20}\b/g;

const sentencesOf = (text: string) =>
  text
    .replace(QUOTED_SPEECH, '.')
    .split(/[.:](?!\w)|[?!;\n]/)
    .map(termKey)
    .filter(Boolean);

const bankSentences = perCatalog(({ questions }) => {
  const texts = questions.flatMap(({ vignette = '', stem, options }) => [
    vignette,
    stem,
    ...options.map(({ text }) => text),
  ]);
  return new Set(texts.flatMap(sentencesOf));
});

/** Anyone might write "He screams", so it takes a longer sentence to show that there was a paste. */
function withoutPastedQuestion(sentences: string[], catalog: Catalog): string[] {
  const [pasted, own] = partition(sentences, each =>
    [each, each.replace(OPTION_LETTER, '')].some(form => bankSentences(catalog).has(form)),
  );
  return pasted.some(sentence => sentence.split(' ').length > 4) ? own : sentences;
}

/** The word list capitalizes “What” and “How” too, since they start so many sentences. */
const couldBeName = (word: string) =>
  isTopical(word) && (isProperNoun(word) || !isEnglish(word)) && !NO_NAME.test(word);

function wordsIn(sentences: string[], text: string): string[] {
  const names = new Set(wordsOf(text.match(CAPITALIZED)?.join(' ') ?? '').filter(couldBeName));
  return sentences
    .flatMap(sentence => ['.', ...wordsOf(sentence)])
    .slice(1)
    .map(word => (names.has(word) || names.has(word.replace(/s$/, '')) ? NAME : word));
}

/** A text's words, with "." between sentences and a stand-in for each name. */
export const allWords = (text: string) => wordsIn(sentencesOf(text), text);

/** The same, respelled, and only of what the learner says in their own voice. */
export function ownWords(text: string, catalog: Catalog): string[] {
  const sentences = withoutPastedQuestion(sentencesOf(text), catalog);
  return vocabularyOf(catalog).respell(wordsIn(sentences, text));
}
