import Database from 'lucide-react-native/icons/database';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatRelativeTime, joinMetadata } from '@/domain/format';
import { matchesSearch } from '@/domain/search';
import { OfflineBanner } from '@/shell/offline-banner';
import { ProjectRow } from '@/shell/project-row';
import { StorageProblemNotices } from '@/shell/storage-problem-notices';
import { useCheckAccess } from '@/state/access';
import { useOrganizations } from '@/state/organizations';
import { useProjects } from '@/state/projects';
import { CapsuleButton } from '@/ui/capsule-button';
import { EmptyState } from '@/ui/empty-state';
import { HeaderBar, LargeTitle } from '@/ui/header';
import { IconButton } from '@/ui/icon-button';
import { ListContent } from '@/ui/list-content';
import { ListGroup } from '@/ui/list-group';
import { QueryView } from '@/ui/query-view';
import { Screen } from '@/ui/screen';
import { SearchField } from '@/ui/search-field';
import { ListSkeleton } from '@/ui/skeleton';
import { Text } from '@/ui/text';
import { SPACING } from '@/ui/tokens';
import { useCurrentTime } from '@/ui/use-current-time';

import { InterruptedEditNotices } from './interrupted-edit-notices';
import { ProfileSwitcher } from './profile-switcher';
import { groupProjects, summarizeStatuses, type ProjectListItem } from './project-list-items';

export function ProjectsScreen(): ReactNode {
  const projects = useProjects();
  const organizations = useOrganizations();
  const checkAccess = useCheckAccess();
  const nowMs = useCurrentTime();
  // Null while the search field is closed.
  const [searchText, setSearchText] = useState<string | null>(null);
  const matchingProjects = (projects.data ?? []).filter(({ name, region }) =>
    matchesSearch(searchText ?? '', name, region),
  );

  function refreshLists(): Promise<unknown> {
    return Promise.all([projects.refetch(), organizations.refetch()]);
  }

  function renderItem({ item }: { item: ProjectListItem }): React.JSX.Element {
    if (item.kind === 'heading') {
      return (
        <Text role="heading" variant="footnoteStrong" color="muted" style={styles.heading}>
          {item.title}
        </Text>
      );
    }
    const { project } = item;
    return (
      <View style={styles.card}>
        <ListGroup>
          <ProjectRow
            project={project}
            subtitle={joinMetadata(project.region, formatRelativeTime(Date.parse(project.fetchedAt), nowMs))}
            access={checkAccess('openProject', { project })}
          />
        </ListGroup>
      </View>
    );
  }

  const header =
    searchText === null ? (
      <HeaderBar>
        <ProfileSwitcher />
        <IconButton icon={Search} label="Search" onPress={() => setSearchText('')} />
      </HeaderBar>
    ) : (
      <HeaderBar>
        <SearchField label="Search projects" value={searchText} onChangeText={setSearchText} autoFocus isFlexible />
        <CapsuleButton variant="link" label="Cancel" onPress={() => setSearchText(null)} />
      </HeaderBar>
    );

  return (
    <Screen header={header}>
      <ListContent
        data={groupProjects(matchingProjects, organizations.data ?? [])}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.kind}
        renderItem={renderItem}
        onRefresh={refreshLists}
        header={
          <>
            <LargeTitle title="Projects" subtitle={summarizeStatuses(projects.data ?? [])} />
            {projects.data && <OfflineBanner />}
            <StorageProblemNotices />
            <InterruptedEditNotices />
            <QueryView query={projects} skeleton={<ListSkeleton hasIcons />} />
            {projects.data?.length === 0 && (
              <EmptyState
                icon={Database}
                title="No projects in this account"
                detail="Create a project in the Supabase dashboard, then refresh."
                action={{ label: 'Refresh', onPress: refreshLists, isPending: projects.isFetching }}
              />
            )}
            {Boolean(projects.data?.length) && matchingProjects.length === 0 && (
              <EmptyState icon={SearchX} title="No matching projects" detail="Search by name or region." />
            )}
          </>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: 6, paddingTop: SPACING.sm, paddingBottom: SPACING.sm },
  card: { paddingBottom: SPACING.sm },
});
