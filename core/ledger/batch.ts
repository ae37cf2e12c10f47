import { entrySchemas, PARTS, type Entry } from '../wire/entries';
import { describeIssues } from '../wire/issues';
import type { SyncReply } from '../wire/syncReply';
import type { SyncRequest } from '../wire/syncRequest';

export interface Batch {
  entries: Entry[];
  malformed: SyncReply['rejected'];
}

/** When an entry says that it was answered, if it is an answer of any kind. */
export const answeredAtOf = ({ item }: Entry) =>
  'answeredAt' in item ? Date.parse(item.answeredAt) : undefined;

export function readBatch(request: SyncRequest): Batch {
  const batch: Batch = { entries: [], malformed: [] };
  for (const part of PARTS) {
    const entries: Entry[] = [];
    for (const sent of request[part] ?? []) {
      const { data: item, error } = entrySchemas[part].safeParse(sent);
      if (error)
        batch.malformed.push({
          id: sent.id,
          code: 'invalid_item',
          message: describeIssues(error.issues),
        });
      else entries.push({ part, item } as Entry);
    }
    // The quota goes to the answers that were given first.
    if (part === 'attempts')
      entries.sort((a, b) => (answeredAtOf(a) ?? 0) - (answeredAtOf(b) ?? 0));
    batch.entries.push(...entries);
  }
  return batch;
}
