import { z } from 'zod';

import type { ExecuteSql } from '@/domain/execute-sql';
import { hasPrimaryKey, type TableInfo } from '@/domain/table';
import {
  EDITOR_VALUE_LENGTH,
  getCell,
  getRowKey,
  MAX_VALUE_LENGTH,
  type RowKey,
  type TableRow,
} from '@/domain/table-row';
import { quoteWithDollars } from '@/sql/quote';

import { querySingleRow } from '../query-rows';
import { buildCellCondition, buildKeyConditions, joinConditions } from './conditions';
import { buildFullRowAssignment, decodeRow, encodedRowsSchema } from './row-encoding';
import { buildMetadataGuard, buildTableBlock, quoteTableName, READ_TIMEOUT_MS } from './table-block';

export type RowLookup = { kind: 'found'; row: TableRow } | { kind: 'missing' | 'ambiguous' };

/** Returns an EXECUTE, open for a USING clause, that sets `result_rows` to at most two rows matching `conditions`. */
export function buildLookupStatement(table: TableInfo, conditions: readonly string[]): string {
  const clauses = quoteWithDollars(`from ${quoteTableName(table)} where ${joinConditions(conditions)}`);
  return `execute format('select array(select %s %s limit 2)', row_expression, ${clauses}) into result_rows`;
}

export async function findRow(
  executeSql: ExecuteSql,
  table: TableInfo,
  conditions: readonly string[],
  maxValueLength = EDITOR_VALUE_LENGTH,
): Promise<RowLookup> {
  const query = buildTableBlock(table, {
    body: `
  ${buildMetadataGuard(table)}
  ${buildFullRowAssignment(maxValueLength)}
  ${buildLookupStatement(table, conditions)};`,
    selectList: 'to_json(result_rows) as rows',
    statementTimeoutMs: READ_TIMEOUT_MS,
  });
  const { rows } = await querySingleRow(executeSql, { query, readOnly: true }, z.object({ rows: encodedRowsSchema }));
  if (rows[0] === undefined) {
    return { kind: 'missing' };
  }
  return rows.length === 1 ? { kind: 'found', row: decodeRow(table, rows[0]) } : { kind: 'ambiguous' };
}

export async function readRow(executeSql: ExecuteSql, table: TableInfo, key: RowKey): Promise<RowLookup> {
  return findRow(executeSql, table, buildKeyConditions(table, key));
}

/** Reads `row` again with values of up to `MAX_VALUE_LENGTH`. Without a primary key, its cells identify it. */
export async function readWholeRow(executeSql: ExecuteSql, table: TableInfo, row: TableRow): Promise<RowLookup> {
  const conditions = hasPrimaryKey(table)
    ? buildKeyConditions(table, getRowKey(table, row))
    : table.columns.map((column) => buildCellCondition(column, getCell(table, row, column.name)));
  return findRow(executeSql, table, conditions, MAX_VALUE_LENGTH);
}
