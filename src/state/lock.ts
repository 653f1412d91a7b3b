import { useSyncExternalStore } from 'react';

import { hasLockTimeoutElapsed, type ClockReading } from '@/domain/lock-timeout';
import type { AuthenticationMethod, AuthenticationResult, Unsubscribe } from '@/services';

import { useAppRuntime, type AppRuntime } from './app-runtime';

/** The lock applies from the first profile on, unless the user turned it off or the device has no passcode. */
function isLockActive({ stores, session }: AppRuntime): boolean {
  return (
    stores.settings.getState().isLockEnabled &&
    stores.profiles.getState().records.length > 0 &&
    session.getState().authenticationMethod !== 'none'
  );
}

export function useIsLockActive(): boolean {
  const runtime = useAppRuntime();
  return useSyncExternalStore(
    (listener) => {
      const subscriptions = [runtime.stores.settings, runtime.stores.profiles, runtime.session].map((store) =>
        store.subscribe(listener),
      );
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
    () => isLockActive(runtime),
  );
}

/** Turning the lock off requires authentication. */
export async function setLockEnabled(runtime: AppRuntime, isLockEnabled: boolean): Promise<void> {
  if (isLockEnabled || (await authenticateOwner(runtime, 'Turn off the lock')) === 'success') {
    await runtime.stores.settings.saveValue({ isLockEnabled });
  }
}

async function refreshAuthenticationMethod({ services, session }: AppRuntime): Promise<AuthenticationMethod> {
  // A failed query must not disable the lock.
  const authenticationMethod = await services.authenticator.getMethod().catch(() => 'passcode' as const);
  session.setState({ authenticationMethod });
  return authenticationMethod;
}

export async function initializeLock(runtime: AppRuntime): Promise<void> {
  await refreshAuthenticationMethod(runtime);
  runtime.session.setState({ isLocked: isLockActive(runtime) });
}

function lockIfActive(runtime: AppRuntime): void {
  if (isLockActive(runtime)) {
    runtime.session.setState(({ lockCount }) => ({ isLocked: true, lockCount: lockCount + 1 }));
  }
}

async function handleResume(runtime: AppRuntime, hasTimeoutElapsed: boolean): Promise<void> {
  const hadPasscode = runtime.session.getState().authenticationMethod !== 'none';
  // Before the first await, so that no frame shows data.
  if (hasTimeoutElapsed) {
    lockIfActive(runtime);
  }
  await refreshAuthenticationMethod(runtime);
  // The passcode can have been set while the app was in the background.
  if (hasTimeoutElapsed && !hadPasscode) {
    lockIfActive(runtime);
  }
}

/** Locks the app when it leaves the background after the timeout. A system prompt is `inactive`, which never counts. */
export function watchBackgroundTime(runtime: AppRuntime): Unsubscribe {
  const { appLifecycle, clock } = runtime.services;
  let backgroundStart: ClockReading | null = null;

  return appLifecycle.subscribe((lifecycleState) => {
    const reading = { wallTimeMs: clock.getTime(), monotonicTimeMs: clock.getMonotonicTime() };
    if (lifecycleState === 'background') {
      backgroundStart ??= reading;
    } else if (backgroundStart !== null) {
      void handleResume(runtime, hasLockTimeoutElapsed(backgroundStart, reading));
      backgroundStart = null;
    }
  });
}

/** Asks for biometrics or the passcode. Removing the passcode requires it, so a device without one passes. */
export async function authenticateOwner(runtime: AppRuntime, promptMessage: string): Promise<AuthenticationResult> {
  if ((await refreshAuthenticationMethod(runtime)) === 'none') {
    return 'success';
  }
  return runtime.services.authenticator.authenticate(promptMessage).catch(() => 'failed');
}
