import { and, asc, eq, gt, lte, sql } from 'drizzle-orm';
import type { LogRecord } from '../../core/wire/records';
import type { Queryable } from '../database/database';
import { IS_MARK, records } from '../database/schema';

interface LogFilter {
  /** As for Array.slice. */
  range?: [start: number, end: number];
  marksOnly?: true;
}

export async function readLog(
  database: Queryable,
  learnerId: string,
  { range, marksOnly }: LogFilter = {},
): Promise<LogRecord[]> {
  const rows = await database
    .select({ body: records.body })
    .from(records)
    .where(
      and(
        eq(records.learnerId, learnerId),
        range && and(gt(records.position, range[0]), lte(records.position, range[1])),
        marksOnly && sql.raw(IS_MARK),
      ),
    )
    .orderBy(asc(records.position));
  return rows.map(row => row.body);
}
