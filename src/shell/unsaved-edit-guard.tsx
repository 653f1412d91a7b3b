import { usePreventRemove } from 'expo-router';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';

import { useAppRuntime, useSession } from '@/state/app-runtime';
import { useConnection } from '@/state/connection-context';
import { addInterruptedEdit } from '@/state/interrupted-edits';
import type { InterruptedEdit } from '@/state/session';
import { ConfirmationSheet } from '@/ui/confirmation-sheet';

type BlockedNavigation = { repeat: () => void };

/**
 * Render it in every form. While `hasChanges` is true it asks before the screen is left.
 * Unlocking returns to Projects without asking, so it keeps `draft` in memory for `useInterruptedDraft`.
 */
export function UnsavedEditGuard({
  hasChanges,
  ...edit
}: Omit<InterruptedEdit, 'profileId'> & { hasChanges: boolean }): ReactNode {
  const { session } = useAppRuntime();
  const { profileId } = useConnection();
  const lockCount = useSession((state) => state.lockCount);
  const [initialLockCount] = useState(lockCount);
  const wasLocked = lockCount > initialLockCount;
  const [blockedNavigation, setBlockedNavigation] = useState<BlockedNavigation | null>(null);
  const [confirmedNavigation, setConfirmedNavigation] = useState<BlockedNavigation | null>(null);
  const retainEdit = useEffectEvent(() => addInterruptedEdit(session, { ...edit, profileId }));

  usePreventRemove(hasChanges && !wasLocked && confirmedNavigation === null, setBlockedNavigation);
  useEffect(() => confirmedNavigation?.repeat(), [confirmedNavigation]);
  useEffect(() => {
    if (wasLocked && hasChanges) {
      retainEdit();
    }
  }, [wasLocked, hasChanges]);

  return (
    blockedNavigation && (
      <ConfirmationSheet
        title="Discard your changes?"
        consequence="What you entered has not been saved."
        confirmLabel="Discard"
        isDestructive
        onConfirm={() => setConfirmedNavigation(blockedNavigation)}
        onClose={() => setBlockedNavigation(null)}
      />
    )
  );
}
