import { intersection, orderBy, sumBy, uniq } from 'es-toolkit';
import type { Catalog } from '../../../core/content/catalog';
import { passagesOf, type Passage } from './courseText';
import type { Query } from './query';
import { shareOf } from './ranking';
import { indexOf, type TrackIndex } from './trackIndex';
import { stemsOf, wordsOf } from './words';

export interface Grounding {
  /** Best first, three at most. */
  lessonRefs: string[];
  /** What a model may answer from. */
  passages: Passage[];
  /** The reply when there is no model, in Markdown. */
  answer: string;
}

const MOST_DEFINITIONS = 4;
const MOST_PASSAGES = 8;
const EXAMPLE = /\b(for example|for instance|examples?|suppose|imagine|such as)\b|“|\d/gi;
const NOTHING_NEW =
  'That is everything the lessons say about this. Open the lesson to read it in order, or try a quiz.';

/** The terms that a message asks about, and not those that it uses in passing. */
function definitionsFor(query: Query, lessonRefs: string[], index: TrackIndex): Passage[] {
  const shares = query.mentions.map(({ stems }) => shareOf(stems, query, index));
  const least = Math.max(0.15, Math.max(...shares) / 3);
  return query.mentions
    .filter((_, place) => (shares[place] ?? 0) >= least)
    .flatMap(({ entry }) => {
      const lessonId = lessonRefs.find(id => entry.lessonIds.includes(id));
      return lessonId ? { lessonId, heading: entry.term, text: entry.definition } : [];
    })
    .slice(0, MOST_DEFINITIONS);
}

function bestFirst(passages: Passage[], query: Query, index: TrackIndex): Passage[] {
  const wanted = uniq([...query.keywords.map(({ stem }) => stem), ...query.synonyms]);
  const overlap = (text: string) =>
    sumBy(intersection(wanted, stemsOf(wordsOf(text))), index.specificity) /
    (sumBy(wanted, index.specificity) || 1);
  const wantsExample = query.words.some(word => word.startsWith('example'));
  const fit = ({ lessonId, heading, text }: Passage) =>
    overlap(`${heading} ${text}`) +
    0.3 * overlap(heading) +
    0.2 * overlap(text) +
    (lessonId === passages[0]?.lessonId ? 0.5 : 0) +
    (wantsExample ? 0.15 * Math.min(2, text.match(EXAMPLE)?.length ?? 0) : 0);
  return orderBy(
    passages.map(passage => ({ passage, fit: fit(passage) })),
    ['fit'],
    ['desc'],
  ).map(({ passage }) => passage);
}

/** Quotes the glossary and the given lessons, leaving out whatever is in `alreadySaid`. */
export function groundIn(
  course: Catalog,
  lessonRefs: string[],
  query: Query,
  alreadySaid = '',
): Grounding {
  const index = indexOf(course);
  const isNew = ({ text }: Passage) => !alreadySaid.includes(text);
  const lessons = lessonRefs.flatMap(id => course.lesson(id) ?? []);
  const definitions = definitionsFor(query, lessonRefs, index);
  const passages = bestFirst(lessons.flatMap(passagesOf), query, index);
  const quoted = passages.find(isNew);

  const paragraphs = [
    ...definitions.filter(isNew).map(({ heading, text }) => `**${heading}:** ${text}`),
    ...(quoted ? [`**${quoted.heading}**`, quoted.text] : []),
  ];
  return {
    lessonRefs,
    passages: [...definitions, ...passages.slice(0, MOST_PASSAGES)],
    answer: paragraphs.join('\n\n') || NOTHING_NEW,
  };
}
