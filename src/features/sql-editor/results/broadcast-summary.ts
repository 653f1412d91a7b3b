import { formatNumber, joinMetadata } from '@/domain/format';
import type { RunTarget } from '@/state/sql/run-store';

/** `failed` means that nothing was applied; `unknown` means that the change can have been. */
export type TargetState = 'ok' | 'failed' | 'unknown' | 'unsent' | 'running' | 'queued';

export type TargetGroup = { title: string | null; targets: readonly RunTarget[] };

export function getTargetState(target: RunTarget): TargetState {
  if (target.status === 'failed') {
    return target.isOutcomeUnknown ? 'unknown' : 'failed';
  }
  return target.status === 'succeeded' ? 'ok' : target.status;
}

export function filterTargets(targets: readonly RunTarget[], ...states: TargetState[]): RunTarget[] {
  return targets.filter((target) => states.includes(getTargetState(target)));
}

/** Returns for example "4 ok · 2 failed". */
export function summarizeTargets(targets: readonly RunTarget[]): string {
  function describeCount(label: string, ...states: TargetState[]): string | null {
    const { length } = filterTargets(targets, ...states);
    return length === 0 ? null : `${formatNumber(length)} ${label}`;
  }
  return joinMetadata(
    describeCount('ok', 'ok'),
    describeCount('failed', 'failed'),
    describeCount('unknown', 'unknown'),
    describeCount('not sent', 'unsent'),
    describeCount('to go', 'running', 'queued'),
  );
}

/** Partitions the successful targets by identical results, the largest group first. */
export function groupByResult(targets: readonly RunTarget[]): RunTarget[][] {
  const targetsByResult = new Map<string, RunTarget[]>();
  for (const target of targets) {
    if (target.status === 'succeeded') {
      const key = JSON.stringify(target.result);
      targetsByResult.set(key, [...(targetsByResult.get(key) ?? []), target]);
    }
  }
  return [...targetsByResult.values()].sort((left, right) => right.length - left.length);
}

/** Returns for example "18 match, 2 differ", or null if there is nothing to compare. */
export function describeAgreement(resultGroups: readonly RunTarget[][]): string | null {
  const targets = resultGroups.flat();
  const matchCount = resultGroups[0]?.length ?? 0;
  const differenceCount = targets.length - matchCount;
  const hasComparableResult = targets.some((target) => target.status === 'succeeded' && target.result.kind !== 'done');
  if (targets.length < 2 || !hasComparableResult) {
    return null;
  }
  if (matchCount === 1) {
    return `All ${targets.length} results differ`;
  }
  const isCapped = targets.some(
    (target) => target.status === 'succeeded' && target.result.kind === 'rows' && target.result.cap !== null,
  );
  const agreement =
    differenceCount === 0
      ? `All ${matchCount} results match`
      : `${matchCount} match, ${differenceCount} ${differenceCount === 1 ? 'differs' : 'differ'}`;
  return joinMetadata(agreement, isCapped && 'Only the rows shown were compared');
}

/** Lists the targets of a finished broadcast by how much attention they need: failures, outliers, then the majority. */
export function listTargetGroups(targets: readonly RunTarget[], resultGroups: readonly RunTarget[][]): TargetGroup[] {
  const unsuccessfulTargets = [
    ...filterTargets(targets, 'unknown'),
    ...filterTargets(targets, 'failed'),
    ...filterTargets(targets, 'unsent'),
  ];
  const sharedGroups = resultGroups.filter((group) => group.length > 1).reverse();
  if (resultGroups.length < 2 || sharedGroups.length === 0) {
    return [{ title: null, targets: [...unsuccessfulTargets, ...resultGroups.flat()] }];
  }
  return [
    { title: null, targets: unsuccessfulTargets },
    { title: 'Different from all others', targets: resultGroups.filter((group) => group.length === 1).flat() },
    ...sharedGroups.map((group) => ({ title: `Same result in ${group.length} projects`, targets: group })),
  ];
}
