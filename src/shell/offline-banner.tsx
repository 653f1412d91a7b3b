import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';

import { useSession } from '@/state/app-runtime';
import { Notice } from '@/ui/notice';

/** Renders nothing while the device is online. `detail` says what still works on this screen. */
export function OfflineBanner({ detail = 'Showing what was last loaded.' }: { detail?: string }): ReactNode {
  const isOnline = useSession((session) => session.isOnline);
  return isOnline ? null : <Notice tone="warning" icon={WifiOff} title="Offline" detail={detail} />;
}
