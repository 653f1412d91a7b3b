import { useQuery, useQueryClient, type QueryClient, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import { useId } from 'react';

import { readRow } from '@/database/tables/read-row';
import type { TableInfo, TableName } from '@/domain/table';
import type { TableRow } from '@/domain/table-row';
import { useExecuteSql } from '@/state/project-queries';

import { getTableQueryOptions } from '../table-queries';
import type { RowTarget } from '../table-routes';

/** `row` is null for a row that is not inserted yet. */
export type RowSnapshot = { table: TableInfo; row: TableRow | null };

type OpenedRow = { kind: 'found'; snapshot: RowSnapshot } | { kind: 'missing' | 'ambiguous' };

// This is not a database query key, because no write may replace the row below an open form.
function getOpenedRowKey(projectRef: string, { schema, name }: TableName, snapshotId: string): QueryKey {
  return [projectRef, 'openedRow', schema, name, snapshotId];
}

/** Lets the editor whose target has `snapshotId` open without a request. */
export function storeRowSnapshot(
  queryClient: QueryClient,
  projectRef: string,
  snapshotId: string,
  snapshot: RowSnapshot,
): void {
  queryClient.setQueryData<OpenedRow>(getOpenedRowKey(projectRef, snapshot.table, snapshotId), {
    kind: 'found',
    snapshot,
  });
}

export function useOpenedRow(projectRef: string, tableName: TableName, target: RowTarget): UseQueryResult<OpenedRow> {
  const queryClient = useQueryClient();
  const executeSql = useExecuteSql(projectRef);
  const editorId = useId();
  const tableQueryOptions = getTableQueryOptions(executeSql, projectRef, tableName);

  async function openRow(): Promise<OpenedRow> {
    const { table } = await queryClient.fetchQuery(tableQueryOptions);
    if (target.kind === 'new') {
      return { kind: 'found', snapshot: { table, row: null } };
    }
    if (target.key === null) {
      return { kind: 'missing' };
    }
    const lookup = await readRow(executeSql, table, target.key);
    return lookup.kind === 'found' ? { kind: 'found', snapshot: { table, row: lookup.row } } : lookup;
  }

  // Outdated metadata can be the cause, so a retry must read it again.
  async function invalidateTable(error: unknown): Promise<never> {
    await queryClient.invalidateQueries({ queryKey: tableQueryOptions.queryKey, refetchType: 'none' });
    throw error;
  }

  return useQuery({
    queryKey: getOpenedRowKey(projectRef, tableName, (target.kind === 'existing' && target.snapshotId) || editorId),
    queryFn: () => openRow().catch(invalidateTable),
    staleTime: Infinity,
    gcTime: 0,
  });
}
