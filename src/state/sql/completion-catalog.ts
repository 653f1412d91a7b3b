import { skipToken, type QueryClient, type QueryKey, type UseQueryResult } from '@tanstack/react-query';

import { createSqlExecutor } from '@/api/database-query';
import { readCompletionCatalog } from '@/database/completion-catalog';
import type { CatalogTable } from '@/sql/complete-sql';

import { useConnection } from '../connection-context';
import { useScreenQuery } from '../project-queries';

const STALE_TIME_MS = 10 * 60_000;

// Not a database query key: every write invalidates those, and only DDL changes the catalog.
function getCatalogQueryKey(projectRef: string | undefined): QueryKey {
  return [projectRef, 'completion-catalog'];
}

/** Sends nothing while `projectRef` is undefined. */
export function useCompletionCatalog(projectRef: string | undefined): UseQueryResult<CatalogTable[]> {
  const { client } = useConnection();
  return useScreenQuery({
    queryKey: getCatalogQueryKey(projectRef),
    queryFn: projectRef === undefined ? skipToken : () => readCompletionCatalog(createSqlExecutor(client, projectRef)),
    staleTime: STALE_TIME_MS,
  });
}

export function invalidateCompletionCatalog(queryClient: QueryClient, projectRef: string): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: getCatalogQueryKey(projectRef) });
}
