import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { formatBytes } from '@/domain/format';
import { formatColumnType, hasPrimaryKey, isNumericColumn, type TableInfo } from '@/domain/table';
import { getRowKey, hasTruncatedCells, type Cell, type TableRow } from '@/domain/table-row';
import { useServices } from '@/services-context';
import { DataGrid, type DataLayout } from '@/ui/data-grid/data-grid';
import type { GridCell } from '@/ui/data-grid/grid-model';
import { FailureMessage } from '@/ui/failure-message';
import { Column } from '@/ui/layout';
import { SPACING } from '@/ui/tokens';

import { CellSheet, type CellSelection } from '../cell-sheet';
import { storeRowSnapshot } from '../row-editor/use-opened-row';
import { getRowHref } from '../table-routes';
import type { CriteriaStep } from './criteria-bar';
import { NoRowsState } from './no-rows-state';
import type { RowBrowser } from './use-row-browser';

type RowsTabProps = {
  projectRef: string;
  browser: RowBrowser;
  layout: DataLayout;
  onChangeCriteriaStep: (step: CriteriaStep) => void;
};

export function RowsTab({ projectRef, browser, layout, onChangeCriteriaStep }: RowsTabProps): ReactNode {
  const queryClient = useQueryClient();
  const { createId } = useServices();
  const [selection, setSelection] = useState<CellSelection | null>(null);
  const { page, failure } = browser;
  const { sort } = browser.criteria;

  function openRow(table: TableInfo, row: TableRow): void {
    const key = hasPrimaryKey(table) ? getRowKey(table, row) : null;
    const snapshotId = createId();
    // Without a snapshot the editor reads the row, so that it never starts from a preview.
    if (key === null || !hasTruncatedCells(row)) {
      storeRowSnapshot(queryClient, projectRef, snapshotId, { table, row });
    }
    router.navigate(getRowHref(projectRef, table, { kind: 'existing', key, snapshotId }));
  }

  if (page === undefined || page.rows.length === 0) {
    return <NoRowsState browser={browser} onAddFilter={() => onChangeCriteriaStep({ kind: 'column' })} />;
  }
  const { table, rows } = page;
  return (
    <Column isFlexible style={browser.isLoadingPage && styles.previousPage}>
      {failure !== null && failure.kind !== 'offline' && (
        <Column style={styles.notice}>
          <FailureMessage
            failure={failure}
            onRetry={() => void browser.refreshRows()}
            isRetrying={browser.isFetching}
          />
        </Column>
      )}
      <DataGrid
        layout={layout}
        pageKey={browser.pageKey}
        columns={table.columns.map((column) => ({
          name: column.name,
          typeName: formatColumnType(column),
          isNumeric: isNumericColumn(column) && !column.isPk,
          sortDirection: sort?.columnName === column.name ? sort.direction : undefined,
        }))}
        rows={rows.map((row) => row.cells.map(createGridCell))}
        onRefresh={browser.refreshRows}
        onPressRow={(rowIndex) => {
          const row = rows[rowIndex];
          if (row) {
            openRow(table, row);
          }
        }}
        onPressColumn={(columnIndex) => {
          const column = table.columns[columnIndex];
          if (column) {
            onChangeCriteriaStep({ kind: 'operator', column });
          }
        }}
        onOpenCell={(rowIndex, columnIndex) => {
          const row = rows[rowIndex];
          const column = table.columns[columnIndex];
          if (row && column) {
            setSelection({ table, row, column });
          }
        }}
      />
      {selection && <CellSheet projectRef={projectRef} {...selection} onClose={() => setSelection(null)} />}
    </Column>
  );
}

function createGridCell({ value, isTruncated, storedByteCount }: Cell): GridCell {
  if (storedByteCount !== undefined) {
    return { tagLabel: `${formatBytes(storedByteCount)} stored` };
  }
  return isTruncated ? `${value}…` : value;
}

const styles = StyleSheet.create({
  previousPage: { opacity: 0.4, pointerEvents: 'none' },
  notice: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
