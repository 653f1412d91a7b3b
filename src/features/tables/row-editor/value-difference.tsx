import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Cell } from '@/domain/table-row';
import { excerptDifference } from '@/domain/text-difference';
import { CodeBox } from '@/ui/code-block';
import { CellValue } from '@/ui/data-grid/cell-value';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';

type ValueDifferenceProps = {
  columnName: string;
  /** Absent for a new row. */
  oldCell?: Cell;
  newCell: Cell;
  /** Words in place of the minus and plus signs. */
  labels?: [oldLabel: string, newLabel: string];
};

export function ValueDifference({
  columnName,
  oldCell,
  newCell,
  labels = ['-', '+'],
}: ValueDifferenceProps): ReactNode {
  const [oldLabel, newLabel] = labels;
  return (
    <CodeBox>
      <Text variant="codeStrong">{columnName}</Text>
      {oldCell && <DifferenceLine label={oldLabel} color="danger" cell={oldCell} otherCell={newCell} />}
      <DifferenceLine
        label={newLabel.padEnd(oldLabel.length, '\u00A0')}
        color="success"
        cell={newCell}
        otherCell={oldCell}
      />
    </CodeBox>
  );
}

type DifferenceLineProps = { label: string; color: 'danger' | 'success'; cell: Cell; otherCell: Cell | undefined };

function DifferenceLine({ label, color, cell, otherCell }: DifferenceLineProps): ReactNode {
  const text = cell.isTruncated ? `${cell.value}…` : cell.value;
  return (
    <Row gap="sm" style={styles.line}>
      <Text variant="code" color={color}>
        {label}
      </Text>
      {text ? (
        <Text variant="code" color={color} style={styles.value}>
          {markOuterWhitespace(excerptDifference(text, otherCell?.value ?? ''))}
        </Text>
      ) : (
        <CellValue value={text} />
      )}
    </Row>
  );
}

// A stray space or line break at either end would otherwise be an invisible change.
function markOuterWhitespace(text: string): string {
  return text.replace(/^\s+|\s+$/g, (whitespace) => whitespace.replace(/\r?\n/g, '↵').replace(/\s/g, '␣'));
}

const styles = StyleSheet.create({ line: { alignItems: 'flex-start' }, value: { flex: 1 } });
