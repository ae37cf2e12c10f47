import { memoize } from 'es-toolkit';
import MiniSearch from 'minisearch';
import type { Catalog } from '../../../core/content/catalog';
import type { GlossaryTerm, Lesson } from '../../../core/content/schema';
import { termNames } from '../../../core/content/terms';
import { readAsks } from './asks';
import { notesText, solvedText } from './courseText';
import { perCatalog } from './perCatalog';
import { isSearched, looseStemOf, stemOf, wordsOf } from './words';

export type TrackIndex = ReturnType<typeof indexOf>;

/** How many of a lesson's other texts each of these counts for. */
const WEIGHT = { outline: 4, ask: 2.5 };

const padded = (text: string) => ` ${wordsOf(text).join(' ')} `;

/** What a lesson says that it is about. */
function outlineOf({ title, taskIds }: Lesson, course: Catalog): string {
  const tasks = taskIds.flatMap(id => course.task(id) ?? []);
  return [title, ...tasks.flatMap(({ text, covers }) => [text, ...covers])].join(' and ');
}

/** Each short text that leads to a lesson. Cards and questions put its ideas in other words. */
function snippetsOf({ id, body, taskIds }: Lesson, course: Catalog): string[] {
  const isOurs = ({ taskId }: { taskId: string }) => taskIds.includes(taskId);
  return [
    ...body.split(/(?<!^#.*)\n\n/m),
    ...course.glossary
      .filter(({ lessonIds }) => lessonIds.find(course.lesson) === id)
      .map(entry => [...termNames(entry), entry.definition].join(' ')),
    ...course.flashcards.filter(isOurs).map(({ front, back }) => `${front} ${back}`),
    ...course.questions.filter(isOurs).flatMap(each => [solvedText(each), notesText(each)]),
  ];
}

/** Snippets and queries arrive as stems joined by spaces. */
function searchOver(snippets: { id: number; lessonId: string; stems: string }[]) {
  const search = new MiniSearch({
    fields: ['stems'],
    storeFields: ['lessonId', 'stems'],
    tokenize: text => text.split(' '),
    processTerm: stem => stem,
  });
  search.addAll(snippets);
  return search;
}

/** The search indexes of one track's catalog. */
export const indexOf = perCatalog(course => {
  const stemOnce = memoize(stemOf);
  const looseStemOnce = memoize(looseStemOf);
  const asks = readAsks();

  const lessons = course.lessons.map(lesson => {
    const ownAsks = asks.filter(({ taskIds }) => taskIds.some(id => lesson.taskIds.includes(id)));
    const texts = [
      { words: wordsOf(outlineOf(lesson, course)), weight: WEIGHT.outline },
      ...ownAsks.map(({ text }) => ({ words: wordsOf(text), weight: WEIGHT.ask })),
      ...snippetsOf(lesson, course).map(text => ({ words: wordsOf(text), weight: 1 })),
    ];
    return {
      id: lesson.id,
      asks: ownAsks,
      outline: padded(outlineOf(lesson, course)),
      headings: padded(lesson.body.match(/^#.*/gm)?.join(' and ') ?? ''),
      body: padded(lesson.body),
      snippets: texts.map(({ words }) =>
        words
          .filter(isSearched)
          .map(word => stemOnce(word))
          .join(' '),
      ),
      samples: texts.map(({ words, weight }) => ({
        stems: words.map(word => looseStemOnce(word)),
        weight,
      })),
    };
  });
  const snippets = lessons
    .flatMap(lesson => lesson.snippets.map(stems => ({ lessonId: lesson.id, stems })))
    .map((snippet, id) => ({ id, ...snippet }));

  const holders = new Map<string, number>();
  for (const { stems } of snippets) {
    for (const stem of new Set(stems.split(' '))) holders.set(stem, (holders.get(stem) ?? 0) + 1);
  }

  return {
    /** How well a stem narrows the track down: its inverse document frequency. */
    specificity: (stem: string) => Math.log10(1 + snippets.length / (holders.get(stem) ?? 1)),
    hasPhrase: (stems: string[]) => {
      const phrase = new RegExp(`\\b${stems.join(' ')}\\b`);
      return stems.length > 0 && snippets.some(each => phrase.test(each.stems));
    },
    has: (stem: string) => holders.has(stem),
    lessons,
    snippetSearch: searchOver(snippets),
    /** From 0 to 1, how fully each lesson that uses a term teaches it. */
    lessonsTeaching: memoize((entry: GlossaryTerm) => {
      const names = termNames(entry).flatMap(name => [padded(name), padded(`${name}s`)]);
      const isIn = (text: string) => names.some(name => text.includes(name));
      const home = entry.lessonIds.find(course.lesson);
      const depths = lessons.map(({ id, outline, headings, body }) => {
        const signs = [
          id === home,
          isIn(outline),
          isIn(outline + headings),
          entry.lessonIds.includes(id),
          isIn(body),
        ];
        return [id, signs.filter(Boolean).length / signs.length] as const;
      });
      return new Map(depths.filter(([, depth]) => depth > 0));
    }),
  };
});
