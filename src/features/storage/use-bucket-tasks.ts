import { useMutation } from '@tanstack/react-query';

import { deleteObjects } from '@/api/storage/delete-objects';
import { downloadObject } from '@/api/storage/transfers';
import { getFailure, type Failure } from '@/domain/failure';
import { DEFAULT_MIME_TYPE, getBaseName, getParentPrefix, type StorageObject } from '@/domain/storage';
import type { FileSource, PickedFile } from '@/services';
import { useAppRuntime } from '@/state/app-runtime';
import { useConnection } from '@/state/connection-context';
import { waitForSession, type Session } from '@/state/session';
import { useShowToast } from '@/ui/toast';

import { getObjectsQueryKey, useStorageClient, useTrackWrite } from './storage-queries';
import type { BucketScope } from './storage-routes';
import { confirmValidName, uploadOrConfirmReplacement } from './upload-task';

/** `subject` names what is deleted for the user, for example "12 files". */
export type Deletion = { keys: readonly string[]; subject: string };

/** Each function adds tasks to the profile's queue. `StorageScreen` shows their progress and failures. */
export type BucketTasks = {
  startUpload(source: FileSource, prefix: string): void;
  startReplacement(source: FileSource, key: string): void;
  startDownload(object: StorageObject): void;
  startDeletion(deletion: Deletion, onSuccess?: () => void): void;
  /** Why the Files or Photos picker failed, before any task was added. */
  pickerFailure: Failure | null;
};

/** A system dialog would cover the Lock screen, and cannot open from the background. */
function isAppVisible({ isLocked, lifecycleState }: Session): boolean {
  return !isLocked && lifecycleState === 'active';
}

export function useBucketTasks(scope: BucketScope): BucketTasks {
  const projectRef = scope.project.ref;
  const bucketId = scope.bucket.id;
  const { services, session } = useAppRuntime();
  const { storageTasks } = useConnection();
  const client = useStorageClient(projectRef);
  const trackWrite = useTrackWrite(getObjectsQueryKey(scope));
  const showToast = useShowToast();

  function addUploadTask(file: PickedFile, prefix: string, name: string): void {
    storageTasks.addTask({
      kind: 'upload',
      projectRef,
      subject: name,
      totalCount: file.byteCount,
      async runTask(context) {
        const validName = await confirmValidName(context, { bucketId, prefix }, name);
        const location = { bucketId, key: prefix + validName };
        await trackWrite(uploadOrConfirmReplacement(context, client, location, file), `Uploaded ${validName}`);
      },
      releaseResources: () => services.filePicker.releaseFile(file),
    });
  }

  const picker = useMutation({
    async mutationFn({ source, prefix, name }: { source: FileSource; prefix: string; name?: string }) {
      const files = await services.filePicker.pickFiles(source, { allowsMultiple: name === undefined });
      files.forEach((file) => addUploadTask(file, prefix, name ?? file.name));
    },
  });

  function startDownload({ key, byteCount, mimeType }: StorageObject): void {
    storageTasks.addTask({
      kind: 'download',
      projectRef,
      subject: getBaseName(key),
      totalCount: byteCount,
      deduplicationKey: `download ${projectRef}/${bucketId}/${key}`,
      async runTask({ signal, reportProgress }) {
        const request = {
          mimeType: mimeType ?? DEFAULT_MIME_TYPE,
          signal,
          onProgress: reportProgress,
          waitUntilDialogAllowed: () => waitForSession(session, isAppVisible),
        };
        if ((await downloadObject(client, { bucketId, key }, request)) === 'saved') {
          showToast({ message: `Saved ${getBaseName(key)}` });
        }
      },
    });
  }

  function startDeletion({ keys, subject }: Deletion, onSuccess?: () => void): void {
    storageTasks.addTask({
      kind: 'deletion',
      projectRef,
      subject,
      totalCount: keys.length,
      async runTask({ signal, reportProgress }) {
        const request = { bucketId, keys, signal, onProgress: reportProgress };
        await trackWrite(deleteObjects(client, request), `Deleted ${subject}`);
        onSuccess?.();
      },
    });
  }

  return {
    startUpload: (source, prefix) => picker.mutate({ source, prefix }),
    startReplacement: (source, key) => picker.mutate({ source, prefix: getParentPrefix(key), name: getBaseName(key) }),
    startDownload,
    startDeletion,
    pickerFailure: picker.isError ? getFailure(picker.error) : null,
  };
}
