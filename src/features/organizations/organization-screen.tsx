import { useLocalSearchParams } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';

import { listMembers } from '@/api/organizations';
import { capitalizeText } from '@/domain/format';
import type { Organization } from '@/domain/organization';
import { OfflineBanner } from '@/shell/offline-banner';
import { ProjectRow } from '@/shell/project-row';
import { useCheckAccess } from '@/state/access';
import { useAppRuntime } from '@/state/app-runtime';
import { useConnection } from '@/state/connection-context';
import { useOrganizations } from '@/state/organizations';
import { useProjects } from '@/state/projects';
import { useCachedQuery } from '@/state/use-cached-query';
import { EmptyState } from '@/ui/empty-state';
import { Header, navigateBack } from '@/ui/header';
import { ListGroup, SectionHeading } from '@/ui/list-group';
import { ListRow } from '@/ui/list-row';
import { QueryView } from '@/ui/query-view';
import { Screen, ScrollContent } from '@/ui/screen';
import { ListSkeleton } from '@/ui/skeleton';

import { MemberList } from './member-list';

export function OrganizationScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const organizations = useOrganizations();
  const organization = organizations.data?.find((candidate) => candidate.id === id);
  if (organization !== undefined) {
    return <OrganizationDetails organization={organization} />;
  }
  return (
    <Screen header={<Header title="Organization" />}>
      <ScrollContent>
        <QueryView query={organizations} skeleton={<ListSkeleton hasIcons />}>
          {() => (
            <EmptyState
              icon={SearchX}
              title="Organization not found"
              detail="It was removed, or it belongs to another profile."
              action={{ label: 'Show organizations', onPress: navigateBack }}
            />
          )}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}

function OrganizationDetails({ organization: { id, name, plan } }: { organization: Organization }): ReactNode {
  const { stores } = useAppRuntime();
  const { client } = useConnection();
  const checkAccess = useCheckAccess();
  const projectsQuery = useProjects();
  const projects = projectsQuery.data?.filter(({ orgId }) => orgId === id) ?? [];
  const members = useCachedQuery({
    cache: stores.cachedMembers,
    recordId: id,
    queryKey: ['members', id],
    fetchData: () => listMembers(client, id),
  });

  return (
    <Screen
      header={<Header title={name} subtitle={plan === null ? 'Plan unavailable' : `${capitalizeText(plan)} plan`} />}
    >
      <ScrollContent onRefresh={members.refetch}>
        {members.data && <OfflineBanner />}
        <SectionHeading title="Members" />
        <QueryView query={members} failureLayout="notice" skeleton={<ListSkeleton rowCount={3} hasIcons />}>
          {(data) => <MemberList members={data} />}
        </QueryView>
        <SectionHeading title="Projects" />
        <QueryView query={projectsQuery} failureLayout="notice" skeleton={<ListSkeleton rowCount={3} hasIcons />}>
          {() => (
            <ListGroup>
              {projects.map((project) => (
                <ProjectRow
                  key={project.ref}
                  project={project}
                  subtitle={project.region}
                  access={checkAccess('openProject', { project })}
                />
              ))}
              {projects.length === 0 && <ListRow title="No projects in this organization" titleColor="muted" />}
            </ListGroup>
          )}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}
