/** In order of preference. */
const OWNER_COLUMN_NAMES = `'{owner_id, user_id, owner, author_id, created_by}'::name[]`;

// pg_relation_is_updatable returns a bit mask. It raises an error if it meets a wrapper without a handler.
const GRANTED_COMMANDS = `
select coalesce(jsonb_object_agg(rolname, array(
  select command
  from (values ('select', 0), ('insert', 8), ('update', 4), ('delete', 16)) as commands (command, mask)
  where case command
      when 'delete' then has_table_privilege(api_roles.oid, relation.oid, command)
      else has_any_column_privilege(api_roles.oid, relation.oid, command)
    end
    and case
      when relkind = 'm' then command = 'select'
      when relkind = 'v' and not exists (select from pg_foreign_data_wrapper where fdwhandler = 0)
        then pg_relation_is_updatable(relation.oid, true) & mask = mask
      else true
    end
)), '{}')
from api_roles`;

const GRANTEES = `
select distinct case grantee when 0 then 'public' else pg_get_userbyid(grantee) end
from (select relacl union all select attacl from pg_attribute where attrelid = relation.oid) as acls (acl),
  aclexplode(acl)
where relkind in ('v', 'm', 'f')
order by 1`;

/** A column with a conventional name, or else the only column that references auth.users. */
const OWNER_COLUMN = `
select jsonb_build_object('name', attname, 'isText', atttypid = 'text'::regtype)
from pg_attribute
where attrelid = relation.oid
  and attnum > 0
  and (select to_regprocedure('auth.uid()')) is not null
  and (
    atttypid = 'uuid'::regtype and attname = any (${OWNER_COLUMN_NAMES})
    or atttypid = 'text'::regtype and attname in ('owner_id', 'user_id')
    or (attrelid, attnum) in (
      select conrelid, min(conkey[1])
      from pg_constraint
      where confrelid = (select to_regclass('auth.users'))
      group by conrelid
      having count(*) = 1
    )
  )
order by array_position(${OWNER_COLUMN_NAMES}, attname)
limit 1`;

const DEFINER_FUNCTIONS = `
select distinct procedure.oid::regproc::text
from pg_rewrite as rule
join pg_depend on classid = 'pg_rewrite'::regclass and objid = rule.oid and refclassid = 'pg_proc'::regclass
join pg_proc as procedure on procedure.oid = refobjid
where ev_class = relation.oid
  and prosecdef
  and exists (
    select
    from unnest(array['FROM ', 'FROM (', 'JOIN ', 'LATERAL ']) as keyword
    where strpos(pg_get_viewdef(ev_class), keyword || procedure.oid::regproc || '(') > 0
  )`;

/** The JSON for one `relation`. It uses the common table expressions of `CATALOG_QUERY`. */
export const RELATION_PROPERTIES = `
jsonb_build_object(
  'schema', nspname,
  'kind', case relkind when 'v' then 'view' when 'm' then 'materializedView' when 'f' then 'foreignTable' else 'table' end,
  'owner', pg_get_userbyid(relowner),
  'isPartition', relispartition,
  'isRlsEnabled', relrowsecurity,
  'isRlsForced', relforcerowsecurity,
  'isSecurityInvoker', coalesce(
    (select option_value::boolean from pg_options_to_table(reloptions) where option_name = 'security_invoker'),
    false
  ),
  'isOwnedByEditor', pg_has_role((select oid from editor_role), relowner, 'USAGE'),
  'hasEditorPolicyGrant', coalesce((select policy_grants from editor_role) ? (nspname || '.' || relname), false),
  'grantedCommands', (${GRANTED_COMMANDS}),
  'grantees', array(${GRANTEES}),
  'ownerColumn', (${OWNER_COLUMN}),
  'hasPolicies', exists (select from pg_policy where polrelid = relation.oid),
  'policies', coalesce(candidate_policies.definitions, '[]'),
  'definerFunctions', array(${DEFINER_FUNCTIONS}),
  'sources', array(
    select jsonb_build_object(
      'oid', source_oid::bigint,
      'isGrantedToOwner', has_any_column_privilege(view_owner, source_oid, 'select, insert, update')
        or has_table_privilege(view_owner, source_oid, 'delete')
    )
    from view_sources
    where view_oid = relation.oid
  )
)`;
