import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import type { PersistedCollection } from '../persistence/persisted-collection';

type StoredRecords<Item> = {
  data: readonly Item[] | undefined;
  error: unknown;
  isFetching: boolean;
  refetch: () => unknown;
};

/** Loads a collection that launch does not read, and returns its records in the shape that `QueryView` renders. */
export function useStoredRecords<Item>(name: string, collection: PersistedCollection<Item>): StoredRecords<Item> {
  const { records, isLoaded } = useStore(collection);
  const { error, isFetching, refetch } = useQuery({
    queryKey: ['stored-records', name],
    queryFn: () => collection.loadRecords().then(() => null),
  });
  return { data: isLoaded ? records : undefined, error, isFetching, refetch };
}
