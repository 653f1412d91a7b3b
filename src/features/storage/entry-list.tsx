import { router, useNavigation } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { getFailure } from '@/domain/failure';
import { formatBytes, formatDate, joinMetadata } from '@/domain/format';
import { getDisplayName, type StorageEntry } from '@/domain/storage';
import { OfflineBanner } from '@/shell/offline-banner';
import { useSession } from '@/state/app-runtime';
import { CapsuleButton } from '@/ui/capsule-button';
import { FailureMessage } from '@/ui/failure-message';
import { Row } from '@/ui/layout';
import { ListContent } from '@/ui/list-content';
import { QueryView } from '@/ui/query-view';
import { useCurrentTime } from '@/ui/use-current-time';

import { getEntryIcon } from './entry-types';
import type { Selection } from './selection';
import type { EntriesQuery } from './storage-queries';
import { getDirectoryHref, getObjectHref, type BucketScope } from './storage-routes';
import { StorageRow, StorageRowsSkeleton } from './storage-row';

type EntryListProps = {
  scope: BucketScope;
  query: EntriesQuery;
  selection: Selection;
  emptyState: ReactNode;
  onShowOptions: (entry: StorageEntry) => void;
};

function describeEntry(entry: StorageEntry, nowMs: number): string {
  if (entry.kind === 'directory') {
    return 'Folder';
  }
  const { byteCount, updatedTimeMs } = entry;
  return joinMetadata(
    byteCount !== null && formatBytes(byteCount),
    updatedTimeMs !== null && formatDate(updatedTimeMs, nowMs),
  );
}

export function EntryList({ scope, query, selection, emptyState, onShowOptions }: EntryListProps): ReactNode {
  const navigation = useNavigation();
  const nowMs = useCurrentTime(null);
  const isOnline = useSession((session) => session.isOnline);
  // The failure of a later page is shown at the end of the list, where the user is.
  const listError = query.isFetchNextPageError ? null : query.error;
  const hasStatus = !query.data?.length || listError !== null || !isOnline;

  function openEntry({ kind, key }: StorageEntry): void {
    // The second tap of a double tap finds the screen covered.
    if (navigation.isFocused()) {
      router.push(kind === 'directory' ? getDirectoryHref(scope, key) : getObjectHref(scope, key));
    }
  }

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetching && !query.isError) {
      void query.fetchNextPage();
    }
  }

  function renderEntry(entry: StorageEntry): ReactElement {
    const content = {
      title: getDisplayName(entry.key),
      subtitle: describeEntry(entry, nowMs),
      icon: getEntryIcon(entry),
    };
    if (selection.isActive) {
      const accessory = selection.keys.has(entry.key) ? 'checked' : 'unchecked';
      return <StorageRow {...content} accessory={accessory} onPress={() => selection.toggleKey(entry.key)} />;
    }
    return (
      <StorageRow
        {...content}
        accessory={entry.kind === 'directory' ? 'chevron' : 'options'}
        onPress={() => openEntry(entry)}
        onShowOptions={() => onShowOptions(entry)}
      />
    );
  }

  return (
    <ListContent
      data={query.data}
      keyExtractor={(entry) => entry.key}
      getItemType={(entry) => entry.kind}
      renderItem={({ item }) => renderEntry(item)}
      onRefresh={query.refetch}
      onEndReached={loadNextPage}
      onEndReachedThreshold={2}
      header={
        hasStatus && (
          <QueryView query={{ ...query, error: listError }} skeleton={<StorageRowsSkeleton />}>
            {(entries) => (
              <>
                <OfflineBanner />
                {entries.length === 0 && !query.hasNextPage && emptyState}
              </>
            )}
          </QueryView>
        )
      }
      ListFooterComponent={<NextPageControl query={query} />}
    />
  );
}

/** Renders nothing after the last page. */
export function NextPageControl({ query }: { query: EntriesQuery }): ReactNode {
  const loadNextPage = (): void => void query.fetchNextPage();
  if (query.isFetchNextPageError) {
    return <FailureMessage failure={getFailure(query.error)} onRetry={loadNextPage} isRetrying={query.isFetching} />;
  }
  return (
    query.hasNextPage && (
      <Row style={styles.nextPage}>
        <CapsuleButton label="Load more" isPending={query.isFetching} onPress={loadNextPage} />
      </Row>
    )
  );
}

const styles = StyleSheet.create({ nextPage: { justifyContent: 'center' } });
