import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage } from '@/platform/core';

import { createTaskQueue } from './createTaskQueue';

export interface StoredValue<Value> {
  /** Null until the first `load` or `update`. */
  store: StoreApi<Value | null>;
  /** Resolves to the value after every earlier update. */
  load(): Promise<Value>;
  /** Updates run in order. The store publishes a value once it has been written. */
  update(change: (value: Value) => Value): Promise<void>;
}

/** One JSON value under `key`, read on first use. */
export function createStoredValue<Value extends object>(
  storage: KeyValueStorage,
  key: string,
  defaultValue: Value,
): StoredValue<Value> {
  const store = createStore<Value | null>(() => null);
  const enqueue = createTaskQueue();

  async function readValue(): Promise<Value> {
    let value = store.getState();
    if (value === null) {
      const text = (await storage.getMany([key]))[key];
      value = text ? (JSON.parse(text) as Value) : defaultValue;
      store.setState(value, true);
    }
    return value;
  }

  return {
    store,
    load: () => enqueue(readValue),
    update: (change) =>
      enqueue(async () => {
        const value = change(await readValue());
        await storage.setMany({ [key]: JSON.stringify(value) });
        store.setState(value, true);
      }),
  };
}
