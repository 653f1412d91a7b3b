import RadioTower from 'lucide-react-native/icons/radio-tower';
import type { ReactNode } from 'react';

import { formatCount } from '@/domain/format';
import { getStatusInfo } from '@/domain/project-status';
import { ProductionTag } from '@/shell/project-labels';
import { Icon } from '@/ui/icon';
import { PickerButton } from '@/ui/picker-button';
import { StatusDot } from '@/ui/status-chip';

import type { RunTargets } from './use-run-targets';

export function TargetButton({ targets, onPress }: { targets: RunTargets; onPress: () => void }): ReactNode {
  const [project] = targets.projects;
  if (targets.isBroadcast) {
    return (
      <PickerButton
        label="Targets"
        value={formatCount(targets.projects.length, 'project')}
        leading={<Icon icon={RadioTower} size={16} />}
        onPress={onPress}
      />
    );
  }
  return (
    <PickerButton
      label="Project"
      value={project?.name ?? 'Choose a project'}
      leading={project && <StatusDot tone={getStatusInfo(project.platformStatus).tone} />}
      trailing={project && <ProductionTag projectRef={project.ref} />}
      onPress={onPress}
    />
  );
}
