import type { ReactNode } from 'react';

import type { SqlResult } from '@/database/user-sql/sql-result';
import type { RunTarget, SqlRun } from '@/state/sql/run-store';
import { SqlBlock } from '@/ui/code-block';
import { Notice } from '@/ui/notice';
import { Skeleton, SkeletonBlock } from '@/ui/skeleton';

import { describeResult } from './describe-result';
import { DryRunReport } from './dry-run-report';
import { FailureReport } from './failure-report';
import { ResultBody } from './result-body';
import { ResultHeading } from './result-heading';
import { ResultRows } from './result-rows';

const SKELETON_ROW_HEIGHTS = [44, 36, 36, 36];

type TargetResultProps = {
  run: SqlRun;
  target: RunTarget;
  /** Offers a button that shows the rows on a screen of their own. */
  onExpand?: () => void;
};

/** The progress or the outcome of `run` on one project. */
export function TargetResult({ run, target, onExpand }: TargetResultProps): ReactNode {
  switch (target.status) {
    case 'queued':
    case 'running':
      return (
        <>
          <ResultHeading title={run.isBroadcast && target.status === 'queued' ? 'Waiting…' : 'Running…'} />
          <ResultBody>
            <Skeleton>
              {SKELETON_ROW_HEIGHTS.map((height, index) => (
                <SkeletonBlock key={index} height={height} />
              ))}
            </Skeleton>
          </ResultBody>
        </>
      );
    case 'unsent':
      return (
        <ResultBody>
          <Notice tone="neutral" title="Not sent" detail="The broadcast was stopped before it reached this project." />
        </ResultBody>
      );
    case 'failed':
      return (
        <>
          <ResultHeading title={target.isOutcomeUnknown ? 'Outcome unknown' : 'Error'} durationMs={target.durationMs} />
          <FailureReport run={run} execution={target} />
        </>
      );
    case 'succeeded':
      if (target.result.kind === 'rows') {
        return (
          <ResultRows
            result={target.result}
            projectName={target.project.name}
            durationMs={target.durationMs}
            onExpand={onExpand}
          />
        );
      }
      return (
        <>
          <ResultHeading title={describeResult(target.result)} durationMs={target.durationMs} />
          <SuccessReport sql={run.sql} result={target.result} projectName={target.project.name} />
        </>
      );
  }
}

function SuccessReport({
  sql,
  result,
  projectName,
}: {
  sql: string;
  result: SqlResult;
  projectName: string;
}): ReactNode {
  if (result.kind === 'dryRun') {
    return <DryRunReport effects={result.effects} />;
  }
  return (
    <ResultBody>
      {result.kind === 'done' && result.isRolledBack ? (
        <Notice
          tone="neutral"
          title="The script ended with ROLLBACK"
          detail="The changes of that transaction were not kept."
        />
      ) : (
        <Notice tone="success" title={`Completed on ${projectName}`} />
      )}
      <SqlBlock sql={sql.trim()} numberOfLines={3} />
    </ResultBody>
  );
}
