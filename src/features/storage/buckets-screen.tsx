import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import Globe from 'lucide-react-native/icons/globe';
import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement, type ReactNode } from 'react';

import { deleteBucket, setBucketVisibility } from '@/api/storage/buckets';
import { getDisabledReason, isLockedByTier } from '@/domain/access';
import { getFailure } from '@/domain/failure';
import type { Project } from '@/domain/project';
import type { Bucket } from '@/domain/storage';
import { OfflineBanner } from '@/shell/offline-banner';
import { ProjectGate } from '@/shell/project-gate';
import { openPaywall, runIfAllowed, useAccess } from '@/state/access';
import { EmptyState } from '@/ui/empty-state';
import { FailureMessage } from '@/ui/failure-message';
import { Header } from '@/ui/header';
import { IconButton } from '@/ui/icon-button';
import { ListContent } from '@/ui/list-content';
import { Notice } from '@/ui/notice';
import { QueryView } from '@/ui/query-view';

import { BucketChangeConfirmation, BucketMenu, type BucketChange } from './bucket-sheets';
import { getBucketsQueryKey, useBuckets, useStorageClient, useTrackScreenWrite } from './storage-queries';
import { getDirectoryHref, getNewBucketHref } from './storage-routes';
import { StorageRow, StorageRowsSkeleton } from './storage-row';
import { StorageScreen } from './storage-screen';

type ChangeRequest = { bucket: Bucket; change: BucketChange };

export function BucketsScreen(): ReactNode {
  return (
    <ProjectGate action="listBuckets" title="Storage">
      {(project) => <BucketList project={project} />}
    </ProjectGate>
  );
}

function BucketList({ project }: { project: Project }): ReactNode {
  const query = useBuckets(project.ref);
  const client = useStorageClient(project.ref);
  const trackWrite = useTrackScreenWrite(project.ref, getBucketsQueryKey(project.ref));
  const browseAccess = useAccess('browseFiles', { project });
  const changeAccess = useAccess('changeFiles', { project });
  const [menuBucket, setMenuBucket] = useState<Bucket | null>(null);
  const [changeRequest, setChangeRequest] = useState<ChangeRequest | null>(null);
  const mutation = useMutation({
    mutationFn({ bucket, change }: ChangeRequest) {
      if (change === 'delete') {
        return trackWrite(`Delete bucket ${bucket.name}`, deleteBucket(client, bucket.id), 'Bucket deleted');
      }
      const isPublic = change === 'makePublic';
      const visibility = isPublic ? 'public' : 'private';
      const write = setBucketVisibility(client, bucket.id, isPublic);
      return trackWrite(`Make ${bucket.name} ${visibility}`, write, `Bucket is now ${visibility}`);
    },
  });
  const isLocked = isLockedByTier(browseAccess);
  const newBucketAction = {
    isDisabled: getDisabledReason(changeAccess) !== null,
    onPress: () => runIfAllowed(changeAccess, () => router.navigate(getNewBucketHref(project))),
  };

  function renderBucket(bucket: Bucket): ReactElement {
    const openBucket = (): void =>
      runIfAllowed(browseAccess, () => router.navigate(getDirectoryHref({ project, bucket }, '')));
    if (isLocked) {
      return (
        <StorageRow
          title={bucket.name}
          icon={{ icon: Archive, color: 'muted' }}
          accessory="lock"
          onPress={openBucket}
        />
      );
    }
    const visibility = bucket.isPublic ? 'Public' : 'Private';
    return (
      <StorageRow
        title={bucket.name}
        subtitle={mutation.isPending && mutation.variables.bucket.id === bucket.id ? 'Updating…' : visibility}
        icon={bucket.isPublic ? { icon: Globe, color: 'warning' } : { icon: Archive, color: 'accent' }}
        accessory="options"
        onPress={openBucket}
        onShowOptions={mutation.isPending ? undefined : () => setMenuBucket(bucket)}
      />
    );
  }

  return (
    <StorageScreen
      project={project}
      header={
        <Header
          title="Storage"
          subtitle={project.name}
          action={<IconButton icon={Plus} label="New bucket" {...newBucketAction} />}
        />
      }
      footer={mutation.isError && <FailureMessage failure={getFailure(mutation.error)} isWrite />}
    >
      <ListContent
        data={query.data}
        keyExtractor={(bucket) => bucket.id}
        renderItem={({ item }) => renderBucket(item)}
        onRefresh={query.refetch}
        header={
          <QueryView query={query} skeleton={<StorageRowsSkeleton />}>
            {(buckets) => (
              <>
                <OfflineBanner />
                {isLocked && buckets.length > 0 && (
                  <Notice
                    tone="accent"
                    icon={Lock}
                    title="Files are part of Pro"
                    detail="Free shows bucket names."
                    action={{ label: 'See plans', onPress: () => openPaywall('storageFiles') }}
                  />
                )}
                {buckets.length === 0 && (
                  <EmptyState
                    icon={Archive}
                    title="No buckets yet"
                    detail="A bucket holds files, such as images or exports."
                    action={{ label: 'Create a bucket', ...newBucketAction }}
                  />
                )}
              </>
            )}
          </QueryView>
        }
      />
      {menuBucket && (
        <BucketMenu
          scope={{ project, bucket: menuBucket }}
          onSelect={(change) => setChangeRequest({ bucket: menuBucket, change })}
          onClose={() => setMenuBucket(null)}
        />
      )}
      {changeRequest && (
        <BucketChangeConfirmation
          project={project}
          bucketName={changeRequest.bucket.name}
          change={changeRequest.change}
          onConfirm={() => mutation.mutate(changeRequest)}
          onClose={() => setChangeRequest(null)}
        />
      )}
    </StorageScreen>
  );
}
