import {
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { listBuckets } from '@/api/storage/buckets';
import { listEntryPage, type EntryPage, type PagePosition } from '@/api/storage/list-objects';
import type { StorageClient } from '@/api/storage/storage-client';
import { getFailure, type Failure } from '@/domain/failure';
import { isPlaceholderKey, type Bucket, type StorageEntry } from '@/domain/storage';
import { useServices } from '@/services-context';
import { useConnection } from '@/state/connection-context';
import { invalidateAfterWrite, useScreenQuery } from '@/state/project-queries';
import { updateProjectSummary } from '@/state/project-summary';
import { useProjects } from '@/state/projects';
import { useReportWrite } from '@/state/write-reports';
import { useShowToast } from '@/ui/toast';

import type { BucketScope } from './storage-routes';

const FIRST_POSITION: PagePosition = {};
// The host of a paused project answers with 540 or 500, or its name does not resolve.
const POSSIBLY_PAUSED_KINDS: readonly Failure['kind'][] = ['projectPaused', 'serverError', 'connectionLost'];

export function getBucketsQueryKey(projectRef: string): QueryKey {
  return [projectRef, 'storage', 'buckets'];
}

/** Without `parts`, it matches everything that was read from the bucket. */
export function getObjectsQueryKey({ project, bucket }: BucketScope, ...parts: unknown[]): QueryKey {
  return [project.ref, 'storage', 'objects', bucket.id, ...parts];
}

export function useStorageClient(projectRef: string): StorageClient {
  return useConnection().getStorageClient(projectRef);
}

/**
 * Returns a function that awaits `write` and confirms it with `successMessage`.
 * It invalidates `queryKey` after a failure too, because a failed write can have been applied.
 */
export function useTrackWrite(queryKey: QueryKey): (write: Promise<void>, successMessage: string) => Promise<void> {
  const { queryClient } = useConnection();
  const { haptics } = useServices();
  const showToast = useShowToast();
  return async (write, successMessage) => {
    await write.finally(() => void invalidateAfterWrite(queryClient, queryKey));
    haptics.playFeedback('success');
    showToast({ message: successMessage });
  };
}

/** `useTrackWrite` for a write outside the task queue. If it fails after its screen closed, Projects names `subject`. */
export function useTrackScreenWrite(
  projectRef: string,
  queryKey: QueryKey,
): (subject: string, write: Promise<void>, successMessage: string) => Promise<void> {
  const trackWrite = useTrackWrite(queryKey);
  const reportWrite = useReportWrite(projectRef);
  return (subject, write, successMessage) => reportWrite(subject, trackWrite(write, successMessage));
}

/** Refreshes the project list if `error` can mean a paused project, so that `ProjectGate` shows that state. */
export function useProjectStatusCheck(error: Error | null): void {
  const { refetch } = useProjects();
  useEffect(() => {
    if (error !== null && POSSIBLY_PAUSED_KINDS.includes(getFailure(error).kind)) {
      void refetch();
    }
  }, [error, refetch]);
}

export function useBuckets(projectRef: string): UseQueryResult<Bucket[]> {
  const { client, queryClient } = useConnection();
  const query = useScreenQuery({
    queryKey: getBucketsQueryKey(projectRef),
    async queryFn() {
      const buckets = await listBuckets(client, projectRef);
      updateProjectSummary(queryClient, projectRef, { bucketCount: buckets.length });
      return buckets;
    },
  });
  useProjectStatusCheck(query.error);
  return query;
}

function selectVisibleEntries({ pages }: InfiniteData<EntryPage>): StorageEntry[] {
  const entries = pages
    .flatMap((page) => page.entries)
    .filter((entry) => entry.kind === 'directory' || !isPlaceholderKey(entry.key));
  // Paging by offset repeats an entry if an object is added between two pages.
  return [...new Map(entries.map((entry) => [entry.key, entry])).values()];
}

export type EntriesQuery = UseInfiniteQueryResult<StorageEntry[]>;

export function useDirectoryEntries(scope: BucketScope, prefix: string, searchText = ''): EntriesQuery {
  const client = useStorageClient(scope.project.ref);
  const query = useInfiniteQuery({
    queryKey: getObjectsQueryKey(scope, 'list', prefix, searchText),
    queryFn: ({ pageParam }) =>
      listEntryPage(client, { bucketId: scope.bucket.id, prefix, searchText, position: pageParam }),
    initialPageParam: FIRST_POSITION,
    getNextPageParam: (page) => page.nextPosition,
    select: selectVisibleEntries,
    subscribed: useIsFocused(),
  });
  useProjectStatusCheck(query.error);
  return query;
}
