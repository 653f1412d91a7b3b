import type { Execution } from '@/database/user-sql/execute-statements';
import { getResultRowCount } from '@/database/user-sql/sql-result';
import { describeFailure } from '@/domain/describe-failure';
import { MAX_HISTORY_RUN_COUNT, MAX_HISTORY_SQL_LENGTH, sortRunsByRecency, type QueryRun } from '@/domain/query-run';
import { redactPasswords } from '@/sql/redact-passwords';

import type { PersistedCollection } from '../persistence/persisted-collection';

const QUERY_CANCELED_STATE = '57014';
const MAX_ERROR_TEXT_LENGTH = 500;

type RunOutcomeFields = Pick<QueryRun, 'status' | 'rowCount' | 'errorText' | 'isOutcomeUnknown'>;

export type StoredSql = Pick<QueryRun, 'sql' | 'isSqlTruncated'> & { hasPassword: boolean };

export function prepareSqlForHistory(sql: string): StoredSql {
  const redactedSql = redactPasswords(sql);
  return {
    sql: redactedSql.slice(0, MAX_HISTORY_SQL_LENGTH),
    isSqlTruncated: redactedSql.length > MAX_HISTORY_SQL_LENGTH,
    hasPassword: redactedSql !== sql,
  };
}

/** Returns what is stored before a request is sent, and stays if the app is killed before the response. */
export function getUnansweredOutcome(isDryRun: boolean): RunOutcomeFields {
  return { status: 'error', errorText: 'Sent, but no answer was recorded', isOutcomeUnknown: !isDryRun };
}

export function getStoredOutcome(execution: Execution, hasPassword: boolean, nowMs: number): RunOutcomeFields {
  if (execution.status === 'succeeded') {
    return { status: 'ok', rowCount: getResultRowCount(execution.result) };
  }
  const { failure, isOutcomeUnknown } = execution;
  const isStatementTimeout =
    failure.kind === 'sql' && failure.sqlState === QUERY_CANCELED_STATE && failure.message.includes('timeout');
  const { title } = describeFailure(failure, nowMs);
  // A syntax error quotes the token at its position, which can be the password.
  const errorText = hasPassword ? title.replace(/"[^]*"/, '"…"') : title;
  return {
    status: failure.kind === 'timeout' || isStatementTimeout ? 'timeout' : 'error',
    errorText: errorText.slice(0, MAX_ERROR_TEXT_LENGTH),
    isOutcomeUnknown,
  };
}

/** Deletes all but the newest `MAX_HISTORY_RUN_COUNT` runs of the device. */
export function trimHistory(history: PersistedCollection<QueryRun>): Promise<void> {
  return history.deleteRecords(sortRunsByRecency(history.getState().records).slice(MAX_HISTORY_RUN_COUNT));
}
