import { hasLockTimeoutElapsed } from './lock-timeout';

test.each([
  ['exactly 60 s', 60_000, 60_000, false],
  ['just over 60 s', 60_001, 60_001, true],
  ['an hour asleep, with the monotonic clock stopped', 3_600_000, 500, true],
  ['five minutes, with the wall clock set back to 10 s', 10_000, 300_000, true],
  ['30 s, with the wall clock set back', 5_000, 30_000, true],
])('decides correctly after %s', (_description, wallTimeMs, monotonicTimeMs, expected) => {
  expect(hasLockTimeoutElapsed({ wallTimeMs: 0, monotonicTimeMs: 0 }, { wallTimeMs, monotonicTimeMs })).toBe(expected);
});
