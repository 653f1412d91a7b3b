import type { ReactNode } from 'react';

import type { SqlResult } from '@/database/user-sql/sql-result';
import { describeFailure } from '@/domain/describe-failure';
import { formatDuration, joinMetadata } from '@/domain/format';
import { ProductionTag } from '@/shell/project-labels';
import { useIsProduction } from '@/state/projects';
import type { RunTarget } from '@/state/sql/run-store';
import { ListRow } from '@/ui/list-row';
import { StatusChip } from '@/ui/status-chip';
import type { Tone } from '@/ui/tokens';
import { useCurrentTime } from '@/ui/use-current-time';

import { getTargetState, type TargetState } from './broadcast-summary';
import { describeResult } from './describe-result';
import { openFullResult } from './open-full-result';

const COUNTDOWN_INTERVAL_MS = 500;
const MAX_INLINE_VALUE_LENGTH = 40;

export const TARGET_CHIPS: Record<TargetState, { label: string; tone: Tone }> = {
  ok: { label: 'OK', tone: 'success' },
  failed: { label: 'Error', tone: 'danger' },
  unknown: { label: 'Unknown', tone: 'warning' },
  unsent: { label: 'Not sent', tone: 'neutral' },
  running: { label: 'Running', tone: 'accent' },
  queued: { label: 'Waiting', tone: 'neutral' },
};

export function BroadcastTargetRow({ target }: { target: RunTarget }): ReactNode {
  const { project } = target;
  const isRateLimited = target.status === 'failed' && target.failure.kind === 'rateLimited';
  const nowMs = useCurrentTime(isRateLimited ? COUNTDOWN_INTERVAL_MS : null);
  const chip = TARGET_CHIPS[getTargetState(target)];
  return (
    <ListRow
      title={project.name}
      titleVariant="bodyStrong"
      titleBadge={<ProductionTag projectRef={project.ref} />}
      subtitle={describeOutcome(target, nowMs)}
      spokenValue={joinMetadata(chip.label, useIsProduction(project.ref) && 'Production')}
      trailing={<StatusChip {...chip} />}
      onPress={() => openFullResult(project.ref)}
    />
  );
}

function describeOutcome(target: RunTarget, nowMs: number): string {
  switch (target.status) {
    case 'succeeded':
      return joinMetadata(
        describeSingleValue(target.result) ?? describeResult(target.result),
        formatDuration(target.durationMs),
      );
    case 'failed':
      return joinMetadata(
        describeFailure(target.failure, nowMs).title,
        target.isOutcomeUnknown && 'May have been applied',
      );
    default:
      return target.project.region;
  }
}

/** A check such as `select count(*)` can then be compared without opening each project. */
function describeSingleValue(result: SqlResult): string | null {
  if (result.kind !== 'rows' || result.isWrite || result.totalRowCount !== 1 || result.rows[0]?.length !== 1) {
    return null;
  }
  const [value] = result.rows[0];
  return value && value.length <= MAX_INLINE_VALUE_LENGTH ? `Returned ${value}` : null;
}
