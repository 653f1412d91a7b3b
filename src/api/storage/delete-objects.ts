import { z } from 'zod';

import { AppError, getFailure, type Failure } from '@/domain/failure';

import { encodePath } from '../http-client';
import type { StorageClient } from './storage-client';

const MAX_BATCH_SIZE = 1000;

export class IncompleteDeletionError extends AppError {
  /** The keys whose deletion the platform did not confirm. */
  readonly remainingKeys: readonly string[];

  constructor(failure: Failure, remainingKeys: readonly string[]) {
    super(failure);
    this.remainingKeys = remainingKeys;
  }
}

type DeletionRequest = {
  bucketId: string;
  keys: readonly string[];
  signal?: AbortSignal;
  onProgress?: (deletedCount: number) => void;
};

/** Deletes exactly `keys`, in batches, and stops at the first failure. Rejects with `IncompleteDeletionError`. */
export async function deleteObjects(client: StorageClient, request: DeletionRequest): Promise<void> {
  const { bucketId, keys, signal, onProgress } = request;
  const remainingKeys = new Set(keys);
  try {
    for (let index = 0; index < keys.length; index += MAX_BATCH_SIZE) {
      const deletedObjects = await client.sendRequest({
        method: 'DELETE',
        path: encodePath`/object/${bucketId}`,
        // Despite its name, `prefixes` takes exact keys.
        body: { prefixes: keys.slice(index, index + MAX_BATCH_SIZE) },
        isRead: false,
        responseSchema: z.array(z.object({ name: z.string() })),
        signal,
      });
      deletedObjects.forEach(({ name }) => remainingKeys.delete(name));
      onProgress?.(keys.length - remainingKeys.size);
    }
  } catch (error) {
    throw new IncompleteDeletionError(getFailure(error), [...remainingKeys]);
  }
  // The response omits a key that does not exist. Its object may have been moved, so it does not count as deleted.
  if (remainingKeys.size > 0) {
    throw new IncompleteDeletionError({ kind: 'storage', reason: 'objectNotFound' }, [...remainingKeys]);
  }
}
