import { z } from 'zod';

import type { ExecuteSql } from '@/domain/execute-sql';
import { quoteLiteral } from '@/sql/quote';

import { querySingleRow } from '../query-rows';

const tableListSchema = z.object({
  schemas: z.array(z.string()),
  // estRows is null before the table's first ANALYZE.
  tables: z.array(z.object({ name: z.string(), estRows: z.number().nullable(), rlsEnabled: z.boolean() })),
});

type TableList = z.infer<typeof tableListSchema>;

export function listTables(executeSql: ExecuteSql, schema: string): Promise<TableList> {
  const query = `
select
  array(
    select nspname::text
    from pg_catalog.pg_namespace
    where nspname !~ '^pg_' and nspname <> 'information_schema'
    order by nspname
  ) as schemas,
  array(
    select json_build_object('name', relname, 'estRows', nullif(reltuples, -1)::bigint, 'rlsEnabled', relrowsecurity)
    from pg_catalog.pg_class as relation
    join pg_catalog.pg_namespace as namespace on namespace.oid = relation.relnamespace
    where nspname = ${quoteLiteral(schema)} and relkind in ('r', 'p')
    order by relname
  ) as tables`;
  return querySingleRow(executeSql, { query, readOnly: true }, tableListSchema);
}
