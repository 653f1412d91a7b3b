import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { Fragment, type ReactNode } from 'react';

import type { Project } from '@/domain/project';
import { ProjectGate } from '@/shell/project-gate';
import { EmptyState } from '@/ui/empty-state';
import { Header } from '@/ui/header';
import { QueryView } from '@/ui/query-view';
import { Screen, ScrollContent } from '@/ui/screen';

import { useBuckets } from './storage-queries';
import { useRouteParameters, type BucketScope } from './storage-routes';
import { StorageRowsSkeleton } from './storage-row';

type BucketGateProps = { title: string; children: (scope: BucketScope) => ReactNode };

/** The root of every screen inside a bucket. It renders `children` once the route's project and bucket are resolved. */
export function BucketGate(props: BucketGateProps): ReactNode {
  return (
    <ProjectGate action="browseFiles" title={props.title}>
      {(project) => <BucketResolver project={project} {...props} />}
    </ProjectGate>
  );
}

function BucketResolver({ project, title, children }: BucketGateProps & { project: Project }): ReactNode {
  const parameters = useRouteParameters();
  const buckets = useBuckets(project.ref);
  const bucket = buckets.data?.find(({ id }) => id === parameters.bucketId);

  if (bucket !== undefined) {
    // The key discards a selection or a draft if a link changes the route's parameters.
    return <Fragment key={JSON.stringify(parameters)}>{children({ project, bucket })}</Fragment>;
  }
  return (
    <Screen header={<Header title={title} subtitle={project.name} />}>
      <ScrollContent onRefresh={buckets.refetch}>
        <QueryView query={buckets} skeleton={<StorageRowsSkeleton />}>
          {() => (
            <EmptyState
              icon={SearchX}
              title="Bucket not found"
              detail="It may have been deleted."
              action={{ label: 'Show buckets', onPress: () => router.dismissTo(`/project/${project.ref}/storage`) }}
            />
          )}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}
