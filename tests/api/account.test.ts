import { listMembers, listOrganizations } from '@/api/organizations';
import { listProjects } from '@/api/projects';
import { getTraffic } from '@/api/traffic';
import { DEMO_TOKENS } from '@dev/demo-accounts';
import { createTestClient, platform, STOREFRONT_REF } from '@tests/support/platform';

const client = createTestClient();
const NOW_MS = Date.UTC(2027, 0, 8, 9, 41);

beforeEach(() => platform.resetPlatform());

function respondWith(body: unknown) {
  return platform.addFault({ effect: { status: 200, body } });
}

test('a scoped token lists every page of projects per organization', async () => {
  await platform.addProjects(Array.from({ length: 120 }, (_, index) => ({ name: `tenant-${index}` })));

  expect(await listProjects(createTestClient(DEMO_TOKENS.scoped))).toHaveLength(124);
});

test('a token that can list no project reports the missing permission', async () => {
  await platform.addFault({ pathPattern: '/organizations', effect: 'forbidden' });

  await expect(listProjects(createTestClient(DEMO_TOKENS.scoped))).rejects.toMatchObject({
    failure: { kind: 'forbidden', missingPermissions: ['projects_read'] },
  });
});

test('a new field and a new status value are tolerated', async () => {
  await respondWith([
    { ref: 'abc', name: 'a', region: 'r', status: 'HIBERNATING', organization_slug: 'o', created_at: '', added: 1 },
  ]);

  expect(await listProjects(client)).toMatchObject([{ status: 'UNKNOWN', platformStatus: 'HIBERNATING' }]);
});

test('a ref that is not a host name label is refused', async () => {
  await respondWith([
    { ref: 'other.example/', name: 'a', region: 'r', status: 'UNKNOWN', organization_slug: 'o', created_at: '' },
  ]);

  await expect(listProjects(client)).rejects.toMatchObject({ failure: { kind: 'malformedResponse' } });
});

test('a 403 on one organization leaves both listed', async () => {
  await platform.addFault({ pathPattern: '/northwind$', effect: 'forbidden' });

  expect(await listOrganizations(client)).toEqual([
    { id: 'northwind', name: 'Northwind', plan: null },
    { id: 'side-projects', name: 'Side projects', plan: 'free' },
  ]);
});

test('members carry no email address, not even as a name', async () => {
  expect(JSON.stringify(await listMembers(client, 'northwind'))).not.toContain('@');
});

describe('traffic', () => {
  test('hours without a row are zero, and counts may be strings', async () => {
    await respondWith({
      result: [{ hour_start: Date.UTC(2027, 0, 8, 8) / 1000, request_count: '40', error_count: '2' }],
      error: null,
    });

    const { hours } = await getTraffic(client, STOREFRONT_REF, NOW_MS);

    expect(hours.map((hour) => hour.requestCount)).toEqual([...Array(22).fill(0), 40, 0]);
  });

  test.each(['Backend error!', { message: 'Backend error!' }])(
    'the error %j inside a 200 is a failure',
    async (error) => {
      await respondWith({ result: null, error });

      await expect(getTraffic(client, STOREFRONT_REF, NOW_MS)).rejects.toMatchObject({
        failure: { message: 'Backend error!' },
      });
    },
  );

  test('a reply without a result is not zero traffic', async () => {
    await respondWith({});

    await expect(getTraffic(client, STOREFRONT_REF, NOW_MS)).rejects.toMatchObject({
      failure: { kind: 'malformedResponse' },
    });
  });
});
