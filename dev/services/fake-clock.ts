import type { Clock } from '@/services';

export type FakeClock = Clock & {
  /** Moves both clocks forward and runs the timers that become due. */
  advanceTime(durationMs: number): void;
  /** Changes only the wall clock, as the user can in the system settings. */
  setTime(timeMs: number): void;
  /** Returns true if a timer that was started with `delayMs` is pending. */
  hasTimer(delayMs: number): boolean;
  /** Cancels all pending and future timers. */
  stopTimers(): void;
};

type Timer = { delayMs: number; dueTimeMs: number; callback: () => void; handle?: ReturnType<typeof setTimeout> };

/** A clock that runs in real time and can also be advanced. */
export function createFakeClock(): FakeClock {
  const timers = new Set<Timer>();
  let isStopped = false;
  let wallOffsetMs = 0;
  let monotonicOffsetMs = 0;
  const getMonotonicTime = (): number => Date.now() + monotonicOffsetMs;

  function cancelTimer(timer: Timer): void {
    clearTimeout(timer.handle);
    timers.delete(timer);
  }

  function runTimer(timer: Timer): void {
    if (timers.has(timer)) {
      cancelTimer(timer);
      timer.callback();
    }
  }

  function scheduleTimer(timer: Timer): void {
    clearTimeout(timer.handle);
    timer.handle = setTimeout(() => runTimer(timer), Math.max(0, timer.dueTimeMs - getMonotonicTime()));
  }

  return {
    getTime: () => Date.now() + wallOffsetMs,
    getMonotonicTime,
    startTimer(delayMs, callback) {
      const timer: Timer = { delayMs, dueTimeMs: getMonotonicTime() + delayMs, callback };
      if (!isStopped) {
        timers.add(timer);
        scheduleTimer(timer);
      }
      return () => cancelTimer(timer);
    },
    advanceTime(durationMs) {
      wallOffsetMs += durationMs;
      monotonicOffsetMs += durationMs;
      timers.forEach(scheduleTimer);
      [...timers].filter(({ dueTimeMs }) => dueTimeMs <= getMonotonicTime()).forEach(runTimer);
    },
    setTime(timeMs) {
      wallOffsetMs = timeMs - Date.now();
    },
    hasTimer: (delayMs) => [...timers].some((timer) => timer.delayMs === delayMs),
    stopTimers() {
      isStopped = true;
      timers.forEach(cancelTimer);
    },
  };
}
