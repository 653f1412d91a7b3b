import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { RecordStorage } from './record-storage';

/** A record with a `profileId` belongs to that profile and is deleted with it. */
type CollectionRecord = { id: string; profileId?: string };

type CollectionState<Item> = { records: readonly Item[]; isLoaded: boolean };

/**
 * A zustand store of unordered records, each under its own key. Read it with `useStore`.
 * The state changes only after the write has succeeded; a failed write rejects with `deviceStorage`.
 */
export type PersistedCollection<Item> = Omit<StoreApi<CollectionState<Item>>, 'setState'> & {
  /** Reads the stored records on the first call; later calls share its result. */
  loadRecords(): Promise<void>;
  saveRecord(record: Item): Promise<void>;
  deleteRecords(records: readonly Item[]): Promise<void>;
  /** Deletes the records of `profileId` and ignores later saves for it, which late responses would cause. */
  deleteProfileRecords(profileId: string): Promise<void>;
};

export function createPersistedCollection<Item extends CollectionRecord>(
  storage: RecordStorage,
  { name, schema }: { name: string; schema: z.ZodType<Item> },
): PersistedCollection<Item> {
  const { setState, ...store } = createStore<CollectionState<Item>>(() => ({ records: [], isLoaded: false }));
  const deletedProfileIds = new Set<string | undefined>();
  let loading: Promise<void> | undefined;

  function getKey({ id, profileId }: Item): string {
    return profileId === undefined ? `${name}/${id}` : `${name}/${profileId}/${id}`;
  }

  async function readStoredRecords(): Promise<void> {
    try {
      setState({ records: await storage.readRecords(await storage.listKeys(`${name}/`), schema), isLoaded: true });
    } catch (error) {
      loading = undefined;
      throw error;
    }
  }

  function loadRecords(): Promise<void> {
    loading ??= readStoredRecords();
    return loading;
  }

  return {
    ...store,
    loadRecords,
    async saveRecord(record) {
      await loadRecords();
      if (deletedProfileIds.has(record.profileId)) {
        return;
      }
      const key = getKey(record);
      await storage.writeRecord(key, record);
      setState(({ records }) => ({ records: [...records.filter((other) => getKey(other) !== key), record] }));
    },
    async deleteRecords(deletedRecords) {
      const keys = new Set(deletedRecords.map(getKey));
      await storage.deleteRecords([...keys]);
      setState(({ records }) => ({ records: records.filter((record) => !keys.has(getKey(record))) }));
    },
    async deleteProfileRecords(profileId) {
      deletedProfileIds.add(profileId);
      await loadRecords();
      await storage.deletePrefix(`${name}/${profileId}/`);
      setState(({ records }) => ({ records: records.filter((record) => record.profileId !== profileId) }));
    },
  };
}
