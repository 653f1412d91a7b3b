import { useStore } from 'zustand';

import { listProjects } from '@/api/projects';
import { sortProjectsByName, type Project } from '@/domain/project';
import { getStatusInfo } from '@/domain/project-status';
import type { Clock } from '@/services';

import { useAppRuntime, useSession, type AppRuntime } from './app-runtime';
import { useConnection } from './connection-context';
import type { ProfileConnection } from './profile-connections';
import { useCachedQuery, type CachedQuery } from './use-cached-query';

const PROJECTS_QUERY_KEY = ['projects'];
const PROJECTS_RECORD_ID = 'all';
const TRANSITION_POLL_INTERVAL_MS = 5_000;

export async function fetchProjects(
  { client, profileId }: Pick<ProfileConnection, 'client' | 'profileId'>,
  clock: Clock,
): Promise<Project[]> {
  const projects = await listProjects(client);
  const fetchedAt = new Date(clock.getTime()).toISOString();
  return sortProjectsByName(projects.map((project) => ({ ...project, profileId, fetchedAt })));
}

export function getCachedProjects({ stores }: AppRuntime, { profileId, queryClient }: ProfileConnection): Project[] {
  const storedProjects = stores.cachedProjects
    .getState()
    .records.find((record) => record.profileId === profileId)?.data;
  return queryClient.getQueryData<Project[]>(PROJECTS_QUERY_KEY) ?? storedProjects ?? [];
}

export async function setCachedProjects(runtime: AppRuntime, profileId: string, projects: Project[]): Promise<void> {
  const { queryClient } = runtime.connections.getConnection(profileId);
  // The response to an earlier request would replace `projects` with an older list.
  await queryClient.cancelQueries({ queryKey: PROJECTS_QUERY_KEY });
  queryClient.setQueryData(PROJECTS_QUERY_KEY, projects);
  await runtime.stores.cachedProjects
    .saveRecord({ id: PROJECTS_RECORD_ID, profileId, data: projects })
    .catch(() => runtime.storage.reportProblem('writeFailed'));
}

/**
 * Returns the active profile's projects, sorted by name.
 * One caller per profile sets `pollsTransitions`, which refreshes the list while a project starts or stops.
 */
export function useProjects({ pollsTransitions = false } = {}): CachedQuery<Project[]> {
  const { services, stores } = useAppRuntime();
  const connection = useConnection();
  const isPolling = useSession(
    (session) => pollsTransitions && session.lifecycleState === 'active' && session.isOnline,
  );
  return useCachedQuery({
    cache: stores.cachedProjects,
    recordId: PROJECTS_RECORD_ID,
    queryKey: PROJECTS_QUERY_KEY,
    fetchData: () => fetchProjects(connection, services.clock),
    refetchOnMount: pollsTransitions,
    refetchInterval: ({ state }) => {
      const hasTransition = state.data?.some((project) => getStatusInfo(project.platformStatus).isTransition);
      return isPolling && hasTransition ? TRANSITION_POLL_INTERVAL_MS : false;
    },
  });
}

export function useActiveProject(): Project | null {
  const activeProjectRef = useSession((session) => session.activeProjectRef);
  return useProjects().data?.find(({ ref }) => ref === activeProjectRef) ?? null;
}

export function useIsProduction(projectRef: string): boolean {
  return useStore(useAppRuntime().stores.projectLabels, (labels) => labels.productionProjectRefs.includes(projectRef));
}

export function setProductionLabel({ stores }: AppRuntime, projectRef: string, isProduction: boolean): Promise<void> {
  const otherRefs = stores.projectLabels.getState().productionProjectRefs.filter((ref) => ref !== projectRef);
  return stores.projectLabels.saveValue({
    productionProjectRefs: isProduction ? [...otherRefs, projectRef] : otherRefs,
  });
}
