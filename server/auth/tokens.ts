import { randomUUID } from 'node:crypto';
import { and, eq, gt, inArray, isNotNull, sql } from 'drizzle-orm';
import { Refusal } from '../../core/refusal';
import { DAY, HOUR, MINUTE } from '../../core/time/dates';
import type { Account, SessionReply } from '../../core/wire/auth';
import { batchedLookUp } from '../database/batchedLookUp';
import { learners, tokens } from '../database/schema';
import type { World } from '../services';
import { hashOf, newSecret } from './secrets';

const SESSION_LIFE = HOUR;
export const REFRESH_LIFE = 180 * DAY;
/** Covers a lost reply that is retried, and two tabs that refresh together. */
const ROTATION_GRACE = 2 * MINUTE;

export type Session = Required<SessionReply>;
export type Identity = Pick<typeof learners.$inferSelect, 'id' | 'email'>;

export const signedOut = () => new Refusal(401, 'unauthorized', 'Sign in to continue.');
export const accountDeleted = () =>
  new Refusal(410, 'account_deleted', 'This account has been deleted.');

const accountOf = ({ settings }: World, { id, email }: Identity): Account => ({
  userId: id,
  email,
  editor: email !== null && settings.EDITOR_EMAILS.includes(email),
});

export async function openSession(
  world: World,
  learner: Identity,
  family: string = randomUUID(),
): Promise<Session> {
  const [sessionToken, refreshToken] = [newSecret(), newSecret()];
  const common = { learnerId: learner.id, family };
  await world.database.insert(tokens).values([
    {
      ...common,
      kind: 'session',
      hash: hashOf(sessionToken),
      expiresAt: new Date(world.now() + SESSION_LIFE),
    },
    {
      ...common,
      kind: 'refresh',
      hash: hashOf(refreshToken),
      expiresAt: new Date(world.now() + REFRESH_LIFE),
    },
  ]);
  return { sessionToken, refreshToken, account: accountOf(world, learner) };
}

const findSession = batchedLookUp<
  { hash: string; now: number },
  { id: string | null; email: string | null }
>(
  'find-session',
  { hash: 'text', now: 'float' },
  `select json_build_object('id', learner_id, 'email', (select email from learners where id = learner_id))
  from tokens where hash = given.hash and kind = 'session' and expires_at > to_timestamp(given.now / 1000)`,
);

export async function authenticate(world: World, sessionToken: string): Promise<Account> {
  const found = await findSession(world.database, { hash: hashOf(sessionToken), now: world.now() });
  if (!found) throw signedOut();
  if (!found.id) throw accountDeleted();
  return accountOf(world, { id: found.id, email: found.email });
}

/** Ends the sign-in that this token stems from. */
export async function revokeFamily({ database }: World, token: string): Promise<void> {
  const family = database
    .select({ family: tokens.family })
    .from(tokens)
    .where(eq(tokens.hash, hashOf(token)));
  await database
    .delete(tokens)
    .where(and(inArray(tokens.family, family), isNotNull(tokens.learnerId)));
}

export async function rotateSession(world: World, refreshToken: string): Promise<Session> {
  const now = new Date(world.now());
  const [token] = await world.database
    .update(tokens)
    .set({ rotatedAt: sql`coalesce(rotated_at, ${now})` })
    .where(
      and(
        eq(tokens.hash, hashOf(refreshToken)),
        eq(tokens.kind, 'refresh'),
        gt(tokens.expiresAt, now),
      ),
    )
    .returning();
  if (!token) throw signedOut();

  const [learner] = token.learnerId
    ? await world.database
        .select({ id: learners.id, email: learners.email })
        .from(learners)
        .where(eq(learners.id, token.learnerId))
    : [];
  if (!learner) throw accountDeleted();
  if (now.getTime() - (token.rotatedAt ?? now).getTime() > ROTATION_GRACE) {
    // Someone else may hold a copy of the token.
    await revokeFamily(world, refreshToken);
    throw signedOut();
  }
  return openSession(world, learner, token.family);
}
