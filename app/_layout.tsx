import { Fragment, type ReactNode } from 'react';

import { LockGate } from '@/features/lock/lock-gate';
import { RootNavigator } from '@/shell/root-navigator';
import { useComponentOverrides } from '@/ui/component-overrides';

export { ErrorScreen as ErrorBoundary } from '@/shell/error-screen';

export default function RootLayout(): ReactNode {
  const { SafeAreaProvider = Fragment } = useComponentOverrides();
  return (
    <SafeAreaProvider>
      <LockGate>
        <RootNavigator />
      </LockGate>
    </SafeAreaProvider>
  );
}
