import { uniqBy } from 'es-toolkit';
import type { Catalog } from '../../../core/content/catalog';
import { passagesOf, type Passage } from './courseText';
import { definitionsFor } from './definitions';
import type { Query } from './query';
import { bestPassages, withRecap } from './quoting';
import { indexOf } from './trackIndex';

export interface Grounding {
  /** Best first, three at most. */
  lessonRefs: string[];
  /** What a model may answer from. */
  passages: Passage[];
  /** The reply when there is no model, in Markdown. */
  answer: string;
}

const MOST_PASSAGES = 8;
const NOTHING_NEW =
  'That is everything the lessons say about this. Open the lesson to read it in order, or try a quiz.';

/** Quotes the glossary and the given lessons, leaving out whatever is in `alreadySaid`. */
export function groundIn(
  course: Catalog,
  lessonRefs: string[],
  query: Query,
  alreadySaid = '',
): Grounding {
  const isNew = ({ text }: Passage) => !alreadySaid.includes(text);
  const lessons = lessonRefs.flatMap(id => course.lesson(id) ?? []);
  const definitions = definitionsFor(query, lessonRefs, course);
  const passages = bestPassages(lessons.flatMap(passagesOf), query, indexOf(course));
  const best = passages.find(isNew);
  const quoted = best ? withRecap(best, course) : [];
  const titled = (heading: string) =>
    definitions.some(each => each.heading === heading) ? 'From the lesson' : heading;

  const paragraphs = [
    ...definitions.filter(isNew).map(({ heading, text }) => `**${heading}:** ${text}`),
    ...quoted.filter(isNew).map(({ heading, text }) => `**${titled(heading)}**\n\n${text}`),
  ];
  return {
    lessonRefs,
    passages: [
      ...definitions,
      ...uniqBy([...quoted, ...passages], ({ text }) => text).slice(0, MOST_PASSAGES),
    ],
    answer: paragraphs.join('\n\n') || NOTHING_NEW,
  };
}
