import Download from 'lucide-react-native/icons/download';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Link from 'lucide-react-native/icons/link';
import { useState, type ReactNode } from 'react';

import { getObjectInfo } from '@/api/storage/objects';
import { getDisabledReason } from '@/domain/access';
import { hasStorageFailureReason } from '@/domain/failure';
import { formatBytes, formatDateTime, joinMetadata } from '@/domain/format';
import { getDisplayName, type Bucket, type StorageObject } from '@/domain/storage';
import { OfflineBanner } from '@/shell/offline-banner';
import { useNavigateBackWhen } from '@/shell/use-navigate-back-when';
import { useAccess } from '@/state/access';
import { useScreenQuery } from '@/state/project-queries';
import { Button } from '@/ui/button';
import { FailureMessage } from '@/ui/failure-message';
import { Header } from '@/ui/header';
import { IconButton } from '@/ui/icon-button';
import { Row } from '@/ui/layout';
import { ListGroup } from '@/ui/list-group';
import { ListRow } from '@/ui/list-row';
import { QueryView } from '@/ui/query-view';
import { ScrollContent } from '@/ui/screen';
import { ListSkeleton } from '@/ui/skeleton';
import { useCurrentTime } from '@/ui/use-current-time';

import { BucketGate } from './bucket-gate';
import { EntrySheets, type EntrySheet } from './entry-sheets';
import { ObjectPreview } from './object-preview';
import { getObjectsQueryKey, useProjectStatusCheck, useStorageClient } from './storage-queries';
import { useRouteParameters, type BucketScope } from './storage-routes';
import { StorageScreen } from './storage-screen';
import { useBucketTasks } from './use-bucket-tasks';

export function ObjectScreen(): ReactNode {
  return <BucketGate title="File">{(scope) => <ObjectDetails scope={scope} />}</BucketGate>;
}

function ObjectDetails({ scope }: { scope: BucketScope }): ReactNode {
  const { project, bucket } = scope;
  const { objectKey } = useRouteParameters();
  const client = useStorageClient(project.ref);
  const tasks = useBucketTasks(scope);
  const isDisabled = getDisabledReason(useAccess('changeFiles', { project })) !== null;
  const [sheet, setSheet] = useState<EntrySheet | null>(null);
  const [isDeleted, setIsDeleted] = useState(false);
  const query = useScreenQuery({
    queryKey: getObjectsQueryKey(scope, 'info', objectKey),
    queryFn: () => getObjectInfo(client, { bucketId: bucket.id, key: objectKey }),
  });
  useProjectStatusCheck(query.error);
  useNavigateBackWhen(isDeleted);
  // Cached metadata outlives a failed refresh, but not the object itself.
  const object = hasStorageFailureReason(query.error, 'objectNotFound') ? undefined : query.data;

  return (
    <StorageScreen
      project={project}
      header={
        <Header
          title={getDisplayName(objectKey)}
          subtitle={joinMetadata(bucket.name, project.name)}
          action={
            object && (
              <IconButton
                icon={Ellipsis}
                label="File options"
                onPress={() => setSheet({ name: 'menu', entry: object })}
              />
            )
          }
        />
      }
      footer={
        object && (
          <Row gap="sm">
            <Button
              label="Share link"
              icon={Link}
              variant="secondary"
              isFlexible
              isDisabled={isDisabled}
              onPress={() => setSheet({ name: 'shareLink', entry: object })}
            />
            <Button
              label="Download"
              icon={Download}
              isFlexible
              isDisabled={isDisabled}
              onPress={() => tasks.startDownload(object)}
            />
          </Row>
        )
      }
    >
      <ScrollContent onRefresh={query.refetch}>
        {tasks.pickerFailure && <FailureMessage failure={tasks.pickerFailure} />}
        <QueryView query={{ ...query, data: object }} skeleton={<ListSkeleton />}>
          {(loadedObject) => (
            <>
              <OfflineBanner />
              <ObjectPreview key={loadedObject.updatedTimeMs} scope={scope} object={loadedObject} />
              <ObjectMetadata bucket={bucket} object={loadedObject} />
            </>
          )}
        </QueryView>
      </ScrollContent>
      {sheet && (
        <EntrySheets
          scope={scope}
          tasks={tasks}
          sheet={sheet}
          onChangeSheet={setSheet}
          onDeleted={() => setIsDeleted(true)}
        />
      )}
    </StorageScreen>
  );
}

function ObjectMetadata({ bucket, object }: { bucket: Bucket; object: StorageObject }): ReactNode {
  const nowMs = useCurrentTime(null);
  const formatTime = (timeMs: number | null): string => (timeMs === null ? 'Unknown' : formatDateTime(timeMs, nowMs));
  return (
    <ListGroup>
      <ListRow title="Size" value={object.byteCount === null ? 'Unknown' : formatBytes(object.byteCount)} />
      <ListRow title="Type" value={object.mimeType ?? 'Unknown'} />
      <ListRow title="Updated" value={formatTime(object.updatedTimeMs)} />
      <ListRow title="Created" value={formatTime(object.createdTimeMs)} />
      <ListRow title="Access" value={bucket.isPublic ? 'Public' : 'Private'} />
      <ListRow title="Path" subtitle={object.key} />
    </ListGroup>
  );
}
