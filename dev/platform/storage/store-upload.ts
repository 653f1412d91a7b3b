import { buffer as readStream } from 'node:stream/consumers';

import type { Request } from 'express';
import { z } from 'zod';

import { checkDestinationKey, createFakeObject, createStorageError, type FakeBucket } from './storage-data';
import type { ObjectTarget } from './storage-request';

// The default limit of a project.
const PROJECT_FILE_SIZE_LIMIT = 50 * 2 ** 20;

async function readUpload(request: Request): Promise<{ content: Buffer; mimeType: string }> {
  const contentType = request.get('content-type') ?? 'application/octet-stream';
  const body = await readStream(request);
  if (!contentType.startsWith('multipart/form-data')) {
    return { content: body, mimeType: contentType };
  }
  const form: unknown = await new Response(body, { headers: { 'content-type': contentType } }).formData();
  // The provider's client sends the file in a field with an empty name.
  const file = z.instanceof(Blob).parse(z.instanceof(FormData).parse(form).get(''));
  return { content: Buffer.from(await file.arrayBuffer()), mimeType: file.type };
}

function isMimeTypeAllowed({ allowedMimeTypes }: FakeBucket, mimeType: string): boolean {
  const wildcard = mimeType.replace(/\/.*/, '/*');
  return !allowedMimeTypes?.length || allowedMimeTypes.includes(mimeType) || allowedMimeTypes.includes(wildcard);
}

/** Stores the raw or multipart body of `request`, and resolves the response body. */
export async function storeUpload(request: Request, { bucket, key }: ObjectTarget, isUpsert: boolean): Promise<object> {
  const { content, mimeType } = await readUpload(request);
  checkDestinationKey(bucket, key, isUpsert);
  if (!key.endsWith('.emptyFolderPlaceholder') && !isMimeTypeAllowed(bucket, mimeType)) {
    throw createStorageError('InvalidMimeType');
  }
  if (content.length > (bucket.fileSizeLimit ?? PROJECT_FILE_SIZE_LIMIT)) {
    throw createStorageError('EntityTooLarge');
  }
  const object = createFakeObject(content, mimeType);
  bucket.objects.set(key, { ...object, createdAt: bucket.objects.get(key)?.createdAt ?? object.createdAt });
  return { Id: object.id, Key: `${bucket.id}/${key}` };
}
