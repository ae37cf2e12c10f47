import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { noop } from 'es-toolkit';
import { escapeLiteral, Pool, type PoolClient } from 'pg';

export type Database = NodePgDatabase & { $client: Pool };
export type Transaction = NodePgDatabase & { $client: PoolClient };
export type Queryable = Database | Transaction;

const MIGRATION_LOCK = 1;
export const COURSE_LOCK = 2;
const casing = 'snake_case';

/**
 * Edits to the course take turns, and wait for the answers being graded. So revisions commit
 * in order, and no answer is graded by a key that has already been corrected.
 */
const OPENINGS = {
  plain: 'begin',
  editingCourse: `begin; select pg_advisory_xact_lock(${COURSE_LOCK})`,
};

/** One learner's changes take turns, across instances too. That is what holds the quotas. */
const openingFor = (learnerId: string) => `
  begin;
  select hold_course(${COURSE_LOCK});
  select from learners where id = ${escapeLiteral(learnerId)} for no key update`;

export function connect(connectionString: string): Database {
  const pool = new Pool({
    connectionString,
    // Statements that do not wait for each other's results share a round trip.
    pipeline: true,
    connectionTimeoutMillis: 10_000,
    idle_in_transaction_session_timeout: 30_000,
    // PostgreSQL overrates the statements that take lists, and would compile them each time.
    onConnect: client => client.query('set jit = off'),
  });
  // A lost connection fails its own query and leaves the pool; unheard, its event would end the process.
  pool.on('error', noop);
  pool.on('connect', client => client.on('error', noop));
  return drizzle({ client: pool, casing });
}

const wrappers = new WeakMap<PoolClient, Transaction>();

export async function transact<Result>(
  database: Database,
  opening: keyof typeof OPENINGS | { learnerId: string },
  work: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const client = await database.$client.connect();
  try {
    const transaction = wrappers.get(client) ?? drizzle({ client, casing });
    wrappers.set(client, transaction);
    const [opened, worked] = await Promise.allSettled([
      client.query(typeof opening === 'string' ? OPENINGS[opening] : openingFor(opening.learnerId)),
      work(transaction),
    ]);
    if (opened.status === 'rejected') throw opened.reason;
    if (worked.status === 'rejected') throw worked.reason;
    await client.query('commit');
    client.release();
    return worked.value;
  } catch (error) {
    await client.query('rollback').then(() => client.release(), client.release);
    throw error;
  }
}

/** Several instances may start at once; they migrate in turn. */
export async function migrateDatabase(database: Database): Promise<void> {
  const client = await database.$client.connect();
  try {
    await client.query(`select pg_advisory_lock(${MIGRATION_LOCK})`);
    await migrate(drizzle({ client }), { migrationsFolder: 'server/migrations' });
  } finally {
    client.release(true);
  }
}
