const ANDROID_VALUE_LIMIT = 2 * 1024 * 1024;

/** A device's storage. Like Android's it refuses a value over 2 MB, and it can be made to fail. */
export function memoryStorage(values = new Map<string, string>()) {
  const storage = {
    values,
    full: false,
    getItem: async (key: string) => values.get(key) ?? null,
    getMany: async (keys: string[]) =>
      Object.fromEntries(keys.map(key => [key, values.get(key) ?? null])),
    getAllKeys: async () => [...values.keys()],
    setItem: (key: string, value: string) => storage.setMany({ [key]: value }),
    async setMany(entries: Record<string, string>) {
      if (storage.full) throw new Error('The disk is full');
      if (Object.values(entries).some(value => Buffer.byteLength(value) > ANDROID_VALUE_LIMIT))
        throw new Error('Row too big');
      for (const [key, value] of Object.entries(entries)) values.set(key, value);
    },
    async removeMany(keys: string[]) {
      for (const key of keys) values.delete(key);
    },
  };
  return storage;
}
