import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { isLockedByTier } from '@/domain/access';
import { joinMetadata } from '@/domain/format';
import type { Project } from '@/domain/project';
import { getStatusInfo } from '@/domain/project-status';
import { useServices } from '@/services-context';
import { ProductionTag, ProjectStatusChip } from '@/shell/project-labels';
import { runIfAllowed, useAccess } from '@/state/access';
import { useIsProduction, useProjects } from '@/state/projects';
import { Button } from '@/ui/button';
import { CapsuleButton } from '@/ui/capsule-button';
import { Icon } from '@/ui/icon';
import { Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { QueryView } from '@/ui/query-view';
import { Sheet, SheetRows } from '@/ui/sheet';
import { ListSkeleton } from '@/ui/skeleton';
import { Text } from '@/ui/text';
import { createThemedStyles } from '@/ui/theme';

import type { RunTargets } from './use-run-targets';

type TargetSheetProps = { targets: RunTargets; onClose: () => void };

/** Picks the project, or with Broadcast on, any number of them. */
export function TargetSheet({ targets, onClose }: TargetSheetProps): ReactNode {
  const projects = useProjects();
  const TargetRow = targets.isBroadcast ? BroadcastTargetRow : SingleTargetRow;
  return (
    <Sheet
      title={targets.isBroadcast ? 'Broadcast to' : 'Run SQL on'}
      subtitle={targets.isBroadcast && <SelectionSummary targets={targets} allProjects={projects.data ?? []} />}
      onClose={onClose}
    >
      <QueryView query={projects} skeleton={<ListSkeleton rowCount={3} />} failureLayout="notice">
        {(allProjects) =>
          allProjects.length === 0 ? (
            <Text color="muted">No projects in this account</Text>
          ) : (
            <SheetRows>
              {allProjects.map((project) => (
                <TargetRow key={project.ref} project={project} targets={targets} onClose={onClose} />
              ))}
            </SheetRows>
          )
        }
      </QueryView>
      {targets.isBroadcast && <Button label="Done" onPress={onClose} />}
    </Sheet>
  );
}

function SelectionSummary({ targets, allProjects }: { targets: RunTargets; allProjects: Project[] }): ReactNode {
  const isEverySelected = targets.projects.length === allProjects.length;
  return (
    <Row gap="sm" isSpread>
      <Text variant="footnote" color="muted" isNumeric>
        {targets.projects.length} of {allProjects.length} selected
      </Text>
      <CapsuleButton
        variant="link"
        label={isEverySelected ? 'Select none' : 'Select all'}
        onPress={() => targets.setBroadcastRefs(isEverySelected ? [] : allProjects.map(({ ref }) => ref))}
      />
    </Row>
  );
}

function useSpokenStatus(project: Project): string {
  return joinMetadata(getStatusInfo(project.platformStatus).label, useIsProduction(project.ref) && 'Production');
}

function SingleTargetRow({ project, targets, onClose }: TargetSheetProps & { project: Project }): ReactNode {
  const { haptics } = useServices();
  const access = useAccess('openProject', { project });
  return (
    <ListRow
      title={project.name}
      titleBadge={<ProductionTag projectRef={project.ref} />}
      trailing={<ProjectStatusChip project={project} />}
      spokenValue={useSpokenStatus(project)}
      accessory={isLockedByTier(access) ? 'lock' : 'none'}
      isSelected={targets.projects.some(({ ref }) => ref === project.ref)}
      onPress={() => {
        haptics.playFeedback('selection');
        onClose();
        runIfAllowed(access, () => targets.selectProject(project.ref));
      }}
    />
  );
}

function BroadcastTargetRow({ project, targets }: TargetSheetProps & { project: Project }): ReactNode {
  const styles = useStyles();
  const { haptics } = useServices();
  const otherRefs = targets.projects.map(({ ref }) => ref).filter((ref) => ref !== project.ref);
  const isChecked = otherRefs.length < targets.projects.length;
  return (
    <Pressable
      role="checkbox"
      aria-label={project.name}
      aria-checked={isChecked}
      aria-valuetext={useSpokenStatus(project)}
      onPress={() => {
        haptics.playFeedback('selection');
        targets.setBroadcastRefs(isChecked ? otherRefs : [...otherRefs, project.ref]);
      }}
      style={({ pressed }) => pressed && styles.pressed}
    >
      <ListRow
        title={project.name}
        titleBadge={<ProductionTag projectRef={project.ref} />}
        leading={<Icon icon={isChecked ? CircleCheck : Circle} size={22} color={isChecked ? 'accent' : 'muted'} />}
        trailing={<ProjectStatusChip project={project} />}
      />
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({ pressed: { backgroundColor: colors.fill } }));
