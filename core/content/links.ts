import { uniq } from 'es-toolkit';
import { CONTENT_KINDS } from './catalog';
import { problemIf, type ItemProblem } from './itemChecks';
import type { ContentItem, ContentKind, Course } from './schema';
import { linkedTermNames, termFinder } from './terms';

/** Checks that whatever an item points to is in the course. */
export function linkChecker(course: Course): (item: ContentItem) => ItemProblem[] {
  const kinds = new Map(
    CONTENT_KINDS.flatMap(kind => course[kind].map(({ id }) => [id, kind] as const)),
  );
  const findTerm = termFinder(course.glossary);
  const dangling = (field: string, kind: ContentKind, targets: string[]) =>
    targets.flatMap(target =>
      problemIf(
        kinds.get(target) !== kind,
        field,
        `Links to ${target}, which does not exist or is not published`,
      ),
    );

  return item => {
    if ('domainId' in item) return dangling('domainId', 'domains', [item.domainId]);
    if ('taskId' in item) return dangling('taskId', 'tasks', [item.taskId]);
    if ('lessonIds' in item) return dangling('lessonIds', 'lessons', item.lessonIds);
    if (!('body' in item)) return [];
    const unknown = uniq(linkedTermNames(item.body)).filter(name => !findTerm(name));
    return [
      ...dangling('taskIds', 'tasks', item.taskIds),
      ...problemIf(unknown.length > 0, 'body', `Not in the glossary: ${unknown.join('; ')}`),
    ];
  };
}
