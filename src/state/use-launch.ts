import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import type { AppRuntime } from './app-runtime';
import { loadAppRuntime, watchDevice } from './launch';

type LaunchStatus = 'loading' | 'ready' | 'failed';

/** Loads `runtime`, then keeps it connected to the device for as long as the caller is mounted. */
export function useLaunch(runtime: AppRuntime): { status: LaunchStatus; retryLaunch: () => void } {
  const [status, setStatus] = useState<LaunchStatus>('loading');
  const [attemptIndex, setAttemptIndex] = useState(0);

  useEffect(() => {
    const launch = loadAppRuntime(runtime).then(() => watchDevice(runtime));
    void launch
      .then(
        () => setStatus('ready'),
        () => setStatus('failed'),
      )
      .finally(hideSplashScreen);

    return () => {
      void Promise.allSettled([launch.then((stopWatching) => stopWatching())]);
      for (const { profileId } of runtime.connections.listConnections()) {
        runtime.connections.closeConnection(profileId);
      }
    };
  }, [runtime, attemptIndex]);

  function retryLaunch(): void {
    setStatus('loading');
    setAttemptIndex(attemptIndex + 1);
  }

  return { status, retryLaunch };
}
