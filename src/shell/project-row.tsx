import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { isLockedByTier, type Access } from '@/domain/access';
import { joinMetadata } from '@/domain/format';
import type { Project } from '@/domain/project';
import { getStatusInfo } from '@/domain/project-status';
import { runIfAllowed } from '@/state/access';
import { useIsProduction } from '@/state/projects';
import { Avatar } from '@/ui/avatar';
import { ListRow } from '@/ui/list-row';

import { ProductionTag, ProjectStatusChip } from './project-labels';

type ProjectRowProps = { project: Project; subtitle: string; access: Access };

/** Opens Project Home, or the Paywall if `access` is denied. */
export function ProjectRow({ project, subtitle, access }: ProjectRowProps): ReactNode {
  const isLocked = isLockedByTier(access);
  const isProduction = useIsProduction(project.ref);
  return (
    <ListRow
      title={project.name}
      titleVariant="bodyStrong"
      titleBadge={<ProductionTag projectRef={project.ref} />}
      subtitle={subtitle}
      spokenValue={joinMetadata(getStatusInfo(project.platformStatus).label, isProduction && 'Production')}
      leading={<Avatar name={project.name} isInactive={isLocked || project.status === 'PAUSED'} />}
      trailing={<ProjectStatusChip project={project} />}
      accessory={isLocked ? 'lock' : 'none'}
      onPress={() => runIfAllowed(access, () => router.navigate(`/project/${project.ref}`))}
    />
  );
}
