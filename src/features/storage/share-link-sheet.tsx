import { useMutation } from '@tanstack/react-query';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';

import { createSignedUrl } from '@/api/storage/objects';
import { getFailure } from '@/domain/failure';
import { getBaseName } from '@/domain/storage';
import { useServices } from '@/services-context';
import { useAccess } from '@/state/access';
import { FailureMessage } from '@/ui/failure-message';
import { Icon } from '@/ui/icon';
import { ListRow } from '@/ui/list-row';
import { Sheet, SheetRows } from '@/ui/sheet';

import { getAvailabilityProps } from './menu-availability';
import { useStorageClient } from './storage-queries';
import type { BucketScope } from './storage-routes';

const LINK_LIFETIMES = [
  { label: '1 hour', seconds: 3600 },
  { label: '1 day', seconds: 24 * 3600 },
  { label: '1 week', seconds: 7 * 24 * 3600 },
];

type ShareLinkSheetProps = { scope: BucketScope; objectKey: string; onClose: () => void };

export function ShareLinkSheet({ scope, objectKey, onClose }: ShareLinkSheetProps): ReactNode {
  const { sharing } = useServices();
  const client = useStorageClient(scope.project.ref);
  const availability = getAvailabilityProps(useAccess('changeFiles', { project: scope.project }));
  const signing = useMutation({
    mutationFn: (lifetimeSeconds: number) =>
      createSignedUrl(client, { bucketId: scope.bucket.id, key: objectKey }, { lifetimeSeconds }),
  });
  const shareDialog = useMutation({ mutationFn: (url: string) => sharing.shareText(url), onSuccess: onClose });
  const error = signing.error ?? shareDialog.error;

  return (
    <Sheet
      title="Share a link that lasts"
      subtitle={`Anyone with the link can download “${getBaseName(objectKey)}” until it expires. It cannot be revoked.`}
      onClose={onClose}
    >
      {error && <FailureMessage failure={getFailure(error)} />}
      <SheetRows>
        {LINK_LIFETIMES.map(({ label, seconds }) => (
          <ListRow
            key={label}
            title={label}
            leading={<Icon icon={Timer} />}
            accessory="none"
            {...availability}
            isPending={signing.isPending && signing.variables === seconds}
            // This callback runs only for the latest tap, and not after the sheet is dismissed.
            onPress={() => signing.mutate(seconds, { onSuccess: (url) => shareDialog.mutate(url) })}
          />
        ))}
      </SheetRows>
    </Sheet>
  );
}
