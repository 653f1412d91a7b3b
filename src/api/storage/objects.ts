import { z } from 'zod';

import { AppError } from '@/domain/failure';
import { isAddressablePath, type ObjectLocation, type StorageObject } from '@/domain/storage';

import type { HttpRequest } from '../http-client';
import type { StorageClient } from './storage-client';

export const timeSchema = z.iso.datetime({ offset: true }).transform(Date.parse).nullable().catch(null);

const objectInfoSchema = z.object({
  id: z.string(),
  size: z.number().nullable(),
  content_type: z.string().nullable(),
  created_at: timeSchema,
  last_modified: timeSchema,
});

// The platform does not percent-encode the key in a signed path, so only the token is taken from it.
export const signedPathTokenSchema = z
  .string()
  .transform((signedPath) => /\?token=([\w.-]+)$/.exec(signedPath)?.[1])
  .pipe(z.string());

/** Returns `bucketId/key` with each segment percent-encoded. Throws if no URL can name exactly this object. */
export function encodeObjectPath({ bucketId, key }: ObjectLocation): string {
  const path = `${bucketId}/${key}`;
  if (!isAddressablePath(path)) {
    throw new AppError({ kind: 'storage', reason: 'unaddressableObject' });
  }
  return path.split('/').map(encodeURIComponent).join('/');
}

// Responses carry the object's own Cache-Control. The phone must neither store them nor show a replaced version.
function getCacheBypass(client: StorageClient): Pick<HttpRequest<unknown>, 'headers' | 'queryParameters'> {
  return { headers: { 'Cache-Control': 'no-store' }, queryParameters: { cacheNonce: client.clock.getTime() } };
}

export async function getObjectInfo(client: StorageClient, location: ObjectLocation): Promise<StorageObject> {
  const info = await client.sendRequest({
    ...getCacheBypass(client),
    method: 'GET',
    path: `/object/info/authenticated/${encodeObjectPath(location)}`,
    isRead: true,
    responseSchema: objectInfoSchema,
  });
  return {
    kind: 'object',
    key: location.key,
    byteCount: info.size,
    mimeType: info.content_type,
    createdTimeMs: info.created_at,
    updatedTimeMs: info.last_modified,
  };
}

/** Reads the whole object into memory, so the caller checks its size first. */
export async function readObjectText(client: StorageClient, location: ObjectLocation): Promise<string> {
  return client.sendRequest({
    ...getCacheBypass(client),
    method: 'GET',
    path: `/object/authenticated/${encodeObjectPath(location)}`,
    isRead: true,
    responseType: 'text',
    responseSchema: z.string(),
  });
}

export function getPublicUrl(client: StorageClient, location: ObjectLocation): string {
  return `${client.baseUrl}/object/public/${encodeObjectPath(location)}`;
}

/** Resolves a URL that serves the object without an API key until it expires. */
export async function createSignedUrl(
  client: StorageClient,
  location: ObjectLocation,
  { lifetimeSeconds, signal }: { lifetimeSeconds: number; signal?: AbortSignal },
): Promise<string> {
  const path = `/object/sign/${encodeObjectPath(location)}`;
  const { signedURL: token } = await client.sendRequest({
    method: 'POST',
    path,
    body: { expiresIn: lifetimeSeconds },
    isRead: true,
    responseSchema: z.object({ signedURL: signedPathTokenSchema }),
    signal,
  });
  // The app can lock during the request. The URL's next use is a request or a share sheet, and neither may start then.
  await client.waitForClearance();
  return `${client.baseUrl}${path}?token=${token}`;
}

/** The platform refuses this if `destinationKey` exists. */
export async function moveObject(client: StorageClient, source: ObjectLocation, destinationKey: string): Promise<void> {
  await client.sendRequest({
    method: 'POST',
    path: '/object/move',
    body: { bucketId: source.bucketId, sourceKey: source.key, destinationKey },
    isRead: false,
    responseSchema: z.object({ message: z.string() }),
  });
}
