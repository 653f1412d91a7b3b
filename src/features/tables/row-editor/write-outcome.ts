import { verifyWrite, type WriteVerification } from '@/database/tables/verify-write';
import { writeRow, type WriteResult } from '@/database/tables/write-row';
import type { RowWrite } from '@/database/tables/write-statement';
import type { ExecuteSql } from '@/domain/execute-sql';
import { getFailure, type Failure } from '@/domain/failure';
import type { TableInfo } from '@/domain/table';

/** A write that awaits, or has received, the user's confirmation. */
export type WriteRequest = { write: RowWrite; isUndo: boolean };

export type WriteOutcome = WriteRequest & {
  result: WriteResult | WriteVerification | { kind: 'failed'; failure: Failure };
  /** Why no response arrived, if `result` comes from reading the row again. */
  responseFailure?: Failure;
};

export async function sendWrite(
  executeSql: ExecuteSql,
  table: TableInfo,
  request: WriteRequest,
): Promise<WriteOutcome> {
  try {
    return { ...request, result: await writeRow(executeSql, table, request.write) };
  } catch (error) {
    return { ...request, result: { kind: 'failed', failure: getFailure(error) } };
  }
}

/** Reads the row to resolve a failed `outcome`. If that read fails too, the outcome stays unknown. */
export async function verifyOutcome(
  executeSql: ExecuteSql,
  table: TableInfo,
  outcome: WriteOutcome,
): Promise<WriteOutcome> {
  if (outcome.result.kind !== 'failed') {
    return outcome;
  }
  try {
    return {
      ...outcome,
      result: await verifyWrite(executeSql, table, outcome.write),
      responseFailure: outcome.result.failure,
    };
  } catch {
    return outcome;
  }
}
