import { useQuery } from '@tanstack/react-query';
import { useId, type ReactNode } from 'react';

import { listKeysRecursively } from '@/api/storage/list-objects';
import { getDisabledReason } from '@/domain/access';
import { formatCount, formatNumber } from '@/domain/format';
import { isPlaceholderKey, type StorageEntry } from '@/domain/storage';
import { WriteTarget } from '@/shell/project-labels';
import { useAccess } from '@/state/access';
import { CodeBox } from '@/ui/code-block';
import { ConfirmationSheet } from '@/ui/confirmation-sheet';
import { QueryView } from '@/ui/query-view';
import { Text } from '@/ui/text';

import { useStorageClient } from './storage-queries';
import type { BucketScope } from './storage-routes';
import type { Deletion } from './use-bucket-tasks';

const MAX_LISTED_ENTRY_COUNT = 5;

type DeletionSheetProps = {
  scope: BucketScope;
  entries: readonly StorageEntry[];
  onConfirm: (deletion: Deletion) => void;
  onClose: () => void;
};

/** Counts the objects in `entries` and confirms their deletion. Only the counted keys are passed on. */
export function DeletionSheet({ scope, entries, onConfirm, onClose }: DeletionSheetProps): ReactNode {
  const { project, bucket } = scope;
  const client = useStorageClient(project.ref);
  const access = useAccess('changeFiles', { project });
  // Each sheet counts once: the number must be current when it opens and must not change under the user's finger.
  const query = useQuery({
    queryKey: [project.ref, 'storage', 'deletion', useId()],
    staleTime: Infinity,
    gcTime: 0,
    async queryFn({ signal }): Promise<Deletion> {
      const keys = await listKeysRecursively(client, bucket.id, entries, signal);
      const fileCount = keys.filter((key) => !isPlaceholderKey(key)).length;
      return {
        keys,
        subject: fileCount > 0 ? formatCount(fileCount, 'file') : formatCount(entries.length, 'empty folder'),
      };
    },
  });
  const deletion = query.data;
  const hasDirectory = entries.some(({ kind }) => kind === 'directory');
  const countStatus = query.isError ? 'The files could not be counted' : 'Counting files…';

  return (
    <ConfirmationSheet
      title={deletion ? `Delete ${deletion.subject}?` : 'Delete these files?'}
      subtitle={<WriteTarget project={project} subject={`Bucket ${bucket.name}`} />}
      consequence={
        hasDirectory ? 'A folder is deleted with everything in it. This cannot be undone.' : 'This cannot be undone.'
      }
      confirmLabel={deletion ? `Delete ${deletion.subject}` : 'Delete'}
      isDestructive
      disabledReason={getDisabledReason(access) ?? (deletion ? null : countStatus)}
      onConfirm={() => deletion && onConfirm(deletion)}
      onClose={onClose}
    >
      <CodeBox>
        {entries.slice(0, MAX_LISTED_ENTRY_COUNT).map(({ key }) => (
          <Text key={key} variant="code">
            {key}
          </Text>
        ))}
        {entries.length > MAX_LISTED_ENTRY_COUNT && (
          <Text
            variant="footnote"
            color="muted"
          >{`and ${formatNumber(entries.length - MAX_LISTED_ENTRY_COUNT)} more`}</Text>
        )}
      </CodeBox>
      <QueryView query={query} skeleton={null} failureLayout="notice" />
    </ConfirmationSheet>
  );
}
