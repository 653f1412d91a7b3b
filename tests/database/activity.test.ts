import type { Client } from 'pg';

import { killBackend } from '@/database/activity/kill-backend';
import { listActivity } from '@/database/activity/list-activity';
import { getProjectRef } from '@dev/demo-accounts';
import { connectClient, getConnectionUrl } from '@dev/platform/postgres/connection';
import { createTestExecutor, platform, STOREFRONT_REF } from '@tests/support/platform';
import { waitUntil } from '@tests/support/wait-until';

const executeSql = createTestExecutor(STOREFRONT_REF);
let clients: Client[] = [];

async function openConnection({ projectRef = STOREFRONT_REF, asSuperuser = false } = {}) {
  const ownerUrl = await platform.getDatabaseUrl(projectRef);
  const client = await connectClient(asSuperuser ? getConnectionUrl(new URL(ownerUrl).pathname) : ownerUrl, 'psql');
  clients.push(client);
  return client;
}

async function listBackends() {
  return (await listActivity(executeSql)).backends;
}

async function findBackend(queryPrefix: string) {
  return (await listBackends()).find(({ query }) => query.startsWith(queryPrefix))!;
}

/** Runs `blockingSql` on one connection, and resolves once `waitingSql` waits for it on another. */
async function startLockChain(blockingSql: string, waitingSql: string) {
  await (await openConnection()).query(blockingSql);
  const waiterResult = (await openConnection()).query(waitingSql).catch((error) => error);
  await waitUntil(async () => (await listBackends()).some(({ blockerPids }) => blockerPids.length > 0));
  return { blocker: await findBackend(blockingSql), waiter: await findBackend(waitingSql), waiterResult };
}

beforeAll(() => platform.resetPlatform());

afterEach(async () => {
  await Promise.all(clients.map((client) => client.end()));
  clients = [];
  await waitUntil(async () => (await listBackends()).length === 0);
});

test("omits idle connections and the app's own request", async () => {
  await openConnection();

  expect(await listBackends()).toEqual([]);
});

test("never lists another project's backends", async () => {
  await (await openConnection({ projectRef: getProjectRef('sandbox') })).query('begin; select 1');

  expect(await listBackends()).toEqual([]);
});

test('lists a backend that is idle in a transaction', async () => {
  await (await openConnection()).query('begin; select 1');

  expect(await listBackends()).toMatchObject([
    { state: 'idle in transaction', application: 'psql', query: 'begin; select 1', isQueryTruncated: false },
  ]);
});

test('lists an idle backend whose session lock blocks another', async () => {
  const { blocker, waiter } = await startLockChain('select pg_advisory_lock(1)', 'select pg_advisory_xact_lock(1)');

  expect([blocker.state, waiter.blockerPids]).toEqual(['idle', [blocker.pid]]);
});

test('marks a query that PostgreSQL has truncated', async () => {
  await (await openConnection()).query(`begin; select '${'é'.repeat(100_000)}'`);

  expect(await listBackends()).toMatchObject([{ isQueryTruncated: true }]);
});

test('killing an idle-in-transaction blocker lets its waiter finish', async () => {
  const { blocker, waiterResult } = await startLockChain(
    'begin; update products set price = 1',
    'update products set stock = 3 where id = 1',
  );

  expect(await killBackend(executeSql, blocker)).toBe('killed');
  expect(await waiterResult).toMatchObject({ rowCount: 1 });
});

test('a backend that has run another query survives', async () => {
  const client = await openConnection();
  await client.query('begin; select 1');
  const backend = await findBackend('begin');
  await client.query('select 2');

  expect(await killBackend(executeSql, backend)).toBe('alreadyFinished');
  expect((await client.query('select 3 as value')).rows).toEqual([{ value: 3 }]);
});

test('a new backend with a reused pid survives', async () => {
  await (await openConnection()).query('begin; select 1');
  const earlierBackend = { ...(await findBackend('begin')), backendStart: '1700000000.000001' };

  expect(await killBackend(executeSql, earlierBackend)).toBe('alreadyFinished');
});

test("reports a superuser's backend as protected", async () => {
  await (await openConnection({ asSuperuser: true })).query('begin; select 1');

  expect(await killBackend(executeSql, await findBackend('begin'))).toBe('protected');
});
