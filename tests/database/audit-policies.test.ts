import {
  ALL_COMMANDS,
  ALWAYS_TRUE,
  ANON_HIGH,
  ANON_LOW,
  ANON_MEDIUM,
  buildOpenTable,
  buildRlsTable,
  describeAuditCases,
  RLS_DISABLED,
} from './audit-cases';
import { setUpAuditDatabase } from './audit-database';

const REVOKE_ALL = 'revoke all on items from anon, authenticated;';
const database = setUpAuditDatabase();
const buildItems = (...policies: string[]) => buildRlsTable('items', ...policies);

describeAuditCases(database, [
  ['DELETE with USING', buildItems('for delete using (is_published)'), [ANON_HIGH], 'delete'],
  ['UPDATE with only WITH CHECK', buildItems('for update to anon with check (true)'), [ANON_LOW, ALWAYS_TRUE], ''],
  ['ALL with only WITH CHECK', buildItems('with check (is_published)'), [ANON_HIGH], 'insert'],
  [
    'UPDATE of any row with an owner check',
    buildItems('for update using (true) with check (owner_id = auth.uid())'),
    [ALWAYS_TRUE],
    '',
  ],
  [
    'ALL on any row with an owner check',
    buildItems('using (true) with check (owner_id = auth.uid())'),
    [ANON_HIGH, ALWAYS_TRUE],
    'select delete',
  ],
  [
    'USING and WITH CHECK from different policies',
    buildItems('for update using (is_published) with check (false)', 'for update using (false) with check (id > 0)'),
    [ANON_HIGH],
    'update',
  ],
  [
    'several policies of different severity',
    buildItems('to anon using (owner_id = auth.uid())', 'for delete using (true)', 'for insert with check (1 = 1)'),
    [ANON_HIGH, ALWAYS_TRUE],
    'insert delete',
  ],
  [
    'a restrictive owner policy',
    buildItems('to anon using (is_published)', 'as restrictive using (owner_id = auth.uid())'),
    [ANON_LOW],
    '',
  ],
  [
    'a restrictive policy for another role',
    buildItems('using (is_published)', 'as restrictive to authenticated using (false)'),
    [ANON_HIGH],
    ALL_COMMANDS,
  ],
  [
    'a restrictive policy for one command',
    buildItems('using (is_published)', 'as restrictive for delete using (false)'),
    [ANON_HIGH],
    'select insert update',
  ],
  [
    'a restrictive policy with one clause that is true',
    buildItems('using (is_published)', 'as restrictive using (false) with check (true)'),
    [ANON_HIGH, ALWAYS_TRUE],
    'insert',
  ],
  [
    'an undetermined restrictive policy',
    buildItems('using (is_published)', `as restrictive using (current_setting('app.open', true) = 'on')`),
    [ANON_MEDIUM],
    '',
  ],
  [
    'a grant to PUBLIC',
    `${buildItems('using (is_published)')} ${REVOKE_ALL} grant delete on items to public`,
    [ANON_HIGH],
    'delete',
  ],
  [
    'a column grant to an inherited role',
    `${buildItems('using (is_published)')} ${REVOKE_ALL} grant update (body) on items to content_writer`,
    [ANON_HIGH],
    'update',
  ],
  [
    'a grant for another command than the policy',
    `${buildItems('for delete to anon using (is_published)')} ${REVOKE_ALL} grant insert on items to anon`,
    [ANON_LOW],
    '',
  ],
  [
    'a role inherited through another role',
    `create role test_role; grant test_role to content_writer; ${buildItems('to test_role using (is_published)')}`,
    [ANON_HIGH],
    ALL_COMMANDS,
  ],
  [
    'a role behind a NOINHERIT role',
    `create role test_role; create role test_role_member noinherit in role test_role; grant test_role_member to anon;
     ${buildItems('to test_role using (is_published)')}`,
    [],
    '',
  ],
  [
    'a table whose owner anon inherits',
    `${buildItems('using (owner_id = auth.uid())')} alter table items owner to content_writer`,
    [RLS_DISABLED],
    ALL_COMMANDS,
  ],
  [
    'FORCE RLS on a table whose owner anon inherits',
    `${buildItems('using (owner_id = auth.uid())')} alter table items owner to content_writer, force row level security`,
    [],
    '',
  ],
  [
    'FORCE RLS without ENABLE',
    `${buildOpenTable('items')} alter table items force row level security`,
    [RLS_DISABLED],
    ALL_COMMANDS,
  ],
  [
    'an inheritance child of a protected parent',
    `${buildRlsTable('parent', 'using (false)')} ${buildOpenTable('items')} alter table items inherit parent`,
    [RLS_DISABLED],
    ALL_COMMANDS,
  ],
  [
    'an open parent of a protected partition',
    `${buildRlsTable('private.part', 'using (false)')}
     create table items (like private.part) partition by range (id);
     alter table items attach partition private.part default`,
    [RLS_DISABLED],
    ALL_COMMANDS,
  ],
  [
    'an always true policy on a table without an owner column',
    `${buildItems('for delete to anon using (true)', 'for update using (true)')}
     alter table items alter owner_id type varchar`,
    [ANON_HIGH, ALWAYS_TRUE],
    'update delete',
  ],
  [
    'a policy name that needs quotes',
    `${buildItems()} create policy "a ""b""; drop table items; --" on items for delete using (true)`,
    [ANON_HIGH, ALWAYS_TRUE],
    'delete',
  ],
]);
