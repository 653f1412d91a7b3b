import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Lock from 'lucide-react-native/icons/lock';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState, type ReactNode } from 'react';

import { getDisabledReason } from '@/domain/access';
import { formatCount, joinMetadata } from '@/domain/format';
import type { Project } from '@/domain/project';
import { formatTableName, hasPrimaryKey, isBaseTable, TABLE_KIND_LABELS, type TableInfo } from '@/domain/table';
import { UnsavedEditGuard } from '@/shell/unsaved-edit-guard';
import { useNavigateBackWhen } from '@/shell/use-navigate-back-when';
import { useAccess } from '@/state/access';
import { Button } from '@/ui/button';
import { Header } from '@/ui/header';
import { IconButton } from '@/ui/icon-button';
import { Notice } from '@/ui/notice';
import { Screen, ScrollContent } from '@/ui/screen';

import { EditorNotice } from './editor-notice';
import { FieldList } from './field-list';
import { ReviewSheet } from './review-sheet';
import { RowMenu } from './row-menu';
import type { RowSnapshot } from './use-opened-row';
import { useRowEditor } from './use-row-editor';
import type { WriteRequest } from './write-outcome';

export function RowForm({ project, initialSnapshot }: { project: Project; initialSnapshot: RowSnapshot }): ReactNode {
  const editor = useRowEditor(project.ref, initialSnapshot);
  const { table, row, edits, writer } = editor;
  const disabledReason = getDisabledReason(useAccess('changeRows', { project }));
  const [reviewedRequest, setReviewedRequest] = useState<WriteRequest | null>(null);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const isEditable = hasPrimaryKey(table);
  const isDeleted = writer.outcome?.result.kind === 'deleted';
  useNavigateBackWhen(isDeleted);

  function reviewEdits(): void {
    const write = editor.validateEdits();
    setReviewedRequest(write && { write, isUndo: false });
  }

  const storedRowTitle = isEditable ? 'Edit row' : 'Row';
  const saveLabel = edits.length === 0 ? 'Save changes' : `Save ${formatCount(edits.length, 'change')}`;
  const menuButton = row && (
    <IconButton
      icon={Ellipsis}
      label="Row options"
      isDisabled={writer.isWriting}
      isPending={editor.isReloading}
      onPress={() => setIsMenuOpen(true)}
    />
  );

  return (
    <Screen
      header={
        <Header
          title={row ? storedRowTitle : 'New row'}
          subtitle={joinMetadata(formatTableName(table), project.name)}
          action={menuButton}
        />
      }
      footer={
        <>
          <EditorNotice editor={editor} onReview={setReviewedRequest} />
          {isEditable && disabledReason !== null && (
            <Notice tone="warning" icon={WifiOff} title={disabledReason} detail="Connect to save or delete." />
          )}
          {isEditable && (
            <Button
              label={row ? saveLabel : 'Add row'}
              isDisabled={disabledReason !== null || editor.isReloading || (row !== null && edits.length === 0)}
              isPending={writer.isWriting}
              onPress={reviewEdits}
            />
          )}
        </>
      }
    >
      <ScrollContent>
        {!isEditable && <Notice tone="neutral" icon={Lock} title="Read-only" detail={describeReadOnlyCause(table)} />}
        <FieldList projectRef={project.ref} editor={editor} />
      </ScrollContent>
      {isMenuOpen && row && (
        <RowMenu
          editor={editor}
          row={row}
          disabledReason={disabledReason}
          onDelete={() => setReviewedRequest({ write: { kind: 'delete', row }, isUndo: false })}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
      {reviewedRequest && (
        <ReviewSheet
          project={project}
          table={table}
          request={reviewedRequest}
          disabledReason={disabledReason}
          onConfirm={() => writer.submitWrite(reviewedRequest)}
          onClose={() => setReviewedRequest(null)}
        />
      )}
      <UnsavedEditGuard
        hasChanges={edits.length > 0 && !isDeleted}
        href={editor.href}
        description={`Row of ${formatTableName(table)}`}
        draft={edits}
      />
    </Screen>
  );
}

function describeReadOnlyCause(table: TableInfo): string {
  return isBaseTable(table)
    ? 'This table has no primary key, so one row cannot be changed safely.'
    : `This is a ${TABLE_KIND_LABELS[table.kind].toLowerCase()}. Change the row where it comes from.`;
}
