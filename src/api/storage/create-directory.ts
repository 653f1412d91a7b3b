import { z } from 'zod';

import { AppError } from '@/domain/failure';
import { DEFAULT_MIME_TYPE, PLACEHOLDER_NAME, type DirectoryLocation } from '@/domain/storage';

import { listEntryPage } from './list-objects';
import { encodeObjectPath } from './objects';
import type { StorageClient } from './storage-client';

export async function createDirectory(client: StorageClient, { bucketId, prefix }: DirectoryLocation): Promise<void> {
  // The platform would accept a placeholder in a directory that already has objects.
  const { entries } = await listEntryPage(client, { bucketId, prefix, position: {}, pageSize: 1 });
  if (entries.length > 0) {
    throw new AppError({ kind: 'storage', reason: 'alreadyExists' });
  }
  await client.sendRequest({
    method: 'POST',
    path: `/object/${encodeObjectPath({ bucketId, key: prefix + PLACEHOLDER_NAME })}`,
    headers: { 'Content-Type': DEFAULT_MIME_TYPE },
    body: '',
    isRead: false,
    responseSchema: z.object({ Key: z.string() }),
  });
}
