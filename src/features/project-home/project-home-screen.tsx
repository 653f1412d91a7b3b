import type { ReactNode } from 'react';

import { formatBytes, formatNumber, joinMetadata } from '@/domain/format';
import type { Project } from '@/domain/project';
import { OfflineBanner } from '@/shell/offline-banner';
import { ProjectGate } from '@/shell/project-gate';
import { ProjectStatusCard } from '@/shell/project-status-card';
import { useDatabaseUsage, useSizeAllowanceBytes, useTraffic } from '@/state/project-metrics';
import { useProjects } from '@/state/projects';
import { Header } from '@/ui/header';
import { Column, Row } from '@/ui/layout';
import { QueryFailures } from '@/ui/query-view';
import { Screen, ScrollContent } from '@/ui/screen';

import { ProjectMenu } from './project-menu';
import { ToolList } from './tool-list';
import { TrafficCard } from './traffic-card';
import { UsageCard } from './usage-card';

export function ProjectHomeScreen(): ReactNode {
  return (
    <ProjectGate action="openProject" title="Project">
      {(project) => <ProjectHome project={project} />}
    </ProjectGate>
  );
}

function ProjectHome({ project }: { project: Project }): ReactNode {
  const hasTraffic = project.status !== 'PAUSED';
  // A query to a database that is starting would wait for the connection timeout.
  const hasUsage = project.status !== 'PAUSED' && project.status !== 'COMING_UP';
  const projects = useProjects();
  const traffic = useTraffic(project);
  const usage = useDatabaseUsage(project, { isEnabled: hasUsage });
  const sizeAllowanceBytes = useSizeAllowanceBytes(project);
  const metricQueries = [...(hasUsage ? [usage] : []), ...(hasTraffic ? [traffic] : [])];

  const subtitle = joinMetadata(project.region, project.postgresVersion && `Postgres ${project.postgresVersion}`);
  return (
    <Screen header={<Header title={project.name} subtitle={subtitle} action={<ProjectMenu project={project} />} />}>
      <ScrollContent onRefresh={() => Promise.all([projects, ...metricQueries].map((query) => query.refetch()))}>
        <OfflineBanner />
        <ProjectStatusCard project={project} />
        <QueryFailures queries={metricQueries} />
        {hasTraffic && (
          <Column gap="sm">
            <TrafficCard project={project} traffic={traffic.data} isLoading={traffic.isPending} />
            {hasUsage && (
              <Row gap="sm">
                <UsageCard
                  label="Database size"
                  value={usage.data?.sizeBytes}
                  limit={sizeAllowanceBytes}
                  formatValue={formatBytes}
                  isLoading={usage.isPending}
                />
                <UsageCard
                  label="Connections"
                  value={usage.data?.connectionCount}
                  limit={usage.data?.connectionLimit}
                  formatValue={formatNumber}
                  isLoading={usage.isPending}
                />
              </Row>
            )}
          </Column>
        )}
        <ToolList project={project} tableCount={usage.data?.publicTableCount} />
      </ScrollContent>
    </Screen>
  );
}
