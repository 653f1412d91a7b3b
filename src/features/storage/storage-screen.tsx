import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import type { Project } from '@/domain/project';
import { useConnection } from '@/state/connection-context';
import { Screen } from '@/ui/screen';

import { TaskPanel } from './task-panel';

type StorageScreenProps = { project: Project; header: ReactNode; footer?: ReactNode; children: ReactNode };

/** A `Screen` that pins the project's uploads, downloads and deletions above its own footer. */
export function StorageScreen({ project, header, footer, children }: StorageScreenProps): ReactNode {
  const hasTasks = useStore(useConnection().storageTasks.store, ({ tasks }) =>
    tasks.some(({ projectRef }) => projectRef === project.ref),
  );
  return (
    <Screen
      header={header}
      footer={
        (hasTasks || footer) && (
          <>
            <TaskPanel project={project} />
            {footer}
          </>
        )
      }
    >
      {children}
    </Screen>
  );
}
