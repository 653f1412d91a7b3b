import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';

import { isLockedByTier } from '@/domain/access';
import { matchesSearch } from '@/domain/search';
import { OfflineBanner } from '@/shell/offline-banner';
import { StorageProblemNotices } from '@/shell/storage-problem-notices';
import { openPaywall, runIfAllowed, useAccess } from '@/state/access';
import { useAppRuntime } from '@/state/app-runtime';
import { openInEditor } from '@/state/open-in-editor';
import { useStoredRecords } from '@/state/sql/use-stored-records';
import { EmptyState } from '@/ui/empty-state';
import { FailureMessage } from '@/ui/failure-message';
import { HeaderBar, LargeTitle } from '@/ui/header';
import { IconButton } from '@/ui/icon-button';
import { Column } from '@/ui/layout';
import { ListContent } from '@/ui/list-content';
import { ListGroupItem } from '@/ui/list-group';
import { Notice } from '@/ui/notice';
import { QueryView } from '@/ui/query-view';
import { Screen } from '@/ui/screen';
import { SearchField } from '@/ui/search-field';
import { ListSkeleton } from '@/ui/skeleton';

import { PlaybookRow } from './playbook-row';
import { usePlaybookDeletion } from './use-playbook-deletion';

export function PlaybooksScreen(): ReactNode {
  const runtime = useAppRuntime();
  const access = useAccess('usePlaybooks');
  const playbooks = useStoredRecords('playbooks', runtime.stores.playbooks);
  const { deletePlaybook, failure } = usePlaybookDeletion();
  const [searchText, setSearchText] = useState('');
  const isLocked = isLockedByTier(access);
  const hasPlaybooks = Boolean(playbooks.data?.length);
  const matches = (playbooks.data ?? [])
    .filter(({ name, sql }) => matchesSearch(searchText, name, sql))
    .sort((left, right) => left.name.localeCompare(right.name) || left.createdAt.localeCompare(right.createdAt));

  return (
    <Screen
      header={
        <HeaderBar>
          {hasPlaybooks ? (
            <SearchField label="Search playbooks" value={searchText} onChangeText={setSearchText} isFlexible />
          ) : (
            <Column />
          )}
          <IconButton
            icon={Plus}
            label="New playbook"
            onPress={() => runIfAllowed(access, () => router.navigate('/playbook'))}
          />
        </HeaderBar>
      }
    >
      <ListContent
        data={matches}
        keyExtractor={({ id }) => id}
        header={
          <>
            <LargeTitle
              title="Playbooks"
              subtitle={hasPlaybooks && !isLocked ? 'Tap to load · Hold to edit · Swipe to delete' : undefined}
            />
            <OfflineBanner detail="You can open playbooks but not run them." />
            <StorageProblemNotices />
            {isLocked && (
              <Notice
                tone="accent"
                icon={Lock}
                title="Playbooks are part of Pro"
                detail={hasPlaybooks ? 'Hold one to read or copy it.' : undefined}
                action={{ label: 'See plans', onPress: () => openPaywall('playbooks') }}
              />
            )}
            {failure && <FailureMessage failure={failure} />}
            <QueryView query={playbooks} skeleton={<ListSkeleton rowCount={3} />}>
              {() => matches.length === 0 && <NoPlaybooks isSearching={hasPlaybooks} />}
            </QueryView>
          </>
        }
        renderItem={({ item: playbook, index }) => (
          <ListGroupItem isFirst={index === 0} isLast={index === matches.length - 1}>
            {/* The key stops a recycled row from inheriting another playbook's open swipe. */}
            <PlaybookRow
              key={playbook.id}
              playbook={playbook}
              isLocked={isLocked}
              onLoad={() =>
                runIfAllowed(access, () => openInEditor(runtime, { sql: playbook.sql, playbookId: playbook.id }))
              }
              onEdit={() => router.navigate({ pathname: '/playbook', params: { id: playbook.id } })}
              onDelete={() => deletePlaybook(playbook)}
            />
          </ListGroupItem>
        )}
      />
    </Screen>
  );
}

function NoPlaybooks({ isSearching }: { isSearching: boolean }): ReactNode {
  if (isSearching) {
    return <EmptyState icon={SearchX} title="No matching playbooks" detail="Search looks at names and SQL." />;
  }
  return (
    <EmptyState
      icon={BookOpen}
      title="No playbooks yet"
      detail="Write a query in the SQL editor and tap “Save as playbook” to keep it here."
      action={{ label: 'Open SQL editor', onPress: () => router.navigate('/sql') }}
    />
  );
}
