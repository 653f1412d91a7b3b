import type { ColumnKind, TableColumn } from './table';

export type ValueOperator = '=' | '<>' | '>' | '>=' | '<' | '<=' | 'contains';

export type RowFilter =
  | { columnName: string; operator: ValueOperator; value: string }
  | { columnName: string; operator: 'isNull' | 'isNotNull' };

export type RowSort = { columnName: string; direction: 'asc' | 'desc' };

/** Which rows of a table to show, and in what order. A row must match the search and every filter. */
export type RowCriteria = { searchText: string; filters: readonly RowFilter[]; sort: RowSort | null };

export const OPERATOR_LABELS: Record<RowFilter['operator'], { title: string; symbol: string }> = {
  '=': { title: 'Equals', symbol: '=' },
  '<>': { title: 'Does not equal', symbol: '≠' },
  '>': { title: 'Greater than', symbol: '>' },
  '>=': { title: 'At least', symbol: '≥' },
  '<': { title: 'Less than', symbol: '<' },
  '<=': { title: 'At most', symbol: '≤' },
  contains: { title: 'Contains', symbol: 'contains' },
  isNull: { title: 'Is NULL', symbol: 'is NULL' },
  isNotNull: { title: 'Is not NULL', symbol: 'is not NULL' },
};

const RANGE_OPERATORS: ValueOperator[] = ['=', '<>', '>', '>=', '<', '<='];
const TEXT_OPERATORS: ValueOperator[] = ['=', '<>', 'contains'];

const OPERATORS_BY_KIND: Record<ColumnKind, ValueOperator[]> = {
  text: TEXT_OPERATORS,
  uuid: TEXT_OPERATORS,
  json: TEXT_OPERATORS,
  other: [...RANGE_OPERATORS, 'contains'],
  boolean: ['='],
  enum: ['=', '<>'],
  integer: RANGE_OPERATORS,
  decimal: RANGE_OPERATORS,
  date: RANGE_OPERATORS,
  timestamp: RANGE_OPERATORS,
  timestamptz: RANGE_OPERATORS,
};

export function listValueOperators(column: TableColumn): readonly ValueOperator[] {
  return column.isOrderable ? OPERATORS_BY_KIND[column.kind] : TEXT_OPERATORS;
}

/** Returns for example "total > 20". */
export function describeFilter(filter: RowFilter): string {
  const prefix = `${filter.columnName} ${OPERATOR_LABELS[filter.operator].symbol}`;
  return 'value' in filter ? `${prefix} ${filter.value || '""'}` : prefix;
}
