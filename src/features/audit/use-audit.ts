import type { UseQueryResult } from '@tanstack/react-query';

import { createSqlExecutor } from '@/api/database-query';
import type { HttpClient } from '@/api/http-client';
import { listExposedSchemas } from '@/api/postgrest';
import { runAudit } from '@/database/audit/run-audit';
import { listUserFindings, type AuditReport } from '@/domain/audit';
import { getFailure, type Failure } from '@/domain/failure';
import type { Clock } from '@/services';
import { useServices } from '@/services-context';
import { useConnection } from '@/state/connection-context';
import { getDatabaseQueryKey, useScreenQuery } from '@/state/project-queries';
import { updateProjectSummary } from '@/state/project-summary';

export type ProjectAudit = AuditReport & {
  completionTimeMs: number;
  /** Why the exposed schemas could not be read. The audit is incomplete unless this is null. */
  schemaFailure: Failure | null;
};

/** The first audit starts with `refetch`. After that, a write to the database makes it run again when it is shown. */
export function useAudit(projectRef: string): UseQueryResult<ProjectAudit> {
  const { client, queryClient } = useConnection();
  const { clock } = useServices();
  return useScreenQuery({
    queryKey: getDatabaseQueryKey(projectRef, 'audit'),
    queryFn: async () => {
      // Project Home shows no count after a failed or incomplete audit.
      updateProjectSummary(queryClient, projectRef, { highFindingCount: undefined });
      const audit = await auditProject(client, projectRef, clock);
      if (audit.schemaFailure === null) {
        updateProjectSummary(queryClient, projectRef, { highFindingCount: listUserFindings(audit, 'high').length });
      }
      return audit;
    },
    enabled: (query) => query.isFetched(),
    staleTime: Infinity,
    gcTime: Infinity,
  });
}

async function auditProject(client: HttpClient, projectRef: string, clock: Clock): Promise<ProjectAudit> {
  let schemaFailure: Failure | null = null;
  const exposedSchemas = listExposedSchemas(client, projectRef).catch((error: unknown) => {
    schemaFailure = getFailure(error);
    return null;
  });
  const report = await runAudit(createSqlExecutor(client, projectRef), exposedSchemas);
  return { ...report, schemaFailure, completionTimeMs: clock.getTime() };
}
