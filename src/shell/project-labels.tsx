import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Project } from '@/domain/project';
import { getStatusInfo } from '@/domain/project-status';
import { useIsProduction } from '@/state/projects';
import { Row } from '@/ui/layout';
import { StatusChip } from '@/ui/status-chip';
import { Tag } from '@/ui/tag';
import { Text } from '@/ui/text';

/** Renders nothing unless the user labelled the project as Production. */
export function ProductionTag({ projectRef }: { projectRef: string }): ReactNode {
  return useIsProduction(projectRef) ? <Tag label="Production" tone="danger" isOutlined /> : null;
}

export function ProjectStatusChip({ project }: { project: Project }): ReactNode {
  const { label, tone } = getStatusInfo(project.platformStatus);
  return <StatusChip label={label} tone={tone} />;
}

/** Names what a write is about to change, for example "1 row of public.orders in storefront [Production]". */
export function WriteTarget({ project, subject }: { project: Project; subject?: string }): ReactNode {
  return (
    <Row gap="sm">
      <Text variant="footnote" color="muted" style={styles.text}>
        {subject === undefined ? project.name : `${subject} in ${project.name}`}
      </Text>
      <ProductionTag projectRef={project.ref} />
    </Row>
  );
}

const styles = StyleSheet.create({ text: { flexShrink: 1 } });
