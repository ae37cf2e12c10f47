import { randomInt } from 'node:crypto';
import { and, eq, gt, sql } from 'drizzle-orm';
import { sumBy } from 'es-toolkit';
import { Refusal } from '../../core/refusal';
import { DAY } from '../../core/time/dates';
import { CODE_ALPHABET, CODE_LENGTH } from '../../core/wire/auth';
import { LINK_LIFE } from '../../core/wire/limits';
import { transact, type Queryable, type Transaction } from '../database/database';
import { signInLinks as links } from '../database/schema';
import type { World } from '../services';
import { hashOf, newSecret } from './secrets';

/** Rows outlive their links by this long, since the daily limits count them. */
export const LINK_MEMORY = DAY;

const LINKS_PER_ADDRESS = 5;
/** A whole class can share one IP address. */
const LINKS_PER_IP = 100;
const TRIES_PER_CODE = 5;
const CODES_A_DAY = 20;
const WRONG_TRIES_A_DAY = 20;

export interface SignInSecrets {
  token: string;
  /** Null once the address has had its codes for the day. The link still works, so no one can be locked out. */
  code: string | null;
}

const newCode = () =>
  Array.from({ length: CODE_LENGTH }, () =>
    CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length)),
  ).join('');
const codeHashOf = (email: string, code: string) => hashOf(`${email} ${code}`);
const isFresh = (link: { createdAt: Date }, now: number) =>
  link.createdAt.getTime() > now - LINK_LIFE;

/** Makes counting and then writing safe against concurrent requests. */
const takeTurn = (transaction: Transaction, key: string) =>
  transaction.execute(sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`);

async function todaysLinks(transaction: Transaction, email: string, now: number) {
  await takeTurn(transaction, email);
  return transaction
    .select()
    .from(links)
    .where(and(eq(links.email, email), gt(links.createdAt, new Date(now - LINK_MEMORY))))
    .orderBy(links.createdAt);
}

export function issueLink(
  { database, now: clock }: World,
  email: string,
  ip: string,
): Promise<SignInSecrets> {
  return transact(database, 'plain', async transaction => {
    const now = clock();
    const ipHash = hashOf(ip);
    await takeTurn(transaction, ipHash);
    const fromThisIp = await transaction.$count(
      links,
      and(eq(links.ipHash, ipHash), gt(links.createdAt, new Date(now - LINK_LIFE))),
    );
    const today = await todaysLinks(transaction, email, now);
    if (
      fromThisIp >= LINKS_PER_IP ||
      today.filter(link => isFresh(link, now)).length >= LINKS_PER_ADDRESS
    ) {
      throw new Refusal(
        429,
        'too_many_links',
        'Too many sign-in links were requested. Use the latest one, or try again in 15 minutes.',
      );
    }

    const token = newSecret();
    const code = today.length < CODES_A_DAY ? newCode() : null;
    await transaction.insert(links).values({
      tokenHash: hashOf(token),
      codeHash: code && codeHashOf(email, code),
      email,
      ipHash,
      createdAt: new Date(now),
    });
    return { token, code };
  });
}

/** A link that was never delivered counts against no limit. */
export async function withdrawLink({ database }: World, token: string): Promise<void> {
  await database.delete(links).where(eq(links.tokenHash, hashOf(token)));
}

async function spend(
  database: Queryable,
  tokenHash: string,
  now: number,
): Promise<string | undefined> {
  const [link] = await database
    .update(links)
    .set({ spent: true })
    .where(
      and(
        eq(links.tokenHash, tokenHash),
        eq(links.spent, false),
        gt(links.createdAt, new Date(now - LINK_LIFE)),
      ),
    )
    .returning();
  return link?.email;
}

export const invalidLink = () =>
  new Refusal(401, 'invalid_link', 'This link has expired or was already used. Ask for a new one.');

/** Resolves to the address that the link proves. */
export async function spendLink({ database, now }: World, token: string): Promise<string> {
  const email = await spend(database, hashOf(token), now());
  if (!email) throw invalidLink();
  return email;
}

export async function spendCode(
  { database, now: clock }: World,
  email: string,
  code: string,
): Promise<void> {
  // A wrong try must be committed, so it is refused outside the transaction.
  const proved = await transact(database, 'plain', async transaction => {
    const now = clock();
    const today = await todaysLinks(transaction, email, now);
    if (sumBy(today, link => link.wrongTries) >= WRONG_TRIES_A_DAY) {
      throw new Refusal(
        429,
        'too_many_tries',
        'Too many wrong codes today. Open the link in the email instead.',
      );
    }
    // A wrong try is noted on the newest link, and counts against every code sent up to then.
    const triesSince = (index: number) => sumBy(today.slice(index), link => link.wrongTries);
    const live = today.filter(
      (link, index) => isFresh(link, now) && !link.spent && triesSince(index) < TRIES_PER_CODE,
    );
    const match = live.find(link => link.codeHash === codeHashOf(email, code));
    if (match) return spend(transaction, match.tokenHash, now);
    const newest = today.at(-1);
    if (newest && live.length > 0) {
      await transaction
        .update(links)
        .set({ wrongTries: newest.wrongTries + 1 })
        .where(eq(links.tokenHash, newest.tokenHash));
    }
    return undefined;
  });
  if (!proved)
    throw new Refusal(
      401,
      'invalid_code',
      'That code is wrong or has expired. Check it, or ask for a new one.',
    );
}
