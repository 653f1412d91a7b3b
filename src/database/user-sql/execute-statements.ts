import type { ExecuteSql } from '@/domain/execute-sql';
import { getFailure, isOutcomeUnknown, type Failure, type SqlFailure } from '@/domain/failure';
import type { Statement } from '@/sql/analyze-sql';
import type { TextRange } from '@/sql/lexer';

import { locateError } from './locate-error';
import { planDryRun } from './plan-dry-run';
import type { ResultLimits } from './plan-rows';
import { canCommitPartially, planRun } from './plan-run';
import { joinQueryParts, REQUEST_TIMEOUT_MS } from './request-plan';
import type { SqlResult } from './sql-result';

const SYNTAX_ERROR_STATE = '42601';
const ACTIVE_TRANSACTION_STATE = '25001';

export type FailedExecution = {
  status: 'failed';
  failure: Failure;
  /** Where the error is in the user's text. */
  errorRange: TextRange | null;
  /** True if some or all of the changes can have been committed. */
  isOutcomeUnknown: boolean;
};

export type Execution = { status: 'succeeded'; result: SqlResult } | FailedExecution;

/** Runs `statements` in one request, which is never repeated. */
export async function executeStatements(
  executeSql: ExecuteSql,
  statements: readonly Statement[],
  { limits, isDryRun }: { limits: ResultLimits; isDryRun: boolean },
): Promise<Execution> {
  const { parts, parseResult } = isDryRun ? planDryRun(statements) : planRun(statements, limits);
  try {
    const rows = await executeSql({ query: joinQueryParts(parts), readOnly: false, timeoutMs: REQUEST_TIMEOUT_MS });
    return { status: 'succeeded', result: parseResult(rows) };
  } catch (error) {
    const failure = getFailure(error);
    if (failure.kind !== 'sql') {
      return { status: 'failed', failure, errorRange: null, isOutcomeUnknown: !isDryRun && isOutcomeUnknown(failure) };
    }
    const errorRange = locateError(failure, parts, statements);
    // PostgreSQL parses the whole request, and analyses each statement, before it runs it.
    const isRejectedBeforeRunning =
      failure.position !== undefined && (statements.length === 1 || failure.message.startsWith('syntax error'));
    return {
      status: 'failed',
      failure: clarifyFailure(failure, errorRange),
      errorRange,
      isOutcomeUnknown: !isDryRun && !isRejectedBeforeRunning && canCommitPartially(statements),
    };
  }
}

/** Rewords the errors that refer to the generated request and not to the user's text. */
function clarifyFailure(failure: SqlFailure, errorRange: TextRange | null): SqlFailure {
  if (failure.sqlState === SYNTAX_ERROR_STATE && errorRange !== null && errorRange.start === errorRange.end) {
    return { ...failure, message: 'syntax error at end of input' };
  }
  if (failure.sqlState === ACTIVE_TRANSACTION_STATE && failure.message.endsWith('inside a transaction block')) {
    return { ...failure, hint: 'A script runs as one transaction. Run this statement on its own.' };
  }
  return failure;
}
