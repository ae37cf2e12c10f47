import type { ContentQuery, ContentReply } from '../wire/content';
import type { Catalog } from './catalog';
import { noChanges, type CourseChanges } from './changes';
import type { ContentItem, ContentKind } from './schema';
import type { Track } from './tracks';

export interface PublishedItem {
  kind: ContentKind;
  item: ContentItem;
  retired: boolean;
  revision: number;
}

export function changesOf(items: readonly PublishedItem[]): CourseChanges {
  const changes = noChanges();
  for (const { kind, item, retired } of items) {
    const live: ContentItem[] = changes[kind];
    if (retired) changes.removed.push(item.id);
    else live.push(item);
    if (retired && 'correctId' in item) changes.retiredQuestions.push(item);
    if (retired && 'domainId' in item) changes.retiredTasks.push(item);
  }
  return changes;
}

/** Empty for a glossary term, which serves both tracks, and for an item whose topic is retired. */
export function tracksOf(item: ContentItem, catalog: Catalog): Track[] {
  const ofTask = (taskId: string) => catalog.domainOfTask(taskId)?.track ?? [];
  if ('track' in item) return [item.track];
  if ('domainId' in item) return [catalog.domain(item.domainId)?.track ?? []].flat();
  if ('taskId' in item) return [item.taskId].flatMap(ofTask);
  return 'taskIds' in item ? item.taskIds.flatMap(ofTask) : [];
}

/**
 * A cursor is the last revision sent. In mid-download it adds the course's latest, as in `200-950`,
 * since the pieces so far left out every item that had changed again by then.
 */
export function readCursor(cursor = '') {
  const [sent = 0, asOf = sent] = cursor.split('-').map(Number);
  return { sent, asOf };
}

/**
 * The reply to `GET /content`, from all published items in the order of their revisions.
 * `superseded` says that the cursor's `asOf` was an item's revision until a later one replaced it.
 */
export function contentSince(
  items: readonly PublishedItem[],
  catalog: Catalog,
  { since, track, limit }: ContentQuery,
  superseded = false,
): ContentReply {
  const latest = items.at(-1)?.revision ?? 0;
  const { sent, asOf } = readCursor(since);
  // An unknown cursor means that the server was restored from a backup.
  const after = superseded || items.some(({ revision }) => revision === asOf) ? sent : 0;
  const onTrack = (tracks: Track[]) => !track || tracks.length === 0 || tracks.includes(track);
  const changed = items.filter(
    ({ revision, item }) => revision > after && onTrack(tracksOf(item, catalog)),
  );
  const piece = changed.slice(0, limit);
  const remaining = changed.length - piece.length;
  return {
    ...changesOf(piece),
    cursor: remaining > 0 ? `${piece.at(-1)?.revision}-${latest}` : String(latest),
    remaining,
    ...(after !== sent && { startedOver: true }),
  };
}
