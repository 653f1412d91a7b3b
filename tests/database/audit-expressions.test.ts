import { ALL_COMMANDS, ALWAYS_TRUE, ANON_HIGH, ANON_MEDIUM, buildRlsTable, describeAuditCases } from './audit-cases';
import { setUpAuditDatabase } from './audit-database';

const database = setUpAuditDatabase();

beforeEach(() =>
  database.loadSql(`
    create table private.members (item_id int, user_id uuid, role text);
    insert into private.members values (1, gen_random_uuid(), 'admin'), (3, gen_random_uuid(), 'admin');
    grant select on private.members to anon;
    create function is_admin() returns boolean language plpgsql stable as 'begin return false; end';
    create function "Is Open"(int) returns boolean language plpgsql as 'begin return true; end';
    create function has_role(text) returns boolean language sql stable as 'select auth.role() = $1';
    create function is_named(name) returns boolean language sql stable as 'select current_user = $1';`),
);

function describeExpressions(expectedFindings: string[], anonCommands: string, expressions: string[]) {
  describeAuditCases(
    database,
    expressions.map((sql) => [sql, buildRlsTable('items', `using (${sql})`), expectedFindings, anonCommands]),
  );
}

describe('always true', () => {
  describeExpressions([ANON_HIGH, ALWAYS_TRUE], ALL_COMMANDS, [
    `not false`,
    `'a' = 'a'`,
    `(select true)`,
    `is_admin() or 2 > 1`,
    `case when true then true else is_published end`,
  ]);
});

describe('true for anon', () => {
  describeExpressions([ANON_HIGH], ALL_COMMANDS, [
    `auth.uid() is null`,
    `(select auth.role()) in ('anon', 'authenticated')`,
    `auth.role() <> 'authenticated'`,
    `(select auth.jwt() ->> 'role') = 'anon'`,
    `auth.jwt() is not null`,
    `current_user = 'anon'`,
    `current_setting('role') = 'anon'`,
    `current_setting('request.jwt.claims', true)::json ->> 'role' = 'anon'`,
    `owner_id = owner_id`,
    `owner_id = coalesce(auth.uid(), owner_id)`,
    `owner_id is distinct from auth.uid()`,
    `owner_id = auth.uid() or is_published`,
    `auth.uid() = any (editor_ids) or is_published`,
    `body <> 'auth.uid()'`,
    `body <> E'it''s ( SELECT \\\\ %s $body0$\\n'`,
    `not exists (select from private.members where user_id = auth.uid())`,
    `id not in (select item_id from private.members where user_id = auth.uid())`,
    `(select role from private.members where user_id = auth.uid()) is null`,
    `(select count(*) from private.members where user_id = auth.uid()) < 5`,
    `is_published or exists (select from private.members where item_id = id and user_id = auth.uid())`,
  ]);
});

describe('never true for anon', () => {
  describeExpressions([], '', [
    `auth.uid() is not null`,
    `(select auth.uid() = owner_id)`,
    `owner_id::text = (select auth.uid()::text)`,
    `owner_id = (auth.jwt() ->> 'sub')::uuid`,
    `owner_id = current_setting('request.jwt.claim.sub', true)::uuid`,
    `owner_id = (current_setting('request.jwt.claims')::jsonb ->> 'sub')::uuid`,
    `body = auth.email()`,
    `body like auth.uid() || '/%'`,
    `auth.jwt() -> 'app_metadata' ->> 'role' = 'admin'`,
    `current_user = 'service_role'`,
    `auth.uid() = any (editor_ids)`,
    `editor_ids @> array[auth.uid()]`,
    `auth.uid() is not null and is_admin()`,
    `exists (select from private.members where user_id = (select auth.uid()))`,
    `(select auth.uid()) in (select user_id from private.members where item_id = id)`,
    `owner_id = auth.uid() or auth.uid() in (select user_id from private.members)`,
    `owner_id = auth.uid() or id in (select item_id from private.members where user_id = auth.uid())`,
    `id = any (array(select item_id from private.members where user_id = auth.uid()))`,
    `(select role from private.members where user_id = auth.uid() limit 1) = 'admin'`,
    `id = (select item_id from private.members where user_id = auth.uid())`,
    `(select count(*) from private.members where user_id = auth.uid()) > 0`,
    `exists (select from private.members a join private.members b using (item_id) where b.user_id = auth.uid())`,
    `exists (select from private.members a where a.item_id = id
       and exists (select from private.members b where b.role = a.role and b.user_id = auth.uid()))`,
  ]);
});

describe('undetermined, and true for anon', () => {
  describeExpressions([ANON_MEDIUM], ALL_COMMANDS, [
    `"Is Open"(id)`,
    `has_role('anon')`,
    `current_setting('app.tenant', true) is null`,
    `id in (select item_id from private.members)`,
    `exists (select from private.members where role = 'admin')`,
    `id <> all (select item_id from private.members where user_id = auth.uid())`,
  ]);
});

describe('undetermined, and false for anon', () => {
  describeExpressions([ANON_MEDIUM], '', [
    `(select is_admin())`,
    `auth.uid() not in (select user_id from private.members)`,
    `owner_id = auth.uid() or is_admin()`,
    `is_named(body::name)`,
    `body = current_setting('request.headers', true)::json ->> 'x-secret'`,
  ]);
});

test('words an expression that fails to plan as "may allow"', async () => {
  await database.loadSql(buildRlsTable('items', 'for delete using (1 / 0 = 1)'));

  expect(await database.listFindings('public.items')).toMatchObject([
    { severity: 'medium', detail: expect.stringContaining('may allow signed-out visitors to delete rows') },
  ]);
});

test('does not let a function that the planner executes write', async () => {
  await database.loadSql(`
    create sequence call_count;
    create function count_call() returns boolean language plpgsql immutable
      as $$ begin return nextval('public.call_count') > 0; end $$;
    ${buildRlsTable('items', 'using (count_call())')}`);

  await database.auditDatabase();

  expect((await database.runSql('select is_called from call_count')).rows).toEqual([{ is_called: false }]);
});
