import type { StorageClient } from '@/api/storage/storage-client';
import { uploadObject } from '@/api/storage/transfers';
import { hasStorageFailureReason } from '@/domain/failure';
import type { DirectoryLocation, ObjectLocation } from '@/domain/storage';
import { findNameProblem, suggestValidName } from '@/domain/storage-names';
import type { PickedFile } from '@/services';
import type { TaskContext } from '@/state/storage-tasks';

/** Resolves `name`, or a valid name that the user accepted in its place. */
export async function confirmValidName(
  context: TaskContext,
  { bucketId, prefix }: DirectoryLocation,
  name: string,
): Promise<string> {
  const problem = findNameProblem(name);
  if (problem === null) {
    return name;
  }
  const validName = suggestValidName(name);
  await context.requestConfirmation({
    title: `Upload as “${validName}”?`,
    subject: `${bucketId}/${prefix}${validName}`,
    consequence: `“${name}” needs another name. ${problem}`,
    confirmLabel: 'Upload with this name',
    isDestructive: false,
  });
  return validName;
}

/** Uploads `file` without overwriting. If the platform reports an existing object, it asks before it replaces it. */
export async function uploadOrConfirmReplacement(
  context: TaskContext,
  client: StorageClient,
  location: ObjectLocation,
  file: PickedFile,
): Promise<void> {
  const request = { file, signal: context.signal, onProgress: context.reportProgress };
  try {
    await uploadObject(client, location, { ...request, overwrites: false });
  } catch (error) {
    if (!hasStorageFailureReason(error, 'alreadyExists')) {
      throw error;
    }
    await context.requestConfirmation({
      title: 'Replace the existing file?',
      subject: `${location.bucketId}/${location.key}`,
      consequence: `Its content is overwritten with “${file.name}” from this phone. This cannot be undone.`,
      confirmLabel: 'Replace',
      isDestructive: true,
    });
    await uploadObject(client, location, { ...request, overwrites: true });
  }
}
