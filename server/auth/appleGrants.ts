import { eq, isNull, sql } from 'drizzle-orm';
import type { Queryable } from '../database/database';
import { appleGrants } from '../database/schema';
import type { World } from '../services';
import type { ConfirmedSignIn } from './apple';

const RETRIES_A_SWEEP = 100;

type Grant = typeof appleGrants.$inferSelect;

/** Keeps the refresh token that a sign-in's code stands for, so that deletion can revoke it. */
export async function keepGrant(
  { appleApi, database }: World,
  { learner, subject, clientId }: ConfirmedSignIn,
  code: string | undefined,
): Promise<void> {
  if (!appleApi || !code) return;
  const traded = await appleApi.tradeCode(clientId, code);
  if (traded.subject !== subject) throw new Error('The code is for another Apple account');
  // Null, and so queued, if the account was deleted while Apple answered.
  const learnerId = sql`(select id from learners where id = ${learner.id} for key share)`;
  await database
    .insert(appleGrants)
    .values({ refreshToken: traded.refreshToken, clientId, learnerId })
    .onConflictDoNothing();
}

export const grantsOf = (database: Queryable, learnerId: string): Promise<Grant[]> =>
  database.select().from(appleGrants).where(eq(appleGrants.learnerId, learnerId));

/** Tries every grant, forgets those that Apple revokes, and then rejects if any remains. */
export async function revokeGrants({ appleApi, database }: World, grants: Grant[]): Promise<void> {
  if (!appleApi) return;
  const outcomes = await Promise.allSettled(
    grants.map(async ({ clientId, refreshToken }) => {
      await appleApi.revoke(clientId, refreshToken);
      await database.delete(appleGrants).where(eq(appleGrants.refreshToken, refreshToken));
    }),
  );
  for (const outcome of outcomes) if (outcome.status === 'rejected') throw outcome.reason;
}

export async function revokeQueuedGrants(world: World): Promise<void> {
  const queued = await world.database
    .select()
    .from(appleGrants)
    .where(isNull(appleGrants.learnerId))
    // At random, so that those which Apple keeps refusing cannot hold up the rest.
    .orderBy(sql`random()`)
    .limit(RETRIES_A_SWEEP);
  await revokeGrants(world, queued);
}
