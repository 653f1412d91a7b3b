import { ALL_COMMANDS, buildOpenTable, buildRlsTable, describeAuditCases, RLS_DISABLED } from './audit-cases';
import { setUpAuditDatabase } from './audit-database';

const BASE = buildRlsTable('base', 'to authenticated using (owner_id = auth.uid())');
const OWNED_VIEW = `${buildView('items', 'base')} alter view items owner to test_role;`;
const FOREIGN_SERVER = 'create extension file_fdw; create server files foreign data wrapper file_fdw;';
const database = setUpAuditDatabase();

function buildView(name: string, source: string) {
  return `create view ${name} as select * from ${source};`;
}

function buildInvokerView(name: string, source: string) {
  return `create view ${name} with (security_invoker) as select * from ${source};`;
}

// The path is relative to the data directory, where this file holds the major version as its only line.
function buildForeignTable(name: string) {
  return `${FOREIGN_SERVER} create foreign table ${name} (body text) server files options (filename 'PG_VERSION');`;
}

describeAuditCases(database, [
  [
    'a view over a view',
    BASE + buildView('private.inner_view', 'base') + buildView('items', 'private.inner_view'),
    [RLS_DISABLED],
    ALL_COMMANDS,
  ],
  [
    'a security_invoker view over a view with the rights of its owner',
    BASE + buildView('inner_view', 'base') + buildInvokerView('items', 'inner_view'),
    [RLS_DISABLED],
    ALL_COMMANDS,
  ],
  [
    'a security_invoker view over a view without grants',
    BASE + buildView('private.inner_view', 'base') + buildInvokerView('items', 'private.inner_view'),
    [],
    '',
  ],
  [
    'a view over a security_invoker view',
    BASE + buildInvokerView('inner_view', 'base') + buildView('items', 'inner_view'),
    [],
    '',
  ],
  [
    'a security_barrier view with security_invoker off',
    `${BASE} create view items with (security_barrier, security_invoker = off, check_option = local) as select * from base`,
    [RLS_DISABLED],
    ALL_COMMANDS,
  ],
  [
    'a view that is not updatable',
    `${BASE} create view items as select distinct * from base`,
    [RLS_DISABLED],
    'select',
  ],
  [
    'a view with only an INSERT grant',
    `${BASE} ${buildView('items', 'base')} revoke all on items from anon, authenticated; grant insert on items to anon`,
    [RLS_DISABLED],
    'insert',
  ],
  [
    'a view without grants',
    `${BASE} ${buildView('items', 'base')} revoke all on items from anon, authenticated`,
    [],
    '',
  ],
  [
    'a view over a private table without RLS',
    buildOpenTable('private.base') + buildView('items', 'private.base'),
    [RLS_DISABLED],
    ALL_COMMANDS,
  ],
  [
    'a security_invoker view over a granted private table without RLS',
    `${buildOpenTable('private.base')} grant all on private.base to anon; ${buildInvokerView('items', 'private.base')}`,
    [RLS_DISABLED],
    ALL_COMMANDS,
  ],
  ['an owner that RLS binds', `create role test_role; ${BASE} grant all on base to test_role; ${OWNED_VIEW}`, [], ''],
  [
    'an owner with BYPASSRLS',
    `create role test_role bypassrls; ${BASE} grant all on base to test_role; ${OWNED_VIEW}`,
    [RLS_DISABLED],
    ALL_COMMANDS,
  ],
  ['an owner with BYPASSRLS and no grants', `create role test_role bypassrls; ${BASE} ${OWNED_VIEW}`, [], ''],
  [
    'an owner that owns the table',
    `create role test_role; ${BASE} alter table base owner to test_role; ${OWNED_VIEW}`,
    [RLS_DISABLED],
    ALL_COMMANDS,
  ],
  [
    'an owner that owns a table with FORCE RLS',
    `create role test_role; ${BASE} alter table base owner to test_role, force row level security; ${OWNED_VIEW}`,
    [],
    '',
  ],
  [
    'an owner with a policy of its own',
    `create role test_role; ${BASE} grant all on base to test_role; ${OWNED_VIEW}
     create policy reporting on base for select to test_role using (true)`,
    [RLS_DISABLED],
    'select',
  ],
  [
    'an owner whose policy shows fewer rows than that of anon',
    `create role test_role;
     ${buildRlsTable('base', 'for select to test_role using (id = 2)', 'for select to anon using (id > 0)')}
     grant all on base to test_role; ${OWNED_VIEW}`,
    [RLS_DISABLED],
    'select',
  ],
  ['a materialized view', `${BASE} create materialized view items as select * from base`, [RLS_DISABLED], 'select'],
  [
    'a materialized view over a security_invoker view, with a column granted to PUBLIC',
    `${BASE} ${buildInvokerView('private.inner_view', 'base')}
     create materialized view items as select * from private.inner_view;
     revoke all on items from anon, authenticated; grant select (body) on items to public`,
    [RLS_DISABLED],
    'select',
  ],
  [
    'a view over a private materialized view',
    `${BASE} create materialized view private.copy as select * from base; ${buildView('items', 'private.copy')}`,
    [RLS_DISABLED],
    'select',
  ],
  [
    'a view over a SECURITY DEFINER function',
    `${BASE} create function private.list_rows() returns setof base language sql security definer as 'table public.base';
     ${buildInvokerView('items', 'private.list_rows()')}`,
    [RLS_DISABLED],
    'select',
  ],
  [
    'a view of constants',
    `create view items as select 1 as id, null::uuid as owner_id, true as is_published, 'text' as body`,
    [],
    'select',
  ],
  [
    'a view over a private foreign table',
    `${buildForeignTable('private.remote')}
     create view items as select distinct 1 as id, null::uuid as owner_id, true as is_published, body from private.remote`,
    [RLS_DISABLED],
    'select',
  ],
]);

test('the fix for an exposed foreign table removes its finding', async () => {
  await database.loadSql(buildForeignTable('items'));
  const [finding] = await database.listFindings('public.items');

  await database.runSql(finding!.fixSql);

  expect(finding).toMatchObject({ code: 'RLS_DISABLED', isOpenToAnon: true });
  expect(await database.listFindings('public.items')).toEqual([]);
});

test('audits a view over a foreign table whose wrapper has no handler', async () => {
  await database.loadSql(`
    create foreign data wrapper unhandled;
    create server remote foreign data wrapper unhandled;
    create foreign table private.remote (id int) server remote;
    ${buildView('items', 'private.remote')}`);

  expect(await database.listFindings('public.items')).toMatchObject([{ code: 'RLS_DISABLED' }]);
});

test('reports a policy of a private table that anon writes through a security_invoker view', async () => {
  await database.loadSql(`
    ${buildRlsTable('private.base', 'for delete using (is_published)')}
    grant all on private.base to anon;
    ${buildInvokerView('items', 'private.base')}`);

  expect(await database.measureAnonAccess('items')).toMatchObject({ delete: 1 });
  expect(await database.listFindings('private.base')).toMatchObject([{ code: 'ANON_WRITE', isOpenToAnon: true }]);
});

test('terminates on views that refer to each other', async () => {
  await database.loadSql(`
    create view items as select 1 as id;
    ${buildView('other_items', 'items')}
    create or replace view items as select * from other_items`);

  expect(await database.listFindings('public.items')).toEqual([]);
});
