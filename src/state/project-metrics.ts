import type { UseQueryResult } from '@tanstack/react-query';

import { getDiskSizeGb } from '@/api/disk';
import { getTraffic } from '@/api/traffic';
import { getDatabaseUsage, type DatabaseUsage } from '@/database/database-usage';
import type { Project } from '@/domain/project';
import { getSizeAllowanceBytes, isPaidPlan } from '@/domain/size-allowance';
import type { Traffic } from '@/domain/traffic';
import { useServices } from '@/services-context';

import { useConnection } from './connection-context';
import { useProjectPlan } from './organizations';
import { getDatabaseQueryKey, useExecuteSql, useScreenQuery } from './project-queries';

const METRIC_STALE_TIME_MS = 15 * 60_000;

export function useDatabaseUsage(project: Project, { isEnabled = true } = {}): UseQueryResult<DatabaseUsage> {
  const executeSql = useExecuteSql(project.ref);
  return useScreenQuery({
    queryKey: getDatabaseQueryKey(project.ref, 'usage'),
    queryFn: () => getDatabaseUsage(executeSql),
    enabled: isEnabled,
  });
}

export function useTraffic(project: Project): UseQueryResult<Traffic> {
  const { client } = useConnection();
  const { clock } = useServices();
  return useScreenQuery({
    queryKey: [project.ref, 'traffic'],
    queryFn: () => getTraffic(client, project.ref, clock.getTime()),
    staleTime: METRIC_STALE_TIME_MS,
    enabled: project.status !== 'PAUSED',
  });
}

/** Returns the database size that the project's plan includes, or undefined while the plan or the disk is loading. */
export function useSizeAllowanceBytes(project: Project): number | undefined {
  const { client } = useConnection();
  const plan = useProjectPlan(project);
  const diskSize = useScreenQuery({
    queryKey: [project.ref, 'diskSize'],
    queryFn: () => getDiskSizeGb(client, project.ref),
    staleTime: METRIC_STALE_TIME_MS,
    enabled: isPaidPlan(plan),
  });

  if (plan === undefined || (isPaidPlan(plan) && diskSize.isPending)) {
    return undefined;
  }
  return getSizeAllowanceBytes(plan, diskSize.data ?? null);
}
