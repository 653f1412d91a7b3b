import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';

import { getFailure } from '@/domain/failure';
import type { Profile } from '@/domain/profile';
import { useAppRuntime } from '@/state/app-runtime';
import { deleteProfile } from '@/state/profiles';
import { ConfirmationSheet } from '@/ui/confirmation-sheet';
import { FailureMessage } from '@/ui/failure-message';
import { ListGroup, SectionFootnote } from '@/ui/list-group';
import { ListRow } from '@/ui/list-row';

export function DeleteProfileSection({ profile }: { profile: Profile }): ReactNode {
  const runtime = useAppRuntime();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useMutation({ mutationFn: () => deleteProfile(runtime, profile) });

  return (
    <>
      <ListGroup>
        <ListRow
          title="Delete profile"
          titleColor="danger"
          accessory="none"
          isPending={deletion.isPending}
          onPress={() => setIsConfirming(true)}
        />
      </ListGroup>
      <SectionFootnote>Your Supabase projects are not affected.</SectionFootnote>
      {deletion.isError && <FailureMessage failure={getFailure(deletion.error)} />}
      {isConfirming && (
        <ConfirmationSheet
          title={`Delete “${profile.label}”?`}
          consequence="Its token, cached projects and query history are removed from this phone. The token stays valid until you revoke it in Supabase."
          confirmLabel="Delete profile"
          isDestructive
          onConfirm={deletion.mutate}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
