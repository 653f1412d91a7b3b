import { z } from 'zod';

import type { ExecuteSql } from '@/domain/execute-sql';
import type { TableInfo } from '@/domain/table';
import { getCell, type TableRow } from '@/domain/table-row';
import { quoteWithDollars } from '@/sql/quote';

import { querySingleRow } from '../query-rows';
import { buildPageClauses, listOrderColumns, PAGE_ROW_COUNT, type PageCursor, type PageRequest } from './page-clauses';
import { decodeRow, encodedRowsSchema, PREVIEW_ROW_ASSIGNMENT } from './row-encoding';
import { buildMetadataGuard, buildTableBlock, READ_TIMEOUT_MS } from './table-block';

export type RowPage = { table: TableInfo; rows: TableRow[]; nextCursor: PageCursor | null };

// Without ORDER BY, every page must scan from the first block and in one process to see the same order.
const STABLE_SCAN_SETTINGS = `
  set local synchronize_seqscans = off;
  set local max_parallel_workers_per_gather = 0;`;

/**
 * Returns PL/pgSQL that sets `result_rows` to a page and one more row. Each of `clauseExpressions` evaluates to the
 * clauses of one query. The materialized CTE is read lazily, and its plan does not depend on `offset`.
 */
export function buildPageStatement(
  clauseExpressions: readonly string[],
  { isOrdered, offset = 0 }: { isOrdered: boolean; offset?: number },
): string {
  const queries = clauseExpressions.map((clauses) => `format('(select %s %s)', row_expression, ${clauses})`);
  return `
  ${isOrdered ? '' : STABLE_SCAN_SETTINGS}
  ${PREVIEW_ROW_ASSIGNMENT}
  execute format(
    'with page_rows as materialized (%s) select array(table page_rows offset ${offset} limit ${PAGE_ROW_COUNT + 1})',
    concat_ws(' union all ', ${queries.join(', ')})
  )
  into result_rows;`;
}

export async function readPage(
  executeSql: ExecuteSql,
  table: TableInfo,
  request: PageRequest,
  { signal, statementTimeoutMs = READ_TIMEOUT_MS }: { signal?: AbortSignal; statementTimeoutMs?: number } = {},
): Promise<RowPage> {
  const pageStatement = buildPageStatement(buildPageClauses(table, request).map(quoteWithDollars), {
    isOrdered: listOrderColumns(table, request.sort).length > 0,
    offset: request.cursor.offset,
  });
  const query = buildTableBlock(table, {
    body: buildMetadataGuard(table) + pageStatement,
    selectList: 'to_json(result_rows) as rows',
    statementTimeoutMs,
  });
  const responseSchema = z.object({ rows: encodedRowsSchema });
  const { rows } = await querySingleRow(executeSql, { query, readOnly: true, signal }, responseSchema);
  return createPage(table, rows, request);
}

export function createPage(
  table: TableInfo,
  encodedRows: z.infer<typeof encodedRowsSchema>,
  { sort, cursor }: Pick<PageRequest, 'sort' | 'cursor'>,
): RowPage {
  const rows = encodedRows.slice(0, PAGE_ROW_COUNT).map((row) => decodeRow(table, row));
  const lastRow = rows.at(-1);
  if (lastRow === undefined || encodedRows.length <= PAGE_ROW_COUNT) {
    return { table, rows, nextCursor: null };
  }
  const orderCells = listOrderColumns(table, sort).map(({ name }) => getCell(table, lastRow, name));
  // A preview cannot mark a position in the order.
  if (table.pagingKey.length === 0 || orderCells.some((cell) => cell.isTruncated)) {
    return { table, rows, nextCursor: { ...cursor, offset: cursor.offset + PAGE_ROW_COUNT } };
  }
  return { table, rows, nextCursor: { keysetValues: orderCells.map((cell) => cell.value), offset: 0 } };
}
