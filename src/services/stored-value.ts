import type { KeyValueStorage } from './services';

export interface StoredValue<Value> {
  load(storage: KeyValueStorage): Promise<Value | null>;
  save(storage: KeyValueStorage, value: Value): Promise<void>;
  remove(storage: KeyValueStorage): Promise<void>;
}

/** Returns typed accessors for a per-phone setting that is stored as JSON under `key`. */
export function defineStoredValue<Value>(key: string): StoredValue<Value> {
  return {
    async load(storage) {
      const json = await storage.getItem(key);
      return json === null ? null : (JSON.parse(json) as Value);
    },
    save: (storage, value) => storage.setItem(key, JSON.stringify(value)),
    remove: (storage) => storage.removeItem(key),
  };
}
