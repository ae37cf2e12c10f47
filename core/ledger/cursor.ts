/**
 * A place in a learner's log. The last record's id comes with the count, so that a server
 * restored from a backup notices a device that holds records which it lacks.
 */
export interface LogPosition {
  count: number;
  lastId: string;
}

export const LOG_START: LogPosition = { count: 0, lastId: '' };

export const formatCursor = ({ count, lastId }: LogPosition) =>
  count === 0 ? '0' : `${count}:${lastId}`;

export function parseCursor(cursor?: string | null): LogPosition {
  const [count = '0', lastId = ''] = cursor?.split(':') ?? [];
  return Number(count) > 0 ? { count: Number(count), lastId } : LOG_START;
}

export const positionAfter = (
  start: LogPosition,
  records: readonly { id: string }[],
): LogPosition => ({
  count: start.count + records.length,
  lastId: records.at(-1)?.id ?? start.lastId,
});
