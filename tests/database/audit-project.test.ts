import { listExposedSchemas } from '@/api/postgrest';
import { runAudit } from '@/database/audit/run-audit';
import { queryDatabase } from '@tests/support/database';
import {
  countRequests,
  createTestClient,
  createTestExecutor,
  platform,
  SANDBOX_REF,
  SQL_READS,
  STOREFRONT_REF,
} from '@tests/support/platform';

const executeSql = createTestExecutor(SANDBOX_REF);

async function getFinding(table: string) {
  return (await runAudit(executeSql, ['public'])).findings.find((finding) => finding.table === table);
}

beforeAll(async () => {
  await platform.resetPlatform();
  await queryDatabase(
    SANDBOX_REF,
    `create table notes (id int, user_id uuid);
     create table legacy_notes (id int, user_id text);
     create table "Profiles" ("Id" uuid references auth.users);
     create table messages (sender uuid references auth.users, recipient uuid references auth.users);
     create table scores (user_id int);
     create table "user" (owner_id uuid);`,
  );
  await queryDatabase(
    SANDBOX_REF,
    `create table spatial_ref_sys (srid int);
     create policy "anyone uploads" on storage.objects for insert with check (bucket_id = 'avatars');
     create policy "own files" on storage.objects using (split_part(name, '/', 1) = auth.uid()::text);`,
    { asSuperuser: true },
  );
});

test('sends one read-only request', async () => {
  await platform.clearRequests();

  const report = await runAudit(createTestExecutor(STOREFRONT_REF), ['public']);

  expect(report).toMatchObject({ tableCount: 13, policyCount: 9 });
  expect([await countRequests(), await countRequests(SQL_READS)]).toEqual([1, 1]);
});

test('rejects an empty result instead of reporting no findings', async () => {
  await expect(runAudit(async () => [], ['public'])).rejects.toMatchObject({ failure: { kind: 'malformedResponse' } });
});

test.each([
  ['public.notes', 'using (user_id = (select auth.uid()))'],
  ['public.legacy_notes', 'using (user_id = (select auth.uid())::text)'],
  ['public.Profiles', 'using ("Id" = (select auth.uid()))'],
])('the fix for %s uses its owner column', async (table, expectedSql) => {
  expect((await getFinding(table))?.fixSql).toContain(expectedSql);
});

test.each(['public.messages', 'public.scores'])('the fix for %s does not guess an owner column', async (table) => {
  expect((await getFinding(table))?.fixSql).toBe(`alter table ${table}\n  enable row level security;`);
});

test('the role of the SQL Editor applies the fix for its own table', async () => {
  const finding = await getFinding('public.user');

  await executeSql({ query: finding!.fixSql, readOnly: false });

  expect(finding?.canApplyFix).toBe(true);
  expect(await getFinding('public.user')).toBeUndefined();
});

test('says so if the role of the SQL Editor cannot apply a fix', async () => {
  const finding = await getFinding('public.spatial_ref_sys');

  expect(finding).toMatchObject({ canApplyFix: false, detail: expect.stringContaining('cannot apply the fix') });
  await expect(executeSql({ query: finding!.fixSql, readOnly: false })).rejects.toMatchObject({ sqlState: '42501' });
});

test('offers the fix for a policy on a table that supautils grants to the role of the SQL Editor', async () => {
  const [{ current_user: roleName }] = await queryDatabase(SANDBOX_REF, 'select current_user');
  const setting = `set supautils.policy_grants = '${JSON.stringify({ [roleName]: ['storage.objects'] })}';`;

  const { findings } = await runAudit((request) => executeSql({ ...request, query: setting + request.query }), []);

  expect(findings.find(({ table }) => table === 'storage.objects')?.canApplyFix).toBe(true);
});

test('marks a finding in a platform schema as managed', async () => {
  expect(await getFinding('auth.users')).toMatchObject({ code: 'NO_POLICIES', isPlatformManaged: true });
});

test('counts a policy on storage.objects as the user’s, and as reachable through Storage', async () => {
  expect(await getFinding('storage.objects')).toMatchObject({
    code: 'ANON_WRITE',
    isOpenToAnon: true,
    isPlatformManaged: false,
    policyDefinitions: [expect.stringContaining('"anyone uploads"')],
    fixSql: expect.stringContaining(`(owner_id = (select auth.uid())::text and (bucket_id = 'avatars'::text))`),
  });
});

test.each([[['public', 'api', 'Sales Data']], [[]]])('reads the exposed schemas %j', async (schemas) => {
  await platform.sendCommand(`/projects/${SANDBOX_REF}/exposed-schemas`, schemas);

  expect(await listExposedSchemas(createTestClient(), SANDBOX_REF)).toEqual(schemas);
});
