import { uniq } from 'es-toolkit';
import { pattern } from '../retrieval/patterns';
import { pairsOf } from '../retrieval/wording';
import { stemOf } from '../retrieval/words';
import type { Features } from './classifier';
import { CHARGE, PERSON, PRONOUN, TROUBLE } from './phrases';
import { SIGNALS } from './signals';

/** A signal sums up many wordings, so it is trusted sooner than a word. */
const SIGNAL_STRENGTH = 2;

/** "My client bit" and "my son kicked" read alike. */
const KINDS = Object.entries({
  CHARGE,
  PERSON,
  HE: 'he, she, hes, shes',
  PRONOUN,
  TROUBLE,
  NUMBER: '\\d+',
}).map(([kind, words]) => ({ kind, words: new RegExp(pattern(words), 'g') }));

export function featuresOf(words: string[]): Features {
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
