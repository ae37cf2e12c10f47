import { LIMITS } from '../wire/limits';
import type { LogRecord } from '../wire/records';
import { LOG_START, parseCursor, type LogPosition } from './cursor';

export interface LogPage {
  start: LogPosition;
  records: LogRecord[];
  logLength: number;
}

/** A learner's log as it was stored before this request. */
export interface StoredLog {
  end: LogPosition;
  slice(start: number, end: number): Promise<LogRecord[]>;
}

/** The records after a device's cursor. A cursor that the log does not bear out starts over. */
export async function pageAfter(
  cursor: string | null | undefined,
  log: StoredLog,
  added: LogRecord[],
): Promise<LogPage> {
  const size = LIMITS.syncPageRecords;
  const page = (start: LogPosition, stored: LogRecord[]) => ({
    start,
    records: [...stored, ...added].slice(0, size),
    logLength: log.end.count + added.length,
  });

  const start = parseCursor(cursor);
  if (start.count === log.end.count && start.lastId === log.end.lastId) return page(start, []);
  if (start.count > 0) {
    const [last, ...unseen] = await log.slice(start.count - 1, start.count + size);
    if (last?.id === start.lastId) return page(start, unseen);
  }
  return page(LOG_START, await log.slice(0, size));
}
