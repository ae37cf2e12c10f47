import { groupBy, intersection, orderBy, sum, sumBy, uniq, windowed } from 'es-toolkit';
import type { SearchOptions, SearchResult } from 'minisearch';
import type { Query } from './query';
import type { TrackIndex } from './trackIndex';
import { isCredential } from './words';

export interface Match {
  lessonId: string;
  score: number;
  /** The searched stems that the lesson's material has anywhere. */
  stems: string[];
  /** How well its snippets match, on a scale that holds from one message to the next. */
  closeness: number;
}

/** How much each kind of evidence counts. Each runs from 0 to 1. */
const WEIGHT = { wholeLesson: 1, snippets: 1.3, namedTerms: 1.6 };
const SUPPORTING_WORD = 0.45;
const OUTLINE_BOOST = 0.45;
const WORD_PAIR_BOOST = 0.3;
/** Each further snippet of a lesson counts for this much of the one before. */
const NEXT_SNIPPET = 0.7;
const SNIPPETS_READ = 80;
const MOST_STEMS = 50;

/** MiniSearch multiplies by the number of words matched, which favors common words too much. */
const relevance = ({ score, queryTerms }: SearchResult) => score / queryTerms.length ** 0.75;

function closestSnippets(text: string, options: SearchOptions, query: Query, index: TrackIndex) {
  const pairs = uniq(windowed(query.stems, 2).map(pair => ` ${pair.join(' ')} `));
  const hits = index.snippetSearch.search(text, { ...options, bm25: { k: 1.2, b: 0.6, d: 0 } });
  const scored = orderBy(hits, [relevance], ['desc'])
    .slice(0, SNIPPETS_READ)
    .map(hit => {
      const sharedPairs = pairs.filter(pair => ` ${hit.stems} `.includes(pair)).length;
      const score = relevance(hit) * (1 + WORD_PAIR_BOOST * Math.sqrt(sharedPairs));
      return { lessonId: String(hit.lessonId), score };
    });
  return groupBy(orderBy(scored, ['score'], ['desc']), ({ lessonId }) => lessonId);
}

/** From 0 to 1, how much of a message's substance some of its stems are. */
export function shareOf(stems: string[], { keywords }: Query, index: TrackIndex): number {
  const all = keywords.map(({ stem }) => stem);
  const substance = (stem: string) =>
    index.specificity(stem) * (isCredential(stem) ? SUPPORTING_WORD : 1);
  return sumBy(intersection(all, stems), substance) / (sumBy(all, substance) || 1);
}

/** The track's lessons that share a word with the message, best first. */
export function rankLessons(query: Query, index: TrackIndex): Match[] {
  const keyStems = query.keywords.map(({ stem }) => stem).filter(stem => !isCredential(stem));
  const boostTerm = (stem: string) => (keyStems.includes(stem) ? 1 : SUPPORTING_WORD);
  const text = uniq([...query.stems, ...query.synonyms])
    .filter(index.has)
    .sort((a, b) => index.specificity(b) - index.specificity(a))
    .slice(0, MOST_STEMS)
    .join(' ');

  const snippets = closestSnippets(text, { boostTerm }, query, index);
  const terms = query.mentions.map(({ entry, stems }) => ({
    share: shareOf(stems, query, index),
    depths: index.lessonsTeaching(entry),
  }));
  const lessons = index.lessonSearch
    .search(text, { boostTerm, boost: { outline: OUTLINE_BOOST }, bm25: { k: 3, b: 0.7, d: 0 } })
    .map(hit => {
      const own = snippets[hit.id] ?? [];
      return {
        lessonId: String(hit.id),
        stems: hit.queryTerms,
        whole: relevance(hit),
        close: sum(own.map(({ score }, place) => score * NEXT_SNIPPET ** place)),
        named: sumBy(terms, ({ share, depths }) => share * (depths.get(hit.id) ?? 0)),
      };
    });

  const bestWhole = Math.max(...lessons.map(({ whole }) => whole));
  const bestClose = Math.max(...lessons.map(({ close }) => close)) || 1;
  const matches = lessons.map(({ whole, close, named, ...match }) => ({
    ...match,
    closeness: close,
    score:
      (WEIGHT.wholeLesson * whole) / bestWhole +
      (WEIGHT.snippets * close) / bestClose +
      WEIGHT.namedTerms * named ** 1.5,
  }));
  return orderBy(matches, ['score'], ['desc']);
}
