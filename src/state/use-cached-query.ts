import { useQuery, type QueryKey, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useAppRuntime } from './app-runtime';
import { useConnection } from './connection-context';
import type { PersistedCollection } from './persistence/persisted-collection';
import type { CachedResponse } from './stores';

export type CachedQuery<Data> = Pick<UseQueryResult<Data>, 'data' | 'error' | 'isFetching' | 'refetch'>;

type CachedQueryOptions<Data> = Pick<UseQueryOptions<Data>, 'refetchInterval' | 'refetchOnMount'> & {
  cache: PersistedCollection<CachedResponse<Data>>;
  recordId: string;
  queryKey: QueryKey;
  fetchData: () => Promise<Data>;
};

/** A query whose last response is kept in `cache` and shown until a newer one arrives, also after a restart. */
export function useCachedQuery<Data>({
  cache,
  recordId,
  fetchData,
  ...queryOptions
}: CachedQueryOptions<Data>): CachedQuery<Data> {
  const { storage } = useAppRuntime();
  const { profileId } = useConnection();
  const storedData = useStore(
    cache,
    ({ records }) => records.find((record) => record.profileId === profileId && record.id === recordId)?.data,
  );
  const { data, error, isFetching, refetch } = useQuery({
    ...queryOptions,
    queryFn: async (context) => {
      const response = await fetchData();
      // A cancelled query's response is outdated, or belongs to the account of a replaced token.
      if (!context.signal.aborted) {
        cache.saveRecord({ id: recordId, profileId, data: response }).catch(() => storage.reportProblem('writeFailed'));
      }
      return response;
    },
  });
  return { data: data ?? storedData, error, isFetching, refetch };
}
