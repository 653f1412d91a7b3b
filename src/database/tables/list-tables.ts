import { z } from 'zod';

import type { ExecuteSql } from '@/domain/execute-sql';
import { PLATFORM_SCHEMAS } from '@/domain/platform-schemas';
import type { TableSummary } from '@/domain/table';
import { quoteLiteral } from '@/sql/quote';

import { querySingleRow } from '../query-rows';
import { ESTIMATED_ROW_COUNT_EXPRESSION, tableKindSchema } from './catalog-sql';

const tableListSchema = z.object({
  schemas: z.array(z.string()),
  tables: z.array(
    z
      .tuple([z.string(), tableKindSchema, z.number().nullable(), z.boolean()])
      .transform(([name, kind, estRows, rlsEnabled]): TableSummary => ({ name, kind, estRows, rlsEnabled })),
  ),
});

/** Resolves the tables and views of `schema`, and all schema names: `public` first and the platform's last. */
export async function listTables(executeSql: ExecuteSql, schema: string): Promise<z.infer<typeof tableListSchema>> {
  const query = `
select
  array(
    select nspname::text
    from pg_catalog.pg_namespace
    where nspname !~ '^pg_' and nspname <> 'information_schema'
    order by nspname <> 'public', nspname in (${PLATFORM_SCHEMAS.map(quoteLiteral).join(', ')}), nspname
  ) as schemas,
  to_json(array(
    select json_build_array(relname, relkind, ${ESTIMATED_ROW_COUNT_EXPRESSION}, relrowsecurity)
    from pg_catalog.pg_class as relation
    join pg_catalog.pg_namespace as namespace on namespace.oid = relation.relnamespace
    where nspname = ${quoteLiteral(schema)} and relkind in ('r', 'p', 'f', 'v', 'm')
    order by lower(relname), relname
  )) as tables`;
  return querySingleRow(executeSql, { query, readOnly: true }, tableListSchema);
}
