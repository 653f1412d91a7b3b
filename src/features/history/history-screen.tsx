import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import History from 'lucide-react-native/icons/history';
import SearchX from 'lucide-react-native/icons/search-x';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';

import { getFailure } from '@/domain/failure';
import { formatCount } from '@/domain/format';
import { MAX_HISTORY_RUN_COUNT } from '@/domain/query-run';
import { OfflineBanner } from '@/shell/offline-banner';
import { StorageProblemNotices } from '@/shell/storage-problem-notices';
import { useAppRuntime } from '@/state/app-runtime';
import { useConnection } from '@/state/connection-context';
import { useRunState } from '@/state/sql/run-store';
import { useStoredRecords } from '@/state/sql/use-stored-records';
import { ConfirmationSheet } from '@/ui/confirmation-sheet';
import { EmptyState } from '@/ui/empty-state';
import { FailureMessage } from '@/ui/failure-message';
import { Header } from '@/ui/header';
import { IconButton } from '@/ui/icon-button';
import { ListContent } from '@/ui/list-content';
import { ListGroupItem } from '@/ui/list-group';
import { QueryView } from '@/ui/query-view';
import { Screen } from '@/ui/screen';
import { SearchField } from '@/ui/search-field';
import { ListSkeleton } from '@/ui/skeleton';
import { useShowToast } from '@/ui/toast';
import { useCurrentTime } from '@/ui/use-current-time';

import { groupRuns, matchesEntry } from './history-entries';
import { HistoryEntrySheet } from './history-entry-sheet';
import { HistoryRow } from './history-row';

/** The runs of the active profile. */
export function HistoryScreen(): ReactNode {
  const { stores } = useAppRuntime();
  const { profileId } = useConnection();
  const showToast = useShowToast();
  const nowMs = useCurrentTime(null);
  const history = useStoredRecords('history', stores.history);
  const currentRun = useRunState(({ run }) => run);
  const [searchText, setSearchText] = useState('');
  const [openEntryId, setOpenEntryId] = useState<string | null>(null);
  const [isConfirmingClear, setIsConfirmingClear] = useState(false);

  const runs = history.data?.filter((run) => run.profileId === profileId) ?? [];
  const entries = groupRuns(runs).filter((entry) => matchesEntry(searchText, entry));
  const openEntry = entries.find(({ id }) => id === openEntryId);
  const runningIds =
    currentRun?.targets.flatMap((target) => (target.status === 'running' ? target.historyId : [])) ?? [];
  const hasRuns = runs.length > 0;
  const deletion = useMutation({
    mutationFn: () => stores.history.deleteRecords(runs),
    onSuccess: () => showToast({ message: 'History cleared' }),
  });

  return (
    <Screen
      header={
        <Header
          title="Query history"
          subtitle={hasRuns ? formatCount(runs.length, 'run') : undefined}
          action={
            hasRuns && (
              <IconButton
                icon={Trash2}
                label="Clear history"
                isPending={deletion.isPending}
                onPress={() => setIsConfirmingClear(true)}
              />
            )
          }
        />
      }
    >
      <ListContent
        data={entries}
        keyExtractor={({ id }) => id}
        header={
          <>
            {hasRuns && <SearchField label="Search history" value={searchText} onChangeText={setSearchText} />}
            <OfflineBanner detail="You can open past SQL but not run it." />
            <StorageProblemNotices />
            {deletion.error && <FailureMessage failure={getFailure(deletion.error)} />}
            <QueryView query={history} skeleton={<ListSkeleton />}>
              {() => entries.length === 0 && <NoRuns isSearching={hasRuns} />}
            </QueryView>
          </>
        }
        renderItem={({ item: entry, index }) => (
          <ListGroupItem isFirst={index === 0} isLast={index === entries.length - 1}>
            <HistoryRow entry={entry} runningIds={runningIds} nowMs={nowMs} onPress={() => setOpenEntryId(entry.id)} />
          </ListGroupItem>
        )}
      />
      {openEntry && (
        <HistoryEntrySheet
          entry={openEntry}
          runningIds={runningIds}
          nowMs={nowMs}
          onClose={() => setOpenEntryId(null)}
        />
      )}
      {isConfirmingClear && (
        <ConfirmationSheet
          title="Clear the history?"
          consequence="This profile’s runs are deleted from this phone. Playbooks and today’s run count stay."
          confirmLabel={`Delete ${formatCount(runs.length, 'run')}`}
          isDestructive
          onConfirm={deletion.mutate}
          onClose={() => setIsConfirmingClear(false)}
        />
      )}
    </Screen>
  );
}

function NoRuns({ isSearching }: { isSearching: boolean }): ReactNode {
  if (isSearching) {
    return <EmptyState icon={SearchX} title="No matching runs" detail="Search looks at SQL, projects and errors." />;
  }
  return (
    <EmptyState
      icon={History}
      title="No runs yet"
      detail={`Your last ${MAX_HISTORY_RUN_COUNT} runs are listed here, without their results.`}
      action={{ label: 'Open SQL editor', onPress: () => router.dismissTo('/sql') }}
    />
  );
}
