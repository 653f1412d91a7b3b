import { router } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import Download from 'lucide-react-native/icons/download';
import Link from 'lucide-react-native/icons/link';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactNode } from 'react';

import { getPublicUrl } from '@/api/storage/objects';
import { getDisplayName, isAddressablePath, type StorageEntry } from '@/domain/storage';
import { useAccess } from '@/state/access';
import { MenuSheet, type MenuItem } from '@/ui/menu-sheet';
import { useCopyText } from '@/ui/use-copy-text';

import { DeletionSheet } from './deletion-sheet';
import { getAvailabilityProps } from './menu-availability';
import { ShareLinkSheet } from './share-link-sheet';
import { SourceMenu } from './source-menu';
import { useStorageClient } from './storage-queries';
import { getMoveObjectHref, type BucketScope } from './storage-routes';
import type { BucketTasks } from './use-bucket-tasks';

export type EntrySheet = { name: 'menu' | 'shareLink' | 'replacement' | 'deletion'; entry: StorageEntry };

type EntrySheetsProps = {
  scope: BucketScope;
  tasks: BucketTasks;
  sheet: EntrySheet;
  /** Null closes the open sheet. */
  onChangeSheet: (sheet: EntrySheet | null) => void;
  onDeleted?: () => void;
};

/** The menu of one object or directory, and the sheets to which it leads. */
export function EntrySheets(props: EntrySheetsProps): ReactNode {
  const { scope, tasks, sheet, onChangeSheet, onDeleted } = props;
  const { entry } = sheet;
  const sheetProps = { scope, onClose: () => onChangeSheet(null) };
  switch (sheet.name) {
    case 'menu':
      return <EntryMenu {...props} />;
    case 'shareLink':
      return <ShareLinkSheet objectKey={entry.key} {...sheetProps} />;
    case 'replacement':
      return (
        <SourceMenu
          title="Replace file"
          destination={entry.key}
          onSelect={(source) => tasks.startReplacement(source, entry.key)}
          {...sheetProps}
        />
      );
    case 'deletion':
      return (
        <DeletionSheet
          entries={[entry]}
          onConfirm={(deletion) => tasks.startDeletion(deletion, onDeleted)}
          {...sheetProps}
        />
      );
  }
}

function EntryMenu({ scope, tasks, sheet: { entry }, onChangeSheet }: EntrySheetsProps): ReactNode {
  const { project, bucket } = scope;
  const client = useStorageClient(project.ref);
  const copyText = useCopyText();
  const availability = getAvailabilityProps(useAccess('changeFiles', { project }));
  const openSheet = (name: EntrySheet['name']): void => onChangeSheet({ name, entry });

  const copyItem: MenuItem = {
    title: 'Copy public URL',
    icon: Copy,
    onPress: () => void copyText(getPublicUrl(client, { bucketId: bucket.id, key: entry.key })),
  };
  const deleteItem = { icon: Trash, titleColor: 'danger', onPress: () => openSheet('deletion') } as const;
  const networkItems: MenuItem[] =
    entry.kind === 'directory'
      ? [{ title: 'Delete folder', ...deleteItem }]
      : [
          { title: 'Share an expiring link', icon: Link, onPress: () => openSheet('shareLink') },
          { title: 'Download', icon: Download, onPress: () => tasks.startDownload(entry) },
          { title: 'Replace', icon: Upload, onPress: () => openSheet('replacement') },
          { title: 'Rename or move', icon: Pencil, onPress: () => router.push(getMoveObjectHref(scope, entry.key)) },
          { title: 'Delete file', ...deleteItem },
        ];
  const hasPublicUrl = bucket.isPublic && entry.kind === 'object' && isAddressablePath(`${bucket.id}/${entry.key}`);

  return (
    <MenuSheet
      title={getDisplayName(entry.key)}
      items={[...(hasPublicUrl ? [copyItem] : []), ...networkItems.map((item) => ({ ...item, ...availability }))]}
      onClose={() => onChangeSheet(null)}
    />
  );
}
