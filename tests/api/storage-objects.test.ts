import { deleteBucket, setBucketVisibility } from '@/api/storage/buckets';
import { createDirectory } from '@/api/storage/create-directory';
import { deleteObjects } from '@/api/storage/delete-objects';
import { listEntryPage, listKeysRecursively } from '@/api/storage/list-objects';
import { getObjectInfo, getPublicUrl, moveObject, readObjectText } from '@/api/storage/objects';
import { countRequests, platform } from '@tests/support/platform';
import {
  addNumberedObjects,
  addObjects,
  EMPTY_BUCKET_ID as bucketId,
  OBJECT_DELETIONS,
  readObjects,
  UPLOADS,
} from '@tests/support/storage';

import { createStorageTestClient } from './create-storage-test-client';

const { client, uploadText, downloadText } = createStorageTestClient();

beforeEach(() => platform.resetPlatform());

function listDirectoryKeys(prefix: string) {
  return listKeysRecursively(client, bucketId, [{ kind: 'directory', key: prefix }]);
}

describe.each(['faq/why? a+b.png', 'faq/why?token=a', 'faq/why;a=1&b=$2', "faq/why (it's *)!@:,"])(
  'the key %j beside faq/why',
  (key) => {
    beforeEach(() => addObjects({ 'faq/why': 'other', [key]: 'chosen one' }));

    test('is previewed', async () => {
      expect(await readObjectText(client, { bucketId, key })).toBe('chosen one');
    });

    test('has its own metadata', async () => {
      expect(await getObjectInfo(client, { bucketId, key })).toMatchObject({ byteCount: 10 });
    });

    test('is downloaded', async () => {
      expect(await downloadText(key)).toBe('chosen one');
    });

    test('is served by its public URL', async () => {
      await setBucketVisibility(client, bucketId, true);

      expect(await (await fetch(getPublicUrl(client, { bucketId, key }))).text()).toBe('chosen one');
    });

    test('is replaced alone', async () => {
      await uploadText(key, { overwrites: true });

      expect(await readObjects()).toEqual({ 'faq/why': 'other', [key]: 'new' });
    });

    test('is deleted alone', async () => {
      await deleteObjects(client, { bucketId, keys: [key] });

      expect(await readObjects()).toEqual({ 'faq/why': 'other' });
    });
  },
);

test.each(['a/../b.txt', './b.txt', 'a//b.txt'])(
  'refuses to download %j, whose URL names another object',
  async (key) => {
    await addObjects({ 'b.txt': 'other', 'a/b.txt': 'other', [key]: 'chosen one' });

    await expect(downloadText(key)).rejects.toMatchObject({ failure: { reason: 'unaddressableObject' } });
  },
);

test('reads JSON content without parsing it', async () => {
  await uploadText('a.json', { mimeType: 'application/json', content: '{ "id": 9007199254740993 }\n' });

  expect(await readObjectText(client, { bucketId, key: 'a.json' })).toBe('{ "id": 9007199254740993 }\n');
});

test('the keys of a directory include placeholders and exclude similar names', async () => {
  await addObjects({ a: '', 'a/1': '', 'a/b/.emptyFolderPlaceholder': '', 'ab/2': '', 'A/3': '' });

  expect(await listDirectoryKeys('a/')).toEqual(['a/1', 'a/b/.emptyFolderPlaceholder']);
});

test('lists every page and subdirectory with version 1 if version 2 is not enabled', async () => {
  await addNumberedObjects('a/b/', 1001);
  await platform.addFault({ pathPattern: '/list-v2/', effect: { status: 400, body: { code: 'FeatureNotEnabled' } } });

  expect(await listDirectoryKeys('a/')).toHaveLength(1001);
});

test('refuses to collect more than 20,000 keys', async () => {
  await addNumberedObjects('a/', 20_001);

  await expect(listDirectoryKeys('a/')).rejects.toMatchObject({ failure: { reason: 'tooManyObjects' } });
});

test('search matches the start of a name in any case', async () => {
  await addObjects({ 'a/Report.pdf': '', 'a/reports/1': '', 'a/old-report.pdf': '' });

  const { entries } = await listEntryPage(client, { bucketId, prefix: 'a/', searchText: 'rep', position: {} });

  expect(entries.map(({ key }) => key)).toEqual(['a/Report.pdf', 'a/reports/']);
});

test('deletes more keys than one request accepts', async () => {
  await addNumberedObjects('a/', 2001);

  await deleteObjects(client, { bucketId, keys: await listDirectoryKeys('a/') });

  expect(await readObjects()).toEqual({});
});

test('a failed batch reports the keys that remain', async () => {
  await addNumberedObjects('a/', 1002);
  await platform.addFault({ ...OBJECT_DELETIONS, bodyPattern: '01000', effect: 'serverError' });

  await expect(deleteObjects(client, { bucketId, keys: await listDirectoryKeys('a/') })).rejects.toMatchObject({
    remainingKeys: ['a/01000.txt', 'a/01001.txt'],
  });
});

test('a key that the response omits is not reported as deleted', async () => {
  await addObjects({ a: '' });

  await expect(deleteObjects(client, { bucketId, keys: ['a', 'b'] })).rejects.toMatchObject({ remainingKeys: ['b'] });
});

test.each<[string, string, () => Promise<unknown>]>([
  [
    'an upload over the bucket limit',
    'tooLarge',
    () => uploadText('a', { bucketId: 'avatars', mimeType: 'image/png', content: 'x'.repeat(2 ** 20 + 1) }),
  ],
  ['an upload of another type', 'mimeTypeNotAllowed', () => uploadText('a', { bucketId: 'avatars' })],
  ['an upload to an invalid key', 'invalidName', () => uploadText('menü')],
  ['an upload to a missing bucket', 'bucketNotFound', () => uploadText('a', { bucketId: 'missing' })],
  ['a download of a missing object', 'objectNotFound', () => downloadText('missing')],
  ['a preview of a missing object', 'objectNotFound', () => readObjectText(client, { bucketId, key: 'missing' })],
  [
    'a move onto an existing key',
    'alreadyExists',
    () => moveObject(client, { bucketId: 'avatars', key: 'maya.png' }, 'jonas.png'),
  ],
  [
    'creating an existing directory',
    'alreadyExists',
    () => createDirectory(client, { bucketId: 'product-images', prefix: '2027/' }),
  ],
  ['deleting a bucket with objects', 'bucketNotEmpty', () => deleteBucket(client, 'avatars')],
])('%s fails with %s', async (_, reason, performOperation) => {
  await expect(performOperation()).rejects.toMatchObject({ failure: { kind: 'storage', reason } });
});

test('an existing key is reported before any content is sent', async () => {
  await addObjects({ a: 'old' });

  await expect(uploadText('a')).rejects.toMatchObject({ failure: { reason: 'alreadyExists' } });
  expect(await countRequests(UPLOADS)).toBe(0);
});

test('a file over 5 GB is refused without a request', async () => {
  await expect(uploadText('a', { byteCount: 5 * 2 ** 30 + 1 })).rejects.toMatchObject({
    failure: { reason: 'tooLarge' },
  });
  expect(await countRequests()).toBe(0);
});
