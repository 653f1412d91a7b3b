import { createBucket } from '@/api/storage/buckets';
import { listEntryPage } from '@/api/storage/list-objects';
import type { StorageClient } from '@/api/storage/storage-client';
import { AppError } from '@/domain/failure';
import { DEMO_TOKENS } from '@dev/demo-accounts';
import { countRequests, platform, STOREFRONT_REF } from '@tests/support/platform';
import {
  addObjects,
  apiKeysEndpoint,
  DOWNLOADS,
  EMPTY_BUCKET_ID,
  getSecretKey,
  KEY_REQUESTS,
  STORAGE_REQUESTS,
  UPLOADS,
} from '@tests/support/storage';

import { createStorageTestClient } from './create-storage-test-client';

beforeEach(() => platform.resetPlatform());

function listRoot(client: StorageClient) {
  return listEntryPage(client, { bucketId: EMPTY_BUCKET_ID, prefix: '', position: {} });
}

async function revokeSecretKey() {
  await apiKeysEndpoint.delete((await getSecretKey()).id);
}

test('concurrent requests fetch the key once', async () => {
  const { client } = createStorageTestClient();

  await Promise.all([listRoot(client), listRoot(client)]);

  expect(await countRequests(KEY_REQUESTS)).toBe(1);
});

test('a deleted key is fetched again', async () => {
  const { client, keyCache } = createStorageTestClient();
  await listRoot(client);

  keyCache.deleteKey(STOREFRONT_REF);
  await listRoot(client);

  expect(await countRequests(KEY_REQUESTS)).toBe(2);
});

test('a write succeeds with the legacy key after the secret key is revoked', async () => {
  const { client } = createStorageTestClient();
  await listRoot(client);
  await revokeSecretKey();

  await createBucket(client, { name: 'exports', isPublic: false });

  const requests = await platform.listRequests({ pathPattern: '/bucket$' });
  expect(requests.map(({ response }) => response?.status)).toEqual([401, 200]);
});

test.each([
  { status: 401, body: { message: 'Invalid API key' } },
  { status: 400, body: { statusCode: '403', code: 'AccessDenied', message: 'Access denied' } },
  { status: 400, body: { statusCode: '400', code: 'InvalidJWT', message: 'invalid signature' } },
])('a key that is rejected with $body.message is fetched again once', async (effect) => {
  await platform.addFault({ ...STORAGE_REQUESTS, effect });

  await expect(listRoot(createStorageTestClient().client)).rejects.toMatchObject({
    failure: { kind: 'storage', reason: 'apiKeyRejected' },
  });
  expect(await countRequests(KEY_REQUESTS)).toBe(2);
});

test('the token never reaches the Storage host', async () => {
  const { uploadText, downloadText } = createStorageTestClient();

  await uploadText('a.txt');
  await downloadText('a.txt');

  expect(JSON.stringify(await platform.listRequests(STORAGE_REQUESTS))).not.toContain(DEMO_TOKENS.work);
});

test('transfers carry no API key', async () => {
  const { uploadText, downloadText } = createStorageTestClient();

  await uploadText('a.txt');
  await downloadText('a.txt');

  const requests = [...(await platform.listRequests(UPLOADS)), ...(await platform.listRequests(DOWNLOADS))];
  expect(requests.map(({ headers }) => headers.apikey)).toEqual([undefined, undefined]);
});

test.each([
  ['uploadText', 'new.txt', UPLOADS],
  ['downloadText', 'old.txt', DOWNLOADS],
] as const)('%s does not transfer if clearance ends after signing', async (operationName, key, filter) => {
  await addObjects({ 'old.txt': 'old' });
  const waitForClearance = jest
    .fn()
    .mockResolvedValueOnce(undefined)
    .mockRejectedValue(new AppError({ kind: 'offline' }));

  await expect(createStorageTestClient({ waitForClearance })[operationName](key)).rejects.toMatchObject({
    failure: { kind: 'offline' },
  });
  expect(await countRequests(filter)).toBe(0);
});

test('a token that may not reveal keys fails with that permission', async () => {
  await expect(listRoot(createStorageTestClient({ token: DEMO_TOKENS.scoped }).client)).rejects.toMatchObject({
    failure: { kind: 'forbidden', missingPermissions: ['api_gateway_keys_read', 'api_gateway_keys_secret_read'] },
  });
});

test('a project without a service key fails with apiKeyMissing', async () => {
  const body = [{ name: 'service_role', type: 'publishable', api_key: 'sb_publishable_a' }];
  await platform.addFault({ ...KEY_REQUESTS, effect: { status: 200, body } });

  await expect(listRoot(createStorageTestClient().client)).rejects.toMatchObject({
    failure: { reason: 'apiKeyMissing' },
  });
});

test('a paused project fails with projectPaused', async () => {
  await platform.updateProject(STOREFRONT_REF, { status: 'INACTIVE' });

  await expect(listRoot(createStorageTestClient().client)).rejects.toMatchObject({
    failure: { kind: 'projectPaused' },
  });
});
