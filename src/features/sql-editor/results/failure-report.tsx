import type { ReactNode } from 'react';

import type { FailedExecution } from '@/database/user-sql/execute-statements';
import { joinMetadata } from '@/domain/format';
import type { SqlRun } from '@/state/sql/run-store';
import { SqlBlock } from '@/ui/code-block';
import { FailureMessage } from '@/ui/failure-message';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';

import { getErrorExcerpt } from './error-excerpt';
import { ResultBody } from './result-body';

export function FailureReport({ run, execution }: { run: SqlRun; execution: FailedExecution }): ReactNode {
  const { failure, errorRange, isOutcomeUnknown } = execution;
  const excerpt = errorRange && getErrorExcerpt(run.sql, errorRange);
  return (
    <ResultBody>
      <FailureMessage failure={failure} isWrite={!run.isDryRun} />
      {failure.kind === 'sql' && isOutcomeUnknown && (
        <Notice
          tone="warning"
          title="Part of it may have been applied"
          detail="Anything that was committed before the error stays."
        />
      )}
      {excerpt && <SqlBlock sql={excerpt.text} markedRange={excerpt.markedRange} />}
      <Text variant="footnote" color="muted" isNumeric>
        {joinMetadata(
          excerpt && `Line ${excerpt.lineNumber}, column ${excerpt.columnNumber}`,
          failure.kind === 'sql' && `SQLSTATE ${failure.sqlState}`,
          run.isDryRun && 'Dry run, nothing was committed',
        )}
      </Text>
    </ResultBody>
  );
}
