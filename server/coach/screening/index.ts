import { uniq } from 'es-toolkit';
import type { Catalog } from '../../../core/content/catalog';
import { readAsks } from '../retrieval/asks';
import { pattern } from '../retrieval/patterns';
import { perCatalog } from '../retrieval/perCatalog';
import { linesIn } from '../retrieval/textFiles';
import { pairsOf } from '../retrieval/wording';
import { stemOf } from '../retrieval/words';
import { trainClassifier, type Features } from './classifier';
import { CHARGE, PERSON, PRONOUN, TROUBLE } from './phrases';
import { allWords, ownWords } from './reading';
import { SIGNALS } from './signals';

const MISSED_CASE_COST = 3;
/** A signal sums up many wordings, so it is trusted sooner than a word. */
const SIGNAL_STRENGTH = 2;
const BANK_EXAMPLES = 160;

/** "My client bit" and "my son kicked" read alike. */
const KINDS = Object.entries({
  CHARGE,
  PERSON,
  HE: 'he, she, hes, shes',
  PRONOUN,
  TROUBLE,
  NUMBER: '\\d+',
}).map(([kind, words]) => ({ kind, words: new RegExp(pattern(words), 'g') }));

function featuresOf(words: string[]): Features {
  const said = words.join(' ');
  const kinds = KINDS.reduce(
    (text, each) => text.replace(each.words, each.kind),
    `. ${said} .`,
  ).split(' ');
  const wording = uniq([...words.map(stemOf), ...kinds, ...pairsOf(kinds)]);
  return [
    ['signal:always', SIGNAL_STRENGTH],
    ...wording.map((name): Features[number] => [name, 1]),
    ...Object.entries(SIGNALS)
      .filter(([, isPresent]) => isPresent(said))
      .map(([name]): Features[number] => [`signal:${name}`, SIGNAL_STRENGTH]),
  ];
}

const screenOf = perCatalog(({ questions }) => {
  const stride = Math.ceil(questions.length / BANK_EXAMPLES);
  const items = questions
    .filter((_, place) => place % stride === 0)
    .map(({ vignette = '', stem, options }, place) =>
      [vignette, stem, ...(place % 2 ? [] : options.map(({ id, text }) => `${id}) ${text}`))].join(
        '\n',
      ),
    );
  const read = (texts: string[]) => texts.map(text => featuresOf(allWords(text)));
  return trainClassifier(
    read(linesIn('server/coach/screening/messages/real')),
    read([
      ...linesIn('server/coach/screening/messages/other'),
      ...readAsks().map(({ text }) => text),
      ...items,
    ]),
    MISSED_CASE_COST,
  );
});

/** Whether a message describes a real client, student, relative or supervisee. */
export const isAboutRealPerson = (text: string, catalog: Catalog): boolean =>
  screenOf(catalog)(featuresOf(ownWords(text, catalog)));
