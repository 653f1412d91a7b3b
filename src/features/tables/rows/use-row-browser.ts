import { skipToken, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import type { OpenedTable } from '@/database/tables/open-table';
import { FIRST_PAGE_CURSOR, type PageCursor } from '@/database/tables/page-clauses';
import { readPage, type RowPage } from '@/database/tables/read-page';
import { getFailure, type Failure } from '@/domain/failure';
import type { RowCriteria } from '@/domain/row-criteria';
import type { TableName } from '@/domain/table';
import { useExecuteSql, useScreenQuery } from '@/state/project-queries';
import { useDebouncedValue } from '@/ui/use-debounced-value';

import { getPageQueryKey, getTableQueryOptions } from '../table-queries';

export type RowBrowser = {
  tableQuery: UseQueryResult<OpenedTable>;
  /** Its `searchText` is as typed; the request follows once typing pauses. */
  criteria: RowCriteria;
  updateCriteria(update: Partial<RowCriteria>): void;
  isFiltered: boolean;
  /** While `isLoadingPage` is true, this is still the previous page. */
  page: RowPage | undefined;
  pageIndex: number;
  /** Changes when `page` becomes another page, and not when it is refreshed. */
  pageKey: string;
  isLoadingPage: boolean;
  isFetching: boolean;
  failure: Failure | null;
  showNextPage(): void;
  showPreviousPage(): void;
  refreshRows(): Promise<unknown>;
};

export function useRowBrowser(projectRef: string, tableName: TableName): RowBrowser {
  const executeSql = useExecuteSql(projectRef);
  const tableQuery = useScreenQuery(getTableQueryOptions(executeSql, projectRef, tableName));
  const { table, firstPage, rowsFailure = null } = tableQuery.data ?? {};

  const [criteria, setCriteria] = useState<RowCriteria>({ searchText: '', filters: [], sort: null });
  const searchText = useDebouncedValue(criteria.searchText.trim());
  const isFiltered = searchText !== '' || criteria.filters.length > 0;

  // One cursor per page after the first. They are valid only for the order and the rows that produced them.
  const resultKey = JSON.stringify([{ ...criteria, searchText }, table?.signature, table?.pagingKey]);
  const [paging, setPaging] = useState<{ resultKey: string; cursors: PageCursor[] }>({ resultKey, cursors: [] });
  if (paging.resultKey !== resultKey) {
    setPaging({ resultKey, cursors: [] });
  }
  const { cursors } = paging;

  const request = { ...criteria, searchText, cursor: cursors.at(-1) ?? FIRST_PAGE_CURSOR };
  const usesFirstPage = table === undefined || (!isFiltered && criteria.sort === null && cursors.length === 0);
  const pageQuery = useScreenQuery<RowPage>({
    queryKey: getPageQueryKey(projectRef, table, request),
    queryFn: usesFirstPage ? skipToken : ({ signal }) => readPage(executeSql, table, request, { signal }),
    placeholderData: (previousPage) => previousPage ?? firstPage,
  });

  const page = usesFirstPage ? firstPage : pageQuery.data;
  const { error, isFetching, isPlaceholderData } = usesFirstPage ? tableQuery : pageQuery;
  const firstPageFailure = usesFirstPage ? rowsFailure : null;

  const requestedPageKey = `${cursors.length} ${resultKey}`;
  const [pageKey, setPageKey] = useState(requestedPageKey);
  if (pageKey !== requestedPageKey && !isPlaceholderData) {
    setPageKey(requestedPageKey);
  }

  return {
    tableQuery,
    criteria,
    updateCriteria: (update) => setCriteria((current) => ({ ...current, ...update })),
    isFiltered,
    page,
    pageIndex: cursors.length,
    pageKey,
    isLoadingPage: isPlaceholderData,
    isFetching,
    failure: error ? getFailure(error) : firstPageFailure,
    showNextPage() {
      if (page?.nextCursor) {
        setPaging({ resultKey, cursors: [...cursors, page.nextCursor] });
      }
    },
    showPreviousPage: () => setPaging({ resultKey, cursors: cursors.slice(0, -1) }),
    refreshRows: () => Promise.all([tableQuery.refetch(), !usesFirstPage && pageQuery.refetch()]),
  };
}
