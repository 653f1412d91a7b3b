const LOCK_TIMEOUT_MS = 60_000;
const CLOCK_DRIFT_TOLERANCE_MS = 2_000;

export type ClockReading = { wallTimeMs: number; monotonicTimeMs: number };

/**
 * Returns true if the app must lock after being in the background from `start` to `end`.
 * The monotonic clock can stop during sleep and the wall clock can be set back, so either one exceeding the timeout
 * locks, and so does a wall clock that fell behind the monotonic clock.
 */
export function hasLockTimeoutElapsed(start: ClockReading, end: ClockReading): boolean {
  const wallElapsedMs = end.wallTimeMs - start.wallTimeMs;
  const monotonicElapsedMs = end.monotonicTimeMs - start.monotonicTimeMs;
  const wasClockSetBack = wallElapsedMs < monotonicElapsedMs - CLOCK_DRIFT_TOLERANCE_MS;
  return wasClockSetBack || Math.max(wallElapsedMs, monotonicElapsedMs) > LOCK_TIMEOUT_MS;
}
