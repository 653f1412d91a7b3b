import type { KeyValueStore } from '@/services';

export type MemoryKeyValueStore = KeyValueStore & {
  entries: Map<string, string>;
  readKeys: string[];
  /** While true, `setItem` rejects as it does on a full disk. */
  isFull: boolean;
  /** `multiGet` rejects if it includes one of these keys, as it does on Android for a value above 2 MB. */
  unreadableKeys: string[];
};

export function createMemoryKeyValueStore(initialEntries: Record<string, string> = {}): MemoryKeyValueStore {
  const entries = new Map(Object.entries(initialEntries));
  const store: MemoryKeyValueStore = {
    entries,
    readKeys: [],
    isFull: false,
    unreadableKeys: [],
    getAllKeys: async () => [...entries.keys()],
    async multiGet(keys) {
      store.readKeys.push(...keys);
      if (keys.some((key) => store.unreadableKeys.includes(key))) {
        throw new Error('Row too big to fit into CursorWindow');
      }
      return keys.map((key) => [key, entries.get(key) ?? null] as const);
    },
    async setItem(key, value) {
      if (store.isFull) {
        throw new Error('database or disk is full (code 13 SQLITE_FULL)');
      }
      entries.set(key, value);
    },
    multiRemove: async (keys) => keys.forEach((key) => entries.delete(key)),
  };
  return store;
}
