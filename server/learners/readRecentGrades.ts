import { eq, sql } from 'drizzle-orm';
import type { Catalog } from '../../core/content/catalog';
import type { Grades } from '../../core/readiness/mastery';
import type { Queryable } from '../database/database';
import { seenQuestions } from '../database/schema';

/** Each question's latest answers, graded by today's keys. */
export async function readRecentGrades(
  database: Queryable,
  learnerId: string,
  catalog: Catalog,
): Promise<Grades> {
  const [row] = await database
    .select({
      choices: sql<Record<string, string[]> | null>`json_object_agg(question_id, recent_choices)`,
    })
    .from(seenQuestions)
    .where(eq(seenQuestions.learnerId, learnerId));
  return {
    answers: Object.entries(row?.choices ?? {}).map(([questionId, chosenIds]) => {
      const key = catalog.question(questionId)?.correctId;
      return [questionId, chosenIds.map(chosenId => ({ correct: chosenId === key }))];
    }),
  };
}
