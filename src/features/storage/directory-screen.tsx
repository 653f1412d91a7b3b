import { router, useNavigation } from 'expo-router';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import SearchX from 'lucide-react-native/icons/search-x';
import Upload from 'lucide-react-native/icons/upload';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { joinMetadata } from '@/domain/format';
import { CapsuleButton } from '@/ui/capsule-button';
import { EmptyState } from '@/ui/empty-state';
import { FailureMessage } from '@/ui/failure-message';
import { Header } from '@/ui/header';
import { IconButton } from '@/ui/icon-button';
import { Row } from '@/ui/layout';
import { SearchField } from '@/ui/search-field';
import { SPACING } from '@/ui/tokens';
import { useDebouncedValue } from '@/ui/use-debounced-value';

import { Breadcrumb } from './breadcrumb';
import { BucketGate } from './bucket-gate';
import { EntryList } from './entry-list';
import { EntrySheets, type EntrySheet } from './entry-sheets';
import { SelectionActions, useSelection } from './selection';
import { SourceMenu } from './source-menu';
import { useDirectoryEntries } from './storage-queries';
import {
  getDirectoryHref,
  getNewDirectoryHref,
  parseRouteParameters,
  useRouteParameters,
  type BucketScope,
} from './storage-routes';
import { StorageScreen } from './storage-screen';
import { useBucketTasks } from './use-bucket-tasks';

export function DirectoryScreen(): ReactNode {
  return <BucketGate title="Files">{(scope) => <Directory scope={scope} />}</BucketGate>;
}

function Directory({ scope }: { scope: BucketScope }): ReactNode {
  const { project, bucket } = scope;
  const { prefix } = useRouteParameters();
  const navigation = useNavigation();
  const tasks = useBucketTasks(scope);
  const [searchText, setSearchText] = useState('');
  const appliedSearchText = useDebouncedValue(searchText.trim());
  const query = useDirectoryEntries(scope, prefix, appliedSearchText);
  const selection = useSelection();
  const [entrySheet, setEntrySheet] = useState<EntrySheet | null>(null);
  const [isAddMenuOpen, setIsAddMenuOpen] = useState(false);
  const entries = query.data ?? [];
  const containerNoun = prefix === '' ? 'bucket' : 'folder';

  // Each directory is a screen of the stack, but one that a link opened has no ancestors below it.
  function openAncestor(ancestorPrefix: string): void {
    const routes = navigation.getState()?.routes ?? [];
    const depth = [...routes].reverse().findIndex(({ params }) => {
      const parameters = parseRouteParameters(params);
      return (
        parameters.ref === project.ref && parameters.bucketId === bucket.id && parameters.prefix === ancestorPrefix
      );
    });
    if (depth > 0) {
      router.dismiss(depth);
    } else {
      router.replace(getDirectoryHref(scope, ancestorPrefix));
    }
  }

  const header = (
    <>
      <Header
        title={bucket.name}
        subtitle={joinMetadata(bucket.isPublic ? 'Public bucket' : 'Private bucket', project.name)}
        action={<IconButton icon={Upload} label="Upload or add a folder" onPress={() => setIsAddMenuOpen(true)} />}
      />
      <View style={styles.toolbar}>
        <SearchField label="Search this folder" value={searchText} onChangeText={setSearchText} />
        <Row gap="sm" style={styles.pathRow}>
          <Breadcrumb bucketName={bucket.name} prefix={prefix} onSelect={openAncestor} />
          <View>
            {selection.isActive && <CapsuleButton variant="link" label="Done" onPress={selection.endSelection} />}
            {!selection.isActive && entries.length > 0 && (
              <CapsuleButton variant="link" label="Select" onPress={() => selection.setKeys([])} />
            )}
          </View>
        </Row>
      </View>
    </>
  );
  const footer = selection.isActive ? (
    <SelectionActions
      scope={scope}
      entries={entries}
      hasUnloadedEntries={query.hasNextPage}
      selection={selection}
      onDelete={tasks.startDeletion}
    />
  ) : (
    tasks.pickerFailure && <FailureMessage failure={tasks.pickerFailure} />
  );
  const emptyState =
    appliedSearchText === '' ? (
      <EmptyState
        icon={FolderOpen}
        title={`This ${containerNoun} is empty`}
        detail="Upload from Files or Photos, or add a folder."
        action={{ label: 'Add files', onPress: () => setIsAddMenuOpen(true) }}
      />
    ) : (
      <EmptyState
        icon={SearchX}
        title="No matches"
        detail={`No name in this folder starts with “${appliedSearchText}”.`}
      />
    );

  return (
    <StorageScreen project={project} header={header} footer={footer}>
      <EntryList
        key={appliedSearchText}
        scope={scope}
        query={query}
        selection={selection}
        emptyState={emptyState}
        onShowOptions={(entry) => setEntrySheet({ name: 'menu', entry })}
      />
      {entrySheet && <EntrySheets scope={scope} tasks={tasks} sheet={entrySheet} onChangeSheet={setEntrySheet} />}
      {isAddMenuOpen && (
        <SourceMenu
          title={`Add to this ${containerNoun}`}
          scope={scope}
          destination={prefix}
          otherItems={[
            { title: 'New folder', icon: FolderPlus, onPress: () => router.push(getNewDirectoryHref(scope, prefix)) },
          ]}
          onSelect={(source) => tasks.startUpload(source, prefix)}
          onClose={() => setIsAddMenuOpen(false)}
        />
      )}
    </StorageScreen>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: SPACING.lg, paddingTop: 2 },
  pathRow: { paddingRight: SPACING.xs },
});
