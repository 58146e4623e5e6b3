import type { KeyValueStorage } from '@/platform/core';

export interface MemoryStorage extends KeyValueStorage {
  entries: Map<string, string>;
  /** While true, every write rejects, as on a full disk. */
  isFailing: boolean;
}

export function createMemoryStorage(): MemoryStorage {
  const entries = new Map<string, string>();

  async function write(apply: () => void): Promise<void> {
    if (storage.isFailing) {
      throw new Error('The storage write failed.');
    }
    apply();
  }

  const storage: MemoryStorage = {
    entries,
    isFailing: false,
    getAllKeys: async () => [...entries.keys()],
    async getMany(keys) {
      const values: Record<string, string | null> = {};
      keys.forEach((key) => (values[key] = entries.get(key) ?? null));
      return values;
    },
    setMany: (values) =>
      write(() => Object.entries(values).forEach(([key, value]) => entries.set(key, value))),
    removeMany: (keys) => write(() => keys.forEach((key) => entries.delete(key))),
    clear: () => write(() => entries.clear()),
  };
  return storage;
}
