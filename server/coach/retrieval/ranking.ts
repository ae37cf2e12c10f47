import { groupBy, intersection, mapValues, orderBy, sum, sumBy, uniq, windowed } from 'es-toolkit';
import type { SearchOptions, SearchResult } from 'minisearch';
import type { Query } from './query';
import type { TrackIndex } from './trackIndex';
import { pairsOf, wordingEvidence } from './wording';
import { isCredential, looseStemOf } from './words';

export interface Match {
  lessonId: string;
  /** A lesson that scores 1 more is about e times as likely to be the right one. */
  score: number;
  /** The keywords' stems that the lesson's material has anywhere. */
  stems: string[];
  /** How well its snippets match, on a scale that holds from one message to the next. */
  closeness: number;
}

/** Fitted to the benchmark's tuning part, and to questions and asks left out of the index. */
const WEIGHT = {
  word: 1.7,
  pair: 0.7,
  askedWord: 0.8,
  askedPair: 0.5,
  snippets: 2.8,
  namedTerms: 5.5,
};
const SUPPORTING_WORD = 0.45;
const WORD_PAIR_BOOST = 0.3;
/** Each further snippet of a lesson counts for this much of the one before. */
const NEXT_SNIPPET = 0.7;
const SNIPPETS_READ = 80;
const MOST_STEMS = 50;

/** MiniSearch multiplies by the number of words matched, which favors common words too much. */
const relevance = ({ score, queryTerms }: SearchResult) => score / queryTerms.length ** 0.75;

function closenessByLesson(query: Query, options: SearchOptions, index: TrackIndex) {
  const text = uniq([...query.stems, ...query.synonyms])
    .filter(index.has)
    .sort((a, b) => index.specificity(b) - index.specificity(a))
    .slice(0, MOST_STEMS)
    .join(' ');
  const pairs = uniq(windowed(query.stems, 2).map(pair => ` ${pair.join(' ')} `));
  const hits = index.snippetSearch.search(text, { ...options, bm25: { k: 1.2, b: 0.6, d: 0 } });
  const scored = orderBy(hits, [relevance], ['desc'])
    .slice(0, SNIPPETS_READ)
    .map(hit => {
      const sharedPairs = pairs.filter(pair => ` ${hit.stems} `.includes(pair)).length;
      const score = relevance(hit) * (1 + WORD_PAIR_BOOST * Math.sqrt(sharedPairs));
      return { lessonId: String(hit.lessonId), score };
    });
  const byLesson = groupBy(orderBy(scored, ['score'], ['desc']), ({ lessonId }) => lessonId);
  return mapValues(byLesson, own =>
    sum(own.map(({ score }, place) => score * NEXT_SNIPPET ** place)),
  );
}

/** From 0 to 1, how much of a message's substance some of its stems are. */
export function shareOf(stems: string[], { keywords }: Query, index: TrackIndex): number {
  const all = keywords.map(({ stem }) => stem);
  const substance = (stem: string) =>
    index.specificity(stem) * (isCredential(stem) ? SUPPORTING_WORD : 1);
  return sumBy(intersection(all, stems), substance) / (sumBy(all, substance) || 1);
}

/** The track's lessons, best first. */
export function rankLessons(query: Query, index: TrackIndex): Match[] {
  const keyStems = query.keywords.map(({ stem }) => stem).filter(stem => !isCredential(stem));
  const boostTerm = (stem: string) => (keyStems.includes(stem) ? 1 : SUPPORTING_WORD);
  const closeness = closenessByLesson(query, { boostTerm }, index);
  const closest = Math.max(1, ...Object.values(closeness));
  const terms = query.mentions.map(({ entry, stems }) => ({
    share: shareOf(stems, query, index),
    depths: index.lessonsTeaching(entry),
  }));

  const stems = query.words.map(looseStemOf);
  const allStems = uniq([...stems, ...query.synonyms]);
  const asked = query.asked.map(looseStemOf);
  const clues = [
    ...allStems.map(term => ({ term, weight: WEIGHT.word * boostTerm(term) })),
    ...uniq(asked).map(term => ({ term, weight: WEIGHT.askedWord * boostTerm(term) })),
    ...pairsOf(stems).map(term => ({ term, weight: WEIGHT.pair })),
    ...pairsOf(asked).map(term => ({ term, weight: WEIGHT.askedPair })),
  ];
  // A long message's words repeat one another's evidence.
  const length = Math.sqrt(sumBy(uniq([...query.stems, ...query.synonyms]), boostTerm) || 1);

  const matches = wordingEvidence(index.lessons, allStems).map(({ lessonId, evidenceOf }) => ({
    lessonId,
    stems: keyStems.filter(stem => evidenceOf(stem) > 0),
    closeness: closeness[lessonId] ?? 0,
    score: sum([
      sumBy(clues, ({ term, weight }) => weight * evidenceOf(term)) / length,
      (WEIGHT.snippets * (closeness[lessonId] ?? 0)) / closest,
      WEIGHT.namedTerms * sumBy(terms, ({ share, depths }) => share * (depths.get(lessonId) ?? 0)),
    ]),
  }));
  return orderBy(matches, ['score'], ['desc']);
}
