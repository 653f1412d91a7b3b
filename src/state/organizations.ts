import { listOrganizations } from '@/api/organizations';
import type { Organization } from '@/domain/organization';

import { useAppRuntime } from './app-runtime';
import { useConnection } from './connection-context';
import { useCachedQuery, type CachedQuery } from './use-cached-query';

export function useOrganizations(): CachedQuery<Organization[]> {
  const { stores } = useAppRuntime();
  const { client } = useConnection();
  return useCachedQuery({
    cache: stores.cachedOrganizations,
    recordId: 'all',
    queryKey: ['organizations'],
    fetchData: () => listOrganizations(client),
    refetchOnMount: false,
  });
}
