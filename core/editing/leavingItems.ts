import { CONTENT_KINDS } from '../content/catalog';
import type { ContentItem, Course } from '../content/schema';
import type { StoredItem } from './storedItem';

function parentsOf(item: ContentItem): string[] {
  if ('domainId' in item) return [item.domainId];
  if ('taskId' in item) return [item.taskId];
  return 'taskIds' in item ? item.taskIds : [];
}

/**
 * The published items that these course files retire. An editor's item stays, and keeps its task,
 * for as long as its domain is in the files.
 */
export function leavingItems<Stored extends StoredItem>(stored: Stored[], files: Course) {
  const inFiles = new Map(
    CONTENT_KINDS.flatMap(kind => files[kind].map(item => [item.id, item] as const)),
  );
  const inStore = new Map(stored.map(({ id, live }) => [id, live]));
  const published = stored.flatMap(({ live, ...rest }) =>
    live && !rest.retired ? [{ ...rest, live }] : [],
  );
  const keptForEditors = new Set(
    published.filter(({ edited }) => edited).flatMap(({ live }) => [live.id, ...parentsOf(live)]),
  );

  function hasPlace(item?: ContentItem | null): boolean {
    if (!item) return false;
    if ('track' in item) return inFiles.has(item.id);
    return (
      'term' in item || parentsOf(item).some(id => hasPlace(inFiles.get(id) ?? inStore.get(id)))
    );
  }

  return published.filter(
    ({ live, edited }) =>
      (edited || !inFiles.has(live.id)) && !(keptForEditors.has(live.id) && hasPlace(live)),
  );
}
