import { useState, type ReactNode } from 'react';

import type { TableInfo } from '@/domain/table';
import { areCellsEqual, getCell, type TableRow } from '@/domain/table-row';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';

import { ValueDifference } from './value-difference';
import type { WriteOutcome } from './write-outcome';

type ConflictNoticeProps = { table: TableInfo; outcome: WriteOutcome; currentRow: TableRow };

/** Opens with a sheet that shows both versions, and stays as a notice that opens the sheet again. */
export function ConflictNotice({ table, outcome, currentRow }: ConflictNoticeProps): ReactNode {
  const [isComparing, setIsComparing] = useState(true);
  const { write, isUndo, responseFailure } = outcome;
  const title = responseFailure ? 'The row holds other values' : 'Someone else changed this row';
  const detail = responseFailure
    ? 'No answer arrived. Your change may have been applied and then altered.'
    : 'Nothing was written.';

  return (
    <>
      <Notice
        tone="warning"
        title={title}
        detail={detail}
        action={{ label: 'Compare', onPress: () => setIsComparing(true) }}
      />
      {isComparing && (
        <Sheet title={title} subtitle={detail} onClose={() => setIsComparing(false)}>
          {write.kind === 'update' &&
            write.changes.map(({ columnName, value }) => (
              <ValueDifference
                key={columnName}
                columnName={columnName}
                oldCell={getCell(table, currentRow, columnName)}
                newCell={{ value, isTruncated: false }}
                labels={['Stored', 'Yours']}
              />
            ))}
          {write.kind === 'delete' &&
            table.columns
              .map(({ name }) => ({
                columnName: name,
                oldCell: getCell(table, write.row, name),
                newCell: getCell(table, currentRow, name),
              }))
              .filter(({ oldCell, newCell }) => !areCellsEqual(oldCell, newCell))
              .map((difference) => (
                <ValueDifference key={difference.columnName} {...difference} labels={['Before', 'Now']} />
              ))}
          {write.kind === 'update' && !isUndo && (
            <Text variant="callout">Your input is still in the form. Saving again replaces the stored version.</Text>
          )}
          <Button label="Back to the row" onPress={() => setIsComparing(false)} />
        </Sheet>
      )}
    </>
  );
}
