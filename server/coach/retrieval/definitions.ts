import { intersection, isSubset, sortBy, sumBy } from 'es-toolkit';
import type { Catalog } from '../../../core/content/catalog';
import type { GlossaryTerm } from '../../../core/content/schema';
import type { Passage } from './courseText';
import type { Query } from './query';
import { shareOf } from './ranking';
import { indexOf } from './trackIndex';
import { stemsOf, wordsOf } from './words';

const MOST_DEFINITIONS = 4;

/** Also finds names that are split or cut short, as both are in "partial vs whole interval". */
function termsNamed(query: Query, entries: GlossaryTerm[]) {
  const terms = entries.flatMap(entry => {
    const mention = query.mentions.find(each => each.entry === entry);
    if (mention) return { entry, stems: mention.stems };
    const name = stemsOf(wordsOf(entry.term));
    const stems = intersection(name, query.stems);
    if (query.mentions.some(each => isSubset(each.stems, stems))) return [];
    return stems.length > 1 && isSubset(stems, name.slice(0, -1)) ? { entry, stems } : [];
  });
  const isPartOfAnother = (stems: string[]) =>
    terms.some(other => other.stems.length > stems.length && isSubset(other.stems, stems));
  return terms.filter(({ stems }) => !isPartOfAnother(stems));
}

/** The terms that a message asks about, and not those that it uses in passing. */
export function definitionsFor(query: Query, lessonRefs: string[], course: Catalog): Passage[] {
  const lessonOf = ({ lessonIds }: GlossaryTerm) => lessonRefs.find(id => lessonIds.includes(id));
  const terms = termsNamed(query, course.glossary.filter(lessonOf)).map(({ entry, stems }) => ({
    entry,
    share: shareOf(stems, query, indexOf(course)),
    place: sumBy(stems, stem => query.stems.indexOf(stem)) / stems.length,
  }));
  const least = Math.max(0.15, ...terms.map(({ share }) => share / 3));
  return sortBy(terms, ['place'])
    .filter(({ share }) => share >= least)
    .slice(0, MOST_DEFINITIONS)
    .map(({ entry }) => ({
      lessonId: lessonOf(entry) ?? '',
      heading: entry.term,
      text: entry.definition,
    }));
}
