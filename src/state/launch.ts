import type { Unsubscribe } from '@/services';

import type { AppRuntime } from './app-runtime';
import { refreshEntitlement } from './entitlement';
import { initializeLock, watchBackgroundTime } from './lock';
import { loadLaunchStores } from './stores';

/** Reads the stored state and decides whether the app starts locked. It sends no request. */
export async function loadAppRuntime(runtime: AppRuntime): Promise<void> {
  const { services, storage, stores } = runtime;
  // iOS keeps keychain entries after an uninstall, which deletes the profiles. The next launch repeats a failed purge.
  if ((await storage.listKeys('profiles/')).length === 0) {
    await Promise.allSettled([services.tokenStore.deleteAllTokens()]);
  }
  await loadLaunchStores(stores);
  await initializeLock(runtime);
}

/** Follows connectivity, the app's lifecycle and the store's purchases until the returned function is called. */
export function watchDevice(runtime: AppRuntime): Unsubscribe {
  const { services, session, connections } = runtime;

  function refetchStaleQueries(): void {
    for (const { queryClient } of connections.listConnections()) {
      void queryClient.refetchQueries(
        { type: 'active', predicate: (query) => query.isStale() || query.state.status === 'error' },
        { cancelRefetch: false },
      );
    }
  }

  const subscriptions = [
    // First, so that the app is locked before the lifecycle listener below starts any request.
    watchBackgroundTime(runtime),
    services.appLifecycle.subscribe((lifecycleState) => {
      const wasInBackground = session.getState().lifecycleState === 'background';
      session.setState({ lifecycleState });
      if (wasInBackground && lifecycleState !== 'background') {
        refetchStaleQueries();
        void refreshEntitlement(runtime);
      }
    }),
    services.connectivity.subscribe((isOnline) => {
      const wasOnline = session.getState().isOnline;
      session.setState({ isOnline });
      // Offline, the refetch sends nothing and replaces each earlier failure with the offline state.
      if (isOnline !== wasOnline) {
        refetchStaleQueries();
      }
    }),
    services.billing.subscribe(() => void refreshEntitlement(runtime)),
  ];
  void refreshEntitlement(runtime);

  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
