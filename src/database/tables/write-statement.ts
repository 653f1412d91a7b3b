import type { TableInfo } from '@/domain/table';
import { getRowKey, type CellChange, type ColumnValue, type TableRow } from '@/domain/table-row';
import { quoteIdentifier, quoteLiteral } from '@/sql/quote';

import { buildKeyConditions, joinConditions } from './conditions';
import { quoteTableName } from './table-block';

export type RowWrite =
  | { kind: 'insert'; values: readonly ColumnValue[] }
  | { kind: 'update'; row: TableRow; changes: readonly CellChange[] }
  | { kind: 'delete'; row: TableRow };

export function listWrittenValues(write: RowWrite): readonly ColumnValue[] {
  if (write.kind === 'delete') {
    return [];
  }
  return write.kind === 'insert' ? write.values : write.changes;
}

/**
 * Returns the statement that the user reviews and `writeRow` executes.
 * An explicit cast to varchar(n) truncates silently, so values are untyped literals, which raise 22001.
 */
export function buildWriteStatement(table: TableInfo, write: RowWrite): string {
  const tableName = quoteTableName(table);
  if (write.kind === 'insert') {
    if (write.values.length === 0) {
      return `insert into ${tableName}\ndefault values`;
    }
    const columnList = write.values.map(({ columnName }) => quoteIdentifier(columnName)).join(', ');
    const valueList = write.values.map(({ value }) => quoteLiteral(value)).join(', ');
    return `insert into ${tableName} (${columnList})\nvalues (${valueList})`;
  }

  const keyCondition = joinConditions(buildKeyConditions(table, getRowKey(table, write.row)));
  if (write.kind === 'delete') {
    return `delete from ${tableName}\nwhere ${keyCondition}`;
  }
  const assignments = write.changes.map(
    ({ columnName, value }) => `${quoteIdentifier(columnName)} = ${quoteLiteral(value)}`,
  );
  return `update ${tableName}\nset ${assignments.join(',\n  ')}\nwhere ${keyCondition}`;
}
