import { z } from 'zod';

import type { Failure, StorageFailureReason } from '@/domain/failure';

import type { HttpErrorResponse } from '../classify-http-error';

const REASONS_BY_CODE = new Map<unknown, StorageFailureReason>([
  ['NoSuchKey', 'objectNotFound'],
  ['NoSuchBucket', 'bucketNotFound'],
  ['KeyAlreadyExists', 'alreadyExists'],
  ['BucketAlreadyExists', 'alreadyExists'],
  ['ResourceAlreadyExists', 'alreadyExists'],
  ['ResourceNotEmpty', 'bucketNotEmpty'],
  ['EntityTooLarge', 'tooLarge'],
  ['InvalidMimeType', 'mimeTypeNotAllowed'],
  ['InvalidKey', 'invalidName'],
  ['InvalidBucketName', 'invalidName'],
  ['FeatureNotEnabled', 'featureNotEnabled'],
  ['AccessDenied', 'apiKeyRejected'],
  ['InvalidJWT', 'apiKeyRejected'],
]);

// The gateway's own errors have no code. This host never receives the token, so 401 and 403 are about the API key.
const REASONS_BY_STATUS = new Map<number, StorageFailureReason>([
  [401, 'apiKeyRejected'],
  [403, 'apiKeyRejected'],
  [413, 'tooLarge'],
]);

const errorBodySchema = z.object({ code: z.string(), message: z.string() }).partial().catch({});

/** Returns the JSON value of `text`, or undefined if it is not JSON, such as a proxy's error page. */
export function parseJsonBody(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** The Storage API wraps most errors in HTTP 400, with the cause in `code`. */
export function classifyStorageError({ status, data }: HttpErrorResponse): Failure | null {
  const { code, message } = errorBodySchema.parse(typeof data === 'string' ? parseJsonBody(data) : data);
  const reason = REASONS_BY_CODE.get(code) ?? REASONS_BY_STATUS.get(status);
  if (reason !== undefined) {
    return { kind: 'storage', reason };
  }
  return status === 400 && message !== undefined ? { kind: 'rejected', status, message } : null;
}
