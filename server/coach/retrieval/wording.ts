import { sumBy, uniq, windowed } from 'es-toolkit';

/** One of a lesson's texts, as the stems of all its words. */
export interface Sample {
  stems: string[];
  weight: number;
}

/** How far a lesson's own use of a term is trusted over the whole track's. */
const OWN_USE = 0.3;
/** As if the track used each term this many more times, so that a story's rare word proves little. */
const UNSEEN_USES = 10;

export const pairsOf = (stems: string[]) => uniq(windowed(stems, 2).map(pair => pair.join(' ')));

/** The weight of the samples that hold each wanted stem, and each pair of them. */
function usesIn(samples: Sample[], wanted: Set<string>): Map<string, number> {
  const uses = new Map<string, number>();
  for (const { stems, weight } of samples) {
    const held = new Set<string>();
    let previous = '';
    for (const stem of stems) {
      const current = wanted.has(stem) ? stem : '';
      if (current) held.add(current);
      if (previous && current) held.add(`${previous} ${current}`);
      previous = current;
    }
    for (const term of held) uses.set(term, (uses.get(term) ?? 0) + weight);
  }
  return uses;
}

/**
 * Naive Bayes: how strongly one of the given stems, or a pair of them, points to each lesson.
 * It counts for each message, since a table of every pair would outweigh the course itself.
 */
export function wordingEvidence(lessons: { id: string; samples: Sample[] }[], stems: string[]) {
  const wanted = new Set(stems);
  const counted = lessons.map(({ id, samples }) => ({
    id,
    uses: usesIn(samples, wanted),
    size: sumBy(samples, each => each.stems.length * each.weight),
  }));
  const trackSize = sumBy(counted, ({ size }) => size);
  const trackUses = new Map<string, number>();
  for (const [term, count] of counted.flatMap(({ uses }) => [...uses]))
    trackUses.set(term, (trackUses.get(term) ?? UNSEEN_USES) + count);

  return counted.map(({ id, uses, size }) => ({
    lessonId: id,
    evidenceOf(term: string) {
      const expected = ((trackUses.get(term) ?? UNSEEN_USES) * size) / trackSize;
      return Math.log1p((OWN_USE * (uses.get(term) ?? 0)) / expected);
    },
  }));
}
