import { eq, sql, type Column } from 'drizzle-orm';
import { zip } from 'es-toolkit';
import type { Catalog } from '../../core/content/catalog';
import type { Grades } from '../../core/readiness/mastery';
import type { LastSeen } from '../../core/study/freshness';
import type { Queryable } from '../database/database';
import { seenQuestions } from '../database/schema';

const listOf = <Value>(column: Column) => sql<Value[]>`coalesce(json_agg(${column}), '[]')`;

/** One column, by question. Two lists are quicker to parse than a row or a key for each. */
async function readSeen<Value>(database: Queryable, learnerId: string, column: Column) {
  const [lists] = await database
    .select({ ids: listOf<string>(seenQuestions.questionId), values: listOf<Value>(column) })
    .from(seenQuestions)
    .where(eq(seenQuestions.learnerId, learnerId));
  return lists ? zip(lists.ids, lists.values) : [];
}

export async function readLastSeen(database: Queryable, learnerId: string): Promise<LastSeen> {
  const times = new Map(await readSeen<number>(database, learnerId, seenQuestions.lastSeenMs));
  return questionId => times.get(questionId);
}

/** Each question's latest answers, graded by today's keys. */
export async function readRecentGrades(
  database: Queryable,
  learnerId: string,
  catalog: Catalog,
): Promise<Grades> {
  const choices = await readSeen<string[]>(database, learnerId, seenQuestions.recentChoices);
  return {
    answers: choices.map(([questionId, chosenIds]) => {
      const key = catalog.question(questionId)?.correctId;
      return [questionId, chosenIds.map(chosenId => ({ correct: chosenId === key }))];
    }),
  };
}
