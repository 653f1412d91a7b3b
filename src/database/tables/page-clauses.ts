import type { RowCriteria, RowSort } from '@/domain/row-criteria';
import { getColumn, type TableColumn, type TableInfo } from '@/domain/table';
import { quoteIdentifier } from '@/sql/quote';

import {
  buildComparableColumn,
  buildComparableValue,
  buildFilterCondition,
  buildNullCondition,
  buildSearchCondition,
  buildTextExpression,
  joinConditions,
} from './conditions';
import { quoteTableName } from './table-block';

export const PAGE_ROW_COUNT = 50;

/** A page starts `offset` rows after the row whose `listOrderColumns` have `keysetValues`, or after the start. */
export type PageCursor = { keysetValues: (string | null)[] | null; offset: number };

export const FIRST_PAGE_CURSOR: PageCursor = { keysetValues: null, offset: 0 };

export type PageRequest = RowCriteria & { cursor: PageCursor };

/** A range of rows in which no order column is NULL. */
type Segment = { conditions: string[]; orderColumns: TableColumn[]; keysetValues: PageCursor['keysetValues'] };

export function listOrderColumns(table: TableInfo, sort: RowSort | null): TableColumn[] {
  const columnNames = new Set(sort === null ? table.pagingKey : [sort.columnName, ...table.pagingKey]);
  return [...columnNames].map((columnName) => getColumn(table, columnName));
}

/** Returns the clauses, from FROM on, of the queries whose concatenated rows contain the page. */
export function buildPageClauses(table: TableInfo, request: PageRequest): string[] {
  const { searchText, filters, sort, cursor } = request;
  const direction = sort?.direction ?? 'asc';
  const criteriaConditions = filters.map((filter) => buildFilterCondition(table, filter));
  if (searchText !== '') {
    criteriaConditions.push(buildSearchCondition(table, searchText));
  }
  const tieBreakers = sort === null ? [] : listTieBreakers(table);

  return listSegments(table, request).map(({ conditions, orderColumns, keysetValues }) => {
    const keysetConditions = keysetValues === null ? [] : [buildKeysetCondition(orderColumns, keysetValues, direction)];
    const condition = joinConditions([...criteriaConditions, ...conditions, ...keysetConditions]);
    const clauses = `from ${quoteTableName(table)} as source\nwhere ${condition}`;
    const orderExpressions = [...orderColumns.map(buildOrderExpression), ...tieBreakers];
    if (orderExpressions.length === 0) {
      return clauses;
    }
    const orderList = orderExpressions.map((expression) => `${expression} ${direction}`).join(', ');
    return `${clauses}\norder by ${orderList}\nlimit ${cursor.offset + PAGE_ROW_COUNT + 1}`;
  });
}

// NULLs come last in both directions. As a segment of their own they need neither OR nor NULLS LAST, which defeat an index.
function listSegments(table: TableInfo, { sort, cursor: { keysetValues } }: PageRequest): Segment[] {
  const orderColumns = listOrderColumns(table, sort);
  const [sortColumn, ...keyColumns] = orderColumns;
  if (!sortColumn?.nullable) {
    return [{ conditions: [], orderColumns, keysetValues }];
  }
  const nullSegment = { conditions: [buildNullCondition(sortColumn, { isNull: true })], orderColumns: keyColumns };
  if (keysetValues?.[0] === null) {
    return [{ ...nullSegment, keysetValues: keysetValues.slice(1) }];
  }
  return [
    { conditions: [buildNullCondition(sortColumn, { isNull: false })], orderColumns, keysetValues },
    { ...nullSegment, keysetValues: null },
  ];
}

function buildKeysetCondition(
  columns: TableColumn[],
  values: (string | null)[],
  direction: RowSort['direction'],
): string {
  const columnList = columns.map(buildComparableColumn).join(', ');
  const valueList = columns.map((column, index) => buildComparableValue(column, values[index] ?? null)).join(', ');
  return `(${columnList}) ${direction === 'asc' ? '>' : '<'} (${valueList})`;
}

function buildOrderExpression(column: TableColumn): string {
  return column.isOrderable ? `source.${quoteIdentifier(column.name)}` : buildTextExpression(column);
}

function listTieBreakers(table: TableInfo): string[] {
  if (table.pagingKey.length > 0) {
    return [];
  }
  const hasPhysicalRows = table.kind !== 'view' && table.kind !== 'foreignTable';
  return hasPhysicalRows ? ['source.tableoid', 'source.ctid'] : ['row(source.*)::text collate "C"'];
}
