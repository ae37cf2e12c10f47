import { intersection, maxBy, sumBy } from 'es-toolkit';
import type { Query } from './query';
import { shareOf } from './ranking';
import type { TrackIndex } from './trackIndex';
import { pairsOf } from './wording';
import { looseStemOf, stemsOf, wordsOf } from './words';

/** How much of a message an ask must share with it, beyond the terms that the message names. */
const CLOSE_ENOUGH = 0.25;
const SHARED_PAIR = 0.7;

/** The name of the idea that a message describes, from the lesson's nearest ask. */
export function nameDescribed(
  query: Query,
  lessonId: string,
  index: TrackIndex,
): string | undefined {
  const pairs = pairsOf(query.words.map(looseStemOf));
  const asks = index.lessons.find(({ id }) => id === lessonId)?.asks ?? [];
  const compared = asks.map(({ text, name }) => {
    const words = wordsOf(text);
    const shared = intersection(query.stems, stemsOf(words));
    const sharedPairs = intersection(pairs, pairsOf(words.map(looseStemOf)));
    return {
      name,
      shared,
      fit: sumBy(shared, index.specificity) + SHARED_PAIR * sharedPairs.length,
    };
  });
  const nearest = maxBy(compared, ({ fit }) => fit);
  const named = query.mentions.flatMap(({ stems }) => stems);
  if (!nearest || !named.every(stem => nearest.shared.includes(stem))) return undefined;
  const described = nearest.shared.filter(stem => !named.includes(stem));
  return shareOf(described, query, index) >= CLOSE_ENOUGH ? nearest.name : undefined;
}
