import type { ExecuteSql } from '@/domain/execute-sql';
import { getColumn, type TableInfo } from '@/domain/table';
import { areCellsEqual, getCell, getRowKey, type ColumnValue, type TableRow } from '@/domain/table-row';
import { quoteIdentifier, quoteLiteral } from '@/sql/quote';

import { buildKeyConditions, buildNullCondition } from './conditions';
import { findRow, readRow } from './read-row';
import type { RowWrite } from './write-statement';

/** What a table holds after a write whose response was lost. */
export type WriteVerification =
  | { kind: 'stored'; row: TableRow }
  | { kind: 'deleted' }
  | { kind: 'notApplied' }
  /** The row has neither the old nor the new values. */
  | { kind: 'conflict'; row: TableRow }
  | { kind: 'missing' }
  /** Rows match, but no key proves that the write produced them. */
  | { kind: 'undetermined' };

export async function verifyWrite(
  executeSql: ExecuteSql,
  table: TableInfo,
  write: RowWrite,
): Promise<WriteVerification> {
  if (write.kind === 'insert') {
    return verifyInsert(executeSql, table, write.values);
  }
  const key = getRowKey(table, write.row);
  const current = await readRow(executeSql, table, key);
  if (write.kind === 'delete') {
    return { kind: current.kind === 'missing' ? 'deleted' : 'notApplied' };
  }
  const { changes } = write;
  if (
    current.kind === 'found' &&
    changes.every(({ columnName, original }) => areCellsEqual(original, getCell(table, current.row, columnName)))
  ) {
    return { kind: 'notApplied' };
  }

  const newKeyValues = key.values.map(
    (value) => changes.find(({ columnName }) => columnName === value.columnName) ?? value,
  );
  // A new key can move the row to another partition.
  const tableOid = table.kind === 'partitionedTable' ? undefined : key.tableOid;
  const updated = await findRow(executeSql, table, [
    ...buildKeyConditions(table, { values: newKeyValues, tableOid }),
    ...changes.map((change) => buildStoredValueCondition(table, change)),
  ]);
  if (updated.kind === 'found') {
    return { kind: 'stored', row: updated.row };
  }
  if (current.kind === 'found') {
    return { kind: 'conflict', row: current.row };
  }
  return { kind: current.kind === 'missing' ? 'missing' : 'undetermined' };
}

async function verifyInsert(
  executeSql: ExecuteSql,
  table: TableInfo,
  values: readonly ColumnValue[],
): Promise<WriteVerification> {
  const keyValues = values.filter(({ columnName }) => getColumn(table, columnName).isPk);
  const hasWholeKey = keyValues.length === table.columns.filter((column) => column.isPk).length;
  const lookup = await findRow(executeSql, table, [
    ...buildKeyConditions(table, { values: keyValues }),
    ...values.map((value) => buildStoredValueCondition(table, value)),
  ]);
  if (lookup.kind === 'found' && hasWholeKey) {
    return { kind: 'stored', row: lookup.row };
  }
  // A trigger can have stored the row with other values.
  const isAbsent = lookup.kind === 'missing' && table.triggerAndRuleNames.length === 0;
  return { kind: isAbsent ? 'notApplied' : 'undetermined' };
}

/** The cast to the declared type normalizes `value` as the write did, so that 1.5 matches a stored 1.50. */
function buildStoredValueCondition(table: TableInfo, { columnName, value }: ColumnValue): string {
  const column = getColumn(table, columnName);
  const nullCondition = buildNullCondition(column, { isNull: value === null });
  if (value === null) {
    return nullCondition;
  }
  const expectedText = `concat(${quoteLiteral(value)}::${column.type})`;
  return `${nullCondition} and concat(${quoteIdentifier(columnName)}) = ${expectedText} collate "C"`;
}
