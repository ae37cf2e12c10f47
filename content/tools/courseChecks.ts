import { groupBy } from 'es-toolkit';
import {
  flashcardProblems,
  glossaryTermProblems,
  lessonProblems,
  questionProblems,
  type ItemProblem,
} from '../../core/content/itemChecks';
import { linkChecker } from '../../core/content/links';
import {
  rationaleIndex,
  sharedName,
  termNameIndex,
  wordingIndex,
  type OverlapIndex,
} from '../../core/content/overlaps';
import type { Course } from '../../core/content/schema';

/** A fault in the course, with the ids of the items that share it. */
export interface Finding {
  ids: string[];
  message: string;
}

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

function alikePairs<Item>(items: Item[], index: OverlapIndex<Item>): [Item, Item][] {
  return items.flatMap(item => {
    const earlier = index.othersLike(item);
    index.add(item);
    return earlier.map((other): [Item, Item] => [other, item]);
  });
}

export function repeatedTermNames({ glossary }: Course): Finding[] {
  return alikePairs(glossary, termNameIndex()).map(pair => ({
    ids: pair.flatMap(entry => entry.lessonIds.slice(0, 1)),
    message: `Several glossary entries answer to “${sharedName(...pair)}”`,
  }));
}

export function brokenLinks(course: Course): Finding[] {
  const linkProblems = linkChecker(course);
  return Object.values(course)
    .flat()
    .flatMap(item => linkProblems(item).map(({ message }) => ({ ids: [item.id], message })));
}

/** Runs over both tracks, so a BCBA item cannot reuse an RBT one. */
export function nearDuplicates({ questions }: Course): Finding[] {
  return alikePairs(questions, wordingIndex()).map(pair => ({
    ids: idsOf(pair),
    message: 'These questions share most of their wording',
  }));
}

export function repeatedRationales({ questions }: Course): Finding[] {
  return alikePairs(questions, rationaleIndex()).map(pair => ({
    ids: idsOf(pair),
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
