import { router } from 'expo-router';
import Building2 from 'lucide-react-native/icons/building-2';
import type { ReactNode } from 'react';

import { capitalizeText, formatCount } from '@/domain/format';
import { OfflineBanner } from '@/shell/offline-banner';
import { useOrganizations } from '@/state/organizations';
import { useActiveProfile } from '@/state/profiles';
import { useProjects } from '@/state/projects';
import { Avatar } from '@/ui/avatar';
import { EmptyState } from '@/ui/empty-state';
import { LargeTitle } from '@/ui/header';
import { ListGroup } from '@/ui/list-group';
import { ListRow } from '@/ui/list-row';
import { QueryView } from '@/ui/query-view';
import { Screen, ScrollContent } from '@/ui/screen';
import { ListSkeleton } from '@/ui/skeleton';

export function OrganizationsScreen(): ReactNode {
  const query = useOrganizations();
  const projects = useProjects().data;
  const profile = useActiveProfile();

  return (
    <Screen>
      <ScrollContent onRefresh={query.refetch}>
        <LargeTitle title="Organizations" subtitle={profile?.label} hasTopMargin />
        {query.data && <OfflineBanner />}
        <QueryView query={query} skeleton={<ListSkeleton rowCount={2} hasIcons />}>
          {(organizations) =>
            organizations.length === 0 ? (
              <EmptyState
                icon={Building2}
                title="No organizations in this account"
                detail="Create or join one in the Supabase dashboard, then refresh."
                action={{ label: 'Refresh', onPress: query.refetch, isPending: query.isFetching }}
              />
            ) : (
              <ListGroup>
                {organizations.map(({ id, name, plan }) => (
                  <ListRow
                    key={id}
                    title={name}
                    titleVariant="bodyStrong"
                    subtitle={projects && formatCount(projects.filter(({ orgId }) => orgId === id).length, 'project')}
                    value={plan === null ? 'Plan unavailable' : capitalizeText(plan)}
                    leading={<Avatar name={name} />}
                    onPress={() => router.navigate({ pathname: '/orgs/[id]', params: { id } })}
                  />
                ))}
              </ListGroup>
            )
          }
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}
