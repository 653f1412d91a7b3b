import type { Backend } from './backend';

export type ActivityRow = {
  /** Identifies one statement of one backend. */
  key: string;
  backend: Backend;
  /** 0 for a backend that no listed backend blocks. */
  depth: number;
  /** How many backends wait for this one, directly or through others. */
  blockedCount: number;
  isFinished: boolean;
};

/** Returns the blocking tree in depth-first order: the root that blocks the most comes first, then the oldest. */
export function buildActivityRows(backends: readonly Backend[]): ActivityRow[] {
  const waitersByPid = new Map(
    backends.map(({ pid }) => [pid, backends.filter(({ blockerPids }) => blockerPids.includes(pid))]),
  );

  function countBlockedBackends(rootPid: number): number {
    // A Set's iterator also visits the elements that are added during the loop.
    const reachedPids = new Set([rootPid]);
    for (const pid of reachedPids) {
      waitersByPid.get(pid)?.forEach((waiter) => reachedPids.add(waiter.pid));
    }
    return reachedPids.size - 1;
  }

  const nodes = backends
    .map((backend) => ({ backend, blockedCount: countBlockedBackends(backend.pid) }))
    .sort(
      (left, right) => right.blockedCount - left.blockedCount || right.backend.durationMs - left.backend.durationMs,
    );
  const rowsByPid = new Map<number, ActivityRow>();

  function appendSubtree({ backend, blockedCount }: (typeof nodes)[number], depth: number): void {
    if (rowsByPid.has(backend.pid)) {
      return;
    }
    const key = `${backend.pid}/${backend.backendStart}/${backend.queryStart}`;
    rowsByPid.set(backend.pid, { key, backend, depth, blockedCount, isFinished: false });
    nodes
      .filter((node) => node.backend.blockerPids.includes(backend.pid))
      .forEach((node) => appendSubtree(node, depth + 1));
  }

  // A blocker always sorts before its waiters. In a deadlock, the oldest member becomes the root.
  nodes.forEach((node) => appendSubtree(node, 0));
  return [...rowsByPid.values()];
}

/**
 * Applies a refresh without moving any running row, so that no tap lands on another statement.
 * A finished row keeps its index, new rows are appended, and finished rows leave only from the end.
 */
export function mergeActivityRows(
  visibleRows: readonly ActivityRow[],
  currentRows: readonly ActivityRow[],
): ActivityRow[] {
  const retainedRows = visibleRows.slice(0, visibleRows.findLastIndex((row) => !row.isFinished) + 1);
  const updatedRows = retainedRows.map(
    (row) => currentRows.find(({ key }) => key === row.key) ?? { ...row, isFinished: true },
  );
  const newRows = currentRows.filter((row) => !retainedRows.some(({ key }) => key === row.key));
  return [...updatedRows, ...newRows];
}

/** Returns true if `visibleRows` starts with the current blocking tree. */
export function isBlockingTreeFirst(visibleRows: readonly ActivityRow[], currentRows: readonly ActivityRow[]): boolean {
  return currentRows.every(
    (row, index) => (row.depth === 0 && row.blockedCount === 0) || visibleRows[index]?.key === row.key,
  );
}
