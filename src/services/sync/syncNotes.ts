import { v4 as newId } from 'uuid';
import { SECOND } from '../../../core/time/dates';
import type { Entry } from '../../../core/wire/entries';

export interface RefusedEntry {
  entry: Entry;
  message: string;
}

/** What a device remembers about its syncing, for one learner. */
export interface SyncNotes {
  deviceId: string;
  /** Add this to the device's clock to get the server's. */
  clockOffset: number;
  /** Null until this device has had the whole log once. */
  lastSyncedAt: number | null;
  /** The zone last reported, so that two idle devices in different zones do not keep overruling each other. */
  zone: string | null;
  refused: RefusedEntry[];
}

export const newSyncNotes = (): SyncNotes => ({
  deviceId: newId(),
  clockOffset: 0,
  lastSyncedAt: null,
  zone: null,
  refused: [],
});

/** More, and an answer could be dated before the one that it changes. */
const MAX_OVERCORRECTION = SECOND;

/**
 * The server read its clock somewhere in the round trip, so a slow reply alone moves nothing.
 * A correction errs toward the past, since the server believes no time in the future.
 */
export function withServerTime(
  notes: SyncNotes,
  serverTime: number,
  sentAt: number,
  receivedAt: number,
): SyncNotes {
  const onDeviceClock = serverTime - notes.clockOffset;
  const isAhead = onDeviceClock < sentAt;
  if (!isAhead && onDeviceClock <= receivedAt) return notes;
  const readAt = isAhead ? Math.min(receivedAt, sentAt + MAX_OVERCORRECTION) : receivedAt;
  return { ...notes, clockOffset: serverTime - readAt };
}
