import { and, asc, eq, gt, inArray, lte } from 'drizzle-orm';
import type { LogRecord } from '../../core/wire/records';
import type { Queryable } from '../database/database';
import { records } from '../database/schema';

interface LogFilter {
  /** As for Array.slice. */
  range?: [start: number, end: number];
  types?: LogRecord['type'][];
}

export async function readLog(
  database: Queryable,
  learnerId: string,
  { range, types }: LogFilter = {},
): Promise<LogRecord[]> {
  const rows = await database
    .select({ body: records.body })
    .from(records)
    .where(
      and(
        eq(records.learnerId, learnerId),
        range && and(gt(records.position, range[0]), lte(records.position, range[1])),
        types && inArray(records.type, types),
      ),
    )
    .orderBy(asc(records.position));
  return rows.map(row => row.body);
}
