import { z } from 'zod';

import type { ExecuteSql } from '@/domain/execute-sql';
import type { CatalogTable } from '@/sql/complete-sql';

import { querySingleRow } from './query-rows';

const MAX_TABLE_COUNT = 5000;

// Tuples keep the response small: field names would be repeated for every table.
const CATALOG_QUERY = `
select array(
  select json_build_array(
    namespace.nspname,
    relation.relname,
    array(
      select attname
      from pg_catalog.pg_attribute
      where attrelid = relation.oid and attnum > 0 and not attisdropped
      order by attnum
    )
  )
  from pg_catalog.pg_class as relation
  join pg_catalog.pg_namespace as namespace on namespace.oid = relation.relnamespace
  where relation.relkind in ('r', 'p', 'v', 'm', 'f')
    and not relation.relispartition
    and namespace.nspname !~ '^pg_'
    and namespace.nspname <> 'information_schema'
  order by namespace.nspname <> 'public', namespace.nspname, relation.relname
  limit ${MAX_TABLE_COUNT}
) as completion_tables`;

const catalogSchema = z.object({ completion_tables: z.array(z.tuple([z.string(), z.string(), z.array(z.string())])) });

/** Reads the names of the tables, views and columns that the SQL Editor completes. */
export async function readCompletionCatalog(executeSql: ExecuteSql): Promise<CatalogTable[]> {
  const row = await querySingleRow(executeSql, { query: CATALOG_QUERY, readOnly: true }, catalogSchema);
  return row.completion_tables.map(([schema, name, columnNames]) => ({ schema, name, columnNames }));
}
