import { z } from 'zod';

import type { TableKind } from '@/domain/table';

const TABLE_KINDS = {
  r: 'table',
  p: 'partitionedTable',
  f: 'foreignTable',
  v: 'view',
  m: 'materializedView',
} as const satisfies Record<string, TableKind>;

/** Parses `pg_class.relkind`. */
export const tableKindSchema = z.enum(['r', 'p', 'f', 'v', 'm']).transform((relkind) => TABLE_KINDS[relkind]);

/** Reads the `pg_class` row `relation`. Autovacuum never analyzes a partitioned table, so its partitions are summed. */
export const ESTIMATED_ROW_COUNT_EXPRESSION = `
  case relation.relkind
    when 'p' then (
      select sum(nullif(leaf.reltuples, -1)::bigint)
      from pg_catalog.pg_partition_tree(relation.oid) as tree
      join pg_catalog.pg_class as leaf on leaf.oid = tree.relid
      where tree.isleaf
    )
    else nullif(relation.reltuples, -1)::bigint
  end`;

/** Defines `table_columns`: each column of `relation_oid` with the `pg_type` fields of its base type. */
export const TABLE_COLUMNS_CTE = `
  with recursive column_types as (
    select attnum, atttypid as type_oid
    from pg_catalog.pg_attribute
    where attrelid = relation_oid and attnum > 0 and not attisdropped
    union all
    select attnum, (select typbasetype from pg_catalog.pg_type where oid = type_oid)
    from column_types
    where type_oid <> 0
  ),
  table_columns as (
    select attribute.*, base_type.*, type_oid, coalesce(attribute.attnum = any (key_numbers), false) as is_key
    from column_types
    join pg_catalog.pg_attribute as attribute on attrelid = relation_oid and attribute.attnum = column_types.attnum
    cross join lateral (
      select typname, typnamespace, typtype, typcategory from pg_catalog.pg_type where oid = type_oid limit 1
    ) as base_type
    where typtype <> 'd'
  )`;

export const SIGNATURE_EXPRESSION = `(
  select md5(row(
    relation_oid,
    key_numbers,
    array_agg(row(attnum, attname, atttypid, atttypmod, attnotnull) order by attnum)
  )::text)
  from pg_catalog.pg_attribute
  where attrelid = relation_oid and attnum > 0 and not attisdropped
)`;

/** Returns SQL for the names of the columns `numbersSql` of the relation `oidSql`, in that array's order. */
export function buildColumnNamesExpression(oidSql: string, numbersSql: string): string {
  return `array(
    select attname
    from pg_catalog.pg_attribute
    where attrelid = ${oidSql} and attnum = any (${numbersSql})
    order by array_position(${numbersSql}, attnum)
  )`;
}
