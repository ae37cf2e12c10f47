import { orderBy, sum, sumBy, uniq } from 'es-toolkit';
import type { Catalog } from '../../../core/content/catalog';
import { termNames } from '../../../core/content/terms';
import { passagesOf, type Passage } from './courseText';
import { pattern } from './patterns';
import type { Query } from './query';
import { shareOf } from './ranking';
import type { TrackIndex } from './trackIndex';
import { stemsOf, wordsOf } from './words';

const EXAMPLE = /\b(for example|for instance|examples?|suppose|imagine|such as)\b|“|\d/gi;
const COMPARES = pattern('vs, versus, differen\\w+, compared?');
const RECAP = 'Recap';

/** The first lesson's passages, and any of the others' that name the topic, best first. */
export function bestPassages(passages: Passage[], query: Query, index: TrackIndex): Passage[] {
  const read = passages.map(passage => ({
    passage,
    heading: stemsOf(wordsOf(passage.heading)),
    text: stemsOf(wordsOf(passage.text)),
  }));
  // A word that is all over these lessons cannot choose between their passages.
  const wanted = uniq([...query.keywords.map(({ stem }) => stem), ...query.synonyms]).map(stem => ({
    stem,
    weight:
      index.specificity(stem) /
      Math.sqrt(1 + read.filter(({ text }) => text.includes(stem)).length),
  }));
  const overlap = (stems: string[]) =>
    sumBy(wanted, ({ stem, weight }) => (stems.includes(stem) ? weight : 0)) /
    (sumBy(wanted, ({ weight }) => weight) || 1);
  const compares = COMPARES.test(query.words.join(' '));
  const wantsExample = query.words.some(word => word.startsWith('example'));

  const scored = read.flatMap(({ passage, heading, text }, place) => {
    const words = ` ${wordsOf(passage.text).join(' ')}`;
    const named = query.mentions.filter(({ entry }) =>
      termNames(entry).some(name => words.includes(` ${wordsOf(name).join(' ')}`)),
    );
    const isFirstLesson = passage.lessonId === passages[0]?.lessonId;
    if (!isFirstLesson && named.length === 0 && overlap(text) < 0.3) return [];
    const examples = wantsExample ? Math.min(2, passage.text.match(EXAMPLE)?.length ?? 0) : 0;
    const fit = sum([
      0.6 * overlap([...heading, ...text]),
      0.4 * overlap(text),
      0.3 * overlap(heading),
      (0.9 *
        shareOf(
          named.flatMap(({ stems }) => stems),
          query,
          index,
        ) *
        named.length) /
        (query.mentions.length || 1),
      0.5 * Number(isFirstLesson),
      // A section's later paragraphs lean on its first.
      0.1 * Number(passages[place - 1]?.heading !== passage.heading),
      0.15 * examples,
      0.45 * Number(compares && passage.heading === RECAP),
    ]);
    return { passage, fit };
  });
  return orderBy(scored, ['fit'], ['desc']).map(({ passage }) => passage);
}

/** A question about a lesson as a whole needs its recap, since its opening only sets the scene. */
export function withRecap(best: Passage, course: Catalog): Passage[] {
  const lesson = course.lesson(best.lessonId);
  const recap =
    lesson?.title === best.heading
      ? passagesOf(lesson).filter(({ heading }) => heading === RECAP)
      : [];
  return [best, ...recap.slice(0, 1)];
}
