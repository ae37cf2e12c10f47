import type { Catalog } from '../content/catalog';
import type { ContentItem, ContentKind } from '../content/schema';
import type { EditableKind, ItemStatus, SaveAction } from '../wire/admin';
import { changedFields } from './differences';

export interface StoredItem {
  id: string;
  kind: ContentKind;
  live: ContentItem | null;
  draft: ContentItem | null;
  retired: boolean;
  edited: boolean;
  version: number;
}

const ID_PREFIXES = {
  questions: 'question',
  lessons: 'lesson',
  flashcards: 'card',
  glossary: 'term',
  tasks: 'task',
};

/** The id of an item that an editor adds, from a UUID or a hash. */
export const itemIdFrom = (kind: EditableKind, hex: string) =>
  `${ID_PREFIXES[kind]}-${hex.slice(-12)}`;

export function workingCopy({ id, draft, live }: StoredItem): ContentItem {
  const item = draft ?? live;
  if (!item) throw new Error(`${id} has neither a draft nor a published version`);
  return item;
}

export function statusOf({ live, draft, retired }: StoredItem): ItemStatus {
  if (retired) return 'retired';
  if (!live) return 'draft';
  return draft ? 'revised' : 'published';
}

export const saysTheSame = (item: ContentItem, other: ContentItem | null) =>
  other !== null && changedFields(item, other).length === 0;

export const changesNothing = (stored: StoredItem, item: ContentItem, action: SaveAction) =>
  (action === 'draft' || statusOf(stored) === 'published') &&
  saysTheSame(item, workingCopy(stored));

export function titleOf(item: ContentItem): string {
  if ('stem' in item) return item.stem;
  if ('front' in item) return item.front;
  if ('term' in item) return item.term;
  if ('title' in item) return item.title;
  return 'text' in item ? item.text : item.name;
}

/** A glossary term belongs to the tasks of its lessons. */
export function taskIdsOf(item: ContentItem, catalog: Catalog): string[] {
  if ('taskId' in item) return [item.taskId];
  if ('taskIds' in item) return item.taskIds;
  return 'lessonIds' in item ? item.lessonIds.flatMap(id => catalog.lesson(id)?.taskIds ?? []) : [];
}

/** As in "RBT A.1"; empty for a draft that has no task yet. */
export function placeOf(item: ContentItem, catalog: Catalog): string {
  const task = 'domainId' in item ? item : catalog.task(taskIdsOf(item, catalog)[0] ?? '');
  return task ? [catalog.domain(task.domainId)?.track, task.code].join(' ').trim() : '';
}
