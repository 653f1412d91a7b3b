import { createTestExecutor, platform, platformUrl, SANDBOX_REF } from '@tests/support/platform';

const executeSql = createTestExecutor(SANDBOX_REF);

beforeAll(() => platform.resetPlatform());

test('the owner role is not a superuser', async () => {
  expect(await executeSql({ query: 'show is_superuser', readOnly: false })).toEqual([{ is_superuser: 'off' }]);
});

test('the read-only role cannot write', async () => {
  await expect(executeSql({ query: 'create table notes ()', readOnly: true })).rejects.toMatchObject({
    sqlState: '25006',
  });
});

test("results are as lossy as the platform's", async () => {
  const query = 'select 1 as id, 2 as id, 0.1::float8 + 0.2::float8 as total; select where false';

  expect(await executeSql({ query, readOnly: true })).toEqual([{ id: 2, total: 0.3 }]);
});

test('a browser request from another origin is refused', async () => {
  const response = await fetch(`${platformUrl}/control/requests/list`, {
    method: 'POST',
    headers: { origin: 'https://other.example' },
  });

  expect(response.status).toBe(403);
});
