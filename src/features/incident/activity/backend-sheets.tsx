import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';

import type { ActivityRow } from '@/domain/activity-rows';
import { describeBackendState, formatElapsedTime, type Backend } from '@/domain/backend';
import { formatCount, joinMetadata } from '@/domain/format';
import type { Project } from '@/domain/project';
import { WriteTarget } from '@/shell/project-labels';
import { Button } from '@/ui/button';
import { SqlBlock } from '@/ui/code-block';
import { ConfirmationSheet } from '@/ui/confirmation-sheet';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { useCopyText } from '@/ui/use-copy-text';

export function BackendSheet({ backend, onClose }: { backend: Backend; onClose: () => void }): ReactNode {
  const copyText = useCopyText();
  return (
    <Sheet
      title={`pid ${backend.pid}`}
      subtitle={joinMetadata(
        describeBackendState(backend),
        formatElapsedTime(backend.durationMs),
        backend.application,
        backend.role,
      )}
      onClose={onClose}
    >
      <SqlBlock sql={backend.query} />
      {backend.isQueryTruncated && (
        <Text variant="footnote" color="muted">
          PostgreSQL keeps only the start of a long query.
        </Text>
      )}
      <Button label="Copy query" icon={Copy} variant="tinted" onPress={() => void copyText(backend.query)} />
    </Sheet>
  );
}

type KillSheetProps = {
  project: Project;
  row: ActivityRow;
  disabledReason: string | null;
  onConfirm: () => void;
  onClose: () => void;
};

export function KillSheet({ project, row: { backend, blockedCount }, ...sheetProps }: KillSheetProps): ReactNode {
  const blockingText =
    blockedCount > 0 ? ` It is blocking ${formatCount(blockedCount, 'other query', 'other queries')}.` : '';
  return (
    <ConfirmationSheet
      title="Kill this query?"
      subtitle={<WriteTarget project={project} subject={`pid ${backend.pid}`} />}
      consequence={`Its connection closes and its open transaction is rolled back.${blockingText}`}
      confirmLabel="Kill query"
      isDestructive
      {...sheetProps}
    >
      <SqlBlock sql={backend.query} numberOfLines={8} />
    </ConfirmationSheet>
  );
}
