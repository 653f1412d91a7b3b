import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { IncompleteDeletionError } from '@/api/storage/delete-objects';
import { getFailure, isOutcomeUnknown } from '@/domain/failure';
import { formatCount, formatNumber } from '@/domain/format';
import { isPlaceholderKey } from '@/domain/storage';
import type { StorageTask, StorageTaskKind } from '@/state/storage-tasks';
import { CapsuleButton } from '@/ui/capsule-button';
import { Card } from '@/ui/card';
import { FullValue } from '@/ui/data-grid/full-value';
import { FailureMessage } from '@/ui/failure-message';
import { IconButton } from '@/ui/icon-button';
import { Column, Row } from '@/ui/layout';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { SPACING } from '@/ui/tokens';

const TASK_NOUNS: Record<StorageTaskKind, string> = { upload: 'Upload', download: 'Download', deletion: 'Deletion' };

type TaskFailureProps = {
  task: StorageTask;
  error: unknown;
  otherFailureCount: number;
  onRetry: () => void;
  onDismiss: () => void;
};

export function TaskFailure({ task, error, otherFailureCount, onRetry, onDismiss }: TaskFailureProps): ReactNode {
  return (
    <Card style={styles.card}>
      <Row gap="sm">
        <Column isFlexible style={styles.heading}>
          <Text variant="calloutStrong" isCompact numberOfLines={2}>
            {`${TASK_NOUNS[task.kind]} of ${task.subject} stopped`}
          </Text>
          {otherFailureCount > 0 && (
            <Text variant="footnote" color="muted" isCompact>
              {`${formatNumber(otherFailureCount)} more stopped`}
            </Text>
          )}
        </Column>
        <IconButton icon={X} label="Dismiss" variant="tinted" onPress={onDismiss} />
      </Row>
      <FailureMessage
        failure={getFailure(error)}
        isWrite={task.kind !== 'download'}
        // A deletion is repeated from the list, so that its files are counted and confirmed again.
        onRetry={task.kind === 'deletion' ? undefined : onRetry}
      />
      {error instanceof IncompleteDeletionError && <RemainingObjects error={error} />}
    </Card>
  );
}

function RemainingObjects({ error }: { error: IncompleteDeletionError }): ReactNode {
  const [isListOpen, setIsListOpen] = useState(false);
  const keys = error.remainingKeys.filter((key) => !isPlaceholderKey(key));
  const title = `${formatCount(keys.length, 'file')} ${isOutcomeUnknown(error.failure) ? 'may remain' : 'not deleted'}`;
  if (keys.length === 0) {
    return null;
  }
  return (
    <Row gap="md" style={styles.heading}>
      <Column isFlexible>
        <Text variant="footnoteStrong" isCompact>
          {title}
        </Text>
        <Text variant="code" color="muted" isCompact numberOfLines={1} ellipsizeMode="middle">
          {keys[0]}
        </Text>
      </Column>
      <CapsuleButton variant="tinted" label="Show files" onPress={() => setIsListOpen(true)} />
      {isListOpen && (
        <Sheet title={title} onClose={() => setIsListOpen(false)}>
          <FullValue value={keys.join('\n')} />
        </Sheet>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.md, paddingTop: SPACING.sm },
  heading: { paddingLeft: SPACING.xs },
});
