import { getColumn, type ForeignKey, type TableInfo } from './table';

/** The lengths, in characters, above which a read returns only the preview of a value. */
export const PREVIEW_LENGTH = 200;
export const EDITOR_VALUE_LENGTH = 100_000;
export const MAX_VALUE_LENGTH = 2_500_000;

export type Cell = {
  /** PostgreSQL's text of the value, or only its start if `isTruncated`. Null is SQL NULL. */
  value: string | null;
  isTruncated: boolean;
  /** The MD5 of the whole text of a long value. A page of rows omits it. */
  hash?: string;
  /** The stored size of a value that is too large to preview. */
  storedByteCount?: number;
};

export type TableRow = {
  /** The partition or inheritance child that holds the row, or else the table itself. */
  tableOid: number;
  /** One cell per column of the table. */
  cells: Cell[];
};

export type ColumnValue = { columnName: string; value: string | null };

/** A new value with the cell that it replaces. The write is refused unless `original` is still stored. */
export type CellChange = ColumnValue & { original: Cell };

/** The values of a primary or unique key. */
export type RowKey = { values: ColumnValue[]; tableOid?: number };

export const NULL_CELL: Cell = { value: null, isTruncated: false };

export function getCell(table: TableInfo, row: TableRow, columnName: string): Cell {
  const cell = row.cells[table.columns.indexOf(getColumn(table, columnName))];
  if (cell === undefined) {
    throw new RangeError(`row has ${row.cells.length} cells and none for column "${columnName}"`);
  }
  return cell;
}

export function getRowKey(table: TableInfo, row: TableRow): RowKey {
  const values = table.columns
    .filter((column) => column.isPk)
    .map(({ name }) => ({ columnName: name, value: getCell(table, row, name).value }));
  return { values, tableOid: row.tableOid };
}

/** Returns the key of the row that `row` refers to, or null if any part of it is NULL or truncated. */
export function getReferencedKey(table: TableInfo, row: TableRow, foreignKey: ForeignKey): RowKey | null {
  const cells = foreignKey.columnNames.map((columnName) => getCell(table, row, columnName));
  if (cells.some((cell) => cell.value === null || cell.isTruncated)) {
    return null;
  }
  return {
    values: foreignKey.referencedColumnNames.map((columnName, index) => ({
      columnName,
      value: cells[index]?.value ?? null,
    })),
  };
}

export function hasTruncatedCells(row: TableRow): boolean {
  return row.cells.some((cell) => cell.isTruncated);
}

export function areCellsEqual(first: Cell, second: Cell): boolean {
  if (first.isTruncated || second.isTruncated) {
    return first.hash !== undefined && first.hash === second.hash;
  }
  return first.value === second.value;
}

/** Returns the changes that restore what `changes` replaced in `storedRow`, or null if that is not wholly known. */
export function invertChanges(
  table: TableInfo,
  storedRow: TableRow,
  changes: readonly CellChange[],
): CellChange[] | null {
  if (changes.some(({ original }) => original.isTruncated)) {
    return null;
  }
  return changes.map(({ columnName, original }) => ({
    columnName,
    value: original.value,
    original: getCell(table, storedRow, columnName),
  }));
}

/** Returns `row` as a JSON object in column order. Values are strings, so that no reader rounds them. */
export function formatRowAsJson(table: TableInfo, row: TableRow): string {
  const members = table.columns.map(
    ({ name }) => `  ${JSON.stringify(name)}: ${JSON.stringify(getCell(table, row, name).value)}`,
  );
  return `{\n${members.join(',\n')}\n}`;
}
