import { router } from 'expo-router';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactNode } from 'react';

import { useSession } from '@/state/app-runtime';
import { useConnection } from '@/state/connection-context';
import { Notice } from '@/ui/notice';

import { StorageTaskNotices, WriteReportNotices } from './write-notices';

/** Reports the edits whose screens have closed: the outcome of a sent one, and the way back to an unsaved one. */
export function InterruptedEditNotices(): ReactNode {
  return (
    <>
      <WriteReportNotices />
      <StorageTaskNotices />
      <UnsavedEditNotices />
    </>
  );
}

function UnsavedEditNotices(): ReactNode {
  const { profileId } = useConnection();
  // A pending write can be the save of this edit, which must not be sent a second time.
  const isPending = useSession((session) => session.pendingWriteCount > 0);
  return useSession((session) => session.interruptedEdits)
    .filter((edit) => edit.profileId === profileId)
    .map(({ href, description }) => (
      <Notice
        key={JSON.stringify(href)}
        tone="accent"
        icon={PencilLine}
        title="Unsaved edit"
        detail={description}
        action={{ label: 'Continue', isPending, onPress: () => router.push(href) }}
      />
    ));
}
