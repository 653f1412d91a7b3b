import { router } from 'expo-router';
import Pause from 'lucide-react-native/icons/pause';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useState, type ReactNode } from 'react';

import { getDisabledReason } from '@/domain/access';
import { getFailure } from '@/domain/failure';
import type { Project } from '@/domain/project';
import { getStatusInfo } from '@/domain/project-status';
import { isPaidPlan } from '@/domain/size-allowance';
import { WriteTarget } from '@/shell/project-labels';
import { ProjectStatusCard } from '@/shell/project-status-card';
import { useAccess } from '@/state/access';
import { useProjectPlan } from '@/state/organizations';
import { useLifecycleOperation } from '@/state/project-lifecycle';
import { ConfirmationSheet } from '@/ui/confirmation-sheet';
import { FailureMessage } from '@/ui/failure-message';
import { ListGroup, SectionFootnote, SectionHeading } from '@/ui/list-group';
import { IconTile, ListRow } from '@/ui/list-row';

export const PAID_PLAN_PAUSE_TEXT = 'Supabase pauses only projects on its Free plan. Restart the project instead.';

export function ProjectSection({ project }: { project: Project }): ReactNode {
  const plan = useProjectPlan(project);
  const disabledReason = getDisabledReason(useAccess('manageProject', { project }));
  const restart = useLifecycleOperation(project.ref, 'restart');
  const [isConfirmingRestart, setIsConfirmingRestart] = useState(false);
  const isRunning = project.status !== 'PAUSED' && !getStatusInfo(project.platformStatus).isTransition;
  const rowProps = { isDisabled: disabledReason !== null, value: disabledReason ?? undefined };

  return (
    <>
      <SectionHeading title="Project" />
      {restart.isError && <FailureMessage failure={getFailure(restart.error)} isWrite />}
      <ProjectStatusCard project={project} />
      {isRunning && (
        <ListGroup hasIcons>
          <ListRow
            title="Restart project"
            leading={<IconTile icon={RotateCw} color="orange" />}
            isPending={restart.isPending}
            onPress={() => setIsConfirmingRestart(true)}
            {...rowProps}
          />
          <ListRow
            title="Pause project"
            leading={<IconTile icon={Pause} color="red" />}
            onPress={() => router.navigate(`/project/${project.ref}/pause`)}
            {...rowProps}
          />
        </ListGroup>
      )}
      {isRunning && isPaidPlan(plan) && <SectionFootnote>{PAID_PLAN_PAUSE_TEXT}</SectionFootnote>}
      {isConfirmingRestart && (
        <ConfirmationSheet
          title="Restart this project?"
          subtitle={<WriteTarget project={project} />}
          consequence="Every connection closes and open transactions are rolled back. The database and API are down for a few minutes."
          confirmLabel="Restart"
          isDestructive
          disabledReason={disabledReason}
          onConfirm={restart.mutate}
          onClose={() => setIsConfirmingRestart(false)}
        />
      )}
    </>
  );
}
