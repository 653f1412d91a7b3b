import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { RowPage } from '@/database/tables/read-page';
import { formatBytes } from '@/domain/format';
import type { RowSort } from '@/domain/row-criteria';
import { formatColumnType, hasPrimaryKey, isNumericColumn, type TableColumn } from '@/domain/table';
import { getRowKey, hasTruncatedCells, type Cell } from '@/domain/table-row';
import { useServices } from '@/services-context';
import { DataGrid, type DataLayout } from '@/ui/data-grid/data-grid';
import type { GridCell, GridColumn } from '@/ui/data-grid/grid-model';

import type { CellSelection } from '../cell-sheet';
import { storeRowSnapshot } from '../row-editor/use-opened-row';
import { getRowHref } from '../table-routes';

type PageGridProps = {
  projectRef: string;
  page: RowPage;
  pageKey: string;
  sort: RowSort | null;
  layout: DataLayout;
  onRefresh: () => Promise<unknown>;
  onPressColumn: (column: TableColumn) => void;
  onOpenCell: (selection: CellSelection) => void;
};

/** It takes no `RowBrowser`, which changes with every keystroke and request, so that its cells stay memoized. */
export function PageGrid({
  projectRef,
  page: { table, rows },
  pageKey,
  sort,
  layout,
  onRefresh,
  onPressColumn,
  onOpenCell,
}: PageGridProps): ReactNode {
  const queryClient = useQueryClient();
  const { createId } = useServices();

  function openRow(rowIndex: number): void {
    const row = rows[rowIndex];
    if (row === undefined) {
      return;
    }
    const key = hasPrimaryKey(table) ? getRowKey(table, row) : null;
    const snapshotId = createId();
    // Without a snapshot the editor reads the row, so that it never starts from a preview.
    if (key === null || !hasTruncatedCells(row)) {
      storeRowSnapshot(queryClient, projectRef, snapshotId, { table, row });
    }
    router.navigate(getRowHref(projectRef, table, { kind: 'existing', key, snapshotId }));
  }

  function openColumn(columnIndex: number): void {
    const column = table.columns[columnIndex];
    if (column) {
      onPressColumn(column);
    }
  }

  function openCell(rowIndex: number, columnIndex: number): void {
    const row = rows[rowIndex];
    const column = table.columns[columnIndex];
    if (row && column) {
      onOpenCell({ table, row, column });
    }
  }

  return (
    <DataGrid
      layout={layout}
      pageKey={pageKey}
      columns={table.columns.map((column) => createGridColumn(column, sort))}
      rows={rows.map((row) => row.cells.map(createGridCell))}
      onRefresh={onRefresh}
      onPressRow={openRow}
      onPressColumn={openColumn}
      onOpenCell={openCell}
    />
  );
}

function createGridColumn(column: TableColumn, sort: RowSort | null): GridColumn {
  return {
    name: column.name,
    typeName: formatColumnType(column),
    isNumeric: isNumericColumn(column) && !column.isPk,
    sortDirection: sort?.columnName === column.name ? sort.direction : undefined,
  };
}

function createGridCell({ value, isTruncated, storedByteCount }: Cell): GridCell {
  if (storedByteCount !== undefined) {
    return { tagLabel: `${formatBytes(storedByteCount)} stored` };
  }
  return isTruncated ? `${value}…` : value;
}
