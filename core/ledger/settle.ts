import { entitlementOf } from '../account/entitlement';
import { countersAt } from '../account/quotas';
import { streakAt } from '../account/streak';
import { rescoreMocks } from '../mocks/sitting';
import { isRefusal } from '../refusal';
import { isoTime } from '../time/dates';
import { entrySchemas, PARTS, type Entry } from '../wire/entries';
import { describeIssues } from '../wire/issues';
import type { LogRecord } from '../wire/records';
import type { SyncReply } from '../wire/syncReply';
import type { SyncRequest } from '../wire/syncRequest';
import { formatCursor, positionAfter, type LogPosition } from './cursor';
import { append, type Journal } from './journal';
import { boundedTime, judge, type TimeBounds } from './judge';

type Verdicts = Pick<SyncReply, 'accepted' | 'notCounted' | 'rejected'>;

export interface Batch {
  entries: Entry[];
  malformed: Verdicts['rejected'];
}

/** When each of a learner's devices last had an empty outbox, by device id. */
export type DeviceFloors = Record<string, number>;

const MAX_DEVICES = 20;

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
    const givenAt = (entry: Entry) =>
      entry.part === 'attempts' ? Date.parse(entry.item.answeredAt) : 0;
    batch.entries.push(...entries.sort((a, b) => givenAt(a) - givenAt(b)));
  }
  return batch;
}

/** Judges a batch. An entry whose record is among `stored` gets its first verdict again, and no second effect. */
export function settle(
  journal: Journal,
  { profile }: SyncRequest,
  batch: Batch,
  stored: LogRecord[],
): Verdicts {
  if (profile)
    append(
      journal,
      judge({ part: 'profileChanges', item: { ...profile, id: journal.newId() } }, journal),
    );

  const verdicts: Verdicts = { accepted: [], notCounted: [], rejected: [...batch.malformed] };
  const storedById = new Map(stored.map(record => [record.id, record]));
  const handled = new Set<string>();
  for (const entry of batch.entries) {
    const { id } = entry.item;
    if (handled.has(id)) continue;
    handled.add(id);
    try {
      const record = storedById.get(id) ?? judge(entry, journal);
      if (!storedById.has(id)) append(journal, record);
      verdicts[record?.type === 'attempt' && !record.counted ? 'notCounted' : 'accepted'].push(id);
    } catch (error) {
      if (!isRefusal(error)) throw error;
      verdicts.rejected.push({ id, code: error.code, message: error.message });
    }
  }
  rescoreMocks(journal);
  return verdicts;
}

export function raiseDeviceFloor(
  floors: DeviceFloors,
  { device }: SyncRequest,
  bounds: TimeBounds,
): DeviceFloors {
  // A report from the future comes from a wrong clock, and says nothing about real time.
  if (!device?.emptiedAt || Date.parse(device.emptiedAt) > bounds.now) return floors;
  const latestFirst = Object.entries({
    ...floors,
    [device.id]: boundedTime(device.emptiedAt, bounds),
  }).sort(([, a], [, b]) => b - a);
  return Object.fromEntries(latestFirst.slice(0, MAX_DEVICES));
}

export interface LogPage {
  start: LogPosition;
  records: LogRecord[];
  logLength: number;
}

export function syncReply(
  { books, now }: Journal,
  verdicts: Verdicts,
  { start, records, logLength }: LogPage,
  createdAt: number,
): SyncReply {
  const { standing } = books;
  const end = positionAfter(start, records);
  return {
    ...verdicts,
    counters: countersAt(books, now),
    profile: {
      userId: standing.userId,
      ...standing.preferences,
      xp: standing.xp,
      ...streakAt(standing, now),
      createdAt: isoTime(createdAt),
    },
    entitlement: entitlementOf(standing.paidPeriods, now),
    records,
    offset: start.count,
    cursor: formatCursor(end),
    hasMore: end.count < logLength,
    serverTime: isoTime(now),
  };
}
