import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { getServiceHealth, SERVICE_NAMES, type ServiceHealth } from '@/api/service-health';
import type { Project } from '@/domain/project';
import { useConnection } from '@/state/connection-context';
import { useScreenQuery } from '@/state/project-queries';
import { ListGroup, SectionHeading } from '@/ui/list-group';
import { ListRow } from '@/ui/list-row';
import { QueryView } from '@/ui/query-view';
import { ListSkeleton } from '@/ui/skeleton';
import { StatusChip } from '@/ui/status-chip';
import type { Tone } from '@/ui/tokens';

type ServiceStatus = { label: string; tone: Tone };

const SERVICE_LABELS = {
  db: 'Database',
  rest: 'Data API',
  auth: 'Auth',
  storage: 'Storage',
  realtime: 'Realtime',
  pooler: 'Connection pooler',
};
const UNKNOWN_STATUS: ServiceStatus = { label: 'Unknown', tone: 'neutral' };
const SERVICE_STATUSES = new Map<string | undefined, ServiceStatus>([
  ['ACTIVE_HEALTHY', { label: 'Healthy', tone: 'success' }],
  ['COMING_UP', { label: 'Starting', tone: 'accent' }],
  ['UNHEALTHY', { label: 'Unhealthy', tone: 'danger' }],
]);

export function useServiceHealth(project: Project): UseQueryResult<ServiceHealth> {
  const { client } = useConnection();
  return useScreenQuery({
    queryKey: [project.ref, 'serviceHealth', project.platformStatus],
    queryFn: () => getServiceHealth(client, project.ref),
    enabled: project.status !== 'PAUSED',
    staleTime: 0,
  });
}

export function ServicesSection({ query }: { query: UseQueryResult<ServiceHealth> }): ReactNode {
  return (
    <>
      <SectionHeading title="Services" />
      <QueryView query={query} failureLayout="notice" skeleton={<ListSkeleton rowCount={3} />}>
        {(services) => (
          <ListGroup>
            {SERVICE_NAMES.map((name) => {
              const status = SERVICE_STATUSES.get(services.find((service) => service.name === name)?.status);
              return (
                <ListRow
                  key={name}
                  title={SERVICE_LABELS[name]}
                  trailing={<StatusChip {...(status ?? UNKNOWN_STATUS)} />}
                />
              );
            })}
          </ListGroup>
        )}
      </QueryView>
    </>
  );
}
