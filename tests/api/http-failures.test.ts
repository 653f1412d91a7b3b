import { inspect } from 'node:util';

import { createSqlExecutor } from '@/api/database-query';
import { listOrganizationNames } from '@/api/organizations';
import { listProjects } from '@/api/projects';
import { DEMO_TOKENS } from '@dev/demo-accounts';
import { createFakeClock } from '@dev/services/fake-clock';
import {
  countRequests,
  createTestClient,
  createTestExecutor,
  platform,
  STOREFRONT_REF,
  waitForRequests,
} from '@tests/support/platform';

const WRITE = { query: 'select 1', readOnly: false };

beforeEach(() => platform.resetPlatform());

/** Returns a client whose retry delays are recorded and skipped. */
function createClientWithoutRetryDelay() {
  const clock = createFakeClock();
  const retryDelaysMs: number[] = [];
  function startTimer(delayMs: number, callback: () => void) {
    const isRequestTimeout = delayMs >= 30_000;
    if (!isRequestTimeout) {
      retryDelaysMs.push(delayMs);
    }
    return clock.startTimer(isRequestTimeout ? delayMs : 0, callback);
  }
  return { client: createTestClient(DEMO_TOKENS.work, { ...clock, startTimer }), retryDelaysMs };
}

test.each([
  ['unauthorized', { kind: 'unauthorized' }],
  ['forbidden', { kind: 'forbidden', missingPermissions: ['project_admin_write'] }],
  ['rateLimited', { kind: 'rateLimited' }],
  ['serverError', { kind: 'serverError', status: 500 }],
  ['htmlBadGateway', { kind: 'serverError', status: 502 }],
  ['tooManyClients', { kind: 'databaseUnavailable' }],
  ['databaseTimeout', { kind: 'databaseUnavailable' }],
  ['malformedBody', { kind: 'malformedResponse' }],
  ['dropBeforeExecution', { kind: 'connectionLost' }],
  ['dropAfterExecution', { kind: 'connectionLost' }],
] as const)('a write that meets %s fails after one request', async (effect, failure) => {
  await platform.addFault({ effect, requestCount: 1 });

  await expect(createTestExecutor(STOREFRONT_REF)(WRITE)).rejects.toMatchObject({ failure });
  expect(await countRequests()).toBe(1);
});

test.each(['serverError', 'htmlBadGateway', 'databaseTimeout', 'dropBeforeExecution'] as const)(
  'a read that meets %s is retried after 2 s',
  async (effect) => {
    const { client, retryDelaysMs } = createClientWithoutRetryDelay();
    await platform.addFault({ effect, requestCount: 1 });

    expect(await listProjects(client)).toHaveLength(7);
    expect(retryDelaysMs).toEqual([2000]);
  },
);

test('a read is retried only once', async () => {
  await platform.addFault({ effect: 'serverError' });

  await expect(listProjects(createClientWithoutRetryDelay().client)).rejects.toMatchObject({
    failure: { kind: 'serverError' },
  });
  expect(await countRequests()).toBe(2);
});

describe('after a 429', () => {
  async function receiveRateLimit() {
    const clock = createFakeClock();
    const client = createTestClient(DEMO_TOKENS.work, clock);
    await platform.addFault({ effect: 'rateLimited', retryAfterSeconds: 45, requestCount: 1 });
    await expect(listProjects(client)).rejects.toMatchObject({ failure: { kind: 'rateLimited' } });
    return { client, clock };
  }

  test('nothing is sent to that endpoint before retry-after has elapsed', async () => {
    const { client, clock } = await receiveRateLimit();
    clock.advanceTime(40_000);

    await expect(listProjects(client)).rejects.toMatchObject({ failure: { kind: 'rateLimited' } });
    expect(await countRequests()).toBe(1);
  });

  test('the endpoint is used again after retry-after', async () => {
    const { client, clock } = await receiveRateLimit();
    clock.advanceTime(45_000);

    expect(await listProjects(client)).toHaveLength(7);
  });

  test('other endpoints stay usable', async () => {
    const { client } = await receiveRateLimit();

    expect(await listOrganizationNames(client)).toHaveLength(2);
  });
});

test('a request without a response times out after 30 s', async () => {
  const clock = createFakeClock();
  await platform.addFault({ effect: 'hangBeforeExecution' });
  const request = createSqlExecutor(createTestClient(DEMO_TOKENS.work, clock), STOREFRONT_REF)(WRITE);
  await waitForRequests({});

  clock.advanceTime(30_000);

  await expect(request).rejects.toMatchObject({ failure: { kind: 'timeout' } });
});

test('an error does not hold the token', async () => {
  await platform.addFault({ effect: 'dropBeforeExecution' });

  const error = await createTestExecutor(STOREFRONT_REF)(WRITE).catch((reason) => reason);

  expect(inspect(error, { depth: null, showHidden: true })).not.toContain(DEMO_TOKENS.work);
});

test('a PostgreSQL error carries its SQLSTATE, message and position', async () => {
  const request = createTestExecutor(STOREFRONT_REF)({ query: 'select 1\nfrom missing', readOnly: true });

  await expect(request).rejects.toMatchObject({
    sqlState: '42P01',
    failure: { message: 'relation "missing" does not exist', position: { lineNumber: 2, columnIndex: 5 } },
  });
});
