import { buildActivityRows, isBlockingTreeFirst, mergeActivityRows, type ActivityRow } from './activity-rows';
import type { Backend } from './backend';

function createBackend(pid: number, durationMs: number, blockerPids: number[] = []): Backend {
  return {
    pid,
    durationMs,
    blockerPids,
    backendStart: '1',
    queryStart: '2',
    state: 'active',
    role: null,
    application: null,
    query: 'select',
    isQueryTruncated: false,
  };
}

function describeRows(rows: ActivityRow[]) {
  return rows.map(
    ({ backend, depth, isFinished }) => `${'-'.repeat(depth)}${backend.pid}${isFinished ? ' finished' : ''}`,
  );
}

const LONG_QUERY = createBackend(1, 9_000);
const LOCK_CHAIN = [createBackend(4, 300, [3]), createBackend(3, 200, [2]), createBackend(2, 100)];

test('puts the root blocker first, above an older query', () => {
  expect(describeRows(buildActivityRows([LONG_QUERY, ...LOCK_CHAIN]))).toEqual(['2', '-3', '--4', '1']);
});

test('counts indirect waiters', () => {
  expect(buildActivityRows(LOCK_CHAIN).map((row) => row.blockedCount)).toEqual([2, 1, 0]);
});

test('lists a waiter with two blockers once', () => {
  expect(
    describeRows(buildActivityRows([createBackend(1, 3), createBackend(2, 2), createBackend(3, 1, [1, 2])])),
  ).toEqual(['1', '-3', '2']);
});

test('lists every member of a deadlock', () => {
  expect(describeRows(buildActivityRows([createBackend(1, 1, [2]), createBackend(2, 2, [1])]))).toEqual(['2', '-1']);
});

test('a finished row keeps its index, so the row below does not move', () => {
  const visibleRows = buildActivityRows([LONG_QUERY, createBackend(2, 5)]);

  expect(describeRows(mergeActivityRows(visibleRows, buildActivityRows([createBackend(2, 8)])))).toEqual([
    '1 finished',
    '2',
  ]);
});

test("a pid's next statement gets a new row", () => {
  const currentRows = buildActivityRows([{ ...LONG_QUERY, queryStart: '3' }]);

  expect(describeRows(mergeActivityRows(buildActivityRows([LONG_QUERY]), currentRows))).toEqual(['1 finished', '1']);
});

test('finished rows at the end leave with the next refresh', () => {
  const finishedRows = mergeActivityRows(buildActivityRows([LONG_QUERY]), []);

  expect(mergeActivityRows(finishedRows, [])).toEqual([]);
});

test('a lock chain that appears below another row is reported as unsorted', () => {
  const currentRows = buildActivityRows([LONG_QUERY, ...LOCK_CHAIN]);

  expect(isBlockingTreeFirst(mergeActivityRows(buildActivityRows([LONG_QUERY]), currentRows), currentRows)).toBe(false);
});
