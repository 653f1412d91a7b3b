import type { Request } from 'express';
import { z } from 'zod';

import type { FakeProject } from '../account-data';
import { getProjectKeys } from '../api-key-data';
import { findProject } from '../authorization';
import { HttpError } from '../http-error';
import type { PlatformState } from '../platform-state';
import { createDemoBuckets } from './demo-buckets';
import { createStorageError, type FakeBucket, type FakeBuckets } from './storage-data';

// A reset replaces the project objects, which discards their buckets.
const bucketsByProject = new WeakMap<FakeProject, FakeBuckets>();

export function getProjectBuckets(project: FakeProject): FakeBuckets {
  const buckets =
    bucketsByProject.get(project) ?? new Map(createDemoBuckets(project.seedName).map((bucket) => [bucket.id, bucket]));
  bucketsByProject.set(project, buckets);
  return buckets;
}

/** Returns the buckets of the request's host, for a route that needs no API key. */
export function getHostBuckets(state: PlatformState, request: Request): FakeBuckets {
  const project = findProject(state, request);
  if (project.status === 'INACTIVE') {
    throw new HttpError(540, { message: 'Project paused' });
  }
  return getProjectBuckets(project);
}

/** Like `getHostBuckets`, but requires an active key with the service role. The fake has no Storage policies. */
export function authorizeBuckets(state: PlatformState, request: Request): FakeBuckets {
  const buckets = getHostBuckets(state, request);
  const { keys, areLegacyKeysEnabled } = getProjectKeys(findProject(state, request));
  const key = keys.find((candidate) => candidate.api_key === request.get('apikey'));
  if (key === undefined) {
    throw new HttpError(401, { message: 'Invalid API key', hint: 'Double check your API key.' });
  }
  if (key.type === 'legacy' && !areLegacyKeysEnabled) {
    throw new HttpError(401, { message: 'Legacy API keys are disabled', hint: 'Use a secret key.' });
  }
  // The preview cannot change its User-Agent. Only its requests have an Origin, so they are exempt.
  if (key.type === 'secret' && request.get('user-agent')?.startsWith('Mozilla/5.0') && !request.get('origin')) {
    throw new HttpError(401, { message: 'Forbidden use of secret API key in browser' });
  }
  const hasServiceRole =
    key.type === 'legacy'
      ? key.name === 'service_role' && request.get('authorization') === `Bearer ${key.api_key}`
      : key.secret_jwt_template?.role === 'service_role';
  if (!hasServiceRole) {
    throw createStorageError('AccessDenied');
  }
  return buckets;
}

export function findBucket(buckets: FakeBuckets, bucketId: unknown): FakeBucket {
  const bucket = buckets.get(String(bucketId));
  if (bucket === undefined) {
    throw createStorageError('NoSuchBucket');
  }
  return bucket;
}

export type ObjectTarget = { bucket: FakeBucket; key: string };

/** Resolves the path parameters `:bucketId` and `*key`. */
export function findTarget(buckets: FakeBuckets, request: Request): ObjectTarget {
  const key = z.array(z.string()).parse(request.params.key).join('/');
  return { bucket: findBucket(buckets, request.params.bucketId), key };
}
