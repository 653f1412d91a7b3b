import type { ReactNode } from 'react';

import { getFailure } from '@/domain/failure';

import { FailureMessage } from './failure-message';

type QueryState<Data> = { data: Data | undefined; error: unknown; isFetching: boolean; refetch: () => unknown };

type QueryViewProps<Data> = {
  query: QueryState<Data>;
  skeleton: ReactNode;
  /** How a failure is shown when there is no data: `notice` for one section of a screen. */
  failureLayout?: 'notice' | 'page';
  /** Omitted when a virtualized list renders the data and this view is its header. */
  children?: (data: Data) => ReactNode;
};

/** Renders the loading, failed and offline states of `query`. Cached data stays visible below a failed refresh. */
export function QueryView<Data>({
  query,
  skeleton,
  failureLayout = 'page',
  children,
}: QueryViewProps<Data>): ReactNode {
  const failure = query.error ? getFailure(query.error) : null;
  const retryProps = { onRetry: () => void query.refetch(), isRetrying: query.isFetching };

  if (query.data === undefined) {
    return failure === null ? skeleton : <FailureMessage failure={failure} layout={failureLayout} {...retryProps} />;
  }
  return (
    <>
      {/* The screen's Offline banner already explains cached data. */}
      {failure !== null && failure.kind !== 'offline' && <FailureMessage failure={failure} {...retryProps} />}
      {children?.(query.data)}
    </>
  );
}

/** One notice per kind of failure among `queries`, for a screen whose sections show "Unavailable" themselves. */
export function QueryFailures({ queries }: { queries: readonly QueryState<unknown>[] }): ReactNode {
  const failedQueries = queries.filter((query) => query.error);
  const failuresByKind = new Map(
    failedQueries.map((query) => getFailure(query.error)).map((failure) => [failure.kind, failure]),
  );
  failuresByKind.delete('offline');

  return [...failuresByKind].map(([kind, failure]) => (
    <FailureMessage
      key={kind}
      failure={failure}
      isRetrying={failedQueries.some((query) => query.isFetching)}
      onRetry={() => failedQueries.forEach((query) => query.refetch())}
    />
  ));
}
