import type { ReactNode } from 'react';

import { TABLE_CHANGED_SQL_STATE } from '@/database/tables/table-block';
import { listWrittenValues } from '@/database/tables/write-statement';
import { describeFailure } from '@/domain/describe-failure';
import { isOutcomeUnknown, type Failure } from '@/domain/failure';
import type { TableInfo } from '@/domain/table';
import { getCell, invertChanges, type TableRow } from '@/domain/table-row';
import { Button } from '@/ui/button';
import { FailureMessage } from '@/ui/failure-message';
import { Notice } from '@/ui/notice';

import { ConflictNotice } from './conflict-notice';
import type { RowEditor } from './use-row-editor';
import type { WriteOutcome, WriteRequest } from './write-outcome';

type EditorNoticeProps = { editor: RowEditor; onReview: (request: WriteRequest) => void };

/** Reports the last validation, write or reload. It sits in the footer, where scrolling cannot hide it. */
export function EditorNotice({ editor, onReview }: EditorNoticeProps): ReactNode {
  const { table, fieldErrors, reloadFailure } = editor;
  const { outcome } = editor.writer;
  if (outcome === null || outcome.result.kind === 'rejected') {
    const columnList = fieldErrors.map((error) => error.columnName).join(', ');
    return (
      <>
        {reloadFailure && <FailureMessage failure={reloadFailure} onRetry={editor.retryReload} />}
        {columnList !== '' && <Notice tone="danger" title="Not saved" detail={`Check ${columnList}.`} />}
      </>
    );
  }

  const { result } = outcome;
  const cause = describeLostResponse(outcome);
  switch (result.kind) {
    case 'stored':
      return <StoredNotice table={table} outcome={outcome} storedRow={result.row} onReview={onReview} />;
    case 'conflict':
      return <ConflictNotice table={table} outcome={outcome} currentRow={result.row} />;
    case 'missing':
      return <Notice tone="danger" title="This row is gone" detail={`${cause}It was deleted, or its key changed.`} />;
    case 'notApplied':
      // A write that waits for a lock can still commit after the read.
      return (
        <Notice
          tone="warning"
          title="The change is not there"
          detail={`${cause}A slow write can still arrive.`}
          action={{ label: 'Check again', onPress: editor.writer.repeatVerification }}
        />
      );
    case 'undetermined':
      return (
        <Notice
          tone="warning"
          title="The change may have been applied"
          detail={`${cause}No key identifies the row, so look for it before you try again.`}
        />
      );
    case 'failed':
      return <WriteFailure editor={editor} failure={result.failure} />;
    case 'deleted':
      return null;
  }
}

function describeLostResponse({ responseFailure }: WriteOutcome): string {
  // Only a rate limit's text depends on the time, and a rate limit loses no response.
  return responseFailure ? `${describeFailure(responseFailure, 0).title}, so the table was read again. ` : '';
}

function WriteFailure({ editor, failure }: { editor: RowEditor; failure: Failure }): ReactNode {
  const { writer } = editor;
  const hasTableChanged = failure.kind === 'sql' && failure.sqlState === TABLE_CHANGED_SQL_STATE;
  return (
    <>
      <FailureMessage
        failure={failure}
        isWrite
        onRetry={hasTableChanged ? () => editor.reloadRow('structure') : undefined}
      />
      {isOutcomeUnknown(failure) && !writer.isWriting && (
        <Button label="Check again" variant="secondary" onPress={writer.repeatVerification} />
      )}
    </>
  );
}

type StoredNoticeProps = Pick<EditorNoticeProps, 'onReview'> & {
  table: TableInfo;
  outcome: WriteOutcome;
  storedRow: TableRow;
};

function StoredNotice({ table, outcome, storedRow, onReview }: StoredNoticeProps): ReactNode {
  const { write, isUndo } = outcome;
  const adjustedColumnNames = listWrittenValues(write)
    .filter(({ columnName, value }) => {
      const storedCell = getCell(table, storedRow, columnName);
      return !storedCell.isTruncated && storedCell.value !== value;
    })
    .map(({ columnName }) => columnName);
  const details = [
    outcome.responseFailure && `${describeLostResponse(outcome)}The change is there.`,
    adjustedColumnNames.length > 0 && `The database adjusted ${adjustedColumnNames.join(', ')}.`,
  ];
  const changes = write.kind === 'update' && !isUndo ? invertChanges(table, storedRow, write.changes) : null;
  const undoAction = changes && {
    label: 'Undo',
    onPress: () => onReview({ write: { kind: 'update', row: storedRow, changes }, isUndo: true }),
  };
  const updateTitle = isUndo ? 'Change undone' : 'Saved';
  return (
    <Notice
      tone="success"
      title={write.kind === 'insert' ? 'Row added' : updateTitle}
      detail={details.filter(Boolean).join(' ')}
      action={undoAction ?? undefined}
    />
  );
}
