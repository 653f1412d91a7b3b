import { StorageClient } from '@supabase/storage-js';

import { platform } from '@tests/support/platform';
import { addObjects, EMPTY_BUCKET_ID, getSecretKey, readObjects, STORAGE_URL } from '@tests/support/storage';

let client: StorageClient;
let bucket: ReturnType<StorageClient['from']>;

beforeEach(async () => {
  await platform.resetPlatform();
  await addObjects({ 'docs/a b.txt': 'first', 'docs/old/c.txt': 'second' });
  client = new StorageClient(STORAGE_URL, { apikey: (await getSecretKey()).api_key });
  bucket = client.from(EMPTY_BUCKET_ID);
});

test('creates and lists a bucket', async () => {
  await client.createBucket('exports', { public: true });

  expect((await client.listBuckets()).data).toContainEqual(expect.objectContaining({ id: 'exports', public: true }));
});

test('lists a directory with version 1', async () => {
  expect((await bucket.list('docs')).data).toMatchObject([
    { name: 'a b.txt', metadata: { size: 5 } },
    { name: 'old', id: null },
  ]);
});

test('lists a directory with version 2', async () => {
  const { data } = await bucket.listV2({ prefix: 'docs/', with_delimiter: true });

  expect(data).toMatchObject({ hasNext: false, folders: [{ name: 'docs/old/' }], objects: [{ name: 'docs/a b.txt' }] });
});

test.each([
  ['raw', '{ "a": 1 }'],
  ['multipart', new Blob(['{ "a": 1 }'], { type: 'application/json' })],
])('uploads a %s body', async (_, body) => {
  await bucket.upload('new.json', body, { contentType: 'application/json' });

  expect((await readObjects())['new.json']).toBe('{ "a": 1 }');
});

test('uploads to a signed URL', async () => {
  const { data } = await bucket.createSignedUploadUrl('new.txt');

  await bucket.uploadToSignedUrl('new.txt', data!.token, 'third');

  expect((await readObjects())['new.txt']).toBe('third');
});

test('reports a duplicate inside HTTP 400', async () => {
  expect((await bucket.upload('docs/a b.txt', 'third')).error).toMatchObject({ status: 400, statusCode: '409' });
});

test('signs a URL that needs no API key', async () => {
  const { data } = await bucket.createSignedUrl('docs/a b.txt', 60);

  expect(await (await fetch(data!.signedUrl)).text()).toBe('first');
});

test('downloads an object', async () => {
  expect(await (await bucket.download('docs/a b.txt')).data?.text()).toBe('first');
});

test('reads the metadata of an object', async () => {
  expect((await bucket.info('docs/a b.txt')).data).toMatchObject({ size: 5, contentType: 'text/plain' });
});

test('moves an object', async () => {
  await bucket.move('docs/a b.txt', 'b.txt');

  expect(await readObjects()).toEqual({ 'b.txt': 'first', 'docs/old/c.txt': 'second' });
});

test('removes only exact keys', async () => {
  await bucket.remove(['docs/a b.txt', 'docs/old']);

  expect(await readObjects()).toEqual({ 'docs/old/c.txt': 'second' });
});
