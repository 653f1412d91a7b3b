import type { Clock } from '@/services';

import { runWithStallTimeout } from './stall-timeout';

const clock: Clock = {
  getTime: () => Date.now(),
  getMonotonicTime: () => Date.now(),
  startTimer(delayMs, callback) {
    const handle = setTimeout(callback, delayMs);
    return () => clearTimeout(handle);
  },
};

jest.useFakeTimers();

/** Runs a transfer that reports progress after each of `intervalsMs`. */
function runTransfer(intervalsMs: number[]) {
  const controls = { signal: new AbortController().signal, onProgress: () => undefined };
  return runWithStallTimeout(clock, controls, async ({ signal, onProgress }) => {
    for (const intervalMs of intervalsMs) {
      jest.advanceTimersByTime(intervalMs);
      signal.throwIfAborted();
      onProgress(1);
    }
    return 'complete';
  });
}

test('a transfer without progress for 125 s times out', async () => {
  await expect(runTransfer([1_000, 125_000])).rejects.toMatchObject({ failure: { kind: 'timeout' } });
});

test('a slow transfer that makes progress has no deadline', async () => {
  expect(await runTransfer([124_000, 124_000, 124_000])).toBe('complete');
});
