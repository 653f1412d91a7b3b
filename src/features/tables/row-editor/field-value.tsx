import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { TableColumn } from '@/domain/table';
import { CellValue } from '@/ui/data-grid/cell-value';
import { formatCellPreview } from '@/ui/data-grid/grid-model';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { SPACING } from '@/ui/tokens';

/** Returns what an INSERT stores in `column` if the user enters nothing. */
export function describeOmittedValue(column: TableColumn): string {
  if (column.isGenerated || column.isIdentity || column.default?.startsWith('nextval(')) {
    return 'Automatic';
  }
  if (column.default !== null) {
    return `Default: ${column.default.replace(/^('.*')::[\w\s."[\]]+$/, '$1')}`;
  }
  return column.nullable ? 'Optional' : 'Required';
}

type FieldValueProps = { column: TableColumn; value: string | null | undefined; isMuted?: boolean };

/** The value of a field that has no text input. */
export function FieldValue({ column, value, isMuted = false }: FieldValueProps): ReactNode {
  const text = value === undefined ? describeOmittedValue(column) : value;
  return (
    <Row isFlexible style={styles.container}>
      {text ? (
        <Text color={isMuted || value === undefined ? 'muted' : 'default'} numberOfLines={4} style={styles.text}>
          {formatCellPreview(text)}
        </Text>
      ) : (
        <CellValue value={text} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ container: { paddingVertical: SPACING.md }, text: { flexShrink: 1 } });
