import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import { getLocalDate, getRemainingRunCount } from '@/domain/quota';
import type { Services, Unsubscribe } from '@/services';

import { useAppRuntime } from './app-runtime';
import { useEntitlement } from './entitlement';

/** Returns today's remaining SQL runs, or null if they are unlimited. It updates at local midnight. */
export function useRemainingRunCount(): number | null {
  const { services, stores } = useAppRuntime();
  const localDate = useSyncExternalStore(
    (listener) => subscribeToDateChange(services, listener),
    () => getLocalDate(services.clock.getTime()),
  );
  return getRemainingRunCount(useEntitlement().tier, useStore(stores.quota), localDate);
}

// Timers do not run while the app is suspended, so a lifecycle change also calls `listener`.
function subscribeToDateChange({ clock, appLifecycle }: Services, listener: () => void): Unsubscribe {
  let cancelTimer = startMidnightTimer();

  function startMidnightTimer(): () => void {
    const nowMs = clock.getTime();
    return clock.startTimer(startOfDay(addDays(nowMs, 1)).getTime() - nowMs, notifyListener);
  }

  function notifyListener(): void {
    cancelTimer();
    cancelTimer = startMidnightTimer();
    listener();
  }

  const unsubscribe = appLifecycle.subscribe(notifyListener);
  return () => {
    cancelTimer();
    unsubscribe();
  };
}
