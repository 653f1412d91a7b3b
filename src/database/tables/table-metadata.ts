import { z } from 'zod';

import type { ColumnKind, TableColumn } from '@/domain/table';

import {
  buildColumnNamesExpression,
  ESTIMATED_ROW_COUNT_EXPRESSION,
  SIGNATURE_EXPRESSION,
  TABLE_COLUMN_CONDITION,
  tableKindSchema,
} from './catalog-sql';

const COLUMN_KINDS = new Map<string, ColumnKind>([
  ['text', 'text'],
  ['varchar', 'text'],
  ['bpchar', 'text'],
  ['citext', 'text'],
  ['name', 'text'],
  ['int2', 'integer'],
  ['int4', 'integer'],
  ['int8', 'integer'],
  ['numeric', 'decimal'],
  ['float4', 'decimal'],
  ['float8', 'decimal'],
  ['bool', 'boolean'],
  ['json', 'json'],
  ['jsonb', 'json'],
  ['uuid', 'uuid'],
  ['date', 'date'],
  ['timestamp', 'timestamp'],
  ['timestamptz', 'timestamptz'],
]);

/** Defines `table_columns`: each column of `relation_oid` with the `pg_type` fields of its base type. */
const TABLE_COLUMNS_CTE = `
  with recursive column_types as (
    select attnum, atttypid as type_oid
    from pg_catalog.pg_attribute
    where ${TABLE_COLUMN_CONDITION}
    union all
    select attnum, (select typbasetype from pg_catalog.pg_type where oid = type_oid)
    from column_types
    where type_oid <> 0
  ),
  table_columns as (
    select attribute.*, base_type.*, type_oid
    from column_types
    join pg_catalog.pg_attribute as attribute on attrelid = relation_oid and attribute.attnum = column_types.attnum
    cross join lateral (
      select typname, typnamespace, typtype from pg_catalog.pg_type where oid = type_oid limit 1
    ) as base_type
    where typtype <> 'd'
  )`;

// A field with its usual value is NULL here and is omitted, which halves the metadata of a wide table.
const COLUMNS_QUERY = `
  ${TABLE_COLUMNS_CTE}
  select json_build_object(
    'name', attname,
    'type', format_type(atttypid, atttypmod),
    'baseType', typname,
    'baseTypeSchema', (select nullif(nspname, 'pg_catalog') from pg_catalog.pg_namespace where oid = typnamespace),
    'default', (select pg_get_expr(adbin, adrelid) from pg_catalog.pg_attrdef where adrelid = attrelid and adnum = attnum),
    'nullable', nullif(not attnotnull, true),
    'isPk', nullif(attnum = any (key_numbers), false),
    'isDomain', nullif(atttypid <> type_oid, false),
    'isOrderable', nullif(atttypid <> all (unordered_type_oids), true),
    'isIdentity', nullif(attidentity <> '', false),
    'isGenerated', nullif(attgenerated <> '' or attidentity = 'a', false),
    'enumLabels', (select json_agg(enumlabel order by enumsortorder) from pg_catalog.pg_enum where enumtypid = type_oid)
  )
  from table_columns
  order by attnum`;

// A key to a partitioned table has one derived constraint per referenced partition.
const OWN_CONSTRAINTS_CLAUSES = `
  from pg_catalog.pg_constraint
  where conrelid = relation_oid
    and conparentid not in (select oid from pg_catalog.pg_constraint where conrelid = relation_oid)`;

const FOREIGN_KEYS_QUERY = `
  select json_build_object(
    'columnNames', ${buildColumnNamesExpression('conrelid', 'conkey')},
    'referencedColumnNames', ${buildColumnNamesExpression('confrelid', 'confkey')},
    'referencedTable', (
      select json_build_object('schema', nspname, 'name', relname)
      from pg_catalog.pg_class as referenced
      join pg_catalog.pg_namespace as namespace on namespace.oid = referenced.relnamespace
      where referenced.oid = confrelid
    )
  )
  ${OWN_CONSTRAINTS_CLAUSES} and contype = 'f'
  order by conname`;

const CONSTRAINTS_QUERY = `
  select json_build_object('name', conname, 'definition', pg_get_constraintdef(oid, true))
  ${OWN_CONSTRAINTS_CLAUSES} and contype in ('p', 'u', 'f', 'c', 'x')
  order by strpos('pufcx', contype::text), conname`;

const INDEXES_QUERY = `
  select json_build_object(
    'name', (select relname from pg_catalog.pg_class where oid = indexrelid),
    'definition', pg_get_indexdef(indexrelid, 0, true)
  )
  from pg_catalog.pg_index
  where indrelid = relation_oid
  order by indexrelid`;

const POLICIES_QUERY = `
  select json_build_object(
    'name', polname,
    'command', case polcmd when 'r' then 'SELECT' when 'a' then 'INSERT' when 'w' then 'UPDATE' when 'd' then 'DELETE' else 'ALL' end,
    'roles', array(select case role_oid when 0 then 'public' else pg_get_userbyid(role_oid) end from unnest(polroles) as role_oid),
    'isRestrictive', not polpermissive,
    'usingExpression', pg_get_expr(polqual, polrelid, true),
    'checkExpression', pg_get_expr(polwithcheck, polrelid, true)
  )
  from pg_catalog.pg_policy
  where polrelid = relation_oid
  order by polname`;

const TRIGGERS_AND_RULES_QUERY = `
  select tgname from pg_catalog.pg_trigger where tgrelid = relation_oid and not tgisinternal and tgenabled in ('O', 'A')
  union all
  select rulename from pg_catalog.pg_rewrite where ev_class = relation_oid and ev_type <> '1' and ev_enabled in ('O', 'A')`;

const DELETE_EFFECTS_QUERY = `
  with recursive effects (table_oid, is_cascade, is_origin) as (
    select relation_oid, true, true
    union
    select conrelid, confdeltype = 'c', false
    from effects
    join pg_catalog.pg_constraint on confrelid = table_oid
    where is_cascade and confdeltype in ('c', 'n', 'd')
  )
  select distinct jsonb_build_object(
    'tableName', coalesce(pg_partition_root(table_oid), table_oid::regclass)::text,
    'isCascade', is_cascade
  )
  from effects
  where not is_origin
  order by 1`;

/** Selects the JSON for `tableMetadataSchema`. It reads the variables `paging_key` and `unordered_type_oids`. */
export const TABLE_METADATA_QUERY = `
  select json_strip_nulls(json_build_object(
    'oid', relation_oid::bigint,
    'kind', relkind,
    'estRows', ${ESTIMATED_ROW_COUNT_EXPRESSION},
    'rlsEnabled', relrowsecurity,
    'signature', ${SIGNATURE_EXPRESSION},
    'pagingKey', coalesce(paging_key, '{}'),
    'columns', array(${COLUMNS_QUERY}),
    'foreignKeys', array(${FOREIGN_KEYS_QUERY}),
    'constraints', array(${CONSTRAINTS_QUERY}),
    'indexes', array(${INDEXES_QUERY}),
    'policies', array(${POLICIES_QUERY}),
    'triggerAndRuleNames', array(${TRIGGERS_AND_RULES_QUERY}),
    'deleteEffects', array(${DELETE_EFFECTS_QUERY})
  ))
  from pg_catalog.pg_class as relation
  where relation.oid = relation_oid`;

const namesSchema = z.array(z.string());
const definitionsSchema = z.array(z.object({ name: z.string(), definition: z.string() }));

const columnSchema = z
  .object({
    name: z.string(),
    type: z.string(),
    baseType: z.string(),
    baseTypeSchema: z.string().optional(),
    default: z.string().nullable().default(null),
    nullable: z.boolean().default(true),
    isPk: z.boolean().default(false),
    isDomain: z.boolean().default(false),
    isOrderable: z.boolean().default(true),
    isIdentity: z.boolean().default(false),
    isGenerated: z.boolean().default(false),
    enumLabels: namesSchema.default([]),
  })
  .transform((column): TableColumn => {
    const kind = column.enumLabels.length > 0 ? 'enum' : COLUMN_KINDS.get(column.baseType);
    return { ...column, kind: kind ?? 'other' };
  });

export const tableMetadataSchema = z.object({
  oid: z.int(),
  kind: tableKindSchema,
  estRows: z.number().nullable().default(null),
  rlsEnabled: z.boolean(),
  signature: z.string(),
  pagingKey: namesSchema,
  columns: z.array(columnSchema),
  foreignKeys: z.array(
    z.object({
      columnNames: namesSchema,
      referencedTable: z.object({ schema: z.string(), name: z.string() }),
      referencedColumnNames: namesSchema,
    }),
  ),
  constraints: definitionsSchema,
  indexes: definitionsSchema,
  policies: z.array(
    z.object({
      name: z.string(),
      command: z.string(),
      roles: namesSchema,
      isRestrictive: z.boolean(),
      usingExpression: z.string().optional(),
      checkExpression: z.string().optional(),
    }),
  ),
  triggerAndRuleNames: namesSchema,
  deleteEffects: z.array(z.object({ tableName: z.string(), isCascade: z.boolean() })),
});
