import { router } from 'expo-router';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import type { ReactNode } from 'react';

import { getReferencedKey } from '@/domain/table-row';
import { CapsuleButton } from '@/ui/capsule-button';

import { getRowHref } from '../table-routes';
import type { RowEditor } from './use-row-editor';

type ForeignKeyLinkProps = { projectRef: string; editor: RowEditor; columnName: string };

/** Opens the row that the stored value refers to. Of several keys on the column, it follows the narrowest. */
export function ForeignKeyLink({
  projectRef,
  editor: { table, row, edits },
  columnName,
}: ForeignKeyLinkProps): ReactNode {
  const [foreignKey] = table.foreignKeys
    .filter(({ columnNames }) => columnNames.includes(columnName))
    .sort((first, second) => first.columnNames.length - second.columnNames.length);
  const key = row && foreignKey && getReferencedKey(table, row, foreignKey);
  if (!key || edits.some((edit) => foreignKey.columnNames.includes(edit.columnName))) {
    return null;
  }
  const { referencedTable } = foreignKey;
  return (
    <CapsuleButton
      variant="link"
      label={referencedTable.name}
      accessibilityLabel={`Open ${columnName} in ${referencedTable.name}`}
      trailingIcon={ArrowUpRight}
      onPress={() => router.push(getRowHref(projectRef, referencedTable, { kind: 'existing', key }))}
    />
  );
}
