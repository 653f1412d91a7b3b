import Globe from 'lucide-react-native/icons/globe';
import Lock from 'lucide-react-native/icons/lock';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import { getDisabledReason } from '@/domain/access';
import type { Project } from '@/domain/project';
import { WriteTarget } from '@/shell/project-labels';
import { useAccess } from '@/state/access';
import { ConfirmationSheet } from '@/ui/confirmation-sheet';
import { MenuSheet, type MenuItem } from '@/ui/menu-sheet';

import { getAvailabilityProps } from './menu-availability';
import type { BucketScope } from './storage-routes';

const BUCKET_CHANGES = {
  makePublic: {
    icon: Globe,
    label: 'Make public',
    question: 'Make this bucket public?',
    consequence:
      'Anyone with a file’s URL can download it without signing in. Your access policies will not stop them.',
    isDestructive: true,
  },
  makePrivate: {
    icon: Lock,
    label: 'Make private',
    question: 'Make this bucket private?',
    consequence: 'Its public URLs stop working, also in your apps and on your website.',
    isDestructive: false,
  },
  delete: {
    icon: Trash,
    label: 'Delete bucket',
    question: 'Delete this bucket?',
    consequence: 'Only an empty bucket can be deleted. This cannot be undone.',
    isDestructive: true,
  },
};

export type BucketChange = keyof typeof BUCKET_CHANGES;

type BucketMenuProps = { scope: BucketScope; onSelect: (change: BucketChange) => void; onClose: () => void };

export function BucketMenu({ scope, onSelect, onClose }: BucketMenuProps): ReactNode {
  const { project, bucket } = scope;
  const availability = getAvailabilityProps(useAccess('changeFiles', { project }));

  function createItem(change: BucketChange): MenuItem {
    const { icon, label } = BUCKET_CHANGES[change];
    return { title: label, icon, onPress: () => onSelect(change), ...availability };
  }

  return (
    <MenuSheet
      title={bucket.name}
      subtitle={bucket.isPublic ? 'Public bucket' : 'Private bucket'}
      items={[
        createItem(bucket.isPublic ? 'makePrivate' : 'makePublic'),
        { ...createItem('delete'), titleColor: 'danger' },
      ]}
      onClose={onClose}
    />
  );
}

type BucketChangeConfirmationProps = {
  project: Project;
  bucketName: string;
  change: BucketChange;
  onConfirm: () => void;
  onClose: () => void;
};

export function BucketChangeConfirmation({
  project,
  bucketName,
  change,
  ...sheetProps
}: BucketChangeConfirmationProps): ReactNode {
  const { question, label, consequence, isDestructive } = BUCKET_CHANGES[change];
  return (
    <ConfirmationSheet
      title={question}
      subtitle={<WriteTarget project={project} subject={bucketName} />}
      consequence={consequence}
      confirmLabel={label}
      isDestructive={isDestructive}
      disabledReason={getDisabledReason(useAccess('changeFiles', { project }))}
      {...sheetProps}
    />
  );
}
