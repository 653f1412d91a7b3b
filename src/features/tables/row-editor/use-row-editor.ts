import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { Href } from 'expo-router';
import { useState } from 'react';
import { z } from 'zod';

import { readRow, readWholeRow } from '@/database/tables/read-row';
import type { RowWrite } from '@/database/tables/write-statement';
import { parseCellInput } from '@/domain/cell-input';
import { getFailure, type Failure } from '@/domain/failure';
import { getColumn } from '@/domain/table';
import { getCell, getRowKey, NULL_CELL, type CellChange } from '@/domain/table-row';
import { useAppRuntime } from '@/state/app-runtime';
import { hasHref, removeInterruptedEdits, useInterruptedDraft } from '@/state/interrupted-edits';
import { useExecuteSql } from '@/state/project-queries';
import { useShowToast } from '@/ui/toast';

import { requireRow } from '../require-row';
import { getTableQueryOptions } from '../table-queries';
import { getRowHref } from '../table-routes';
import type { RowSnapshot } from './use-opened-row';
import { useRowWriter, type RowWriter } from './use-row-writer';
import type { WriteOutcome } from './write-outcome';

const editsSchema = z.array(
  z.object({
    columnName: z.string(),
    value: z.string().nullable(),
    original: z.object({ value: z.string().nullable(), isTruncated: z.boolean(), hash: z.string().optional() }),
  }),
);

type FieldError = { columnName: string; message: string };

/** `wholeValues` replaces previews; `structure` also reads the table's columns again. */
type ReloadScope = 'wholeValues' | 'structure';

export type RowEditor = RowSnapshot & {
  writer: RowWriter;
  /** Reopens this editor. */
  href: Href;
  /** Unvalidated input. Each edit keeps the cell that the user saw, so a reload cannot hide a conflict. */
  edits: readonly CellChange[];
  fieldErrors: readonly FieldError[];
  /** An undefined `value` restores the stored value, or the default of a new row. */
  setInput(columnName: string, value: string | null | undefined): void;
  /** Returns the write for the edits, or null after it has set `fieldErrors`. */
  validateEdits(): RowWrite | null;
  reloadRow(scope: ReloadScope): void;
  isReloading: boolean;
  reloadFailure: Failure | null;
  retryReload(): void;
  /** True if any cell that is still truncated exceeds `MAX_VALUE_LENGTH`. */
  hasWholeValues: boolean;
};

export function useRowEditor(projectRef: string, initialSnapshot: RowSnapshot): RowEditor {
  const { session } = useAppRuntime();
  const queryClient = useQueryClient();
  const executeSql = useExecuteSql(projectRef);
  const showToast = useShowToast();
  const [snapshot, setSnapshot] = useState(initialSnapshot);
  const { table, row } = snapshot;
  const href = getRowHref(projectRef, table, row ? { kind: 'existing', key: getRowKey(table, row) } : { kind: 'new' });
  const [allEdits, setEdits] = useState<readonly CellChange[]>(useInterruptedDraft(href, editsSchema) ?? []);
  const edits = allEdits.filter(({ columnName }) => table.columns.some(({ name }) => name === columnName));
  const [fieldErrors, setFieldErrors] = useState<readonly FieldError[]>([]);

  function applyOutcome({ result }: WriteOutcome): void {
    if (result.kind === 'stored' || result.kind === 'deleted') {
      // A lock during the request has retained the edits as unsaved. Continuing them would repeat the write.
      removeInterruptedEdits(session, (edit) => hasHref(edit, href));
    }
    if (result.kind === 'stored') {
      setSnapshot({ table, row: result.row });
      setEdits([]);
    } else if (result.kind === 'conflict') {
      // The user is now shown the other version, so the next save may replace it.
      setSnapshot({ table, row: result.row });
      setEdits(edits.map((edit) => ({ ...edit, original: getCell(table, result.row, edit.columnName) })));
    } else if (result.kind === 'rejected') {
      setFieldErrors(result.columnNames.map((columnName) => ({ columnName, message: result.message })));
    } else if (result.kind === 'deleted') {
      showToast({ message: 'Row deleted' });
    }
  }
  const writer = useRowWriter(projectRef, table, applyOutcome);

  async function readSnapshot(scope: ReloadScope): Promise<RowSnapshot> {
    if (scope === 'wholeValues') {
      return { table, row: row && requireRow(await readWholeRow(executeSql, table, row)) };
    }
    const opened = await queryClient.fetchQuery({
      ...getTableQueryOptions(executeSql, projectRef, table),
      staleTime: 0,
    });
    return {
      table: opened.table,
      row: row && requireRow(await readRow(executeSql, opened.table, getRowKey(table, row))),
    };
  }
  const reload = useMutation({ mutationFn: readSnapshot, onMutate: writer.clearOutcome, onSuccess: setSnapshot });

  function setInput(columnName: string, value: string | null | undefined): void {
    const storedCell = row ? getCell(table, row, columnName) : NULL_CELL;
    setEdits((current) => {
      const original = current.find((edit) => edit.columnName === columnName)?.original ?? storedCell;
      const otherEdits = current.filter((edit) => edit.columnName !== columnName);
      const isUnchanged = value === undefined || (row !== null && value === storedCell.value);
      return isUnchanged ? otherEdits : [...otherEdits, { columnName, value, original }];
    });
    setFieldErrors((current) => current.filter((error) => error.columnName !== columnName));
    writer.clearOutcome();
  }

  function validateEdits(): RowWrite | null {
    const changes: CellChange[] = [];
    const errors: FieldError[] = [];
    for (const edit of edits) {
      const parsed = edit.value === null ? edit : parseCellInput(getColumn(table, edit.columnName).kind, edit.value);
      if ('value' in parsed) {
        changes.push({ ...edit, value: parsed.value });
      } else {
        errors.push({ columnName: edit.columnName, message: parsed.errorText });
      }
    }
    setFieldErrors(errors);
    reload.reset();
    if (errors.length > 0) {
      return null;
    }
    return row ? { kind: 'update', row, changes } : { kind: 'insert', values: changes };
  }

  return {
    table,
    row,
    writer,
    href,
    edits,
    fieldErrors,
    setInput,
    validateEdits,
    reloadRow: (scope) => reload.mutate(scope),
    isReloading: reload.isPending,
    reloadFailure: reload.error && getFailure(reload.error),
    retryReload: () => reload.mutate(reload.variables ?? 'structure'),
    hasWholeValues: reload.variables === 'wholeValues' && reload.data === snapshot,
  };
}
