import { attempt, chunk, mapValues } from 'es-toolkit';
import type { KeyValueStore } from './KeyValueStore';

/** SQLite on older Android phones takes at most 999 keys in one statement. */
const KEYS_A_CALL = 500;

export type Documents = ReturnType<typeof documentsIn>;

/** JSON documents in the device's storage. One that is missing or damaged reads as null. */
export function documentsIn(storage: KeyValueStore) {
  const parse = <Value>(json: string | null | undefined) =>
    attempt(() => JSON.parse(json ?? 'null') as Value | null)[1];
  const keysIn = async (folder: string) =>
    (await storage.getAllKeys()).filter(key => key.startsWith(folder));

  async function remove(keys: string[]): Promise<void> {
    for (const some of chunk(keys, KEYS_A_CALL)) await storage.removeMany(some);
  }

  async function readMany<Value>(keys: string[]): Promise<Value[]> {
    const found = await Promise.all(chunk(keys, KEYS_A_CALL).map(some => storage.getMany(some)));
    return found
      .flatMap(Object.values)
      .map(parse<Value>)
      .filter(value => value !== null);
  }

  return {
    keysIn,
    remove,
    readMany,
    read: async <Value>(key: string) => parse<Value>(await storage.getItem(key)),
    readFolder: async <Value>(folder: string) => readMany<Value>(await keysIn(folder)),
    write: (key: string, value: unknown) => storage.setItem(key, JSON.stringify(value)),
    writeMany: (values: Record<string, unknown>) =>
      storage.setMany(mapValues(values, value => JSON.stringify(value))),
    removeFolder: async (folder: string) => remove(await keysIn(folder)),
  };
}
