import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { joinMetadata } from '@/domain/format';
import { formatColumnType, hasPrimaryKey, type TableColumn } from '@/domain/table';
import { getCell } from '@/domain/table-row';
import { CapsuleButton } from '@/ui/capsule-button';
import { Icon } from '@/ui/icon';
import { IconButton } from '@/ui/icon-button';
import { Row } from '@/ui/layout';
import { Tag } from '@/ui/tag';
import { Text } from '@/ui/text';
import { FieldFrame } from '@/ui/text-field';
import { SPACING } from '@/ui/tokens';

import { CellSheet } from '../cell-sheet';
import { FieldInput } from './field-input';
import { FieldMenu } from './field-menu';
import { FieldValue } from './field-value';
import { ForeignKeyLink } from './foreign-key-link';
import type { RowEditor } from './use-row-editor';

type RowFieldProps = { projectRef: string; editor: RowEditor; column: TableColumn };

export function RowField({ projectRef, editor, column }: RowFieldProps): ReactNode {
  const [openSheet, setOpenSheet] = useState<'menu' | 'value' | null>(null);
  const { table, row } = editor;
  const storedCell = row && getCell(table, row, column.name);
  const edit = editor.edits.find(({ columnName }) => columnName === column.name);
  const value = edit ? edit.value : storedCell?.value;
  const isPreview = edit === undefined && storedCell?.isTruncated === true;
  const isEditable = hasPrimaryKey(table) && !column.isGenerated && !isPreview;
  const isBusy = editor.writer.isWriting;
  const setValue = (newValue: string | null | undefined): void => editor.setInput(column.name, newValue);
  const closeSheet = (): void => setOpenSheet(null);

  const frameProps = {
    label: column.name,
    header: <FieldHeader column={column} isEdited={row !== null && edit !== undefined} />,
    errorText: editor.fieldErrors.find(({ columnName }) => columnName === column.name)?.message,
    isHighlighted: row !== null && edit !== undefined,
  };
  const actions = (
    <Row style={styles.actions}>
      <ForeignKeyLink projectRef={projectRef} editor={editor} columnName={column.name} />
      {column.isGenerated && <Icon icon={Lock} size={16} color="muted" />}
      <IconButton
        icon={Ellipsis}
        label={`Options for ${column.name}`}
        variant="plain"
        color="muted"
        isDisabled={isBusy || (!isEditable && row === null)}
        onPress={() => setOpenSheet(isEditable ? 'menu' : 'value')}
      />
    </Row>
  );

  return (
    <>
      {isEditable ? (
        <FieldInput
          column={column}
          value={value}
          onChange={setValue}
          isDisabled={isBusy}
          frameProps={frameProps}
          actions={actions}
        />
      ) : (
        <FieldFrame {...frameProps}>
          <FieldValue
            column={column}
            value={isPreview ? `${value}…` : value}
            isMuted={column.isGenerated || isPreview}
          />
          {isPreview && editor.hasWholeValues && <Tag label="Too long to load" tone="warning" />}
          {isPreview && !editor.hasWholeValues && (
            <CapsuleButton
              variant="link"
              label="Load all"
              accessibilityLabel={`Load all of ${column.name}`}
              isDisabled={isBusy}
              isPending={editor.isReloading}
              onPress={() => editor.reloadRow('wholeValues')}
            />
          )}
          {actions}
        </FieldFrame>
      )}
      {openSheet === 'menu' && (
        <FieldMenu
          column={column}
          value={value}
          isEdited={edit !== undefined}
          onChange={setValue}
          onShowStoredValue={row && (() => setOpenSheet('value'))}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'value' && row && (
        <CellSheet projectRef={projectRef} table={table} row={row} column={column} onClose={closeSheet} />
      )}
    </>
  );
}

function FieldHeader({ column, isEdited }: { column: TableColumn; isEdited: boolean }): ReactNode {
  return (
    <Row isSpread wraps style={styles.header}>
      <Text variant="codeStrong" style={styles.headerText}>
        {column.name}
      </Text>
      <Text variant="caption" color="muted" style={styles.headerText}>
        {joinMetadata(formatColumnType(column), column.isPk && 'primary key', isEdited && 'edited')}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { columnGap: SPACING.md },
  headerText: { flexShrink: 1 },
  actions: { maxWidth: '60%', marginRight: -SPACING.md },
});
