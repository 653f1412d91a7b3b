import type { RowFilter } from '@/domain/row-criteria';
import { getColumn, type ColumnKind, type TableColumn, type TableInfo } from '@/domain/table';
import type { Cell, RowKey } from '@/domain/table-row';
import { quoteIdentifier, quoteLiteral, quoteQualifiedName } from '@/sql/quote';

const TEMPORAL_SEARCH_PATTERN = /^([\d :.+-]*(bc)?|-?infinity)$/i;

/**
 * The kinds that print as ASCII, each with the search texts that it can contain.
 * A search skips the other columns of these kinds, because printing every value dominates a scan.
 */
const ASCII_SEARCH_PATTERNS: Partial<Record<ColumnKind, RegExp>> = {
  integer: /^-?\d*$/,
  decimal: /^([\d.e+-]+|nan|-?infinity)$/i,
  boolean: /^(true|false)$/i,
  uuid: /^[\da-f-]+$/i,
  date: TEMPORAL_SEARCH_PATTERN,
  timestamp: TEMPORAL_SEARCH_PATTERN,
  timestamptz: TEMPORAL_SEARCH_PATTERN,
};

function quoteBaseType({ baseType, baseTypeSchema }: TableColumn): string {
  return baseTypeSchema === undefined ? quoteIdentifier(baseType) : quoteQualifiedName(baseTypeSchema, baseType);
}

/** The text that a cell shows. The explicit collation replaces a nondeterministic one, under which 'a' equals 'A'. */
export function buildTextExpression(column: TableColumn, collation: 'default' | 'C' = 'default'): string {
  const name = quoteIdentifier(column.name);
  return `${column.kind === 'boolean' ? `${name}::text` : `concat(${name})`} collate "${collation}"`;
}

/** The left operand for `buildComparableValue`. A domain over an enum has no operators until it is cast. */
export function buildComparableColumn(column: TableColumn): string {
  if (!column.isOrderable) {
    return buildTextExpression(column);
  }
  const name = quoteIdentifier(column.name);
  return column.isDomain ? `${name}::${quoteBaseType(column)}` : name;
}

/** The base type has no length or precision, so the cast neither truncates nor rounds `value`. */
export function buildComparableValue(column: TableColumn, value: string | null): string {
  return column.isOrderable ? `${quoteLiteral(value)}::${quoteBaseType(column)}` : quoteLiteral(value);
}

/** Unlike IS NULL, this form does not test the fields of a composite value. */
export function buildNullCondition(column: TableColumn, { isNull }: { isNull: boolean }): string {
  return `${quoteIdentifier(column.name)} is ${isNull ? 'not distinct' : 'distinct'} from null`;
}

export function joinConditions(conditions: readonly string[]): string {
  return conditions.length === 0 ? 'true' : conditions.join('\n  and ');
}

// ILIKE would lowercase the pattern again for every row. For ASCII text, the "C" collation lowercases fastest.
function buildContainsCondition(column: TableColumn, text: string): string {
  const pattern = quoteLiteral(`%${text.replace(/[\\%_]/g, '\\$&')}%`);
  const collation = column.kind in ASCII_SEARCH_PATTERNS ? 'C' : 'default';
  return `lower(${buildTextExpression(column, collation)}) like lower(${pattern} collate "${collation}")`;
}

export function buildSearchCondition(table: TableInfo, searchText: string): string {
  const conditions = table.columns
    .filter((column) => ASCII_SEARCH_PATTERNS[column.kind]?.test(searchText) ?? true)
    .map((column) => buildContainsCondition(column, searchText));
  return conditions.length === 0 ? 'false' : `(${conditions.join(' or ')})`;
}

export function buildFilterCondition(table: TableInfo, filter: RowFilter): string {
  const column = getColumn(table, filter.columnName);
  if (!('value' in filter)) {
    return buildNullCondition(column, { isNull: filter.operator === 'isNull' });
  }
  if (filter.operator === 'contains') {
    return buildContainsCondition(column, filter.value);
  }
  const comparison = `${buildComparableColumn(column)} ${filter.operator} ${buildComparableValue(column, filter.value)}`;
  return filter.operator === '<>'
    ? `(${comparison} or ${buildNullCondition(column, { isNull: true })})`
    : `${comparison} and ${buildNullCondition(column, { isNull: false })}`;
}

export function buildKeyConditions(table: TableInfo, key: RowKey): string[] {
  const conditions = key.values.map(({ columnName, value }) => {
    const column = getColumn(table, columnName);
    return `${buildComparableColumn(column)} = ${buildComparableValue(column, value)}`;
  });
  // A foreign key has no tableOid. It refers to any partition, but never to an inheritance child.
  const tableOid = key.tableOid ?? (table.kind === 'table' ? table.oid : null);
  return tableOid === null ? conditions : [...conditions, `tableoid = ${tableOid}`];
}

/** Returns a condition that holds while `column` matches all that is known of `cell`. */
export function buildCellCondition(column: TableColumn, cell: Cell): string {
  if (cell.value === null) {
    return buildNullCondition(column, { isNull: true });
  }
  const text = buildTextExpression(column);
  if (cell.hash !== undefined) {
    return `md5(${text}) = ${quoteLiteral(cell.hash)}`;
  }
  if (cell.storedByteCount !== undefined) {
    return `pg_column_size(${quoteIdentifier(column.name)}) = ${cell.storedByteCount}`;
  }
  const literal = quoteLiteral(cell.value);
  const comparison = cell.isTruncated ? `starts_with(${text}, ${literal})` : `${text} = ${literal}`;
  return `${comparison} and ${buildNullCondition(column, { isNull: false })}`;
}
