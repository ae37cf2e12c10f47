import { once, uniq } from 'es-toolkit';
import { messagesOf } from '../messages';
import { trainClassifier, withStrength } from '../messages/classifier';
import { readAsks } from './asks';
import { pairsOf } from './wording';
import { looseStemOf, wordsOf } from './words';

function featuresOf(words: string[]) {
  const stems = ['.', ...words.map(looseStemOf)];
  return [...withStrength(uniq(stems), 2), ...withStrength(pairsOf(stems), 1.5)];
}

const classifier = once(() => {
  const read = (texts: string[]) => texts.map(text => featuresOf(wordsOf(text)));
  return trainClassifier(
    read([...messagesOf('study'), ...readAsks().map(({ text }) => text)]),
    read(messagesOf('unrelated')),
  );
});

/** The log-odds that some words are study talk, and not about fees, jobs or dinner. */
export const soundsLikeStudy = (words: string[]) => classifier()(featuresOf(words));
