import { pickBy, uniq } from 'es-toolkit';
import { withStrength, type Features } from '../messages/classifier';
import { pattern } from '../retrieval/patterns';
import { pairsOf } from '../retrieval/wording';
import { stemOf } from '../retrieval/words';
import { CHARGE, PERSON, PRONOUN, TROUBLE } from './phrases';
import { SIGNALS } from './signals';

/** A signal sums up many wordings, so it is trusted sooner than a word. */
const STRENGTH = { word: 1, signal: 2, twoSignals: 0.5 };
/** A pasted item has its capitals and periods, and the longer it is, the more that shows. */
const PRINTED_SENTENCES = /^[A-Z].*[.:]["”]?\s[A-Z]/s;

/** "My client bit" and "my son kicked" read alike. */
const KINDS = Object.entries({
  CHARGE,
  PERSON,
  HE: 'he, she, hes, shes',
  PRONOUN,
  TROUBLE,
  NUMBER: '\\d+',
}).map(([kind, words]) => ({ kind, words: new RegExp(pattern(words), 'g') }));

/** `words` are those read from `text`. */
export function featuresOf(words: string[], text: string): Features {
  const said = words.join(' ');
  const kinds = KINDS.reduce(
    (all, each) => all.replace(each.words, each.kind),
    `. ${said} .`,
  ).split(' ');
  const signals = Object.keys(pickBy(SIGNALS, isPresent => isPresent(said)));
  const together = signals.flatMap((one, place) =>
    signals.slice(place).map(other => `${one}+${other}`),
  );
  const isPrinted = PRINTED_SENTENCES.test(text) && !signals.includes('hasNarrator');
  return [
    ...withStrength(['anyMessage', ...signals.map(name => `+${name}`)], STRENGTH.signal),
    ...withStrength(together, STRENGTH.twoSignals),
    ...withStrength(isPrinted ? ['isPrinted'] : [], Math.log2(1 + words.length)),
    ...withStrength(uniq([...words.map(stemOf), ...kinds, ...pairsOf(kinds)]), STRENGTH.word),
  ];
}
