import { Client, escapeIdentifier } from 'pg';
import { databaseUnreachable } from '../server/startup';

export const DATABASE_URL =
  process.env.DATABASE_URL || 'postgres://postgres:postgres@localhost:5432/celerate';

const NO_SUCH_DATABASE = '3D000';

/** The address of another database on the same server. */
export const siblingUrl = (name: string) =>
  DATABASE_URL.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`);

export async function onServer(statement: string): Promise<void> {
  const client = new Client({
    connectionString: siblingUrl('postgres'),
    connectionTimeoutMillis: 10_000,
  });
  await client.connect().catch(databaseUnreachable);
  await client
    .query(statement)
    .catch(databaseUnreachable)
    .finally(() => client.end());
}

export async function createDatabaseIfAbsent(): Promise<void> {
  const client = new Client({ connectionString: DATABASE_URL, connectionTimeoutMillis: 10_000 });
  await client.connect().then(
    () => client.end(),
    error =>
      error.code === NO_SUCH_DATABASE
        ? onServer(
            `create database ${escapeIdentifier(client.database ?? '')} encoding 'UTF8' template template0`,
          )
        : databaseUnreachable(error),
  );
}
