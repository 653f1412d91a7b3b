import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { getDisabledReason } from '@/domain/access';
import { formatBytes, formatNumber, joinMetadata } from '@/domain/format';
import type { Project } from '@/domain/project';
import { WriteTarget } from '@/shell/project-labels';
import { runIfAllowed, useAccess } from '@/state/access';
import { useConnection } from '@/state/connection-context';
import type { StorageTask, StorageTaskKind } from '@/state/storage-tasks';
import { CapsuleButton } from '@/ui/capsule-button';
import { Card } from '@/ui/card';
import { ConfirmationSheet } from '@/ui/confirmation-sheet';
import { Column, Row } from '@/ui/layout';
import { Meter } from '@/ui/meter';
import { Text } from '@/ui/text';
import { SPACING } from '@/ui/tokens';

import { TaskFailure } from './task-failure';

const TASK_KINDS: readonly StorageTaskKind[] = ['deletion', 'download', 'upload'];
const PROGRESS_VERBS: Record<StorageTaskKind, string> = {
  upload: 'Uploading',
  download: 'Downloading',
  deletion: 'Deleting',
};

/** Shows the progress of the project's tasks, the oldest failure, and the confirmation that a task waits for. */
export function TaskPanel({ project }: { project: Project }): ReactNode {
  const { storageTasks } = useConnection();
  const access = useAccess('changeFiles', { project });
  const tasks = useStore(storageTasks.store).tasks.filter(({ projectRef }) => projectRef === project.ref);
  const pendingTasks = tasks.filter(({ status }) => status.kind !== 'failed');
  const [failedTask, ...otherFailedTasks] = tasks.filter(({ status }) => status.kind === 'failed');
  const confirmingTask = tasks.find(({ status }) => status.kind === 'confirming');

  return (
    <>
      {failedTask?.status.kind === 'failed' && (
        <TaskFailure
          key={failedTask.id}
          task={failedTask}
          error={failedTask.status.error}
          otherFailureCount={otherFailedTasks.length}
          onRetry={() => runIfAllowed(access, () => storageTasks.retryTask(failedTask.id))}
          onDismiss={() => storageTasks.cancelTask(failedTask.id)}
        />
      )}
      {TASK_KINDS.map((kind) => (
        <TaskProgress key={kind} tasks={pendingTasks.filter((task) => task.kind === kind)} />
      ))}
      {confirmingTask?.status.kind === 'confirming' && (
        <ConfirmationSheet
          key={`${confirmingTask.id} ${confirmingTask.status.confirmation.title}`}
          {...confirmingTask.status.confirmation}
          subtitle={<WriteTarget project={project} subject={confirmingTask.status.confirmation.subject} />}
          disabledReason={getDisabledReason(access)}
          onConfirm={confirmingTask.status.resumeTask}
          onClose={() => storageTasks.declineConfirmation(confirmingTask.id)}
        />
      )}
    </>
  );
}

/** The progress of the started one of `tasks`, which have the same kind. Cancel stops all of them. */
function TaskProgress({ tasks }: { tasks: StorageTask[] }): ReactNode {
  const { storageTasks } = useConnection();
  const task = tasks.find(({ status }) => status.kind !== 'queued') ?? tasks[0];
  if (task === undefined) {
    return null;
  }
  const { kind, status, totalCount } = task;
  const label = `${PROGRESS_VERBS[kind]} ${task.subject}`;
  const completedCount = status.kind === 'running' ? status.completedCount : 0;
  const isTransfer = kind !== 'deletion';
  const detail = joinMetadata(
    isTransfer && totalCount !== null && `${formatBytes(completedCount)} of ${formatBytes(totalCount)}`,
    tasks.length > 1 && `${formatNumber(tasks.length - 1)} more waiting`,
  );

  return (
    <Card style={styles.card}>
      <Row gap="md">
        <Column isFlexible>
          <Text variant="calloutStrong" isCompact numberOfLines={1} ellipsizeMode="middle">
            {label}
          </Text>
          {detail ? (
            <Text variant="footnote" color="muted" isCompact isNumeric>
              {detail}
            </Text>
          ) : null}
        </Column>
        {isTransfer && (
          <CapsuleButton
            variant="link"
            label={tasks.length > 1 ? 'Cancel all' : 'Cancel'}
            accessibilityLabel={tasks.length > 1 ? `Cancel all ${kind}s` : `Cancel ${kind}`}
            onPress={() => tasks.forEach(({ id }) => storageTasks.cancelTask(id))}
          />
        )}
      </Row>
      <Meter label={label} tone="accent" fraction={totalCount ? completedCount / totalCount : 0} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingTop: SPACING.md } });
