import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { describeRestrictions } from '@/domain/describe-restriction';
import { fixTypography } from '@/sql/fix-typography';
import { MAX_SQL_LENGTH } from '@/sql/validate-sql';
import { openPaywall } from '@/state/access';
import { useEntitlement } from '@/state/entitlement';
import { useRemainingRunCount } from '@/state/quota';
import { Notice } from '@/ui/notice';

import { replaceSql, type EditorStore } from '../input/editor-store';
import { DRY_RUN_OBSTACLE_TEXTS, SQL_PROBLEM_TEXTS } from './run-texts';
import type { RefusedRun } from './use-sql-runner';

/** Explains `refusal` for as long as its cause lasts. Text over the length limit is reported without a run. */
export function RefusalNotice({ editor, refusal }: { editor: EditorStore; refusal: RefusedRun | null }): ReactNode {
  const { tier } = useEntitlement();
  const remainingRunCount = useRemainingRunCount();
  const isTooLong = useStore(editor, ({ sql }) => sql.length > MAX_SQL_LENGTH);
  const isTextUnchanged = useStore(editor, ({ sql }) => sql === refusal?.sql);

  if (isTooLong) {
    return <Notice tone="danger" {...SQL_PROBLEM_TEXTS.tooLong} />;
  }
  if (refusal?.kind === 'denied' && remainingRunCount === 0) {
    return (
      <Notice
        tone="warning"
        title="Daily quota reached"
        detail={describeRestrictions(tier).dailyRunCount.detail}
        action={{ label: 'See plans', onPress: () => openPaywall('dailyRunCount') }}
      />
    );
  }
  if (refusal?.kind === 'dryRunUnavailable' && isTextUnchanged) {
    return <Notice tone="warning" title="Nothing was run" detail={DRY_RUN_OBSTACLE_TEXTS[refusal.obstacle]} />;
  }
  if (refusal?.kind === 'invalidSql' && isTextUnchanged) {
    const { kind } = refusal.problem;
    const fixAction = { label: 'Fix', onPress: () => replaceSql(editor, fixTypography(refusal.sql)) };
    return (
      <Notice tone="warning" {...SQL_PROBLEM_TEXTS[kind]} action={kind === 'typography' ? fixAction : undefined} />
    );
  }
  return null;
}
