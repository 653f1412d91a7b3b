import { router } from 'expo-router';
import Folder from 'lucide-react-native/icons/folder';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Siren from 'lucide-react-native/icons/siren';
import Table2 from 'lucide-react-native/icons/table-2';
import type { ReactNode } from 'react';

import { getDisabledReason, isLockedByTier, type Action } from '@/domain/access';
import { formatCount, formatNumber } from '@/domain/format';
import type { Project } from '@/domain/project';
import { runIfAllowed, useCheckAccess } from '@/state/access';
import { useProjectSummary } from '@/state/project-summary';
import { ListGroup } from '@/ui/list-group';
import { IconTile, ListRow, type ListRowProps } from '@/ui/list-row';
import { StatusChip } from '@/ui/status-chip';

export function ToolList({ project, tableCount }: { project: Project; tableCount: number | undefined }): ReactNode {
  const checkAccess = useCheckAccess();
  const { bucketCount, highFindingCount, healthGrade } = useProjectSummary(project.ref);
  const auditLabel = highFindingCount === undefined ? undefined : `${highFindingCount} high`;

  function getRowProps(action: Action, routeName: string, value?: string): Partial<ListRowProps> {
    const access = checkAccess(action, { project });
    const disabledReason = getDisabledReason(access);
    return {
      value: disabledReason ?? value,
      isDisabled: disabledReason !== null,
      accessory: isLockedByTier(access) ? 'lock' : 'chevron',
      onPress: () => runIfAllowed(access, () => router.navigate(`/project/${project.ref}/${routeName}`)),
    };
  }

  return (
    <ListGroup hasIcons>
      <ListRow
        title="Tables"
        leading={<IconTile icon={Table2} color="blue" />}
        {...getRowProps('browseTables', 'tables', tableCount === undefined ? undefined : formatNumber(tableCount))}
      />
      <ListRow
        title="Storage"
        leading={<IconTile icon={Folder} color="orange" />}
        {...getRowProps(
          'listBuckets',
          'storage',
          bucketCount === undefined ? undefined : formatCount(bucketCount, 'bucket'),
        )}
      />
      <ListRow
        title="Security Audit"
        leading={<IconTile icon={ShieldCheck} color="indigo" />}
        trailing={auditLabel && <StatusChip label={auditLabel} tone={highFindingCount === 0 ? 'success' : 'danger'} />}
        spokenValue={auditLabel}
        {...getRowProps('openAudit', 'audit')}
      />
      <ListRow
        title="Health Report"
        leading={<IconTile icon={HeartPulse} color="green" />}
        {...getRowProps('openHealthReport', 'health', healthGrade)}
      />
      <ListRow
        title="Incident Panel"
        leading={<IconTile icon={Siren} color="red" />}
        {...getRowProps('openIncidentPanel', 'incident')}
      />
    </ListGroup>
  );
}
