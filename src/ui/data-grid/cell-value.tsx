import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Tag } from '../tag';
import { Text } from '../text';
import { formatCellPreview, type GridCell } from './grid-model';

/** NULL and empty text are tags, so that neither looks like the text "NULL". */
export function CellValue({ value }: { value: GridCell }): ReactNode {
  if (value === null) {
    return <Tag label="NULL" />;
  }
  if (typeof value === 'object') {
    return <Tag label={value.tagLabel} tone="accent" />;
  }
  if (value === '') {
    return <Tag label="Empty" isOutlined />;
  }
  return (
    <Text variant="code" isCompact numberOfLines={1} style={styles.text}>
      {formatCellPreview(value)}
    </Text>
  );
}

const styles = StyleSheet.create({ text: { flexShrink: 1 } });
