import { eq, sql } from 'drizzle-orm';
import type { LastSeen } from '../../core/study/freshness';
import type { Queryable } from '../database/database';
import { seenQuestions } from '../database/schema';

export async function readLastSeen(database: Queryable, learnerId: string): Promise<LastSeen> {
  const [row] = await database
    .select({
      lastSeen: sql<Record<string, number> | null>`json_object_agg(question_id, last_seen_ms)`,
    })
    .from(seenQuestions)
    .where(eq(seenQuestions.learnerId, learnerId));
  return questionId => row?.lastSeen?.[questionId];
}
