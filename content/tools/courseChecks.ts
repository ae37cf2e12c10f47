import { groupBy, uniq, windowed } from 'es-toolkit';
import {
  flashcardProblems,
  glossaryTermProblems,
  lessonProblems,
  questionProblems,
  type ItemProblem,
} from '../../core/content/itemChecks';
import type { Course, Question } from '../../core/content/schema';
import { linkedTermNames, termFinder, termKey, termNames } from '../../core/content/terms';
import { wordsOf } from './guessers';

/** A fault in the course, with the ids of the items that share it. */
export interface Finding {
  ids: string[];
  message: string;
}

const MAX_SHARED_RUNS = 0.6;

export function repeats<Item>(items: Item[], keyOf: (item: Item) => string): Item[][] {
  return Object.values(groupBy(items, item => `:${keyOf(item)}`)).filter(group => group.length > 1);
}

const idsOf = (items: { id: string }[]) => items.map(item => item.id);

export function itemFindings(course: Course): Finding[] {
  const findings = (ids: string[], problems: ItemProblem[]) =>
    problems.map(({ field, message }) => ({ ids, message: `${field}: ${message}` }));
  return [
    ...course.lessons.flatMap(lesson => findings([lesson.id], lessonProblems(lesson))),
    ...course.questions.flatMap(question => findings([question.id], questionProblems(question))),
    ...course.flashcards.flatMap(card => findings([card.id], flashcardProblems(card))),
    ...course.glossary.flatMap(entry =>
      findings([entry.id, ...entry.lessonIds.slice(0, 1)], glossaryTermProblems(entry)),
    ),
  ];
}

export function repeatedIds(course: Course): Finding[] {
  return repeats(Object.values(course).flat(), item => item.id).map(group => ({
    ids: idsOf(group),
    message: 'One id for several items',
  }));
}

export function repeatedTermNames({ glossary }: Course): Finding[] {
  const names = glossary.flatMap(entry =>
    uniq(termNames(entry).map(termKey)).map(name => ({ name, entry })),
  );
  return repeats(names, ({ name }) => name).map(group => ({
    ids: group.flatMap(({ entry }) => entry.lessonIds.slice(0, 1)),
    message: `Several glossary entries answer to “${group[0]?.name}”`,
  }));
}

export function brokenLinks(course: Course): Finding[] {
  const known = new Set(idsOf(Object.values(course).flat()));
  const findTerm = termFinder(course.glossary);
  const dangling = (id: string, targets: string[]) =>
    targets
      .filter(target => !known.has(target))
      .map(target => ({ ids: [id], message: `Links to ${target}, which does not exist` }));
  return [
    ...course.tasks.flatMap(task => dangling(task.id, [task.domainId])),
    ...[...course.questions, ...course.flashcards].flatMap(item =>
      dangling(item.id, [item.taskId]),
    ),
    ...course.glossary.flatMap(entry => dangling(entry.id, entry.lessonIds)),
    ...course.lessons.flatMap(lesson => {
      const undefinedTerms = uniq(linkedTermNames(lesson.body)).filter(name => !findTerm(name));
      return [
        ...dangling(lesson.id, lesson.taskIds),
        ...(undefinedTerms.length
          ? [{ ids: [lesson.id], message: `Not in the glossary: ${undefinedTerms.join('; ')}` }]
          : []),
      ];
    }),
  ];
}

function threeWordRuns({ vignette = '', stem, options }: Question): Set<string> {
  const words = wordsOf([vignette, stem, ...options.map(option => option.text).sort()].join(' '));
  return new Set(windowed(words, 3).map(run => run.join(' ')));
}

/** Runs over both tracks, so a BCBA item cannot reuse an RBT one. */
export function nearDuplicates({ questions }: Course): Finding[] {
  const holders = new Map<string, { id: string; size: number }[]>();
  return questions.flatMap(question => {
    const runs = threeWordRuns(question);
    const self = { id: question.id, size: runs.size };
    const shared = new Map<typeof self, number>();
    for (const run of runs) {
      const earlier = holders.get(run) ?? [];
      for (const other of earlier) shared.set(other, (shared.get(other) ?? 0) + 1);
      holders.set(run, [...earlier, self]);
    }
    return [...shared]
      .filter(([other, common]) => common / Math.min(other.size, self.size) > MAX_SHARED_RUNS)
      .map(([other]) => ({
        ids: [other.id, self.id],
        message: 'These questions share most of their wording',
      }));
  });
}

export function repeatedRationales({ questions }: Course): Finding[] {
  return repeats(questions, question => termKey(question.rationale)).map(group => ({
    ids: idsOf(group),
    message: 'The same rationale',
  }));
}

export const COURSE_CHECKS = [
  itemFindings,
  repeatedIds,
  repeatedTermNames,
  brokenLinks,
  nearDuplicates,
  repeatedRationales,
];
