import { Platform, type KeyboardTypeOptions } from 'react-native';

import { isTemporalKind } from '@/domain/cell-input';
import { isNumericColumn, type TableColumn } from '@/domain/table';

/** On iOS, the number pads have no minus sign, and the ASCII keyboard types no curly quotes or long dashes. */
export function getKeyboardType(column: TableColumn): KeyboardTypeOptions {
  if (Platform.OS !== 'ios') {
    return isNumericColumn(column) ? 'numeric' : 'default';
  }
  if (isNumericColumn(column) || isTemporalKind(column.kind)) {
    return 'numbers-and-punctuation';
  }
  return column.kind === 'text' ? 'default' : 'ascii-capable';
}
