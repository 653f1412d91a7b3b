import { useIsFocused } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { getDisabledReason } from '@/domain/access';
import { formatNumber } from '@/domain/format';
import type { StorageEntry } from '@/domain/storage';
import { useServices } from '@/services-context';
import { useAccess } from '@/state/access';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';
import { useAndroidBack } from '@/ui/use-android-back';

import { DeletionSheet } from './deletion-sheet';
import type { BucketScope } from './storage-routes';
import type { Deletion } from './use-bucket-tasks';

export type Selection = {
  /** True while a tap on a row selects it. */
  isActive: boolean;
  keys: ReadonlySet<string>;
  /** Also activates the selection. */
  setKeys(keys: readonly string[]): void;
  toggleKey(key: string): void;
  endSelection(): void;
};

export function useSelection(): Selection {
  const { haptics } = useServices();
  const [keys, setKeys] = useState<readonly string[] | null>(null);
  const endSelection = (): void => setKeys(null);
  useAndroidBack(endSelection, useIsFocused() && keys !== null);

  function toggleKey(key: string): void {
    haptics.playFeedback('selection');
    setKeys((current) =>
      current?.includes(key) ? current.filter((other) => other !== key) : [...(current ?? []), key],
    );
  }

  return { isActive: keys !== null, keys: new Set(keys), setKeys, toggleKey, endSelection };
}

type SelectionActionsProps = {
  scope: BucketScope;
  /** The listed entries. A selected entry that a search hides is not deleted. */
  entries: readonly StorageEntry[];
  hasUnloadedEntries: boolean;
  selection: Selection;
  onDelete: (deletion: Deletion) => void;
};

export function SelectionActions({
  scope,
  entries,
  hasUnloadedEntries,
  selection,
  onDelete,
}: SelectionActionsProps): ReactNode {
  const disabledReason = getDisabledReason(useAccess('changeFiles', { project: scope.project }));
  const [entriesToDelete, setEntriesToDelete] = useState<StorageEntry[] | null>(null);
  const selectedEntries = entries.filter(({ key }) => selection.keys.has(key));
  const selectedCount = selectedEntries.length;
  const isComplete = selectedCount > 0 && selectedCount === entries.length;
  const selectAllLabel = hasUnloadedEntries ? `Select first ${formatNumber(entries.length)}` : 'Select all';

  function confirmDeletion(deletion: Deletion): void {
    onDelete(deletion);
    selection.endSelection();
  }

  return (
    <Row gap="sm">
      <Button
        label={isComplete ? 'Select none' : selectAllLabel}
        variant="secondary"
        isFlexible
        onPress={() => selection.setKeys(isComplete ? [] : entries.map(({ key }) => key))}
      />
      <Button
        label={selectedCount === 0 ? 'Delete' : `Delete ${formatNumber(selectedCount)}`}
        variant="destructive"
        isFlexible
        isDisabled={selectedCount === 0 || disabledReason !== null}
        onPress={() => setEntriesToDelete(selectedEntries)}
      />
      {entriesToDelete && (
        <DeletionSheet
          scope={scope}
          entries={entriesToDelete}
          onConfirm={confirmDeletion}
          onClose={() => setEntriesToDelete(null)}
        />
      )}
    </Row>
  );
}
