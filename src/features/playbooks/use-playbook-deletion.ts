import { useState } from 'react';

import { getFailure, type Failure } from '@/domain/failure';
import type { Playbook } from '@/domain/playbook';
import { useAppRuntime } from '@/state/app-runtime';
import { useShowToast } from '@/ui/toast';

type PlaybookDeletion = { deletePlaybook(playbook: Playbook): void; failure: Failure | null };

/** Deletes without asking, and offers Undo. */
export function usePlaybookDeletion(): PlaybookDeletion {
  const { playbooks } = useAppRuntime().stores;
  const showToast = useShowToast();
  const [failure, setFailure] = useState<Failure | null>(null);

  // The toast holds the only copy of a deleted playbook, so a failed Undo offers itself again.
  function offerUndo(playbook: Playbook, message: string): void {
    const restorePlaybook = (): void =>
      void playbooks.saveRecord(playbook).catch(() => offerUndo(playbook, 'Still deleted: could not save'));
    showToast({ message, action: { label: 'Undo', onPress: restorePlaybook } });
  }

  function deletePlaybook(playbook: Playbook): void {
    setFailure(null);
    playbooks.deleteRecords([playbook]).then(
      () => offerUndo(playbook, 'Playbook deleted'),
      (error) => setFailure(getFailure(error)),
    );
  }

  return { deletePlaybook, failure };
}
