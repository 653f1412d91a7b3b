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

/** Selects the `pg_attribute` rows of the visible columns of `relation_oid`. */
export const TABLE_COLUMN_CONDITION = 'attrelid = relation_oid and attnum > 0 and not attisdropped';

export const SIGNATURE_EXPRESSION = `(
  select md5(row(
    relation_oid,
    key_numbers,
    array_agg(row(attnum, attname, atttypid, atttypmod, attnotnull) order by attnum)
  )::text)
  from pg_catalog.pg_attribute
  where ${TABLE_COLUMN_CONDITION}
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
