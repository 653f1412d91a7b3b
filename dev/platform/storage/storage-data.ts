import { randomUUID } from 'node:crypto';

import { CREATION_TIME } from '../account-data';
import { HttpError } from '../http-error';

export type FakeObject = { id: string; content: Buffer; mimeType: string; createdAt: string; updatedAt: string };

export type FakeBucket = {
  id: string;
  isPublic: boolean;
  fileSizeLimit: number | null;
  allowedMimeTypes: string[] | null;
  objects: Map<string, FakeObject>;
};

export type FakeBuckets = Map<string, FakeBucket>;

// The status, `error` and `message` of each code, from src/internal/errors/codes.ts in supabase/storage.
const STORAGE_ERRORS = {
  AccessDenied: [403, 'Unauthorized', 'Access denied'],
  BucketAlreadyExists: [409, 'Duplicate', 'The resource already exists'],
  EntityTooLarge: [413, 'Payload too large', 'The object exceeded the maximum allowed size'],
  InvalidBucketName: [400, 'Invalid Input', 'Bucket name invalid'],
  InvalidJWT: [400, 'InvalidJWT', 'invalid or expired signature'],
  InvalidKey: [400, 'InvalidKey', 'Invalid key'],
  InvalidMimeType: [415, 'invalid_mime_type', 'mime type is not supported'],
  KeyAlreadyExists: [409, 'Duplicate', 'The resource already exists'],
  NoSuchBucket: [404, 'Bucket not found', 'Bucket not found'],
  NoSuchKey: [404, 'not_found', 'Object not found'],
  ResourceNotEmpty: [409, 'ResourceNotEmpty', 'The bucket you tried to delete is not empty'],
} as const;

export const VALID_KEY_PATTERN = /^[A-Za-z0-9_/!.*'() &$=@;:+,?-]+$/;

/** The Storage API answers with HTTP 400 and puts the real status in the body. */
export function createStorageError(code: keyof typeof STORAGE_ERRORS): HttpError {
  const [status, error, message] = STORAGE_ERRORS[code];
  return new HttpError(400, { statusCode: String(status), code, error, message });
}

export function createFakeBucket(id: string, fields: Partial<FakeBucket> = {}): FakeBucket {
  return { id, isPublic: false, fileSizeLimit: null, allowedMimeTypes: null, objects: new Map(), ...fields };
}

export function createFakeObject(content: Buffer | string, mimeType: string, timeMs = Date.now()): FakeObject {
  const time = new Date(timeMs).toISOString();
  return { id: randomUUID(), content: Buffer.from(content), mimeType, createdAt: time, updatedAt: time };
}

export function findObject(bucket: FakeBucket, key: string): FakeObject {
  const object = bucket.objects.get(key);
  if (object === undefined) {
    throw createStorageError('NoSuchKey');
  }
  return object;
}

/** Throws unless an object can be stored under `key`. */
export function checkDestinationKey(bucket: FakeBucket, key: string, isUpsert: boolean): void {
  if (!VALID_KEY_PATTERN.test(key)) {
    throw createStorageError('InvalidKey');
  }
  if (!isUpsert && bucket.objects.has(key)) {
    throw createStorageError('KeyAlreadyExists');
  }
}

/** Returns the fields that the Management API and the Storage API have in common. */
export function serializeBucket({ id, isPublic }: FakeBucket): object {
  return { id, name: id, owner: '', public: isPublic, created_at: CREATION_TIME, updated_at: CREATION_TIME };
}
