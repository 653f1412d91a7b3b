import { router } from 'expo-router';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactNode } from 'react';

import { useSession } from '@/state/app-runtime';
import { useConnection } from '@/state/connection-context';
import { Notice } from '@/ui/notice';

/** Leads back to each form that had unsaved input when the app locked. */
export function InterruptedEditNotices(): ReactNode {
  const { profileId } = useConnection();
  return useSession((session) => session.interruptedEdits)
    .filter((edit) => edit.profileId === profileId)
    .map(({ href, description }) => (
      <Notice
        key={JSON.stringify(href)}
        tone="accent"
        icon={PencilLine}
        title="Unsaved edit"
        detail={description}
        action={{ label: 'Continue', onPress: () => router.push(href) }}
      />
    ));
}
