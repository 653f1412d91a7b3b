import CircleSlash from 'lucide-react-native/icons/circle-slash';
import Copy from 'lucide-react-native/icons/copy';
import Eraser from 'lucide-react-native/icons/eraser';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';

import { formatColumnType, type TableColumn } from '@/domain/table';
import { MenuSheet, type MenuItem } from '@/ui/menu-sheet';

type FieldMenuProps = {
  column: TableColumn;
  value: string | null | undefined;
  isEdited: boolean;
  onChange: (value: string | null | undefined) => void;
  /** Null in a new row, which has no stored value. */
  onShowStoredValue: (() => void) | null;
  onClose: () => void;
};

export function FieldMenu({
  column,
  value,
  isEdited,
  onChange,
  onShowStoredValue,
  onClose,
}: FieldMenuProps): ReactNode {
  const items: (MenuItem | false)[] = [
    {
      title: 'Set to NULL',
      icon: CircleSlash,
      subtitle: column.nullable ? undefined : 'This column is NOT NULL',
      isDisabled: !column.nullable,
      isSelected: value === null,
      onPress: () => onChange(null),
    },
    column.kind === 'text' && {
      title: 'Set to empty text',
      icon: Eraser,
      isSelected: value === '',
      onPress: () => onChange(''),
    },
    isEdited && {
      title: onShowStoredValue ? 'Revert to stored value' : 'Use the default',
      icon: Undo2,
      onPress: () => onChange(undefined),
    },
    onShowStoredValue !== null && { title: 'View or copy stored value', icon: Copy, onPress: onShowStoredValue },
  ];
  return (
    <MenuSheet
      title={column.name}
      subtitle={formatColumnType(column)}
      items={items.filter((item) => item !== false)}
      onClose={onClose}
    />
  );
}
