import { buildKeyName, createApiKey, listApiKeys } from '@/api/api-keys';
import { createTestClient, platform, STOREFRONT_REF } from '@tests/support/platform';

const client = createTestClient();
const NOW_MS = new Date(2027, 0, 8, 9, 41, 5).getTime();

beforeEach(() => platform.resetPlatform());

test('the list holds no key value', async () => {
  expect(JSON.stringify(await listApiKeys(client, STOREFRONT_REF))).not.toMatch(/eyJ|sb_[a-z]+_[\w-]{5}/);
});

test('a 404 from the legacy endpoint means that there are no legacy keys', async () => {
  await platform.addFault({ pathPattern: '/legacy$', effect: { status: 404, body: { message: 'Not found' } } });

  expect(await listApiKeys(client, STOREFRONT_REF)).toMatchObject({ keys: { length: 2 }, legacyStatus: 'absent' });
});

test('a replacement keeps the restricted role of the old key', async () => {
  await createApiKey(
    client,
    STOREFRONT_REF,
    { name: 'reports', type: 'secret', jwtTemplate: { role: 'reporter' } },
    NOW_MS,
  );

  expect((await listApiKeys(client, STOREFRONT_REF)).keys.at(-1)).toMatchObject({ jwtTemplate: { role: 'reporter' } });
});

test.each([
  ['web', 'web_20270108_094105'],
  ['web_20260101_000000', 'web_20270108_094105'],
  ['2nd App', '_2nd_app_20270108_094105'],
  ['a'.repeat(64), `${'a'.repeat(48)}_20270108_094105`],
])('names the replacement of %s', (baseName, expected) => {
  expect(buildKeyName(baseName, NOW_MS)).toBe(expected);
});
