import { entitlementOf } from '../account/entitlement';
import { countersAt } from '../account/quotas';
import { streakAt } from '../account/streak';
import { closeMocksLeftBehind, rescoreMocks } from '../mocks/sitting';
import { isRefusal } from '../refusal';
import { isoTime } from '../time/dates';
import type { LogRecord } from '../wire/records';
import type { SyncReply } from '../wire/syncReply';
import type { SyncRequest } from '../wire/syncRequest';
import type { Batch } from './batch';
import { formatCursor, positionAfter } from './cursor';
import { append, type Journal } from './journal';
import { boundedTime, judge, type TimeBounds } from './judge';
import { pageAfter, type StoredLog } from './page';
import { noteStaleKeys } from './staleKeys';

type Verdicts = Pick<SyncReply, 'accepted' | 'notCounted' | 'rejected'>;

/** When each of a learner's devices last had an empty outbox, by device id. */
export type DeviceFloors = Record<string, number>;

const MAX_DEVICES = 20;

/** Judges a batch. An entry whose record is among `stored` gets its first verdict again, and no second effect. */
function settle(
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
      if (record && !storedById.has(id)) {
        append(journal, record);
        noteStaleKeys(journal, entry, record);
      }
      verdicts[record?.type === 'attempt' && !record.counted ? 'notCounted' : 'accepted'].push(id);
    } catch (error) {
      if (!isRefusal(error)) throw error;
      verdicts.rejected.push({ id, code: error.code, message: error.message });
    }
  }
  rescoreMocks(journal);
  closeMocksLeftBehind(journal);
  return verdicts;
}

function raiseDeviceFloor(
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

/** What a backend keeps of a learner beside the books. */
export interface SyncSubject {
  createdAt: number;
  deviceFloors: DeviceFloors;
  log: StoredLog;
  courseRevision: number;
  /** The records already stored under ids in the batch. */
  stored: LogRecord[];
}

/** All of `POST /sync` but its storage: the caller keeps the journal and the new floors. */
export async function answerSync(
  journal: Journal,
  request: SyncRequest,
  batch: Batch,
  subject: SyncSubject,
): Promise<{ reply: SyncReply; deviceFloors: DeviceFloors }> {
  const { books, now } = journal;
  journal.earliest = subject.deviceFloors[request.device?.id ?? ''] ?? subject.createdAt;
  const verdicts = settle(journal, request, batch, subject.stored);
  const { start, records, logLength } = await pageAfter(request.cursor, subject.log, journal.added);
  const end = positionAfter(start, records);
  const { userId, preferences, xp, paidPeriods } = books.standing;
  return {
    deviceFloors: raiseDeviceFloor(subject.deviceFloors, request, journal),
    reply: {
      counters: countersAt(books, now),
      profile: {
        userId,
        ...preferences,
        xp,
        ...streakAt(books.standing, now),
        createdAt: isoTime(subject.createdAt),
      },
      entitlement: entitlementOf(paidPeriods, now),
      records,
      offset: start.count,
      cursor: formatCursor(end),
      hasMore: end.count < logLength,
      contentCursor: String(subject.courseRevision),
      serverTime: isoTime(now),
      ...verdicts,
    },
  };
}
