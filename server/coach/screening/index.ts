import { sumBy } from 'es-toolkit';
import type { Catalog } from '../../../core/content/catalog';
import { termKey } from '../../../core/content/terms';
import { isEnglish, isProperNoun } from '../retrieval/english';
import { perCatalog } from '../retrieval/perCatalog';
import { vocabularyOf } from '../retrieval/vocabulary';
import { wordsOf } from '../retrieval/words';
import { NAME, SIGNALS } from './signals';

const ENOUGH_EVIDENCE = 3;
/** Short, so that a whole message in quotation marks is still read. */
const QUOTED_SPEECH = /(?<=\w[,:]? )["“][^"“”]{1,120}["”]/g;
const CAPITALIZED = /\b[A-Z][a-z]{2,20}\b/g;

const sentencesOf = (text: string) => text.split(/[.?!:;\n]+/).filter(termKey);

const bankSentences = perCatalog(({ questions }) => {
  const texts = questions.flatMap(({ vignette = '', stem, options }) => [
    vignette,
    stem,
    ...options.map(({ text }) => text),
  ]);
  return new Set(
    texts
      .flatMap(text => sentencesOf(text.replace(QUOTED_SPEECH, '.')))
      .map(termKey)
      .filter(key => key.split(' ').length > 4),
  );
});

/** What the learner says in their own voice: respelled words, with " . " between sentences. */
function ownWords(text: string, catalog: Catalog): string {
  const names = new Set(
    wordsOf(text.match(CAPITALIZED)?.join(' ') ?? '').filter(
      word => (isProperNoun(word) || !isEnglish(word)) && !word.includes('day'),
    ),
  );
  const words = sentencesOf(text.replace(QUOTED_SPEECH, '.'))
    .filter(sentence => !bankSentences(catalog).has(termKey(sentence)))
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
