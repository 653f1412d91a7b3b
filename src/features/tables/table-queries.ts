import type { QueryClient, QueryKey } from '@tanstack/react-query';

import { openTable, type OpenedTable } from '@/database/tables/open-table';
import type { PageRequest } from '@/database/tables/page-clauses';
import type { RowPage } from '@/database/tables/read-page';
import type { ExecuteSql } from '@/domain/execute-sql';
import type { TableInfo, TableName } from '@/domain/table';
import { getRowKey, type TableRow } from '@/domain/table-row';
import { getDatabaseQueryKey } from '@/state/project-queries';

export function getTableQueryOptions(
  executeSql: ExecuteSql,
  projectRef: string,
  { schema, name }: TableName,
): { queryKey: QueryKey; queryFn: () => Promise<OpenedTable> } {
  return {
    queryKey: getDatabaseQueryKey(projectRef, 'openedTable', schema, name),
    queryFn: () => openTable(executeSql, { schema, name }),
  };
}

export function getPageQueryKey(projectRef: string, table: TableInfo | undefined, request: PageRequest): QueryKey {
  return getDatabaseQueryKey(projectRef, 'rowPage', table?.signature, table?.pagingKey, request);
}

/** Replaces `oldRow` in every cached page, or removes it if `newRow` is null, so that no page shows it until its refetch. */
export function replaceCachedRow(
  queryClient: QueryClient,
  projectRef: string,
  { table, oldRow, newRow }: { table: TableInfo; oldRow: TableRow; newRow: TableRow | null },
): void {
  const serializeKey = (row: TableRow): string => JSON.stringify(getRowKey(table, row));
  const oldKey = serializeKey(oldRow);

  function updatePage(page: RowPage): RowPage {
    if (page.table.signature !== table.signature) {
      return page;
    }
    return { ...page, rows: page.rows.flatMap((row) => (serializeKey(row) === oldKey ? (newRow ?? []) : row)) };
  }

  queryClient.setQueriesData<RowPage>(
    { queryKey: getDatabaseQueryKey(projectRef, 'rowPage', table.signature) },
    (page) => page && updatePage(page),
  );
  queryClient.setQueryData<OpenedTable>(
    getDatabaseQueryKey(projectRef, 'openedTable', table.schema, table.name),
    (opened) => opened && { ...opened, firstPage: updatePage(opened.firstPage) },
  );
}
