import { z } from 'zod';

import type { Bucket } from '@/domain/storage';

import { encodePath, type HttpClient } from '../http-client';
import type { StorageClient } from './storage-client';

const bucketsSchema = z.array(z.object({ id: z.string(), name: z.string(), public: z.boolean() }));
const acknowledgementSchema = z.object({ message: z.string() });

/** Uses the Management API, so it needs no project key. */
export async function listBuckets(managementClient: HttpClient, projectRef: string): Promise<Bucket[]> {
  const buckets = await managementClient.sendRequest({
    method: 'GET',
    path: encodePath`/v1/projects/${projectRef}/storage/buckets`,
    isRead: true,
    responseSchema: bucketsSchema,
  });
  return buckets
    .map(({ id, name, public: isPublic }) => ({ id, name, isPublic }))
    .sort((left, right) => left.name.localeCompare(right.name));
}

export async function createBucket(client: StorageClient, { name, isPublic }: Omit<Bucket, 'id'>): Promise<void> {
  await client.sendRequest({
    method: 'POST',
    path: '/bucket',
    body: { name, public: isPublic },
    isRead: false,
    responseSchema: z.object({ name: z.string() }),
  });
}

export async function setBucketVisibility(client: StorageClient, bucketId: string, isPublic: boolean): Promise<void> {
  await client.sendRequest({
    method: 'PUT',
    path: encodePath`/bucket/${bucketId}`,
    body: { public: isPublic },
    isRead: false,
    responseSchema: acknowledgementSchema,
  });
}

/** The platform refuses this unless the bucket is empty. */
export async function deleteBucket(client: StorageClient, bucketId: string): Promise<void> {
  await client.sendRequest({
    method: 'DELETE',
    path: encodePath`/bucket/${bucketId}`,
    isRead: false,
    responseSchema: acknowledgementSchema,
  });
}
