import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { createSignedUrl, readObjectText } from '@/api/storage/objects';
import { BYTES_PER_MB, formatBytes } from '@/domain/format';
import { getBaseName, type StorageObject } from '@/domain/storage';
import { useScreenQuery } from '@/state/project-queries';
import { CapsuleButton } from '@/ui/capsule-button';
import { Card } from '@/ui/card';
import { FullValue } from '@/ui/data-grid/full-value';
import { Icon } from '@/ui/icon';
import { QueryView } from '@/ui/query-view';
import { Skeleton, SkeletonBlock } from '@/ui/skeleton';
import { Text } from '@/ui/text';

import { getEntryIcon, getPreviewKind, type PreviewKind } from './entry-types';
import { useStorageClient } from './storage-queries';
import type { BucketScope } from './storage-routes';
import { ZoomableImage } from './zoomable-image';

const MAX_PREVIEW_BYTE_COUNTS: Record<PreviewKind, number> = { image: 25 * BYTES_PER_MB, text: BYTES_PER_MB / 4 };
const IMAGE_URL_LIFETIME_SECONDS = 600;
const PLACEHOLDER_HEIGHT = 180;

type PreviewProps = { scope: BucketScope; object: StorageObject };

export function ObjectPreview(props: PreviewProps): ReactNode {
  const { object } = props;
  const kind = getPreviewKind(object);
  if (object.byteCount === 0) {
    return <PreviewPlaceholder object={object} detail="This file is empty." />;
  }
  if (kind === null) {
    return <PreviewPlaceholder object={object} detail="Download this file to open it in another app." />;
  }
  const maxByteCount = MAX_PREVIEW_BYTE_COUNTS[kind];
  if (object.byteCount === null || object.byteCount > maxByteCount) {
    return (
      <PreviewPlaceholder
        object={object}
        detail={`Previews go up to ${formatBytes(maxByteCount)}. Download this file to open it.`}
      />
    );
  }
  return kind === 'image' ? <ImagePreview {...props} /> : <TextPreview {...props} />;
}

/** A preview is read once per version of its object, and leaves memory with its screen. */
function getPreviewQueryOptions({ scope, object }: PreviewProps): {
  queryKey: unknown[];
  staleTime: number;
  gcTime: number;
} {
  const queryKey = [scope.project.ref, 'storage', 'preview', scope.bucket.id, object];
  return { queryKey, staleTime: Infinity, gcTime: 0 };
}

function ImagePreview(props: PreviewProps): ReactNode {
  const { scope, object } = props;
  const client = useStorageClient(scope.project.ref);
  const [hasFailed, setHasFailed] = useState(false);
  const query = useScreenQuery({
    ...getPreviewQueryOptions(props),
    queryFn() {
      const location = { bucketId: scope.bucket.id, key: object.key };
      return createSignedUrl(client, location, { lifetimeSeconds: IMAGE_URL_LIFETIME_SECONDS });
    },
  });

  if (hasFailed) {
    return (
      <PreviewPlaceholder object={object} detail="The image could not be loaded or read.">
        <CapsuleButton
          variant="tinted"
          label="Retry"
          isPending={query.isFetching}
          onPress={() => void query.refetch().then(() => setHasFailed(false))}
        />
      </PreviewPlaceholder>
    );
  }
  return (
    <QueryView
      query={query}
      skeleton={<ZoomableImage url={null} label={getBaseName(object.key)} />}
      failureLayout="notice"
    >
      {(url) => <ZoomableImage url={url} label={getBaseName(object.key)} onError={() => setHasFailed(true)} />}
    </QueryView>
  );
}

function TextPreview(props: PreviewProps): ReactNode {
  const { scope, object } = props;
  const client = useStorageClient(scope.project.ref);
  const query = useScreenQuery({
    ...getPreviewQueryOptions(props),
    queryFn: () => readObjectText(client, { bucketId: scope.bucket.id, key: object.key }),
  });
  const skeleton = (
    <Skeleton>
      <SkeletonBlock height={PLACEHOLDER_HEIGHT} />
    </Skeleton>
  );
  return (
    <QueryView query={query} skeleton={skeleton} failureLayout="notice">
      {(text) => <FullValue value={text} />}
    </QueryView>
  );
}

function PreviewPlaceholder({
  object,
  detail,
  children,
}: {
  object: StorageObject;
  detail: string;
  children?: ReactNode;
}): ReactNode {
  return (
    <Card style={styles.placeholder}>
      <Icon {...getEntryIcon(object)} size={40} />
      <Text variant="headline">No preview</Text>
      <Text variant="footnote" color="muted" align="center">
        {detail}
      </Text>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  placeholder: { minHeight: PLACEHOLDER_HEIGHT, alignItems: 'center', justifyContent: 'center' },
});
