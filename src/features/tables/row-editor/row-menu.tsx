import Copy from 'lucide-react-native/icons/copy';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import { hasPrimaryKey } from '@/domain/table';
import { formatRowAsJson, hasTruncatedCells, type TableRow } from '@/domain/table-row';
import { MenuSheet, type MenuItem } from '@/ui/menu-sheet';
import { useCopyText } from '@/ui/use-copy-text';

import type { RowEditor } from './use-row-editor';

type RowMenuProps = {
  editor: RowEditor;
  row: TableRow;
  disabledReason: string | null;
  onDelete: () => void;
  onClose: () => void;
};

export function RowMenu({ editor, row, disabledReason, onDelete, onClose }: RowMenuProps): ReactNode {
  const copyText = useCopyText();
  const { table } = editor;
  const networkState = { isDisabled: disabledReason !== null, subtitle: disabledReason ?? undefined };
  const copyItem: MenuItem = {
    title: 'Copy row',
    icon: Copy,
    isDisabled: hasTruncatedCells(row),
    subtitle: hasTruncatedCells(row) ? 'Load its long values first' : undefined,
    onPress: () => void copyText(formatRowAsJson(table, row), 'Row copied as JSON'),
  };
  const keyedItems: MenuItem[] = [
    { title: 'Reload row', icon: RefreshCw, ...networkState, onPress: () => editor.reloadRow('structure') },
    { title: 'Delete row', titleColor: 'danger', icon: Trash, ...networkState, onPress: onDelete },
  ];
  return (
    <MenuSheet
      title="Row options"
      items={hasPrimaryKey(table) ? [copyItem, ...keyedItems] : [copyItem]}
      onClose={onClose}
    />
  );
}
