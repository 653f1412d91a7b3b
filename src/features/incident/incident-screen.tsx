import { useMutation } from '@tanstack/react-query';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';

import { formatRelativeTime, joinMetadata } from '@/domain/format';
import type { Project } from '@/domain/project';
import { OfflineBanner } from '@/shell/offline-banner';
import { ProjectGate } from '@/shell/project-gate';
import { ProjectStatusCard } from '@/shell/project-status-card';
import { useSession } from '@/state/app-runtime';
import { useProjects } from '@/state/projects';
import { Header } from '@/ui/header';
import { IconButton } from '@/ui/icon-button';
import { Screen, ScrollContent } from '@/ui/screen';
import { useCurrentTime } from '@/ui/use-current-time';

import { ActivitySection } from './activity/activity-section';
import { useActivity } from './activity/use-activity';
import { ApiKeysSection } from './api-keys/api-keys-section';
import { useApiKeys } from './api-keys/use-api-keys';
import { ProjectSection } from './project/project-section';
import { ServicesSection, useServiceHealth } from './project/services-section';

export function IncidentScreen(): ReactNode {
  return (
    <ProjectGate action="openIncidentPanel" title="Incident Panel">
      {(project) => <IncidentPanel project={project} />}
    </ProjectGate>
  );
}

function IncidentPanel({ project }: { project: Project }): ReactNode {
  const isOnline = useSession((session) => session.isOnline);
  const nowMs = useCurrentTime();
  const projects = useProjects();
  const activity = useActivity(project);
  const apiKeys = useApiKeys(project);
  const serviceHealth = useServiceHealth(project);
  const isPaused = project.status === 'PAUSED';

  async function refreshPanel(): Promise<void> {
    const sectionRefreshes = isPaused ? [] : [activity.refreshAndSort(), apiKeys.refetch(), serviceHealth.refetch()];
    await Promise.all([projects.refetch(), ...sectionRefreshes]);
  }
  const refresh = useMutation({ mutationFn: refreshPanel });

  const updateTimeMs = activity.query.data?.receivedTimeMs;
  return (
    <Screen
      header={
        <Header
          title="Incident Panel"
          subtitle={joinMetadata(
            project.name,
            updateTimeMs !== undefined && `updated ${formatRelativeTime(updateTimeMs, nowMs)}`,
          )}
          action={
            <IconButton
              icon={RefreshCw}
              label="Refresh"
              isDisabled={!isOnline}
              isPending={refresh.isPending}
              onPress={refresh.mutate}
            />
          }
        />
      }
    >
      <ScrollContent onRefresh={refreshPanel}>
        <OfflineBanner detail="Actions are disabled until you are back online." />
        {isPaused ? <ProjectStatusCard project={project} /> : <ActivitySection project={project} activity={activity} />}
        <ApiKeysSection project={project} query={apiKeys} />
        {!isPaused && <ProjectSection project={project} />}
        {!isPaused && <ServicesSection query={serviceHealth} />}
      </ScrollContent>
    </Screen>
  );
}
