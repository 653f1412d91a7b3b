import Copy from 'lucide-react-native/icons/copy';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { RowsResult } from '@/database/user-sql/sql-result';
import type { Failure } from '@/domain/failure';
import { formatNumber, joinMetadata } from '@/domain/format';
import { Button } from '@/ui/button';
import { DataGrid, type DataLayout } from '@/ui/data-grid/data-grid';
import { FullValue } from '@/ui/data-grid/full-value';
import type { GridColumn } from '@/ui/data-grid/grid-model';
import { LayoutToggle } from '@/ui/data-grid/layout-toggle';
import { FailureMessage } from '@/ui/failure-message';
import { IconButton } from '@/ui/icon-button';
import { Column } from '@/ui/layout';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { SPACING } from '@/ui/tokens';
import { useCopyText } from '@/ui/use-copy-text';

import { describeCap, describeResult } from './describe-result';
import { ExportMenu } from './export-menu';
import { ResultHeading } from './result-heading';

const NUMBER_PATTERN = /^-?\d+(\.\d+)?(e[+-]?\d+)?$/;

type ResultRowsProps = { result: RowsResult; projectName: string; durationMs: number; onExpand?: () => void };
type Cell = { rowIndex: number; columnName: string; value: string | null };

export function ResultRows({ result, projectName, durationMs, onExpand }: ResultRowsProps): ReactNode {
  const [layout, setLayout] = useState<DataLayout>('grid');
  const [openCell, setOpenCell] = useState<Cell | null>(null);
  const [isExportMenuOpen, setIsExportMenuOpen] = useState(false);
  const [exportFailure, setExportFailure] = useState<Failure | null>(null);
  const capText = describeCap(result);

  function showCell(rowIndex: number, columnIndex: number): void {
    const columnName = result.columnNames[columnIndex] ?? '';
    setOpenCell({ rowIndex, columnName, value: result.rows[rowIndex]?.[columnIndex] ?? null });
  }

  function openExportMenu(): void {
    setExportFailure(null);
    setIsExportMenuOpen(true);
  }

  return (
    <>
      <ResultHeading title={describeResult(result)} durationMs={durationMs}>
        {result.rows.length > 0 && <LayoutToggle layout={layout} variant="plain" onChange={setLayout} />}
        <IconButton icon={Share} label="Export result" variant="plain" onPress={openExportMenu} />
        {onExpand && <IconButton icon={Maximize2} label="Open in full screen" variant="plain" onPress={onExpand} />}
      </ResultHeading>
      {capText !== null && (
        <Text variant="footnote" color="warning" style={styles.note}>
          {capText}
        </Text>
      )}
      {exportFailure && (
        <Column style={styles.note}>
          <FailureMessage failure={exportFailure} />
        </Column>
      )}
      <Column isFlexible>
        <DataGrid layout={layout} columns={getGridColumns(result)} rows={result.rows} onOpenCell={showCell} />
      </Column>
      {openCell && <CellSheet cell={openCell} projectName={projectName} onClose={() => setOpenCell(null)} />}
      {isExportMenuOpen && (
        <ExportMenu
          result={result}
          projectName={projectName}
          onFailure={setExportFailure}
          onClose={() => setIsExportMenuOpen(false)}
        />
      )}
    </>
  );
}

// The endpoint reports no types, so the alignment follows the values.
function getGridColumns({ columnNames, rows }: RowsResult): GridColumn[] {
  return columnNames.map((name, index) => {
    const values = rows.flatMap((row) => row[index] ?? []);
    return { name, isNumeric: values.length > 0 && values.every((value) => NUMBER_PATTERN.test(value)) };
  });
}

function CellSheet({
  cell,
  projectName,
  onClose,
}: {
  cell: Cell;
  projectName: string;
  onClose: () => void;
}): ReactNode {
  const copyText = useCopyText();
  const { rowIndex, columnName, value } = cell;
  return (
    <Sheet
      title={columnName}
      subtitle={joinMetadata(`Row ${formatNumber(rowIndex + 1)}`, projectName)}
      onClose={onClose}
    >
      <FullValue value={value} />
      {value ? (
        <Button
          label="Copy value"
          icon={Copy}
          variant="tinted"
          onPress={() => {
            onClose();
            void copyText(value);
          }}
        />
      ) : null}
    </Sheet>
  );
}

const styles = StyleSheet.create({ note: { paddingHorizontal: SPACING.lg + SPACING.xs, paddingBottom: SPACING.sm } });
