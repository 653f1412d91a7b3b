import { timeoutManager } from '@tanstack/react-query';

import type { Clock } from '@/services';

const cancellationsById = new Map<number | undefined, () => void>();
let queryClock: Clock | null = null;
let lastTimerId = 0;

function startQueryTimer(callback: () => void, delayMs: number, isRepeating: boolean): number {
  lastTimerId += 1;
  const timerId = lastTimerId;

  function scheduleCallback(): void {
    const cancelTimer = queryClock?.startTimer(delayMs, () => {
      cancellationsById.delete(timerId);
      if (isRepeating) {
        scheduleCallback();
      }
      callback();
    });
    cancellationsById.set(timerId, () => cancelTimer?.());
  }

  scheduleCallback();
  return timerId;
}

function cancelQueryTimer(timerId: number | undefined): void {
  cancellationsById.get(timerId)?.();
  cancellationsById.delete(timerId);
}

/** Runs react-query's polling and cache eviction on `clock`, so that advancing it triggers them. */
export function setQueryClock(clock: Clock): void {
  if (queryClock === null) {
    timeoutManager.setTimeoutProvider<number>({
      setTimeout: (callback, delayMs) => startQueryTimer(callback, delayMs, false),
      setInterval: (callback, delayMs) => startQueryTimer(callback, delayMs, true),
      clearTimeout: cancelQueryTimer,
      clearInterval: cancelQueryTimer,
    });
  }
  queryClock = clock;
}
