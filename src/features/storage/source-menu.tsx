import FolderOpen from 'lucide-react-native/icons/folder-open';
import Images from 'lucide-react-native/icons/images';
import type { ReactNode } from 'react';

import type { FileSource } from '@/services';
import { WriteTarget } from '@/shell/project-labels';
import { useAccess } from '@/state/access';
import { MenuSheet, type MenuItem } from '@/ui/menu-sheet';

import { getAvailabilityProps } from './menu-availability';
import type { BucketScope } from './storage-routes';

type SourceMenuProps = {
  title: string;
  scope: BucketScope;
  /** The prefix or key that receives the upload. */
  destination: string;
  otherItems?: MenuItem[];
  onSelect: (source: FileSource) => void;
  onClose: () => void;
};

/** Asks whether an upload comes from Files or from Photos. */
export function SourceMenu({
  title,
  scope,
  destination,
  otherItems = [],
  onSelect,
  onClose,
}: SourceMenuProps): ReactNode {
  const { project, bucket } = scope;
  const availability = getAvailabilityProps(useAccess('changeFiles', { project }));
  const items: MenuItem[] = [
    { title: 'Upload from Files', icon: FolderOpen, onPress: () => onSelect('files') },
    { title: 'Upload from Photos', icon: Images, onPress: () => onSelect('photos') },
    ...otherItems,
  ];
  return (
    <MenuSheet
      title={title}
      subtitle={<WriteTarget project={project} subject={`${bucket.name}/${destination}`} />}
      items={items.map((item) => ({ ...item, ...availability }))}
      onClose={onClose}
    />
  );
}
