import type { ReactNode } from 'react';

import { getFailure } from '@/domain/failure';
import { useCompletionCatalog } from '@/state/sql/completion-catalog';
import { FailureMessage } from '@/ui/failure-message';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/text';

/** Says why no table names are suggested. It renders nothing unless reading them has failed. */
export function CompletionFailure({ projectRef }: { projectRef: string | undefined }): ReactNode {
  const { error, isFetching, refetch } = useCompletionCatalog(projectRef);
  const failure = error && getFailure(error);
  if (failure === null || failure.kind === 'offline') {
    return null;
  }
  return (
    <Column gap="xs">
      <Text variant="footnote" color="muted">
        Table names could not be loaded for completion.
      </Text>
      <FailureMessage failure={failure} isRetrying={isFetching} onRetry={() => void refetch()} />
    </Column>
  );
}
