import { once } from 'es-toolkit';
import type { Catalog } from '../../../core/content/catalog';
import { messagesOf } from '../messages';
import { trainClassifier } from '../messages/classifier';
import { readAsks } from '../retrieval/asks';
import { featuresOf } from './features';
import { allWords, ownWords } from './reading';

/** Below even odds, since missing a real client is worse than refusing a study question. */
const ENOUGH_EVIDENCE = -1.25;

const classifier = once(() => {
  const read = (texts: string[]) => texts.map(text => featuresOf(allWords(text), text));
  const study = read([...messagesOf('study'), ...readAsks().map(({ text }) => text)]);
  // These have few signals either way, so it takes repeats to hold them under the low bar.
  const unrelated = read(messagesOf('unrelated')).flatMap(each => [each, each, each]);
  return trainClassifier(read(messagesOf('real')), [...study, ...unrelated]);
});

/** Whether a message describes a real client, student, relative or supervisee. */
export const isAboutRealPerson = (text: string, catalog: Catalog): boolean =>
  classifier()(featuresOf(ownWords(text, catalog), text)) >= ENOUGH_EVIDENCE;
