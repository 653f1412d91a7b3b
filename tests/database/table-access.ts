import { openTable } from '@/database/tables/open-table';
import { FIRST_PAGE_CURSOR, type PageCursor, type PageRequest } from '@/database/tables/page-clauses';
import { readPage } from '@/database/tables/read-page';
import { writeRow } from '@/database/tables/write-row';
import type { RowWrite } from '@/database/tables/write-statement';
import type { TableInfo } from '@/domain/table';
import { getCell, type TableRow } from '@/domain/table-row';
import { queryDatabase } from '@tests/support/database';
import { createTestExecutor, SANDBOX_REF } from '@tests/support/platform';

type Values = Record<string, string | null>;

export const executeSql = createTestExecutor(SANDBOX_REF);
export const DEFAULT_REQUEST: PageRequest = { searchText: '', filters: [], sort: null, cursor: FIRST_PAGE_CURSOR };

export function runSql(sql: string) {
  return queryDatabase(SANDBOX_REF, sql);
}

export async function loadTable(name: string, schema = 'public') {
  const { table, firstPage } = await openTable(executeSql, { schema, name });
  return { table, rows: firstPage.rows, row: firstPage.rows[0]!, nextCursor: firstPage.nextCursor };
}

let schemaCount = 0;

/** Runs `sql`, which creates the relation `items`, in a schema of its own, and opens that relation. */
export async function createItems(sql: string) {
  schemaCount += 1;
  const schema = `case_${schemaCount}`;
  const runInSchema = (statement: string) => runSql(`set search_path = ${schema}; ${statement}`);
  await runInSchema(`create schema ${schema}; ${sql}`);
  return { ...(await loadTable('items', schema)), runInSchema };
}

export async function readAllRows(table: TableInfo, request: Partial<PageRequest> = {}) {
  const rows: TableRow[] = [];
  let cursor: PageCursor | null = request.cursor ?? FIRST_PAGE_CURSOR;
  while (cursor !== null) {
    const page = await readPage(executeSql, table, { ...DEFAULT_REQUEST, ...request, cursor });
    rows.push(...page.rows);
    cursor = page.nextCursor;
  }
  return rows;
}

export function listValues(row: TableRow) {
  return row.cells.map((cell) => cell.value);
}

export function listIds(rows: TableRow[]) {
  return rows.map((row) => Number(row.cells[0]!.value));
}

export function createInsert(values: Values): RowWrite {
  return { kind: 'insert', values: Object.entries(values).map(([columnName, value]) => ({ columnName, value })) };
}

export function createUpdate(table: TableInfo, row: TableRow, values: Values): RowWrite {
  const changes = Object.entries(values).map(([columnName, value]) => ({
    columnName,
    value,
    original: getCell(table, row, columnName),
  }));
  return { kind: 'update', row, changes };
}

export function updateRow(table: TableInfo, row: TableRow, values: Values) {
  return writeRow(executeSql, table, createUpdate(table, row, values));
}
