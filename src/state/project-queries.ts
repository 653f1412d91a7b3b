import {
  useQuery,
  type QueryClient,
  type QueryKey,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { createSqlExecutor } from '@/api/database-query';
import type { ExecuteSql } from '@/domain/execute-sql';

import { useConnection } from './connection-context';

export function useExecuteSql(projectRef: string): ExecuteSql {
  return createSqlExecutor(useConnection().client, projectRef);
}

/** The key of anything read from a project's database. `invalidateDatabaseQueries` matches all of them. */
export function getDatabaseQueryKey(projectRef: string, ...parts: unknown[]): QueryKey {
  return [projectRef, 'database', ...parts];
}

/** Invalidates `queryKey` now, and again after each read in progress, whose response can predate the write. */
export async function invalidateAfterWrite(queryClient: QueryClient, queryKey: QueryKey): Promise<void> {
  const repeatedInvalidations = queryClient
    .getQueryCache()
    .findAll({ queryKey, fetchStatus: 'fetching' })
    .map(async (query) => {
      await Promise.allSettled([query.promise]);
      await queryClient.invalidateQueries({ queryKey: query.queryKey, exact: true }, { cancelRefetch: false });
    });
  await Promise.all([queryClient.invalidateQueries({ queryKey }), ...repeatedInvalidations]);
}

/** Call it after any write to the database of `projectRef`. */
export function invalidateDatabaseQueries(queryClient: QueryClient, projectRef: string): Promise<void> {
  return invalidateAfterWrite(queryClient, getDatabaseQueryKey(projectRef));
}

/**
 * `useQuery` for a screen's own data. Covered screens stay mounted, so it sends nothing while its screen is covered,
 * and refetches stale or invalidated data when the screen is shown again.
 */
export function useScreenQuery<Data>(options: UseQueryOptions<Data>): UseQueryResult<Data> {
  return useQuery({ ...options, subscribed: useIsFocused() });
}
