import { partition, sumBy } from 'es-toolkit';
import type { Catalog } from '../../../core/content/catalog';
import { termKey } from '../../../core/content/terms';
import { isEnglish, isProperNoun } from '../retrieval/english';
import { perCatalog } from '../retrieval/perCatalog';
import { vocabularyOf } from '../retrieval/vocabulary';
import { wordsOf } from '../retrieval/words';
import { NAME, SIGNALS } from './signals';

const ENOUGH_EVIDENCE = 2.7;
/** A scenario's people say "my son" too. A message that is all in quotation marks is still read. */
const QUOTED_SPEECH = /(?<=\s)["“][^"“”]{1,120}["”]/g;
const WEEKDAY = /days?$/;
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
  const [pasted, own] = partition(sentences, each => bankSentences(catalog).has(each));
  return pasted.some(sentence => sentence.split(' ').length > 4) ? own : sentences;
}

const couldBeName = (word: string) =>
  (isProperNoun(word) || !isEnglish(word)) && !WEEKDAY.test(word);

/** What the learner says in their own voice: respelled words, with " . " between sentences. */
function ownWords(text: string, catalog: Catalog): string {
  const names = new Set(wordsOf(text.match(CAPITALIZED)?.join(' ') ?? '').filter(couldBeName));
  const words = withoutPastedQuestion(sentencesOf(text), catalog)
    .flatMap(sentence => ['.', ...wordsOf(sentence)])
    .slice(1)
    .map(word => (names.has(word) || names.has(word.replace(/s$/, '')) ? NAME : word));
  return vocabularyOf(catalog).respell(words).join(' ');
}

/** Whether a message describes a real client, student, relative or supervisee. */
export function isAboutRealPerson(text: string, catalog: Catalog): boolean {
  const said = ownWords(text, catalog);
  const present = Object.values(SIGNALS).filter(([, isPresent]) => isPresent(said));
  return sumBy(present, ([weight]) => weight) >= ENOUGH_EVIDENCE;
}
