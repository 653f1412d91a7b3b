import { formatCount, formatDuration, joinMetadata } from '@/domain/format';
import { sortRunsByRecency, type QueryRun } from '@/domain/query-run';
import { matchesSearch } from '@/domain/search';
import type { Tone } from '@/ui/tokens';

/** One run, or all runs of one broadcast, which share their text. */
export type HistoryEntry = { id: string; runs: [QueryRun, ...QueryRun[]] };

type StatusLabel = { label: string; tone: Tone };

/** Returns the entries of `runs`, the newest first. */
export function groupRuns(runs: readonly QueryRun[]): HistoryEntry[] {
  const entriesById = new Map<string, HistoryEntry>();
  for (const run of sortRunsByRecency(runs)) {
    const id = run.broadcastId ?? run.id;
    const entry = entriesById.get(id);
    if (entry === undefined) {
      entriesById.set(id, { id, runs: [run] });
    } else {
      entry.runs.push(run);
    }
  }
  return [...entriesById.values()];
}

export function getProjectName(run: QueryRun): string {
  return run.projectName ?? run.projectRef;
}

export function matchesEntry(searchText: string, { runs }: HistoryEntry): boolean {
  return matchesSearch(searchText, runs[0].sql, ...runs.flatMap((run) => [getProjectName(run), run.errorText ?? '']));
}

/** `runningIds` are the runs that this launch still awaits. Their records say that no answer has arrived. */
export function getRunStatus(run: QueryRun, runningIds: readonly string[]): StatusLabel {
  if (runningIds.includes(run.id)) {
    return { label: 'Running', tone: 'accent' };
  }
  if (run.status === 'ok') {
    return { label: 'OK', tone: 'success' };
  }
  if (run.status === 'timeout') {
    return { label: 'Timeout', tone: 'warning' };
  }
  return run.isOutcomeUnknown ? { label: 'Unknown', tone: 'warning' } : { label: 'Error', tone: 'danger' };
}

export function getEntryStatus({ runs }: HistoryEntry, runningIds: readonly string[]): StatusLabel {
  const runningRun = runs.find(({ id }) => runningIds.includes(id));
  const status = getRunStatus(runningRun ?? runs[0], runningIds);
  if (runningRun !== undefined || runs.every((run) => getRunStatus(run, runningIds).label === status.label)) {
    return status;
  }
  return { label: `${runs.filter((run) => run.status === 'ok').length} of ${runs.length} OK`, tone: 'warning' };
}

/** Returns for example "5 rows · 164 ms". */
export function describeRunMetrics({ rowCount, durationMs }: QueryRun): string {
  return joinMetadata(
    rowCount !== undefined && formatCount(rowCount, 'row'),
    durationMs > 0 && formatDuration(durationMs),
  );
}
