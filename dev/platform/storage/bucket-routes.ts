import { Router } from 'express';
import { z } from 'zod';

import type { PlatformState } from '../platform-state';
import {
  createFakeBucket,
  createStorageError,
  serializeBucket,
  VALID_KEY_PATTERN,
  type FakeBucket,
} from './storage-data';
import { authorizeBuckets, findBucket } from './storage-request';

const MAX_BUCKET_NAME_LENGTH = 100;

/** Applies the settings that are present in `body`. */
function applySettings(bucket: FakeBucket, body: unknown): void {
  const settings = z
    .object({
      public: z.boolean().default(bucket.isPublic),
      file_size_limit: z.number().nullable().default(bucket.fileSizeLimit),
      allowed_mime_types: z.array(z.string()).nullable().default(bucket.allowedMimeTypes),
    })
    .parse(body);
  bucket.isPublic = settings.public;
  bucket.fileSizeLimit = settings.file_size_limit;
  bucket.allowedMimeTypes = settings.allowed_mime_types;
}

export function createBucketRoutes(state: PlatformState): Router {
  return Router({ mergeParams: true })
    .get('/bucket', (request, response) => {
      response.json(
        [...authorizeBuckets(state, request).values()].map((bucket) => ({
          ...serializeBucket(bucket),
          type: 'STANDARD',
          file_size_limit: bucket.fileSizeLimit,
          allowed_mime_types: bucket.allowedMimeTypes,
        })),
      );
    })
    .post('/bucket', (request, response) => {
      const buckets = authorizeBuckets(state, request);
      const { name } = z.object({ name: z.string() }).parse(request.body);
      if (!VALID_KEY_PATTERN.test(name) || name.includes('/') || name.length > MAX_BUCKET_NAME_LENGTH) {
        throw createStorageError('InvalidBucketName');
      }
      if (buckets.has(name)) {
        throw createStorageError('BucketAlreadyExists');
      }
      const bucket = createFakeBucket(name);
      applySettings(bucket, request.body);
      buckets.set(name, bucket);
      response.json({ name });
    })
    .put('/bucket/:bucketId', (request, response) => {
      applySettings(findBucket(authorizeBuckets(state, request), request.params.bucketId), request.body);
      response.json({ message: 'Successfully updated' });
    })
    .delete('/bucket/:bucketId', (request, response) => {
      const buckets = authorizeBuckets(state, request);
      if (findBucket(buckets, request.params.bucketId).objects.size > 0) {
        throw createStorageError('ResourceNotEmpty');
      }
      buckets.delete(request.params.bucketId);
      response.json({ message: 'Successfully deleted' });
    });
}
