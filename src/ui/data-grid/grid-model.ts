export type GridColumn = {
  name: string;
  /** Shown below the name. */
  typeName?: string;
  isNumeric?: boolean;
  sortDirection?: 'asc' | 'desc';
};

/** PostgreSQL's text of a value, null for SQL NULL, or a tag in place of a value that was not read. */
export type GridCell = string | null | { tagLabel: string };

export type GridRow<Cell extends GridCell = string | null> = readonly Cell[];

export type ColumnLayout = { index: number; column: GridColumn; offset: number; width: number };

export const CELL_PADDING = 12;
export const GRID_MARGIN = 4;

const CHARACTER_WIDTH = 7.9;
const MIN_CHARACTER_COUNT = 6;
const MAX_CHARACTER_COUNT = 30;
const MAX_NUMERIC_CHARACTER_COUNT = 60;
const MAX_PREVIEW_LENGTH = 200;

function getCellText(cell: GridCell = null): string {
  return typeof cell === 'string' ? cell : (cell?.tagLabel ?? 'NULL');
}

/** Returns the text of `cell` on one line. Long text is cut, because a native text view measures all of it. */
export function formatCellPreview(cell: GridCell): string {
  const value = getCellText(cell);
  const preview = value.length > MAX_PREVIEW_LENGTH ? `${value.slice(0, MAX_PREVIEW_LENGTH)}…` : value;
  return preview.replace(/\r\n|[\n\r]/g, '↵');
}

/** Sizes each column for its content, then spreads any space that is left of `viewportWidth`. */
export function computeColumnLayouts(
  columns: readonly GridColumn[],
  rows: readonly GridRow<GridCell>[],
  viewportWidth: number,
  fontScale: number,
): ColumnLayout[] {
  const contentWidths = columns.map((column, index) => {
    const headerLength = Math.max(
      column.name.length + (column.sortDirection ? 2 : 0),
      (column.typeName?.length ?? 0) * 0.8,
    );
    const contentLength = rows.reduce((length, row) => Math.max(length, getCellText(row[index]).length), headerLength);
    const maxCharacterCount = column.isNumeric ? MAX_NUMERIC_CHARACTER_COUNT : MAX_CHARACTER_COUNT;
    const characterCount = Math.min(maxCharacterCount, Math.max(MIN_CHARACTER_COUNT, contentLength));
    return Math.ceil(characterCount * CHARACTER_WIDTH * fontScale) + 2 * CELL_PADDING;
  });
  const totalWidth = contentWidths.reduce((sum, width) => sum + width, 2 * GRID_MARGIN);
  const extraWidth = Math.max(0, viewportWidth - totalWidth) / columns.length;

  const layouts: ColumnLayout[] = [];
  let offset = GRID_MARGIN;
  for (const [index, column] of columns.entries()) {
    const width = (contentWidths[index] ?? 0) + extraWidth;
    layouts.push({ index, column, offset, width });
    offset += width;
  }
  return layouts;
}

/** Returns the first values of `row` with their column names, for a screen reader. */
export function describeRow(columns: readonly GridColumn[], row: GridRow<GridCell>): string {
  return columns
    .slice(0, 6)
    .map((column, index) => `${column.name} ${formatCellPreview(row[index] ?? null)}`)
    .join(', ');
}
