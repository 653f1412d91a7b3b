import { formatBytes, formatPercentage, formatRelativeTime } from './format';

test.each([
  [0, '0 B'],
  [1536, '1.5 KB'],
  [500 * 2 ** 20, '500 MB'],
  [1.94 * 2 ** 30, '1.9 GB'],
])('formats %d bytes as %s', (byteCount, expected) => {
  expect(formatBytes(byteCount)).toBe(expected);
});

test('never rounds a positive ratio to 0%', () => {
  expect(formatPercentage(0.000001)).toBe('<0.01%');
});

test.each([
  [-5_000, 'now'],
  [5 * 60_000, '5 min ago'],
  [3 * 3_600_000, '3 h ago'],
  [10 * 86_400_000, '29 Dec 2026'],
])('formats an age of %d ms as %s', (ageMs, expected) => {
  const nowMs = new Date(2027, 0, 8, 12).getTime();

  expect(formatRelativeTime(nowMs - ageMs, nowMs)).toBe(expected);
});
