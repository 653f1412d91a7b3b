import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { requestLifecycleOperation, type LifecycleOperation } from '@/api/project-lifecycle';
import { getFailure, isOutcomeUnknown } from '@/domain/failure';
import { getStatusInfo } from '@/domain/project-status';

import { useAppRuntime } from './app-runtime';
import { useConnection } from './connection-context';
import { getCachedProjects, setCachedProjects, useProjects } from './projects';
import { useReportWrite } from './write-reports';

const TRANSITION_STATUSES: Record<LifecycleOperation, string> = {
  pause: 'PAUSING',
  restore: 'COMING_UP',
  restart: 'RESTARTING',
};

const OPERATION_LABELS: Record<LifecycleOperation, string> = {
  pause: 'Pause project',
  restore: 'Resume project',
  restart: 'Restart project',
};

export function useLifecycleOperation(
  projectRef: string,
  operation: LifecycleOperation,
): UseMutationResult<void, Error, void> {
  const runtime = useAppRuntime();
  const connection = useConnection();
  const projects = useProjects();
  const reportWrite = useReportWrite(projectRef);

  return useMutation({
    mutationFn: () =>
      reportWrite(OPERATION_LABELS[operation], requestLifecycleOperation(connection.client, projectRef, operation)),
    // The project list can lag behind an accepted operation. Recording the transition starts the polling that follows it.
    onSuccess() {
      runtime.services.haptics.playFeedback('success');
      const platformStatus = TRANSITION_STATUSES[operation];
      const updatedProjects = getCachedProjects(runtime, connection).map((project) =>
        project.ref === projectRef
          ? { ...project, platformStatus, status: getStatusInfo(platformStatus).status }
          : project,
      );
      return setCachedProjects(runtime, connection.profileId, updatedProjects);
    },
    onError(error) {
      if (isOutcomeUnknown(getFailure(error))) {
        void projects.refetch();
      }
    },
  });
}
