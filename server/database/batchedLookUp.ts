import { setImmediate } from 'node:timers/promises';
import type { Queryable } from './database';

/**
 * A prepared look-up of one JSON value, for the statements that every request runs. Those that start
 * in one turn of the event loop are sent together, so the busier the server, the less each costs.
 * `select` reads its key as `given.field`.
 */
export function batchedLookUp<Key, Found>(
  name: string,
  keyTypes: Record<keyof Key, string>,
  select: string,
): (database: Queryable, key: Key) => Promise<Found | undefined> {
  const columns = Object.entries(keyTypes).map(([field, type]) => `"${field}" ${type}`);
  const text = `select (${select}) as found from json_to_recordset($1) as given(${columns.join()})`;
  const waiting = new Map<Queryable, { keys: Key[]; rows: Promise<{ found: Found | null }[]> }>();

  async function sendSoon(database: Queryable, keys: Key[]) {
    await setImmediate();
    waiting.delete(database);
    return (await database.$client.query({ name, text, values: [JSON.stringify(keys)] })).rows;
  }

  return async (database, key) => {
    const { keys = [], rows = sendSoon(database, keys) } = waiting.get(database) ?? {};
    waiting.set(database, { keys, rows });
    const place = keys.push(key) - 1;
    return (await rows)[place]?.found ?? undefined;
  };
}
