import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useRef } from 'react';

import { listActivity, type Activity } from '@/database/activity/list-activity';
import { buildActivityRows, isBlockingTreeFirst, mergeActivityRows, type ActivityRow } from '@/domain/activity-rows';
import { getFailure, isOutcomeUnknown } from '@/domain/failure';
import type { Project } from '@/domain/project';
import { useServices } from '@/services-context';
import { useSession } from '@/state/app-runtime';
import { useExecuteSql, useScreenQuery } from '@/state/project-queries';

const POLL_INTERVAL_MS = 3_000;
const FAILURE_POLL_INTERVAL_MS = 15_000;

export type ActivitySnapshot = Omit<Activity, 'backends'> & {
  rows: ActivityRow[];
  isSorted: boolean;
  receivedTimeMs: number;
};

export type LiveActivity = {
  query: UseQueryResult<ActivitySnapshot>;
  /** Refreshes at once and puts the blockers first. Automatic refreshes keep every row at its index. */
  refreshAndSort(): Promise<unknown>;
};

export function useActivity(project: Project): LiveActivity {
  const { clock } = useServices();
  const queryClient = useQueryClient();
  const executeSql = useExecuteSql(project.ref);
  const isPolling = useSession(
    (session) => session.lifecycleState === 'active' && session.isOnline && !session.isLocked,
  );
  const shouldSortRef = useRef(false);
  const queryKey = [project.ref, 'activity'];

  async function fetchSnapshot(): Promise<ActivitySnapshot> {
    const shouldSort = shouldSortRef.current;
    shouldSortRef.current = false;
    const { backends, ...connections } = await listActivity(executeSql);
    const currentRows = buildActivityRows(backends);
    const visibleRows = shouldSort ? [] : (queryClient.getQueryData<ActivitySnapshot>(queryKey)?.rows ?? []);
    const rows = mergeActivityRows(visibleRows, currentRows);
    return { ...connections, rows, isSorted: isBlockingTreeFirst(rows, currentRows), receivedTimeMs: clock.getTime() };
  }

  const query = useScreenQuery({
    queryKey,
    queryFn: fetchSnapshot,
    enabled: project.status !== 'PAUSED',
    staleTime: 0,
    // Backends of an earlier visit must not be shown as running.
    gcTime: 0,
    refetchInterval: ({ state }) => isPolling && getPollIntervalMs(state.error),
  });

  function refreshAndSort(): Promise<unknown> {
    shouldSortRef.current = true;
    return query.refetch();
  }

  return { query, refreshAndSort };
}

/** An unreachable database can recover by itself, so polling slows down. After a refusal it stops. */
function getPollIntervalMs(error: Error | null): number | false {
  if (error === null) {
    return POLL_INTERVAL_MS;
  }
  return isOutcomeUnknown(getFailure(error)) && FAILURE_POLL_INTERVAL_MS;
}
