import { create as createAxiosInstance } from 'axios';

import { DEMO_TOKENS } from '@dev/demo-accounts';
import type { FakeApiKey } from '@dev/platform/api-key-data';
import type { RequestFilter } from '@dev/platform/control-protocol';

import { platform, platformUrl, STOREFRONT_REF } from './platform';

/** A private bucket of the storefront project that starts without objects. */
export const EMPTY_BUCKET_ID = 'backups';
export const STORAGE_URL = `${platformUrl}/project-hosts/${STOREFRONT_REF}/storage/v1`;
export const BUCKETS_HREF = `/project/${STOREFRONT_REF}/storage`;

export const STORAGE_REQUESTS: RequestFilter = { pathPattern: '^/project-hosts/' };
export const KEY_REQUESTS: RequestFilter = { pathPattern: '/api-keys$' };
export const BUCKET_LISTS: RequestFilter = { pathPattern: '/storage/buckets$' };
export const OBJECT_LISTS: RequestFilter = { pathPattern: '/object/list(-v2)?/' };
export const OBJECT_DELETIONS: RequestFilter = { method: 'DELETE', pathPattern: '/object/' };
export const UPLOADS: RequestFilter = { method: 'PUT', pathPattern: '/object/upload/sign/' };
export const DOWNLOADS: RequestFilter = { method: 'GET', pathPattern: '/object/sign/' };

export function getDirectoryHref(bucketId: string, prefix = '') {
  return { pathname: '/project/[ref]/bucket', params: { ref: STOREFRONT_REF, bucketId, prefix } };
}

export function getObjectHref(bucketId: string, objectKey: string) {
  return { pathname: '/project/[ref]/object', params: { ref: STOREFRONT_REF, bucketId, objectKey } };
}

/** Stores text objects in the bucket `EMPTY_BUCKET_ID`. */
export function addObjects(textsByKey: Record<string, string>) {
  return platform.sendCommand(`/projects/${STOREFRONT_REF}/buckets/${EMPTY_BUCKET_ID}/objects/add`, textsByKey);
}

/** Stores `<prefix>00000.txt` and so on. */
export function addNumberedObjects(prefix: string, count: number) {
  const entries = Array.from({ length: count }, (_, index) => [`${prefix}${String(index).padStart(5, '0')}.txt`, 'x']);
  return addObjects(Object.fromEntries(entries));
}

/** Resolves the text of each object by its key. */
export function readObjects(bucketId = EMPTY_BUCKET_ID) {
  return platform.sendCommand<Record<string, string>>(`/projects/${STOREFRONT_REF}/buckets/${bucketId}/objects/list`);
}

export const apiKeysEndpoint = createAxiosInstance({
  baseURL: `${platformUrl}/v1/projects/${STOREFRONT_REF}/api-keys`,
  headers: { Authorization: `Bearer ${DEMO_TOKENS.work}` },
});

export async function getSecretKey() {
  const { data } = await apiKeysEndpoint.get<FakeApiKey[]>('', { params: { reveal: true } });
  return data.find(({ type }) => type === 'secret')!;
}
