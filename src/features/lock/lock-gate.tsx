import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '@/services-context';
import { LaunchScreen } from '@/shell/launch-screen';
import { useSession } from '@/state/app-runtime';
import { useIsLockActive } from '@/state/lock';

import { LockScreen } from './lock-screen';

/** Covers `children` while the app is locked. They stay mounted, so drafts and requests in progress survive. */
export function LockGate({ children }: { children: ReactNode }): ReactNode {
  const { appSwitcherPrivacy } = useServices();
  const isLockActive = useIsLockActive();
  const isLocked = useSession((session) => session.isLocked);
  const isInBackground = useSession((session) => session.lifecycleState === 'background');
  // On resume the system shows the last frame before JavaScript runs, so that frame must be covered already.
  const isCovered = isLocked || (isLockActive && isInBackground);

  useEffect(() => void appSwitcherPrivacy.setEnabled(isLockActive), [appSwitcherPrivacy, isLockActive]);

  return (
    <>
      <View collapsable={false} aria-hidden={isCovered} style={[styles.content, isCovered && styles.coveredContent]}>
        {children}
      </View>
      {isCovered && <View style={StyleSheet.absoluteFill}>{isLocked ? <LockScreen /> : <LaunchScreen />}</View>}
    </>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 }, coveredContent: { opacity: 0, pointerEvents: 'none' } });
