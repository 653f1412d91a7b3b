import { useQuery } from '@tanstack/react-query';
import { useId, type ReactNode } from 'react';

import { readWholeRow } from '@/database/tables/read-row';
import { getFailure } from '@/domain/failure';
import { formatNumber } from '@/domain/format';
import { formatColumnType, type TableColumn, type TableInfo } from '@/domain/table';
import { formatRowAsJson, getCell, hasTruncatedCells, MAX_VALUE_LENGTH, type TableRow } from '@/domain/table-row';
import { useExecuteSql } from '@/state/project-queries';
import { Button } from '@/ui/button';
import { FullValue } from '@/ui/data-grid/full-value';
import { FailureMessage } from '@/ui/failure-message';
import { Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Sheet } from '@/ui/sheet';
import { Skeleton, SkeletonBlock } from '@/ui/skeleton';
import { useCopyText } from '@/ui/use-copy-text';

import { requireRow } from './require-row';

export type CellSelection = { table: TableInfo; row: TableRow; column: TableColumn };

type CellSheetProps = CellSelection & { projectRef: string; onClose: () => void };

/** Shows and copies a stored value. It reads the row again wherever `row` holds only a preview. */
export function CellSheet({ projectRef, table, row, column, onClose }: CellSheetProps): ReactNode {
  const executeSql = useExecuteSql(projectRef);
  const copyText = useCopyText();
  const query = useQuery({
    queryKey: [projectRef, 'wholeRow', useId()],
    queryFn: async () => requireRow(await readWholeRow(executeSql, table, row)),
    enabled: getCell(table, row, column.name).isTruncated,
    gcTime: 0,
  });
  const cell = getCell(table, query.data ?? row, column.name);
  const exceedsLimit = query.data !== undefined && hasTruncatedCells(query.data);

  async function copyValue(): Promise<void> {
    await copyText(cell.value ?? '');
    onClose();
  }

  async function copyRow(): Promise<void> {
    const wholeRow = hasTruncatedCells(row) ? (query.data ?? (await query.refetch()).data) : row;
    if (wholeRow !== undefined && !hasTruncatedCells(wholeRow)) {
      await copyText(formatRowAsJson(table, wholeRow), 'Row copied as JSON');
      onClose();
    }
  }

  return (
    <Sheet title={column.name} subtitle={formatColumnType(column)} onClose={onClose}>
      <Row gap="sm">
        <Button
          label="Copy value"
          isFlexible
          isDisabled={cell.isTruncated || cell.value === null}
          onPress={copyValue}
        />
        <Button
          label="Copy row"
          variant="tinted"
          isFlexible
          isDisabled={exceedsLimit}
          isPending={query.isFetching}
          onPress={copyRow}
        />
      </Row>
      {query.error && <FailureMessage failure={getFailure(query.error)} onRetry={() => void query.refetch()} />}
      {exceedsLimit && (
        <Notice
          tone="warning"
          title="A value in this row is too long to load"
          detail={`The limit is ${formatNumber(MAX_VALUE_LENGTH)} characters.`}
        />
      )}
      {cell.isTruncated && query.isFetching && (
        <Skeleton>
          <SkeletonBlock height={120} />
        </Skeleton>
      )}
      {!cell.isTruncated && <FullValue value={cell.value} />}
    </Sheet>
  );
}
