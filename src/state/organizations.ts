import { listOrganizations } from '@/api/organizations';
import type { Organization } from '@/domain/organization';
import type { Project } from '@/domain/project';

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

/** Returns the plan of the project's organization: undefined while it loads, and null if it could not be read. */
export function useProjectPlan(project: Project): string | null | undefined {
  const { data: organizations, error } = useOrganizations();
  if (organizations === undefined && error === null) {
    return undefined;
  }
  return organizations?.find(({ id }) => id === project.orgId)?.plan ?? null;
}
